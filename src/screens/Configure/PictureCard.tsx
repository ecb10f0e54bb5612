import { memo } from "react";
import { StyleSheet } from "react-native";

import { ActionButton } from "../../components/ActionButton";
import { createColorMatrix } from "../../domain/colorMatrix";
import { NEUTRAL_COLOR, type ColorSettings } from "../../domain/settingsDraft";
import type { ColorName } from "../../domain/settingsForm";
import { ROTATION_OPTIONS, SETTING_RANGES } from "../../domain/settingsSchema";
import { useIsPro } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import type { Rotation } from "../../types/settings";
import type { VideoItem } from "../../types/video";
import { EditPreview } from "./EditPreview";
import { FormCard } from "./FormCard";
import { FormGroup } from "./FormGroup";
import { SegmentedControl } from "./SegmentedControl";
import { SliderRow } from "./SliderRow";
import type { FormController } from "./useSettingsDraft";

const COLOR_NAMES: ColorName[] = ["brightness", "contrast", "saturation"];
const COLOR_STEP = 0.05;

/** The color is passed by value, since loading a preset replaces the object. */
interface PictureCardProps extends ColorSettings {
  rotation: Rotation;
  previewVideo: VideoItem | undefined;
  onOptionsChange: FormController["changeOptions"];
  onColorChange: (changes: Partial<ColorSettings>) => void;
}

export const PictureCard = memo(function PictureCard({
  rotation,
  previewVideo,
  onOptionsChange,
  onColorChange,
  ...color
}: PictureCardProps) {
  const { translate, formatNumber } = useTranslator();
  const isPro = useIsPro();

  function formatColorValue(name: ColorName) {
    const sign = name === "brightness" && color[name] > 0 ? "+" : "";
    return sign + formatNumber(color[name], { minimumFractionDigits: 2 });
  }

  return (
    <FormCard>
      <EditPreview video={previewVideo} rotation={rotation} color={color} />
      <FormGroup
        label={translate("configure.rotation.label")}
        isLocked={!isPro}
      >
        <SegmentedControl
          accessibilityLabel={translate("configure.rotation.label")}
          values={ROTATION_OPTIONS}
          selectedValue={rotation}
          getLabel={(value) =>
            translate("configure.rotation.degrees", { value })
          }
          onChange={(value) => onOptionsChange({ rotation: value })}
        />
      </FormGroup>
      <FormGroup
        label={translate("configure.color.label")}
        isLocked={!isPro}
        action={
          <ActionButton
            variant="text"
            isCompact
            label={translate("configure.color.reset")}
            accessibilityLabel={translate("configure.color.resetLabel")}
            isDisabled={createColorMatrix(color) === null}
            onPress={() => onColorChange(NEUTRAL_COLOR)}
            style={styles.reset}
          />
        }
      >
        {COLOR_NAMES.map((name) => (
          <SliderRow
            key={name}
            label={translate(`configure.color.${name}`)}
            value={color[name]}
            valueText={formatColorValue(name)}
            range={SETTING_RANGES[name]}
            step={COLOR_STEP}
            isDisabled={!isPro}
            onChange={(value) => onColorChange({ [name]: value })}
          />
        ))}
      </FormGroup>
    </FormCard>
  );
});

const styles = StyleSheet.create({
  // Aligns the label, and not the button's padding, with the card's content.
  reset: { marginEnd: -SPACING.md, marginVertical: -SPACING.sm },
});
