import { account } from './en/account';
import { common } from './en/common';
import { dates } from './en/dates';
import { device } from './en/device';
import { files } from './en/files';
import { importLink } from './en/importLink';
import { journal } from './en/journal';
import { map } from './en/map';
import { onboarding } from './en/onboarding';
import { partner } from './en/partner';
import { place } from './en/place';
import { ranking } from './en/ranking';
import { search } from './en/search';
import { settings } from './en/settings';
import { trips } from './en/trips';

export const englishResources = {
  account,
  common,
  dates,
  device,
  files,
  importLink,
  journal,
  map,
  onboarding,
  partner,
  place,
  ranking,
  search,
  settings,
  trips,
};
