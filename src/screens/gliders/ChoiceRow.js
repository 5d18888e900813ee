import ListRow from '../../components/ListRow';
import SelectionMark from '../../components/SelectionMark';

/** A ListRow that is one option of a radio group. */
export default function ChoiceRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={<SelectionMark isSelected={isSelected} />}
      trailing={null}
      {...rowProps}
    />
  );
}
