import { memo } from "react";

import { FieldMessage } from "../../components/FieldMessage";
import { FRAME_RATE_OPTIONS } from "../../domain/settingsSchema";
import { useTranslator } from "../../hooks/useTranslator";
import { FormGroup } from "./FormGroup";
import { SegmentedControl } from "./SegmentedControl";
import type { FormController } from "./useSettingsDraft";

interface FrameRateGroupProps {
  fps: number | null;
  onChange: FormController["changeOptions"];
}

export const FrameRateGroup = memo(function FrameRateGroup({
  fps,
  onChange,
}: FrameRateGroupProps) {
  const { translate, formatNumber } = useTranslator();

  return (
    <FormGroup label={translate("configure.frameRate.label")}>
      <SegmentedControl
        accessibilityLabel={translate("configure.frameRate.label")}
        values={[null, ...FRAME_RATE_OPTIONS]}
        selectedValue={fps}
        getLabel={(value) =>
          value === null ? translate("configure.original") : formatNumber(value)
        }
        onChange={(value) => onChange({ fps: value })}
      />
      <FieldMessage message={translate("configure.frameRate.hint")} />
    </FormGroup>
  );
});
