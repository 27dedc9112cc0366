export const MESSAGING_ROUTES = [];
