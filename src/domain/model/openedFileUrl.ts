/** Returns the file name in a URL that another app opened, or null when `url` is not a file. */
export function getOpenedFileName(url: string): string | null {
  if (!/^(file|content):\/\//i.test(url)) return null;
  const path = url.replace(/[?#].*$/, '');
  // An Android document ID holds an encoded path, as in `primary%3ADownload%2Fchair.glb`.
  return decodePath(path).split(/[/:]/).at(-1) ?? '';
}

function decodePath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}
