import { rename, writeFile } from "node:fs/promises";
import { join, parse } from "node:path";

/** Creating the file is atomic, so two processes never get the same path. */
async function reservePath(path: string): Promise<boolean> {
  try {
    await writeFile(path, "", { flag: "wx" });
    return true;
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "EEXIST") {
      return false;
    }
    throw error;
  }
}

/** Moves a file into `directory`, as "name-2.mp4" and so on if its name is taken. */
export async function moveToUniquePath(
  sourcePath: string,
  directory: string,
): Promise<string> {
  const { name, ext: extension } = parse(sourcePath);
  let path = join(directory, name + extension);
  for (let copyNumber = 2; !(await reservePath(path)); copyNumber++) {
    path = join(directory, `${name}-${copyNumber}${extension}`);
  }
  await rename(sourcePath, path);
  return path;
}
