import { getPhotoFileName } from '../../src/domain/newsletters';
import { selectLanguage, selectToday } from '../../src/state/slices/appSlice';
import { commitChanges } from '../../src/state/thunks/commitChanges';
import { addDays, getLocalInstant } from '../../src/utils/dates';
import { loadSamplePhoto } from './loadSamplePhoto';
import { SAMPLE_NEWSLETTERS, getSamplePage } from './sampleNewsletters';

const SAVED_SAMPLE_NAMES = ['health', 'nursery', 'gradeMay'];

function getPageText({ title, sender, greeting, heading, rows, closing }) {
  const rowLines = rows.map((cells) => cells.join(' ').trim());
  return [title, sender, greeting, heading, ...rowLines, ...closing].join('\n');
}

/** Saves newsletters with photos, and links each to those of `events` that it lists. */
export const addSampleNewsletters =
  ({ events }) =>
  async (dispatch, getState, { createId, photoStore }) => {
    const language = selectLanguage(getState());
    const today = selectToday(getState());

    const samples = SAVED_SAMPLE_NAMES.map((name) => {
      const id = createId();
      const page = getSamplePage(name, language);
      const linkedEvents = events
        .filter((event) => page.rows.some(([, title]) => title === event.title))
        .map((event) => ({ ...event, newsletterId: id, source: 'scan' }));
      const scanDate = addDays(today, SAMPLE_NEWSLETTERS[name].dayOffset);
      const newsletter = {
        id,
        photoPath: getPhotoFileName(id),
        recognizedText: getPageText(page),
        scannedAt: getLocalInstant(scanDate, '19:00').toISOString(),
        childId: linkedEvents[0].childId,
      };
      return { name, newsletter, linkedEvents };
    });

    // The records come first, or the clean-up at launch could delete the photos as orphans.
    await dispatch(
      commitChanges(() => ({
        newsletters: samples.map((sample) => sample.newsletter),
        events: samples.flatMap((sample) => sample.linkedEvents),
      })),
    );
    await Promise.all(
      samples.map(async ({ name, newsletter }) =>
        photoStore.savePhoto(await loadSamplePhoto(name, language), newsletter.photoPath),
      ),
    );
  };
