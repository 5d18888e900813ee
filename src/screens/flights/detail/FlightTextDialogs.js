import { useStore } from 'zustand';
import TextDialog from '../../../components/overlays/TextDialog';
import { useServices } from '../../../context/ServicesContext';
import { useFilterValues } from '../../../hooks/useLogbook';
import { useTranslator } from '../../../hooks/useSettings';

const MAX_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 4000;
const NOTE_STYLE = { minHeight: 120, maxHeight: 220, paddingTop: 12 };

export function SiteDialog({ flight, onClose }) {
  const t = useTranslator();
  const { flightEditor } = useServices();
  const { data: values, isPending } = useFilterValues();
  return (
    !isPending && (
      <TextDialog
        title={t('logbook.fields.site')}
        label={t('logbook.fields.siteLabel')}
        initialText={flight.site ?? ''}
        suggestions={values?.site}
        maxLength={MAX_NAME_LENGTH}
        onSave={(text) => flightEditor.changeSite(flight.id, text)}
        onClose={onClose}
      />
    )
  );
}

export function WingDialog({ flight, onClose }) {
  const t = useTranslator();
  const { flightEditor, gliders } = useServices();
  const { data: values, isPending } = useFilterValues();
  const gliderNames = useStore(gliders.store, (state) => state.gliders).map(({ name }) => name);
  const suggestions = new Set([...gliderNames, ...(values?.wing ?? [])].filter(Boolean));
  return (
    !isPending && (
      <TextDialog
        title={t('logbook.fields.wing')}
        label={t('logbook.fields.wingLabel')}
        initialText={flight.wing ?? ''}
        suggestions={Array.from(suggestions)}
        maxLength={MAX_NAME_LENGTH}
        onSave={(text) => flightEditor.changeWing(flight.id, text)}
        onClose={onClose}
      />
    )
  );
}

export function NoteDialog({ flight, onClose }) {
  const t = useTranslator();
  const { flightEditor } = useServices();
  return (
    <TextDialog
      multiline
      title={t('logbook.fields.note')}
      label={t('logbook.fields.noteLabel')}
      initialText={flight.note}
      maxLength={MAX_NOTE_LENGTH}
      contentStyle={NOTE_STYLE}
      onSave={(text) => flightEditor.changeNote(flight.id, text)}
      onClose={onClose}
    />
  );
}
