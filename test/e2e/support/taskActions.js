import { parseWpt } from '../../../src/formats/wpt/parseWpt';
import { GEO_WPT, SHORT_RACE } from '../../../dev/sampleData/sampleTasks';
import { expect } from './fixtures';

/** Steps of the task screens, for the `{ app, page, t }` fixtures of a test. */
export function createTaskActions({ app, page, t }) {
  return {
    storeWaypoints: () =>
      app.evaluateInPreview(
        ({ services }, waypoints) =>
          services.bookmarkImport.importWaypoints({
            name: 'Tirol Open',
            waypoints,
            reportProgress() {},
          }),
        parseWpt(GEO_WPT).waypoints,
      ),

    /** The simulator crosses the start after 476 s, and the goal after 720 s. */
    async startRace(task) {
      await app.evaluateInPreview(
        async ({ services }, route) => {
          await services.routeGuidance.activateRoute(
            await services.routeRepository.createRoute(route),
          );
          await services.recorder.startRecording();
        },
        { ...SHORT_RACE, task: { ...SHORT_RACE.task, ...task } },
      );
    },

    async stopRecording() {
      await app.tapFlyControl('recording.stop');
      await page.getByRole('button', { name: t('common.save'), exact: true }).tap();
    },

    async openScanner() {
      await app.openTab('Routes');
      await page.getByRole('button', { name: t('tasks.scan.title') }).tap();
    },

    async scanCode(text) {
      await expect(page.getByTestId('qr-scanner')).toBeVisible();
      await app.evaluateInPreview(({ platform }, code) => platform.camera.emitCode(code), text);
    },

    /** Needs the open bookmark picker. */
    async addByCode(code) {
      const field = page.getByLabel(t('tasks.editor.search'));
      await field.fill(code);
      await field.press('Enter');
      await expect(page.getByRole('status').filter({ hasText: code })).toBeVisible();
    },
  };
}
