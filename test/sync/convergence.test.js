import fc from 'fast-check';
import { createFakeSharingBackend } from '../../dev/fakes/fakeSharingService';
import { SharingError } from '../../src/services/sharing/SharingError';
import { selectEventChild, selectEvents } from '../../src/state/selectors/eventSelectors';
import { selectStoredSupplies } from '../../src/state/selectors/supplySelectors';
import { saveChild } from '../../src/state/thunks/childThunks';
import { setEventShared } from '../../src/state/thunks/sharingThunks';
import { TRIP, createPhone, syncInOrder } from './phones';

const SEED = 20270519;
const RUN_COUNT = 40;
const START_TIME = Date.parse('2027-05-19T10:00:00Z');
const HOUR_MS = 3_600_000;
const CLOCK_SKEWS_MS = [0, 0, -HOUR_MS, HOUR_MS, -400 * 24 * HOUR_MS, 50 * 365 * 24 * HOUR_MS];

const pickItem = (items, choice) => items[choice % items.length];

/** Ids are scrambled but reproducible, because revision ids break ties. */
function createIdGenerator() {
  let idCount = 0;
  return () => {
    idCount += 1;
    const prefix = (Math.imul(idCount, 2654435761) >>> 0).toString(16).padStart(8, '0');
    return `${prefix}-0000-4000-8000-000000000000`;
  };
}

/** While `losesResponses` is set, requests take effect but fail. */
function createLossyProvider(device) {
  const provider = { ...device, losesResponses: false };
  for (const method of ['push', 'pull']) {
    provider[method] = async (parameter) => {
      const response = await device[method](parameter);
      if (provider.losesResponses) throw new SharingError('offline');
      return response;
    };
  }
  return provider;
}

function setConnection({ provider }, connection) {
  provider.setMode(connection === 'offline' ? 'offline' : 'ok');
  provider.losesResponses = connection === 'lossy';
}

const createSupply = (phone, label) => ({ id: phone.services.createId(), label });

/** Each takes `(phone, choice, text)`; `text` is unique. */
const PHONE_OPERATIONS = {
  addEvent: (phone, _, text) =>
    phone.addEvent({ title: text, supplies: [createSupply(phone, text)] }),
  renameChild(phone, _, text) {
    const [child] = Object.values(phone.getState().children);
    return phone.dispatch(saveChild({ ...child, name: text }));
  },
  saveOpenEditor(phone, _, text) {
    const { saveEditor } = phone;
    phone.saveEditor = null;
    return saveEditor?.({ note: text });
  },
  changeConnection: (phone, choice) =>
    setConnection(phone, pickItem(['online', 'online', 'offline', 'lossy'], choice)),
  changeClock(phone, choice) {
    phone.clockSkewMs = pickItem(CLOCK_SKEWS_MS, choice);
  },
  sync: (phone) => phone.sync(),
  startSync: (phone) => void phone.sync(),
  async restart(phone) {
    // The old process gets no further response, and its sync ends before the new process starts.
    setConnection(phone, 'lossy');
    await phone.sync();
    await phone.restart();
    setConnection(phone, 'online');
  },
};

/** Each takes `(phone, event, choice, text)`. */
const EVENT_OPERATIONS = {
  editNote: (phone, { title }, _, text) => phone.edit({ note: text }, title),
  assignChild: (phone, { title }) =>
    phone.edit({ childId: Object.keys(phone.getState().children)[0] }, title),
  addSupply: (phone, { title }, _, text) =>
    phone.edit({ supplies: [...phone.getDraft(title).supplies, createSupply(phone, text)] }, title),
  removeSupply: (phone, { title }) =>
    phone.edit({ supplies: phone.getDraft(title).supplies.slice(1) }, title),
  tick(phone, { title }, choice) {
    const label = pickItem(phone.getLabels(title), choice);
    return label && phone.tick(label, title);
  },
  deleteShared: (phone, { title, shareId }) => shareId && phone.deleteEvent(title),
  toggleShared: (phone, { id, shareId }) => phone.dispatch(setEventShared(id, !shareId)),
  openEditor(phone, { title }) {
    phone.saveEditor = phone.openEditor(title);
  },
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  operation: fc.constantFrom(...Object.keys({ ...PHONE_OPERATIONS, ...EVENT_OPERATIONS })),
  choice: fc.nat(59),
  // Zero makes ties in updatedAt.
  elapsedMs: fc.constantFrom(0, 0, 1, 5000),
});

function runOperation(phone, { operation, choice }, text) {
  if (PHONE_OPERATIONS[operation]) return PHONE_OPERATIONS[operation](phone, choice, text);
  const event = pickItem(selectEvents(phone.getState()), choice);
  return event && EVENT_OPERATIONS[operation](phone, event, choice, text);
}

function listSharedData(phone) {
  const state = phone.getState();
  return selectEvents(state)
    .filter((event) => event.shareId)
    .map((event) => ({
      id: event.id,
      content: [event.title, event.dueDate, event.time, event.note],
      childName: selectEventChild(state, event)?.name,
      supplies: selectStoredSupplies(state, event.id).map(({ updatedAt, ...supply }) => supply),
    }));
}

async function runScenario(steps) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(START_TIME);
  const backend = createFakeSharingBackend({ pageSize: 3 });
  const createId = createIdGenerator();
  const addPhone = (data) =>
    createPhone(createLossyProvider(backend.createDevice()), { createId, ...data });
  const phones = [
    await addPhone({ children: ['Haruto'], events: [TRIP] }),
    await addPhone({ children: ['Haruto'] }),
    await addPhone({ children: ['Yui'] }),
  ];
  const [owner, ...members] = phones;
  await owner.startSharing();
  for (const member of members) await member.join(owner.provider);

  let time = START_TIME;
  for (const [index, step] of steps.entries()) {
    const phone = phones[step.phoneIndex];
    time += step.elapsedMs;
    clock.mockReturnValue(time + (phone.clockSkewMs ?? 0));
    await runOperation(phone, step, `Text ${index}`);
  }

  phones.forEach((phone) => setConnection(phone, 'online'));
  await syncInOrder(...phones, ...phones, ...phones);
  const newcomer = await addPhone();
  await newcomer.join(owner.provider);

  for (const phone of phones) {
    expect(phone.getStatus()).toBe('synced');
    // A private copy hides the family's event of the same id.
    const isPrivate = ({ id }) => phone.getState().events[id]?.shareId === null;
    const expectedData = listSharedData(newcomer).filter((event) => !isPrivate(event));
    expect(listSharedData(phone)).toEqual(expectedData);
    await phone.restart();
    expect(listSharedData(phone)).toEqual(expectedData);
  }
  clock.mockRestore();
}

afterEach(() => jest.restoreAllMocks());

test('three phones end with identical data after random edits, outages, clock skews and restarts', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 200, size: 'max' }), runScenario),
    { seed: SEED, numRuns: RUN_COUNT },
  ));
