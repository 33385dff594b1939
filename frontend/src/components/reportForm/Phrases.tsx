import type { ReactElement } from 'react';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';

interface Props {
  /** Names the group for screen readers. */
  label?: string;
  phrases: string[];
  text: string;
  onText: (text: string) => void;
}

/** Each phrase is a line of `text`: a tap adds it, and another takes it out. Typed text is left alone. */
export function Phrases({ label = 'Ready phrases', phrases, text, onText }: Props): ReactElement {
  const lines = text ? text.split('\n') : [];
  return (
    <Row wrap role="group" aria-label={label}>
      {[...new Set(phrases)].map((phrase) => {
        const used = lines.includes(phrase);
        const next = used ? lines.filter((line) => line !== phrase) : [...lines, phrase];
        return (
          <Chip
            key={phrase}
            role="checkbox"
            label={phrase}
            icon={used ? 'check' : 'add'}
            selected={used}
            onPress={() => onText(next.join('\n'))}
          />
        );
      })}
    </Row>
  );
}
