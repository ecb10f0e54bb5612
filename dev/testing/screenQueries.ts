import { screen, userEvent, within } from "@testing-library/react-native";

import { actAndFlush } from "./renderApp";

type Queries = Pick<typeof screen, "getByRole">;

export function getButton(name: string, scope: Queries = screen) {
  return scope.getByRole("button", { name });
}

/** Presses the button with this exact name, and waits for the work that it starts. */
export async function pressButton(name: string, scope: Queries = screen) {
  await userEvent.press(getButton(name, scope));
  await actAndFlush();
}

/** Queries the last dialog, since an earlier one may still be fading out. */
export function withinDialog() {
  const dialogs = screen.getAllByTestId("dialog");
  return within(dialogs.at(-1) ?? screen.root);
}

export function getRow(videoName: string) {
  const row = screen
    .getAllByTestId("queue-row")
    .find((candidate) => within(candidate).queryByText(videoName));
  if (!row) {
    throw new Error(`No visible row has the name "${videoName}"`);
  }
  return row;
}

export const withinRow = (videoName: string) => within(getRow(videoName));
