import { CommonActions, StackActions } from "@react-navigation/native";

import type { RouteParams } from "../../../src/types/routes";
import type { FakeServicesOptions } from "../../fakes/createFakeServices";
import { createTestApp } from "../../testing/createTestApp";
import { createSampleFileStore } from "./createSampleFileStore";
import { findNavigation } from "./findNavigation";

export type ScriptedApp = ReturnType<typeof createScriptedApp>;

/** The tests' app over fakes, with media that a browser can show. */
export function createScriptedApp(options: FakeServicesOptions) {
  return {
    ...createTestApp({ fileStore: createSampleFileStore(), ...options }),

    /** Opens a screen without going through the one that links to it. */
    navigate<Name extends keyof RouteParams>(
      name: Name,
      params?: RouteParams[Name],
    ) {
      findNavigation().dispatch(
        CommonActions.navigate(name, params, { pop: true }),
      );
    },

    /** Leaves the top screen as a system gesture does, so `usePreventRemove` applies. */
    goBack: () => findNavigation().dispatch(StackActions.pop()),
  };
}
