import { useTranslator } from '../hooks/useSettings';
import AppText from './AppText';
import Button from './Button';
import EmptyState from './EmptyState';

/** The technical message of `error` is shown too, so that a user can quote it in a report. */
export default function ErrorState({ title, message, error, onRetry, children }) {
  const t = useTranslator();
  return (
    <EmptyState icon="thunderstorm-outline" title={title} message={message}>
      <Button label={t('common.retry')} onPress={onRetry} />
      {children}
      <AppText selectable variant="secondary" numberOfLines={4} className="pt-3 text-center">
        {error.message}
      </AppText>
    </EmptyState>
  );
}
