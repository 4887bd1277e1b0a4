import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { useStores } from '@/hooks/useAppContext';
import { spacing } from '@/theme/tokens';

import { AppleSignInButton } from './AppleSignInButton';
import { EmailField, PasswordField } from './AuthFields';
import { createAuthSchemas } from './authSchemas';

/** On success the navigator removes the sign-in screens, so the form navigates nowhere itself. */
export function CredentialsForm({ mode }: { mode: 'signIn' | 'signUp' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useStores();
  const submission = useMutation({ mutationFn: session.getState()[mode] });
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(createAuthSchemas(t)[mode]),
    defaultValues: { email: '', password: '' },
  });

  function submitForm() {
    if (submission.isPending) return;
    void handleSubmit((credentials) => {
      submission.mutate(credentials);
    })();
  }

  return (
    <>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => {
          setFocus('password');
        }}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.fields.password')}
        isNew={mode === 'signUp'}
        onSubmitEditing={submitForm}
      />
      {mode === 'signIn' && (
        <Button
          label={t('auth.signInScreen.forgotPassword')}
          variant="ghost"
          isCompact
          style={styles.forgotPassword}
          onPress={() => {
            navigation.navigate('ResetPassword', { email: getValues('email') });
          }}
        />
      )}
      <ErrorNotice error={submission.error} />
      <Button
        label={t(mode === 'signUp' ? 'auth.createAccount' : 'auth.signIn')}
        isLoading={submission.isPending}
        onPress={submitForm}
      />
      <AppleSignInButton />
    </>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md, marginRight: -spacing.md },
});
