import { useEffect, useRef, useState } from "react";

import type { BrowserApp } from "../browser/createBrowserApp";
import { getPreviewPath } from "../previewMode";
import { DevPanel } from "./DevPanel";

/** The app is in an iframe so that its window size, menus and dialogs are a phone's. */
export function PreviewShell() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [app, setApp] = useState<BrowserApp>();
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    const handleMessage = () =>
      setApp(frameRef.current?.contentWindow?.browserApp);
    addEventListener("message", handleMessage);
    return () => removeEventListener("message", handleMessage);
  }, []);

  return (
    <main className="shell">
      <link rel="stylesheet" href="/shell.css" precedence="default" />
      <iframe
        ref={frameRef}
        title="Slimreel"
        src={getPreviewPath("app")}
        allowFullScreen
      />
      <button
        className="panel-toggle"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      >
        Dev
      </button>
      <aside>
        <h1>Dev panel</h1>
        {app && <DevPanel app={app} />}
      </aside>
    </main>
  );
}
