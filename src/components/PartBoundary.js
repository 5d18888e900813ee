import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import ErrorBoundary from './ErrorBoundary';

const RETRY_DELAY_MILLIS = 30_000;

/**
 * Contains a render error, so that the rest of the screen stays usable. The part is replaced by
 * `fallback`, or else reported in a snackbar, and retried automatically, because input is hard in flight.
 */
export default function PartBoundary({ fallback = null, onError, children }) {
  return (
    <ErrorBoundary
      renderFallback={(retry) => (
        <FailedPart fallback={fallback} onError={onError} onRetry={retry} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

function FailedPart({ fallback, onError, onRetry }) {
  const { platform, messages } = useServices();
  const reportError = useEffectEvent(() => {
    onError?.();
    if (fallback === null) {
      messages.showMessage('app.partFailed');
    }
  });
  useEffect(() => {
    reportError();
    return platform.clock.startTimeout(onRetry, RETRY_DELAY_MILLIS);
  }, [platform, onRetry]);
  return fallback;
}
