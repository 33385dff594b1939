import { addStretch, NO_DRAIN, type BatteryReading, type DrainRate } from '@campus/domain/rules/batteryDrain';
import { forecastBattery } from '@campus/domain/rules/batteryForecast';
import * as z from 'zod';

/** One walk's battery readings, from its start to the latest. */
export const batteryUseSchema = z.object({
  startPct: z.number().nullable(),
  forecastUsePct: z.number().nullable(),
  latest: z.object({ pct: z.number().nullable(), pluggedIn: z.boolean(), at: z.number() }),
  everPluggedIn: z.boolean(),
  drain: z.object({ dropPct: z.number(), ms: z.number() }),
});
export type BatteryUse = z.infer<typeof batteryUseSchema>;

/** The first reading of a walk of `minutes`, with the forecast that its summary is compared to. */
export function batteryUseAtStart(first: BatteryReading, minutes: number, { pctPerHour }: DrainRate): BatteryUse {
  const forecast = forecastBattery(first.pct, minutes, pctPerHour);
  return {
    startPct: first.pct,
    forecastUsePct: forecast && forecast.nowPct - forecast.arrivalPct,
    latest: first,
    everPluggedIn: first.pluggedIn,
    drain: NO_DRAIN,
  };
}

export function withBatteryReading(use: BatteryUse, latest: BatteryReading): BatteryUse {
  return {
    ...use,
    latest,
    everPluggedIn: use.everPluggedIn || latest.pluggedIn,
    drain: addStretch(use.drain, use.latest, latest),
  };
}
