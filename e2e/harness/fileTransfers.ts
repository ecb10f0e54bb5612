import { readFile } from "node:fs/promises";
import { BufferSource, Input, MP4 } from "mediabunny";
import type { Locator } from "playwright-core";

/** Presses `button`, and selects `filePaths` in the file dialog that it opens. */
export async function selectFiles(button: Locator, filePaths: string[]) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent("filechooser"),
    button.click(),
  ]);
  await fileChooser.setFiles(filePaths);
}

/** Presses `button`, and probes the file that it downloads. Rejects unless that is an MP4 with video. */
export async function downloadVideo(button: Locator) {
  const [download] = await Promise.all([
    button.page().waitForEvent("download"),
    button.click(),
  ]);
  const fileName = download.suggestedFilename();
  const bytes = await readFile(await download.path());
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  if (!track) {
    throw new Error(`The download "${fileName}" has no video track`);
  }

  return {
    fileName,
    sizeBytes: bytes.length,
    codec: await track.getCodec(),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationSec: await track.computeDuration(),
  };
}
