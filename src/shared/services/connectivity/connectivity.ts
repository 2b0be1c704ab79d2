export interface Connectivity {
  isOnline: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
}
