import { defineMessages } from './defineMessages';

export const me = defineMessages({
  en: { reminder: { title: 'Time to read along', body: 'Ten minutes with Myna?' } },
  zh: { reminder: { title: '跟读时间到啦', body: '和八哥一起读十分钟吧！' } },
});
