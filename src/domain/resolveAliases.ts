import type { MutationInput } from './mutation';

/** Maps the id of a project or tag that the server merged into another to that other's id. */
export type CanonicalIds = Readonly<Record<string, string>>;

export function resolveId(id: string, canonicalIds: CanonicalIds): string {
  return canonicalIds[id] ?? id;
}

/**
 * Returns `mutation` with each alias in its fields replaced by the canonical id. `targetId` is kept:
 * the user renamed or deleted their duplicate, not the entity that it was merged into.
 */
export function resolveAliases<Mutation extends MutationInput>(
  mutation: Mutation,
  canonicalIds: CanonicalIds,
): Mutation {
  if (mutation.type !== 'task.create' && mutation.type !== 'task.update') {
    return mutation;
  }
  const resolve = (id: string) => resolveId(id, canonicalIds);
  const { projectId, tagIds } = mutation.fields;
  const fields = {
    ...mutation.fields,
    ...(projectId && { projectId: resolve(projectId) }),
    ...(tagIds && { tagIds: tagIds.map(resolve) }),
  };
  return { ...mutation, fields };
}
