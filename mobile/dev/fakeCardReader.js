export const createFakeCardReader = () => ({isSupported: false});
