import { MAX_MODEL_NAME_LENGTH } from './model';

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Returns a valid model name for `fileName`, or `fallbackName` when nothing of it remains. */
export function deriveModelName(fileName: string, fallbackName: string): string {
  const name = fileName
    .normalize()
    .replace(/(\.(glb|usdz|zip|bin))+$/i, '')
    .replace(/[\p{Cc}\s_]+/gu, ' ')
    .trim();
  return truncateText(name, MAX_MODEL_NAME_LENGTH).trim() || fallbackName;
}

/** Returns a file name for `name` that is valid on every platform and stays in one directory. */
export function toFileName(name: string, extension: string): string {
  const stem = name.replace(/[\p{Cc}\s/\\:*?"<>|#%]+/gu, ' ').replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'model'}.${extension}`;
}
