import { createRequire } from "node:module";
import { afterEach, beforeAll, vi } from "vitest";
import { resetAllMocks } from "vitest-native/helpers";

// The package's entry starts Expo's native runtime; these hooks need none of it.
vi.mock("expo", () => import("expo/src/hooks/useEvent"));

vi.mock("expo-video", async () => {
  const { expoVideoMock } = await import("./dev/testing/expoVideoMock");
  return expoVideoMock;
});

vi.mock("react-native-gesture-handler/ReanimatedSwipeable", async () => {
  const { swipeableMock } = await import("./dev/testing/swipeableMock");
  return swipeableMock;
});

// vitest-native's SVG preset omits this element.
vi.mock("react-native-svg", async (importOriginal) => ({
  ...(await importOriginal<object>()),
  Filter: "Filter",
}));

beforeAll(() => {
  // An Android ripple sends these commands to its native view, which does not exist here.
  const { Commands } = createRequire(import.meta.url)(
    "react-native/Libraries/Components/View/ViewNativeComponent",
  );
  Object.assign(Commands, { hotspotUpdate() {}, setPressed() {} });
});

afterEach(() => {
  resetAllMocks();
});
