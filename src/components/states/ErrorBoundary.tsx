import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StatusMessage } from '../ui';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: Error) => void;
  /** Called before the children mount again. */
  onReset: () => void;
}

/** Replaces children that threw while rendering, and offers to mount them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  private readonly resetError = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? <ErrorFallback onReset={this.resetError} /> : this.props.children;
  }
}

function ErrorFallback({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusMessage
        icon="construct-outline"
        title={t('account.crash.title')}
        message={t('account.crash.message')}
        action={{ label: t('account.crash.restart'), onPress: onReset }}
      />
    </Screen>
  );
}
