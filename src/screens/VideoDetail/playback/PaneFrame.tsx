import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { Badge } from "../../../components/Badge";
import { useTranslator } from "../../../hooks/useTranslator";
import { useAppTheme } from "../../../theme/themes";
import { RADIUS, SPACING } from "../../../theme/tokens";
import type { PlayerRole } from "./playbackController";

interface PaneFrameProps {
  playerRole: PlayerRole;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PaneFrame({ playerRole, style, children }: PaneFrameProps) {
  const { palette } = useAppTheme();
  const { translate } = useTranslator();

  return (
    <View
      testID={`${playerRole}-pane`}
      style={[styles.pane, { backgroundColor: palette.surface }, style]}
    >
      <View style={[styles.outline, { borderColor: palette.outline }]} />
      <View style={styles.labelRow}>
        <Badge
          tone={playerRole === "output" ? "filled" : "overlay"}
          label={translate(`detail.${playerRole}`)}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { borderRadius: RADIUS.control, overflow: "hidden" },
  // A layer and not the pane's border, so that a video covers it.
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  labelRow: {
    zIndex: 1,
    alignItems: "flex-start",
    padding: SPACING.sm,
    paddingBottom: SPACING.xs,
    pointerEvents: "none",
  },
});
