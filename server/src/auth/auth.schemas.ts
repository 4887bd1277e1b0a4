import { z } from 'zod';
import { userSchema } from '../users/user.schemas.js';

export const RESET_CODE_LENGTH = 6;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }))
  .describe('Case and surrounding spaces are ignored.');
const newPasswordSchema = z.string().min(8).max(200);
const tokenSchema = z.string().min(1).max(4096);

export const signUpSchema = z
  .object({ email: emailSchema, password: newPasswordSchema })
  .meta({ id: 'SignUpRequest' });

export const loginSchema = z
  .object({ email: emailSchema, password: z.string().min(1).max(200) })
  .meta({ id: 'LoginRequest' });

export const refreshTokenRequestSchema = z
  .object({ refreshToken: tokenSchema })
  .meta({ id: 'RefreshTokenRequest' });

export const logoutSchema = refreshTokenRequestSchema
  .partial()
  .meta({ id: 'LogoutRequest' })
  .optional();

export const appleSignInSchema = z
  .object({
    identityToken: tokenSchema.describe('Its `nonce` claim must come from POST /auth/apple/nonce.'),
    authorizationCode: tokenSchema
      .nullish()
      .describe("Needed to revoke Apple's token when the account is deleted."),
  })
  .meta({ id: 'AppleSignInRequest' });

export const appleNonceSchema = z.object({ nonce: z.string() }).meta({ id: 'AppleNonce' });

export const passwordResetRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'PasswordResetRequest' });

export const passwordResetConfirmationSchema = z
  .object({
    email: emailSchema,
    code: z.string().trim().length(RESET_CODE_LENGTH),
    password: newPasswordSchema,
  })
  .meta({ id: 'PasswordResetConfirmation' });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export const appleSessionSchema = sessionSchema
  .extend({ isNewUser: z.boolean() })
  .meta({ id: 'AppleSession' });

export type Credentials = z.infer<typeof loginSchema>;
export type RefreshTokenRequest = z.infer<typeof refreshTokenRequestSchema>;
export type LogoutRequest = z.infer<typeof logoutSchema>;
export type AppleSignInRequest = z.infer<typeof appleSignInSchema>;
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;
export type PasswordResetConfirmation = z.infer<typeof passwordResetConfirmationSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type AppleSession = z.infer<typeof appleSessionSchema>;
