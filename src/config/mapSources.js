export const DEFAULT_MAP_SOURCE_ID = 'topplusopen';

export const MAP_SOURCES = [
  {
    id: 'topplusopen',
    name: 'TopPlusOpen',
    urlTemplate:
      'https://sgx.geodatenzentrum.de/wmts_topplus_open/tile/1.0.0/web/default/WEBMERCATOR/{z}/{y}/{x}.png',
    tileSize: 256,
    minZoom: 0,
    maxZoom: 13,
    attribution: '© BKG dl-de/by-2-0',
  },
];
