export * from './createTask';
export * from './mutationThunks';
export * from './projectThunks';
export * from './sessionThunks';
export * from './setAppearance';
export * from './tagThunks';
export * from './taskThunks';
export * from './updateUser';
