import { randomUUID } from 'expo-crypto';
import { CHILD_COLORS } from '../../src/constants/colors';
import { formatInvitationCode } from '../../src/services/sharing/invitationCode';
import { createServerSharingService } from '../../src/services/sharing/serverSharingService';
import { createChange } from '../../src/sync/changes';
import { createMemoryStorage } from '../../test/support/createMemoryStorage';
import { createSampleFamily } from './sampleFamily';

const OWNER_NAMES = { ja: 'みさき', en: 'Misaki' };

function listChanges({ children, events }) {
  const createVersion = (type, id, fields) =>
    createChange({ type, id, fields }, null, randomUUID());
  return events.flatMap(({ title, dueDate, time, note, child, supplies, checkedCount = 0 }) => {
    const eventId = randomUUID();
    const childColor = CHILD_COLORS[children.indexOf(child)] ?? null;
    const childName = child ?? null;
    return [
      createVersion('event', eventId, { title, dueDate, time, note, childName, childColor }),
      ...supplies.map((label, order) => {
        const checked = order < checkedCount;
        return createVersion('supply', randomUUID(), {
          eventId,
          label,
          checked,
          order,
          checkedAt: null,
        });
      }),
    ];
  });
}

/**
 * The test login: shares the sample family on the dev server from another, temporary device.
 * Resolves with the formatted invitation code, which the route /join/CODE accepts.
 *
 * @param {{ baseUrl: string, language: 'ja' | 'en', today: string }} options
 */
export async function createDemoInvitation({ baseUrl, language, today }) {
  const secureStorage = createMemoryStorage();
  const owner = createServerSharingService({ baseUrl, secureStorage, createId: randomUUID });
  const { code } = await owner.invite({ displayName: OWNER_NAMES[language] });
  await owner.push(listChanges(createSampleFamily(language, today)));
  return formatInvitationCode(code);
}
