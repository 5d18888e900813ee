export const AIRSPACE_SCREENS = [];
