import { academy } from './academy';
import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { dashboard } from './dashboard';
import { errors } from './errors';
import { formAnalysis } from './formAnalysis';
import { formNotes } from './formNotes';
import { friends } from './friends';
import { garage } from './garage';
import { glossary } from './glossary';
import { home } from './home';
import { importExport } from './importExport';
import { links } from './links';
import { matches } from './matches';
import { mental } from './mental';
import { premium } from './premium';
import { profile } from './profile';
import { rounds } from './rounds';
import { scoring } from './scoring';
import { sync } from './sync';
import { train } from './train';
import { training } from './training';

export const en = {
  academy,
  auth,
  chat,
  common,
  dashboard,
  errors,
  formAnalysis,
  formNotes,
  friends,
  garage,
  glossary,
  home,
  importExport,
  links,
  matches,
  mental,
  premium,
  profile,
  rounds,
  scoring,
  sync,
  train,
  training,
};
