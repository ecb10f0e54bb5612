const START_LENGTH = 24;
const END_LENGTH = 15;

/** Truncates in the middle, for a name inside a sentence, where `ellipsizeMode` cannot apply. */
export function shortenFileName(name: string): string {
  // By code point, so that no surrogate pair is split.
  const characters = Array.from(name);
  if (characters.length <= START_LENGTH + END_LENGTH + 1) {
    return name;
  }
  const start = characters.slice(0, START_LENGTH).join("");
  const end = characters.slice(-END_LENGTH).join("");
  return `${start}…${end}`;
}
