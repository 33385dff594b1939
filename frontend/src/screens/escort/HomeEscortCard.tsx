import { SECOND } from '@campus/domain/rules/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { destinationOf, formatClock } from '@/components/escort/wording';
import { useWalk } from '@/hooks/escorts/useEscort';
import { useDeviceNow } from '@/hooks/device/useNow';
import { msLeft, type Walk } from '@/services/escort/walk';
import { walkHeadline } from './walkHeadline';
import { WalkPill } from './WalkPill';

function LiveCard({ walk }: { walk: Walk }): ReactElement {
  const navigation = useNavigation();
  const now = useDeviceNow(SECOND);
  const headline = walkHeadline(walk, now);
  const tone = headline ? 'danger' : 'brand';
  return (
    <Card tone={tone} onPress={() => navigation.navigate('Escort')}>
      <ListRow
        icon={headline?.icon ?? 'directions-walk'}
        tone={tone}
        title={headline?.title ?? 'Escort running'}
        detail={headline?.text ?? `${formatClock(msLeft(walk, now))} left to ${destinationOf(walk.escort)}`}
        trailing={<Icon name="chevron-right" />}
      />
      <WalkPill walk={walk} />
    </Card>
  );
}

export function HomeEscortCard(): ReactElement | null {
  const walk = useWalk();
  return walk ? <LiveCard walk={walk} /> : null;
}
