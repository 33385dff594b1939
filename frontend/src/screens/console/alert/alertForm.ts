import { LIFE_UNITS, lifeMs, LONGEST_LIFE_DAYS, type LifeUnit } from '@campus/domain/rules/alertLife';
import { newAlert } from '@campus/domain/schemas/alert';
import * as z from 'zod';

export const UNITS = Object.keys(LIFE_UNITS) as LifeUnit[];

export const alertForm = newAlert
  .pick({ title: true, body: true, severity: true })
  .extend({ amount: z.string(), unit: z.enum(UNITS) })
  .refine(({ amount, unit }) => lifeMs(amount, unit) !== null, {
    path: ['amount'],
    error: `Enter a number, for a time from 1 minute to ${LONGEST_LIFE_DAYS} days.`,
  });
export type AlertForm = z.infer<typeof alertForm>;

export const EMPTY_FORM: AlertForm = { title: '', body: '', severity: 'info', amount: '4', unit: 'hours' };

export function expiryOf({ amount, unit }: AlertForm, now: number): number | null {
  const ms = lifeMs(amount, unit);
  return ms === null ? null : now + ms;
}
