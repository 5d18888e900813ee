import { useTranslator } from '../hooks/useSettings';
import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';

/** Shows the loading or error state of a React Query result, or else `children(data)`. */
export default function QueryContent({ query, children }) {
  const t = useTranslator();
  if (query.isPending) {
    return <SkeletonList />;
  }
  if (query.isError) {
    return (
      <ErrorState
        title={t('app.loadFailedTitle')}
        message={t('app.loadFailedMessage')}
        error={query.error}
        onRetry={() => query.refetch()}
      />
    );
  }
  return children(query.data);
}
