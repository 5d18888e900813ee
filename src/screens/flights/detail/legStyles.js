const LEG_STYLES = {
  hike: { icon: 'hiking', iconSet: 'material', tone: 'success' },
  drive: { icon: 'car', iconSet: 'material', tone: 'mutedForeground' },
  rest: { icon: 'pause', iconSet: 'ionicons', tone: 'mutedForeground' },
};

/** Returns the icon props of a ListRow. A flight leg has the icon of `transport`. */
export function getLegStyle(kind, transport) {
  return LEG_STYLES[kind] ?? { icon: transport, iconSet: 'transport', tone: 'accent' };
}
