import { App } from "../../../src/App";
import { createBrowserApp, type BrowserApp } from "./createBrowserApp";

declare global {
  interface Window {
    /** Defined in app mode, for the dev panel. */
    browserApp: BrowserApp;
  }
}

// Fast Refresh can run this module again; the list and its files then stay.
window.browserApp ??= createBrowserApp();
window.parent.postMessage("browserAppCreated");

export default function BrowserPreview() {
  return <App runtime={window.browserApp.runtime} />;
}
