import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readHistory, trimHistory, type CheckIn } from '@/services/checkin/history';
import { sendCheckIn, type CheckInRequest, type CheckInResult } from '@/services/checkin/sendCheckIn';
import { useAccount } from '../account/useAccount';

const HISTORY_KEY = ['checkIns'];

export function useCheckInHistory(): UseQueryResult<CheckIn[]> {
  const userId = useAccount().user.id;
  return useQuery({ queryKey: HISTORY_KEY, queryFn: () => readHistory(userId), meta: { persist: false } });
}

function useHistoryMutation<Result, Input = void>(
  change: (userId: string, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const client = useQueryClient();
  const userId = useAccount().user.id;
  return useMutation({
    mutationFn: (input: Input) => change(userId, input),
    onSettled: () => client.invalidateQueries({ queryKey: HISTORY_KEY }),
  });
}

export function useSendCheckIn(
  mapImage: () => Promise<string | null>,
): UseMutationResult<CheckInResult, Error, Omit<CheckInRequest, 'image'>> {
  const client = useQueryClient();
  const refreshHistory = (): void => void client.invalidateQueries({ queryKey: HISTORY_KEY });
  return useHistoryMutation(async (userId, request: Omit<CheckInRequest, 'image'>): Promise<CheckInResult> => {
    const result = await sendCheckIn(userId, { ...request, image: request.position && (await mapImage()) });
    const again = result.sendWithoutPicture;
    return { ...result, sendWithoutPicture: again && (() => again().finally(refreshHistory)) };
  });
}

export function useClearCheckIns(): UseMutationResult<void, Error, void> {
  return useHistoryMutation((userId) => trimHistory(userId, 0));
}
