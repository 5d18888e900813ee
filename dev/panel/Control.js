import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MILLIS = 500;

/**
 * One panel entry. Its functions receive the preview and can be asynchronous.
 * - Button: `{ label, runAction(preview) }`
 * - Switch: `{ label, getValue(preview), setValue(preview, isOn) }`
 * - Select: a switch with `options`, an array of values or a function that returns one
 */
export default function Control({ control, preview }) {
  const { label, options, getValue, setValue, runAction } = control;
  const [shownValue, setShownValue] = useState('');
  const [isBusy, setIsBusy] = useState(false);

  useEffect(() => {
    // The app changes the fakes too, and they have no change events.
    const refreshValue = () => Promise.resolve(getValue?.(preview)).then(setShownValue);
    const timer = setInterval(refreshValue, REFRESH_INTERVAL_MILLIS);
    refreshValue();
    return () => clearInterval(timer);
  }, [getValue, preview]);

  async function applyChange(changeState) {
    setIsBusy(true);
    try {
      await changeState();
      await preview.snapshots.saveSnapshot();
    } finally {
      setIsBusy(false);
    }
  }

  function changeValue(value) {
    setShownValue(value);
    applyChange(() => setValue(preview, value));
  }

  if (runAction) {
    return (
      <button disabled={isBusy} onClick={() => applyChange(() => runAction(preview))}>
        {label}
      </button>
    );
  }
  if (!options) {
    return (
      <label>
        {label}
        <input
          type="checkbox"
          checked={Boolean(shownValue)}
          onChange={({ target }) => changeValue(target.checked)}
        />
      </label>
    );
  }
  const values = Array.isArray(options) ? options : options(preview);
  return (
    <label>
      {label}
      <select
        value={String(shownValue)}
        onChange={({ target }) => changeValue(values[target.selectedIndex])}
      >
        {values.map((value) => (
          <option key={value}>{String(value)}</option>
        ))}
      </select>
    </label>
  );
}
