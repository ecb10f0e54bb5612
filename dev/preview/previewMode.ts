/**
 * The `mode` query parameter. "app" is the app alone over the browser services,
 * and "scripted" is the app over fakes. Without it, the page shows "app" in a
 * phone frame beside the dev panel.
 */
export type PreviewMode = "app" | "scripted";

export function getPreviewPath(mode: PreviewMode): string {
  return `/?mode=${mode}`;
}
