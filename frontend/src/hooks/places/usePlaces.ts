import { allPages } from '@campus/domain/contract/pages';
import { LIMITS } from '@campus/domain/rules/limits';
import { type ImportResult, type newPlace, type Place, placeSchema } from '@campus/domain/schemas/place';
import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';
import * as z from 'zod';
import { api } from '@/services/api/api';
import { ORGS_KEY } from '@/services/api/keys';
import type { PickedDocument } from '@/services/files/pickDocument';
import { cacheStore } from '@/services/storage/cacheStore';
import { inBackground } from '@/utils/inBackground';
import { useAccount } from '../account/useAccount';
import { useOrg } from '../organizations/useOrgs';

const copySchema = z.object({ version: z.number(), places: z.array(placeSchema) });
type Copy = z.infer<typeof copySchema>;

const IMPORT_TOO_LARGE = `This file is over ${LIMITS.importBytes / 1024 / 1024} MB. Split it, or simplify its outlines.`;
const NO_PLACES: Place[] = [];
/** Outlines run to megabytes, so they have a file of their own and stay out of the cache that is saved at each change. */
const UNSAVED = { staleTime: Infinity, structuralSharing: false, meta: { persist: false } } as const;

async function readCopy(key: string): Promise<Copy | null> {
  try {
    return copySchema.parse(JSON.parse((await cacheStore.get(key)) ?? ''));
  } catch {
    return null; // Missing or damaged: it is downloaded again.
  }
}

interface PlacesState {
  places: Place[];
  /** There is no copy yet, and one is on its way. */
  loading: boolean;
  /** Why the copy is missing or out of date. */
  error: Error | null;
  retry: () => void;
}

/** The current organization's places: this device's copy, downloaded again only when their version changes. */
export function usePlaces(): PlacesState {
  const client = useQueryClient();
  const { id, placesVersion: version } = useOrg();
  const userId = useAccount().user.id;
  const storeKey = `places/${userId}/${id}`;

  const copy = useQuery({
    ...UNSAVED,
    queryKey: [storeKey],
    staleTime: 'static',
    // A download that ended meanwhile is newer than the file.
    queryFn: () => readCopy(storeKey).then((saved) => client.getQueryData<Copy>([storeKey]) ?? saved),
  });
  const download = useQuery({
    ...UNSAVED,
    queryKey: [storeKey, version],
    enabled: copy.isSuccess && copy.data?.version !== version,
    queryFn: async ({ signal }) => {
      const places = await allPages((query) => api('listPlaces', { params: { id }, query, signal, asUser: userId }));
      if (signal.aborted) return null;
      client.setQueryData<Copy>([storeKey], { version, places });
      inBackground(cacheStore.set(storeKey, JSON.stringify({ version, places })));
      return null;
    },
  });

  return {
    places: copy.data?.places ?? NO_PLACES,
    loading: !copy.data && !download.isError,
    error: download.error,
    retry: () => void download.refetch(),
  };
}

/** Each change raises the organization's `placesVersion`, and reading that brings the new places. */
function usePlacesMutation<Input, Result>(
  mutationFn: (input: Input, orgId: string) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  const { id } = useOrg();
  return useMutation({
    mutationFn: (input: Input) => mutationFn(input, id),
    onSuccess: () => client.invalidateQueries({ queryKey: ORGS_KEY }),
  });
}

export type PlaceFields = z.infer<typeof newPlace>;

export function useSavePlace(placeId: string | undefined): UseMutationResult<Place, Error, PlaceFields> {
  return usePlacesMutation((body: PlaceFields, id) =>
    placeId ? api('updatePlace', { params: { id: placeId }, body }) : api('createPlace', { params: { id }, body }),
  );
}

export function useRemovePlace(): UseMutationResult<undefined, Error, string> {
  return usePlacesMutation((id: string) => api('deletePlace', { params: { id } }));
}

interface ImportRequest {
  document: PickedDocument;
  dryRun: boolean;
}

export function useImportPlaces(): UseMutationResult<ImportResult, Error, ImportRequest> {
  return usePlacesMutation(async ({ document, dryRun }: ImportRequest, id) => {
    // Said here, because a server that refuses in the middle of an upload can look like a lost connection.
    if ((document.bytes ?? 0) > LIMITS.importBytes) throw new Error(IMPORT_TOO_LARGE);
    return api('importPlaces', { params: { id }, query: { dryRun: String(dryRun) }, file: document.part });
  });
}
