import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SyncNotice from '../../components/sharing/SyncNotice';
import StackHeader from '../../components/StackHeader';
import { useEventDetails } from '../../hooks/useEventDetails';
import { useSharedListSync } from '../../hooks/useSharedListSync';
import { selectEvent } from '../../state/selectors/eventSelectors';
import EventNotFoundScreen from '../notFound/EventNotFoundScreen';
import Checklist from './Checklist';
import EventSummary from './EventSummary';
import GoogleExportRow from './GoogleExportRow';
import ShareEventButton from './ShareEventButton';
import SourceNewsletterRow from './SourceNewsletterRow';

function EventDetail({ event }) {
  const { t } = useTranslation();
  const { child, childColors, supplies, progress } = useEventDetails(event);
  const refreshControl = useSharedListSync();
  return (
    <Screen tintColor={childColors.tint}>
      <StackHeader>
        <ShareEventButton event={event} />
        <Button
          isSmall
          variant="raised"
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => router.navigate(`/events/${event.id}/edit`)}
        />
      </StackHeader>
      <ScreenScrollView reachesBottom refreshControl={refreshControl}>
        <EventSummary event={event} child={child} childColors={childColors} />
        {event.shareId && <SyncNotice />}
        <Checklist
          eventId={event.id}
          supplies={supplies}
          progress={progress}
          childColors={childColors}
        />
        {event.note !== '' && (
          <Card>
            <AppText role="heading" variant="label" color="textSecondary">
              {t('event.note')}
            </AppText>
            <AppText selectable>{event.note}</AppText>
          </Card>
        )}
        <RowGroup>
          {event.newsletterId && <SourceNewsletterRow newsletterId={event.newsletterId} />}
          <GoogleExportRow event={event} />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

export default function EventDetailScreen() {
  const { id } = useLocalSearchParams();
  const event = useSelector((state) => selectEvent(state, id));
  return event ? <EventDetail event={event} /> : <EventNotFoundScreen />;
}
