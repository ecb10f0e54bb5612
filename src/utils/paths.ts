/** Throws unless `path` stays inside the directory that it is relative to. */
export function assertRelativePath(path: string): void {
  const segments = path.split(/[/\\]/);
  if (segments.some((segment) => ["", ".", ".."].includes(segment))) {
    throw new Error(`path "${path}" must stay inside the app's directory`);
  }
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf("/"));
}
