import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { townDatasets, towns } from '../../db/schema/placeData.js';
import { lockPlaceData, stageRows, swapStagedTable } from '../../db/stagedTable.js';
import { getCountryAliases, getCountryName } from '../geo/countries.js';
import { splitWords } from '../geocoding/normalizeText.js';
import { createSearchColumns } from '../geocoding/searchColumns.js';
import { addStagedWords } from '../geocoding/spelling.js';
import { createParentFinder } from './districts.js';
import { parseGeonamesTable, readGeonamesTable, type TownInput } from './geonames.js';

/** Increment this when the derived columns change, so that `db:migrate` loads the towns again. */
const ROW_FORMAT_VERSION = 1;
const MAX_NOTABILITY_POPULATION = 20_000_000;
const DISTRICT_NOTABILITY_FACTOR = 0.8;
/** Divisions with postal abbreviations ("TX") have letter codes; the others have numbers. */
const REGION_ABBREVIATION_PATTERN = /^[A-Z]+$/;

function getNotability(population: number, isDistrict: boolean): number {
  const size = Math.min(1, Math.log1p(population) / Math.log(MAX_NOTABILITY_POPULATION));
  return Number((size * (isDistrict ? DISTRICT_NOTABILITY_FACTOR : 1)).toFixed(3));
}

function createTownRow(town: TownInput, parent: TownInput | undefined): typeof towns.$inferSelect {
  const { name, lat, lon, region, countryCode, timezone, population } = town;
  const isDistrict = town.isSection || parent !== undefined;
  const notability = getNotability(population, isDistrict);
  const regionAbbreviation = town.adminCodes[0]?.match(REGION_ABBREVIATION_PATTERN)?.[0];
  return {
    externalId: `geonames:${town.geonameId}`,
    name,
    lat,
    lon,
    city: parent?.name ?? name,
    region,
    countryCode,
    timezone,
    population,
    isDistrict,
    notability,
    ...createSearchColumns({
      kind: 'town',
      notability,
      name,
      alternateNames: town.alternateNames,
      lat,
      lon,
      prefixWords: splitWords([parent?.name, region, getCountryName(countryCode)].join(' ')),
      wholeWords: splitWords([regionAbbreviation, getCountryAliases(countryCode)].join(' ')),
    }),
  };
}

function* generateTownRows(inputs: readonly TownInput[]) {
  const findParent = createParentFinder(inputs);
  for (const town of inputs) yield createTownRow(town, findParent(town));
}

export async function replaceTowns(
  transaction: Transaction,
  inputs: readonly TownInput[],
): Promise<void> {
  await stageRows(transaction, towns, generateTownRows(inputs));
  await addStagedWords(transaction);
  await swapStagedTable(transaction, towns);
}

/** Loads the world's towns atomically, unless the database already has this version of them. */
export async function loadTowns(db: Database): Promise<void> {
  const table = await readGeonamesTable();
  const checksum = `${ROW_FORMAT_VERSION}:${createHash('sha256').update(table).digest('hex')}`;
  await db.transaction(async (transaction) => {
    await lockPlaceData(transaction);
    if (await transaction.$count(townDatasets, eq(townDatasets.checksum, checksum))) return;
    await replaceTowns(transaction, parseGeonamesTable(table));
    await transaction.delete(townDatasets);
    await transaction.insert(townDatasets).values({ checksum });
  });
}
