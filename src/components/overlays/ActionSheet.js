import Card from '../Card';
import ListRow from '../ListRow';
import BottomSheet from './BottomSheet';

/** A menu below `children`. Each of `actions` is the props of a ListRow; the sheet closes before its onPress runs. */
export default function ActionSheet({ title, actions, onClose, children }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      {children}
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
