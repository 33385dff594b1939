import { useState } from 'react';
import { useStore } from 'zustand';
import { dropDraft, formDrafts, readDraft, writeDraft, type DraftSlot } from '@/services/drafts/formDrafts';

interface Draft<Value> {
  value: Value | undefined;
  /** When it was left, if this screen found it already written. */
  leftAt: number | undefined;
  write: (value: Value) => void;
  drop: () => void;
}

/** State that survives a change of screen and a restart. It never expires while its screen is open. */
export function useDraft<Value>(slot: DraftSlot<Value>): Draft<Value> {
  const [openedAt] = useState(Date.now);
  const editedAt = useStore(formDrafts, (drafts) => drafts[slot.key])?.editedAt ?? openedAt;
  const value = readDraft(slot, openedAt);
  const [leftAt, setLeftAt] = useState<number>();
  // Stays while the user types on, so that the form does not shift under their finger.
  const found = value === undefined ? undefined : editedAt < openedAt ? editedAt : leftAt;
  if (found !== leftAt) setLeftAt(found);
  return {
    value,
    leftAt,
    write: (next) => writeDraft(slot, next),
    drop: () => dropDraft(slot.key),
  };
}
