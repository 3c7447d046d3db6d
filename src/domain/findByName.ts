import type { Project } from '../services/generated';
import { foldName } from './foldName';

export function findByName<Entity extends { name: string }>(
  entities: readonly Entity[],
  name: string,
): Entity | undefined {
  const foldedName = foldName(name);
  return entities.find(entity => foldName(entity.name) === foldedName);
}

/** Prefers a project that `userId` owns to a joined project of the same name. */
export function findProjectByName(
  projects: readonly Project[],
  name: string,
  userId: string | null,
): Project | undefined {
  const ownProjects = projects.filter(project => project.ownerId === userId);
  return findByName(ownProjects, name) ?? findByName(projects, name);
}
