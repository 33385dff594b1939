const IOS_GRACE_MS = 30_000;

/**
 * react-native-background-actions. `phone.service` is Android's foreground service, or iOS's background time.
 * As in its source, `start` resolves before Android has agreed, and the task begins only if it does.
 */
export function backgroundActionsModule(phone, onRunning) {
  return {
    default: {
      on: (_, listener) => (phone.onExpiration = listener),
      async start(task, options) {
        const refused = () => phone.os === 'android' && phone.appState !== 'active';
        if (refused()) throw new Error('ForegroundServiceStartNotAllowedException');
        const starting = (phone.serviceStarting = {});
        setImmediate(async () => {
          await phone.slowServiceStart;
          if (phone.serviceStarting !== starting) return;
          phone.serviceStarting = null;
          if (refused()) return;
          phone.service = options;
          void task();
          onRunning();
        });
      },
      async stop() {
        if (phone.serviceStarting && phone.os === 'android')
          phone.crash = 'ForegroundServiceDidNotStartInTimeException';
        phone.service = null;
      },
    },
  };
}

/** iOS takes its background time back. */
export function expireBackgroundTime(phone) {
  if (phone.os !== 'ios' || !phone.service || phone.appState === 'active') return;
  if (Date.now() - phone.pocketedAt < IOS_GRACE_MS) return;
  phone.service = null;
  phone.onExpiration();
}

/** expo-background-task. A registration outlives the process. */
export function backgroundTaskModule(phone) {
  return {
    BackgroundTaskResult: { Success: 1 },
    registerTaskAsync: async (name) => void (phone.periodicTask = name),
    unregisterTaskAsync: async () => void (phone.periodicTask = null),
  };
}
