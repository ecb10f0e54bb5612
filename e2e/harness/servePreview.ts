import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import sirv from "sirv";

const LOOPBACK_ADDRESS = "127.0.0.1";

/** Builds the preview's static export and serves it. Run it from the repository root. */
export async function servePreview() {
  const directory = await mkdtemp(path.join(tmpdir(), "slimreel-preview-"));
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--platform", "web", "--output-dir", directory],
    {
      cwd: "dev",
      env: {
        ...process.env,
        NODE_ENV: "production",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
    },
  );

  const server = createServer(sirv(directory)).listen(0, LOOPBACK_ADDRESS);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;

  return {
    url: `http://${LOOPBACK_ADDRESS}:${port}`,
    async close() {
      server.close();
      await rm(directory, { recursive: true });
    },
  };
}
