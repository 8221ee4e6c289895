import { FlexWidget } from 'react-native-android-widget';
import WidgetBadge from './WidgetBadge';
import WidgetText from './WidgetText';

const VERTICAL_PADDING = 10;
const MIN_WIDTH_FOR_DATE = 145;
// Heights in dp at a font scale of 1. The fixed lines are the date, the title and the badge.
const FIXED_LINES_HEIGHT = 68;
const SUPPLY_LINE_HEIGHT = 19;
const TITLE_LINE_HEIGHT = 26;

/** The next event, with as many of its supplies as fit in `height`. */
export default function NextEventCard({ item, width, height, fontScale, scheme, theme, style }) {
  const colors = item.colors[scheme];
  const freeHeight = (height - 2 * VERTICAL_PADDING) / fontScale - FIXED_LINES_HEIGHT;
  const supplies = item.supplies.slice(0, Math.max(0, Math.floor(freeHeight / SUPPLY_LINE_HEIGHT)));
  const hasRoomForSecondLine =
    freeHeight - supplies.length * SUPPLY_LINE_HEIGHT >= TITLE_LINE_HEIGHT;
  const backgroundGradient = { from: colors.tint, to: theme.surface, orientation: 'TOP_BOTTOM' };

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: item.url }}
      accessibilityLabel={item.accessibilityLabel}
      style={{ ...style, ...styles.card, backgroundGradient }}
    >
      <FlexWidget style={styles.line}>
        <FlexWidget style={{ ...styles.dot, backgroundColor: colors.base }} />
        <FlexWidget style={styles.remainingWidth}>
          <WidgetText text={item.relativeDay} size={13} color={colors.text} />
        </FlexWidget>
        {width / fontScale >= MIN_WIDTH_FOR_DATE && (
          <WidgetText
            text={item.shortDate}
            size={11}
            color={theme.textSecondary}
            style={styles.date}
          />
        )}
      </FlexWidget>
      <WidgetText
        text={item.title}
        size={18}
        color={theme.text}
        maxLines={hasRoomForSecondLine ? 2 : 1}
      />
      <FlexWidget style={styles.supplies}>
        {supplies.map((label, index) => (
          <FlexWidget key={index} style={styles.line}>
            <FlexWidget style={{ ...styles.ring, borderColor: colors.base }} />
            <WidgetText text={label} size={13} color={theme.text} isBold={false} />
          </FlexWidget>
        ))}
      </FlexWidget>
      <FlexWidget style={styles.line}>
        {item.badge && <WidgetBadge text={item.badge} colors={colors} />}
        <FlexWidget style={{ ...styles.remainingWidth, ...styles.childName }}>
          <WidgetText text={item.childName} size={11} color={colors.text} />
        </FlexWidget>
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  card: { paddingHorizontal: 14, paddingVertical: VERTICAL_PADDING },
  line: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  remainingWidth: { flex: 1, width: 0 },
  date: { marginLeft: 4 },
  dot: { width: 8, height: 8, marginRight: 4, borderRadius: 4 },
  ring: { width: 12, height: 12, marginRight: 6, borderRadius: 6, borderWidth: 1 },
  supplies: { flex: 1, width: 'match_parent', height: 0 },
  childName: { alignItems: 'flex-end', marginLeft: 4 },
};
