import { useLiveAlerts } from '@/hooks/alerts/useAlerts';

export function AlertsRuntime(): null {
  useLiveAlerts();
  return null;
}
