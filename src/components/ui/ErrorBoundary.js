import { Component } from 'react';
import { t } from '../../locales';
import EmptyState from './EmptyState';
import Page from './Page';

// React offers error boundaries only as classes.
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Page className="justify-center">
        <EmptyState
          icon="alert-circle-outline"
          message={t('common.crashed')}
          action={t('common.retry')}
          onAction={() => this.setState({ hasFailed: false })}
        />
      </Page>
    );
  }
}
