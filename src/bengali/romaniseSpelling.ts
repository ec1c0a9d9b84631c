import type { Syllable, Voicing } from './romaniseSyllables';

function table(pairs: string): Map<string, string> {
  return new Map(
    pairs
      .trim()
      .split(/\s+/)
      .map((pair) => pair.split(':') as [string, string]),
  );
}

const YA = 'য\u09bc';

const VOWELS = table(`
  অ:o আ:a ই:i ঈ:i উ:u ঊ:u ঋ:ri এ:e ঐ:oi ও:o ঔ:ou া:a ি:i ী:i ু:u ূ:u ৃ:ri ে:e ৈ:oi ো:o ৌ:ou`);

const CONSONANTS = table(`
  ক:k খ:kh গ:g ঘ:gh ঙ:ng চ:ch ছ:chh জ:j ঝ:jh ঞ:n ট:t ঠ:th ড:d ঢ:dh ণ:n ত:t থ:th দ:d ধ:dh ন:n
  প:p ফ:ph ব:b ভ:bh ম:m য:j র:r ল:l শ:sh ষ:sh স:s হ:h ড\u09bc:r ঢ\u09bc:rh ${YA}:y`);

/** Conjuncts that are not the sum of their letters. */
const CONJUNCTS = table(`
  ক্ষ্ম:kkh ক্ষ্য:kkh ক্ষ:kkh ঙ্ক্ষ:nkh জ্ঞ:ggy ঙ্ক:nk ঙ্খ:nkh ঙ্গ:ng ঙ্ঘ:ngh চ্চ:cch চ্ছ্ব:cchh চ্ছ:cchh
  জ্জ্ব:jj ত্ত্ব:tt ত্ম:tt দ্ম:dd হ্ম:mh হ্ন:nh হ্ণ:nh হ্য:jjh হ্ব:hb র্য:rj ম্ব:mb ব্ব:bb র্ব:rb গ্ব:gb
  র্ধ্ব:rdh ন্ত্ব:nt ন্দ্ব:nd`);
const OPENING_CONJUNCTS = table('ক্ষ:kh জ্ঞ:gy হ্য:hy');

/** য and ব hung on another consonant. */
const GLIDES = table('য:y ব:w');

function spellConsonants(consonants: string, opensWord: boolean): string {
  const letters = consonants.split('্');
  let latin = '';
  for (let start = 0, end = letters.length; start < letters.length;) {
    const run = letters.slice(start, end).join('্');
    const spelling =
      (opensWord ? OPENING_CONJUNCTS.get(run) : undefined) ??
      CONJUNCTS.get(run) ??
      (start > 0 ? GLIDES.get(run) : undefined) ??
      CONSONANTS.get(run);
    if (spelling === undefined && end > start + 1) {
      end -= 1;
    } else {
      latin += spelling ?? '';
      [start, end] = [end, letters.length];
    }
  }
  return latin;
}

function spellMarks(marks: string, next: Syllable | undefined): string {
  const following = spellConsonants(next?.consonants ?? '', false);
  if (marks.includes('ং')) return following.startsWith('g') ? 'n' : 'ng';
  // ঃ doubles the next consonant, as in dukkho.
  if (marks.includes('ঃ')) return next ? following.charAt(0) : 'h';
  // People write the nasal only before a stop or a sibilant: chand and banshi, but tar and darao.
  return marks.includes('ঁ') && /^[kgcjtdpbs]/.test(following) ? 'n' : '';
}

/** The unwritten vowel is an o, except where that would be misread: byatha, hao, howa. */
function spellUnwritten(syllables: readonly Syllable[], index: number): string {
  const [syllable, next, afterNext] = syllables.slice(index);
  if (next?.text === 'ও') return index === 0 && afterNext?.consonants !== YA ? 'a' : '';
  const opensWord = index === 0 || /থ/.test(next?.consonants ?? '');
  return next && opensWord && /^[বত]্য$/.test(syllable?.consonants ?? '') ? 'a' : 'o';
}

/** Spells a word the everyday way. Its letters decide all but which unwritten vowels appear. */
export function spell(syllables: readonly Syllable[], voicing: Voicing): string {
  return syllables
    .map(({ consonants, vowel, marks }, index) => {
      const isWa = consonants === YA && syllables[index - 1]?.vowel === 'ও';
      // ধোওয়া is dhowa: a second o would be read as in "moon".
      if (vowel === 'ও' && syllables[index - 1]?.vowel === 'ো') return '';
      const unwritten = vowel === '' && voicing[index] ? spellUnwritten(syllables, index) : '';
      return (
        (isWa ? 'w' : spellConsonants(consonants, index === 0)) +
        (VOWELS.get(vowel) ?? unwritten) +
        spellMarks(marks, syllables[index + 1])
      );
    })
    .join('');
}

/** The voicing under which a word is spelled as given, if there is one. */
export function voicingSpelled(syllables: readonly Syllable[], latin: string): Voicing | undefined {
  const choices = syllables.reduce<Voicing[]>(
    (starts, { vowel }) =>
      starts.flatMap((start) =>
        (vowel ? [true] : [true, false]).map((sounds) => [...start, sounds]),
      ),
    [[]],
  );
  return choices.find((voicing) => spell(syllables, voicing) === latin);
}
