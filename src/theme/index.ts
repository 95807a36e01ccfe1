export * from './brandMark';
export * from './colors';
export * from './dimensions';
export * from './themedStyles';
export * from './typography';
