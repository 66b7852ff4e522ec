import { createLinkImport, readSharedLabel } from './linkImport';
import { findTownCandidates } from './townCandidates';

const SHORT_LINK = 'https://maps.app.goo.gl/Ue6gJ2kDs9FaHp4C7';

describe('createLinkImport', () => {
  test('fills the locality and the category of a link with coordinates', () => {
    const url = 'https://maps.apple.com/?ll=48.8606,2.3376&q=Louvre%20Museum';
    expect(createLinkImport(`Look: ${url}`)).toMatchObject({
      query: null,
      draft: { name: 'Louvre Museum', city: 'Paris', category: 'Museum', sourceUrl: url },
    });
  });

  test('names an unnamed link after the text shared with it', () => {
    const { draft } = createLinkImport(`Corner Café\n${SHORT_LINK}`, 'geo:51.34,12.37');
    expect(draft).toMatchObject({ name: 'Corner Café', lat: 51.34, category: 'Cafe' });
  });

  test('splits a query into a name and an address, without a location', () => {
    expect(createLinkImport('https://maps.google.com/?q=Vasa+Museum,+Stockholm')).toMatchObject({
      query: 'Vasa Museum, Stockholm',
      draft: { name: 'Vasa Museum', address: 'Stockholm', lat: undefined, lon: undefined },
    });
  });

  test.each([
    'https://maps.apple.com/place?address=12%20Mare%20St,%20London&name=Dishoom&place-id=I1',
    'https://maps.apple.com/?address=12%20Mare%20St,%20London&ll=51.5,-0.1&q=Dishoom',
    'https://www.google.com/maps/place/Dishoom,+12+Mare+St,+London/data=!3d51.5!4d-0.1',
  ])('separates the name and the address of %s', (url) => {
    expect(createLinkImport(url).draft).toMatchObject({
      name: 'Dishoom',
      address: '12 Mare St, London',
    });
  });

  test('starts at the estimate of a feature ID, labelled approximate', () => {
    const url = 'https://maps.google.com/?q=Park+Güell&ftid=0x12a4a2ae52d441ab:0x899a0ba01aaace58';
    expect(createLinkImport(url).draft).toMatchObject({
      lat: expect.closeTo(41.4, 1),
      countryCode: 'ES',
      isApproximate: true,
    });
  });

  test('gives an empty draft for text without a link', () => {
    expect(createLinkImport('hello\nworld')).toMatchObject({
      query: null,
      draft: { name: '', sourceUrl: null, lat: undefined },
    });
  });
});

test('reads the name and the address above a shared link', () => {
  expect(readSharedLabel(`British Museum\r\nGreat Russell St\n\n${SHORT_LINK}\nEnjoy`)).toEqual({
    name: 'British Museum',
    address: 'Great Russell St',
  });
});

describe('findTownCandidates', () => {
  test.each([
    ['Borough Market London', 'London', 'GB'],
    ['Museo del Prado, Paseo del Prado, 28014 Madrid, Spain', 'Madrid', 'ES'],
    ['Mercado Central, Valencia, Spain', 'Valencia', 'ES'],
    ['Tartine, 600 Guerrero St, San Francisco', 'San Francisco', 'US'],
  ])('puts the town of "%s" first', (query, name, countryCode) => {
    expect(findTownCandidates(query)[0]).toMatchObject({ name, countryCode });
  });

  test('finds nothing when the query names no town', () => {
    expect(findTownCandidates('Neuschwanstein')).toEqual([]);
  });
});
