import { fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { createGraphScales } from '../../../src/components/graph/graphScales';
import GraphSlider from '../../../src/components/graph/GraphSlider';
import { ServicesContext } from '../../../src/context/ServicesContext';
import { createFilePoints } from '../../support/flightTracks';

// 100 s, from 1,900 m to 2,100 m.
const POINTS = createFilePoints({ count: 101 });
const SCALES = createGraphScales({
  timeRange: [POINTS[0].t, POINTS[100].t],
  altitudesM: [1900, 2100],
  width: 300,
  height: 100,
});
const SERVICES = { settings: { store: createStore(() => ({ language: 'en', units: 'metric' })) } };

function renderSlider(pointIndex, onChange) {
  render(
    <ServicesContext value={SERVICES}>
      <GraphSlider
        label="Flight time"
        scales={SCALES}
        points={POINTS}
        time={POINTS[pointIndex].t}
        onChange={onChange}
      />
    </ServicesContext>,
  );
  return screen.getByRole('adjustable', { name: 'Flight time' });
}

test('tells a screen reader its position and the altitude there', () => {
  expect(renderSlider(50, jest.fn())).toHaveAccessibilityValue({
    min: 0,
    max: 100,
    now: 50,
    text: /2000\sm/,
  });
});

test.each([
  ['increment', 50, 52],
  ['decrement', 50, 48],
  ['increment', 99, 100],
])('the %s action moves it from %i s to %i s', (actionName, pointIndex, expectedIndex) => {
  const onChange = jest.fn();

  fireEvent(renderSlider(pointIndex, onChange), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onChange).toHaveBeenCalledWith(POINTS[expectedIndex].t);
});
