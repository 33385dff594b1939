import { DESTINATIONS, DESK_NAMES } from '@campus/domain/rules/access';
import { LIMITS } from '@campus/domain/rules/limits';
import { DAY } from '@campus/domain/rules/time';
import { newCategory, type Category } from '@campus/domain/schemas/organization';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Choices } from '@/components/common/Chip';
import { FormField } from '@/components/common/Field';
import { SwitchRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { DraftNote } from '@/components/drafts/DraftNote';
import { useDraftForm } from '@/hooks/drafts/useDraftForm';
import { useSaveCategory } from '@/hooks/organizations/useAdmin';
import { useOrg } from '@/hooks/organizations/useOrgs';

/** One phrase a line. A fault in any of them is shown on the one field that holds them all. */
const phraseLines = z.string().transform((text, context) => {
  const lines = text.split('\n').map((line) => line.trim());
  const { data, error } = newCategory.shape.phrases.safeParse([...new Set(lines.filter(Boolean))]);
  if (error) context.addIssue({ code: 'custom', message: error.issues[0]?.message });
  return data;
});
const categoryForm = newCategory
  .pick({ name: true, defaultDestination: true })
  .extend({ phrases: phraseLines, active: z.boolean() });
const DESKS = DESTINATIONS.map((value) => ({ value, label: DESK_NAMES[value] }));

export function CategorySheet({ category, onClose }: { category?: Category; onClose: () => void }): ReactElement {
  const saving = useSaveCategory(category?.id);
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
      active: category?.active ?? true,
    },
  });
  const { control, handleSubmit } = form;
  const desk = useController({ control, name: 'defaultDestination' }).field;
  const active = useController({ control, name: 'active' }).field;
  const close = (): void => {
    discard();
    onClose();
  };
  const save = handleSubmit((fields) => saving.mutateAsync(fields).then(close, () => undefined));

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
