import { useEffect, useEffectEvent } from 'react';
import { useForm, type DefaultValues, type Resolver, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { useStore } from 'zustand';
import { draftsLoaded, type DraftSlot } from '@/services/drafts/formDrafts';
import { useDraft } from './useDraft';

const editsSchema = z.record(z.string(), z.union([z.string(), z.boolean()]));
type Fields = Partial<z.infer<typeof editsSchema>>;

interface Options<Values extends Fields, Output> extends Omit<DraftSlot<unknown>, 'schema' | 'photoOf'> {
  resolver: Resolver<Values, unknown, Output>;
  /** What the fields hold until the user changes them. */
  saved: Values;
}

export interface DraftForm<Values extends Fields, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The names of the fields that the user has changed. */
  edited: string[];
  /** When the draft was left, if this screen found it already written. */
  leftAt: number | undefined;
  /** Puts the saved values back. */
  discard: () => void;
}

/** A form with a draft. Only changed fields are kept, so the others follow what a colleague saves meanwhile. */
export function useDraftForm<Values extends Fields, Output>({
  resolver,
  saved,
  ...slot
}: Options<Values, Output>): DraftForm<Values, Output> {
  const draft = useDraft({ ...slot, schema: editsSchema });
  const shown = { ...saved, ...draft.value };
  const form = useForm({ resolver, defaultValues: shown as DefaultValues<Values> });
  const { subscribe, reset } = form;

  const keep = useEffectEvent((values: Values) => {
    const edits = Object.entries(values).filter(([name, value]) => value !== undefined && value !== saved[name]);
    if (edits.length > 0) draft.write(editsSchema.parse(Object.fromEntries(edits)));
    else draft.drop();
  });
  useEffect(
    // Only a change by the user names its field.
    () => subscribe({ formState: { values: true }, callback: ({ name, values }) => name && keep(values) }),
    [subscribe],
  );

  const fill = useEffectEvent(() => {
    if (Object.keys(shown).some((name) => shown[name] !== form.getValues()[name])) reset(shown);
  });
  const [loaded, savedJson, hasDraft] = [useStore(draftsLoaded), JSON.stringify(saved), Boolean(draft.value)];
  useEffect(() => fill(), [loaded, savedJson, hasDraft, slot.key]);

  return {
    form,
    edited: Object.keys(shown).filter((name) => shown[name] !== saved[name]),
    leftAt: draft.leftAt,
    discard: draft.drop,
  };
}
