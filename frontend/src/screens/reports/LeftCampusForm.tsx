import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CallButtons } from '@/components/common/CallButtons';
import { Callout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { useGoBack } from '@/hooks/device/useGoBack';
import { useOrg } from '@/hooks/organizations/useOrgs';
import type { ReportDraft } from '@/hooks/reports/useReportDraft';
import { movedTo } from '@/services/drafts/draft';

/** In place of the form, when its writer has left the campus that it is for. Only they can move it to another. */
export function LeftCampusForm({ form: { draft, edit } }: { form: ReportDraft }): ReactElement {
  const org = useOrg();
  return (
    <Screen
      title="Report a Problem"
      onBack={useGoBack()}
      footer={<Button label={`Report to ${org.name} instead`} size="large" onPress={() => edit(movedTo(org))} />}
    >
      <Callout
        tone="danger"
        icon="warning"
        text={`You are no longer a member of ${draft.orgName ?? 'this report’s campus'}, so it cannot go there. What you wrote is kept. If it is urgent, call.`}
      />
      <CallButtons org={org} />
      {draft.text.trim() !== '' && (
        <Card>
          <AppText>{draft.text}</AppText>
        </Card>
      )}
    </Screen>
  );
}
