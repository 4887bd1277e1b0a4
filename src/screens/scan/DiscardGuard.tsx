import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';

interface DiscardGuardProps {
  hasWork: boolean;
  message?: string;
  onDiscard?: () => void;
}

/** Asks before Close or Android's back button leaves a scan that `hasWork`. */
export function DiscardGuard({ hasWork, message, onDiscard }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasWork, ({ data }) => {
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('scan.stop.title')}
      message={message ?? t('scan.stop.message')}
      confirmLabel={t('scan.stop.confirm')}
      cancelLabel={t('scan.stop.cancel')}
      isDestructive
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => {
        setBlockedAction(null);
      }}
    />
  );
}
