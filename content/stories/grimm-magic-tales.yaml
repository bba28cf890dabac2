id: grimm-magic-tales
title: Grimm's Magic Tales
translation: 格林童话·魔法篇
collection: grimm
cover: {color: purple, sprites: [snow-white, dwarf]}
stories:
  - id: little-red-riding-hood
    title: Little Red Riding Hood
    translation: 小红帽
    level: medium
    source: KHM 26
    scenes: |
      @ village red-riding-hood woman basket
      Little Red Riding Hood was taking a cake to Grandma. | 小红帽要去给外婆送蛋糕。
      "Stay on the path," said her mother. | 妈妈说：“要走大路，别乱跑。”
      @ forest red-riding-hood wolf flower
      In the forest, she met a wolf. | 她在森林里遇见了一只狼。
      "Why not pick some flowers for your grandma?" he said. | 狼说：“给外婆采些花不好吗？”
      While she picked them, he ran ahead and swallowed Grandma. | 趁她采花，狼抢先跑去把外婆吞了下去。
      Then he put on Grandma's cap and got into bed. | 然后他戴上外婆的帽子，躺到床上。
      @ cottage red-riding-hood question wolf bed
      "Grandma, what big ears you have!" | “外婆，你的耳朵好大呀！”
      "All the better to hear you with." | “这样才听得清你说话呀。”
      "Grandma, what big teeth you have!" | “外婆，你的牙齿好大呀！”
      "All the better to eat you with!" | “这样才好吃掉你呀！”
      @ cottage hunter scissors wolf zzz
      He swallowed her, too, and fell asleep. | 狼把她也吞了下去，然后睡着了。
      A hunter heard him snoring and cut him open. | 猎人听见呼噜声，剪开了狼的肚子。
      Out jumped the girl, and out came Grandma. | 小红帽跳了出来，外婆也出来了。
      @ cottage red-riding-hood old-woman hunter cake
      That was the end of the wolf. | 大灰狼就这样完蛋了。
      "I'll never leave the path again," said Little Red Riding Hood. | 小红帽说：“我再也不离开大路乱跑了。”
  - id: snow-white
    title: Snow White
    translation: 白雪公主
    level: long
    source: KHM 53
    scenes: |
      @ palace snow-white queen
      Once there was a princess with skin as white as snow. | 从前有位公主，皮肤像雪一样白。
      Her name was Snow White, and her stepmother, the queen, had a magic mirror. | 她叫白雪公主，她的继母王后有一面魔镜。
      @ palace-hall queen anger mirror
      "Mirror, mirror, on the wall, who is the fairest of us all?" | “魔镜，魔镜，告诉我，谁是世上最美的人？”
      For years it answered, "You are." | 多年来，魔镜总是回答：“是您。”
      But one day it said, "Snow White." | 可是有一天，它说：“是白雪公主。”
      The angry queen told a hunter to take the girl away and kill her. | 王后大怒，命令猎人把她带走杀掉。
      @ forest snow-white hunter house
      The hunter could not do it, and he let her go. | 猎人不忍心，把她放走了。
      She ran until she found a little house with seven little beds. | 她跑啊跑，找到一座小房子，里面有七张小床。
      @ cottage snow-white dwarf dwarf dwarf
      It was the home of seven dwarfs. | 这是七个小矮人的家。
      "Stay with us," they said, "but never open the door to anyone." | 他们说：“住下吧，不过谁来都别开门。”
      @ forest snow-white witch apple
      The mirror told the queen where she was. | 魔镜把她的下落告诉了王后。
      So the queen dressed as an old woman and came with a poisoned apple. | 王后扮成老太婆，带着毒苹果来了。
      "Just one bite, my dear," she said at the window. | 她在窗口说：“就尝一口吧，好孩子。”
      Snow White took a bite and fell to the floor. | 白雪公主咬了一口，就倒在了地上。
      @ mountain snow-white zzz dwarf tears
      The dwarfs could not wake her. | 小矮人们怎么也叫不醒她。
      They laid her in a glass box and watched over her day and night. | 他们把她放进水晶棺，日夜守着她。
      @ forest snow-white prince dwarf
      One day a prince came by and begged to take her to his castle. | 一天，一位王子路过，请求把她带回城堡。
      His servants tripped, and the piece of apple fell out of her mouth. | 他的仆人绊了一跤，那块苹果从她嘴里掉了出来。
      "Where am I?" she asked, opening her eyes. | 她睁开眼睛问：“我在哪儿？”
      @ palace snow-white heart prince dwarf
      Snow White married the prince, and the queen never hurt anyone again. | 白雪公主嫁给了王子，王后再也不能害人了。
  - id: sleeping-beauty
    title: Sleeping Beauty
    translation: 睡美人
    level: long
    source: KHM 50
    scenes: |
      @ palace-hall king queen baby fairy
      When their daughter was born, a king and queen gave a great party. | 国王和王后生了个女儿，举办了盛大的宴会。
      There were thirteen fairies in the land, but only twelve gold plates. | 国内有十三位仙女，金盘子却只有十二个。
      So one fairy was not invited. | 所以有一位仙女没有被邀请。
      @ palace-hall witch anger baby fairy
      The others were giving the baby their gifts when she burst in. | 别的仙女正在给宝宝送祝福，她闯了进来。
      "At fifteen, she will prick her finger on a spindle and die!" she cried. | 她叫道：“她十五岁时，会被纺锤扎破手指死去！”
      But the twelfth fairy had not yet spoken. | 幸好第十二位仙女还没开口。
      "She will not die," she said. "She will sleep for a hundred years." | 她说：“她不会死，只会沉睡一百年。”
      @ palace king fire spinning-wheel
      The king burned every spindle that he could find. | 国王把能找到的纺锤全烧了。
      @ cottage princess spinning-wheel old-woman
      But on her fifteenth birthday, the princess climbed an old tower. | 可是十五岁生日那天，公主爬上了一座古塔。
      There she found an old woman spinning. | 她看见一位老婆婆正在纺线。
      "What is that funny thing?" she asked, and she touched it. | “这个好玩的东西是什么？”她说着伸手一摸。
      @ palace-hall princess zzz king zzz
      At once she fell asleep, and so did the whole castle. | 她立刻睡着了，整座城堡也跟着睡着了。
      The horses slept, the flies slept, and even the fire slept. | 马睡了，苍蝇睡了，连炉火也睡了。
      A wall of thorns grew up and hid everything. | 荆棘长成高墙，把一切都遮住了。
      @ garden prince rose castle
      A hundred years later, a prince heard the story. | 一百年后，一位王子听说了这个故事。
      As he came near, the thorns turned into roses and let him pass. | 他一走近，荆棘就开出玫瑰，给他让出一条路。
      He found the princess and gave her a kiss. | 他找到公主，轻轻吻了她一下。
      @ palace-hall princess heart prince cook
      She opened her eyes and smiled. | 公主睁开眼睛，笑了。
      The dogs jumped up, the fire woke, and the cook went on cooking dinner. | 狗跳了起来，炉火醒了，厨师接着做他的晚饭。
      It was a hundred years late, but it was just in time for the wedding. | 这顿饭晚了一百年，却正好赶上了婚礼。
  - id: rapunzel
    title: Rapunzel
    translation: 长发姑娘
    level: long
    source: KHM 12
    scenes: |
      @ garden man witch greens
      A man once took some green leaves from a witch's garden for his sick wife. | 从前，有个人为了生病的妻子，偷摘了女巫园子里的莴苣。
      The witch caught him. | 女巫抓住了他。
      "Take all you like," she said, "but your baby will be mine." | 她说：“想摘多少都行，可你的孩子得归我。”
      @ forest princess tower witch
      She named the child Rapunzel and shut her in a tower with no door. | 她给孩子取名叫莴苣，把她关进一座没有门的高塔。
      The girl's golden hair grew longer and longer. | 姑娘的金发越长越长。
      Every day the witch called, "Rapunzel, Rapunzel, let down your hair!" | 女巫每天都喊：“莴苣，莴苣，把头发放下来！”
      Then she climbed up it like a ladder. | 然后她就像爬梯子一样爬上去。
      @ forest prince tower princess music
      One day a prince heard Rapunzel singing. | 一天，一位王子听见了莴苣姑娘的歌声。
      He hid, learned the words to call, and climbed up, too. | 他躲在一旁，学会了那句话，也爬了上去。
      They became dear friends and planned her escape. | 他们成了知心朋友，商量着怎样逃走。
      @ cottage princess witch anger scissors
      But one morning, Rapunzel spoke without thinking. | 可是一天早上，莴苣姑娘说漏了嘴。
      "Why are you so much heavier than the prince?" she asked. | 她问：“您怎么比王子重那么多？”
      The angry witch cut off her hair and sent her to a wild, lonely land. | 女巫气得剪掉她的头发，把她赶到了荒野里。
      @ night-forest prince surprise tower witch
      That night, the prince climbed up and found the witch waiting. | 那天晚上，王子爬上去，等着他的却是女巫。
      He fell into the thorns below, and after that he could not see. | 他跌进塔下的荆棘丛，从此看不见了。
      @ desert prince princess tears
      For years he walked from place to place. | 他四处流浪了好几年。
      Then one day he heard a song that he knew. | 有一天，他听见了熟悉的歌声。
      Rapunzel ran to him, and two of her tears fell on his eyes. | 莴苣姑娘向他跑来，两滴泪水落在他的眼睛上。
      @ palace prince heart princess
      He could see again! | 他又能看见了！
      He took her home, to a house with plenty of doors. | 他带她回了家，那里有好多好多扇门。
  - id: hansel-and-gretel
    title: Hansel and Gretel
    translation: 汉赛尔与格莱特
    level: long
    source: KHM 15
    scenes: |
      @ cottage boy little-girl woodcutter woman
      Hansel and Gretel's father was so poor that there was no bread left. | 汉赛尔和格莱特的爸爸很穷，家里连面包都没有了。
      "We must leave the children in the forest," said their stepmother. | 继母说：“只好把孩子们丢在森林里了。”
      @ night-forest boy little-girl stones
      But Hansel dropped white stones along the way. | 汉赛尔一路撒下了白石子。
      The stones shone in the moonlight and led them home. | 石子在月光下闪闪发亮，领着他们回了家。
      The next time, he had only bits of bread, and the birds ate them all. | 第二次，他只有面包屑可撒，结果全被鸟儿吃了。
      @ forest boy little-girl candy-house
      For three days they were lost. | 他们迷了三天路。
      Then they saw a house made of cake, with windows of sugar! | 忽然，他们看见一座蛋糕做的房子，窗户是糖做的！
      They broke off pieces and began to eat. | 他们掰下几块就吃。
      @ forest little-girl boy candy-house witch
      "Who is eating my house?" said an old woman. "Come in, dears." | 一个老太婆说：“谁在啃我的房子？进来吧，乖孩子。”
      But she was a witch, and she locked Hansel in a cage. | 可她是个女巫，她把汉赛尔锁进了笼子。
      @ cottage boy cage bone witch
      Every day she felt his finger to see if he was fat enough to eat. | 她每天都摸摸他的手指，看他够不够胖。
      Her eyes were bad, so he held out a thin bone instead. | 她眼神不好，汉赛尔就伸出一根细骨头。
      At last she would wait no longer. | 最后，她再也等不及了。
      @ cottage little-girl idea witch fire
      "Climb into the oven and see if it is hot," she told Gretel. | 她对格莱特说：“爬进炉子，看看热了没有。”
      "I don't know how," said Gretel. "Please show me." | 格莱特说：“我不会，请您做给我看看。”
      The witch put her head in, and Gretel pushed her and shut the door. | 女巫刚把头伸进去，格莱特就用力一推，关上了炉门。
      @ river boy little-girl duck
      The children filled their pockets with the witch's jewels. | 两个孩子把女巫的珠宝装满了口袋。
      A white duck carried them across the river, one at a time. | 一只白鸭子把他们一个一个驮过了河。
      @ village boy little-girl woodcutter heart
      Their stepmother was gone, and their father had missed them every hour. | 继母已经不在了，爸爸时时刻刻都在想念他们。
      They ran into his arms and were never hungry again. | 他们扑进爸爸怀里，从此再也没有挨过饿。
  - id: rumpelstiltskin
    title: Rumpelstiltskin
    translation: 侏儒怪
    level: long
    source: KHM 55
    scenes: |
      @ palace maid man king
      A miller once told the king, "My daughter can spin straw into gold!" | 一个磨坊主对国王吹牛：“我女儿能把麦草纺成金子！”
      So the king locked the girl in a room full of straw. | 国王就把姑娘锁进一间堆满麦草的屋子。
      "Spin it all by morning," he said. | 他说：“天亮前全部纺完。”
      @ night-cottage maid tears spinning-wheel dwarf
      She had no idea how, and she began to cry. | 她哪里会呢，急得哭了起来。
      Suddenly a little man came in. | 忽然，一个小矮人走了进来。
      "What will you give me if I do it?" he asked. | 他问：“我替你纺，你给我什么？”
      She gave him her necklace, and soon the straw was gold. | 她把项链给了他，麦草很快就变成了金子。
      @ night-cottage maid haystack gold dwarf
      On the second night, she gave him her ring. | 第二天夜里，她给了他戒指。
      On the third night, she had nothing left. | 第三天夜里，她什么也没有了。
      "Then promise me your first child," he said, and she promised. | 他说：“那就把你的第一个孩子给我。”她只好答应。
      @ palace-hall queen baby dwarf
      The king married her, and a year later she had a baby. | 国王娶了她，一年后她生了个宝宝。
      When the little man came, she begged him to take anything else. | 小矮人来了，她求他拿走别的什么都行。
      "Guess my name in three days," he said, "and you can keep the child." | 他说：“三天内猜出我的名字，孩子就留给你。”
      For two days she tried every name she knew. | 头两天，她把知道的名字都猜遍了。
      @ night-forest soldier fire dwarf music
      Then her messenger saw a little man dancing around a fire, singing. | 后来，她的信使看见一个小矮人围着火堆又跳又唱。
      "The queen will never win my game, for Rumpelstiltskin is my name!" | “王后休想赢过我，我的名字叫龙佩斯蒂尔钦！”
      @ palace-hall queen baby dwarf anger
      "Are you Tom?" asked the queen next day. "Are you Harry?" | 第二天，王后问：“你叫汤姆吗？叫哈里吗？”
      "No, no!" he laughed. | 他笑着说：“不对，不对！”
      "Then perhaps you are Rumpelstiltskin?" | “那你也许叫龙佩斯蒂尔钦吧？”
      He stamped so hard that he went through the floor, and he never came back. | 他气得一跺脚，陷进了地里，再也没有回来。
  - id: mother-holle
    title: Mother Holle
    translation: 霍勒大妈
    level: long
    source: KHM 24
    scenes: |
      @ village maid well spinning-wheel
      A woman had two daughters, one hard-working and one lazy. | 一个女人有两个女儿，一个勤快，一个懒惰。
      The hard-working one had to sit by the well and spin all day. | 勤快的那个得整天坐在井边纺线。
      One day her spindle fell in, and she jumped in after it. | 一天，纺锤掉进井里，她也跟着跳了下去。
      @ meadow maid bread apple-tree
      She woke up in a sunny meadow. | 她醒来时，躺在一片洒满阳光的草地上。
      "Take us out, or we'll burn!" cried some bread in an oven. | 烤炉里的面包叫道：“快把我们拿出来，要烤焦啦！”
      "Shake me, my apples are ready!" cried a tree. | 苹果树叫道：“摇摇我，苹果都熟啦！”
      She helped them both and walked on. | 她都帮了忙，又接着往前走。
      @ cottage maid old-woman bed feather
      At a little house she met Mother Holle. | 在一座小房子前，她遇见了霍勒大妈。
      "Shake my bed until the feathers fly," said the old woman. | 老婆婆说：“使劲抖我的被子，要抖得羽毛飞起来。”
      "Then it will snow in the world." | “这样人间就会下雪。”
      The girl worked well and was treated kindly, but at last she missed her home. | 姑娘干得很好，也过得很好，可她到底还是想家了。
      @ village maid sparkles gold rooster
      Mother Holle led her to a gate, and gold rained down all over her. | 霍勒大妈领她走到一扇大门下，金子像雨点一样落了她一身。
      "Our golden girl is home!" sang the rooster. | 公鸡唱道：“我们的金姑娘回来啦！”
      @ meadow young-woman bread apple-tree
      The lazy sister wanted gold, too, so she jumped down the well. | 懒姑娘也想要金子，就跳下了井。
      "I don't want to get dirty," she told the bread. | 她对面包说：“我可不想把自己弄脏。”
      "An apple might hit my head," she told the tree. | 她对苹果树说：“苹果会砸到我的头。”
      @ cottage young-woman zzz old-woman bed
      At Mother Holle's house, she stayed in bed, and no snow fell. | 到了霍勒大妈家，她赖在床上，一片雪也没下。
      Soon she was led to the gate, and she held out her arms. | 不久，她也被领到大门下，她张开双臂等着。
      @ village young-woman tears rooster
      Down came a pot of sticky black tar! | 浇下来的却是一锅又黑又黏的沥青！
      "Our dirty girl is home!" sang the rooster. | 公鸡唱道：“我们的脏姑娘回来啦！”
  - id: snow-white-and-rose-red
    title: Snow-White and Rose-Red
    translation: 白雪和红玫
    level: long
    source: KHM 161
    scenes: |
      @ garden girl little-girl rose house
      Two sisters were named after the roses by their door, Snow-White and Rose-Red. | 有两姐妹，名字取自门前的玫瑰，一个叫白雪，一个叫红玫。
      One winter night, someone knocked. | 一个冬夜，有人来敲门。
      @ night-cottage girl little-girl bear fire
      It was a big bear! | 竟是一头大熊！
      "Don't be afraid," he said. "I only want to get warm." | 熊说：“别害怕，我只想暖和一下。”
      They brushed the snow from his fur, and he came back every night. | 姐妹俩扫掉他身上的雪，从此他每晚都来。
      In spring he left, to keep his treasure safe from a wicked dwarf. | 春天他走了，说要去守着财宝，不让坏矮人偷走。
      @ forest girl scissors dwarf log
      Soon the girls met a dwarf with his beard stuck in a log. | 不久，姐妹俩遇见一个矮人，他的胡子夹在了木头里。
      Snow-White cut off the end and set him free. | 白雪剪掉胡子尖，把他救了出来。
      "You have spoiled my lovely beard!" he shouted. | 他却大叫：“你们毁了我的漂亮胡子！”
      @ river little-girl dwarf anger big-fish
      Next time, his beard was caught in a fishing line. | 第二次，他的胡子缠在了钓鱼线上。
      The third time, an eagle was carrying him off. | 第三次，一只老鹰正要把他抓走。
      They saved him each time, and he never once said thank you. | 她们每次都救了他，他却一声谢谢也没说过。
      @ mountain girl bear dwarf gem
      One evening, they found him counting a heap of jewels. | 一天傍晚，她们撞见他在数一堆宝石。
      Just then, a bear came out of the trees. | 就在这时，一头熊从树林里走了出来。
      "Don't eat me!" screamed the dwarf. "Eat those two girls!" | 矮人尖叫：“别吃我！吃那两个丫头！”
      The bear knocked him down with one paw. | 熊一掌就把他打倒了。
      @ mountain girl little-girl prince sparkles
      "Wait, it's me!" the bear called, and his fur fell away. | “别跑，是我呀！”熊喊着，身上的毛皮落了下来。
      There stood a prince, dressed in gold. | 站在那里的是一位身穿金衣的王子。
      "That dwarf stole my treasure and turned me into a bear," he said. | 他说：“那个矮人偷了我的财宝，还把我变成了熊。”
      @ palace girl little-girl prince rose
      When they grew up, Snow-White married him, and Rose-Red married his brother. | 长大后，白雪嫁给了他，红玫嫁给了他的弟弟。
      Their mother came to the palace, too, and brought her two rose trees. | 妈妈也搬进了王宫，还带来了那两棵玫瑰。
  - id: table-donkey-and-stick
    title: The Table, the Donkey and the Stick
    translation: 桌子、金驴和棍子
    level: long
    source: KHM 36
    scenes: |
      @ village man young-man boy donkey
      Three brothers left home, and each one learned a trade. | 三兄弟离开家，各学了一门手艺。
      @ workshop man table craftsman
      The eldest worked for a carpenter, who gave him a little table. | 老大跟着木匠干活，师傅送他一张小桌子。
      When he said, "Table, be ready!" it filled with food. | 只要说一声“小桌子，开饭吧”，桌上就摆满了饭菜。
      @ night-cottage man zzz feast merchant
      On his way home, he showed it to everyone at an inn. | 回家路上，他在旅店里给大家露了一手。
      That night, the innkeeper changed it for an ordinary one. | 夜里，店主偷偷把它换成了一张普通的桌子。
      At home, he invited all the neighbours to dinner, and no dinner came. | 到了家，他请来所有的邻居吃饭，却什么也没变出来。
      @ farm young-man donkey gold merchant
      The second brother worked for a miller, who gave him a donkey. | 老二跟着磨坊主干活，师傅送他一头驴。
      When he said the magic word, gold fell from its mouth. | 只要一念咒语，驴嘴里就会掉出金币。
      But he stopped at the same inn, and he went home with the wrong donkey. | 可他也住进了那家旅店，牵回家的是另一头驴。
      @ road boy letter sack
      The two brothers wrote and told the youngest everything. | 两个哥哥写信把事情全告诉了老三。
      His master had given him only a sack with a stick inside. | 老三的师傅只送了他一个口袋，里面装着一根棍子。
      He went straight to the inn. | 他径直来到那家旅店。
      "Tables and donkeys are nothing," he said loudly. "My sack is much better!" | 他大声说：“桌子和驴算什么，我的口袋才是宝贝！”
      @ night-cottage boy sack merchant dizzy
      At midnight, the innkeeper crept in and pulled at the sack. | 半夜，店主溜进来拽那个口袋。
      "Stick, out of the sack!" cried the boy. | 老三大喊：“棍子，出袋！”
      The stick jumped out and chased the thief round and round the room. | 棍子跳出来，追得小偷满屋子乱转。
      "Stop it!" he begged. "I'll give everything back!" | 店主求饶：“快停下！我全都还给你！”
      @ cottage boy feast donkey man
      So the youngest came home with the table and the donkey. | 于是，老三带着桌子和金驴回了家。
      This time the neighbours left with full stomachs and full pockets. | 这一回，邻居们走的时候，肚子饱饱的，口袋也满满的。
  - id: simpletons-golden-goose
    title: Stuck to the Golden Goose
    translation: 金鹅
    level: medium
    source: KHM 64
    scenes: |
      @ forest young-man dwarf bread
      A boy shared his dry bread with a little grey man. | 一个少年把干面包分给了灰衣小矮人。
      "You are kind," said the man. "Cut down that tree." | 小矮人说：“你心肠好。去把那棵树砍倒吧。”
      @ forest young-man stump golden-goose
      Among the roots sat a goose with golden feathers! | 树根里竟蹲着一只长着金羽毛的鹅！
      The boy picked her up and went to an inn. | 少年抱起她，来到一家旅店。
      @ village young-man golden-goose maid young-woman
      A girl tried to take a feather, and her hand stuck. | 一个姑娘想拔根羽毛，手却被粘住了。
      Her two sisters pulled her, and they stuck, too. | 两个妹妹来拉她，也被粘住了。
      The boy just walked on, with the girls running behind. | 少年只管往前走，姑娘们只好跟着跑。
      @ road golden-goose maid judge farmer
      "Let go of him!" cried a priest, and he stuck. | 牧师喊：“快放手！”结果他也被粘住了。
      So did his helper, and so did two farmers. | 他的助手被粘住了，两个农夫也被粘住了。
      @ palace young-man golden-goose maid princess
      In the city lived a princess who had never laughed. | 城里有一位从来不笑的公主。
      She saw the long line tripping past her window. | 她看见这一长串人跌跌撞撞地从窗前走过。
      She laughed until she cried! | 她笑得眼泪都出来了！
      @ palace-hall young-man princess heart king
      When he grew up, he married her, and she laughed often. | 少年长大后娶了她，她从此常常笑个不停。
  - id: twelve-dancing-princesses
    title: The Twelve Dancing Princesses
    translation: 十二个跳舞的公主
    level: long
    source: KHM 133
    scenes: |
      @ palace-hall princess princess dancing-shoes king
      A king had twelve daughters, and he locked their door every night. | 国王有十二个女儿，每晚他都把她们的房门锁好。
      Yet every morning, their shoes were full of holes. | 可每天早上，她们的鞋子都磨破了。
      Many princes tried to find out why, but they all fell asleep. | 许多王子想查出原因，却都睡着了。
      @ road soldier old-woman coat
      A poor soldier decided to try, and on the way he met an old woman. | 一个穷士兵决定去试试，路上他遇见一位老婆婆。
      "Don't drink what they bring you," she said. | 她说：“她们端来的东西，你可别喝。”
      "And take this coat. No one can see you when you wear it." | “再带上这件斗篷，穿上它，谁也看不见你。”
      @ palace-hall soldier zzz princess bed
      That night, he poured away his drink and began to snore. | 那天晚上，他悄悄倒掉酒，假装打起了呼噜。
      The eldest princess knocked on her bed, and it sank into the floor. | 大公主敲敲她的床，床就沉到了地板下面。
      Down the secret stairs they went, and the soldier followed in his coat. | 她们走下秘密的楼梯，士兵披着斗篷跟在后面。
      @ night-forest princess soldier tree sparkles
      They passed trees of silver, trees of gold and trees of diamonds. | 他们走过银树林、金树林和钻石树林。
      The soldier broke a twig from each. | 士兵各折了一根树枝。
      "What was that noise?" cried the youngest. | 小公主叫道：“什么声音？”
      "Don't be silly," said the eldest. | 大公主说：“别大惊小怪的。”
      @ night-pond princess music prince boat
      Twelve princes rowed them across a lake to a shining castle. | 十二位王子划船载她们过湖，来到一座灯火辉煌的城堡。
      There they danced until their shoes fell to pieces. | 她们在那儿一直跳到鞋子破了为止。
      The soldier ran home first and was snoring again when they came in. | 士兵抢先跑回去，她们进门时，他又在打呼噜了。
      @ palace-hall soldier king princess surprise
      After three nights, the king asked, "Well, where do my daughters go?" | 三夜过后，国王问：“说吧，我的女儿们去哪儿了？”
      "To dance under the ground," said the soldier, and he showed the twigs. | “去地底下跳舞了。”士兵说着，拿出了树枝。
      The princesses had to agree that it was true. | 公主们只好承认。
      The soldier married the eldest, and one day he became king. | 士兵娶了大公主，后来还当上了国王。
  - id: jorinda-and-joringel
    title: Jorinda and Joringel
    translation: 约琳达和约林格尔
    level: medium
    source: KHM 69
    scenes: |
      @ forest young-woman young-man castle
      Jorinda and Joringel were walking in the forest one evening. | 一天傍晚，约琳达和约林格尔在森林里散步。
      They came too near a witch's castle. | 他们离女巫的城堡太近了。
      @ night-forest nightingale young-man witch cage
      Suddenly Jorinda's song changed, for she was now a nightingale! | 约琳达的歌声忽然变了，她变成了一只夜莺！
      Joringel could not move or speak. | 约林格尔动不了，也说不出话。
      The witch carried the bird away in a cage. | 女巫把鸟儿装进笼子带走了。
      @ meadow young-man rose pearl
      One night, he dreamed of a red flower that broke spells. | 一天夜里，他梦见一朵能破除魔法的红花。
      He searched for nine days, and at last he found it. | 他找了九天，终于找到了。
      @ palace-hall young-man cage cage witch
      He touched the castle gate, and it flew open. | 他用花一碰，城堡的大门就开了。
      Inside were seven thousand cages. Which one was hers? | 里面有七千个鸟笼。哪个才是她的呢？
      Then he saw the witch creeping off with just one. | 这时，他看见女巫正提着一个笼子偷偷溜走。
      He touched it with the flower, and there stood Jorinda. | 他用花一碰，约琳达就站在了眼前。
      @ forest young-woman heart young-man girl
      They freed all the other girls and went home together. | 他们救出了所有的姑娘，一起回家去了。
  - id: goose-girl
    title: The Goose Girl
    translation: 牧鹅姑娘
    level: long
    source: KHM 89
    scenes: |
      @ road princess white-horse maid
      A princess set off to marry a prince in a faraway land. | 一位公主动身去远方，要嫁给那里的王子。
      She took one maid and her talking horse, Falada. | 她带着一个侍女，还有会说话的马法拉达。
      @ river princess tears maid white-horse
      On the way, the maid grew rude and would not even bring her water. | 半路上，侍女越来越无礼，连水也不肯给她打。
      Then she took the princess's fine dress and her horse. | 后来，她干脆抢走了公主的漂亮衣服和马。
      "Promise never to tell any person," she said, and the frightened girl promised. | 她说：“发誓不告诉任何人！”公主吓得答应了。
      @ palace maid prince king
      At the palace, everyone thought that the maid was the bride. | 到了王宫，大家都以为侍女就是新娘。
      The real princess was sent to look after the geese with a boy called Conrad. | 真公主却被派去和一个叫康拉德的男孩一起放鹅。
      @ village princess goose white-horse
      Every morning at the gate, she heard Falada's sad voice. | 每天早上经过城门，她都听见法拉达悲伤的声音。
      "Poor princess, if your mother knew, her heart would break in two." | “可怜的公主啊，要是你母亲知道，她的心都会碎。”
      @ meadow princess wind boy goose
      In the meadow, she combed her golden hair, and Conrad tried to pull some out. | 她在草地上梳理金发，康拉德想拔几根。
      "Blow, wind, blow, and make his hat go!" she sang. | 她唱道：“吹吧，风儿，把他的帽子吹跑吧！”
      He had to chase it all over the hill, and he told the old king. | 他只好满山追帽子，回去就告诉了老国王。
      @ palace-hall princess fire king
      The king asked her who she was. | 国王问她究竟是谁。
      "I promised not to tell any person," she said. | 她说：“我发过誓，不告诉任何人。”
      "Then tell the stove," said the king, and he went out. | “那就告诉炉子吧。”国王说完走了出去。
      She told the stove everything, and the king listened at the pipe. | 她把一切都告诉了炉子，国王就在烟囱旁听着。
      @ palace-hall princess heart prince king
      That evening, she sat beside the prince in a royal dress. | 当天晚上，她穿着华服坐在了王子身边。
      The false bride was sent away, and the true wedding began. | 假新娘被赶走了，真正的婚礼开始了。
  - id: king-thrushbeard
    title: King Thrushbeard
    translation: 画眉嘴国王
    level: long
    source: KHM 52
    scenes: |
      @ palace-hall princess prince king
      A proud princess made fun of every man who came to marry her. | 一位骄傲的公主，把每个来求婚的人都取笑一番。
      One was too fat, and another was too tall. | 这个太胖，那个太高。
      "That one has a chin like a bird's beak!" she laughed. "King Thrushbeard!" | 她大笑：“那个人的下巴像鸟嘴！真是个画眉嘴国王！”
      @ palace-hall princess piper king anger
      Her father was very angry. | 她的父亲气坏了。
      "You will marry the first beggar who comes to the door," he said. | 他说：“哪个乞丐先上门，你就嫁给谁。”
      Two days later, a poor musician came, and the king kept his word. | 两天后来了个穷乐师，国王说到做到。
      @ forest princess tears piper
      "Whose fine forest is this?" she asked as they walked. | 路上她问：“这片美丽的森林是谁的？”
      "King Thrushbeard's," said the musician. | 乐师说：“是画眉嘴国王的。”
      "And whose tiny hut is that?" "Ours." | “那间小破屋又是谁的？”“我们的。”
      @ market princess jar pitcher knight
      She could not cook, and she could not spin. | 她不会做饭，也不会纺线。
      Her soft fingers were soon sore from the work. | 她那娇嫩的手指很快就磨破了。
      She tried selling pots, but a rider came by and broke them all. | 她试着去卖陶罐，却被一个骑马的人全踩碎了。
      At last she found work in the palace kitchen, and took the leftovers home. | 最后她到王宫的厨房帮工，把剩菜带回家吃。
      @ palace-hall princess surprise prince stew
      One night there was a party, and King Thrushbeard pulled her in to dance. | 一天晚上宫里开舞会，画眉嘴国王拉她去跳舞。
      Soup and bread fell out of her pockets, and everyone laughed. | 汤和面包从她的口袋里掉了出来，大家哄堂大笑。
      Now she knew how that felt. | 这下她知道被人取笑是什么滋味了。
      @ palace princess tears prince
      She ran to the door, but he followed her. | 她向门口跑去，国王追了上来。
      "Don't you know me?" he asked gently. "I am your musician." | 他温和地问：“不认识我了吗？我就是你的乐师呀。”
      "I was so unkind to you," she said. "I am sorry." | 她说：“我从前对你太刻薄了，对不起。”
      @ palace-hall princess heart prince feast
      "Those days are over," he said. "This party is our real wedding." | 他说：“那都过去了。这场舞会就是我们真正的婚礼。”
  - id: water-of-life
    title: The Water of Life
    translation: 生命之水
    level: long
    source: KHM 97
    scenes: |
      @ palace-hall prince king bed
      A king was very ill, and only the Water of Life could save him. | 国王病得很重，只有生命之水才能救他。
      His three sons went to look for it, one after another. | 三个儿子一个接一个地出去寻找。
      @ mountain young-man horse dwarf anger
      "Where are you going?" a dwarf asked the eldest. | 一个小矮人问大王子：“你要去哪儿？”
      "Out of my way!" he said, and soon he was stuck between two mountains. | 他说：“滚开！”没多久，他就被夹在了两座山中间。
      The same thing happened to the second son. | 二王子也是一样。
      @ road prince dwarf bread
      But the youngest stopped and answered politely. | 小王子却停下来，有礼貌地回答。
      So the dwarf gave him an iron stick and two loaves of bread. | 小矮人就送给他一根铁棍和两个面包。
      "Get the water before the clock strikes twelve," he said. | 他说：“要在钟敲十二点之前取到水。”
      @ palace prince lion fountain princess
      The stick opened a castle gate, and the bread kept two lions quiet. | 铁棍敲开了城堡的大门，面包让两头狮子安静下来。
      Inside, a princess thanked him for breaking her spell. | 里面的公主感谢他解除了魔法。
      "Come back in a year," she said. | 她说：“一年后请你再来。”
      He filled his cup and got out just in time. | 他装满一杯水，刚好及时跑了出来。
      @ sea prince zzz young-man man
      He begged the dwarf to free his brothers, and they sailed home together. | 他求小矮人放了两个哥哥，三人一起坐船回家。
      But while he slept, they took his water and gave him sea water. | 可哥哥们趁他睡着，把他的水换成了海水。
      So it was they who cured the king, and the youngest was sent away. | 于是治好国王的成了他们，小王子却被赶走了。
      @ road young-man horse gold castle
      A year later, the princess built a road of gold to her door. | 一年后，公主在门前铺了一条金路。
      "Only let in the man who rides down the middle," she said. | 她说：“谁从路中间骑过来，才让谁进门。”
      The older brothers did not want to spoil the gold, so they rode beside it. | 两个哥哥舍不得踩坏金子，都从路边走。
      @ palace prince heart princess king
      The youngest was thinking only of her, and he never saw the gold at all. | 小王子一心想着公主，压根儿没看见金子。
      The gate opened, and soon his father learned the truth and welcomed him home. | 大门开了，不久父亲也知道了真相，把他迎回了家。
  - id: spindle-shuttle-and-needle
    title: The Spindle, the Shuttle and the Needle
    translation: 纺锤、梭子和缝衣针
    level: medium
    source: KHM 188
    scenes: |
      @ cottage maid spinning-wheel loom needle
      A girl had only a spindle, a shuttle and a needle. | 一个姑娘只有纺锤、梭子和缝衣针。
      She worked hard and always had something to share. | 她很勤劳，总能省下些东西分给别人。
      @ village prince white-horse maid
      A prince was looking for a bride, both poorest and richest. | 王子想找一位最穷又最富的新娘。
      He saw the girl at her window, but he rode on. | 他看见了窗前的姑娘，却骑马走了。
      "Spindle, spindle, bring him back," she sang softly. | 她轻轻地唱：“纺锤，纺锤，把他带回来吧。”
      @ road prince surprise thread
      The spindle danced after him, leaving a golden thread. | 纺锤跳着舞追了上去，身后拖着一根金线。
      He turned his horse and followed it. | 王子掉转马头，顺着金线往回走。
      @ cottage maid carpet needle sparkles
      The shuttle jumped up and made a carpet for the door. | 梭子跳起来，在门口织出一条地毯。
      The needle flew about, making curtains and covers. | 缝衣针飞来飞去，缝出了窗帘和椅套。
      @ cottage maid heart prince
      The prince came in and saw her in her old dress. | 王子走进来，看见她还穿着那件旧衣裳。
      "You are the poorest and the richest," he said. | 他说：“你就是最穷又最富的人。”
      She took her three little helpers to the palace with her. | 她把三个小帮手也一起带进了王宫。
  - id: water-nixie
    title: The Water Witch
    translation: 水妖
    level: short
    source: KHM 79
    scenes: |
      @ garden boy little-girl well
      A brother and sister fall into a well. | 兄妹俩掉进了井里。
      @ underwater boy little-girl witch
      A water witch makes them work hard. | 水妖逼着他们干重活。
      One day, they run away. | 一天，他们逃跑了。
      @ road little-girl boy mountain witch
      The witch runs after them. | 水妖追了上来。
      The girl throws a brush behind her. | 妹妹往身后扔了一把刷子。
      It becomes a hill of brushes! | 刷子变成了一座刷子山！
      The boy's comb becomes a hill of teeth. | 哥哥的梳子变成了一座梳齿山。
      But the witch climbs over both. | 可水妖都翻了过去。
      @ mountain little-girl boy mirror witch
      Then the girl throws her mirror. | 妹妹又扔出了镜子。
      The witch slips on the glass hill. | 水妖在镜子山上直打滑。
      @ village boy little-girl heart house
      And the children get safely home. | 两个孩子平安地回到了家。
  - id: foundling-bird
    title: Foundling Bird
    translation: 鸟弃儿
    level: medium
    source: KHM 51
    scenes: |
      @ forest hunter baby tree
      A hunter found a baby boy in a tall tree. | 猎人在一棵大树上发现了一个男婴。
      He grew up with the hunter's daughter, Lena. | 男孩和猎人的女儿莱娜一起长大。
      @ night-cottage girl boy witch pot
      But their cook was a witch who wanted to hurt him. | 可家里的厨娘是个女巫，想要害他。
      "Never leave me, and I'll never leave you," said Lena. | 莱娜说：“你不离开我，我就不离开你。”
      "Not now, not ever," he said, and they ran away. | “现在不会，永远不会。”他说完，两人就逃走了。
      @ forest man question bush rose
      The witch sent servants after them. | 女巫派仆人去追。
      The boy became a rose bush, and Lena became its rose. | 男孩变成玫瑰丛，莱娜变成上面的玫瑰花。
      Next time, he became a church, and she became its lamp. | 第二次，他变成教堂，她变成里面的灯。
      The servants found nothing. | 仆人们什么也没找到。
      @ pond witch duck
      Then the witch came herself. | 女巫只好亲自来追。
      The boy became a pond, and Lena became a duck. | 男孩变成池塘，莱娜变成鸭子。
      The witch tried to drink the pond dry. | 女巫想把池塘喝干。
      But the duck pulled her in. Splash! | 鸭子却一口把她拽进了水里。扑通！
      @ village girl heart boy hunter
      The children went home, hand in hand. | 两个孩子手拉着手回家了。
  - id: old-woman-in-wood
    title: The Dove's Three Keys
    translation: 林中的老妇人
    level: medium
    source: KHM 123
    scenes: |
      @ forest maid tears dove key
      A poor girl was lost and alone in a great forest. | 一个穷姑娘孤零零地在大森林里迷了路。
      A white dove brought her three little golden keys. | 一只白鸽给她衔来三把小金钥匙。
      @ forest maid tree bread dress
      Each key opened a tree. | 每把钥匙都能打开一棵树。
      She found food in one, a bed in another, then clothes. | 一棵里有吃的，一棵里有床，还有一棵里有衣服。
      "Will you help me now?" the dove asked one day. | 一天，鸽子问：“现在你愿意帮帮我吗？”
      "Bring me the plainest ring from the old woman's house." | “到老妇人家里，把最朴素的那枚戒指拿来。”
      @ cottage maid gem witch cage
      The table there was covered with shining rings. | 那里的桌上摆满了闪亮的戒指。
      The girl did not take any of them. | 姑娘一枚也没拿。
      She saw the old woman sneaking out with a cage. | 她看见老妇人提着鸟笼想溜。
      In the bird's mouth was a plain ring! | 笼中鸟的嘴里正衔着一枚朴素的戒指！
      @ forest maid tree ring
      She took it back and rested against a tree. | 她拿回戒指，靠在一棵树上休息。
      Suddenly, its branches became two arms. | 忽然，树枝变成了两条手臂。
      @ forest maid prince heart
      "I was that tree, and that dove," said a prince. | 一位王子说：“我就是那棵树，也是那只鸽子。”
      "You have set me free." | “是你救了我。”
  - id: little-folks-presents
    title: The Little People's Presents
    translation: 小矮人的礼物
    level: medium
    source: KHM 182
    scenes: |
      @ night-forest tailor merchant elf elf
      A tailor and a goldsmith heard music one night. | 一天夜里，裁缝和金匠听见了音乐声。
      Little people were dancing on a hill, so they joined in. | 一群小矮人正在山上跳舞，他们也加入了。
      @ night-forest tailor surprise merchant dwarf
      Suddenly an old dwarf shaved off all their hair! | 忽然，一个老矮人把他们的头发剃了个精光！
      Then he told them to fill their pockets with coal. | 接着，他让他们往口袋里装满煤块。
      @ cottage tailor merchant gold
      In the morning, their hair was back. | 第二天早上，头发又长了出来。
      And the coal had turned to gold! | 煤块全变成了金子！
      "This is enough for me," said the tailor. | 裁缝说：“这些够我用了。”
      @ night-forest merchant sack sack dwarf
      But the goldsmith went back with two big sacks. | 金匠却带着两个大口袋又去了。
      He lost his hair again and dragged home lots of coal. | 他又被剃了头，拖回来一大堆煤。
      @ cottage merchant tears stones tailor
      Next morning, it was still coal. | 第二天早上，煤还是煤。
      His old gold was coal, too, and his head stayed bare. | 原先的金子也变回了煤，头发也没再长出来。
      "Don't cry," said the tailor. "You can share mine." | 裁缝说：“别哭，我的分你一份。”
      But the goldsmith always had to wear a cap. | 不过，金匠一辈子都得戴着帽子了。
  - id: iron-hans
    title: Iron Hans
    translation: 铁汉斯
    level: long
    source: KHM 136
    scenes: |
      @ palace boy golden-ball cage giant
      A king kept a wild man called Iron Hans in a cage. | 国王把一个叫铁汉斯的野人关在笼子里。
      One day, the little prince's golden ball rolled inside. | 一天，小王子的金球滚了进去。
      To get it back, he opened the door. | 为了拿回金球，他打开了笼门。
      Then he was so afraid of his father that the wild man took him along. | 他怕父亲责罚，野人就把他一起带走了。
      @ pond boy sparkles giant
      "Watch this golden pool," said Iron Hans. "Let nothing fall in." | 铁汉斯说：“看好这口金泉，别让东西掉进去。”
      But the boy bent over it, and his long hair turned to gold. | 可男孩一低头，长发碰到水，变成了金色。
      "Now you must go out into the world," said Iron Hans. | 铁汉斯说：“现在你得去外面闯荡了。”
      "But if you ever need me, come and call my name." | “不过，需要我的时候，就来喊我的名字。”
      @ garden young-man flower princess
      The boy hid his hair under a cap and became a gardener at another palace. | 男孩用帽子遮住头发，到另一座王宫当了园丁。
      Years passed, and only the princess ever saw the gold beneath the cap. | 几年过去了，只有公主见过帽子下的金发。
      @ forest young-man horse giant
      Then war came, and the soldiers left him only a lame horse. | 后来打仗了，士兵们只给他留下一匹瘸马。
      He rode it to the forest and called, "Iron Hans!" | 他骑着它来到森林边，大喊：“铁汉斯！”
      Out came a strong horse and an army of iron men. | 林子里出来一匹骏马和一支铁甲军队。
      @ field knight white-horse king
      He won the battle and slipped away before anyone knew him. | 他打赢了仗，没等人认出来就悄悄走了。
      To find the strange knight, the princess threw golden apples at a party. | 为了找到这位神秘的骑士，公主在庆典上抛起了金苹果。
      He caught all three, but the last time, his helmet fell off. | 三个都被他接住了，可最后一次，他的头盔掉了。
      @ palace-hall young-man golden-apple princess heart
      "I know that hair!" cried the princess. "It's our gardener!" | 公主叫道：“我认得这头发！是我们的园丁！”
      @ palace-hall young-man princess king queen
      His parents came to the wedding, and so did a tall, smiling king. | 他的父母来参加婚礼，同来的还有一位高大的、笑眯眯的国王。
      "I am Iron Hans," he said, "and your brave heart has broken my spell." | 他说：“我就是铁汉斯，是你的勇敢解除了我身上的魔法。”
  - id: three-golden-hairs
    title: The Three Golden Hairs
    translation: 三根金发
    level: long
    source: KHM 29
    scenes: |
      @ palace-hall young-man princess king anger
      A poor boy, born lucky, married a king's daughter. | 一个天生好运的穷小子娶了国王的女儿。
      The king did not like it at all. | 国王很不乐意。
      "Bring me three golden hairs from the giant's head, or never come back!" he said. | 他说：“去把巨魔头上的三根金发拿来，不然就别回来！”
      @ village young-man soldier well tree
      In one town, people asked the boy why their well was dry. | 在一座城里，人们问他，他们的井为什么干了。
      In another, they asked why their tree gave no more golden apples. | 在另一座城里，人们问他，树为什么不结金苹果了。
      @ river young-man fisherman boat
      At a river, the boatman asked, "Why must I row for ever?" | 到了河边，船夫问：“为什么我得永远划下去？”
      "I'll tell you when I come back," said the boy. | 小伙子说：“等我回来就告诉你。”
      @ cave ant old-woman giant zzz
      The giant's grandmother liked him, so she turned him into an ant and hid him. | 巨魔的奶奶很喜欢他，把他变成蚂蚁藏了起来。
      When the giant was asleep, she pulled out a hair. | 等巨魔睡着，她拔下一根金发。
      "Ouch!" "Sorry, I was dreaming about a dry well." | “哎哟！”“对不起，我梦见一口干了的井。”
      "There's a toad under the stone," he growled. | 巨魔嘟囔道：“石头底下有只蛤蟆。”
      @ cave ant old-woman giant anger
      She pulled another and asked about the tree. | 她又拔了一根，问起那棵树。
      "A mouse is eating the root!" | “有只老鼠在啃树根！”
      She pulled a third and asked about the boatman. | 她拔下第三根，问起那个船夫。
      "He must hand the oar to someone else. Now let me sleep!" | “把桨塞给别人就行了。快让我睡觉！”
      @ road young-man donkey gold
      Next morning, the boy set off home with three hairs and three answers. | 第二天，小伙子带着三根金发和三个答案上了路。
      Both towns thanked him with donkeys carrying gold. | 两座城都送给他驮满金子的驴作为答谢。
      "Where did you get all that?" asked the greedy king. | 贪心的国王问：“这些是从哪儿弄来的？”
      "Across the river," said the boy. | 小伙子说：“河对岸。”
      @ river king surprise boat fisherman
      The king hurried there, and the boatman handed him the oar. | 国王急忙赶去，船夫把桨往他手里一塞。
      He is probably rowing still. | 他大概到现在还在划船呢。
