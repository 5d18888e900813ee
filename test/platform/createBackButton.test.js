import { BackHandler } from 'react-native';
import { createBackButton } from '../../src/platform/createBackButton';

const subscription = { remove: jest.fn() };
const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);

test('consumes a press that it passes to the handler', () => {
  const handlePress = jest.fn();
  createBackButton().addListener(handlePress);
  const [, emitPress] = addEventListener.mock.lastCall;

  const isConsumed = emitPress();

  expect(handlePress).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});

test('unsubscribes when the handler is removed', () => {
  const removeListener = createBackButton().addListener(() => {});

  removeListener();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
