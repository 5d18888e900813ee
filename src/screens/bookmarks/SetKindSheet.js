import { useMutation } from '@tanstack/react-query';
import { BOOKMARK_KIND_STYLES } from '../../components/bookmarks/bookmarkKindStyles';
import ActionSheet from '../../components/overlays/ActionSheet';
import { BOOKMARK_KINDS } from '../../config/bookmarkKinds';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';

/** Gives every bookmark of a set the same kind, with Undo. */
export default function SetKindSheet({ setId, onClose }) {
  const t = useTranslator();
  const { bookmarks, messages } = useServices();
  const kindMutation = useMutation({
    mutationFn: (kind) => bookmarks.setKindOfSet(setId, kind),
    onSuccess: (restoreKinds, kind) =>
      messages.showMessage(`landingFields.setKind.done.${kind}`, undefined, {
        labelKey: 'landingFields.setKind.undo',
        onPress: () => restoreKinds().catch(messages.showError),
      }),
  });
  const actions = BOOKMARK_KINDS.map((kind) => ({
    ...BOOKMARK_KIND_STYLES[kind],
    title: t(`landingFields.setKind.options.${kind}`),
    onPress: () => kindMutation.mutate(kind),
  }));
  return (
    <ActionSheet title={t('landingFields.setKind.title')} actions={actions} onClose={onClose} />
  );
}
