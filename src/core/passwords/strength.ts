import { type Score, ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary as common } from '@zxcvbn-ts/language-common';
import { dictionary as english } from '@zxcvbn-ts/language-en';

export type Strength = 'veryWeak' | 'weak' | 'fair' | 'good' | 'strong';

const STRENGTHS: Record<Score, Strength> = ['veryWeak', 'weak', 'fair', 'good', 'strong'];
/** The lists run from the commonest word down, and indexing them holds the screen's thread. */
const WORDS_PER_ENGLISH_LIST = 15_000;
/** Matching time grows with the square of the length, and a longer tail only adds strength. */
const JUDGED_LENGTH = 64;

const commonestEnglish = Object.entries(english).map(
  ([name, words]) => [name, words.slice(0, WORDS_PER_ENGLISH_LIST)] as const,
);

const estimator = new ZxcvbnFactory({
  graphs: adjacencyGraphs,
  dictionary: { ...common, ...Object.fromEntries(commonestEnglish) },
  maxLength: JUDGED_LENGTH,
});

/** This module loads the dictionaries, so reach it through `import()`. */
export function strengthOf(password: string): Strength {
  return STRENGTHS[estimator.check(password).score];
}
