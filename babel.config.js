module.exports = {
  presets: [
    // zustand's middleware reads import.meta, which neither Hermes nor a classic script has.
    ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
    'nativewind/babel',
  ],
};
