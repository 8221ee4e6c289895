import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTime } from '../i18n/format';
import { commonStyles } from '../styles/commonStyles';
import AppText from './AppText';
import Badge from './Badge';
import ChildLabel from './ChildLabel';

/** The line under an event's title: child, time and the shared badge. */
export default function EventMeta({ event, child, showsDot, showsTime = true }) {
  const { t } = useTranslation();
  return (
    <View style={commonStyles.wrappingRow}>
      <ChildLabel child={child} showsDot={showsDot} />
      {showsTime && event.time && (
        <AppText variant="caption" color="textSecondary">
          {formatTime(event.time)}
        </AppText>
      )}
      {event.shareId && <Badge icon="account-multiple" label={t('event.shared')} />}
    </View>
  );
}
