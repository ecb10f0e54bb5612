import Bookmark from "lucide-react-native/icons/bookmark";
import Lock from "lucide-react-native/icons/lock";

import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { ConfirmationDialog } from "../../components/ConfirmationDialog";
import { EmptyState } from "../../components/EmptyState";
import { HeaderBar } from "../../components/HeaderBar";
import { IconTile } from "../../components/IconTile";
import { PresetNameDialog } from "../../components/PresetNameDialog";
import { ScreenFrame } from "../../components/ScreenFrame";
import { ToneBanner } from "../../components/ToneBanner";
import { useTranslator } from "../../hooks/useTranslator";
import { PresetRow } from "./PresetRow";
import { usePresetsScreen } from "./usePresetsScreen";

export function PresetsScreen() {
  const { translate } = useTranslator();
  const screen = usePresetsScreen();
  const { isPro, presets, dialog, dialogPreset } = screen;

  const upgradeButton = (
    <ActionButton
      label={translate("common.goPro")}
      onPress={screen.openUpgrade}
    />
  );

  const emptyState = (
    <EmptyState
      illustration={<IconTile icon={Bookmark} size={72} />}
      title={translate("presets.empty.title")}
      message={translate(`presets.empty.${isPro ? "message" : "freeMessage"}`)}
    >
      {isPro ? (
        <ActionButton
          label={translate("presets.empty.action")}
          onPress={() => screen.openConfigure()}
        />
      ) : (
        upgradeButton
      )}
    </EmptyState>
  );

  const listHeader = isPro ? (
    <AppText variant="caption" color="textSecondary">
      {translate("presets.hint")}
    </AppText>
  ) : (
    <ToneBanner
      tone="warning"
      icon={Lock}
      title={translate("presets.locked.title")}
      message={translate("presets.locked.message")}
    >
      {upgradeButton}
    </ToneBanner>
  );

  return (
    <ScreenFrame header={<HeaderBar title={translate("presets.title")} />}>
      {presets.length === 0 ? emptyState : listHeader}
      {presets.map((preset) => (
        <PresetRow
          key={preset.id}
          preset={preset}
          isApplied={preset.id === screen.appliedId}
          isLocked={!isPro}
          onPress={() =>
            isPro
              ? screen.openConfigure({ presetId: preset.id })
              : screen.openUpgrade()
          }
          onRename={() => screen.openDialog("rename", preset)}
          onDelete={() => screen.openDialog("delete", preset)}
        />
      ))}
      {dialogPreset && (
        <>
          <PresetNameDialog
            isVisible={dialog === "rename"}
            preset={dialogPreset}
            onSubmit={(name) => screen.renamePreset(dialogPreset.id, name)}
            onDismiss={screen.closeDialog}
          />
          <ConfirmationDialog
            isVisible={dialog === "delete"}
            title={translate("presets.deleteDialog.title", {
              name: dialogPreset.name,
            })}
            message={translate("presets.deleteDialog.message")}
            confirmLabel={translate("presets.deleteDialog.confirm")}
            isDestructive
            onConfirm={() => screen.deletePreset(dialogPreset.id)}
            onDismiss={screen.closeDialog}
          />
        </>
      )}
    </ScreenFrame>
  );
}
