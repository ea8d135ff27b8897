import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removePersistedCache } from '@api/queryPersistence';
import { ComalIllustration } from '@components/illustrations';
import { EmptyState, Screen } from '@components/ui';
import type { PlatformServices } from '@platform/types';

interface ErrorBoundaryProps {
  services: Pick<PlatformServices, 'crashReporter' | 'storage'>;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.services.crashReporter.recordError(error);
  }

  private readonly restartApp = (): void => {
    // A stored response may have caused the error, and would cause it again on every start.
    removePersistedCache(this.props.services.storage);
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? <CrashScreen onRestart={this.restartApp} /> : this.props.children;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation('shell');
  return (
    <Screen scroll>
      <EmptyState
        illustration={<ComalIllustration />}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}
