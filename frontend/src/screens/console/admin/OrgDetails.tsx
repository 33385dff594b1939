import { LIMITS } from '@campus/domain/rules/limits';
import { phoneSchema } from '@campus/domain/schemas/common';
import { newOrganization } from '@campus/domain/schemas/organization';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '@/components/common/Button';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { FormField } from '@/components/common/Field';
import { SwitchRow } from '@/components/common/ListRow';
import { useChangeOrg } from '@/hooks/organizations/useAdmin';
import { useOrg } from '@/hooks/organizations/useOrgs';

const phoneOrNone = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(phoneSchema.nullable());
const detailsForm = newOrganization.extend({ securityPhone: phoneOrNone, emergencyPhone: phoneOrNone });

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
  const { name, securityPhone, emergencyPhone } = useOrg();
  const change = useChangeOrg();
  const { control, handleSubmit, reset, getValues, formState } = useForm({
    resolver: zodResolver(detailsForm),
    values: { name, securityPhone: securityPhone ?? '', emergencyPhone: emergencyPhone ?? '' },
    // Another admin's change must not wipe what is being typed.
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields } = formState;
  const save = handleSubmit((details) =>
    change.mutate(details, { onSuccess: () => reset(getValues(), { keepDirtyValues: false }) }),
  );
  const edited = isDirty && Object.keys(dirtyFields).length > 0;

  return (
    <>
      <Card>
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
        {change.isSuccess && !edited && <Callout tone="safe" icon="check" text="Saved." />}
        <Button label="Save details" busy={change.isPending} onPress={() => void save()} />
      </Card>
      <HiddenNames />
    </>
  );
}
