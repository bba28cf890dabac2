armour: 盔甲
arrow: 箭
axe: 斧头 | axe
bar: 条；栏杆
blade: 刀刃；叶片
bow: 弓；鞠躬
bridle: 马笼头
bullet: 子弹
cannon: 大炮
carriage: 马车
cart: 大车；手推车
catapult: 弹弓
chain: 链子 | chains
chariot: 战车；马车
clamp: 夹子；夹住
file: 锉刀；文件
gun: 枪
hammer: 锤子；敲打 | hammer
handle: 把手；柄
harp: 竖琴
hoop: 圈；箍
horseshoe: 马蹄铁
load: 担子；装载
loom: 织布机
mast: 桅杆
nail: 钉子；指甲
needle: 针 | sewing-needle
oar: 船桨
peg: 木钉；木栓
pickaxe: 镐 | pick
pin: 大头针；别针
pinhead: 针头
pipe: 笛子；烟斗；管子
plough: 犁；耕地
poker: 拨火棍
pole: 杆子；（南、北）极
raft: 木筏
rake: 耙子
rein: 缰绳
saddle: 马鞍
scales: 秤；鳞片
shield: 盾牌 | shield
shipwreck: 沉船；海难
shuttle: 梭子
sickle: 镰刀
sled: 雪橇 | sled
sling: 投石器；弹弓
spade: 铁锹
spear: 矛；长枪
spindle: 纺锤
staff: 棍棒；手杖
sword: 剑 | crossed-swords
target: 靶子 | bullseye
telescope: 望远镜 | telescope
tinderbox: 打火匣
tool: 工具 | hammer-and-wrench
trap: 陷阱；困住
trumpet: 喇叭；小号 | trumpet
tube: 管子
voyage: 航行
weapon: 武器
wedge: 楔子
whip: 鞭子
zither: 琴；古琴
