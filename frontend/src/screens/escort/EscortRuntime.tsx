import { SECOND } from '@campus/domain/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Vibration } from 'react-native';
import { useWalk } from '@/hooks/escorts/useEscort';
import { useDeviceNow } from '@/hooks/device/useNow';
import { isOverdue, type Walk } from '@/services/escort/walk';

const BUZZ_MS = [0, 500, 250, 500];

/** At the deadline, brings the escort's screen in front of whatever the walker is doing. */
function OverduePrompt({ walk }: { walk: Walk }): null {
  const navigation = useNavigation();
  const overdue = isOverdue(walk, useDeviceNow(SECOND));
  useEffect(() => {
    if (!overdue) return;
    Vibration.vibrate(BUZZ_MS);
    navigation.navigate('Escort');
  }, [overdue, navigation]);
  return null;
}

export function EscortRuntime(): ReactElement | null {
  const walk = useWalk();
  return walk ? <OverduePrompt walk={walk} /> : null;
}
