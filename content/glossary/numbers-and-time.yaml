afternoon: 下午
april: 四月
august: 八月
autumn: 秋天 | maple-leaf
bedtime: 睡觉时间 | person-in-bed-light
birthday: 生日 | birthday-cake
calendar: 日历 | calendar
centimetre: 厘米
christmas: 圣诞节 | christmas-tree
cockcrow: 鸡叫时；天亮时
date: 日期；枣
dawn: 黎明 | sunrise
day: 天；白天
december: 十二月
degree: 度
double: 双；加倍
dozen: 十二个；（dozens）几十
dusk: 黄昏
eight: 八 | keycap-8
eighteen: 十八
eighth: 第八
eighty: 八十
eighty-one: 八十一
eighty-six: 八十六
eleven: 十一
eleventh: 第十一
eve: 前夜；除夕
evening: 傍晚；晚上 | sunset
february: 二月
festival: 节日 | red-paper-lantern
fifteen: 十五
fifteenth: 第十五
fifth: 第五
fifty: 五十
first: 第一；首先 | 1st-place-medal
five: 五 | keycap-5
forty: 四十
forty-nine: 四十九
four: 四 | keycap-4
fourteen: 十四
fourth: 第四
friday: 星期五
future: 未来
half: 一半
holiday: 假期 | beach-with-umbrella
hour: 小时
hundred: 百 | hundred-points
inch: 英寸；寸
january: 一月
july: 七月
june: 六月
kilo: 千克
kilometre: 千米
lunchtime: 午饭时间
march: 三月；行军
metre: 米
mid-autumn: 中秋
midnight: 午夜
midwinter: 隆冬
mile: 英里；里
million: 百万
minus: 减 | minus
minute: 分钟 | stopwatch
moment: 片刻
monday: 星期一
month: 月份 | spiral-calendar
morning: 早晨；上午 | sunrise
national: 国家的
new year: 新年 | fireworks
night: 夜晚 | night-with-stars
nine: 九 | keycap-9
nine-year-old: 九岁的
nineteen: 十九
ninety: 九十
ninth: 第九
noon: 中午
november: 十一月
number: 数字；号码 | input-numbers
o'clock: ……点钟 | three-oclock
october: 十月
one: 一；一个 | keycap-1
pair: 一双；一对
plus: 加 | plus
quarter: 一刻钟；四分之一
saturday: 星期六
season: 季节
second: 第二；秒
september: 九月
seven: 七 | keycap-7
seventeen: 十七
seventh: 第七
seventy: 七十
seventy-two: 七十二
six: 六 | keycap-6
sixteen: 十六
sixth: 第六
sixty: 六十
sixty-four: 六十四
spring: 春天；泉水；跳起 | cherry-blossom
spring festival: 春节 | firecracker
sum: 算术题；总数
summer: 夏天 | sun
sunday: 星期日
ten: 十 | keycap-10
ten-year-old: 十岁的
tenth: 第十
third: 第三
thirteen: 十三
thirty: 三十
thirty-five: 三十五
thirty-six: 三十六
thirty-three: 三十三
thousand: 千
three: 三 | keycap-3
three-year: 三年的
thursday: 星期四
time: 时间；次；倍 | alarm-clock
today: 今天
tomorrow: 明天
tonight: 今晚
tuesday: 星期二
twelfth: 第十二
twelve: 十二
twentieth: 第二十
twenty: 二十
twenty-five: 二十五
twenty-nine: 二十九
twenty-two: 二十二
two: 二 | keycap-2
wartime: 战时
wednesday: 星期三
week: 星期；周
weekend: 周末
winter: 冬天 | snowflake
year: 年；岁
yesterday: 昨天
yuan: 元；也用于人名
zero: 零 | keycap-0
