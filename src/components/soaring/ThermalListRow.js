import { useState } from 'react';
import { summarizeClimbsAndGlides } from '../../domain/soaring/glides';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import ListRow from '../ListRow';
import ThermalListSheet from './ThermalListSheet';

/** Opens a flight's thermals and glides. onOpenPlayer receives the start time of the chosen one. */
export default function ThermalListRow({ analysis, onOpenPlayer }) {
  const t = useTranslator();
  const { formatNumber, formatVario } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!analysis || analysis.thermals.length + analysis.glides.length === 0) {
    return null;
  }
  const { thermals, glides } = analysis;
  const summary = summarizeClimbsAndGlides(analysis);
  const climb = formatVario(summary.averageClimbMs).text;
  const subtitle = [
    thermals.length > 0 && t('logbook.soaring.climbs', { count: thermals.length, climb }),
    summary.glideRatio !== null &&
      t('logbook.soaring.glideRatio', { ratio: formatNumber(summary.glideRatio, 1) }),
  ];

  function openItem({ startTime }) {
    setIsSheetOpen(false);
    onOpenPlayer(startTime);
  }

  return (
    <>
      <ListRow
        icon="trending-up"
        title={t('logbook.soaring.title')}
        subtitle={subtitle.filter(Boolean).join(' · ')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ThermalListSheet
          thermals={thermals}
          glides={glides}
          summary={summary}
          onSelect={openItem}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
