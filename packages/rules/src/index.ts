export * from './model.ts';
export * from './scope.ts';
