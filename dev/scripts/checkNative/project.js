const { spawnSync } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../../..');

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Returns the directory and package.json of each runtime dependency except React Native. */
function listLibraries() {
  return Object.keys(readManifest(PROJECT_ROOT).dependencies)
    .filter(name => name !== 'react-native')
    .map(name => path.join(PROJECT_ROOT, 'node_modules', name))
    .map(directory => ({ directory, manifest: readManifest(directory) }));
}

/** Returns the command's stdout, or throws an error that includes all of its output. */
function runCommand(command, args) {
  const options = { cwd: PROJECT_ROOT, encoding: 'utf8', maxBuffer: Infinity };
  const { error, status, stdout, stderr } = spawnSync(command, args, options);
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with status ${status}\n${stdout}${stderr}`,
    );
  }
  return stdout;
}

function runReactNative(args) {
  return runCommand('npx', ['react-native', ...args]);
}

module.exports = { PROJECT_ROOT, listLibraries, runCommand, runReactNative };
