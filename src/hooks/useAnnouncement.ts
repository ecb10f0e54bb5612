import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Speaks `message` with VoiceOver, since iOS ignores `aria-live`. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
