import { LIMITS } from '@campus/domain/rules/limits';
import { DAY } from '@campus/domain/rules/time';
import { phoneSchema } from '@campus/domain/schemas/common';
import { newOrganization } from '@campus/domain/schemas/organization';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { Button } from '@/components/common/Button';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { FormField } from '@/components/common/Field';
import { SwitchRow } from '@/components/common/ListRow';
import { DraftNote } from '@/components/drafts/DraftNote';
import { useDraftForm } from '@/hooks/drafts/useDraftForm';
import { useChangeOrg } from '@/hooks/organizations/useAdmin';
import { useOrg } from '@/hooks/organizations/useOrgs';

const phoneOrNone = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(phoneSchema.nullable());
const detailsForm = newOrganization.extend({ securityPhone: phoneOrNone, emergencyPhone: phoneOrNone });

/** An untouched field is left out, since a colleague may have changed it a moment ago. */
function onlyEdited<Details extends object>(details: Details, edited: string[]): Partial<Details> {
  return Object.fromEntries(Object.entries(details).filter(([name]) => edited.includes(name))) as Partial<Details>;
}

function HiddenNames(): ReactElement {
  const { allowAnonymous } = useOrg();
  const change = useChangeOrg();
  return (
    <Card>
      <SwitchRow
        title="Let reporters hide their name"
        detail="Turning this off never reveals an earlier report."
        value={allowAnonymous}
        onChange={(allowAnonymous) => change.mutate({ allowAnonymous })}
      />
      <ErrorCallout error={change.error} />
    </Card>
  );
}

export function OrgDetails(): ReactElement {
  const { id: orgId, name, securityPhone, emergencyPhone } = useOrg();
  const change = useChangeOrg();
  const { form, edited, leftAt, discard } = useDraftForm({
    key: `organization/${orgId}`,
    keepMs: DAY,
    needs: { orgId, right: 'admin' },
    resolver: zodResolver(detailsForm),
    saved: { name, securityPhone: securityPhone ?? '', emergencyPhone: emergencyPhone ?? '' },
  });
  const { control, handleSubmit, getValues } = form;
  const save = handleSubmit((details) => {
    const submitted = JSON.stringify(getValues());
    const discardUnlessTypedOn = (): unknown => JSON.stringify(getValues()) === submitted && discard();
    return change.mutateAsync(onlyEdited(details, edited)).then(discardUnlessTypedOn, () => undefined);
  });

  return (
    <>
      <Card>
        <DraftNote leftAt={leftAt} onDiscard={discard} />
        <FormField control={control} name="name" label="Organization name" limit={LIMITS.orgName} />
        <FormField
          control={control}
          name="securityPhone"
          label="Security phone"
          inputMode="tel"
          hint="Members get a Call security button."
        />
        <FormField
          control={control}
          name="emergencyPhone"
          label="Emergency services phone"
          inputMode="tel"
          hint="Such as 911 or 112."
        />
        <ErrorCallout error={change.error} />
        {change.isSuccess && edited.length === 0 && <Callout tone="safe" icon="check" text="Saved." />}
        <Button label="Save details" busy={change.isPending} onPress={() => void save()} />
      </Card>
      <HiddenNames />
    </>
  );
}
