import * as v from 'valibot';
import { MAP_SOURCES } from '../../src/config/mapSources';
import { CUSTOM_SOURCE_SCHEMA } from '../../src/domain/tiles/customSourceSchema';
import { planRegion } from '../../src/domain/tiles/regionPlan';
import { iterateTiles, locateTile } from '../../src/domain/tiles/tileGrid';
import { detectImageFormat } from '../../src/domain/tiles/tileImage';
import { buildTileLayers } from '../../src/domain/tiles/tileLayers';
import { buildTileUrl } from '../../src/domain/tiles/urlTemplate';
import { parseMbtilesMetadata } from '../../src/formats/mbtiles/mbtilesMetadata';
import { createMapTile } from '../../test/fakes/tileImages';

export async function runCheck() {
  const [source] = MAP_SOURCES;
  const plan = planRegion(source, { bbox: [179.5, -17, -179.5, -16], minZoom: 12, maxZoom: 13 });
  const region = { ...plan, id: 'region', sourceId: source.id, state: 'done', tileSize: 256 };
  return {
    plan,
    urls: [...iterateTiles(plan.bbox, [8])].map((tile) => buildTileUrl(source.urlTemplate, tile)),
    layers: buildTileLayers({ source, regions: [region], getUrlTemplate: String }),
    imageFormat: detectImageFormat(createMapTile('tile')),
    tile: locateTile({ lat: 47.2602, lon: 11.344 }, 12),
    metadata: parseMbtilesMetadata({ bounds: '11, 47, 12, 48', attribution: '<b>&copy; Юца</b>' }),
    customSource: v.parse(CUSTOM_SOURCE_SCHEMA, {
      ...source,
      urlTemplate: 'https://{s}.tiles.example/%7BZ%7D/{x}/{-y}',
    }),
  };
}
