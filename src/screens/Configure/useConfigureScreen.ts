import {
  usePreventRemove,
  type NavigationAction,
} from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { Keyboard } from "react-native";

import { isTargetUnreachable } from "../../domain/batchEstimate";
import type { ColorSettings } from "../../domain/settingsDraft";
import type { ScreenProps } from "../../hooks/useAppNavigation";
import { useRuntime } from "../../hooks/useRuntime";
import { useBatch, useIsPro } from "../../hooks/useStores";
import type { CompressionSettings } from "../../types/settings";
import { useSettingsDraft } from "./useSettingsDraft";

export function useConfigureScreen({
  navigation,
  route,
}: ScreenProps<"Configure">) {
  const { services, stores, presets } = useRuntime();
  const isPro = useIsPro();
  const isRunning = useBatch((state) => state.batch.state === "running");
  const { controller, color, settings, previewVideo, hasChanges, dispatch } =
    useSettingsDraft(route.params);
  const [isNamingPreset, setIsNamingPreset] = useState(false);
  const [isApplied, setIsApplied] = useState(false);
  const [pendingExit, setPendingExit] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isApplied, ({ data }) => {
    Keyboard.dismiss();
    setPendingExit(data.action);
  });

  // An effect, since usePreventRemove must first render with `isApplied`.
  useEffect(() => {
    if (isApplied) {
      navigation.popTo("Home");
    }
  }, [isApplied, navigation]);

  const selectPreset = useCallback(
    (presetSettings: CompressionSettings) => {
      services.device.playHaptic("selection");
      dispatch({ type: "settingsLoaded", settings: presetSettings });
    },
    [dispatch, services],
  );

  const changeColor = useCallback(
    (changes: Partial<ColorSettings>) =>
      dispatch({ type: "colorChanged", changes }),
    [dispatch],
  );

  const areFieldsValid = controller.invalidFields.length === 0;

  return {
    controller,
    color,
    settings,
    previewVideo,
    isRunning,
    canApply: areFieldsValid && !isTargetUnreachable(controller.estimate),
    canSavePreset: areFieldsValid || !isPro,
    isNamingPreset: isNamingPreset && isPro,
    isConfirmingDiscard: pendingExit !== null,
    selectPreset,
    changeColor,

    applySettings() {
      dispatch({ type: "editingEnded" });
      stores.batch.getState().applySettings(settings);
      setIsApplied(true);
    },

    requestPresetName() {
      Keyboard.dismiss();
      if (isPro) {
        setIsNamingPreset(true);
      } else {
        navigation.navigate("Upgrade");
      }
    },

    savePreset(name: string) {
      const presetId = presets.savePreset(name, settings);
      dispatch({ type: "presetSaved", presetId });
      setIsNamingPreset(false);
    },

    cancelPresetName: () => setIsNamingPreset(false),

    discardChanges() {
      setPendingExit(null);
      if (pendingExit) {
        navigation.dispatch(pendingExit);
      }
    },

    cancelDiscard: () => setPendingExit(null),
  };
}
