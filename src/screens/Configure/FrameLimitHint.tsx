import Info from "lucide-react-native/icons/info";
import Lock from "lucide-react-native/icons/lock";

import { FieldMessage } from "../../components/FieldMessage";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useIsPro } from "../../hooks/useStores";
import { useTranslator } from "../../hooks/useTranslator";
import type { FrameLimit } from "../../types/settings";
import { MessageButton } from "./MessageButton";

interface FrameLimitHintProps {
  limit: FrameLimit;
}

export function FrameLimitHint({ limit }: FrameLimitHintProps) {
  const navigation = useAppNavigation();
  const { translate, formatFrameSize } = useTranslator();
  const isPro = useIsPro();
  const message = translate(
    `configure.resolution.${isPro ? "largest" : "needsPro"}`,
    {
      frameSize: formatFrameSize({
        width: limit.longEdge,
        height: limit.shortEdge,
      }),
    },
  );
  useAnnouncement(message);

  return isPro ? (
    <FieldMessage message={message} color="warning" icon={Info} />
  ) : (
    <MessageButton
      message={message}
      color="warning"
      icon={Lock}
      onPress={() => navigation.navigate("Upgrade")}
    />
  );
}
