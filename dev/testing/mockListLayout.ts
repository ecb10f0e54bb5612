import { createRequire } from "node:module";
import {
  StyleSheet,
  type MeasureLayoutOnSuccessCallback,
  type ViewProps,
} from "react-native";

const LIST_WIDTH = 390;
const VIEWPORT_HEIGHT = 844;
export const ROW_HEIGHT = 100;

function measureLayout(
  this: { props: ViewProps },
  _relativeView: unknown,
  onSuccess: MeasureLayoutOnSuccessCallback,
) {
  const isRow = StyleSheet.flatten(this.props.style)?.position === "absolute";
  onSuccess(0, 0, LIST_WIDTH, isRow ? ROW_HEIGHT : VIEWPORT_HEIGHT);
}

/** Gives FlashList the sizes of a phone. Without it, every view measures 0 by 0. */
export function mockListLayout(): void {
  const { default: NativeView } = createRequire(import.meta.url)(
    "react-native/Libraries/Components/View/ViewNativeComponent",
  );
  Object.assign(NativeView.prototype, { measureLayout });
}
