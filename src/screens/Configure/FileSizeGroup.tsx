import { FieldMessage } from "../../components/FieldMessage";
import { SwitchRow } from "../../components/SwitchRow";
import type { BitrateMode } from "../../domain/settingsForm";
import { useTranslator } from "../../hooks/useTranslator";
import type { QualityLevel } from "../../types/settings";
import { FormGroup } from "./FormGroup";
import { NumberFieldRow } from "./NumberFieldRow";
import { OutputSizes } from "./OutputSizes";
import { SegmentedControl } from "./SegmentedControl";
import { TargetSizeBanner } from "./TargetSizeBanner";
import type { FormController } from "./useSettingsDraft";

const BITRATE_MODES: BitrateMode[] = ["automatic", "bitrate", "targetSize"];
const QUALITY_LEVELS: QualityLevel[] = ["low", "standard", "high"];

interface FileSizeGroupProps {
  controller: FormController;
}

export function FileSizeGroup({ controller }: FileSizeGroupProps) {
  const { translate } = useTranslator();
  const { options, estimate, invalidFields, changeOptions } = controller;
  const { minVideoKbps: min, maxVideoKbps: max } = estimate;
  const hasEstimate = estimate.plannedCount > 0 && invalidFields.length === 0;
  const bitrateHint = hasEstimate && (
    <FieldMessage
      message={
        min === max
          ? translate("configure.size.videoBitrate", { bitrate: min })
          : translate("configure.size.videoBitrateRange", { min, max })
      }
    />
  );

  return (
    <>
      <FormGroup label={translate("configure.size.label")}>
        <SegmentedControl
          accessibilityLabel={translate("configure.size.label")}
          values={BITRATE_MODES}
          selectedValue={options.bitrateMode}
          getLabel={(mode) => translate(`configure.size.modes.${mode}`)}
          onChange={(bitrateMode) => changeOptions({ bitrateMode })}
        />
        {options.bitrateMode === "bitrate" && (
          <NumberFieldRow controller={controller} names={["bitrateKbps"]} />
        )}
        {options.bitrateMode === "targetSize" && (
          <>
            <NumberFieldRow controller={controller} names={["targetSizeMB"]} />
            {bitrateHint}
            {options.allowDownscale && hasEstimate && (
              <OutputSizes frameSizes={estimate.frameSizes} />
            )}
            <TargetSizeBanner controller={controller} />
          </>
        )}
      </FormGroup>
      {options.bitrateMode === "automatic" && (
        <FormGroup label={translate("configure.size.quality")}>
          <SegmentedControl
            accessibilityLabel={translate("configure.size.quality")}
            values={QUALITY_LEVELS}
            selectedValue={options.qualityLevel}
            getLabel={(level) =>
              translate(`configure.size.qualityLevels.${level}`)
            }
            onChange={(qualityLevel) => changeOptions({ qualityLevel })}
          />
          {bitrateHint}
        </FormGroup>
      )}
      {options.bitrateMode === "targetSize" && (
        <SwitchRow
          label={translate("configure.size.allowDownscale")}
          description={translate("configure.size.allowDownscaleHint")}
          isOn={options.allowDownscale}
          onChange={(allowDownscale) => changeOptions({ allowDownscale })}
        />
      )}
      <SwitchRow
        label={translate("configure.size.twoPass")}
        description={translate("configure.size.twoPassHint")}
        isOn={options.twoPass}
        onChange={(twoPass) => changeOptions({ twoPass })}
      />
    </>
  );
}
