import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { createDeviceServices } from "./src/services/createDeviceServices";
import { createAppRuntime } from "./src/workflows/createAppRuntime";

// Created outside React, so that a run survives Android destroying the activity.
const runtime = createAppRuntime(createDeviceServices());

function DeviceApp() {
  return <App runtime={runtime} />;
}

registerRootComponent(DeviceApp);
