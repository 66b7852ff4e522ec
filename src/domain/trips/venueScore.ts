import type { Category, Place } from '../model/place';
import { MIN_FAVORITE_SCORE } from '../model/ranking';
import { normalizeText } from '../text/normalizeText';
import type { ListedVenue } from './provider';

// A score is in minutes: the extra driving that a traveller would accept for the venue.
const BUCKET_LIST_SCORE = 140;
const WISHLIST_SCORE = 120;
const FAVORITE_SCORE = 90;
const MAX_NOTABILITY_SCORE = 60;
const GENERIC_NAME_SCORE = -40;
const AMENITY_NAME_SCORE = -40;
const CATEGORY_SCORES: Partial<Record<Category, number>> = { Park: -20, Nature: -5 };

/** Maps list sports grounds as parks, and petrol stations' counters as cafes. */
const AMENITY_NAME_PATTERN =
  /\b(piscina|piscine|pool|polideportivo|playground|infantil|skate ?park|dog park|aire de|area de|gasolinera|station service|shell|repsol|cepsa)\b/;

/** Words that name a kind of venue, and the articles between them, as normalised text. */
const GENERIC_WORDS = new Set(
  `a bar bistro bistrot brasserie burg cafe cafeteria caffe castell castello castillo castle centre
  centro chapel chapelle chateau church coffee d de del der des die du eglise el ermita garden il
  iglesia jardi jardin l la le les local memorial meson monument monumento municipal musee museo
  museu museum parc parco park parque pizzeria restaurant restaurante ristorante ruin ruinas ruine
  ruines ruins salon schloss shop snack the torre tour tower`.split(/\s+/),
);

/** True for a name such as "Museo" or "Le Café" that does not tell one venue from another. */
function isGenericName(normalizedName: string): boolean {
  return normalizedName.split(' ').every((word) => word.length < 2 || GENERIC_WORDS.has(word));
}

export function scoreListedVenue({ notability, name, category }: ListedVenue): number {
  const normalizedName = normalizeText(name);
  return (
    notability * MAX_NOTABILITY_SCORE +
    (CATEGORY_SCORES[category] ?? 0) +
    (isGenericName(normalizedName) ? GENERIC_NAME_SCORE : 0) +
    (AMENITY_NAME_PATTERN.test(normalizedName) ? AMENITY_NAME_SCORE : 0)
  );
}

/** Returns null for a place that the planner must not pick, or has no reason to prefer. */
export function scoreSavedPlace(place: Place, rankingScore: number | undefined): number | null {
  if (place.isPrivate || place.isApproximate) return null;
  if (place.status === 'wishlist') return place.onBucketList ? BUCKET_LIST_SCORE : WISHLIST_SCORE;
  return (rankingScore ?? 0) >= MIN_FAVORITE_SCORE ? FAVORITE_SCORE : null;
}
