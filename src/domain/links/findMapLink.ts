import { getParameter, parseUrl } from './urlParts';

type MapLinkKind = 'google' | 'apple' | 'geo' | 'short';

export interface MapLink {
  kind: MapLinkKind;
  url: URL;
}

const LINK_PATTERN =
  /(?:https?:\/\/|\bgeo:|\b(?:www\.|maps\.|goo\.gl|g\.co|share\.google)|(?:^|(?<=\s))google\.)[^\s<>]+/gi;
const TRAILING_PUNCTUATION = `.,;:!?'"’”»]}*…。、）\u200b`;
const GOOGLE_HOST = /^(?:(www|maps|consent)\.)?google\.(?:com|cat|(?:com?\.)?[a-z]{2})$/;
const SHORT_LINK_PATHS = new Map([
  ['maps.app.goo.gl', /^\/./],
  ['goo.gl', /^\/maps\/./],
  ['share.google', /^\/./],
  ['g.co', /^\/kgs\/./],
  ['maps.apple', /^\/p\/./],
]);

/** Removes sentence punctuation, and closing parentheses that `link` does not open. */
function trimLink(link: string): string {
  let unbalancedCount = link.split(')').length - link.split('(').length;
  let end = link.length;
  for (; end > 0; end -= 1) {
    const character = link.charAt(end - 1);
    if (character === ')' && unbalancedCount > 0) unbalancedCount -= 1;
    else if (!TRAILING_PUNCTUATION.includes(character)) break;
  }
  return link.slice(0, end);
}

function classifyGoogleUrl(url: URL, subdomain: string | undefined): MapLink | null {
  if (subdomain === 'consent') return classifyLink(getParameter(url, 'continue') ?? '');
  // Gmail and Google Docs wrap each link in a redirect.
  if (url.pathname === '/url') return classifyLink(getParameter(url, 'q', 'url') ?? '');
  // The second hop of a share.google link: its `q` is a token, not a name.
  if (url.pathname === '/share.google') return { kind: 'short', url };
  const isMapsPage = subdomain === 'maps' || /^\/maps(\/|$)/.test(url.pathname);
  const isKnowledgePanel = url.pathname === '/search' && url.searchParams.has('kgmid');
  return isMapsPage || isKnowledgePanel ? { kind: 'google', url } : null;
}

function classifyLink(link: string): MapLink | null {
  const url = parseUrl(/^(https?|geo):/i.test(link) ? link : `https://${link}`);
  if (!url) return null;
  if (url.protocol === 'geo:') return { kind: 'geo', url };

  const { hostname } = url;
  const wrappedLink = hostname === 'maps.app.goo.gl' && getParameter(url, 'link');
  if (wrappedLink) return classifyLink(wrappedLink);
  if (SHORT_LINK_PATHS.get(hostname)?.test(url.pathname)) return { kind: 'short', url };
  if (hostname === 'maps.apple.com' || hostname === 'maps.apple') return { kind: 'apple', url };

  const googleHost = GOOGLE_HOST.exec(hostname);
  return googleHost ? classifyGoogleUrl(url, googleHost[1]) : null;
}

/** Returns the first map link in `text`, unwrapped from a redirect or a consent page. */
export function findMapLink(text: string): MapLink | null {
  for (const [candidate] of text.matchAll(LINK_PATTERN)) {
    const link = classifyLink(trimLink(candidate.replaceAll('&amp;', '&')));
    if (link) return link;
  }
  return null;
}
