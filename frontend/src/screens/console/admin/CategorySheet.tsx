import { DESTINATIONS, DESK_NAMES } from '@campus/domain/rules/access';
import { CATEGORY_ICONS, DEFAULT_CATEGORY_ICON } from '@campus/domain/rules/categoryIcons';
import { LIMITS } from '@campus/domain/rules/limits';
import { DAY } from '@campus/domain/rules/time';
import { newCategory, type Category } from '@campus/domain/schemas/organization';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Choices } from '@/components/common/Chip';
import { FormField } from '@/components/common/Field';
import { SwitchRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { DraftNote } from '@/components/drafts/DraftNote';
import { Phrases } from '@/components/reportForm/Phrases';
import { useDraftForm } from '@/hooks/drafts/useDraftForm';
import { useSaveCategory } from '@/hooks/organizations/useAdmin';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { IconChoices } from './IconChoices';

const linesOf = (text: string): string[] => [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);

/** One phrase a line. A fault in any of them is shown on the one field that holds them all. */
const phraseLines = z.string().transform((text, context) => {
  const { data, error } = newCategory.shape.phrases.safeParse(linesOf(text));
  if (error) context.addIssue({ code: 'custom', message: error.issues[0]?.message });
  return data;
});
const categoryForm = newCategory.pick({ name: true, defaultDestination: true }).extend({
  icon: z.enum(CATEGORY_ICONS),
  urgent: z.boolean(),
  phrases: phraseLines,
  urgentPhrases: z.string().transform(linesOf),
  active: z.boolean(),
});
const DESKS = DESTINATIONS.map((value) => ({ value, label: DESK_NAMES[value] }));

export function CategorySheet({ category, onClose }: { category?: Category; onClose: () => void }): ReactElement {
  const saving = useSaveCategory(category);
  const [leaving, setLeaving] = useState(false);
  const orgId = useOrg().id;
  const { form, edited, leftAt, discard } = useDraftForm({
    key: `category/${category?.id ?? orgId}`,
    keepMs: DAY,
    needs: { orgId, right: 'admin' },
    resolver: zodResolver(categoryForm),
    saved: {
      name: category?.name ?? '',
      defaultDestination: category?.defaultDestination ?? 'security',
      phrases: category?.phrases.join('\n') ?? '',
      icon: category?.icon ?? DEFAULT_CATEGORY_ICON,
      urgent: category?.urgent ?? false,
      urgentPhrases: category?.urgentPhrases.join('\n') ?? '',
      active: category?.active ?? true,
    },
  });
  const { control, handleSubmit } = form;
  const desk = useController({ control, name: 'defaultDestination' }).field;
  const active = useController({ control, name: 'active' }).field;
  const icon = useController({ control, name: 'icon' }).field;
  const urgent = useController({ control, name: 'urgent' }).field;
  const urgentPhrases = useController({ control, name: 'urgentPhrases' }).field;
  const phrases = linesOf(useWatch({ control, name: 'phrases' }));
  const close = (): void => {
    discard();
    onClose();
  };
  const save = handleSubmit((fields) => {
    // A phrase that was taken out takes its urgency with it.
    const kept = fields.urgentPhrases.filter((phrase) => !edited.includes('phrases') || phrases.includes(phrase));
    return saving.mutateAsync({ ...fields, urgentPhrases: kept }).then(close, () => undefined);
  });

  return (
    <Sheet
      visible
      title={category ? 'Edit category' : 'New category'}
      onClose={() => (edited.length > 0 && !leaving ? setLeaving(true) : close())}
    >
      {leaving && (
        <Callout tone="caution" text="Your changes are not saved." action={{ label: 'Discard them', onPress: close }} />
      )}
      {!leaving && <DraftNote leftAt={leftAt} onDiscard={discard} />}
      <FormField control={control} name="name" label="Category name" limit={LIMITS.categoryName} />
      <AppText variant="label">Icon</AppText>
      <IconChoices value={icon.value} tone={urgent.value ? 'danger' : 'brand'} onChange={icon.onChange} />
      <AppText variant="label">Goes to</AppText>
      <Choices label="Goes to" options={DESKS} value={desk.value} onChange={desk.onChange} />
      <FormField
        control={control}
        name="phrases"
        label="Ready phrases"
        multiline
        numberOfLines={4}
        hint={`One a line, up to ${LIMITS.phrasesPerCategory}. Reporters tap one instead of typing.`}
      />
      <SwitchRow
        title="Urgent"
        detail="Its reports stand first, and sound at the desk until acknowledged."
        value={urgent.value}
        onChange={urgent.onChange}
      />
      {!urgent.value && phrases.length > 0 && (
        <>
          <AppText variant="label">Phrases that make a report urgent</AppText>
          <Phrases
            label="Urgent phrases"
            phrases={phrases}
            text={urgentPhrases.value}
            onText={urgentPhrases.onChange}
          />
        </>
      )}
      {category && (
        <SwitchRow
          title="Offer this category"
          detail="Earlier reports keep it either way."
          value={active.value}
          onChange={active.onChange}
        />
      )}
      <ErrorCallout error={saving.error} />
      <Button label="Save category" busy={saving.isPending} onPress={() => void save()} />
    </Sheet>
  );
}
