import * as v from 'valibot';
import {
  MAX_GATE_COUNT,
  MAX_RADIUS_M,
  MAX_TASK_POINT_COUNT,
  MIN_ROUTE_POINT_COUNT,
} from '../../config/limits';
import { hasValidRoles } from '../../domain/task/taskModel';
import { FormatError } from '../FormatError';

// The fields that the .xctsk file and the QR text have in common.

const TIME_PATTERN = /^([01]?\d|2[0-3]):([0-5]\d):([0-5]\d)Z$/;

function parseTime(text) {
  const [hours, minutes, seconds] = TIME_PATTERN.exec(text).slice(1).map(Number);
  return (hours * 60 + minutes) * 60 + seconds;
}

/** Returns seconds after midnight UTC as HH:MM:SSZ, and null as undefined, which JSON omits. */
export function formatTime(timeS) {
  return timeS === null ? undefined : `${new Date(timeS * 1000).toISOString().slice(11, 19)}Z`;
}

const TIME = v.pipe(v.string(), v.regex(TIME_PATTERN), v.transform(parseTime));

export const OPTIONAL_TIME = v.pipe(
  v.nullish(v.string(), ''),
  v.transform((text) => text || null),
  v.nullable(TIME),
);
export const GATE_TIMES = v.nullish(v.pipe(v.array(TIME), v.maxLength(MAX_GATE_COUNT)), []);
export const LATITUDE = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const LONGITUDE = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const RADIUS = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_RADIUS_M));
export const OPTIONAL_NUMBER = v.nullish(v.pipe(v.number(), v.finite()), null);
export const TEXT = v.pipe(v.nullish(v.union([v.string(), v.number()]), ''), v.transform(String));

/** A field whose values are the keys of valuesByCode. When it is absent or empty, it is defaultValue. */
export function createCodeSchema(valuesByCode, defaultValue) {
  return v.pipe(
    TEXT,
    v.trim(),
    v.toUpperCase(),
    v.picklist(['', ...Object.keys(valuesByCode)]),
    v.transform((code) => valuesByCode[code] ?? defaultValue),
  );
}

/** The inverse of `createCodeSchema`. Returns undefined for a value without a code. */
export function findCode(valuesByCode, value) {
  return Object.keys(valuesByCode).find((code) => valuesByCode[code] === value);
}

export function createDamagedError(message) {
  return new FormatError('tasks.errors.damaged', message);
}

export function parseFields(schema, json) {
  const { success, output, issues } = v.safeParse(schema, json, { abortEarly: true });
  if (!success) {
    throw createDamagedError(`${v.getDotPath(issues[0])}: ${issues[0].message}`);
  }
  return output;
}

function assertTaskPointCount(pointCount) {
  if (pointCount > MAX_TASK_POINT_COUNT) {
    throw new FormatError(
      'tasks.errors.tooManyPoints',
      `pointCount ${pointCount} exceeds the limit ${MAX_TASK_POINT_COUNT}`,
      { limit: MAX_TASK_POINT_COUNT },
    );
  }
}

/** Throws unless the route, which can be a task, can be flown. */
export function assertRoute({ points, task }) {
  if (points.length < MIN_ROUTE_POINT_COUNT) {
    throw new FormatError('routes.import.tooFewPoints', `points.length is ${points.length}`);
  }
  if (task !== null) {
    assertTaskPointCount(points.length);
    if (!hasValidRoles(points)) {
      throw new FormatError(
        'tasks.errors.roleOrder',
        'A role is repeated, or ESS is not after SSS',
      );
    }
  }
}
