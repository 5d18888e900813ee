// Each pair is a dark line for the light map, and a light tint for text on the dark surfaces.
const RED = { line: '#D92D20', tint: '#FF8A80' };
const BLUE = { line: '#1D4ED8', tint: '#8AB8FF' };
const GREEN = { line: '#15803D', tint: '#6EDC9A' };
const ORANGE = { line: '#D96A00', tint: '#FFB366' };
const VIOLET = { line: '#7E22CE', tint: '#CFA3FF' };
const TEAL = { line: '#0E7490', tint: '#67D3EA' };
const MAROON = { line: '#8E0F35', tint: '#FF94B4' };
const BROWN = { line: '#854D0E', tint: '#E3C08D' };
const GRAY = { line: '#5B6472', tint: '#BCC3CF' };

/** By airspace category. */
export const AIRSPACE_COLORS = {
  A: VIOLET,
  B: VIOLET,
  C: BLUE,
  D: BLUE,
  E: GREEN,
  F: GREEN,
  G: GRAY,
  prohibited: MAROON,
  restricted: RED,
  danger: ORANGE,
  ctr: RED,
  trafficZone: VIOLET,
  tmz: TEAL,
  rmz: TEAL,
  military: BROWN,
  sport: ORANGE,
  gliding: GREEN,
  information: GRAY,
  other: BROWN,
};

/** Returns a hexadecimal `color` at 15% opacity. */
export function getTintBackground(color) {
  return `${color}26`;
}
