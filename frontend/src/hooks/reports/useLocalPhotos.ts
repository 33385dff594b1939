import { useQueries } from '@tanstack/react-query';
import type { LocalPhoto } from '@/components/photos/LocalPhotoTile';
import { photoFiles } from '@/services/media/photoFiles';
import { UnusablePhoto } from '@/services/media/types';
import { useAccount } from '../account/useAccount';

/** Shrinks these photos now, so that they are ready by the time they are sent. */
export function useLocalPhotos(names: string[]): LocalPhoto[] {
  const { id } = useAccount().user;
  const previews = useQueries({
    queries: names.map((name) => ({
      queryKey: ['localPhoto', name],
      queryFn: async () => (await photoFiles(id).prepare(name)).uri,
      staleTime: 'static' as const,
      gcTime: 0,
      meta: { persist: false },
    })),
  });
  return names.map((name, index) => {
    const { data, error } = previews[index] ?? {};
    return { name, uri: data, problem: error?.message, unusable: error instanceof UnusablePhoto };
  });
}
