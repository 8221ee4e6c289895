import { Redirect, Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { useTheme } from '../hooks/useTheme';
import { selectSettings } from '../state/slices/settingsSlice';
import { MAX_COMPACT_FONT_SCALE } from '../styles/theme';

const TAB_BAR_HEIGHT = 54;

function createTabOptions(title, iconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? iconName : `${iconName}-outline`} size={25} color={color} />
    ),
    tabBarLabel: ({ color }) => (
      <AppText variant="micro" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {title}
      </AppText>
    ),
  };
}

export default function TabLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const hasCompletedOnboarding = useSelector(
    (state) => selectSettings(state).hasCompletedOnboarding,
  );

  if (!hasCompletedOnboarding) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          elevation: 0,
        },
      }}
    >
      <Tabs.Screen name="index" options={createTabOptions(t('tabs.calendar'), 'calendar-month')} />
      <Tabs.Screen name="today" options={createTabOptions(t('tabs.today'), 'check-circle')} />
      <Tabs.Screen
        name="children"
        options={createTabOptions(t('tabs.children'), 'emoticon-happy')}
      />
      <Tabs.Screen name="settings" options={createTabOptions(t('tabs.settings'), 'cog')} />
    </Tabs>
  );
}
