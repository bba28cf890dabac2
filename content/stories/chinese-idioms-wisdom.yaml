id: chinese-idioms-wisdom
title: Fables of the Old Masters
translation: 古代哲理寓言
collection: chinese-idioms
cover: {color: green, sprites: [chinese-old-man, horse]}
stories:
  - id: good-luck-bad-luck
    title: Good Luck, Bad Luck
    translation: 塞翁失马
    level: medium
    source: 塞翁失马
    scenes: |
      @ meadow chinese-old-man horse
      An old man lived near the northern border. | 北方的边塞住着一位老人。
      One day his horse ran away over the hills. | 一天，他的马翻过山跑了。
      "What bad luck!" said his neighbours. | 邻居们说：“真倒霉！”
      "Who knows? It may be good," said the old man. | 老人说：“谁知道呢？也许是好事。”
      @ meadow chinese-old-man horse white-horse chinese-farmer
      Months later, the horse came home with a fine wild friend. | 几个月后，马回来了，还带回一匹骏马。
      "What good luck!" said the neighbours. | 邻居们说：“运气真好！”
      "Who knows? It may be bad," said the old man. | 老人说：“谁知道呢？也许是坏事。”
      @ meadow chinese-young-man tears white-horse chinese-old-man
      His son rode the new horse, fell, and broke his leg. | 他的儿子骑那匹新马，摔断了腿。
      "You were right. How terrible!" said the neighbours. | 邻居们说：“真让您说中了，太不幸了！”
      "Who knows?" said the old man again. | 老人还是说：“谁知道呢？”
      @ rice-field chinese-soldier chinese-young-man chinese-old-man heart
      Next year there was a war, and the young men went. | 第二年打起仗来，年轻人都上了战场。
      Many of them never came back. | 许多人再也没有回来。
      But the son, with his bad leg, stayed safe at home. | 老人的儿子因为腿瘸，平平安安地留在了家里。
  - id: kingdom-under-tree
    title: The Kingdom Under the Tree
    translation: 南柯一梦
    level: medium
    source: 南柯一梦
    scenes: |
      @ chinese-courtyard chinese-man zzz tree
      After a party, Chunyu Fen{f ah1 n} dozed near a big old tree. | 酒宴过后，淳于棼在一棵老槐树旁打起盹儿来。
      Two men in purple came with a carriage. | 两个穿紫衣的人驾着车来了。
      "Our king invites you," they said, and drove into the tree. | 他们说：“我们国王有请。”车就驶进了树洞。
      @ chinese-palace chinese-man chinese-princess heart chinese-emperor
      Inside were mountains, roads and a golden palace. | 里面有山，有路，还有金色的宫殿。
      He married the princess and ruled the Land of South Branch. | 他娶了公主，做了南柯郡的太守。
      For twenty years he was rich and happy. | 他过了二十年富贵快乐的日子。
      @ chinese-palace chinese-man tears chinese-emperor anger
      Then he lost a battle, and the king sent him home. | 后来他打了败仗，国王把他送回了家。
      @ chinese-courtyard chinese-man surprise tea
      He opened his eyes. | 他睁开了眼睛。
      The sun had not set, and his cup was still there. | 太阳还没落山，杯子也还在原处。
      @ chinese-courtyard chinese-man tree ant ant
      He looked under the tree and found an ants' nest. | 他往树下一看，发现一个蚂蚁窝。
      Two big ants sat in a little palace of earth. | 两只大蚂蚁待在一座泥土的小宫殿里。
      A tiny road ran up to the south branch. | 一条小小的路通向南边的树枝。
      That was his whole great country. | 那就是他的整个南柯郡。
  - id: magic-pillow
    title: The Magic Pillow
    translation: 黄粱一梦
    level: medium
    source: 黄粱一梦
    scenes: |
      @ chinese-room chinese-young-man tears chinese-immortal porridge
      A poor young man named Lu stopped at an inn. | 一个姓卢的穷书生住进一家客店。
      The innkeeper was just putting some millet on to cook. | 店主正把小米下锅。
      "My life is so dull," Lu told an old traveller. | 卢生对一位老人说：“我这辈子真没意思。”
      "Try my pillow," said the old man. | 老人说：“枕我的枕头试试吧。”
      @ chinese-palace chinese-young-man sparkles gold chinese-emperor
      Lu lay down, and his luck changed at once. | 卢生一躺下，就交上了好运。
      He passed the exams, won a war and became chief minister. | 他考中了进士，打了胜仗，当上了宰相。
      @ chinese-palace chinese-young-man tears cage
      Then jealous men told lies, and he was thrown into prison. | 后来有人嫉妒他、诬告他，他被关进了大牢。
      "Oh, for my old coat and my little farm!" he wept. | 他哭道：“真想念我的旧衣裳和那几亩田啊！”
      At last he was freed, and he lived to be eighty. | 最后他被放了出来，一直活到八十岁。
      @ chinese-room chinese-young-man surprise chinese-immortal porridge
      He yawned, stretched, and found himself back in the inn. | 他打个哈欠，伸伸懒腰，发现自己还在客店里。
      "A whole life! Was it only a dream?" | “整整一辈子！难道只是一场梦？”
      The old man smiled and pointed at the pot. | 老人笑着指了指锅。
      The millet was not even cooked yet. | 小米饭还没煮熟呢。
  - id: ji-chang-learns-to-shoot
    title: Ji Chang Learns to Shoot
    translation: 纪昌学射
    level: medium
    source: 纪昌学射
    scenes: |
      @ meadow chinese-young-man chinese-archer
      Ji Chang asked the great archer Fei Wei to teach him. | 纪昌请神箭手飞卫教他射箭。
      "First learn not to blink," said the master. | 师傅说：“先学会不眨眼。”
      @ chinese-room chinese-young-man loom chinese-woman
      Ji Chang lay under his wife's loom and watched it move. | 纪昌躺在妻子的织布机下，盯着它来回动。
      After two years, nothing could make him blink. | 两年后，什么也不能让他眨眼了。
      "Good. Now learn to see small things as big." | “很好。再学会把小东西看大。”
      @ chinese-room chinese-young-man question beetle
      He hung a tiny bug in the window on a hair. | 他用一根牛毛把小虫吊在窗口。
      He stared at it day after day. | 他天天盯着它看。
      Slowly it seemed to grow as big as a bean. | 慢慢地，它看起来有豆子那么大了。
      After three years, it looked as big as a wheel. | 三年后，它看起来像车轮一样大。
      @ chinese-courtyard chinese-young-man chinese-archer heart
      At last he picked up a bow and shot. | 他终于拿起弓，射出一箭。
      The arrow hit the bug and did not break the hair. | 箭正中小虫，那根牛毛却没有断。
      His master jumped for joy. | 师傅高兴得跳了起来。
      "Now you have it!" he cried. | 他喊道：“你学成了！”
  - id: old-oil-seller
    title: The Old Oil Seller
    translation: 熟能生巧
    level: medium
    source: 熟能生巧
    scenes: |
      @ chinese-courtyard chinese-archer target chinese-old-man
      Chen Yaozi was very proud of his shooting. | 陈尧咨对自己的箭术非常得意。
      One day, he hit the target nine times out of ten. | 一天，他十箭射中了九箭。
      Everyone cheered, except an old oil seller. | 大家都叫好，只有一个卖油的老人例外。
      He only nodded a little. | 他只是微微点了点头。
      @ chinese-courtyard chinese-archer anger chinese-old-man
      "Don't you think I am wonderful?" asked Chen. | 陈尧咨问：“难道我射得不好吗？”
      "It's nothing special. Your hands have had practice." | “没什么特别的，不过是手熟罢了。”
      "How dare you say that!" | “你竟敢这么说！”
      @ chinese-courtyard chinese-archer coin gourd chinese-old-man
      The old man stood a gourd on the ground. | 老人把一个葫芦放在地上。
      On its mouth he laid a coin with a small hole. | 他在葫芦口上盖了一枚有小孔的铜钱。
      Then he lifted a spoon of oil high and poured. | 然后他高高举起一勺油，往下倒。
      The oil ran through the hole like a golden thread. | 油像一根金线，从钱孔穿了过去。
      @ chinese-courtyard chinese-archer surprise coin chinese-old-man
      Chen picked up the coin, and it was perfectly dry. | 陈尧咨拿起铜钱一看，一点儿油也没沾上。
      "That's nothing special, either," said the old man. "Just practice." | 老人说：“这也没什么，不过是手熟罢了。”
  - id: cook-dings-knife
    title: Cook Ding's Knife
    translation: 庖丁解牛
    level: medium
    source: 庖丁解牛
    scenes: |
      @ chinese-courtyard chinese-man knife meat chinese-emperor
      Cook Ding was cutting up beef for his lord. | 庖丁在给文惠君切分牛肉。
      His hands and feet moved as if he were dancing. | 他的手脚动起来，就像在跳舞。
      Swish, swish, went the knife, like music. | 刀声唰唰，就像音乐一样。
      @ chinese-courtyard chinese-man knife chinese-emperor question
      "Wonderful! How often do you need a new knife?" | “太妙了！你多久换一把刀？”
      "A poor cook chops, and needs one every month." | “差的厨师用刀砍，一个月换一把。”
      "A good cook cuts, and needs one every year." | “好的厨师用刀割，一年换一把。”
      "I have had this one for nineteen years." | “我这把已经用了十九年。”
      @ chinese-courtyard chinese-man knife sparkles chinese-emperor
      The lord looked, and it was as bright as new. | 文惠君一看，刀还像新的一样亮。
      "There are little spaces between the bones," said Ding. | 庖丁说：“骨头和骨头之间有缝隙。”
      "I know where they are, so I never need force." | “我知道缝隙在哪儿，所以从不用蛮力。”
      "And when I come to a hard part, I slow down." | “碰到难的地方，我就放慢。”
      @ chinese-courtyard chinese-man chinese-emperor idea
      "I asked about a knife," said the lord. | 文惠君说：“我问的是一把刀。”
      "And I have learned how to live." | “学到的却是怎样生活。”
  - id: high-mountains-flowing-water
    title: High Mountains, Flowing Water
    translation: 高山流水
    level: medium
    source: 高山流水
    scenes: |
      @ river chinese-scholar music zither
      Boya played the zither better than anyone in the land. | 伯牙的琴弹得比谁都好。
      People clapped, but nobody really understood his music. | 人们都鼓掌，却没有人真正听懂。
      @ mountain chinese-scholar zither chinese-farmer
      One day, a woodcutter called Ziqi stopped to listen. | 一天，一个叫子期的樵夫停下来听。
      Boya thought of high mountains as he played. | 伯牙弹琴时，心里想着高山。
      "How tall it is, like Mount Tai!" said Ziqi. | 子期说：“多么高啊，像泰山一样！”
      Then Boya thought of flowing water. | 伯牙又想着流水。
      "How wide it is, like a great river!" | “多么宽啊，像大江一样！”
      @ river chinese-scholar heart zither chinese-farmer
      "You can hear my heart!" cried Boya. | 伯牙叫道：“你能听见我的心！”
      They promised to meet there again the next year. | 他们约好第二年再在这里相见。
      @ river chinese-scholar tears zither
      But when Boya came back, his friend had died. | 可是伯牙再来时，朋友已经去世了。
      He played their song one last time beside the grave. | 他在墓前最后弹了一遍那首曲子。
      Then he broke the strings and never played again. | 然后他扯断琴弦，从此不再弹琴。
      In China, a true friend is still "one who knows the music". | 直到今天，中国人还把知心朋友叫作“知音”。
  - id: duke-who-was-never-ill
    title: The Duke Who Was Never Ill
    translation: 讳疾忌医
    level: medium
    source: 讳疾忌医
    scenes: |
      @ chinese-palace chinese-old-man chinese-emperor
      The famous doctor Bian Que{ch w eh1} looked carefully at the duke. | 名医扁鹊仔细看了看蔡桓公。
      "You have a small illness in your skin," he said. | 他说：“您的皮肤里有点儿小病。”
      "Nonsense! Doctors love to cure people who are well." | “胡说！医生就爱给没病的人治病。”
      @ chinese-palace chinese-old-man herb chinese-emperor anger
      Ten days later, the doctor came again. | 过了十天，扁鹊又来了。
      "It has gone deeper now. Please let me help." | “病已经深了一些，请让我治吧。”
      The duke turned his back. | 桓公转过身去不理他。
      Ten days after that, it was in his stomach. | 又过了十天，病到了肠胃。
      "I am never ill!" shouted the duke. | 桓公嚷道：“我从来不生病！”
      @ road chinese-old-man sack chinese-soldier question
      The next time, Bian Que{ch w eh1} took one look and ran. | 再下一次，扁鹊只看了一眼，转身就跑。
      "At first a warm cloth was enough," he told a guard. | 他对侍卫说：“起初，用热布敷一敷就能好。”
      "Later, needles or medicine could do it." | “后来，扎针、吃药也还能治。”
      "Now it's in his bones, and I can do nothing." | “现在病进了骨髓，我也没办法了。”
      @ chinese-room chinese-emperor tears bed
      Five days later, the duke hurt all over. | 五天后，桓公浑身疼痛。
      He sent for the doctor, but it was too late. | 他派人去找扁鹊，可是已经太晚了。
  - id: straight-chimney
    title: The Straight Chimney
    translation: 曲突徙薪
    level: medium
    source: 曲突徙薪
    scenes: |
      @ chinese-room chinese-scholar sticks fire chinese-merchant
      A visitor looked at his friend's kitchen and frowned. | 一位客人看了看朋友家的厨房，皱起了眉头。
      "Your chimney is too straight, and the wood is too near." | “你家烟囱太直，柴又堆得太近。”
      "Bend the chimney and move the wood, or there'll be a fire." | “把烟囱改弯，把柴搬开，不然会着火的。”
      The owner did not like this, and did nothing. | 主人听了很不高兴，什么也没做。
      @ night-courtyard chinese-merchant surprise fire chinese-farmer
      A few days later, a spark fell on the wood. | 没过几天，一颗火星落在了柴堆上。
      The neighbours came running with buckets and put the fire out. | 邻居们提着水桶跑来，把火扑灭了。
      @ chinese-courtyard chinese-merchant feast chinese-farmer
      The owner gave a great dinner to thank them. | 主人摆了一桌酒席感谢大家。
      Those with the worst burns got the best seats. | 烧伤最重的人坐在最好的位子上。
      "Where is the man who warned you?" asked one. | 有人问：“提醒过你的那位客人呢？”
      "Him? He didn't carry any water." | “他？他又没来救火。”
      "If you had listened to him, nobody would have needed to." | “你要是听了他的话，根本就用不着救火。”
      @ chinese-courtyard chinese-merchant feast chinese-scholar
      The owner went at once to fetch his friend. | 主人马上去把那位朋友请了来。
  - id: tiger-in-market
    title: A Tiger in the Market
    translation: 三人成虎
    level: medium
    source: 三人成虎
    scenes: |
      @ chinese-palace chinese-official chinese-emperor
      Pang{p aa1 ng} Gong had to go on a long journey. | 庞恭要出一趟远门。
      Before he left, he asked the king a question. | 临走前，他问了魏王一个问题。
      @ chinese-town chinese-man speech tiger
      "One man says there's a tiger in the market." | “有一个人说，集市上有老虎。”
      "Do you believe him?" | “您信吗？”
      "Of course not," said the king. | 魏王说：“当然不信。”
      "What if two men say so?" | “要是两个人都这么说呢？”
      "Then I would begin to wonder." | “那我就有点儿怀疑了。”
      "And three?" | “三个人呢？”
      "Then I would believe it." | “那我就信了。”
      @ chinese-palace chinese-official chinese-emperor question
      "Yet there is no tiger. Three mouths have made one." | “可集市上并没有老虎，是三张嘴说出来的。”
      "While I'm away, more than three will talk about me." | “我走以后，议论我的人可不止三个。”
      "Don't worry, I can think for myself," said the king. | 魏王说：“放心，我自己会判断。”
      @ chinese-palace chinese-emperor chinese-merchant speech chinese-scholar
      But one man whispered, and then another, and then another. | 可是一个人来说坏话，接着又一个，又一个。
      @ chinese-palace chinese-official tears door
      When Pang{p aa1 ng} Gong came home, the king would not see him. | 等庞恭回来，魏王再也不肯见他了。
  - id: gold-for-old-bones
    title: Gold for Old Bones
    translation: 千金买骨
    level: medium
    source: 千金买骨
    scenes: |
      @ chinese-palace chinese-emperor thought horse
      A king wanted a horse that could run a thousand miles. | 有位国君想要一匹千里马。
      He searched for three years and found none. | 他找了三年也没找到。
      "Let me try," said a servant, and set off with gold. | 一个侍从说：“让我去试试。”就带着金子出发了。
      @ chinese-courtyard chinese-man gold bone chinese-farmer
      He found just such a horse, but it had died. | 他找到一匹千里马，可是马已经死了。
      So he paid five hundred gold pieces for its bones. | 他就花五百金买下了马骨。
      @ chinese-palace chinese-emperor anger bone chinese-man
      "I wanted a horse to ride!" shouted the king. | 国君大叫：“我要的是能骑的马！”
      "What use is a box of bones?" | “一箱骨头有什么用？”
      "Just wait," said the servant. | 侍从说：“您等着瞧吧。”
      "Everyone will hear what you paid for a dead horse." | “人人都会听说，您为死马花了多少钱。”
      "They will wonder what you'd pay for a live one." | “他们就会想，活马您该出多少呢。”
      @ chinese-palace chinese-emperor heart horse white-horse
      The story ran from town to town. | 这件事一传十，十传百。
      Within a year, three wonderful horses stood at the palace gate. | 不到一年，就有三匹千里马被送到了宫门前。
  - id: yellow-horse-black-horse
    title: Yellow Horse, Black Horse
    translation: 九方皋相马
    level: medium
    source: 九方皋相马
    scenes: |
      @ chinese-palace chinese-old-man chinese-emperor
      Bole was getting too old to look for horses. | 伯乐老了，不能再去找马了。
      "Send my friend Jiufang Gao instead," he told the duke. | 他对秦穆公说：“派我的朋友九方皋去吧。”
      @ chinese-palace chinese-man chinese-emperor
      Three months later, Gao came back. | 三个月后，九方皋回来了。
      "I have found the best horse in the world." | “我找到了天下最好的马。”
      "What is it like?" | “是匹什么样的马？”
      "A yellow mare, I think." | “好像是一匹黄色的母马。”
      @ chinese-palace chinese-emperor anger black-horse chinese-old-man
      But the horse that arrived was a black stallion. | 可牵回来的却是一匹黑色的公马。
      "Your friend can't even tell colours!" said the duke. | 穆公说：“你的朋友连颜色都分不清！”
      "Is he really as good as that?" said Bole softly. | 伯乐轻声说：“他竟然到了这个地步？”
      "He looks so hard at the inside, he forgets the outside." | “他一心看马的内在，把外表都忘了。”
      "He is far better than I am." | “他比我强多了。”
      @ meadow chinese-emperor surprise black-horse sparkles
      The duke shook his head, but he tried the horse. | 穆公摇摇头，还是试了试那匹马。
      It ran so fast that it hardly raised the dust. | 它跑得飞快，几乎连尘土都不扬。
  - id: cream-for-cold-hands
    title: Cream for Cold Hands
    translation: 不龟手之药
    level: medium
    source: 不龟手之药
    scenes: |
      @ river chinese-farmer bowl chinese-woman
      A family in Song washed silk in the river all winter. | 宋国有一家人，整个冬天都在河里漂洗丝絮。
      They had a secret cream that stopped their hands from cracking. | 他们有一种祖传的药膏，抹了手就不会冻裂。
      @ rice-field chinese-farmer gold chinese-merchant
      A traveller offered a hundred gold pieces for the secret. | 一个过路人愿出一百金买这个药方。
      "That's more than we earn in years!" they said. | 他们说：“我们好多年也挣不了这么多！”
      So they sold it gladly. | 他们高高兴兴地卖了。
      @ chinese-palace chinese-merchant bowl chinese-emperor
      The traveller took the cream to the King of Wu. | 过路人把药膏献给了吴王。
      That winter, Wu had to fight a battle on the water. | 那年冬天，吴国要打一场水战。
      @ river chinese-soldier boat chinese-general snowflake
      The enemy's hands were too sore to hold their oars. | 敌人的手冻得连桨都握不住。
      But the men of Wu felt fine, and they won. | 吴国士兵的手却好好的，他们打赢了。
      The king gave the traveller a great piece of land. | 吴王赏给过路人一大片土地。
      @ river chinese-farmer basket chinese-woman
      The family, meanwhile, went on washing silk. | 而那一家人，还在漂洗丝絮。
      It was the very same cream, used in a different way. | 药膏是同一种药膏，只是用法不同。
  - id: singer-who-left-too-soon
    title: The Singer Who Left Too Soon
    translation: 薛谭学讴
    level: medium
    source: 薛谭学讴
    scenes: |
      @ chinese-courtyard chinese-young-man music chinese-old-man
      Xue Tan was learning to sing from Master Qin Qing. | 薛谭跟着秦青学唱歌。
      He had a good voice, and he learned fast. | 他嗓子好，学得也快。
      "I know it all now," he thought. | 他想：“我已经全学会了。”
      "Master, it is time for me to go home." | “老师，我该回家了。”
      @ road chinese-young-man tea chinese-old-man
      His teacher did not try to keep him. | 老师没有挽留。
      He walked with him to the edge of the town. | 他把薛谭一直送到城外。
      "Let me sing you one song to say goodbye," he said. | 他说：“我唱一首歌为你送行吧。”
      @ forest chinese-old-man music tree cloud
      He tapped the beat and began. | 他打着拍子唱了起来。
      The trees shook with the sound. | 歌声震动了树林。
      High above, even the clouds stopped to listen. | 连天上的云也停下来听。
      @ road chinese-young-man surprise sack chinese-old-man
      Xue Tan's bag slid off his shoulder. | 薛谭的包袱从肩上滑了下来。
      "Master, I have hardly begun. May I come back?" | “老师，我才刚入门呢。我还能回去吗？”
      He never spoke of going home again. | 从此，他再也不提回家的事了。
  - id: dancer-made-of-wood
    title: The Dancer Made of Wood
    translation: 偃师造人
    level: medium
    source: 偃师造人
    scenes: |
      @ chinese-palace chinese-old-man chinese-young-man chinese-emperor
      A craftsman named Yanshi came to see King Mu. | 一位叫偃师的工匠来见周穆王。
      "Who is that with you?" asked the king. | 穆王问：“跟你来的是谁？”
      "A dancer. I made him myself." | “是个会跳舞的，是我做的。”
      The king thought it was a joke. | 穆王以为他在说笑。
      @ chinese-palace chinese-young-man music chinese-emperor chinese-princess
      The dancer bowed, sang sweetly and turned in perfect time. | 那人鞠了个躬，唱得动听，舞得合拍。
      At the end, he winked at the king's ladies. | 快跳完时，他冲穆王的妃子们眨了眨眼。
      @ chinese-palace chinese-old-man chinese-young-man chinese-emperor anger
      "That is a real man! You have tricked me!" | “这明明是真人！你敢骗我！”
      Quickly, Yanshi opened the dancer up. | 偃师赶紧把跳舞的人拆开。
      There was nothing inside but wood, leather, glue and paint. | 里面只有木头、皮革、胶和漆。
      @ workshop chinese-old-man log chinese-emperor surprise
      The king took out the wooden heart, and the singing stopped. | 穆王取出木头心脏，它就不会唱了。
      He put it back, and the song began again. | 装回去，它又唱了起来。
      "Can human hands really be so clever?" he whispered. | 穆王轻声叹道：“人的手艺竟能这么巧吗？”
      He took the dancer home in his own carriage. | 他用车把这个木头人带了回去。
  - id: bottle-and-bowl
    title: A Bottle and a Bowl
    translation: 蜀鄙二僧
    level: medium
    source: 蜀鄙二僧
    scenes: |
      @ mountain little-monk temple chinese-monk
      Two monks lived far away in the hills of Sichuan. | 四川偏远的山里住着两个和尚。
      One was rich and the other was poor. | 一个很富，一个很穷。
      "I want to visit the South Sea," said the poor one. | 穷和尚说：“我想去南海。”
      @ chinese-courtyard little-monk bowl chinese-monk question
      "What will you take for such a journey?" | “那么远的路，你靠什么去？”
      "A bottle for water and a bowl for rice." | “一个水瓶，一个饭钵，就够了。”
      The rich monk laughed. | 富和尚笑了。
      "For years I have been planning to hire a boat." | “我好几年来一直打算雇船去。”
      "Even I am not ready yet!" | “连我都还没准备好呢！”
      @ road little-monk bowl rain
      Next morning, the poor monk started walking. | 第二天一早，穷和尚就上路了。
      When it rained he got wet, and then he got dry. | 下雨了就淋湿，天晴了又晒干。
      @ beach little-monk heart wave
      One day, there was the sea, blue and shining. | 终于有一天，蓝蓝的大海在他眼前闪着光。
      @ mountain little-monk shell chinese-monk surprise
      A year later, he came home and told all about it. | 一年后他回来了，讲起一路的见闻。
      The rich monk was still thinking about his boat. | 富和尚还在盘算他的船呢。
  - id: how-to-plant-tree
    title: How to Plant a Tree
    translation: 种树郭橐驼
    level: medium
    source: 种树郭橐驼
    scenes: |
      @ garden chinese-old-man peach-tree apple-tree
      Every tree that old Guo planted grew tall and full of fruit. | 郭老伯种的树，棵棵长得高大，果实累累。
      Other gardeners watched him, but they could never do as well. | 别的种树人偷偷学他，却总也比不上。
      @ garden chinese-old-man seedling chinese-man question
      "What is your magic?" one of them asked. | 有人问：“您有什么法术？”
      "None. I give the roots room and press the earth down." | “没有。我让树根舒展开，再把土压实。”
      "I plant each tree as gently as a baby." | “种的时候，像照顾孩子一样小心。”
      "And then?" | “然后呢？”
      "Then I go away and leave it alone." | “然后我就走开，不再管它。”
      @ garden chinese-man seedling chinese-old-man
      "But I visit mine morning and night!" said the man. | 那人说：“我可是早也看，晚也看！”
      "I scratch the bark to see if it's alive." | “我抠开树皮，看它是不是活着。”
      "I shake it to see if the roots are firm." | “还摇摇树干，看根扎得牢不牢。”
      @ garden chinese-man surprise tree chinese-old-man
      "You call that love, but the tree calls it trouble." | “你说这是爱它，树却觉得是害它。”
      "I can't make trees grow," said Guo. "I just let them." | 郭老伯说：“我不能让树长，只是不妨碍它长。”
  - id: gentleman-on-beam
    title: The Gentleman on the Beam
    translation: 梁上君子
    level: medium
    source: 梁上君子
    scenes: |
      @ night-chinese-room chinese-old-man candle chinese-man
      In a hungry year, a thief crept into Chen Shi's house. | 一个荒年，有个小偷溜进了陈寔家。
      He hid on a beam, high up under the roof. | 他躲在高高的房梁上。
      Chen saw him, but he did not shout. | 陈寔看见了，却没有喊。
      @ night-chinese-room chinese-old-man chinese-boy chinese-girl
      He put on his coat and called his grandchildren. | 他穿好衣服，把孙子孙女们叫来。
      "Nobody is born bad," he told them. | 他对他们说：“没有人生来就是坏人。”
      "People do one wrong thing, and it grows into a habit." | “做了一次错事，慢慢就成了习惯。”
      "That is what happened to the gentleman on the beam." | “梁上的那位君子就是这样。”
      @ night-chinese-room chinese-old-man chinese-man tears chinese-boy
      The thief almost fell off! | 小偷差点儿掉下来！
      He climbed down and knelt on the floor. | 他爬下来，跪在地上。
      "You don't look like a bad man, only a poor one." | “你不像坏人，只是太穷了。”
      @ night-courtyard chinese-old-man gift chinese-man heart
      Chen gave him two rolls of silk to start again. | 陈寔送给他两匹绢，让他重新做人。
      After that, there was no more stealing in the whole town. | 从那以后，全县再也没有人偷东西了。
  - id: who-is-more-handsome
    title: Who Is More Handsome?
    translation: 邹忌比美
    level: medium
    source: 邹忌比美
    scenes: |
      @ chinese-room chinese-official mirror chinese-woman
      Zou Ji looked in the mirror and liked what he saw. | 邹忌照着镜子，觉得很满意。
      "Who is more handsome, Mr Xu or me?" he asked. | 他问：“我和徐公，谁更美？”
      "You, of course," said his wife. | 妻子说：“当然是您。”
      His servant said the same, and so did a visitor. | 仆人这么说，来的客人也这么说。
      @ chinese-room chinese-official surprise chinese-scholar sparkles
      Next day, Mr Xu himself came to call. | 第二天，徐公本人来了。
      Zou Ji looked at him, and then at the mirror. | 邹忌看看他，又照照镜子。
      It was not even close{k l ow1 s}. | 自己差得远呢。
      @ night-chinese-room chinese-official idea bed
      "My wife loves me, and my servant fears me," he thought. | 他想：“妻子爱我，仆人怕我。”
      "And the visitor wanted something." | “客人呢，是有事求我。”
      @ chinese-palace chinese-official chinese-emperor
      He went and told the king the whole story. | 他把这件事原原本本地告诉了齐王。
      "Far more people love you, fear you and want things." | “爱您、怕您、有求于您的人要多得多。”
      "So how often do you hear the truth?" | “那您能听到几句真话呢？”
      @ chinese-palace chinese-emperor chinese-farmer chinese-merchant
      The king offered prizes to anyone who could find his faults. | 齐王下令，谁能指出他的过错就有赏。
      Soon his gate was as busy as a market. | 很快，宫门前就热闹得像集市一样了。
  - id: monkey-on-thorn
    title: A Monkey on a Thorn
    translation: 棘刺母猴
    level: medium
    source: 棘刺母猴
    scenes: |
      @ chinese-palace chinese-man chinese-emperor heart
      The King of Yan loved tiny, clever things. | 燕王喜欢小巧的玩意儿。
      "I can carve a monkey on a thorn," said a stranger. | 一个外地人说：“我能在棘刺尖上刻猴子。”
      The king gave him a house and the best food. | 燕王给他房子住，给他最好的饭菜吃。
      @ chinese-palace chinese-man feast chinese-emperor question
      "When can I see it?" he kept asking. | 燕王总是问：“什么时候能让我看看？”
      "First you must give up meat and wine for half a year." | “您得先半年不吃肉、不喝酒。”
      "Then look just between the rain and the sunshine." | “再趁雨刚停、太阳刚出的那一刻看。”
      The king could never manage that, so he went on paying. | 燕王总也做不到，只好一直养着他。
      @ workshop chinese-old-man idea knife chinese-emperor
      "A knife must be smaller than what it carves," said a blacksmith. | 一位铁匠说：“刻刀总得比刻的东西小。”
      "Never mind the monkey. Ask to see his knife." | “别管猴子了，看看他的刀吧。”
      @ chinese-palace chinese-man surprise chinese-emperor
      So the king asked. | 燕王就去问了。
      "I'll just go and fetch it," said the stranger. | 那人说：“我这就回去拿。”
      He has not come back yet. | 直到现在，他也没回来。
  - id: monkeys-walk-away
    title: The Monkeys Walk Away
    translation: 楚人养狙
    level: medium
    source: 楚人养狙
    scenes: |
      @ mountain chinese-old-man anger monkey golden-monkey
      An old man in Chu lived by keeping monkeys. | 楚国有个老头儿，靠养猴子过日子。
      Each morning, he sent them up the mountain to pick fruit. | 每天早上，他派猴子们上山摘果子。
      He took a share, and scolded any who brought too little. | 他要抽走一份，谁交得少就要挨骂。
      The monkeys were unhappy, but it had always been that way. | 猴子们很苦，可一向都是这样的。
      @ forest golden-monkey question peach-tree monkey
      One day, the smallest monkey asked a question. | 一天，最小的猴子问了一个问题。
      "Did the old man plant these trees?" | “这些果树是老头儿种的吗？”
      "No, they grew by themselves." | “不是，是自己长的。”
      "Can we only pick fruit if he says so?" | “没有他，我们就不能摘吗？”
      "No, anyone can pick it." | “不是，谁都能摘。”
      "Then why are we working for him?" | “那我们为什么要替他干活儿？”
      @ night-courtyard monkey golden-monkey chinese-old-man zzz
      The others looked at one another. | 猴子们你看看我，我看看你。
      That night, while he snored, they broke open the fence. | 当天夜里，趁他打呼噜，它们拆开了栅栏。
      @ forest monkey heart peach golden-monkey
      They carried their fruit into the forest and never came back. | 它们带着果子跑进森林，再也没有回来。
  - id: watering-neighbours-melons
    title: Watering the Neighbours' Melons
    translation: 宋就浇瓜
    level: medium
    source: 宋就浇瓜
    scenes: |
      @ field chinese-farmer watermelon seedling chinese-man
      Two villages grew melons on either side of a border. | 边界两边的两个村子都种瓜。
      The people of Liang watered theirs, and the melons grew fat. | 梁国人勤浇水，瓜长得又大又好。
      The people of Chu were lazy, and theirs stayed small. | 楚国人很懒，瓜总也长不大。
      @ night-courtyard chinese-man anger watermelon
      One night, the jealous men of Chu pulled up Liang's plants. | 一天夜里，眼红的楚国人扯坏了梁国的瓜秧。
      @ field chinese-farmer anger chinese-official
      "Let's go and pull up theirs!" cried the farmers. | 梁国的农夫们喊：“咱们也去扯他们的！”
      "And then what will they do?" asked their chief, Song Jiu. | 县令宋就问：“那他们接下来又会怎么做呢？”
      "Go over tonight, by all means, but take buckets." | “今晚尽管去，不过要带上水桶。”
      @ night-courtyard chinese-farmer bucket seedling
      Night after night, they secretly watered their neighbours' melons. | 一夜又一夜，他们悄悄给邻居的瓜浇水。
      The men of Chu could not understand their good luck. | 楚国人不明白，自己的瓜怎么越长越好。
      At last they hid and watched, and their faces burned. | 他们躲起来一看，羞得满脸通红。
      @ field chinese-farmer watermelon chinese-man heart
      The King of Chu heard, and sent gifts to say sorry. | 楚王听说了，派人送来礼物道歉。
      The two countries became good friends. | 两国从此成了好朋友。
  - id: why-not-light-candle
    title: Why Not Light a Candle?
    translation: 炳烛而学
    level: medium
    source: 炳烛而学
    scenes: |
      @ chinese-palace chinese-emperor zither chinese-old-man
      Duke Ping was talking with his blind music master, Shi Kuang. | 晋平公在和盲人乐师师旷聊天。
      "I would like to study, but I am seventy," he sighed. | 他叹道：“我想学习，可我已经七十岁了。”
      "It is too late in the day for me." | “恐怕太晚了。”
      "If it's late, why not light a candle?" said Shi Kuang. | 师旷说：“既然晚了，为什么不点上蜡烛呢？”
      @ chinese-palace chinese-emperor anger chinese-old-man
      "Are you making fun of me?" | “你是在取笑我吗？”
      "I would not dare. Please listen." | “我哪里敢。请听我说。”
      @ meadow chinese-boy book sun
      "Learning as a child is like the morning sun." | “小时候学习，像早晨的太阳。”
      "Learning as a grown man is like the sun at noon." | “壮年时学习，像正午的阳光。”
      "Learning in old age is like a candle." | “老了再学习，像蜡烛的光。”
      @ night-chinese-room chinese-emperor candle book chinese-old-man
      "A candle is not very bright," said the duke. | 平公说：“蜡烛可不怎么亮。”
      "No, but would you rather walk in the dark?" | “是不亮，可您难道愿意摸黑走路吗？”
      "Well said!" cried the duke, and he called for his books. | 平公叫道：“说得好！”马上让人拿书来。
  - id: what-confucius-saw-in-kitchen
    title: What Confucius Saw in the Kitchen
    translation: 颜回攫甑
    level: medium
    source: 颜回攫甑
    scenes: |
      @ road chinese-old-man chinese-young-man sack
      Confucius and his students had eaten nothing for seven days. | 孔子和学生们已经七天没吃上饭了。
      At last Yan Hui found a little rice to cook. | 颜回终于讨来一点儿米，煮起饭来。
      @ chinese-room chinese-old-man surprise pot chinese-young-man
      Confucius woke from a nap and looked into the kitchen. | 孔子睡醒了，往厨房里看了一眼。
      His best student was eating rice straight from the pot! | 他最好的学生正从锅里抓饭吃！
      He felt sad, but he pretended he had not seen. | 他很难过，却装作没看见。
      @ chinese-room chinese-old-man rice chinese-young-man
      "Let us first offer this clean rice to my father," he said. | 他说：“这饭很干净，先拿来祭我的父亲吧。”
      "Oh, we can't, Master," said Yan Hui. | 颜回说：“老师，不行啊。”
      "Some soot fell in, and I couldn't bear to waste food." | “刚才有烟灰掉进去了，扔掉又可惜。”
      "So I ate the dirty part myself." | “我就把弄脏的那点儿吃了。”
      @ chinese-courtyard chinese-old-man heart chinese-young-man chinese-scholar
      Confucius called all his students together. | 孔子把学生们都叫到一起。
      "I trusted my eyes, and my eyes were wrong." | “我相信自己的眼睛，可眼睛也会看错。”
      "Remember how hard it is to really know a person." | “你们要记住，真正了解一个人是多么不容易。”
  - id: scholar-in-river
    title: The Scholar in the River
    translation: 西闾过河
    level: medium
    source: 西闾过河
    scenes: |
      @ river chinese-scholar boat chinese-fisherman
      A scholar named Xilu Guo was crossing a river. | 一位叫西闾过的读书人正在渡河。
      Halfway over, he fell in with a great splash. | 到了河中间，他扑通一声掉进水里。
      The boatman pulled him out by his collar. | 船夫揪着领子把他捞了上来。
      @ sea chinese-scholar dizzy chinese-fisherman
      "Where are you going, sir?" | “先生，您要去哪儿？”
      "To the east, to give advice to kings." | “到东方去，给各国的国君出主意。”
      The boatman laughed until the boat shook. | 船夫笑得船都晃了。
      "You can't even cross a river, and you'll help kings?" | “您连河都过不了，还想帮国君？”
      @ meadow chinese-scholar horse cat mouse
      The scholar squeezed the water from his sleeves. | 西闾过拧了拧袖子上的水。
      "The fastest horse is worse than a cat at catching mice." | “最快的马，捉老鼠也不如猫。”
      "The finest sword is worse than a needle for mending shoes." | “最好的剑，补鞋子也不如针。”
      @ river chinese-scholar boat chinese-fisherman question
      "On the water, you are far better than I am." | “在水上，你比我强得多。”
      "But what would you say to a king?" | “可是见了国君，你会说什么呢？”
      The boatman thought about it, and picked up his oar. | 船夫想了想，默默地拿起了桨。
