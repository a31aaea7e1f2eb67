/** Pure functions that turn values into the text that users see. They import no React Native. */

export * from './dates';
export * from './fileErrors';
export * from './indexProgress';
export * from './labels';
export * from './numbers';
export * from './paths';
export * from './skipReasons';
export * from './snippets';
export * from './textSegments';
