import { createTestServices } from '../../support/createTestServices';
import { createFix } from '../../support/fixes';

async function createServicesWithFix(settings) {
  const services = await createTestServices({ settings });
  await services.backgroundTasks.waitUntilIdle();
  await services.platform.location.emitFix(createFix({ lat: -6.150117, lon: -37.627 }));
  return services;
}

async function shareLines({ platform, positionSharing }) {
  await positionSharing.sharePosition();
  return platform.sharing.listSentItems()[0].text.split('\n');
}

test('shares the time, the coordinates and links to them', async () => {
  expect(await shareLines(await createServicesWithFix())).toEqual([
    'My position (23 May 2026, 11:28):',
    '-6.15012, -37.62700',
    'geo:-6.15012,-37.62700',
    'https://www.openstreetmap.org/?mlat=-6.15012&mlon=-37.62700',
  ]);
});

test('keeps the decimal point in Russian', async () => {
  const services = await createServicesWithFix({ language: 'ru' });

  expect(await shareLines(services)).toContain('-6.15012, -37.62700');
});

test('says that an expired position is the last known one', async () => {
  const services = await createServicesWithFix();

  services.platform.clock.advanceTime(600_000);

  expect(await shareLines(services)).toContain('My last known position (23 May 2026, 11:28):');
});

test('shows a message when there has been no fix', async () => {
  const { messages, positionSharing } = await createTestServices();

  await positionSharing.sharePosition();

  expect(messages.store.getState().message.key).toBe('soaring.sharing.noPosition');
});
