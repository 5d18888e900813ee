const MAX_NAME_BYTE_COUNT = 255;

/** As on a phone, `..` is resolved, and an unencoded `#` or `?` ends the path. */
function splitUri(uri) {
  const { protocol, host, pathname } = new URL(uri);
  const names = decodeURIComponent(pathname).split('/').filter(Boolean);
  return [`${protocol}//${host}`, ...names];
}

function* iterateFiles(directory, directoryUri) {
  for (const [name, node] of directory) {
    const uri = `${directoryUri}/${encodeURIComponent(name)}`;
    if (node instanceof Map) {
      yield* iterateFiles(node, uri);
    } else {
      yield { uri, ...node };
    }
  }
}

/** Nodes by URI. A directory is a Map of names to nodes; a file is `{ bytes, modifiedAt }`. */
export function createFileTree() {
  const volumes = new Map();

  function findNode(names) {
    return names.reduce((node, name) => (node instanceof Map ? node.get(name) : null), volumes);
  }

  function createDirectories(names) {
    let directory = volumes;
    for (const name of names) {
      if (!directory.has(name)) {
        directory.set(name, new Map());
      }
      directory = directory.get(name);
      if (!(directory instanceof Map)) {
        throw new Error(`ENOTDIR: ${name} is a file`);
      }
    }
    return directory;
  }

  return {
    findFile(uri) {
      const node = findNode(splitUri(uri));
      return node?.bytes ? node : null;
    },
    findDirectory(uri) {
      const node = findNode(splitUri(uri));
      return node instanceof Map ? node : null;
    },
    createDirectory: (uri) => createDirectories(splitUri(uri)),
    setFile(uri, file) {
      const names = splitUri(uri);
      const name = names.pop();
      if (new TextEncoder().encode(name).length > MAX_NAME_BYTE_COUNT) {
        throw new Error(`ENAMETOOLONG: ${name} exceeds ${MAX_NAME_BYTE_COUNT} bytes`);
      }
      const directory = createDirectories(names);
      if (directory.get(name) instanceof Map) {
        throw new Error(`EISDIR: ${uri} is a directory`);
      }
      directory.set(name, file);
    },
    deleteNode(uri) {
      const names = splitUri(uri);
      const name = names.pop();
      const parent = findNode(names);
      if (parent instanceof Map) {
        parent.delete(name);
      }
    },
    listFiles: () =>
      [...volumes].flatMap(([volumeUri, directory]) => [...iterateFiles(directory, volumeUri)]),
  };
}
