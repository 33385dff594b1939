import { resolve } from 'node:path';
import * as z from 'zod';

/** A reason not to start, stated in one line for the operator. */
export class StartupError extends Error {}

const url = (protocol: RegExp, example: string): z.ZodURL => z.url({ protocol, error: `must look like ${example}` });
const whole = (min: number, max: number): z.ZodType<number> => {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
};
const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const ipRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);
const APP_ID = 'org.campussafety.app';

const environment = z.object({
  PORT: whole(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('./data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  PUBLIC_URL: url(/^https?$/, 'https://safety.example.edu')
    .transform((address) => new URL(address))
    .refine(({ href, origin }) => href === `${origin}/`, 'must have no path, like https://safety.example.edu')
    .transform(({ origin }) => origin)
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.edu').optional(),
  MAIL_FROM: z
    .string()
    .regex(/^[^\r\n]+@[^\r\n]+$/, 'must look like Campus Safety <safety@example.edu>')
    .optional(),
  MAP_TILE_URL: z
    .string()
    .regex(
      /^https?:\/\/(\{s\}\.)?[\w.-]+(:\d+)?\/(?=.*\{z\})(?=.*\{x\}).*\{-?y\}/,
      'must look like https://tiles.example.edu/{z}/{x}/{y}.png',
    )
    .optional(),
  MAP_TILE_CREDIT: z.string().optional(),
  PRIVACY_URL: url(/^https?$/, 'https://www.example.edu/privacy')
    .transform((address) => new URL(address).href)
    .optional(),
  TRUST_PROXY: z
    .union([z.stringbool(), list.pipe(z.array(ipRange))], 'must be on, off, or the addresses of your proxies')
    .default(false),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
  TRAIL_RETENTION_DAYS: whole(1, 3650).default(30),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be ten capital letters and digits')
    .optional(),
  APPLE_BUNDLE_ID: z.string().default(APP_ID),
  ANDROID_PACKAGE: z.string().default(APP_ID),
  ANDROID_CERT_FINGERPRINTS: list
    .pipe(
      z.array(
        z
          .string()
          .toUpperCase()
          .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be SHA-256 fingerprints like AB:CD:…, separated by commas'),
      ),
    )
    .default([]),
});

export type Settings = z.output<typeof environment>;
export const SETTING_NAMES = Object.keys(environment.shape);

/** An empty variable counts as unset. Messages never repeat a value, which may hold a password. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const result = environment.safeParse(
    Object.fromEntries(SETTING_NAMES.map((name) => [name, env[name]?.trim() || undefined])),
  );
  if (result.success) return result.data;
  throw new StartupError(result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join(' '));
}
