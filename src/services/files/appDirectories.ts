import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { getParentPath } from "../../utils/paths";

export function getStoreDirectoryUri(): string {
  return `${Paths.cache.uri}Slimreel/`;
}

/** expo-image-picker chooses this name. The app's copies of cloud documents go here too. */
export function getPickerDirectoryUri(): string {
  return `${Paths.cache.uri}ImagePicker/`;
}

/** Where the pickers and other libraries write files that they never delete. */
export function getTemporaryDirectoryUris(): string[] {
  const cacheUri = Paths.cache.uri;
  const directoryUris = [
    getPickerDirectoryUri(),
    `${cacheUri}VideoThumbnails/`,
  ];
  if (Platform.OS === "ios") {
    // The document picker and react-native-compressor use the container's
    // tmp/, for which Expo has no constant.
    directoryUris.push(cacheUri.replace(/Library\/Caches\/$/, "tmp/"));
  }
  return directoryUris;
}

export function isTemporaryCopy(uri: string): boolean {
  return getTemporaryDirectoryUris().some((directoryUri) =>
    isInsideDirectory(uri, directoryUri),
  );
}

/** The only function in the app that deletes. A missing `uri` is not an error. */
export function deleteAppFile(uri: string): void {
  assertAppFile(uri);
  [new File(uri), new Directory(uri)].find((entry) => entry.exists)?.delete();
}

/** Replaces `destinationUri`, and creates its directory. */
export async function moveAppFile(
  sourceUri: string,
  destinationUri: string,
): Promise<void> {
  assertAppFile(sourceUri);
  assertAppFile(destinationUri);
  ensureParentDirectory(destinationUri);
  await new File(sourceUri).move(new File(destinationUri), { overwrite: true });
}

export function ensureDirectory(uri: string): void {
  new Directory(uri).create({ intermediates: true, idempotent: true });
}

export function ensureParentDirectory(uri: string): void {
  ensureDirectory(getParentPath(uri));
}

/** The unencoded path of every file below `directoryUri`, relative to it. */
export function listFilePaths(directoryUri: string): string[] {
  const directory = new Directory(directoryUri);
  return directory.exists ? listDescendants(directory) : [];
}

export function listFileUris(directoryUri: string): string[] {
  return listFilePaths(directoryUri).map(
    (path) => directoryUri + encodePath(path),
  );
}

/**
 * Stricter than `Paths.join`, which leaves characters such as `[`, `|` and `'`
 * as they are. Android rejects the first two in a URI, and finds no MIME type
 * for a name with the third.
 */
export function encodePath(path: string): string {
  return encodeURIComponent(path)
    .replaceAll("%2F", "/")
    .replace(
      /[!'*~]/g,
      (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
    );
}

function listDescendants(directory: Directory): string[] {
  return directory.list().flatMap((entry) => {
    const { name } = entry;
    return entry instanceof Directory
      ? listDescendants(entry).map((path) => `${name}/${path}`)
      : [name];
  });
}

/** Given a `content://` URI, expo-file-system would remove the user's original. */
function assertAppFile(uri: string): void {
  if (
    !isInsideDirectory(uri, getStoreDirectoryUri()) &&
    !isTemporaryCopy(uri)
  ) {
    throw new Error(`${uri} is outside the app's own directories`);
  }
}

function isInsideDirectory(uri: string, directoryUri: string): boolean {
  if (!uri.startsWith("file:///")) return false;
  const location = normalizeFileUri(uri);
  const directoryLocation = normalizeFileUri(directoryUri);
  return (
    location.startsWith(directoryLocation) &&
    location !== directoryLocation &&
    !location.split("/").includes("..")
  );
}

/** iOS spells the container's path both with and without the /private prefix. */
function normalizeFileUri(uri: string): string {
  return decodeURIComponent(uri).replace("file:///private/", "file:///");
}
