import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { searchWords } from '../../db/schema/placeData.js';
import { STAGED_ROWS } from '../../db/stagedTable.js';
import { NAME_SEPARATOR } from './searchColumns.js';

const MIN_CORRECTABLE_LENGTH = 4;
const MAX_CORRECTABLE_LENGTH = 30;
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

/** Returns the strings at one deletion, transposition, or Latin substitution or insertion. */
function getSingleEdits(word: string): string[] {
  const characters = [...word];
  if (characters.length < MIN_CORRECTABLE_LENGTH || characters.length > MAX_CORRECTABLE_LENGTH)
    return [];
  const edits = new Set<string>();
  characters.forEach((character, index) => {
    const head = characters.slice(0, index).join('');
    const [nextCharacter = '', ...rest] = characters.slice(index + 1);
    const tail = nextCharacter + rest.join('');
    edits.add(head + tail).add(head + nextCharacter + character + rest.join(''));
    for (const letter of LATIN_LETTERS) {
      edits
        .add(head + letter + tail)
        .add(head + letter + character + tail)
        .add(word + letter);
    }
  });
  edits.delete(word);
  return [...edits];
}

/**
 * Returns, for each of `words`, its single edits that are in the vocabulary. The last word may be
 * incomplete, so its edits need only be prefixes.
 */
export async function findCorrections(db: Database, words: readonly string[]): Promise<string[][]> {
  const editsByWord = words.map(getSingleEdits);
  const { rows } = await db.execute<{ word: string }>(sql`
    select word from ${searchWords} where word = any(string_to_array(${editsByWord.slice(0, -1).flat().join(' ')}, ' '))
    union all
    select prefix from string_to_table(${editsByWord.at(-1)?.join(' ') ?? ''}, ' ') as prefix,
      lateral (
        select from ${searchWords} where word >= prefix and word < prefix || ${LAST_CODE_POINT} order by word limit 1
      ) as completion`);
  const knownWords = new Set(rows.map((row) => row.word));
  return editsByWord.map((edits) => edits.filter((edit) => knownWords.has(edit)));
}
