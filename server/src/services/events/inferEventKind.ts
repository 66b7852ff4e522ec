import type { EventKind } from '../../db/schema/events.js';

const CONCERT_PATTERN = /\b(concerts?|concierto|konzert|tour|live|orchestra|symphony)\b/i;
const OPPONENTS_PATTERN = /\s(vs?\.?|versus|@|contre|gegen)\s/i;
const SPORT_PATTERN =
  /\b(cup|finals?|league|championships?|play-?offs?|derby|match|tournament|fc|nfl|nba|nhl|mlb)\b/i;

/** A title that names neither opponents nor a competition is usually a performer's name. */
export function inferEventKind(title: string): EventKind {
  if (OPPONENTS_PATTERN.test(title)) return 'game';
  return SPORT_PATTERN.test(title) && !CONCERT_PATTERN.test(title) ? 'game' : 'concert';
}
