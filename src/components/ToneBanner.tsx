import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { TONES, type Tone } from "../theme/palettes";
import { useAppTheme } from "../theme/themes";
import { RADIUS, SPACING } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: Info,
  success: CircleCheck,
  error: CircleAlert,
  warning: TriangleAlert,
};

interface ToneBannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Further lines or buttons, below the message. */
  children?: ReactNode;
}

export function ToneBanner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  children,
}: ToneBannerProps) {
  const { palette } = useAppTheme();
  const { content, container } = TONES[tone];
  useAnnouncement(title);

  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: palette[container] }]}
    >
      <View style={styles.titleRow}>
        <AppIcon icon={icon} color={content} size={18} />
        <AppText variant="bodyStrong" color={content}>
          {title}
        </AppText>
      </View>
      {message !== undefined && <AppText variant="caption">{message}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
