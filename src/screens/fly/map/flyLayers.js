import ActiveRouteLayer from '../../../components/map/ActiveRouteLayer';
import AirspaceLabelLayer from '../../../components/map/AirspaceLabelLayer';
import AirspaceLayer from '../../../components/map/AirspaceLayer';
import BookmarkLayer from '../../../components/map/BookmarkLayer';
import LandingFieldLayer, { useLandingFieldIds } from '../../../components/map/LandingFieldLayer';
import LiveTrackLayer from '../../../components/map/LiveTrackLayer';
import PositionLayer from '../../../components/map/PositionLayer';
import ReachLayer from '../../../components/map/ReachLayer';
import { REACH_PAGE_KINDS } from '../../../services/glide/connectReach';
import TriangleLayer from '../../../components/xc/TriangleLayer';
import { CurrentThermalMapLayer, DayThermalLayer } from './ThermalLayers';

const AIR_PAGE_KINDS = ['glide', 'thermal', 'xc', 'race', 'hike'];

function FlyBookmarkLayer({ onOpenSheet }) {
  return (
    <BookmarkLayer
      unlabeledIds={useLandingFieldIds()}
      onSelect={(bookmarkId) => onOpenSheet({ name: 'bookmark', bookmarkId })}
    />
  );
}

/**
 * The layers of the Fly map, bottom to top. Each receives `onOpenSheet`. A layer with pageKinds is
 * mounted only on those pages.
 */
export const FLY_LAYERS = [
  { name: 'reach', Layer: ReachLayer, pageKinds: REACH_PAGE_KINDS },
  { name: 'airspace', Layer: AirspaceLayer },
  { name: 'airspaceLabels', Layer: AirspaceLabelLayer },
  { name: 'triangle', Layer: TriangleLayer, pageKinds: ['xc'] },
  { name: 'thermalMap', Layer: CurrentThermalMapLayer, pageKinds: AIR_PAGE_KINDS },
  { name: 'dayThermals', Layer: DayThermalLayer, pageKinds: AIR_PAGE_KINDS },
  { name: 'bookmarks', Layer: FlyBookmarkLayer },
  { name: 'landingFields', Layer: LandingFieldLayer },
  { name: 'route', Layer: ActiveRouteLayer },
  { name: 'track', Layer: LiveTrackLayer },
  { name: 'position', Layer: PositionLayer },
];
