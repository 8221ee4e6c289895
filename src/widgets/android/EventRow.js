import { FlexWidget } from 'react-native-android-widget';
import WidgetBadge from './WidgetBadge';
import WidgetText from './WidgetText';

export default function EventRow({ item, height, scheme, theme }) {
  const colors = item.colors[scheme];
  const tileTextProps = { color: colors.text, allowFontScaling: false };
  const detail = [item.childName, item.detail].filter(Boolean).join(' · ');
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: item.url }}
      accessibilityLabel={item.accessibilityLabel}
      style={{ ...styles.row, height }}
    >
      <FlexWidget style={{ ...styles.tile, backgroundColor: colors.tint }}>
        {item.month && <WidgetText text={item.month} size={10} {...tileTextProps} />}
        <WidgetText text={item.day} size={16} {...tileTextProps} />
        {item.weekday && <WidgetText text={item.weekday} size={10} {...tileTextProps} />}
      </FlexWidget>
      <FlexWidget style={styles.texts}>
        <WidgetText text={item.title} size={15} color={theme.text} />
        {detail && (
          <WidgetText text={detail} size={12} color={theme.textSecondary} isBold={false} />
        )}
      </FlexWidget>
      {item.badge && <WidgetBadge text={item.badge} colors={colors} />}
    </FlexWidget>
  );
}

const styles = {
  row: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 11 },
  texts: { flex: 1, width: 0, marginHorizontal: 10 },
};
