able: 能够
afraid: 害怕的 | fearful-face
aged: ……岁的；年老的
alike: 相像的
alive: 活着的
amazed: 惊奇的
amazing: 令人惊叹的
ancient: 古代的
angry: 生气的 | angry-face
annoyed: 恼火的
ashamed: 羞愧的
asleep: 睡着的 | sleeping-face
awake: 醒着的
awful: 糟糕的；可怕的
bad: 坏的 | thumbs-down-light
bald: 秃的
bare: 光秃秃的；光着的
beautiful: 美丽的
bent: 弯的；弯下（过去式）
best: 最好的
better: 更好的
big: 大的
bigger: 更大的
bitter: 苦的
black: 黑色（的） | black-circle
blind: 看不见的
blue: 蓝色（的） | blue-circle
blue-green: 蓝绿色的
bored: 觉得无聊的
boring: 无聊的 | yawning-face
brave: 勇敢的
bright: 明亮的；聪明的
broad: 宽的
broken: 坏了的；断了的
brown: 棕色（的） | brown-circle
bumpy: 凹凸不平的
busy: 忙碌的
calm: 平静的 | relieved-face
careful: 小心的；仔细的
careless: 粗心的
cheap: 便宜的
cheerful: 快活的
clean: 干净的；打扫；洗干净
clear: 清澈的；清楚的；清除
clever: 聪明的
clumsy: 笨手笨脚的
cold: 冷的；感冒
colour: 颜色；涂色 | artist-palette
coloured: 彩色的；涂了色的
colourful: 五颜六色的 | rainbow
comfortable: 舒服的
common: 普通的；常见的
confusing: 让人糊涂的
cool: 凉爽的；酷的
crooked: 弯曲的
crowded: 拥挤的
cruel: 残忍的
curly: 卷曲的
cute: 可爱的
daily: 每天的
danger: 危险 | warning
dangerous: 危险的 | warning
dark: 黑暗的；深色的
dead: 死的
dearest: 最亲爱的；最心爱的
deep: 深的
delicious: 美味的 | face-savoring-food
delighted: 非常高兴的
different: 不同的
difficult: 困难的
dirty: 脏的
dizzy: 头晕的 | face-with-spiral-eyes
dressed: 穿着；打扮成
dry: 干的；弄干
dull: 乏味的；暗淡的；钝的
dusty: 满是灰尘的
early: 早的
eastern: 东方的
easy: 容易的
elder: 年长的
eldest: 最年长的
empty: 空的；倒空
enormous: 巨大的
equal: 相等的；平等的
everyday: 日常的
excited: 兴奋的 | star-struck
exciting: 令人兴奋的 | star-struck
expensive: 昂贵的
extra: 额外的
faint: 晕倒；微弱的
fair: 公平的；集市
fairest: 最美的；最公平的
fake: 假的
"false": 假的
familiar: 熟悉的
famous: 著名的
far: 远的
faraway: 遥远的
farther: 更远
fast: 快的；快地；牢牢地
fat: 胖的；肥的
favourite: 最喜爱的
fierce: 凶猛的
fiery: 火一般的
fine: 很好的；精美的
firm: 牢固的
five-coloured: 五色的
flaming: 燃烧着的
foolish: 愚蠢的
free: 自由的；免费的；有空的；释放
fresh: 新鲜的
friendly: 友好的 | hugging-face
frightened: 害怕的 | fearful-face
frozen: 冻住的
full: 满的；饱的
funny: 好笑的 | face-with-tears-of-joy
furious: 非常生气的 | pouting-face
furry: 毛茸茸的
gentle: 温柔的
glad: 高兴的 | smiling-face-with-smiling-eyes
golden: 金色的
gone: 不见了；走了
good: 好的 | thumbs-up-light
grand: 宏伟的；气派的
great: 伟大的；巨大的；好极了
greater: 更伟大的；更大的
greatest: 最伟大的；最大的
greedy: 贪心的
green: 绿色（的） | green-circle
grey: 灰色（的） | grey-heart
hairy: 多毛的
handsome: 英俊的；漂亮的
happy: 高兴的 | grinning-face-with-smiling-eyes
hard: 努力地；用力地；难的；硬的
hard-working: 勤奋的
harmless: 不会伤人的
healthy: 健康的
heavy: 重的 | person-lifting-weights-light
helpful: 乐于助人的
high: 高的；高高地
hollow: 空心的；洞
holy: 神圣的
homely: 朴素的；像家一样的
honest: 诚实的
hot: 热的；烫的；辣的 | hot-face
hotter: 更热的
huge: 巨大的
hungry: 饿的 | drooling-face
icy: 冰冷的
ill: 生病的 | face-with-thermometer
important: 重要的
impossible: 不可能的
interesting: 有趣的
jealous: 嫉妒的
juicy: 多汁的
kind: 善良的；种类
lame: 瘸的
large: 大的
last: 最后的；上一个；持续
late: 迟的；晚的
lazy: 懒惰的
least: 最少；（at least）至少
lighter: 更轻的；更亮的
little: 小的；一点儿
lonely: 孤单的
long: 长的；长久的
loose: 松的
loud: 大声的 | speaker-high-volume
lovely: 可爱的；美好的
low: 低的
lucky: 幸运的
mad: 发疯的；气极了的
merry: 快乐的
messy: 凌乱的
mighty: 强大的
missing: 不见了的；想念
monthly: 每月的
muddy: 泥泞的；浑浊的
narrow: 窄的
nasty: 讨厌的
naughty: 淘气的
neat: 整齐的
nervous: 紧张的 | anxious-face-with-sweat
new: 新的
next: 下一个；接下来
nice: 好的；友好的
noisy: 吵闹的
northern: 北方的
oily: 油乎乎的
old: 老的；旧的；……岁的
older: 更年长的；更旧的
oldest: 最年长的；最古老的
ordinary: 普通的
pale: 苍白的
patient: 有耐心的；病人
perfect: 完美的
pink: 粉色（的） | pink-heart
plain: 朴素的；平原
poisonous: 有毒的
polite: 有礼貌的
poor: 贫穷的；可怜的
possible: 可能的
precious: 珍贵的
pretty: 漂亮的
proper: 像样的；合适的
proud: 自豪的；骄傲的
pure: 纯净的
purple: 紫色（的） | purple-circle
quick: 快的
quiet: 安静的 | shushing-face
ragged: 破破烂烂的
rare: 稀有的
raw: 生的
ready: 准备好的
real: 真的
red: 红色（的） | red-circle
red-bearded: 红胡子的
red-hot: 烧得通红的
rich: 富有的
ripe: 熟的
rotten: 腐烂的
rough: 粗糙的；粗暴的
round: 圆的；围绕 | orange-circle
royal: 王室的
rude: 粗鲁的
sad: 难过的 | crying-face
safe: 安全的
salty: 咸的
same: 相同的
sandy: 多沙的；沙僧（人名）
scared: 害怕的 | fearful-face
seasick: 晕船的
sensible: 明智的
serious: 严肃的；严重的
shady: 阴凉的
shaky: 摇晃的；发抖的
shallow: 浅的
shaped: 捏成；……形状的
sharp: 锋利的；敏锐的
shiny: 闪亮的
short: 短的；矮的
shy: 害羞的 | flushed-face
sick: 生病的 | face-with-thermometer
silent: 不出声的
silly: 傻乎乎的 | zany-face
silver: 银子；银色的
simple: 简单的
single: 一个的；单个的
sleepy: 困的 | yawning-face
slippery: 滑的
slow: 慢的 | snail
small: 小的
smart: 聪明的；智能的
smelly: 臭的
smoky: 烟雾弥漫的
smooth: 光滑的；抚平
soft: 柔软的
sore: 疼的
sour: 酸的 | lemon
southern: 南方的
special: 特别的
spicy: 辣的 | hot-pepper
squeaky: 吱吱响的；尖声的
steady: 稳的
steep: 陡的
stern: 严厉的
sticky: 黏的
stiff: 僵硬的
stormy: 有暴风雨的
straight: 直的；笔直地
strange: 奇怪的
strict: 严格的
strong: 强壮的；结实的；强大的
surprised: 惊讶的 | astonished-face
sweet-smelling: 香喷喷的
tall: 高的
tasty: 好吃的 | face-savoring-food
teeny-tiny: 小小的
terrible: 可怕的；糟糕的
thankful: 感激的
thick: 厚的；粗的；浓密的
thin: 瘦的；薄的；细的
thirsty: 口渴的
thorny: 带刺的
three-storey: 三层的
tidy: 整洁的；整理
tight: 紧的；紧紧地
tiny: 极小的
tired: 累的
tiring: 累人的
torn: 撕破的
"true": 真实的
ugly: 难看的
unfair: 不公平的
unhappy: 不高兴的
unkind: 不友善的
untidy: 不整洁的
useful: 有用的
useless: 没用的
usual: 平常的
vain: 爱虚荣的；白费力气的
warm: 暖和的；使暖和
weak: 虚弱的；弱小的
western: 西方的
wet: 湿的；弄湿 | sweat-droplets
white: 白色（的） | white-circle
whole: 整个的
wicked: 邪恶的
wide: 宽的
wild: 野生的
wise: 有智慧的
wonderful: 精彩的；奇妙的
wooden: 木头做的
worn: 磨破的；累坏的；穿过的
worried: 担心的 | worried-face
worse: 更糟的
worst: 最糟的
worth: 值；值得
wrinkled: 有皱纹的
wrong: 错的；有毛病的
yellow: 黄色（的） | yellow-circle
young: 年轻的；年幼的
yummy: 好吃的 | face-savoring-food
