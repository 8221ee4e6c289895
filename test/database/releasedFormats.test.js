import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { SETTINGS_KEY } from '../../src/database/settingsStorage';
import { createTestServices } from '../support/createTestServices';
import { createTestStore } from '../support/createTestStore';
import { readAllTables } from '../support/readAllTables';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../fixtures');

describe.each(readdirSync(FIXTURE_DIRECTORY))('data stored by %s', (version) => {
  const readFixture = (fileName) =>
    readFileSync(path.join(FIXTURE_DIRECTORY, version, fileName), 'utf8');

  async function openFixture() {
    const services = await createTestServices();
    await services.connection.execAsync(readFixture('database.sql'));
    await services.settingsStorage.setItem(SETTINGS_KEY, readFixture('settings.json'));
    return createTestStore({ services });
  }

  test('opens whole', async () => {
    const { store } = await openFixture();
    expect(store.getState()).toMatchObject(JSON.parse(readFixture('expectedState.json')));
  });

  test('keeps its queued Google deletion', async () => {
    const { services } = await openFixture();
    expect((await readAllTables(services.connection)).google_deletions).toHaveLength(1);
  });

  test('ends with the columns of a new database', async () => {
    const listColumns = ({ services }) =>
      services.connection.getAllAsync(
        `SELECT tables.name AS tableName, columns.name, columns.type
         FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns ORDER BY 1, 2`,
      );
    expect(await listColumns(await openFixture())).toEqual(
      await listColumns(await createTestStore()),
    );
  });
});
