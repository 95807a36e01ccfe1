import { renderApp } from './renderApp';
import { customerUser } from './users';

export const publicSettings = {
  currencyCode: 'EUR',
  operatorName: 'Plait Paris',
  operatorIban: 'DE89370400440532013000',
  supportEmail: 'help@example.com',
  termsUrl: 'https://example.com/terms',
  appStoreUrl: null,
  playStoreUrl: null,
};

export const application = {
  id: 'application-1',
  status: 'pending',
  legalName: 'Lune SARL',
  registrationNumber: '812 345 678',
  phone: '01 99 00 12 34',
  iban: 'FR7699999000010000000001279',
  declineReason: null,
  createdAt: '2027-01-11T10:00:00Z',
};

export const approval = {
  status: 'approved',
  approvedApplication: { ...application, status: 'approved' },
  unapprovedApplication: null,
};

export const operatorSalon = {
  id: 'salon-1',
  name: 'Atelier Lune',
  status: 'approved',
  participating: true,
  owedCents: -100_000,
  creditLimitCents: 200_000,
  availableCreditCents: 100_000,
  isNearCreditLimit: false,
  ownerName: 'Camille',
  ownerEmail: 'camille@example.com',
  branches: [],
  approval,
  hasDuplicateName: false,
  isOwnSalon: false,
};

export function renderAsOperator(route, replies) {
  return renderApp({
    user: { ...customerUser, isOperator: true },
    route,
    replies: {
      'GET /operator/salons/salon-1': operatorSalon,
      'GET /operator/salons/salon-1/statement/lines': { items: [], nextCursor: null },
      ...replies,
    },
  });
}
