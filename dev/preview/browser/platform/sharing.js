function downloadFile({name, mimeType, textChunks}) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(textChunks, {type: mimeType}));
  link.download = name;
  link.click();
}

export const sharing = {
  async shareFiles({files}) {
    files.forEach(downloadFile);
    return {isCancelled: false};
  },

  /** Opens the document in a new tab, where the browser can print it to a PDF file. */
  async sharePdf({html}) {
    // A blob URL cannot resolve the document's relative font URLs.
    const htmlWithBase = html.replace('<head>', `<head><base href="${window.location.origin}">`);
    window.open(URL.createObjectURL(new Blob([htmlWithBase], {type: 'text/html;charset=utf-8'})));
    return {isCancelled: false};
  },

  shareText: message => navigator.clipboard.writeText(message),

  /** Downloads leave no temporary file to delete. */
  async deleteOldFiles() {},
};
