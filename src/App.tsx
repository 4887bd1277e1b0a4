import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MessageScreen } from '@/components/MessageScreen';
import { ToastHost } from '@/components/ToastHost';
import { AppContext, useServices, useStores } from '@/hooks/useAppContext';
import { useStartup } from '@/hooks/useStartup';
import { createI18n } from '@/i18n/createI18n';
import { AppNavigation } from '@/navigation/AppNavigation';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';
import { useAppFonts } from '@/theme/useAppFonts';
import { ColorSchemeContext } from '@/theme/useTheme';

export function App({ services }: { services: Services }) {
  const [i18n] = useState(createI18n);
  const [stores] = useState(() => createStores(services));
  const context = useMemo(() => ({ services, stores }), [services, stores]);

  return (
    <AppContext value={context}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={stores.queryClient}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemedApp />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </AppContext>
  );
}

function ThemedApp() {
  const { modelEngine } = useServices();
  const { status, retry } = useStartup();
  const areFontsReady = useAppFonts();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = useStore(useStores().settings, (settings) => settings.theme);
  const scheme = theme === 'system' ? systemScheme : theme;
  const isLoading = status === 'loading' || !areFontsReady;

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <modelEngine.Host />
      {status === 'failed' ? <StartupFailure onRetry={retry} /> : <AppNavigation />}
      <ToastHost />
    </ColorSchemeContext>
  );
}

function StartupFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <EmptyState
        icon={Unplug}
        title={t('common.startFailed.title')}
        message={t('common.startFailed.message')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
