import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { garage } from './garage';
import { home } from './home';
import { premium } from './premium';
import { profile } from './profile';
import { rounds } from './rounds';
import { scoring } from './scoring';
import { sync } from './sync';
import { train } from './train';

export const en = {
  auth,
  common,
  errors,
  garage,
  home,
  premium,
  profile,
  rounds,
  scoring,
  sync,
  train,
};
