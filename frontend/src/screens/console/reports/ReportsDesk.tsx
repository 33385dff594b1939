import { isStaff, worksAt } from '@campus/domain/rules/access';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { Callout } from '@/components/common/Callout';
import { Stack } from '@/components/common/Layout';
import { EmptyState } from '@/components/common/States';
import { useOrg, useOrgs } from '@/hooks/organizations/useOrgs';
import { useReport } from '@/hooks/reports/useReports';
import { changePreferences } from '@/store/sessionStore';
import { space, themedStyles, useIsDeskSize } from '@/theme';
import { Thread } from '../../thread/Thread';
import { Queue } from './Queue';
import { ReportActions } from './ReportActions';

interface Props {
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

const KEYS_HINT =
  'Alt+W opens the top of the queue, and Alt+↓ and Alt+↑ move through the queue. Alt+1 to Alt+4 send a ready reply, and Alt+Enter sets the next status.';

function OpenReport({ id, onBack }: { id: string; onBack?: () => void }): ReactElement {
  const styles = useStyles();
  const report = useReport(id).data;
  const currentId = useOrg().id;
  const org = useOrgs().data?.find((org) => org.id === report?.orgId);
  const [handedTo, setHandedTo] = useState<string>();
  // Staff can open a report of their own that went to the other desk, but only as its reporter.
  const atDesk = !report || !org || worksAt(org.role, report.destination);
  const back = onBack && <IconButton label="Back to the queue" icon="arrow-back" onPress={onBack} />;

  return (
    <Stack fill gap="xs" role="region" aria-label="Report">
      {report && atDesk ? <ReportActions report={report} leading={back} onHandedOver={setHandedTo} /> : back}
      {org && org.id !== currentId && (
        <View style={styles.inset}>
          <Callout
            text={`This report belongs to ${org.name}.`}
            action={{ label: 'Switch', onPress: () => changePreferences({ orgId: org.id }) }}
          />
        </View>
      )}
      {handedTo && !report ? (
        <EmptyState icon="check-circle" title={`Handed to ${handedTo}`} hint="It has left your queue." />
      ) : (
        <Thread reportId={id} side={atDesk ? 'desk' : 'reporter'} />
      )}
    </Stack>
  );
}

/** Queue and thread: side by side on a desk, and one at a time on a phone. */
export function ReportsDesk({ selectedId, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const { id: orgId, role } = useOrg();
  const wide = useIsDeskSize();
  return (
    <View style={styles.desk}>
      {isStaff(role) && (
        <View style={wide ? styles.column : selectedId ? styles.hidden : styles.fill}>
          <Queue key={`${orgId}/${role}`} selectedId={selectedId} onOpen={onSelect} />
        </View>
      )}
      {selectedId ? (
        <OpenReport key={selectedId} id={selectedId} onBack={wide ? undefined : () => onSelect(undefined)} />
      ) : (
        wide && (
          <View style={[styles.fill, styles.vacant]}>
            <EmptyState icon="forum" title="Choose a report" hint={Platform.OS === 'web' ? KEYS_HINT : undefined} />
          </View>
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  desk: { flex: 1, flexDirection: 'row' },
  column: { width: 390, borderRightWidth: 1, borderColor: colors.hairline },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  vacant: { justifyContent: 'center', paddingHorizontal: space.huge },
  inset: { paddingHorizontal: space.md },
}));
