import type { ReactElement } from 'react';

import { WarningCard } from '../Components/WarningCard';
import { formatCount } from '../Formatting/text';
import { useGetNoticesQuery } from '../State/queue-endpoints';

interface RefusalNoticeProps {
  eventId: string;
  onReview: () => void;
}

/** Counts the event's check-ins that this phone admitted and the server later refused. */
export function RefusalNotice({ eventId, onReview }: RefusalNoticeProps): ReactElement | null {
  const { data: notices = [] } = useGetNoticesQuery();
  const noticeCount = notices.filter(notice => notice.registration.eventId === eventId).length;

  return noticeCount === 0 ? null : (
    <WarningCard
      message={`${formatCount(noticeCount, 'check-in')} refused after syncing`}
      action={{ label: 'Review', onPress: onReview }}
    />
  );
}
