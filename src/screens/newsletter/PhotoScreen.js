import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom, fitContainer } from 'react-native-zoom-toolkit';
import { useSelector } from 'react-redux';
import DarkScreen from '../../components/photo/DarkScreen';
import Photo from '../../components/photo/Photo';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { selectPhotoFileName } from '../../state/selectors/newsletterSelectors';
import NewsletterNotFound from './NewsletterNotFound';

const MAX_ZOOM_SCALE = 6;
const PORTRAIT_ASPECT_RATIO = 3 / 4;

/** Shows the photo of a newsletter, or of the scan under review. Pinch or double-tap to zoom. */
export default function PhotoScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const uri = usePhotoUri(useSelector((state) => selectPhotoFileName(state, id)));
  const [viewport, setViewport] = useState(null);
  const [aspectRatio, setAspectRatio] = useState(PORTRAIT_ASPECT_RATIO);

  if (uri === null) return <NewsletterNotFound />;
  return (
    <DarkScreen title={t('newsletter.sourcePhoto')}>
      <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
        {uri && viewport ? (
          <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE}>
            <Photo
              uri={uri}
              label={t('newsletter.sourcePhoto')}
              allowDownscaling={false}
              draggable={false}
              style={fitContainer(aspectRatio, viewport)}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            />
          </ResumableZoom>
        ) : null}
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
