import { strFromU8 } from 'fflate';

const CHUNK_UNIT_COUNT = 8 * 1024;
/** The characters of bytes 0x80 to 0x9F, where Windows-1252 differs from Latin-1. */
const WINDOWS_1252_CHARACTERS = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';

/** Byte patterns that Western European text lacks, and that other encodings are full of. */
const UTF_8_SEQUENCE_PATTERN = /[\xc2\xc3\xc5][\x80-\xbf]|[\xe0-\xf4][\x80-\xbf]{2}/;
const NON_LATIN_WORD_PATTERN = /[\xc0-\xff]{4}/;
const FOREIGN_LETTER_PATTERN = /[\x81\x83\x88\x8d\x8f\x90\x9d\x9f\xa8\xaf\xb3\xb8\xb9]/;

/** Excel's "Unicode Text" is little-endian, as phones are. Returns null without its byte-order mark. */
export function decodeUtf16(bytes: Uint8Array): string | null {
  if (bytes[0] !== 0xff || bytes[1] !== 0xfe || bytes.length % 2 !== 0) return null;
  const units = new Uint16Array(Uint8Array.from(bytes).buffer).subarray(1);
  let text = '';
  for (let start = 0; start < units.length; start += CHUNK_UNIT_COUNT) {
    text += String.fromCharCode(...units.subarray(start, start + CHUNK_UNIT_COUNT));
  }
  return text;
}

/** Excel's plain "CSV" in Western locales. Returns null for bytes that suggest another code page. */
export function decodeWindows1252(bytes: Uint8Array): string | null {
  const latin1Text = strFromU8(bytes, true);
  const patterns = [UTF_8_SEQUENCE_PATTERN, NON_LATIN_WORD_PATTERN, FOREIGN_LETTER_PATTERN];
  if (patterns.some((pattern) => pattern.test(latin1Text))) return null;
  return latin1Text.replace(/[\x80-\x9f]/g, (character) =>
    WINDOWS_1252_CHARACTERS.charAt(character.charCodeAt(0) - 0x80),
  );
}
