import { expect, test } from 'vitest';
import { parseGeonamesTable } from '../../src/services/towns/geonames.js';

function createLine({ alternateNames = '', featureCode = 'PPL', population = 5_000 } = {}) {
  const fields = [
    7,
    'Example',
    'Example',
    alternateNames,
    48.1,
    11.5,
    'P',
    featureCode,
    'DE',
    '',
    '02',
    '091',
    '',
    '',
    population,
    '',
    520,
    'Europe/Berlin',
    '2023-01-01',
  ];
  return `${fields.join('\t')}\n`;
}

test('reads a town with its region', () => {
  expect(parseGeonamesTable(createLine({ alternateNames: 'Beispiel,Пример' }))).toEqual([
    {
      geonameId: 7,
      name: 'Example',
      alternateNames: ['Beispiel', 'Пример'],
      lat: 48.1,
      lon: 11.5,
      countryCode: 'DE',
      region: 'Bavaria',
      adminCodes: ['02', '091'],
      population: 5_000,
      timezone: 'Europe/Berlin',
      isSection: false,
    },
  ]);
});

test('reads a row without a feature code', () => {
  expect(parseGeonamesTable(createLine({ featureCode: '' }))).toHaveLength(1);
});

test('skips an abandoned town', () => {
  expect(parseGeonamesTable(createLine({ featureCode: 'PPLQ' }))).toEqual([]);
});

test('drops machine transliterations and the airport code of a small town', () => {
  expect(parseGeonamesTable(createLine({ alternateNames: 'yi ke sa,EXA' }))).toMatchObject([
    { alternateNames: [] },
  ]);
});

test('keeps the airport code of a large city', () => {
  expect(
    parseGeonamesTable(createLine({ alternateNames: 'NYC', population: 8_000_000 })),
  ).toMatchObject([{ alternateNames: ['NYC'] }]);
});
