import { HELP_CATEGORY } from '@campus/domain/rules/suggestedCategories';
import type { Category } from '@campus/domain/schemas/organization';
import type { ReactElement } from 'react';
import { feel } from '@/services/device/haptics';
import { radius, scalable, space, themedStyles, useColors } from '@/theme';
import { AppText } from '../common/AppText';
import { IconDisc } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

/** What the form offers, urgent ones first. "Help now" has its button on Home. */
export function offeredCategories(all: Category[], chosenId: string | null): Category[] {
  const active = all.filter(({ id, active }) => active || id === chosenId);
  const others = active.filter(({ id, name }) => id === chosenId || name.toLowerCase() !== HELP_CATEGORY.toLowerCase());
  return (others.length > 0 ? others : active).sort((a, b) => Number(b.urgent) - Number(a.urgent));
}

interface Props {
  categories: Category[];
  chosen: Category | undefined;
  onChoose: (category: Category) => void;
}

export function CategoryTiles({ categories, chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row wrap role="radiogroup" aria-label="Category" style={styles.grid}>
      {categories.map((category) => {
        const tone = category.urgent ? 'danger' : 'brand';
        const { solid, onSolid } = colors[tone];
        const selected = category.id === chosen?.id;
        return (
          <Touchable
            key={category.id}
            role="radio"
            aria-checked={selected}
            onPress={() => {
              feel('chosen');
              if (!selected) onChoose(category);
            }}
            style={[styles.tile, selected && { backgroundColor: solid, borderColor: solid }]}
          >
            <IconDisc name={category.icon} tone={tone} size={36} />
            <AppText variant="label" color={selected ? onSolid : undefined} style={styles.name}>
              {category.name}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(148),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.inner,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  name: { flex: 1 },
}));
