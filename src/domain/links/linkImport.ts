import type { LocationCandidate } from '../import/queuedImport';
import { createPlaceFields, MAX_SOURCE_URL_LENGTH } from '../model/place';
import { createDraftAt } from '../places/createDraft';
import type { PlaceDraft } from '../places/placeDraft';
import { suggestCategory } from '../places/suggestCategory';
import { getApproximateLocation } from './featureId';
import { findMapLink } from './findMapLink';
import { parseMapLink } from './parseMapLink';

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

export function createQuery({ name, address }: Pick<PlaceDraft, 'name' | 'address'>): string {
  return [name, address].filter(Boolean).join(', ');
}

/** Builds a draft from bundled data alone. `expandedUrl` is the target of a short link. */
export function createLinkImport(sharedText: string, expandedUrl?: string | null): ImportSource {
  const linkText = expandedUrl ?? sharedText;
  const target = parseMapLink(linkText);
  const url = findMapLink(linkText)?.url.href;
  const sourceUrl = url && url.length <= MAX_SOURCE_URL_LENGTH ? url : null;
  const label = readSharedLabel(sharedText);

  if (target.type === 'coordinates') {
    const name = target.name ?? label.name;
    const fields = { name, address: label.address, category: suggestCategory(name), sourceUrl };
    return { draft: { ...createDraftAt(target), ...fields }, query: null };
  }
  const { name, address } = target.type === 'query' ? splitQuery(target.query) : label;
  const draft = createUnlocatedDraft({
    name,
    address: address ?? label.address,
    category: suggestCategory(name),
    sourceUrl,
  });
  return { draft, query: createQuery(draft) || null };
}
