age: 年龄
arm: 胳膊 | flexed-biceps-light
artist: 画家；艺术家 | artist-light
astronaut: 宇航员 | astronaut-light
aunt: 阿姨；姑姑 | woman-light
baby: 宝宝 | baby-light
body: 身体
bone: 骨头 | bone
boy: 男孩 | boy-light
brain: 大脑 | brain
brother: 哥哥；弟弟 | boy-light
child: 孩子 | child-light
children: 孩子们
classmate: 同班同学
cleaner: 清洁工；更干净的
coach: 教练
cough: 咳嗽
cousin: 堂（表）兄弟姐妹
dad: 爸爸 | man-light
dancer: 舞者 | woman-dancing-light
daughter: 女儿
dentist: 牙医
detective: 侦探 | detective-light
doctor: 医生 | man-health-worker-light
driver: 司机
ear: 耳朵 | ear-light
engineer: 工程师 | mechanic-light
eye: 眼睛 | eye
face: 脸 | slightly-smiling-face
family: 家庭；家人
farmer: 农民 | man-farmer-light
father: 父亲 | man-light
feet: 脚（复数） | footprints
fever: 发烧 | face-with-thermometer
finger: 手指 | index-pointing-up-light
firefighter: 消防员 | firefighter-light
fisherman: 渔夫 | fishing-pole
foot: 脚 | foot-light
friend: 朋友 | people-hugging
friendship: 友谊 | handshake
girl: 女孩 | girl-light
grandfather: 祖父；外祖父 | old-man-light
grandma: 奶奶；外婆 | old-woman-light
grandmas: 奶奶们；外婆们 | old-woman-light
grandmother: 祖母；外祖母 | old-woman-light
grandpa: 爷爷；外公 | old-man-light
grandparent: 祖父母；外祖父母
group: 小组
guest: 客人
guide: 导游
habit: 习惯
hair: 头发
hand: 手 | hand-with-fingers-splayed-light
happiness: 幸福
head: 头
headache: 头疼
health: 健康
heart: 心 | red-heart
helper: 帮手
hero: 英雄 | person-superhero-light
husband: 丈夫
illness: 疾病
inventor: 发明家
job: 工作；职业
keeper: 饲养员
kid: 小孩 | child-light
king: 国王 | person-with-crown-light
knee: 膝盖
leg: 腿 | leg-light
life: 生活；生命
man: 男人 | man-light
medicine: 药 | pill
men: 男人（复数）
mother: 母亲 | woman-light
mouth: 嘴 | mouth
mum: 妈妈 | woman-light
name: 名字 | name-badge
neck: 脖子
neighbour: 邻居
nose: 鼻子 | nose-light
nurse: 护士 | woman-health-worker-light
officer: 警官
owner: 主人
parent: 父亲或母亲
people: 人们 | busts-in-silhouette
person: 人 | person-light
pilot: 飞行员 | pilot-light
player: 运动员
poet: 诗人
police: 警察 | police-officer-light
police officer: 警察 | police-officer-light
postman: 邮递员
prince: 王子 | prince-light
princess: 公主 | princess-light
pupil: 小学生
queen: 女王；王后 | crown
reporter: 记者
runner: 跑步的人 | person-running-light
scientist: 科学家 | scientist-light
shoulder: 肩膀
singer: 歌手 | singer-light
sister: 姐姐；妹妹 | girl-light
skin: 皮肤
son: 儿子
stomach: 胃；肚子
stomachache: 肚子疼
stranger: 陌生人
student: 学生 | student-light
teacher: 老师 | woman-teacher-light
team: 队
tear: 眼泪；撕
teeth: 牙齿（复数） | tooth
toe: 脚趾
tongue: 舌头 | tongue
tooth: 牙齿 | tooth
toothache: 牙疼
traveller: 旅行者
tummy: 肚子
twin: 双胞胎之一
uncle: 叔叔；舅舅 | man-light
vet: 兽医
visitor: 游客；来访者
voice: 嗓音
volunteer: 志愿者
waiter: 服务员
wife: 妻子
winner: 获胜者
woman: 女人 | woman-light
women: 女人（复数）
worker: 工人 | factory-worker-light
writer: 作家 | writing-hand-light
