import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { AppIcon } from "../../components/AppIcon";
import { AppText } from "../../components/AppText";
import { SwitchRow } from "../../components/SwitchRow";
import { useTranslator } from "../../hooks/useTranslator";
import { PRESSED_OPACITY, SPACING } from "../../theme/tokens";
import { AudioGroup } from "./AudioGroup";
import { FileSizeGroup } from "./FileSizeGroup";
import { FormCard } from "./FormCard";
import { FormGroup } from "./FormGroup";
import { FrameRateGroup } from "./FrameRateGroup";
import { NumberFieldMessage } from "./NumberFieldMessage";
import { TargetSizeBanner } from "./TargetSizeBanner";
import type { FormController } from "./useSettingsDraft";

interface AdvancedCardProps {
  controller: FormController;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

export const AdvancedCard = memo(function AdvancedCard({
  controller,
  isExpanded,
  onExpandedChange,
}: AdvancedCardProps) {
  const { translate } = useTranslator();
  const { options, focusedField, changeOptions } = controller;

  function handleToggle() {
    // A field that unmounts receives no blur event.
    if (focusedField !== null) {
      controller.endEditing(focusedField);
    }
    onExpandedChange(!isExpanded);
  }

  return (
    <FormCard>
      <Pressable
        role="button"
        aria-label={translate("configure.advanced.label")}
        aria-expanded={isExpanded}
        accessibilityHint={translate("configure.advanced.summary")}
        onPress={handleToggle}
        style={({ pressed }) => [styles.header, pressed && styles.pressed]}
      >
        <View style={styles.titles}>
          <AppText variant="bodyStrong">
            {translate("configure.advanced.label")}
          </AppText>
          {!isExpanded && (
            <AppText variant="caption" color="textSecondary">
              {translate("configure.advanced.summary")}
            </AppText>
          )}
        </View>
        <AppIcon
          icon={isExpanded ? ChevronUp : ChevronDown}
          color="textSecondary"
        />
      </Pressable>
      {isExpanded ? (
        <>
          <FileSizeGroup controller={controller} />
          <Divider />
          <FrameRateGroup fps={options.fps} onChange={changeOptions} />
          <Divider />
          <AudioGroup
            removeAudio={options.removeAudio}
            audioKbps={options.audioKbps}
            sampleRateHz={controller.settings.sampleRateHz}
            onChange={changeOptions}
          />
          <Divider />
          <FormGroup label={translate("configure.privacy.label")}>
            <SwitchRow
              label={translate("configure.privacy.keepLocation")}
              description={translate("configure.privacy.keepLocationHint")}
              isOn={options.keepLocation}
              onChange={(keepLocation) => changeOptions({ keepLocation })}
            />
          </FormGroup>
        </>
      ) : (
        <>
          <NumberFieldMessage controller={controller} name="bitrateKbps" />
          <NumberFieldMessage controller={controller} name="targetSizeMB" />
          <TargetSizeBanner controller={controller} />
        </>
      )}
    </FormCard>
  );
});

const styles = StyleSheet.create({
  // The touch target includes the card's padding.
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    margin: -SPACING.lg,
    padding: SPACING.lg,
  },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
