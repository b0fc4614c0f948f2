import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

const USER_CACHE = process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache');

/** The path of a Hugging Face model's file, which is downloaded to the user's cache once. */
export async function modelFile(repository: string, name: string): Promise<string> {
  const file = path.join(USER_CACHE, 'bilingual-kids-story', repository, name);
  if (!existsSync(file)) {
    const bytes = await download(`https://huggingface.co/${repository}/resolve/main/${name}`);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFileAtomic(file, bytes);
  }
  return file;
}

async function download(address: string): Promise<Buffer> {
  try {
    const response = await fetch(address);
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (cause) {
    throw new Error(`Could not download ${address} (${String(cause)}).`, { cause });
  }
}
