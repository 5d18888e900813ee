import { useState } from 'react';
import ListRow from '../../../components/ListRow';
import TextDialog from '../../../components/overlays/TextDialog';
import { useServices } from '../../../context/ServicesContext';
import { useSetting, useTranslator } from '../../../hooks/useSettings';

const MAX_NAME_LENGTH = 60;

export default function PilotNameRow() {
  const t = useTranslator();
  const { settings } = useServices();
  const pilotName = useSetting('pilotName');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="person-outline"
        title={t('logbook.pilot.title')}
        subtitle={pilotName || t('logbook.pilot.empty')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <TextDialog
          title={t('logbook.pilot.title')}
          label={t('logbook.pilot.label')}
          hint={t('logbook.pilot.hint')}
          initialText={pilotName}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          onSave={(text) => settings.updateSettings({ pilotName: text.trim() })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
