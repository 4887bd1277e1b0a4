import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { AccountButtons } from '@/components/AccountButtons';
import { EmptyState } from '@/components/EmptyState';

export function AccountRequired() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={QrCode} title={t('links.guest.title')} message={t('links.guest.message')}>
      <AccountButtons />
    </EmptyState>
  );
}
