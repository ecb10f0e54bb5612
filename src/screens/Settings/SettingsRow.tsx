import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { SPACING } from "../../theme/tokens";

/** At a font scale of 1. A badge that leaves less moves below the text. */
const MIN_DESCRIPTION_WIDTH = 160;

interface SettingsRowProps {
  /** An icon or the logo. */
  leading: ReactNode;
  label: string;
  isLabelStrong?: boolean;
  description?: string;
  value?: string;
  /** Replaces the chevron. */
  badge?: ReactNode;
  /** Without it the row only informs. */
  onPress?: () => void;
}

/** Screen readers speak the row's texts as one label. */
export function SettingsRow({
  leading,
  label,
  isLabelStrong = false,
  description,
  value,
  badge,
  onPress,
}: SettingsRowProps) {
  const { fontScale } = useWindowDimensions();
  const content = (
    <View accessible={!onPress} style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View
          style={[
            styles.text,
            description !== undefined && {
              flexBasis: MIN_DESCRIPTION_WIDTH * fontScale,
            },
          ]}
        >
          <AppText variant={isLabelStrong ? "bodyStrong" : "body"}>
            {label}
          </AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {value}
          </AppText>
        )}
        {badge}
      </View>
      {onPress && !badge && (
        <AppIcon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </View>
  );

  return onPress ? (
    <TouchableRipple role="button" onPress={onPress}>
      {content}
    </TouchableRipple>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
