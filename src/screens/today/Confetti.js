import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { CONFETTI_COLORS } from '../../constants/colors';

const PIECES = [
  { left: '7%', top: '12%', degrees: 110 },
  { left: '30%', top: '82%', degrees: -30 },
  { left: '73%', top: '8%', degrees: -15 },
  { left: '89%', top: '14%', degrees: 60 },
  { left: '93%', top: '68%', degrees: -40 },
  { left: '81%', top: '83%', degrees: 100 },
];

const FALL_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: -70 }, { rotate: '-200deg' }] } },
  animationDuration: 600,
  animationTimingFunction: 'ease-out',
};

export default function Confetti({ isAnimated }) {
  if (useReducedMotion()) return null;
  return PIECES.map(({ left, top, degrees }, index) => (
    <Animated.View
      key={left}
      testID="confetti"
      style={[styles.position, { left, top }, isAnimated && FALL_ANIMATION]}
    >
      <View
        style={[
          styles.piece,
          {
            backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
            transform: [{ rotate: `${degrees}deg` }],
          },
        ]}
      />
    </Animated.View>
  ));
}

const styles = StyleSheet.create({
  position: { position: 'absolute' },
  piece: { width: 5, height: 10, borderRadius: 3 },
});
