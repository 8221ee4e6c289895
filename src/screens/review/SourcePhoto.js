import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Photo from '../../components/photo/Photo';
import PhotoButton from '../../components/photo/PhotoButton';
import { LIGHT_COLORS } from '../../constants/colors';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { commonStyles } from '../../styles/commonStyles';
import { spacing } from '../../styles/theme';
import { getPhotoLayout } from './getPhotoLayout';

const MAX_HEIGHT = 148;
const MAX_WINDOW_HEIGHT_RATIO = 0.18;
const PAN_TRANSITION = {
  transitionProperty: ['left', 'top', 'width', 'height'],
  transitionDuration: 250,
  transitionTimingFunction: 'ease-out',
};

/** The part of the scan's photo around `sourceFrame`, which is highlighted. */
export default function SourcePhoto({ scan: { id, photo }, sourceFrame }) {
  const uri = usePhotoUri(photo.fileName);
  const windowSize = useWindowDimensions();
  const transition = !useReducedMotion() && PAN_TRANSITION;
  const viewport = {
    width: windowSize.width - spacing.lg * 2,
    height: Math.min(MAX_HEIGHT, windowSize.height * MAX_WINDOW_HEIGHT_RATIO),
  };
  const { photoRect, highlightRect } = getPhotoLayout(photo, viewport, sourceFrame);

  return (
    <PhotoButton newsletterId={id} height={viewport.height} targetStyle={styles.target}>
      <Animated.View style={[styles.photo, photoRect, transition]}>
        {uri ? <Photo uri={uri} allowDownscaling={false} style={commonStyles.fill} /> : null}
      </Animated.View>
      {highlightRect && (
        <Animated.View
          testID="source-highlight"
          style={[styles.highlight, highlightRect, transition]}
        />
      )}
    </PhotoButton>
  );
}

const styles = StyleSheet.create({
  target: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
  photo: { position: 'absolute' },
  // Paper is light in both themes.
  highlight: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: spacing.sm,
    borderColor: LIGHT_COLORS.primary,
    backgroundColor: `${LIGHT_COLORS.gradientEnd}22`,
  },
});
