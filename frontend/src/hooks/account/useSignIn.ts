import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/services/api/api';
import { saveSession } from '@/services/session/credentials';

export function useRequestCode(): UseMutationResult<void, Error, { email: string }> {
  return useMutation({ mutationFn: (body) => api('requestCode', { body }) });
}

export function useVerifyCode(): UseMutationResult<void, Error, { email: string; code: string }> {
  return useMutation({ mutationFn: async (body) => saveSession(await api('verifyCode', { body })) });
}
