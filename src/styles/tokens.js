/** Design tokens. Tailwind classes, the Paper theme and the map styles all derive from these. */
export const COLORS = {
  transparent: 'transparent',
  canvas: '#0B0B11',
  panel: '#14141C',
  card: '#1D1D28',
  control: '#292937',
  divider: 'rgba(255, 255, 255, 0.07)',
  outline: '#4A4A5C',
  scrim: 'rgba(5, 5, 9, 0.62)',
  foreground: '#F4F2EA',
  mutedForeground: '#ABA9B5',
  accent: '#DDB752',
  onAccent: '#16130A',
  success: '#3DD68C',
  warning: '#FF9F43',
  danger: '#FF6161',
  info: '#62AEFF',
  white: '#FFFFFF',
  black: '#000000',
  routeLine: '#D6249F',
  startLine: '#E8590C',
  routeArrow: '#F266CB',
  sectorLine: '#8A6D00',
  terrain: '#3B3A4D',
  mapBackground: '#E4E6DC',
  sunlightMutedForeground: '#4A4955',
  sunlightControl: '#DEDEE2',
  sunlightSuccess: '#05753D',
  sunlightWarning: '#A84B00',
  sunlightDanger: '#C81E1E',
};

/** Colors of the climb bands, from strong sink to strong climb; see `getClimbBandIndex`. */
export const CLIMB_COLORS = ['#1D4ED8', '#5BA8FF', '#F1F5F9', '#FFD43B', '#FF922B', '#F03E3E'];

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const RADII = { card: 20, meter: 18, mapButton: 16, sheet: 28 };

export const SCREEN_MARGIN = 16;
export const MAX_CONTENT_WIDTH = 640;

/** Side of a touch target on a map, which is used with gloves. */
export const MAP_BUTTON_SIZE = 52;

/** NativeWind's native compiler drops the `tabular-nums` class, so this is a style. */
export const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };
