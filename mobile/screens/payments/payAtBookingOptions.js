export const PAY_AT_BOOKING_OPTIONS = [
  {value: 'none', title: 'None', subtitle: 'Clients pay at their visit.'},
  {value: 'deposit', title: 'Deposit', subtitle: 'The service’s deposit, or 20% of its price.'},
  {value: 'full', title: 'Full price', subtitle: 'The whole price, with any tax.'},
];
