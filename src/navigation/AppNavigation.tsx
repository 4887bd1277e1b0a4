import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigation,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { UpgradeSheet } from '@/components/UpgradeSheet';
import { useStores } from '@/hooks/useAppContext';
import { useIncomingUrl } from '@/hooks/useIncomingUrl';
import { GuestDataSheet } from '@/screens/models/GuestDataSheet';
import { ModelImportHost } from '@/screens/models/import/ModelImportHost';
import { useTheme } from '@/theme/useTheme';

import { RootNavigator } from './RootNavigator';

/** Matches `roomwright://v/<slug>` and `https://<host>/v/<slug>`. */
const SHARE_URL_PATTERN = /^(?:roomwright:\/{1,2}|https?:\/\/[^/]+)\/v\/([\w-]+)\/?(?:[?#]|$)/;

export function AppNavigation() {
  const { scheme, colors } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        setIsReady(true);
      }}
    >
      <RootNavigator />
      {isReady && <AppWideEvents />}
    </NavigationContainer>
  );
}

/** Handles what can happen on any screen. */
function AppWideEvents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connectivity } = useStores();

  useIncomingUrl((url) => {
    const slug = SHARE_URL_PATTERN.exec(url)?.[1];
    if (slug !== undefined) navigation.navigate('SharedModel', { slug });
  });

  useEffect(
    () =>
      connectivity.subscribe(({ isOnline }, previous) => {
        if (isOnline === previous.isOnline) return;
        AccessibilityInfo.announceForAccessibility(
          t(isOnline ? 'common.online' : 'common.offline'),
        );
      }),
    [connectivity, t],
  );

  return (
    <>
      <ModelImportHost />
      <GuestDataSheet />
      <UpgradeSheet />
    </>
  );
}
