/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a batch stays under 750 kB. */
const MAX_BATCH_JSON_LENGTH = 250_000;

/** Splits `items`, in order, into batches that fit one request or one storage row. */
export function splitIntoBatches<Item>(
  items: readonly Item[],
  maxItemCount: number,
): Item[][] {
  const batches: Item[][] = [];
  let batchJsonLength = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    const jsonLength = JSON.stringify(item).length;
    batchJsonLength += jsonLength;
    if (
      batch &&
      batch.length < maxItemCount &&
      batchJsonLength <= MAX_BATCH_JSON_LENGTH
    ) {
      batch.push(item);
    } else {
      batches.push([item]);
      batchJsonLength = jsonLength;
    }
  }
  return batches;
}
