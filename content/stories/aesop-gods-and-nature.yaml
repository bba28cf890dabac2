id: aesop-gods-and-nature
title: Gods, Trees and Rivers
translation: 众神与大自然
collection: fables
cover: {color: blue, sprites: [zeus, tree]}
stories:
  - id: two-bags
    title: The Two Bags
    translation: 两只口袋
    level: short
    source: Perry 266
    scenes: |
      @ greek-temple greek-man sack sack
      Long ago, everyone was given two bags. | 很久以前，每个人都得到两只口袋。
      One hung in front, and one behind. | 一只挂在胸前，一只挂在背后。
      @ road greek-man sack greek-woman
      The front bag held other people's faults. | 前面的口袋装着别人的缺点。
      It was easy to look inside. | 一低头就能看见。
      "Dear me, how silly they are!" people said. | 人们说：“哎呀，他们可真傻！”
      @ road sack greek-man question
      The back bag held their own faults. | 后面的口袋装着自己的缺点。
      It was just as full. | 它也装得一样满。
      But nobody could see their own back. | 可谁也看不见自己的后背。
      We all still wear those bags today. | 直到今天，我们还都挂着这两只口袋。
  - id: what-is-hermes-worth
    title: What Is Hermes Worth?
    translation: 赫尔墨斯和雕像师
    level: short
    source: Perry 88
    scenes: |
      @ market hermes greek-man
      Hermes wondered how much people loved him. | 赫尔墨斯想知道人们有多敬爱他。
      He visited a statue shop in secret. | 他悄悄来到一家雕像店。
      @ workshop hermes question statue greek-man
      "How much is Zeus?" he asked. | 他问：“宙斯像多少钱？”
      "One silver coin." | “一个银币。”
      "And his queen?" | “那天后像呢？”
      "A little more." | “要贵一点儿。”
      Then Hermes saw a statue of himself. | 这时，赫尔墨斯看见了自己的像。
      "That one must cost a lot," he said. | 他说：“那个一定很贵吧。”
      @ workshop hermes surprise statue greek-man
      "Oh, that one?" said the man. | 店主说：“哦，那个呀？”
      "Buy the other two, and it's free!" | “你买了那两个，这个就白送！”
  - id: momus-finds-fault
    title: Momus Finds Fault
    translation: 爱挑毛病的莫摩斯
    level: short
    source: Perry 100
    scenes: |
      @ greek-temple zeus poseidon athena
      Three gods each made something wonderful. | 三位天神各造了一样好东西。
      They asked Momus to choose the best. | 他们请莫摩斯评出最好的。
      @ greek-temple greek-old-man ox poseidon
      He frowned at Poseidon's bull. | 他对着波塞冬造的公牛直皱眉。
      "The horns should be under the eyes." | “角应该长在眼睛下面。”
      He frowned at Zeus's man. | 他对着宙斯造的人直皱眉。
      "He needs a window to show his thoughts." | “他该有扇窗，好让人看见心思。”
      @ greek-temple greek-old-man house athena
      He frowned at Athena's house. | 他对着雅典娜造的房子直皱眉。
      "No wheels! What if the neighbours are noisy?" | “没有轮子！邻居太吵怎么办？”
      @ greek-temple greek-old-man surprise zeus anger
      "And what have you made?" asked Zeus. | 宙斯问：“那你造过什么？”
      "Nothing? Then off my mountain!" | “什么也没有？那就离开我的神山！”
  - id: camel-wants-horns
    title: The Camel Wants Horns
    translation: 骆驼想要角
    level: short
    source: Perry 117
    scenes: |
      @ meadow camel ox
      A camel saw a bull's shining horns. | 骆驼看见了公牛闪亮的角。
      "I want some too," she thought. | 她想：“我也要一对。”
      @ greek-temple camel zeus
      She walked all the way to Zeus. | 她大老远地去找宙斯。
      "You gave me nothing good," she complained. | 她抱怨说：“你什么好东西都没给我。”
      "Nothing?" said Zeus. "You are tall and strong." | 宙斯说：“没有吗？你又高又壮。”
      "You can cross a desert without drinking." | “不喝水就能穿过沙漠。”
      "But I want horns!" | “可我就要角！”
      @ desert camel tears
      Zeus was cross, and gave her no horns. | 宙斯生气了，没有给她角。
      He even made her ears smaller. | 还把她的耳朵变小了。
      Look at a camel, and you will see. | 不信，你去看看骆驼吧。
  - id: first-camel
    title: The First Camel
    translation: 第一次见到骆驼
    level: short
    source: Perry 195
    scenes: |
      @ desert camel arab-man surprise
      Once, nobody had ever seen a camel. | 从前，谁也没见过骆驼。
      Then one walked out of the desert. | 有一天，一头骆驼从沙漠里走了出来。
      "A monster!" people screamed, and they hid. | “怪物！”人们尖叫着躲了起来。
      @ desert-town camel herb arab-woman question
      The monster stood there, chewing. | 怪物站在那儿，嚼着东西。
      Next day, it was still chewing. | 第二天，它还在嚼。
      Someone came closer and touched its nose. | 有人走近，摸了摸它的鼻子。
      It only blinked its long eyelashes. | 它只是眨了眨长长的睫毛。
      @ desert-town camel rope arab-boy
      Soon they put a rope on it. | 不久，人们给它套上了缰绳。
      And who led the terrible monster about? | 是谁牵着这可怕的怪物到处走呢？
      A boy of six! | 一个六岁的小男孩！
  - id: camels-dance
    title: The Camel's Dance
    translation: 骆驼跳舞
    level: short
    source: Aesop, The Monkey and the Camel
    scenes: |
      @ jungle monkey music camel
      At a party, the monkey danced. | 聚会上，猴子跳起了舞。
      He spun and flipped, and everyone clapped. | 他又转圈又翻跟头，大家都鼓掌。
      The camel wanted some clapping too. | 骆驼也想得到掌声。
      @ jungle camel music rabbit surprise
      "Now watch me!" she said. | 她说：“现在看我的！”
      Her four long legs went four different ways. | 她的四条长腿甩向四个方向。
      She kicked over the drinks. | 她踢翻了饮料。
      She stepped on the lion's tail. | 她踩到了狮子的尾巴。
      @ jungle camel dizzy lion anger
      "Dear Camel," said the lion. | 狮子说：“亲爱的骆驼。”
      "You walk so well across deserts." | “你在沙漠里走得那么好。”
      "Please go and do that!" | “还是请你去走沙漠吧！”
  - id: crown-for-monkey
    title: A Crown for the Monkey
    translation: 猴子当大王
    level: short
    source: Perry 81
    scenes: |
      @ jungle monkey crown fox
      A monkey danced well and was made king. | 猴子舞跳得好，被选为大王。
      The fox did not think this was wise. | 狐狸觉得这事很荒唐。
      @ forest monkey heart banana fox
      One day, she found fruit in a trap. | 一天，她发现一个陷阱里放着水果。
      "I saved this for you, O King." | “大王，这是我特意留给您的。”
      The monkey grabbed it without looking. | 猴子看也不看，伸手就抓。
      @ forest monkey tears cage fox
      Bang! The trap shut. | 砰！陷阱关上了。
      "You tricked me!" he cried. | 他叫道：“你骗我！”
      "You can't even look after yourself," she said. | 她说：“你连自己都照顾不好。”
      "How will you look after all of us?" | “怎么照顾我们大家呢？”
  - id: most-beautiful-baby
    title: The Most Beautiful Baby
    translation: 最漂亮的宝宝
    level: short
    source: Perry 364
    scenes: |
      @ greek-temple zeus trophy peacock
      Zeus offered a prize for the prettiest baby. | 宙斯要给最漂亮的宝宝颁奖。
      Every animal mother brought her child. | 动物妈妈们都带着孩子来了。
      @ greek-temple fawn lamb duckling monkey
      There were soft lambs and golden ducklings. | 有软软的小羊，有金黄的小鸭。
      Last came a monkey with her son. | 最后来的是猴妈妈和她的儿子。
      He had a flat nose and no hair. | 他鼻子扁扁的，身上光秃秃的。
      Everybody laughed. | 大家都笑了。
      @ greek-temple monkey heart zeus
      The mother just held him closer. | 猴妈妈只是把他搂得更紧了。
      "Give the prize to anyone you like." | “奖品你爱给谁就给谁。”
      "To me, he is the most beautiful." | “在我眼里，他就是最漂亮的。”
  - id: monkey-goes-fishing
    title: The Monkey Goes Fishing
    translation: 猴子撒网
    level: short
    source: Perry 203
    scenes: |
      @ river monkey fisherman net
      A monkey watched some fishermen at work. | 猴子看渔夫们干活。
      They threw the net and pulled in fish. | 他们一撒网，就拉上鱼来。
      "Anyone can do that," he thought. | 他想：“这谁不会呀。”
      @ river monkey idea net
      At lunchtime, the men went home. | 中午，渔夫们回家了。
      The monkey swung the net round his head. | 猴子把网抡过头顶。
      It wrapped round his arms, legs and tail. | 网缠住了他的胳膊、腿和尾巴。
      Splash! | 扑通！
      @ river monkey dizzy net fisherman
      The men came back and pulled him out. | 渔夫们回来，把他捞了上来。
      "What a hairy fish!" they said. | 他们说：“好一条毛茸茸的鱼！”
      "Next time, ask for a lesson first." | “下回先学会了再干吧。”
  - id: dancing-monkeys
    title: The Dancing Monkeys
    translation: 跳舞的猴子
    level: short
    source: Perry 463
    scenes: |
      @ palace-hall king monkey monkey
      A king taught some monkeys to dance. | 国王教一群猴子跳舞。
      They wore silk robes and little masks. | 他们穿着丝袍，戴着小面具。
      They bowed and turned like real dancers. | 鞠躬、转身，就像真正的舞蹈家。
      @ palace-hall monkey music monkey man
      "They are just like people!" everyone said. | 大家都说：“他们跟人一模一样！”
      But one guest had nuts in his pocket. | 可有位客人口袋里装着坚果。
      He threw a few onto the floor. | 他往地上扔了几颗。
      @ palace-hall monkey peanuts monkey king
      Off came the masks! Rip went the robes! | 面具扯掉了！袍子撕破了！
      The dancers rolled about, fighting for nuts. | 舞蹈家们滚成一团，抢起了坚果。
      They were monkeys after all. | 他们到底还是猴子。
  - id: cat-who-became-girl
    title: The Cat Who Became a Girl
    translation: 变成姑娘的猫
    level: short
    source: Perry 50
    scenes: |
      @ greek-temple white-cat goddess
      A cat longed to be a girl. | 一只猫很想变成姑娘。
      A kind goddess granted her wish. | 好心的女神实现了她的愿望。
      @ palace-hall young-woman feast young-man
      She wore fine dresses and went to parties. | 她穿上漂亮的裙子，去参加宴会。
      She even ate with a spoon. | 她还学会了用勺子吃饭。
      "Has she changed inside?" wondered the goddess. | 女神想：“她的心也变了吗？”
      She let a mouse into the room. | 她往屋里放了一只老鼠。
      @ palace-hall young-woman surprise mouse
      The girl leapt right over the table! | 姑娘一下子从桌子上扑了过去！
      @ palace-hall white-cat goddess
      "Still a cat, I see," said the goddess. | 女神说：“看来还是只猫呀。”
      And she gave her back her tail. | 她又把尾巴还给了她。
  - id: hercules-and-apple
    title: Hercules and the Apple
    translation: 越打越大的苹果
    level: short
    source: Perry 316
    scenes: |
      @ mountain greek-hero apple
      Hercules was walking on a narrow path. | 赫拉克勒斯走在一条窄窄的小路上。
      Something like an apple lay in his way. | 一个苹果似的东西挡在路中间。
      He stamped on it, and it grew. | 他踩了一脚，它变大了。
      @ mountain greek-hero anger rock
      He hit it with his club. | 他抡起大棒打它。
      It grew until it blocked the whole road. | 它越长越大，把路全堵住了。
      @ mountain greek-hero question rock athena
      "Stop, brother," said Athena. | 雅典娜说：“住手吧，兄弟。”
      "Its name is Quarrel." | “它的名字叫争吵。”
      "Fight it, and it grows." | “你越斗，它越大。”
      "Leave it alone, and it stays small." | “不去理它，它就一直小小的。”
      Hercules put down his club. | 赫拉克勒斯放下了大棒。
  - id: traveller-and-lady-luck
    title: The Traveller and Lady Luck
    translation: 行人和命运女神
    level: short
    source: Perry 174
    scenes: |
      @ road traveller well
      A traveller had walked all day. | 一个行人走了一整天。
      He lay down right beside a deep well. | 他在一口深井的边沿躺下。
      Soon he was snoring. | 很快就打起了呼噜。
      @ night-village traveller zzz well goddess
      He rolled nearer and nearer to the hole. | 他一翻身，又一翻身，离井口越来越近。
      Lady Luck came by and shook him. | 命运女神路过，把他摇醒了。
      "Wake up and move, please!" | “醒醒，请换个地方睡！”
      @ night-village traveller surprise well goddess
      "If you fall in, what will people say?" | “你要是掉下去，人们会怎么说？”
      "They won't say you were careless." | “他们不会说你粗心。”
      "They'll say it was bad luck!" | “他们会说是命不好！”
      "And I'm tired of getting the blame." | “我可受够了替人挨骂。”
  - id: thank-earth
    title: Thank the Earth
    translation: 农夫和命运女神
    level: short
    source: Perry 61
    scenes: |
      @ field farmer pot-of-gold
      A farmer dug up a pot of gold. | 农夫从地里挖出一罐金子。
      "Thank you, dear Earth!" he cried. | 他叫道：“谢谢你，亲爱的大地！”
      @ field farmer heart bouquet
      Every day, he gave flowers to the field. | 他每天都给田地献花。
      He even sang it songs. | 他还给它唱歌。
      @ field farmer surprise goddess anger
      At last, Lady Luck tapped his shoulder. | 终于，命运女神拍了拍他的肩膀。
      "I sent that gold," she said. | 她说：“那金子是我送的。”
      "Where are my flowers?" | “我的花呢？”
      "When things go well, you forget me." | “顺心的时候，你想不起我。”
      "But lose it, and you'll remember my name!" | “可金子一丢，你准会怪到我头上！”
  - id: half-for-hermes
    title: Half for Hermes
    translation: 分一半给赫尔墨斯
    level: short
    source: Perry 178
    scenes: |
      @ greek-temple traveller hermes
      A traveller made Hermes a promise. | 一个行人向赫尔墨斯许愿。
      "Keep me safe on the road." | “请保佑我一路平安。”
      "You shall have half of anything I find." | “不管捡到什么，我都分你一半。”
      @ road traveller heart sack
      Soon he found a heavy bag. | 不久，他捡到一个沉甸甸的袋子。
      It was full of nuts and dates. | 里面装满了坚果和椰枣。
      He sat down and ate every one. | 他坐下来，吃了个精光。
      @ greek-temple traveller plate hermes anger
      Then he took the shells and stones back. | 然后他把果壳和枣核带了回去。
      "Here is your half," he said. | 他说：“这是你的一半。”
      "The nuts' outsides and the dates' insides!" | “坚果的外面，加上椰枣的里面！”
  - id: sailor-and-sea
    title: The Sailor and the Sea
    translation: 水手和大海
    level: short
    source: Perry 168
    scenes: |
      @ stormy-sea fisherman surprise wind
      A storm broke a sailor's boat. | 风暴打碎了水手的船。
      The waves threw him onto a beach. | 海浪把他抛上了沙滩。
      @ beach fisherman anger wave
      When he woke, the sea was calm. | 他醒来时，大海已经平静了。
      "You cheat!" he shouted. | 他喊：“你这个骗子！”
      "You smile at us, then you sink us!" | “你先对我们笑，再把我们掀翻！”
      @ beach fisherman goddess wind
      The Sea rose up as a woman. | 大海化作一位女子，升了起来。
      "I am quiet by nature," she said. | 她说：“我生来是安静的。”
      "It's the winds who throw me about." | “是风把我掀来掀去。”
      "If you must shout, shout at them." | “你要骂，就去骂风吧。”
  - id: rivers-and-sea
    title: The Rivers and the Sea
    translation: 江河和大海
    level: short
    source: Perry 412
    scenes: |
      @ river fish wave
      The rivers met to grumble about the sea. | 一条条江河聚在一起，埋怨大海。
      "We come from clean mountain snow." | “我们来自山上洁净的雪。”
      "Everyone loves to drink our water." | “人人都爱喝我们的水。”
      @ beach wave anger crab
      They rushed down to tell her so. | 他们奔流而下，去找大海理论。
      "We bring you sweet water every day." | “我们天天给你送来甘甜的水。”
      "And you make it salty!" | “你却把它变咸了！”
      @ sea wave speech dolphin
      The sea listened until they had finished. | 大海静静地听他们说完。
      "There is an easy answer," she said. | 她说：“这好办。”
      "Don't come." | “你们别来就是了。”
      But the rivers are still coming. | 可江河直到现在还在往海里流。
  - id: trees-and-axe
    title: The Trees and the Axe
    translation: 大树和斧头
    level: short
    source: Perry 302
    scenes: |
      @ forest woodcutter tree pine-tree
      A man came into the forest. | 一个人走进了森林。
      "May I have one small stick?" he asked. | 他问：“能给我一根小木棍吗？”
      The great trees talked it over. | 大树们商量了一下。
      "Take that little ash tree. Nobody needs her." | “把那棵小白蜡树拿去吧，反正没人在乎她。”
      @ forest woodcutter axe tree
      The man made a handle for his axe. | 那人用她做了一根斧柄。
      Then he began cutting down the great trees. | 接着，他就砍起大树来。
      @ forest stump stump tree tears
      "We gave away our little neighbour," said Oak. | 橡树说：“是我们把小邻居交出去的。”
      "Why didn't we keep her safe?" | “当初为什么不护着她呢？”
      "Then we would all be safe today." | “那样的话，今天我们都会平平安安。”
  - id: fir-tree-and-bramble
    title: The Fir Tree and the Bramble
    translation: 冷杉和荆棘
    level: short
    source: Perry 304
    scenes: |
      @ forest pine-tree bush
      A fir tree looked down at a bramble. | 冷杉低头看着荆棘。
      "What a low, untidy thing you are!" | “瞧你，又矮又乱！”
      @ forest pine-tree sparkles bush
      "I am straight and tall." | “我又直又高。”
      "People want me for roofs and ships." | “人们盖房、造船都要用我。”
      "Who wants you?" | “谁会要你呢？”
      "Nobody," said the bramble happily. | 荆棘快活地说：“没人要。”
      @ forest pine-tree surprise bush woodcutter
      Just then, they heard heavy footsteps. | 就在这时，他们听见了沉重的脚步声。
      A man was coming with a saw. | 一个人扛着锯子来了。
      The fir began to shake. | 冷杉发起抖来。
      How she wished she were a bramble! | 她多希望自己是一丛荆棘呀！
  - id: rose-that-could-not-last
    title: The Rose That Could Not Last
    translation: 玫瑰和不凋花
    level: short
    source: Perry 369
    scenes: |
      @ garden rose flower
      A plain little flower grew beside a rose. | 玫瑰旁边长着一朵不起眼的小花。
      "How lovely you are!" she sighed. | 她叹道：“你真美！”
      "Everyone stops to smell you." | “人人都停下来闻你的香味。”
      @ garden rose speech flower butterfly
      "Yes, for a few days," said the rose. | 玫瑰说：“是呀，可只有几天。”
      "Then my petals will fall." | “然后我的花瓣就落了。”
      "But you keep your colour all year." | “你却一年到头都不褪色。”
      "I often wish I were you." | “我常常羡慕你呢。”
      @ garden wilted-flower flower autumn-leaves
      Autumn came, and the rose was gone. | 秋天来了，玫瑰谢了。
      The little flower was still bright. | 那朵小花依然鲜艳。
  - id: olive-and-fig
    title: The Olive and the Fig
    translation: 橄榄树和无花果树
    level: short
    source: Perry 413
    scenes: |
      @ garden tree autumn-leaves tree
      In autumn, the fig tree lost her leaves. | 秋天，无花果树的叶子落了。
      "How bare you look!" laughed the olive tree. | 橄榄树笑道：“瞧你光秃秃的！”
      "I stay green all year." | “我可是四季常青。”
      @ snow tree snowflake
      Then the heavy snow came. | 后来，下起了大雪。
      It piled up on the olive's thick leaves. | 雪堆在橄榄树浓密的叶子上。
      Crack! Her best branches broke. | 咔嚓！她最好的枝条被压断了。
      But it fell straight through the bare fig. | 雪却从无花果树的空枝间落了下去。
      @ garden sticks tree sun
      In spring, the fig put on new leaves. | 春天，无花果树换上了新叶。
      The olive had nothing more to say. | 橄榄树再也没话说了。
  - id: trees-choose-king
    title: The Trees Choose a King
    translation: 树木选国王
    level: short
    source: Perry 262
    scenes: |
      @ forest pine-tree crown tree
      The trees wanted a king. | 大树们想要一个国王。
      They asked the olive first. | 他们先去请橄榄树。
      "I'm too busy making oil," she said. | 她说：“我忙着出油呢。”
      @ garden tree crown grapes
      The fig was busy making sweet fruit. | 无花果树忙着结甜果子。
      The vine was busy with her grapes. | 葡萄藤忙着长葡萄。
      Only the thorn bush had nothing to do. | 只有荆棘没事可做。
      @ forest tree surprise bush crown
      "I'll be king!" he said. | 他说：“我来当国王！”
      "Now all bow down under my thorns." | “你们都得弯腰，到我的刺下面来。”
      "Anyone who won't will be sorry!" | “谁敢不听，就有他好看的！”
      The trees were sorry already. | 大树们已经后悔了。
  - id: trees-of-gods
    title: The Trees of the Gods
    translation: 众神选树
    level: short
    source: Perry 508
    scenes: |
      @ greek-temple zeus tree apollo
      The gods were choosing their favourite trees. | 众神在挑选自己最喜欢的树。
      Zeus took the mighty oak. | 宙斯选了雄伟的橡树。
      Apollo took the shining laurel. | 阿波罗选了油亮的月桂。
      @ greek-temple athena question zeus
      "Why choose trees without fruit?" asked Athena. | 雅典娜问：“为什么都选不结好果子的树？”
      "Because they look so grand," said Zeus. | 宙斯说：“因为它们气派呀。”
      @ greek-temple athena tree zeus heart
      "Well, I choose the olive," she said. | 她说：“我可要选橄榄树。”
      "It gives people food, and oil for lamps." | “它给人们食物，还给人们灯油。”
      Zeus smiled at his daughter. | 宙斯望着女儿笑了。
      "No wonder they call you wise." | “难怪大家都说你有智慧。”
  - id: why-weeds-grow-fast
    title: Why Weeds Grow Fast
    translation: 野草为什么长得快
    level: short
    source: Perry 119
    scenes: |
      @ garden farmer cabbage traveller
      A gardener was watering his vegetables. | 菜农正在给菜浇水。
      A traveller stopped at the gate. | 一个过路人在门口停下。
      @ garden farmer herb traveller question
      "You care for your cabbages every day." | “你天天照料这些卷心菜。”
      "Nobody cares for the weeds." | “野草却没人管。”
      "So why do the weeds grow faster?" | “为什么野草反而长得更快？”
      @ garden farmer idea herb cabbage
      The gardener put down his can. | 菜农放下了水壶。
      "The weeds are Earth's own children," he said. | 他说：“野草是大地自己的孩子。”
      "She feeds them first." | “她先喂它们。”
      "My cabbages are only her guests." | “我的菜只是她的客人。”
      "So I must help them a little." | “所以我得多帮它们一把。”
  - id: winter-and-spring
    title: Winter and Spring
    translation: 冬天和春天
    level: short
    source: Perry 271
    scenes: |
      @ snow father-frost fairy
      Winter was making fun of Spring. | 冬天在取笑春天。
      "When you come, nobody sits still." | “你一来，谁都坐不住了。”
      "They run about, picking silly flowers." | “他们到处乱跑，去采那些傻乎乎的花。”
      @ snow father-frost snowflake house
      "But I am like a king." | “我却像个国王。”
      "I speak, and they shiver and stay indoors." | “我一开口，他们就哆嗦着躲进屋里。”
      @ meadow father-frost fairy tulip girl
      "That's true," said Spring gently. | 春天柔声说：“是这样。”
      "And they are so glad when you leave." | “所以你一走，他们就那么高兴。”
      "When I leave, they miss me." | “我走了，他们会想念我。”
      "They even love the sound of my name." | “连听到我的名字，他们都喜欢。”
