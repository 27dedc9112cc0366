export const NOTE_ROUTES = [];
