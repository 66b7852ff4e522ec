export interface LinkResponse {
  status: number;
  /** The `Location` header, or null when absent. */
  location: string | null;
}

/** Makes one GET request for `url` and follows no redirect. */
export type LinkTransport = (url: URL, signal: AbortSignal) => Promise<LinkResponse>;

/** Google answers a browser's User-Agent with a script page instead of a redirect. */
const USER_AGENT = 'Pinfolio/1.0';

/** The production transport. It uses GET because Apple answers HEAD with 404. */
export const fetchLinkResponse: LinkTransport = async (url, signal) => {
  const response = await fetch(url, {
    redirect: 'manual',
    headers: { 'User-Agent': USER_AGENT },
    signal,
  });
  await response.body?.cancel();
  return { status: response.status, location: response.headers.get('Location') };
};
