import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import DiscardDialog from './DiscardDialog';

/** While hasChanges is true, asks before the screen is left by any means. */
export default function UnsavedChangesGuard({ hasChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (blockedAction === null) {
    return null;
  }
  return (
    <DiscardDialog
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
