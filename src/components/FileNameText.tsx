import { AppText, type AppTextProps } from "./AppText";

/** Truncates in the middle, since names differ in their last digits and extension. */
export function FileNameText(props: AppTextProps) {
  return (
    <AppText
      variant="bodyStrong"
      numberOfLines={1}
      ellipsizeMode="middle"
      {...props}
    />
  );
}
