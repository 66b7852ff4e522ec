import { createReadStream } from 'node:fs';
import path from 'node:path';

const MAX_FEED_MEGABYTES = 20;
const DOWNLOAD_TIMEOUT_MS = 30_000;
const URL_PATTERN = /^(https?|webcal):\/\//i;

/** Returns the form in which a feed is registered: an HTTP(S) URL or an absolute file path. */
export function resolveFeedSource(source: string, baseDirectory: string): string {
  return URL_PATTERN.test(source)
    ? source.replace(/^webcal:/i, 'https:')
    : path.resolve(baseDirectory, source);
}

async function openDownload(url: string): Promise<AsyncIterable<Uint8Array>> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) }).catch(
    (error: Error) => {
      const reason = error.cause instanceof Error ? error.cause.message : error.message;
      throw new Error(`The download failed: ${reason}`, { cause: error });
    },
  );
  if (response.ok && response.body) return response.body;
  await response.body?.cancel();
  throw new Error(`The server answered with status ${response.status}`);
}

export async function readFeed(source: string): Promise<string> {
  const stream: AsyncIterable<Uint8Array> = URL_PATTERN.test(source)
    ? await openDownload(source)
    : createReadStream(source);
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_MEGABYTES * 1024 * 1024) {
      throw new Error(`The feed exceeds ${MAX_FEED_MEGABYTES} MB`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}
