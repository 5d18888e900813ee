export const SOARING_METERS = {};
