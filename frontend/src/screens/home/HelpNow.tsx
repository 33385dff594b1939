import { helpCategoryAmong } from '@campus/domain/rules/urgency';
import type { Category } from '@campus/domain/schemas/organization';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ErrorCallout } from '@/components/common/Callout';
import { ConfirmSheet } from '@/components/common/Sheet';
import { HelpButton } from '@/components/home/HelpButton';
import { useCategories } from '@/hooks/organizations/useCategories';
import { useHelpNow } from '@/hooks/reports/useHelpNow';

function HelpUnder({ category }: { category: Category }): ReactElement {
  const navigation = useNavigation();
  const help = useHelpNow(category, (id) => navigation.navigate('ReportThread', { id }));
  const [asking, setAsking] = useState(false);

  function ask(open: boolean): void {
    setAsking(open);
    help.setAboutToSend(open);
  }

  return (
    <>
      <HelpButton onHoldChange={help.setAboutToSend} onHeld={help.send} onAsk={() => ask(true)} />
      <ErrorCallout error={help.error} />
      <ConfirmSheet
        visible={asking}
        title="Alert security?"
        text="They get your name, and your position if location is on."
        confirmLabel="Alert security now"
        onClose={() => ask(false)}
        onConfirm={() => {
          ask(false);
          help.send();
        }}
      />
    </>
  );
}

/** Shows nothing on a campus that has no category to file it under. */
export function HelpNow(): ReactElement | null {
  const category = helpCategoryAmong(useCategories().data ?? []);
  return category ? <HelpUnder category={category} /> : null;
}
