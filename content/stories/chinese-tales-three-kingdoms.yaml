id: chinese-tales-three-kingdoms
title: The Three Kingdoms
translation: 三国故事
collection: chinese-tales
cover: {color: purple, sprites: [chinese-general, chinese-scholar]}
stories:
  - id: brothers-of-peach-garden
    title: Brothers of the Peach Garden
    translation: 桃园结义
    level: long
    source: 桃园结义; Romance of the Three Kingdoms, Chapter 1
    scenes: |
      @ chinese-town liu-bei scroll zhang-fei
      Near the end of the Han empire, there was fighting everywhere. | 东汉末年，天下大乱。
      A poor sandal maker named Liu Bei read{red} a notice asking for soldiers, and sighed. | 卖草鞋的刘备看了招兵的榜文，叹了一口气。
      "Why sigh, when you could do something?" boomed a voice behind him. | 身后有人大声说：“大丈夫不为国出力，叹什么气？”
      @ chinese-town liu-bei zhang-fei surprise
      It was Zhang Fei, the butcher, who had round eyes and a voice like thunder. | 那是卖肉的张飞，他圆睁双眼，声如巨雷。
      "I want to help the people," said Liu Bei, "but I have nothing." | 刘备说：“我想救百姓，可我什么也没有。”
      "I have a farm and some money. Come and talk!" | “我有田庄，也有些钱。走，咱们聊聊！”
      @ chinese-room liu-bei zhang-fei guan-yu
      They had just sat down at an inn when a tall man strode in. | 他们刚在酒店坐下，一个大汉就大步走了进来。
      His face was as red as a date, and his beard was two feet long. | 他的脸红得像枣，胡须有两尺长。
      "Be quick with my dinner," he called. "I am off to join the army." | 他喊道：“快上酒菜，我要赶去投军。”
      His name was Guan Yu, and they asked him to share their table. | 他叫关羽，两人就请他过来同坐。
      @ night-chinese-room liu-bei guan-yu zhang-fei candle
      They talked until the candle burned low, and found that they all wanted the same thing. | 他们一直谈到蜡烛快烧完，发现三个人志向相同。
      "My peach trees are in flower," said Zhang Fei. "Let us become brothers there!" | 张飞说：“我家桃花开得正好，咱们就去那里结为兄弟！”
      @ garden liu-bei guan-yu zhang-fei blossom-tree
      Next morning, they knelt together under the pink branches. | 第二天早上，他们一起跪在粉红的花枝下。
      "We have three different names, but from today we have one heart." | “我们虽然不同姓，从今天起却是一条心。”
      "We will help those in trouble and bring peace to the land." | “我们要救困扶危，让天下太平。”
      Liu Bei became the eldest brother, Guan Yu the second and Zhang Fei the youngest. | 刘备做了大哥，关羽第二，张飞最小。
      @ road liu-bei guan-yu zhang-fei flag
      Three hundred village men came to join them. | 三百多名乡勇前来投奔。
      Many hard years lay ahead, but none of the three ever broke that promise. | 此后虽有许多艰难岁月，三个人谁也没有违背誓言。
  - id: one-arrow-for-peace
    title: One Arrow for Peace
    translation: 辕门射戟
    level: long
    source: 辕门射戟; Romance of the Three Kingdoms, Chapter 16
    scenes: |
      @ field liu-bei tears chinese-soldier flag
      General Ji Ling was marching against Liu Bei with a huge army. | 纪灵将军率领大军来攻打刘备。
      Liu Bei had only a few men, so he wrote to Lu Bu for help. | 刘备兵少，只好写信向吕布求救。
      But Ji Ling's master had sent Lu Bu presents, too. | 可纪灵的主公也给吕布送了礼。
      @ chinese-room chinese-archer idea letter
      "How can I please them both?" thought Lu Bu. | 吕布想：“怎样才能两边都不得罪呢？”
      He invited each of them to dinner, and did not tell the other. | 他把两个人都请来赴宴，却没告诉对方。
      @ chinese-courtyard liu-bei surprise chinese-archer chinese-general
      When the two enemies met, they both turned to run. | 两个对头一见面，都转身想走。
      Lu Bu pulled them back and sat them down, one on each side. | 吕布把他们拉回来，让他们一左一右坐下。
      "I don't like quarrels," he said. "Make peace, for my sake." | 他说：“我不喜欢争斗，看在我的面上，讲和吧。”
      "I have my orders!" said Ji Ling. | 纪灵说：“我是奉命来的！”
      @ field chinese-archer spear chinese-general question
      "Then let heaven decide. Bring my spear!" | “那就让老天来决定。拿我的戟来！”
      He had it stood up at the camp gate, a hundred and fifty steps away. | 他叫人把戟立在一百五十步外的辕门口。
      "If I hit the little blade at its side, you both go home." | “我要是射中戟上的小枝，你们就各自收兵。”
      "If I miss, you may fight as much as you like." | “要是射不中，随你们去打。”
      @ field liu-bei chinese-archer chinese-general
      Ji Ling could hardly see the blade, so he gladly agreed. | 纪灵几乎看不清那小枝，就痛快地答应了。
      Liu Bei held his breath. | 刘备屏住了呼吸。
      Lu Bu rolled up his sleeve and bent his bow like a full moon. | 吕布挽起袖子，把弓拉得像满月一样。
      The arrow flew like a shooting star, and far away something went "Ting!" | 箭像流星一样飞出去，远处传来“当”的一声！
      @ field liu-bei chinese-archer chinese-general surprise
      All the soldiers cheered, and Lu Bu threw down his bow, laughing. | 将士们齐声喝彩，吕布大笑着扔下了弓。
      Both armies went home, and nobody was hurt at all. | 两支军队都撤走了，没有一个人受伤。
  - id: guan-yus-long-ride
    title: Guan Yu's Long Ride
    translation: 千里走单骑
    level: long
    source: 千里走单骑; Romance of the Three Kingdoms, Chapter 27
    scenes: |
      @ chinese-palace guan-yu chinese-official
      After a lost battle, Guan Yu was cut off from his brothers. | 一场败仗之后，关羽和兄弟们失散了。
      To keep Liu Bei's family safe, he agreed to stay with Cao Cao. | 为了保护刘备的家眷，他答应暂时留在曹操那里。
      "But when I learn where my brother is, I will go," he said. | 他说：“不过，一有大哥的消息，我就要走。”
      @ chinese-palace guan-yu robe gold chinese-official
      Cao Cao badly wanted to keep him, and gave him gold and a silk coat. | 曹操很想留住他，送给他黄金和锦袍。
      Guan Yu locked the gold away and wore his old coat over the new one. | 关羽把黄金封存起来，把旧袍罩在新袍外面。
      "My brother gave me this," he explained. | 他解释说：“这件是大哥给我的。”
      @ chinese-courtyard guan-yu heart horse chinese-official
      Then Cao Cao gave him Red Hare, the fastest horse alive, and Guan Yu bowed twice. | 曹操又送他天下最快的赤兔马，关羽拜了两拜。
      "You never bowed for gold. Why for a horse?" | “送你黄金你不拜，怎么为一匹马下拜？”
      "Because it can take me to my brother in one day." | “因为骑上它，我一天就能见到大哥。”
      @ road guan-yu horse chinese-carriage chinese-princess
      At last a letter came from Liu Bei. | 刘备的信终于来了。
      Guan Yu left every present behind except the horse, and set off beside the family's carriage. | 关羽留下所有礼物，只骑着那匹马，护着车子上路了。
      "Let him go," sighed Cao Cao. "I wish I had such a friend." | 曹操叹道：“让他去吧，真希望我也有这样的朋友。”
      @ mountain guan-yu anger wall chinese-soldier
      But the guards on the road had no orders to let him pass. | 可是沿途的守将没有接到放行的命令。
      He had to fight his way through five gates, one after another. | 他只好一关接一关，闯过了五道关口。
      @ chinese-town guan-yu drum zhang-fei anger
      At the end he found Zhang Fei, who roared, "You went over to the enemy!" | 最后他见到了张飞，张飞却大吼：“你投降了敌人！”
      Just then Cao Cao's men rode up, and Guan Yu beat them before the drum stopped. | 正巧曹军追来，鼓声未停，关羽就打败了他们。
      @ chinese-courtyard liu-bei heart guan-yu zhang-fei
      Zhang Fei cried like a child and begged his pardon. | 张飞像孩子一样大哭，向他赔罪。
      Soon all three brothers were sitting at one table again. | 不久，三兄弟又坐在了一张桌子旁。
  - id: three-visits-to-cottage
    title: Three Visits to the Cottage
    translation: 三顾茅庐
    level: long
    source: 三顾茅庐; Romance of the Three Kingdoms, Chapter 37
    scenes: |
      @ road liu-bei guan-yu zhang-fei
      Liu Bei had brave brothers, but he kept losing because he had nobody to make plans. | 刘备有勇猛的兄弟，却没有人出谋划策，所以总打败仗。
      Then he heard of Zhuge Liang, a wise young man who lived in the hills. | 后来他听说山里住着一位年轻的高人，叫诸葛亮。
      @ bamboo-forest liu-bei straw-house chinese-boy
      The three brothers rode to his little cottage, and a boy opened the gate. | 三兄弟骑马来到他的茅屋前，一个童子开了门。
      "My master went out this morning." | “先生今天一早就出门了。”
      "When will he be back?" | “什么时候回来？”
      "Perhaps in three days, perhaps in ten." | “也许三五天，也许十几天。”
      @ snow liu-bei zhang-fei anger straw-house
      In winter they went again, through deep snow. | 冬天，他们冒着大雪又去了。
      "Why freeze for a farmer?" grumbled Zhang Fei. | 张飞嘟囔道：“为一个种地的挨冻，值得吗？”
      This time only Zhuge Liang's brother was at home, so Liu Bei left a letter. | 这一次只有诸葛亮的弟弟在家，刘备只好留下一封信。
      @ chinese-courtyard liu-bei zhang-fei rope guan-yu
      When spring came, he put on clean clothes for a third visit. | 到了春天，他换上干净的衣服，准备去第三次。
      "I'll fetch him with a rope!" said Zhang Fei. | 张飞说：“我拿条绳子把他捆来！”
      "If you can't be polite, stay here," said Liu Bei. | 刘备说：“你要是无礼，就别去了。”
      @ bamboo-forest liu-bei straw-house chinese-scholar zzz
      "My master is home today," said the boy, "but he is having a nap." | 童子说：“先生今天在家，不过正在午睡。”
      "Don't wake him," said Liu Bei, and he stood quietly at the steps. | 刘备说：“别叫醒他。”就静静地站在台阶下。
      An hour passed, and the sleeper turned over and slept for another. | 一个小时过去了，里面的人翻了个身，又睡了一个小时。
      @ chinese-room liu-bei scroll chinese-scholar
      At last Zhuge Liang woke, and saw who had been waiting so long. | 诸葛亮终于醒来，看见是谁等了这么久。
      He hung up a map and showed how Liu Bei could build a kingdom. | 他挂起地图，讲解刘备怎样才能建立基业。
      "You came three times," he said. "I will serve you all my life." | 他说：“您来了三次，我愿一生为您效力。”
      @ road liu-bei heart chinese-scholar zhang-fei
      "Now I am like a fish that has found water," said Liu Bei. | 刘备说：“我如今就像鱼儿得到了水。”
  - id: zhang-fei-at-bridge
    title: Zhang Fei at the Bridge
    translation: 张飞喝退曹军
    level: long
    source: 张飞喝退曹军; Romance of the Three Kingdoms, Chapter 42
    scenes: |
      @ road liu-bei chinese-old-woman chinese-girl zhang-fei
      Liu Bei was running from Cao Cao, and thousands of villagers had come with him. | 刘备在躲避曹操的追兵，成千上万的百姓跟着他。
      With old people and children, they could only go slowly. | 队伍里有老人，有孩子，走得很慢。
      "Go on, brother," said Zhang Fei. "I will hold the bridge." | 张飞说：“大哥先走，我来守桥。”
      @ forest zhang-fei idea horse sticks
      He had just twenty riders, and a whole army was coming. | 他只有二十个骑兵，追来的却是一支大军。
      Everyone thought Zhang Fei was all noise, but now he had an idea. | 大家都以为张飞只会嚷嚷，这回他却有了主意。
      "Tie branches to your horses' tails, and ride up and down behind those trees." | “把树枝拴在马尾巴上，到树林后面来回跑。”
      @ river zhang-fei spear bridge
      Soon a great cloud of dust was rising over the wood. | 不一会儿，树林上空就扬起了漫天尘土。
      Zhang Fei rode onto the bridge and waited there alone. | 张飞骑马上了桥，独自等在那里。
      @ river zhang-fei bridge chinese-official question
      Cao Cao came up, saw the dust and stopped. | 曹操赶到，看见尘土，停了下来。
      "How many men are hiding back there?" he wondered. | 他心里嘀咕：“那后面藏着多少人？”
      "I am Zhang Fei!" came a voice like thunder. "Who will fight me?" | 只听一声雷鸣般的大吼：“我是张飞！谁敢来战？”
      @ river zhang-fei anger chinese-soldier surprise
      The horses put back their ears, and nobody moved. | 战马都吓得贴起耳朵，没有一个人敢动。
      "You won't fight and you won't go! Well, which is it?" | “战又不战，退又不退，到底要怎样？”
      That shout was so loud that an officer fell off his horse. | 这一声实在太响，一员曹将竟从马上栽了下来。
      Cao Cao turned and fled, and his army ran after him, dropping hats and spears. | 曹操掉头就跑，大军跟着逃，头盔长矛丢了一地。
      @ road zhang-fei liu-bei
      Zhang Fei pulled down the bridge and rode proudly after his brother. | 张飞拆了桥，得意地去追大哥。
      "Well done, but you should have left the bridge," said Liu Bei. | 刘备说：“干得好，可惜不该拆桥。”
      "Now he knows we are few, so we had better hurry!" | “这下他知道我们人少了，快走吧！”
  - id: borrowing-arrows-with-straw-boats
    title: Borrowing Arrows with Straw Boats
    translation: 草船借箭
    level: long
    source: 草船借箭; Romance of the Three Kingdoms, Chapter 46
    scenes: |
      @ chinese-room chinese-general chinese-scholar
      General Zhou Yu was jealous of clever Zhuge Liang, and wanted to see him fail. | 周瑜妒忌诸葛亮的才干，想让他出丑。
      "We need a hundred thousand arrows," he said. "Can you make them in ten days?" | 他说：“我们需要十万支箭，十天能造好吗？”
      "Three days will be enough," said Zhuge Liang. | 诸葛亮说：“三天就够了。”
      @ river chinese-scholar boat haystack chinese-official
      He went to his friend Lu Su and borrowed twenty boats. | 他去找朋友鲁肃，借了二十条船。
      "Put straw men along both sides, and don't tell anyone." | “船的两边都扎上草人，别告诉任何人。”
      On the first day he did nothing, and on the second day he did nothing. | 第一天，他没有动静；第二天，还是没有动静。
      @ night-pond chinese-scholar tea chinese-official question
      On the third night, he asked Lu Su to come for a boat ride. | 第三天夜里，他请鲁肃上船。
      The fog was so thick that they could not see the water. | 江上大雾弥漫，连水面都看不清。
      They rowed right up to Cao Cao's camp, and the men beat drums and shouted. | 船一直划到曹操的水寨前，军士们擂鼓呐喊。
      @ night-pond chinese-scholar tea chinese-official surprise
      "What if they come out?" cried Lu Su. | 鲁肃惊叫：“他们要是出来怎么办？”
      "In this fog? They won't dare. Have another cup." | “这么大的雾，他们不敢。再喝一杯吧。”
      @ night-pond chinese-archer boat haystack
      "It's a trap! Stay on the bank and shoot!" ordered Cao Cao. | 曹操下令：“必有埋伏！不要出去，只管放箭！”
      Arrows fell like rain and stuck in the straw men. | 箭像雨点一样落下来，扎在草人身上。
      When one side was full, Zhuge Liang turned the boats round to fill the other. | 一边扎满了，诸葛亮就叫船掉过头，让另一边受箭。
      @ river chinese-scholar boat haystack sun
      As the sun rose, they sailed away, calling, "Thank you for the arrows!" | 太阳升起时，他们一边返航一边喊：“谢谢曹丞相的箭！”
      There were more than a hundred thousand. | 船上的箭足有十万多支。
      @ river chinese-scholar chinese-general surprise chinese-official
      "How did you know about the fog?" asked Lu Su. | 鲁肃问：“你怎么知道会有大雾？”
      "I studied the sky three days ago. That is why I asked for three." | “三天前我就看过天象了，所以才说三天。”
      Zhou Yu sighed and said, "He really is cleverer than I am." | 周瑜长叹一声：“我真不如他。”
  - id: waiting-for-east-wind
    title: Waiting for the East Wind
    translation: 借东风
    level: long
    source: 借东风; Romance of the Three Kingdoms, Chapter 49
    scenes: |
      @ river chinese-official boat chain boat
      Cao Cao's great army was camped on the north bank of the Yangtze. | 曹操的大军驻扎在长江北岸。
      His men were seasick, so he chained all his ships together to keep them steady. | 士兵们晕船，他就用铁链把战船连在一起。
      "What if the enemy uses fire?" asked an officer. | 一位谋士问：“要是敌人用火攻呢？”
      "In winter the wind blows their way," he laughed. "They would burn themselves!" | 曹操笑道：“冬天只刮西北风，他们放火只会烧着自己！”
      @ mountain chinese-general surprise flag wind
      On the south bank, Zhou Yu had his fire boats ready. | 南岸的周瑜已经备好了火船。
      Then the corner of a flag blew across his face, and he saw his mistake. | 这时，一角旗子被风吹到他脸上，他猛然发现自己算漏了。
      He gave a cry, fell down and had to be carried to bed. | 他大叫一声，倒在地上，被人抬回了帐中。
      @ chinese-room chinese-general tears letter chinese-scholar
      No doctor could help, but Zhuge Liang said, "I know the medicine." | 医生都没办法，诸葛亮却说：“我有药方。”
      He wrote a few words on a piece of paper. | 他在纸上写了几个字。
      "Everything is ready. All we need is the east wind." | “万事俱备，只欠东风。”
      "That is my illness!" said Zhou Yu. "But who can change the wind?" | 周瑜说：“这正是我的病！可谁能改变风向呢？”
      @ night-sky chinese-scholar tower flag
      "Build me a tower, and I will borrow one for you." | “给我筑一座台，我替你借来。”
      He had long watched the weather here, and knew that it sometimes turned in midwinter. | 他早就留心这里的天气，知道冬至前后风向会变。
      All day he stood on the tower, and the flags hung down. | 他在台上站了一整天，旗子都垂着不动。
      @ night-sky chinese-general surprise flag wind
      Then at midnight one flag stirred, and another, and all of them pointed north-west! | 到了半夜，一面旗动了，又一面也动了，全都飘向西北！
      @ night-pond boat fire boat fire
      The fire boats flew across the river like arrows. | 火船像箭一样冲过江去。
      The chained ships could not get away, and the cliffs glowed red. | 连在一起的战船无处可逃，火光映红了山崖。
      @ river chinese-scholar boat
      Jealous Zhou Yu sent men to catch Zhuge Liang, but the tower was empty. | 妒忌的周瑜派人去捉诸葛亮，台上却空无一人。
      He was already sailing home on his own east wind. | 他早已乘着自己借来的东风回去了。
  - id: poem-in-seven-steps
    title: A Poem in Seven Steps
    translation: 七步成诗
    level: long
    source: 七步成诗; Romance of the Three Kingdoms, Chapter 79
    scenes: |
      @ garden chinese-boy chinese-boy chinese-official
      Cao Pi{p iy1} and Cao Zhi were brothers, the sons of the great Cao Cao. | 曹丕和曹植是兄弟，都是曹操的儿子。
      When they were small, they rode and studied together. | 小时候，他们一起骑马，一起读书。
      But the younger one wrote such wonderful poems that their father praised him most. | 可弟弟的诗写得太好了，父亲总是最夸他。
      @ chinese-palace chinese-emperor anger throne
      After their father died, Cao Pi{p iy1} took the throne. | 父亲去世后，曹丕登上了王位。
      He had everything now, yet he could not stop feeling jealous. | 他什么都有了，却还是忍不住妒忌。
      "People love my brother more than me," he thought. "What if he wants my place?" | 他想：“大家喜欢弟弟胜过喜欢我，他要是想夺位怎么办？”
      @ chinese-palace chinese-emperor chinese-scholar chinese-soldier
      He sent guards to bring Cao Zhi to the great hall. | 他派卫兵把曹植带到大殿上。
      "They say you can make a poem in a moment. I think someone helps you." | “都说你出口成章，我看是有人替你写的。”
      "Make one about brothers, without using that word, before you have walked seven steps." | “以兄弟为题，不许说出这两个字，七步之内作一首诗。”
      "If you fail, you will be punished." | “作不出来，就要治你的罪。”
      @ chinese-palace chinese-scholar thought beans pot
      The hall was silent as Cao Zhi took one step, and then another. | 大殿里鸦雀无声，曹植迈出一步，又迈出一步。
      He thought of a kitchen, and a pot on the fire. | 他想到了厨房，想到了火上的锅。
      Three steps, four, five, and on the sixth he began to speak. | 三步，四步，五步，走到第六步，他开口了。
      @ chinese-room beans tears pot fire
      "Bean stalks are burning to boil the beans." | “煮豆燃豆萁。”
      "Inside the pot, the beans are crying." | “豆在釜中泣。”
      "We both grew from the very same root." | “本是同根生。”
      "Why are you so quick to hurt me?" | “相煎何太急？”
      @ chinese-palace chinese-emperor tears chinese-scholar
      Cao Pi{p iy1} looked at his brother, and remembered two boys on their ponies. | 曹丕望着弟弟，想起了当年骑着小马的两个孩子。
      His eyes filled with tears. | 他的眼里涌出了泪水。
      He waved the guards away and let Cao Zhi go. | 他挥手让卫兵退下，放曹植走了。
  - id: caught-seven-times
    title: Caught Seven Times
    translation: 七擒孟获
    level: long
    source: 七擒孟获; Romance of the Three Kingdoms, Chapter 90
    scenes: |
      @ jungle chinese-scholar chinese-general anger
      Meng Huo, a brave chief in the south, rose up against the kingdom of Shu. | 南方勇猛的首领孟获起兵反抗蜀国。
      Zhuge Liang marched south to meet him. | 诸葛亮率军南下。
      "Winning his land is easy," said a friend. "Try to win his heart." | 一位朋友说：“攻城容易，您要攻的是他的心。”
      @ mountain chinese-general surprise net chinese-soldier
      In the very first battle, Meng Huo chased some soldiers into a valley and was caught. | 第一仗，孟获追进山谷，就被捉住了。
      "Do you give in?" asked Zhuge Liang. | 诸葛亮问：“你服不服？”
      "No! The path was too narrow." | “不服！是山路太窄了。”
      "Then go home and try again." | “那你回去，再来打过。”
      @ river chinese-general dizzy rope chinese-scholar
      The second time, his own officers tied him up while he slept. | 第二次，他睡着时被自己的部下绑了来。
      "That doesn't count!" he said, and Zhuge Liang let him go. | 他说：“这不算！”诸葛亮又放了他。
      The third time his trick failed, and the fourth time he fell into a pit. | 第三次，他的计策被识破；第四次，他掉进了陷坑。
      Each time he had an excuse, and each time he was given dinner and a horse. | 每一次他都有借口，每一次诸葛亮都请他吃饭，还送他马。
      @ jungle chinese-soldier question chinese-scholar
      "Why do we keep letting him go?" groaned the tired soldiers. | 疲惫的士兵们抱怨：“为什么总是放他走？”
      "Because I don't want to come back next year," said Zhuge Liang. | 诸葛亮说：“因为我不想明年再来一趟。”
      @ jungle chinese-general elephant tiger
      Meng Huo was caught a fifth time, so he came back with elephants and tigers. | 孟获第五次被擒后，又带着大象和老虎来了。
      They ran away from wooden beasts that breathed fire. | 猛兽却被会喷火的木头巨兽吓跑了。
      That made six, and even his magic armour could not stop number seven. | 这是第六次，后来连刀枪不入的藤甲也没能挡住第七次。
      @ jungle chinese-general tears horse chinese-scholar
      "You are free," he was told. "Go and get another army." | 有人对他说：“你可以走了，再去招兵来战吧。”
      But Meng Huo did not move. | 孟获却没有动。
      "Seven times! Nobody has ever done such a thing. I will never fight you again." | “七擒七纵，自古没有过。我再也不反了。”
      @ rice-field chinese-general heart chinese-scholar
      Zhuge Liang gave him back all his land, and the south was at peace. | 诸葛亮把土地全还给了他，南方从此安定了。
  - id: empty-city
    title: The Empty City
    translation: 空城计
    level: long
    source: 空城计; Romance of the Three Kingdoms, Chapter 95
    scenes: |
      @ chinese-town chinese-scholar chinese-soldier surprise
      Zhuge Liang was in a small town, and nearly all his soldiers were away. | 诸葛亮驻在一座小城里，士兵几乎都派出去了。
      Suddenly a rider came galloping in. | 忽然，探子飞马来报。
      "Sima Yi is coming with a hundred and fifty thousand men!" | “司马懿带着十五万大军杀来了！”
      There were too few to fight, and it was too late to run. | 要打，人太少；要逃，又来不及。
      @ chinese-town chinese-scholar idea chinese-old-man broom
      "Take down the flags and open all four gates," said Zhuge Liang. | 诸葛亮说：“把旗子都收起来，四面城门全打开。”
      "Let some men dress as townspeople and sweep the street." | “派些人扮成百姓，在街上扫地。”
      "Whatever happens, nobody must shout or hurry." | “不管发生什么，谁也不许喊，不许慌。”
      @ chinese-town chinese-boy chinese-scholar music zither
      He put on his best robe and climbed the wall with two boys. | 他披上鹤氅，带着两个童子登上城楼。
      There he lit some incense and began to play the zither. | 他点起香，弹起琴来。
      @ field chinese-general question horse chinese-soldier
      The great army came thundering up, and stopped. | 大军轰隆隆地赶到，却停住了。
      Sima Yi stared at the open gates and the old men sweeping. | 司马懿盯着敞开的城门和扫地的老人。
      He listened hard to the music, but not one note was shaky. | 他仔细听那琴声，没有一个音是乱的。
      @ field chinese-general chinese-young-man speech
      "Father, the town is empty! Let's go in!" said his son. | 儿子说：“父亲，这是座空城！冲进去吧！”
      "Zhuge Liang has never taken a risk in his life," said Sima Yi. | 司马懿说：“诸葛亮一生谨慎，从不冒险。”
      "If he opens the door, there is a trap behind it. Turn back, quickly!" | “他大开城门，里面必有埋伏。快撤！”
      @ chinese-town chinese-scholar zither chinese-official surprise
      Zhuge Liang played on until the last of the dust had gone. | 诸葛亮一直弹到最后一缕尘土散去。
      "Why did he run?" asked the officials, whose knees were still shaking. | 官员们的腿还在发抖，问道：“他为什么跑了？”
      "Because he knows how careful I am." | “因为他知道我有多谨慎。”
      @ chinese-town chinese-scholar fan chinese-official
      Then he wiped his forehead with his sleeve. | 说完，他用袖子擦了擦额头。
      "And now let us leave, before he thinks again." | “现在我们快走吧，别等他回过味儿来。”
