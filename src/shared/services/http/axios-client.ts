import { type AxiosInstance, type AxiosResponse, create } from 'axios';

import { ServiceError, type ServiceFailure } from '../service-error';
import { type HttpClient, type HttpRequest, HttpStatusError } from './http-client';
import { httpsUrl } from './https-url';
import { readJson } from './read-json';
import { finalUrlOf, replySizeOf } from './transfer';

const DEADLINE_MS = 15_000;
const MAX_REPLY_BYTES = 2_000_000;

interface HttpClientOptions {
  userAgent: string;
  /** Replaces the scheme, host and port of every request. */
  origin?: string;
}

function atOrigin(url: URL, origin: string | undefined): URL {
  return origin === undefined ? url : new URL(httpsUrl(origin).origin + url.pathname + url.search);
}

/** XMLHttpRequest ignores axios's own limits, so each guard aborts the transfer itself. */
async function sendGuarded(
  axios: AxiosInstance,
  request: HttpRequest<unknown>,
  endpoint: string,
): Promise<AxiosResponse<string>> {
  const { signal, deadlineMs = DEADLINE_MS, maxReplyBytes = MAX_REPLY_BYTES } = request;
  const transfer = new AbortController();
  let refusal: ServiceError | undefined;
  const refuse = (failure: ServiceFailure, reason: string): ServiceError => {
    refusal ??= new ServiceError(failure, `${endpoint} ${reason}`);
    transfer.abort();
    return refusal;
  };
  const requireHttps = (url: string): void => {
    if (!url.startsWith('https:')) throw refuse('unreachable', 'redirected away from https');
  };
  const requireSmall = (size: number): void => {
    if (size > maxReplyBytes)
      refuse('bad-reply', `sent too large a reply (over ${maxReplyBytes} bytes)`);
  };
  const cancel = (): ServiceError => refuse('unreachable', 'was no longer needed');

  const deadline = setTimeout(
    () => refuse('timeout', `timed out after ${deadlineMs / 1000} s`),
    deadlineMs,
  );
  signal?.addEventListener('abort', cancel);
  if (signal?.aborted) cancel();

  try {
    const response = await axios.request<string>({
      url: request.url,
      method: request.method,
      params: request.params,
      headers: request.headers,
      data: request.body,
      signal: transfer.signal,
      beforeRedirect: ({ href }) => requireHttps(String(href)),
      onDownloadProgress: (progress) => requireSmall(replySizeOf(progress)),
    });
    requireHttps(finalUrlOf(response));
    requireSmall(response.data.length);
    if (refusal) throw refusal;
    return response;
  } catch (cause) {
    const reason = `${endpoint} could not be reached (${(cause as Error).message})`;
    throw refusal ?? new ServiceError('unreachable', reason, { cause });
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', cancel);
  }
}

export function createHttpClient({ userAgent, origin }: HttpClientOptions): HttpClient {
  const axios = create({
    // A phone would otherwise keep requests, address and all, in a cache that the app cannot erase.
    headers: { 'User-Agent': userAgent, 'Cache-Control': 'no-store' },
    withCredentials: false,
    responseType: 'text',
    validateStatus: null,
    paramsSerializer: { encode: encodeURIComponent },
  });

  return {
    async request(request) {
      const url = atOrigin(httpsUrl(request.url), origin);
      // Without the query, which holds the household's address.
      const endpoint = url.host + url.pathname;
      const { status, data } = await sendGuarded(axios, { ...request, url: url.href }, endpoint);
      if (status >= 300) throw new HttpStatusError(status, endpoint);
      return readJson(data, request.schema, endpoint);
    },
  };
}
