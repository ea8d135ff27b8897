import { addresses } from './addresses';
import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { cravings } from './cravings';
import { dishes } from './dishes';
import { kitchens } from './kitchens';
import { location } from './location';
import { map } from './map';
import { media } from './media';
import { menu } from './menu';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { orders } from './orders';
import { profile } from './profile';
import { reviews } from './reviews';
import { shell } from './shell';

export const es = {
  addresses,
  auth,
  chat,
  common,
  cravings,
  dishes,
  kitchens,
  location,
  map,
  media,
  menu,
  moderation,
  notifications,
  orders,
  profile,
  reviews,
  shell,
};
