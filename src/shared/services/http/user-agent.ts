/** Names the app honestly, and tells a service whom to write to if the publisher said so. */
export function userAgentFor(version: string, contact?: string): string {
  return contact ? `Sortenda/${version} (${contact})` : `Sortenda/${version}`;
}
