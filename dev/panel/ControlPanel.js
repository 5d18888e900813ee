import { useEffect, useReducer } from 'react';
import { FEATURES } from '../features';
import Control from './Control';
import { CORE_CONTROLS } from './coreControls';

const REFRESH_INTERVAL_MILLIS = 500;

const SECTIONS = [
  ...Object.entries(CORE_CONTROLS),
  ...Object.entries(FEATURES).map(([name, feature]) => [name, feature.controls ?? []]),
].filter(([, controls]) => controls.length > 0);

export default function ControlPanel({ preview, children }) {
  const [, refreshPanel] = useReducer((renderCount) => renderCount + 1, 0);

  // The app changes the fakes too, and they have no change events.
  useEffect(() => {
    const timer = setInterval(refreshPanel, REFRESH_INTERVAL_MILLIS);
    return () => clearInterval(timer);
  }, []);

  return (
    <aside className="preview-panel">
      <h1>Ridgewing preview</h1>
      {children}
      {SECTIONS.map(([title, controls]) => (
        <section key={title}>
          <h2>{title}</h2>
          {controls.map((control) => (
            <Control key={control.label} control={control} preview={preview} />
          ))}
        </section>
      ))}
    </aside>
  );
}
