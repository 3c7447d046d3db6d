import { splitIntoBatches } from '../splitIntoBatches';

const MAX_ENTITIES_PER_CHUNK = 100;

/**
 * Distributes `entities` over chunks of bounded size. A chunk whose entities are all
 * unchanged keeps its identity and its index, so it need not be written again.
 */
export function updateChunks(
  previousChunks: readonly object[][],
  entities: readonly object[],
): object[][] {
  const unassigned = new Set(entities);
  const retainedChunks = previousChunks.map(chunk => {
    if (chunk.length === 0 || !chunk.every(entity => unassigned.has(entity))) {
      return null;
    }
    chunk.forEach(entity => unassigned.delete(entity));
    return chunk;
  });

  // New entities fill the last chunk before they start another.
  if (unassigned.size > 0) {
    retainedChunks.pop()?.forEach(entity => unassigned.add(entity));
  }

  const newChunks = splitIntoBatches([...unassigned], MAX_ENTITIES_PER_CHUNK);
  return retainedChunks
    .map(chunk => chunk ?? newChunks.shift() ?? [])
    .concat(newChunks);
}
