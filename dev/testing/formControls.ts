import { fireEvent, screen } from "@testing-library/react-native";

/** `groupLabel` tells apart options with one name, such as "Original". */
export function getOption(name: string, groupLabel?: string) {
  const [option] = screen
    .getAllByRole("radio", { name })
    .filter(
      ({ props }) => !groupLabel || props.accessibilityHint === groupLabel,
    );
  if (!option) {
    throw new Error(`The group "${groupLabel}" has no option "${name}"`);
  }
  return option;
}

export function selectOption(name: string, groupLabel?: string) {
  fireEvent.press(getOption(name, groupLabel));
}

/** Replaces the field's text and leaves it focused. */
export function typeText(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), "focus");
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Replaces the field's text and ends editing. */
export function fillField(label: string, text: string) {
  typeText(label, text);
  fireEvent(screen.getByLabelText(label), "blur");
}
