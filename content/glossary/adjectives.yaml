able: 能够
afraid: 害怕的 | fearful-face
amazing: 令人惊叹的
ancient: 古代的
angry: 生气的 | angry-face
asleep: 睡着的 | sleeping-face
awake: 醒着的
bad: 坏的 | thumbs-down-light
beautiful: 美丽的
best: 最好的
better: 更好的
big: 大的
bigger: 更大的
black: 黑色（的） | black-circle
blue: 蓝色（的） | blue-circle
boring: 无聊的
brave: 勇敢的
bright: 明亮的
broken: 坏了的
brown: 棕色（的） | brown-circle
busy: 忙碌的
calm: 平静的 | relieved-face
careful: 小心的；仔细的
cheap: 便宜的
clean: 干净的；打扫
clear: 清澈的；清楚的
clever: 聪明的
cold: 冷的；感冒 | cold-face
colour: 颜色；涂色 | artist-palette
colourful: 五颜六色的 | rainbow
cool: 凉爽的；酷的
curly: 卷曲的
cute: 可爱的
danger: 危险 | warning
dangerous: 危险的 | warning
dark: 黑暗的；深色的
deep: 深的
delicious: 美味的 | face-savoring-food
different: 不同的
difficult: 困难的
dirty: 脏的
dry: 干的
early: 早的
easy: 容易的
empty: 空的
everyday: 日常的
excited: 兴奋的 | star-struck
exciting: 令人兴奋的
expensive: 昂贵的
fair: 公平的
famous: 著名的
far: 远的
faraway: 遥远的
fast: 快的；快地
fat: 胖的
favourite: 最喜爱的
fine: 很好的
free: 有空的；自由的；免费的
fresh: 新鲜的
friendly: 友好的 | hugging-face
full: 满的；饱的
funny: 好笑的 | face-with-tears-of-joy
glad: 高兴的
golden: 金色的
gone: 不见了
good: 好的 | thumbs-up-light
great: 好极了；伟大的
greedy: 贪心的
green: 绿色（的） | green-circle
grey: 灰色（的） | grey-heart
happy: 高兴的 | grinning-face-with-smiling-eyes
hard: 努力地；难的；硬的
hard-working: 勤奋的
healthy: 健康的
heavy: 重的
helpful: 乐于助人的
high: 高的；高高地
honest: 诚实的
hot: 热的；辣的 | hot-face
huge: 巨大的
hungry: 饿的
ill: 生病的 | face-with-thermometer
important: 重要的
interesting: 有趣的
kind: 善良的；种类
large: 大的
last: 上一个；最后的
late: 迟的；晚的
lazy: 懒惰的
little: 小的；一点儿
lonely: 孤单的
long: 长的
loud: 大声的 | speaker-high-volume
lovely: 可爱的
low: 低的
lucky: 幸运的
merry: 快乐的
messy: 凌乱的
naughty: 淘气的
nervous: 紧张的 | anxious-face-with-sweat
new: 新的
next: 下一个；接下来
nice: 美好的
noisy: 吵闹的
old: 老的；旧的；……岁的
patient: 有耐心的；病人
perfect: 完美的
pink: 粉色（的） | pink-heart
polite: 有礼貌的
poor: 贫穷的；可怜的
pretty: 漂亮的
proud: 自豪的；骄傲的
purple: 紫色（的） | purple-circle
quick: 快的
quiet: 安静的 | shushing-face
ready: 准备好的
real: 真的
red: 红色（的） | red-circle
rich: 富有的
round: 圆的
sad: 难过的 | crying-face
safe: 安全的
salty: 咸的
same: 相同的
scared: 害怕的 | fearful-face
sharp: 锋利的
short: 短的；矮的
shy: 害羞的 | flushed-face
sick: 生病的 | face-with-thermometer
silly: 傻乎乎的 | zany-face
silver: 银色的
sleepy: 困的 | yawning-face
slow: 慢的 | snail
small: 小的
smart: 聪明的；智能的
soft: 柔软的
sour: 酸的 | lemon
special: 特别的
spicy: 辣的 | hot-pepper
straight: 直的；笔直地
strange: 奇怪的
strict: 严格的
strong: 强壮的；结实的
surprised: 惊讶的 | astonished-face
tall: 高的
thick: 厚的
thin: 瘦的；薄的
thirsty: 口渴的
tidy: 整洁的；整理
tiny: 极小的
tired: 累的 | tired-face
"true": 真实的
ugly: 难看的
unhappy: 不高兴的
useful: 有用的
warm: 暖和的
weak: 虚弱的
wet: 湿的 | sweat-droplets
white: 白色（的） | white-circle
whole: 整个的
wide: 宽的
wild: 野生的
wise: 有智慧的
wonderful: 精彩的
worried: 担心的 | worried-face
worse: 更糟的
wrong: 错的
yellow: 黄色（的） | yellow-circle
young: 年轻的；年幼的
yummy: 好吃的 | face-savoring-food
