import { randomUUID } from 'node:crypto';
import { createServerSharingService } from '../../src/services/sharing/serverSharingService';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { startSharingServer } from '../support/startSharingServer';
import { describeSharingServiceContract } from './sharingServiceContract';

let server;

beforeAll(async () => {
  server = await startSharingServer();
});

afterAll(() => server.stop());

function createDevice({ baseUrl = server.baseUrl, secureStorage = createMemoryStorage() } = {}) {
  return createServerSharingService({ baseUrl, secureStorage, createId: randomUUID });
}

describeSharingServiceContract(async () => ({ createDevice }));
