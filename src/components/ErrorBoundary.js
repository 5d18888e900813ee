import { Component } from 'react';
import { useTranslator } from '../hooks/useSettings';
import ErrorState from './ErrorState';

/**
 * Contains a render error. Services run outside React, so a recording is not affected by it.
 * It shows `renderFallback(clearError)`, or else a failure screen with fallbackActions.
 */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  clearError = () => this.setState({ error: null });

  render() {
    const { children, fallbackActions, renderFallback } = this.props;
    if (this.state.error === null) {
      return children;
    }
    if (renderFallback) {
      return renderFallback(this.clearError);
    }
    return (
      <RenderFailure error={this.state.error} onRetry={this.clearError}>
        {fallbackActions}
      </RenderFailure>
    );
  }
}

function RenderFailure(props) {
  const t = useTranslator();
  return (
    <ErrorState
      title={t('app.screenFailedTitle')}
      message={t('app.screenFailedMessage')}
      {...props}
    />
  );
}
