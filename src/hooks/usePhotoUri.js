import { useEffect, useState } from 'react';
import { logError } from '../utils/logError';
import { useServices } from './useServices';

/** Returns the URI of a stored photo: undefined while it is looked up, and null without a file. */
export function usePhotoUri(fileName) {
  const { photoStore } = useServices();
  const [lookup, setLookup] = useState(null);

  useEffect(() => {
    if (!fileName) return undefined;
    let isCurrent = true;
    photoStore
      .getPhotoUri(fileName)
      .catch((error) => {
        logError('Locating a photo', error);
        return null;
      })
      .then((uri) => isCurrent && setLookup({ fileName, uri }));
    return () => {
      isCurrent = false;
    };
  }, [fileName, photoStore]);

  if (!fileName) return null;
  return lookup?.fileName === fileName ? lookup.uri : undefined;
}
