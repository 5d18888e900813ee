/**
 * The meters of each default layout; `buildDefaultWidgets` sizes them for the screen.
 * In portrait, `bottom` is above the target row, which on a short screen takes its first meter instead.
 * A tablet adds the `wide` meters. `fallbacks` replace a target meter that has no target, and the
 * thermal assistant outside a thermal.
 */
export const DEFAULT_LAYOUTS = {
  airPortrait: {
    top: ['vario', 'altitude'],
    bottom: ['speed', 'glide', 'wind'],
    wide: { top: ['elevationGraph'], bottom: ['aboveGround'] },
    fallbacks: {
      target: ['glide', 'wind', 'distance', 'duration', 'aboveGround', 'clock', 'maxSpeed'],
    },
    hasThermalAssistant: true,
  },
  airLandscape: {
    left: ['vario', 'altitude'],
    bottomLeft: 'thermal',
    right: ['speed', 'glide', 'targetDistance', 'wind'],
    fallbacks: { targetDistance: ['distance'], thermal: ['elevationGraph'] },
  },
  surfacePortrait: {
    top: ['speed', 'altitude'],
    bottom: ['compass', 'maxSpeed', 'clock'],
    wide: { top: ['elevationGraph'], bottom: [] },
    fallbacks: { target: ['distance', 'duration'] },
    hasThermalAssistant: false,
  },
  surfaceLandscape: {
    left: ['speed', 'compass'],
    bottomLeft: 'elevationGraph',
    right: ['altitude', 'distance', 'targetDistance', 'duration'],
    fallbacks: { targetDistance: ['maxSpeed'] },
  },
};
