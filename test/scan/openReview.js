import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { scanPhoto } from '../../src/state/thunks/scanThunks';
import { advanceTime } from '../support/renderApp';

/** Scans a photo of `text` in the app that `renderApp` returned, and opens Review. */
export async function openReview({ store, services }, text) {
  services.textRecognizer.setPage(text);
  await act(async () => {
    await store.dispatch(scanPhoto('file:///cache/source.jpg'));
    router.navigate('/scan/review');
  });
  await advanceTime();
}
