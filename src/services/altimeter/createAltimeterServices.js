import { createAltimeterScanner } from './createAltimeterScanner';
import { createBluetoothAccess } from './createBluetoothAccess';
import { createExternalAltimeter } from './createExternalAltimeter';

export function createAltimeterServices(services) {
  const bluetoothAccess = createBluetoothAccess(services);
  return {
    bluetoothAccess,
    externalAltimeter: createExternalAltimeter({ ...services, bluetoothAccess }),
    altimeterScanner: createAltimeterScanner({ ...services, bluetoothAccess }),
  };
}
