import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAirspaceRules } from '../../hooks/useAirspace';
import { useTranslator } from '../../hooks/useSettings';
import AppText from '../AppText';
import SegmentedControl from '../SegmentedControl';
import { getAirspaceName } from '../../i18n/airspaceText';
import SectorChoice from './SectorChoice';

const WARN = 'warn';
const OPTIONS = [WARN, 'offToday', 'alwaysOff'];

/** The pilot's choice for one airspace: whether it warns or, for a gliding sector, is open. */
export default function AirspaceChoice({ airspace }) {
  const t = useTranslator();
  const { airspaceSettings } = useServices();
  const rules = useAirspaceRules();
  if (rules === null) {
    return null;
  }
  if (airspace.isSector) {
    return <SectorChoice sector={airspace} rules={rules} />;
  }
  if (!rules.canWarn(airspace)) {
    return <AppText variant="secondary">{t('airspace.choice.classIsOff')}</AppText>;
  }

  const mode = rules.choices.get(airspace)?.mode ?? WARN;
  function changeMode(nextMode) {
    if (nextMode !== mode) {
      airspaceSettings.setChoice({ airspace, mode: nextMode === WARN ? null : nextMode });
    }
  }
  return (
    <View className="pt-0.5">
      <SegmentedControl
        label={getAirspaceName(airspace, t)}
        options={OPTIONS.map((value) => ({
          value,
          label: t(`airspace.choice.modes.${value}`),
          isMuted: value !== WARN,
        }))}
        value={mode}
        onChange={changeMode}
      />
    </View>
  );
}
