import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { Platform } from 'react-native';

/** The duration of iOS's dismissal animation. An unmounted `Modal` does not call `onDismiss`. */
const IOS_DISMISSAL_MS = 600;

type SheetQueue = { sheetId: string }[];

const SheetQueueContext = createContext<[SheetQueue, Dispatch<SetStateAction<SheetQueue>>] | null>(
  null,
);

/**
 * Shows sheets one at a time. iOS does not present a `Modal` while another is shown or being
 * dismissed, and the unpresented one then blocks touches.
 */
export function SheetQueueProvider({ children }: PropsWithChildren): ReactElement {
  const queueState = useState<SheetQueue>([]);
  return <SheetQueueContext value={queueState}>{children}</SheetQueueContext>;
}

/** Keeps the calling sheet in the queue while `isQueued` is true. */
export function useIsFirstInSheetQueue(isQueued: boolean): boolean {
  const queueState = useContext(SheetQueueContext);
  if (queueState === null) {
    throw new Error('useIsFirstInSheetQueue requires a SheetQueueProvider');
  }
  const [queue, setQueue] = queueState;
  const sheetId = useId();

  useEffect(() => {
    if (!isQueued) {
      return undefined;
    }
    const entry = { sheetId };
    function removeEntry(): void {
      setQueue(entries => entries.filter(other => other !== entry));
    }

    setQueue(entries => [...entries, entry]);
    return Platform.OS === 'ios'
      ? () => void setTimeout(removeEntry, IOS_DISMISSAL_MS)
      : removeEntry;
  }, [isQueued, sheetId, setQueue]);

  return isQueued && queue[0]?.sheetId === sheetId;
}
