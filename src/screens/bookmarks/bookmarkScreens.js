export const BOOKMARK_SCREENS = [];
