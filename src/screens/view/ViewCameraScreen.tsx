import { useNavigation } from '@react-navigation/native';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { CameraPermissionGate } from '@/components/CameraPermissionGate';
import { EmptyState } from '@/components/EmptyState';
import { FocusedStatusBar } from '@/components/FocusedStatusBar';
import { Screen } from '@/components/Screen';
import { BackButton } from '@/components/ScreenHeader';
import { ShutterButton } from '@/components/ShutterButton';
import { Text } from '@/components/Text';
import { CENTERED_CROP } from '@/domain/viewItem/crop';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import type { RootNavigation } from '@/navigation/routes';
import type { CameraViewHandle } from '@/services/camera';
import { spacing } from '@/theme/tokens';
import { ColorSchemeContext, createThemedStyles } from '@/theme/useTheme';

import type { CropShape } from './ViewCropScreen';

export function ViewCameraScreen({ shape }: { shape: CropShape }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Screen>
        <EmptyState
          icon={VideoOff}
          title={t('view.camera.failedTitle')}
          message={t('view.camera.failedMessage')}
        >
          <Button
            label={t('common.retry')}
            onPress={() => {
              setHasFailed(false);
            }}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <CameraPermissionGate reason={t('view.camera.reason')}>
      <ColorSchemeContext value="dark">
        <Viewfinder
          shape={shape}
          onError={() => {
            setHasFailed(true);
          }}
        />
      </ColorSchemeContext>
    </CameraPermissionGate>
  );
}

function Viewfinder({ shape, onError }: { shape: CropShape; onError: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { camera, imageEditor } = useServices();
  const { showError } = useToast();
  const cameraRef = useRef<CameraViewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);

  async function takePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setIsCapturing(true);
    try {
      const image = await imageEditor.importImage(await cameraRef.current.takePhoto());
      if (navigation.isFocused())
        navigation.replace('ViewCrop', { photo: { image, crop: CENTERED_CROP }, shape });
    } catch (error) {
      showError(error);
      setIsCapturing(false);
    }
  }

  return (
    <SafeAreaView style={styles.screen}>
      <FocusedStatusBar style="light" />
      <View style={styles.header}>
        <BackButton />
      </View>
      <camera.CameraView
        ref={cameraRef}
        style={styles.preview}
        onReady={() => {
          setIsReady(true);
        }}
        onError={onError}
      />
      <View style={styles.controls}>
        <Text color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
          {t('view.camera.hint')}
        </Text>
        <ShutterButton
          label={t('view.camera.takePhoto')}
          isDisabled={!isReady}
          isBusy={isCapturing}
          onPress={() => void takePhoto()}
        />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.background },
  header: { padding: spacing.sm },
  // The sensor's own shape, so that the preview shows the whole photo.
  preview: { width: '100%', aspectRatio: 3 / 4, flexShrink: 1, overflow: 'hidden' },
  controls: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
}));
