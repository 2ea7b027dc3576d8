const holdsSchemas = (file = '') => /contract.src.(?!wording|rules)/.test(file);

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{ test: holdsSchemas, plugins: [require.resolve('./plugins/lazy-schemas')] }],
};
