id: chinese-tales-myths
title: When the World Was New
translation: 中国神话
collection: myths
cover: {color: blue, sprites: [dragon, sun]}
stories:
  - id: pangu-opens-world
    title: Pangu Opens the World
    translation: 盘古开天
    level: medium
    source: 盘古开天
    scenes: |
      @ night-sky chinese-giant zzz egg
      In the beginning, everything was mixed up inside one dark egg. | 最初，天地混在一起，像一个黑乎乎的大鸡蛋。
      A giant called Pangu slept there for eighteen thousand years. | 一个叫盘古的巨人在里面睡了一万八千年。
      @ night-sky chinese-giant axe lightning
      When he woke, he could not see or stretch. | 他醒来后，看不见，也伸不开手脚。
      So he swung a great axe, and the egg cracked open. | 他抡起大斧一劈，蛋裂开了。
      The light parts floated up and became the sky. | 轻的东西往上升，变成了天。
      The heavy parts sank down and became the earth. | 重的东西往下沉，变成了地。
      @ mountain chinese-giant cloud
      "They must not close again," he thought. | 他想：“可不能让它们再合上。”
      He held up the sky, and grew taller every day. | 他顶着天，一天天越长越高。
      At last it was safe, and the tired giant lay down. | 天地终于稳固了，累坏了的巨人倒了下去。
      @ river mountain tree sun
      His breath became the wind, and his voice the thunder. | 他的气息变成了风，声音变成了雷。
      One eye became the sun, and the other the moon. | 一只眼睛变成了太阳，另一只变成了月亮。
      His body became mountains, and his hair became forests. | 他的身躯变成了高山，毛发变成了森林。
      Look out of the window, and you can see him still. | 望望窗外吧，你现在还能看见他。
  - id: people-of-yellow-clay
    title: People of Yellow Clay
    translation: 女娲造人
    level: medium
    source: 女娲造人
    scenes: |
      @ meadow chinese-fairy tears deer bird
      The goddess Nuwa walked alone through the new world. | 女神女娲独自走在新生的天地间。
      There were birds and beasts, but nobody to talk to. | 到处有鸟兽，却没有谁能和她说话。
      @ pond chinese-fairy idea
      Sitting by a pool, she saw her own face in it. | 她坐在水池边，看见了自己的倒影。
      "Why not make something like me?" she thought. | 她想：“为什么不做些像我一样的东西呢？”
      She took some yellow clay and shaped a little doll. | 她抓起一把黄泥，捏了一个小娃娃。
      @ pond chinese-fairy heart chinese-girl chinese-boy
      As soon as it touched the ground, it began to dance. | 小娃娃一落地，就跳起舞来。
      "Mother!" it cried. | 它喊道：“妈妈！”
      Nuwa laughed, and made another, and another. | 女娲笑了，又捏了一个，再捏一个。
      She worked until her fingers ached, but the world was so wide. | 她捏得手指都疼了，可大地实在太大。
      @ meadow chinese-fairy chinese-man chinese-woman chinese-girl
      So she dipped a long vine in the mud and swung it. | 她就拿一根长藤蘸上泥浆，用力一甩。
      Every drop that fell became a person. | 落下的每个泥点都变成了一个人。
      Soon there were voices and cooking fires in every valley. | 不久，每个山谷都有了人声和炊烟。
      Nuwa was never lonely again. | 女娲再也不孤单了。
  - id: nuwa-mends-sky
    title: Nuwa Mends the Sky
    translation: 女娲补天
    level: medium
    source: 女娲补天
    scenes: |
      @ stormy-sea wave lightning mountain
      The water god once lost a fight with the fire god. | 水神和火神打架，水神输了。
      In his anger, he knocked down a mountain that held the sky. | 他一怒之下，撞倒了撑天的大山。
      A great hole opened, and water poured through. | 天破了个大窟窿，洪水倾泻下来。
      @ mountain chinese-fairy chinese-woman tears chinese-boy
      "Help us, Mother Nuwa!" cried the people. | 人们哭喊：“女娲娘娘，救救我们！”
      Nuwa could not bear to see her children suffer. | 女娲不忍心看着自己的孩子们受苦。
      @ mountain chinese-fairy stones fire
      She searched the rivers for stones of five colours. | 她走遍江河，寻找五种颜色的石头。
      She found red, yellow, blue, white and black. | 红的、黄的、青的、白的、黑的，都找到了。
      She melted them in a great fire for many days. | 她用大火把石头炼了许多天。
      @ sky chinese-fairy sparkles cloud
      Then she flew up and filled the hole, bit by bit. | 然后她飞上天，一点儿一点儿把窟窿补好。
      She set four new pillars at the corners of the world. | 她在大地的四角立起四根新的天柱。
      She stopped the floods with the ashes of reeds. | 又用芦苇灰堵住了洪水。
      @ meadow chinese-fairy chinese-boy heart rainbow
      The people came out and looked up. | 人们走出来，抬头望天。
      You can still see her five colours in the evening clouds. | 直到今天，晚霞里还能看见她的五色石呢。
  - id: kuafu-runs-after-sun
    title: Kuafu Runs After the Sun
    translation: 夸父追日
    level: medium
    source: 夸父追日
    scenes: |
      @ mountain chinese-giant sun
      Kuafu was a giant who hated the cold, dark nights. | 巨人夸父不喜欢又冷又黑的夜晚。
      "I will catch the sun and make it stay," he said. | 他说：“我要追上太阳，让它留下来。”
      He picked up his walking stick and began to run. | 他拿起手杖，跑了起来。
      @ desert chinese-giant footprints sun
      He stepped over rivers and jumped over hills. | 他跨过大河，跃过高山。
      The sun rolled west, and he came closer and closer. | 太阳向西滚去，他越追越近。
      At last he could almost touch it. | 终于，他几乎能摸到太阳了。
      But oh, how hot and thirsty he was! | 可是，他实在太热、太渴了！
      @ river chinese-giant dizzy sun
      He knelt and drank the whole Yellow River. | 他跪下来，喝干了黄河。
      He drank the River Wei, and it was still not enough. | 又喝干了渭河，还是不够。
      He turned north to a great lake, but fell on the way. | 他转身奔向北方的大湖，却倒在了半路上。
      @ meadow peach-tree peach-tree chinese-man heart
      With his last strength, he threw his stick ahead. | 他用最后的力气，把手杖扔了出去。
      It took root and became a forest of peach trees. | 手杖生了根，化成一片桃林。
      Now other thirsty travellers can rest there and eat. | 从此，口渴的赶路人都能在那里歇脚、吃桃。
  - id: jingwei-fills-sea
    title: Jingwei Fills the Sea
    translation: 精卫填海
    level: medium
    source: 精卫填海
    scenes: |
      @ beach chinese-girl boat sun
      The Flame Emperor's little daughter loved the East Sea. | 炎帝的小女儿很喜欢东海。
      One morning, she rowed out to see where the sun rose. | 一天早上，她划着船去看太阳升起的地方。
      @ stormy-sea chinese-girl surprise wave
      A storm came, and the waves rose like mountains. | 风暴来了，海浪像山一样高。
      Her little boat never came home. | 她的小船再也没有回来。
      @ mountain bird stones
      But out of the water flew a small, brave bird. | 可是，水里飞出了一只勇敢的小鸟。
      "Jingwei, jingwei!" she called, and that became her name. | 她“精卫、精卫”地叫着，这就成了她的名字。
      She flew to the western hills and picked up a stone. | 她飞到西山，衔起一颗石子。
      She carried it all the way back and dropped it in. | 她一路飞回来，把石子投进大海。
      @ beach bird anger wave
      "What are you doing, little bird?" laughed the sea. | 大海笑道：“小鸟，你在干什么？”
      "Filling you up, so you can't take any more children." | “我要把你填平，不让你再夺走别的孩子。”
      "That will take a million years!" | “那得要一百万年！”
      "Then I will work for a million years." | “那我就填一百万年。”
      @ beach bird sticks stones
      And she flew off to fetch another stone. | 说完，她又飞去衔下一颗石子了。
  - id: ten-suns-in-sky
    title: Ten Suns in the Sky
    translation: 后羿射日
    level: medium
    source: 后羿射日
    scenes: |
      @ beach tree sun
      Long ago, ten suns lived in a tree beyond the sea. | 很久以前，海外的一棵大树上住着十个太阳。
      They took turns, and only one crossed the sky each day. | 他们轮流出来，每天只有一个走过天空。
      "This is boring," they said one morning. "Let's all go together!" | 一天早上，他们说：“真没意思，咱们一起去吧！”
      @ desert chinese-farmer tears fire sun
      The rivers dried up, and the fields caught fire. | 江河干了，田地着了火。
      People hid in caves and could hardly breathe. | 人们躲进山洞，热得喘不过气。
      @ mountain chinese-archer sun
      Hou Yi, the great archer, climbed the highest mountain. | 神箭手后羿登上了最高的山。
      "Go home!" he shouted, but the suns only laughed. | 他大喊：“回去！”太阳们却只是笑。
      So he pulled his red bow and let an arrow fly. | 他就拉开红色的大弓，射出一箭。
      One sun fell in a shower of golden feathers. | 一个太阳落了下来，金色的羽毛四处飞散。
      Down came another, and another, until nine were gone. | 一个又一个，他一连射下了九个。
      @ mountain chinese-archer chinese-old-man surprise sun
      "Stop!" cried an old man. "We need one!" | 一位老人喊：“住手！得留一个呀！”
      Hou Yi lowered his bow. | 后羿放下了弓。
      @ rice-field chinese-farmer heart chinese-archer sun
      The last sun has come on time every day since. | 从那以后，最后那个太阳天天准时升起。
  - id: yu-and-great-flood
    title: Yu and the Great Flood
    translation: 大禹治水
    level: medium
    source: 大禹治水
    scenes: |
      @ river chinese-man wave straw-house
      Long ago, a great flood covered the land. | 很久以前，洪水淹没了大地。
      For nine years, Yu's father built walls to hold it back. | 禹的父亲筑了九年的堤，想挡住洪水。
      But the water always broke through. | 可洪水总是把堤冲垮。
      @ mountain chinese-man idea pickaxe chinese-farmer
      "Water wants to go to the sea," said Yu. | 禹说：“水是要流向大海的。”
      "Let's stop fighting it and show it the way." | “我们别再堵它，给它开条路吧。”
      He led the people to dig channels and cut through mountains. | 他带领大家挖河道，凿大山。
      @ rice-field chinese-man straw-house chinese-woman baby
      Once he passed his own door and heard his new baby crying. | 有一次他路过家门，听见刚出生的孩子在哭。
      He longed to go in, but the water would not wait. | 他多想进去啊，可洪水不等人。
      The second time, his son waved from his mother's arms. | 第二次，儿子在妈妈怀里向他招手。
      The third time, the boy ran out and pulled his sleeve. | 第三次，儿子跑出来拉他的袖子。
      "Not yet," said Yu. "So many people have no home." | 禹说：“还不行，还有那么多人没有家呢。”
      @ rice-field chinese-man heart chinese-boy chinese-woman
      After thirteen years, the rivers ran quietly to the sea. | 十三年后，江河终于平静地流入大海。
      Then, at last, Yu went home. | 这时，禹才回了家。
  - id: shennong-tastes-plants
    title: Shennong Tastes the Plants
    translation: 神农尝百草
    level: medium
    source: 神农尝百草
    scenes: |
      @ rice-field chinese-old-man chinese-woman tears herb
      Long ago, nobody knew which plants were safe to eat. | 很久以前，没有人知道哪些植物能吃。
      When people fell ill, there was no medicine. | 人们生了病，也没有药。
      "Someone must find out," said their chief, Shennong. | 首领神农说：“总得有人去弄清楚。”
      @ mountain chinese-old-man sack herb sack
      He climbed into the mountains with two bags. | 他带着两个口袋进了山。
      He tasted every leaf, root and seed that he found. | 每见到一种叶子、根和种子，他都尝一尝。
      Good food went in the left bag, and medicine in the right. | 能吃的放进左边的口袋，能治病的放进右边的。
      @ forest chinese-old-man dizzy mushroom
      Some plants made his tongue swell or his head spin. | 有的草让他舌头发肿，有的让他头晕眼花。
      One day, he was poisoned seventy times! | 有一天，他竟中了七十次毒！
      @ forest chinese-old-man idea leaf tea
      He lay under a bush and chewed a fallen green leaf. | 他躺在一棵小树下，嚼了一片落下来的绿叶。
      It was a little bitter, but his head grew clear. | 叶子有点儿苦，他的头脑却清醒了。
      He had discovered tea. | 他发现了茶。
      @ rice-field chinese-old-man wheat chinese-woman heart
      He brought home five kinds of grain and hundreds of medicines. | 他带回了五谷和几百种草药。
      Because he tasted them first, nobody else had to. | 他先尝过了，别人就不用再冒险了。
  - id: fire-from-stick
    title: Fire from a Stick
    translation: 燧人取火
    level: medium
    source: 燧人取火
    scenes: |
      @ cave chinese-man chinese-girl tears meat
      Once, people ate their food raw and shivered all night. | 从前，人们吃生的东西，夜里冻得发抖。
      Sometimes lightning gave them fire, but it always went out. | 雷电有时会带来火，可火总是会熄灭。
      A young man set off to find a fire they could keep. | 一个年轻人出发去寻找留得住的火。
      @ night-forest chinese-man tree
      He walked to a land where the sun never shone. | 他走到一个太阳照不到的地方。
      Yet one huge tree was twinkling with little lights. | 那里却有一棵大树闪着点点亮光。
      @ night-forest chinese-man idea woodpecker sparkles
      Birds were pecking at it with their hard beaks. | 原来是鸟儿在用硬硬的嘴啄树。
      At every peck, out jumped a spark. | 每啄一下，就迸出一点火星。
      "The fire is hiding in the wood!" he said. | 他说：“火就藏在木头里！”
      @ night-forest chinese-man sticks fire
      He stood a stick on a branch and spun it fast. | 他把小棍立在树枝上，飞快地搓转。
      His hands grew sore, but he did not stop. | 手都搓疼了，他也不停。
      First came smoke, and then a tiny flame. | 先是冒出了烟，接着是一点小火苗。
      @ cave chinese-man fire chinese-girl heart
      He ran home to show everyone, and they named him Suiren. | 他跑回去教给大家，人们就叫他燧人氏。
      That night, they ate their first hot dinner. | 那天晚上，他们吃上了第一顿热饭。
  - id: cangjie-invents-writing
    title: Cangjie Invents Writing
    translation: 仓颉造字
    level: medium
    source: 仓颉造字
    scenes: |
      @ rice-field chinese-old-man rope chinese-emperor
      Cangjie kept count of everything for the Yellow Emperor. | 仓颉替黄帝记各种各样的事。
      He tied big knots for big things, small knots for small. | 大事打大结，小事打小结。
      Soon he had a room full of knotted ropes. | 不久，打结的绳子就堆满了屋子。
      "Was this one sheep or rice?" he groaned. | 他发愁地说：“这个结记的是羊，还是米？”
      @ snow chinese-old-man paw-prints chinese-archer
      One snowy day, he met a hunter looking at the ground. | 一个下雪天，他遇见一个猎人正低头看地。
      "A deer went this way, and a bird went that way." | “鹿往这边去了，鸟往那边去了。”
      "How do you know? You never saw them!" | “你又没看见，怎么知道？”
      "Each animal leaves its own mark." | “每种动物都有自己的脚印。”
      @ mountain chinese-old-man idea sun
      Cangjie stood quite still. | 仓颉一下子站住了。
      Why not give everything its own mark? | 为什么不给每样东西都画个记号呢？
      He drew a circle with a dot for the sun. | 他画一个圆圈，中间加一点，就是“日”。
      He drew three peaks for a mountain, and ripples for water. | 画三个山尖就是“山”，画几道波纹就是“水”。
      @ rice-field chinese-old-man scroll wheat chinese-emperor
      They say that grain fell from the sky that day. | 传说那一天，天上下起了谷子雨。
      You use his marks whenever you write Chinese. | 你每次写汉字，用的都是他的记号。
  - id: fuxis-fishing-net
    title: Fuxi's Fishing Net
    translation: 伏羲结网
    level: medium
    source: 伏羲结网
    scenes: |
      @ river chinese-man fish chinese-boy tears
      Fuxi taught his people to catch fish with their hands. | 伏羲教人们用手捉鱼。
      But fish are slippery, and the children were often hungry. | 可是鱼太滑了，孩子们常常挨饿。
      @ river chinese-man dragon-king anger
      Worse still, the Dragon King rose out of the river. | 更糟的是，龙王从河里冒了出来。
      "From now on, no hands may catch my fish!" | “从今以后，不许用手捉我的鱼！”
      @ forest chinese-man question spider web
      Fuxi lay under a tree, wondering what to do. | 伏羲躺在树下，不知道该怎么办。
      Above him, a spider was going round and round. | 他头顶上，一只蜘蛛正一圈一圈地织网。
      When her web was finished, she sat and waited. | 网织好了，她就静静地等着。
      A fly flew in, and then another. | 一只苍蝇撞了上去，接着又是一只。
      @ river chinese-man idea net
      Fuxi jumped up and ran to cut some vines. | 伏羲跳起来，跑去割了些藤条。
      He tied them like the web and lowered them into the water. | 他照着蛛网的样子编好，放进水里。
      Up came a heap of jumping silver fish! | 拉上来一看，满是活蹦乱跳的鱼！
      @ river chinese-man net carp dragon-king
      The Dragon King stared until his eyes stuck out. | 龙王气得眼珠都鼓了出来。
      "Look," said Fuxi politely. "No hands!" | 伏羲客气地说：“您看，我可没用手！”
  - id: leizu-and-silkworms
    title: Leizu and the Silkworms
    translation: 嫘祖养蚕
    level: medium
    source: 嫘祖养蚕
    scenes: |
      @ garden chinese-princess tea tree
      Leizu, the Yellow Emperor's wife, sat under a mulberry tree. | 黄帝的妻子嫘祖坐在一棵桑树下。
      In those days, people wore rough skins and leaves. | 那时候，人们穿的是粗糙的兽皮和树叶。
      Plop, something small and white fell into her hot drink. | 扑通，一个白色的小东西掉进了她的热水里。
      @ garden chinese-princess surprise tea thread
      She tried to lift it out, and a thread came loose. | 她想把它捞出来，却带起了一根细丝。
      She pulled, and it kept coming. | 她一拉，丝就不断地出来。
      It stretched all the way across the garden! | 一直拉到了园子的另一头！
      It was fine, shining and surprisingly strong. | 这丝又细又亮，还结实得出奇。
      @ garden chinese-princess idea caterpillar leaf
      She looked up and saw little worms spinning their beds. | 她抬头一看，许多小虫正在吐丝做茧。
      She took some home and fed them on mulberry leaves. | 她带了一些回家，用桑叶喂养。
      @ chinese-room chinese-princess loom robe chinese-emperor
      She twisted their threads together and wove them into cloth. | 她把丝捻在一起，织成了绸子。
      "It feels like wearing water!" said the emperor. | 黄帝说：“穿在身上，像水一样滑！”
      Leizu taught everyone how, and that is how silk began. | 嫘祖把方法教给大家，从此就有了丝绸。
  - id: first-house
    title: The First House
    translation: 有巢氏构木为巢
    level: medium
    source: 有巢氏构木为巢
    scenes: |
      @ night-forest chinese-man chinese-woman tears wolf
      The first people slept on the bare ground. | 最早的人睡在光秃秃的地上。
      Rain soaked them, and snakes slid over their feet. | 雨把他们淋透，蛇从他们脚上爬过。
      All night they listened for wolves. | 他们整夜都提防着狼。
      @ forest chinese-man idea bird nest
      One man lay awake and looked up at the birds. | 有个人睡不着，望着树上的鸟儿。
      They were smaller and weaker than he was. | 鸟儿比他小，也比他弱。
      Yet they slept safely, high above every hungry mouth. | 可它们睡得很安稳，什么野兽也够不着。
      "I will build a nest," he said. | 他说：“我也要搭一个窝。”
      @ forest chinese-man sticks tree chinese-woman
      "Will you lay eggs, too?" laughed the others. | 别人笑道：“你是不是还要下蛋呀？”
      He tied strong branches across a tree to make a floor. | 他把粗树枝绑在树上，做成地板。
      He added walls of sticks and a roof of grass. | 又用细枝做墙，用茅草盖顶。
      @ night-forest chinese-man zzz tree wolf
      That night it rained, and the wolves came. | 那天夜里下起了雨，狼也来了。
      He slept through it all, warm and dry. | 他却一觉睡到天亮，又暖和又干爽。
      @ forest chinese-man straw-house chinese-woman heart
      In the morning, everyone wanted a nest. | 第二天早上，人人都想要一个窝。
      They made him their chief and called him Youchao, the Nest Builder. | 大家推他做首领，叫他“有巢氏”。
  - id: cart-that-pointed-south
    title: The Cart That Pointed South
    translation: 黄帝造指南车
    level: medium
    source: 黄帝造指南车
    scenes: |
      @ field chinese-emperor flag chinese-general anger
      The Yellow Emperor was at war with the fierce Chiyou. | 黄帝和凶猛的蚩尤打仗。
      Chiyou opened his mouth and blew out a thick fog. | 蚩尤张开嘴，喷出一片浓雾。
      @ field chinese-emperor question chinese-soldier cloud
      For three days, nobody could see his own feet. | 整整三天，谁都看不见自己的脚。
      The soldiers marched and marched, and came back to the same place. | 士兵们走啊走，又回到了原地。
      "Which way is out?" they cried. | 他们喊：“到底往哪儿走啊？”
      @ night-sky chinese-old-man idea star
      A wise man called Feng Hou thought about the stars. | 一位叫风后的智者想到了星星。
      "They always show the way, however we turn." | “不管我们怎么转，北斗总能指明方向。”
      "Could I make something that does the same?" | “我能不能也造一个这样的东西？”
      @ field chinese-old-man cart chinese-emperor surprise
      He built a cart with a little wooden man on top. | 他造了一辆车，车上站着一个小木人。
      The cart turned left, and the wooden man pointed south. | 车向左转，木人指着南方。
      The cart turned right, and he still pointed south. | 车向右转，木人还是指着南方。
      @ meadow chinese-emperor cart chinese-soldier sun
      The whole army followed that small finger out into the sunshine. | 全军跟着那根小手指，走到了阳光下。
      Without his fog, Chiyou was soon beaten. | 没有了大雾，蚩尤很快就被打败了。
  - id: woodcutter-on-moon
    title: The Woodcutter on the Moon
    translation: 吴刚伐桂
    level: medium
    source: 吴刚伐桂
    scenes: |
      @ mountain chinese-man chinese-immortal
      Wu Gang wanted to learn magic and live for ever. | 吴刚想学仙术，长生不老。
      But he never finished anything that he began. | 可他做什么事都有始无终。
      He studied herbs for three days, and chess for two. | 草药学了三天，下棋学了两天。
      "This is dull. Teach me something else!" he said. | 他说：“真没意思，教我点儿别的吧！”
      @ night-sky chinese-man tree chinese-immortal anger
      At last the gods lost patience and took him to the moon. | 神仙们终于不耐烦了，把他带到月亮上。
      A huge, sweet-smelling tree grew there. | 那里长着一棵高大芬芳的桂树。
      "Cut this down, and you may have your wish." | “把它砍倒，你就能如愿。”
      @ night-sky chinese-man axe tree
      "Easy!" said Wu Gang, and he swung his axe. | 吴刚说：“这容易！”抡起斧头就砍。
      Then he stopped for a little rest. | 砍了几下，他就停下来歇一歇。
      When he looked again, the cut had closed. | 再一看，砍开的口子已经合上了。
      He chopped once more, and once more it healed. | 他再砍，树又长好了。
      @ night-courtyard chinese-girl chinese-old-woman moon
      He is still up there today. | 直到今天，他还在那里。
      Look at the full moon, and you may see his tree. | 看看圆月吧，也许你能看见他的桂树。
  - id: carp-and-dragon-gate
    title: The Carp and the Dragon Gate
    translation: 鲤鱼跳龙门
    level: medium
    source: 鲤鱼跳龙门
    scenes: |
      @ river carp goldfish fish
      The carp of the Yellow River had heard of the Dragon Gate. | 黄河里的鲤鱼听说了龙门。
      Any fish that jumped over it would become a dragon. | 哪条鱼跳得过去，就能变成龙。
      In spring, thousands set off against the stream. | 春天，成千上万条鲤鱼逆流而上。
      @ river carp surprise wave mountain
      Many grew tired and turned back. | 许多鱼游累了，掉头回去了。
      The rest came to a waterfall as high as the clouds. | 剩下的来到一道高入云天的瀑布前。
      "Nobody can jump that," they said. | 大家说：“谁也跳不过去的。”
      @ river carp dizzy rock fish
      One red carp tried, and fell back on the rocks. | 一条红鲤鱼试了试，摔在了石头上。
      She tried again, and fell again. | 她再试一次，又摔了下来。
      Then she watched how the waves threw up their spray. | 后来，她留心看浪头怎样把水花抛起来。
      She waited for the biggest wave and leapt from its top. | 她等到最大的浪，从浪尖上纵身一跃。
      @ sky dragon sparkles cloud
      Up she went, through the mist and over the gate! | 她穿过水雾，越过了龙门！
      Fire touched her tail, and her body grew long and shining. | 天火烧过她的尾巴，她的身子变得又长又亮。
      "Come on!" the new dragon called down. "It can be done!" | 新生的龙向下喊：“来呀！跳得过去的！”
  - id: one-game-of-chess
    title: One Game of Chess
    translation: 观棋烂柯
    level: medium
    source: 观棋烂柯
    scenes: |
      @ mountain chinese-man axe tree
      Wang Zhi went up the mountain one morning to cut wood. | 一天早上，王质上山砍柴。
      Near a cave, he found two children playing chess. | 在一个山洞旁，他看见两个童子在下棋。
      "I'll just watch for a minute," he thought. | 他想：“我就看一小会儿。”
      @ cave chinese-man chinese-boy table chinese-girl
      He put down his axe and stood behind them. | 他放下斧头，站在他们身后。
      One gave him something like a date stone to suck. | 一个童子给他一颗枣核似的东西含着。
      After that, he felt neither hungry nor thirsty. | 他就不饿也不渴了。
      It was the best game he had ever seen. | 这是他见过的最精彩的一盘棋。
      @ cave chinese-man surprise axe chinese-boy
      "Shouldn't you be going home?" asked one of the children. | 一个童子问：“你还不回家吗？”
      He reached for his axe, but the handle had rotted away. | 他去拿斧头，斧柄却已经烂光了。
      @ rice-field chinese-man question chinese-old-man
      Down in the village, all the faces were strange. | 回到村里，他一个人也不认识。
      "Do you know Wang Zhi's house?" he asked an old man. | 他问一位老人：“您知道王质家在哪儿吗？”
      "Wang Zhi? My grandfather told me about him." | “王质？我爷爷讲过他。”
      "He went to cut wood a hundred years ago." | “他一百年前上山砍柴，再也没回来。”
  - id: magus-peach
    title: Magu's Peach
    translation: 麻姑献寿
    level: medium
    source: 麻姑献寿
    scenes: |
      @ chinese-town chinese-girl peach needle
      Magu was a poor girl who earned her living by sewing. | 麻姑是个穷姑娘，靠做针线过日子。
      One day, a customer gave her a big, ripe peach. | 一天，主顾给了她一个熟透的大桃子。
      She carried it carefully home for her father. | 她小心地捧着，想带回去给父亲。
      @ road chinese-girl peach chinese-old-woman dizzy
      On the road lay an old woman, weak with hunger. | 路边躺着一位饿得没力气的老婆婆。
      Magu knelt and fed her the whole peach. | 麻姑跪下来，把整个桃子喂给她吃。
      "Wait here, and I'll bring you some porridge," she said. | 她说：“您等着，我去给您端碗粥。”
      When she came back, only the peach stone was there. | 等她回来，那里只剩下一颗桃核。
      @ garden chinese-girl surprise peach-tree
      She planted it, and in one year it was a tall tree. | 她种下桃核，一年就长成了大树。
      She gave its fruit to all the poor old people. | 她把桃子分给所有穷苦的老人。
      Everyone who ate one grew well and strong. | 吃了桃子的人，个个变得硬朗起来。
      @ sky chinese-girl peach chinese-fairy
      The old woman was really a goddess, and came back for her. | 原来老婆婆是位神仙，后来把麻姑接上了天。
      Now Magu brings gifts to the Queen of Heaven's birthday. | 如今，每逢王母娘娘过生日，麻姑都去献寿。
      And we give peaches to wish our grandparents long life. | 我们也用寿桃祝爷爷奶奶长寿。
  - id: city-of-five-goats
    title: The City of Five Goats
    translation: 五羊衔谷
    level: medium
    source: 五羊衔谷
    scenes: |
      @ field chinese-farmer tears chinese-boy
      Long ago, nothing would grow in the fields of Guangzhou. | 很久以前，广州的田里什么也长不出来。
      Year after year, the people went to bed hungry. | 一年又一年，人们饿着肚子睡觉。
      @ sky chinese-immortal goat chinese-fairy music
      One morning, they heard music in the sky. | 一天早上，他们听见天上传来音乐。
      Five clouds of five colours came floating from the South Sea. | 五朵彩云从南海飘来。
      On each cloud was an immortal riding a goat. | 每朵云上都有一位骑着羊的仙人。
      And each goat held a stalk of rice in its mouth. | 每只羊的嘴里都衔着一枝稻穗。
      @ field chinese-immortal goat wheat chinese-farmer
      "Plant these," said the eldest. | 最年长的仙人说：“把它们种下去吧。”
      "May this place never be hungry again." | “愿这里永远不再有饥荒。”
      Then the five rose into the air and were gone. | 说完，五位仙人就腾空而去了。
      @ rice-field goat heart little-goat chinese-boy
      But the goats liked the green hills and the children. | 可那些羊喜欢这里的青山和孩子。
      They stayed behind and turned into stone. | 它们留了下来，变成了石羊。
      The rice grew thick and golden, that year and every year. | 从那年起，稻子年年长得又密又黄。
      That is why Guangzhou is called the City of Goats. | 所以，广州又叫“羊城”。
  - id: giant-goes-fishing
    title: The Giant Goes Fishing
    translation: 龙伯钓鳌
    level: medium
    source: 龙伯钓鳌
    scenes: |
      @ sea chinese-immortal dizzy mountain
      Five magic mountains once floated in the eastern sea. | 从前，东海上漂着五座仙山。
      They bobbed up and down, and the immortals felt quite seasick. | 仙山随波起伏，神仙们都晕得难受。
      @ underwater turtle turtle turtle
      So the Emperor of Heaven sent fifteen giant turtles. | 天帝就派来十五只巨大的海龟。
      They took turns holding the mountains on their heads. | 它们轮流用头顶着仙山。
      For thousands of years, all was still. | 千万年过去，一直平平稳稳。
      @ beach chinese-giant hook turtle surprise
      Then a giant from the land of Longbo came fishing. | 后来，龙伯国的一个巨人来钓鱼。
      He crossed the sea in just a few steps. | 他只迈了几步，就跨过了大海。
      The turtles had not eaten for a very long time. | 海龟们已经很久没吃东西了。
      He caught six, threw them on his back and went home. | 他一连钓起六只，背上就回家了。
      @ stormy-sea chinese-immortal surprise mountain
      Two of the mountains drifted north and sank. | 两座仙山漂到北边，沉了下去。
      The immortals had to move house in a great hurry. | 神仙们只好慌慌张张地搬家。
      @ mountain chinese-emperor anger chinese-giant
      The angry emperor made all the giants much smaller. | 天帝大怒，把龙伯国的巨人都变小了许多。
      And that is why only three magic mountains are left. | 所以，仙山如今只剩下三座了。
  - id: change-flies-to-moon
    title: Chang'e Flies to the Moon
    translation: 嫦娥奔月
    level: long
    source: 嫦娥奔月
    scenes: |
      @ rice-field chinese-archer chinese-princess heart
      After Hou Yi shot down the nine suns, everyone called him a hero. | 后羿射下九个太阳以后，人人都称他为英雄。
      But what he liked best was a quiet evening with his wife, Chang'e. | 可他最喜欢的，是和妻子嫦娥安安静静地待在一起。
      @ mountain chinese-archer gourd chinese-fairy
      One day, the Queen Mother of the West gave him a magic medicine. | 一天，西王母送给他一份仙药。
      "Whoever drinks this will fly up to heaven and live for ever," she said. | 她说：“谁喝了它，就能飞上天，长生不老。”
      "But there is only enough for one." | “不过，只够一个人喝。”
      @ chinese-room chinese-archer box chinese-princess
      "What good is heaven without you?" Hou Yi said to his wife. | 后羿对妻子说：“没有你，上天又有什么好？”
      So Chang'e put the medicine away in a box. | 嫦娥就把仙药收进了匣子。
      But a greedy student called Feng Meng was listening at the window. | 可是，贪心的徒弟逢蒙在窗外全听见了。
      @ night-chinese-room chinese-princess gourd chinese-man anger
      On the fifteenth day of the eighth month, Hou Yi went hunting. | 八月十五那天，后羿出门打猎。
      Feng Meng pretended to be ill, and then burst into the house. | 逢蒙装病留下，随后闯进了屋里。
      "Give me the medicine!" he shouted. | 他大叫：“把仙药交出来！”
      Chang'e could not let such a man live for ever, so she drank it herself. | 嫦娥不能让这种人长生不老，只好自己喝了下去。
      @ night-sky chinese-princess tears cloud moon
      At once her feet left the floor, and she floated out of the window. | 她的双脚立刻离了地，从窗口飘了出去。
      She stopped on the moon, because it was the nearest place to home. | 她在月亮上停了下来，因为那里离家最近。
      A little white rabbit came to keep her company. | 一只小白兔跑来和她做伴。
      @ night-courtyard chinese-archer tears moon
      Hou Yi came back and called her name again and again. | 后羿回来后，一遍又一遍地呼唤她的名字。
      That night the moon was very bright, and he saw a shadow that he knew. | 那晚的月亮格外明亮，他看见上面有个熟悉的身影。
      @ night-courtyard chinese-archer moon-cake pear moon
      He put her favourite cakes and fruit on a table in the yard. | 他在院子里摆上她最爱吃的糕点和水果。
      Families still do this at the Mid-Autumn Festival, and think of those far away. | 直到今天，每逢中秋，家家都这样做，思念远方的亲人。
  - id: nezha-and-dragon-king
    title: Nezha and the Dragon King
    translation: 哪吒闹海
    level: long
    source: 哪吒闹海
    scenes: |
      @ chinese-courtyard chinese-general surprise chinese-boy lotus
      General Li's third son was born out of a glowing ball. | 李靖将军的三儿子是从一个发光的肉球里蹦出来的。
      He had a golden ring on his arm and a red ribbon round his waist. | 他手上套着金圈，腰间围着红绫。
      His name was Nezha, and he was afraid of nothing. | 他名叫哪吒，天不怕，地不怕。
      @ beach chinese-boy wave
      One hot day when he was seven, he washed his ribbon in the sea. | 七岁那年的一个大热天，他在海里洗他的红绫。
      Far below, the Dragon King's crystal palace began to shake. | 海底深处，龙王的水晶宫摇晃起来。
      @ beach chinese-boy anger dragon
      The Dragon King's son rushed up, roaring. | 龙王的三太子咆哮着冲了上来。
      "Who dares to shake my father's palace?" he shouted, and he raised his spear. | 他举起长戟大喝：“谁敢摇动我父王的宫殿？”
      Nezha fought back and struck him down with the golden ring. | 哪吒奋力还击，用金圈把他打倒了。
      @ stormy-sea dragon-king anger wave lightning
      The Dragon King called his brothers and covered the town with black clouds. | 龙王叫来兄弟们，用乌云罩住了全城。
      "Give me that boy, or I will drown you all!" | “交出那个孩子，不然我就淹了你们！”
      @ chinese-town chinese-boy chinese-woman tears rain
      Nezha looked at his mother and at all the frightened people. | 哪吒看看母亲，又看看惊恐的百姓。
      "I did it, and I will pay for it," he said. "Leave them alone." | 他说：“一人做事一人当，不许伤害他们。”
      He gave up his life, and the water went back. | 他献出了自己的生命，洪水退了。
      @ pond chinese-immortal lotus chinese-boy sparkles
      But his old teacher picked lotus flowers, leaves and roots from a pond. | 可是，他的师父从池塘里采来荷花、荷叶和莲藕。
      He laid them in the shape of a child and called, "Nezha, wake up!" | 他把它们摆成孩子的模样，喊道：“哪吒，醒来！”
      Up jumped Nezha, stronger than ever, with wheels of fire under his feet. | 哪吒一跃而起，比从前更有本领，脚下还踩着风火轮。
      @ beach chinese-boy spear dragon-king surprise
      He flew straight to the sea, and this time the Dragon King begged for peace. | 他直奔大海，这一回，龙王求饶了。
      After that, children could play safely on the sand. | 从此，孩子们可以放心地在沙滩上玩耍了。
  - id: eight-immortals-cross-sea
    title: Eight Immortals Cross the Sea
    translation: 八仙过海
    level: long
    source: 八仙过海
    scenes: |
      @ beach chinese-immortal chinese-old-man chinese-fairy chinese-scholar
      The Eight Immortals were on their way home from a party in heaven. | 八位神仙从天上赴宴回来。
      They came to the East Sea, which was wide and wild. | 他们来到了波涛汹涌的东海边。
      "Riding on clouds is too easy," said Lu Dongbin. | 吕洞宾说：“驾云过去太容易了。”
      "Let each of us cross in a different way!" | “咱们各显神通，渡过海去吧！”
      @ sea chinese-old-man gourd fan donkey
      Iron-Crutch Li threw down his gourd and sat on it. | 铁拐李扔下葫芦，坐了上去。
      Han Zhongli lay on his big fan as if it were a bed. | 汉钟离躺在大扇子上，像躺在床上一样。
      Old Zhang unfolded a paper donkey and rode it backwards over the waves. | 张果老展开一头纸驴，倒骑着踏浪而行。
      @ sea chinese-fairy lotus sword flute
      He{hh ah1} Xiangu stood on a lotus flower, and Lu Dongbin on his sword. | 何仙姑站在荷花上，吕洞宾踩着宝剑。
      Han Xiangzi had his flute, and Uncle Cao had his jade boards. | 韩湘子有他的笛子，曹国舅有他的玉板。
      Last came young Lan Caihe, singing in a basket of flowers. | 最后是年轻的蓝采和，坐在花篮里唱着歌。
      @ underwater dragon basket chinese-young-man surprise
      The basket shone so brightly that the Dragon King's son wanted it. | 花篮光彩夺目，龙王的儿子看上了它。
      He sent up a wave and pulled it under, with Lan Caihe inside. | 他掀起一个大浪，连人带篮卷进了海底。
      @ stormy-sea chinese-immortal anger fire dragon-king
      On the far shore, the friends counted, and there were only seven. | 到了对岸，大家一数，只有七个人。
      "Give our friend back!" they called, but an army of crabs and shrimps came instead. | 他们喊：“把我们的朋友还回来！”来的却是一群虾兵蟹将。
      So Li blew fire from his gourd, and Han fanned it until the sea boiled. | 铁拐李就从葫芦里放出火，汉钟离一扇，海水都沸腾了。
      @ beach chinese-fairy dragon-king chinese-young-man basket
      At last the goddess Guanyin came and made both sides stop. | 最后，观音菩萨赶来，让双方住了手。
      The Dragon King gave back Lan Caihe, basket and all. | 龙王把蓝采和连同花篮一起送了回来。
      And the eight went on together, each in their own way. | 八位神仙又一起上路了，还是各有各的本领。
  - id: lotus-lantern
    title: The Lotus Lantern
    translation: 沉香救母
    level: long
    source: 沉香救母
    scenes: |
      @ mountain chinese-fairy lantern chinese-scholar heart
      The goddess of Mount Hua had a magic lantern shaped like a lotus. | 华山的三圣母有一盏神奇的宝莲灯。
      She married a kind scholar, and they had a son called Chenxiang. | 她嫁给一位善良的书生，生下儿子沉香。
      @ mountain chinese-general lantern chinese-fairy tears
      But her brother, the god Erlang, was furious. | 可她的哥哥二郎神大发雷霆。
      "A goddess may not marry a man!" he thundered. | 他吼道：“神仙不许嫁给凡人！”
      He stole her lantern and shut her up under the mountain. | 他偷走宝莲灯，把她压在了华山底下。
      @ chinese-room chinese-boy question chinese-scholar tears
      Chenxiang grew up with his father. | 沉香跟着父亲长大。
      "Why does everyone have a mother except me?" he asked one day. | 有一天他问：“为什么别人都有妈妈，只有我没有？”
      When he heard the truth, he packed a bag that very night. | 听到真相后，他当天夜里就收拾好了包袱。
      @ snow chinese-boy sack chinese-immortal
      He walked through forests and snow until his shoes fell to pieces. | 他穿过森林，踏过雪地，鞋都走烂了。
      An old immortal found him and said, "Love is not enough. You must also learn." | 一位老神仙遇见他，说：“光有孝心不够，还得学本领。”
      So he trained from dawn to dark, year after year. | 于是他起早贪黑，苦练了一年又一年。
      When he was sixteen, his teacher gave him a great shining axe. | 十六岁那年，师父送给他一把闪闪发光的神斧。
      @ sky chinese-boy axe chinese-general anger
      Erlang was waiting for him above the mountain. | 二郎神正在华山上空等着他。
      They fought from the earth to the clouds and back again. | 他们从地上打到云里，又从云里打到地上。
      At last Chenxiang won back the lantern, and its light drove his uncle away. | 最后，沉香夺回宝莲灯，灯光把舅舅赶跑了。
      @ mountain chinese-boy axe rock lightning
      "Mother, where are you?" he called, and a faint voice answered from the rock. | 他喊：“妈妈，你在哪儿？”石头里传来微弱的回应。
      He lifted the axe, and with one blow the mountain split in two. | 他举起神斧，一下就把大山劈成了两半。
      @ mountain chinese-boy heart chinese-fairy lantern
      His mother stepped out into the sunshine. | 母亲走到了阳光下。
      "How tall you have grown," she said, and held him tight. | 她说：“你长这么高了。”然后紧紧抱住了他。
  - id: cowherd-and-weaver-girl
    title: The Cowherd and the Weaver Girl
    translation: 牛郎织女
    level: long
    source: 牛郎织女
    scenes: |
      @ field chinese-young-man ox
      A poor cowherd had nothing in the world but one old ox. | 有个穷苦的牛郎，除了一头老牛，什么也没有。
      He gave it the best grass and talked to it like a brother. | 他给老牛吃最好的草，像对兄弟一样和它说话。
      One day, to his surprise, the ox talked back. | 有一天，老牛竟然开口说话了。
      "Go to the lake this evening, and you will meet someone special." | “今天傍晚到湖边去，你会遇见一个特别的人。”
      @ pond chinese-young-man heart chinese-fairy
      There he met the Weaver Girl, who made the coloured clouds in heaven. | 他在那里遇见了在天上织彩云的织女。
      She was tired of her lonely loom, and she chose to stay with him. | 她厌倦了孤单的织布生活，愿意留下来和他在一起。
      @ rice-field chinese-young-man chinese-fairy chinese-boy chinese-girl
      He worked the fields, she wove, and they had a boy and a girl. | 他耕田，她织布，他们有了一儿一女。
      Before the old ox died, it said, "Keep my hide. It will help you fly." | 老牛临死前说：“留下我的皮，它能帮你飞上天。”
      @ sky chinese-princess anger chinese-fairy tears
      Then the Queen of Heaven found out, and carried the Weaver Girl away. | 后来王母娘娘知道了，把织女抓了回去。
      The cowherd put on the hide, sat the children in two baskets and flew after her. | 牛郎披上牛皮，用两个筐挑着孩子追了上去。
      @ night-sky chinese-young-man tears wave chinese-fairy
      He had almost caught up when the queen pulled out her hairpin. | 眼看就要追上了，王母娘娘拔下了簪子。
      She drew a line across the sky, and it became a wide silver river. | 她在天上一划，就划出一条宽宽的银河。
      The family stood on the two banks and cried. | 一家人只能隔着河哭泣。
      @ night-sky chinese-young-man magpie magpie chinese-fairy
      The magpies heard them and flew up in their thousands. | 喜鹊们听见了，成千上万地飞来。
      Wing to wing, they made a bridge. | 它们翅膀挨着翅膀，搭成了一座桥。
      Even the queen's heart softened, and she let them meet once a year. | 连王母娘娘也心软了，准许他们每年相会一次。
      @ night-courtyard chinese-girl chinese-old-woman shining-star
      Look up on the seventh night of the seventh month. | 七月初七的晚上，抬头看看吧。
      You will see two bright stars, with the Milky Way between them. | 你会看见两颗明亮的星星，中间隔着银河。
