import { buildClassGlider } from '../../../src/domain/glide/glider';
import { createTestServices, restartApp } from '../../support/createTestServices';

const MENTOR = { ...buildClassGlider('enC'), name: 'Mentor' };

let services;

const getModel = () => services.live.store.getState().glide.model;

beforeEach(async () => {
  services = await createTestServices();
});

test.each([
  ['paraglider', 'enB'],
  ['hangGlider', 'kingpost'],
  ['sailplane', 'club'],
])('the default %s is of the class %s', (transport, gliderClass) => {
  expect(services.gliders.getActiveGlider(transport).gliderClass).toBe(gliderClass);
});

test('a balloon has no glide model', async () => {
  await services.settings.updateSettings({ transport: 'balloon' });

  expect(getModel()).toBeNull();
});

test('a new glider feeds the glide model at once', async () => {
  await services.gliders.saveGlider(MENTOR);

  expect(getModel().airspeedMs).toBe(10.8);
});

test('a paraglider does not apply to a sailplane flight', async () => {
  await services.gliders.saveGlider(MENTOR);

  await services.settings.updateSettings({ transport: 'sailplane' });

  expect(services.gliders.getActiveGlider().gliderClass).toBe('club');
});

test('the selected glider survives a restart', async () => {
  await services.gliders.saveGlider(MENTOR);

  services = await restartApp(services);

  expect(services.gliders.getActiveGlider().name).toBe('Mentor');
});

test('deleting the selected glider brings the default back', async () => {
  await services.gliders.saveGlider(MENTOR);

  await services.gliders.deleteGlider(services.gliders.getActiveGlider().id);

  expect(services.gliders.getActiveGlider().gliderClass).toBe('enB');
});
