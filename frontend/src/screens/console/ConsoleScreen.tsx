import { isSecurityStaff, isStaff, type Role } from '@campus/domain/rules/access';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Choices } from '@/components/common/Chip';
import { Row, Stack } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import type { ConsoleSection, ScreenProps, TabParams } from '@/config/screens';
import { useDeskPresence } from '@/hooks/organizations/useDeskPresence';
import { useOrg, useOrgs } from '@/hooks/organizations/useOrgs';
import { useReportCounts } from '@/hooks/reports/useReports';
import { changePreferences } from '@/store/sessionStore';
import { space, useIsDeskSize } from '@/theme';
import { AdminSection } from './admin/AdminSection';
import { ComposeAlert } from './alert/ComposeAlert';
import { DeskWarnings } from './DeskWarnings';
import { EscortsDesk } from './escorts/EscortsDesk';
import { ReportsDesk } from './reports/ReportsDesk';

const SECTIONS: { value: ConsoleSection; label: string; allows: (role: Role) => boolean }[] = [
  { value: 'reports', label: 'Reports', allows: isStaff },
  { value: 'escorts', label: 'Escorts', allows: isSecurityStaff },
  { value: 'alert', label: 'Alert', allows: isSecurityStaff },
  { value: 'admin', label: 'Admin', allows: (role) => role === 'admin' },
];

function SectionTabs({
  value,
  onChange,
}: {
  value: ConsoleSection;
  onChange: (section: ConsoleSection) => void;
}): ReactElement | null {
  const { role } = useOrg();
  const counts = useReportCounts().data;
  // A phone has no room for the count, and shows it on the tab bar.
  const wide = useIsDeskSize();
  const options = SECTIONS.filter(({ allows }) => allows(role)).map(({ value, label }) => ({
    value,
    label,
    count: wide && value === 'reports' && counts ? counts.waiting + counts.unread : undefined,
  }));
  return options.length > 1 ? (
    <Choices scrolls label="Console section" options={options} value={value} onChange={onChange} />
  ) : null;
}

function Presence(): null {
  useDeskPresence();
  return null;
}

/** For someone who is staff, but not in the organization that they are looking at. */
function OtherConsoles(): ReactElement {
  const orgs = useOrgs().data?.filter(({ role }) => isStaff(role));
  return (
    <Screen title="Console" subtitle={`You are not staff at ${useOrg().name}.`}>
      {orgs?.map(({ id, name }) => (
        <Button key={id} label={`Switch to ${name}`} onPress={() => changePreferences({ orgId: id })} />
      ))}
    </Screen>
  );
}

export function ConsoleScreen({ route: { params } }: ScreenProps<'Console'>): ReactElement {
  const navigation = useNavigation<NavigationProp<TabParams, 'Console'>>();
  const org = useOrg();
  const wide = useIsDeskSize();
  const section =
    SECTIONS.find(({ value, allows }) => value === params?.section && allows(org.role))?.value ?? 'reports';
  const id = section === params?.section ? params.id : undefined;
  const openReport = useCallback(
    (id: string | undefined) => navigation.setParams({ section: 'reports', id }),
    [navigation],
  );

  if (!isStaff(org.role) && !id) return <OtherConsoles />;
  const threadFillsPhone = !wide && section === 'reports' && id !== undefined;
  const tabs = <SectionTabs value={section} onChange={(section) => navigation.setParams({ section, id: undefined })} />;

  return (
    <Screen layout="fill" wide>
      {isStaff(org.role) && <Presence />}
      {!threadFillsPhone && (
        <Stack gap="sm" style={styles.header}>
          <Row gap="lg">
            <AppText variant="title" maxFontSizeMultiplier={1.5}>
              Console
            </AppText>
            <AppText tone="muted" numberOfLines={1} style={styles.fill}>
              {org.name}
            </AppText>
            {wide && tabs}
          </Row>
          {!wide && tabs}
        </Stack>
      )}
      <View style={styles.fill}>
        {section === 'reports' && <ReportsDesk selectedId={id} onSelect={openReport} />}
        {section === 'escorts' && <EscortsDesk selectedId={id} />}
        {section === 'alert' && <ComposeAlert />}
        {section === 'admin' && <AdminSection key={org.id} />}
      </View>
      {!threadFillsPhone && <DeskWarnings />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
  fill: { flex: 1 },
});
