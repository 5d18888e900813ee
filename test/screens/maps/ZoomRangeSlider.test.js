import { fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { ServicesContext } from '../../../src/context/ServicesContext';
import ZoomRangeSlider from '../../../src/screens/maps/ZoomRangeSlider';

const SOURCE = { minZoom: 0, maxZoom: 13, tileSize: 256 };
const SERVICES = { settings: { store: createStore(() => ({ language: 'en' })) } };

test.each([
  ['increment', 'Lowest zoom', { minZoom: 9, maxZoom: 13 }],
  ['decrement', 'Highest zoom', { minZoom: 8, maxZoom: 12 }],
  ['increment', 'Highest zoom', { minZoom: 8, maxZoom: 13 }],
])('the screen reader action %s on "%s" selects %j', (actionName, name, expectedZooms) => {
  const onChange = jest.fn();
  render(
    <ServicesContext value={SERVICES}>
      <ZoomRangeSlider source={SOURCE} minZoom={8} maxZoom={13} onChange={onChange} />
    </ServicesContext>,
  );

  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onChange).toHaveBeenCalledWith(expectedZooms);
});
