import { ServiceError, type ServiceFailure } from '@/shared/services/service-error';

const HEADINGS: Record<ServiceFailure, string> = {
  unreachable: 'Service unreachable',
  timeout: 'Timeout',
  'bad-reply': 'Unreadable reply',
  misconfigured: 'Wrong set-up',
  'no-calendar': 'No calendar available',
  'street-not-found': 'Street not found',
  'number-not-found': 'House number not found',
};

export function describeFailure(error: unknown): string {
  if (error instanceof ServiceError) return `${HEADINGS[error.failure]}: ${error.message}`;
  return error instanceof Error ? error.message : String(error);
}

/** Says which of several inputs a failure is about. */
export async function concerning(subject: string, work: () => void | Promise<void>): Promise<void> {
  try {
    await work();
  } catch (cause) {
    throw new Error(`${subject}: ${describeFailure(cause)}`, { cause });
  }
}
