id: aesop-lions-and-beasts
title: Lions and Wild Beasts
translation: 狮子和百兽
collection: fables
cover: {color: yellow, sprites: [lion, deer]}
stories:
  - id: footprints-at-lions-cave
    title: Footprints at the Lion's Cave
    translation: 老狮子和狐狸
    level: short
    source: Perry 142
    scenes: |
      @ cave lion goat
      A lion was too old to hunt. | 狮子老了，捕不到猎物。
      So he stayed home, pretending to be ill. | 他就躺在洞里装病。
      One by one, the animals came to visit. | 动物们一个接一个地来看望他。
      @ cave lion fox
      The fox came too, but stayed outside. | 狐狸也来了，却只站在洞外。
      "How are you today?" she called. | 她喊：“您今天好些了吗？”
      "Very weak. Do come in, my dear." | “虚弱得很，快进来吧，亲爱的。”
      @ cave lion paw-prints fox
      The fox looked at the ground. | 狐狸看了看地面。
      "No, thank you," she said. | 她说：“不了，谢谢。”
      "I see many footprints going in." | “我看见好多进去的脚印。”
      "But I see none coming out." | “却没看见一个出来的。”
  - id: lions-share
    title: The Lion's Share
    translation: 狮子的那一份
    level: short
    source: Perry 339
    scenes: |
      @ savanna lion donkey
      A lion and a wild donkey went hunting. | 狮子和野驴一起去打猎。
      The donkey was fast, and the lion strong. | 野驴跑得快，狮子力气大。
      By evening, they had plenty of food. | 到了傍晚，他们得到了好多食物。
      @ savanna lion meat meat donkey
      The lion made three piles. | 狮子把食物分成三堆。
      "The first is mine, because I am king." | “第一堆归我，因为我是大王。”
      "The second is mine, because I helped." | “第二堆归我，因为我出了力。”
      "And the third?" asked the donkey. | 野驴问：“那第三堆呢？”
      @ savanna lion anger meat donkey
      The lion showed all his teeth. | 狮子露出了满嘴的牙。
      "Touch it and see," he said. | 他说：“你碰一下试试。”
      The donkey never hunted with him again. | 野驴再也不跟他一起打猎了。
  - id: lion-bear-and-fox
    title: The Lion, the Bear and the Fox
    translation: 狮子、熊和狐狸
    level: short
    source: Perry 147
    scenes: |
      @ forest lion meat bear
      A lion and a bear found some meat. | 狮子和熊同时发现了一块肉。
      "Mine!" roared the lion. | 狮子吼道：“我的！”
      "Mine!" growled the bear. | 熊也吼道：“我的！”
      @ forest lion dizzy bear dizzy
      They fought all afternoon. | 他们打了整整一下午。
      At last, neither could lift a paw. | 最后，谁都连爪子也抬不起来了。
      @ forest lion fox meat bear
      A fox had been watching from the bushes. | 一只狐狸一直躲在灌木丛里看着。
      She walked between them and took the meat. | 她从他俩中间走过，叼走了肉。
      They could only watch her go. | 他们只能眼睁睁地看着。
      "All that work," said the bear. | 熊说：“白忙了半天。”
      "And we did it for a fox!" | “原来是替狐狸忙的！”
  - id: lion-and-boar
    title: The Lion and the Boar
    translation: 狮子和野猪
    level: short
    source: Perry 338
    scenes: |
      @ pond lion boar sun
      One hot day, two animals reached a pool. | 一个大热天，两只动物来到水塘边。
      One was a lion, one a boar. | 一只是狮子，一只是野猪。
      Each wanted to drink first. | 他们都想先喝。
      @ savanna lion anger boar anger
      Soon they were fighting hard. | 不一会儿，他们就打得不可开交。
      They stopped for breath and looked up. | 他们停下来喘气，抬头一看。
      @ savanna lion boar vulture vulture
      Hungry vultures were waiting on the rocks. | 几只饥饿的秃鹫正在岩石上等着。
      "They will eat whoever loses," said the boar. | 野猪说：“谁输了，他们就吃谁。”
      @ pond lion heart boar
      "After you, my friend," said the lion. | 狮子说：“朋友，你先请。”
      There was plenty of water for both. | 那些水足够他俩喝的。
  - id: three-bulls
    title: The Three Bulls
    translation: 三头公牛和狮子
    level: medium
    source: Perry 372
    scenes: |
      @ meadow ox ox ox lion
      Three bulls lived in a meadow and did everything together. | 三头公牛住在草地上，做什么都在一起。
      A lion watched them and licked his lips. | 一头狮子盯着他们，直舔嘴唇。
      But whenever he came near, they stood tail to tail. | 可他一靠近，他们就尾巴对着尾巴站好。
      He met sharp horns on every side. | 不管从哪边扑，都有尖尖的牛角对着他。
      @ meadow lion speech ox
      "Teeth won't do it," he thought. "I must try words." | 他想：“用牙不行，得用话。”
      "The others laugh at you," he whispered to the first bull. | 他悄悄对第一头牛说：“那两个在笑话你呢。”
      "They take the best grass," he told the second. | 他对第二头说：“他们把最好的草抢走了。”
      "You are too strong to need them," he told the third. | 他对第三头说：“你这么强壮，根本用不着他们。”
      @ field ox anger ox anger
      Not one of the bulls asked his friends if it was true. | 没有一头牛去问问朋友，这话是不是真的。
      They stopped speaking, and each went off to a different field. | 他们谁也不理谁，各自去了不同的草地。
      @ field lion ox surprise
      That was just what the lion was waiting for. | 狮子等的就是这个。
      He caught them easily, one by one. | 他轻轻松松，把他们一个一个抓住了。
  - id: lion-who-lost-two-dinners
    title: The Lion Who Lost Two Dinners
    translation: 狮子和野兔
    level: short
    source: Perry 148
    scenes: |
      @ savanna lion hare zzz
      A lion found a hare fast asleep. | 狮子发现一只野兔睡得正香。
      "Here is my dinner," he thought. | 他想：“晚饭有着落了。”
      @ savanna lion heart deer
      Just then, a deer ran past. | 就在这时，一头鹿跑了过去。
      "And there is a bigger one!" | “那边还有一份更大的！”
      He raced after it with a roar. | 他大吼一声追了上去。
      But the deer was much too fast. | 可是鹿跑得太快了。
      @ savanna lion surprise bush
      "Never mind, I still have the hare." | “没关系，我还有野兔呢。”
      He walked all the way back. | 他又大老远地走了回来。
      But his roar had woken the hare. | 可他的吼声早把野兔惊醒了。
      Only a warm spot was left. | 那儿只剩下一个暖暖的草窝。
  - id: lion-and-big-voice
    title: The Lion and the Big Voice
    translation: 狮子和青蛙
    level: short
    source: Perry 141
    scenes: |
      @ night-pond lion surprise reeds
      A lion was walking by a lake. | 狮子在湖边散步。
      Suddenly he heard a deep, loud voice. | 忽然，他听见一个又粗又响的声音。
      "Croak! Croak!" | “呱！呱！”
      "That must be a huge beast," he thought. | 他想：“这准是一头巨兽。”
      @ night-pond lion bush reeds
      He hid behind a bush, his heart thumping. | 他躲到灌木后面，心怦怦直跳。
      The reeds moved. Something was coming! | 芦苇动了，有东西出来了！
      @ night-pond lion frog
      Out hopped one small green frog. | 跳出来的是一只小小的绿青蛙。
      The lion's face felt hot. | 狮子的脸直发烫。
      "Next time, I'll look first," he said. | 他说：“下次我要先看一看。”
      "Then I'll decide whether to be afraid." | “再决定要不要害怕。”
  - id: mouse-in-lions-mane
    title: The Mouse in the Lion's Mane
    translation: 狮子鬃毛里的老鼠
    level: short
    source: Perry 146
    scenes: |
      @ cave lion zzz mouse
      A lion was enjoying his afternoon sleep. | 狮子正美美地睡午觉。
      A mouse ran right through his mane. | 一只老鼠从他的鬃毛里钻了过去。
      @ cave lion anger fox
      He jumped up and searched every corner. | 他跳起来，把每个角落都搜了一遍。
      A fox saw him and laughed. | 狐狸看见，笑了起来。
      "The great lion, afraid of a mouse!" | “堂堂狮子，竟然怕老鼠！”
      @ cave lion speech fox
      "I am not afraid," said the lion. | 狮子说：“我不是害怕。”
      "I just don't like bad manners." | “我是讨厌没规矩。”
      "Today, one mouse walks over me." | “今天，一只老鼠从我身上走。”
      "Tomorrow, I shall be a road!" | “明天，我就成一条大路了！”
  - id: lion-and-mosquito
    title: The Lion and the Mosquito
    translation: 蚊子和狮子
    level: short
    source: Perry 255
    scenes: |
      @ savanna mosquito lion
      "I'm not afraid of you," said a mosquito. | 蚊子说：“我才不怕你呢。”
      The lion only yawned. | 狮子只打了个哈欠。
      So she bit him on the nose. | 蚊子就朝他的鼻子叮了一口。
      @ savanna mosquito lion anger
      He hit out, but only scratched himself. | 他一爪子拍去，却只抓伤了自己。
      She bit him again and again. | 蚊子叮了一口又一口。
      "Stop! You win!" he cried at last. | 他终于叫道：“别叮了！你赢了！”
      @ forest mosquito music
      Off she flew, singing proudly. | 蚊子得意地唱着歌飞走了。
      "I have beaten the king of beasts!" | “我打败了百兽之王！”
      @ forest mosquito web spider
      She did not look where she was going. | 她没有看路。
      And she flew into a little spider's web. | 结果一头撞进了小蜘蛛的网里。
  - id: what-elephant-feared
    title: What the Elephant Feared
    translation: 狮子和大象
    level: short
    source: Perry 259
    scenes: |
      @ savanna lion rooster
      The lion had a secret. | 狮子有个秘密。
      He was afraid of roosters! | 他怕公鸡！
      "What a poor king I am," he thought. | 他想：“我这个大王真没出息。”
      @ savanna lion elephant
      Sadly, he went to visit the elephant. | 他闷闷不乐地去找大象。
      Her ears were flapping all the time. | 大象的耳朵一直扇个不停。
      "What's the matter?" he asked. | 他问：“你怎么了？”
      @ savanna lion elephant surprise mosquito
      "Shh! Do you see that mosquito?" | “嘘！看见那只蚊子了吗？”
      "I'm so afraid it will get in!" | “我真怕它钻进耳朵里！”
      The lion felt much better. | 狮子心里舒服多了。
      "At least a rooster is bigger than that!" | “公鸡好歹比蚊子大呀！”
  - id: only-one-cub
    title: Only One Cub
    translation: 母狮和狐狸
    level: short
    source: Perry 257
    scenes: |
      @ savanna fox lioness rabbit
      The animal mothers were talking about their babies. | 动物妈妈们在聊自己的宝宝。
      "I have eight," said the rabbit. | 兔子说：“我有八个。”
      "I have six," said the fox. | 狐狸说：“我有六个。”
      @ savanna fox speech lioness
      Then the fox turned to the lioness. | 接着，狐狸转向母狮。
      "You are so big and grand." | “你这么高大，这么威风。”
      "How many do you have?" | “你有几个呀？”
      "One," said the lioness. | 母狮说：“一个。”
      "Only one!" The fox laughed and laughed. | “才一个！”狐狸笑个不停。
      @ savanna fox surprise lioness heart
      The lioness waited for her to finish. | 母狮等她笑完。
      "Only one," she said. "But he's a lion." | 她说：“是只有一个，可他是狮子。”
  - id: man-and-lion
    title: The Man and the Lion
    translation: 人和狮子
    level: short
    source: Perry 284
    scenes: |
      @ road greek-man lion
      A man and a lion walked together. | 一个人和一头狮子同行。
      "Men are stronger," said the man. | 人说：“人更强壮。”
      "Lions are stronger," said the lion. | 狮子说：“狮子更强壮。”
      @ greek-temple greek-man statue lion
      They passed a picture cut in stone. | 他们路过一幅石刻画。
      It showed a man holding a lion down. | 画上，一个人把狮子按倒在地。
      "There! That proves it," said the man. | 人说：“看！这就是证明。”
      @ greek-temple greek-man surprise lion
      "Who made it?" asked the lion. | 狮子问：“这是谁刻的？”
      "A man, of course." | “当然是人。”
      "Well, wait until lions make pictures." | “那就等狮子也会刻画的时候吧。”
      "Then see who is on top!" | “到时候再看谁在上面！”
  - id: lions-dinner-guest
    title: The Lion's Dinner Guest
    translation: 狮子请客
    level: short
    source: Perry 143
    scenes: |
      @ meadow lion ox
      A lion invited a bull to dinner. | 狮子请公牛来吃晚饭。
      "I am cooking a sheep," he said. | 他说：“我要炖一只羊。”
      "Do come, dear friend." | “一定要来呀，好朋友。”
      @ cave lion pot fire ox
      The bull arrived and looked around. | 公牛到了，四下看了看。
      He saw a big fire and huge pots. | 他看见一堆大火和几口大锅。
      But he saw no sheep anywhere. | 可哪儿也看不见羊。
      Without a word, he turned to go. | 他一声不响，转身就走。
      @ meadow lion question ox
      "Why are you leaving?" called the lion. | 狮子喊：“你怎么走了？”
      "Those pots are too big for a sheep." | “那些锅用来炖羊太大了。”
      "They are just right for a bull!" | “炖公牛倒是正合适！”
  - id: lion-and-dolphin
    title: The Lion and the Dolphin
    translation: 狮子和海豚
    level: short
    source: Perry 145
    scenes: |
      @ beach lion dolphin
      A lion met a dolphin by the sea. | 狮子在海边遇见了海豚。
      "I rule the land. You rule the water." | “我是陆地之王，你是海中之王。”
      "Let's always help each other!" | “我们永远互相帮助吧！”
      The dolphin gladly agreed. | 海豚高兴地答应了。
      @ beach lion ox anger dolphin
      Soon a wild bull attacked the lion. | 不久，一头野牛向狮子冲来。
      "Help me, friend!" he roared. | 他大吼：“朋友，快来帮我！”
      The dolphin tried, but could not come ashore. | 海豚使足了劲，却上不了岸。
      @ beach lion anger dolphin tears
      "You broke your promise," said the lion. | 狮子说：“你说话不算数。”
      "I wanted to come," she said. | 海豚说：“我是想来的。”
      "But you chose a friend without legs!" | “可你挑的朋友没有腿呀！”
  - id: lion-and-donkey-go-hunting
    title: The Lion and the Donkey Go Hunting
    translation: 狮子和驴去打猎
    level: short
    source: Perry 151
    scenes: |
      @ mountain lion donkey
      A lion took a donkey hunting. | 狮子带着驴去打猎。
      They found a cave full of wild goats. | 他们找到一个住满野山羊的山洞。
      "Go in and shout," said the lion. | 狮子说：“你进去，使劲叫。”
      @ cave donkey music goat surprise
      "Hee-haw! Hee-haw!" The whole cave shook. | “啊呃！啊呃！”整个山洞都在震。
      Out ran the goats, straight to the lion. | 山羊们往外逃，正好撞上狮子。
      @ mountain lion donkey sparkles
      The donkey came out, very pleased. | 驴得意洋洋地走了出来。
      "Wasn't I frightening?" he asked. | 他问：“我是不是很吓人？”
      "Oh, yes," said the lion. | 狮子说：“可不是嘛。”
      "I nearly ran away myself." | “我自己都差点儿跑了。”
      "Luckily, I knew you were a donkey." | “幸好我知道你是头驴。”
  - id: good-king-lion
    title: The Good King Lion
    translation: 好心的狮子王
    level: short
    source: Perry 334
    scenes: |
      @ savanna lion crown
      Once there was a gentle lion king. | 从前有一位温和的狮子王。
      He called all the animals together. | 他把所有的动物召集起来。
      "From today, the strong must not hurt anyone." | “从今天起，强者不许欺负任何人。”
      @ meadow wolf lamb tiger deer
      So the wolf said sorry to the lamb. | 于是，狼向小羊道了歉。
      The tiger lay down beside the deer. | 老虎在鹿的身边躺了下来。
      @ meadow hare heart dog lion
      A little hare came out of her hole. | 一只小野兔从洞里钻出来。
      She sat right next to the dog. | 她紧挨着猎狗坐下。
      "I have always dreamed of this," she said. | 她说：“我一直盼着这一天。”
      "Today, I don't have to run." | “今天，我不用逃跑了。”
  - id: fox-has-cold
    title: The Fox Has a Cold
    translation: 狐狸感冒了
    level: short
    source: Perry 514
    scenes: |
      @ cave lion sheep
      "Does my breath smell?" asked the lion. | 狮子问：“我嘴里有味儿吗？”
      "Yes, it's terrible," said the sheep. | 绵羊说：“有，难闻极了。”
      "How rude!" He chased her away. | “真无礼！”他把她赶走了。
      @ cave lion anger wolf
      Next he asked the wolf. | 接着他问狼。
      "It smells like roses," said the wolf. | 狼说：“像玫瑰一样香。”
      "Liar!" He chased the wolf away too. | “撒谎！”他把狼也赶走了。
      @ cave lion question fox
      Then it was the fox's turn. | 这回轮到狐狸了。
      She coughed and rubbed her nose. | 她咳嗽两声，揉了揉鼻子。
      "I'm so sorry, I have a cold." | “真抱歉，我感冒了。”
      "I cannot smell anything at all!" | “什么也闻不出来！”
  - id: androcles-and-lion
    title: Androcles and the Lion
    translation: 安德鲁克里斯和狮子
    level: medium
    source: Perry 563
    scenes: |
      @ cave greek-young-man lion
      Androcles was a slave who ran away from his cruel master. | 安德鲁克里斯是个奴隶，他从狠心的主人那里逃了出来。
      He hid in a cave, but a lion lived there! | 他躲进一个山洞，没想到那里住着一头狮子！
      The lion did not roar. | 狮子没有吼叫。
      It held up one paw and cried. | 它举起一只爪子，呜呜地叫着。
      @ cave greek-young-man lion heart
      Androcles saw a long thorn and gently pulled it out. | 安德鲁克里斯看见一根长刺，轻轻把它拔了出来。
      The lion licked his hand, and they became friends. | 狮子舔了舔他的手，他们成了朋友。
      @ road greek-young-man tears greek-hero
      Months later, soldiers caught Androcles and took him to the city. | 几个月后，士兵抓住了他，把他押进城里。
      "You must fight a hungry lion," said the emperor. | 皇帝说：“你必须和一头饿狮搏斗。”
      @ greek-temple greek-young-man surprise lion
      The gate opened, and a lion rushed out. | 大门打开，一头狮子冲了出来。
      Androcles shut his eyes. | 安德鲁克里斯闭上了眼睛。
      Then he felt a warm, wet tongue on his hand. | 这时，他感到一条又暖又湿的舌头在舔他的手。
      It was his old friend! | 是他的老朋友！
      @ greek-temple greek-young-man heart lion greek-king
      The emperor heard their story and set them both free. | 皇帝听了他们的故事，把他俩都放了。
      They walked out of the city side by side. | 他们肩并肩走出了城。
  - id: deer-at-pool
    title: The Deer at the Pool
    translation: 鹿角和鹿腿
    level: medium
    source: Perry 74
    scenes: |
      @ pond deer heart
      A deer stopped to drink from a clear pool. | 一头鹿在清澈的池塘边停下喝水。
      He saw himself in the water and turned his head proudly. | 他看见水里的自己，得意地转了转头。
      "What beautiful antlers! They are like a king's crown." | “多美的角呀！就像国王的王冠。”
      Then he looked further down and sighed. | 再往下一看，他叹了口气。
      "But why must I have these thin, ugly legs?" | “可我为什么偏偏长着这么难看的细腿？”
      @ meadow deer surprise lion
      Suddenly, a lion jumped out of the long grass. | 突然，一头狮子从高高的草丛里扑了出来。
      The thin legs carried the deer away like the wind. | 细腿带着鹿像风一样跑开了。
      @ forest deer tree lion
      But in the forest, his antlers caught in the branches. | 可到了树林里，他的角被树枝挂住了。
      He pulled and twisted while the lion came closer and closer. | 他又挣又扭，狮子越来越近。
      With one great push of his legs, he broke free. | 他四条腿使劲一蹬，终于挣脱了。
      @ meadow deer
      "The antlers I loved nearly killed me," he said. | 他说：“我喜爱的角差点儿要了我的命。”
      "And the legs I hated have saved my life." | “我嫌弃的腿却救了我。”
  - id: deer-and-vine
    title: The Deer and the Vine
    translation: 鹿和葡萄藤
    level: short
    source: Perry 77
    scenes: |
      @ field deer grapes hunter
      Hunters were chasing a deer. | 猎人们在追一头鹿。
      He hid behind a thick grapevine. | 他躲到了茂密的葡萄藤后面。
      Its big leaves covered him well. | 大大的叶子把他遮得严严实实。
      The hunters ran straight past. | 猎人们径直跑了过去。
      @ field deer leaf grapes
      "Safe!" he thought. "And these leaves look tasty." | 他想：“安全了！这些叶子看着真好吃。”
      He ate one, then another, then another. | 他吃了一片又一片。
      Soon there was a big hole. | 很快就吃出了一个大窟窿。
      @ field deer tears net hunter
      One hunter looked back and saw him. | 一个猎人回头看见了他。
      Down came the net. | 一张网罩了下来。
      "The vine saved me," he wept. | 他哭着说：“葡萄藤救了我。”
      "Why did I eat it?" | “我为什么要吃它呀？”
  - id: fawns-question
    title: The Fawn's Question
    translation: 小鹿的问题
    level: short
    source: Perry 351
    scenes: |
      @ forest fawn question deer
      "Father, are you bigger than a dog?" | “爸爸，你比狗大吗？”
      "Much bigger, my son." | “大多了，孩子。”
      "Are you faster than a dog?" | “你比狗跑得快吗？”
      "Much faster, and I have antlers too." | “快多了，我还有角呢。”
      @ forest fawn deer sparkles
      "Then why are you afraid of dogs?" | “那你为什么怕狗呢？”
      The big deer lifted his head proudly. | 大鹿骄傲地昂起了头。
      "You are right. I shall never run again!" | “你说得对，我再也不逃了！”
      @ meadow fawn deer surprise white-dog
      Far away, a small dog barked. | 远处，一只小狗叫了一声。
      "Father?" said the fawn. | 小鹿说：“爸爸？”
      But Father was already over the hill. | 可爸爸早已跑过了山头。
  - id: deers-visitors
    title: The Deer's Visitors
    translation: 生病的鹿
    level: short
    source: Perry 305
    scenes: |
      @ meadow deer dizzy herb
      A deer felt ill and weak. | 鹿生了病，浑身没力气。
      He lay down where the grass was thick. | 他在青草茂盛的地方躺下。
      "Now I needn't walk to find food." | “这样就不用走路去找吃的了。”
      @ meadow deer goat rabbit sheep
      His many friends came to see him. | 许多朋友都来看望他。
      "Poor you!" said the goat, eating some grass. | 山羊边吃草边说：“真可怜！”
      "Get well soon!" said the sheep, eating more. | 绵羊吃得更多，说：“快点儿好起来！”
      Everyone stayed for lunch. | 大家都留下来吃了午饭。
      @ field deer tears
      At last, the deer was well and hungry. | 鹿终于好些了，肚子也饿了。
      But not one bit of grass was left. | 可是一根草也没剩下。
  - id: deer-in-cowshed
    title: The Deer in the Cowshed
    translation: 牛棚里的鹿
    level: short
    source: Perry 492
    scenes: |
      @ farm deer ox haystack
      A deer ran from hunters into a cowshed. | 鹿为了躲猎人，跑进了牛棚。
      He hid deep in the hay. | 他深深地藏进干草里。
      The farm workers came and saw nothing. | 雇工们进来了，什么也没发现。
      @ farm deer heart haystack ox
      "I am safe!" said the deer. | 鹿说：“我安全了！”
      "Wait until the master comes," said an ox. | 一头牛说：“等主人来了再说吧。”
      "He has a hundred eyes." | “他可有一百只眼睛。”
      @ farm deer surprise haystack farmer
      In came the master, checking everything. | 主人进来了，样样都要查看。
      "This floor is dirty! That bucket is empty!" | “地没扫！桶也是空的！”
      "And since when does hay have antlers?" | “还有，干草什么时候长出角来了？”
  - id: dog-who-chased-lion
    title: The Dog Who Chased a Lion
    translation: 追狮子的狗
    level: short
    source: Perry 132
    scenes: |
      @ savanna dog lion
      A young dog saw a lion walking away. | 一只小猎狗看见狮子正往远处走。
      "He's afraid of me!" she thought. | 她想：“他怕我呢！”
      She ran after him, barking loudly. | 她大声叫着追了上去。
      "That's right, run, you big cat!" | “这就对了，快逃吧，你这只大猫！”
      @ savanna dog surprise lion anger
      The lion stopped and turned his head. | 狮子停下脚步，转过头来。
      He gave just one roar. | 他只吼了一声。
      @ road dog dizzy fox
      The dog flew home, her tail down. | 狗夹着尾巴飞奔回家。
      "Did you catch him?" asked a fox. | 狐狸问：“抓到他了吗？”
      "Or was his voice enough for you?" | “还是光听一声就够受的了？”
  - id: wolf-and-stolen-dinner
    title: The Wolf and the Stolen Dinner
    translation: 狼和狮子
    level: short
    source: Perry 347
    scenes: |
      @ night-village wolf meat
      A wolf stole some meat from a farm. | 狼从农场偷了一块肉。
      He hurried home with it in his mouth. | 他叼着肉急忙往家赶。
      @ night-forest wolf surprise meat lion
      On the way, he met a lion. | 半路上，他遇见了狮子。
      The lion simply took it from him. | 狮子二话不说就把肉抢走了。
      The wolf backed away to a safe place. | 狼退到了一个安全的地方。
      @ night-forest wolf anger lion meat
      "Thief!" he shouted. "That was mine!" | 他喊：“强盗！那是我的！”
      "It is wrong to take people's things!" | “拿别人的东西是不对的！”
      "Yours?" laughed the lion. | 狮子笑道：“你的？”
      "Was it a present from the farmer?" | “难道是农夫送给你的礼物？”
