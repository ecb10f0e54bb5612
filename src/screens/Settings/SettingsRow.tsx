import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { SPACING } from "../../theme/tokens";

interface SettingsRowProps {
  /** An icon or the logo. */
  leading: ReactNode;
  label: string;
  isLabelStrong?: boolean;
  description?: string;
  value?: string;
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
  const content = (
    <View accessible={!onPress} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <View style={styles.labelLine}>
          <AppText variant={isLabelStrong ? "bodyStrong" : "body"}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {value}
            </AppText>
          )}
          {badge}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {onPress && (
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
  text: { flex: 1, gap: 2 },
  labelLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    rowGap: 2,
  },
});
