import { useState } from 'react';
import CoordinateFields from '../../../components/coordinates/CoordinateFields';
import { useCoordinateFields } from '../../../components/coordinates/useCoordinateFields';
import AppDialog from '../../../components/overlays/AppDialog';
import TextField from '../../../components/TextField';
import { useTranslator } from '../../../hooks/useSettings';

/** The form of a point's name and coordinates; without `point` it is empty. */
export default function PointDialog({ title, point, onSave, onClose }) {
  const t = useTranslator();
  const initialName = point?.name ?? '';
  const [name, setName] = useState(initialName);
  const fields = useCoordinateFields(point);
  const hasChanges = fields.hasChanges || name !== initialName;

  function savePoint() {
    onClose();
    if (hasChanges) {
      onSave({ name: name.trim(), ...fields.position });
    }
  }

  return (
    <AppDialog
      title={title}
      // Once text has been typed, only a button closes the dialog.
      onClose={hasChanges ? undefined : onClose}
      actions={[
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
        { label: t('common.save'), disabled: fields.position === null, onPress: savePoint },
      ]}
    >
      <TextField
        label={t('routes.point.name')}
        value={name}
        returnKeyType="done"
        onChangeText={setName}
      />
      <CoordinateFields fields={fields} autoFocus={!point} />
    </AppDialog>
  );
}
