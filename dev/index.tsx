import { registerRootComponent } from "expo";

import { ScriptedPreview } from "./preview/scripted/ScriptedPreview";

registerRootComponent(ScriptedPreview);
