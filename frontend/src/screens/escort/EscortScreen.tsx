import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { Spinner } from '@/components/common/States';
import { useRunningEscort, useWalk } from '@/hooks/escorts/useEscort';
import { useGoBack } from '@/hooks/device/useGoBack';
import { lateScreen } from '../lateScreen';
import { ActiveEscort } from './ActiveEscort';

const EscortSetup = lateScreen('Escort Me', async () => (await import('./EscortSetup')).EscortSetup);

export function EscortScreen(): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const focused = useIsFocused();
  const walk = useWalk();
  // Asks again on opening, in case another device has begun an escort.
  useRunningEscort();

  const [shownId, setShownId] = useState<string>();
  if (walk && walk.escort.id !== shownId) setShownId(walk.escort.id);
  const endedId = walk === null ? shownId : undefined;
  useEffect(() => {
    if (endedId && focused) navigation.dispatch(StackActions.replace('EscortSummary', { id: endedId }));
  }, [endedId, focused, navigation]);

  if (walk) return <ActiveEscort walk={walk} />;
  if (walk === null && !endedId) return <EscortSetup />;
  return (
    <Screen title="Escort Me" onBack={goBack}>
      <Spinner />
    </Screen>
  );
}
