import { randomUUID } from 'node:crypto';
import { users } from '../src/db/schema/accounts.js';
import type { Dependencies } from '../src/dependencies.js';
import type { PlaceData } from '../src/schemas/records.js';
import type { Change } from '../src/schemas/sync.js';
import { createPartnership } from '../src/services/partner/partnership.js';
import { pushChanges } from '../src/services/sync/push.js';

export const TRAVELLER_EMAIL = 'traveller@example.com';
export const PARTNER_EMAIL = 'partner@example.com';

type SamplePlace = Pick<PlaceData, 'name' | 'category' | 'lat' | 'lon'> & Partial<PlaceData>;

/** Visited places are ranked in this order within their category. */
const PARTNER_PLACES: SamplePlace[] = [
  {
    name: 'Le Diplomate',
    category: 'Dining',
    lat: 38.9114,
    lon: -77.0316,
    status: 'visited',
    notes: 'Ask for a table outside.',
  },
  { name: 'Old Ebbitt Grill', category: 'Dining', lat: 38.898, lon: -77.0333, status: 'visited' },
  { name: "Ben's Chili Bowl", category: 'Dining', lat: 38.9172, lon: -77.0288, status: 'visited' },
  { name: 'Tryst', category: 'Cafe', lat: 38.922, lon: -77.0421, status: 'visited' },
  { name: 'Baked & Wired', category: 'Cafe', lat: 38.9039, lon: -77.0603, status: 'visited' },
  {
    name: 'National Gallery of Art',
    category: 'Museum',
    lat: 38.8913,
    lon: -77.02,
    status: 'visited',
  },
  { name: 'Renwick Gallery', category: 'Museum', lat: 38.8991, lon: -77.0391, status: 'visited' },
  { name: 'The Phillips Collection', category: 'Museum', lat: 38.9117, lon: -77.0468 },
  {
    name: 'Dumbarton Oaks',
    category: 'Park',
    lat: 38.9146,
    lon: -77.0634,
    onBucketList: true,
    notes: 'Go when the wisteria is out.',
  },
  { name: 'Kenilworth Aquatic Gardens', category: 'Nature', lat: 38.9127, lon: -76.9434 },
  { name: 'Library of Congress', category: 'Historic', lat: 38.8887, lon: -77.0047 },
  {
    name: 'Kennedy Center',
    category: 'ConcertHall',
    lat: 38.8958,
    lon: -77.0557,
    onBucketList: true,
  },
];

function createPlaceChanges(place: SamplePlace, index: number): Change[] {
  const header = { id: randomUUID(), updatedAt: new Date().toISOString(), deleted: false };
  const data: PlaceData = {
    address: null,
    city: 'Washington',
    country: 'United States',
    countryCode: 'US',
    status: 'wishlist',
    onBucketList: false,
    notes: '',
    tags: [],
    sourceUrl: null,
    externalId: null,
    createdAt: header.updatedAt,
    ...place,
  };
  const placeChange: Change = { type: 'place', ...header, visibilityVersion: 0, data };
  if (data.status === 'wishlist') return [placeChange];
  const sortKey = `a${index.toString(36)}`;
  return [
    placeChange,
    { type: 'rankingEntry', ...header, data: { category: data.category, sortKey } },
  ];
}

/** Creates the two linked accounts and the partner's places, unless one of the accounts exists. */
export async function createTestLogins(dependencies: Dependencies): Promise<void> {
  const partnerId = await dependencies.db.transaction(async (transaction) => {
    const [traveller, partner] = await transaction
      .insert(users)
      .values([
        { email: TRAVELLER_EMAIL, displayName: 'Traveller' },
        { email: PARTNER_EMAIL, displayName: 'Partner' },
      ])
      .onConflictDoNothing()
      .returning();
    if (traveller && partner) await createPartnership(transaction, traveller.id, partner.id);
    return partner?.id;
  });
  if (partnerId)
    await pushChanges(dependencies, partnerId, {
      changes: PARTNER_PLACES.flatMap(createPlaceChanges),
    });
}
