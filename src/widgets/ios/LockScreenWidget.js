import { Circle, HStack, Image, RoundedRectangle, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  font,
  frame,
  lineLimit,
  opacity,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The rectangular, circular and inline widgets, which iOS draws in one color. The build turns this
 * function into a string: see "Writing an iOS layout" in docs/reminders-and-widgets.md.
 */
export default function LockScreenWidget(props, environment) {
  'widget';

  const BACKGROUND_OPACITY = 0.18;
  const item = props.items?.[0];
  const rootModifiers = item
    ? [widgetURL(item.url), accessibilityLabel(item.accessibilityLabel)]
    : [accessibilityLabel(props.message ?? '')];

  const renderText = (text, { size, weight, maxLines }) =>
    text ? (
      <Text
        modifiers={[
          font({ size, weight: weight ?? 'bold', design: 'rounded' }),
          lineLimit(maxLines ?? 1),
        ]}
      >
        {text}
      </Text>
    ) : null;

  if (environment.widgetFamily === 'accessoryInline') {
    return (
      <HStack modifiers={rootModifiers}>
        <Image systemName="backpack.fill" size={14} />
        <Text>{item?.inlineText ?? props.message ?? ''}</Text>
      </HStack>
    );
  }

  if (environment.widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={rootModifiers}>
        <Circle modifiers={[opacity(BACKGROUND_OPACITY)]} />
        {item ? (
          <VStack spacing={0}>
            {renderText(item.compactDate, { size: 12 })}
            <HStack spacing={3}>
              <Image systemName="backpack.fill" size={14} />
              {item.isAllPacked ? (
                <Image systemName="checkmark" size={14} />
              ) : (
                renderText(String(item.remainingCount), { size: 20 })
              )}
            </HStack>
          </VStack>
        ) : (
          <Image systemName="backpack" size={24} />
        )}
      </ZStack>
    );
  }

  return (
    <ZStack modifiers={rootModifiers}>
      <RoundedRectangle cornerRadius={14} modifiers={[opacity(BACKGROUND_OPACITY)]} />
      <VStack
        alignment="leading"
        spacing={1}
        modifiers={[
          padding({ horizontal: 8 }),
          frame({ maxWidth: Infinity, alignment: 'leading' }),
        ]}
      >
        <HStack spacing={4}>
          <Image systemName="backpack.fill" size={11} />
          {renderText(item?.dateHeading ?? props.appName, { size: 12 })}
        </HStack>
        {renderText(item?.title ?? props.message, { size: 14, maxLines: item ? 1 : 2 })}
        {renderText(item?.summary, { size: 13, weight: 'regular' })}
      </VStack>
    </ZStack>
  );
}
