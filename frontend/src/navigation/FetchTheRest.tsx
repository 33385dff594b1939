import { SECOND } from '@campus/domain/rules/time';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchTheRest } from '@/services/device/lateCode';
import { after } from '@/utils/after';

const LONGEST_WAIT_MS = 3 * SECOND;

/** Lets the first screen's own requests go first, since a weak signal cannot carry both. */
export function FetchTheRest(): null {
  const client = useQueryClient();
  useEffect(() => {
    const startIfIdle = (): void => void (client.isFetching() === 0 && fetchTheRest());
    const stops = [
      client.getQueryCache().subscribe(startIfIdle),
      after(0, startIfIdle),
      after(LONGEST_WAIT_MS, fetchTheRest),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client]);
  return null;
}
