import * as z from 'zod';
import { LIMITS } from '../rules/limits';
import { emailSchema, idSchema, instant, PHONE_HINT, phoneSchema, requiredText, typedText } from './common';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  /** False while `displayName` is only the start of the email address. */
  named: z.boolean(),
  // The next three are absent from a session that 0.1.0 stored.
  /** The user is mailed a link when staff answer and they do not look. */
  mailReplies: z.boolean().optional(),
  phone: z.string().nullish(),
  /** What responders should know, such as "deaf" or an allergy. */
  responderNote: z.string().nullish(),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const codeRequest = z.object({ email: emailSchema });

export const verifyRequest = z.object({
  email: emailSchema,
  code: z
    .string('Enter the six-digit code.')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the six-digit code.'),
});

export const profileRequest = z.object({ displayName: requiredText('Your name', LIMITS.displayName) });

/** Security staff see these on named reports and on alarms. Null or an empty text removes one. */
export const callerDetails = z.object({
  phone: z.union([z.literal(''), phoneSchema], PHONE_HINT).nullable(),
  responderNote: typedText('The note', LIMITS.responderNote).trim().nullable(),
});

export const profileChange = profileRequest
  .extend({ mailReplies: z.boolean(), ...callerDetails.shape })
  .partial()
  .refine((change) => Object.keys(change).length > 0, { path: ['displayName'], error: 'Your name is required.' });

export const pushTokenRequest = z.object({ pushToken: requiredText('The push token', 256) });

export const passkeySchema = z.object({ id: idSchema, createdAt: instant, lastUsedAt: instant.nullable() });
export type Passkey = z.infer<typeof passkeySchema>;

/** WebAuthn's own JSON forms pass through whole: the libraries at each end define and check them. */
const webAuthnJson = z.record(z.string(), z.unknown());
export const passkeyChallengeSchema = z.object({ challengeId: idSchema, options: webAuthnJson });
export const passkeyAnswer = z.object({ challengeId: idSchema, credential: webAuthnJson });

export const serverConfigSchema = z.object({
  mapTileUrl: z.string().nullable(),
  mapTileCredit: z.string().nullable(),
  mailEnabled: z.boolean(),
});
