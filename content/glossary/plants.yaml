acorn: 橡果
banyan: 榕树
baobab: 猴面包树
beanstalk: 豆茎
blossom: 花；开花 | cherry-blossom
bramble: 荆棘
bulb: 球根；灯泡
bush: 灌木丛
cane: 甘蔗；手杖
chrysanthemum: 菊花
crop: 庄稼
dogwood: 茱萸
fig: 无花果
fir: 冷杉；枞树 | evergreen-tree
flax: 亚麻
grapevine: 葡萄藤
gum: 树胶；口香糖
hay: 干草
haystack: 干草堆
hedge: 树篱
laurel: 月桂
lily: 百合；睡莲
log: 木头 | wood
lotus: 荷花 | lotus
moss: 苔藓
mulberry: 桑树；桑葚
narcissus: 水仙花；那喀索斯（人名）
nettle: 荨麻
oak: 橡树 | deciduous-tree
palm: 棕榈树；手掌
palm-leaf: 芭蕉叶的；棕榈叶的
petal: 花瓣
pine: 松树 | evergreen-tree
red-bud: 紫荆
reed: 芦苇
rosebush: 玫瑰丛
roses: 玫瑰（复数） | rose
rushes: 灯芯草；冲
stalk: 茎；秆
stem: 茎
straw: 稻草；吸管
stump: 树桩
thorn: 刺
tulip: 郁金香 | tulip
twig: 细树枝
vine: 藤
violet: 紫罗兰
weed: 杂草
willow: 柳树
