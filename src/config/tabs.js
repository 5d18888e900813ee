/** The Ionicon of each tab, by route name, in the order of the tab bar. */
export const TAB_ICONS = {
  Fly: 'navigate',
  Routes: 'trail-sign',
  Flights: 'albums',
  Maps: 'map',
  More: 'ellipsis-horizontal-circle',
};
