import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useAppContext';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface CameraPermissionGateProps {
  /** One sentence on why this screen needs the camera. */
  reason: string;
  /** A button for a way to go on without the camera. */
  alternative?: ReactNode;
  children: ReactNode;
}

/** Asks for the camera, and mounts `children` once it is granted, also after a visit to Settings. */
export function CameraPermissionGate({ reason, alternative, children }: CameraPermissionGateProps) {
  const { t } = useTranslation();
  const { cameraPermission, appLifecycle, linking } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    void cameraPermission.requestAccess().then(setIsGranted);
  }, [cameraPermission]);

  useEffect(() => {
    if (isGranted !== false) return;
    return appLifecycle.subscribe((isForeground) => {
      if (isForeground) void cameraPermission.hasAccess().then(setIsGranted);
    });
  }, [isGranted, appLifecycle, cameraPermission]);

  if (isGranted) return children;
  return (
    <Screen>
      {isGranted === false && (
        <EmptyState icon={CameraOff} title={t('common.cameraDenied')} message={reason}>
          <Button label={t('common.openSettings')} onPress={() => void linking.openSettings()} />
          {alternative}
        </EmptyState>
      )}
    </Screen>
  );
}
