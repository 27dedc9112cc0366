const CARD_DELAY_MS = 800;
// backend/dev/fake_gateway.py approves tokens of this form.
const CARD_TOKEN = 'tok_approve_4242_reader';

/** Finds every listed reader, and reads an approved card after a short delay. */
export const createFakeCardReader = () => ({
  isSupported: true,
  scanForReaders: async readers => readers.map(reader => ({...reader, deviceId: `fake-${reader.id}`})),
  pairReader: async () => {},
  readCardToken: () => new Promise(resolve => setTimeout(() => resolve(CARD_TOKEN), CARD_DELAY_MS)),
  openSettings: async () => {},
});
