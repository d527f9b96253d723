import { Component } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function RecoveryScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.recoveryAction')} onPress={onRestart} />}>
      <EmptyState
        icon="refresh-outline"
        title={t('common.recoveryTitle')}
        message={t('common.recoveryMessage')}
      />
    </Screen>
  );
}

/** Replaces its children with a recovery screen after a render error, until the user restarts. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}
