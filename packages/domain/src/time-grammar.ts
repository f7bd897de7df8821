/**
 * An i18next post-processor for sentences that contain a time. The full stop of "p.m." also ends
 * the sentence, and Spanish uses the singular article for one o'clock.
 */
export const timeGrammarProcessor = {
  type: 'postProcessor',
  name: 'timeGrammar',
  process: (text: string): string =>
    text.replace(/\bm\.\./g, 'm.').replace(/\blas (?=0?1:\d\d)/g, 'la '),
} as const;
