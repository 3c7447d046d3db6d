import type { MutationInput } from './mutation';

/** Maps the id of a project or tag that the server merged into another to that other's id. */
export type CanonicalIds = Readonly<Record<string, string>>;

export function resolveId(id: string, canonicalIds: CanonicalIds): string {
  return canonicalIds[id] ?? id;
}

/** Returns `mutation` with each alias replaced by its canonical id. */
export function resolveAliases<Mutation extends MutationInput>(
  mutation: Mutation,
  canonicalIds: CanonicalIds,
): Mutation {
  // The user deleted their duplicate, not the entity that it was merged into.
  if (mutation.type.endsWith('.delete')) {
    return mutation;
  }
  const resolve = (id: string) => resolveId(id, canonicalIds);
  if (mutation.type !== 'task.create' && mutation.type !== 'task.update') {
    return { ...mutation, targetId: resolve(mutation.targetId) };
  }
  const { projectId, tagIds } = mutation.fields;
  const fields = {
    ...mutation.fields,
    ...(projectId && { projectId: resolve(projectId) }),
    ...(tagIds && { tagIds: tagIds.map(resolve) }),
  };
  return { ...mutation, fields };
}
