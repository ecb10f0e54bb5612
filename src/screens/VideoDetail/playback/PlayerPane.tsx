import RotateCw from "lucide-react-native/icons/rotate-cw";
import VideoOff from "lucide-react-native/icons/video-off";
import { useState } from "react";

import { ActionButton } from "../../../components/ActionButton";
import { useRuntime } from "../../../hooks/useRuntime";
import { useTranslator } from "../../../hooks/useTranslator";
import { PaneMessage } from "./PaneMessage";
import type { PlaybackController, PlayerRole } from "./playbackController";
import { PlayerView } from "./PlayerView";

interface PlayerPaneProps {
  playerRole: PlayerRole;
  path: string;
  controller: PlaybackController;
  onLoadFailure?: () => void;
}

/** A failed player is released, which frees its decoder. Retry creates a new one. */
export function PlayerPane({ onLoadFailure, ...viewProps }: PlayerPaneProps) {
  const { logError } = useRuntime().services;
  const { translate } = useTranslator();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(error: Error) {
    logError(error);
    setHasFailed(true);
    onLoadFailure?.();
  }

  if (!hasFailed) {
    return <PlayerView {...viewProps} onError={handleError} />;
  }
  return (
    <PaneMessage
      icon={VideoOff}
      tone="error"
      title={translate("detail.loadFailed")}
    >
      <ActionButton
        variant="secondary"
        isCompact
        icon={RotateCw}
        label={translate("common.retry")}
        accessibilityHint={translate(
          `detail.reloadHint.${viewProps.playerRole}`,
        )}
        onPress={() => setHasFailed(false)}
      />
    </PaneMessage>
  );
}
