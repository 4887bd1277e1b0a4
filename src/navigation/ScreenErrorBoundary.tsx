import { useNavigation } from '@react-navigation/native';
import Unplug from 'lucide-react-native/icons/unplug';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MessageScreen } from '@/components/MessageScreen';

/** Confines a render error to one screen, and offers a way out. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenErrorMessage
        onRetry={() => {
          this.setState({ hasError: false });
        }}
      />
    );
  }
}

function ScreenErrorMessage({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageScreen>
      <EmptyState icon={Unplug} title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.retry')} onPress={onRetry} />
        {navigation.canGoBack() && (
          <Button
            label={t('common.back')}
            variant="secondary"
            onPress={() => {
              navigation.goBack();
            }}
          />
        )}
      </EmptyState>
    </MessageScreen>
  );
}

export function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
