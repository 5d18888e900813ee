import './mockNativeModules';
import { createNativePlatform } from '../../src/platform/createNativePlatform';
import { createServices } from '../../src/services/createServices';

jest.useFakeTimers();

test('starts every service on the real adapters without an error', async () => {
  const services = createServices(createNativePlatform());
  const showError = jest.spyOn(services.messages, 'showError');

  await services.startServices();
  await services.settings.updateSettings({ riskAccepted: true });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(showError.mock.calls).toEqual([]);
});
