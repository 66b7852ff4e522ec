import { describe, expect, test } from 'vitest';
import {
  selectUniqueVenue,
  selectVenueAtPoint,
  selectVenueInTowns,
} from '../../src/services/events/selectVenue.js';
import { parseVenueName } from '../../src/services/events/venueNames.js';

const TOWN = { name: 'Toulouse', lat: 43.6, lon: 1.44 };

function createVenue(name: string, northKm = 0) {
  return { name, names: [parseVenueName(name)], lat: TOWN.lat + northKm / 111.2, lon: TOWN.lon };
}

describe('selectVenueInTowns', () => {
  test.each([
    ['Estadio Mestalla', 'Mestalla'],
    ['Estadio Ramón Sánchez-Pizjuán', 'Estadio Ramon Sanchez Pizjuan'],
    ['Stade Vélodrome', 'Orange Vélodrome'],
    ['Spotify Camp Nou', 'Camp Nou'],
    ['Le Stadium', 'Stadium de Toulouse'],
  ])('matches "%s" to "%s"', (feedName, venueName) => {
    expect(selectVenueInTowns([createVenue(venueName)], feedName, [TOWN])?.name).toBe(venueName);
  });

  test.each([
    ['Estadio Mestalla', 'Nou Mestalla'],
    ['Allianz Arena', 'Allianz Riviera Stadium'],
    ['Wembley Stadium', 'Wembley Arena'],
    ['Stade Ernest Wallon', 'Stade de Toulouse'],
    ['Le Stadium', 'Stade Municipal'],
    ['Palais des Sports Rochefort', 'Palais des Sports'],
    ['Auditorio Figueroa', 'Auditorio'],
  ])('does not match "%s" to "%s"', (feedName, venueName) => {
    expect(selectVenueInTowns([createVenue(venueName)], feedName, [TOWN])).toBeUndefined();
  });

  test('prefers the closer name to the closer venue', () => {
    const venues = [createVenue('Vélodrome Jean Bouin'), createVenue('Le Vélodrome', 5)];

    expect(selectVenueInTowns(venues, 'Stade Vélodrome', [TOWN])?.name).toBe('Le Vélodrome');
  });

  test('ignores a venue of the same name in another town', () => {
    const venues = [createVenue('Red Bull Arena', 400)];

    expect(selectVenueInTowns(venues, 'Red Bull Arena', [TOWN])).toBeUndefined();
  });
});

describe('selectVenueAtPoint', () => {
  test('prefers a named venue nearby to another venue at the point', () => {
    const venues = [createVenue('Zenith'), createVenue('Mestalla', 0.8)];

    expect(selectVenueAtPoint(venues, 'Estadio Mestalla', TOWN)?.name).toBe('Mestalla');
  });

  test('selects the venue at the point when no name matches', () => {
    expect(selectVenueAtPoint([createVenue('Mestalla', 0.1)], 'Football', TOWN)).toBeDefined();
  });

  test('ignores a venue of another name that is 500 m away', () => {
    expect(selectVenueAtPoint([createVenue('Mestalla', 0.5)], 'Football', TOWN)).toBeUndefined();
  });
});

describe('selectUniqueVenue', () => {
  test('selects a venue that is mapped twice at one site', () => {
    const venues = [createVenue('Mestalla'), createVenue('Estadio Mestalla', 0.1)];

    expect(selectUniqueVenue(venues, 'Mestalla')).toBe(venues[0]);
  });

  test('selects none of two distant venues of the same name', () => {
    const venues = [createVenue('Red Bull Arena'), createVenue('Red Bull Arena', 400)];

    expect(selectUniqueVenue(venues, 'Red Bull Arena')).toBeUndefined();
  });
});
