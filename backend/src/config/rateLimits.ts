export interface RateLimit {
  points: number;
  seconds: number;
  /** Guards a secret, so all servers count together. The others only shed load, and each process counts alone. */
  shared?: true;
}

/** Per account unless named otherwise. A whole campus may share one IP address. Help has no limit. */
export const RATE_LIMITS = {
  codesPerAddress: { points: 10, seconds: 600, shared: true },
  codeGuessesPerAddress: { points: 20, seconds: 3600, shared: true },
  signInsPerIp: { points: 60_000, seconds: 600 },
  joinGuesses: { points: 20, seconds: 600, shared: true },
  passkeys: { points: 20, seconds: 60 },
  organizations: { points: 5, seconds: 60 },
  reports: { points: 60, seconds: 60 },
  uploads: { points: 60, seconds: 60 },
  messages: { points: 120, seconds: 60 },
  imports: { points: 20, seconds: 60 },
  alerts: { points: 30, seconds: 60 },
  escorts: { points: 30, seconds: 60 },
  pointBatches: { points: 600, seconds: 60 },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;
