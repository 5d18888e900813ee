import { sum } from 'd3-array';
import { useState } from 'react';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import ListRow from '../ListRow';
import ThermalListSheet from './ThermalListSheet';

/** Opens the list of a flight's thermals. onOpenPlayer receives the start time of the chosen one. */
export default function ThermalListRow({ analysis, onOpenPlayer }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!analysis || analysis.thermals.length === 0) {
    return null;
  }
  const { thermals } = analysis;
  const gainM = sum(thermals, (thermal) => thermal.gainM);
  const gain = formatter.formatAltitude(gainM, { showPlusSign: true }).text;

  function openThermal(thermal) {
    setIsSheetOpen(false);
    onOpenPlayer(thermal.startTime);
  }

  return (
    <>
      <ListRow
        icon="trending-up"
        title={t('soaring.thermals.title')}
        subtitle={t('soaring.thermals.summary', { count: thermals.length, gain })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ThermalListSheet
          thermals={thermals}
          gainM={gainM}
          onSelect={openThermal}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
