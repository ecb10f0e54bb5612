import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Defs, FeColorMatrix, Filter, G, Image } from "react-native-svg";

import { Badge } from "../../components/Badge";
import { getColorFilterValues } from "../../domain/colorFilter";
import { createColorMatrix } from "../../domain/colorMatrix";
import type { ColorSettings } from "../../domain/settingsDraft";
import { useRuntime } from "../../hooks/useRuntime";
import { useTranslator } from "../../hooks/useTranslator";
import { useAppTheme } from "../../theme/themes";
import { RADIUS, SPACING } from "../../theme/tokens";
import type { FrameSize } from "../../types/media";
import type { Rotation } from "../../types/settings";
import type { VideoItem } from "../../types/video";
import { SampleScene } from "./SampleScene";

const MAX_STAGE_HEIGHT = 200;
/** The screen's and the card's padding and the card's border, on both sides. */
const STAGE_MARGIN = 2 * (2 * SPACING.lg + 1);
const SAMPLE_SIZE: FrameSize = { width: 16, height: 9 };
const FILTER_ID = "color-adjustment";

// Android filters the stored pixel values. Core Image, like the SVG standard, filters linear light.
const FILTER_COLOR_SPACE = Platform.OS === "android" ? "gamma" : "linear";

/** The size before rotation at which the rotated frame fits the stage. */
function fitFrame(
  { width, height }: FrameSize,
  rotation: Rotation,
  stage: FrameSize,
): FrameSize {
  const scale =
    rotation % 180 === 0
      ? Math.min(stage.width / width, stage.height / height)
      : Math.min(stage.width / height, stage.height / width);
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

interface EditPreviewProps {
  video: VideoItem | undefined;
  rotation: Rotation;
  color: ColorSettings;
}

export function EditPreview({ video, rotation, color }: EditPreviewProps) {
  const { services } = useRuntime();
  const { palette } = useAppTheme();
  const { translate } = useTranslator();
  const stageWidth = useWindowDimensions().width - STAGE_MARGIN;
  const stage = {
    width: stageWidth,
    height: Math.min(MAX_STAGE_HEIGHT, (stageWidth * 9) / 16),
  };
  const size = fitFrame(video?.metadata ?? SAMPLE_SIZE, rotation, stage);
  const matrix = createColorMatrix(color);

  return (
    <View
      accessible
      role="img"
      aria-label={translate("configure.preview.description")}
      style={[
        styles.stage,
        { height: stage.height, backgroundColor: palette.background },
      ]}
    >
      <View
        testID="preview-frame"
        style={[size, { transform: [{ rotate: `${rotation}deg` }] }]}
      >
        <Svg {...size}>
          {matrix && (
            <Defs>
              <Filter id={FILTER_ID}>
                <FeColorMatrix
                  type="matrix"
                  values={getColorFilterValues(matrix, FILTER_COLOR_SPACE)
                    .map((value) => value.toFixed(4))
                    .join(" ")}
                />
              </Filter>
            </Defs>
          )}
          <G filter={matrix ? `url(#${FILTER_ID})` : undefined}>
            {/* It also shows when the system has deleted the thumbnail. */}
            <SampleScene {...size} />
            {video?.thumbnailPath && (
              <Image
                href={{ uri: services.fileStore.getUri(video.thumbnailPath) }}
                preserveAspectRatio="none"
                {...size}
              />
            )}
          </G>
        </Svg>
      </View>
      <Badge
        tone="overlay"
        label={translate("configure.preview.label")}
        style={styles.badge}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.chip,
    overflow: "hidden",
  },
  badge: { position: "absolute", end: SPACING.xs, bottom: SPACING.xs },
});
