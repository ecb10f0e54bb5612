import { webcrypto } from "node:crypto";
import { afterEach, expect, it, vi } from "vitest";
import { computeSha256, createId } from "../crypto";

vi.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: (algorithm, bytes) => webcrypto.subtle.digest(algorithm, bytes),
  getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
}));

afterEach(() => vi.unstubAllGlobals());

it("creates an id without a global crypto object, as on Hermes", () => {
  vi.stubGlobal("crypto", undefined);

  expect(createId()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
});

it("returns the digest as zero-padded hexadecimal", async () => {
  expect(await computeSha256(new TextEncoder().encode("abc"))).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});
