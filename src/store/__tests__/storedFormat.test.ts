import { expect, it } from "vitest";
import { createStores } from "../createStores";
import { restoreStores } from "../persistence/restoreStores";
// Never edit this fixture: every later release must open it.
import version1Records from "./storedFormatVersion1.json";

function getStoredData(keyPrefix) {
  return Object.entries(version1Records)
    .filter(([key]) => key.startsWith(`slimreel/${keyPrefix}`))
    .map(([, record]) => record.data);
}

function restoreVersion1() {
  const stores = createStores([]);
  const records = Object.entries(version1Records).map(([key, record]) => [
    key,
    JSON.stringify(record),
  ]);
  restoreStores(stores, new Map(records), (error) => {
    throw error;
  });
  return stores;
}

it.each([
  ["video", (stores) => stores.videos.getState().getVideos()],
  ["preset", (stores) => stores.presets.getState().presets],
  ["batch", (stores) => [stores.batch.getState().batch]],
  ["stats", (stores) => [stores.stats.getState().stats]],
  ["entitlement", (stores) => [stores.purchase.getState().entitlement]],
  ["preferences", (stores) => [stores.preferences.getState().preferences]],
])("opens the %s records of format version 1 whole", (keyPrefix, select) => {
  expect(getStoredData(keyPrefix)).not.toEqual([]);
  expect(select(restoreVersion1())).toEqual(getStoredData(keyPrefix));
});
