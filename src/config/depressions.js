/** Inland basins below sea level, each with its lowest land or water surface. No box touches a sea. */
export const DEPRESSIONS = [
  { name: 'Caspian Depression', bbox: [44, 36.3, 55, 50], floorM: -28 },
  { name: 'Jordan Rift Valley', bbox: [35.2, 30.5, 35.75, 33], floorM: -430 },
  { name: 'Qattara Depression', bbox: [26, 28.7, 29.3, 30.5], floorM: -133 },
  { name: 'Turpan Depression', bbox: [88.5, 42.4, 90, 43], floorM: -154 },
  { name: 'Death Valley', bbox: [-117.3, 35.8, -116.5, 36.8], floorM: -86 },
  { name: 'Salton Sink', bbox: [-116.3, 32.6, -115.2, 33.8], floorM: -72 },
];
