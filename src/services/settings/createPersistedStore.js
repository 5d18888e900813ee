import pLimit from 'p-limit';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

/**
 * A store whose fields are kept in key-value storage as `{ version, values }`.
 * `fields` maps each field name to `{ schema, defaultValue }`, with a valibot schema. A stored field
 * that fails its schema takes its default, the other fields are kept, and the user is told.
 * `migrations[N]` converts the values of version N + 1 to the next. A released one is never edited.
 */
export function createPersistedStore({ platform, messages }, { key, fields, migrations = [] }) {
  const version = migrations.length + 1;
  const { keyValueStorage } = platform;
  const enqueueWrite = pLimit(1);
  const store = createStore(() =>
    Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, field.defaultValue])),
  );

  /** Resolves with whether the stored values were damaged. */
  async function loadValues() {
    const text = await keyValueStorage.getItem(key);
    if (text === null) {
      return false;
    }
    const storedValues = parseStoredValues(text, migrations);
    const knownEntries = Object.entries(storedValues ?? {}).filter(
      ([name]) => fields[name]?.schema,
    );
    const validEntries = knownEntries.filter(([name, value]) => v.is(fields[name].schema, value));
    store.setState(Object.fromEntries(validEntries));
    const isDamaged = storedValues === null || validEntries.length < knownEntries.length;
    if (isDamaged) {
      messages.showMessage('app.settingsDamaged');
      await updateValues({});
    }
    return isDamaged;
  }

  /**
   * Applies `changes` at once, and resolves with whether they were written. If not, they stay in
   * effect and the user is told.
   */
  async function updateValues(changes) {
    Object.entries(changes).forEach(([name, value]) => v.assert(fields[name].schema, value));
    store.setState(changes);
    try {
      await enqueueWrite(() =>
        keyValueStorage.setItem(key, JSON.stringify({ version, values: store.getState() })),
      );
      return true;
    } catch (error) {
      messages.showError(error);
      return false;
    }
  }

  /** Returns the valid fields of an item from another phone, in the current version. */
  function parseItem(item) {
    const values = parseStoredValues(JSON.stringify(item), migrations) ?? {};
    return Object.fromEntries(
      Object.entries(values).filter(
        ([name, value]) => fields[name]?.schema && v.is(fields[name].schema, value),
      ),
    );
  }

  return { key, version, store, loadValues, updateValues, parseItem };
}

const ENVELOPE_SCHEMA = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.pipe(v.number(), v.integer(), v.minValue(1)),
    values: v.record(v.string(), v.unknown()),
  }),
);

/** Returns the values in their current version, or null if `text` is damaged. */
function parseStoredValues(text, migrations) {
  try {
    const { version, values } = v.parse(ENVELOPE_SCHEMA, text);
    return migrations.slice(version - 1).reduce((result, migrate) => migrate(result), values);
  } catch {
    return null;
  }
}
