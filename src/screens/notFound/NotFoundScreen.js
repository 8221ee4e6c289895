import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import StackHeader from '../../components/StackHeader';

export default function NotFoundScreen({ title, message }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView reachesBottom>
        <EmptyState
          illustration="emptySearch"
          title={title ?? t('notFound.title')}
          message={message ?? t('notFound.message')}
        >
          <Button
            icon="calendar-month-outline"
            label={t('notFound.openCalendar')}
            onPress={() => router.dismissTo('/')}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
