const { expo } = require('../app.json');

// This directory is its own Expo project root, so the root's relative paths gain one level.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

// Without `lang`, a browser may draw Chinese text with Japanese glyphs.
module.exports = { ...config, web: { ...config.web, lang: 'zh-CN' } };
