import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AdSlot from '../../components/ads/AdSlot';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SyncNotice from '../../components/sharing/SyncNotice';
import TabHeader from '../../components/TabHeader';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useSharedListSync } from '../../hooks/useSharedListSync';
import { useToday } from '../../hooks/useToday';
import { getDeviceRegion } from '../../i18n/deviceLocale';
import { formatDate } from '../../i18n/format';
import { selectMonthEntries, selectSelectedDate } from '../../state/selectors/calendarSelectors';
import { selectEvents } from '../../state/selectors/eventSelectors';
import { dateSelected } from '../../state/slices/calendarSlice';
import { showNextMonth } from '../../state/thunks/calendarThunks';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/theme';
import { getMonth } from '../../utils/dates';
import { playHaptic } from '../../utils/haptics';
import AddButton from './AddButton';
import AddSheet from './AddSheet';
import ChildFilter from './ChildFilter';
import DayEvents from './DayEvents';
import EmptyCalendarCard from './EmptyCalendarCard';
import MonthGrid from './MonthGrid';
import { useDayListScroll } from './useDayListScroll';

export default function CalendarScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useToday();
  const selectedDate = useSelector(selectSelectedDate);
  const month = getMonth(selectedDate);
  const entriesByDate = useSelector((state) => selectMonthEntries(state, month));
  const hasEvents = useSelector((state) => selectEvents(state).length > 0);
  const refreshControl = useSharedListSync();
  const isNarrow = useIsNarrow();
  const { scrollViewProps, onGridLayout, revealList } = useDayListScroll();
  const region = useMemo(() => getDeviceRegion(), []);
  const [gridEntrance, setGridEntrance] = useState(null);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  const isCurrentMonth = month === getMonth(today);

  const selectDate = useCallback(
    (date) => {
      playHaptic('selection');
      dispatch(dateSelected(date));
      revealList();
    },
    [dispatch, revealList],
  );

  function showOtherMonth() {
    playHaptic('selection');
    setGridEntrance(isCurrentMonth ? 'fromRight' : 'fromLeft');
    dispatch(isCurrentMonth ? showNextMonth() : dateSelected(null));
  }

  return (
    <Screen>
      <TabHeader
        title={formatDate(t, selectedDate, isNarrow ? 'shortMonth' : 'month')}
        subtitle={month.slice(0, 4)}
      >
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
        <ScrollView
          contentContainerStyle={styles.content}
          refreshControl={refreshControl}
          {...scrollViewProps}
        >
          <SyncNotice />
          {!hasEvents && isNarrow && <EmptyCalendarCard />}
          <View onLayout={onGridLayout}>
            <MonthGrid
              month={month}
              entriesByDate={entriesByDate}
              selectedDate={selectedDate}
              region={region}
              entrance={gridEntrance}
              onSwipeLeft={isCurrentMonth ? showOtherMonth : undefined}
              onSwipeRight={isCurrentMonth ? undefined : showOtherMonth}
              onSelectDate={selectDate}
            />
          </View>
          {hasEvents && (
            <DayEvents
              date={selectedDate}
              entries={entriesByDate.get(selectedDate)}
              region={region}
            />
          )}
          {!hasEvents && !isNarrow && <EmptyCalendarCard />}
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
    paddingTop: 2,
    paddingBottom: 80,
  },
});
