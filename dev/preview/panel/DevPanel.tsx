import { useStore } from "zustand";

import { VIDEO_ERROR_CODES } from "../../../src/types/errors";
import { BILLING_MODES } from "../../fakeBilling";
import type { BrowserApp } from "../browser/createBrowserApp";
import { CheckboxField, SelectField } from "./PanelFields";

const PICKER_FAILURES = [
  null,
  "access_denied",
  "not_enough_storage",
  "download_failed",
  "picker_failed",
] as const;
const SAVE_FAILURES = [
  null,
  "access_denied",
  "not_enough_storage",
  "save_failed",
] as const;

function setFailure<Code>(fake: { failureCode: Code }, code: Code) {
  fake.failureCode = code;
}

interface DevPanelProps {
  app: BrowserApp;
}

export function DevPanel({ app }: DevPanelProps) {
  const { billing, device, encoder, photoLibrary, picker } = app.fakes;
  const isPro = useStore(
    app.runtime.stores.purchase,
    (state) => state.entitlement.isPro,
  );

  return (
    <>
      <button onClick={app.importSamples}>Add sample videos</button>
      <fieldset>
        <legend>Store</legend>
        <CheckboxField
          label="Pro"
          checked={isPro}
          onToggle={(isOwned) => (isOwned ? billing.grant() : billing.revoke())}
        />
        <SelectField
          label="Billing mode"
          values={BILLING_MODES}
          onSelect={(mode) => billing.releaseRequests(mode)}
        />
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        <CheckboxField
          label="Low-power mode"
          onToggle={device.setLowPowerMode}
        />
        <CheckboxField
          label="In the background"
          onToggle={(isBackground) => device.setForeground(!isBackground)}
        />
        <SelectField
          label="Picker failure"
          values={PICKER_FAILURES}
          onSelect={(code) => setFailure(picker, code)}
        />
        <SelectField
          label="Save failure"
          values={SAVE_FAILURES}
          onSelect={(code) => setFailure(photoLibrary, code)}
        />
      </fieldset>
      <fieldset>
        <legend>Encoder</legend>
        <SelectField
          label="Encoder"
          values={["real", "fake", ...VIDEO_ERROR_CODES]}
          onSelect={(value) => {
            app.selectFakeEncoder(value !== "real");
            setFailure(
              encoder,
              VIDEO_ERROR_CODES.find((code) => code === value) ?? null,
            );
          }}
        />
        <p>
          The fake copies the video and reports the planned size. With an error
          code, it fails halfway.
        </p>
      </fieldset>
    </>
  );
}
