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

function missingSuggested(categories: Category[]): string[] {
  const names = new Set(categories.map(({ name }) => foldForSearch(name)));
  return SUGGESTED_CATEGORIES.map(({ name }) => name).filter((name) => !names.has(foldForSearch(name)));
}

export function Categories(): ReactElement {
  const query = useCategories();
  const suggest = useAddSuggestedCategories();
  const [editing, setEditing] = useState<{ id?: string }>();
  const missing = missingSuggested(query.data ?? []);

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
                icon={category.icon}
                tone={!category.active ? 'neutral' : category.urgent ? 'danger' : 'brand'}
                title={category.name}
                detail={joinFacts(
                  !category.active && 'Turned off',
                  category.urgent && 'Urgent',
                  DESK_NAMES[category.defaultDestination],
                  countOf(category.phrases.length, 'phrase'),
                  !category.urgent && category.urgentPhrases.length > 0 && `${category.urgentPhrases.length} urgent`,
                )}
                onPress={() => setEditing({ id: category.id })}
              />
            ))}
            <ErrorCallout error={suggest.error} />
            {missing.length > 0 && categories.length > 0 && (
              <AppText variant="small" tone="muted">
                Suggested, and not here yet: {missing.join(', ')}.
              </AppText>
            )}
            {missing.length > 0 && (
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
      {editing && (
        <CategorySheet
          category={query.data?.find(({ id }) => id === editing.id)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}
