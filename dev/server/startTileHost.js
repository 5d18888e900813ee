const { once } = require('node:events');
const http = require('node:http');
const serveStatic = require('serve-static');
const { openSampleData } = require('./openSampleData');
const { renderTile } = require('./renderTile');

const TILE_PATH_PATTERN = /^\/tiles\/(base|elevation)\/(\d+)\/(\d+)\/(\d+)$/;
const MAX_CACHED_TILE_COUNT = 3000;

/**
 * Serves /tiles/KIND/Z/X/Y, /samples (a list of names), /samples/NAME and the files of
 * staticDirectory on the loopback interface. Resolves with the server's URL.
 */
async function startTileHost({ port = 0, staticDirectory } = {}) {
  const sampleData = await openSampleData(process.env.SAMPLE_DATA_DIRECTORY);
  const serveStaticFile = staticDirectory && serveStatic(staticDirectory);
  const tileCache = new Map();

  function getGeneratedTile(tile) {
    const key = JSON.stringify(tile);
    if (tileCache.size > MAX_CACHED_TILE_COUNT) {
      tileCache.clear();
    }
    if (!tileCache.has(key)) {
      tileCache.set(key, renderTile(tile));
    }
    return { bytes: tileCache.get(key), zoom: tile.z };
  }

  function sendTile(response, [, kind, ...coordinates]) {
    const [z, x, y] = coordinates.map(Number);
    const tile = { kind, z, x, y };
    const { bytes, zoom } = sampleData.findTile(tile) ?? getGeneratedTile(tile);
    const isJpeg = bytes[0] === 0xff;
    response.setHeader('Content-Type', isJpeg ? 'image/jpeg' : 'image/png');
    response.setHeader('Tile-Zoom', zoom);
    response.end(bytes);
  }

  const server = http.createServer((request, response) => {
    const sendNotFound = () => response.writeHead(404).end();
    const tileMatch = request.url.match(TILE_PATH_PATTERN);
    const sampleName = sampleData.fileNames.find(
      (name) => request.url === `/samples/${encodeURIComponent(name)}`,
    );
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Expose-Headers', 'Tile-Zoom');
    if (tileMatch) {
      sendTile(response, tileMatch);
    } else if (request.url === '/samples') {
      response.end(JSON.stringify(sampleData.fileNames));
    } else if (sampleName) {
      response.end(sampleData.readFile(sampleName));
    } else if (request.url === '/favicon.ico') {
      // Chromium logs a missing icon as a console error.
      response.writeHead(204).end();
    } else if (serveStaticFile) {
      serveStaticFile(request, response, sendNotFound);
    } else {
      sendNotFound();
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

module.exports = { startTileHost };
