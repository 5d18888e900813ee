module.exports = {
  workspaces: {
    '.': {
      entry: [
        '*.config.js',
        'dev/{index,*.config}.js',
        'dev/server/{exportPreview,serveExport}.js',
        'plugins/*.js',
        'scripts/*.js',
        'scripts/{nativeChecks,hermesChecks}/*.js',
        'scripts/engines/hermesGlobals.js',
        'test/**/*.{test,spec,config}.js',
        'test/corpus/checkers/*.js',
        'test/gpsbabel/*.js',
      ],
      ignoreDependencies: [
        // Named inside jest.config.js.
        '@babel/plugin-transform-export-namespace-from',
        '@babel/plugin-transform-modules-commonjs',
        // The style check must use NativeWind's own copy.
        'react-native-css-interop',
      ],
    },
    bench: {
      entry: [
        'runSuite.js',
        '{screens,suites,workloads}/*.js',
        'workloads/flightDay/{flightDay,buildTables}.js',
      ],
    },
  },
};
