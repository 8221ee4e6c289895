import { FlexWidget } from 'react-native-android-widget';
import EventRow from './EventRow';
import MessageCard from './MessageCard';
import NextEventCard from './NextEventCard';

// In dp.
const MIN_LIST_WIDTH = 230;
const MIN_ROW_HEIGHT = 46;
const LIST_PADDING = 8;

/**
 * The Home Screen widget: the next event when narrow, and a list when wide. It takes the result of
 * `buildWidgetProps`, plus its size in dp. Widget components are drawn once and can't use hooks.
 */
export default function UpcomingWidget({
  items,
  message,
  hint,
  appName,
  themes,
  scheme,
  width,
  height,
  fontScale,
}) {
  const theme = themes[scheme];
  const cardProps = { width, height, fontScale, scheme, theme, style: styles.root };

  if (items.length === 0) return <MessageCard {...cardProps} message={message} hint={hint} />;
  if (width < MIN_LIST_WIDTH) return <NextEventCard {...cardProps} item={items[0]} />;

  const listHeight = height - 2 * LIST_PADDING;
  const rowCount = Math.max(1, Math.floor(listHeight / (MIN_ROW_HEIGHT * Math.max(1, fontScale))));
  const rowHeight = Math.floor(listHeight / rowCount);
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={appName}
      style={{ ...styles.root, ...styles.list, backgroundColor: theme.surface }}
    >
      {items.slice(0, rowCount).map((item) => (
        <EventRow key={item.url} item={item} height={rowHeight} scheme={scheme} theme={theme} />
      ))}
    </FlexWidget>
  );
}

const styles = {
  root: { width: 'match_parent', height: 'match_parent', borderRadius: 22 },
  list: { paddingHorizontal: 14, paddingVertical: LIST_PADDING },
};
