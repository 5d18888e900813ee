import {
  useAltitudeNotice,
  useBatteryWarningNotice,
  useClockNotice,
  useFlightPhaseNotice,
  useInterruptionNotice,
  useLocationNotice,
  useWriteFailureNotice,
} from './recordingNotices';
import { useLastExitNotice } from './useLastExitNotice';
import { usePassedPointNotice, useRaceNotice } from './routeNotices';
import { useRescueNotice } from './useRescueNotice';
import { useStepFailureNotice } from './useStepFailureNotice';

/** Returns the props of a NoticeBanner for each current notice, most urgent first. */
export function useNotices(recordingActions) {
  return [
    useLastExitNotice(),
    useWriteFailureNotice(),
    useRaceNotice(),
    useStepFailureNotice(),
    useLocationNotice(),
    useAltitudeNotice(),
    useInterruptionNotice(recordingActions),
    useFlightPhaseNotice(recordingActions),
    usePassedPointNotice(),
    useRescueNotice(),
    useClockNotice(),
    useBatteryWarningNotice(),
  ].filter((notice) => notice !== null);
}
