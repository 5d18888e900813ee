module.exports = {
  entry: [
    'index.js',
    '*.config.js',
    'dev/{index,*.config}.js',
    'dev/server/serveExport.js',
    'scripts/*.js',
    'scripts/{nativeChecks,hermesChecks}/*.js',
    'scripts/engines/hermesGlobals.js',
    'test/**/*.{test,spec,config}.js',
    'test/corpus/checkers/*.js',
    'test/gpsbabel/*.js',
    'bench/{suites,workloads}/**/*.js',
  ],
};
