import { useState } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useRuntime } from "../../hooks/useRuntime";
import { useIsPro, usePresets, useSummary } from "../../hooks/useStores";
import type { CustomPreset } from "../../types/settings";

export function usePresetsScreen() {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const isPro = useIsPro();
  const presets = usePresets((state) => state.presets);
  const appliedId = useSummary((state) => state.effectiveSettings.presetId);
  const [dialog, setDialog] = useState<"rename" | "delete" | null>(null);
  // It outlives `dialog`, so that the text stays while the dialog fades out.
  const [dialogPreset, setDialogPreset] = useState<CustomPreset>();

  return {
    isPro,
    presets,
    appliedId,
    dialog,
    dialogPreset,

    openUpgrade: () => navigation.navigate("Upgrade"),

    /** Returns to an open Configure screen, or opens a new one. */
    openConfigure: (params?: { presetId: string }) =>
      navigation.navigate("Configure", params, { pop: true }),

    openDialog(name: "rename" | "delete", preset: CustomPreset) {
      setDialogPreset(preset);
      setDialog(name);
    },

    closeDialog: () => setDialog(null),

    renamePreset(id: string, name: string) {
      runtime.stores.presets.getState().renamePreset(id, name);
      setDialog(null);
    },

    deletePreset(id: string) {
      runtime.presets.deletePreset(id);
      setDialog(null);
    },
  };
}
