import ListRow from './ListRow';
import SwitchIndicator from './SwitchIndicator';

/** A ListRow that toggles as a whole, which is easier to hit than the switch alone. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator value={value} />}
    />
  );
}
