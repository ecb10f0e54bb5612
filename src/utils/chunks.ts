const CHUNK_SIZE = 20;

/**
 * Lets the interface render between chunks. Expo's file and hash calls are
 * synchronous, so awaiting thousands of them in a row would freeze it.
 */
export async function processInChunks<Item>(
  items: readonly Item[],
  processChunk: (chunk: Item[]) => Promise<unknown>,
): Promise<void> {
  for (let index = 0; index < items.length; index += CHUNK_SIZE) {
    if (index > 0) {
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    await processChunk(items.slice(index, index + CHUNK_SIZE));
  }
}
