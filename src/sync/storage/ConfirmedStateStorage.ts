import type {
  ConfirmedState,
  EntityCollections,
} from '../../domain/confirmedState';
import type { KeyValueStorage } from '../../services/CoreServices';
import { clearNamespace } from './namespaces';
import { updateChunks } from './updateChunks';

type CollectionName = keyof EntityCollections;
type ChunksByCollection = Record<CollectionName, object[][]>;

/** Holds the cursor. Chunks that it does not count are never read. */
interface Manifest extends Omit<ConfirmedState, CollectionName> {
  chunkCounts: Partial<Record<CollectionName, number>>;
}

const MANIFEST_KEY = 'manifest';
const COLLECTION_NAMES: CollectionName[] = [
  'tasks',
  'projects',
  'tags',
  'focusSessions',
];

const getChunkKey = (name: CollectionName, index: number) => `${name}:${index}`;

/** Removes the cursor first, so an interrupted call leaves no cursor without its entities. */
export async function clearConfirmedState(
  storage: KeyValueStorage,
): Promise<void> {
  await storage.removeItem(MANIFEST_KEY);
  await clearNamespace(storage);
}

/** Stores the confirmed state as a manifest and chunks of entities. Callers hold the storage lock. */
export class ConfirmedStateStorage {
  // What this instance last read from or wrote to storage.
  private manifestJson: string | null = null;
  private collections: EntityCollections | null = null;
  private chunks: ChunksByCollection = {
    tasks: [],
    projects: [],
    tags: [],
    focusSessions: [],
  };

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns null if nothing is stored, or if it is what this instance last loaded or saved. */
  async loadChangedState(): Promise<ConfirmedState | null> {
    const manifestJson = await this.storage.getItem(MANIFEST_KEY);
    if (manifestJson === null || manifestJson === this.manifestJson) {
      return null;
    }
    const { chunkCounts, ...metadata }: Manifest = JSON.parse(manifestJson);
    const [tasks, projects, tags, focusSessions] = await Promise.all([
      this.readChunks('tasks', chunkCounts.tasks),
      this.readChunks('projects', chunkCounts.projects),
      this.readChunks('tags', chunkCounts.tags),
      this.readChunks('focusSessions', chunkCounts.focusSessions),
    ]);
    this.manifestJson = manifestJson;
    this.chunks = { tasks, projects, tags, focusSessions };
    this.collections = {
      tasks: tasks.flat(),
      projects: projects.flat(),
      tags: tags.flat(),
      focusSessions: focusSessions.flat(),
    };
    return { ...metadata, ...this.collections };
  }

  /** Writes the changed chunks and the cursor atomically. Resolves with whether anything changed. */
  async saveState(state: ConfirmedState): Promise<boolean> {
    const { tasks, projects, tags, focusSessions, ...metadata } = state;
    const manifest: Manifest = { ...metadata, chunkCounts: {} };
    const chunks = { ...this.chunks };
    const entries: Record<string, string> = {};

    for (const name of COLLECTION_NAMES) {
      if (state[name] !== this.collections?.[name]) {
        chunks[name] = updateChunks(this.chunks[name], state[name]);
      }
      manifest.chunkCounts[name] = chunks[name].length;
      chunks[name].forEach((chunk, index) => {
        const storedChunk = this.chunks[name][index];
        const remainsEmpty = chunk.length === 0 && storedChunk?.length === 0;
        if (chunk !== storedChunk && !remainsEmpty) {
          entries[getChunkKey(name, index)] = JSON.stringify(chunk);
        }
      });
    }

    const manifestJson = JSON.stringify(manifest);
    const hasChangedChunks = Object.keys(entries).length > 0;
    if (!hasChangedChunks && manifestJson === this.manifestJson) {
      return false;
    }
    await this.storage.setMany({ ...entries, [MANIFEST_KEY]: manifestJson });
    this.manifestJson = manifestJson;
    this.collections = state;
    this.chunks = chunks;
    return true;
  }

  private async readChunks<Name extends CollectionName>(
    name: Name,
    chunkCount = 0,
  ): Promise<EntityCollections[Name][]> {
    const keys = Array.from({ length: chunkCount }, (_, index) =>
      getChunkKey(name, index),
    );
    const values = await this.storage.getMany(keys);
    return keys.map(key => JSON.parse(values[key] ?? '[]'));
  }
}
