import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import Snackbar from '../components/Snackbar';
import { useTheme } from '../hooks/useTheme';
import DataErrorScreen from '../screens/error/DataErrorScreen';
import { selectAppStatus } from '../state/slices/appSlice';
import { loadData } from '../state/thunks/loadData';
import { commonStyles } from '../styles/commonStyles';
import { FONT_ASSETS } from '../styles/fonts';
import { createPaperTheme } from '../styles/paperTheme';
import RootStack from './RootStack';

/** Keeps the splash screen up until the fonts and the stored data are loaded. */
export default function RootLayout() {
  const dispatch = useDispatch();
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const status = useSelector(selectAppStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    dispatch(loadData());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView style={commonStyles.fill}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <PaperProvider theme={paperTheme}>
          {status === 'ready' ? <RootStack /> : <DataErrorScreen status={status} />}
        </PaperProvider>
        <Snackbar />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
