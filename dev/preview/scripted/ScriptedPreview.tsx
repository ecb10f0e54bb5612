import { useEffect, useState } from "react";

import { App } from "../../../src/App";
import type { AppRuntime } from "../../../src/workflows/createAppRuntime";
import { createScriptedApp, type ScriptedApp } from "./createScriptedApp";

declare global {
  interface Window {
    /** Defined in scripted mode. */
    scriptedPreview: {
      createApp: typeof createScriptedApp;
      /** Replaces the rendered app, as a new process would. */
      renderApp(app: ScriptedApp): void;
    };
  }
}

/** Renders nothing until a script calls `window.scriptedPreview.renderApp`. */
export function ScriptedPreview() {
  const [launch, setLaunch] = useState<{ id: string; runtime: AppRuntime }>();

  useEffect(() => {
    window.scriptedPreview = {
      createApp: createScriptedApp,
      renderApp: ({ runtime }) =>
        setLaunch({ id: crypto.randomUUID(), runtime }),
    };
  }, []);

  return launch && <App key={launch.id} runtime={launch.runtime} />;
}
