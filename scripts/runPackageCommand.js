const { execFileSync } = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.dirname(__dirname);

/** Runs an installed package's command in the repository root and returns its standard output. */
function runPackageCommand(command, commandArguments, environment = {}) {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', command), commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

module.exports = { runPackageCommand };
