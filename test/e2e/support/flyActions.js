import { expect } from './fixtures';

export const CIRCLING_TIME_S = 100;
const GLIDE_PAGE_ZOOM = 10.5;

// A point on the open map of the default portrait layout.
export const MAP_POINT = { x: 220, y: 330 };

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getMeter(page, label) {
  return page.getByRole('group', { name: new RegExp(`^${label}:`) });
}

export function getFollowSwitch(page) {
  return page.getByRole('switch', { name: 'Follow my position' });
}

export async function getCamera(app) {
  await app.waitForMap();
  return app.evaluateInPreview(({ map }) => ({
    center: map.getCenter().toArray(),
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
  }));
}

export async function openAtLaunch(app, options) {
  await app.openApp(options);
  await app.advanceSimulation(5);
  await expect
    .poll(() => app.evaluateInPreview(({ map }) => map?.getZoom()))
    .toBeGreaterThanOrEqual(GLIDE_PAGE_ZOOM);
}

export function getRecordingChip(page) {
  return page.getByRole('group', { name: /^Recording for/ });
}

export function getPageButton(page, name) {
  return page.getByRole('radio', { name, exact: true });
}
