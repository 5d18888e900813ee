export const STANDARD_PRESSURE_HPA = 1013.25;

const ALTITUDE_SCALE_M = 44_330;
const PRESSURE_EXPONENT = 0.1903;

/** Returns meters above the level where the pressure is qnhHpa. */
export function calculateBarometricAltitude(pressureHpa, qnhHpa = STANDARD_PRESSURE_HPA) {
  return ALTITUDE_SCALE_M * (1 - (pressureHpa / qnhHpa) ** PRESSURE_EXPONENT);
}

/** The inverse of `calculateBarometricAltitude`; returns hPa. */
export function calculatePressure(altitudeM, qnhHpa = STANDARD_PRESSURE_HPA) {
  return qnhHpa * calculatePressureRatio(altitudeM);
}

/** Returns the QNH in hPa with which pressureHpa reads as elevationM. */
export function calculateQnh(pressureHpa, elevationM) {
  return pressureHpa / calculatePressureRatio(elevationM);
}

function calculatePressureRatio(altitudeM) {
  return (1 - altitudeM / ALTITUDE_SCALE_M) ** (1 / PRESSURE_EXPONENT);
}
