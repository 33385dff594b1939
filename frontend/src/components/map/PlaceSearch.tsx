import { LIMITS } from '@campus/domain/rules/limits';
import { placeSearch } from '@campus/domain/rules/placeSearch';
import { isBlank } from '@campus/domain/rules/text';
import type { Place } from '@campus/domain/schemas/place';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET, typography, useColors } from '@/theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/Button';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const SHOWN = 20;

interface Props {
  places: Place[];
  onChoose: (place: Place) => void;
}

export function PlaceSearch({ places, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [query, setQuery] = useState('');
  const [focused, setFocused] = useState(false);
  const searching = !isBlank(query);
  // Built at the first letter, so that opening a map never waits for it.
  const search = useMemo(() => (searching ? placeSearch(places) : undefined), [places, searching]);
  const found = search?.(query) ?? [];

  const choose = (place: Place): void => {
    setQuery('');
    Keyboard.dismiss();
    onChoose(place);
  };

  return (
    <View style={[styles.card, focused && styles.focused]}>
      <View style={styles.row}>
        <Icon name="search" />
        <TextInput
          aria-label="Search campus places"
          placeholder="Search campus places"
          placeholderTextColor={colors.muted}
          value={query}
          onChangeText={setQuery}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSubmitEditing={() => found[0] && choose(found[0])}
          maxLength={LIMITS.search}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          style={styles.input}
        />
        {query !== '' && <IconButton icon="close" label="Clear the search" onPress={() => setQuery('')} />}
      </View>
      {searching && (
        <ScrollView style={styles.results} keyboardShouldPersistTaps="handled" nestedScrollEnabled>
          {found.slice(0, SHOWN).map((place) => (
            <Touchable once key={place.id} onPress={() => choose(place)} style={[styles.row, styles.result]}>
              <Icon name="place" />
              <AppText style={styles.name}>{place.name}</AppText>
            </Touchable>
          ))}
          {(found.length === 0 || found.length > SHOWN) && (
            <AppText variant="small" tone="muted" role="status" style={styles.hint}>
              {found.length === 0
                ? 'No place has that name. Try fewer words, or tap the map.'
                : `${(found.length - SHOWN).toLocaleString('en')} more. Keep typing to narrow them down.`}
            </AppText>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  focused: { borderColor: colors.brand.solid, boxShadow: `0 0 0 1px ${colors.brand.solid}` },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TOUCH_TARGET, paddingLeft: space.lg },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Short enough to stay above the keyboard of a small phone.
  results: { maxHeight: 4.5 * TOUCH_TARGET, borderTopWidth: 1, borderColor: colors.hairline },
  result: { paddingRight: space.lg, paddingVertical: space.sm },
  name: { flex: 1 },
  hint: { padding: space.lg },
}));
