import type { Billing } from "./billing";
import type { Encoder, MediaProbe } from "./encoding";
import type {
  FileStore,
  KeyValueStorage,
  PhotoLibrary,
  VideoPicker,
} from "./files";
import type { DeviceLocale } from "./preferences";

/**
 * What happens to a run when the user leaves the app: it continues, it
 * continues unless the system pauses it, or it pauses within seconds.
 */
export type BackgroundMode = "continuous" | "bestEffort" | "foregroundOnly";

/** Translated text and progress for the system's progress display. */
export interface BackgroundTaskContent {
  channelName: string;
  title: string;
  message: string;
  /** 0 to 1. */
  fraction: number;
}

export interface BackgroundTask {
  /** Call it in the foreground. It resolves with what the system granted. */
  start(content: BackgroundTaskContent): Promise<BackgroundMode>;
  update(content: BackgroundTaskContent): void;
  /** Harmless when no task is active. */
  stop(): Promise<void>;
  /** The system ended the task before `stop`. */
  addExpirationListener(listener: () => void): void;
}

export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Shows no banner while the app is in the foreground. */
  send(content: {
    channelName: string;
    title: string;
    message: string;
  }): Promise<void>;
  /** Also reports the notification that launched the app. */
  addOpenListener(listener: () => void): void;
}

export type HapticFeedback = "selection" | "impact" | "success" | "error";

export interface Device {
  appVersion: string;
  /** In order of preference. */
  getLocales(): DeviceLocale[];
  isForeground(): boolean;
  addForegroundListener(listener: (isForeground: boolean) => void): void;
  isLowPowerMode(): Promise<boolean>;
  addLowPowerListener(listener: (isLowPowerMode: boolean) => void): void;
  setKeepAwake(isKeptAwake: boolean): Promise<void>;
  playHaptic(feedback: HapticFeedback): void;
  openSystemSettings(): Promise<void>;
  hideSplashScreen(): void;
}

/** Everything outside the JavaScript runtime. Each entry point supplies its own. */
export interface AppServices {
  backgroundTask: BackgroundTask;
  billing: Billing;
  device: Device;
  encoder: Encoder;
  fileStore: FileStore;
  mediaProbe: MediaProbe;
  notifications: Notifications;
  photoLibrary: PhotoLibrary;
  picker: VideoPicker;
  storage: KeyValueStorage;
  createId(): string;
  /** Resolves with the hexadecimal digest. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Resolves with the URI of a temporary JPEG, for `FileStore.importFile`, or null where nothing shows thumbnails. */
  createThumbnail(videoUri: string, timeSec: number): Promise<string | null>;
  shareVideo(uri: string): Promise<void>;
  /** Writes the technical cause of a failure to the local log. */
  logError(error: unknown): void;
}
