export const PREFLIGHT_SCREENS = [];
