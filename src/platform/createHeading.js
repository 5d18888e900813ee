import * as Location from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { normalizeBearing } from '../domain/geo/angles';
import { calculateMagneticHeading } from '../domain/instruments/heading';
import { stopMotionSensorsOnResume, watchScreenRotation } from './watchScreenRotation';

// Other negative values are valid: Android adds a western declination without wrapping the sum.
const UNKNOWN_TRUE_HEADING = -1;
const SENSOR_INTERVAL_MILLIS = 200;

function watchMagnetometer(listener) {
  // At rest, the accelerometer's vector points down on iOS and up on Android.
  const upSign = Platform.OS === 'ios' ? -1 : 1;
  let upVector = null;
  Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MILLIS);
  Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MILLIS);
  const subscriptions = [
    Accelerometer.addListener(({ x, y, z }) => {
      upVector = { x: x * upSign, y: y * upSign, z: z * upSign };
    }),
    Magnetometer.addListener((fieldVector) => {
      const magneticDeg = upVector && calculateMagneticHeading(fieldVector, upVector);
      if (magneticDeg !== null) {
        listener({ magHeading: magneticDeg, trueHeading: UNKNOWN_TRUE_HEADING });
      }
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Uses the system's heading service, and the magnetometer if that is not permitted or fails. */
async function watchSensorHeading(listener) {
  let serviceSubscription = null;
  let stopMagnetometer = null;
  function startMagnetometer() {
    stopMagnetometer ??= watchMagnetometer(listener);
  }

  // Without the permission, Android accepts the subscription and delivers nothing.
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (granted) {
    serviceSubscription = await Location.watchHeadingAsync(listener, startMagnetometer).catch(
      startMagnetometer,
    );
  } else {
    startMagnetometer();
  }
  return () => {
    serviceSubscription?.remove();
    stopMagnetometer?.();
  };
}

export function createHeading(clock) {
  stopMotionSensorsOnResume();
  return {
    /**
     * `listener` receives `{ magneticDeg, trueDeg }` for the top of the picture; trueDeg is null
     * while the declination is unknown. Resolves with the function that stops the sensors.
     */
    async watchHeading(listener) {
      let sensorHeading = null;
      let rotationDeg = null;

      function reportHeading() {
        if (sensorHeading === null || rotationDeg === null) {
          return;
        }
        const { magHeading, trueHeading } = sensorHeading;
        const hasTrueHeading = trueHeading !== UNKNOWN_TRUE_HEADING;
        listener({
          magneticDeg: normalizeBearing(magHeading + rotationDeg),
          trueDeg: hasTrueHeading ? normalizeBearing(trueHeading + rotationDeg) : null,
        });
      }

      const stopSensor = await watchSensorHeading((heading) => {
        sensorHeading = heading;
        reportHeading();
      });
      const stopRotation = watchScreenRotation(clock, (angleDeg) => {
        rotationDeg = angleDeg;
        reportHeading();
      });
      return () => {
        stopSensor();
        stopRotation();
        sensorHeading = null;
      };
    },
  };
}
