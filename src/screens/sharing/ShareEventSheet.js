import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import ListRow from '../../components/ListRow';
import Sheet from '../../components/Sheet';
import Toggle from '../../components/Toggle';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEventDetails } from '../../hooks/useEventDetails';
import { useServices } from '../../hooks/useServices';
import { formatDate, formatTime } from '../../i18n/format';
import { selectShareId } from '../../state/slices/sharingSlice';
import { setEventShared } from '../../state/thunks/sharingThunks';

function formatEventText(t, event, child, supplies) {
  const title = child
    ? t('shareEvent.titleWithChild', { title: event.title, name: child.name })
    : event.title;
  const date = formatDate(t, event.dueDate, 'full');
  const supplyLines = supplies.map(({ label }) => t('shareEvent.supplyLine', { label }));
  const paragraphs = [
    `${title}\n${event.time ? `${date} ${formatTime(event.time)}` : date}`,
    supplies.length > 0 && [t('event.supplies'), ...supplyLines].join('\n'),
    event.note,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

function FamilyRow({ event, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSharing = useSelector(selectShareId) !== null;
  const [setShared] = useAsyncAction((isShared) => dispatch(setEventShared(event.id, isShared)));
  const row = { icon: 'account-multiple-outline', title: t('editor.shareWithFamily') };

  function openSharing() {
    onClose();
    router.navigate({ pathname: '/sharing', params: { eventId: event.id } });
  }

  if (!isSharing)
    return <ListRow {...row} subtitle={t('shareEvent.invite')} onPress={openSharing} />;
  if (event.isReceived) {
    return (
      <ListRow {...row} title={t('shareEvent.received')} subtitle={t('shareEvent.receivedHint')} />
    );
  }
  return (
    <ListRow {...row} subtitle={event.shareId ? t('shareEvent.shared') : t('shareEvent.private')}>
      <Toggle label={row.title} value={event.shareId !== null} onChange={setShared} />
    </ListRow>
  );
}

export default function ShareEventSheet({ event, onClose }) {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const { child, supplies } = useEventDetails(event);
  const [sendAsText] = useAsyncAction(
    async () => {
      await shareText(formatEventText(t, event, child, supplies));
      onClose();
    },
    { errorMessage: t('sharing.sendFailed') },
  );

  return (
    <Sheet title={t('shareEvent.title')} onClose={onClose}>
      <View>
        <FamilyRow event={event} onClose={onClose} />
        <Divider bold />
        <ListRow
          icon="message-text-outline"
          title={t('shareEvent.sendAsText')}
          subtitle={t('shareEvent.sendAsTextHint')}
          onPress={sendAsText}
        />
      </View>
    </Sheet>
  );
}
