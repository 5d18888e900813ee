import { group } from 'd3-array';

function normalizePath(path) {
  return `/${path
    .replaceAll('\\', '/')
    .replace(/^(\.*\/)+/, '')
    .toLowerCase()}`;
}

function getBaseName(path) {
  return normalizePath(path).split('/').at(-1);
}

function decodePercentEscapes(link) {
  try {
    return decodeURIComponent(link);
  } catch {
    // The percent sign is then part of the name.
    return link;
  }
}

/**
 * Returns `findEntryName(link)`, which gives the one archive entry that a relative link means, or
 * null. The entry may be in a subdirectory, as after someone has compressed an unpacked set again.
 */
export function createLinkResolver(entryNames) {
  const entryNamesByBaseName = group(entryNames, getBaseName);

  function findByPath(link) {
    const path = normalizePath(link);
    const matches = (entryNamesByBaseName.get(getBaseName(link)) ?? []).filter((entryName) =>
      normalizePath(entryName).endsWith(path),
    );
    return matches.length === 1 ? matches[0] : matches.find((entryName) => entryName === link);
  }

  return (link) => findByPath(link) ?? findByPath(decodePercentEscapes(link)) ?? null;
}
