import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ConfirmationDialog } from "../../components/ConfirmationDialog";
import { EmptyState } from "../../components/EmptyState";
import { IconTile } from "../../components/IconTile";
import { PresetNameDialog } from "../../components/PresetNameDialog";
import { ScreenFrame } from "../../components/ScreenFrame";
import type { ScreenProps } from "../../hooks/useAppNavigation";
import { useSettingsDetails } from "../../hooks/useSettingsDescription";
import { useTranslator } from "../../hooks/useTranslator";
import { SPACING } from "../../theme/tokens";
import { AdvancedCard } from "./AdvancedCard";
import { ConfigureButtons } from "./ConfigureButtons";
import { ConfigureHeader } from "./ConfigureHeader";
import { EstimateSummary } from "./EstimateSummary";
import { FormatCard } from "./FormatCard";
import { PictureCard } from "./PictureCard";
import { PresetPicker } from "./PresetPicker";
import { TrimCard } from "./TrimCard";
import { useConfigureScreen } from "./useConfigureScreen";
import { useFormScroll, type FormSection } from "./useFormScroll";

/** At a font scale of 1. In a shorter window, the keyboard and the buttons leave no room for a field. */
const MIN_HEIGHT_WITH_KEYBOARD = 700;

export function ConfigureScreen(props: ScreenProps<"Configure">) {
  const { translate } = useTranslator();
  const { height, fontScale } = useWindowDimensions();
  const screen = useConfigureScreen(props);
  const { controller, settings, isRunning } = screen;
  const details = useSettingsDetails(settings);
  const [isAdvancedExpanded, setIsAdvancedExpanded] = useState(false);
  const {
    scrollRef,
    contentRef,
    isKeyboardVisible,
    recordSectionOffset,
    scrollToSection,
  } = useFormScroll(controller.focusedField);
  const areButtonsVisible =
    !isKeyboardVisible || height >= MIN_HEIGHT_WITH_KEYBOARD * fontScale;

  function handleShowSection(section: FormSection) {
    if (section === "advanced") {
      setIsAdvancedExpanded(true);
    }
    scrollToSection(section);
  }

  const footer = (
    <>
      <EstimateSummary
        controller={controller}
        onShowSection={handleShowSection}
      />
      {areButtonsVisible && (
        <ConfigureButtons
          canSavePreset={screen.canSavePreset}
          canApply={screen.canApply}
          onSavePreset={screen.requestPresetName}
          onApply={screen.applySettings}
        />
      )}
    </>
  );

  return (
    <ScreenFrame
      scrollRef={scrollRef}
      header={<ConfigureHeader />}
      footer={!isRunning && footer}
    >
      {isRunning ? (
        <EmptyState
          illustration={<IconTile icon={Hourglass} size={72} />}
          title={translate("configure.running.title")}
          message={translate("configure.running.message")}
        />
      ) : (
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <PresetPicker
            selectedId={settings.presetId}
            onSelect={screen.selectPreset}
          />
          <View onLayout={(event) => recordSectionOffset("format", event)}>
            <FormatCard controller={controller} />
          </View>
          <View onLayout={(event) => recordSectionOffset("advanced", event)}>
            <AdvancedCard
              controller={controller}
              isExpanded={isAdvancedExpanded}
              onExpandedChange={setIsAdvancedExpanded}
            />
          </View>
          <View onLayout={(event) => recordSectionOffset("trim", event)}>
            <TrimCard controller={controller} />
          </View>
          <PictureCard
            {...screen.color}
            rotation={controller.settings.rotation}
            previewVideo={screen.previewVideo}
            onOptionsChange={controller.changeOptions}
            onColorChange={screen.changeColor}
          />
        </View>
      )}
      <PresetNameDialog
        isVisible={screen.isNamingPreset}
        message={details}
        onSubmit={screen.savePreset}
        onDismiss={screen.cancelPresetName}
      />
      <ConfirmationDialog
        isVisible={screen.isConfirmingDiscard}
        title={translate("configure.discard.title")}
        message={translate("configure.discard.message")}
        confirmLabel={translate("configure.discard.confirm")}
        dismissLabel={translate("configure.discard.dismiss")}
        isDestructive
        onConfirm={screen.discardChanges}
        onDismiss={screen.cancelDiscard}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
