/** What the app exports, by extension. iOS appends a type's own extension if it differs. */
export const EXPORT_FILE_TYPES = {
  gpx: { mimeType: 'application/gpx+xml', uti: 'com.topografix.gpx' },
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', uti: 'com.google.earth.kml' },
  igc: { mimeType: 'application/vnd.fai.igc', uti: 'org.fai.igc' },
  xctsk: { mimeType: 'application/xctsk', uti: 'org.xcontest.xctsk' },
  zip: { mimeType: 'application/zip', uti: 'public.zip-archive' },
  mbtiles: { mimeType: 'application/vnd.sqlite3', uti: 'com.mapbox.mbtiles' },
};

export const TEXT_EXTENSIONS = [
  'gpx',
  'kml',
  'xml',
  'igc',
  'cup',
  'wpt',
  'xctsk',
  'txt',
  'air',
  'openair',
];
export const ARCHIVE_EXTENSIONS = ['kmz', 'zip', 'cupx'];

/** The shared directory can hold anything, so only these are opened. Content decides the format. */
export const IMPORT_EXTENSIONS = [...TEXT_EXTENSIONS, ...ARCHIVE_EXTENSIONS, 'mbtiles'];
