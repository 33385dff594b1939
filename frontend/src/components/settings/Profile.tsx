import type { User } from '@campus/domain/schemas/account';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '@/theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Row, Stack } from '../common/Layout';

function initialsOf(name: string): string {
  return (name.match(/\S+/g) ?? [])
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
}

export function Profile({ user, role, onRename }: { user: User; role: string; onRename: () => void }): ReactElement {
  const { solid, onSolid } = useColors().brand;
  return (
    <Card>
      <Row gap="md">
        <View aria-hidden style={[styles.avatar, { backgroundColor: solid }]}>
          <AppText variant="heading" color={onSolid} maxFontSizeMultiplier={1.2}>
            {initialsOf(user.displayName)}
          </AppText>
        </View>
        <Stack fill gap="xs">
          <AppText variant="heading">{user.displayName}</AppText>
          <Row>
            <Badge round label={role} tone="neutral" />
          </Row>
        </Stack>
        <IconButton label="Change name" icon="edit" onPress={onRename} />
      </Row>
      <AppText variant="small" tone="muted">
        {user.email}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: { width: 56, height: 56, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
