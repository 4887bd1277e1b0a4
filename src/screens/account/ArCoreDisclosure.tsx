import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ListGroup, ListRow } from '@/components/ListRow';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';

const GOOGLE_PRIVACY_POLICY_URL = 'https://policies.google.com/privacy';

/** ARCore's terms require this notice in an app that uses it. */
export function ArCoreDisclosure() {
  const { t } = useTranslation();
  const { linking } = useServices();
  const toast = useToast();
  if (Platform.OS !== 'android') return null;

  return (
    <ListGroup>
      <ListRow
        label={t('account.legal.googlePrivacy')}
        description={t('account.legal.arCore')}
        onPress={() => void linking.openUrl(GOOGLE_PRIVACY_POLICY_URL).catch(toast.showError)}
      />
    </ListGroup>
  );
}
