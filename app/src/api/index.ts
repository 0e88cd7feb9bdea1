export * from './addresses';
export * from './client';
export * from './errors';
export * from './pages';
