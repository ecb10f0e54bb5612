import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Modal, Portal } from "react-native-paper";

import { useTranslator } from "../hooks/useTranslator";
import { useAppTheme } from "../theme/themes";
import { RADIUS, SPACING } from "../theme/tokens";
import { AppText } from "./AppText";

interface AppDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Within reach of the thumb, for a menu. */
  isAtBottom?: boolean;
  /** Called for the backdrop, Android's back button and the VoiceOver escape gesture. */
  onDismiss: () => void;
  /** Fields and buttons. They render in a portal, outside the screen's contexts. */
  children: ReactNode;
}

/** Uses Paper's Modal, since its Dialog cannot translate the backdrop's label. */
export function AppDialog({
  isVisible,
  title,
  message,
  isAtBottom = false,
  onDismiss,
  children,
}: AppDialogProps) {
  const { palette } = useAppTheme();
  const { translate } = useTranslator();

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={styles.layer}>
          <Modal
            visible={isVisible}
            onDismiss={onDismiss}
            overlayAccessibilityLabel={translate("common.close")}
            style={[styles.wrapper, isAtBottom && styles.bottomWrapper]}
            contentContainerStyle={[
              styles.dialog,
              {
                backgroundColor: palette.surface,
                borderColor: palette.outline,
              },
            ]}
          >
            <ScrollView
              testID="dialog"
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <View style={styles.text}>
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
                {message !== undefined && (
                  <AppText color="textSecondary">{message}</AppText>
                )}
              </View>
              {children}
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  wrapper: { alignItems: "center", padding: SPACING.xl },
  bottomWrapper: { justifyContent: "flex-end", padding: SPACING.md },
  dialog: {
    width: "100%",
    maxWidth: 400,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
  },
  content: { gap: 20, padding: 20 },
  text: { gap: SPACING.sm },
});
