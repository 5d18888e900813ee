import { calculateLonScale } from '../domain/geo/sphere';
import { findUniqueName } from '../utils/findUniqueName';
import { parseStoredJson } from '../utils/parseStoredJson';
import { insertRows, updateRow } from './statements';

const BOOKMARK_COLUMNS = [
  'id',
  'setId',
  'name',
  'code',
  'kind',
  'description',
  'lat',
  'lon',
  'altM',
  'photoNamesJson',
  'createdAt',
];

// 110 km, which is beyond a sailplane's usual glide.
const FIELD_SEARCH_RADIUS_DEG = 1;

const SELECT_SETS = `
  SELECT id, name, isVisible,
    (SELECT count(*) FROM bookmarks WHERE setId = bookmarkSets.id) AS bookmarkCount,
    (SELECT photoNamesJson ->> 0 FROM bookmarks
      WHERE setId = bookmarkSets.id AND photoNamesJson != '[]' AND json_valid(photoNamesJson)
      ORDER BY rowid LIMIT 1) AS coverPhotoName
  FROM bookmarkSets`;

function convertSetRow(row) {
  return { ...row, isVisible: row.isVisible === 1 };
}

function convertBookmarkRow({ photoNamesJson, ...row }) {
  return { ...row, photoNames: parseStoredJson(photoNamesJson, [], Array.isArray) };
}

function convertToRow({ photoNames, ...bookmark }) {
  return { ...bookmark, photoNamesJson: JSON.stringify(photoNames) };
}

export function createBookmarkRepository({ database, dataChanges, platform }) {
  async function changeData(task) {
    const result = await database.runTransaction(task);
    dataChanges.emitEvent('bookmarks');
    return result;
  }

  async function insertBookmarks(connection, setId, bookmarks) {
    const createdAt = platform.clock.getTime();
    const ids = [];
    await insertRows(connection, 'bookmarks', BOOKMARK_COLUMNS, bookmarks, (bookmark) => {
      const id = platform.createUuid();
      ids.push(id);
      return convertToRow({ ...bookmark, kind: bookmark.kind ?? 'other', id, setId, createdAt });
    });
    return ids;
  }

  async function findUnusedSetName(connection, setId, name) {
    const rows = await connection.selectRows('SELECT name FROM bookmarkSets WHERE id != ?', [
      setId,
    ]);
    return findUniqueName(name, (candidate) => rows.some((row) => row.name === candidate));
  }

  function restoreKinds(groups) {
    return changeData(async (connection) => {
      for (const { kind, idsJson } of groups) {
        await connection.runStatement(
          'UPDATE bookmarks SET kind = ? WHERE id IN (SELECT value FROM json_each(?))',
          [kind, idsJson],
        );
      }
    });
  }

  return {
    async listSets() {
      const rows = await database.selectRows(`${SELECT_SETS} ORDER BY createdAt DESC, rowid DESC`);
      return rows.map(convertSetRow);
    },

    async getSet(setId) {
      const rows = await database.selectRows(`${SELECT_SETS} WHERE id = ?`, [setId]);
      return rows.map(convertSetRow)[0] ?? null;
    },

    /**
     * Adds `bookmarks` to a set and shows it. Unless setId exists, the set is created, and a name in
     * use gets " (2)", " (3)" and so on. Resolves with `{ setId, name, bookmarkIds }`.
     */
    addToSet: ({ setId = platform.createUuid(), name, bookmarks = [] }) =>
      changeData(async (connection) => {
        const unusedName = await findUnusedSetName(connection, setId, name);
        await connection.runStatement(
          `INSERT INTO bookmarkSets (id, name, createdAt) VALUES (?, ?, ?)
           ON CONFLICT (id) DO UPDATE SET isVisible = 1`,
          [setId, unusedName, platform.clock.getTime()],
        );
        const bookmarkIds = await insertBookmarks(connection, setId, bookmarks);
        return { setId, name: unusedName, bookmarkIds };
      }),

    renameSet: (setId, name) =>
      changeData(async (connection) => {
        const changes = { name: await findUnusedSetName(connection, setId, name) };
        await updateRow(connection, 'bookmarkSets', setId, changes);
      }),

    setSetVisibility: (setId, isVisible) =>
      changeData((connection) =>
        updateRow(connection, 'bookmarkSets', setId, { isVisible: Number(isVisible) }),
      ),

    /** Resolves with the function that restores the previous kinds. */
    setKindOfSet: (setId, kind) =>
      changeData(async (connection) => {
        const previousGroups = await connection.selectRows(
          'SELECT kind, json_group_array(id) AS idsJson FROM bookmarks WHERE setId = ? GROUP BY kind',
          [setId],
        );
        await connection.runStatement('UPDATE bookmarks SET kind = ? WHERE setId = ?', [
          kind,
          setId,
        ]);
        return () => restoreKinds(previousGroups);
      }),

    deleteSet: (setId) =>
      changeData((connection) =>
        connection.runStatement('DELETE FROM bookmarkSets WHERE id = ?', [setId]),
      ),

    /** In the order in which they were added. */
    async listBookmarks(setId) {
      const rows = await database.selectRows(
        'SELECT * FROM bookmarks WHERE setId = ? ORDER BY rowid',
        [setId],
      );
      return rows.map(convertBookmarkRow);
    },

    /** Resolves with the bookmarks of all sets, the newest set first, each with its `setName`. */
    listAllBookmarks: () =>
      database.selectRows(
        `SELECT bookmarks.id, bookmarks.name, code, description, lat, lon, altM,
           bookmarkSets.name AS setName
         FROM bookmarks JOIN bookmarkSets ON bookmarkSets.id = setId
         ORDER BY bookmarkSets.rowid DESC, bookmarks.rowid`,
      ),

    /**
     * Resolves with the bookmarks of the visible sets inside a normalized bbox. Above maxCount, one
     * bookmark is taken from each grid cell in rotation, so that only dense areas are thinned.
     */
    listBookmarksInView: ([west, south, east, north], maxCount) =>
      database.selectRows(
        `SELECT id, name, kind, lat, lon FROM bookmarks
         WHERE setId IN (SELECT id FROM bookmarkSets WHERE isVisible)
           AND lat BETWEEN ?2 AND ?4 AND (lon BETWEEN ?1 AND ?3 OR lon + 360 BETWEEN ?1 AND ?3)
         ORDER BY row_number() OVER (
           PARTITION BY round(lat * ?5 / (?4 - ?2)), round(lon * ?5 / (?3 - ?1))
         )
         LIMIT ?6`,
        [west, south, east, north, Math.floor(Math.sqrt(maxCount)) - 1, maxCount],
      ),

    /** Resolves with at most maxCount landing fields, nearest first. */
    listNearestFields: ({ lat, lon }, maxCount, { includesHidden = false } = {}) =>
      database.selectRows(
        `SELECT id, name, lat, lon, altM,
           (lat - ?1) AS northDeg, min(abs(lon - ?2), 360 - abs(lon - ?2)) * ?3 AS eastDeg
         FROM bookmarks
         WHERE kind = 'landing' AND lat BETWEEN ?1 - ?4 AND ?1 + ?4 AND eastDeg <= ?4
           AND setId IN (SELECT id FROM bookmarkSets WHERE isVisible OR ?6)
         ORDER BY northDeg * northDeg + eastDeg * eastDeg LIMIT ?5`,
        [
          lat,
          lon,
          calculateLonScale(lat),
          FIELD_SEARCH_RADIUS_DEG,
          maxCount,
          Number(includesHidden),
        ],
      ),

    /** Resolves with the bookmark and its `setName`, or with null. */
    async getBookmark(bookmarkId) {
      const rows = await database.selectRows(
        `SELECT bookmarks.*, bookmarkSets.name AS setName
         FROM bookmarks JOIN bookmarkSets ON bookmarkSets.id = setId WHERE bookmarks.id = ?`,
        [bookmarkId],
      );
      return rows.map(convertBookmarkRow)[0] ?? null;
    },

    async createBookmark(bookmark) {
      const [bookmarkId] = await changeData((connection) =>
        insertBookmarks(connection, bookmark.setId, [bookmark]),
      );
      return bookmarkId;
    },

    updateBookmark: (bookmarkId, bookmark) =>
      changeData((connection) =>
        updateRow(connection, 'bookmarks', bookmarkId, convertToRow(bookmark)),
      ),

    deleteBookmark: (bookmarkId) =>
      changeData((connection) =>
        connection.runStatement('DELETE FROM bookmarks WHERE id = ?', [bookmarkId]),
      ),

    async listUsedPhotoNames() {
      const rows = await database.selectRows(
        'SELECT value FROM bookmarks, json_each(iif(json_valid(photoNamesJson), photoNamesJson, NULL))',
      );
      return new Set(rows.map((row) => row.value));
    },
  };
}
