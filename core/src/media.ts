/** "folder/hash.extension". The folder says who may fetch the file, and the hash what it holds. */
export type MediaPath = string;

/** Covers, spoken titles and answer pictures. Every other folder is named after its story. */
export const OPEN_MEDIA_FOLDER = 'catalog';

export function splitMediaPath(path: MediaPath): { folder: string; fileName: string } {
  const slash = path.indexOf('/');
  return { folder: path.slice(0, slash), fileName: path.slice(slash + 1) };
}
