abbot: 方丈；修道院院长
age: 年龄；年老
ancestor: 祖先
archer: 弓箭手
arm: 胳膊 | flexed-biceps-light
army: 军队
artist: 画家；艺术家 | artist-light
astronaut: 宇航员 | astronaut-light
aunt: 阿姨；姑姑 | woman-light
auntie: 阿姨；大婶
baby: 宝宝 | baby-light
baker: 面包师
band: 乐队；带子；一伙
barber: 理发师
baron: 男爵
beekeeper: 养蜂人
beggar: 乞丐
blacksmith: 铁匠
boatman: 船夫
body: 身体
bone: 骨头 | bone
boy: 男孩 | boy-light
brain: 大脑；脑子 | brain
bride: 新娘 | woman-with-veil-light
brother: 哥哥；弟弟 | boy-light
builder: 建筑工人
bully: 欺负；欺负人的家伙
butcher: 屠夫；卖肉的人
buyer: 买东西的人
captain: 船长；队长
carpenter: 木匠
catcher: 捕捉的人
chief: 首领；首席的
child: 孩子 | child-light
children: 孩子们
classmate: 同班同学
cleaner: 清洁工；更干净的
clown: 小丑 | clown-face
coach: 马车；教练
cobbler: 鞋匠
cough: 咳嗽
couple: 夫妻；一对
cousin: 堂（表）兄弟姐妹
coward: 胆小鬼
cowherd: 放牛的人；牛郎
craftsman: 工匠
crowd: 人群；挤
customer: 顾客
cutter: 割（砍）东西的人
dad: 爸爸 | man-light
dancer: 舞者 | woman-dancing-light
daughter: 女儿
dentist: 牙医
detective: 侦探 | detective-light
diver: 潜水的人
doctor: 医生 | man-health-worker-light
doorman: 看门人
drinker: 喝水的人
driver: 司机；车夫
duke: 公爵；国君
ear: 耳朵 | ear-light
eater: 吃东西的人
emperor: 皇帝
empress: 皇后；女皇
enemy: 敌人
engineer: 工程师 | mechanic-light
expert: 行家
eye: 眼睛 | eye
face: 脸；面对 | slightly-smiling-face
family: 家庭；家人
farmer: 农民 | man-farmer-light
father: 爸爸；父亲 | man-light
feet: 脚（复数） | footprints
fellow: 家伙；伙伴
fever: 发烧 | face-with-thermometer
fighter: 战士；斗士
finger: 手指 | index-pointing-up-light
firefighter: 消防员 | firefighter-light
fisherman: 渔夫 | fishing-pole
fool: 傻瓜；愚弄
foot: 脚 | foot-light
friend: 朋友 | handshake
friendship: 友谊 | handshake
gardener: 园丁
general: 将军
gentleman: 先生；绅士
girl: 女孩 | girl-light
godmother: 教母
goldsmith: 金匠
governor: 地方长官
grandchild: 孙子；孙女
granddaughter: 孙女；外孙女
grandfather: 爷爷；外公 | old-man-light
grandma: 奶奶；外婆 | old-woman-light
grandmas: 奶奶们；外婆们 | old-woman-light
grandmother: 奶奶；外婆 | old-woman-light
grandpa: 爷爷；外公 | old-man-light
grandparent: 祖父母；外祖父母
grandson: 孙子；外孙
granny: 奶奶；老婆婆 | old-woman-light
grocer: 杂货店老板
group: 小组
guard: 卫兵；看守
guest: 客人
guide: 向导；导游；带路
habit: 习惯
hair: 头发；毛
hand: 手；递给 | hand-with-fingers-splayed-light
happiness: 幸福
head: 头；朝……走
headache: 头疼 | face-with-head-bandage
health: 健康
heart: 心 | red-heart
helper: 帮手
hermit: 隐士
hero: 英雄 | person-superhero-light
host: 主人
human: 人；人类
hunter: 猎人
husband: 丈夫
illness: 疾病
innkeeper: 客栈老板
inventor: 发明家
job: 工作；职业
joker: 爱开玩笑的人
judge: 法官；评判
jumper: 跳跃的人；套头毛衣
keeper: 看守人；饲养员
kid: 小孩；小山羊 | child-light
king: 国王 | person-with-crown-light
knee: 膝盖
knight: 骑士
lady: 女士；夫人
leader: 首领
leg: 腿 | leg-light
liar: 说谎的人
life: 生活；生命
listener: 听的人
lord: 老爷；大人
madam: 夫人
maid: 女仆
maiden: 少女
majesty: 陛下
maker: 制作的人；工匠
man: 男人 | man-light
master: 主人；师傅；大师
mayor: 市长；镇长
medicine: 药 | pill
men: 男人（复数）
merchant: 商人
messenger: 信使
miller: 磨坊主
minister: 大臣
monk: 和尚；修士
mother: 妈妈；母亲 | woman-light
mouth: 嘴 | mouth
mum: 妈妈 | woman-light
musician: 乐师；音乐家
name: 名字；取名
named: 名叫；取名（过去式）
neck: 脖子
neighbour: 邻居
northerner: 北方人
nose: 鼻子 | nose-light
nurse: 护士 | woman-health-worker-light
officer: 军官；警官
official: 官员
owner: 主人
painter: 画家 | artist-light
parent: 父亲或母亲
pedlar: 货郎；小贩
people: 人们 | busts-in-silhouette
person: 人 | person-light
picker: 采摘的人
pilot: 飞行员 | pilot-light
piper: 吹笛人
player: 运动员
poet: 诗人
police: 警察 | police-officer-light
police officer: 警察 | police-officer-light
postman: 邮递员
potter: 陶匠
priest: 祭司；神父；道士
prince: 王子 | prince-light
princess: 公主 | princess-light
prisoner: 囚犯
pupil: 学生；小学生
queen: 女王；王后 | crown
reader: 读书的人
reporter: 记者
rider: 骑手
robber: 强盗
runner: 跑步的人 | person-running-light
sage: 圣人；贤人
sailor: 水手
saint: 圣人
saver: 爱攒东西的人
scholar: 读书人；学者
scientist: 科学家 | scientist-light
seller: 卖东西的人
servant: 仆人
shepherd: 牧羊人
shepherdess: 牧羊女
sheriff: 郡长
shoemaker: 鞋匠
shooter: 射手
shopkeeper: 店主
shoulder: 肩膀
singer: 歌手 | singer-light
sister: 姐姐；妹妹 | girl-light
skin: 皮；皮肤
slave: 奴隶
sleeper: 睡觉的人
sleepwalker: 梦游的人
smith: 铁匠
soldier: 士兵
son: 儿子
stepdaughter: 继女
stepmother: 继母
stepsister: 继姐；继妹
stomach: 胃；肚子
stomachache: 肚子疼
stonecutter: 石匠
stranger: 陌生人；更奇怪的
student: 学生 | student-light
sultan: 苏丹（国王的称号）
swimmer: 游泳的人 | person-swimming-light
swineherd: 放猪的人
tailor: 裁缝
teacher: 老师 | woman-teacher-light
team: 队
tear: 眼泪；撕
teeth: 牙齿（复数） | tooth
teller: 讲述的人
thief: 小偷
thrower: 投掷的人
toe: 脚趾
tongue: 舌头 | tongue
tooth: 牙齿 | tooth
toothache: 牙疼
townspeople: 镇上的人
trader: 商人
trainer: 驯养的人；教练
traveller: 旅行者；赶路的人
tsar: 沙皇
tummy: 肚子
twin: 双胞胎之一
uncle: 叔叔；舅舅 | man-light
vet: 兽医
villager: 村民
visitor: 来访者；游客
voice: 声音；嗓音
volunteer: 志愿者
waiter: 服务员
washer: 洗衣工
weaver: 织布的人
wife: 妻子
winner: 获胜者
woman: 女人 | woman-light
women: 女人（复数）
woodcutter: 樵夫
worker: 工人 | factory-worker-light
writer: 作家 | writing-hand-light
youth: 青春；年轻人
