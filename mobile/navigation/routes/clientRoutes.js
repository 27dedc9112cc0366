export const CLIENT_ROUTES = [];
