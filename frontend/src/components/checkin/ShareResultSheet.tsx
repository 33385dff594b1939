import * as Clipboard from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import type { CheckInResult } from '@/services/checkin/sendCheckIn';
import { sharing } from '@/services/sharing/sharing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Callout, ErrorCallout } from '../common/Callout';
import { Sheet } from '../common/Sheet';
import { describeOutcome } from './channels';

interface Props {
  result: CheckInResult;
  onClose: () => void;
}

/** Says truthfully how far a check-in got, and offers whatever its channel could not carry. */
export function ShareResultSheet({ result: first, onClose }: Props): ReactElement {
  const [result, setResult] = useState(first);
  const [resending, setResending] = useState(false);
  const { outcome, message, imageAttached, logged, sendWithoutPicture } = result;
  const { image } = message;
  const [copied, setCopied] = useState(result.copied);
  const [error, setError] = useState<unknown>(null);
  const title = outcome === 'cancelled' ? 'Not sent' : describeOutcome(outcome, message.channel);

  function resend(send: () => Promise<CheckInResult>): void {
    setResending(true);
    setError(null);
    void send()
      .then(setResult, setError)
      .finally(() => setResending(false));
  }

  return (
    <Sheet visible title={title} onClose={onClose}>
      {outcome === 'cancelled' && <AppText>The check-in was closed before it was sent.</AppText>}
      {(outcome === 'opened' || outcome === 'shared') && (
        <>
          <AppText>Finish sending it there. This app cannot see whether it went.</AppText>
          {copied && <Callout icon="content-paste" text="The message is copied. Paste it where you want to send it." />}
          <Button
            label="Copy message"
            icon="content-copy"
            variant="outlined"
            onPress={() => void Clipboard.setStringAsync(message.text).then(setCopied, setError)}
          />
        </>
      )}
      {sendWithoutPicture && (
        <>
          <AppText variant="small" tone="muted">
            If no app opened or the message is stuck, send only the words and the map link.
          </AppText>
          <Button
            label="Send without the picture"
            icon="send"
            variant="outlined"
            busy={resending}
            onPress={() => resend(sendWithoutPicture)}
          />
        </>
      )}
      {outcome !== 'cancelled' && !imageAttached && message.link && (
        <AppText variant="small" tone="muted">
          The message has the map link, but no picture of the map.
        </AppText>
      )}
      {outcome !== 'cancelled' && !imageAttached && image && (
        <Button
          label={sharing.offerImageLabel}
          icon="image"
          variant="outlined"
          onPress={() => void sharing.offerImage(image).catch(setError)}
        />
      )}
      {!logged && <Callout tone="caution" text="The history on this device could not be updated." />}
      <ErrorCallout error={error} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
