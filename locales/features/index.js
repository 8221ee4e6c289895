import coreEn from '../en.json';
import coreJa from '../ja.json';
import scanEn from './scan.en.json';
import scanJa from './scan.ja.json';
import remindersEn from './reminders.en.json';
import remindersJa from './reminders.ja.json';
import sharingEn from './sharing.en.json';
import sharingJa from './sharing.ja.json';
import googleEn from './google.en.json';
import googleJa from './google.ja.json';
import adsEn from './ads.en.json';
import adsJa from './ads.ja.json';

export const en = { ...coreEn, ...scanEn, ...remindersEn, ...sharingEn, ...googleEn, ...adsEn };
export const ja = { ...coreJa, ...scanJa, ...remindersJa, ...sharingJa, ...googleJa, ...adsJa };
