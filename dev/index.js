import { registerRootComponent } from 'expo';
import { Dimensions } from 'react-native';
import { createPreview } from './createPreview';
import Desktop from './panel/Desktop';
import './panel/panel.css';
import Phone from './Phone';
import { suppressGhostClicks } from './suppressGhostClicks';
import './touchActions.css';

const MIN_DESKTOP_WIDTH = 900;

// Browser tests define previewOptions before this script runs.
const isTest = window.previewOptions !== undefined;
const hasPanel = !isTest && window.frameElement === null;

async function startPhone(options = { hasStartingScene: true }) {
  suppressGhostClicks();
  const preview = await createPreview(options);
  preview.setSafeAreaInsets(options.insets);
  // A browser has no system text size, and `Dimensions.set` throws there.
  Dimensions.get('window').fontScale = options.fontScale ?? 1;
  if (!isTest) {
    preview.snapshots.startAutosave();
  }
  registerRootComponent(() => <Phone preview={preview} hasPanel={hasPanel} />);
  await preview.startPreview();
  return preview;
}

if (hasPanel && window.innerWidth >= MIN_DESKTOP_WIDTH) {
  registerRootComponent(Desktop);
} else {
  window.previewPromise = startPhone(window.previewOptions);
}
