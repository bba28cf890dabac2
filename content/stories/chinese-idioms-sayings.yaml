id: chinese-idioms-sayings
title: Good Words, Good Deeds
translation: 美德与智慧
collection: chinese-idioms
cover: {color: coral, sprites: [chinese-official, jade]}
stories:
  - id: plums-over-hill
    title: Plums over the Hill
    translation: 望梅止渴
    level: short
    source: 望梅止渴
    scenes: |
      @ road chinese-general chinese-soldier tears sun
      Cao Cao's army marched under a burning sun. | 曹操的军队顶着烈日行军。
      There was not a drop of water left. | 一滴水也没有了。
      "We can't go on," said the soldiers. | 士兵们说：“我们走不动了。”
      @ mountain chinese-general idea chinese-soldier
      Cao Cao pointed at a hill. | 曹操指着一座小山。
      "There are plum trees over there!" | “那边有一大片梅林！”
      "Big, green plums, sweet and sour!" | “梅子又大又青，又酸又甜！”
      Every soldier's mouth began to water. | 士兵们个个流出了口水。
      Their feet moved faster. | 脚步也快了起来。
      @ river chinese-general chinese-soldier heart
      They found no plums over the hill. | 翻过山，他们没找到梅子。
      But they did find a river. | 却找到了一条河。
  - id: father-keeps-promise
    title: A Father Keeps a Promise
    translation: 曾子杀彘
    level: short
    source: 曾子杀彘
    scenes: |
      @ chinese-courtyard chinese-woman chinese-boy tears
      Zengzi's son wanted to go to market. | 曾子的儿子想跟着去集市。
      "Stay home," said Mother. | 母亲说：“在家待着。”
      "Be good, and we'll have pork tonight." | “你乖乖的，晚上给你吃猪肉。”
      @ chinese-courtyard chinese-scholar pig chinese-woman surprise
      She came back to find Zengzi very busy. | 她回来时，曾子正忙个不停。
      He was catching their only pig! | 他在捉家里唯一的那头猪！
      "Stop! I was only joking!" | “别捉！我只是哄孩子的！”
      "He believed you," said Zengzi. | 曾子说：“可他信了。”
      "If we trick him, he will learn tricks." | “我们骗他，就是在教他骗人。”
      @ chinese-room chinese-scholar feast chinese-boy chinese-woman
      That night, there was pork for dinner. | 那天晚上，家里真的吃上了猪肉。
  - id: gold-for-moving-log
    title: Gold for Moving a Log
    translation: 立木为信
    level: short
    source: 立木为信
    scenes: |
      @ chinese-town chinese-official log
      Shang Yang put a log by the gate. | 商鞅在城门口立了一根木头。
      "Carry it across town for ten gold coins!" | “谁把它搬到北门，就赏十金！”
      @ chinese-town chinese-official log chinese-farmer question
      "It must be a trick," people said. | 人们说：“这肯定是骗人的。”
      Nobody moved. | 谁也不动。
      "Fifty gold coins!" he called. | 他又喊：“赏五十金！”
      At last, one man picked it up. | 终于，有个人扛起了木头。
      @ chinese-town chinese-official gold chinese-farmer surprise
      Shang Yang paid him every coin. | 商鞅一分不少地赏了他。
      Soon afterwards, he made new laws. | 不久，他颁布了新法令。
      Now everyone knew he meant what he said. | 这下人人都知道他说话算数了。
  - id: ji-bus-word
    title: Ji Bu's Word
    translation: 一诺千金
    level: short
    source: 一诺千金
    scenes: |
      @ rice-field chinese-general chinese-farmer heart
      Ji Bu never broke a promise. | 季布从不失信。
      "His word is better than gold," people said. | 人们说：“他的一句承诺胜过黄金。”
      @ chinese-palace chinese-emperor anger gold
      Then his side lost a war. | 后来，他那一方打了败仗。
      The new emperor offered gold to catch him. | 新皇帝悬赏千金捉拿他。
      @ chinese-courtyard chinese-general haystack chinese-farmer
      But none of his friends wanted that gold. | 可朋友们谁也不要那金子。
      They hid him and spoke up for him. | 他们把他藏起来，还替他求情。
      @ chinese-palace chinese-general chinese-emperor
      "What a man, to have such friends!" | “有这样的朋友，真是了不起！”
      The emperor forgave him and gave him work. | 皇帝赦免了他，还让他做了官。
  - id: each-keeps-his-treasure
    title: Each Keeps His Treasure
    translation: 子罕辞玉
    level: short
    source: 子罕辞玉
    scenes: |
      @ mountain chinese-farmer surprise jade
      A farmer found a piece of jade. | 一个农夫得到一块玉。
      He took it to the minister, Zihan. | 他把玉献给大臣子罕。
      @ chinese-room chinese-farmer jade chinese-official
      Zihan would not take it. | 子罕不肯收。
      "But it's a real treasure!" said the farmer. | 农夫说：“这可是真正的宝贝呀！”
      "Jade is your treasure," said Zihan. | 子罕说：“玉是你的宝贝。”
      "Not being greedy is mine." | “不贪心是我的宝贝。”
      "If I take it, we both lose ours." | “我要是收了，咱俩的宝贝就都没了。”
      @ road chinese-farmer gold chinese-official
      He helped the farmer to sell it instead. | 他反而帮农夫把玉卖了。
      The man went home rich. | 农夫带着许多钱回了家。
  - id: who-will-know
    title: Who Will Know?
    translation: 杨震四知
    level: short
    source: 杨震四知
    scenes: |
      @ night-courtyard chinese-scholar sack door
      Late one night, Yang Zhen heard a knock. | 一天深夜，杨震听见有人敲门。
      It was a man he had once helped. | 来的是他从前帮过的人。
      @ night-chinese-room chinese-scholar gold chinese-official
      The visitor took out ten bars of gold. | 客人掏出十块金子。
      "Please take them. It's dark." | “请收下吧，天黑着呢。”
      "Nobody will ever know." | “没有人会知道的。”
      @ night-chinese-room chinese-scholar surprise chinese-official anger
      "Heaven knows, and Earth knows," said Yang. | 杨震说：“天知，地知。”
      "You know, and I know." | “你知，我知。”
      "Do you call that nobody?" | “怎么能说没人知道？”
      @ night-courtyard chinese-scholar tears gold
      The man carried his gold home in shame. | 那人羞愧地带着金子回去了。
  - id: minister-who-loved-fish
    title: The Minister Who Loved Fish
    translation: 公仪休拒鱼
    level: short
    source: 公仪休拒鱼
    scenes: |
      @ chinese-room chinese-official heart carp
      Gongyi Xiu loved eating fish. | 公仪休最爱吃鱼。
      When he became minister, everyone brought him some. | 他当了相国，人人都来给他送鱼。
      He sent them all back. | 他全都退了回去。
      @ chinese-courtyard chinese-official chinese-young-man question
      "But you love fish!" said his brother. | 弟弟说：“可你爱吃鱼呀！”
      "That's why I can't take them." | “正因为爱吃，我才不能收。”
      "If I take gifts, I can't be fair." | “收了礼，办事就不能公正。”
      "Then I'll lose my job, and my fish." | “那样会丢了官，鱼也吃不成了。”
      @ chinese-town chinese-official coin carp chinese-fisherman
      "This way, I can always buy my own!" | “像现在这样，我天天都能自己买！”
  - id: nobodys-pears
    title: Nobody's Pears
    translation: 许衡不食梨
    level: short
    source: 许衡不食梨
    scenes: |
      @ road chinese-scholar chinese-man sun
      Some travellers were hot and very thirsty. | 一群赶路的人又热又渴。
      Then they saw a pear tree. | 这时，他们看见一棵梨树。
      @ garden chinese-man pear tree chinese-scholar
      Everyone ran to pick the fruit. | 大家都跑去摘梨。
      Only Xu Heng sat still in the shade. | 只有许衡静静地坐在树荫下。
      "Why aren't you eating?" they asked. | 大家问：“你怎么不吃？”
      "They are not my pears." | “这不是我的梨。”
      @ garden chinese-man question pear chinese-scholar
      "There's a war on! The owner has gone." | “兵荒马乱的，主人早走了！”
      "The tree may have no master," he said. | 他说：“梨树也许没有主人。”
      "But my heart still has one." | “可我的心是有主的。”
  - id: cutting-mat-in-two
    title: Cutting the Mat in Two
    translation: 管宁割席
    level: short
    source: 管宁割席
    scenes: |
      @ garden chinese-scholar gold chinese-young-man
      Two friends dug up a piece of gold. | 两个朋友锄地时挖出一块金子。
      Guan Ning went on digging. | 管宁照样锄地。
      Hua Xin picked it up and looked. | 华歆却捡起来看了又看。
      @ chinese-room chinese-scholar book chinese-young-man
      Later, they were reading on one mat. | 后来，他们坐在一张席子上读书。
      A grand carriage came down the street. | 街上来了一辆华丽的马车。
      Hua Xin dropped his book and ran out. | 华歆丢下书就跑了出去。
      @ chinese-room chinese-scholar knife chinese-young-man surprise
      He came back to half a mat. | 等他回来，席子只剩半张了。
      "We want different things," said Guan Ning. | 管宁说：“我们追求的不一样。”
      "Let's sit apart." | “还是分开坐吧。”
  - id: shoes-on-backwards
    title: Shoes on Backwards
    translation: 倒屣相迎
    level: short
    source: 倒屣相迎
    scenes: |
      @ chinese-room chinese-official tea chinese-merchant
      Famous Cai Yong had many important guests. | 大名鼎鼎的蔡邕家里坐满了贵客。
      "Wang Can{t s aa1 n} is here," said a servant. | 仆人说：“王粲来了。”
      @ chinese-courtyard chinese-official surprise shoe
      Cai jumped up and ran out. | 蔡邕跳起来就往外跑。
      He even put his shoes on backwards! | 连鞋都穿倒了！
      "It must be a prince," thought the guests. | 客人们想：“一定是位王爷。”
      @ chinese-room chinese-official chinese-boy chinese-merchant question
      He came back with a small, thin boy. | 他领进来的却是个瘦小的少年。
      "This child has more talent than I do." | “这孩子比我还有才华。”
      "One day, all my books shall be his." | “将来，我的书都要送给他。”
  - id: sparrows-at-gate
    title: Sparrows at the Gate
    translation: 门可罗雀
    level: short
    source: 门可罗雀
    scenes: |
      @ chinese-courtyard chinese-official chinese-merchant chinese-scholar
      When Mr Zhai was a judge, everyone visited. | 翟公做大法官时，人人都来拜访。
      His gate was crowded from morning to night. | 他家门口从早到晚挤满了人。
      @ chinese-courtyard chinese-official tears sparrow sparrow
      Then he lost his job. | 后来，他丢了官。
      Nobody came but the sparrows. | 除了麻雀，谁也不来了。
      You could catch them there with a net. | 门口都能张网捉麻雀了。
      @ chinese-courtyard chinese-official door chinese-merchant surprise
      One day, he got his job back. | 有一天，他又官复原职了。
      The old guests came hurrying round. | 从前的客人赶紧跑来。
      They found some words on the gate. | 只见门上写着一行字。
      "Hard times show who your friends are." | “落了难，才知道谁是朋友。”
  - id: opening-net
    title: Opening the Net
    translation: 网开一面
    level: short
    source: 网开一面
    scenes: |
      @ forest chinese-emperor net chinese-man
      King Tang met a hunter in the woods. | 商汤在林子里遇见一个猎人。
      The man had nets on all four sides. | 那人四面都张着网。
      "Let every bird come in!" he prayed. | 他祷告说：“让所有的鸟都进来吧！”
      @ forest chinese-emperor surprise net bird
      "Then there will be none left!" cried Tang. | 商汤叫道：“那不就捉光了吗！”
      He took away three of the nets. | 他撤掉了三面的网。
      @ forest chinese-emperor dove swallow
      "Fly left or right, as you like." | “想往左就往左，想往右就往右吧。”
      The story spread far and wide. | 这件事传遍了四方。
      "He is kind even to birds," people said. | 人们说：“他连对鸟都这么仁慈。”
      Forty states chose to follow him. | 四十个诸侯国都来归顺他。
  - id: kings-lost-bow
    title: The King's Lost Bow
    translation: 楚弓楚得
    level: short
    source: 楚弓楚得
    scenes: |
      @ forest chinese-emperor bow chinese-soldier
      The King of Chu lost his best bow{b ow1}. | 楚王丢了他最好的弓。
      "We'll search the forest!" said his men. | 随从们说：“我们去林子里找！”
      @ forest chinese-emperor chinese-soldier surprise
      "Don't trouble," said the king. | 楚王说：“不用找了。”
      "A man of Chu has lost it." | “一个楚国人丢了弓。”
      "A man of Chu will find it." | “另一个楚国人会捡到它。”
      @ chinese-courtyard chinese-old-man chinese-young-man
      Confucius heard the story and nodded. | 孔子听说后，点了点头。
      "Good, but his heart could be bigger." | “很好，不过心胸还可以再大些。”
      "Someone lost it, and someone will find it." | “有人丢了，有人捡到，就行了。”
      "Why say Chu at all?" | “何必一定是楚国人呢？”
  - id: too-many-roads
    title: Too Many Roads
    translation: 歧路亡羊
    level: short
    source: 歧路亡羊
    scenes: |
      @ chinese-courtyard chinese-farmer surprise sheep
      Yang Zhu's neighbour lost a sheep. | 杨朱的邻居丢了一只羊。
      He called everyone out to look. | 他把所有人都叫去找。
      "So many people for one sheep?" asked Yang. | 杨朱问：“找一只羊要这么多人？”
      @ road chinese-farmer question chinese-boy chinese-man
      "There are many forks in the road." | “岔路太多了。”
      At night, they came back with nothing. | 天黑了，他们空着手回来了。
      "Every fork led to more forks!" | “岔路上还有岔路！”
      "We didn't know which one to take." | “我们不知道该走哪一条。”
      @ night-courtyard chinese-scholar thought books
      Yang was quiet for a long time. | 杨朱沉默了很久。
      "Students can get lost that way, too." | “求学的人也会这样迷路啊。”
  - id: river-god-sees-sea
    title: The River God Sees the Sea
    translation: 望洋兴叹
    level: short
    source: 望洋兴叹
    scenes: |
      @ river chinese-immortal sparkles rain
      Autumn rain filled the Yellow River. | 秋雨涨满了黄河。
      You could hardly see the other side. | 连对岸都快看不清了。
      "Nothing is greater than me!" said its god. | 河伯说：“天下数我最大！”
      @ river chinese-immortal wave
      Proudly, he rolled on to the east. | 他得意地向东流去。
      @ beach chinese-immortal surprise dragon-king
      Then he came to the sea. | 后来，他到了大海。
      He looked and looked, but saw no end. | 他望啊望，怎么也望不到边。
      "How silly I have been," he sighed. | 他叹道：“我从前多可笑啊。”
      "Good," said the sea god kindly. | 海神和气地说：“很好。”
      "Now you are ready to learn." | “现在，你可以学到真正的道理了。”
  - id: two-headaches-two-medicines
    title: Two Headaches, Two Medicines
    translation: 对症下药
    level: short
    source: 对症下药
    scenes: |
      @ chinese-room chinese-old-man chinese-man chinese-young-man
      Two men came to Doctor Hua Tuo. | 两个人来找华佗看病。
      Both had a fever and a headache. | 他们都发烧、头疼。
      @ chinese-room chinese-old-man herb bowl chinese-man
      He gave them two different medicines. | 华佗给他们开了两种不同的药。
      "Is this a mistake?" they asked. | 他们问：“是不是弄错了？”
      "You ate too much," he told one. | 他对一个说：“你是吃多了。”
      "You caught a cold," he told the other. | 又对另一个说：“你是着凉了。”
      "The same pain can have different causes." | “一样的头疼，病根却不一样。”
      @ chinese-courtyard chinese-man heart chinese-young-man
      By next morning, both were well. | 第二天早上，两个人都好了。
  - id: no-pots-and-no-boats
    title: No Pots and No Boats
    translation: 破釜沉舟
    level: short
    source: 破釜沉舟
    scenes: |
      @ river chinese-general boat chinese-soldier
      Xiang Yu's small army crossed the river. | 项羽带着不多的人马过了河。
      A huge army was waiting ahead. | 前面等着他们的是一支大军。
      The men kept looking back at the boats. | 士兵们不停地回头看船。
      @ river chinese-general pot chinese-soldier surprise
      "Take food for three days," he ordered. | 项羽下令：“带上三天的干粮。”
      "Now break the pots and sink the boats!" | “把锅砸了，把船沉了！”
      "But how will we get home?" | “那我们怎么回家？”
      "By winning." | “打赢了就能回。”
      @ field chinese-general flag chinese-soldier sparkles
      Nobody looked back after that. | 从那以后，再没有人回头。
      They fought nine battles and won them all. | 他们连打九仗，仗仗都赢了。
  - id: army-of-trees
    title: An Army of Trees
    translation: 草木皆兵
    level: short
    source: 草木皆兵
    scenes: |
      @ field chinese-emperor flag chinese-soldier
      King Fu Jian had an enormous army. | 苻坚有一支庞大的军队。
      "We can't lose!" he said. | 他说：“我们输不了！”
      But he lost the very first fight. | 可是第一仗他就输了。
      @ mountain chinese-emperor surprise pine-tree pine-tree
      Shaking, he looked out at the hills. | 他心惊胆战地望向远山。
      Something was moving there! | 那里有东西在动！
      "Look at all those soldiers!" he whispered. | 他小声说：“看，那么多兵！”
      "Who said they had only a few?" | “谁说他们人少的？”
      @ mountain pine-tree bush wind
      But there was nobody on the hills. | 其实山上一个人也没有。
      It was only trees in the wind. | 只是风吹动了草木。
  - id: hundred-bricks-day
    title: A Hundred Bricks a Day
    translation: 陶侃运甓
    level: short
    source: 陶侃运甓
    scenes: |
      @ chinese-courtyard chinese-general stones
      General Tao Kan had a very quiet job. | 陶侃将军的差事很清闲。
      Each morning, he carried a hundred bricks outside. | 每天早上，他把一百块砖搬到屋外。
      Each evening, he carried them back in. | 每天晚上，再搬回屋里。
      @ chinese-courtyard chinese-general stones chinese-boy question
      "What are you building?" asked a boy. | 一个男孩问：“您在盖什么呀？”
      "Myself," said the general. | 将军说：“我在练我自己。”
      "One day, my country will need me." | “总有一天，国家会用得着我。”
      "I must not grow soft and lazy." | “我可不能变得又弱又懒。”
      @ chinese-palace chinese-general horse flag
      When that day came, he was ready. | 那一天到来时，他早已准备好了。
  - id: sawdust-and-bamboo-ends
    title: Sawdust and Bamboo Ends
    translation: 竹头木屑
    level: short
    source: 竹头木屑
    scenes: |
      @ river chinese-general boat chinese-man
      Tao Kan's men were building ships. | 陶侃的手下在造船。
      "Keep the sawdust and bamboo ends," he said. | 他说：“把木屑和竹头都收好。”
      "That rubbish?" they laughed. | 大家笑道：“那些废料？”
      @ snow chinese-general sack chinese-man surprise
      At New Year, snow melted into mud. | 新年时，雪化了，满地是泥。
      Out came the sawdust, and nobody slipped. | 木屑铺到地上，谁也没滑倒。
      @ river chinese-general bamboo boat chinese-man
      Years later, new ships needed nails. | 几年后，造新船要用钉子。
      Out came the bamboo ends. | 竹头又派上了用场。
      They made thousands of good, strong nails. | 做成了几千枚结实的竹钉。
      Nobody called them rubbish again. | 再也没人说那是废料了。
  - id: jar-that-tipped-over
    title: The Jar That Tipped Over
    translation: 宥坐之器
    level: short
    source: 宥坐之器
    scenes: |
      @ chinese-courtyard chinese-old-man jar chinese-young-man
      Confucius saw a strange jar in a temple. | 孔子在庙里看见一个奇怪的罐子。
      It was empty and hung to one side. | 它空着，歪歪地挂在那里。
      "Pour in some water," he told a student. | 他对学生说：“倒些水进去。”
      Half full, the jar stood up straight. | 水到一半，罐子就正了。
      @ chinese-courtyard chinese-old-man jar chinese-young-man surprise
      "More," said Confucius. | 孔子说：“再倒。”
      Splash, it tipped right over! | 哗啦，罐子整个翻了！
      @ chinese-courtyard chinese-old-man idea chinese-young-man
      "Kings kept this beside their seats," he said. | 他说：“从前的君王把它放在座位旁。”
      "People are like that, too." | “人也是这样。”
      "Too full of themselves, over they go." | “太自满，就要栽跟头。”
  - id: where-are-my-teeth
    title: Where Are My Teeth?
    translation: 齿亡舌存
    level: short
    source: 齿亡舌存
    scenes: |
      @ chinese-room chinese-scholar chinese-old-man bed
      Laozi visited his very old teacher. | 老子去看望年迈的老师。
      "Have you one more lesson for me?" | “您还有什么要教我的吗？”
      @ chinese-room chinese-scholar question chinese-old-man
      The old man opened his mouth wide. | 老人张大了嘴。
      "Is my tongue still there?" | “我的舌头还在吗？”
      "Yes, it is." | “还在。”
      "And my teeth?" | “牙齿呢？”
      "All gone." | “全掉了。”
      "Do you know why?" | “你知道为什么吗？”
      @ chinese-room chinese-scholar idea chinese-old-man
      Laozi thought for a moment. | 老子想了一会儿。
      "Hard things break, but soft things last." | “硬的容易坏，软的反而长久。”
      "Now I have taught you everything," he smiled. | 老人笑了：“我能教的都教给你了。”
  - id: share-of-roast
    title: A Share of the Roast
    translation: 顾荣施炙
    level: short
    source: 顾荣施炙
    scenes: |
      @ chinese-room chinese-official meat chinese-man
      Gu Rong was at a grand dinner. | 顾荣去参加一场盛宴。
      The servant kept looking at the roast meat. | 端菜的仆人总盯着烤肉看。
      "Here, have mine," said Gu Rong. | 顾荣说：“来，吃我这份吧。”
      @ chinese-room chinese-official chinese-merchant surprise
      The other guests laughed at him. | 别的客人都笑话他。
      "He cooks it daily, and never tastes it!" | “他天天烤肉，却从没尝过呀！”
      @ river chinese-official boat chinese-man
      Years later, war came, and Gu Rong fled. | 几年后起了战乱，顾荣只好逃难。
      In every danger, one stranger helped him. | 每次遇险，总有个陌生人来帮他。
      "Who are you?" | “你是谁？”
      "The man who had your roast meat." | “我就是吃了您烤肉的那个人。”
  - id: two-travelling-snakes
    title: The Two Travelling Snakes
    translation: 涸泽之蛇
    level: short
    source: 涸泽之蛇
    scenes: |
      @ field snake white-snake sun
      Two snakes had to leave their dry pond. | 池塘干了，两条蛇只好搬家。
      "People will chase us," said the big one. | 大蛇说：“人们会追打我们的。”
      @ field snake white-snake idea
      "Not if you carry me," said the other. | 小蛇说：“你背着我，就不会了。”
      "They will think I am someone special." | “他们会以为我很不一般。”
      So the little snake rode on top. | 于是小蛇骑到了大蛇背上。
      @ road snake white-snake chinese-farmer surprise
      "Look! That big snake is only a servant!" | “看！那么大的蛇只是个仆人！”
      "The small one must be a god!" | “小的那条一定是神仙！”
      Everyone stepped back and let them pass. | 大家纷纷后退，给它们让路。
  - id: sword-on-tree
    title: The Sword on the Tree
    translation: 季札挂剑
    level: short
    source: 季札挂剑
    scenes: |
      @ chinese-palace chinese-scholar sword chinese-emperor heart
      The Lord of Xu admired Jizha's sword. | 徐国国君很喜欢季札的剑。
      He said nothing, but Jizha saw it. | 他没开口，季札却看出来了。
      "I'll give it to him after my journey." | “等我出使回来，就送给他。”
      @ road chinese-scholar tears chinese-man
      When Jizha returned, the lord had died. | 季札回来时，徐君已经去世了。
      @ meadow chinese-scholar sword pine-tree chinese-man
      He hung the sword beside the grave. | 他把剑挂在墓旁的树上。
      "But you never promised!" said his servant. | 随从说：“可您从没答应过他呀！”
      "I promised in my heart," said Jizha. | 季札说：“我在心里答应过了。”
      "That counts, too." | “那也要算数。”
