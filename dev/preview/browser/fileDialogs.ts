/** Resolves with no files when the dialog is cancelled. */
export function selectVideoFiles(): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: "video/*",
    multiple: true,
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

/** The last path segment of `uri` names the download. */
export function downloadFile(uri: string): void {
  Object.assign(document.createElement("a"), {
    href: uri,
    download: uri.slice(uri.lastIndexOf("/") + 1),
  }).click();
}
