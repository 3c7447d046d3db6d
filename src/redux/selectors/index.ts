export * from './createListSelector';
export * from './deviceSelectors';
export * from './entitySelectors';
export * from './overlaySelectors';
export * from './sessionSelectors';
export * from './syncSelectors';
export * from './taskSelectors';
