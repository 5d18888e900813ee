import { useEffect, useState } from 'react';
import { DEVICES } from '../devices';
import ControlPanel from './ControlPanel';

/** Shows the app beside the control panel. The iframe gives the app a window of a phone's size. */
export default function Desktop() {
  const [preview, setPreview] = useState(null);
  const [deviceName, setDeviceName] = useState('phone');
  const { viewport, insets } = DEVICES[deviceName];

  useEffect(() => {
    preview?.setSafeAreaInsets(insets);
  }, [preview, insets]);

  return (
    <div className="preview-desktop">
      <main>
        <iframe
          title="Ridgewing"
          src="?frame"
          style={viewport}
          onLoad={(event) => event.target.contentWindow.previewPromise.then(setPreview)}
        />
      </main>
      {preview && (
        <ControlPanel preview={preview}>
          <nav aria-label="Screen">
            {Object.keys(DEVICES).map((name) => (
              <button
                key={name}
                aria-pressed={name === deviceName}
                onClick={() => setDeviceName(name)}
              >
                {name}
              </button>
            ))}
          </nav>
        </ControlPanel>
      )}
    </div>
  );
}
