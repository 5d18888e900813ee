import { memo, useDeferredValue } from 'react';
import { buildAirspaceShape } from '../../domain/airspace/airspaceShape';
import { useAirspaceLibrary, useAirspaceSetting } from '../../hooks/useAirspace';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useReadings } from '../../hooks/useReadings';
import { AIRSPACE_COLORS } from '../../styles/airspaceColors';
import { LAYER_ANCHORS } from './mapStyle';

const NO_FILES = [];

const LINE_COLOR = [
  'match',
  ['get', 'category'],
  ...Object.entries(AIRSPACE_COLORS).flatMap(([category, { line }]) => [category, line]),
  AIRSPACE_COLORS.other.line,
];

/** Lines are thin in a view of a whole country, where they would merge. */
function scaleWithZoom(countryWidth, flightWidth) {
  return ['interpolate', ['linear'], ['zoom'], 5, countryWidth, 10, flightWidth];
}

const OUTLINE_STYLE = {
  lineColor: LINE_COLOR,
  lineJoin: 'round',
  lineWidth: scaleWithZoom(0.6, 2),
};

// On a polygon a positive offset points inward. A band, unlike a fill, does not darken as areas stack.
const BAND_STYLE = {
  lineColor: LINE_COLOR,
  lineOpacity: 0.22,
  lineWidth: scaleWithZoom(0, 10),
  lineOffset: scaleWithZoom(0, 5),
};

const WARNING_FILL_STYLE = { fillColor: LINE_COLOR, fillOpacity: 0.12 };

/** Settings and warnings change only these filters, so they never send the shapes to the map again. */
function AirspaceStyleLayers({ sourceId }) {
  const { FillLayer, LineLayer } = useMapComponents();
  const hiddenCategories = useAirspaceSetting('hiddenCategories');
  const maxFloorM = useAirspaceSetting('maxFloorM');
  const warningIds = useReadings((readings) =>
    (readings.airspace?.warnings ?? []).map(({ airspace }) => airspace.id).sort(),
  );

  const warningFilter = ['any', false, ...warningIds.map((id) => ['==', ['get', 'id'], id])];
  const settingsFilter = [
    'all',
    maxFloorM === null || ['<=', ['get', 'floorM'], maxFloorM],
    ...hiddenCategories.map((category) => ['!=', ['get', 'category'], category]),
  ];
  const filter = ['any', warningFilter, settingsFilter];
  const layerProps = { sourceID: sourceId, belowLayerID: LAYER_ANCHORS.areas };
  return (
    <>
      <FillLayer
        {...layerProps}
        id={`${sourceId}-fill`}
        filter={warningFilter}
        style={WARNING_FILL_STYLE}
      />
      <LineLayer {...layerProps} id={`${sourceId}-band`} filter={filter} style={BAND_STYLE} />
      <LineLayer {...layerProps} id={`${sourceId}-outline`} filter={filter} style={OUTLINE_STYLE} />
    </>
  );
}

// Memoized because a ShapeSource serializes its shape on every render.
const AirspaceSource = memo(function AirspaceSource({ file }) {
  const { ShapeSource } = useMapComponents();
  const sourceId = `airspace-${file.id}`;
  return (
    <ShapeSource id={sourceId} shape={buildAirspaceShape(file.airspaces)}>
      <AirspaceStyleLayers sourceId={sourceId} />
    </ShapeSource>
  );
});

/** All imported airspace. One that warns is drawn even if its class is hidden. */
export default function AirspaceLayer() {
  // Deferred, so that a screen appears before its countries are serialized.
  const files = useDeferredValue(useAirspaceLibrary().files, NO_FILES);
  return files.map((file) => <AirspaceSource key={file.id} file={file} />);
}
