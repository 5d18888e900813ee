import { FEATURES } from '../features';
import Control from './Control';
import { CORE_CONTROLS } from './coreControls';

const SECTIONS = [
  ...Object.entries(CORE_CONTROLS),
  ...Object.entries(FEATURES).map(([name, feature]) => [name, feature.controls ?? []]),
].filter(([, controls]) => controls.length > 0);

export default function ControlPanel({ preview, children }) {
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
