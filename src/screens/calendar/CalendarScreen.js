import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AdSlot from '../../components/ads/AdSlot';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SyncNotice from '../../components/sharing/SyncNotice';
import TabHeader from '../../components/TabHeader';
import { useSharedListSync } from '../../hooks/useSharedListSync';
import { useToday } from '../../hooks/useToday';
import { getDeviceRegion } from '../../i18n/deviceLocale';
import { formatDate } from '../../i18n/format';
import { selectMonthEntries, selectSelectedDate } from '../../state/selectors/calendarSelectors';
import { selectEvents } from '../../state/selectors/eventSelectors';
import { dateSelected } from '../../state/slices/calendarSlice';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/theme';
import { getMonth, getNextMonth } from '../../utils/dates';
import { playHaptic } from '../../utils/haptics';
import AddButton from './AddButton';
import AddSheet from './AddSheet';
import ChildFilter from './ChildFilter';
import DayEvents from './DayEvents';
import EmptyCalendarCard from './EmptyCalendarCard';
import MonthGrid from './MonthGrid';

export default function CalendarScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useToday();
  const selectedDate = useSelector(selectSelectedDate);
  const entriesByDate = useSelector(selectMonthEntries);
  const hasEvents = useSelector((state) => selectEvents(state).length > 0);
  const refreshControl = useSharedListSync();
  const region = useMemo(() => getDeviceRegion(), []);
  const [gridEntrance, setGridEntrance] = useState(null);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  const month = getMonth(selectedDate);
  const isCurrentMonth = month === getMonth(today);

  function showOtherMonth() {
    playHaptic('selection');
    setGridEntrance(isCurrentMonth ? 'fromRight' : 'fromLeft');
    dispatch(dateSelected(isCurrentMonth ? `${getNextMonth(today)}-01` : null));
  }

  return (
    <Screen>
      <TabHeader title={formatDate(t, selectedDate, 'month')} subtitle={month.slice(0, 4)}>
        <IconButton
          icon="chevron-left"
          iconSize={26}
          label={t('calendar.previousMonth')}
          disabled={isCurrentMonth}
          onPress={showOtherMonth}
        />
        <IconButton
          icon="chevron-right"
          iconSize={26}
          label={t('calendar.nextMonth')}
          disabled={!isCurrentMonth}
          onPress={showOtherMonth}
        />
        <IconButton
          icon="magnify"
          label={t('allEvents.title')}
          onPress={() => router.navigate('/events')}
        />
      </TabHeader>
      <ChildFilter />
      <View style={commonStyles.fill}>
        <ScrollView contentContainerStyle={styles.content} refreshControl={refreshControl}>
          <SyncNotice />
          <MonthGrid
            month={month}
            entriesByDate={entriesByDate}
            selectedDate={selectedDate}
            region={region}
            entrance={gridEntrance}
            onSwipeLeft={isCurrentMonth ? showOtherMonth : undefined}
            onSwipeRight={isCurrentMonth ? undefined : showOtherMonth}
          />
          {hasEvents ? (
            <DayEvents
              date={selectedDate}
              entries={entriesByDate.get(selectedDate)}
              region={region}
            />
          ) : (
            <EmptyCalendarCard />
          )}
        </ScrollView>
        <AddButton onPress={() => setIsAddSheetOpen(true)} />
      </View>
      <AdSlot />
      {isAddSheetOpen && <AddSheet date={selectedDate} onClose={() => setIsAddSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: 80,
  },
});
