import Button from '../../components/Button';
import { useTranslator } from '../../hooks/useSettings';

/** Without this choice, a dismissed question about a shared file returns with every scan. */
export default function SkipFileButton({ onInterrupt }) {
  const t = useTranslator();
  return (
    <Button variant="text" label={t('files.choice.skip')} onPress={() => onInterrupt('skipped')} />
  );
}
