const { expo } = require('../app.json');

// This directory is its own Expo project root, so the root's relative paths gain one level.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
