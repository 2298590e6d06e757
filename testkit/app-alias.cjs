// For dependency-cruiser, in webpack's shape. It would read the app's tsconfig paths from the wrong folder.
module.exports = { resolve: { alias: { '@': require('node:path').join(__dirname, '../apps/mobile/src') } } };
