/** Appends relativePath, whose names are separated by slashes and not yet percent-encoded. */
export function joinUri(directoryUri, relativePath) {
  const separator = directoryUri.endsWith('/') ? '' : '/';
  return directoryUri + separator + relativePath.split('/').map(encodeURIComponent).join('/');
}
