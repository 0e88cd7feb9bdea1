const ORIGIN = /^https?:\/\/[^/?#]+/i;

/** The server writes links with its public address, which this device may know by another name. */
export function rebaseUrl(url: string, serverUrl: string): string {
  return url.replace(ORIGIN, () => ORIGIN.exec(serverUrl)?.[0] ?? serverUrl);
}

export function realtimeUrl(serverUrl: string, after: number): string {
  return `${serverUrl.replace(/^http/i, 'ws')}/realtime?after=${after}`;
}
