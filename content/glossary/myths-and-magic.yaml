buddha: 佛；佛祖
dwarf: 小矮人
elf: 小精灵 | person-elf-light
fairy: 仙女；仙子 | woman-fairy-light
firebird: 火鸟
genie: 精灵；灯神；魔鬼 | man-genie
ghost: 鬼 | ghost
giant: 巨人；巨大的
goblin: 小妖精
god: 神
goddess: 女神
heaven: 天；天宫
immortal: 神仙
leprechaun: 爱尔兰小矮妖
magician: 魔法师 | man-mage-light
mermaid: 美人鱼 | woman-merpeople-light
monster: 怪物；妖怪
ogre: 妖怪；恶鬼 | ogre
phoenix: 凤凰 | phoenix-bird
sirens: 塞壬（会唱歌的海妖）
sphinx: 斯芬克斯（狮身人面的怪物）
spirit: 精灵；妖精
troll: 山怪 | troll
unicorn: 独角兽 | unicorn
wand: 魔杖 | magic-wand
witch: 女巫 | woman-mage-light
wizard: 巫师 | man-mage-light
