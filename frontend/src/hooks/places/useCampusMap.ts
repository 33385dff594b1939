import { useMemo } from 'react';
import type { Campus } from '@/components/map/types';
import { usePlaces } from './usePlaces';
import { useServerConfig } from '../server/useServerConfig';

/** What a map of the current organization draws. It has no places until this device's copy has been read. */
export function useCampusMap(): Campus {
  const { places } = usePlaces();
  const { mapTileUrl: tileUrl = null, mapTileCredit: tileCredit } = useServerConfig() ?? {};
  return useMemo(() => ({ places, tileUrl, tileCredit }), [places, tileUrl, tileCredit]);
}
