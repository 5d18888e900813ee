export const TARGET_METERS = {};
