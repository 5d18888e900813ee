import { memo } from 'react';
import { useAirspaceRules, useAirspaceSetting } from '../../hooks/useAirspace';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useReadings } from '../../hooks/useReadings';
import { AIRSPACE_COLORS } from '../../styles/airspaceColors';
import { LAYER_ANCHORS } from './mapStyle';
import { useAirspacesInView } from './useViewData';

const SOURCE_ID = 'airspace-areas';

// A constant filter makes every later update of its layer throw on iOS, so these read a property.
const ANY_AIRSPACE = ['has', 'id'];
const NO_AIRSPACE = ['!', ANY_AIRSPACE];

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

const FILL_STYLE = { fillColor: LINE_COLOR, fillOpacity: 0.12 };
const OFF_STYLE = {
  ...OUTLINE_STYLE,
  lineColor: AIRSPACE_COLORS.information.line,
  lineDasharray: [2, 2],
};

function buildIdFilter(ids) {
  return ['any', NO_AIRSPACE, ...ids.map((id) => ['==', ['get', 'id'], id])];
}

function listChosenIds(rules, modes) {
  return [...(rules?.choices ?? [])]
    .filter(([, { mode }]) => modes.includes(mode))
    .map(([{ id }]) => id);
}

/** Settings and warnings change only these filters, so they never send the shapes to the map again. */
function AirspaceStyleLayers() {
  const { FillLayer, LineLayer } = useMapComponents();
  const hiddenCategories = useAirspaceSetting('hiddenCategories');
  const maxFloorM = useAirspaceSetting('maxFloorM');
  const rules = useAirspaceRules();
  const warningIds = useReadings((readings) =>
    (readings.airspace?.warnings ?? []).map(({ airspace }) => airspace.id).sort(),
  );

  const warningFilter = buildIdFilter(warningIds);
  const offFilter = buildIdFilter(listChosenIds(rules, ['offToday', 'alwaysOff']));
  const openFilter = buildIdFilter(listChosenIds(rules, ['open']));
  const settingsFilter = [
    'all',
    maxFloorM === null ? ANY_AIRSPACE : ['<=', ['get', 'floorM'], maxFloorM],
    ...hiddenCategories.map((category) => ['!=', ['get', 'category'], category]),
  ];
  const filter = ['any', warningFilter, ['all', settingsFilter, ['!', offFilter]]];
  const layerProps = { sourceID: SOURCE_ID, belowLayerID: LAYER_ANCHORS.areas };
  return (
    <>
      <FillLayer
        {...layerProps}
        id={`${SOURCE_ID}-fill`}
        filter={['any', warningFilter, openFilter]}
        style={FILL_STYLE}
      />
      <LineLayer {...layerProps} id={`${SOURCE_ID}-band`} filter={filter} style={BAND_STYLE} />
      <LineLayer
        {...layerProps}
        id={`${SOURCE_ID}-outline`}
        filter={filter}
        style={OUTLINE_STYLE}
      />
      <LineLayer
        {...layerProps}
        id={`${SOURCE_ID}-off`}
        filter={['all', settingsFilter, offFilter]}
        style={OFF_STYLE}
      />
    </>
  );
}

// Memoized because a ShapeSource serializes its shape on every render.
const AirspaceSource = memo(function AirspaceSource({ shape }) {
  const { ShapeSource } = useMapComponents();
  return (
    <ShapeSource id={SOURCE_ID} shape={shape}>
      <AirspaceStyleLayers />
    </ShapeSource>
  );
});

/**
 * The imported airspace around the map's view. One that warns is shaded, even if its class is hidden,
 * and so is an open sector. One that is off is a dashed gray line.
 */
export default function AirspaceLayer() {
  const { shape } = useAirspacesInView();
  return <AirspaceSource shape={shape} />;
}
