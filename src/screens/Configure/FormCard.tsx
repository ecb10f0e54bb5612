import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { OutlinedCard } from "../../components/OutlinedCard";
import { SPACING } from "../../theme/tokens";

interface FormCardProps {
  children: ReactNode;
}

export function FormCard({ children }: FormCardProps) {
  return <OutlinedCard style={styles.card}>{children}</OutlinedCard>;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
