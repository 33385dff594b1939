import { PRIVACY_PATH } from '@campus/domain/contract/route';

/** In a tab of its own, so that this one keeps what is typed and goes on sending. */
export function openPrivacyPage(): Promise<void> {
  window.open(PRIVACY_PATH, '_blank', 'noopener');
  return Promise.resolve();
}
