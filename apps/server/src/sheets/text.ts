const UNPRINTABLE = /[\s\p{Cc}\p{Cs}\u200b\u202a-\u202e\u2066-\u2069\ufeff]+/gu;

/** A cell's text as one line that is safe to store and show, of at most `maxLength` UTF-16 units. */
export function printable(text: string, maxLength: number): string {
  const line = text
    .slice(0, maxLength * 4)
    .replace(UNPRINTABLE, ' ')
    .trim();
  // The cut may split a surrogate pair.
  return line.length > maxLength
    ? line
        .slice(0, maxLength)
        .replace(/\p{Cs}$/u, '')
        .trimEnd()
    : line;
}
