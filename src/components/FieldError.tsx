import CircleAlert from "lucide-react-native/icons/circle-alert";
import { View } from "react-native";

import { useAnnouncement } from "../hooks/useAnnouncement";
import { FieldMessage } from "./FieldMessage";

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);

  return (
    <View aria-live="polite">
      <FieldMessage message={message} color="error" icon={CircleAlert} />
    </View>
  );
}
