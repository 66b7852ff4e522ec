import { SAMPLE_TOWNS } from './network.js';
import { createRandom, type Random } from './random.js';
import type { SampleVenue } from './sampleVenues.js';
import { generateText } from './vocabulary.js';

/** Each venue has this many evenly spaced series, which recur without end. */
const SERIES_COUNT = 6;
/** The titles come round again after this many weeks. */
const RECURRENCE_WEEKS = 18;
/** A Friday. */
const FIRST_EVENT_DATE = Date.UTC(2025, 0, 3);
const DAY_MS = 24 * 60 * 60 * 1000;
const START_TIMES = ['T150000', 'T183000', 'T190000', 'T193000', 'T200000'];

const GAME_SHARES: Partial<Record<SampleVenue['category'], number>> = {
  Stadium: 0.8,
  Ballpark: 1,
  Arena: 0.5,
  ConcertHall: 0,
};

function createGameTitle({ town, externalId }: SampleVenue, random: Random): string {
  const opponents = SAMPLE_TOWNS.filter(
    (other) => other.isCity && other.language === town.language && other !== town,
  );
  const homeTeam = generateText(town, createRandom(externalId), ({ team }) => team);
  return `${homeTeam} v ${generateText(random.pickItem(opponents), random, ({ team }) => team)}`;
}

function createSeries(venue: SampleVenue, gameShare: number, index: number, random: Random) {
  const isGame = index < gameShare * SERIES_COUNT;
  const title = isGame
    ? createGameTitle(venue, random)
    : generateText(venue.town, random, ({ concert }) => concert);
  const dayOffset = 7 * index * (RECURRENCE_WEEKS / SERIES_COUNT) + random.getInteger(0, 3);
  const date = new Date(FIRST_EVENT_DATE + dayOffset * DAY_MS).toISOString().slice(0, 10);
  const compactDate = date.replaceAll('-', '');
  // One game has no confirmed time. Times without a zone are read in the venue's zone.
  const isAllDay = isGame && index === 2;
  return [
    'BEGIN:VEVENT',
    `UID:${venue.externalId}-${index}`,
    isAllDay
      ? `DTSTART;VALUE=DATE:${compactDate}`
      : `DTSTART:${compactDate}${random.pickItem(START_TIMES)}`,
    `RRULE:FREQ=WEEKLY;INTERVAL=${RECURRENCE_WEEKS}`,
    `SUMMARY:${title}`,
    // Without GEO, these events match no real venue that is later imported at the same point.
    `LOCATION:${venue.name}\\, ${venue.town.name}`,
    'END:VEVENT',
  ];
}

/** Returns an iCalendar feed whose events recur, so that every daily refresh finds upcoming ones. */
export function createSampleFeed(venues: readonly SampleVenue[]): string {
  const random = createRandom('events');
  const eventLines = venues.flatMap((venue) => {
    const gameShare = GAME_SHARES[venue.category];
    if (gameShare === undefined) return [];
    return Array.from({ length: SERIES_COUNT }, (_, index) =>
      createSeries(venue, gameShare, index, random),
    ).flat();
  });
  const header = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Pinfolio//Sample data//EN'];
  return [...header, ...eventLines, 'END:VCALENDAR', ''].join('\r\n');
}
