import * as v from 'valibot';
import { MAX_TILE_ZOOM } from './tileGrid';
import { findTemplateProblem, normalizeUrlTemplate } from './urlTemplate';

export const TILE_SIZES = [256, 512];

const ZOOM_SCHEMA = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform(String),
  v.trim(),
  v.digits('invalidZoom'),
  v.transform(Number),
  v.maxValue(MAX_TILE_ZOOM, 'invalidZoom'),
);

/** A user's map source, as typed or as stored. Each message is a key of `maps.customSource.errors`. */
export const CUSTOM_SOURCE_SCHEMA = v.pipe(
  v.object({
    name: v.pipe(v.string(), v.trim(), v.nonEmpty('nameRequired')),
    urlTemplate: v.pipe(
      v.string(),
      v.transform(normalizeUrlTemplate),
      v.check(
        (urlTemplate) => findTemplateProblem(urlTemplate) === null,
        (issue) => findTemplateProblem(issue.input),
      ),
    ),
    attribution: v.pipe(v.string(), v.trim()),
    tileSize: v.picklist(TILE_SIZES),
    minZoom: ZOOM_SCHEMA,
    maxZoom: ZOOM_SCHEMA,
  }),
  v.forward(
    v.partialCheck(
      [['minZoom'], ['maxZoom']],
      ({ minZoom, maxZoom }) => minZoom <= maxZoom,
      'zoomOrder',
    ),
    ['maxZoom'],
  ),
);
