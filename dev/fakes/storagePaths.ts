/** Returns the file at `path`, or every file below it, out of a storage's `filePaths`. */
export function filterPathsAt(filePaths: Iterable<string>, path: string): string[] {
  return [...filePaths].filter((filePath) => filePath === path || filePath.startsWith(`${path}/`));
}

/** Returns the names of the files and directories that `directory` directly contains. */
export function listChildNames(filePaths: Iterable<string>, directory: string): string[] {
  const names = filterPathsAt(filePaths, directory).map((filePath) =>
    filePath.slice(directory.length + 1).replace(/\/.*/, ''),
  );
  return [...new Set(names)];
}
