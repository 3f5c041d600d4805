import { spawnSync } from 'node:child_process';
import { SERVER_DIRECTORY } from './environment';

/** A missing prerequisite. The message says how to supply it. */
export class ServerSetupError extends Error {}

const SETUP_STEPS = [
  {
    poetryArguments: ['--version'],
    remedy:
      'Poetry is missing. Install it with `pipx install poetry`, then run `poetry -C server install`.',
  },
  {
    poetryArguments: ['run', 'python', '-c', 'import corsheaders, gunicorn'],
    remedy:
      "The server's packages are missing. Run `poetry -C server install`.",
  },
  {
    poetryArguments: ['run', 'python', '../dev/server/prepare_database.py'],
    remedy: [
      'The database could not be created and migrated.',
      '- Start PostgreSQL: `brew services start postgresql` or `sudo service postgresql start`.',
      '- Give your user a role: `sudo -u postgres createuser --createdb "$USER"`.',
      '- Or set DATABASE_URL, such as postgresql://user:password@localhost/zonelight.',
    ].join('\n'),
  },
];

/** Checks the server's prerequisites, then creates and migrates its database. */
export function prepareServer(environment: NodeJS.ProcessEnv): void {
  for (const { poetryArguments, remedy } of SETUP_STEPS) {
    const { status, error, stderr } = spawnSync('poetry', poetryArguments, {
      cwd: SERVER_DIRECTORY,
      env: environment,
      encoding: 'utf8',
    });
    if (status !== 0) {
      const cause = error?.message ?? stderr.trim();
      throw new ServerSetupError(`${remedy}\n\nCause: ${cause}`);
    }
  }
}
