import Animated, { useReducedMotion } from 'react-native-reanimated';

const FADE = { animationName: { from: { opacity: 0 } }, animationDuration: 150 };

const createEntrance = (transform, animationDuration) => ({
  animationName: { from: { opacity: 0, transform } },
  animationDuration,
  animationTimingFunction: 'ease-out',
});

const ENTRANCES = {
  fade: FADE,
  rise: createEntrance([{ translateY: 12 }], 250),
  drop: createEntrance([{ translateY: -40 }], 220),
  grow: createEntrance([{ scale: 0.96 }], 180),
  fromLeft: createEntrance([{ translateX: -60 }], 250),
  fromRight: createEntrance([{ translateX: 60 }], 250),
};

/**
 * Plays an entrance when it mounts, or a short fade under Reduce Motion.
 *
 * @param {{ entrance?: keyof typeof ENTRANCES | null, delay?: number }} props
 */
export default function Reveal({ entrance = 'fade', delay = 0, style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  const animation = entrance && {
    ...(isMotionReduced ? FADE : ENTRANCES[entrance]),
    animationDelay: isMotionReduced ? 0 : delay,
    animationFillMode: 'backwards',
  };
  return <Animated.View style={[style, animation]} {...viewProps} />;
}
