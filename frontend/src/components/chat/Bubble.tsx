import { DESK_NAMES, type Role } from '@campus/domain/rules/access';
import { STATUS_LABELS } from '@campus/domain/rules/status';
import type { Message, ReportChange } from '@campus/domain/schemas/report';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, useColors } from '@/theme';
import { formatTime } from '@/utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { LinkedText } from '../common/LinkedText';
import { joinFacts } from '../reports/wording';

const TITLES: Partial<Record<Role, string>> = {
  dispatcher: DESK_NAMES.security,
  facilities: DESK_NAMES.facilities,
  admin: 'Staff',
};

const RECEIPTS = { read: 'Read', undeliverable: 'Not delivered' };

interface Props {
  message: Message;
  /** From the reader's side of the thread. */
  ours: boolean;
  named: boolean;
  /** It is on the server, where the other side can read it. */
  ticked: boolean;
  receipt?: keyof typeof RECEIPTS;
  photo?: ReactNode;
  ref?: Ref<View>;
}

export function Bubble({ message, ours, named, ticked, receipt, photo, ref }: Props): ReactElement {
  const styles = useStyles();
  const { brand, ink, muted } = useColors();
  const quiet = ours ? brand.onSolid : muted;
  return (
    <View ref={ref} style={[styles.bubble, ours ? styles.ours : styles.theirs]}>
      {named && (
        <AppText variant="label" color={ours ? brand.onSolid : brand.text}>
          {joinFacts(message.authorName, TITLES[message.authorRole])}
        </AppText>
      )}
      {photo}
      {message.text !== '' && <LinkedText text={message.text} color={ours ? brand.onSolid : ink} />}
      <Row gap="xs" style={styles.time}>
        <AppText variant="tiny" color={quiet}>
          {joinFacts(formatTime(message.createdAt), receipt && RECEIPTS[receipt])}
        </AppText>
        {ticked && <Icon name={receipt === 'read' ? 'done-all' : 'done'} size={14} color={quiet} />}
      </Row>
    </View>
  );
}

export function ChangeLine({ change }: { change: ReportChange }): ReactElement {
  const deed =
    change.kind === 'status'
      ? `set the status to ${STATUS_LABELS[change.status]}`
      : `handed this report to ${DESK_NAMES[change.destination]}`;
  return (
    <AppText variant="small" tone="muted" centered>
      {joinFacts(`${change.byName} ${deed}`, formatTime(change.createdAt))}
    </AppText>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: space.gutter,
  },
  ours: { alignSelf: 'flex-end', borderBottomRightRadius: radius.badge, backgroundColor: colors.brand.solid },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  time: { alignSelf: 'flex-end' },
}));
