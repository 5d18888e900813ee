import { getButton, getMeter, getPageButton } from '../e2e/support/flyActions';
import { createRouteActions } from '../e2e/support/routeActions';
import { flyFixes, PLANNED_TRIANGLE, PLANNING_FIELDS, storeFields } from '../e2e/support/xcActions';
import { buildCourseFixes } from '../support/xc';
import { test } from './support/fixtures';

test('the XC page', async ({ app, page, t, captureScreen }) => {
  const fixes = buildCourseFixes([
    [0, 0],
    [15, 6],
    [3, 15],
    [0.2, 1],
  ]);
  await app.openApp({ scenario: 'none', sampleData: ['maps'] });
  await flyFixes(app, fixes.slice(0, 20));
  await getPageButton(page, t('widgets.pages.names.xc')).tap();
  await captureScreen('xc-launch');

  await flyFixes(app, fixes.slice(20, 420));
  await captureScreen('xc-sector');

  await flyFixes(app, fixes.slice(420, -90));
  await captureScreen('xc-close');

  await app.touch.tapTarget(getMeter(page, t('xc.move.title')));
  await app.evaluateInPreview(({ services }) =>
    services.settings.updateSettings({ sunlightMeters: true }),
  );
  await getButton(page, t('fly.zoomIn')).tap();
  await captureScreen('xc-target-sunlight');

  await flyFixes(app, fixes.slice(-90, -1));
  // The fix after the new score ends the target.
  await flyFixes(app, fixes.slice(-1));
  await captureScreen('xc-closed-sunlight');
});

test('planning a triangle', async ({ app, page, t, captureScreen }) => {
  const routes = createRouteActions({ app, page, t });
  await app.openApp({ sampleData: ['maps', 'airspace'] });
  await storeFields(app, PLANNING_FIELDS);
  await routes.storeRoute(PLANNED_TRIANGLE);
  await routes.openRoute(PLANNED_TRIANGLE.name);
  await page
    .getByText(t('xc.plan.fieldGaps', { altitude: '|', distance: '|' }).split('|')[1])
    .waitFor();
  await captureScreen('xc-plan');

  const { x, y } = await app.getMapPoint(PLANNED_TRIANGLE.points[2]);
  await app.touch.dragFinger(routes.getMarker(3), { x: x + 24, y: y + 16 });
  await captureScreen('xc-plan-sectors');

  await page.getByText(t('xc.plan.launchBy')).tap();
  await page.getByRole('textbox').first().fill('900');
  await routes.getDialogButton('common.save').tap();
  await captureScreen('xc-plan-dialog');
});
