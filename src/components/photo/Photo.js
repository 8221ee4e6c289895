import { Image } from 'expo-image';

/** Shows a local image without leaving a copy in the disk cache. Decorative unless it has `alt`. */
export default function Photo({ uri, alt = '', ...imageProps }) {
  return <Image aria-hidden={!alt} alt={alt} source={{ uri }} cachePolicy="none" {...imageProps} />;
}
