import type { ReplyOf } from '@campus/domain/contract/route';
import type { Routes } from '@campus/domain/contract/routes';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api/api';

export function useServerConfig(): ReplyOf<Routes['getConfig']> | undefined {
  return useQuery({ queryKey: ['config'], queryFn: () => api('getConfig'), meta: { settled: true } }).data;
}
