export const services = {
  title: 'Services',
  add: 'Add service',
  edit: 'Edit service',
  saved: 'Service saved',
  empty: {
    title: 'Add your first service',
    message: 'Customers see each service with its standard price and its member price.',
  },
  search: 'Search services',
  noResults: {
    title: 'No service matches',
    message: 'Check the spelling, or try part of the name.',
  },
  form: {
    name: 'Service name',
    category: 'Category',
    duration: 'Duration in minutes',
    prices: 'Prices',
    price: 'Standard price',
    priceHint: 'What a customer pays at the counter.',
    memberPrice: 'Member price',
    memberPriceHint: 'What a customer pays from their Plait card.',
    memberPriceTooHigh: 'The member price can’t be higher than the standard price.',
  },
  removal: {
    action: 'Remove service',
    message:
      'Customers will no longer see it. If it has been used, it is deactivated, its service cards keep working and you can bring it back. Otherwise it is deleted.',
    inactive: 'This service is deactivated. Only its service cards still work.',
  },
} as const;
