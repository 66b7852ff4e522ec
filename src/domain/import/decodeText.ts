import type { Task } from '../task';
import { ImportError } from './ImportError';
import { decodeUtf16, decodeWindows1252 } from './legacyEncodings';

const CHUNK_BYTE_COUNT = 128 * 1024;

/** Returns null for bytes that are not UTF-8, the only encoding of `TextDecoder` on Hermes. */
function* decodeUtf8(bytes: Uint8Array): Task<string | null> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = start + CHUNK_BYTE_COUNT;
    try {
      chunks.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch {
      return null;
    }
    yield start / bytes.length;
  }
  return chunks.join('');
}

/** Returns the text without a byte-order mark and with `\n` line ends. */
export function* decodeText(fileName: string, bytes: Uint8Array): Task<string> {
  const text = (yield* decodeUtf8(bytes)) ?? decodeUtf16(bytes) ?? decodeWindows1252(bytes);
  // Binary files, and UTF-16 text without a byte-order mark, are full of U+0000.
  if (text === null || text.includes('\0')) throw new ImportError('encoding', fileName);
  return text.replace(/\r\n?/g, '\n');
}

export function parseJson(fileName: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ImportError('damaged', fileName, { cause });
  }
}

export function isJsonObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
