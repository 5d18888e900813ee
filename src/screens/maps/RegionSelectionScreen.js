import { useRef, useState } from 'react';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import MapBackButton from '../../components/map/MapBackButton';
import MapPanelLayout from '../../components/map/MapPanelLayout';
import NameDialog from '../../components/overlays/NameDialog';
import { DEFAULT_MAP_SOURCE_ID } from '../../config/mapSources';
import { useServices } from '../../context/ServicesContext';
import { getBboxCenter } from '../../domain/geo/bbox';
import { clampZooms, DEFAULT_ZOOMS } from '../../domain/tiles/regionPlan';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useMapSource, useMapSources } from '../../hooks/useMapSource';
import { useReadings } from '../../hooks/useReadings';
import { useFreeBytes, useRegions } from '../../hooks/useRegions';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { findUniqueName } from '../../utils/findUniqueName';
import EstimateStats from './EstimateStats';
import { describeSource } from './regionText';
import SelectionFooter from './SelectionFooter';
import SelectionMap from './SelectionMap';
import SourceCard from './SourceCard';
import ZoomRangeSlider from './ZoomRangeSlider';

/** Chooses the source, area and zooms of a download. `params.sourceId` replaces the Fly screen's. */
export default function RegionSelectionScreen({ navigation, route }) {
  const t = useTranslator();
  const { live, tileStore } = useServices();
  const cameraRef = useRef(null);
  const [bbox, setBbox] = useState(null);
  const [chosenZooms, setChosenZooms] = useState(DEFAULT_ZOOMS);
  const [selectionToName, setSelectionToName] = useState(null);
  const freeBytes = useFreeBytes();
  const hasMap = useMapComponents() !== null;
  const hasPosition = useReadings(({ flightState }) => flightState.lastFix !== null);

  const sources = useMapSources().filter(({ urlTemplate }) => urlTemplate !== null);
  const preferredSource = useMapSource(route.params?.sourceId);
  const defaultSource = useMapSource(DEFAULT_MAP_SOURCE_ID);
  const source = sources.includes(preferredSource) ? preferredSource : defaultSource;
  const zooms = clampZooms(source, chosenZooms);
  const selection = { sourceId: source.id, bbox, ...zooms };
  const plan = bbox && tileStore.estimateRegion(selection);

  function showPosition() {
    const { lat, lon } = live.store.getState().flightState.lastFix;
    cameraRef.current?.setCamera({
      centerCoordinate: [lon, lat],
      animationMode: 'easeTo',
      animationDuration: 400,
    });
  }

  return (
    <>
      <MapPanelLayout
        maxHeight="57%"
        renderMap={(insets) => (
          <SelectionMap
            insets={insets}
            sourceId={source.id}
            cameraRef={cameraRef}
            onChange={setBbox}
          />
        )}
        toolbar={
          <>
            <MapBackButton />
            {hasPosition && (
              <IconButton
                variant="map"
                icon="locate"
                label={t('maps.selection.myPosition')}
                onPress={showPosition}
              />
            )}
          </>
        }
        header={
          <AppText role="heading" variant="title">
            {t('maps.addRegion')}
          </AppText>
        }
        footer={
          bbox && (
            <SelectionFooter
              source={source}
              plan={plan}
              freeBytes={freeBytes ?? Infinity}
              onChangeZooms={setChosenZooms}
              onDownload={() => setSelectionToName(selection)}
            />
          )
        }
      >
        <SourceCard
          title={source.name}
          subtitle={describeSource(source, t)}
          sources={sources}
          selectedSourceId={source.id}
          getPosition={() => getBboxCenter(bbox ?? source.bounds)}
          onSelect={(sourceId) => navigation.setParams({ sourceId })}
          onAdd={() => navigation.navigate('CustomSource', { isForSelection: true })}
        />
        <ZoomRangeSlider source={source} {...zooms} onChange={setChosenZooms} />
        <EstimateStats plan={plan} freeBytes={freeBytes} />
        {!hasMap && (
          <AppText variant="secondary" tone="warning">
            {t('maps.selection.noMap')}
          </AppText>
        )}
      </MapPanelLayout>
      {selectionToName && (
        <DownloadNameDialog
          selection={selectionToName}
          onStart={() => navigation.popTo('Tabs', { screen: 'Maps' })}
          onClose={() => setSelectionToName(null)}
        />
      )}
    </>
  );
}

function DownloadNameDialog({ selection, onStart, onClose }) {
  const t = useTranslator();
  const { formatDate, formatFileSize } = useFormatter();
  const { platform, tileStore } = useServices();
  const regions = useRegions();
  const [initialName] = useState(() =>
    findUniqueName(
      t('maps.selection.defaultName', { date: formatDate(platform.clock.getTime()) }),
      (candidate) => regions.some(({ name }) => name === candidate),
    ),
  );
  // On a small screen, a warning can push the panel's estimate out of view.
  const [size] = useState(() => formatFileSize(tileStore.estimateRegion(selection).bytes));

  async function startDownload(name) {
    if ((await tileStore.downloadRegion({ name, ...selection })) !== null) {
      onStart();
    }
  }

  return (
    <NameDialog
      title={t('maps.selection.nameTitle')}
      message={t('maps.selection.downloadSize', { size: size.text })}
      initialName={initialName}
      onSave={startDownload}
      onClose={onClose}
    />
  );
}
