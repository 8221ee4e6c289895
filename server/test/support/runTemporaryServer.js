// Child process of the app's test/support/startSharingServer.js. It reports its address over IPC
// and drops its database when the parent disconnects or exits.
import { once } from 'node:events';
import { createTestDatabase, startTestServer } from './testServer.js';

const { port, environment } = JSON.parse(process.argv[2]);
const stopRequest = Promise.race(
  ['disconnect', 'SIGINT', 'SIGTERM'].map((eventName) => once(process, eventName)),
);

const database = await createTestDatabase();
try {
  const server = await startTestServer(database, {
    port,
    // Development mode lets the browser preview call the server from another localhost origin.
    environment: { NODE_ENV: 'development', ...environment },
  });
  if (process.connected) process.send({ baseUrl: server.baseUrl });
  await stopRequest;
  await server.close();
} finally {
  await database.drop();
}
process.exit();
