import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import EventMeta from '../../components/EventMeta';
import Icon from '../../components/Icon';
import PackingIndicator from '../../components/PackingIndicator';
import Touchable from '../../components/Touchable';
import { useEventDetails } from '../../hooks/useEventDetails';
import { describeEvent } from '../../i18n/describeEvent';
import { commonStyles } from '../../styles/commonStyles';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../styles/theme';
import SupplyTile from './SupplyTile';

/** An event with its supply tiles. The header opens the event, or folds the card once it is packed. */
function PackingCard({ event }) {
  const { t } = useTranslation();
  const { child, childColors, supplies, progress } = useEventDetails(event);
  const { isAllPacked } = progress;
  const [isCollapsed, setIsCollapsed] = useState(isAllPacked);
  if (isCollapsed && !isAllPacked) setIsCollapsed(false);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={describeEvent(t, event, child, progress)}
        aria-expanded={isAllPacked ? !isCollapsed : undefined}
        style={styles.header}
        onPress={() =>
          isAllPacked ? setIsCollapsed(!isCollapsed) : router.navigate(`/events/${event.id}`)
        }
      >
        <Avatar name={child?.name} colors={childColors} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="button" numberOfLines={2} style={commonStyles.shrink}>
              {event.title}
            </AppText>
            {isAllPacked && (
              <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} size={20} color="outline" />
            )}
          </View>
          <EventMeta event={event} child={child} showsDot={false} />
        </View>
        {isAllPacked && (
          <AppText
            variant="label"
            color="primary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.packedLabel}
          >
            {t('event.allPacked')}
          </AppText>
        )}
        <PackingIndicator progress={progress} color={childColors.base} />
      </Touchable>
      {!isCollapsed && supplies.length > 0 && (
        <View style={styles.tiles}>
          {supplies.map((supply) => (
            <SupplyTile key={supply.id} supply={supply} childColors={childColors} />
          ))}
        </View>
      )}
    </Card>
  );
}

export default memo(PackingCard);

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  packedLabel: { maxWidth: '20%', marginHorizontal: -6, textAlign: 'right' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
});
