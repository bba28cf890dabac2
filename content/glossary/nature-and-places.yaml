abroad: 在国外
africa: 非洲 | globe-showing-europe-africa
air: 空气；空中
airport: 机场 | airplane-departure
america: 美国
ash: 灰
australia: 澳大利亚
bamboo: 竹子 | pine-decoration
bank: 河岸；银行
barn: 谷仓
bathhouse: 澡堂
beach: 海滩 | beach-with-umbrella
beijing: 北京
bench: 长椅
bike: 自行车 | bicycle
boat: 小船 | sailboat
bookshop: 书店
border: 边境
bottom: 底部
branch: 树枝
breeze: 微风
bridge: 桥 | bridge-at-night
britain: 英国
bubble: 泡泡 | bubbles
building: 楼房；建造
bus: 公交车 | bus
bus stop: 公交车站 | bus-stop
canada: 加拿大
capital: 首都
car: 小汽车 | automobile
castle: 城堡 | castle
causeway: 堤道
cave: 山洞
centre: 中心
channel: 水道
china: 中国
church: 教堂 | church
cinema: 电影院 | cinema
city: 城市 | cityscape
clay: 黏土
cliff: 悬崖
cloud: 云 | cloud
cloudy: 多云的 | cloud
corner: 拐角；角落
cottage: 小屋 | house-with-garden
country: 国家；乡村
countryside: 乡村
cowshed: 牛棚
crossing: 穿过；十字路口；人行横道
crossroads: 十字路口
desert: 沙漠 | desert
dew: 露水
dike: 堤坝
direction: 方向
dirt: 泥土；脏东西
ditch: 沟
drop: 掉落；一滴 | droplet
droppings: （鸟兽的）粪便
dung: 粪
dust: 灰尘
earth: 地球；大地；泥土
earthquake: 地震
east: 东方
edge: 边缘
empire: 帝国
end: 结束；尽头
energy: 能量 | high-voltage
england: 英格兰
factory: 工厂 | factory
farm: 农场 | tractor
farmyard: 农家院子
field: 田地；田野 | sheaf-of-rice
fire: 火 | fire
firelight: 火光
flame: 火焰 | fire
flight: 飞行；航班
flood: 洪水；淹没
flower: 花 | blossom
foam: 泡沫
fog: 雾 | fog
foggy: 有雾的 | fog
footprint: 脚印 | footprints
footstep: 脚步；脚步声
forest: 森林 | evergreen-tree
france: 法国
front: 前面
frost: 霜；严寒
grass: 草 | herb
grave: 坟墓
great wall: 长城
ground: 地面；磨碎（过去式）
harbour: 港口
heat: 热；加热
hill: 小山 | mountain
hole: 洞 | hole
hometown: 家乡
hospital: 医院 | hospital
hotel: 旅馆 | hotel
hut: 小屋 | hut
ice: 冰 | ice
indoors: 在室内
inn: 客栈
island: 岛 | desert-island
journey: 旅程
kingdom: 王国
lake: 湖 | national-park
land: 土地；国度；降落
lane: 小巷
leaf: 叶子 | leaf-fluttering-in-wind
leaves: 叶子（复数）；离开 | leaf-fluttering-in-wind
left: 离开了；剩下的；左边
lightning: 闪电 | high-voltage
london: 伦敦
market: 市场
marsh: 沼泽
maze: 迷宫
meadow: 草地
middle: 中间
milky: 乳白色的（Milky Way：银河）
mill: 磨坊；石磨
mist: 薄雾
moon: 月亮 | crescent-moon
moonlight: 月光
mount: 山 | mountain
mountain: 高山 | snow-capped-mountain
mud: 泥
museum: 博物馆 | classical-building
nature: 大自然 | national-park
north: 北方
north-west: 西北
pagoda: 宝塔
palace: 宫殿 | castle
park: 公园 | national-park
part: 部分；角色
path: 小路
peak: 山峰 | snow-capped-mountain
pit: 坑
place: 地方
plane: 飞机 | airplane
planet: 行星 | ringed-planet
plant: 种植；植物 | potted-plant
pond: 池塘
pool: 水池；游泳池
port: 港口
post office: 邮局
prison: 监狱
province: 省；州
puddle: 水坑
rain: 雨；下雨 | cloud-with-rain
rainbow: 彩虹 | rainbow
rainy: 下雨的 | cloud-with-rain
ray: 光线
restaurant: 餐馆 | fork-and-knife-with-plate
right: 对的；右边；正好
ripple: 波纹
river: 河
road: 马路 | motorway
rock: 岩石；摇晃 | rock
rocket: 火箭 | rocket
root: 根
rose: 玫瑰；升起（过去式）
sand: 沙子
sea: 大海 | water-wave
seed: 种子
shade: 阴凉处
shadow: 影子
shanghai: 上海
shed: 棚屋
shelter: 躲避的地方；躲避
ship: 轮船 | ship
shop: 商店；购物 | convenience-store
shore: 岸
side: 一边；一方
sign: 标志；招牌；迹象
sky: 天空 | sun-behind-small-cloud
smoke: 烟
snow: 雪；下雪 | snowflake
snowflake: 雪花 | snowflake
snowman: 雪人 | snowman
snowy: 下雪的 | cloud-with-snow
soil: 土壤
south: 南方
space: 太空；空地
spark: 火星
stable: 马厩
star: 星星 | star
state: 国；诸侯国
station: 车站 | station
steam: 蒸汽；蒸
stone: 石头 | rock
store: 储藏；商店
storm: 暴风雨 | cloud-with-lightning-and-rain
stream: 小溪
street: 街道
suitcase: 行李箱 | luggage
sun: 太阳；孙（姓） | sun
sunflower: 向日葵 | sunflower
sunny: 晴朗的 | sun
sunrise: 日出 | sunrise
sunset: 日落 | sunset
sunshine: 阳光 | sun
supermarket: 超市 | shopping-cart
taxi: 出租车 | taxi
temple: 寺庙
theatre: 剧院
thunder: 雷；雷声
ticket: 票 | ticket
tip: 尖端
top: 顶部
tower: 塔 | tokyo-tower
town: 城镇 | houses
track: 足迹；小路
tractor: 拖拉机 | tractor
traffic: 交通 | vertical-traffic-light
traffic light: 红绿灯 | vertical-traffic-light
train: 火车；训练
tree: 树 | deciduous-tree
trip: 旅行；绊倒
tunnel: 地道
uk: 英国
underground: 在地下；地铁
valley: 山谷
view: 景色
village: 村庄 | houses
waterfall: 瀑布
way: 路；方法
weather: 天气 | sun-behind-cloud
west: 西方
wind: 风 | wind-face
windy: 有风的 | wind-face
wood: 木头；树林 | wood
workshop: 作坊
world: 世界 | globe-showing-asia-australia
zoo: 动物园
