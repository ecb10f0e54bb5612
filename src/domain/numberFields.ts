import type { Language } from "../types/preferences";
import { SETTING_RANGES } from "./settingsSchema";
import { parseTypedNumber } from "./typedNumber";

export type NumberFieldName =
  "width" | "height" | "bitrateKbps" | "targetSizeMB" | "trimStart" | "trimEnd";

export type NumberFieldIssue =
  | "empty"
  | "notNumber"
  | "notInteger"
  | "belowMinimum"
  | "aboveMaximum"
  | "notAfterStart";

interface NumberFieldRule {
  min: number;
  max: number;
  isInteger: boolean;
  isOptional: boolean;
}

const FRAME_EDGE_RULE: NumberFieldRule = {
  min: SETTING_RANGES.frameEdge.min,
  // A large edge is clamped to the tier instead of rejected.
  max: Infinity,
  isInteger: true,
  isOptional: false,
};

const TRIM_RULE: NumberFieldRule = {
  ...SETTING_RANGES.trimSec,
  isInteger: false,
  isOptional: true,
};

export const NUMBER_FIELD_RULES: Record<NumberFieldName, NumberFieldRule> = {
  width: FRAME_EDGE_RULE,
  height: FRAME_EDGE_RULE,
  bitrateKbps: {
    ...SETTING_RANGES.bitrateKbps,
    isInteger: true,
    isOptional: false,
  },
  targetSizeMB: {
    ...SETTING_RANGES.targetSizeMB,
    isInteger: false,
    isOptional: false,
  },
  trimStart: TRIM_RULE,
  trimEnd: TRIM_RULE,
};

/** `value` is null for a field that has an issue, or that is optional and empty. */
export interface NumberFieldResult {
  value: number | null;
  issue: NumberFieldIssue | null;
}

export function parseNumberField(
  name: NumberFieldName,
  text: string,
  language: Language,
): NumberFieldResult {
  const { min, max, isInteger, isOptional } = NUMBER_FIELD_RULES[name];
  if (text.trim() === "") {
    return { value: null, issue: isOptional ? null : "empty" };
  }
  const value = parseTypedNumber(text, { language, isInteger });
  if (value === null) {
    return { value: null, issue: "notNumber" };
  }
  if (isInteger && !Number.isInteger(value)) {
    return { value: null, issue: "notInteger" };
  }
  if (value < min || value > max) {
    return {
      value: null,
      issue: value < min ? "belowMinimum" : "aboveMaximum",
    };
  }
  // Six decimals are one byte or one microsecond, and print without an exponent.
  return { value: Number(value.toFixed(6)), issue: null };
}
