import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { isAirTransport } from '../../config/transportTypes';
import { useServices } from '../../context/ServicesContext';
import { useAirspaceSetting } from '../../hooks/useAirspace';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import Button from '../Button';
import Icon from '../Icon';
import ListRow from '../ListRow';
import AirspaceCard from './AirspaceCard';
import AirspaceListSheet from './AirspaceListSheet';
import { joinDetails } from '../../i18n/airspaceText';
import { describeEncounter, explainFlightCheck, summarizeFlightCheck } from './describeFlightCheck';

const VERDICT_ICONS = {
  clear: { icon: 'shield-checkmark-outline', tone: 'success' },
  uncertain: { icon: 'help-circle-outline', tone: 'warning' },
  inside: { icon: 'alert-circle-outline', tone: 'danger' },
  partialData: { icon: 'help-circle-outline', tone: 'warning' },
  noData: { icon: 'help-circle-outline', tone: 'mutedForeground' },
};

function useFlightCheck(flight, points) {
  const { flightAirspaceCheck, regionCatalog } = useServices();
  const mutedCategories = useAirspaceSetting('mutedCategories');
  const choices = useAirspaceSetting('choices');
  const terrainRevision = useStore(regionCatalog.store, (state) => state.tileRevision);
  return useQuery({
    queryKey: [
      'airspaces',
      'flightCheck',
      flight.id,
      points.length,
      mutedCategories,
      choices,
      terrainRevision,
    ],
    queryFn: ({ signal }) => flightAirspaceCheck.checkFlight(points, signal),
    enabled: isAirTransport(flight.transport),
  });
}

function FlightCheckSheet({ result, onOpenPlayer, onClose }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { fileImport } = useServices();

  function renderCard(encounter) {
    return (
      <AirspaceCard airspace={encounter.airspace} hasChoice={false}>
        {describeEncounter(encounter, { formatter, t }).map(({ time, title, detail }) => (
          <ListRow
            key={time}
            {...VERDICT_ICONS[encounter.verdict]}
            title={title}
            subtitle={joinDetails([formatter.formatTimeWithSeconds(time), detail])}
            trailing={<Icon name="play-circle-outline" size={26} tone="accent" />}
            onPress={() => {
              onClose();
              onOpenPlayer(time);
            }}
          />
        ))}
      </AirspaceCard>
    );
  }

  function importFile() {
    onClose();
    fileImport.pickAndImportFile('airspace');
  }

  return (
    <AirspaceListSheet
      title={t('airspace.check.title')}
      message={explainFlightCheck(result, t)}
      items={result.encounters}
      renderCard={renderCard}
      footer={
        result.coveredFraction < 1 && (
          <Button label={t('airspace.importFile')} onPress={importFile} />
        )
      }
      onClose={onClose}
    />
  );
}

/** A row with the verdict on a flight. Its sheet lists each airspace approached; onOpenPlayer receives a time. */
export default function FlightAirspaceCheck({ flight, points, onOpenPlayer }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const query = useFlightCheck(flight, points);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('airspace.check.title');

  if (!isAirTransport(flight.transport)) {
    return null;
  }
  if (query.isPending) {
    return (
      <ListRow
        icon="hourglass-outline"
        tone="mutedForeground"
        title={title}
        subtitle={t('airspace.check.checking')}
      />
    );
  }
  if (query.isError) {
    return (
      <ListRow
        icon="refresh"
        tone="warning"
        title={title}
        subtitle={t('airspace.check.failed')}
        onPress={() => query.refetch()}
      />
    );
  }
  return (
    <>
      <ListRow
        {...VERDICT_ICONS[query.data.verdict]}
        title={title}
        subtitle={summarizeFlightCheck(query.data, { formatter, t })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FlightCheckSheet
          result={query.data}
          onOpenPlayer={onOpenPlayer}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
