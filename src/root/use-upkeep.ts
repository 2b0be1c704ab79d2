import { router } from 'expo-router';
import { useEffect } from 'react';

import { useToday } from '@/shared/hooks/use-today';
import { useServices } from '@/shared/services';
import { startUpkeep } from '@/shared/upkeep';

function openCalendar(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

/** Runs for as long as there is a household. */
export function useUpkeep(): void {
  const services = useServices();
  const today = useToday();

  // Starting again at midnight brings another day into the plan.
  useEffect(() => startUpkeep(services), [services, today]);
  useEffect(() => services.reminderScheduler.onTap(openCalendar), [services]);
  useEffect(() => services.photoSource.sweep(), [services]);
  useEffect(() => {
    // The app works without either, and the next launch tries again.
    services.backgroundRefresh
      .start()
      .finally(services.fileSharing.removeFiles)
      .catch(console.warn);
  }, [services]);
}
