import { parseStoredJson } from '../utils/parseStoredJson';
import { insertRows, updateRow } from './statements';

const parseArray = (text) => parseStoredJson(text, null, Array.isArray);

function convertToRegion({ bboxJson, zoomRangesJson, ...columns }) {
  return { ...columns, bbox: parseArray(bboxJson), zoomRanges: parseArray(zoomRangesJson) };
}

export function createRegionRepository({ database }) {
  return {
    /** Resolves with the undamaged regions in the order of their creation. */
    async listRegions() {
      const rows = await database.selectRows('SELECT * FROM offlineRegions ORDER BY rowid');
      return rows.map(convertToRegion).filter(({ bbox, zoomRanges }) => bbox && zoomRanges);
    },

    insertRegion({ bbox, zoomRanges, ...columns }) {
      const row = {
        ...columns,
        bboxJson: JSON.stringify(bbox),
        zoomRangesJson: JSON.stringify(zoomRanges),
      };
      return insertRows(database, 'offlineRegions', Object.keys(row), [row]);
    },

    updateRegion: (regionId, changes) => updateRow(database, 'offlineRegions', regionId, changes),

    deleteRegion: (regionId) =>
      database.runStatement('DELETE FROM offlineRegions WHERE id = ?', [regionId]),
  };
}
