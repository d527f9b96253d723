import care from './care.json';
import child from './child.json';
import common from './common.json';
import entry from './entry.json';
import errors from './errors.json';
import format from './format.json';
import imports from './imports.json';
import log from './log.json';
import patterns from './patterns.json';
import people from './people.json';
import report from './report.json';
import rooms from './rooms.json';
import settings from './settings.json';
import signIn from './signIn.json';
import sync from './sync.json';
import today from './today.json';

export const en = {
  care,
  child,
  common,
  entry,
  errors,
  format,
  imports,
  log,
  patterns,
  people,
  report,
  rooms,
  settings,
  signIn,
  sync,
  today,
};
