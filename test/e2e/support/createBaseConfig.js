import path from 'node:path';
import which from 'which';
import { DEVICES } from '../../../dev/devices';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

const EXPORT_PORT = 8790;
const EXPORT_TIMEOUT_MILLIS = 15 * 60_000;
// The headless shell opens a page without a browser window, which takes less CPU time.
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];
const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return executablePath;
}

/** Tests run against the server at PREVIEW_URL or, without it, against a static export. */
export function createBaseConfig() {
  const previewUrl = process.env.PREVIEW_URL;
  const serveCommand = `node dev/server/serveExport.js ${EXPORT_PORT}`;
  const exportServer = {
    command: process.env.IS_PREVIEW_EXPORTED
      ? serveCommand
      : `node dev/server/exportPreview.js && ${serveCommand}`,
    cwd: ROOT_DIRECTORY,
    url: `http://127.0.0.1:${EXPORT_PORT}`,
    timeout: EXPORT_TIMEOUT_MILLIS,
  };
  // Playwright empties outputDir, so concurrent runs each need their own. Workers inherit the id.
  process.env.TEST_RUN_ID ??= String(process.pid);

  return {
    testMatch: '*.spec.js',
    outputDir: path.join(ROOT_DIRECTORY, 'test-results', process.env.TEST_RUN_ID),
    reporter: 'list',
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    workers: previewUrl ? 1 : '100%',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    webServer: previewUrl ? undefined : exportServer,
    use: {
      baseURL: previewUrl || exportServer.url,
      viewport: DEVICES.phone.viewport,
      deviceScaleFactor: 1,
      // Keeps the compiled bundle, which saves a quarter of a test's time. The storage is cleared.
      reuseContext: true,
      hasTouch: true,
      isMobile: true,
      timezoneId: 'UTC',
      actionTimeout: 20_000,
      // The map then jumps instead of easing; without a GPU each frame is expensive.
      contextOptions: { reducedMotion: 'reduce' },
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    },
  };
}
