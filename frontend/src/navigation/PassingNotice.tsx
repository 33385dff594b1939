import { SECOND } from '@campus/domain/rules/time';
import { useEffect, type ReactElement } from 'react';
import { Toast } from '@/components/common/Toast';
import { joinFacts } from '@/components/reports/wording';
import { useIsInView } from '@/hooks/device/useInView';
import { useWaitingNotices } from '@/hooks/notices/useNotices';
import { useOrgs } from '@/hooks/organizations/useOrgs';
import { dismissNotice, isLasting } from '@/services/notifications/inApp';
import { after } from '@/utils/after';
import { openLink } from './openLink';

const TOAST_MS = 6 * SECOND;

/** The head of the queue. Its time runs only while it can be seen. */
export function PassingNotice(): ReactElement | null {
  const [notice, ...behind] = useWaitingNotices().filter((each) => !isLasting(each));
  const inView = useIsInView();
  const inSeveral = (useOrgs().data?.length ?? 0) > 1;
  useEffect(() => (notice && inView ? after(TOAST_MS, () => dismissNotice(notice.id)) : undefined), [notice, inView]);

  if (!notice) return null;
  const dismiss = (): void => dismissNotice(notice.id);
  return (
    <Toast
      title={joinFacts(
        notice.title,
        inSeveral ? notice.source : undefined,
        behind.length > 0 ? `${behind.length} more` : undefined,
      )}
      body={notice.preview ?? notice.body}
      onDismiss={dismiss}
      onOpen={() => {
        dismiss();
        openLink(notice.link);
      }}
    />
  );
}
