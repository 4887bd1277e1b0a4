import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from '@/components/FormField';
import { IconButton } from '@/components/IconButton';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.fields.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FormFieldProps<Values, Output> & { isNew: boolean }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormField
      hint={isNew ? t('auth.fields.passwordHint') : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'auth.fields.hidePassword' : 'auth.fields.showPassword')}
          variant="plain"
          color="textSecondary"
          onPress={() => {
            setIsRevealed(!isRevealed);
          }}
        />
      }
      {...props}
    />
  );
}
