/** The calls of react-native-fs that the adapters make, in memory. Contents are base64. */
const bytesByPath = new Map();

function getBytes(path) {
  if (!bytesByPath.has(path)) {
    throw new Error(`ENOENT: no such file "${path}"`);
  }
  return bytesByPath.get(path);
}

module.exports = {
  bytesByPath,
  CachesDirectoryPath: '/app/cache',
  mkdir: jest.fn(async () => {}),
  stat: jest.fn(async path => ({size: getBytes(path).length})),
  read: jest.fn(async (path, length, offset) => getBytes(path).toString('base64', offset, offset + length)),
  writeFile: jest.fn(async (path, content) => {
    bytesByPath.set(path, Buffer.from(content, 'base64'));
  }),
  appendFile: jest.fn(async (path, content) => {
    bytesByPath.set(path, Buffer.concat([getBytes(path), Buffer.from(content, 'base64')]));
  }),
  moveFile: jest.fn(async (sourcePath, destinationPath) => {
    bytesByPath.set(destinationPath, getBytes(sourcePath));
    bytesByPath.delete(sourcePath);
  }),
  unlink: jest.fn(async directory => {
    const paths = [...bytesByPath.keys()].filter(path => path.startsWith(`${directory}/`));
    if (paths.length === 0) {
      throw new Error(`ENOENT: no such directory "${directory}"`);
    }
    paths.forEach(path => bytesByPath.delete(path));
  }),
};
