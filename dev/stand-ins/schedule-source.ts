import AsyncStorage from '@react-native-async-storage/async-storage';

import { belgianDate, type IsoDate } from '@/shared/domain/dates';
import { ServiceError } from '@/shared/services';
import { MIN_STREET_QUERY_LENGTH, type ScheduleSource } from '@/shared/services/schedule-source';

import { inScenario } from '../scenario.store';
import { sampleCalendar } from './sample-calendar';
import { sampleStreets } from './sample-streets';

const REPLY_DELAY_MS = 250;
// Under the app's own prefix, so that "Delete all my data" starts the sample calendar afresh.
const FIRST_USE_KEY = 'sortenda.sample-first-use';

async function dayOfFirstUse(now: Date): Promise<IsoDate> {
  const day = (await AsyncStorage.getItem(FIRST_USE_KEY)) ?? belgianDate(now);
  await AsyncStorage.setItem(FIRST_USE_KEY, day);
  return day;
}

async function reachService(): Promise<void> {
  if (inScenario('offline')) throw new ServiceError('unreachable', 'Scenario: offline');
  await new Promise((resolve) => setTimeout(resolve, REPLY_DELAY_MS));
  if (inScenario('feeds-down')) throw new ServiceError('unreachable', 'Scenario: feeds down');
}

export const sampleScheduleSource: ScheduleSource = {
  async searchStreets(place, query) {
    if (query.trim().length < MIN_STREET_QUERY_LENGTH) return [];
    await reachService();
    return sampleStreets(place, query);
  },

  async fetchSchedule(address, now) {
    const schedule = sampleCalendar(address, await dayOfFirstUse(now), now);
    await reachService();
    return inScenario('no-calendar') ? { ...schedule, collections: [] } : schedule;
  },
};
