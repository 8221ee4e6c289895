import { useIsFocused } from '@react-navigation/native';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useChildForm } from '../../components/childForm/useChildForm';
import HorizontalSwipe from '../../components/HorizontalSwipe';
import Illustration from '../../components/Illustration';
import Reveal from '../../components/Reveal';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackButton } from '../../hooks/useBackButton';
import { useTheme } from '../../hooks/useTheme';
import { selectSettings } from '../../state/slices/settingsSlice';
import { updateSettings } from '../../state/thunks/settingsThunks';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/theme';
import FirstChildPanel from './FirstChildPanel';
import IntroPanel from './IntroPanel';
import PageDots from './PageDots';

const INTRO_PANELS = [
  { name: 'scan', illustration: 'onboardingScan' },
  { name: 'calendar', illustration: 'onboardingCalendar' },
  { name: 'checklist', illustration: 'onboardingChecklist' },
];
const CHILD_PAGE_INDEX = INTRO_PANELS.length;

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const { hasCompletedOnboarding } = useSelector(selectSettings);
  const [page, setPage] = useState({ index: 0, entrance: null });
  const completeOnboarding = () => dispatch(updateSettings({ hasCompletedOnboarding: true }));
  const [skip] = useAsyncAction(completeOnboarding);
  const childForm = useChildForm({ onSaved: completeOnboarding });

  const isChildPage = page.index === CHILD_PAGE_INDEX;
  const showNextPage = () => setPage({ index: page.index + 1, entrance: 'fromRight' });
  const showPreviousPage = () => setPage({ index: page.index - 1, entrance: 'fromLeft' });

  useBackButton(useIsFocused() && page.index > 0 ? showPreviousPage : null);

  if (hasCompletedOnboarding) return <Redirect href="/" />;
  return (
    <Screen backgroundColor={isChildPage ? colors.background : colors.surface}>
      <View style={[commonStyles.row, styles.header]}>
        <Illustration name="logo" height={30} />
        <AppText variant="headline" color="primary" style={commonStyles.fill}>
          {t('common.appName')}
        </AppText>
        <Button isSmall variant="quiet" label={t('onboarding.skip')} onPress={skip} />
      </View>
      <HorizontalSwipe
        style={styles.pages}
        onSwipeLeft={isChildPage ? undefined : showNextPage}
        onSwipeRight={page.index > 0 ? showPreviousPage : undefined}
      >
        <Reveal key={page.index} entrance={page.entrance} style={commonStyles.fill}>
          <ScreenScrollView contentStyle={styles.content}>
            {isChildPage ? (
              <FirstChildPanel form={childForm} />
            ) : (
              <IntroPanel {...INTRO_PANELS[page.index]} />
            )}
          </ScreenScrollView>
        </Reveal>
      </HorizontalSwipe>
      <ScreenFooter isTransparent>
        <PageDots pageIndex={page.index} pageCount={CHILD_PAGE_INDEX + 1} />
        <Button
          label={isChildPage ? t('onboarding.start') : t('onboarding.next')}
          isBusy={childForm.isSaving}
          onPress={isChildPage ? childForm.submit : showNextPage}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingLeft: spacing.xl, paddingRight: spacing.sm },
  pages: { flex: 1, overflow: 'hidden' },
  content: { justifyContent: 'center', paddingTop: 0, paddingBottom: spacing.sm },
});
