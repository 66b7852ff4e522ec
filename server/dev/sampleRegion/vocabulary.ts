import type { SampleTown } from './network.js';
import type { Random } from './random.js';
import en from './vocabulary/en.json' with { type: 'json' };
import es from './vocabulary/es.json' with { type: 'json' };
import fr from './vocabulary/fr.json' with { type: 'json' };

const VOCABULARIES = { en, es, fr };
const MAX_HOUSE_NUMBER = 180;

type Vocabulary = typeof en;

/**
 * Picks one of the templates that `selectTemplates` returns in the language of `town`, and replaces
 * each `{placeholder}` with a random word of that kind, a house number or the town's name.
 */
export function generateText(
  town: SampleTown,
  random: Random,
  selectTemplates: (vocabulary: Vocabulary) => string[],
): string {
  const vocabulary = VOCABULARIES[town.language];
  const words: Record<string, string[]> = {
    ...vocabulary.words,
    town: [town.name],
    number: [String(random.getInteger(1, MAX_HOUSE_NUMBER))],
  };
  const usedWords = new Set<string>();

  return random.pickItem(selectTemplates(vocabulary)).replace(/\{(\w+)\}/g, (_, kind: string) => {
    const word = random.pickItem((words[kind] ?? []).filter((item) => !usedWords.has(item)));
    usedWords.add(word);
    return word;
  });
}
