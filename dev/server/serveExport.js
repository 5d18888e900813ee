const path = require('node:path');
const { runExpo } = require('./runExpo');
const { startTileHost } = require('./startTileHost');

/** Builds the static preview and serves it, together with the tiles, on `port`. */
async function serveExport(port) {
  const exitCode = await runExpo(['export', '--platform', 'web']);
  if (exitCode !== 0) {
    process.exit(exitCode);
  }
  await startTileHost({ port, staticDirectory: path.resolve(__dirname, '../dist') });
}

serveExport(Number(process.argv[2]));
