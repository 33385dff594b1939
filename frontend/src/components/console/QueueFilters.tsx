import { DESK_NAMES, type Destination } from '@campus/domain/rules/access';
import { REPORT_STATUSES, STATUS_LABELS } from '@campus/domain/rules/status';
import type { Category } from '@campus/domain/schemas/organization';
import type { ReportFilter } from '@campus/domain/schemas/report';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Button, IconButton } from '../common/Button';
import { Choices } from '../common/Chip';
import { Row, Stack } from '../common/Layout';
import { SectionLabel } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { joinFacts } from '../reports/wording';
import { SearchField } from './SearchField';

const STATUSES: { value: ReportFilter['status']; label: string }[] = [
  { value: 'open', label: 'Open' },
  { value: undefined, label: 'All' },
  ...REPORT_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] })),
  { value: 'withdrawn', label: 'Withdrawn' },
];

export const OPEN_REPORTS: ReportFilter = { status: 'open', destination: undefined, categoryId: undefined };

interface Props {
  filter: ReportFilter;
  desks: readonly Destination[];
  categories: Category[];
  onChange: (change: ReportFilter) => void;
}

export function QueueFilters({ filter, desks, categories, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const { status, destination, categoryId } = filter;
  const chosen = joinFacts(
    status !== 'open' && STATUSES.find(({ value }) => value === status)?.label,
    destination && DESK_NAMES[destination],
    categories.find(({ id }) => id === categoryId)?.name,
  );
  const any = { value: undefined, label: 'Any' };

  return (
    <Stack gap="sm" style={styles.filters}>
      <Row>
        <SearchField
          label="Search reports"
          hint="Search text, category or place"
          onSearch={(q) => onChange({ q: q || undefined })}
        />
        <IconButton
          label="Filters"
          icon="tune"
          tone="brand"
          variant={chosen ? 'filled' : 'outlined'}
          onPress={() => setOpen(true)}
        />
      </Row>
      {chosen !== '' && (
        <Button
          label={`Clear filter: ${chosen}`}
          icon="close"
          size="small"
          variant="outlined"
          onPress={() => onChange(OPEN_REPORTS)}
        />
      )}
      <Sheet visible={open} title="Filters" onClose={() => setOpen(false)}>
        <SectionLabel>Status</SectionLabel>
        <Choices label="Status" options={STATUSES} value={status} onChange={(status) => onChange({ status })} />
        {desks.length > 1 && (
          <>
            <SectionLabel>Destination</SectionLabel>
            <Choices<Destination | undefined>
              label="Destination"
              options={[any, ...desks.map((value) => ({ value, label: DESK_NAMES[value] }))]}
              value={destination}
              onChange={(destination) => onChange({ destination })}
            />
          </>
        )}
        <SectionLabel>Category</SectionLabel>
        <Choices<string | undefined>
          label="Category"
          options={[any, ...categories.map(({ id, name }) => ({ value: id, label: name }))]}
          value={categoryId}
          onChange={(categoryId) => onChange({ categoryId })}
        />
        <Button label="Show reports" onPress={() => setOpen(false)} />
      </Sheet>
    </Stack>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.gutter, paddingVertical: space.xs } });
