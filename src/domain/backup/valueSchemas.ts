import { number, string } from 'yup';

import { CATEGORIES } from '../model/place';

function isDateText(value: string | null): boolean {
  return value === null || !Number.isNaN(Date.parse(value));
}

export const id = string().required();
export const text = string().defined();
export const optionalText = string().nullable().defined();
export const instant = string().required().test(isDateText);
export const calendarDate = instant.matches(/^\d{4}-\d\d-\d\d$/);
export const category = string().oneOf(CATEGORIES).required();
export const coordinates = {
  lat: number().min(-90).max(90).required(),
  lon: number().min(-180).max(180).required(),
};
