import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import en from '../../src/i18n/en';
import ru from '../../src/i18n/ru';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

/** Returns `[key, value]` pairs, where a value is a string or the object of its plural forms. */
function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' || ('one' in value && 'other' in value)
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

function mapPlaceholders(tree) {
  return Object.fromEntries(
    flattenEntries(tree).map(([key, value]) => [
      key,
      new Set(JSON.stringify(value).match(/%\{\w+\}/g)),
    ]),
  );
}

function listKeysInSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(/(?:\bt\(|showMessage\(|Key: )'(\w+\.[\w.]+)'/g)])
    .map((match) => match[1]);
}

test('English and Russian have the same keys with the same placeholders', () => {
  expect(mapPlaceholders(ru)).toEqual(mapPlaceholders(en));
});

test('every Russian plural has all four forms', () => {
  const incompleteEntries = flattenEntries(ru).filter(
    ([, value]) => typeof value !== 'string' && !(value.few && value.many),
  );

  expect(incompleteEntries).toEqual([]);
});

test('every key written in the source has a translation', () => {
  const translations = new Map(flattenEntries(en));

  expect(listKeysInSource().filter((key) => !translations.has(key))).toEqual([]);
});
