import { foldBengali } from './foldBengali';
import { foldLatin } from './foldLatin';

/*
 * Both scripts fold to one alphabet of sounds.
 *
 *   k g c j t d p b m n r l s h   consonants, with ট and ত, or শ, ষ and স, as one
 *   a e i o u y w                 vowels and glides, long and short as one
 *   H                             the breath of an aspirate: খ is kH, and f is pH
 *   _                             the inherent vowel, which may be sung as a, as o or not at all
 *   O                             অ, which is typed as a or as o
 *   ~                             chandrabindu
 *   =                             the second half of a doubled consonant
 *   I U                           ee and oo, which may mean i and u, or a drawn-out e and o
 *   N                             an n typed for chandrabindu
 *   !                             a stuck key, which matches nothing
 *   ?                             any vowel sign, or none
 */
export const CONSONANTS = 'kgcjtdpbmnrlsh';

const SCRIPT_RUN = /[a-z]+|[^a-z]+/g;
const DOUBLED = new RegExp(`([${CONSONANTS}])H?\\1`, 'g');

/** The sounds of one word in plain Bengali or lower-case Latin letters, or in both. */
export function soundsOf(word: string): string {
  return word
    .replace(SCRIPT_RUN, (run) => (run < '\u0980' ? foldLatin(run) : foldBengali(run)))
    .replace(DOUBLED, '$1=');
}
