import { account } from './account';
import { browse } from './browse';
import { common } from './common';
import { imageSets } from './imageSets';
import { legal } from './legal';
import { lessons } from './lessons';
import { me } from './me';
import { offline } from './offline';
import { practice } from './practice';
import { review } from './review';
import { stories } from './stories';
import { subscription } from './subscription';

export type Language = 'en' | 'zh';

function collectMessages<L extends Language>(language: L) {
  return {
    account: account[language],
    browse: browse[language],
    common: common[language],
    imageSets: imageSets[language],
    legal: legal[language],
    lessons: lessons[language],
    me: me[language],
    offline: offline[language],
    practice: practice[language],
    review: review[language],
    stories: stories[language],
    subscription: subscription[language],
  };
}

export const resources = {
  en: { translation: collectMessages('en') },
  zh: { translation: collectMessages('zh') },
};
