import { SECOND } from '@campus/domain/rules/time';
import { NavigationContext, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Vibration } from 'react-native';
import { Layer } from '@/components/common/Layer';
import { useDeviceNow } from '@/hooks/device/useNow';
import { useWalk } from '@/hooks/escorts/useEscort';
import { isOverdue, type Walk } from '@/services/escort/walk';
import { dismissNoticesOf } from '@/services/notifications/inApp';
import { ActiveEscort } from './ActiveEscort';

const BUZZ_MS = [0, 500, 250, 500];

interface Props {
  /** Puts the app's strips around the prompt. */
  frame: (prompt: ReactNode) => ReactNode;
}

type Navigation = NonNullable<ComponentProps<typeof NavigationContext>['value']>;

/** At the deadline, brings the escort in front of whatever the walker is doing, an open camera or sheet included. */
function OverduePrompt({
  walk,
  frame,
  onChange,
}: Props & { walk: Walk; onChange: (open: boolean) => void }): ReactNode {
  const navigation = useNavigation();
  const overdue = isOverdue(walk, useDeviceNow(SECOND));
  const front = navigation.getState()?.routes.at(-1);
  const [prompt, setPrompt] = useState({ overdue: false, open: false });
  if (overdue !== prompt.overdue) setPrompt({ overdue, open: prompt.open || (overdue && front?.name !== 'Escort') });
  const close = (): void => setPrompt((now) => ({ ...now, open: false }));

  useEffect(() => void (overdue && Vibration.vibrate(BUZZ_MS)), [overdue]);
  useEffect(() => onChange(prompt.open), [prompt.open, onChange]);
  useEffect(() => {
    // A new walk outdates the notice that the last one ended, and its end outdates its own notices.
    dismissNoticesOf('/');
    return () => dismissNoticesOf('/escort');
  }, []);
  // It makes way for an alert that the walker opens from its strip.
  useEffect(
    () => navigation.addListener('state', () => navigation.getState()?.routes.at(-1)?.name === 'Alert' && close()),
    [navigation],
  );

  if (!prompt.open) return null;
  return (
    <Layer label="Your escort" rank="alarm" onClose={close}>
      {/* Back closes the prompt, and not the screen beneath it. */}
      <NavigationContext value={{ ...(navigation as unknown as Navigation), canGoBack: () => true, goBack: close }}>
        {frame(<ActiveEscort walk={walk} />)}
      </NavigationContext>
    </Layer>
  );
}

export function EscortRuntime({ frame }: Props): ReactElement | null {
  const navigation = useNavigation();
  const walk = useWalk();
  const promptedId = useRef<string>(undefined);
  // A walk that ends in the prompt leads to its summary, as it does from its own screen.
  useEffect(() => {
    const id = promptedId.current;
    if (walk || !id) return;
    promptedId.current = undefined;
    if (navigation.getState()?.routes.at(-1)?.name !== 'Escort') navigation.navigate('EscortSummary', { id });
  }, [walk, navigation]);

  if (!walk) return null;
  const remember = (open: boolean): void => void (promptedId.current = open ? walk.escort.id : undefined);
  return <OverduePrompt key={walk.escort.id} walk={walk} frame={frame} onChange={remember} />;
}
