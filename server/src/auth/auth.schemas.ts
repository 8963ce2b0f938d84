import { z } from 'zod';
import { CODE_LENGTH } from '../email-codes/email-codes.rules.js';
import { emailSchema } from '../validation/common.schemas.js';

/** A pasted code may contain spaces, dashes and invisible formatting characters. */
const codeSchema = z
  .string()
  .max(64)
  .overwrite((code) => code.replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`)));

export const refreshTokenRequestSchema = z
  .object({ refreshToken: z.string().min(1).max(256) })
  .meta({ id: 'RefreshTokenRequest' });

export const emailCodeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'EmailCodeRequest' });

export const emailVerifyRequestSchema = z
  .object({ email: emailSchema, code: codeSchema })
  .meta({ id: 'EmailVerifyRequest' });

export const accessTokenSchema = z.object({ accessToken: z.string() }).meta({ id: 'AccessToken' });

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Tokens' });

export type RefreshTokenRequest = z.infer<typeof refreshTokenRequestSchema>;
export type EmailCodeRequest = z.infer<typeof emailCodeRequestSchema>;
export type EmailVerifyRequest = z.infer<typeof emailVerifyRequestSchema>;
export type AccessToken = z.infer<typeof accessTokenSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
