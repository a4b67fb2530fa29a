const { concurrently } = require('concurrently');
const { getServerEnv } = require('./serverEnv');

const { RCT_METRO_PORT = '8081', PREVIEW_PORT = '5173' } = process.env;

const runningCommands = [];

/** Starts a command with prefixed output. When it exits, the other commands are stopped. */
function startCommand(name, command, env) {
  const { commands, result } = concurrently([{ name, command, env }]);
  runningCommands.push(...commands);
  result
    .catch(() => {
      process.exitCode = 1;
    })
    .finally(() => runningCommands.forEach(runningCommand => runningCommand.kill()));
  return commands[0];
}

/** Resolves the match of `pattern` in the standard output of `command`. */
function waitForOutput(command, pattern) {
  return new Promise(resolve => {
    command.stdout.subscribe(chunk => {
      const match = pattern.exec(chunk.toString());
      if (match) {
        resolve(match);
      }
    });
  });
}

function printAddresses(apiUrl) {
  console.log(`
  Layby is running. Ctrl-C stops it.

  Preview  http://127.0.0.1:${PREVIEW_PORT}
  API      ${apiUrl}
  Metro    http://127.0.0.1:${RCT_METRO_PORT}
`);
}

async function startDev() {
  // The server starts alone, so that its instructions are the last output when it cannot start.
  console.log('Starting the server. The first build takes about a minute.');
  const server = startCommand('server', 'go -C server run ./dev', getServerEnv());
  const [, apiUrl] = await waitForOutput(server, /Layby API ready at (\S+)/);

  const metro = startCommand(
    'metro',
    `react-native start --no-interactive --port ${RCT_METRO_PORT}`,
  );
  const preview = startCommand('preview', 'npm run --silent preview', {
    API_URL: apiUrl,
    PREVIEW_PORT,
  });
  await Promise.all([waitForOutput(metro, /Welcome to Metro/), waitForOutput(preview, /Local/)]);
  printAddresses(apiUrl);
}

startDev();
