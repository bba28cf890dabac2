abroad: 在国外
africa: 非洲
air: 空气
airport: 机场 | airplane-departure
america: 美国
australia: 澳大利亚
bamboo: 竹子
bank: 银行；河岸 | bank
beach: 海滩 | beach-with-umbrella
beijing: 北京
bench: 长椅
bike: 自行车 | bicycle
boat: 小船 | sailboat
bookshop: 书店
bottom: 底部
branch: 树枝
bridge: 桥 | bridge-at-night
britain: 英国
building: 楼房 | office-building
bus: 公交车 | bus
bus stop: 公交车站 | bus-stop
canada: 加拿大
capital: 首都
car: 小汽车 | automobile
castle: 城堡 | castle
cave: 山洞
china: 中国
cinema: 电影院 | cinema
city: 城市 | cityscape
cloud: 云 | cloud
cloudy: 多云的 | cloud
corner: 拐角；角落
country: 国家；乡村
countryside: 乡村
crossing: 十字路口；人行横道
desert: 沙漠 | desert
drop: 一滴；掉落 | droplet
earth: 地球 | globe-showing-asia-australia
earthquake: 地震
east: 东方
end: 结束；尽头
energy: 能量 | high-voltage
england: 英格兰
factory: 工厂 | factory
farm: 农场 | tractor
field: 田野 | sheaf-of-rice
fire: 火 | fire
flight: 航班 | airplane
flower: 花 | blossom
foggy: 有雾的 | fog
footprint: 脚印 | footprints
forest: 森林 | evergreen-tree
france: 法国
front: 前面
grass: 草 | herb
great wall: 长城
ground: 地面
hill: 小山 | mountain
hole: 洞 | hole
hometown: 家乡
hospital: 医院 | hospital
hotel: 旅馆 | hotel
ice: 冰 | ice
indoors: 在室内
island: 岛 | desert-island
journey: 旅程
lake: 湖
land: 陆地；降落
leaf: 叶子 | leaf-fluttering-in-wind
leaves: 叶子（复数）；离开 | fallen-leaf
left: 左边；离开了；剩下的 | left-arrow
london: 伦敦
market: 市场
middle: 中间
moon: 月亮 | crescent-moon
mountain: 高山 | snow-capped-mountain
mud: 泥
museum: 博物馆 | classical-building
nature: 大自然 | national-park
north: 北方
palace: 宫殿
park: 公园 | national-park
part: 部分；角色
path: 小路
place: 地方
plane: 飞机 | airplane
planet: 行星 | ringed-planet
plant: 植物；种植 | potted-plant
pond: 池塘
pool: 游泳池
post office: 邮局 | post-office
rain: 雨；下雨 | cloud-with-rain
rainbow: 彩虹 | rainbow
rainy: 下雨的 | cloud-with-rain
restaurant: 餐馆 | fork-and-knife-with-plate
right: 右边；对的 | right-arrow
river: 河
road: 马路 | motorway
rock: 岩石 | rock
rocket: 火箭 | rocket
root: 根
rose: 玫瑰 | rose
sand: 沙子
sea: 大海 | water-wave
seed: 种子
shadow: 影子
shanghai: 上海
ship: 轮船 | ship
shop: 商店；购物 | convenience-store
side: 一边
sign: 标志 | placard
sky: 天空
smoke: 烟
snow: 雪；下雪 | snowflake
snowman: 雪人 | snowman
snowy: 下雪的 | cloud-with-snow
soil: 土壤
south: 南方
space: 太空 | milky-way
star: 星星 | star
station: 车站 | station
stone: 石头 | rock
storm: 暴风雨 | cloud-with-lightning-and-rain
street: 街道
suitcase: 行李箱 | luggage
sun: 太阳 | sun
sunflower: 向日葵 | sunflower
sunny: 晴朗的 | sun
sunrise: 日出 | sunrise
sunshine: 阳光 | sun
supermarket: 超市 | shopping-cart
taxi: 出租车 | taxi
ticket: 票 | ticket
top: 顶部
tower: 塔
town: 城镇 | houses
tractor: 拖拉机 | tractor
traffic: 交通 | vertical-traffic-light
traffic light: 红绿灯 | vertical-traffic-light
train: 火车 | train
tree: 树 | deciduous-tree
trip: 旅行 | luggage
uk: 英国
underground: 地铁 | metro
village: 村庄 | houses
way: 路；方法
weather: 天气 | sun-behind-cloud
west: 西方
wind: 风 | wind-face
windy: 有风的 | wind-face
wood: 木头；树林 | wood
world: 世界 | globe-showing-asia-australia
zoo: 动物园
