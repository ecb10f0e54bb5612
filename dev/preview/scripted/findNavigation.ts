import type { ScreenProps } from "../../../src/hooks/useAppNavigation";
import { HomeScreen } from "../../../src/screens/Home/HomeScreen";

type Navigation = ScreenProps<"Home">["navigation"];

/** The fields of React's internal tree node that the search reads. */
interface Fiber {
  type: unknown;
  memoizedProps: { navigation: Navigation };
  child: Fiber | null;
  sibling: Fiber | null;
}

function findHomeFiber(fiber: Fiber | null): Fiber | null {
  if (fiber === null || fiber.type === HomeScreen) {
    return fiber;
  }
  return findHomeFiber(fiber.child) ?? findHomeFiber(fiber.sibling);
}

/**
 * Reads Home's `navigation` prop from the rendered tree, as `renderApp` does in
 * tests. The app has no global navigation reference.
 */
export function findNavigation(): Navigation {
  const [, rootFiber] =
    Object.entries(document.getElementById("root") ?? {}).find(([key]) =>
      key.startsWith("__reactContainer"),
    ) ?? [];
  const homeFiber = findHomeFiber(rootFiber.stateNode.current);
  if (!homeFiber) {
    throw new Error("HomeScreen is not rendered");
  }
  return homeFiber.memoizedProps.navigation;
}
