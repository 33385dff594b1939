import type { Whereabouts } from '@campus/domain/rules/checkInMessage';
import { useEffect, useState } from 'react';
import { lastPosition, rememberPosition } from '@/services/checkin/lastPosition';
import type { Fix } from '@/services/location/position';
import { inBackground } from '@/utils/inBackground';
import { useAccount } from '../account/useAccount';
import { usePosition } from '../device/usePosition';

type Located = Omit<ReturnType<typeof usePosition>, 'fix'> & { position: (Fix & Whereabouts) | null };

/** The live position, else the last known one. */
export function useCheckInPosition(): Located {
  const userId = useAccount().user.id;
  const { fix, access, ask } = usePosition();
  const [last, setLast] = useState<Fix | null>(null);

  useEffect(() => {
    inBackground(fix ? rememberPosition(userId, fix) : lastPosition(userId).then(setLast));
  }, [userId, fix]);

  const known = fix ?? last;
  return { access, ask, position: known && { ...known, live: fix !== null } };
}
