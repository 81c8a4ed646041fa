import { dailyLimit } from './dailyLimit';
import { emptyCv } from './emptyCv';
import { flashcards } from './flashcards';
import { housingPlaceholder1 } from './housingPlaceholder1';
import { housingPlaceholder2 } from './housingPlaceholder2';
import { listening } from './listening';
import { offline } from './offline';
import { welcome } from './welcome';
import { logo } from './logo';

export const illustrations = {
  dailyLimit,
  emptyCv,
  flashcards,
  housingPlaceholder1,
  housingPlaceholder2,
  listening,
  offline,
  welcome,
  logo,
};
