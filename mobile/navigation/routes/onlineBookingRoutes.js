export const ONLINE_BOOKING_ROUTES = [];
