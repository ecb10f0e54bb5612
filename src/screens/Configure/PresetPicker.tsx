import type { LucideIcon } from "lucide-react-native";
import Archive from "lucide-react-native/icons/archive";
import Bookmark from "lucide-react-native/icons/bookmark";
import Camera from "lucide-react-native/icons/camera";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Send from "lucide-react-native/icons/send";
import { memo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { getCodecName } from "../../domain/codecName";
import { getOutputCodec } from "../../domain/encodingPlan";
import { BUILT_IN_PRESET_IDS, getPresetSettings } from "../../domain/presets";
import { useDevice, useIsPro, usePresets } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import type {
  BuiltInPresetId,
  CompressionSettings,
} from "../../types/settings";
import { FormGroup } from "./FormGroup";
import { PresetTile } from "./PresetTile";

const PRESET_ICONS: Record<BuiltInPresetId, LucideIcon> = {
  socialChat: MessageCircle,
  messaging: Send,
  email: Mail,
  photoSharing: Camera,
  spaceSaving: HardDrive,
  hdArchive: Archive,
};

/** Created once, so that a selection renders only the two tiles that change. */
const BUILT_IN_PRESETS = BUILT_IN_PRESET_IDS.map((id) => ({
  id,
  settings: getPresetSettings(id),
}));

/** At a font scale of 1. Narrower tiles are stacked instead. */
const MIN_TILE_WIDTH = 150;

interface PresetPickerProps {
  selectedId: string | null;
  onSelect: (settings: CompressionSettings) => void;
}

export const PresetPicker = memo(function PresetPicker({
  selectedId,
  onSelect,
}: PresetPickerProps) {
  const { translate } = useTranslator();
  const { fontScale } = useWindowDimensions();
  const isPro = useIsPro();
  const customPresets = usePresets((state) => state.presets);
  const capabilities = useDevice((state) => state.capabilities);

  function describePreset(id: BuiltInPresetId) {
    const settings = getPresetSettings(id);
    const codec = getOutputCodec(settings, capabilities);
    return translate(`presets.descriptions.${id}`, {
      size: translate("units.megabytes", { value: settings.targetSizeMB ?? 0 }),
      codec: getCodecName(codec),
    });
  }

  return (
    <>
      <FormGroup label={translate("configure.presets")}>
        <View role="radiogroup" style={styles.tiles}>
          {BUILT_IN_PRESETS.map(({ id, settings }) => (
            <PresetTile
              key={id}
              icon={PRESET_ICONS[id]}
              name={translate(`presets.names.${id}`)}
              description={describePreset(id)}
              isSelected={id === selectedId}
              settings={settings}
              baseWidth={MIN_TILE_WIDTH * fontScale}
              onSelect={onSelect}
            />
          ))}
        </View>
      </FormGroup>
      {customPresets.length > 0 && (
        <FormGroup label={translate("presets.title")} isLocked={!isPro}>
          <View role="radiogroup" style={styles.tiles}>
            {customPresets.map(({ id, name, settings }) => (
              <PresetTile
                key={id}
                icon={Bookmark}
                name={name}
                isSelected={id === selectedId}
                settings={settings}
                onSelect={onSelect}
              />
            ))}
          </View>
        </FormGroup>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
