id: aesop-small-creatures
title: Little Creatures
translation: 小动物大道理
collection: fables
cover: {color: purple, sprites: [frog, mouse]}
stories:
  - id: frogs-want-king
    title: The Frogs Want a King
    translation: 青蛙要国王
    level: medium
    source: Perry 44
    scenes: |
      @ pond frog frog zeus
      The frogs lived happily in their pond, doing as they liked. | 青蛙们在池塘里自由自在，过得很快活。
      But one day they said, "We ought to have a king." | 可有一天他们说：“我们该有个国王。”
      They croaked and croaked until Zeus heard them. | 他们呱呱地叫个不停，直到宙斯听见。
      @ pond frog surprise log
      He laughed and threw down a big log. Splash! | 他笑着扔下一根大木头，扑通！
      The frogs hid in the mud, afraid of their mighty king. | 青蛙们钻进泥里，被这位威风的国王吓坏了。
      But King Log never moved or spoke. | 可是木头国王既不动，也不说话。
      @ pond frog log frog anger
      Soon they were sitting on his head. | 不久，他们就坐到了他的头上。
      "This king is boring," they complained. | 他们抱怨说：“这个国王真没意思。”
      "Send us one who does something!" | “给我们派一个会做事的吧！”
      @ pond frog tears stork crown
      So Zeus sent them a stork. | 宙斯就派来了一只鹳。
      King Stork did something all day long: he hunted frogs. | 鹳国王倒是整天都在做事：捉青蛙。
      "Please may we have the log back?" they cried. | 他们哭着说：“能把木头还给我们吗？”
      But this time, Zeus did not answer. | 可这一回，宙斯没有回答。
  - id: frog-in-road
    title: The Frog in the Road
    translation: 住在路上的青蛙
    level: short
    source: Perry 69
    scenes: |
      @ pond frog frog
      One frog lived in a deep, quiet pond. | 一只青蛙住在又深又静的池塘里。
      Her friend lived in a road puddle. | 她的朋友住在大路上的水坑里。
      "Come and live here," she said. "It's safer." | 她说：“搬来这儿吧，这儿安全。”
      @ road frog speech frog
      "Moving is such hard work," he said. | 他说：“搬家太麻烦了。”
      "And I am used to my puddle." | “再说，我住惯这个水坑了。”
      "Perhaps next week." | “下星期再说吧。”
      @ road frog surprise horse cart
      Next morning, the ground began to shake. | 第二天早上，地面震动起来。
      A cart rolled right through his home! | 一辆马车正好从他家碾过！
      @ pond frog dizzy frog
      He reached the pond covered in mud. | 他满身是泥地逃到池塘。
      "Is it next week already?" she asked. | 她问：“这么快就到下星期啦？”
  - id: suns-wedding
    title: The Sun's Wedding
    translation: 太阳要结婚
    level: short
    source: Perry 314
    scenes: |
      @ meadow frog rabbit music sun
      The sun was going to get married. | 太阳要结婚了。
      All the animals danced for joy. | 动物们都高兴得跳起舞来。
      The frogs sang loudest of all. | 青蛙们唱得最响。
      @ pond frog music toad
      But one old toad sat quietly. | 只有一只老蛤蟆静静地坐着。
      "Why aren't you singing?" asked the frogs. | 青蛙们问：“你怎么不唱呀？”
      "Think," he said. | 他说：“你们想想。”
      "One sun dries up half our pond." | “一个太阳就晒干了我们半个池塘。”
      @ pond frog surprise toad sun
      "What if he has children like himself?" | “要是他再生几个小太阳呢？”
      The frogs looked up at the sky. | 青蛙们抬头望了望天。
      Suddenly, the pond was very quiet. | 池塘一下子安静了。
  - id: mouse-and-frog
    title: The Mouse and the Frog
    translation: 老鼠和青蛙
    level: short
    source: Perry 384
    scenes: |
      @ river mouse frog
      A mouse wanted to cross a river. | 老鼠想过河。
      "Tie your leg to mine," said a frog. | 青蛙说：“把你的腿和我的拴在一起。”
      "I will take you over safely." | “我会把你平安送过去。”
      @ river mouse surprise thread frog
      But halfway across, he dived for fun. | 可到了河中间，他却故意往水下钻。
      The poor mouse splashed and kicked. | 可怜的老鼠拼命扑腾。
      A hawk saw her and snatched her up. | 老鹰看见了，一把抓起了她。
      @ sky hawk mouse frog surprise
      Up went the frog too, on the string! | 青蛙也被绳子带上了天！
      "Let me go!" he cried. | 他叫道：“放开我！”
      But he had tied the knot very well. | 可那个结，是他自己系得牢牢的。
  - id: mouse-generals
    title: The Mouse Generals
    translation: 老鼠将军
    level: short
    source: Perry 165
    scenes: |
      @ field mouse weasel
      The mice always lost to the weasels. | 老鼠和黄鼠狼打仗，总是输。
      "We need generals," they decided. | 他们认定：“我们得有将军。”
      @ farm brown-mouse sparkles top-hat mouse
      The new generals wanted to look important. | 新将军们想显得威风些。
      So they wore tall hats with wide horns. | 他们就戴上了带大角的高帽子。
      @ field mouse brown-mouse weasel anger
      The weasels came, and everybody ran. | 黄鼠狼一来，大家撒腿就跑。
      The ordinary mice popped into their holes. | 小兵们哧溜钻进了洞。
      @ field brown-mouse tears hole weasel
      But the generals' hats would not go through. | 将军们的帽子却怎么也进不去。
      There they stuck, looking very important. | 他们卡在洞口，倒是威风得很。
      The weasels caught every one. | 黄鼠狼把他们全捉住了。
  - id: cat-on-peg
    title: The Cat on the Peg
    translation: 挂在钉子上的猫
    level: short
    source: Perry 79
    scenes: |
      @ cottage cat mouse brown-mouse
      A cat moved into a house of mice. | 一座房子里老鼠很多，后来住进了一只猫。
      Soon no mouse dared to come out. | 很快，没有一只老鼠敢出来了。
      @ cottage cat idea sack
      So the cat thought of a trick. | 于是猫想出一条诡计。
      She hung from a peg, like a bag. | 她把自己挂在木钉上，装成一个口袋。
      She did not move a whisker. | 她连胡子都不动一下。
      @ cottage cat sack brown-mouse speech
      An old mouse peeped out. | 一只年长的老鼠探出头来。
      "What a nice bag," he said. | 他说：“这口袋真不错。”
      "I've never seen one with ears before." | “长耳朵的口袋，我还是头一回见。”
      "Hang there all night! We're staying in." | “你就挂一整夜吧！我们不出去。”
  - id: old-mouse-and-flour
    title: The Old Mouse and the Flour
    translation: 老鼠和面粉
    level: short
    source: Perry 511
    scenes: |
      @ workshop weasel sack
      A weasel was too old to chase mice. | 黄鼠狼老了，追不动老鼠了。
      So she rolled in some flour. | 她就在面粉里打了个滚。
      Then she lay still in a dark corner. | 然后一动不动地躺在暗处。
      @ workshop weasel sack mouse heart
      "Food!" cried a young mouse, running up. | 一只小老鼠喊着“有吃的”，跑了过去。
      Snap! She caught him. | 啪！她把他捉住了。
      @ workshop weasel barrel brown-mouse question
      Next came a wise old mouse. | 接着来了一只年老又精明的老鼠。
      He had escaped from many traps. | 他从许多陷阱里逃出来过。
      He watched the flour for a long time. | 他盯着那堆面粉看了很久。
      "Good night, Flour," he said. | 他说：“晚安，面粉。”
      "You are breathing very nicely!" | “你喘气喘得可真匀！”
  - id: mouse-and-oyster
    title: The Mouse and the Oyster
    translation: 老鼠和牡蛎
    level: short
    source: Perry 454
    scenes: |
      @ beach mouse clam
      A greedy mouse tasted everything he saw. | 一只贪吃的老鼠见什么都要尝。
      One day, he found an open oyster. | 一天，他发现一只张着壳的牡蛎。
      Inside lay something soft and juicy. | 里面的肉又软又嫩。
      @ beach mouse heart clam
      "A dinner on its own plate!" he said. | 他说：“这顿饭还自带盘子呢！”
      He did not ask what it was. | 他也不问问那是什么。
      He just pushed his nose in. | 他把鼻子伸了进去。
      @ beach mouse tears clam
      Snap! The shell shut tight. | 啪！壳紧紧地合上了。
      He pulled and pulled, but it held on. | 他拔呀拔，牡蛎就是不松开。
      The dinner had caught the mouse! | 这顿饭把老鼠给捉住了！
  - id: who-made-honey
    title: Who Made the Honey?
    translation: 蜂蜜是谁酿的
    level: short
    source: Perry 504
    scenes: |
      @ forest bee honey bee
      The worker bees filled a tree with honey. | 工蜂们酿了满满一树洞的蜜。
      "We made that," said the lazy drones. | 懒惰的雄蜂却说：“那是我们酿的。”
      They all went to Judge Wasp. | 大家一起去找黄蜂法官。
      @ garden bee wasp question bee
      "You look so alike," said the judge. | 法官说：“你们长得太像了。”
      "Each side, make me some new honey." | “你们两边各酿一些新蜜来。”
      "Then I'll see which tastes the same." | “我一尝就知道哪边的味道一样。”
      @ garden bee heart honey flower
      "Gladly!" said the workers. | 工蜂说：“好呀！”
      "Er, we're busy today," said the drones. | 雄蜂说：“呃，我们今天没空。”
      "Now I know," said the judge. | 法官说：“这下我明白了。”
      She gave the honey to the workers. | 她把蜜判给了工蜂。
  - id: how-bee-got-her-sting
    title: How the Bee Got Her Sting
    translation: 蜜蜂的刺
    level: short
    source: Perry 163
    scenes: |
      @ greek-temple bee honey zeus
      A bee brought Zeus some fresh honey. | 蜜蜂给宙斯送去新鲜的蜂蜜。
      "Delicious!" he said. "Ask me for anything." | 他说：“真甜！你想要什么，尽管说。”
      @ greek-temple bee anger zeus
      "Give me a sting," said the bee. | 蜜蜂说：“给我一根刺吧。”
      "I'll hurt anyone who comes near my honey." | “谁靠近我的蜜，我就蜇谁。”
      Zeus was sad, because he loved people. | 宙斯很难过，因为他爱人类。
      But a promise was a promise. | 可答应了就得做到。
      @ garden bee flower
      "Here it is," he said. | 他说：“给你。”
      "But using it will cost your life." | “不过一用它，你自己也会没命。”
      That is why bees think before they sting. | 所以，蜜蜂从不轻易蜇人。
  - id: beekeeper
    title: The Beekeeper
    translation: 养蜂人
    level: short
    source: Perry 72
    scenes: |
      @ garden thief honey
      A thief stole honey from a beehive. | 小偷偷走了蜂箱里的蜜。
      The bees were out among the flowers. | 那时蜜蜂们正在花丛里忙着。
      @ garden farmer question box
      The beekeeper came and found it empty. | 养蜂人来了，发现蜂箱空了。
      He stood there, looking for footprints. | 他站在那儿寻找脚印。
      Just then, the bees came home. | 就在这时，蜜蜂们回来了。
      @ garden farmer tears bee bee
      "There's the thief!" they buzzed, and stung him. | “小偷在这儿！”他们嗡嗡叫着蜇了上去。
      "Ow! Stop!" he cried. | 他叫道：“哎哟！别蜇！”
      "You let the real thief walk away." | “真正的小偷，你们放走了。”
      "And you sting the man who helps you!" | “照顾你们的人，你们倒来蜇！”
  - id: first-ant
    title: The First Ant
    translation: 蚂蚁的来历
    level: short
    source: Perry 166
    scenes: |
      @ field farmer wheat sack
      Long ago, there was a busy farmer. | 很久以前，有一个忙忙碌碌的农夫。
      He had plenty, but always wanted more. | 他的粮食很多，却总嫌不够。
      @ night-village farmer sack
      At night, he took his neighbours' wheat. | 夜里，他去拿邻居的麦子。
      He took a little here, a little there. | 这家拿一点儿，那家拿一点儿。
      @ field zeus anger ant
      Zeus saw this and was angry. | 宙斯看见了，非常生气。
      He turned the man into a tiny ant. | 他把这个人变成了一只小蚂蚁。
      @ field ant wheat
      But only his body changed. | 可变的只是他的模样。
      Look in any field today. | 今天你到田里去看看。
      He is still carrying off other people's wheat! | 他还在搬别人的麦子呢！
  - id: ant-and-fly
    title: The Ant and the Fly
    translation: 蚂蚁和苍蝇
    level: short
    source: Perry 521
    scenes: |
      @ garden fly ant
      "Poor ant," said a fly. | 苍蝇说：“可怜的蚂蚁。”
      "You work in the dirt all day." | “你整天在土里干活。”
      @ palace-hall fly feast king
      "I eat from the king's own plate." | “我吃的可是国王盘子里的菜。”
      "I even sit on his crown!" | “我还能坐在他的王冠上！”
      @ garden fly ant question
      "Does he invite you?" asked the ant. | 蚂蚁问：“是他请你去的吗？”
      "Is he pleased to see you?" | “他见到你高兴吗？”
      "Well, he does wave his hands a lot." | “嗯，他倒是不停地挥手。”
      @ snow ant wheat
      The ant picked up her seed. | 蚂蚁扛起了她的种子。
      When winter came, she was warm and full. | 冬天来了，她住得暖，吃得饱。
      Nobody saw the fly at all. | 那只苍蝇却再也没人见过。
  - id: fly-on-coach
    title: The Fly on the Coach
    translation: 苍蝇和马车
    level: short
    source: La Fontaine, The Coach and the Fly
    scenes: |
      @ mountain fly horse carriage
      Six horses pulled a coach up a hill. | 六匹马拉着马车上山。
      It was slow, hot work. | 天很热，车走得很慢。
      "They need me," said a fly. | 一只苍蝇说：“他们少不了我。”
      @ mountain fly speech horse carriage
      She buzzed in one horse's ear. | 她在这匹马的耳边嗡嗡叫。
      She sat on another horse's nose. | 又落到那匹马的鼻子上。
      "Pull! Faster! Must I do everything?" | “拉呀！快点儿！什么都得靠我吗？”
      @ road fly sparkles horse carriage
      At last, the coach reached the top. | 马车终于到了山顶。
      "Phew! I did it," said the fly. | 苍蝇说：“呼！我总算办成了。”
      "Now, horses, what will you pay me?" | “好了，马儿们，你们拿什么谢我？”
  - id: man-and-fly
    title: The Man and the Fly
    translation: 光头和苍蝇
    level: short
    source: Perry 525
    scenes: |
      @ garden old-man zzz fly
      An old man slept in his garden. | 一位老人在花园里睡觉。
      A fly bit his bare head. | 一只苍蝇在他的光头上叮了一口。
      @ garden old-man anger fly
      Slap! He hit out hard. | 啪！他狠狠拍了一巴掌。
      He missed the fly, but not his head. | 苍蝇没打着，脑袋倒打了个正着。
      "I only gave you a tiny bite." | “我不过轻轻叮了你一下。”
      "Look what you gave yourself!" laughed the fly. | 苍蝇笑道：“瞧你把自己打的！”
      @ garden old-man fly surprise broom
      "I can forgive myself," said the man. | 老人说：“我可以原谅自己。”
      "I didn't mean it. But you did!" | “我不是故意的，可你是！”
      And he went to get his broom. | 说完，他就去拿扫帚了。
  - id: cicada-and-fox
    title: The Cicada and the Fox
    translation: 蝉和狐狸
    level: short
    source: Perry 241
    scenes: |
      @ forest fox tree cicada music
      A cicada sang high in a tree. | 蝉在高高的树上唱歌。
      "What a lovely voice!" called a fox. | 狐狸喊：“多美的歌声！”
      "Come down and let me see you." | “下来让我看看你吧。”
      @ forest fox leaf tree cicada
      The cicada was not so sure. | 蝉可不太放心。
      She dropped a leaf instead. | 她扔下一片叶子试试。
      The fox jumped on it. Crunch! | 狐狸扑上去就咬，咔嚓！
      @ forest fox anger tree cicada
      "Was it tasty?" asked the cicada. | 蝉问：“好吃吗？”
      "I once saw wings outside your door." | “我在你家门口见过蝉的翅膀。”
      "Since then, I sing from up here." | “从那以后，我就只在上面唱了。”
  - id: eagle-and-beetle
    title: The Eagle and the Beetle
    translation: 鹰和甲虫
    level: medium
    source: Perry 3
    scenes: |
      @ meadow beetle hare eagle
      An eagle was chasing a hare. | 一只鹰在追野兔。
      The hare begged a little beetle for help. | 野兔向一只小甲虫求救。
      "Please leave my friend alone," said the beetle. | 甲虫说：“请放过我的朋友吧。”
      But the eagle brushed him aside and carried the hare away. | 可鹰把他扫到一边，抓走了野兔。
      @ mountain beetle anger nest egg
      The beetle did not forget. | 甲虫没有忘记这件事。
      He found her nest and rolled her eggs out. | 他找到鹰的窝，把蛋滚了出去。
      She built a higher nest, but he climbed up there too. | 鹰把窝搭得更高，他照样爬了上去。
      @ sky eagle egg zeus
      At last, she laid her eggs on the knees of Zeus. | 最后，鹰把蛋下在了宙斯的膝上。
      "No beetle can hurt them here," she thought. | 她想：“在这儿，甲虫可没办法了。”
      @ sky beetle zeus surprise
      But the beetle dropped a ball of mud on his robe. | 可甲虫往宙斯的袍子上丢了一个泥球。
      Zeus jumped up to shake it off, and down went the eggs! | 宙斯跳起来抖袍子，蛋全掉了下去！
      @ greek-temple beetle zeus eagle
      Then he heard the whole story. | 这时，他才听说了事情的经过。
      "You should have listened, however small he was," he told her. | 他对鹰说：“他再小，你也该听他把话说完。”
      Now eagles lay their eggs while beetles are asleep. | 如今，鹰只在甲虫冬眠的时候下蛋。
  - id: two-beetles
    title: The Two Beetles
    translation: 两只甲虫
    level: short
    source: Perry 84
    scenes: |
      @ beach beetle beetle
      Two beetles lived on a tiny island. | 两只甲虫住在一座小岛上。
      Winter came, and food was hard to find. | 冬天来了，吃的很难找。
      "I'll fly to the farms," said one. | 一只说：“我飞到对岸的农场去。”
      "If there's plenty, I'll bring you some." | “要是吃的多，我就给你带回来。”
      @ farm beetle heart cabbage
      There was plenty, and he ate all winter. | 那儿吃的真多，他吃了一冬天。
      @ beach beetle beetle question
      In spring, he came back fat and shiny. | 春天，他回来了，吃得胖乎乎、油亮亮的。
      "Where is mine?" asked his thin friend. | 他那瘦瘦的朋友问：“我的呢？”
      "Ah, it's a funny place," he said. | 他说：“啊，那地方很奇怪。”
      "You can eat, but you can't take away!" | “只能吃，不能带走！”
  - id: how-tortoise-got-her-house
    title: How the Tortoise Got Her House
    translation: 乌龟的壳
    level: short
    source: Perry 106
    scenes: |
      @ greek-temple zeus rabbit deer
      Zeus invited every animal to his wedding. | 宙斯请所有的动物来参加婚礼。
      They all came, except the tortoise. | 大家都来了，只有乌龟没来。
      @ meadow zeus question tortoise
      Next day, he went to find her. | 第二天，他去找乌龟。
      "Were you ill? Did you get lost?" | “你是病了，还是迷路了？”
      "No," she said. "I just like my house." | 她说：“都不是，我只是喜欢自己的家。”
      "There is no place like home." | “哪儿都不如家里好。”
      @ meadow zeus anger tortoise
      "Then you shall never leave it!" said Zeus. | 宙斯说：“那你就永远别离开它了！”
      He put her house on her back. | 他把她的房子放到了她的背上。
      And she carries it to this day. | 直到今天，她还背着它。
  - id: snakes-tail
    title: The Snake's Tail
    translation: 蛇头和蛇尾
    level: short
    source: Perry 362
    scenes: |
      @ jungle snake anger
      "Why are you always first?" asked Snake's tail. | 蛇尾问：“为什么总是你在前面？”
      "Because I have eyes," said the head. | 蛇头说：“因为我有眼睛。”
      "It's my turn!" said the tail. | 蛇尾说：“该轮到我了！”
      So the snake set off backwards. | 于是蛇倒着爬了起来。
      @ mountain snake dizzy rock cactus
      She bumped into a rock. | 她撞上了石头。
      She slid through some thorns. | 她钻进了荆棘。
      Then she fell into a deep hole. | 接着又掉进了深坑。
      @ cave snake tears
      "Dear Head," said the tail, very quietly. | 蛇尾很小声地说：“亲爱的蛇头。”
      "Would you like another turn now?" | “现在还是你来带路，好不好？”
  - id: snake-and-file
    title: The Snake and the File
    translation: 蛇和锉刀
    level: short
    source: Perry 93
    scenes: |
      @ workshop snake iron-file hammer
      A hungry snake slid into a workshop. | 一条饥饿的蛇溜进了铁匠铺。
      She found a long iron file. | 她发现了一把长长的铁锉刀。
      "You will do for supper," she said. | 她说：“就拿你当晚饭吧。”
      @ workshop snake anger iron-file
      She bit it hard, again and again. | 她狠狠地咬了一口又一口。
      White dust fell on the floor. | 白色的粉末落到了地上。
      "Ha! You are breaking!" she hissed. | 她咝咝地说：“哈！你快碎了！”
      @ workshop snake surprise iron-file
      "I bite iron all day," said the file. | 锉刀说：“我可是整天啃铁的。”
      "Do you think a snake can hurt me?" | “你以为一条蛇伤得了我吗？”
      "That dust is your teeth." | “那些粉末是你的牙。”
  - id: crab-leaves-sea
    title: The Crab Leaves the Sea
    translation: 上岸的螃蟹
    level: short
    source: Perry 116
    scenes: |
      @ beach crab shell
      A crab grew tired of the sea. | 螃蟹在海边住腻了。
      "Nothing but sand and water," he said. | 他说：“除了沙子就是水。”
      So he moved to a green meadow. | 于是他搬到了一片绿草地上。
      @ meadow crab heart flower
      The flowers were very pretty. | 那里的花很美。
      But there were no rocks to hide under. | 可是没有能藏身的礁石。
      And there was no wave to ride. | 也没有能带他逃走的海浪。
      @ meadow crab surprise fox
      Along came a hungry fox. | 一只饿狐狸走了过来。
      "Seafood, here?" she said. "How lucky!" | 她说：“这儿居然有海鲜？真走运！”
      "Oh," sighed the crab, "why did I move?" | 螃蟹叹道：“唉，我干吗要搬家呢？”
  - id: big-fish-little-fish
    title: Big Fish, Little Fish
    translation: 大鱼和小鱼
    level: short
    source: Perry 282
    scenes: |
      @ underwater big-fish little-fish
      The big fish laughed at the little ones. | 大鱼总笑话小鱼。
      "You are nothing! We can hardly see you." | “你们算什么！简直小得看不见。”
      "How sad to be so small." | “长这么小，真可怜。”
      @ sea fisherman net
      Then a fisherman threw out his net. | 这时，渔夫撒下了网。
      It closed around them all. | 大鱼小鱼全被网住了。
      Up it went, towards the boat. | 渔网朝着船升了上去。
      @ underwater big-fish tears net little-fish
      The little fish slipped through the holes. | 小鱼从网眼里溜了出去。
      The big fish could not get out. | 大鱼却怎么也出不去。
      "Goodbye!" called the little ones. | 小鱼们喊：“再见啦！”
      "Today it's nice to be small!" | “今天，还是小一点儿好！”
  - id: whale-dolphin-and-sprat
    title: The Whale, the Dolphin and the Sprat
    translation: 鲸、海豚和小鱼
    level: short
    source: Perry 62
    scenes: |
      @ underwater whale anger dolphin anger
      The whales and the dolphins were fighting. | 鲸和海豚打了起来。
      Their tails made waves as high as hills. | 他们的尾巴掀起小山一样的巨浪。
      It went on for days. | 一连打了好几天。
      @ underwater whale little-fish dolphin
      A tiny fish swam up between them. | 一条小小的鱼游到他们中间。
      "Stop!" he said. "Let me be the judge." | 他说：“别打了！让我来评评理。”
      Both sides stared at him. | 两边都瞪着他。
      @ underwater whale little-fish surprise dolphin
      "You?" said a dolphin. | 一只海豚说：“你？”
      "We'd rather fight forever than listen to you!" | “我们宁可永远打下去，也不听你的！”
      "Quite right," said a whale. | 一头鲸说：“没错。”
      It was the only thing they agreed on. | 这是他们唯一意见相同的事。
  - id: monkey-and-dolphin
    title: The Monkey and the Dolphin
    translation: 猴子和海豚
    level: medium
    source: Perry 73
    scenes: |
      @ stormy-sea monkey surprise ship
      A ship sank in a storm near Athens. | 一艘船在雅典附近遇上风暴，沉了。
      On board was a sailor's pet monkey. | 船上有一只水手养的猴子。
      He splashed about, calling for help. | 他在水里扑腾着喊救命。
      @ sea monkey dolphin
      A kind dolphin thought he was a man. | 好心的海豚把他当成了人。
      She took him on her back and swam for the shore. | 她驮起他，向岸边游去。
      "Are you from Athens?" she asked. | 她问：“你是雅典人吗？”
      "Oh, yes," said the monkey. "My family is very famous there." | 猴子说：“是呀，我们家在那儿可有名了。”
      @ sea monkey speech dolphin question
      "Then you must know Piraeus." | “那你一定知道比雷埃夫斯了。”
      "Of course! He is my best friend." | “当然！他是我最好的朋友。”
      "We have dinner together every Sunday." | “我们每个星期天都一起吃晚饭。”
      But Piraeus is not a person: it is the city's harbour. | 可比雷埃夫斯不是人，而是雅典的港口。
      @ sea monkey tears dolphin anger
      The dolphin turned her head and took a good look. | 海豚回过头，仔细看了看他。
      Then she left him on a rock. | 然后她把他丢在了一块礁石上。
      "Your best friend can come and get you," she said. | 她说：“让你最好的朋友来接你吧。”
