import type { LocationCandidate } from '../import/queuedImport';
import { mergeWorldResults } from '../search/worldResults';
import { normalizeText } from '../text/normalizeText';
import { searchTowns } from '../towns/searchTowns';
import type { Town } from '../towns/towns';

const MAX_CANDIDATE_COUNT = 3;
const MAX_TOWN_WORD_COUNT = 3;
/** Bounds the work for a very long query. Addresses end with the town. */
const MAX_QUERY_WORD_COUNT = 16;

function findTownsNamed(name: string): Town[] {
  return searchTowns(name).filter((town) => normalizeText(town.name) === name);
}

/** Lists the bundled towns that `query` names, such as Lisbon for "Pastéis de Belém, Lisbon". */
export function findTownCandidates(query: string): LocationCandidate[] {
  const words = normalizeText(query).split(' ').slice(-MAX_QUERY_WORD_COUNT);
  const towns = new Set<Town>();
  for (let start = 0; start < words.length; start += 1) {
    for (let wordCount = 1; wordCount <= MAX_TOWN_WORD_COUNT; wordCount += 1) {
      for (const town of findTownsNamed(words.slice(start, start + wordCount).join(' ')))
        towns.add(town);
    }
  }
  const isCountryNamed = (town: Town) => words.join(' ').includes(normalizeText(town.country));
  const rankedTowns = [...towns].sort(
    (first, second) =>
      Number(isCountryNamed(second)) - Number(isCountryNamed(first)) ||
      second.population - first.population,
  );
  return mergeWorldResults(rankedTowns.slice(0, MAX_CANDIDATE_COUNT), [], []);
}
