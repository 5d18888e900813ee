import { createBackgroundTasks } from '../../src/services/createBackgroundTasks';

const messages = { showError: jest.fn() };

test('waits for a task that another task adds', async () => {
  const { addTask, waitUntilIdle } = createBackgroundTasks({ messages });
  const finishTask = jest.fn();
  addTask(Promise.resolve().then(() => addTask(new Promise(setImmediate).then(finishTask))));

  await waitUntilIdle();

  expect(finishTask).toHaveBeenCalled();
});

test('shows the error of a rejected task', async () => {
  const { addTask, waitUntilIdle } = createBackgroundTasks({ messages });
  const error = new Error('ENOSPC');
  addTask(Promise.reject(error));

  await waitUntilIdle();

  expect(messages.showError).toHaveBeenCalledWith(error);
});
