export const MORE_SCREENS = [];
