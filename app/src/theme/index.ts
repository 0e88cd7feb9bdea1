export * from './appearance';
export * from './palettes';
export * from './scales';
export * from './themedStyles';
