import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { QueueRow } from "../../components/QueueRow/QueueRow";
import { useSave, useVideo } from "../../hooks/useStores";
import { SPACING } from "../../theme/tokens";
import { ResultsOverview } from "./ResultsOverview";
import { useResultVideoIds } from "./useResultVideoIds";

interface ResultRowProps {
  videoId: string;
  onRetry: (videoId: string) => void;
}

function ResultRow({ videoId, onRetry }: ResultRowProps) {
  const video = useVideo(videoId);

  return (
    <View style={styles.cell}>
      {video && <QueueRow video={video} onRetry={onRetry} />}
    </View>
  );
}

interface ResultsListProps {
  onRetry: (videoId: string) => void;
}

export function ResultsList({ onRetry }: ResultsListProps) {
  const videoIds = useResultVideoIds();
  const list = useRef<FlashListRef<string>>(null);
  const hasSaveReport = useSave(
    (state) => state.saveAllReport?.isFinished === true,
  );

  // The report appears above the rows, which the user may have scrolled to.
  useEffect(() => {
    if (hasSaveReport) {
      list.current?.scrollToTop({ animated: true });
    }
  }, [hasSaveReport]);

  return (
    <FlashList
      ref={list}
      data={videoIds}
      keyExtractor={(videoId) => videoId}
      renderItem={({ item }) => <ResultRow videoId={item} onRetry={onRetry} />}
      // It would scroll the overview away when a row is inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={ResultsOverview}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  cell: { paddingBottom: SPACING.sm },
});
