import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getDistanceKm, type Coordinates } from '../../domain/geo/coordinates';
import type { LocationCandidate } from '../../domain/import/queuedImport';
import {
  areNamesSimilar,
  chooseAddress,
  isSavedPlace,
  getDraftLocation,
  isTownCandidate,
  type PlaceDraft,
} from '../../domain/places/placeDraft';
import { suggestCategory } from '../../domain/places/suggestCategory';
import { reverseLookup, type Locality } from '../../domain/towns/reverseLookup';
import { getCountryCode } from '../../domain/towns/towns';
import { placeFormSchema, type PlaceFormValues } from './placeFormSchema';
import { createFormValues, formatAngle, parseFormLocation } from './placeFormValues';

/** A shorter move keeps the city, which may be more exact than the nearest bundled town. */
const LOCALITY_RADIUS_KM = 1;

type FieldName = keyof PlaceFormValues;

/** Returns the fields of `draft` that suggestions must leave alone from the start. */
function listLockedFields(draft: PlaceDraft): FieldName[] {
  const isGuess = !isSavedPlace(draft) && draft.category === suggestCategory(draft.name);
  return isGuess || draft.category === 'Other' ? [] : ['category'];
}

/** A place's form state. Suggestions fill in related fields, but never one that the user edited. */
export function usePlaceForm(initialDraft: PlaceDraft) {
  const [draft] = useState(initialDraft);
  const form = useForm<PlaceFormValues>({
    defaultValues: createFormValues(draft),
    resolver: yupResolver(placeFormSchema),
  });
  const lockedFields = useRef(new Set(listLockedFields(draft)));
  const localityOrigin = useRef(getDraftLocation(draft));
  const [isEdited, setIsEdited] = useState(false);

  function getLocation(): Coordinates | null {
    return parseFormLocation(form.getValues('lat'), form.getValues('lon'));
  }

  function setValues(values: Partial<PlaceFormValues>) {
    for (const name of Object.keys(values) as FieldName[]) {
      const value = values[name];
      if (value !== undefined)
        form.setValue(name, value, { shouldValidate: form.getFieldState(name).invalid });
    }
  }

  function suggestValues(values: Partial<PlaceFormValues>) {
    const entries = Object.entries(values);
    setValues(
      Object.fromEntries(entries.filter(([name]) => !lockedFields.current.has(name as FieldName))),
    );
  }

  function suggestLocality({ city, country, countryCode }: Omit<Locality, 'timezone'>) {
    suggestValues({ city, country, countryCode });
    localityOrigin.current = getLocation();
  }

  function isLocalityCurrent(location: Coordinates): boolean {
    const origin = localityOrigin.current;
    const isNearOrigin = origin !== null && getDistanceKm(origin, location) < LOCALITY_RADIUS_KM;
    return isNearOrigin && form.getValues('city') !== '';
  }

  function suggestFromEdit({ name, country, lat, lon }: Partial<PlaceFormValues>) {
    if (name !== undefined && !isSavedPlace(draft)) {
      const { venue } = form.getValues();
      const isVenueName = venue && areNamesSimilar(venue.name, name);
      if (!isVenueName) suggestValues({ category: suggestCategory(name) });
    }
    if (country !== undefined) {
      lockedFields.current.add('countryCode');
      const countryCode = getCountryCode(country.trim());
      // A name that the bundled data lacks, such as a translation, keeps the pin's code.
      if (countryCode || country.trim() === '') setValues({ countryCode });
    }
    if (lat !== undefined || lon !== undefined) {
      setValues({ isApproximate: false });
      const location = getLocation();
      if (location && !isLocalityCurrent(location)) suggestLocality(reverseLookup(location));
    }
  }

  /** Applies the user's own input. */
  function editValues(values: Partial<PlaceFormValues>) {
    for (const name of Object.keys(values) as FieldName[]) lockedFields.current.add(name);
    setIsEdited(true);
    setValues(values);
    suggestFromEdit(values);
  }

  function movePin({ lat, lon }: Coordinates) {
    editValues({ lat: formatAngle(lat), lon: formatAngle(lon) });
  }

  /** Fills the form from place data. A town's center is only an approximate pin for a venue. */
  function applyCandidate(candidate: LocationCandidate) {
    const { externalId, lat, lon, category } = candidate;
    const isTown = isTownCandidate(candidate);
    const name = form.getValues('name').trim() || (isTown ? '' : candidate.name);
    const isApproximate = isTown && name !== candidate.name;
    const venue = externalId && !isApproximate ? { externalId, name, lat, lon } : null;
    setValues({ name, lat: formatAngle(lat), lon: formatAngle(lon), isApproximate, venue });
    suggestLocality(candidate);
    if (isTown) return;
    suggestValues({
      address: chooseAddress(candidate, draft),
      category: category === 'Other' ? suggestCategory(name) : category,
    });
  }

  function selectCandidate(candidate: LocationCandidate) {
    lockedFields.current.add('lat');
    setIsEdited(true);
    applyCandidate(candidate);
  }

  /** False once the user has changed the name or the pin, on which a look-up was based. */
  function isLookupApplicable(): boolean {
    return (['name', 'lat', 'lon'] as const).every((name) => !lockedFields.current.has(name));
  }

  return {
    draft,
    control: form.control,
    handleSubmit: form.handleSubmit,
    getValues: form.getValues,
    trigger: form.trigger,
    isEdited,
    editValues,
    movePin,
    selectCandidate,
    applyCandidate,
    suggestLocality,
    isLookupApplicable,
  };
}

export type PlaceFormState = ReturnType<typeof usePlaceForm>;
