apple: 苹果 | red-apple
banana: 香蕉 | banana
bean: 豆子 | beans
beef: 牛肉 | cut-of-meat
biscuit: 饼干 | cookie
bottle: 瓶子
bowl: 碗 | bowl-with-spoon
bread: 面包 | bread
breakfast: 早餐 | cooking
bun: 包子；小圆面包
butter: 黄油 | butter
cabbage: 卷心菜；白菜 | leafy-green
cake: 蛋糕 | birthday-cake
carrot: 胡萝卜 | carrot
cheese: 奶酪 | cheese-wedge
cherry: 樱桃 | cherries
chicken: 鸡肉；鸡 | poultry-leg
chips: 薯条 | french-fries
chocolate: 巧克力 | chocolate-bar
chopsticks: 筷子 | chopsticks
coconut: 椰子 | coconut
coffee: 咖啡 | hot-beverage
cola: 可乐 | cup-with-straw
corn: 玉米 | ear-of-corn
cream: 奶油
cucumber: 黄瓜 | cucumber
cup: 杯子 | teacup-without-handle
dinner: 晚餐 | pot-of-food
dish: 菜肴；盘子
dumpling: 饺子 | dumpling
egg: 鸡蛋 | egg
flour: 面粉
food: 食物
fork: 叉子 | fork-and-knife
fruit: 水果
glass: 玻璃杯；玻璃
grape: 葡萄 | grapes
hamburger: 汉堡包 | hamburger
honey: 蜂蜜 | honey-pot
ice cream: 冰激凌 | soft-ice-cream
juice: 果汁 | beverage-box
knife: 刀 | kitchen-knife
lemon: 柠檬 | lemon
lunch: 午餐 | bento-box
mango: 芒果 | mango
meal: 一顿饭 | fork-and-knife-with-plate
meat: 肉 | cut-of-meat
menu: 菜单
milk: 牛奶 | glass-of-milk
mooncake: 月饼 | moon-cake
mushroom: 蘑菇 | brown-mushroom
noodles: 面条 | steaming-bowl
nut: 坚果 | chestnut
oil: 油
onion: 洋葱 | onion
orange: 橙子；橙色（的） | tangerine
pan: 平底锅 | cooking
pancake: 薄煎饼 | pancakes
pea: 豌豆 | pea-pod
peach: 桃子 | peach
peanut: 花生 | peanuts
pear: 梨 | pear
pepper: 辣椒；胡椒 | hot-pepper
picnic: 野餐 | basket
pie: 馅饼 | pie
piece: 一块；一片
pineapple: 菠萝 | pineapple
pizza: 比萨饼 | pizza
plate: 盘子 | fork-and-knife-with-plate
pork: 猪肉
porridge: 粥 | bowl-with-spoon
pot: 锅；盆
potato: 土豆 | potato
pumpkin: 南瓜
rice: 米饭；稻米 | cooked-rice
salad: 沙拉 | green-salad
salt: 盐 | salt
sandwich: 三明治 | sandwich
snack: 零食 | popcorn
soup: 汤 | pot-of-food
spoon: 勺子 | spoon
strawberry: 草莓 | strawberry
sugar: 糖
sweet: 甜的；糖果
tea: 茶 | teacup-without-handle
tofu: 豆腐
tomato: 西红柿 | tomato
vegetable: 蔬菜 | leafy-green
water: 水；浇水 | droplet
watermelon: 西瓜 | watermelon
wheat: 小麦
zongzi: 粽子
