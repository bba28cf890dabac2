attic: 阁楼
balcony: 阳台
barrel: 木桶
basket: 篮子 | basket
bath: 洗澡 | bathtub
bathroom: 浴室 | bathtub
battery: 电池 | battery
bead: 珠子
beam: 房梁；光束
bed: 床 | bed
bedroom: 卧室
belt: 腰带
bill: 账单；鸟嘴
bin: 垃圾桶；也用于人名
blanket: 毯子
board: 木板；（在）船上
boot: 靴子 | womans-boot
box: 盒子；箱子 | package
brick: 砖 | brick
brocade: 锦缎
bronze: 青铜
broom: 扫帚 | broom
bucket: 水桶 | bucket
bundle: 一捆；包袱
button: 纽扣；按钮
camera: 照相机 | camera
cap: 帽子 | billed-cap
carpet: 地毯
cellar: 地窖
chair: 椅子 | chair
chalk: 粉笔；白垩
charcoal: 木炭
chimney: 烟囱
cloak: 斗篷
clock: 钟 | mantelpiece-clock
cloth: 布
clothes: 衣服 | womans-clothes
coal: 煤；炭火
coat: 外套；（动物的）皮毛 | coat
coin: 硬币 | coin
collar: 项圈；衣领
comb: 梳子；梳
computer: 电脑 | laptop
cotton: 棉花
cradle: 摇篮
crown: 王冠 | crown
crystal: 水晶
cupboard: 橱柜
curtain: 帘子
cushion: 垫子
diamond: 钻石 | gem-stone
door: 门 | door
doorstep: 门口的台阶
dot: 小点
downstairs: 在楼下
drain: 排水沟；排干
drawer: 抽屉
dress: 连衣裙；穿衣服 | dress
dustbin: 垃圾箱 | wastebasket
email: 电子邮件 | e-mail
fan: 扇子；风扇；范（姓）
fence: 篱笆
firecracker: 鞭炮 | firecracker
firewood: 柴火 | wood
flat: 平的；公寓
floor: 地板；楼层
fluff: 绒毛
fridge: 冰箱
garden: 花园 | tulip
gate: 大门
glasses: 眼镜 | glasses
glove: 手套 | gloves
gold: 金子；金色的
gutter: 排水沟
hairpin: 发簪
hat: 帽子 | womans-hat
headband: 头箍
heap: 一堆
helmet: 头盔 | rescue-workers-helmet
home: 家 | house
hood: 兜帽；（Robin Hood）罗宾汉
house: 房子 | house-with-garden
housework: 家务 | broom
incense: 香
internet: 互联网 | globe-with-meridians
iron: 铁
jacket: 夹克衫
jade: 玉
jar: 罐子；坛子
jeans: 牛仔裤 | jeans
jewel: 宝石 | gem-stone
jug: 水壶；罐子
key: 钥匙 | key
keyhole: 钥匙孔
kitchen: 厨房
knot: 绳结 | knot
ladder: 梯子 | ladder
lamp: 灯；台灯
layer: 一层
leather: 皮革
lid: 盖子
lift: 举起；电梯
light: 光；灯；轻的；点燃
living room: 客厅
lock: 锁；锁上 | locked
luggage: 行李 | luggage
machine: 机器
mark: 记号；做记号
mask: 面具
mat: 垫子；席子
mattress: 床垫
mess: 乱糟糟
message: 消息 | speech-balloon
metal: 金属
mirror: 镜子 | mirror
mitten: 连指手套
money: 钱 | money-bag
necklace: 项链
net: 网
news: 新闻；消息
newspaper: 报纸 | newspaper
noise: 响声；噪声
oven: 烤炉
patch: 补丁；一小块
pearl: 珍珠
penny: 便士（一种小硬币）；彭妮（名字）
phone: 电话 | mobile-phone
pile: 一堆；堆起
pill: 药丸 | pill
pillar: 柱子
pillow: 枕头
pitcher: 大水罐
plastic: 塑料
pocket: 口袋
poison: 毒药
powder: 粉末
price: 价格
purse: 钱包 | purse
quilt: 被子
radio: 收音机 | radio
rag: 破布；破衣服
raincoat: 雨衣
ribbon: 丝带 | ribbon
robe: 长袍
roof: 屋顶
room: 房间；空地方
rubbish: 垃圾
sack: 大口袋
sandal: 凉鞋；草鞋
sawdust: 锯末
scarf: 围巾 | scarf
screen: 屏幕
seat: 座位 | seat
sheepskin: 羊皮
sheet: 床单；一张
shelf: 架子
shelves: 架子（复数）
shirt: 衬衫 | necktie
shoe: 鞋 | running-shoe
shorts: 短裤 | shorts
shower: 淋浴；一阵（雨）
silk: 丝绸
size: 大小；尺码
skirt: 短裙
sleeve: 袖子
slipper: 拖鞋；舞鞋
soap: 肥皂 | soap
sock: 袜子 | socks
sofa: 沙发 | couch-and-lamp
soot: 煤灰
sound: 声音；听起来
spot: 斑点；地点
spout: 壶嘴
stairs: 楼梯
statue: 雕像
stick: 棍子；粘住；插
stitch: 针脚；缝
storeroom: 储藏室
stove: 炉子
strip: 一长条
stripe: 条纹
suit: 一套衣服；适合
sunglasses: 太阳镜 | sunglasses
sweater: 毛衣
switch: 开关；拂尘
t-shirt: T恤衫 | t-shirt
table: 桌子
tap: 轻敲；水龙头
teapot: 茶壶 | teapot
tent: 帐篷 | tent
thing: 东西；事情
thread: 线 | thread
throne: 王座
tin: 锡；铁罐
toilet: 厕所 | toilet
toothbrush: 牙刷 | toothbrush
torch: 手电筒；火把
towel: 毛巾
treasure: 财宝
trousers: 裤子 | jeans
tub: 大盆；木桶
tv: 电视 | television
umbrella: 雨伞 | umbrella
uniform: 校服；制服
upstairs: 在楼上
vase: 花瓶
veil: 面纱
video: 视频 | video-camera
wall: 墙 | brick
wax: 蜡
wheel: 轮子 | wheel
window: 窗户 | window
yard: 院子
