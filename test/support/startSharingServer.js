import { fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/**
 * Starts the real sharing server as a child process on loopback, with a temporary database and
 * rate limits that no test reaches. `stop` ends the process and drops the database.
 *
 * @param {{ port?: number, environment?: Record<string, string> }} [options] `port` defaults to a
 *   free one. `environment` overrides the settings listed in docs/server.md.
 * @returns {Promise<{ baseUrl: string, stop: () => Promise<void> }>}
 */
export async function startSharingServer({ port = 0, environment = {} } = {}) {
  const child = fork(
    'test/support/runTemporaryServer.js',
    [JSON.stringify({ port, environment })],
    {
      cwd: SERVER_DIRECTORY,
      execArgv: ['.env.example', '.env']
        .filter((fileName) => existsSync(path.join(SERVER_DIRECTORY, fileName)))
        .map((fileName) => `--env-file=${fileName}`),
    },
  );
  const exitPromise = new Promise((resolve) => child.once('exit', resolve));

  const { baseUrl } = await new Promise((resolve, reject) => {
    child.once('message', resolve).once('error', reject);
    exitPromise.then((exitCode) =>
      reject(new Error(`The sharing server exited with code=${exitCode} before listening`)),
    );
  });

  async function stop() {
    if (child.connected) child.disconnect();
    await exitPromise;
  }
  return { baseUrl, stop };
}
