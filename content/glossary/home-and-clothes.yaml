balcony: 阳台
basket: 篮子 | basket
bath: 洗澡 | bathtub
bathroom: 浴室 | bathtub
battery: 电池 | battery
bed: 床 | bed
bedroom: 卧室
bin: 垃圾桶 | wastebasket
blanket: 毯子
boot: 靴子 | womans-boot
box: 盒子；箱子 | package
broom: 扫帚 | broom
bucket: 水桶 | bucket
button: 纽扣；按钮
camera: 照相机 | camera
cap: 鸭舌帽 | billed-cap
chair: 椅子 | chair
clock: 钟 | mantelpiece-clock
clothes: 衣服 | womans-clothes
coat: 外套 | coat
coin: 硬币 | coin
computer: 电脑 | laptop
door: 门 | door
downstairs: 在楼下
dress: 连衣裙 | dress
email: 电子邮件 | e-mail
fan: 风扇；扇子
flat: 公寓；平的
floor: 地板；楼层
fridge: 冰箱
garden: 花园 | tulip
gate: 大门
glasses: 眼镜 | glasses
glove: 手套 | gloves
gold: 金子
hat: 帽子 | womans-hat
helmet: 头盔 | rescue-workers-helmet
home: 家 | house
house: 房子 | house-with-garden
housework: 家务 | broom
internet: 互联网 | globe-with-meridians
jacket: 夹克衫
jeans: 牛仔裤 | jeans
key: 钥匙 | key
kitchen: 厨房
ladder: 梯子 | ladder
lamp: 台灯
lift: 电梯；举起 | elevator
light: 灯；光；轻的 | light-bulb
living room: 客厅
machine: 机器
mess: 乱糟糟
message: 消息 | speech-balloon
mirror: 镜子 | mirror
money: 钱 | money-bag
net: 网
news: 新闻；消息
newspaper: 报纸 | newspaper
noise: 噪声
phone: 电话 | mobile-phone
pillow: 枕头
plastic: 塑料
pocket: 口袋
price: 价格
radio: 收音机 | radio
raincoat: 雨衣
roof: 屋顶
room: 房间
rubbish: 垃圾
scarf: 围巾 | scarf
screen: 屏幕
seat: 座位 | seat
shelf: 架子
shelves: 架子（复数）
shirt: 衬衫
shoe: 鞋 | running-shoe
shorts: 短裤 | shorts
shower: 淋浴 | shower
silk: 丝绸
size: 尺码
skirt: 短裙
soap: 肥皂 | soap
sock: 袜子 | socks
sofa: 沙发 | couch-and-lamp
sound: 声音；听起来
stairs: 楼梯
stick: 棍子；粘贴
sunglasses: 太阳镜 | sunglasses
sweater: 毛衣
t-shirt: T恤衫 | t-shirt
table: 桌子
tap: 水龙头 | potable-water
tent: 帐篷 | tent
thing: 东西；事情
toilet: 厕所 | toilet
toothbrush: 牙刷 | toothbrush
torch: 手电筒 | flashlight
towel: 毛巾
trousers: 裤子 | jeans
tv: 电视 | television
umbrella: 雨伞 | umbrella
uniform: 校服；制服
upstairs: 在楼上
video: 视频 | video-camera
wall: 墙 | brick
wheel: 轮子 | wheel
window: 窗户 | window
