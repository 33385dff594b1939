import { useLiveAlerts } from '@/hooks/useAlerts';

export function AlertsRuntime(): null {
  useLiveAlerts();
  return null;
}
