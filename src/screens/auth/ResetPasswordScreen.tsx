import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { FormField } from '@/components/FormField';
import { useStores } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';

import { EmailField, PasswordField } from './AuthFields';
import { AuthLayout } from './AuthLayout';
import { createAuthSchemas } from './authSchemas';

export function ResetPasswordScreen({ email }: { email: string }) {
  const [recipient, setRecipient] = useState<string | null>(null);

  if (recipient === null) return <EmailStep initialEmail={email} onCodeSent={setRecipient} />;
  return (
    <CodeStep
      email={recipient}
      onChangeEmail={() => {
        setRecipient(null);
      }}
    />
  );
}

function EmailStep({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}) {
  const { t } = useTranslation();
  const { session } = useStores();
  const codeRequest = useMutation({
    mutationFn: session.getState().requestPasswordReset,
    onSuccess: (_result, email) => {
      onCodeSent(email);
    },
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createAuthSchemas(t).resetRequest),
    defaultValues: { email: initialEmail },
  });

  function submitForm() {
    void handleSubmit(({ email }) => {
      codeRequest.mutate(email);
    })();
  }

  return (
    <AuthLayout title={t('auth.reset.title')} message={t('auth.reset.message')}>
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
      <ErrorNotice error={codeRequest.error} />
      <Button
        label={t('auth.reset.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}

function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { requestPasswordReset, resetPassword } = useStores().session.getState();
  const codeRequest = useMutation({
    mutationFn: requestPasswordReset,
    onSuccess: () => {
      toast.showSuccess(t('auth.reset.resent'));
    },
    onError: toast.showError,
  });
  const reset = useMutation({
    mutationFn: resetPassword,
    onSuccess: () => {
      toast.showSuccess(t('auth.reset.done'));
    },
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createAuthSchemas(t).resetConfirmation),
    defaultValues: { code: '', password: '' },
  });

  function submitForm() {
    void handleSubmit((values) => {
      reset.mutate({ email, ...values });
    })();
  }

  return (
    <AuthLayout title={t('auth.reset.codeTitle')} message={t('auth.reset.codeMessage', { email })}>
      <FormField
        control={control}
        name="code"
        label={t('auth.fields.code')}
        inputMode="numeric"
        returnKeyType="done"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.fields.newPassword')}
        isNew
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={reset.error} />
      <Button label={t('auth.reset.submit')} isLoading={reset.isPending} onPress={submitForm} />
      <Button
        label={t('auth.reset.resend')}
        variant="secondary"
        isLoading={codeRequest.isPending}
        onPress={() => {
          codeRequest.mutate(email);
        }}
      />
      <Button
        label={t('auth.reset.changeEmail')}
        variant="ghost"
        isCompact
        onPress={onChangeEmail}
      />
    </AuthLayout>
  );
}
