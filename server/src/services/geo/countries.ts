import { iso1A2Code } from '@rapideditor/country-coder';
import type { Coordinates } from './coordinates.js';

const ENGLISH_COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });
const COUNTRY_ABBREVIATIONS: Record<string, string> = { US: 'USA', GB: 'UK', AE: 'UAE' };

/** Returns the ISO 3166-1 alpha-2 code. Territories such as Puerto Rico have their own. */
export function findCountryCode({ lat, lon }: Coordinates): string | null {
  return iso1A2Code([lon, lat], { level: 'territory' });
}

/** `Intl.DisplayNames` is too slow to call for every row of an import. */
function memoizeByCountry(computeText: (countryCode: string) => string) {
  const cache = new Map<string, string>();
  return (countryCode: string): string => {
    const text = cache.get(countryCode) ?? computeText(countryCode);
    cache.set(countryCode, text);
    return text;
  };
}

export const getCountryName = memoizeByCountry(
  (countryCode) => ENGLISH_COUNTRY_NAMES.of(countryCode) ?? countryCode,
);

/** Returns the native name and the abbreviations that a query may use, separated by spaces. */
export const getCountryAliases = memoizeByCountry((countryCode) => {
  const { language } = new Intl.Locale(`und-${countryCode}`).maximize();
  const nativeName = new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(countryCode);
  return [nativeName, countryCode, COUNTRY_ABBREVIATIONS[countryCode]].join(' ');
});
