import { beforeEach, describe, expect, test, vi } from 'vitest';
import { expandLink } from '../src/services/links/expandLink.js';
import { fetchLinkResponse, type LinkTransport } from '../src/services/links/linkTransport.js';
import { startMockServer } from './support/mockServer.js';
import { startTestServer } from './support/testServer.js';

const SHORT_LINK = 'https://maps.app.goo.gl/abc123';
const LONG_LINK = 'https://www.google.com/maps/place/Louvre/data=!3d48.86!4d2.33';
const SHORT_TIMING = { timeoutMs: 5000, notFoundRetryDelayMs: 1 };

const transport = vi.fn<LinkTransport>();
const server = await startTestServer({ linkTransport: transport });
const user = await server.createUser();

beforeEach(() => {
  transport.mockReset();
});

function mockRedirects(...locations: string[]) {
  for (const location of locations) transport.mockResolvedValueOnce({ status: 302, location });
}

function requestExpansion(url: string) {
  return user.get(`/expand?${new URLSearchParams({ url })}`);
}

function getRequestedUrls() {
  return transport.mock.calls.map(([url]) => url.href);
}

describe('GET /expand', () => {
  test('requires a session', async () => {
    expect((await server.anonymous.get(`/expand?url=${SHORT_LINK}`)).status).toBe(401);
  });

  test.each([
    [`${SHORT_LINK}?g_st=ic`, LONG_LINK],
    ['https://goo.gl/maps/abc123', 'http://maps.google.co.uk/maps?q=Louvre'],
    ['https://g.co/kgs/abc123', 'https://www.google.com/search?kgmid=/g/1&q=Louvre'],
    ['https://maps.apple/p/a~b_c-d', 'https://maps.apple.com/place?coordinate=48.86,2.33'],
  ])('expands %s without requesting the long link', async (shortLink, longLink) => {
    mockRedirects(longLink);

    expect((await requestExpansion(shortLink)).body).toEqual({ url: longLink });
    expect(getRequestedUrls()).toEqual([shortLink]);
  });

  test('follows the second hop of share.google and resolves its relative location', async () => {
    mockRedirects('https://www.google.com/share.google?q=token', '/search?q=Louvre');

    const { body } = await requestExpansion('https://share.google/token');

    expect(body.url).toBe('https://www.google.com/search?q=Louvre');
  });

  test('reads the target of a consent page without requesting the page', async () => {
    mockRedirects(`https://consent.google.de/m?continue=${encodeURIComponent(LONG_LINK)}`);

    expect((await requestExpansion(SHORT_LINK)).body.url).toBe(LONG_LINK);
    expect(getRequestedUrls()).toEqual([SHORT_LINK]);
  });

  test('returns a long link unchanged and without a request', async () => {
    expect((await requestExpansion(LONG_LINK)).body.url).toBe(LONG_LINK);
    expect(transport).not.toHaveBeenCalled();
  });

  describe.each([
    'https://other.invalid/page',
    'https://maps.app.goo.gl.other.invalid/abc123',
    'https://maps.app.goo.gl@other.invalid/abc123',
    'https://maps.app.goo.gl:8443/abc123',
    'http://maps.app.goo.gl/abc123',
    'https://goo.gl/abc123',
    'https://consent.google.com/m?continue=https://other.invalid/',
  ])('with the address %s', (address) => {
    test('refuses it as input without a request', async () => {
      expect((await requestExpansion(address)).body.error.code).toBe('unsupported_link');
      expect(transport).not.toHaveBeenCalled();
    });

    test('refuses a redirect to it without requesting it', async () => {
      mockRedirects(address);

      expect((await requestExpansion(SHORT_LINK)).body.error.code).toBe('redirect_not_allowed');
      expect(getRequestedUrls()).toEqual([SHORT_LINK]);
    });
  });

  test('stops a redirect loop after 5 requests', async () => {
    transport.mockResolvedValue({ status: 302, location: SHORT_LINK });

    expect((await requestExpansion(SHORT_LINK)).body.error.code).toBe('too_many_redirects');
    expect(transport).toHaveBeenCalledTimes(5);
  });

  test.each([
    [200, 'link_not_found'],
    [429, 'link_unreachable'],
    [503, 'link_unreachable'],
  ])('answers an upstream status %i with %s', async (status, expectedCode) => {
    transport.mockResolvedValue({ status, location: null });

    expect((await requestExpansion(SHORT_LINK)).body.error.code).toBe(expectedCode);
  });

  test('rejects a url that is not a URL', async () => {
    expect((await requestExpansion('Louvre')).body.error.code).toBe('invalid_request');
  });
});

describe('expandLink', () => {
  test('retries a link that answers 404 at first', async () => {
    transport.mockResolvedValueOnce({ status: 404, location: null });
    mockRedirects(LONG_LINK);

    expect(await expandLink(transport, SHORT_LINK, SHORT_TIMING)).toBe(LONG_LINK);
  });

  test('reports a link that answers 404 twice as not found', async () => {
    transport.mockResolvedValue({ status: 404, location: null });

    await expect(expandLink(transport, SHORT_LINK, SHORT_TIMING)).rejects.toMatchObject({
      code: 'link_not_found',
    });
  });

  test('aborts a request that exceeds the timeout', async () => {
    const mockUrl = new URL(await startMockServer(() => {}));
    transport.mockImplementation((_, signal) => fetchLinkResponse(mockUrl, signal));

    await expect(
      expandLink(transport, SHORT_LINK, { ...SHORT_TIMING, timeoutMs: 20 }),
    ).rejects.toMatchObject({ code: 'link_unreachable' });
  });
});

describe('fetchLinkResponse', () => {
  test('sends one GET with the app User-Agent and does not await the body', async () => {
    const requests: unknown[] = [];
    const mockUrl = await startMockServer((request, response) => {
      requests.push([request.method, request.headers['user-agent']]);
      response.writeHead(302, { Location: '/next' }).write('a body that never ends');
    });

    const response = await fetchLinkResponse(new URL(mockUrl), new AbortController().signal);

    expect(response).toEqual({ status: 302, location: '/next' });
    expect(requests).toEqual([['GET', 'Pinfolio/1.0']]);
  });
});
