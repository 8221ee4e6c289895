import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import Screen from '../../components/Screen';
import SyncNotice from '../../components/sharing/SyncNotice';
import TabHeader from '../../components/TabHeader';
import { useSharedListSync } from '../../hooks/useSharedListSync';
import { selectPackingDays } from '../../state/selectors/packingSelectors';
import { commonStyles } from '../../styles/commonStyles';
import AllPackedBanner from './AllPackedBanner';
import NothingDue from './NothingDue';
import PackingDay from './PackingDay';
import RemainingCounter from './RemainingCounter';

export default function TodayScreen() {
  const { t } = useTranslation();
  const days = useSelector(selectPackingDays);
  const refreshControl = useSharedListSync();

  // Remounting the cards on leaving collapses the completed ones for the next visit.
  const [visitCount, setVisitCount] = useState(0);
  useFocusEffect(useCallback(() => () => setVisitCount((count) => count + 1), []));

  return (
    <Screen>
      <TabHeader title={t('today.title')}>
        <RemainingCounter />
      </TabHeader>
      <ScrollView
        contentContainerStyle={commonStyles.screenContent}
        refreshControl={refreshControl}
      >
        <SyncNotice />
        <AllPackedBanner />
        {days.map(({ date, events }) => (
          <PackingDay key={`${date} ${visitCount}`} date={date} events={events} />
        ))}
        {days.length === 0 && <NothingDue />}
      </ScrollView>
    </Screen>
  );
}
