import Card from '../Card';
import ListRow from '../ListRow';
import BottomSheet from './BottomSheet';

/** A menu. Each of `actions` is the props of a ListRow; the sheet closes before its onPress runs. */
export default function ActionSheet({ title, actions, onClose }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Card>
        {actions.map(({ onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            trailing={null}
            {...rowProps}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
