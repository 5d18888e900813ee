export const AIRSPACE_METERS = {};
