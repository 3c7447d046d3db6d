import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';
import type { CoreServices } from '../../services/CoreServices';
import { Button } from '../Button/Button';
import { EmptyState } from '../EmptyState/EmptyState';

type Props = { logError: CoreServices['logError']; children: ReactNode };
type State = { hasError: boolean };

/** The store lives outside React, so remounting the screens loses no data. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.logError('Rendering failed', error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Translation>
        {t => (
          <EmptyState
            icon={CloudAlert}
            tone="warning"
            title={t('common.crashTitle')}
            message={t('common.crashMessage')}
          >
            <Button
              label={t('common.tryAgain')}
              onPress={() => this.setState({ hasError: false })}
            />
          </EmptyState>
        )}
      </Translation>
    );
  }
}
