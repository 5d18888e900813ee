const { runPackageCommand } = require('./runPackageCommand');

/** Runs Tailwind with the environment that NativeWind's Metro plugin gives it. */
function compileStylesheet(platform) {
  return runPackageCommand('tailwindcss', ['--input', 'global.css'], {
    NATIVEWIND_OS: platform,
    BROWSERSLIST: 'last 1 version',
    BROWSERSLIST_ENV: 'native',
  });
}

module.exports = { compileStylesheet };
