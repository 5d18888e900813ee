const { withAppDelegate } = require('expo/config-plugins');

const ACCESS_CALL = 'startAccessingSecurityScopedResource()';

// Each statement goes to the start of the method whose last parameter its pattern matches.
const INSERTIONS = [
  {
    pattern: /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/,
    statement: `_ = (launchOptions?[.url] as? URL)?.${ACCESS_CALL}`,
  },
  { pattern: /open url: URL,[^{]*\{\n/, statement: `_ = url.${ACCESS_CALL}` },
];

function addFileAccess(swiftSource) {
  if (swiftSource.includes(ACCESS_CALL)) {
    return swiftSource;
  }
  return INSERTIONS.reduce((source, { pattern, statement }) => {
    if (!pattern.test(source)) {
      throw new Error(`AppDelegate.swift has no method that matches ${pattern}`);
    }
    return source.replace(pattern, (signature) => `${signature}    ${statement}\n`);
  }, swiftSource);
}

/**
 * Lets the app read a file that Files or iCloud Drive opens in place. JavaScript receives the URL as
 * a string, without its security scope, so the app delegate opens the scope until the process ends.
 */
module.exports = function withSecurityScopedFiles(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addFileAccess(modConfig.modResults.contents);
    return modConfig;
  });
};
