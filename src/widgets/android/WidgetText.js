import { TextWidget } from 'react-native-android-widget';

export default function WidgetText({
  text,
  size,
  color,
  isBold = true,
  maxLines = 1,
  style,
  ...textProps
}) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{ fontSize: size, fontWeight: isBold ? 'bold' : 'normal', color, ...style }}
      {...textProps}
    />
  );
}
