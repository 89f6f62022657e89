const STYLE = `
  body { margin: 0; }
  main { display: flex; gap: 32px; width: max-content; padding: 40px; background: #D3E5FF; }
  img { padding: 14px 0; border: 2px solid #B4CDEE; border-radius: 28px; background: white; }
`;

/** Returns an HTML page whose `main` element shows the PNG `screenshots` side by side, each `imageWidth` wide. */
function renderStripPage({screenshots, imageWidth}) {
  const images = screenshots.map(
    screenshot => `<img width="${imageWidth}" src="data:image/png;base64,${screenshot.toString('base64')}">`,
  );
  return `<!doctype html><style>${STYLE}</style><main>${images.join('')}</main>`;
}

module.exports = {renderStripPage};
