import { expect, test, vi } from 'vitest';
import { normalizeText } from '../../src/services/geocoding/normalizeText.js';

const appModule = await vi.importActual<{ normalizeText: typeof normalizeText }>(
  '../../../src/domain/text/normalizeText.ts',
);

test("agrees with the app's normalizeText on every character of the Basic Multilingual Plane", () => {
  const texts = Array.from(
    { length: 0x10000 },
    (_, codeUnit) => ` A${String.fromCharCode(codeUnit)}b `,
  );

  expect(texts.filter((text) => normalizeText(text) !== appModule.normalizeText(text))).toEqual([]);
});
