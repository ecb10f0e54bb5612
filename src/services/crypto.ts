import { CryptoDigestAlgorithm, digest, getRandomValues } from "expo-crypto";
import { v4 as createUuid } from "uuid";

export function createId(): string {
  // uuid's default source is the global `crypto`, which Hermes lacks.
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}

export async function computeSha256(
  bytes: Uint8Array<ArrayBuffer>,
): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes);
  return Array.from(new Uint8Array(hash), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
}
