id: greek-heroes
title: Greek Heroes
translation: 希腊神话·英雄传说
collection: myths
cover: {color: coral, sprites: [greek-hero, pegasus]}
stories:
  - id: wooden-horse
    title: The Wooden Horse
    translation: 特洛伊木马
    level: long
    source: Virgil's Aeneid, The Trojan Horse
    scenes: |
      @ beach greek-hero wall ship
      For ten long years, the Greeks tried to get into the city of Troy. | 整整十年，希腊人一直想攻进特洛伊城。
      But its walls were too high, and its gates were too strong. | 可是城墙太高，城门太坚固。
      "We can't break in," said clever Odysseus. "So they must invite us in." | 聪明的奥德修斯说：“打不进去，那就让他们把我们请进去。”
      @ beach greek-hero hammer wooden-horse
      The Greeks cut down trees and built a horse as tall as a tower. | 希腊人砍下大树，造了一匹像塔一样高的木马。
      Their best soldiers climbed inside and shut the secret door. | 最勇敢的士兵钻进马肚子，关上了暗门。
      The rest burned their tents and sailed away. | 其余的人烧掉帐篷，坐船离开了。
      @ beach greek-king greek-woman wooden-horse
      In the morning, the people of Troy could not believe their eyes. | 早上，特洛伊人简直不敢相信自己的眼睛。
      "They've gone! We've won! But what is this?" | “他们走了！我们赢了！可这是什么？”
      They found one Greek hiding in the grass. | 他们在草丛里发现了一个希腊人。
      "It's a gift for Athena," he said. "It will bring luck to any city." | 那人说：“这是献给雅典娜的礼物，哪座城得到它就会交好运。”
      @ beach greek-old-man anger greek-king wooden-horse
      "Burn it!" warned an old priest. "I fear the Greeks, even when they bring gifts." | 一位老祭司警告说：“烧了它！希腊人就算送礼，我也不放心。”
      But everyone was too happy to listen. | 可大家太高兴了，谁也听不进去。
      @ greek-temple greek-man music rope wooden-horse
      They pulled the horse through the gates and danced around it until midnight. | 他们把木马拉进城门，围着它一直跳到半夜。
      Then, for the first time in ten years, the whole city slept. | 十年来头一次，全城的人都睡熟了。
      @ night-village greek-hero rope wooden-horse
      In the dark, the secret door opened, and a rope came down. | 黑暗中，暗门开了，一根绳子垂了下来。
      One by one, the soldiers slid to the ground and opened the gates. | 士兵们一个个滑到地上，打开了城门。
      @ night-village greek-hero greek-hero greek-king tears
      The ships had only been hiding behind an island, and now they were back. | 那些船只是藏在一座岛后面，这时已经回来了。
      By sunrise, the long war was over. | 太阳升起时，这场漫长的战争结束了。
      One trick had done what ten years of fighting could not. | 十年苦战没办到的事，一个计策就办到了。
  - id: theseus-and-maze
    title: Theseus and the Maze
    translation: 忒修斯和迷宫
    level: long
    source: Apollodorus's Library, Theseus and the Minotaur
    scenes: |
      @ greek-temple greek-king minotaur
      Under the palace of King Minos there was a great maze. | 米诺斯国王的宫殿下面，有一座巨大的迷宫。
      In it lived the Minotaur, who was half man and half bull. | 里面住着半人半牛的怪物弥诺陶洛斯。
      The city of Athens had to send him fourteen young people, and none ever returned. | 雅典城得送十四个少男少女给他，从来没有人回来过。
      @ sea greek-young-man ship
      "This time I will go," said Prince Theseus, "and I'll bring the others home." | 忒修斯王子说：“这次我去，我要把大家带回来。”
      @ night-village greek-young-man thread greek-woman
      The king's daughter, Ariadne, saw him step off the ship. | 国王的女儿阿里阿德涅看见他走下了船。
      That night she came to him in secret. | 那天夜里，她悄悄来找他。
      "You may beat the monster," she said, "but how will you find the way out?" | 她说：“你也许能打败怪物，可你怎么找到出来的路呢？”
      Theseus had not thought of that. | 忒修斯还真没想过。
      She gave him a sword and a ball of thread. | 她交给他一把剑和一个线团。
      @ cave greek-young-man thread
      He tied one end to the door and led the others into the dark. | 他把线的一头拴在门上，带着大家走进了黑暗。
      Left and right he turned, with the thread running out behind him. | 他左转右转，线在身后越放越长。
      At last he heard something breathing. | 终于，他听见了粗重的喘气声。
      @ cave greek-young-man sword minotaur
      The Minotaur put down its horns and ran at him. | 怪物低下双角，朝他冲了过来。
      Theseus jumped aside, again and again, until the great beast was tired. | 忒修斯一次又一次地闪开，直到巨兽筋疲力尽。
      Then he swung his sword, and the maze was quiet. | 他挥起宝剑，迷宫里安静了下来。
      @ cave greek-young-man thread greek-boy greek-girl
      "But which way is out?" cried the others. "It all looks the same!" | 大家叫道：“可是从哪儿出去呢？到处都一样！”
      Theseus felt on the ground and found the thread. | 忒修斯在地上摸到了那根线。
      They followed it, hand in hand, until they saw the stars. | 他们手拉着手，顺着线走，直到看见满天星星。
      @ beach greek-young-man greek-woman ship
      Ariadne was waiting, and they all sailed away before the king woke. | 阿里阿德涅正等在那里，国王还没醒，他们就扬帆远去了。
  - id: sword-under-rock
    title: The Sword Under the Rock
    translation: 石头下的宝剑
    level: short
    source: Plutarch's Lives, The Tokens of Aegeus
    scenes: |
      @ village greek-boy greek-woman
      "Who is my father?" asked young Theseus. | 小忒修斯问：“我的爸爸是谁？”
      His mother showed him a huge rock. | 妈妈带他来到一块巨石前。
      "Lift this, and you will know." | “搬起它，你就知道了。”
      @ forest greek-boy tears rock
      He tried, but it did not move. | 他试了试，石头纹丝不动。
      Every year he tried again. | 每一年，他都再试一次。
      @ forest greek-young-man rock sword
      At sixteen, he pushed it over! | 十六岁那年，他把石头推开了！
      Under it lay a sword and some shoes. | 下面放着一把剑和一双鞋。
      "The King of Athens left them for you." | “这是雅典国王留给你的。”
      @ greek-temple greek-young-man sword greek-king heart
      Theseus walked all the way to Athens. | 忒修斯一路走到了雅典。
      The king saw the sword. "My son!" | 国王看见宝剑，叫道：“我的儿子！”
  - id: perseus-and-medusa
    title: Perseus and Medusa
    translation: 珀耳修斯和美杜莎
    level: long
    source: Apollodorus's Library, Perseus
    scenes: |
      @ greek-temple greek-young-man greek-king
      A bad king wanted to get rid of a young man called Perseus. | 一个坏国王想除掉一个叫珀耳修斯的年轻人。
      "If you are so brave," he said, "go and fight Medusa." | 他说：“你既然这么勇敢，就去斗一斗美杜莎吧。”
      Medusa had snakes for hair, and anyone who looked at her turned to stone. | 美杜莎的头发是一条条蛇，谁看她一眼，就会变成石头。
      @ road greek-young-man athena shield hermes
      Perseus did not even know the way, but two gods came to help. | 珀耳修斯连路都不认识，幸好有两位神来帮他。
      Hermes gave him a sharp sword, and Athena gave him a shining shield. | 赫尔墨斯给了他一把利剑，雅典娜给了他一面闪亮的盾牌。
      "Never look at her," said Athena. "Look only at this." | 雅典娜说：“千万别看她，只看这面盾。”
      @ mountain greek-young-man old-woman old-woman old-woman
      First he found three grey sisters, who shared one eye between them. | 他先找到了三个白发姐妹，她们合用一只眼睛。
      As they passed it along, he quickly took it. | 趁她们传递眼睛的时候，他一把抢了过来。
      "Tell me the way, and you can have it back," he said. | 他说：“告诉我怎么走，我就还给你们。”
      They sent him to get flying shoes and a cap that hid him. | 她们指点他找到了飞鞋和一顶隐身帽。
      @ cave greek-young-man shield rock
      He flew to a cave at the end of the world. | 他飞到了世界尽头的一个山洞。
      All around it stood stone men and stone animals. | 洞口四周立着许多石人和石兽。
      Perseus turned round and walked in backwards, using the shield as a mirror. | 珀耳修斯转过身，把盾牌当镜子，倒退着走了进去。
      @ cave greek-young-man shield medusa zzz
      There she lay, asleep, but one of the snakes opened its eyes. | 美杜莎正在睡觉，可有一条蛇睁开了眼睛。
      How he wanted to turn and look! | 他多想回头看一眼啊！
      He kept his eyes on the shield and swung his sword. | 他紧盯着盾牌，挥出了宝剑。
      @ greek-temple greek-young-man sack greek-king
      When he got home with his bag, the king only laughed. | 他带着口袋回来时，国王只是大笑。
      "You? Beat Medusa? I don't believe it. Show me!" | “你？打败了美杜莎？我不信。拿给我看！”
      @ greek-temple greek-young-man rock
      Perseus shut his eyes and opened the bag. | 珀耳修斯闭上眼睛，打开了口袋。
      The stone king never troubled anyone again. | 变成石头的国王，再也不能害人了。
  - id: pegasus-and-golden-bridle
    title: Pegasus and the Golden Bridle
    translation: 飞马和金笼头
    level: medium
    source: Pindar's Odes, Bellerophon
    scenes: |
      @ pond greek-young-man pegasus
      A young hero had to fight a monster that breathed fire. | 一位年轻的英雄要去斗一只会喷火的怪兽。
      Only Pegasus, the flying horse, could keep him above the flames. | 只有飞马珀伽索斯能带他躲开火焰。
      But whenever he came near, the horse flew away. | 可他一走近，飞马就飞走了。
      @ greek-temple greek-young-man zzz athena
      Tired and sad, he fell asleep in Athena's temple. | 他又累又难过，在雅典娜的神庙里睡着了。
      He dreamed that the goddess gave him a golden bridle. | 他梦见女神给了他一副金笼头。
      When he woke, it was there in his hand! | 醒来时，金笼头真的在他手里！
      @ pond greek-young-man pegasus heart
      He found Pegasus drinking at a spring. | 他找到了正在泉边喝水的飞马。
      This time he walked slowly and spoke softly. | 这一次，他慢慢地走，轻轻地说话。
      The horse saw the gold and lowered his head. | 飞马看见金笼头，低下了头。
      @ sky pegasus greek-young-man bow flame
      Up they went, higher than the fire could reach. | 他们飞上天空，高得连火焰也够不着。
      The hero shot his arrows, and the monster fell. | 英雄连连放箭，怪兽倒下了。
      @ night-sky pegasus shining-star
      Years later, Zeus gave Pegasus a home among the stars. | 多年以后，宙斯让飞马住到了群星之间。
  - id: hercules-cleans-stables
    title: Hercules Cleans the Stables
    translation: 赫拉克勒斯清扫牛棚
    level: medium
    source: Apollodorus's Library, The Augean Stables
    scenes: |
      @ farm greek-hero cow greek-king
      There was once a king who had three thousand cows. | 从前有个国王，养着三千头牛。
      Nobody had cleaned their stables for thirty years. | 牛棚已经三十年没人打扫了。
      You could smell them from the next country! | 连邻国都闻得到臭味！
      "I'll clean them in one day," said Hercules. | 赫拉克勒斯说：“我一天就能扫干净。”
      "Do that, and you can have three hundred cows," laughed the king. | 国王笑道：“你要是办得到，我就给你三百头牛。”
      @ river greek-hero idea
      Hercules did not pick up a broom. | 赫拉克勒斯没有去拿扫帚。
      He climbed a hill and looked at the two rivers nearby. | 他爬上山坡，看了看附近的两条河。
      @ farm greek-hero pickaxe wall cow
      First he led the cows out and knocked holes in the walls. | 他先把牛赶出来，在墙上砸开两个大洞。
      Then he dug a long ditch to the rivers. | 然后挖了一条长沟，一直通到河边。
      @ farm greek-hero wave cow surprise
      The water rushed in one side and out the other. | 河水从这头冲进去，又从那头冲出来。
      By evening, the stables were as clean as a plate. | 到了傍晚，牛棚干净得像洗过的盘子。
      @ farm greek-hero greek-king anger cow
      "The rivers did it, not you," said the king, and paid nothing. | 国王说：“是河水干的，又不是你。”他一头牛也没给。
      But the cows, at least, were thankful. | 不过，至少牛儿们都很感激他。
  - id: hercules-holds-up-sky
    title: Hercules Holds Up the Sky
    translation: 赫拉克勒斯扛天
    level: medium
    source: Apollodorus's Library, The Apples of the Hesperides
    scenes: |
      @ mountain greek-hero giant cloud
      Hercules had to fetch three golden apples from a secret garden. | 赫拉克勒斯得去一座秘密花园取三个金苹果。
      Only Atlas could pick them, and he was holding up the sky. | 只有阿特拉斯摘得到，可他正扛着天。
      "I'll hold it while you go," said Hercules. | 赫拉克勒斯说：“你去摘，我替你扛。”
      @ mountain greek-hero dizzy cloud
      It was so heavy that his feet sank into the rock. | 天太重了，他的脚都陷进了岩石。
      @ mountain greek-hero giant golden-apple
      Atlas came back with the apples, stretching his arms happily. | 阿特拉斯拿着苹果回来了，快活地伸着胳膊。
      "How nice it is to walk about!" he said. | 他说：“到处走走可真舒服！”
      "I'll take these to your king. You stay here." | “我替你把苹果送给国王，你就留在这儿吧。”
      Hercules knew he would never come back. | 赫拉克勒斯知道，他一走就不会回来了。
      @ mountain greek-hero idea giant
      "Fine," he said. "But it's hurting my neck." | 他说：“好啊。不过我的脖子硌得疼。”
      "Hold it for a moment while I fold my coat." | “你先扛一下，我把衣服叠起来垫上。”
      Atlas put down the apples and took the sky. | 阿特拉斯放下苹果，接过了天。
      @ mountain greek-hero golden-apple giant anger
      Hercules picked them up and waved goodbye. | 赫拉克勒斯捡起苹果，挥挥手走了。
  - id: hercules-at-crossroads
    title: Hercules at the Crossroads
    translation: 赫拉克勒斯的选择
    level: short
    source: Xenophon's Memorabilia, The Choice of Heracles
    scenes: |
      @ road greek-hero question
      Young Hercules came to two roads. | 年轻的赫拉克勒斯来到一个岔路口。
      A woman stood beside each one. | 每条路边都站着一个女人。
      @ garden greek-hero greek-woman feast
      "Come my way," said the first. | 第一个说：“走我这条路吧。”
      "You can eat, play and never work." | “你可以吃喝玩乐，永远不用干活。”
      @ mountain greek-hero goddess
      "My road is hard," said the second. | 第二个说：“我的路很难走。”
      "To have fruit, you must plant trees." | “想吃果子，就得种树。”
      "To have friends, you must help them." | “想有朋友，就得帮助别人。”
      "But you will be proud at the end." | “可是走到最后，你会感到自豪。”
      @ mountain greek-hero sun
      Hercules thought for a long time. | 赫拉克勒斯想了很久。
      Then he started up the hard road. | 然后，他走上了那条难走的路。
  - id: giant-and-his-mother-earth
    title: The Giant and His Mother Earth
    translation: 巨人安泰
    level: short
    source: Apollodorus's Library, Antaeus
    scenes: |
      @ desert greek-hero giant
      A giant made every traveller fight him. | 一个巨人逼着每个过路人和他摔跤。
      He always won, until Hercules came. | 他从没输过，直到赫拉克勒斯来了。
      @ desert greek-hero question giant
      Hercules threw him down three times. | 赫拉克勒斯把他摔倒了三次。
      Each time, he jumped up stronger! | 可他每次跳起来，力气都更大了！
      "The Earth is my mother," he laughed. | 他笑道：“大地是我的母亲。”
      "She helps me whenever I touch her." | “我一碰到她，她就给我力量。”
      @ desert greek-hero idea giant dizzy
      So Hercules lifted him into the air. | 于是，赫拉克勒斯把他举到了空中。
      The giant grew weaker and weaker. | 巨人的力气越来越小。
      @ road greek-hero greek-man greek-woman
      After that, the road was safe for everyone. | 从那以后，人人都能平安地走这条路了。
  - id: atalantas-race
    title: Atalanta's Race
    translation: 阿塔兰忒赛跑
    level: medium
    source: Ovid's Metamorphoses, Atalanta
    scenes: |
      @ meadow greek-woman deer
      Atalanta could run faster than a deer. | 阿塔兰忒跑得比鹿还快。
      "I'll only marry a man who can beat me," she said. | 她说：“谁能跑赢我，我才嫁给谁。”
      Many tried, and they all lost. | 许多人来试，全都输了。
      @ greek-temple greek-young-man golden-apple goddess
      One young man asked the goddess of love for help. | 一个年轻人去向爱神求助。
      She gave him three golden apples. | 爱神给了他三个金苹果。
      @ road greek-young-man greek-woman golden-apple
      The race began, and Atalanta was soon in front. | 比赛开始了，阿塔兰忒很快跑到了前面。
      He rolled an apple past her feet. | 年轻人把一个苹果滚到她脚边。
      "I have plenty of time," she thought, and she picked it up. | “时间多着呢。”她想着，捡起了苹果。
      She stopped for the second one too, and still passed him. | 她又停下捡了第二个，还是追过了他。
      @ meadow greek-woman question golden-apple
      Near the finish, he threw the last one far into the grass. | 快到终点时，他把最后一个远远地扔进草丛。
      Atalanta looked at the line, the apple and the young man. | 阿塔兰忒看看终点，看看苹果，又看看年轻人。
      Then she ran after the apple. | 然后，她朝苹果跑了过去。
      @ road greek-woman heart greek-young-man flag
      He won by one step, and she did not seem sorry. | 他只赢了一步，而她好像一点也不难过。
  - id: riddle-of-sphinx
    title: The Riddle of the Sphinx
    translation: 斯芬克斯之谜
    level: medium
    source: Apollodorus's Library, The Sphinx
    scenes: |
      @ mountain sphinx greek-man surprise
      A strange monster sat on a rock outside a city. | 城外的岩石上蹲着一只奇怪的妖怪。
      She had a lion's body, an eagle's wings and a woman's head. | 她长着狮子的身体、老鹰的翅膀和女人的头。
      This was the Sphinx, and nobody could pass without answering her riddle. | 她就是斯芬克斯，答不出她的谜语，谁也别想过去。
      @ mountain sphinx greek-young-man question
      One day, a traveller called Oedipus came by. | 一天，一个叫俄狄浦斯的旅人路过这里。
      "What walks on four legs in the morning?" she asked. | 她问：“什么东西早上用四条腿走路？”
      "It has two at noon and three in the evening." | “中午用两条腿，晚上用三条腿。”
      He leaned on his stick and thought, and then he smiled. | 他拄着手杖想了想，笑了。
      @ road baby greek-man greek-old-man
      "A person! A baby crawls on hands and knees." | “是人！婴儿用手和膝盖爬。”
      "A man walks on two feet." | “长大了用两只脚走。”
      "And an old man needs a stick." | “老了就得拄一根拐杖。”
      @ greek-temple greek-young-man crown greek-woman heart
      The Sphinx screamed, fell off her rock and was never seen again. | 斯芬克斯尖叫一声，跌下岩石，再也没有出现。
      The thankful people made Oedipus their king. | 人们感激俄狄浦斯，请他做了国王。
  - id: golden-fleece
    title: The Golden Fleece
    translation: 金羊毛
    level: long
    source: Apollonius's Argonautica, The Golden Fleece
    scenes: |
      @ greek-temple greek-hero greek-king
      Young Jason should have been king, but his uncle had taken the crown. | 伊阿宋的叔叔夺走了本该属于他的王位。
      "You can have it," said the uncle, "if you bring me the Golden Fleece." | 叔叔说：“你把金羊毛取来，我就还给你。”
      This was the wool of a magic sheep, and it hung far across the sea. | 那是一只神羊的毛，挂在大海遥远的另一边。
      @ sea ship dove rock
      Jason built a ship and set off with fifty heroes. | 伊阿宋造了一条船，带着五十位英雄出发了。
      On the way, they came to two rocks that crashed together like teeth. | 半路上，他们遇到两块像牙齿一样不停相撞的巨石。
      Jason sent a dove through first, and it lost only one tail feather. | 伊阿宋先放一只鸽子飞过去，它只掉了一根尾羽。
      As the rocks opened again, the heroes rowed hard and just got through. | 巨石再次分开时，英雄们拼命划桨，刚好冲了过去。
      @ field greek-hero ox fire ox
      But the king who owned the fleece did not want to give it up. | 可是，拥有金羊毛的国王不肯把它交出来。
      "First plough this field with my bulls," he said. The bulls breathed fire! | 他说：“先用我的公牛把这块地耕了。”那些牛会喷火！
      Luckily, his daughter Medea gave Jason a magic oil, and the flames felt cool. | 幸好国王的女儿美狄亚给了伊阿宋一种神油，火焰也不烫了。
      @ field greek-hero rock spear spear
      Next he had to plant dragon's teeth, and soldiers sprang out of the ground. | 接着他得种下龙牙，地里冒出了许多士兵。
      He threw a stone among them, and they all began fighting each other. | 他往士兵中间扔了块石头，他们就互相打了起来。
      @ night-forest greek-hero greek-woman winged-dragon zzz
      Still the king said no, so that night Medea led Jason into the forest. | 国王还是不答应，当晚美狄亚就领着伊阿宋走进森林。
      There shone the fleece, guarded by a dragon that never slept. | 金羊毛在那里闪闪发光，旁边守着一条从不睡觉的龙。
      She sang softly, and for the first time its great eyes closed. | 她轻轻唱起歌，巨龙头一回闭上了眼睛。
      @ sea greek-hero greek-woman ship
      Jason lifted down the fleece, and they ran for the ship. | 伊阿宋取下金羊毛，两人奔向大船。
      All the way home, it lit up the sail like the morning sun. | 回家的路上，金羊毛像朝阳一样照亮了船帆。
  - id: bag-of-winds
    title: The Bag of Winds
    translation: 风口袋
    level: medium
    source: Homer's Odyssey, Aeolus
    scenes: |
      @ beach greek-hero sack greek-king
      On his way home, Odysseus visited the king of the winds. | 回家途中，奥德修斯拜访了风神。
      The king gave him a big bag, tied with silver string. | 风神送给他一个用银绳扎紧的大口袋。
      "All the storms are in here. Don't open it." | “所有的风暴都在里面，别打开。”
      @ sea greek-hero ship wind
      Only the gentle west wind was left to push the ship. | 只留下温和的西风推着船走。
      For nine days, Odysseus watched the bag and did not sleep. | 一连九天，奥德修斯守着口袋，没合过眼。
      On the tenth, he saw his own island, and his eyes closed. | 第十天，他望见了自己的海岛，这才闭上了眼睛。
      @ sea greek-hero zzz sack greek-man
      "It must be gold," whispered the sailors. "He's hiding it from us." | 水手们小声说：“里面一定是金子，他瞒着我们呢。”
      They untied the string. | 他们解开了绳子。
      @ stormy-sea ship wind wave
      Out roared all the winds at once! | 所有的风一下子呼啸而出！
      They blew the ship all the way back across the sea. | 船被一路吹回了大海的另一头。
      @ beach greek-hero tears greek-king
      "Please, one more bag," said Odysseus, but the king shook his head. | 奥德修斯说：“请再给我一袋吧。”风神却摇了摇头。
      This time, they had to row. | 这一回，他们只能自己划了。
  - id: song-of-sirens
    title: The Song of the Sirens
    translation: 海妖的歌声
    level: medium
    source: Homer's Odyssey, The Sirens
    scenes: |
      @ sea ship mermaid music rock
      The Sirens lived on sharp rocks in the sea. | 海妖塞壬住在海中尖利的礁石上。
      Sailors who heard their song forgot everything and crashed their ships. | 水手一听见她们的歌，就什么都忘了，船也会撞得粉碎。
      @ sea greek-hero rope greek-man
      Odysseus had to pass them, but he wanted to hear it. | 奥德修斯必须从那里经过，可他很想听一听。
      He filled his men's ears with soft wax. | 他用软蜡堵住了水手们的耳朵。
      "Tie me to the mast," he had told them. | 他事先吩咐过：“把我绑在桅杆上。”
      "If I ask you to free me, tie me tighter." | “我要是叫你们松绑，就绑得更紧些。”
      @ sea greek-hero heart mermaid music
      Soon the song came floating over the water. | 不久，歌声从水面上飘了过来。
      "Come here, great hero. We will tell you every secret." | “过来吧，大英雄，我们会告诉你所有的秘密。”
      "Let me go!" he shouted. "Turn the ship!" | 他大喊：“放开我！快掉头！”
      His men just added another rope and rowed on. | 水手们只是又加了一道绳子，继续划船。
      @ sea greek-hero greek-man ship
      At last the song faded, and they untied him. | 歌声终于远去，他们给他松了绑。
      "Thank you, friends," he said, "for not listening to me." | 他说：“朋友们，谢谢你们没听我的。”
  - id: penelopes-weaving
    title: Penelope's Weaving
    translation: 珀涅罗珀织布
    level: long
    source: Homer's Odyssey, Penelope's Web
    scenes: |
      @ beach greek-woman ship
      King Odysseus sailed away to war, and for twenty years he did not come home. | 奥德修斯国王出海去打仗，二十年没有回家。
      Everyone said he was dead, except his wife, Penelope. | 人人都说他死了，只有妻子珀涅罗珀不相信。
      @ palace-hall greek-woman greek-man feast greek-young-man
      Greedy men moved into the palace and ate up all her food. | 一群贪心的人住进王宫，吃光了她的粮食。
      "Marry one of us," they said. "This island needs a king." | 他们说：“嫁给我们中的一个吧，这座岛需要国王。”
      "I'll choose when I have finished weaving this cloth," she answered. | 她回答：“等我织完这块布，就做决定。”
      @ night-cottage greek-woman loom candle
      All day long, they saw her working at her loom. | 白天，他们看见她一直在织布。
      But every night she lit a lamp and pulled the threads out again. | 可每到夜里，她就点起灯，把织好的又拆掉。
      For three years, the cloth never grew any longer. | 三年过去了，那块布一点也没变长。
      @ palace-hall greek-woman bow greek-man anger
      Then a maid told her secret, and she had to think again. | 后来，一个女仆泄露了秘密，她只好另想办法。
      She brought out her husband's great bow. | 她取出了丈夫的那张大弓。
      "I'll marry the man who can shoot an arrow through twelve axe heads." | “谁能一箭穿过十二把斧头的孔，我就嫁给谁。”
      They puffed and pulled, but not one of them could even bend it. | 他们累得直喘，却没有一个人能把弓拉弯。
      @ palace-hall greek-old-man bow greek-man surprise
      "May I try?" asked an old beggar in the corner. | 角落里的一个老乞丐问：“我可以试试吗？”
      He bent the bow easily, and the arrow flew through all twelve. | 他轻轻松松拉开弓，一箭穿过了十二个孔。
      Then he threw off his rags, and the greedy men's feasting was over. | 他甩掉破衣服，那些贪心人的好日子到头了。
      @ palace-hall greek-woman question greek-hero bed
      Was it really him? Penelope had one more test. | 真的是他吗？珀涅罗珀还要再试一试。
      "Carry our bed outside for this man," she told the maid. | 她吩咐女仆：“把我们的床搬出来给他睡。”
      "Nobody can move it!" he cried. "I built it around a living tree!" | 他叫道：“谁也搬不动！那床是我就着一棵活树做的！”
      @ palace-hall greek-woman heart greek-hero
      Only two people knew that, and she ran into his arms. | 这件事只有他们两个人知道，她扑进了他的怀里。
  - id: ant-and-shell
    title: The Ant and the Shell
    translation: 蚂蚁穿海螺
    level: short
    source: Apollodorus's Library, Daedalus and the Spiral Shell
    scenes: |
      @ greek-temple greek-king shell thread
      King Minos was looking for clever Daedalus. | 米诺斯国王在寻找聪明的代达罗斯。
      He took a curly shell everywhere. | 他走到哪儿都带着一个海螺。
      "Who can put a thread through this?" | “谁能把线从里面穿过去？”
      Nobody could, until he reached one island. | 谁都不会，直到他来到一座岛上。
      @ workshop greek-old-man ant shell honey
      There, an old man tried it. | 岛上有位老人试了试。
      He tied the thread to an ant. | 他把线拴在一只蚂蚁身上。
      He put honey at the other end. | 又在海螺的另一头抹上蜂蜜。
      The ant walked round, round and out! | 蚂蚁绕呀绕，钻了出来！
      @ greek-temple greek-king idea shell greek-old-man
      "Only one man is that clever," said Minos. | 米诺斯说：“这么聪明的人只有一个。”
      "Hello, Daedalus!" | “你好啊，代达罗斯！”
  - id: gordian-knot
    title: The Gordian Knot
    translation: 亚历山大解绳结
    level: short
    source: Plutarch's Lives, The Gordian Knot
    scenes: |
      @ greek-temple cart rope greek-old-man
      An old cart stood in a temple. | 神庙里停着一辆旧车。
      It was tied with a huge knot. | 车上系着一个大绳结。
      "Whoever undoes it will rule Asia," people said. | 人们说：“谁解开它，谁就能统治亚洲。”
      For hundreds of years, nobody could. | 几百年来，没有人解得开。
      @ greek-temple greek-hero question rope cart
      Then young King Alexander came. | 后来，年轻的亚历山大国王来了。
      He could not even find the ends. | 他连绳头都找不到。
      "Does it matter how?" he asked. | 他问：“用什么办法，要紧吗？”
      @ greek-temple greek-hero sword greek-old-man surprise
      He pulled out his sword and cut it. | 他拔出剑，一下砍断了绳结。
      The rope fell to the floor. | 绳子散落在地上。
      And he did go on to rule Asia. | 后来，他果然统治了亚洲的大片土地。
