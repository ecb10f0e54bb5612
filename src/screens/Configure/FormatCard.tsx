import Info from "lucide-react-native/icons/info";
import { memo } from "react";

import { FieldMessage } from "../../components/FieldMessage";
import { getCodecName } from "../../domain/codecName";
import { getOutputCodec } from "../../domain/encodingPlan";
import { useDevice } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import type { OutputCodec, ResolutionMode } from "../../types/settings";
import { FormCard } from "./FormCard";
import { FormGroup } from "./FormGroup";
import { FrameLimitHint } from "./FrameLimitHint";
import { NumberFieldRow } from "./NumberFieldRow";
import { OutputSizes } from "./OutputSizes";
import { SegmentedControl } from "./SegmentedControl";
import type { FormController } from "./useSettingsDraft";

const CODECS: OutputCodec[] = ["h264", "hevc"];
const RESOLUTION_MODES: ResolutionMode[] = ["original", "auto", "custom"];

interface FormatCardProps {
  controller: FormController;
}

export const FormatCard = memo(function FormatCard({
  controller,
}: FormatCardProps) {
  const { translate } = useTranslator();
  const capabilities = useDevice((state) => state.capabilities);
  const { settings, estimate, changeOptions } = controller;
  const { resolutionMode } = settings;
  const isFrameLimited =
    controller.isFrameLimited ||
    (resolutionMode === "original" && estimate.hasSourceAboveTierLimit);

  return (
    <FormCard>
      <FormGroup label={translate("configure.codec.label")}>
        <SegmentedControl
          accessibilityLabel={translate("configure.codec.label")}
          values={CODECS}
          selectedValue={getOutputCodec(settings, capabilities)}
          getLabel={getCodecName}
          isValueDisabled={(codec) =>
            codec === "hevc" && !capabilities.canEncodeHevc
          }
          onChange={(codec) => changeOptions({ codec })}
        />
        {capabilities.canEncodeHevc ? (
          <FieldMessage message={translate("configure.codec.hint")} />
        ) : (
          <FieldMessage
            message={translate("configure.codec.unavailable")}
            color="warning"
            icon={Info}
          />
        )}
      </FormGroup>
      <FormGroup label={translate("configure.resolution.label")}>
        <SegmentedControl
          accessibilityLabel={translate("configure.resolution.label")}
          values={RESOLUTION_MODES}
          selectedValue={resolutionMode}
          getLabel={(mode) => translate(`configure.resolution.modes.${mode}`)}
          onChange={(mode) => changeOptions({ resolutionMode: mode })}
        />
        {resolutionMode === "custom" && (
          <NumberFieldRow
            controller={controller}
            names={["width", "height"]}
            separator={translate("configure.resolution.times")}
          />
        )}
        {isFrameLimited ? (
          <FrameLimitHint limit={settings.tierFrameLimit} />
        ) : (
          <FieldMessage
            message={translate(`configure.resolution.hints.${resolutionMode}`)}
          />
        )}
        {controller.invalidFields.length === 0 && (
          <OutputSizes frameSizes={estimate.frameSizes} />
        )}
        {estimate.alreadySmallCount > 0 && (
          <FieldMessage
            icon={Info}
            message={translate("configure.problems.alreadySmall", {
              count: estimate.alreadySmallCount,
            })}
          />
        )}
      </FormGroup>
    </FormCard>
  );
});
