import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { useServices, useStores } from '@/hooks/useAppContext';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const BUTTON_HEIGHT = 52;

/** Renders nothing on a phone without Sign in with Apple. */
export function AppleSignInButton() {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { appleAuth } = useServices();
  const { session } = useStores();
  const availability = useQuery({ queryKey: ['appleAuth'], queryFn: appleAuth.isAvailable });
  const signIn = useMutation({ mutationFn: session.getState().signInWithApple });

  function startSignIn() {
    signIn.mutate();
  }

  if (!availability.data) return null;
  if (signIn.isPending) {
    return (
      <Button label={t('auth.signingIn')} variant="secondary" isLoading onPress={startSignIn} />
    );
  }
  return (
    <>
      <ErrorNotice error={signIn.error} />
      <appleAuth.Button
        appearance={scheme === 'dark' ? 'white' : 'black'}
        height={BUTTON_HEIGHT}
        cornerRadius={radius.button}
        onPress={startSignIn}
      />
    </>
  );
}
