import { MINUTE } from '@campus/domain/rules/time';
import type { Escort, newEscort } from '@campus/domain/schemas/escort';
import type * as z from 'zod';
import { inBackground } from '@/utils/inBackground';
import { Refused } from '../api/failures';
import type { DeliverPoints } from './pointDelivery';
import type { Presses } from './presses';
import type { ServerReplies } from './serverReplies';
import type { TrackerSwitch } from './trackerSwitch';
import type { TrackingAccess } from './trackingAccess';
import type { EscortSetup } from './types';
import type { WalkStorage } from './walkStorage';

const CLAIM_START_WITHIN_MS = 5 * MINUTE;

/** The ways in which this device comes to follow an escort. */
export interface StartAndResume {
  /** Asks for permission to track, and creates nothing unless the answer is `granted`. */
  start: (orgId: string, plan: z.input<typeof newEscort>) => Promise<TrackingAccess>;
  /** Tracks an escort that another device began, or whose permission was taken away. */
  trackFromHere: () => Promise<TrackingAccess>;
  /** Resumes from the disk, sends what waits, and then takes the server's word on what is running. */
  resume: () => Promise<Escort | null>;
}

interface Parts {
  walks: WalkStorage;
  tracking: TrackerSwitch;
  replies: ServerReplies;
  presses: Presses;
  deliverPoints: DeliverPoints;
}

export function createStartAndResume(setup: EscortSetup, parts: Parts): StartAndResume {
  const { api, askForTracking, now, userId: asUser } = setup;
  const { walks, tracking, replies, presses, deliverPoints } = parts;
  /** When a start was sent whose reply has not come. If that escort turns up by another way, it is ours to track. */
  let unansweredAt: number | undefined;

  return {
    start: async (orgId, body) => {
      const access = await askForTracking();
      if (access !== 'granted') return access;
      unansweredAt = now();
      try {
        await replies.follow(await api('startEscort', { params: { id: orgId }, body, asUser }), true);
        unansweredAt = undefined;
        return access;
      } catch (error) {
        if (error instanceof Refused) unansweredAt = undefined;
        throw error;
      }
    },

    trackFromHere: async () => {
      const access = await askForTracking();
      const walk = await walks.read();
      if (walk && access === 'granted') await replies.follow(walk.escort, true);
      return access;
    },

    resume: async () => {
      await tracking.sync();
      await presses.deliver();

      const id = (await walks.read())?.escort.id;
      if (id) {
        inBackground(deliverPoints(id));
        try {
          await replies.apply(await api('getEscort', { params: { id }, asUser }));
        } catch (error) {
          if (!(await replies.dropIfGone(id, error))) throw error;
        }
      }
      if (!(await walks.read())) {
        const [running] = (await api('listMyEscorts', { asUser })).items;
        if (running) {
          const startedHere = unansweredAt !== undefined && now() - unansweredAt < CLAIM_START_WITHIN_MS;
          unansweredAt = undefined;
          await replies.follow(running, startedHere);
        }
      }
      return (await walks.read())?.escort ?? null;
    },
  };
}
