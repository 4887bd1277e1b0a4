import { useIsFocused, useNavigation } from '@react-navigation/native';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ArSessionErrorScreen } from '@/components/ArSessionErrorScreen';
import { Button } from '@/components/Button';
import { CameraPermissionGate } from '@/components/CameraPermissionGate';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { ArSource } from '@/domain/ar/arSource';
import { useServices } from '@/hooks/useAppContext';
import type { RootNavigation } from '@/navigation/routes';
import type { ArSessionErrorCode } from '@/services/ar';
import { ColorSchemeContext } from '@/theme/useTheme';

import { ArSessionView } from './ArSessionView';

export function ArPlacementScreen({ source }: { source: ArSource }) {
  const { t } = useTranslation();
  const { ar } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const [isSupported, setIsSupported] = useState<boolean>();
  const [errorCode, setErrorCode] = useState<ArSessionErrorCode | null>(null);

  useEffect(() => {
    ar.isSupported().then(setIsSupported, () => {
      setIsSupported(false);
    });
  }, [ar]);

  const previewButton = (
    <Button
      label={t('ar.viewIn3d')}
      variant={isSupported ? 'secondary' : 'primary'}
      onPress={() => {
        navigation.replace('ArPreview', { source });
      }}
    />
  );

  // A screen that covers this one ends the session, which releases the camera.
  if (isSupported === undefined || !isFocused) return <Screen>{null}</Screen>;

  if (!isSupported) {
    return (
      <Screen>
        <EmptyState
          icon={Rotate3d}
          title={t('ar.unsupported.title')}
          message={t('ar.unsupported.message')}
        >
          {previewButton}
        </EmptyState>
      </Screen>
    );
  }

  if (errorCode !== null) {
    return (
      <ArSessionErrorScreen
        code={errorCode}
        onRetry={() => {
          setErrorCode(null);
        }}
        alternative={previewButton}
      />
    );
  }

  return (
    <CameraPermissionGate reason={t('ar.cameraReason')} alternative={previewButton}>
      <ColorSchemeContext value="dark">
        {/* A link that opens while AR is running changes `source`, which starts a new scene. */}
        <ArSessionView key={JSON.stringify(source)} source={source} onSessionError={setErrorCode} />
      </ColorSchemeContext>
    </CameraPermissionGate>
  );
}
