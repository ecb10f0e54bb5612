import { useEffect, useRef, useState } from "react";
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from "react-native";

import type { NumberFieldName } from "../../domain/numberFields";
import { SPACING } from "../../theme/tokens";

export type FormSection = "format" | "advanced" | "trim";

/** Scrolls to a section on request, and keeps the focused field above the keyboard. */
export function useFormScroll(focusedField: NumberFieldName | null) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const sectionOffsets = useRef({ format: 0, advanced: 0, trim: 0 });
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setIsKeyboardVisible(true)),
      Keyboard.addListener("keyboardDidHide", () =>
        setIsKeyboardVisible(false),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // The field moves to the top, which leaves room for its messages.
  useEffect(() => {
    if (isKeyboardVisible && focusedField !== null && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top) => scrollRef.current?.scrollTo({ y: top - SPACING.xl }),
      );
    }
  }, [isKeyboardVisible, focusedField]);

  return {
    scrollRef,
    contentRef,
    isKeyboardVisible,

    recordSectionOffset(section: FormSection, event: LayoutChangeEvent) {
      sectionOffsets.current[section] = event.nativeEvent.layout.y;
    },

    scrollToSection(section: FormSection) {
      scrollRef.current?.scrollTo({ y: sectionOffsets.current[section] });
    },
  };
}
