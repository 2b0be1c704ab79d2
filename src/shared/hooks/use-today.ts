import { belgianDate, type IsoDate } from '@/shared/domain/dates';

import { useClock } from './use-clock';

export function useToday(): IsoDate {
  return useClock(belgianDate);
}
