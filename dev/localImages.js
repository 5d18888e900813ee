// An empty image fires the element's error event, as a missing file does.
const UNREADABLE_IMAGE_URL = 'data:,';

/** Makes image elements load file:// URIs from the fake file system, which a browser cannot see. */
export function enableLocalImages(platform) {
  const { prototype } = HTMLImageElement;
  const { setAttribute } = prototype;
  const requestedUris = new WeakMap();

  async function createImageUrl(uri) {
    try {
      return URL.createObjectURL(new Blob([await platform.fileSystem.readBytes(uri)]));
    } catch {
      return UNREADABLE_IMAGE_URL;
    }
  }

  async function setImageSource(image, uri) {
    requestedUris.set(image, uri);
    const url = uri.startsWith('file://') ? await createImageUrl(uri) : uri;
    if (requestedUris.get(image) === uri) {
      setAttribute.call(image, 'src', url);
    }
  }

  // React sets the source both as an attribute and as a property.
  prototype.setAttribute = function setImageAttribute(name, value) {
    if (name === 'src') {
      setImageSource(this, value);
    } else {
      setAttribute.call(this, name, value);
    }
  };
  Object.defineProperty(prototype, 'src', {
    set(uri) {
      setImageSource(this, uri);
    },
  });
}
