import { Component } from 'react';
import { useTranslator } from '../hooks/useSettings';
import ErrorState from './ErrorState';

/** Contains a render error. Services run outside React, so a recording is not affected by it. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (this.state.error === null) {
      return this.props.children;
    }
    return (
      <RenderFailure error={this.state.error} onRetry={() => this.setState({ error: null })}>
        {this.props.fallbackActions}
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
