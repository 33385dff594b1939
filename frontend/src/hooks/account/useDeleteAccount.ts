import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/services/api/api';
import { dropSession } from '@/services/session/credentials';
import { eraseDeviceData } from '@/services/session/endSession';
import { useAccount } from './useAccount';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const userId = useAccount().user.id;
  return useMutation({
    mutationFn: async () => {
      await api('deleteMe');
      // The closed socket may have ended the session before this reply came, so the erasing goes by id.
      await dropSession();
      await eraseDeviceData(userId);
    },
  });
}
