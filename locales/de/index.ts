import { accountsTexts } from './accounts';
import { generalTexts } from './general';
import { payTexts } from './pay';
import { planningTexts } from './planning';
import { rulesTexts } from './rules';
import { settingsTexts } from './settings';
import { sharingTexts } from './sharing';

export const de = {
  ...generalTexts,
  ...planningTexts,
  ...accountsTexts,
  ...sharingTexts,
  ...payTexts,
  ...rulesTexts,
  ...settingsTexts,
};
