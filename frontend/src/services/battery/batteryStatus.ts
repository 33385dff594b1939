import { batteryPercent } from '@campus/domain/rules/battery';
import type { BatteryReading } from '@campus/domain/rules/batteryDrain';
import * as Battery from 'expo-battery';
import { BatteryState } from 'expo-battery';

const PLUGGED_IN = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];

export interface PowerStatus extends BatteryReading {
  lowPowerMode: boolean;
  /** Android may put this app to sleep. */
  optimized: boolean;
}

/** Never rejects: a battery that cannot be read must not cost a position. */
export async function readBattery(): Promise<BatteryReading> {
  const [level, state] = await Promise.all([
    Battery.getBatteryLevelAsync().catch(() => -1),
    Battery.getBatteryStateAsync().catch(() => BatteryState.UNKNOWN),
  ]);
  return { pct: batteryPercent(level), pluggedIn: PLUGGED_IN.includes(state), at: Date.now() };
}

export async function readPowerStatus(): Promise<PowerStatus> {
  const [reading, lowPowerMode, optimized] = await Promise.all([
    readBattery(),
    Battery.isLowPowerModeEnabledAsync().catch(() => false),
    Battery.isBatteryOptimizationEnabledAsync().catch(() => false),
  ]);
  return { ...reading, lowPowerMode, optimized };
}
