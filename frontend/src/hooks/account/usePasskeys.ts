import { allPages } from '@campus/domain/contract/pages';
import type { Passkey } from '@campus/domain/schemas/account';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/api/api';
import { registerPasskey, signInWithPasskey } from '@/services/passkeys/passkeys';
import { saveSession } from '@/services/session/credentials';

const queryKey = ['passkeys'];

export function usePasskeys(): UseQueryResult<Passkey[]> {
  return useQuery({ queryKey, queryFn: () => allPages((query) => api('listPasskeys', { query })) });
}

export function useAddPasskey(): UseMutationResult<Passkey, Error, void> {
  const client = useQueryClient();
  return useMutation({ mutationFn: registerPasskey, onSuccess: () => client.invalidateQueries({ queryKey }) });
}

export function useRemovePasskey(): UseMutationResult<undefined, Error, string> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id) => api('deletePasskey', { params: { id } }),
    onSuccess: () => client.invalidateQueries({ queryKey }),
  });
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: async () => saveSession(await signInWithPasskey()) });
}
