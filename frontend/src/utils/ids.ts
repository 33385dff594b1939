import { v4 } from 'uuid';

export function newClientId(): string {
  return v4();
}
