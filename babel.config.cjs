module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Metro implements import() itself; Jest's CommonJS runtime needs it compiled to require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
