import { MINUTE } from '@campus/domain/rules/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { downloadPhoto, type PhotoSize } from '@/services/reports/downloadPhoto';

export function usePhotoSource(fileRef: string, size: PhotoSize): UseQueryResult<string> {
  return useQuery({
    queryKey: ['photo', fileRef, size],
    queryFn: () => downloadPhoto(fileRef, size),
    // A photo never changes, so a reconnect fetches only those that failed.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 2 * MINUTE,
    meta: { persist: false },
  });
}
