const { transformSync } = require('esbuild');

module.exports = {
  process: (source) => transformSync(source, { format: 'cjs', loader: 'jsx', jsx: 'automatic' }),
};
