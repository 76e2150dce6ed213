import { skeleton } from './skeleton';

const anyOf = (words: string): string => words.trim().split(/\s+/).map(skeleton).join('|');

/** Words that make a borrowed name look like that site's own sign-in or billing page. */
const TELLING = anyOf(`
  login logon sign secure security verify verification account accounts auth id update
  confirm billing payment refund support helpdesk recovery unlock locked suspended reset password
  wallet alert tracking delivery redelivery parcel www
`);

/** Words that honest businesses add to their names as well. */
const EVERYDAY = anyOf(`
  in my service services customer help check official online portal center centre team claim
  reward rewards gift prize promo invoice renew track
`);

const TELLING_WORD = new RegExp(TELLING);
// No word may be made of the others ("signin"), or a failing match would take exponential time.
const BAIT_WORD = new RegExp(`^(?:${TELLING}|${EVERYDAY})+\\d*$`);

/** Whether one of a skeleton's words is bait. */
export function hasBait(looks: string): boolean {
  return looks.split(/[.-]/).some((word) => BAIT_WORD.test(word));
}

/** Whether a skeleton is nothing but bait, some of it telling. */
export function isOnlyBait(looks: string): boolean {
  return BAIT_WORD.test(looks.replace(/-/g, '')) && TELLING_WORD.test(looks);
}
