export * from './colors';
export * from './placeholderArt';
export * from './silhouettes';
export * from './themes';
export * from './tokens';
export * from './typography';
