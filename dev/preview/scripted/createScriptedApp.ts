import type { FakeServicesOptions } from "../../fakes/createFakeServices";
import { createTestApp } from "../../testing/createTestApp";
import { createSampleFileStore } from "./createSampleFileStore";

export type ScriptedApp = ReturnType<typeof createScriptedApp>;

/** The tests' app over fakes, with media that a browser can show. */
export function createScriptedApp(options: FakeServicesOptions) {
  return createTestApp({ fileStore: createSampleFileStore(), ...options });
}
