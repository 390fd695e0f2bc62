import { create } from 'zustand';

export const CELEBRATION_DURATION_MS = 1_600;

interface Celebration {
  /** Differs between consecutive claims, so that each restarts the animation. */
  id: number;
  points: number;
}

export const useCelebrationStore = create<{ celebration?: Celebration }>(() => ({}));

export function celebrateClaim(points: number): void {
  useCelebrationStore.setState(({ celebration }) => ({
    celebration: { id: (celebration?.id ?? 0) + 1, points },
  }));
}

export function endCelebration(): void {
  useCelebrationStore.setState({ celebration: undefined });
}
