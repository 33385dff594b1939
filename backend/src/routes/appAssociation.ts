import { PRIVACY_PATH } from '@campus/domain/contract/route';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../config/settings';

/** The files by which iOS and Android let the operator's own app open this site's links and use its passkeys. */
export function registerAppAssociation(app: FastifyInstance, settings: Settings): void {
  const { APPLE_TEAM_ID, APPLE_BUNDLE_ID, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = settings;
  if (APPLE_TEAM_ID) {
    const apps = [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`];
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: apps, components: [{ '/': PRIVACY_PATH, exclude: true }, { '/': '*' }] }] },
      webcredentials: { apps },
    }));
  }
  if (ANDROID_CERT_FINGERPRINTS.length > 0) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
}
