import { memo } from "react";

import { SwitchRow } from "../../components/SwitchRow";
import {
  SAMPLE_RATE_OPTIONS,
  SETTING_RANGES,
} from "../../domain/settingsSchema";
import { useIsPro } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import { FormGroup } from "./FormGroup";
import { SegmentedControl } from "./SegmentedControl";
import { SliderRow } from "./SliderRow";
import type { FormController } from "./useSettingsDraft";

const AUDIO_STEP_KBPS = 16;

interface AudioGroupProps {
  removeAudio: boolean;
  audioKbps: number;
  sampleRateHz: number | null;
  onChange: FormController["changeOptions"];
}

export const AudioGroup = memo(function AudioGroup({
  removeAudio,
  audioKbps,
  sampleRateHz,
  onChange,
}: AudioGroupProps) {
  const { translate } = useTranslator();
  const isPro = useIsPro();

  return (
    <FormGroup label={translate("configure.audio.label")}>
      <SwitchRow
        label={translate("configure.audio.remove")}
        isOn={removeAudio}
        onChange={(isOn) => onChange({ removeAudio: isOn })}
      />
      {!removeAudio && (
        <>
          <SliderRow
            label={translate("configure.audio.bitrate")}
            value={audioKbps}
            valueText={translate("configure.kbps", {
              value: audioKbps,
            })}
            range={SETTING_RANGES.audioKbps}
            step={AUDIO_STEP_KBPS}
            onChange={(value) => onChange({ audioKbps: value })}
          />
          <FormGroup
            label={translate("configure.audio.sampleRate")}
            isLocked={!isPro}
          >
            <SegmentedControl
              accessibilityLabel={translate("configure.audio.sampleRate")}
              values={[null, ...SAMPLE_RATE_OPTIONS]}
              selectedValue={sampleRateHz}
              getLabel={(rateHz) =>
                rateHz === null
                  ? translate("configure.original")
                  : translate("configure.audio.kilohertz", {
                      value: rateHz / 1000,
                    })
              }
              onChange={(value) => onChange({ sampleRateHz: value })}
            />
          </FormGroup>
        </>
      )}
    </FormGroup>
  );
});
