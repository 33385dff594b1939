import { CHECK_IN_CHANNELS, type CheckInChannel } from '@campus/domain/rules/checkInMessage';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radius, space, useColors, type Tone } from '@/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { CHANNEL_LOOKS } from './channels';

interface Props {
  tone: Tone;
  disabled: boolean;
  /** The channel that is being opened. */
  busy: CheckInChannel | undefined;
  onChoose: (channel: CheckInChannel) => void;
}

export function ChannelBar({ tone, disabled, busy, onChoose }: Props): ReactElement {
  const { solid, onSolid } = useColors()[tone];
  return (
    <Row wrap role="group" aria-label="Send by">
      {CHECK_IN_CHANNELS.map((channel) => (
        <Touchable
          key={channel}
          disabled={disabled}
          aria-busy={busy === channel}
          onPress={() => !busy && onChoose(channel)}
          style={[styles.tile, { backgroundColor: solid }]}
        >
          {busy === channel ? (
            <ActivityIndicator aria-hidden size={24} color={onSolid} />
          ) : (
            <Icon name={CHANNEL_LOOKS[channel].icon} color={onSolid} />
          )}
          <AppText variant="tiny" color={onSolid} style={styles.label}>
            {CHANNEL_LOOKS[channel].label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 70,
    alignItems: 'center',
    gap: 2,
    padding: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.inner,
  },
  label: { fontWeight: '700' },
});
