import AsyncStorage from "@react-native-async-storage/async-storage";
import { beforeEach, expect, it, vi } from "vitest";
import { createKeyValueStorage } from "../createKeyValueStorage";

const records = vi.hoisted(() => new Map());

vi.mock("@react-native-async-storage/async-storage", () => ({
  default: {
    getAllKeys: async () => [...records.keys()],
    multiGet: async (keys) => keys.map((key) => [key, records.get(key)]),
    multiSet: vi.fn(async (pairs) => {
      if (pairs.length === 0) throw new Error("Expected key-value pairs");
      pairs.forEach(([key, value]) => records.set(key, value));
    }),
    multiRemove: async (keys) => {
      if (keys.length === 0) throw new Error("Invalid key");
      keys.forEach((key) => records.delete(key));
    },
  },
}));

const storage = createKeyValueStorage();
const write = (entries) => storage.write(new Map(Object.entries(entries)));
const readAll = async () => Object.fromEntries(await storage.readAll());

beforeEach(() => {
  records.clear();
  vi.clearAllMocks();
});

it("reads back more than 5,000 records", async () => {
  const entries = Object.fromEntries(
    Array.from({ length: 5001 }, (_, index) => [
      `video/${index}`,
      String(index).padEnd(1500),
    ]),
  );

  await write(entries);

  expect(await readAll()).toEqual(entries);
});

it("writes all values in one call", async () => {
  await write({ a: "1", b: null, c: "3" });

  expect(AsyncStorage.multiSet).toHaveBeenCalledExactlyOnceWith([
    ["a", "1"],
    ["c", "3"],
  ]);
});

it("removes a key whose value is null", async () => {
  await write({ a: "1", b: "2" });

  await write({ a: null });

  expect(await readAll()).toEqual({ b: "2" });
});

it("applies overlapping writes in order", async () => {
  await Promise.all([write({ a: "1", b: null }), write({ b: "2" })]);

  expect(await readAll()).toEqual({ a: "1", b: "2" });
});

it("accepts a write after one has failed", async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("SQLITE_FULL"));

  await expect(write({ a: "1" })).rejects.toThrow("SQLITE_FULL");
  await write({ a: "2" });

  expect(await readAll()).toEqual({ a: "2" });
});

it("removes keys although the database is too full for new values", async () => {
  await write({ a: "1" });
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error("SQLITE_FULL"));

  await expect(write({ a: null, b: "2" })).rejects.toThrow("SQLITE_FULL");

  expect(await readAll()).toEqual({});
});
