apple: 苹果 | red-apple
banana: 香蕉 | banana
bean: 豆子 | beans
beef: 牛肉 | cut-of-meat
berry: 浆果
biscuit: 饼干 | cookie
bottle: 瓶子
bowl: 碗 | bowl-with-spoon
bread: 面包 | bread
breakfast: 早餐 | cooking
buckwheat: 荞麦
bun: 包子；小圆面包
butter: 黄油 | butter
cabbage: 卷心菜；白菜 | leafy-green
cake: 蛋糕；糕饼 | birthday-cake
carrot: 胡萝卜 | carrot
cheese: 奶酪 | cheese-wedge
cherry: 樱桃 | cherries
chestnut: 栗子 | chestnut
chicken: 鸡；鸡肉 | chicken
chip: 碎片；薯条
chips: 薯条 | french-fries
chocolate: 巧克力 | chocolate-bar
chopstick: 筷子 | chopsticks
chopsticks: 筷子 | chopsticks
coconut: 椰子 | coconut
coffee: 咖啡 | hot-beverage
cola: 可乐 | cup-with-straw
corn: 玉米 | ear-of-corn
cream: 奶油
cucumber: 黄瓜 | cucumber
cup: 杯子 | teacup-without-handle
dinner: 晚餐；正餐 | pot-of-food
dish: 盘子；菜肴 | fork-and-knife-with-plate
dough: 面团
dumpling: 饺子；团子 | dumpling
egg: 鸡蛋 | egg
eggshell: 蛋壳
feast: 盛宴
flour: 面粉
food: 食物
fork: 叉子；岔路 | fork-and-knife
fruit: 水果
gall: 胆
garlic: 大蒜 | garlic
ginger: 姜 | ginger-root
gingerbread: 姜饼
ginseng: 人参
glass: 玻璃；玻璃杯
gourd: 葫芦
grain: 谷物；一粒
grape: 葡萄 | grapes
ham: 火腿
hamburger: 汉堡包 | hamburger
handful: 一把
herb: 草药；香草 | herb
honey: 蜂蜜 | honey-pot
ice cream: 冰激凌 | soft-ice-cream
juice: 果汁 | beverage-box
knife: 刀 | kitchen-knife
leftovers: 剩饭剩菜
lemon: 柠檬 | lemon
loaf: 一条（面包） | bread
lunch: 午餐 | bento-box
mango: 芒果 | mango
meal: 一顿饭 | fork-and-knife-with-plate
meat: 肉 | cut-of-meat
melon: 瓜 | melon
menu: 菜单
milk: 牛奶 | glass-of-milk
millet: 小米
mooncake: 月饼 | moon-cake
mouthful: 一口
mushroom: 蘑菇 | brown-mushroom
mutton: 羊肉
noodles: 面条 | steaming-bowl
nut: 坚果 | chestnut
oat: 燕麦
oil: 油
olive: 橄榄 | olive
onion: 洋葱 | onion
orange: 橙子；橙色（的） | tangerine
pan: 平底锅 | cooking
pancake: 薄煎饼 | pancakes
paste: 糨糊；糊
pea: 豌豆 | pea-pod
peach: 桃子 | peach
peanut: 花生 | peanuts
pear: 梨 | pear
pepper: 辣椒；胡椒 | hot-pepper
persimmon: 柿子
picnic: 野餐 | basket
pie: 馅饼 | pie
piece: 一块；一片
pineapple: 菠萝 | pineapple
pizza: 比萨饼 | pizza
plate: 盘子 | fork-and-knife-with-plate
plum: 李子；梅子
pod: 豆荚 | pea-pod
pork: 猪肉
porridge: 粥 | bowl-with-spoon
pot: 锅；罐子；盆
potato: 土豆 | potato
pudding: 布丁 | custard
pumpkin: 南瓜
rice: 米饭；稻米 | cooked-rice
salad: 沙拉 | green-salad
salt: 盐 | salt
sandwich: 三明治 | sandwich
sauce: 酱汁
sausage: 香肠
seafood: 海鲜
sesame: 芝麻
snack: 零食 | popcorn
soup: 汤 | pot-of-food
spoon: 勺子 | spoon
spoonful: 一勺
strawberry: 草莓 | strawberry
sugar: 糖
supper: 晚饭
sweet: 甜的；动听的；糖果
tea: 茶 | teacup-without-handle
tofu: 豆腐
tomato: 西红柿 | tomato
turnip: 萝卜；芜菁
vegetable: 蔬菜 | leafy-green
water: 水；浇水 | droplet
watermelon: 西瓜 | watermelon
wheat: 小麦
wine: 酒；葡萄酒 | wine-glass
yam: 山药；薯
yogurt: 酸奶
zongzi: 粽子
