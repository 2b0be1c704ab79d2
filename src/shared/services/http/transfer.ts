import type { AxiosProgressEvent, AxiosResponse } from 'axios';

/** What axios exposes of a transfer: an XMLHttpRequest on a phone, a ClientRequest under Node. */
interface Transfer {
  responseURL?: string;
  responseText?: string;
  res?: { responseUrl?: string };
}

/** Where a reply came from, after any redirects. */
export function finalUrlOf(response: AxiosResponse): string {
  const { responseURL, res } = response.request as Transfer;
  return responseURL ?? res?.responseUrl ?? '';
}

/** The least that a reply under way will weigh. */
export function replySizeOf({ loaded, total = 0, event }: AxiosProgressEvent): number {
  // Android counts no bytes of a compressed reply, so the text received is measured too.
  const text = (event as { target?: Transfer }).target?.responseText ?? '';
  return Math.max(loaded, total, text.length);
}
