import { expect } from './fixtures';

/** About 8 × 8 km around the simulator's launch. */
const LAUNCH_BBOX = [11.325, 47.27, 11.43, 47.34];

/** Queues a download and resolves with the region's id once it is in expectedState. */
export async function downloadRegion(app, selection = {}, expectedState = 'done') {
  const regionId = await app.evaluateInPreview(
    ({ services }, values) => services.tileStore.downloadRegion(values),
    {
      name: 'Seegrube',
      sourceId: 'topplusopen',
      bbox: LAUNCH_BBOX,
      minZoom: 8,
      maxZoom: 12,
      ...selection,
    },
  );
  await waitForRegionState(app, regionId, expectedState);
  return regionId;
}

/** Advances the clock, on which retries wait, until the region is in expectedState. */
async function waitForRegionState(app, regionId, expectedState) {
  await expect
    .poll(
      () =>
        app.evaluateInPreview(({ services, platform }, id) => {
          const { state } = services.regionCatalog.getRegion(id);
          platform.clock.advanceTime(1000);
          return state;
        }, regionId),
      { intervals: [50] },
    )
    .toBe(expectedState);
}

export function setConnected(app, isConnected) {
  return app.evaluateInPreview(
    ({ platform }, value) => platform.network.setConnected(value),
    isConnected,
  );
}

/** Applies `fault` to the URLs that contain urlPart. */
export function setHostFault(app, fault, urlPart = '') {
  return app.evaluateInPreview(
    ({ platform }, values) =>
      platform.tileHost.setFault(values.fault, (url) => url.includes(values.urlPart)),
    { fault, urlPart },
  );
}

export async function moveMap(app, camera) {
  await app.evaluateInPreview(({ map }, options) => {
    map.jumpTo(options);
  }, camera);
  await app.waitForMap();
}

export async function openRegionSelection({ app, page, t }) {
  await app.openTab('Maps');
  await page.getByRole('button', { name: t('maps.newRegion') }).tap();
  await expect(page.getByRole('img', { name: t('maps.selection.corners.topLeft') })).toBeVisible();
  await app.waitForMap();
}

export async function importPackage({ app, page, t }, bytes) {
  await app.evaluateInPreview(
    ({ platform }, content) =>
      platform.incomingFiles.setPickedFiles([{ name: 'Tirol.mbtiles', content }]),
    [...bytes],
  );
  await app.openTab('Maps');
  await page.getByRole('button', { name: t('maps.importPackage') }).tap();
}

/** Drags the thumb with `label` to `zoom`. The two thumbs must be on different zooms. */
export async function dragZoomThumb({ app, page }, label, zoom) {
  async function readThumb(thumb) {
    await thumb.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await thumb.boundingBox();
    return {
      x: x + width / 2,
      y: y + height / 2,
      zoom: Number(await thumb.getAttribute('aria-valuenow')),
    };
  }
  const lowThumb = await readThumb(page.getByRole('slider').first());
  const highThumb = await readThumb(page.getByRole('slider').last());
  const stepWidth = (highThumb.x - lowThumb.x) / (highThumb.zoom - lowThumb.zoom);
  const target = { x: lowThumb.x + (zoom - lowThumb.zoom) * stepWidth, y: lowThumb.y };
  await app.touch.dragFinger(page.getByRole('slider', { name: label }), target);
}
