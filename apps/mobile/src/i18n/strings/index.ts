import { account } from './account';
import { checkout } from './checkout';
import { common } from './common';
import { listing } from './listing';
import { nav } from './nav';
import { notifications } from './notifications';
import { orders } from './orders';
import { photos } from './photos';
import { search } from './search';
import { selling } from './selling';
import { staff } from './staff';
import { storefront } from './storefront';

/** Each string holds both languages side by side, so that neither can be left behind. */
export const strings = {
  account,
  checkout,
  common,
  listing,
  nav,
  notifications,
  orders,
  photos,
  search,
  selling,
  staff,
  storefront,
};
