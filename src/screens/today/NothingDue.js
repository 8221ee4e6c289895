import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState';
import EventCard from '../../components/EventCard';
import ListHeading from '../../components/ListHeading';
import { useToday } from '../../hooks/useToday';
import { formatDay, formatRelativeDay } from '../../i18n/format';
import { selectEventsFrom } from '../../state/selectors/eventSelectors';

export default function NothingDue() {
  const { t } = useTranslation();
  const today = useToday();
  const nextEvent = useSelector((state) => selectEventsFrom(state, today)[0]);
  return (
    <>
      <EmptyState
        illustration="emptyToday"
        title={t('today.emptyTitle')}
        message={t('today.emptyMessage')}
      />
      {nextEvent && (
        <>
          <ListHeading
            title={t('today.nextEvent')}
            detail={`${formatDay(t, nextEvent.dueDate, today)} · ${formatRelativeDay(t, nextEvent.dueDate, today)}`}
          />
          <EventCard event={nextEvent} />
        </>
      )}
    </>
  );
}
