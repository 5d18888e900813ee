import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import { getPageCategory, listOfferedPages, selectShownPage } from '../../../domain/layout/pages';
import { useReadings } from '../../../hooks/useReadings';
import { useSetting } from '../../../hooks/useSettings';

const NO_CHOICE = { pageId: null, activityStartTime: null };

function selectActivity({ flightState, phase, soaring, hike }, opensThermalPage) {
  if (opensThermalPage && phase.isInFlight && soaring.isCircling && flightState.fix !== null) {
    return { kind: 'thermal', startTime: soaring.motion.circling.startSample.t };
  }
  return hike?.isOnFoot && !phase.isInFlight ? { kind: 'hike', startTime: hike.walkStart.t } : null;
}

/** Returns the shown `page`, the `pages` that the pilot can choose now, and their `category`. */
export function useFlyPage() {
  const category = getPageCategory(useSetting('transport'));
  const opensThermalPage = useSetting('thermalZoom');
  const allPages = useStore(
    useServices().widgetLayouts.store,
    (state) => state[`${category}Pages`],
  );
  const activity = useReadings((readings) => selectActivity(readings, opensThermalPage));
  const hasTask = useReadings(({ navigation }) => Boolean(navigation.task));
  const [choice, setChoice] = useState(NO_CHOICE);
  const pages = listOfferedPages(allPages, { hasTask, isOnFoot: activity?.kind === 'hike' });
  return {
    category,
    pages,
    page: selectShownPage(pages, choice, activity),
    choosePage: (pageId) => setChoice({ pageId, activityStartTime: activity?.startTime ?? null }),
  };
}
