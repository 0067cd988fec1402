import type { ReactElement, ReactNode } from 'react';

import { Avatar } from './Avatar';
import { RowCard } from './RowCard';

interface PersonCardProps {
  person: { name: string; company: string | null };
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PersonCard({ person, ...rowProps }: PersonCardProps): ReactElement {
  return (
    <RowCard
      title={person.name}
      subtitle={person.company}
      maxSubtitleLines={2}
      leading={<Avatar name={person.name} />}
      {...rowProps}
    />
  );
}
