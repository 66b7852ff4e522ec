import type { LocationCandidate } from '../import/queuedImport';
import { createPlaceFields, MAX_SOURCE_URL_LENGTH } from '../model/place';
import { createDraftAt } from '../places/createDraft';
import type { PlaceDraft } from '../places/placeDraft';
import { suggestCategory } from '../places/suggestCategory';
import { findAppleVenue } from './appleLink';
import { getApproximateLocation } from './featureId';
import { findMapLink, type MapLink } from './findMapLink';
import { parseMapLink, type ParsedMapLink } from './parseMapLink';

const LINK_PATTERN = /https?:\/\/|geo:/i;

/** What the import sheet starts with. */
export interface ImportSource {
  draft: PlaceDraft;
  /** The text to geocode, or null when the location is exact or nothing names the place. */
  query: string | null;
  /** Results that geocoding has already given for `query`. */
  candidates?: LocationCandidate[] | null;
}

/** Map apps share a name and an address on the lines above the link. */
export function readSharedLabel(sharedText: string) {
  const lines = sharedText.split('\n').map((line) => line.trim());
  const linkIndex = lines.findIndex((line) => findMapLink(line) || LINK_PATTERN.test(line));
  const [name = '', ...addressLines] = lines.slice(0, Math.max(0, linkIndex)).filter(Boolean);
  return { name, address: addressLines.join(', ') || null };
}

function splitQuery(query: string) {
  const [name = '', ...addressParts] = query.split(',').map((part) => part.trim());
  return { name, address: addressParts.join(', ') || null };
}

/** Google appends the address to some pins' names. Without a number, a comma is part of the name. */
function splitPinName(pinName: string) {
  return /,.*\d/.test(pinName) ? splitQuery(pinName) : { name: pinName, address: null };
}

function readLinkLabel(link: MapLink | null, target: ParsedMapLink) {
  const appleVenue = link?.kind === 'apple' && findAppleVenue(link.url);
  if (appleVenue) return appleVenue;
  if (target.type === 'query') return splitQuery(target.query);
  return target.type === 'coordinates' && target.name ? splitPinName(target.name) : null;
}

/** Returns a draft at the estimate in `sourceUrl`, labelled approximate, or with no location. */
export function createUnlocatedDraft(fields: Partial<PlaceDraft>): PlaceDraft {
  const estimate = fields.sourceUrl ? getApproximateLocation(fields.sourceUrl) : null;
  if (estimate) {
    const { city, country, countryCode } = createDraftAt(estimate);
    const locality = { city, country, countryCode };
    return createPlaceFields({ ...fields, ...estimate, ...locality, isApproximate: true });
  }
  return { ...createPlaceFields({ lat: 0, lon: 0, ...fields }), lat: undefined, lon: undefined };
}

/** Returns the text to geocode. A row without a name is named after its address. */
export function createQuery({ name, address }: Pick<PlaceDraft, 'name' | 'address'>): string {
  return [...new Set([name, address])].filter(Boolean).join(', ');
}

/** Builds a draft from bundled data alone. `expandedUrl` is the target of a short link. */
export function createLinkImport(sharedText: string, expandedUrl?: string | null): ImportSource {
  const linkText = expandedUrl ?? sharedText;
  const target = parseMapLink(linkText);
  const link = findMapLink(linkText);
  const sharedLabel = readSharedLabel(sharedText);
  const { name, address } = readLinkLabel(link, target) ?? sharedLabel;
  const fields = {
    name,
    address: address ?? sharedLabel.address,
    category: suggestCategory(name),
    sourceUrl: link && link.url.href.length <= MAX_SOURCE_URL_LENGTH ? link.url.href : null,
  };

  if (target.type === 'coordinates')
    return { draft: { ...createDraftAt(target), ...fields }, query: null };
  return { draft: createUnlocatedDraft(fields), query: createQuery(fields) || null };
}
