import WidgetText from './WidgetText';

/** `colors` is a child's `{ tint, text }`. */
export default function WidgetBadge({ text, colors }) {
  const style = {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 12,
    backgroundColor: colors.tint,
  };
  return <WidgetText text={text} size={11} color={colors.text} style={style} />;
}
