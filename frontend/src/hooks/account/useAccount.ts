import type { profileChange, User } from '@campus/domain/schemas/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type * as z from 'zod';
import { api } from '@/services/api/api';
import { currentSession, saveSession } from '@/services/session/credentials';
import type { Account } from '@/store/sessionStore';

export const AccountContext = createContext<Account | null>(null);

/** For screens behind sign-in. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('This screen needs a signed-in user.');
  return account;
}

export function useChangeProfile(): UseMutationResult<User, Error, z.input<typeof profileChange>> {
  return useMutation({
    mutationFn: (body) => api('updateMe', { body }),
    onSuccess: async (user) => {
      const session = currentSession.getState();
      if (session?.user.id === user.id) await saveSession({ ...session, user });
    },
  });
}
