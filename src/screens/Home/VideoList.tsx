import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useCallback } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useRuntime } from "../../hooks/useRuntime";
import { useVideos } from "../../hooks/useStores";
import { SPACING } from "../../theme/tokens";
import type { VideoItem } from "../../types/video";
import { BatchPanel } from "./BatchPanel";
import { ListHeading } from "./ListHeading";
import { RemovableRow } from "./RemovableRow";
import { SlidingCell } from "./SlidingCell";

const getVideoKey = (videoId: string) => videoId;

interface VideoListProps {
  onAdd: () => void;
  onClear: () => void;
  /** A new identity renders every mounted row again. */
  onRemove: (video: VideoItem) => void;
}

export function VideoList({ onAdd, onClear, onRemove }: VideoListProps) {
  const { queue, services } = useRuntime();
  const insets = useSafeAreaInsets();
  // A pinned panel would leave a short screen room for only two rows.
  const isPanelPinned = !useCompactLayout().isShort;
  const videoIds = useVideos((state) => state.videoIds);

  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item }) => (
      <RemovableRow
        videoId={item}
        onRetry={(videoId) =>
          queue.retryVideo(videoId).catch(services.logError)
        }
        onRemove={onRemove}
      />
    ),
    [onRemove, queue, services],
  );

  return (
    <>
      {isPanelPinned && <BatchPanel onAdd={onAdd} />}
      <FlashList
        data={videoIds}
        keyExtractor={getVideoKey}
        renderItem={renderRow}
        CellRendererComponent={SlidingCell}
        ListHeaderComponent={
          <>
            {!isPanelPinned && <BatchPanel onAdd={onAdd} />}
            <ListHeading onClear={onClear} />
          </>
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.md }}
      />
    </>
  );
}
