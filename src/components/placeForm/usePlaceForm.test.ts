import { act, renderHook } from '@testing-library/react-native';

import { createPlaceFields } from '../../domain/model/place';
import { createPlace } from '../../testing/factories';
import { getChangedFields, readFormValues } from './placeFormValues';
import { usePlaceForm } from './usePlaceForm';

const PARIS = { lat: 48.8584, lon: 2.3445 };
const VENUE = {
  ...PARIS,
  externalId: 'node/1',
  name: 'Juniper',
  category: 'Bar',
  address: '1 Rue Neuve',
  city: 'Paris',
  country: 'France',
  countryCode: 'FR',
};

function createDraft(fields = {}) {
  return createPlaceFields({ name: 'Somewhere', lat: 38.9, lon: -77.03, ...fields });
}

/** Runs `edit` on a form of `draft`, and submits it. */
async function submitForm(draft, edit) {
  const { result } = renderHook(() => usePlaceForm(draft));
  const outcome = {};
  await act(async () => {
    edit(result.current);
    await result.current.handleSubmit(
      (values) => (outcome.fields = readFormValues(values, draft)),
      (errors) => (outcome.errors = errors),
    )();
  });
  return outcome;
}

function submitEdits(draft, ...edits) {
  return submitForm(draft, (form) => edits.forEach(form.editValues));
}

describe('validation', () => {
  const fullTags = Array.from({ length: 20 }, (_, index) => `tag ${index}`);
  test.each([
    [{ name: '  ' }, 'name', 'Give this place a name.'],
    [{ name: 'a'.repeat(121) }, 'name', 'Use 120 characters or fewer.'],
    [{ notes: 'a'.repeat(10_001) }, 'notes', 'Use 10,000 characters or fewer.'],
    [{ lat: '90.1' }, 'lat', 'Enter a number from −90 to 90.'],
    [{ lon: '12abc' }, 'lon', 'Enter a number from −180 to 180.'],
    [{ lon: '' }, 'lon', 'Set the pin on the map, or type a number.'],
    [{ tags: fullTags, newTag: 'x' }, 'newTag', 'A place can have 20 tags. Remove one first.'],
  ])('rejects invalid input (%#)', async (values, fieldName, expectedMessage) => {
    const { errors } = await submitEdits(createDraft(), values);
    expect(errors[fieldName].message).toBe(expectedMessage);
  });

  test('reads decimal commas', async () => {
    const { fields } = await submitEdits(createDraft(), { lat: ' -33,85 ', lon: '151,2' });
    expect(fields).toMatchObject({ lat: -33.85, lon: 151.2 });
  });

  test('saves a tag that was typed but not added', async () => {
    const { fields } = await submitEdits(createDraft({ tags: ['a'] }), { newTag: ' b ' });
    expect(fields.tags).toEqual(['a', 'b']);
  });
});

describe('category', () => {
  test('follows the name', async () => {
    const { fields } = await submitEdits(createDraft(), { name: 'Corner Café' });
    expect(fields.category).toBe('Cafe');
  });

  test('stays once the user has picked it', async () => {
    const { fields } = await submitEdits(createDraft(), { category: 'Bar' }, { name: 'Café' });
    expect(fields.category).toBe('Bar');
  });

  test('stays when a saved place is renamed', async () => {
    const { fields } = await submitEdits(createPlace({ category: 'Other' }), { name: 'Café' });
    expect(fields.category).toBe('Other');
  });
});

describe('moving the pin', () => {
  test('updates the locality and makes the pin exact', async () => {
    const draft = createDraft({ isApproximate: true });
    const { fields } = await submitForm(draft, (form) => form.movePin(PARIS));
    expect(fields).toMatchObject({ city: 'Paris', countryCode: 'FR', isApproximate: false });
  });

  test('keeps a typed city', async () => {
    const { fields } = await submitForm(createDraft(), (form) => {
      form.editValues({ city: 'Lutetia' });
      form.movePin(PARIS);
    });
    expect(fields).toMatchObject({ city: 'Lutetia', country: 'France' });
  });

  test('keeps the city and the venue after a short move', async () => {
    const draft = createDraft({ city: 'Downtown', externalId: 'node/1' });
    const { fields } = await submitEdits(draft, { lat: '38.9005' });
    expect(fields).toMatchObject({ city: 'Downtown', externalId: 'node/1' });
  });

  test('unlinks the venue after a long move', async () => {
    const { fields } = await submitEdits(createDraft({ externalId: 'node/1' }), { lat: '39' });
    expect(fields.externalId).toBeNull();
  });
});

describe('candidates', () => {
  test('a venue fills an unnamed draft', async () => {
    const { fields } = await submitForm(createDraft({ name: '' }), (form) =>
      form.selectCandidate(VENUE),
    );
    expect(fields).toMatchObject(VENUE);
  });

  test('a venue keeps what the user typed', async () => {
    const typedValues = { name: 'Our bar', address: 'Back door', category: 'Cafe' };
    const { fields } = await submitForm(createDraft(), (form) => {
      form.editValues(typedValues);
      form.selectCandidate(VENUE);
    });
    expect(fields).toMatchObject({ ...typedValues, ...PARIS });
  });

  test.each([
    ['Juniper', '1 Rue Neuve, 2nd floor', '1 Rue Neuve, 2nd floor'],
    ['Juniper', 'Paris, France', VENUE.address],
    ['Another bar', '9 Old Street', VENUE.address],
  ])('the draft "%s" at "%s" ends with the address "%s"', async (name, address, expected) => {
    const draft = createDraft({ name, address });
    const { fields } = await submitForm(draft, (form) => form.selectCandidate(VENUE));
    expect(fields.address).toBe(expected);
  });

  test('a town gives an approximate pin', async () => {
    const town = { ...VENUE, name: 'Paris', category: 'Other' };
    const { fields } = await submitForm(createDraft(), (form) => form.selectCandidate(town));
    expect(fields).toMatchObject({ name: 'Somewhere', isApproximate: true, externalId: null });
  });
});

test('a look-up no longer applies after the user has typed a name', () => {
  const { result } = renderHook(() => usePlaceForm(createDraft()));
  act(() => result.current.editValues({ name: 'Home' }));
  expect(result.current.isLookupApplicable()).toBe(false);
});

test('takes the country code from a typed country', async () => {
  const { fields } = await submitEdits(createDraft({ countryCode: 'US' }), { country: 'canada' });
  expect(fields.countryCode).toBe('CA');
});

test('an edit changes only the edited fields', async () => {
  const place = createPlace({ lat: 38.123456789, tags: ['a'], externalId: 'node/1' });
  const { fields } = await submitEdits(place, { notes: 'New' });
  expect(getChangedFields(place, fields)).toEqual({ notes: 'New' });
});
