import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { IconTile } from "../../../components/IconTile";
import type { Tone } from "../../../theme/palettes";
import { SPACING } from "../../../theme/tokens";

interface PaneMessageProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Takes the place of a player, and makes its pane grow when the text needs it. */
export function PaneMessage({
  icon,
  tone,
  title,
  message,
  children,
}: PaneMessageProps) {
  return (
    <View aria-live="polite" style={styles.container}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  text: { alignSelf: "stretch", gap: 2 },
});
