import { getPointName } from '../../../components/routes/getPointName';
import { useServices } from '../../../context/ServicesContext';
import { selectGpsTime } from '../../../domain/live/raceStep';
import { useLiveState } from '../../../hooks/useLiveState';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { describeRaceNotice } from '../../../i18n/describeRaceNotice';

const NOTICE_MILLIS = 15_000;

function selectRaceNotice(state) {
  const { activeRoute, race } = state.navigation.progress;
  const isRecent = race?.notice && selectGpsTime(state) - race.notice.time < NOTICE_MILLIS;
  return isRecent ? { notice: race.notice, route: activeRoute } : null;
}

/** Confirms a cylinder, or says that the start was crossed early. */
export function useRaceNotice() {
  const t = useTranslator();
  const formatter = useFormatter();
  const current = useLiveState(selectRaceNotice);
  if (current === null) {
    return null;
  }
  const isEarly = current.notice.type === 'early';
  return {
    name: 'race',
    tone: isEarly ? 'warning' : 'success',
    icon: isEarly ? 'time' : 'checkmark-circle',
    ...describeRaceNotice(current.notice, current.route, { formatter, t }),
  };
}

function selectPassedPoint({ navigation: { progress, destination, targetPoint } }) {
  const { hasPassed, targetIndex, closestM } = progress;
  return hasPassed && destination === null ? { targetPoint, targetIndex, closestM } : null;
}

/** Offers Next for a point of a plain route that the pilot has passed outside its radius. */
export function usePassedPointNotice() {
  const t = useTranslator();
  const { formatDistance } = useFormatter();
  const { routeGuidance } = useServices();
  const passed = useLiveState(selectPassedPoint);
  if (passed === null) {
    return null;
  }
  const name = getPointName(passed.targetPoint, passed.targetIndex + 1, t);
  return {
    name: 'passedPoint',
    tone: 'info',
    icon: 'flag',
    title: t('tasks.notices.passed', { name }),
    message: t('tasks.notices.passedMessage', { distance: formatDistance(passed.closestM).text }),
    actions: [
      { label: t('tasks.notices.keep'), onPress: routeGuidance.keepPassedPoint },
      { label: t('routes.guidance.next'), onPress: routeGuidance.selectNextPoint },
    ],
  };
}
