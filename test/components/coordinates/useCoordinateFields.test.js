import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { useCoordinateFields } from '../../../src/components/coordinates/useCoordinateFields';
import { ServicesContext } from '../../../src/context/ServicesContext';

const POSITION = { lat: 47.123456789, lon: 11.987654321 };

function renderFields(initialPosition, language = 'en') {
  const settings = { store: createStore(() => ({ language, units: 'metric' })) };
  function ServicesProvider({ children }) {
    return <ServicesContext value={{ settings }}>{children}</ServicesContext>;
  }
  return renderHook(() => useCoordinateFields(initialPosition), { wrapper: ServicesProvider })
    .result;
}

function typeText(fields, axis, text) {
  for (let length = 0; length <= text.length; length += 1) {
    act(() => fields.current.changeText(axis, text.slice(0, length)));
  }
}

test('empty fields have no position and no error', () => {
  expect(renderFields().current).toMatchObject({ position: null, lat: { errorCode: null } });
});

test('an unedited coordinate keeps its full precision', () => {
  const fields = renderFields(POSITION);

  typeText(fields, 'lat', '46');

  expect(fields.current.position).toEqual({ lat: 46, lon: 11.987654321 });
});

test('a coordinate near zero is shown without an exponent', () => {
  expect(renderFields({ lat: 1.2e-6, lon: -4e-7 }).current).toMatchObject({
    lat: { text: '0.000001' },
    lon: { text: '0' },
  });
});

test('a typed pair is split when the field loses focus', () => {
  const fields = renderFields();
  typeText(fields, 'lat', '47.305, 11.377');

  act(() => fields.current.finishTyping());

  expect(fields.current).toMatchObject({ lat: { text: '47.305' }, lon: { text: '11.377' } });
});

test('text that was briefly a pair leaves the other field unchanged', () => {
  const fields = renderFields(POSITION);
  typeText(fields, 'lat', '47.3, 3');

  act(() => fields.current.changeText('lat', '47.3'));

  expect(fields.current.position).toEqual({ lat: 47.3, lon: 11.987654321 });
});

test('Russian fields show a decimal comma', () => {
  expect(renderFields(POSITION, 'ru').current.lat.text).toBe('47,123457');
});

test('a position that is filled in with a decimal comma reads back unchanged', () => {
  const fields = renderFields(null, 'ru');

  act(() => fields.current.setPosition({ lat: -0.25, lon: 11.5 }));

  expect(fields.current.position).toEqual({ lat: -0.25, lon: 11.5 });
});
