import type { Category, PlaceFields } from '../../src/domain/model/place';

type DemoPlace = [name: string, lat: number, lon: number, fields?: Partial<PlaceFields>];
export type DemoPlaces = Partial<Record<Category, DemoPlace[]>>;

/** Each list is best first. Nearly all venues are fictional; `sample:` ids are in the sample region. */
export const RANKED_PLACES: DemoPlaces = {
  Dining: [
    [
      'Casa Oliva',
      39.4745,
      -0.3785,
      { onBucketList: true, notes: 'Order the rice a day ahead.', tags: ['paella'] },
    ],
    ['Le Petit Quai', 45.7625, 4.8297, { notes: 'The quenelle is worth the queue.' }],
    ['Noodle Room', 38.9075, -77.0322, { notes: 'Sit at the counter.', tags: ['quick', 'spicy'] }],
    ['Trattoria Nonna', 44.4938, 11.3462, { notes: 'Cash only.', tags: ['pasta'] }],
    ['Ember & Rye', 38.9168, -77.0291, { tags: ['date night'] }],
    ['Harbour Fish', 38.7169, -9.144],
    ['Saffron Porch', 38.9218, -77.0422, { tags: ['vegetarian', 'terrace'] }],
    ['Corner Grill', 38.8992, -77.0168, { notes: 'Fine before a game.' }],
  ],
  Cafe: [
    ['St. John’s Café', 38.9008, -77.0437, { notes: 'Cardamom buns at nine.', tags: ['quiet'] }],
    [
      'Kissa Hoshizora',
      35.0052,
      135.7681,
      { onBucketList: true, notes: 'Jazz records and siphon coffee.' },
    ],
    ['Paper Crane Coffee', 38.9126, -77.0381, { tags: ['laptop friendly'] }],
    ['Café des Tilleuls', 48.8571, 2.3622, { tags: ['terrace'] }],
    ['Lock Keeper’s Cup', 38.9046, -77.0612, { notes: 'Take it along the towpath.' }],
    ['Early Bird Roasters', 38.8862, -76.9962, { tags: ['breakfast'] }],
  ],
  Bar: [
    ['The Velvet Heron', 38.9143, -77.0318, { notes: 'Ring the bell.', tags: ['cocktails'] }],
    ['Tachinomi Tsuki', 35.6938, 139.7034, { notes: 'Standing room for eight.' }],
    ['Copper Lantern', 38.9066, -77.0242, { tags: ['rooftop'] }],
    ['Half Moon Taproom', 38.9002, -76.9932, { tags: ['with friends'] }],
  ],
  Park: [
    ['Cascade Terrace Gardens', 38.9211, -77.0357, { tags: ['picnic'] }],
    ['Willow Point', 38.8702, -77.0268, { notes: 'Best in the first week of April.' }],
    ['Jardín de los Naranjos', 39.481, -0.3702],
  ],
  Museum: [
    ['Museum of Maps and Voyages', 38.8912, -77.0262, { tags: ['rainy day'] }],
    ['Atelier Lumen', 48.8606, 2.3376],
    ['The Printworks Gallery', 38.9115, -77.0468, { notes: 'Free on Thursdays.' }],
  ],
  Historic: [
    ['Moss Gate Temple', 35.0268, 135.7952, { onBucketList: true, notes: 'Arrive when it opens.' }],
    ['Old Signal House', 38.9062, -77.0651],
  ],
  Nature: [['Boulder Creek Trail', 38.9478, -77.0468, { tags: ['hike'] }]],
  Ballpark: [
    [
      'Navy Yard Ballpark',
      38.873,
      -77.0074,
      {
        externalId: 'sample:navy-yard-ballpark',
        address: '1500 Wharf Street SE',
        notes: 'Section 311 has shade after five. Walk back along the river.',
        tags: ['summer', 'with friends'],
      },
    ],
  ],
  ConcertHall: [['Whitlock Hall', 38.917, -77.0237, { externalId: 'sample:whitlock-hall' }]],
};

export const UNRANKED_PLACES: DemoPlaces = {
  Dining: [['Olive & Anchor', 38.8785, -77.0228, { tags: ['waterfront'] }]],
  Shop: [['Second Chapter Books', 38.9098, -77.0452]],
};

/** Exactly as long as a name may be. */
const LONGEST_NAME =
  'The Grand Old Riverside Oyster House, Smokery and Sunday Supper Club of the Honourable Company of Chesapeake Bay Sailors';

export const WISHLIST_PLACES: DemoPlaces = {
  Dining: [
    ['Little Sparrow Bistro', 38.9092, -77.0268, { tags: ['date night'] }],
    ['Masa y Mar', 38.9262, -77.0322, { tags: ['tacos'] }],
    ['Blue Door Dumplings', 38.8998, -77.0222],
    ['Sushi Kawasemi', 35.6655, 139.7707, { onBucketList: true, notes: 'Book a month ahead.' }],
    [LONGEST_NAME, 38.9021, -77.0548, { tags: ['oysters'] }],
  ],
  Cafe: [
    ['Fig & Thistle', 38.9049, -77.0489, { tags: ['brunch'] }],
    ['Slow Pour', 38.9189, -77.0412],
    ['Marigold Tea House', 38.8962, -77.0292, { tags: ['quiet'] }],
    ['Pastelaria Andorinha', 38.7188, -9.1375],
  ],
  Bar: [
    ['Nightjar Listening Room', 38.9118, -77.0218, { tags: ['live music'] }],
    ['The Cartographer', 38.9028, -77.0298, { tags: ['cocktails'] }],
    ['Bodega La Brisa', 37.3858, -5.9925],
  ],
  Park: [
    ['Lotus Marsh Gardens', 38.9125, -76.9462, { notes: 'In flower in July.' }],
    // The demo partner wants to go here too.
    ['Dumbarton Oaks', 38.9146, -77.0634],
    ['Lamplighter Square', 38.8897, -76.9901, { tags: ['picnic'] }],
  ],
  Nature: [
    ['Heron Bank Boardwalk', 38.8962, -77.0662, { tags: ['hike'] }],
    ['Aurora Ridge Lookout', 69.6342, 18.9952, { onBucketList: true, tags: ['winter'] }],
    ['Cedar Mist Trail', 35.1178, 135.7712, { onBucketList: true, tags: ['hike'] }],
  ],
  Historic: [
    ['Torre del Alba', 37.3826, -5.9963, { onBucketList: true }],
    ['Canal Toll House', 38.8921, -77.0398],
  ],
  Museum: [
    ['Hall of Flight and Weather', 38.8882, -77.0198, { tags: ['rainy day'] }],
    ['Casa del Vetro', 44.4962, 11.3522],
  ],
  Arena: [['Penn Quarter Arena', 38.8981, -77.0209, { externalId: 'sample:penn-quarter-arena' }]],
  Shop: [
    ['Groove Cellar Records', 38.9172, -77.0348, { tags: ['vinyl'] }],
    ['Eastside Makers’ Market', 38.9086, -76.9978, { notes: 'Weekends only.' }],
    ['Goldfinch Jewellers', 38.9078, -77.0628, { isPrivate: true, notes: 'Birthday present.' }],
  ],
  Other: [['Starlight Open-Air Cinema', 38.8768, -77.0012, { tags: ['summer'] }]],
};
