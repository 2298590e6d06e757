import { account } from './account';
import { books } from './books';
import { checkout } from './checkout';
import { claim } from './claim';
import { common } from './common';
import { listing } from './listing';
import { money } from './money';
import { nav } from './nav';
import { notifications } from './notifications';
import { orders } from './orders';
import { photos } from './photos';
import { search } from './search';
import { selling } from './selling';
import { staff } from './staff';
import { statements } from './statements';
import { storefront } from './storefront';
import { toPay } from './to-pay';
import { transfers } from './transfers';

/** Each string holds both languages side by side, so that neither can be left behind. */
export const strings = {
  account,
  books,
  checkout,
  claim,
  common,
  listing,
  money,
  nav,
  notifications,
  orders,
  photos,
  search,
  selling,
  staff,
  statements,
  storefront,
  toPay,
  transfers,
};
