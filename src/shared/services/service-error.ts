export type ServiceFailure =
  | 'unreachable'
  | 'timeout'
  | 'bad-reply'
  | 'misconfigured'
  | 'no-calendar'
  | 'street-not-found'
  | 'number-not-found';

/** Screens word the `failure`; the message is for maintainers. */
export class ServiceError extends Error {
  readonly failure: ServiceFailure;

  constructor(failure: ServiceFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failure = failure;
  }
}

export function failureOf(error: unknown): ServiceFailure {
  return error instanceof ServiceError ? error.failure : 'unreachable';
}
