import type { CompressionSettings } from "../types/settings";
import type { WorkflowContext } from "./workflowContext";

export function createPresetWorkflow({ services, stores }: WorkflowContext) {
  return {
    /** Returns the new preset's id. */
    savePreset(name: string, settings: CompressionSettings): string {
      const id = services.createId();
      stores.presets.getState().addPreset({
        id,
        name,
        settings: { ...settings, presetId: id },
        createdAt: new Date().toISOString(),
      });
      return id;
    },

    /** A batch that uses the preset keeps its values. */
    deletePreset(id: string) {
      stores.presets.getState().deletePreset(id);
      const { batch, updateBatch } = stores.batch.getState();
      if (batch.settings.presetId === id) {
        updateBatch({ settings: { ...batch.settings, presetId: null } });
      }
    },
  };
}
