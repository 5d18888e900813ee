import { View } from 'react-native';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import SwitchRow from '../../components/SwitchRow';
import { METERS_PER_FOOT, UNIT_SYSTEMS } from '../../config/units';
import { useServices } from '../../context/ServicesContext';
import { useAirspaceSetting } from '../../hooks/useAirspace';
import { useFormatter, useSetting, useTranslator } from '../../hooks/useSettings';

const STEPS_M = { m: 500, ft: 1000 * METERS_PER_FOOT };
const DEFAULT_ALTITUDE_M = 4000;
const MAX_ALTITUDE_M = 9000;

/** Hides airspace whose floor is above an altitude that the pilot will not reach. */
export default function CeilingFilterCard() {
  const t = useTranslator();
  const formatter = useFormatter();
  const { setMaxFloor } = useServices().airspaceSettings;
  const maxFloorM = useAirspaceSetting('maxFloorM');
  const stepM = STEPS_M[UNIT_SYSTEMS[useSetting('units')].altitude];
  const setRoundedAltitude = (altitudeM) =>
    setMaxFloor(Math.max(1, Math.round(altitudeM / stepM)) * stepM);
  return (
    <Card>
      <SwitchRow
        icon="eye-off-outline"
        title={t('airspace.filter.title')}
        subtitle={t('airspace.filter.subtitle')}
        value={maxFloorM !== null}
        onChange={(isOn) => (isOn ? setRoundedAltitude(DEFAULT_ALTITUDE_M) : setMaxFloor(null))}
      />
      {maxFloorM !== null && (
        <ListRow
          title={formatter.formatAltitude(maxFloorM).text}
          subtitle={t('airspace.filter.altitude')}
          trailing={
            <View className="flex-row gap-2">
              <IconButton
                variant="header"
                icon="remove"
                isRepeatable
                label={t('airspace.filter.lower')}
                disabled={maxFloorM <= stepM}
                onPress={() => setRoundedAltitude(maxFloorM - stepM)}
              />
              <IconButton
                variant="header"
                icon="add"
                isRepeatable
                label={t('airspace.filter.raise')}
                disabled={maxFloorM >= MAX_ALTITUDE_M}
                onPress={() => setRoundedAltitude(maxFloorM + stepM)}
              />
            </View>
          }
        />
      )}
    </Card>
  );
}
