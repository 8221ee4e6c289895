import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/commonStyles';
import Icon from '../Icon';
import Photo from './Photo';

/** The top of a newsletter's photo, or an icon for pasted text or a missing file (null `uri`). */
export default function NewsletterThumbnail({ newsletter, uri, iconSize = 40, style }) {
  const { colors } = useTheme();
  const icon = newsletter.photoPath ? 'image-off-outline' : 'text-box-outline';
  return (
    <View
      style={[commonStyles.centered, styles.frame, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {uri ? <Photo uri={uri} contentPosition="top" style={StyleSheet.absoluteFill} /> : null}
      {uri === null && <Icon name={icon} size={iconSize} color="outline" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
