import { useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  findPresetNameIssue,
  MAX_PRESET_NAME_LENGTH,
} from "../domain/presetName";
import { useRuntime } from "../hooks/useRuntime";
import { usePresets } from "../hooks/useStores";
import { useTranslator } from "../hooks/useTranslator";
import { SPACING } from "../theme/tokens";
import type { CustomPreset } from "../types/settings";
import { ActionButton } from "./ActionButton";
import { ButtonRow } from "./ButtonRow";
import { FieldError } from "./FieldError";
import { SectionLabel } from "./SectionLabel";
import { TextField } from "./TextField";

interface PresetNameFormProps {
  /** The preset to rename; absent for a new one. */
  preset?: CustomPreset;
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

/** The content of an `AppDialog`. It holds the text itself, since a portal delivers props one render late. */
export function PresetNameForm({
  preset,
  onSubmit,
  onCancel,
}: PresetNameFormProps) {
  const { services } = useRuntime();
  const { translate } = useTranslator();
  const presets = usePresets((state) => state.presets);
  const [text, setText] = useState(preset?.name ?? "");
  const [status, setStatus] = useState<"editing" | "rejected" | "submitted">(
    "editing",
  );
  const name = text.trim();
  const issue = findPresetNameIssue(
    name,
    presets.filter(({ id }) => id !== preset?.id).map((other) => other.name),
  );
  const isIssueVisible = status === "rejected" || issue === "tooLong";
  const visibleIssue = isIssueVisible ? issue : null;

  function handleSubmit() {
    // The dialog stays pressable while it fades out.
    if (status === "submitted") {
      return;
    }
    setStatus(issue === null ? "submitted" : "rejected");
    services.device.playHaptic(issue === null ? "success" : "error");
    if (issue === null) {
      onSubmit(name);
    }
  }

  return (
    <>
      <View style={styles.field}>
        <SectionLabel aria-hidden>
          {translate("presets.nameDialog.field")}
        </SectionLabel>
        <TextField
          accessibilityLabel={translate("presets.nameDialog.field")}
          suffix={translate("presets.nameDialog.length", {
            length: Array.from(name).length,
            max: MAX_PRESET_NAME_LENGTH,
          })}
          hasError={visibleIssue !== null}
          value={text}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
          submitBehavior="submit"
          autoFocus
          selectTextOnFocus
        />
        {visibleIssue !== null && (
          <FieldError
            message={translate(`presets.nameDialog.issues.${visibleIssue}`, {
              max: MAX_PRESET_NAME_LENGTH,
            })}
          />
        )}
      </View>
      <ButtonRow>
        <ActionButton
          variant="secondary"
          label={translate("common.cancel")}
          onPress={onCancel}
        />
        <ActionButton
          label={translate("presets.nameDialog.save")}
          onPress={handleSubmit}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
