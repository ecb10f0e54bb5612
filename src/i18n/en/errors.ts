import type {
  PickerErrorCode,
  SaveErrorCode,
  VideoErrorCode,
} from "../../types/errors";

export const errors = {
  video: {
    unreadable_file: {
      title: "Unreadable file",
      hint: "This file is damaged or isn't a video. Remove it, or add another copy.",
    },
    unsupported_format: {
      title: "Unsupported format",
      hint: "This phone can't convert this video. Try H.264 or a lower resolution.",
    },
    not_enough_storage: {
      title: "Not enough storage",
      hint: "Free up some space on this phone, then retry.",
    },
    outside_trim_range: {
      title: "Outside trim range",
      hint: "This video ends before the trim starts. Choose an earlier start in Configure, then retry.",
    },
    target_too_small: {
      title: "Target too small",
      hint: "This video is too long for that size. Raise the target size in Configure, then retry.",
    },
    target_size_exceeded: {
      title: "Couldn't reach the target size",
      hint: "Raise the target size or lower the resolution in Configure, then retry.",
    },
    interrupted: {
      title: "Interrupted",
      hint: "Slimreel was closed before this video finished. Retry to compress it.",
    },
    source_missing: {
      title: "Video no longer available",
      hint: "The phone cleared Slimreel's copy of this video. Add the video again.",
    },
    encoder_stalled: {
      title: "Compression stalled",
      hint: "Close other apps that use video or the camera, then retry.",
    },
    invalid_output: {
      title: "Damaged result",
      hint: "The compressed copy didn't pass its check. Retry, or try other settings.",
    },
    encoder_failed: {
      title: "Compression failed",
      hint: "Retry. If it fails again, try H.264 or a lower resolution.",
    },
  } satisfies Record<VideoErrorCode, { title: string; hint: string }>,
  picker: {
    access_denied:
      "Slimreel needs access to your photos to add the videos you choose. You can allow it in Settings.",
    not_enough_storage:
      "Not enough storage to add these videos. Free up some space and try again.",
    download_failed:
      "A video couldn't be downloaded. Check your connection and try again.",
    picker_failed: "The videos couldn't be added. Try again.",
  } satisfies Record<PickerErrorCode, string>,
  save: {
    access_denied:
      "Slimreel needs your permission to add videos to Photos. You can allow it in Settings.",
    not_enough_storage:
      "Not enough storage to save this video. Free up some space and try again.",
    output_missing:
      "The compressed copy is no longer on this phone. Compress it again to save it.",
    save_failed: "Photos couldn't save this video. Try again.",
  } satisfies Record<SaveErrorCode, string>,
  accessDeniedTitle: "Allow access to Photos",
  unexpected: {
    title: "Something went wrong",
    message: "Your list and your original videos are safe.",
    action: "Try again",
  },
};
