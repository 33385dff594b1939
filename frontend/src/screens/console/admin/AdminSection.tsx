import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Stack } from '@/components/common/Layout';
import { ListRow, SectionLabel } from '@/components/common/ListRow';
import { COLUMN_WIDTH, space } from '@/theme';
import { Categories } from './Categories';
import { JoinCode } from './JoinCode';
import { Members } from './Members';
import { OrgDetails } from './OrgDetails';

export function AdminSection(): ReactElement {
  const navigation = useNavigation();
  const [showsMembers, setShowsMembers] = useState(false);

  if (showsMembers)
    return (
      <Stack fill gap="xs" style={styles.column}>
        <Button
          label="Back to Admin"
          icon="arrow-back"
          variant="bare"
          onPress={() => setShowsMembers(false)}
          style={styles.back}
        />
        <Members />
      </Stack>
    );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.column, styles.content]}>
      <JoinCode />
      <Card>
        <ListRow
          icon="group"
          title="Members"
          detail="Give roles, or remove someone"
          onPress={() => setShowsMembers(true)}
        />
        <ListRow
          icon="map"
          title="Places"
          detail="The buildings on your map"
          onPress={() => navigation.navigate('Places')}
        />
      </Card>
      <SectionLabel>Report categories</SectionLabel>
      <Categories />
      <SectionLabel>Organization</SectionLabel>
      <OrgDetails />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.xs },
  back: { alignSelf: 'flex-start' },
});
