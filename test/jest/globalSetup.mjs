import { tsImport } from 'tsx/esm/api';

export default async function publishLibraryOnce() {
  const { publishTemplate } = await tsImport('../support/libraryTemplate.ts', import.meta.url);
  globalThis.dropTemplate = await publishTemplate();
}
