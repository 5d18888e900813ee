import { useServices } from '../../../context/ServicesContext';
import { useReadings } from '../../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { describeLastExit } from '../../../i18n/lastExitText';

export function useLastExitNotice() {
  const t = useTranslator();
  const formatter = useFormatter();
  const { goTo, live } = useServices();
  const texts = useReadings(
    ({ lastExit: { alert }, flightState }) =>
      alert && describeLastExit(alert.field, flightState.courseDeg, { formatter, t }),
  );
  if (texts === null) {
    return null;
  }

  function goToField() {
    const { id, name, lat, lon, elevationM } = live.store.getState().lastExit.alert.field;
    live.addSample({ type: 'lastExitDismissal' });
    goTo.setDestination({ name, lat, lon, altM: elevationM, bookmarkId: id });
  }

  const action = { label: t('glide.lastExit.goTo'), onPress: goToField };
  return { name: 'lastExit', ...texts, icon: 'exit-outline', actions: [action] };
}
