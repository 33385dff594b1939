import { restoreSession } from '../session/credentials';
import { closeEscortClient, escortClientOf } from './deviceEscortClient';
import { tracker } from './tracker';

// This may run in a fresh process with no screen, so everything comes from storage.
tracker.onFixes(async (fixes) => {
  const session = await restoreSession();
  await (session ? escortClientOf(session.user.id).takeFixes(fixes) : closeEscortClient());
});
