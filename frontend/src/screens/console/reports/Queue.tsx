import { desksOf } from '@campus/domain/rules/access';
import { MINUTE, SECOND } from '@campus/domain/rules/time';
import type { Report } from '@campus/domain/schemas/report';
import { memo, useState, type ReactElement } from 'react';
import { ErrorCallout } from '@/components/common/Callout';
import { Stack } from '@/components/common/Layout';
import { PagedList } from '@/components/common/PagedList';
import { EmptyState } from '@/components/common/States';
import { OPEN_REPORTS, QueueFilters } from '@/components/console/QueueFilters';
import { ReportCard } from '@/components/reports/ReportCard';
import { useCategories } from '@/hooks/organizations/useCategories';
import { useServerNow } from '@/hooks/device/useNow';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { useHasUnsentReply } from '@/hooks/reports/useReplying';
import { useAnsweredAfterResolving, useQueue } from '@/hooks/reports/useReports';
import { useShortcuts } from '@/hooks/device/useShortcuts';
import { serverClock } from '@/services/device/deviceServerClock';

interface Props {
  selectedId: string | undefined;
  /** Must keep its identity, or every row is drawn again with each new report. */
  onOpen: (id: string) => void;
}

interface RowProps extends Pick<Props, 'onOpen'> {
  report: Report;
  selected: boolean;
}

function TickingCard({ report, selected, onOpen }: RowProps): ReactElement {
  const countsSeconds = report.status === 'submitted' && serverClock.now() - Date.parse(report.createdAt) < MINUTE;
  const now = useServerNow(countsSeconds ? SECOND : 15 * SECOND);
  const replyNotSent = useHasUnsentReply(report, 'desk');
  return (
    <ReportCard
      report={report}
      side="desk"
      now={now}
      selected={selected}
      replyNotSent={replyNotSent}
      onPress={() => onOpen(report.id)}
    />
  );
}

const QueueRow = memo(TickingCard);

/** Puts `extra` below the urgent and the waiting reports, which lead the list. */
function afterWaiting(open: Report[], extra: Report[]): Report[] {
  if (extra.length === 0) return open;
  const leading = open.findLastIndex(({ status, urgent }) => urgent || status === 'submitted') + 1;
  const missing = extra.filter(({ id }) => !open.some((report) => report.id === id));
  return [...open.slice(0, leading), ...missing, ...open.slice(leading)];
}

export function Queue({ selectedId, onOpen }: Props): ReactElement {
  const { role } = useOrg();
  const [filter, setFilter] = useState(OPEN_REPORTS);
  const categories = useCategories().data ?? [];
  // A search looks beyond the open reports, since what is sought is often over.
  const searchesAll = Boolean(filter.q) && filter.status === 'open';
  const listed = useQueue(searchesAll ? { ...filter, status: undefined } : filter);
  const narrowed = Boolean(filter.q ?? filter.destination ?? filter.categoryId) || filter.status !== 'open';

  const answered = useAnsweredAfterResolving();
  const queue = narrowed ? listed : { ...listed, data: listed.data && afterWaiting(listed.data, answered) };

  function openRow(index: number): void {
    const report = queue.data?.[Math.max(0, index)];
    if (report) onOpen(report.id);
  }
  const at = queue.data?.findIndex(({ id }) => id === selectedId) ?? -1;
  useShortcuts({ ArrowDown: () => openRow(at + 1), ArrowUp: () => openRow(at - 1), KeyW: () => openRow(0) });

  return (
    <Stack fill gap="xs" role="region" aria-label="Queue">
      <QueueFilters
        filter={filter}
        desks={desksOf(role)}
        categories={categories}
        onChange={(change) => setFilter((before) => ({ ...before, ...change }))}
      />
      <PagedList
        query={queue}
        keyOf={({ id }) => id}
        renderItem={(report) => <QueueRow report={report} selected={report.id === selectedId} onOpen={onOpen} />}
        header={queue.data && queue.error ? <ErrorCallout error={queue.error} onRetry={queue.refetch} /> : null}
        empty={
          narrowed ? (
            <EmptyState icon="search-off" title="No reports match" hint="Change the search or the filters." />
          ) : (
            <EmptyState icon="inbox" title="No open reports" hint="New ones appear here at once, with a sound." />
          )
        }
      />
    </Stack>
  );
}
