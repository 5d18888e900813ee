import { renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../src/context/ServicesContext';
import { useCanRecord } from '../../src/hooks/useRecording';
import { createTestServices } from '../support/createTestServices';

async function canRecordAfterSearchTimeout(access) {
  const services = await createTestServices();
  services.platform.location.setAccess(access);
  services.platform.clock.advanceTime(121_000);
  await services.locationAccess.refreshAccess();
  const ServicesProvider = ({ children }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  return renderHook(useCanRecord, { wrapper: ServicesProvider }).result.current;
}

test('a phone with GPS can record after a long search indoors', async () => {
  expect(await canRecordAfterSearchTimeout({ isGpsUncertain: false })).toBe(true);
});

test('a device that may have no GPS cannot record after the search timeout', async () => {
  expect(await canRecordAfterSearchTimeout({ isGpsUncertain: true })).toBe(false);
});
