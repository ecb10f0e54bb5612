import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { TONES, type Tone } from "../theme/palettes";
import { useAppTheme } from "../theme/themes";
import { AppIcon } from "./AppIcon";

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "primary", size = 40 }: IconTileProps) {
  const { palette } = useAppTheme();
  const { content, container } = TONES[tone];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: palette[container],
        },
      ]}
    >
      <AppIcon icon={icon} color={content} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
