id: aesop-farm
title: Down on the Farm
translation: 农场里的寓言
collection: fables
cover: {color: green, sprites: [donkey, rooster]}
stories:
  - id: horse-and-donkeys-load
    title: The Horse and the Donkey's Load
    translation: 马和驴
    level: medium
    source: Perry 181
    scenes: |
      @ road horse donkey sack farmer
      A farmer set off for market with his horse and his donkey. | 农夫带着马和驴去赶集。
      The little donkey carried six heavy bags. | 小毛驴驮着六个沉重的袋子。
      The big horse carried nothing at all. | 高头大马却什么也没驮。
      @ road horse donkey tears
      "I don't feel well," said the donkey. "Please take just one." | 驴说：“我不舒服，请帮我驮一袋吧。”
      "Bags are your job," said the horse, tossing his head. | 马把头一扬，说：“驮袋子是你的活儿。”
      "Half a bag, then?" | “那半袋呢？”
      The horse pretended not to hear. | 马假装没听见。
      @ mountain horse donkey dizzy sack
      Halfway up the hill, the donkey's legs gave way. | 走到半山腰，驴的腿一软，倒下了。
      He could not take another step. | 他一步也走不动了。
      @ road horse tears sack farmer
      The farmer moved all six bags onto the horse's back. | 农夫把六个袋子全搬到了马背上。
      Then he lifted the donkey and put him on top. | 又把驴抱起来，放在最上面。
      "Oh," groaned the horse, "why didn't I take that one bag?" | 马哼哼着说：“唉，我当初为什么不肯驮那一袋呢？”
  - id: donkey-and-statue
    title: The Donkey and the Statue
    translation: 驮神像的驴
    level: short
    source: Perry 182
    scenes: |
      @ village donkey statue greek-man
      A donkey carried a statue to the temple. | 一头驴驮着神像去神庙。
      Everyone in the street bowed low. | 街上的人都深深地鞠躬。
      @ market donkey sparkles greek-woman greek-old-man
      "They are bowing to me!" he thought. | 他想：“他们在向我鞠躬呢！”
      He nodded to the left and right. | 他朝左点点头，朝右点点头。
      Then he stopped and would not move. | 然后他站住不走了。
      Someone so important should not have to work. | 这么了不起的人物，哪能干活呢。
      @ greek-temple donkey question statue greek-man
      His master lifted the statue off. | 主人把神像搬了下来。
      The people followed it into the temple. | 人们跟着神像进了神庙。
      Nobody even looked at the donkey. | 谁也没有看驴一眼。
  - id: donkeys-three-masters
    title: The Donkey's Three Masters
    translation: 驴换主人
    level: short
    source: Perry 179
    scenes: |
      @ garden donkey cabbage farmer
      A donkey worked for a gardener. | 一头驴给菜农干活。
      "I get up too early," he told Zeus. | 他对宙斯说：“我起得太早了。”
      "Give me a new master!" | “给我换个主人吧！”
      @ workshop donkey urn craftsman
      So Zeus sent him to a pot maker. | 宙斯就把他送到陶匠那里。
      Now he carried heavy clay all day. | 这下他整天都得驮沉重的黏土。
      "This is worse! Change again, please." | “这更糟！请再换一个吧。”
      @ workshop donkey surprise man boot
      His third master made things from leather. | 第三个主人是做皮货的。
      "What a nice skin you have," he said. | 他说：“你这身皮可真不错。”
      @ night-village donkey tears
      The donkey could not sleep that night. | 那天夜里，驴睡不着了。
      How he missed the cabbages! | 他多想念那些卷心菜呀！
  - id: wild-donkey
    title: The Wild Donkey
    translation: 野驴和家驴
    level: short
    source: Perry 183
    scenes: |
      @ farm donkey fence donkey
      A wild donkey looked over a fence. | 一头野驴隔着篱笆往里看。
      A farm donkey was eating in the sun. | 一头家驴正晒着太阳吃草料。
      "How lucky you are!" said the wild one. | 野驴说：“你可真有福气！”
      "I must hunt for every mouthful." | “我每一口吃的都得自己找。”
      @ road donkey tears sack farmer
      Next day, he saw that donkey again. | 第二天，他又看见了那头驴。
      It was bent under a huge load. | 它被一大堆货物压弯了腰。
      A man walked behind, shouting. | 一个人跟在后面吆喝。
      @ mountain donkey herb
      "So that's the price of dinner," he said. | 野驴说：“原来这就是那顿饭的代价。”
      The dry mountain grass tasted good that day. | 那天，山上的枯草吃起来特别香。
  - id: donkey-who-wanted-to-sing
    title: The Donkey Who Wanted to Sing
    translation: 驴和蝉
    level: short
    source: Perry 184
    scenes: |
      @ meadow donkey cicada music
      A donkey heard the cicadas singing. | 驴听见蝉在唱歌。
      "I wish I had your voice," he said. | 他说：“我要有你们的嗓子就好了。”
      "What do you eat?" | “你们都吃什么呀？”
      "Only drops of dew," they said. | 蝉说：“只喝露水。”
      @ meadow donkey herb haystack
      So the donkey gave up hay. | 于是驴不吃草料了。
      He licked the wet leaves every morning. | 他每天早上去舔湿漉漉的叶子。
      Soon he was too weak to stand. | 不久，他就饿得站不起来了。
      @ meadow donkey dizzy cicada
      "Now I must be ready," he thought. | 他想：“现在总该行了吧。”
      He opened his mouth to sing. | 他张开嘴唱了起来。
      Out came a very small "Hee-haw." | 出来的是小小的一声“啊呃”。
  - id: donkeys-own-way
    title: The Donkey's Own Way
    translation: 固执的驴
    level: short
    source: Perry 186
    scenes: |
      @ mountain farmer donkey
      A man led his donkey down a mountain. | 一个人牵着驴下山。
      The road was long and full of bends. | 山路很长，弯弯曲曲。
      "Straight down is quicker," thought the donkey. | 驴想：“直接下去更快。”
      @ mountain farmer surprise donkey rock
      He walked right to the edge. | 他径直走到了陡坡边上。
      The man grabbed his tail and pulled. | 那人抓住他的尾巴往回拉。
      The donkey pulled harder the other way. | 驴却更使劲地往前挣。
      "All right, you win," said the man. | 那人说：“好吧，你赢了。”
      @ meadow donkey dizzy bush
      Bump, bump, bump went the donkey. | 咚、咚、咚，驴滚了下去。
      He won all the way to the bottom. | 他就这样一路“赢”到了山脚。
  - id: donkey-in-mud
    title: The Donkey in the Mud
    translation: 驴和青蛙
    level: short
    source: Perry 189
    scenes: |
      @ pond donkey sticks
      A donkey was carrying wood through a marsh. | 一头驴驮着木柴过沼泽。
      He slipped and sat down in the mud. | 他脚下一滑，坐进了泥里。
      @ pond donkey tears sticks
      "Oh, it's cold! Oh, it's wet!" | “哎呀，好冷！哎呀，好湿！”
      "Nobody has ever suffered like me!" | “从来没有谁像我这么苦！”
      He cried so loudly that the frogs came. | 他哭得那么响，把青蛙都引来了。
      @ pond donkey frog question frog
      "How long have you been here?" they asked. | 青蛙问：“你在这儿多久了？”
      "Two whole minutes!" | “整整两分钟了！”
      "Dear me," said the frogs. | 青蛙说：“天哪。”
      "We have been here all our lives!" | “我们可在这儿待了一辈子！”
  - id: donkey-and-war-horse
    title: The Donkey and the War Horse
    translation: 驴和战马
    level: short
    source: Perry 357
    scenes: |
      @ farm donkey white-horse
      A donkey lived next to a fine horse. | 驴的隔壁住着一匹骏马。
      The horse ate oats and was brushed daily. | 马吃着燕麦，天天有人给他刷毛。
      The donkey got straw and hard work. | 驴却只有麦秸吃，还得干重活。
      "I wish I were you," he sighed. | 他叹气说：“我要是你就好了。”
      @ field white-horse knight trumpet
      Then a war began. | 后来，战争爆发了。
      A soldier rode the horse away to battle. | 士兵骑着马上了战场。
      @ farm donkey white-horse tears
      He came home thin, tired and hurt. | 马回来时又瘦又累，还受了伤。
      The donkey pushed some straw towards him. | 驴把一些麦秸推到他面前。
      He never made that wish again. | 他再也不那样想了。
  - id: proud-mule
    title: The Proud Mule
    translation: 骄傲的骡子
    level: short
    source: Perry 315
    scenes: |
      @ farm mule sparkles haystack
      A young mule had lots to eat. | 一头小骡子吃得饱饱的。
      He felt wonderful and kicked up his heels. | 他浑身是劲，撒起欢来。
      "My mother was a racehorse!" he shouted. | 他喊：“我妈妈是赛马！”
      "And I am just like her!" | “我跟她一模一样！”
      @ field mule horse finish-flag
      So his master put him in a race. | 主人就让他去参加比赛。
      He ran well for ten steps. | 头十步，他跑得挺好。
      Then all the horses flew past him. | 接着，所有的马都从他身边飞奔而过。
      @ field mule dizzy
      He stopped, puffing, in the dust. | 他在尘土里停下来，呼呼直喘。
      "I forgot," he said. "Father was a donkey." | 他说：“我忘了，我爸爸是头驴。”
  - id: horse-and-brush
    title: The Horse and the Brush
    translation: 马和马夫
    level: short
    source: Perry 319
    scenes: |
      @ farm horse young-man
      A stable boy brushed a horse every day. | 马夫天天给马刷毛。
      He combed her tail for hours. | 他给她梳尾巴，一梳就是好久。
      "I want you to look beautiful," he said. | 他说：“我要让你漂漂亮亮的。”
      @ night-village young-man sack coin
      But every night, he sold half her oats. | 可每天夜里，他都卖掉她一半的燕麦。
      The horse grew thinner and thinner. | 马越来越瘦。
      @ farm horse speech young-man question
      "Why don't you shine?" he asked, brushing harder. | 他刷得更起劲了，问：“你的毛怎么不亮呢？”
      The horse turned her head. | 马转过头来。
      "Do you really want to know?" | “你真想知道吗？”
      "Try less brushing and more dinner." | “少刷几下，多喂几口吧。”
  - id: soldiers-horse
    title: The Soldier's Horse
    translation: 士兵的马
    level: short
    source: Perry 320
    scenes: |
      @ field soldier horse
      In wartime, a soldier fed his horse well. | 打仗的时候，士兵把马喂得很好。
      The horse was strong, fast and brave. | 马又壮又快，还很勇敢。
      @ farm soldier horse sticks cart
      When peace came, everything changed. | 战争一结束，一切都变了。
      The horse pulled logs and ate old straw. | 马天天拉木头，吃的是陈草。
      @ field soldier surprise horse dizzy
      Years later, the trumpets called again. | 几年后，军号又吹响了。
      The soldier jumped on in his heavy armour. | 士兵披着沉重的盔甲跳上马背。
      The horse's legs folded up. | 马腿一软，跪倒了。
      "You had better walk," he said. | 马说：“你还是走着去吧。”
      "You turned me into a donkey." | “你已经把我变成了一头驴。”
      "You can't change me back in a day." | “一天可变不回来。”
  - id: horse-and-deer
    title: The Horse and the Deer
    translation: 马和鹿
    level: medium
    source: Perry 269
    scenes: |
      @ meadow horse anger deer
      Long ago, the horse was wild and had a meadow to himself. | 很久以前，马还是野生的，独占着一片草地。
      Then a deer came and began to eat there too. | 后来，一头鹿也来这儿吃草。
      There was grass enough for ten, but the horse would not share. | 那些草十匹马也吃不完，可马就是不肯分享。
      @ forest horse hunter rope
      He went to a man and said, "Help me chase him away." | 他找到一个人，说：“帮我把他赶走吧。”
      "Gladly," said the man. "Just hold this rope in your mouth." | 那人说：“好呀，你只要咬住这根缰绳。”
      "And let me sit on your back, so I can keep up." | “再让我坐到你背上，好跟得上你。”
      @ meadow horse hunter deer surprise
      Together, they drove the deer far over the hills. | 他们一起把鹿赶到了山的那一边。
      "Thank you," said the horse. "You can get off now." | 马说：“谢谢，你可以下来了。”
      @ farm horse tears fence hunter
      "Oh no," said the man. "I never knew you were so useful!" | 那人说：“那可不行，没想到你这么有用！”
      He rode him home and shut him in a stable. | 他把马骑回家，关进了马厩。
      Horses have carried people ever since. | 从那以后，马就一直被人骑着了。
  - id: noisy-wheels
    title: The Noisy Wheels
    translation: 牛和车轮
    level: short
    source: Perry 45
    scenes: |
      @ road ox ox cart
      Two oxen pulled a cart full of stones. | 两头牛拉着满满一车石头。
      The road was steep and the sun hot. | 路很陡，太阳很晒。
      The oxen did not say a word. | 两头牛一声不吭。
      @ mountain ox cart speech
      But the wheels never stopped complaining. | 车轮却抱怨个没完。
      "Creak! How heavy it is!" | “嘎吱！好重呀！”
      "Squeak! How far is it now?" | “吱呀！还有多远呀？”
      @ mountain ox anger ox cart
      At last, one ox looked round. | 终于，一头牛回过头来。
      "That's funny," he said. | 他说：“真是怪事。”
      "We are doing all the pulling." | “拉车的是我们。”
      "And you are doing all the crying!" | “叫苦的倒是你们！”
  - id: bull-and-wild-goat
    title: The Bull and the Wild Goat
    translation: 公牛和野山羊
    level: short
    source: Perry 217
    scenes: |
      @ mountain ox surprise lion
      A bull was running from a lion. | 公牛正被狮子追赶。
      He dashed into a dark cave. | 他冲进了一个黑黑的山洞。
      @ cave ox goat anger
      A wild goat lived there. | 那里住着一只野山羊。
      She butted him again and again. | 她一次又一次地用角顶他。
      The bull stood still and made no sound. | 公牛一动不动，一声不响。
      "Ha! You're afraid of me!" she said. | 她说：“哈！你怕我！”
      @ cave ox speech goat surprise
      "I'm afraid of the lion," he whispered. | 他小声说：“我怕的是狮子。”
      "Just wait until he has gone." | “等他走了再说。”
      "Then we'll see who is stronger." | “那时就知道谁的力气大了。”
  - id: goats-in-snow
    title: The Goats in the Snow
    translation: 牧羊人和野山羊
    level: short
    source: Perry 6
    scenes: |
      @ snow shepherd goat goat
      Snow fell, and a boy sheltered his goats. | 下雪了，牧童把山羊赶进洞里避雪。
      Some wild goats came into the cave too. | 几只野山羊也进了山洞。
      "I'll keep them!" he thought. | 他想：“我要把他们留下！”
      @ cave shepherd haystack goat heart
      He gave the wild goats the best hay. | 他把最好的干草给了野山羊。
      His own goats got almost nothing. | 自己的羊却几乎什么也没吃到。
      @ mountain shepherd anger goat goat
      When the sun shone, the wild goats left. | 天一放晴，野山羊就走了。
      "But I was so kind!" he shouted. | 他喊：“我对你们那么好！”
      "Yes, to your new friends," they said. | 野山羊说：“是啊，对新朋友是很好。”
      "But we saw how you treat old ones." | “可你怎么对老朋友，我们也看见了。”
  - id: broken-horn
    title: The Broken Horn
    translation: 折断的羊角
    level: short
    source: Perry 280
    scenes: |
      @ meadow shepherd goat
      It was time to take the goats home. | 该赶羊回家了。
      One goat kept eating and would not come. | 有一只羊只顾吃草，不肯过来。
      The boy called, and then he whistled. | 牧童又是喊，又是吹口哨。
      @ meadow shepherd anger stones goat
      At last, he angrily threw a stone. | 最后，他气得扔了一块石头。
      It broke the tip off her horn. | 石头打断了她的角尖。
      @ meadow shepherd tears goat
      "Oh, I'm sorry!" he cried. | 他叫道：“啊，对不起！”
      "Please don't tell the master!" | “求你别告诉主人！”
      "I won't say a word," said the goat. | 山羊说：“我一个字也不会说。”
      "But my horn will tell him everything." | “可我的角会把一切都告诉他。”
  - id: pig-and-sheep
    title: The Pig and the Sheep
    translation: 小猪和绵羊
    level: short
    source: Perry 85
    scenes: |
      @ meadow little-pig sheep sheep
      A little pig lived with some sheep. | 一只小猪和绵羊们住在一起。
      One day, the farmer picked him up. | 一天，农夫把他抱了起来。
      He screamed and kicked until he got free. | 他又叫又踢，总算挣脱了。
      @ farm little-pig tears sheep question
      "What a noise!" said the sheep. | 绵羊说：“叫得真吵！”
      "He often catches us, and we never cry." | “他常常抓我们，我们从来不叫。”
      @ farm little-pig speech sheep yarn
      "That's easy for you," said the pig. | 小猪说：“你们说得倒轻巧。”
      "He only wants your wool." | “他只是要你们的毛。”
      "Now look at me. Do I have wool?" | “再看看我，我有羊毛吗？”
      "So what does he want from me?" | “那他想要我的什么呢？”
  - id: sheep-and-dog
    title: The Sheep and the Dog
    translation: 绵羊和狗
    level: short
    source: Perry 356
    scenes: |
      @ farm sheep anger shepherd dog
      "It isn't fair," the sheep told their master. | 绵羊对主人说：“这不公平。”
      "We give you wool and milk." | “我们给你羊毛和羊奶。”
      "Yet we must find our own grass." | “却还得自己找草吃。”
      "The dog gives nothing and shares your dinner!" | “狗什么也不给，倒能和你一起吃饭！”
      @ meadow sheep dog speech
      The dog heard them. | 狗听见了。
      "Shall I take a holiday, then?" he asked. | 他问：“那我去休个假吧？”
      @ forest wolf
      Far away, a wolf began to howl. | 远处，一只狼嚎叫起来。
      @ meadow sheep sheep dog heart
      The sheep moved closer to the dog. | 绵羊们朝狗靠了过去。
      "Would you like some more dinner?" they said. | 他们说：“你要不要再吃点儿？”
  - id: two-dogs
    title: The Two Dogs
    translation: 两只狗
    level: short
    source: Perry 92
    scenes: |
      @ farm dog farmer white-dog
      A man had two dogs. | 一个人养了两只狗。
      He taught one to hunt. | 他教一只打猎。
      The other just stayed at home. | 另一只就待在家里。
      @ cottage dog meat white-dog heart
      Every evening, both got the same dinner. | 每天晚上，两只狗吃的都一样。
      "I run all day," growled the hunting dog. | 猎狗气呼呼地说：“我整天在外面跑。”
      "You lie here and eat half!" | “你躺在这儿，却吃掉一半！”
      @ cottage dog question white-dog speech
      "Don't be cross with me," said the other. | 另一只说：“别冲我生气呀。”
      "Go and talk to our master." | “去跟主人说吧。”
      "He never taught me to work." | “他从没教过我干活。”
      "He only taught me to wait for dinner." | “他只教会了我等着开饭。”
  - id: blacksmiths-dog
    title: The Blacksmith's Dog
    translation: 铁匠的狗
    level: short
    source: Perry 415
    scenes: |
      @ workshop craftsman hammer dog zzz
      A blacksmith had a little dog. | 铁匠有一只小狗。
      Bang! Bang! went the hammer all morning. | 当！当！铁锤响了一上午。
      The dog slept through it all. | 小狗照睡不误。
      Nothing could wake him. | 什么也吵不醒他。
      @ workshop craftsman bread dog surprise
      At noon, the man took out some bread. | 中午，铁匠拿出一块面包。
      He took one quiet bite. | 他轻轻咬了一口。
      Up jumped the dog, wagging his tail! | 小狗立刻跳起来，摇着尾巴！
      @ workshop craftsman question dog heart
      "What strange ears you have," said the man. | 铁匠说：“你的耳朵可真奇怪。”
      "They cannot hear my hammer." | “听不见我的锤子响。”
      "But they can hear my teeth!" | “却听得见我的牙齿响！”
  - id: dog-at-door
    title: The Dog at the Door
    translation: 看门狗和小偷
    level: short
    source: Perry 403
    scenes: |
      @ night-village thief dog house
      A thief crept up to a house. | 小偷悄悄来到一座房子前。
      A dog lay by the door. | 门口趴着一只狗。
      @ night-village thief meat dog question
      "Good dog," whispered the thief. | 小偷轻声说：“乖狗。”
      "Here is some lovely meat for you." | “这块香喷喷的肉给你。”
      The dog sniffed it and thought. | 狗闻了闻，想了想。
      "You don't know me. Why so kind?" | “你又不认识我，为什么对我这么好？”
      "Perhaps you want my mouth to be full." | “你是想堵住我的嘴吧。”
      @ night-village thief surprise dog anger
      He barked until every window was bright. | 他一直叫到家家的窗户都亮了。
      The thief ran off into the night. | 小偷慌忙逃进了夜色里。
  - id: dogs-who-drank-river
    title: The Dogs Who Drank the River
    translation: 喝河水的狗
    level: short
    source: Perry 135
    scenes: |
      @ river dog white-dog meat
      Two hungry dogs saw meat in a river. | 两只饿狗看见河里有块肉。
      It lay deep down, out of reach. | 肉沉在水底，怎么也够不着。
      @ river dog idea white-dog
      "I have a plan," said one. | 一只说：“我有办法。”
      "We'll drink the river dry!" | “我们把河水喝干！”
      "Then we can just walk over." | “然后走过去就行了。”
      They drank all morning and all afternoon. | 他们从上午一直喝到下午。
      @ river dog dizzy white-dog dizzy
      By evening, they were as round as barrels. | 到了傍晚，他们的肚子圆得像木桶。
      They could not even stand up. | 他们连站都站不起来了。
      And the river ran on, just as before. | 河水呢，还是照样流着。
  - id: dog-and-shellfish
    title: The Dog and the Shellfish
    translation: 狗和海贝
    level: short
    source: Perry 253
    scenes: |
      @ farm dog heart egg
      There was once a dog who loved eggs. | 从前有一只狗，最爱吃鸡蛋。
      He always swallowed them whole. | 他总是整个儿吞下去。
      @ beach dog shell
      One day, he went to the beach. | 一天，他来到海滩。
      Something smooth and round lay on the sand. | 沙滩上有个又圆又滑的东西。
      "An egg!" he cried. Gulp! | “鸡蛋！”他叫着，咕咚一口吞了下去。
      But it was a hard, heavy shellfish. | 可那是一只又硬又沉的海贝。
      @ cottage dog tears
      His stomach hurt for three days. | 他的肚子疼了三天。
      "Well, now I know," he groaned. | 他哼哼着说：“这下我知道了。”
      "Not everything round is an egg." | “圆的不一定都是蛋。”
  - id: dog-goes-to-party
    title: The Dog Goes to a Party
    translation: 做客的狗
    level: short
    source: Perry 328
    scenes: |
      @ village white-dog dog
      A rich man was giving a party. | 一位富人要举办宴会。
      His dog invited a friend too. | 他家的狗也请了一位朋友。
      @ cottage dog heart feast cook
      The friend walked straight into the kitchen. | 这位朋友径直走进了厨房。
      "What a feast!" he thought, wagging his tail. | 他摇着尾巴想：“真丰盛呀！”
      But the cook saw that tail. | 可厨师看见了那条尾巴。
      He dropped the stranger out of the window. | 他把这位生客从窗口丢了出去。
      @ village dog dizzy dog
      "How was the party?" asked the street dogs. | 街上的狗问：“宴会怎么样？”
      "Wonderful!" he said, rubbing his back. | 他揉着背说：“好极了！”
      "I can't even remember how I left!" | “我连自己是怎么出来的都不记得了！”
  - id: doctor-cat-and-hens
    title: Doctor Cat and the Hens
    translation: 猫医生和母鸡
    level: short
    source: Perry 7
    scenes: |
      @ farm cat idea hen
      A cat heard that the hens were ill. | 猫听说母鸡们生病了。
      He put on glasses and took a bag. | 他戴上眼镜，拎起一个包。
      Now he looked just like a doctor. | 这下他看起来就像个医生。
      @ farm cat glasses door hen
      Knock, knock! "How are you, dear ladies?" | 咚咚！“亲爱的女士们，你们好吗？”
      "Open the door and take your medicine." | “开开门，该吃药啦。”
      The hens peeped through a crack. | 母鸡们从门缝往外看。
      They saw a long, furry tail. | 她们看见了一条毛茸茸的长尾巴。
      @ farm cat anger door white-hen
      "Thank you, Doctor," they called. | 她们喊：“谢谢你，医生。”
      "We'll feel much better when you leave!" | “你一走，我们就好多啦！”
