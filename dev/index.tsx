import { registerRootComponent } from "expo";
import { lazy } from "react";

import { PreviewShell } from "./preview/panel/PreviewShell";
import { ScriptedPreview } from "./preview/scripted/ScriptedPreview";

// Lazy, since loading it creates a runtime and only app mode needs the codecs.
const BrowserPreview = lazy(() => import("./preview/browser/BrowserPreview"));

function Preview() {
  switch (new URLSearchParams(location.search).get("mode")) {
    case "app":
      return <BrowserPreview />;
    case "scripted":
      return <ScriptedPreview />;
    default:
      return <PreviewShell />;
  }
}

registerRootComponent(Preview);
