import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectCanShowAds } from '../../state/selectors/adSelectors';
import { loadBanner } from '../../state/thunks/adThunks';

/**
 * Returns the banner, null if there is none, or undefined until the first answer. It changes only
 * when the screen gains focus, never under the user's finger.
 */
export function useBanner(isFocused) {
  const dispatch = useDispatch();
  const canShowAds = useSelector(selectCanShowAds);
  const rotationIndexRef = useRef(0);
  const [banner, setBanner] = useState();

  useEffect(() => {
    if (!canShowAds || !isFocused) return;
    dispatch(loadBanner(rotationIndexRef.current)).then(setBanner);
    rotationIndexRef.current += 1;
  }, [canShowAds, dispatch, isFocused]);

  return canShowAds ? banner : undefined;
}
