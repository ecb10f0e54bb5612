// Usage: tsx dev/checks/checkSwiftSyntax.ts [DIRECTORY]
// Parses every Swift file under DIRECTORY (default: modules/). It checks no types.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import swiftLanguage from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

function findInvalidNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting a node without text.
  if (node.kind() === "ERROR" || node.text() === "") return [node];
  return node.children().flatMap(findInvalidNodes);
}

function findSyntaxErrors(filePath: string): string[] {
  const root = parse("swift", readFileSync(filePath, "utf8")).root();
  return findInvalidNodes(root).map((node) => {
    const { line, column } = node.range().start;
    const description =
      node.kind() === "ERROR"
        ? `unexpected ${JSON.stringify(node.text().split("\n")[0])}`
        : `missing ${JSON.stringify(node.kind())}`;
    return `${filePath}:${line + 1}:${column + 1}: ${description}`;
  });
}

registerDynamicLanguage({ swift: swiftLanguage });

const directory = process.argv[2] ?? "modules";
const filePaths = readdirSync(directory, { recursive: true, encoding: "utf8" })
  .filter((relativePath) => relativePath.endsWith(".swift"))
  .map((relativePath) => path.join(directory, relativePath));
const errors =
  filePaths.length === 0
    ? [`No Swift file found in ${directory}`]
    : filePaths.flatMap(findSyntaxErrors);

if (errors.length > 0) {
  console.error(errors.join("\n"));
  process.exitCode = 1;
} else {
  console.log(`Parsed ${filePaths.length} Swift files without a syntax error.`);
}
