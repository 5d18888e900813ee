export const FLIGHT_SCREENS = [];
