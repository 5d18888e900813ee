import { useCallback, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useCloseOnAirspaceAlert } from '../../hooks/useAirspace';
import { useTranslator } from '../../hooks/useSettings';
import AirspaceListSheet from './AirspaceListSheet';

/**
 * `inspectPosition({ lat, lon })` opens airspaceSheet, an element to render, with every airspace
 * stacked there. A tap where none is drawn opens nothing.
 */
export function useAirspaceInspector() {
  const t = useTranslator();
  const { airspaceLibrary, live, airspaceSettings, terrain } = useServices();
  const [items, setItems] = useState(null);
  const closeSheet = () => setItems(null);
  useCloseOnAirspaceAlert(closeSheet);

  const inspectPosition = useCallback(
    async (position) => {
      const [elevationM] = await terrain.loadElevations([position]).catch(() => [null]);
      const { index } = await airspaceLibrary.getLoadedState([position]);
      const { hiddenCategories, maxFloorM } = airspaceSettings.store.getState();
      const { warnings } = live.store.getState().airspace;
      const isDrawn = (airspace) =>
        warnings.some((warning) => warning.airspace.id === airspace.id) ||
        (!hiddenCategories.includes(airspace.category) &&
          airspace.floorLimit.altitudeM <= (maxFloorM ?? Infinity));
      const airspaces = index.listStacked(position, elevationM);
      if (airspaces.some(isDrawn)) {
        setItems(airspaces.map((airspace) => ({ airspace })));
      }
    },
    [airspaceLibrary, live, airspaceSettings, terrain],
  );

  const airspaceSheet = items && (
    <AirspaceListSheet
      title={t('airspace.inspector.title')}
      message={t('airspace.inspector.message', { count: items.length })}
      items={items}
      hasScrim={false}
      onClose={closeSheet}
    />
  );
  return { inspectPosition, airspaceSheet };
}
