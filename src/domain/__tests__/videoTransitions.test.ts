import { expect, it } from "vitest";
import {
  createMetadata,
  createOutput,
  createSettings,
  createVideo,
} from "../../../dev/fixtures";
import { applyVideoEvent } from "../videoTransitions";

const settings = createSettings();
const output = createOutput();
const EVENTS = {
  loaded: { metadata: createMetadata() },
  loadFailed: { errorCode: "unreadable_file" },
  reloadRequested: {},
  queued: { settings },
  started: {},
  completed: { attempt: 1, output },
  failed: { attempt: 1, errorCode: "encoder_failed" },
  requeued: { attempt: 1 },
  cancelled: {},
  relaunched: {},
};

function applyEvent(type, overrides) {
  return applyVideoEvent(createVideo({ attempts: 1, ...overrides }), {
    type,
    ...EVENTS[type],
  });
}

it.each([
  [
    { state: "loading", metadata: null },
    { loaded: "ready", loadFailed: "failed" },
  ],
  [{ state: "ready" }, { queued: "queued" }],
  [
    { state: "queued" },
    { started: "compressing", cancelled: "cancelled", relaunched: "ready" },
  ],
  [
    { state: "compressing" },
    {
      completed: "done",
      failed: "failed",
      requeued: "queued",
      cancelled: "cancelled",
      relaunched: "failed",
    },
  ],
  [{ state: "done", output }, { queued: "queued" }],
  [{ state: "failed" }, { queued: "queued", reloadRequested: "loading" }],
  [{ state: "failed", metadata: null }, { reloadRequested: "loading" }],
  [{ state: "cancelled" }, { queued: "queued" }],
])("allows a video with %o only its own transitions", (video, expected) => {
  const transitions = Object.keys(EVENTS)
    .map((type) => [type, applyEvent(type, video).state])
    .filter(([, state]) => state !== video.state);
  expect(Object.fromEntries(transitions)).toEqual(expected);
});

it.each(["completed", "failed", "requeued"])(
  "ignores %s from an earlier attempt",
  (type) => {
    expect(applyEvent(type, { state: "compressing", attempts: 2 }).state).toBe(
      "compressing",
    );
  },
);

it.each(["failed", "cancelled", "relaunched"])(
  "returns a re-encode to its earlier output after %s",
  (type) => {
    expect(applyEvent(type, { state: "compressing", output })).toMatchObject({
      state: "done",
      output,
    });
  },
);

it("does not mark a new output as saved when its predecessor was", () => {
  const video = createVideo({ state: "done", output });
  expect(
    applyVideoEvent(video, { type: "outputSaved", path: "video-1/0/old.mp4" }),
  ).toBe(video);
});
