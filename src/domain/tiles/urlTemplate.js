import { FORBIDDEN_TILE_DOMAINS } from '../../config/mapSources';
import { flipRow } from './tileGrid';

const TMS_ROW_PLACEHOLDER = '{-y}';
const PLACEHOLDER_PATTERN = /\{(z|x|-?y)\}/g;
const HOST_PATTERN = /^https:\/\/([a-z\d-]+(?:\.[a-z\d-]+)*)(?::\d{1,5})?[/?]\S+$/i;

// Spellings from JOSM and Leaflet. {s} is a mirror's name and {r} an optional "@2x".
const PLACEHOLDER_ALIASES = new Map([
  ['{zoom}', '{z}'],
  ['{s}', 'a'],
  ['{r}', ''],
]);

export function buildTileUrl(urlTemplate, { z, x, y }) {
  const values = { z, x, y, '-y': flipRow(y, z) };
  return urlTemplate.replace(PLACEHOLDER_PATTERN, (_, name) => values[name]);
}

/** Returns `{ urlTemplate, isTms }` for the map, which has a flag in place of {-y}. */
export function convertToMapTemplate(urlTemplate) {
  return {
    urlTemplate: urlTemplate.replace(TMS_ROW_PLACEHOLDER, '{y}'),
    isTms: urlTemplate.includes(TMS_ROW_PLACEHOLDER),
  };
}

/** Rewrites a template as it is typed, or copied from a browser or another map program. */
export function normalizeUrlTemplate(text) {
  return text
    .trim()
    .replace(/^https:/i, 'https:')
    .replace(/%7B/gi, '{')
    .replace(/%7D/gi, '}')
    .replace(/\$?\{\s*([\w-]+)\s*\}/g, (_, name) => {
      const placeholder = `{${name.toLowerCase()}}`;
      return PLACEHOLDER_ALIASES.get(placeholder) ?? placeholder;
    });
}

/** Returns the code of the first problem of a normalized template, or null if it has none. */
export function findTemplateProblem(urlTemplate) {
  if (!urlTemplate.startsWith('https://')) {
    return 'notHttps';
  }
  if (![/\{z\}/, /\{x\}/, /\{-?y\}/].every((pattern) => pattern.test(urlTemplate))) {
    return 'missingPlaceholder';
  }
  if (/[{}]/.test(urlTemplate.replace(PLACEHOLDER_PATTERN, ''))) {
    return 'unknownPlaceholder';
  }
  const host = urlTemplate.match(HOST_PATTERN)?.[1].toLowerCase();
  if (host === undefined) {
    return 'invalidAddress';
  }
  const isForbidden = FORBIDDEN_TILE_DOMAINS.some((domain) => `.${host}`.endsWith(`.${domain}`));
  return isForbidden ? 'forbiddenHost' : null;
}
