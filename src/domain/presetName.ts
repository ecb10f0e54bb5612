export const MAX_PRESET_NAME_LENGTH = 30;

/** Checks a trimmed name. Length is in code points, so an emoji counts once. */
export function findPresetNameIssue(
  name: string,
  otherNames: readonly string[],
): "empty" | "tooLong" | "duplicate" | null {
  if (name === "") {
    return "empty";
  }
  if (Array.from(name).length > MAX_PRESET_NAME_LENGTH) {
    return "tooLong";
  }
  return otherNames.includes(name) ? "duplicate" : null;
}
