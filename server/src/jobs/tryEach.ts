/** Goes on past a failure, so that one bad item never blocks the rest, and rejects at the end. */
export async function tryEach<Item>(
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) await work(item).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw new Error(`${failures.length} failed.`, { cause: failures[0] });
}
