import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import {
  buildServerEnvironment,
  SERVER_DIRECTORY,
  type ServerOptions,
} from './environment';
import { prepareServer } from './prepareServer';

export type RunningServer = {
  url: string;
  stop: () => Promise<void>;
};

/** gunicorn logs the port that the system assigned to it. */
function readListeningUrl(errorLog: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    errorLog.on('data', chunk => {
      output += chunk;
      const url = /Listening at: (\S+) /.exec(output)?.[1];
      if (url) resolve(url);
    });
    errorLog.on('end', () =>
      reject(new Error(`gunicorn exited before listening:\n${output}`)),
    );
  });
}

/** Starts the real server, under gunicorn and on PostgreSQL, on a free loopback port. */
export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const environment = buildServerEnvironment(options);
  prepareServer(environment);

  const gunicorn = spawn('poetry', ['run', 'gunicorn', '--bind=127.0.0.1:0'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exitPromise = once(gunicorn, 'exit');
  const killGunicorn = (): boolean => gunicorn.kill('SIGINT');
  // gunicorn would outlive a caller that crashes before calling stop.
  process.once('exit', killGunicorn);

  const url = await readListeningUrl(gunicorn.stderr);
  // The request waits in the socket's backlog until a worker has booted.
  await fetch(`${url}/healthz`);

  return {
    url,
    async stop() {
      process.off('exit', killGunicorn);
      killGunicorn();
      await exitPromise;
    },
  };
}
