import Box from 'lucide-react-native/icons/box';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';

import { useAddModelActions } from './useAddModelActions';

export function LibraryEmptyState() {
  const { t } = useTranslation();
  const { scanAction, importAction } = useAddModelActions();
  const canScan = scanAction.isDisabled !== true;

  return (
    <EmptyState icon={Box} title={t('models.empty.title')} message={t('models.empty.message')}>
      <Button {...scanAction} variant={canScan ? 'primary' : 'secondary'} />
      <Button {...importAction} variant={canScan ? 'secondary' : 'primary'} />
      {!canScan && (
        <Text variant="caption" color="textSecondary" isCentered>
          {scanAction.description}
        </Text>
      )}
    </EmptyState>
  );
}
