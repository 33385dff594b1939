import { batteryBand, LOW_BATTERY_BELOW_PCT } from '@campus/domain/rules/battery';
import { isApproximate } from '@campus/domain/rules/geo';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Callout } from '@/components/common/Callout';
import { AccessProblem } from '@/components/escort/AccessProblem';
import { ApproximateLocation } from '@/components/escort/ApproximateLocation';
import { usePowerStatus } from '@/hooks/device/useBattery';
import { useLocationApproximate, useTrackFromHere, useTracking, useTrackingAccess } from '@/hooks/escorts/useEscort';
import { keepScreenAwake, screenMayLock } from '@/services/escort/screenAwake';
import { isDelivering } from '@/services/escort/trackerSwitch';
import { isAlarmed, isTrackedHere, type Walk } from '@/services/escort/walk';
import { formatSpan } from '@/utils/format';

const NOT_SHARED = 'Your position is not being shared.';

interface Props {
  walk: Walk;
  now: number;
}

/** The one thing that most limits what security can see, if there is any. */
function WorstProblem({ walk, now }: Props): ReactElement | null {
  const access = useTrackingAccess();
  const approximate = useLocationApproximate();
  const tracking = useTracking();
  const battery = batteryBand(usePowerStatus()?.pct);
  const mayLock = useStore(screenMayLock);
  const track = useTrackFromHere();
  const { cadence, escort } = walk;
  const caution = { tone: 'caution', icon: 'location-searching' } as const;

  if (!isTrackedHere(walk) && !track.isSuccess)
    return (
      <Callout
        {...caution}
        text="This escort began on another device, so this one is not sharing its position. Doing so can sharply reduce battery life."
        action={{ label: 'Share from here', onPress: () => track.mutate() }}
      />
    );
  if (access && access !== 'granted') return <AccessProblem access={access} lead={NOT_SHARED} />;
  if (tracking.registered === false)
    return (
      <Callout
        tone="danger"
        icon="location-off"
        text={NOT_SHARED}
        action={{ label: 'Try again', onPress: () => track.mutate() }}
      />
    );
  if (mayLock)
    return (
      <Callout
        tone="caution"
        icon="screen-lock-portrait"
        text="The screen may lock. Keep it on, or security will lose you."
        action={{ label: 'Keep it on', onPress: () => keepScreenAwake(true) }}
      />
    );
  if (walk.pointsFailed)
    return (
      <Callout
        {...caution}
        icon="cloud-off"
        text="Your position is not reaching security. It is saved, and goes when the signal is back."
      />
    );
  if (approximate) return <ApproximateLocation />;
  if (!isDelivering(tracking, now)) {
    const text =
      tracking.lastFixAt === undefined
        ? `Waiting for your ${cadence.last || escort.lastPoint ? 'next' : 'first'} position.`
        : `This phone has found no position for ${formatSpan(now - tracking.lastFixAt)}.`;
    return <Callout {...caution} text={text} />;
  }
  if (battery === 'low' && !isAlarmed(walk))
    return (
      <Callout
        tone="caution"
        icon="battery-2-bar"
        text={`Below ${LOW_BATTERY_BELOW_PCT}%, updates slow to one a minute. Help still goes at once.`}
      />
    );
  if (isApproximate(escort.lastPoint?.accuracyM))
    return <Callout {...caution} text="Your location is approximate. Security sees only the area that you are in." />;
  return null;
}

/** A dying battery is said whatever else is wrong. */
export function WalkProblem({ walk, now }: Props): ReactElement | null {
  const dying = batteryBand(usePowerStatus()?.pct) === 'critical';
  if (walk.safeAt !== null) return null;
  return (
    <>
      {dying && <Callout tone="danger" icon="battery-alert" text="Your phone may die soon." />}
      <WorstProblem walk={walk} now={now} />
    </>
  );
}
