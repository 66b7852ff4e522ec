import { setTimeout } from 'node:timers/promises';
import { ApiError } from '../../http/errors.js';
import { isLongLink, isShortLink, unwrapLink } from './linkHosts.js';
import type { LinkResponse, LinkTransport } from './linkTransport.js';

const MAX_HOP_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const TEMPORARY_FAILURE_STATUSES = [408, 429];

const DEFAULT_TIMING = {
  /** Covers all hops together. */
  timeoutMs: 8000,
  /** A link that was shared moments ago can answer 404 at first. */
  notFoundRetryDelayMs: 3000,
};

async function requestWithRetry(
  transport: LinkTransport,
  url: URL,
  signal: AbortSignal,
  retryDelayMs: number,
): Promise<LinkResponse> {
  try {
    const response = await transport(url, signal);
    if (response.status !== 404) return response;
    await setTimeout(retryDelayMs, undefined, { signal });
    return await transport(url, signal);
  } catch {
    const reason = signal.aborted ? 'did not answer in time' : 'cannot be reached';
    throw new ApiError(502, 'link_unreachable', `${url.hostname} ${reason}`);
  }
}

function getRedirectTarget(url: URL, { status, location }: LinkResponse): URL {
  if (status >= 500 || TEMPORARY_FAILURE_STATUSES.includes(status)) {
    throw new ApiError(502, 'link_unreachable', `${url.hostname} answered with status ${status}`);
  }
  if (!REDIRECT_STATUSES.includes(status) || !location || !URL.canParse(location, url.href)) {
    const message = `${url.hostname} answered with status ${status} and no redirect`;
    throw new ApiError(404, 'link_not_found', message);
  }
  return unwrapLink(new URL(location, url));
}

/** Follows the redirects of `link` up to the first long map link, which is returned unrequested. */
export async function expandLink(
  transport: LinkTransport,
  link: string,
  timing = DEFAULT_TIMING,
): Promise<string> {
  let url = unwrapLink(new URL(link));
  if (!isShortLink(url) && !isLongLink(url)) {
    throw new ApiError(400, 'unsupported_link', 'url is not an HTTPS Google or Apple Maps link');
  }

  const signal = AbortSignal.timeout(timing.timeoutMs);
  for (let hopCount = 0; isShortLink(url); hopCount++) {
    if (hopCount === MAX_HOP_COUNT) {
      throw new ApiError(422, 'too_many_redirects', `The link exceeds ${MAX_HOP_COUNT} redirects`);
    }
    const response = await requestWithRetry(transport, url, signal, timing.notFoundRetryDelayMs);
    url = getRedirectTarget(url, response);
  }

  if (!isLongLink(url)) {
    const message = 'The link redirects to an address that is not a Google or Apple Maps link';
    throw new ApiError(422, 'redirect_not_allowed', message);
  }
  return url.href;
}
