import type { ReactElement } from 'react';

import { formatCount } from '../Formatting/text';
import { useGetNoticesQuery } from '../State/queue-endpoints';
import { MessageCard } from './event-cards';

interface RefusalNoticeProps {
  eventId: string;
  onReview: () => void;
}

/** Counts the event's check-ins that this phone admitted and the server later refused. */
export function RefusalNotice({ eventId, onReview }: RefusalNoticeProps): ReactElement | null {
  const { data: notices = [] } = useGetNoticesQuery();
  const noticeCount = notices.filter(notice => notice.registration.eventId === eventId).length;

  return noticeCount === 0 ? null : (
    <MessageCard
      icon="alert"
      message={`${formatCount(noticeCount, 'check-in')} refused after syncing`}
      action={{ label: 'Review', onPress: onReview }}
    />
  );
}
