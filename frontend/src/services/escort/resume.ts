import type { Escort } from '@campus/domain/schemas/escort';
import { inBackground } from '@/utils/inBackground';
import type { EscortStart } from './escortStart';
import type { DeliverPoints } from './pointDelivery';
import type { Presses } from './presses';
import type { ServerReplies } from './serverReplies';
import type { TrackerSwitch } from './trackerSwitch';
import type { TrackingAccess } from './trackingAccess';
import type { EscortSetup } from './types';
import type { WalkStorage } from './walkStorage';

/** The ways in which this device takes up an escort that is already running. */
export interface Resume {
  /** Tracks an escort that another device began, or whose tracking has failed. */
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
  findRunning: EscortStart['findRunning'];
}

export function createResume({ api, askForTracking, userId: asUser }: EscortSetup, parts: Parts): Resume {
  const { walks, tracking, replies, presses, deliverPoints, findRunning } = parts;

  return {
    trackFromHere: async () => {
      const access = await askForTracking();
      const walk = await walks.read();
      if (walk && access === 'granted') {
        await tracking.restart();
        await replies.follow(walk.escort, true);
      }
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
      if (!(await walks.read())) await findRunning();
      return (await walks.read())?.escort ?? null;
    },
  };
}
