/** Air types get soaring meters and airspace warnings. */
export const TRANSPORT_TYPES = {
  paraglider: { isAir: true },
  hangGlider: { isAir: true },
  sailplane: { isAir: true },
  airship: { isAir: true },
  balloon: { isAir: true },
  aircraft: { isAir: true },
  car: { isAir: false },
  bike: { isAir: false },
  snowboard: { isAir: false },
  ship: { isAir: false },
};

export function isAirTransport(transport) {
  return TRANSPORT_TYPES[transport].isAir;
}

export const AIR_TRANSPORTS = Object.keys(TRANSPORT_TYPES).filter(isAirTransport);
