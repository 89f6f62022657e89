const path = require('node:path');
const express = require('express');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ICON_PACKAGE_DIRECTORY = path.dirname(
  require.resolve('@react-native-vector-icons/material-design-icons/package.json'),
);

/** Serves everything that the preview page loads except its JavaScript bundle. */
function createPageServer({apiUrl}) {
  return express()
    .use(express.static(path.join(__dirname, 'public')))
    .use('/fonts', express.static(path.join(PROJECT_DIRECTORY, 'assets/fonts')))
    .use('/fonts', express.static(path.join(ICON_PACKAGE_DIRECTORY, 'fonts')))
    .use('/images', express.static(path.join(PROJECT_DIRECTORY, 'src/assets')))
    .get('/preview-settings', (_request, response) => response.json({apiUrl}));
}

module.exports = {createPageServer};
