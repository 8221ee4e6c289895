import { migrateDatabase } from '../../src/database/migrateDatabase';
import { createDraft } from '../../src/domain/eventDraft';
import { deleteChild } from '../../src/state/thunks/childThunks';
import { createEvents } from '../../src/state/thunks/eventThunks';
import { createSqlConnection } from '../support/createSqlConnection';
import { createTestStore } from '../support/createTestStore';
import { injectWriteFailure } from '../support/injectWriteFailure';
import { readAllTables } from '../support/readAllTables';

const FAMILY = {
  children: ['Haruto', 'Yui'],
  events: [
    {
      title: 'Mud play',
      dueDate: '2027-05-20',
      child: 'Yui',
      supplies: ['Towel'],
      googleEventId: 'abcde',
    },
  ],
};

function saveScan({ children }) {
  const childId = children[0].id;
  const draft = createDraft({
    title: 'Field trip',
    dueDate: '2027-05-21',
    childId,
    supplies: [{ id: 'supply', label: 'Hat' }],
  });
  return createEvents([draft], {
    id: 'newsletter',
    photoPath: null,
    recognizedText: 'May 21 Field trip',
    scannedAt: '2027-05-19T10:00:00.000Z',
    childId,
  });
}

async function readData({ store, services }) {
  const { children, newsletters, events, supplies } = store.getState();
  return {
    children,
    newsletters,
    events,
    supplies,
    tables: await readAllTables(services.connection),
  };
}

// Each count is BEGIN, the writes and COMMIT.
describe.each([
  { name: 'saving a scan', statementCount: 5, createAction: saveScan },
  {
    name: 'deleting a child and reassigning',
    statementCount: 4,
    createAction: ({ children }) => deleteChild(children[1].id, { targetChildId: children[0].id }),
  },
  {
    name: 'deleting a child with the events',
    statementCount: 5,
    createAction: ({ children }) =>
      deleteChild(children[1].id, { deleteEvents: true, deleteFromGoogle: true }),
  },
])('$name', ({ statementCount, createAction }) => {
  test.each([...Array(statementCount).keys()])(
    'changes nothing if statement %i fails',
    async (statementIndex) => {
      const app = await createTestStore(FAMILY);
      const dataBefore = await readData(app);
      injectWriteFailure(app.services.connection, statementIndex);
      await expect(app.store.dispatch(createAction(app))).rejects.toThrow('disk I/O error');
      expect(await readData(app)).toEqual(dataBefore);
    },
  );

  test(`takes no more than ${statementCount} statements`, async () => {
    const app = await createTestStore(FAMILY);
    const failure = injectWriteFailure(app.services.connection, statementCount);
    await app.store.dispatch(createAction(app));
    expect(failure.hasOccurred).toBe(false);
  });
});

describe.each([0, 1, 2, 3])('a migration whose statement %i fails', (statementIndex) => {
  async function failMigration() {
    const connection = await createSqlConnection();
    injectWriteFailure(connection, statementIndex);
    await expect(migrateDatabase(connection)).rejects.toThrow('disk I/O error');
    return connection;
  }

  test('leaves the schema as it was', async () => {
    expect(await readAllTables(await failMigration())).toEqual({});
  });

  test('succeeds on the next launch', async () => {
    const connection = await failMigration();
    await migrateDatabase(connection);
    expect(await readAllTables(connection)).toHaveProperty('events');
  });
});
