import { useState, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { showSaveFailure } from '../Components/toasts';
import { useServices } from '../Services/app-services';
import { useDrawWinnerMutation } from '../State/event-endpoints';
import type { RaffleOptions } from '../Storage/raffle-draws';
import type { DrawResult } from '../Sync/events/raffle';

export const NO_ENTRANTS_MESSAGE = 'No eligible attendees';

/** Keeps the button busy past a double tap, which offline would otherwise draw two winners. */
const DRAW_DELAY_MS = 700;

interface RaffleDrawState {
  /** The draw to reveal; null before the first, during one, and if nobody was eligible. */
  draw: DrawResult | null;
  isDrawing: boolean;
  startDraw: () => void;
}

export function useRaffleDraw(options: RaffleOptions): RaffleDrawState {
  const { haptics } = useServices();
  const [drawWinner] = useDrawWinnerMutation();
  const [draw, setDraw] = useState<DrawResult | null>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  async function revealWinner(): Promise<void> {
    const { data: result, error } = await drawWinner(options);
    setIsDrawing(false);
    if (error) {
      showSaveFailure();
      return;
    }
    setDraw(result);
    haptics.playHaptic(result ? 'success' : 'warning');
    AccessibilityInfo.announceForAccessibility(
      result ? `The winner is ${result.winner.name}` : NO_ENTRANTS_MESSAGE,
    );
  }

  function startDraw(): void {
    setDraw(null);
    setIsDrawing(true);
    timerRef.current = setTimeout(() => void revealWinner(), DRAW_DELAY_MS);
  }

  return { draw, isDrawing, startDraw };
}
