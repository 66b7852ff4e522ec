import { createPlace } from '../../testing/factories';
import { searchTowns } from '../towns/searchTowns';
import { mergeWorldResults } from './worldResults';

const [lyon] = searchTowns('lyon');
const createResult = (fields) => ({
  ...createPlace({ externalId: 'osm:node:1' }),
  kind: 'venue',
  ...fields,
});
const listNames = (results) => results.map(({ name }) => name);

describe('mergeWorldResults', () => {
  it('lists bundled towns before online results', () => {
    const results = mergeWorldResults([lyon], [createResult({ name: 'Le Quai' })], []);
    expect(listNames(results)).toEqual(['Lyon', 'Le Quai']);
  });

  it('lists a town once when the server returns it too', () => {
    const onlineTown = createResult({ kind: 'town', name: 'Lyon', lat: lyon.lat, lon: lyon.lon });
    expect(listNames(mergeWorldResults([lyon], [onlineTown], []))).toEqual(['Lyon']);
  });

  it('omits a venue that is already saved', () => {
    const savedPlace = createPlace({ externalId: 'osm:node:1' });
    expect(mergeWorldResults([], [createResult()], [savedPlace])).toEqual([]);
  });
});
