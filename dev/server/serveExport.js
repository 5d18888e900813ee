// Serves dev/dist together with the tiles. Usage: node dev/server/serveExport.js PORT
const path = require('node:path');
const { startTileHost } = require('./startTileHost');

startTileHost({
  port: Number(process.argv[2]),
  staticDirectory: path.resolve(__dirname, '../dist'),
});
