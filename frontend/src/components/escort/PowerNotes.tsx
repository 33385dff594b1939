import type { ReactElement } from 'react';
import type { PowerStatus } from '@/services/battery/batteryStatus';
import { openLowPowerSettings, openOptimizationSettings } from '@/services/battery/powerSettings';
import { Callout } from '../common/Callout';

/** One line for each thing about this phone that changes what the forecast is worth. */
export function PowerNotes({ power }: { power: PowerStatus }): ReactElement {
  return (
    <>
      {power.pct === null && (
        <Callout
          tone="caution"
          icon="battery-unknown"
          text="The battery level is unknown, so there is no forecast. Check it before you set off."
        />
      )}
      {power.pluggedIn && (
        <Callout tone="safe" icon="battery-charging-full" text="Charging now. The walk is counted as unplugged." />
      )}
      {power.lowPowerMode && (
        <Callout
          tone="caution"
          icon="battery-saver"
          text={`Low-power mode is on and can delay your position.${openLowPowerSettings ? '' : ' It is in Settings › Battery.'}`}
          action={openLowPowerSettings && { label: 'Battery Saver', onPress: openLowPowerSettings }}
        />
      )}
      {power.optimized && (
        <Callout
          tone="caution"
          icon="bedtime"
          text="Battery optimization can pause this app while the screen is off."
          action={openOptimizationSettings && { label: 'Exempt this app', onPress: openOptimizationSettings }}
        />
      )}
    </>
  );
}
