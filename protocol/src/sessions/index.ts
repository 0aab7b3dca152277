export type * from './agentAdapter';
export type * from './agentUpdate';
export type * from './sessionStore';
