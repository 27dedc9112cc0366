export const createCardReader = () => ({isSupported: false});
