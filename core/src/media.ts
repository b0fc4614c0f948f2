/** "folder/hash.extension". The folder says who may fetch the file, and the hash what it holds. */
export type MediaPath = string;

/** A file's name starts with this many hexadecimal digits of its SHA-256. */
export const MEDIA_HASH_LENGTH = 32;

/** Covers, spoken titles and answer pictures. A story's own folder is named after it. */
export const OPEN_MEDIA_FOLDER = 'catalog';

export function splitMediaPath(path: MediaPath): { folder: string; fileName: string } {
  const slash = path.indexOf('/');
  return { folder: path.slice(0, slash), fileName: path.slice(slash + 1) };
}

/** Magic Mode's pictures, which only premium families may fetch. */
export function filmFolderOf(storyId: string): string {
  return `${storyId}_film`;
}

/** A family's own recordings, which no other account may fetch. */
export function recordingsFolderOf(accountId: string): string {
  return `${accountId}_recordings`;
}
