import { use, useLayoutEffect } from 'react';
import { MapContext } from './mapContext';

const TRANSPARENT_PIXEL = { width: 1, height: 1, data: new Uint8Array(4) };

function replaceImage(map, name, image, options) {
  if (map.hasImage(name)) {
    map.removeImage(name);
  }
  map.addImage(name, image, options);
}

function MapImage({ name, entry }) {
  const map = use(MapContext);
  const { uri, width } = entry.image ?? entry;
  const { sdf = false, scale } = entry;

  useLayoutEffect(() => {
    if (!map) {
      return undefined;
    }
    const image = new Image();
    // The placeholder keeps MapLibre from reporting a missing image during loading and unmounting.
    replaceImage(map, name, TRANSPARENT_PIXEL, { sdf });
    image.onload = () =>
      replaceImage(map, name, image, { sdf, pixelRatio: scale ?? image.width / width });
    image.src = uri;
    return () => {
      image.onload = null;
      replaceImage(map, name, TRANSPARENT_PIXEL, { sdf });
    };
  }, [map, name, uri, width, sdf, scale]);

  return null;
}

export default function Images({ images }) {
  return Object.entries(images).map(([name, entry]) => (
    <MapImage key={name} name={name} entry={entry} />
  ));
}
