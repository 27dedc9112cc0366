export const PAYMENT_ROUTES = [];
