import { createStore } from 'zustand/vanilla';
import { INITIAL_LIVE_STATE, updateLiveState } from '../../domain/live/updateLiveState';

/**
 * Runs `updateLiveState`, publishes its state once per sample, and then runs the effects of its events.
 *
 * The steps' context has `terrain`, `getElevation`, and the state of each service of `inputs` under its name. A
 * change of that state enters as a sample whose type is the same name. The recorder changes with
 * every fix, so only another flight or write failure is a sample.
 */
export function createLivePipeline({ platform, backgroundTasks, recorder, terrain, inputs }) {
  const { clock, logger } = platform;
  const store = createStore(() => INITIAL_LIVE_STATE);
  const listenersByType = {};
  const context = { terrain, getElevation: (position) => terrain.getElevation(position) };

  /**
   * Logs the exception or rejection of `effect`, so that it skips no other effect. An effect that runs
   * on every fix should not be async: on Hermes, an idle async call costs as much as a step.
   */
  function runEffect(effect, ...effectArguments) {
    try {
      const result = effect(...effectArguments);
      if (result?.catch) {
        backgroundTasks.addTask(result, logger.logError);
      }
    } catch (error) {
      logger.logError(error);
    }
  }

  /** `sample.t` defaults to the current time. Returns the state after the sample. */
  function addSample(sample) {
    const timedSample = sample.t === undefined ? { ...sample, t: clock.getTime() } : sample;
    const { state, events } = updateLiveState(store.getState(), timedSample, context);
    store.setState(state, true);
    for (const event of events) {
      listenersByType[event.type]?.forEach((listener) => runEffect(listener, event, state));
    }
    return state;
  }

  /** `listener` receives the event and the state. Returns the function that removes it. */
  function addEventListener(type, listener) {
    listenersByType[type] ??= new Set();
    listenersByType[type].add(listener);
    return () => {
      listenersByType[type].delete(listener);
    };
  }

  function connectInput(name, inputStore, isSample = () => true) {
    context[name] = inputStore.getState();
    inputStore.subscribe((inputState, previous) => {
      context[name] = inputStore.getState();
      if (isSample(inputState, previous)) {
        addSample({ type: name });
      }
    });
  }

  Object.entries(inputs).forEach(([name, service]) => connectInput(name, service.store));
  connectInput(
    'recorder',
    recorder.store,
    ({ flight, writeFailure }, previous) =>
      flight?.id !== previous.flight?.id || writeFailure !== previous.writeFailure,
  );
  addEventListener('stepFailure', ({ error }) => logger.logError(error));

  return {
    store: {
      ...store,
      subscribe: (listener) =>
        store.subscribe((state, previous) => runEffect(listener, state, previous)),
    },
    runEffect,
    addSample,
    addEventListener,
  };
}
