import { useStore } from 'zustand';
import App from '../App';
import ControlPanel from './panel/ControlPanel';

/** The app in a window of its own. With hasPanel, a tab at the edge opens the control panel. */
export default function Phone({ preview, hasPanel }) {
  const services = useStore(preview.store, (state) => state.services);
  return (
    <>
      {services ? (
        <App services={services} />
      ) : (
        <p className="preview-killed">The app is not running.</p>
      )}
      {hasPanel && (
        <details className="preview-drawer">
          <summary aria-label="Preview controls" title="Preview controls" />
          <ControlPanel preview={preview} />
        </details>
      )}
    </>
  );
}
