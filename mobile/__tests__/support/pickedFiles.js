/** Returns what `filePicker.pickFile` resolves with. `content` is text, encoded with `encoding`, or bytes. */
export const buildPickedFile = (content, encoding = 'utf8') => {
  const bytes = Uint8Array.from(Buffer.from(content, encoding));
  return {name: 'clients.csv', byteCount: bytes.length, readBytes: async () => bytes};
};
