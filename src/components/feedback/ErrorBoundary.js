import {Component} from 'react';
import {Translation} from 'react-i18next';
import {ErrorState} from './ErrorState';

/** Replaces a subtree that threw while rendering. Retry mounts it again; the store is outside and keeps its data. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <ErrorState message={t('common.renderFailed')} onRetry={() => this.setState({hasError: false})} />
        )}
      </Translation>
    );
  }
}
