import Scaling from "lucide-react-native/icons/scaling";

import { FieldMessage } from "../../components/FieldMessage";
import { useTranslator } from "../../hooks/useTranslator";
import type { FrameSize } from "../../types/media";
import { formatShortList } from "./formatShortList";

interface OutputSizesProps {
  frameSizes: readonly FrameSize[];
}

export function OutputSizes({ frameSizes }: OutputSizesProps) {
  const { translate, formatFrameSize } = useTranslator();

  return (
    frameSizes.length > 0 && (
      <FieldMessage
        icon={Scaling}
        color="text"
        message={translate("configure.resolution.result", {
          frameSizes: formatShortList(frameSizes, formatFrameSize, translate),
        })}
      />
    )
  );
}
