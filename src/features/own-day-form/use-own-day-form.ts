import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { nextDateOf, type Rhythm, rhythmSchema } from '@/shared/domain/schedule';
import { useToday } from '@/shared/hooks/use-today';

export function useOwnDayForm(edited?: Rhythm): UseFormReturn<Rhythm> {
  const today = useToday();
  return useForm<Rhythm>({
    resolver: zodResolver(rhythmSchema),
    defaultValues: edited
      ? { ...edited, firstDate: nextDateOf(edited, today) }
      : { everyWeeks: 2, firstDate: '' },
  });
}
