import ActiveRouteLayer from '../../../components/map/ActiveRouteLayer';
import AirspaceLabelLayer from '../../../components/map/AirspaceLabelLayer';
import AirspaceLayer from '../../../components/map/AirspaceLayer';
import BookmarkLayer from '../../../components/map/BookmarkLayer';
import LiveTrackLayer from '../../../components/map/LiveTrackLayer';
import PositionLayer from '../../../components/map/PositionLayer';

function FlyBookmarkLayer({ onOpenSheet }) {
  return <BookmarkLayer onSelect={(bookmarkId) => onOpenSheet({ name: 'bookmark', bookmarkId })} />;
}

/**
 * The layers of the Fly map, bottom to top. Each receives `onOpenSheet`. A layer with pageKinds is
 * mounted only on those pages.
 */
export const FLY_LAYERS = [
  { name: 'airspace', Layer: AirspaceLayer },
  { name: 'airspaceLabels', Layer: AirspaceLabelLayer },
  { name: 'bookmarks', Layer: FlyBookmarkLayer },
  { name: 'route', Layer: ActiveRouteLayer },
  { name: 'track', Layer: LiveTrackLayer },
  { name: 'position', Layer: PositionLayer },
];
