import { useState } from 'react';
import { parseCoordinate } from '../../formats/coordinates/parseCoordinate';
import { splitCoordinatePair } from '../../formats/coordinates/splitCoordinatePair';
import { useFormatter } from '../../hooks/useSettings';

// About 0.1 m.
const DECIMAL_COUNT = 6;

function formatTexts(position, decimalSeparator) {
  const formatAngle = (angleDeg) =>
    String(Number(angleDeg.toFixed(DECIMAL_COUNT))).replace('.', decimalSeparator);
  return position
    ? { lat: formatAngle(position.lat), lon: formatAngle(position.lon) }
    : { lat: '', lon: '' };
}

/**
 * The state of `<CoordinateFields fields={…} />`. `position` is `{ lat, lon }`, or null while a field
 * is empty or invalid. A coordinate whose text is unchanged keeps its full precision.
 */
export function useCoordinateFields(initialPosition = null) {
  const { decimalSeparator } = useFormatter();
  const initialTexts = formatTexts(initialPosition, decimalSeparator);
  const [texts, setTexts] = useState(initialTexts);
  // `{ axis, text, texts }` while a pair is being typed. Splitting it early would cut the typing short.
  const [typedPair, setTypedPair] = useState(null);
  const currentTexts = typedPair?.texts ?? texts;

  function replaceTexts(nextTexts) {
    setTexts(nextTexts);
    setTypedPair(null);
  }

  function readField(axis) {
    const text = currentTexts[axis];
    const { angleDeg, errorCode } = parseCoordinate(text, axis);
    return {
      text: typedPair?.axis === axis ? typedPair.text : text,
      angleDeg: initialPosition && text === initialTexts[axis] ? initialPosition[axis] : angleDeg,
      errorCode: text.trim() === '' ? null : errorCode,
    };
  }

  function changeText(axis, text) {
    const pairTexts = splitCoordinatePair(text);
    const isPasted = text.length > readField(axis).text.length + 1;
    if (pairTexts === null) {
      replaceTexts({ ...texts, [axis]: text });
    } else if (isPasted) {
      replaceTexts(pairTexts);
    } else {
      setTypedPair({ axis, text, texts: pairTexts });
    }
  }

  const lat = readField('lat');
  const lon = readField('lon');
  const isValid = lat.angleDeg !== null && lon.angleDeg !== null;
  return {
    lat,
    lon,
    position: isValid ? { lat: lat.angleDeg, lon: lon.angleDeg } : null,
    hasChanges: lat.text !== initialTexts.lat || lon.text !== initialTexts.lon,
    setPosition: (position) => replaceTexts(formatTexts(position, decimalSeparator)),
    changeText,
    finishTyping: () => typedPair && replaceTexts(typedPair.texts),
  };
}
