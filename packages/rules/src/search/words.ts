import { spellingsOf } from './abbreviations';

/** Words that join the parts of a name, which riders type or leave out as they please. */
export const JOINING_WORDS = ['and', 'at', 'of', 'the', 'y'];

/** Lower case with no accents. "Mary's" and "N.W." stay one word each. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mark}|['‘’`ʻʼ]/gu, '')
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(/[&@]/g, ' and ');
}

export function wordsOf(text: string): string[] {
  return fold(text).match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

/** The words by which a name can be found: its own, their other spellings, and "7eleven". */
export function searchTermsOf(name: string): string[] {
  const words = wordsOf(name);
  const spellings = words.flatMap((word, index) =>
    spellingsOf(word, JOINING_WORDS.includes(words[index - 1] ?? 'the')),
  );
  const compounds = name.split(/\s+/).filter((part) => part.includes('-'));
  return [...spellings, ...compounds.map((part) => wordsOf(part).join(''))];
}
