import auth from './auth.json';
import common from './common.json';
import cv from './cv.json';
import editor from './editor.json';
import forum from './forum.json';
import home from './home.json';
import housing from './housing.json';
import jobs from './jobs.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import practice from './practice.json';
import premium from './premium.json';
import recruiter from './recruiter.json';
import settings from './settings.json';
import shell from './shell.json';
import study from './study.json';

export const en = {
  auth,
  common,
  cv,
  editor,
  forum,
  home,
  housing,
  jobs,
  moderation,
  notifications,
  practice,
  premium,
  recruiter,
  settings,
  shell,
  study,
};
