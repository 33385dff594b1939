import type { EventName, EventPayloads } from '@campus/domain/contract/events';
import type { Destination } from '@campus/domain/rules/access';
import type { FastifyBaseLogger } from 'fastify';
import type { Settings } from '../config/settings';
import type { Db, UserRow } from '../database/tables';
import type { Clock } from '../gateways/clock';
import type { Mailer } from '../gateways/mailer';
import type { PhotoFiles } from '../gateways/photoFiles';
import type { Throttle } from '../gateways/throttle';

export const rooms = {
  user: (userId: string): string => `user:${userId}`,
  org: (orgId: string): string => `org:${orgId}`,
  desk: (orgId: string, desk: Destination): string => `desk:${orgId}:${desk}`,
};

/** Called only after a commit. */
export interface Realtime {
  emit<Name extends EventName>(to: string | string[], name: Name, payload: EventPayloads[Name]): void;
  /** Makes a user's open sockets match the database, then tells them which membership changed, if one did. */
  refreshAccess(userId: string, changedOrgId?: string): Promise<void>;
}

/** All that a service needs from outside. */
export interface Context {
  db: Db;
  settings: Settings;
  clock: Clock;
  photoFiles: PhotoFiles;
  /** Absent without `SMTP_URL`. */
  mailer: Mailer | undefined;
  throttle: Throttle;
  realtime: Realtime;
  log: FastifyBaseLogger;
  /** Writes a line to the operator's terminal. */
  print(line: string): void;
  publicUrl(): string;
}

export interface Caller extends UserRow {
  sessionId: string;
}

/** Reads a request's one file, so that nothing is buffered for a caller who will be refused. */
export type ReadUpload = (maxBytes: number) => Promise<Buffer>;
