import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { contactRecords, type Contact } from '@/services/checkin/contacts';
import { useAccount } from '../account/useAccount';

const CONTACTS_KEY = ['contacts'];

export function useContacts(): UseQueryResult<Contact[]> {
  const records = contactRecords(useAccount().user.id);
  return useQuery({
    queryKey: CONTACTS_KEY,
    queryFn: async () => (await records.all()).sort((a, b) => a.name.localeCompare(b.name)),
    meta: { persist: false },
  });
}

export function useChangeContact(): UseMutationResult<void, Error, { save: Contact } | { remove: string }> {
  const client = useQueryClient();
  const records = contactRecords(useAccount().user.id);
  return useMutation({
    mutationFn: (change) =>
      'save' in change ? records.set(change.save.id, change.save) : records.remove(change.remove),
    onSuccess: () => client.invalidateQueries({ queryKey: CONTACTS_KEY }),
  });
}
