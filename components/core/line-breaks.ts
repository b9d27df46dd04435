const WORD_JOINER = '\u2060';

/** Prevents a line break after the hyphen of each order reference in `text`, such as GT-10001. */
export function preventReferenceBreaks(text: string): string {
  return text.replace(/\bGT-(?=\d)/g, `GT-${WORD_JOINER}`);
}
