function showFileDialog() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function pickFile({maxByteCount}) {
  const file = await showFileDialog();
  if (!file) {
    return null;
  }
  const bytes = file.size > maxByteCount ? null : new Uint8Array(await file.arrayBuffer());
  return {name: file.name, byteCount: file.size, bytes};
}

export const filePicker = {pickFile};
