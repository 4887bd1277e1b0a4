import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';

import { useEditorState } from '../editorContext';

/** Asks before leaving while the last save has failed. */
export function UnsavedChangesGuard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedChanges = useEditorState((state) => state.saveError !== null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('roomPlans.editor.saveFailed')}
      message={t('roomPlans.editor.leaveMessage')}
      confirmLabel={t('roomPlans.editor.leave')}
      cancelLabel={t('roomPlans.editor.keepEditing')}
      isDestructive
      onConfirm={() => {
        navigation.dispatch(blockedAction);
      }}
      onClose={() => {
        setBlockedAction(null);
      }}
    />
  );
}
