export const APPOINTMENT_ROUTES = [];
