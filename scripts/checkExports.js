// Checks that GPSBabel reads each kind of export with the same points. It needs `gpsbabel` on PATH,
// so it is not part of `npm test`.
const path = require('node:path');
const { loadModule } = require('./engines/loadModules');

async function checkExports() {
  const { EXPORT_CHECKS } = await loadModule(
    path.join(__dirname, '../test/gpsbabel/exportChecks.js'),
  );
  for (const [name, runCheck] of Object.entries(EXPORT_CHECKS)) {
    try {
      await runCheck();
      console.log(`PASS ${name}`);
    } catch (error) {
      console.log(`FAIL ${name}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

checkExports();
