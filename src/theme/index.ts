export * from './brandMark';
export * from './colors';
export * from './pictureColors';
export * from './ThemeProvider';
export * from './tokens';
