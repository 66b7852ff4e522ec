import type { Task } from '../task';
import { ImportError } from './ImportError';

const CHUNK_BYTE_COUNT = 128 * 1024;

/** Decodes UTF-8, without a byte-order mark and with `\n` line ends. Hermes has no other decoder. */
export function* decodeText(fileName: string, bytes: Uint8Array): Task<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = start + CHUNK_BYTE_COUNT;
    try {
      chunks.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch (cause) {
      throw new ImportError('encoding', fileName, { cause });
    }
    yield start / bytes.length;
  }
  const text = chunks.join('');
  // UTF-16 text without a byte-order mark is valid UTF-8, but full of U+0000.
  if (text.includes('\0')) throw new ImportError('encoding', fileName);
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
