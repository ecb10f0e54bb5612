import { registerRootComponent } from "expo";
import { useState } from "react";
import { videoTranscoderModule } from "../../modules/video-transcoder";
import { App } from "../../src/App";
import { createDeviceServices } from "../../src/services/createDeviceServices";
import { createDeviceTranscoder } from "../../src/services/transcoder/createDeviceTranscoder";
import { createAppRuntime } from "../../src/workflows/createAppRuntime";
import { createFakeBilling } from "../fakeBilling";
import { ContractApp } from "./ContractApp";
import { loadSample } from "./loadSample";

const services = { ...createDeviceServices(), billing: createFakeBilling() };
const runtime = createAppRuntime(services);
const environment = {
  transcoder: createDeviceTranscoder(videoTranscoderModule, services.logError),
  fileStore: services.fileStore,
  loadSample,
};

/** The transcoder contract first, then the app with real services and fake billing. */
function DeviceEntry() {
  const [isAppOpen, setIsAppOpen] = useState(false);

  return isAppOpen ? (
    <App runtime={runtime} />
  ) : (
    <ContractApp
      runtime={runtime}
      environment={environment}
      onOpenApp={() => setIsAppOpen(true)}
    />
  );
}

registerRootComponent(DeviceEntry);
