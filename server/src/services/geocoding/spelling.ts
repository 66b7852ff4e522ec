import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { searchWords } from '../../db/schema/placeData.js';
import { STAGED_ROWS } from '../../db/stagedTable.js';
import { NAME_SEPARATOR } from './searchColumns.js';

const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,30}$/;
const LATIN_LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const LAST_CODE_POINT = '\u{10FFFF}';

/** Adds the Latin words of the staged rows to the vocabulary. */
export async function addStagedWords(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`
    insert into ${searchWords}
    select distinct word collate "C"
    from ${STAGED_ROWS},
      string_to_table(replace(search_names, ${NAME_SEPARATOR}, ' ') || ' ' || search_context, ' ') as word
    where word collate "C" ~ '^[a-z]{3,}$'
    order by 1
    on conflict do nothing`);
}

/** Returns the strings at one deletion, transposition, substitution or insertion from `word`. */
function getSingleEdits(word: string): string[] {
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of LATIN_LETTERS)
      edits.add(head + letter + tail.slice(1)).add(head + letter + tail);
  }
  edits.delete(word);
  return [...edits];
}

/** Returns those of `words` that are in the vocabulary, and those of `prefixes` that start a word. */
async function selectKnownWords(
  db: Database,
  words: string[],
  prefixes: string[],
): Promise<Set<string>> {
  const { rows } = await db.execute<{ word: string }>(sql`
    select word from ${searchWords} where word = any(array(select string_to_table(${words.join(' ')}, ' ')))
    union all
    select prefix from string_to_table(${prefixes.join(' ')}, ' ') as prefix,
      lateral (
        select from ${searchWords} where word >= prefix and word < prefix || ${LAST_CODE_POINT}
        order by word limit 1
      ) as completion`);
  return new Set(rows.map((row) => row.word));
}

/**
 * Returns, for each of `words`, its single edits that are in the vocabulary. The last word may be
 * incomplete, so its edits need only be prefixes. A word that is unknown must hold the typo, and is
 * then the only one corrected.
 */
export async function findCorrections(db: Database, words: readonly string[]): Promise<string[][]> {
  const correctableWords = words.filter((word) => CORRECTABLE_WORD_PATTERN.test(word));
  const knownWords = await selectKnownWords(db, [], correctableWords);
  const unknownWords = correctableWords.filter((word) => !knownWords.has(word));
  if (unknownWords.length > 1) return [];
  const suspectWords = unknownWords.length > 0 ? unknownWords : correctableWords;
  const editsByWord = words.map((word) =>
    suspectWords.includes(word) ? getSingleEdits(word) : [],
  );
  const knownEdits = await selectKnownWords(
    db,
    editsByWord.slice(0, -1).flat(),
    editsByWord.at(-1) ?? [],
  );
  return editsByWord.map((edits) => edits.filter((edit) => knownEdits.has(edit)));
}
