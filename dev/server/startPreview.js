const { runExpo } = require('./runExpo');
const { startTileHost } = require('./startTileHost');

/** Starts the tile host and Expo's development server, which receives the command's arguments. */
async function startPreview() {
  const tileHostUrl = await startTileHost();
  const exitCode = await runExpo(['start', ...process.argv.slice(2), '--web', '--localhost'], {
    EXPO_PUBLIC_TILE_HOST_URL: tileHostUrl,
  });
  process.exit(exitCode);
}

startPreview();
