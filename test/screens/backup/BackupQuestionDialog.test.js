import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import OverlayCount from '../../../src/components/overlays/OverlayCount';
import { ServicesContext } from '../../../src/context/ServicesContext';
import BackupQuestionDialog from '../../../src/screens/backup/BackupQuestionDialog';
import { createTestServices } from '../../support/createTestServices';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const LAYOUT = { x: 0, y: 0, width: 390, height: 753 };

async function renderAfterExport(target) {
  const services = await createTestServices();
  await services.fileExport.exportFile({ target, ...services.backup.createExport() });
  render(
    <ServicesContext value={services}>
      <SafeAreaInsetsContext value={INSETS}>
        <OverlayCount>
          <PaperProvider>
            <BackupQuestionDialog />
          </PaperProvider>
        </OverlayCount>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  // Jest has no layout pass, and the dialog mounts once it has a size.
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () =>
    views.forEach(({ props }) => props.onLayout({ nativeEvent: { layout: LAYOUT }, persist() {} })),
  );
  return services;
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test.each([
  ['share', 'Saved', true],
  ['share', 'Not saved', false],
  ['save', 'Copied', true],
  ['save', 'Not copied', false],
])(
  'after an export to %s, the answer %s sets the last backup: %s',
  async (target, answer, expected) => {
    const { backup } = await renderAfterExport(target);

    await pressButton(answer);

    expect(backup.store.getState().lastBackupAt !== null).toBe(expected);
  },
);

test.each(['Saved', 'Not saved'])('the answer %s closes the question', async (answer) => {
  await renderAfterExport('share');

  await pressButton(answer);

  expect(screen.queryByText('Was the backup saved?')).toBeNull();
});
