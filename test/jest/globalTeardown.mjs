export default function dropPublishedLibrary() {
  return globalThis.dropTemplate();
}
