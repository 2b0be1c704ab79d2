import { create } from 'zustand';

export const SCENARIOS = [
  { id: 'offline', label: 'Offline' },
  { id: 'notifications-denied', label: 'Notifications denied' },
  { id: 'camera-denied', label: 'Camera denied' },
  { id: 'location-denied', label: 'Location denied' },
  { id: 'low-confidence', label: 'Photo: low confidence' },
  { id: 'timeout', label: 'Photo: timeout' },
  { id: 'no-calendar', label: 'No calendar for the street' },
  { id: 'feeds-down', label: 'Public feeds down' },
  { id: 'no-keys', label: 'Built without photo endpoint and Maps key' },
] as const;

// Large text has no switch: like a phone, the app takes it up at its start.
type Scenario = (typeof SCENARIOS)[number]['id'] | 'large-text';

// In a browser, `?scenario=offline,timeout` starts with those switched on.
const requested =
  new URLSearchParams(globalThis.location?.search).get('scenario')?.split(',') ?? [];

export const useScenarioStore = create<Partial<Record<Scenario, boolean>>>(() =>
  Object.fromEntries(requested.map((id) => [id, true])),
);

export function inScenario(scenario: Scenario): boolean {
  return useScenarioStore.getState()[scenario] ?? false;
}
