import { Image } from 'expo-image';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { ShutterButton } from '@/components/ShutterButton';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { radius } from '@/theme/tokens';

import type { ArController } from './arController';

const PREVIEW_SCALE = 0.36;

export function ScreenshotButton({
  controller,
  isDisabled,
}: {
  controller: ArController;
  isDisabled: boolean;
}) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [isCapturing, setIsCapturing] = useState(false);
  const [uri, setUri] = useState<string | null>(null);

  async function captureScreenshot(): Promise<void> {
    setIsCapturing(true);
    try {
      setUri(await controller.getView().captureScreenshot());
    } catch (error) {
      showError(error);
    }
    setIsCapturing(false);
  }

  return (
    <>
      <ShutterButton
        label={t('ar.takePhoto')}
        isDisabled={isDisabled}
        isBusy={isCapturing}
        onPress={() => void captureScreenshot()}
      />
      {uri !== null && (
        <ScreenshotSheet
          uri={uri}
          onClose={() => {
            setUri(null);
          }}
        />
      )}
    </>
  );
}

function ScreenshotSheet({ uri, onClose }: { uri: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { mediaLibrary, sharing, linking } = useServices();
  const { showSuccess, showError } = useToast();
  const { width, height } = useWindowDimensions();
  const [isDenied, setIsDenied] = useState(false);
  const [saveError, setSaveError] = useState<unknown>(null);

  async function savePhoto(): Promise<void> {
    if ((await mediaLibrary.saveImage(uri)) === 'denied') {
      setIsDenied(true);
      return;
    }
    onClose();
    showSuccess(t('ar.photo.saved'));
  }

  function sharePhoto(): void {
    onClose();
    sharing.shareFile({ uri, mimeType: 'image/jpeg' }).catch(showError);
  }

  return (
    <Sheet
      title={t('ar.photo.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('ar.photo.save')}
            icon={Download}
            onPress={() => void savePhoto().catch(setSaveError)}
          />
          <Button
            label={t('ar.photo.share')}
            icon={Share}
            variant="secondary"
            onPress={sharePhoto}
          />
        </>
      }
    >
      {isDenied && (
        <Notice
          tone="warning"
          message={t('ar.photo.denied')}
          action={{ label: t('common.openSettings'), onPress: () => void linking.openSettings() }}
        />
      )}
      <ErrorNotice error={saveError} />
      <Image
        source={{ uri }}
        accessibilityLabel={t('ar.photo.preview')}
        style={[styles.preview, { width: width * PREVIEW_SCALE, height: height * PREVIEW_SCALE }]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', borderRadius: radius.card },
});
