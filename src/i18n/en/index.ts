import { account } from './account';
import { approval } from './approval';
import { auth } from './auth';
import { branches } from './branches';
import { checkout } from './checkout';
import { common } from './common';
import { coupons } from './coupons';
import { dashboard } from './dashboard';
import { discovery } from './discovery';
import { home } from './home';
import { imports } from './imports';
import { members } from './members';
import { operator } from './operator';
import { operatorSupport } from './operatorSupport';
import { orders } from './orders';
import { pay } from './pay';
import { pin } from './pin';
import { queueConsole } from './queueConsole';
import { reports } from './reports';
import { salonSetup } from './salonSetup';
import { serviceCards } from './serviceCards';
import { services } from './services';
import { staff } from './staff';
import { support } from './support';
import { ticket } from './ticket';
import { topups } from './topups';
import { visitNotes } from './visitNotes';
import { wallet } from './wallet';

export const en = {
  account,
  approval,
  auth,
  branches,
  checkout,
  common,
  coupons,
  dashboard,
  discovery,
  home,
  imports,
  members,
  operator,
  operatorSupport,
  orders,
  pay,
  pin,
  queueConsole,
  reports,
  salonSetup,
  serviceCards,
  services,
  staff,
  support,
  ticket,
  topups,
  visitNotes,
  wallet,
};
