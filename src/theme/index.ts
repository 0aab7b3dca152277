export * from './colors';
export * from './layout';
export * from './metrics';
export * from './theme';
export * from './typography';
