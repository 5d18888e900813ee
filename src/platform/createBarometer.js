import { Barometer } from 'expo-sensors';
import { AppState, Platform } from 'react-native';
import { MILLIS_PER_SECOND } from '../config/units';

// Android drops a sample that arrives sooner than this, so it is below the sensor's 200 ms period.
const UPDATE_INTERVAL_MILLIS = 150;

const MAX_LAG_MILLIS = 1000;

/**
 * Returns a function that converts the sensor's time since boot to epoch time, or to null for a
 * sample to drop. A constant offset keeps the real intervals, which the vario depends on.
 */
function createTimeConverter(clock) {
  let offsetMillis = null;
  let previousSample = null;

  return (sensorMillis) => {
    const sample = { sensorMillis, offsetMillis: clock.getTime() - sensorMillis };
    offsetMillis ??= sample.offsetMillis;
    const isLagging = () => Math.abs(sample.offsetMillis - offsetMillis) > MAX_LAG_MILLIS;
    if (isLagging() && haveSameLag(previousSample, sample)) {
      offsetMillis = sample.offsetMillis;
    }
    previousSample = sample;
    return isLagging() ? null : Math.round(sensorMillis + offsetMillis);
  };
}

/** After sleep or a clock change the lag stays. After a blocked thread it shrinks with each sample. */
function haveSameLag(previousSample, sample) {
  const intervalMillis = sample.sensorMillis - previousSample.sensorMillis;
  return Math.abs(sample.offsetMillis - previousSample.offsetMillis) < intervalMillis / 2;
}

/**
 * Android stops the sensor permanently when the activity is destroyed, which the JavaScript runtime
 * outlives during a recording. Only a new subscription starts it again.
 */
function subscribeToSensor(listener) {
  let sensorSubscription = Barometer.addListener(listener);
  const stateSubscription = AppState.addEventListener('change', (state) => {
    if (Platform.OS === 'android' && state === 'active') {
      sensorSubscription.remove();
      sensorSubscription = Barometer.addListener(listener);
    }
  });
  return () => {
    stateSubscription.remove();
    sensorSubscription.remove();
  };
}

export function createBarometer(clock) {
  return {
    /** `listener` receives `{ t, pressureHpa }`; nothing arrives without a sensor or permission. */
    addListener(listener) {
      const convertTime = createTimeConverter(clock);
      Barometer.setUpdateInterval(UPDATE_INTERVAL_MILLIS);
      return subscribeToSensor(({ pressure, timestamp }) => {
        const t = convertTime(timestamp * MILLIS_PER_SECOND);
        if (t !== null && pressure > 0) {
          listener({ t, pressureHpa: pressure });
        }
      });
    },
  };
}
