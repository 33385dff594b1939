import { createHash, randomBytes, randomInt, randomUUID } from 'node:crypto';

export function newId(): string {
  return randomUUID().replaceAll('-', '');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function randomText(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}

export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
