import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from '../../../src/context/ServicesContext';
import PointList from '../../../src/screens/routes/editor/PointList';
import { createTestServices } from '../../support/createTestServices';
import { createStraightTask } from '../../support/tasks';

test.each([
  ['moveUp', 'P2', [[1, 0]]],
  ['moveDown', 'P2', [[1, 2]]],
  ['moveUp', 'P1', []],
])("a screen reader's %s on %s makes the moves %j", async (actionName, pointName, expected) => {
  const reorderPoint = jest.fn();
  const draft = { route: createStraightTask(), course: null, selectedIndex: null, reorderPoint };
  render(
    <ServicesContext value={await createTestServices()}>
      <GestureHandlerRootView>
        <PointList draft={draft} />
      </GestureHandlerRootView>
    </ServicesContext>,
  );

  fireEvent(await screen.findByRole('button', { name: pointName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(reorderPoint.mock.calls).toEqual(expected);
});
