import { normalizeText } from './normalizeText';

it.each([
  ['St. John’s Café', 'st johns cafe'],
  ['  Paper-&-Bean!! ', 'paper bean'],
  ['Łódź Straße Tromsø', 'lodz strasse tromso'],
  ['清水寺', '清水寺'],
  ['Παρθενώνας', 'παρθενωνασ'],
])('normalizes %s to %s', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
