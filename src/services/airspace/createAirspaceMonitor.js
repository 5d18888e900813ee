import dayjs from 'dayjs';
import { createStore } from 'zustand/vanilla';
import { isAirTransport } from '../../config/transportTypes';
import { MILLIS_PER_MINUTE } from '../../config/units';
import { INITIAL_AIRSPACE_STATE, updateAirspaceState } from '../../domain/airspace/airspaceState';
import { getSeverity, isAcknowledged } from '../../domain/airspace/warnings';
import { createEmitter } from '../../utils/createEmitter';

const SHORT_ACKNOWLEDGEMENT_MILLIS = 5 * MILLIS_PER_MINUTE;

function calculateExpiryTime(now, duration) {
  const shortExpiryTime = now + SHORT_ACKNOWLEDGEMENT_MILLIS;
  return duration === 'day'
    ? Math.max(dayjs(now).endOf('day').valueOf(), shortExpiryTime)
    : shortExpiryTime;
}

function isNewOrEscalated(alert, previousAlerts) {
  const previous = previousAlerts.find(({ airspace }) => airspace === alert.airspace);
  return getSeverity(alert.level) > getSeverity(previous?.level);
}

/**
 * Watches the airspace around the pilot. Its store is the state of `updateAirspaceState` plus
 * `alerts`, the warnings that are not acknowledged.
 */
export function createAirspaceMonitor(dependencies) {
  const {
    platform,
    settings,
    instruments,
    terrain,
    routeGuidance,
    airspaceLibrary,
    airspaceSettings,
  } = dependencies;
  const { clock, haptics } = platform;
  const store = createStore(() => ({ ...INITIAL_AIRSPACE_STATE, alerts: [] }));
  const alertEvents = createEmitter();

  function refreshState() {
    const { status, index } = airspaceLibrary.store.getState();
    if (status === 'loading') {
      return;
    }
    const previous = store.getState();
    const { mutedCategories, acknowledgements } = airspaceSettings.store.getState();
    const state = updateAirspaceState(previous, instruments.store.getState(), {
      index,
      mutedCategories,
      target: routeGuidance.store.getState().target,
      getElevation: terrain.getElevation,
    });
    const warnings = isAirTransport(settings.store.getState().transport) ? state.warnings : [];
    const alerts = warnings.filter(
      (warning) => !isAcknowledged(warning, acknowledgements[warning.airspace.id], clock.getTime()),
    );
    store.setState({ ...state, warnings, alerts }, true);
    if (alerts.some((alert) => isNewOrEscalated(alert, previous.alerts))) {
      haptics.playFeedback('warning');
      alertEvents.emitEvent();
    }
  }

  return {
    store,

    /** Calls `listener` whenever an alert appears or becomes more severe. */
    addAlertListener: alertEvents.addListener,

    startService() {
      instruments.addFixListener(refreshState);
      instruments.store.subscribe(({ fix }) => {
        const { status, warnings } = store.getState();
        // Without fixes, the instruments' ticks expire the position and the acknowledgements.
        if (fix === null && (status === 'active' || warnings.length > 0)) {
          refreshState();
        }
      });
      [airspaceLibrary, airspaceSettings, settings].forEach((service) =>
        service.store.subscribe(refreshState),
      );
      refreshState();
    },

    /**
     * Silences `level` and the levels below it for one airspace, unless they are silent for longer
     * already. `duration` is 'short' or 'day'.
     */
    async acknowledgeWarning({ airspaceId, level }, duration) {
      const now = clock.getTime();
      const expiresAt = calculateExpiryTime(now, duration);
      const { acknowledgements } = airspaceSettings.store.getState();
      if (isAcknowledged({ level }, acknowledgements[airspaceId], expiresAt)) {
        return;
      }
      const currentEntries = Object.entries(acknowledgements).filter(
        ([, acknowledgement]) => acknowledgement.expiresAt > now,
      );
      await airspaceSettings.setAcknowledgements({
        ...Object.fromEntries(currentEntries),
        [airspaceId]: { level, expiresAt },
      });
    },
  };
}
