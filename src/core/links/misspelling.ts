import { distance } from 'fastest-levenshtein';

/** A shorter name is one letter away from too many honest ones. */
const LONG_NAME = 7;

/** Whether a name differs from the real one only by stand-ins such as "3" for "e" or "vv" for "w". */
export function readsAs(name: string, real: string): boolean {
  const asLetters = (text: string): string =>
    text.replace(/vv/g, 'w').replace(/[03459]/g, (digit) => 'oeasg'.charAt('03459'.indexOf(digit)));
  return asLetters(name) === asLetters(real);
}

/** Whether a name has a slip that the eye skips: a doubled letter, a hyphen, a swap, one typo. */
export function isSlipOf(name: string, real: string): boolean {
  const changes = distance(name, real);
  if (changes > 2) return false;
  // Another first letter makes another word: "finance" does not pass for "binance".
  const isTypo = changes === 1 && real.length >= LONG_NAME && name[0] === real[0];
  return isTypo || squeezed(name) === squeezed(real) || isSwapped(name, real);
}

function squeezed(name: string): string {
  return name.replace(/-/g, '').replace(/(.)\1+/g, '$1');
}

function isSwapped(name: string, real: string): boolean {
  const at = [...real].findIndex((letter, index) => letter !== name[index]);
  return name === real.slice(0, at) + real.charAt(at + 1) + real.charAt(at) + real.slice(at + 2);
}
