import {
  Circle,
  HStack,
  Image,
  Link,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  multilineTextAlignment,
  offset,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The small and medium widgets. The build turns this function into a string, so it must be
 * self-contained: see "Writing an iOS layout" in docs/reminders-and-widgets.md.
 */
export default function HomeScreenWidget(props, environment) {
  'widget';

  const MEDIUM_ROW_COUNT = 3;
  // For the placeholder, and for a tinted Home Screen, which turns any opaque fill into one color.
  const NEUTRAL_THEME = {
    surface: '#00000000',
    text: 'primary',
    textSecondary: 'secondary',
    primary: 'primary',
    primaryTint: '#8080802E',
  };
  const NEUTRAL_CHILD_COLORS = { base: 'primary', tint: '#8080802E', text: 'primary' };

  const items = props.items ?? [];
  const scheme = environment.colorScheme === 'dark' ? 'dark' : 'light';
  const isNeutral =
    !props.themes || ['accented', 'vibrant'].includes(environment.widgetRenderingMode);
  const theme = isNeutral ? NEUTRAL_THEME : props.themes[scheme];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const getChildColors = (item) => (isNeutral ? NEUTRAL_CHILD_COLORS : item.colors[scheme]);
  const fillFrame = (alignment) => frame({ maxWidth: Infinity, maxHeight: Infinity, alignment });

  const renderText = (text, { size, color, weight, maxLines, priority }) =>
    text ? (
      <Text
        modifiers={[
          font({ size, weight: weight ?? 'bold', design: 'rounded' }),
          foregroundStyle(color),
          lineLimit(maxLines ?? 1),
          layoutPriority(priority ?? 0),
        ]}
      >
        {text}
      </Text>
    ) : null;

  const renderBadge = (item) =>
    item.badge ? (
      <HStack
        modifiers={[
          padding({ horizontal: 8, vertical: 3 }),
          background(getChildColors(item).tint, shapes.capsule()),
          fixedSize({ horizontal: true, vertical: true }),
        ]}
      >
        {renderText(item.badge, { size: 11, color: getChildColors(item).text })}
      </HStack>
    ) : null;

  function renderSmall(item) {
    const colors = getChildColors(item);
    return (
      <VStack
        alignment="leading"
        spacing={3}
        modifiers={[padding({ horizontal: 14, vertical: 12 }), fillFrame('topLeading')]}
      >
        <HStack spacing={4}>
          <Circle modifiers={[foregroundStyle(colors.base), frame({ width: 8, height: 8 })]} />
          {renderText(item.relativeDay, { size: 13, color: colors.text })}
          <Spacer minLength={0} />
          {renderText(item.shortDate, { size: 11, color: theme.textSecondary, priority: 1 })}
        </HStack>
        {renderText(item.title, {
          size: 18,
          color: theme.text,
          maxLines: item.supplies.length > 2 ? 1 : 2,
        })}
        <VStack alignment="leading" spacing={2}>
          {item.supplies.map((label, index) => (
            <HStack key={index} spacing={5}>
              <Image systemName="circle" size={12} color={colors.base} />
              {renderText(label, { size: 13, color: theme.text, weight: 'regular' })}
            </HStack>
          ))}
        </VStack>
        <Spacer minLength={0} />
        <HStack spacing={4}>
          {renderBadge(item)}
          <Spacer minLength={0} />
          {renderText(item.childName, { size: 11, color: colors.text })}
        </HStack>
      </VStack>
    );
  }

  function renderRow(item) {
    const colors = getChildColors(item);
    return (
      <Link
        key={item.url}
        destination={item.url}
        modifiers={[accessibilityLabel(item.accessibilityLabel)]}
      >
        <HStack spacing={10}>
          <VStack
            spacing={0}
            modifiers={[
              frame({ width: 40, height: 40 }),
              background(colors.tint, shapes.roundedRectangle({ cornerRadius: 11 })),
            ]}
          >
            {renderText(item.month, { size: 10, color: colors.text })}
            {renderText(item.day, { size: 16, color: colors.text })}
            {renderText(item.weekday, { size: 10, color: colors.text })}
          </VStack>
          <VStack
            alignment="leading"
            spacing={2}
            modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
          >
            <HStack spacing={6}>
              {renderText(item.title, { size: 15, color: theme.text })}
              {renderText(item.childName, { size: 11, color: colors.text })}
            </HStack>
            {renderText(item.detail, { size: 12, color: theme.textSecondary, weight: 'regular' })}
          </VStack>
          {renderBadge(item)}
        </HStack>
      </Link>
    );
  }

  // Equal slots keep the rows in the same position for one, two or three events.
  const renderMedium = () => (
    <VStack spacing={0} modifiers={[padding({ horizontal: 14, vertical: 9 })]}>
      {Array.from({ length: MEDIUM_ROW_COUNT }, (_, index) => (
        <ZStack key={index} modifiers={[fillFrame('center')]}>
          {items[index] ? renderRow(items[index]) : <Spacer minLength={0} />}
        </ZStack>
      ))}
    </VStack>
  );

  const renderIllustration = (size) => (
    <ZStack modifiers={[frame({ width: size, height: size })]}>
      <Circle modifiers={[foregroundStyle(theme.primaryTint)]} />
      <Image systemName="backpack.fill" size={size * 0.5} color={theme.primary} />
      <Image
        systemName="zzz"
        size={size * 0.2}
        color={theme.primary}
        modifiers={[offset({ x: size * 0.38, y: size * -0.32 })]}
      />
    </ZStack>
  );

  const renderMessage = () =>
    isSmall ? (
      <VStack spacing={8} modifiers={[padding({ all: 10 }), multilineTextAlignment('center')]}>
        {renderIllustration(84)}
        {renderText(props.message, { size: 13, color: theme.text, maxLines: 2 })}
      </VStack>
    ) : (
      <HStack spacing={22} modifiers={[padding({ horizontal: 20 })]}>
        {renderIllustration(104)}
        <VStack alignment="leading" spacing={6}>
          {renderText(props.message, { size: 16, color: theme.text, maxLines: 2 })}
          {renderText(props.hint, {
            size: 13,
            color: theme.textSecondary,
            weight: 'regular',
            maxLines: 3,
          })}
        </VStack>
      </HStack>
    );

  const renderEvents = () => (isSmall ? renderSmall(items[0]) : renderMedium());
  const singleItem = isSmall ? items[0] : undefined;
  const topColor = singleItem && !isNeutral ? getChildColors(singleItem).tint : theme.surface;
  const gradient = {
    type: 'linearGradient',
    colors: [topColor, theme.surface],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 0.6 },
  };

  return (
    <ZStack modifiers={singleItem ? [widgetURL(singleItem.url)] : []}>
      <Rectangle modifiers={[foregroundStyle(gradient)]} />
      {items.length > 0 ? renderEvents() : renderMessage()}
    </ZStack>
  );
}
