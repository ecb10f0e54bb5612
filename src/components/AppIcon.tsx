import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import type { PaletteColor } from "../theme/palettes";
import { useAppTheme } from "../theme/themes";

interface AppIconProps {
  icon: LucideIcon;
  color?: PaletteColor;
  size?: number;
}

/** Decorative: the surrounding control or text carries the label. */
export function AppIcon({
  icon: Icon,
  color = "text",
  size = 20,
}: AppIconProps) {
  const { palette } = useAppTheme();

  return (
    <View aria-hidden>
      <Icon
        color={palette[color]}
        size={size}
        strokeWidth={size < 16 ? 2.5 : 2}
      />
    </View>
  );
}
