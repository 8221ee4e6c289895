import { View } from 'react-native';
import { commonStyles } from '../styles/commonStyles';
import { getInitial } from '../utils/text';
import AppText from './AppText';
import Icon from './Icon';

/** The initial of `name` in a circle. `colors` is a child palette: `{ base, tint, text }`. */
export default function Avatar({ name, colors, size = 44 }) {
  const initial = getInitial(name ?? '');
  const circle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: Math.max(2, size / 26),
    borderColor: colors.base,
    backgroundColor: colors.tint,
  };
  return (
    <View aria-hidden style={[commonStyles.centered, circle]}>
      {initial ? (
        <AppText
          variant="headline"
          color={colors.text}
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial}
        </AppText>
      ) : (
        <Icon name="emoticon-happy-outline" size={size * 0.55} color={colors.text} />
      )}
    </View>
  );
}
