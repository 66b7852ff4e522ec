/** The only addresses that the server requests: a host and the paths allowed on it. */
const SHORT_LINK_PATHS = new Map([
  ['maps.app.goo.gl', /^\/./],
  ['goo.gl', /^\/maps\/./],
  ['share.google', /^\/./],
  ['google.com', /^\/share\.google$/],
  ['www.google.com', /^\/share\.google$/],
  ['g.co', /^\/kgs\/./],
  ['maps.apple', /^\/p\/./],
]);

/** Includes country domains, such as google.de and google.co.uk. These are never requested. */
const MAP_HOST_PATTERN = /^(maps\.apple\.com|((www|maps)\.)?google\.(com|cat|(com?\.)?[a-z]{2}))$/;

export function isShortLink(url: URL): boolean {
  const hasPlainAuthority = url.port === '' && url.username === '' && url.password === '';
  const pathPattern = SHORT_LINK_PATHS.get(url.hostname);
  return url.protocol === 'https:' && hasPlainAuthority && !!pathPattern?.test(url.pathname);
}

/** Whether `url` is a long link, which the app parses itself. Old Google links use plain HTTP. */
export function isLongLink(url: URL): boolean {
  return (
    ['https:', 'http:'].includes(url.protocol) &&
    MAP_HOST_PATTERN.test(url.hostname) &&
    url.pathname !== '/share.google'
  );
}

function getWrappedLink({ hostname, pathname, searchParams }: URL): string | null {
  if (hostname === 'maps.app.goo.gl') return searchParams.get('link');
  const isInterstitial = hostname.startsWith('consent.google.') || pathname.startsWith('/sorry/');
  return isInterstitial ? searchParams.get('continue') : null;
}

/** Returns the target of a consent page, a rate-limit page or a `?link=` wrapper, or else `url`. */
export function unwrapLink(url: URL): URL {
  const wrappedLink = getWrappedLink(url);
  return wrappedLink && URL.canParse(wrappedLink) ? unwrapLink(new URL(wrappedLink)) : url;
}
