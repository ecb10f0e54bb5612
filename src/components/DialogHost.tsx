import {
  createContext,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

/** Each dialog adds itself to this count while it is open. */
export const OpenDialogCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

interface DialogHostProps {
  children: ReactNode;
}

/**
 * Renders dialogs over `children`, which it hides from screen readers meanwhile.
 * Paper's Modal does not: its `accessibilityViewIsModal` is for iOS, and for siblings only.
 */
export function DialogHost({ children }: DialogHostProps) {
  const [openCount, setOpenCount] = useState(0);

  return (
    <Portal.Host>
      <OpenDialogCountContext value={setOpenCount}>
        <View
          aria-hidden={openCount > 0}
          // A flattened view would re-parent the native stack when aria-hidden changes.
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </OpenDialogCountContext>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
