import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import WidgetText from './WidgetText';

const ILLUSTRATION = require('../../../assets/illustrations/empty-today.svg');

const ILLUSTRATION_ASPECT_RATIO = 320 / 280;
const MAX_ILLUSTRATION_HEIGHT = 104;
const MIN_WIDTH_FOR_HINT = 300;

/** The state without events. The illustration is beside the text when wide, else above it. */
export default function MessageCard({ message, hint, width, height, theme, style }) {
  const isWide = width >= MIN_WIDTH_FOR_HINT;
  const illustrationHeight = Math.round(
    Math.min(MAX_ILLUSTRATION_HEIGHT, isWide ? Math.min(height * 0.7, width * 0.3) : height * 0.5),
  );
  const illustrationWidth = Math.round(illustrationHeight * ILLUSTRATION_ASPECT_RATIO);
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={message}
      style={{
        ...style,
        ...styles.card,
        paddingHorizontal: isWide ? 14 : 2,
        flexDirection: isWide ? 'row' : 'column',
        backgroundColor: theme.surface,
      }}
    >
      <SvgWidget
        svg={ILLUSTRATION}
        style={{ width: illustrationWidth, height: illustrationHeight }}
      />
      {isWide ? (
        <FlexWidget style={styles.texts}>
          <WidgetText text={message} size={16} color={theme.text} maxLines={2} />
          <WidgetText
            text={hint}
            size={13}
            color={theme.textSecondary}
            isBold={false}
            maxLines={3}
            style={styles.hint}
          />
        </FlexWidget>
      ) : (
        <WidgetText
          text={message}
          size={13}
          color={theme.text}
          maxLines={2}
          style={styles.caption}
        />
      )}
    </FlexWidget>
  );
}

const styles = {
  card: { alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, width: 0, marginLeft: 14 },
  hint: { marginTop: 4 },
  caption: { marginTop: 6, textAlign: 'center' },
};
