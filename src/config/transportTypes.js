/** `icon` is a MaterialCommunityIcons name. Air types get soaring meters and airspace warnings. */
export const TRANSPORT_TYPES = {
  paraglider: { icon: 'paragliding', isAir: true },
  hangGlider: { icon: 'kite-outline', isAir: true },
  sailplane: { icon: 'airplane', isAir: true },
  airship: { icon: 'airballoon-outline', isAir: true },
  balloon: { icon: 'airballoon', isAir: true },
  aircraft: { icon: 'airplane-takeoff', isAir: true },
  car: { icon: 'car', isAir: false },
  bike: { icon: 'bike', isAir: false },
  snowboard: { icon: 'snowboard', isAir: false },
  ship: { icon: 'sail-boat', isAir: false },
};

export function isAirTransport(transport) {
  return TRANSPORT_TYPES[transport].isAir;
}

export const AIR_TRANSPORTS = Object.keys(TRANSPORT_TYPES).filter(isAirTransport);
