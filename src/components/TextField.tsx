import { useRef, useState } from "react";
import {
  Pressable,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from "react-native";

import { useAppTheme } from "../theme/themes";
import { BUTTON_HEIGHT, RADIUS, SPACING } from "../theme/tokens";
import { TEXT_VARIANTS } from "../theme/typography";
import { AppText } from "./AppText";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  accessibilityLabel: string;
  /** Shown inside the field, after the text. */
  suffix: string;
  hasError: boolean;
}

export function TextField({
  suffix,
  hasError,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { palette, dark: isDark } = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.primary : palette.outline;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.field,
        {
          backgroundColor: palette.background,
          borderColor: hasError ? palette.error : validBorderColor,
        },
      ]}
    >
      <TextInput
        ref={inputRef}
        returnKeyType="done"
        autoComplete="off"
        keyboardAppearance={isDark ? "dark" : "light"}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: palette.text }]}
      />
      <AppText aria-hidden variant="caption" color="textSecondary">
        {suffix}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  // No lineHeight: with it, iOS moves a single line's text off center.
  input: {
    flex: 1,
    minWidth: 40,
    minHeight: BUTTON_HEIGHT - 2,
    paddingHorizontal: 0,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
