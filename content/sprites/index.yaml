# Without `emoji`, the source is NAME.svg in this directory. See docs/art.md.

# People
boy: {height: 0.84, facing: right}
little-boy: {height: 0.66, facing: right}
girl: {height: 0.78, facing: right}
little-girl: {height: 0.68, facing: right}
man: {height: 0.98, facing: right}
young-man: {height: 1.04, facing: right}
woman: {height: 1.07, facing: right}
young-woman: {height: 0.98, facing: right}
maid: {height: 0.98, facing: right}
old-man: {height: 0.96, facing: right}
old-woman: {height: 1.07, facing: right}
farmer: {height: 1.05, facing: right}
shepherd: {height: 0.82, facing: right}
king: {height: 1.12, facing: right}
undressed-king: {height: 1.12, facing: right}
queen: {height: 1.09, facing: right}
prince: {height: 1.07, facing: right}
princess: {height: 1.06, facing: right}
snow-white: {height: 0.98, facing: right}
snow-queen: {height: 1.12, facing: right}
merchant: {height: 1.15, facing: right}
soldier: {height: 1.13, facing: right}
knight: {height: 1.11, facing: right}
fisherman: {height: 1.05, facing: right}
hunter: {height: 1.15, facing: right}
woodcutter: {height: 0.98, facing: right}
cook: {height: 1.16, facing: right}
craftsman: {height: 0.96, facing: right}
tailor: {height: 0.98, facing: right}
thief: {height: 1.11, facing: right}
poor-man: {height: 1.04, facing: right}
traveller: {height: 1.05, facing: right}
piper: {height: 1.15, facing: right}
judge: {height: 1.01, facing: right}
giant: {height: 1.5, facing: right}
troll: {height: 1.25, facing: right}
loki: {height: 1, facing: right}
thor: {height: 1.12, facing: right}
beast: {height: 1.3, facing: right}
oni: {height: 1.3, facing: right}
witch: {height: 1.24, facing: right}
wizard: {height: 1.24, facing: right}
fairy: {height: 0.72, facing: right, anchor: air}
fairy-godmother: {height: 1.07, facing: right}
dwarf: {height: 0.66, facing: right}
elf: {height: 0.55, facing: right}
red-riding-hood: {height: 0.8, facing: right}
match-girl: {height: 0.8, facing: right}
mermaid: {height: 0.93, facing: right, anchor: water}
genie: {height: 1.2, facing: right, anchor: air}
thumbelina: {height: 0.32, facing: right}
tom-thumb: {height: 0.32, facing: right}
paper-dancer: {height: 0.54, facing: right}
tin-soldier: {height: 0.62, facing: right}
chinese-boy: {height: 0.87, facing: right}
chinese-girl: {height: 0.82, facing: right}
chinese-man: {height: 1.07, facing: right}
chinese-young-man: {height: 1.07, facing: right}
chinese-woman: {height: 1.09, facing: right}
chinese-old-man: {height: 1.07, facing: right}
chinese-old-woman: {height: 0.98, facing: right}
chinese-farmer: {height: 1.08, facing: right}
chinese-fisherman: {height: 1.08, facing: right}
chinese-scholar: {height: 1.09, facing: right}
chinese-official: {height: 1.09, facing: right}
chinese-emperor: {height: 1.08, facing: right}
chinese-princess: {height: 1.09, facing: right}
chinese-soldier: {height: 1.11, facing: right}
chinese-general: {height: 1.11, facing: right}
mulan: {height: 1.07, facing: right}
chinese-archer: {height: 1.07, facing: right}
chinese-merchant: {height: 1.05, facing: right}
chinese-monk: {height: 0.96, facing: right}
little-monk: {height: 0.77, facing: right}
chinese-immortal: {height: 1.07, facing: right}
chinese-fairy: {height: 1.14, facing: right}
monkey-king: {height: 0.98, facing: right}
pigsy: {height: 1.05, facing: right}
sandy: {height: 1.05, facing: right}
buddha: {height: 1.4, facing: right}
liu-bei: {height: 1.07, facing: right}
guan-yu: {height: 1.14, facing: right}
zhang-fei: {height: 1.11, facing: right}
chinese-giant: {height: 1.5, facing: right}
indian-man: {height: 1.06, facing: right}
indian-woman: {height: 0.98, facing: right}
indian-boy: {height: 0.84, facing: right}
indian-girl: {height: 0.78, facing: right}
indian-old-man: {height: 1.06, facing: right}
indian-old-woman: {height: 0.98, facing: right}
indian-king: {height: 1.18, facing: right}
indian-queen: {height: 1.06, facing: right}
indian-merchant: {height: 1.06, facing: right}
indian-sage: {height: 1.07, facing: right}
indian-monk: {height: 0.96, facing: right}
african-man: {height: 0.99, facing: right}
african-woman: {height: 1.1, facing: right}
african-boy: {height: 0.79, facing: right}
african-girl: {height: 0.83, facing: right}
african-old-man: {height: 1.05, facing: right}
african-old-woman: {height: 1.1, facing: right}
african-king: {height: 1.12, facing: right}
african-hunter: {height: 0.99, facing: right}
african-farmer: {height: 1.05, facing: right}
japanese-man: {height: 1.07, facing: right}
japanese-woman: {height: 1.07, facing: right}
japanese-boy: {height: 0.84, facing: right}
japanese-girl: {height: 0.78, facing: right}
japanese-old-man: {height: 1.02, facing: right}
japanese-old-woman: {height: 1.07, facing: right}
japanese-king: {height: 1.14, facing: right}
japanese-princess: {height: 1.06, facing: right}
samurai: {height: 1.07, facing: right}
momotaro: {height: 0.87, facing: right}
greek-man: {height: 1.01, facing: right}
greek-young-man: {height: 1.01, facing: right}
greek-woman: {height: 1.07, facing: right}
greek-boy: {height: 0.82, facing: right}
greek-girl: {height: 0.79, facing: right}
greek-old-man: {height: 0.96, facing: right}
greek-king: {height: 1.09, facing: right}
greek-hero: {height: 1.15, facing: right}
zeus: {height: 1.15, facing: right}
poseidon: {height: 1.2, facing: right}
athena: {height: 1.15, facing: right}
goddess: {height: 0.99, facing: right}
apollo: {height: 1.01, facing: right}
hermes: {height: 1.04, facing: right}
medusa: {height: 1.18, facing: right}
minotaur: {height: 1.3, facing: right}
sphinx: {height: 1, facing: right}
ganesha: {height: 0.92, facing: right}
icarus: {height: 1.01, facing: right, anchor: air}
arab-man: {height: 1.06, facing: right}
arab-woman: {height: 1, facing: right}
arab-boy: {height: 0.86, facing: right}
arab-girl: {height: 0.86, facing: right}
arab-old-man: {height: 1.06, facing: right}
arab-king: {height: 1.23, facing: right}
arab-merchant: {height: 1.05, facing: right}
nasreddin: {height: 1.14, facing: right}
russian-man: {height: 0.98, facing: right}
russian-girl: {height: 0.8, facing: right}
russian-old-woman: {height: 1, facing: right}
russian-old-man: {height: 1.06, facing: right}
tsar: {height: 1.1, facing: right}
father-frost: {height: 1.06, facing: right}

# Animals and creatures
fox: {height: 0.62, facing: right}
wolf: {height: 0.74, facing: right}
jackal: {height: 0.64, facing: right}
blue-jackal: {height: 0.64, facing: right}
hyena: {height: 0.66, facing: right}
lion: {height: 0.92, facing: right}
lioness: {height: 0.72, facing: right}
tiger: {height: 0.8, facing: right}
leopard: {height: 0.7, facing: right}
cat: {height: 0.48, facing: right}
black-cat: {height: 0.48, facing: right}
white-cat: {height: 0.48, facing: right}
dog: {height: 0.55, facing: right}
white-dog: {height: 0.55, facing: right}
bear: {height: 1.02, facing: right}
bear-cub: {height: 0.56, facing: right}
polar-bear: {height: 1.02, facing: right}
panda: {height: 0.88, facing: right}
tanuki: {height: 0.58, facing: right}
monkey: {height: 0.62, facing: right}
golden-monkey: {height: 0.7, facing: right}
hare: {height: 0.6, facing: right}
rabbit: {height: 0.5, facing: right}
mouse: {height: 0.3, facing: right}
brown-mouse: {height: 0.3, facing: right}
town-mouse: {height: 0.33, facing: right}
rat: {height: 0.34, facing: right}
mongoose: {height: 0.36, facing: right}
weasel: {height: 0.36, facing: right}
mole: {height: 0.3, facing: right}
puss-in-boots: {height: 0.72, facing: right}
horse: {height: 1.08, facing: right}
white-horse: {height: 1.08, facing: right}
black-horse: {height: 1.08, facing: right}
unicorn: {height: 1.18, facing: right}
pegasus: {height: 1.1, facing: right}
wooden-horse: {height: 1.35, facing: right}
donkey: {height: 0.95, facing: right}
mule: {height: 1, facing: right}
cow: {height: 0.88, facing: right}
ox: {height: 0.95, facing: right}
calf: {height: 0.6, facing: right}
buffalo: {height: 0.98, facing: right}
goat: {height: 0.72, facing: right}
little-goat: {height: 0.5, facing: right}
deer: {height: 1, facing: right}
fawn: {height: 0.62, facing: right}
golden-deer: {height: 1, facing: right}
sheep: {height: 0.56, facing: right}
lamb: {height: 0.42, facing: right}
golden-sheep: {height: 0.58, facing: right}
pig: {height: 0.5, facing: right}
boar: {height: 0.56, facing: right}
little-pig: {height: 0.62, facing: right}
elephant: {height: 1.2, facing: right}
white-elephant: {height: 1.2, facing: right}
tortoise: {height: 0.34, facing: right}
turtle: {height: 0.34, facing: right, anchor: surface}
frog: {height: 0.32, facing: right}
toad: {height: 0.32, facing: right}
frog-prince: {height: 0.38, facing: right}
crocodile: {height: 0.42, facing: right, anchor: surface}
snake: {height: 0.48, facing: right}
white-snake: {height: 0.48, facing: right}
crow: {height: 0.4, facing: right}
sparrow: {height: 0.27, facing: right}
lark: {height: 0.33, facing: right}
hoopoe: {height: 0.38, facing: right}
cuckoo: {height: 0.32, facing: right}
wren: {height: 0.23, facing: right}
nightingale: {height: 0.28, facing: right}
bird: {height: 0.28, facing: right}
parrot: {height: 0.42, facing: right}
peacock: {height: 0.7, facing: right}
robin: {height: 0.27, facing: right}
magpie: {height: 0.34, facing: right}
pigeon: {height: 0.32, facing: right}
kingfisher: {height: 0.3, facing: right}
guinea-fowl: {height: 0.4, facing: right}
two-headed-bird: {height: 0.52, facing: right}
quail: {height: 0.28, facing: right}
pheasant: {height: 0.38, facing: right}
golden-bird: {height: 0.42, facing: right}
woodpecker: {height: 0.32, facing: right}
hawk: {height: 0.48, facing: right}
vulture: {height: 0.56, facing: right}
rooster: {height: 0.52, facing: right}
hen: {height: 0.42, facing: right}
white-hen: {height: 0.42, facing: right}
half-chick: {height: 0.34, facing: right}
eagle: {height: 0.6, facing: right, anchor: air}
dove: {height: 0.36, facing: right, anchor: air}
swallow: {height: 0.33, facing: right, anchor: air}
flying-crow: {height: 0.42, facing: right, anchor: air}
wild-goose: {height: 0.44, facing: right, anchor: air}
crane: {height: 0.88, facing: right}
stork: {height: 0.88, facing: right}
heron: {height: 0.86, facing: right}
bittern: {height: 0.66, facing: right}
snipe: {height: 0.55, facing: right}
duck: {height: 0.4, facing: right, anchor: surface}
goose: {height: 0.55, facing: right, anchor: surface}
golden-goose: {height: 0.55, facing: right, anchor: surface}
grey-duckling: {height: 0.33, facing: right, anchor: surface}
duckling: {height: 0.26, facing: right, anchor: surface}
fish: {height: 0.28, facing: right, anchor: water}
goldfish: {height: 0.28, facing: right, anchor: water}
carp: {height: 0.36, facing: right, anchor: water}
flatfish: {height: 0.34, facing: right, anchor: water}
big-fish: {height: 0.55, facing: right, anchor: water}
little-fish: {height: 0.17, facing: right, anchor: water}
ant: {height: 0.24, facing: right}
grasshopper: {height: 0.29, facing: right}
flea: {height: 0.17, facing: right}
cicada: {height: 0.24, facing: right}
centipede: {height: 0.2, facing: right}
firefly: {height: 0.24, facing: right, anchor: air}
mantis: {height: 0.38, facing: right}
gingerbread-man: {height: 0.48, facing: right}
pancake: {height: 0.36, facing: right}
winged-dragon: {height: 1.2, facing: right}
red-dragon: {height: 1.2, facing: right}
white-dragon: {height: 1.2, facing: right}
dragon: {height: 1, facing: right, anchor: air}
dragon-king: {height: 1.05, facing: right}
nian: {height: 1.15, facing: right}
camel: {height: 1.18, facing: right}
giraffe: {height: 1.48, facing: right}
zebra: {height: 1, facing: right}
hippo: {height: 0.75, facing: right}
owl: {height: 0.42}
swan: {height: 0.6, facing: right, anchor: surface}
bee: {height: 0.2, facing: right, anchor: air}
beetle: {height: 0.22, facing: right}
fly: {height: 0.18, facing: right, anchor: air}
wasp: {height: 0.24, facing: right, anchor: air}
squirrel: {height: 0.36, facing: right}
chipmunk: {height: 0.32, facing: right}
hedgehog: {height: 0.27, facing: right}
crab: {height: 0.26}
spider: {height: 0.28}
whale: {height: 0.8, facing: right, anchor: water}
baby: {height: 0.26, facing: right}

# Props
well: {height: 0.9, kind: prop}
pot: {height: 0.32, kind: prop}
stew: {height: 0.44, kind: prop}
porridge: {height: 0.46, kind: prop}
pot-of-gold: {height: 0.42, kind: prop}
sack: {height: 0.42, kind: prop}
gold: {height: 0.38, kind: prop}
chest: {height: 0.42, kind: prop}
box: {height: 0.25, kind: prop}
cart: {height: 0.58, facing: right, kind: prop}
carriage: {height: 0.95, facing: right, kind: prop}
chinese-carriage: {height: 0.95, facing: right, kind: prop}
boat: {height: 0.4, facing: right, anchor: surface, kind: prop}
ship: {height: 1.15, facing: right, anchor: surface, kind: prop}
net: {height: 0.5, kind: prop}
spinning-wheel: {height: 0.62, kind: prop}
mask: {height: 0.42, kind: prop}
iron-file: {height: 0.3, kind: prop}
cup-picture: {height: 0.8, kind: prop}
statue: {height: 0.85, kind: prop}
sheepskin: {height: 0.32, kind: prop}
lion-skin: {height: 0.36, kind: prop}
loom: {height: 0.7, kind: prop}
pitcher: {height: 0.42, facing: left, kind: prop}
water-jar: {height: 0.58, kind: prop}
vase: {height: 0.38, kind: prop}
bowl: {height: 0.16, kind: prop}
plate: {height: 0.1, kind: prop}
milk-pail: {height: 0.34, kind: prop}
barrel: {height: 0.48, kind: prop}
table: {height: 0.4, kind: prop}
feast: {height: 0.62, kind: prop}
bed: {height: 0.48, kind: prop}
throne: {height: 0.9, kind: prop}
door: {height: 1.05, kind: prop}
house: {height: 1.25, kind: prop}
straw-house: {height: 1.05, kind: prop}
stick-house: {height: 1.1, kind: prop}
brick-house: {height: 1.1, kind: prop}
candy-house: {height: 1.15, kind: prop}
tower: {height: 1.5, kind: prop}
temple: {height: 1.15, kind: prop}
bridge: {height: 0.5, anchor: surface, kind: prop}
wall: {height: 0.75, kind: prop}
fence: {height: 0.42, kind: prop}
stone-statue: {height: 0.66, kind: prop}
haystack: {height: 0.55, kind: prop}
tree: {height: 1.35, kind: prop}
apple-tree: {height: 1.35, kind: prop}
peach-tree: {height: 1.35, kind: prop}
pine-tree: {height: 1.35, kind: prop}
blossom-tree: {height: 1.3, kind: prop}
palm-tree: {height: 1.35, kind: prop}
baobab: {height: 1.4, kind: prop}
straw-hat: {height: 0.16, kind: prop}
bush: {height: 0.4, kind: prop}
reeds: {height: 0.6, kind: prop}
bamboo: {height: 1.3, kind: prop}
stump: {height: 0.3, kind: prop}
sticks: {height: 0.18, kind: prop}
beanstalk: {height: 1.5, kind: prop}
beans: {height: 0.11, kind: prop}
grapes: {height: 1.25, kind: prop}
turnip: {height: 0.75, kind: prop}
cabbage: {height: 0.22, kind: prop}
pumpkin: {height: 0.32, kind: prop}
gourd: {height: 0.32, kind: prop}
egg: {height: 0.15, kind: prop}
golden-egg: {height: 0.19, kind: prop}
golden-apple: {height: 0.18, kind: prop}
golden-axe: {height: 0.4, facing: right, kind: prop}
silver-axe: {height: 0.4, facing: right, kind: prop}
lamp: {height: 0.2, facing: right, kind: prop}
carpet: {height: 0.3, anchor: air, kind: prop}
cage: {height: 0.55, kind: prop}
rope: {height: 0.17, kind: prop}
spear: {height: 0.9, kind: prop}
golden-staff: {height: 1, kind: prop}
sword: {height: 0.5, kind: prop}
painting: {height: 0.62, kind: prop}
zither: {height: 0.17, kind: prop}
harp: {height: 0.55, kind: prop}
jade: {height: 0.25, kind: prop}
pearl: {height: 0.18, kind: prop}
glass-slipper: {height: 0.17, facing: right, kind: prop}
pea: {height: 0.08, kind: prop}
mortar: {height: 0.5, kind: prop}
nest: {height: 0.2, kind: prop}
fire: {height: 0.42, kind: prop}
sun: {height: 0.52, anchor: air, kind: prop}
moon: {height: 0.52, anchor: air, kind: prop}
wind: {height: 0.48, facing: right, anchor: air}
cloud: {height: 0.4, anchor: air, kind: prop}
rain: {height: 0.58, anchor: air, kind: prop}
flag: {height: 0.72, kind: prop}
ball: {height: 0.18, kind: prop}
golden-ball: {height: 0.17, kind: prop}
spinning-top: {height: 0.34, kind: prop}
snowdrop: {height: 0.42, kind: prop}
mitten: {height: 0.42, kind: prop}
hand-mill: {height: 0.28, kind: prop}
rolling-pin: {height: 0.1, kind: prop}
coal: {height: 0.2}
stones: {height: 0.12, kind: prop}
rock: {height: 0.36, kind: prop}
mountain: {height: 1.2, kind: prop}
rainbow: {height: 0.55, anchor: air, kind: prop}
flower: {height: 0.28, kind: prop}
tea: {height: 0.14, kind: prop}
lotus: {height: 0.24, anchor: surface, kind: prop}

# Emoji animals
gorilla: {height: 0.9, facing: left, emoji: gorilla}
orangutan: {height: 0.8, emoji: orangutan}
poodle: {height: 0.55, facing: left, emoji: poodle}
bison: {height: 0.95, facing: left, emoji: bison}
ram: {height: 0.62, facing: left, emoji: ram}
two-hump-camel: {height: 1.15, facing: left, emoji: two-hump-camel}
llama: {height: 0.95, facing: left, emoji: llama}
rhino: {height: 0.8, facing: left, emoji: rhinoceros}
beaver: {height: 0.4, facing: left, emoji: beaver}
bat: {height: 0.34, anchor: air, emoji: bat}
otter: {height: 0.38, facing: left, anchor: surface, emoji: otter}
skunk: {height: 0.4, facing: left, emoji: skunk}
kangaroo: {height: 0.9, facing: left, emoji: kangaroo}
badger: {height: 0.34, facing: left, emoji: badger}
turkey: {height: 0.5, facing: left, emoji: turkey}
chick: {height: 0.22, facing: left, emoji: baby-chick}
hatching-chick: {height: 0.24, emoji: hatching-chick}
blackbird: {height: 0.32, facing: left, emoji: blackbird}
penguin: {height: 0.5, emoji: penguin}
flamingo: {height: 0.85, facing: left, emoji: flamingo}
phoenix: {height: 0.85, anchor: air, emoji: phoenix-bird}
lizard: {height: 0.28, emoji: lizard}
green-dragon: {height: 1.05, facing: left, emoji: dragon}
dolphin: {height: 0.6, facing: left, anchor: water, emoji: dolphin}
seal: {height: 0.48, facing: left, anchor: surface, emoji: seal}
blue-fish: {height: 0.28, facing: left, anchor: water, emoji: fish}
tropical-fish: {height: 0.28, facing: left, anchor: water, emoji: tropical-fish}
pufferfish: {height: 0.28, facing: left, anchor: water, emoji: blowfish}
shark: {height: 0.68, facing: left, anchor: water, emoji: shark}
octopus: {height: 0.48, anchor: water, emoji: octopus}
jellyfish: {height: 0.4, anchor: water, emoji: jellyfish}
lobster: {height: 0.32, emoji: lobster}
shrimp: {height: 0.24, facing: left, anchor: water, emoji: shrimp}
squid: {height: 0.42, anchor: water, emoji: squid}
clam: {height: 0.24, emoji: oyster}
snail: {height: 0.22, facing: left, emoji: snail}
butterfly: {height: 0.24, anchor: air, emoji: butterfly}
caterpillar: {height: 0.2, facing: left, emoji: bug}
ladybird: {height: 0.18, emoji: lady-beetle}
cricket: {height: 0.18, facing: left, emoji: cricket}
scorpion: {height: 0.27, emoji: scorpion}
mosquito: {height: 0.2, facing: left, anchor: air, emoji: mosquito}
worm: {height: 0.17, emoji: worm}
snowman: {height: 0.85, emoji: snowman-without-snow}
ghost: {height: 0.7, anchor: air, emoji: ghost}
teddy-bear: {height: 0.32, emoji: teddy-bear}

# Emoji food
apple: {height: 0.17, kind: prop, emoji: red-apple}
green-apple: {height: 0.17, kind: prop, emoji: green-apple}
pear: {height: 0.19, kind: prop, emoji: pear}
peach: {height: 0.19, kind: prop, emoji: peach}
orange: {height: 0.17, kind: prop, emoji: tangerine}
lemon: {height: 0.16, kind: prop, emoji: lemon}
banana: {height: 0.19, kind: prop, emoji: banana}
mango: {height: 0.19, kind: prop, emoji: mango}
pineapple: {height: 0.28, kind: prop, emoji: pineapple}
watermelon: {height: 0.2, kind: prop, emoji: watermelon}
melon: {height: 0.24, kind: prop, emoji: melon}
cherries: {height: 0.17, kind: prop, emoji: cherries}
strawberry: {height: 0.15, kind: prop, emoji: strawberry}
blueberries: {height: 0.15, kind: prop, emoji: blueberries}
grape-bunch: {height: 0.22, kind: prop, emoji: grapes}
coconut: {height: 0.19, kind: prop, emoji: coconut}
olive: {height: 0.14, kind: prop, emoji: olive}
tomato: {height: 0.16, kind: prop, emoji: tomato}
eggplant: {height: 0.2, kind: prop, emoji: eggplant}
potato: {height: 0.15, kind: prop, emoji: potato}
sweet-potato: {height: 0.17, kind: prop, emoji: roasted-sweet-potato}
carrot: {height: 0.22, kind: prop, emoji: carrot}
corn: {height: 0.24, kind: prop, emoji: ear-of-corn}
pepper: {height: 0.17, kind: prop, emoji: hot-pepper}
cucumber: {height: 0.19, kind: prop, emoji: cucumber}
greens: {height: 0.22, kind: prop, emoji: leafy-green}
garlic: {height: 0.15, kind: prop, emoji: garlic}
onion: {height: 0.17, kind: prop, emoji: onion}
peanuts: {height: 0.15, kind: prop, emoji: peanuts}
chestnut: {height: 0.15, kind: prop, emoji: chestnut}
pea-pod: {height: 0.18, kind: prop, emoji: pea-pod}
ginger: {height: 0.17, kind: prop, emoji: ginger-root}
mushroom: {height: 0.2, kind: prop, emoji: mushroom}
bread: {height: 0.19, kind: prop, emoji: bread}
baguette: {height: 0.24, kind: prop, emoji: baguette-bread}
flatbread: {height: 0.16, kind: prop, emoji: flatbread}
pretzel: {height: 0.17, kind: prop, emoji: pretzel}
pancakes: {height: 0.19, kind: prop, emoji: pancakes}
cheese: {height: 0.18, kind: prop, emoji: cheese-wedge}
meat: {height: 0.2, kind: prop, emoji: meat-on-bone}
drumstick: {height: 0.19, kind: prop, emoji: poultry-leg}
bone: {height: 0.17, kind: prop, emoji: bone}
rice: {height: 0.19, kind: prop, emoji: cooked-rice}
rice-ball: {height: 0.16, kind: prop, emoji: rice-ball}
noodles: {height: 0.22, kind: prop, emoji: steaming-bowl}
dumpling: {height: 0.15, kind: prop, emoji: dumpling}
moon-cake: {height: 0.17, kind: prop, emoji: moon-cake}
dango: {height: 0.22, kind: prop, emoji: dango}
cake: {height: 0.26, kind: prop, emoji: birthday-cake}
pie: {height: 0.17, kind: prop, emoji: pie}
cookie: {height: 0.15, kind: prop, emoji: cookie}
candy: {height: 0.14, kind: prop, emoji: candy}
honey: {height: 0.24, kind: prop, emoji: honey-pot}
milk: {height: 0.19, kind: prop, emoji: glass-of-milk}
teapot: {height: 0.22, facing: left, kind: prop, emoji: teapot}
salt: {height: 0.17, kind: prop, emoji: salt}
butter: {height: 0.13, kind: prop, emoji: butter}
spoon: {height: 0.2, kind: prop, emoji: spoon}
chopsticks: {height: 0.21, kind: prop, emoji: chopsticks}

# Emoji plants and nature
seedling: {height: 0.26, kind: prop, emoji: seedling}
wheat: {height: 0.42, kind: prop, emoji: sheaf-of-rice}
herb: {height: 0.26, kind: prop, emoji: herb}
clover: {height: 0.19, kind: prop, emoji: four-leaf-clover}
leaf: {height: 0.22, anchor: air, kind: prop, emoji: leaf-fluttering-in-wind}
maple-leaf: {height: 0.2, kind: prop, emoji: maple-leaf}
autumn-leaves: {height: 0.22, kind: prop, emoji: fallen-leaf}
rose: {height: 0.32, kind: prop, emoji: rose}
wilted-flower: {height: 0.3, kind: prop, emoji: wilted-flower}
tulip: {height: 0.3, kind: prop, emoji: tulip}
sunflower: {height: 0.48, kind: prop, emoji: sunflower}
cherry-blossom: {height: 0.19, kind: prop, emoji: cherry-blossom}
hibiscus: {height: 0.21, kind: prop, emoji: hibiscus}
hyacinth: {height: 0.32, kind: prop, emoji: hyacinth}
bouquet: {height: 0.3, kind: prop, emoji: bouquet}
potted-plant: {height: 0.38, kind: prop, emoji: potted-plant}
cactus: {height: 0.7, kind: prop, emoji: cactus}
log: {height: 0.3, kind: prop, emoji: wood}
hole: {height: 0.14, kind: prop, emoji: hole}
feather: {height: 0.22, kind: prop, emoji: feather}
shell: {height: 0.19, kind: prop, emoji: spiral-shell}
coral: {height: 0.36, kind: prop, emoji: coral}
web: {height: 0.48, anchor: air, kind: prop, emoji: spider-web}
star: {height: 0.27, anchor: air, kind: prop, emoji: star}
shining-star: {height: 0.32, anchor: air, kind: prop, emoji: glowing-star}
crescent-moon: {height: 0.42, anchor: air, kind: prop, emoji: crescent-moon}
lightning: {height: 0.45, anchor: air, kind: prop, emoji: high-voltage}
storm: {height: 0.58, anchor: air, kind: prop, emoji: cloud-with-lightning-and-rain}
snowflake: {height: 0.24, anchor: air, kind: prop, emoji: snowflake}
tornado: {height: 0.95, kind: prop, emoji: tornado}
water-drop: {height: 0.18, anchor: air, kind: prop, emoji: droplet}
wave: {height: 0.65, facing: left, anchor: surface, kind: prop, emoji: water-wave}
ice: {height: 0.26, kind: prop, emoji: ice}
flame: {height: 0.32, kind: prop, emoji: fire}
volcano: {height: 1.15, kind: prop, emoji: volcano}
paw-prints: {height: 0.2, kind: prop, emoji: paw-prints}
footprints: {height: 0.2, kind: prop, emoji: footprints}

# Emoji objects
hut: {height: 1.1, kind: prop, emoji: hut}
castle: {height: 1.4, kind: prop, emoji: castle}
japanese-castle: {height: 1.35, kind: prop, emoji: japanese-castle}
fountain: {height: 0.75, kind: prop, emoji: fountain}
christmas-tree: {height: 1.15, kind: prop, emoji: christmas-tree}
chair: {height: 0.48, kind: prop, emoji: chair}
ladder: {height: 0.85, kind: prop, emoji: ladder}
wheel: {height: 0.38, kind: prop, emoji: wheel}
basket: {height: 0.28, kind: prop, emoji: basket}
bucket: {height: 0.28, kind: prop, emoji: bucket}
urn: {height: 0.42, kind: prop, emoji: amphora}
jar: {height: 0.24, kind: prop, emoji: jar}
broom: {height: 0.55, kind: prop, emoji: broom}
axe: {height: 0.38, kind: prop, emoji: axe}
saw: {height: 0.3, kind: prop, emoji: carpentry-saw}
hammer: {height: 0.28, kind: prop, emoji: hammer}
pickaxe: {height: 0.36, kind: prop, emoji: pick}
bow: {height: 0.42, kind: prop, emoji: bow-and-arrow}
shield: {height: 0.42, kind: prop, emoji: shield}
knife: {height: 0.23, kind: prop, emoji: kitchen-knife}
scissors: {height: 0.2, kind: prop, emoji: scissors}
needle: {height: 0.19, kind: prop, emoji: sewing-needle}
thread: {height: 0.18, kind: prop, emoji: thread}
yarn: {height: 0.19, kind: prop, emoji: yarn}
hook: {height: 0.2, kind: prop, emoji: hook}
chain: {height: 0.28, kind: prop, emoji: chains}
anchor: {height: 0.4, kind: prop, emoji: anchor}
scales: {height: 0.38, kind: prop, emoji: balance-scale}
abacus: {height: 0.28, kind: prop, emoji: abacus}
trap: {height: 0.26, kind: prop, emoji: mouse-trap}
key: {height: 0.21, kind: prop, emoji: old-key}
lock: {height: 0.2, kind: prop, emoji: locked}
bell: {height: 0.25, kind: prop, emoji: bell}
candle: {height: 0.27, kind: prop, emoji: candle}
lantern: {height: 0.3, anchor: air, kind: prop, emoji: red-paper-lantern}
firecracker: {height: 0.28, kind: prop, emoji: firecracker}
red-envelope: {height: 0.21, kind: prop, emoji: red-envelope}
kite: {height: 0.42, anchor: air, kind: prop, emoji: kite}
balloon: {height: 0.38, anchor: air, kind: prop, emoji: balloon}
gift: {height: 0.26, kind: prop, emoji: wrapped-gift}
crown: {height: 0.21, kind: prop, emoji: crown}
ring: {height: 0.17, kind: prop, emoji: ring}
gem: {height: 0.18, kind: prop, emoji: gem-stone}
coin: {height: 0.15, kind: prop, emoji: coin}
purse: {height: 0.2, kind: prop, emoji: purse}
beads: {height: 0.22, kind: prop, emoji: prayer-beads}
mirror: {height: 0.45, kind: prop, emoji: mirror}
crystal-ball: {height: 0.27, kind: prop, emoji: crystal-ball}
wand: {height: 0.28, kind: prop, emoji: magic-wand}
hourglass: {height: 0.25, kind: prop, emoji: hourglass-done}
clock: {height: 0.28, kind: prop, emoji: mantelpiece-clock}
book: {height: 0.2, kind: prop, emoji: open-book}
books: {height: 0.27, kind: prop, emoji: books}
scroll: {height: 0.26, kind: prop, emoji: scroll}
letter: {height: 0.14, kind: prop, emoji: envelope}
brush: {height: 0.28, kind: prop, emoji: paintbrush}
palette: {height: 0.24, kind: prop, emoji: artist-palette}
fan: {height: 0.26, kind: prop, emoji: folding-hand-fan}
umbrella: {height: 0.48, kind: prop, emoji: umbrella}
hat: {height: 0.19, kind: prop, emoji: womans-hat}
top-hat: {height: 0.21, kind: prop, emoji: top-hat}
coat: {height: 0.42, kind: prop, emoji: coat}
dress: {height: 0.46, kind: prop, emoji: dress}
robe: {height: 0.46, kind: prop, emoji: kimono}
scarf: {height: 0.27, kind: prop, emoji: scarf}
gloves: {height: 0.2, kind: prop, emoji: gloves}
socks: {height: 0.2, kind: prop, emoji: socks}
shoe: {height: 0.13, facing: left, kind: prop, emoji: mans-shoe}
red-shoe: {height: 0.18, facing: left, kind: prop, emoji: high-heeled-shoe}
boot: {height: 0.23, facing: left, kind: prop, emoji: womans-boot}
dancing-shoes: {height: 0.21, kind: prop, emoji: ballet-shoes}
glasses: {height: 0.1, kind: prop, emoji: glasses}
ribbon: {height: 0.17, kind: prop, emoji: ribbon}
flute: {height: 0.28, kind: prop, emoji: flute}
violin: {height: 0.38, kind: prop, emoji: violin}
drum: {height: 0.38, kind: prop, emoji: long-drum}
horn: {height: 0.26, kind: prop, emoji: postal-horn}
trumpet: {height: 0.24, kind: prop, emoji: trumpet}
banjo: {height: 0.38, kind: prop, emoji: banjo}
doll: {height: 0.3, kind: prop, emoji: nesting-dolls}
finish-flag: {height: 0.5, kind: prop, emoji: chequered-flag}
target: {height: 0.42, kind: prop, emoji: bullseye}
trophy: {height: 0.3, kind: prop, emoji: trophy}
sled: {height: 0.3, kind: prop, emoji: sled}
telescope: {height: 0.55, kind: prop, emoji: telescope}

# Symbols
question: {height: 0.25, anchor: overhead, kind: prop}
surprise: {height: 0.25, anchor: overhead, kind: prop}
zzz: {height: 0.25, anchor: overhead, kind: prop}
tears: {height: 0.25, anchor: overhead, kind: prop}
anger: {height: 0.25, anchor: overhead, kind: prop}
heart: {height: 0.25, anchor: overhead, kind: prop}
idea: {height: 0.25, anchor: overhead, kind: prop}
music: {height: 0.25, anchor: overhead, kind: prop}
dizzy: {height: 0.25, anchor: overhead, kind: prop}
speech: {height: 0.25, anchor: overhead, kind: prop}
thought: {height: 0.25, anchor: overhead, kind: prop}
broken-heart: {height: 0.25, anchor: overhead, kind: prop}
sparkles: {height: 0.25, anchor: overhead, kind: prop, emoji: sparkles}
