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
  controller: FormController;
}

export function AudioGroup({ controller }: AudioGroupProps) {
  const { translate } = useTranslator();
  const isPro = useIsPro();
  const { options, changeOptions } = controller;

  return (
    <FormGroup label={translate("configure.audio.label")}>
      <SwitchRow
        label={translate("configure.audio.remove")}
        isOn={options.removeAudio}
        onChange={(removeAudio) => changeOptions({ removeAudio })}
      />
      {!options.removeAudio && (
        <>
          <SliderRow
            label={translate("configure.audio.bitrate")}
            value={options.audioKbps}
            valueText={translate("configure.kbps", {
              value: options.audioKbps,
            })}
            range={SETTING_RANGES.audioKbps}
            step={AUDIO_STEP_KBPS}
            onChange={(audioKbps) => changeOptions({ audioKbps })}
          />
          <FormGroup
            label={translate("configure.audio.sampleRate")}
            isLocked={!isPro}
          >
            <SegmentedControl
              accessibilityLabel={translate("configure.audio.sampleRate")}
              values={[null, ...SAMPLE_RATE_OPTIONS]}
              selectedValue={controller.settings.sampleRateHz}
              getLabel={(rateHz) =>
                rateHz === null
                  ? translate("configure.original")
                  : translate("configure.audio.kilohertz", {
                      value: rateHz / 1000,
                    })
              }
              onChange={(sampleRateHz) => changeOptions({ sampleRateHz })}
            />
          </FormGroup>
        </>
      )}
    </FormGroup>
  );
}
