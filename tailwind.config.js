const { COLORS, FONTS, RADII, MAX_CONTENT_WIDTH } = require('./src/styles/tokens');

module.exports = {
  content: ['./App.js', './src/**/*.js'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // Each Inter weight is its own font family, so `font-bold` selects a family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: COLORS,
    fontFamily: FONTS,
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
};
