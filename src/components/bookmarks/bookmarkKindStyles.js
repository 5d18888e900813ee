export const BOOKMARK_KIND_STYLES = {
  launch: { icon: 'paper-plane-outline', tone: 'info' },
  landing: { icon: 'flag-outline', tone: 'success' },
  thermal: { icon: 'sync-outline', tone: 'warning' },
  other: { icon: 'location-outline', tone: 'accent' },
};
