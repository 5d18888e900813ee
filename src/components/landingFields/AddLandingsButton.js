import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';
import Button from '../Button';

/** Adds the logbook's landing places as fields. */
export default function AddLandingsButton({ variant }) {
  const t = useTranslator();
  const { landingFields, messages } = useServices();
  const addMutation = useMutation({
    mutationFn: landingFields.addLogbookLandings,
    onSuccess: (count) =>
      messages.showMessage(
        count > 0 ? 'landingFields.logbook.added' : 'landingFields.logbook.none',
        { count },
      ),
  });
  return (
    <Button
      variant={variant}
      label={t('landingFields.logbook.add')}
      isBusy={addMutation.isPending}
      onPress={() => addMutation.mutate()}
    />
  );
}
