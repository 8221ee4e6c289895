import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import { commonStyles } from '../styles/commonStyles';
import AppText from './AppText';

const SIZE = 42;
const STROKE_WIDTH = 4;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export default function ProgressRing({ checkedCount, totalCount, color }) {
  const { colors } = useTheme();
  const fraction = checkedCount / totalCount;
  const shownFraction = useSharedValue(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - shownFraction.get()),
  }));

  useEffect(() => {
    shownFraction.set(withTiming(fraction, { duration: 200 }));
  }, [fraction, shownFraction]);

  return (
    <View style={[commonStyles.centered, styles.ring]}>
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING_PROPS} stroke={colors.divider} />
          {checkedCount > 0 && (
            <AnimatedCircle
              {...RING_PROPS}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <AppText variant={totalCount < 10 ? 'label' : 'micro'} allowFontScaling={false}>
        {`${checkedCount}/${totalCount}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
