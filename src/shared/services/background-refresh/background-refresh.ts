/** The phone's weekly wake-up call. Both calls can be repeated. */
export interface BackgroundRefresh {
  start: () => Promise<void>;
  stop: () => Promise<void>;
}
