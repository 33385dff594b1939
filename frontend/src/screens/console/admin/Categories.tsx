import { DESK_NAMES } from '@campus/domain/rules/access';
import { SUGGESTED_CATEGORIES } from '@campus/domain/rules/suggestedCategories';
import { foldForSearch } from '@campus/domain/rules/text';
import type { Category } from '@campus/domain/schemas/organization';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ErrorCallout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Loaded } from '@/components/common/States';
import { joinFacts } from '@/components/reports/wording';
import { useAddSuggestedCategories } from '@/hooks/organizations/useAdmin';
import { useCategories } from '@/hooks/organizations/useCategories';
import { countOf } from '@/utils/format';
import { CategorySheet } from './CategorySheet';

function lacksSuggested(categories: Category[]): boolean {
  const names = new Set(categories.map(({ name }) => foldForSearch(name)));
  return SUGGESTED_CATEGORIES.some(({ name }) => !names.has(foldForSearch(name)));
}

export function Categories(): ReactElement {
  const query = useCategories();
  const suggest = useAddSuggestedCategories();
  const [editing, setEditing] = useState<{ category?: Category }>();

  return (
    <Card>
      <Loaded query={query}>
        {(categories) => (
          <>
            {!categories.some(({ active }) => active) && (
              <AppText tone="caution">Nobody can send a report until there is a category to choose.</AppText>
            )}
            {categories.map((category) => (
              <ListRow
                key={category.id}
                title={category.name}
                detail={joinFacts(
                  !category.active && 'Turned off',
                  DESK_NAMES[category.defaultDestination],
                  countOf(category.phrases.length, 'phrase'),
                )}
                onPress={() => setEditing({ category })}
              />
            ))}
            <ErrorCallout error={suggest.error} />
            {lacksSuggested(categories) && (
              <Button
                label="Add suggested categories"
                variant={categories.length > 0 ? 'outlined' : 'filled'}
                busy={suggest.isPending}
                onPress={() => suggest.mutate()}
              />
            )}
            <Button label="Add a category" icon="add" variant="outlined" onPress={() => setEditing({})} />
          </>
        )}
      </Loaded>
      {editing && <CategorySheet category={editing.category} onClose={() => setEditing(undefined)} />}
    </Card>
  );
}
