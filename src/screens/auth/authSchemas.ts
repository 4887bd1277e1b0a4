import type { TFunction } from 'i18next';
import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

export function createAuthSchemas(t: TFunction) {
  const emailMessage = t('auth.validation.email');
  // Keyboards add a space after a suggested address.
  const email = z.string().trim().max(MAX_EMAIL_LENGTH, emailMessage).pipe(z.email(emailMessage));
  const password = z.string().max(MAX_PASSWORD_LENGTH, t('auth.validation.passwordLong'));
  const newPassword = password.min(MIN_PASSWORD_LENGTH, t('auth.validation.passwordShort'));
  const code = z
    .string()
    .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, t('auth.validation.code'));

  return {
    signIn: z.object({ email, password: password.min(1, t('auth.validation.passwordMissing')) }),
    signUp: z.object({ email, password: newPassword }),
    resetRequest: z.object({ email }),
    resetConfirmation: z.object({ code, password: newPassword }),
  };
}
