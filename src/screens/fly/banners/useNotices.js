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
import { useMessageNotice } from './useMessageNotice';
import { usePassedPointNotice, useRaceNotice } from './routeNotices';
import { useRescueNotice } from './useRescueNotice';
import { useStepFailureNotice } from './useStepFailureNotice';

/**
 * Returns the props of a NoticeBanner for each current notice, most urgent first. The first three end
 * within seconds, so they precede the faults that can last for the rest of the flight.
 */
export function useNotices(recordingActions) {
  return [
    useLastExitNotice(),
    useRaceNotice(),
    useMessageNotice(),
    useWriteFailureNotice(),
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
