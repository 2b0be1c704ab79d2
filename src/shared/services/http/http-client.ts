import type { ZodType } from 'zod';

import { ServiceError } from '../service-error';

export interface HttpRequest<Reply> {
  url: string;
  /** Checks the reply, which is read as JSON whatever its content type. */
  schema: ZodType<Reply>;
  method?: 'GET' | 'POST';
  params?: Record<string, string | number>;
  headers?: Record<string, string>;
  /** `FormData` is sent as multipart, anything else as JSON. */
  body?: object;
  /** Covers the whole call, from connecting to the last byte. */
  deadlineMs?: number;
  maxReplyBytes?: number;
  signal?: AbortSignal;
}

export interface HttpClient {
  /** Rejects with a `ServiceError`. */
  request: <Reply>(request: HttpRequest<Reply>) => Promise<Reply>;
}

export class HttpStatusError extends ServiceError {
  readonly status: number;

  constructor(status: number, endpoint: string) {
    super('unreachable', `${endpoint} answered with HTTP status ${status}`);
    this.status = status;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is HttpStatusError {
  return error instanceof HttpStatusError && statuses.includes(error.status);
}

/** A client whose requests all stop with the signal, for a job that takes several. */
export function withSignal(http: HttpClient, signal: AbortSignal | undefined): HttpClient {
  return { request: (request) => http.request({ ...request, signal }) };
}
