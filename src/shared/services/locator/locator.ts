import type { LocationProblem, Position } from '@/shared/domain/geo';

export interface Locator {
  /** Never rejects. Asks for permission if that was never done, or if told to `askAgain`. */
  locate: (options?: { askAgain: boolean }) => Promise<Position | LocationProblem>;
}
