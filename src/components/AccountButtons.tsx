import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** The two ways for a guest to get an account. */
export function AccountButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={t('auth.createAccount')}
        onPress={() => {
          navigation.navigate('SignUp');
        }}
      />
      <Button
        label={t('auth.signIn')}
        variant="secondary"
        onPress={() => {
          navigation.navigate('SignIn');
        }}
      />
    </>
  );
}
