const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Runs an Expo CLI command on the preview project, offline, and resolves with its exit code. */
async function runExpo(commandArguments, environment = {}) {
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...commandArguments, 'dev'],
    {
      // NativeWind resolves global.css and tailwind.config.js against the working directory.
      cwd: path.resolve(__dirname, '../..'),
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Prevents the download of React Native DevTools.
        EXPO_UNSTABLE_HEADLESS: '1',
        // A split bundle outside dev/ gets a URL that the browser cannot load.
        EXPO_NO_METRO_LAZY: '1',
        ...environment,
      },
    },
  );
  const stopChild = () => child.kill();
  process.once('SIGTERM', stopChild);
  const [exitCode] = await once(child, 'exit');
  process.off('SIGTERM', stopChild);
  return exitCode ?? 1;
}

module.exports = { runExpo };
