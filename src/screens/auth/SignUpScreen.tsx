import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { LegalLinks } from '@/components/LegalLinks';
import { useStores } from '@/hooks/useAppContext';

import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';

export function SignUpScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useStore(useStores().session, (state) => state.status === 'guest');

  return (
    <AuthLayout
      title={t('auth.signUpScreen.title')}
      message={t(isGuest ? 'auth.signUpScreen.guestMessage' : 'auth.signUpScreen.message')}
    >
      <CredentialsForm mode="signUp" />
      <Button
        label={t('auth.signUpScreen.switch')}
        variant="ghost"
        isCompact
        onPress={() => {
          navigation.dispatch(StackActions.replace('SignIn'));
        }}
      />
      <LegalLinks />
    </AuthLayout>
  );
}
