import * as Clipboard from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Layout';
import { SectionLabel } from '@/components/common/ListRow';
import { ConfirmSheet } from '@/components/common/Sheet';
import { useReplaceJoinCode } from '@/hooks/organizations/useAdmin';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { inBackground } from '@/utils/inBackground';

export function JoinCode(): ReactElement {
  const { joinCode = '' } = useOrg();
  const replace = useReplaceJoinCode();
  const [confirming, setConfirming] = useState(false);
  const [copied, setCopied] = useState<string>();
  const close = (): void => setConfirming(false);
  const copy = (): void => inBackground(Clipboard.setStringAsync(joinCode).then((done) => done && setCopied(joinCode)));

  return (
    <Card>
      <SectionLabel>Join code</SectionLabel>
      <Row wrap>
        <AppText variant="title" aria-level={3} selectable style={styles.code}>
          {joinCode}
        </AppText>
        <Row wrap>
          <Button
            label={copied === joinCode ? 'Copied' : 'Copy'}
            icon="content-copy"
            size="small"
            variant="outlined"
            onPress={copy}
          />
          <Button label="Replace" size="small" variant="bare" onPress={() => setConfirming(true)} />
        </Row>
      </Row>
      <AppText variant="small" tone="muted">
        Anyone with this code can join as a reporter.
      </AppText>
      <ConfirmSheet
        visible={confirming}
        title="Replace the join code?"
        text="The old code stops working at once. Everyone who has joined stays."
        confirmLabel="Replace the code"
        busy={replace.isPending}
        error={replace.error}
        onConfirm={() => replace.mutate(undefined, { onSuccess: close })}
        onClose={close}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ code: { flexGrow: 1, letterSpacing: 3 } });
