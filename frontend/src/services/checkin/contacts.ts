import type { CheckInChannel } from '@campus/domain/rules/checkInMessage';
import { LIMITS } from '@campus/domain/rules/limits';
import { emailSchema, phoneSchema, requiredText } from '@campus/domain/schemas/common';
import * as z from 'zod';
import { keyValue } from '../storage/keyValue';
import { accountRecords, type Records } from '../storage/records';

const contactSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().optional(),
  email: z.string().optional(),
});
export type Contact = z.infer<typeof contactSchema>;

function orBlank(schema: z.ZodString): z.ZodType<string | undefined, string> {
  return (
    z
      .string()
      // An address book wraps what is copied from it in invisible direction marks, and uses special spaces and dashes.
      .transform(
        (text) =>
          text
            .replace(/\p{Cf}/gu, '')
            .replace(/\p{Pd}/gu, '-')
            .replace(/\s/g, ' ')
            .trim() || undefined,
      )
      .pipe(schema.optional())
  );
}

export const contactForm = z
  .object({
    name: requiredText('The name', LIMITS.displayName),
    phone: orBlank(phoneSchema),
    email: orBlank(emailSchema),
  })
  .refine(({ phone, email }) => phone ?? email, {
    path: ['phone'],
    error: 'Enter a phone number or an email address.',
  });

export function contactRecords(userId: string): Records<Contact> {
  return accountRecords(keyValue, userId, 'contacts', contactSchema);
}

/** Those of these contacts' addresses that a channel can use. */
export function addressesFor(channel: CheckInChannel, contacts: readonly Contact[]): string[] {
  const addresses = contacts.flatMap(({ phone, email }) => {
    if (channel === 'sms' && phone) return [phone.replace(/[^\d+]/g, '')];
    return channel === 'email' && email ? [email] : [];
  });
  return [...new Set(addresses)];
}
