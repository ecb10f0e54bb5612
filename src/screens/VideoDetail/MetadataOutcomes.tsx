import type { LucideIcon } from "lucide-react-native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarX from "lucide-react-native/icons/calendar-x";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Sun from "lucide-react-native/icons/sun";
import SunDim from "lucide-react-native/icons/sun-dim";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import {
  getMetadataOutcomes,
  type MetadataOutcome,
} from "../../domain/metadataOutcomes";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import type { VideoMetadata } from "../../types/media";

const OUTCOME_ICONS: Record<MetadataOutcome, LucideIcon> = {
  dateKept: CalendarCheck,
  dateLost: CalendarX,
  locationKept: MapPin,
  locationRemoved: MapPinOff,
  hdrKept: Sun,
  hdrConverted: SunDim,
};

interface MetadataOutcomesProps {
  source: VideoMetadata;
  output: VideoMetadata;
}

export function MetadataOutcomes({ source, output }: MetadataOutcomesProps) {
  const { translate } = useTranslator();
  const outcomes = getMetadataOutcomes(source, output);

  if (outcomes.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {outcomes.map((outcome) => (
        <View key={outcome} style={styles.outcome}>
          <AppIcon
            icon={OUTCOME_ICONS[outcome]}
            color="textSecondary"
            size={16}
          />
          <AppText variant="caption" color="textSecondary">
            {translate(`detail.metadata.${outcome}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.lg,
    rowGap: 6,
  },
  outcome: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
});
