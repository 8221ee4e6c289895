import { Image } from 'expo-image';

/** Shows a local image without leaving a copy in the disk cache. Decorative without a `label`. */
export default function Photo({ uri, label = '', ...imageProps }) {
  return (
    <Image
      accessible={label !== ''}
      accessibilityLabel={label}
      source={{ uri }}
      cachePolicy="none"
      {...imageProps}
    />
  );
}
