import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Notice } from './Notice';

/** Renders nothing while the server is reachable. `message` says what waits on this screen. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Notice tone="warning" icon={WifiOff} message={message ?? t('common.offline')} />;
}
