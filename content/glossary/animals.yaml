animal: 动物 | paw-prints
ant: 蚂蚁 | ant
anthill: 蚁丘
antler: 鹿角
baboon: 狒狒
bat: 蝙蝠；球棒
beak: 鸟嘴
bear: 熊；忍受 | bear
beast: 野兽
beaver: 河狸 | beaver
bee: 蜜蜂 | honeybee
beehive: 蜂箱；蜂窝
beetle: 甲虫 | beetle
bird: 鸟 | bird
bittern: 麻鳽（一种水鸟）
blackbird: 乌鸫（一种黑色的鸟） | blackbird
boar: 野猪 | boar
buffalo: 水牛 | water-buffalo
bug: 小虫子 | bug
bull: 公牛 | ox
butterfly: 蝴蝶 | butterfly
cage: 笼子
calf: 小牛
camel: 骆驼 | two-hump-camel
carp: 鲤鱼
cat: 猫 | cat
caterpillar: 毛毛虫 | bug
centipede: 蜈蚣
chick: 小鸡 | baby-chick
chipmunk: 花栗鼠 | chipmunk
cicada: 蝉；知了
clam: 蚌；蛤蜊
claw: 爪子；钳子
coral: 珊瑚 | coral
cow: 奶牛 | cow
coyote: 郊狼
crab: 螃蟹 | crab
crane: 鹤
creature: 生物；动物
cricket: 蟋蟀 | cricket
crocodile: 鳄鱼 | crocodile
crow: 乌鸦；（公鸡）啼叫 | blackbird
crowed: （公鸡）啼叫（过去式）
cub: 幼兽
cuckoo: 布谷鸟
deer: 鹿 | deer
dinosaur: 恐龙 | sauropod
dog: 狗 | dog
dolphin: 海豚 | dolphin
donkey: 驴 | donkey
dove: 鸽子 | dove
dragon: 龙 | dragon
drone: 雄蜂；无人机
duck: 鸭子 | duck
duckling: 小鸭子
eagle: 鹰 | eagle
eel: 鳗鱼
elephant: 大象 | elephant
falcon: 猎鹰
fawn: 小鹿
feather: 羽毛 | feather
fin: 鱼鳍
firefly: 萤火虫
fish: 鱼；钓鱼 | fish
flatfish: 比目鱼
flea: 跳蚤
fleece: 羊毛
fowl: 禽鸟（guinea fowl：珍珠鸡）
fox: 狐狸 | fox
frog: 青蛙 | frog
fur: 皮毛
giraffe: 长颈鹿 | giraffe
glow-worm: 萤火虫
gnat: 小飞虫；蚊子
goat: 山羊 | goat
goldfish: 金鱼
goose: 鹅 | goose
grasshopper: 蚱蜢 | cricket
guinea: （guinea fowl）珍珠鸡
hamster: 仓鼠 | hamster
hare: 野兔 | rabbit
hawk: 鹰 | eagle
hedgehog: 刺猬 | hedgehog
hen: 母鸡 | chicken
heron: 苍鹭
herring: 鲱鱼
hippo: 河马 | hippopotamus
hoopoe: 戴胜鸟
horn: 角；号角
horse: 马 | horse
hyena: 鬣狗
insect: 昆虫 | beetle
jackal: 豺；胡狼
kangaroo: 袋鼠 | kangaroo
kingfisher: 翠鸟
kitten: 小猫 | cat-face
kitty: 小猫咪 | cat-face
koala: 考拉 | koala
ladybird: 瓢虫 | lady-beetle
lamb: 小羊 | ewe
lark: 云雀
leopard: 豹 | leopard
lion: 狮子 | lion
lioness: 母狮子
lizard: 蜥蜴 | lizard
magpie: 喜鹊
mane: 鬃毛
mantis: 螳螂
mare: 母马 | horse
mice: 老鼠（复数） | mouse
mole: 鼹鼠
mongoose: 獴（会捕蛇的小动物）
monkey: 猴子 | monkey
mosquito: 蚊子 | mosquito
mouse: 老鼠；鼠标 | mouse
mule: 骡子
muskrat: 麝鼠
myna: 八哥 | blackbird
nest: 鸟窝 | nest-with-eggs
nightingale: 夜莺
octopus: 章鱼 | octopus
otter: 水獭 | otter
owl: 猫头鹰 | owl
ox: 牛；公牛 | ox
oyster: 牡蛎 | oyster
panda: 熊猫 | panda
parrot: 鹦鹉 | parrot
paw: 爪子 | paw-prints
peacock: 孔雀 | peacock
penguin: 企鹅 | penguin
pet: 宠物
pheasant: 野鸡
pig: 猪 | pig
pigeon: 鸽子
piglet: 小猪 | pig
pike: 狗鱼
polar bear: 北极熊 | polar-bear
pony: 小马 | horse
puppy: 小狗 | dog-face
quail: 鹌鹑
rabbit: 兔子 | rabbit
raccoon: 浣熊；（raccoon dog）狸猫
racehorse: 赛马 | horse
ram: 公羊 | ram
rat: 大老鼠 | rat
raven: 渡鸦；大乌鸦 | blackbird
reindeer: 驯鹿 | deer
rhino: 犀牛 | rhinoceros
robin: 罗宾（人名）；知更鸟
rooster: 公鸡 | rooster
salmon: 鲑鱼
scale: 鳞片；秤
scorpion: 蝎子 | scorpion
seabird: 海鸟
shark: 鲨鱼 | shark
sheep: 绵羊 | ewe
shell: 贝壳；壳 | spiral-shell
shellfish: 贝类
shrimp: 虾 | shrimp
silkworm: 蚕
snail: 蜗牛 | snail
snake: 蛇 | snake
sparrow: 麻雀
spider: 蜘蛛 | spider
squirrel: 松鼠 | chipmunk
stallion: 公马；骏马 | horse
stork: 鹳
swallow: 燕子；吞下
swan: 天鹅 | swan
tadpole: 蝌蚪
tail: 尾巴
thrush: 鸫（一种会唱歌的鸟）
tiger: 老虎 | tiger
toad: 蟾蜍；癞蛤蟆
tortoise: 陆龟 | turtle
trunk: 象鼻；树干；大箱子
tuna: 金枪鱼
turkey: 火鸡；土耳其
turtle: 乌龟；海龟 | turtle
tusk: 长牙；象牙
vulture: 秃鹫
wasp: 黄蜂
weasel: 黄鼠狼
web: 蜘蛛网 | spider-web
whale: 鲸 | whale
whisker: （动物的）胡须
wing: 翅膀 | wing
wolf: 狼 | wolf
woodpecker: 啄木鸟
wool: 羊毛；毛线
worm: 虫子 | worm
wren: 鹪鹩（一种很小的鸟）
zebra: 斑马 | zebra
