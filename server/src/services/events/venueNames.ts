import { normalizeText } from '../geocoding/normalizeText.js';

/** Words for a type of building. Wembley Stadium is not Wembley Arena. */
const BUILDING_TYPES = [
  'stadium stade estadio estadi stadion stadio park parc field ballpark ground'.split(' '),
  'arena hall halle salle sala auditorium auditorio auditori pabellon pavello pavilion'.split(' '),
];

/** Words that feeds and maps add or omit freely. */
const GENERIC_WORDS = new Set([
  ...BUILDING_TYPES.flat(),
  ...'the of at de del des du la le les el los las an der am di do da'.split(' '),
  ...'municipal sports palais palacio campo terrain center centre theater theatre teatro'.split(
    ' ',
  ),
]);

/** Words that name another building, unlike a sponsor: Nou Mestalla is not Mestalla. */
const DISTINGUISHING_WORDS = new Set(
  `new nou nuevo nuovo nouveau neues old viejo antiguo ancien altes mini ii 2
  annex annexe anexo training academy campus`.split(/\s+/),
);

const IDENTICAL_SCORE = 3;
const SAME_KEYWORDS_SCORE = 2;

/** The lowest score of two names that differ by no sponsor. */
export const STRONG_NAME_SCORE = SAME_KEYWORDS_SCORE;

export interface VenueName {
  normalizedText: string;
  keywords: string[];
  /** Indexes into `BUILDING_TYPES`. */
  buildingTypes: number[];
}

export function parseVenueName(name: string): VenueName {
  const normalizedText = normalizeText(name);
  const words = [...new Set(normalizedText.split(' '))];
  return {
    normalizedText,
    keywords: words.filter((word) => word && !GENERIC_WORDS.has(word)),
    buildingTypes: BUILDING_TYPES.flatMap((typeWords, index) =>
      words.some((word) => typeWords.includes(word)) ? [index] : [],
    ),
  };
}

function hasConflictingType(first: VenueName, second: VenueName): boolean {
  const areBothKnown = first.buildingTypes.length > 0 && second.buildingTypes.length > 0;
  return areBothKnown && !first.buildingTypes.some((type) => second.buildingTypes.includes(type));
}

function getExtraKeywords(name: VenueName, otherName: VenueName): string[] {
  return name.keywords.filter((word) => !otherName.keywords.includes(word));
}

/** Whether one name has a word, such as "new" or "training", that the other lacks. */
export function isDifferentBuilding(first: VenueName, second: VenueName): boolean {
  return [...getExtraKeywords(first, second), ...getExtraKeywords(second, first)].some((word) =>
    DISTINGUISHING_WORDS.has(word),
  );
}

/**
 * Returns 0 for different venues, up to 1 when one name only adds words to the other (a sponsor),
 * 2 when they differ in generic words alone, and 3 when they are identical.
 */
export function scoreNameMatch(first: VenueName, second: VenueName): number {
  if (first.normalizedText && first.normalizedText === second.normalizedText)
    return IDENTICAL_SCORE;
  const [shorter, longer] =
    first.keywords.length <= second.keywords.length ? [first, second] : [second, first];
  const isSubset = shorter.keywords.length > 0 && getExtraKeywords(shorter, longer).length === 0;
  if (!isSubset || isDifferentBuilding(first, second) || hasConflictingType(first, second))
    return 0;
  const sharedFraction = shorter.keywords.length / longer.keywords.length;
  return sharedFraction === 1 ? SAME_KEYWORDS_SCORE : sharedFraction;
}

/** Splits an iCalendar `LOCATION` such as "Estadio Mestalla, 46010 Valencia, Spain". */
export function splitLocation(location: string) {
  const [venueName = '', ...addressParts] = location.split(/[,\n]/);
  return { venueName, addressParts };
}
