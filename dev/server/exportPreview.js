// Builds the static preview into dev/dist.
const { runExpo } = require('./runExpo');

runExpo(['export', '--platform', 'web']).then(process.exit);
