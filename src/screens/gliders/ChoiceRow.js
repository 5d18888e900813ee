import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';

/** A ListRow that is one option of a radio group. */
export default function ChoiceRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={isSelected ? 'accent' : 'mutedForeground'}
        />
      }
      trailing={null}
      {...rowProps}
    />
  );
}
