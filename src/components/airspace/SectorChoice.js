import { useMemo } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { listSuspendableAirspaces } from '../../domain/airspace/todayAirspaces';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Icon from '../Icon';
import SwitchIndicator from '../SwitchIndicator';
import { describeLimits, getAirspaceName } from '../../i18n/airspaceText';

function SuspensionRow({ airspace, isSuspended, onChange }) {
  const t = useTranslator();
  const formatter = useFormatter();
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isSuspended}
      className="min-h-[48px] flex-row items-center gap-2.5 rounded-2xl bg-control px-3 py-1.5 active:opacity-70"
      onPress={() => onChange(!isSuspended)}
    >
      <Icon
        name={isSuspended ? 'checkbox' : 'square-outline'}
        size={24}
        tone={isSuspended ? 'accent' : 'mutedForeground'}
      />
      <View className="flex-1">
        <AppText variant="chip">{getAirspaceName(airspace, t)}</AppText>
        <AppText variant="secondary">{describeLimits(airspace, { formatter, t })}</AppText>
      </View>
    </AppPressable>
  );
}

/** Opens a gliding sector for the day, and picks the controlled airspace that it suspends. */
export default function SectorChoice({ sector, rules }) {
  const t = useTranslator();
  const { airspaceSettings } = useServices();
  const suspendedAirspaces = rules.choices.get(sector)?.suspendedAirspaces;
  const isOpen = suspendedAirspaces !== undefined;
  const candidates = useMemo(
    () => (isOpen ? listSuspendableAirspaces(rules, sector) : []),
    [isOpen, rules, sector],
  );

  const openSector = (airspaces) =>
    airspaceSettings.setChoice({ airspace: sector, mode: 'open', suspendedAirspaces: airspaces });

  function toggleSector() {
    return isOpen
      ? airspaceSettings.setChoice({ airspace: sector, mode: null })
      : openSector(listSuspendableAirspaces(rules, sector));
  }

  function setSuspended(airspace, isSuspended) {
    const otherAirspaces = suspendedAirspaces.filter((other) => other !== airspace);
    openSector(isSuspended ? [...otherAirspaces, airspace] : otherAirspaces);
  }

  function getExplanationKey() {
    if (!isOpen) {
      return 'closed';
    }
    return candidates.length > 0 ? 'open' : 'nothingToSuspend';
  }

  return (
    <View className="gap-1.5">
      <AppPressable
        role="switch"
        aria-label={t('airspace.choice.openLabel', { name: getAirspaceName(sector, t) })}
        aria-checked={isOpen}
        className="min-h-[52px] flex-row items-center gap-3 active:opacity-70"
        onPress={toggleSector}
      >
        <View className="flex-1 gap-0.5">
          <AppText variant="chip">{t('airspace.choice.modes.open')}</AppText>
          <AppText variant="secondary">
            {t(`airspace.choice.sector.${getExplanationKey()}`)}
          </AppText>
        </View>
        <SwitchIndicator value={isOpen} />
      </AppPressable>
      {candidates.map((airspace) => (
        <SuspensionRow
          key={airspace.id}
          airspace={airspace}
          isSuspended={suspendedAirspaces.includes(airspace)}
          onChange={(isSuspended) => setSuspended(airspace, isSuspended)}
        />
      ))}
    </View>
  );
}
