const isContract = (file = '') => /contract.src.api/.test(file);

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{ test: isContract, plugins: [require.resolve('./plugins/without-api-docs')] }],
};
