import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { createInterface } from 'node:readline';
import { TEST_ENVIRONMENT } from './testServer.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function spawnScript(scriptPath, environment, stderr) {
  return spawn(process.execPath, [scriptPath], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...TEST_ENVIRONMENT, LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', stderr],
  });
}

/** Runs a script that is expected to exit by itself. */
export async function runScript(scriptPath, environment) {
  const child = spawnScript(scriptPath, environment, 'pipe');
  child.stdout.resume();
  const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  return { exitCode, stderr };
}

/** Starts a server entry point as a child process and waits until it logs that it listens. */
export async function startServerProcess(scriptPath, environment) {
  const port = await findFreePort();
  const child = spawnScript(scriptPath, { PORT: String(port), ...environment }, 'inherit');
  const exitPromise = once(child, 'exit');
  await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Server listening')) resolve();
    });
    exitPromise.then(([code]) => reject(new Error(`${scriptPath} exited with code=${code}`)));
  });

  /** Resolves with the exit code, which is null after SIGKILL. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exitPromise)[0];
  }
  return { baseUrl: `http://127.0.0.1:${port}`, pid: child.pid, stop };
}
