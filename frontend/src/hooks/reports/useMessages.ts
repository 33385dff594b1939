import type { Message } from '@campus/domain/schemas/report';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { messagesQuery } from '@/services/reports/replies';

export function useMessages(id: string): UseQueryResult<Message[]> {
  return useQuery(messagesQuery(id));
}
