import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

import { AuthLayout } from './AuthLayout';
import { CredentialsForm } from './CredentialsForm';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <AuthLayout title={t('auth.signInScreen.title')} message={t('auth.signInScreen.message')}>
      <CredentialsForm mode="signIn" />
      <Button
        label={t('auth.signInScreen.switch')}
        variant="ghost"
        isCompact
        onPress={() => {
          navigation.dispatch(StackActions.replace('SignUp'));
        }}
      />
    </AuthLayout>
  );
}
