import { use, useEffect, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Modal, Portal } from "react-native-paper";

import { useTranslator } from "../hooks/useTranslator";
import { useAppTheme } from "../theme/themes";
import { RADIUS, SPACING } from "../theme/tokens";
import { AppText } from "./AppText";
import { OpenDialogCountContext } from "./DialogHost";

const MAX_WIDTH = 420;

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
  const setOpenCount = use(OpenDialogCountContext);
  const margin = isAtBottom ? SPACING.md : SPACING.xl;
  // Not `maxWidth`, which Paper applies on iOS to only one of the surface's two layers.
  const width = Math.min(useWindowDimensions().width - 2 * margin, MAX_WIDTH);

  useEffect(() => {
    if (isVisible) {
      setOpenCount?.((count) => count + 1);
      return () => setOpenCount?.((count) => count - 1);
    }
  }, [isVisible, setOpenCount]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={styles.layer}>
          <Modal
            visible={isVisible}
            onDismiss={onDismiss}
            overlayAccessibilityLabel={translate("common.close")}
            style={[
              styles.wrapper,
              { padding: margin },
              isAtBottom && styles.bottomWrapper,
            ]}
            contentContainerStyle={[
              styles.dialog,
              {
                width,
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
  wrapper: { alignItems: "center" },
  bottomWrapper: { justifyContent: "flex-end" },
  dialog: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
  },
  content: { gap: 20, padding: 20 },
  text: { gap: SPACING.sm },
});
