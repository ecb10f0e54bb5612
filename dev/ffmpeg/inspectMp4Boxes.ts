import { open } from "node:fs/promises";

const FIRST_BOX_TYPES = ["ftyp", "moov", "mdat", "wide", "free", "skip"];
const MEDIA_BOX_TYPES = ["moov", "moof", "mdat"];
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;

/**
 * Walks the top-level boxes of an MP4 or QuickTime file. ffprobe reports a
 * truncated fast-start file as complete, since its index is intact.
 */
export async function inspectMp4Boxes(
  path: string,
): Promise<"complete" | "truncated" | "notMp4"> {
  const file = await open(path);
  try {
    const { size: fileBytes } = await file.stat();
    let offset = 0;
    do {
      const header = Buffer.alloc(LARGE_HEADER_BYTES);
      await file.read({ buffer: header, position: offset });
      const boxType = header.toString("latin1", 4, HEADER_BYTES);
      if (offset === 0 && !FIRST_BOX_TYPES.includes(boxType)) {
        return "notMp4";
      }
      const sizeField = header.readUInt32BE();
      const boxBytes =
        sizeField === 1
          ? Number(header.readBigUInt64BE(HEADER_BYTES))
          : sizeField;
      // Other boxes can overrun: some cameras append a trailer that is no box.
      if (offset + boxBytes > fileBytes && MEDIA_BOX_TYPES.includes(boxType)) {
        return "truncated";
      }
      // A size of 0 means that the box extends to the end of the file.
      offset = boxBytes < HEADER_BYTES ? fileBytes : offset + boxBytes;
    } while (offset < fileBytes);
    return "complete";
  } finally {
    await file.close();
  }
}
