import { CommonActions, StackActions } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";

import { App } from "../../src/App";
import type { ScreenProps } from "../../src/hooks/useAppNavigation";
import { HomeScreen } from "../../src/screens/Home/HomeScreen";
import type { RouteParams } from "../../src/types/routes";
import type { FakeServicesOptions } from "../fakes/createFakeServices";
import {
  createTestApp,
  flushPromises,
  type TestApp,
  type TestVideo,
} from "./createTestApp";

/** Runs a change that does not come from the interface, and waits until it is rendered. */
export async function actAndFlush(action: () => unknown = () => {}) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

function wrapInAct<Args extends unknown[]>(action: (...args: Args) => unknown) {
  return (...args: Args) => actAndFlush(() => action(...args));
}

/** Home is always at the bottom of the stack. */
function getNavigation(): ScreenProps<"Home">["navigation"] {
  return screen.UNSAFE_getByType(HomeScreen).props.navigation;
}

/** Renders an app whose fakes the test has prepared. Its actions are wrapped in `act`. */
export async function renderTestApp(app: TestApp) {
  render(<App runtime={app.runtime} />);
  await actAndFlush();

  return {
    ...app,
    importVideos: wrapInAct(app.importVideos),
    applySettings: wrapInAct(app.applySettings),
    startBatch: wrapInAct(app.startBatch),
    completeAllJobs: wrapInAct(app.completeAllJobs),

    /** Opens a screen without going through the one that links to it. */
    navigate: wrapInAct(
      <Name extends keyof RouteParams>(
        name: Name,
        params?: RouteParams[Name],
      ) =>
        getNavigation().dispatch(
          CommonActions.navigate(name, params, { pop: true }),
        ),
    ),

    /** Leaves the top screen as a system gesture does, so `usePreventRemove` applies. */
    goBack: wrapInAct(() => getNavigation().dispatch(StackActions.pop())),

    getRouteName: () => getNavigation().getState().routes.at(-1)?.name,
  };
}

interface RenderAppOptions extends FakeServicesOptions {
  /** Imported after the launch. */
  videos?: TestVideo[];
}

/** Renders the whole app over fakes, launched and showing Home. */
export async function renderApp({ videos, ...options }: RenderAppOptions = {}) {
  const app = await renderTestApp(createTestApp(options));
  if (videos) {
    await app.importVideos(videos);
  }
  return app;
}
