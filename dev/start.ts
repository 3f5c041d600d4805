import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { DEV_PORTS } from './ports';
import { buildServerEnvironment, SERVER_DIRECTORY } from './server/environment';
import { prepareServer, ServerSetupError } from './server/prepareServer';
import { TEST_LOGINS } from './testLogins';

const PREVIEW_ORIGIN = `http://localhost:${DEV_PORTS.app}`;

const APP_COMMAND = {
  name: 'app',
  command: `expo start dev --dev-client --port ${DEV_PORTS.app}`,
  env: {
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_WEB_MODAL: '1',
  },
  // Expo needs the terminal for its QR code and keyboard shortcuts.
  raw: true,
};

const CLOUDFLARE_COMMAND = {
  name: 'cloudflare',
  command: 'tsx dev/fake-cloudflare/main.ts',
};

/** Returns no command if a prerequisite is missing, since only OAuth needs the server. */
function prepareServerCommands(): ConcurrentlyCommandInput[] {
  const environment = buildServerEnvironment({
    cloudflareOrigin: `http://127.0.0.1:${DEV_PORTS.cloudflare}`,
    previewOrigin: PREVIEW_ORIGIN,
  });
  try {
    prepareServer(environment);
  } catch (error) {
    if (!(error instanceof ServerSetupError)) throw error;
    console.warn(
      `${error.message}\n\nStarting without the server. The test logins work; for "Sign in with Cloudflare", fix the above and run \`npm run dev\` again.`,
    );
    return [];
  }
  return [
    {
      name: 'server',
      // It listens on every interface, so that a phone on the same network can reach it.
      command: `poetry run gunicorn --bind 0.0.0.0:${DEV_PORTS.server} --workers 1 --reload --graceful-timeout 1`,
      cwd: SERVER_DIRECTORY,
      env: environment,
    },
  ];
}

function printInstructions(): void {
  console.log(`\nPreview: ${PREVIEW_ORIGIN}\n`);
  console.log('Test logins, for "Use API token / key":');
  for (const login of Object.values(TEST_LOGINS)) {
    const email = 'email' in login ? `, with ${login.email}` : '';
    console.log(
      `  ${login.title.padEnd(15)}${login.secret.padEnd(20)}${login.description}${email}`,
    );
  }
  console.log('\nPress Ctrl-C to stop everything.\n');
}

const serverCommands = prepareServerCommands();
printInstructions();

const { commands, result } = concurrently(
  [APP_COMMAND, CLOUDFLARE_COMMAND, ...serverCommands],
  { prefixColors: ['auto'], successCondition: 'command-app' },
);

// Expo reads Ctrl-C as a key press, so the other processes receive no signal from the terminal.
const [app, ...backgroundCommands] = commands;
app?.close.subscribe(() => {
  for (const command of backgroundCommands) command.kill('SIGINT');
});

result.catch(() => {
  process.exitCode = 1;
});
