import { ROLES, type Role } from '@campus/domain/rules/access';
import type { Member } from '@campus/domain/schemas/organization';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { ErrorCallout } from '@/components/common/Callout';
import { Choices } from '@/components/common/Chip';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { ConfirmSheet, Sheet } from '@/components/common/Sheet';
import { EmptyState } from '@/components/common/States';
import { SearchField } from '@/components/console/SearchField';
import { useChangeRole, useMembers, useRemoveMember } from '@/hooks/organizations/useMembers';
import { space } from '@/theme';

const ROLE_WORDS: Record<Role, { label: string; can: string }> = {
  reporter: { label: 'Reporter', can: 'Sends reports and gets alerts.' },
  dispatcher: { label: 'Dispatcher', can: 'Answers security reports, watches escorts and sends alerts.' },
  facilities: { label: 'Facilities', can: 'Answers facilities reports.' },
  admin: { label: 'Admin', can: 'Works at both desks, and manages the organization.' },
};
const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_WORDS[value].label }));

function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const [role, setRole] = useState(member.role);
  const [removing, setRemoving] = useState(false);
  const change = useChangeRole(member.userId);
  const remove = useRemoveMember(member.userId);

  if (removing)
    return (
      <ConfirmSheet
        visible
        title={`Remove ${member.displayName}?`}
        text="They lose access at once, and their reports stay. They can join again unless you replace the join code."
        confirmLabel="Remove"
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.mutate(undefined, { onSuccess: onClose })}
        onClose={onClose}
      />
    );
  return (
    <Sheet visible title={member.displayName} onClose={onClose}>
      <AppText tone="muted">{member.email}</AppText>
      <Choices label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
      <AppText variant="small">{ROLE_WORDS[role].can}</AppText>
      <ErrorCallout error={change.error} />
      <Button label="Save role" busy={change.isPending} onPress={() => change.mutate(role, { onSuccess: onClose })} />
      <Button label="Remove from the organization" variant="bare" tone="danger" onPress={() => setRemoving(true)} />
    </Sheet>
  );
}

export function Members(): ReactElement {
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Member>();
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search members" hint="Search by name or email" onSearch={setSearch} />
      </View>
      <PagedList
        query={useMembers(search)}
        keyOf={({ userId }) => userId}
        renderItem={(member) => (
          <ListRow
            icon="person"
            title={member.displayName}
            detail={member.email}
            trailing={
              <Badge
                round
                label={ROLE_WORDS[member.role].label}
                tone={member.role === 'reporter' ? 'neutral' : 'brand'}
              />
            }
            onPress={() => setChosen(member)}
          />
        )}
        empty={
          <EmptyState
            icon="search-off"
            title="No members match"
            hint="People appear here once they join with the code."
          />
        }
      />
      {chosen && <MemberSheet member={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.gutter, paddingBottom: space.sm } });
