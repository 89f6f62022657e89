const STYLE = `
  body { margin: 0; }
  main { display: flex; gap: 28px; width: max-content; padding: 48px; background: #D3E5FF; }
  img { padding-top: 12px; border: 7px solid #0D1B2A; border-radius: 34px; background: white; }
`;

/** Returns an HTML page whose `main` element shows the PNG `screenshots` side by side, each `imageWidth` wide. */
function renderStripPage({screenshots, imageWidth}) {
  const images = screenshots.map(
    screenshot => `<img width="${imageWidth}" src="data:image/png;base64,${screenshot.toString('base64')}">`,
  );
  return `<!doctype html><style>${STYLE}</style><main>${images.join('')}</main>`;
}

module.exports = {renderStripPage};
