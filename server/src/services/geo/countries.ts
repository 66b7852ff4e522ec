import { iso1A2Code } from '@rapideditor/country-coder';
import type { Coordinates } from './coordinates.js';

const ENGLISH_COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const COUNTRY_ABBREVIATIONS: Record<string, string> = { US: 'USA', GB: 'UK', AE: 'UAE' };
const searchTextCache = new Map<string, string>();

/** Returns the ISO 3166-1 alpha-2 code. Territories such as Puerto Rico have their own. */
export function findCountryCode({ lat, lon }: Coordinates): string | null {
  return iso1A2Code([lon, lat], { level: 'territory' });
}

export function getCountryName(countryCode: string): string {
  return ENGLISH_COUNTRY_NAMES.of(countryCode) ?? countryCode;
}

function getNativeCountryName(countryCode: string): string | undefined {
  const { language } = new Intl.Locale(`und-${countryCode}`).maximize();
  return new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode);
}

/** Returns the English name, the native name and the abbreviations that a query may use. */
export function getCountrySearchText(countryCode: string): string {
  const searchText =
    searchTextCache.get(countryCode) ??
    [
      getCountryName(countryCode),
      getNativeCountryName(countryCode),
      countryCode,
      COUNTRY_ABBREVIATIONS[countryCode],
    ].join(' ');
  searchTextCache.set(countryCode, searchText);
  return searchText;
}
