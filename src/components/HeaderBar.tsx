import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppNavigation } from "../hooks/useAppNavigation";
import { useTranslator } from "../hooks/useTranslator";
import { SPACING } from "../theme/tokens";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { FileNameText } from "./FileNameText";
import { IconButton } from "./IconButton";

interface HeaderBarProps {
  title?: string;
  isTitleFileName?: boolean;
  leading?: "back" | "close";
  /** Replaces the default, which leaves the screen. */
  onLeadingPress?: () => void;
  action?: {
    label: string;
    onPress: () => void;
    isDisabled?: boolean;
    badge?: ReactNode;
    accessibilityHint?: string;
  };
  /** Content other than a text action, such as a state chip. */
  trailing?: ReactNode;
}

export function HeaderBar({
  title,
  isTitleFileName = false,
  leading = "back",
  onLeadingPress,
  action,
  trailing,
}: HeaderBarProps) {
  const navigation = useAppNavigation();
  const { translate } = useTranslator();
  const Title = isTitleFileName ? FileNameText : AppText;

  return (
    <View style={styles.bar}>
      <IconButton
        icon={leading === "back" ? ChevronLeft : X}
        accessibilityLabel={translate(`common.${leading}`)}
        onPress={onLeadingPress ?? (() => navigation.goBack())}
      />
      <View style={[styles.content, !isTitleFileName && styles.wrapping]}>
        {title !== undefined && (
          <Title role="heading" variant="heading">
            {title}
          </Title>
        )}
        {action && (
          <ActionButton
            variant="text"
            isCompact
            {...action}
            style={styles.action}
          />
        )}
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingStart: SPACING.xs,
    paddingEnd: SPACING.lg,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  wrapping: { flexWrap: "wrap" },
  // Aligns the label, and not the button's padding, with the screen's margin.
  action: { marginHorizontal: -SPACING.md },
});
