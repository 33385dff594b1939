import { deleteAccount } from '../services/account/accountDeletion';
import { getNews } from '../services/account/news';
import * as passkeys from '../services/account/passkeys';
import * as profile from '../services/account/profile';
import * as sessions from '../services/account/sessions';
import * as codes from '../services/account/signInCodes';
import type { Handlers } from './handler';

export const accountHandlers = {
  getConfig: ({ settings, mailer }) => ({
    mapTileUrl: settings.MAP_TILE_URL ?? null,
    mapTileCredit: settings.MAP_TILE_CREDIT ?? null,
    mailEnabled: mailer !== undefined,
  }),
  requestCode: (context, { body, ip }) => codes.requestCode(context, body.email, ip),
  verifyCode: (context, { body }) => codes.verifyCode(context, body.email, body.code),
  signOut: (context, { caller }) => sessions.signOut(context, caller),
  getMe: (_context, { caller }) => sessions.userView(caller),
  getNews: (context, { caller }) => getNews(context, caller),
  updateMe: (context, { caller, body }) => profile.updateProfile(context, caller, body),
  setPushToken: (context, { caller, body }) => profile.setPushToken(context, caller, body.pushToken),
  deleteMe: (context, { caller }) => deleteAccount(context, caller),

  beginPasskeyRegistration: (context, { caller }) => passkeys.beginRegistration(context, caller),
  finishPasskeyRegistration: (context, { caller, body }) => passkeys.finishRegistration(context, caller, body),
  beginPasskeySignIn: (context, { ip }) => passkeys.beginSignIn(context, ip),
  finishPasskeySignIn: (context, { body }) => passkeys.finishSignIn(context, body),
  listPasskeys: (context, { caller, query }) => passkeys.listPasskeys(context, caller, query),
  deletePasskey: (context, { caller, params }) => passkeys.deletePasskey(context, caller, params.id),
} satisfies Partial<Handlers>;
