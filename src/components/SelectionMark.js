import Icon from './Icon';

/** Shows whether an option of a radio group is selected. */
export default function SelectionMark({ isSelected }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      tone={isSelected ? 'accent' : 'mutedForeground'}
    />
  );
}
