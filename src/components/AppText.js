import { Children } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import { getTextStyle, hasJapanese } from '../styles/typography';

/** Text in the type scale. `color` is a theme token name, or a value from a child's palette. */
export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...textProps
}) {
  const { colors } = useTheme();
  const isJapanese = Children.toArray(children).some(
    (child) => typeof child === 'string' && hasJapanese(child),
  );
  return (
    <Text
      style={[
        getTextStyle(variant, isJapanese),
        { color: colors[color] ?? color },
        isCentered && commonStyles.centeredText,
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
