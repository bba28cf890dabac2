id: nordic-tales
title: Tales of the North
translation: 北欧民间故事
collection: european-tales
cover: {color: blue, sprites: [troll, polar-bear]}
stories:
  - id: why-sea-is-salty
    title: Why the Sea Is Salty
    translation: 海水为什么是咸的
    level: long
    source: ATU 565
    scenes: |
      @ snow poor-man meat merchant
      One Christmas Eve, a poor man asked his rich brother for some food. | 一个圣诞前夜，穷弟弟向富哥哥讨点儿吃的。
      "Take this ham and go to the trolls!" said the brother. | 哥哥说：“拿上这块火腿，见山怪去吧！”
      The poor man always did as he was told, so off he went. | 弟弟一向听话，就真的去了。
      @ cave poor-man old-man troll hand-mill
      "They love ham here," said an old man at the door. | 门口的一位老人说：“这里的家伙最爱火腿。”
      "Only sell it for the little mill behind the door." | “除了门后那盘小磨，给什么都别换。”
      He got the mill, and the old man taught him how to stop it. | 他换到了小磨，老人又教给他让磨停下的办法。
      @ cottage poor-man hand-mill feast woman
      At home, it made candles, meat, cakes and everything that they asked for. | 回到家，小磨磨出了蜡烛、肉和蛋糕，要什么有什么。
      His brother wanted it so much that he paid three hundred coins. | 哥哥眼红极了，花三百个金币把它买了去。
      But he did not wait to learn how to stop it. | 可他等不及学怎么让它停下。
      @ village merchant surprise porridge fish
      "Make fish and porridge!" he said. | 他说：“磨出鱼和粥来！”
      Soon the kitchen was full, and he was running down the road before a porridge river. | 厨房很快就满了，他在路上拼命跑，身后是一条粥河。
      He had to pay three hundred more to make his brother take it back. | 他只好再付三百个金币，求弟弟把磨收回去。
      @ beach poor-man hand-mill fisherman ship
      Years later, a sea captain came to see the famous mill. | 几年后，一位船长来看这盘出了名的小磨。
      "Can it make salt?" he asked. "Then I need never sail far for it again." | 他问：“它能磨盐吗？那我就不用远航去运盐了。”
      He bought it and hurried off, and he did not ask how to stop it either. | 他买下小磨就匆匆走了，也没问怎么让它停下。
      @ sea fisherman surprise ship salt
      Out at sea, he said, "Make salt, and make it fast!" | 到了海上，他说：“磨盐吧，越快越好！”
      The salt piled higher and higher, until the ship sank and he swam for shore. | 盐越堆越高，船沉了，他只好游上岸。
      @ underwater hand-mill salt fish
      The mill is still turning at the bottom of the sea. | 那盘小磨至今还在海底转着。
      And that is why the sea is salty. | 所以，海水是咸的。
  - id: east-of-sun
    title: East of the Sun, West of the Moon
    translation: 太阳以东，月亮以西
    level: long
    source: Asbjornsen and Moe, East of the Sun and West of the Moon
    scenes: |
      @ snow young-woman polar-bear stick-house
      One stormy night, a white bear knocked at a poor man's window. | 一个风雪夜，一头白熊来敲穷人家的窗户。
      "If your youngest daughter comes with me, you will never be hungry again," he said. | 他说：“如果你的小女儿跟我走，你们就再也不会挨饿。”
      She thought for a week, and then she climbed on his back. | 姑娘想了一个星期，终于爬上了他的背。
      @ palace-hall young-woman polar-bear bell feast
      He took her to a castle inside a mountain and was very kind to her. | 他把她带到山里的一座城堡，待她非常好。
      Every night, he became a man, but only in the dark. | 每天夜里他都会变成人，不过只在黑暗中。
      "Never try to see my face," he said. | 他说：“千万别想看我的脸。”
      @ night-cottage young-woman candle prince surprise
      But one night she lit a candle and saw a sleeping prince. | 可有一夜，她点起蜡烛，看见了一位熟睡的王子。
      Three drops of wax fell on his shirt, and he woke. | 三滴蜡油落在他的衬衫上，他醒了。
      "Now I must marry a troll, east of the sun and west of the moon!" | “现在我得去太阳以东、月亮以西，娶一个山怪了！”
      And he was gone. | 说完他就不见了。
      @ sky young-woman wind
      She asked the East, West and South Winds, but none of them knew the way. | 她问了东风、西风和南风，谁都不认识路。
      "I blew a leaf there once," roared the North Wind. "Are you afraid?" | 北风吼道：“我曾把一片叶子吹到过那儿。你怕不怕？”
      "No," she said, and he carried her over the sea. | “不怕。”她说。北风就带着她飞过了大海。
      @ palace young-woman golden-apple troll
      At the trolls' castle, she gave away three golden treasures for three visits to him. | 到了山怪的城堡，她用三件金宝贝换来三次见他的机会。
      Twice he was fast asleep, but the third time they made a plan. | 前两次他都沉睡不醒，第三次，他们商量出一个办法。
      @ palace-hall prince troll anger bucket
      "I'll only marry the one who can wash this shirt clean," he said. | 他说：“谁能把这件衬衫洗干净，我才娶谁。”
      The trolls rubbed and rubbed, and it grew blacker and blacker. | 山怪们搓呀搓，衬衫却越洗越黑。
      The girl dipped it in the water once, and it was as white as snow. | 姑娘只往水里一浸，它就变得雪白。
      @ meadow young-woman heart prince sun
      The trolls burst with anger, and the two went home together. | 山怪们气炸了，他俩一起回了家。
  - id: husband-minds-house
    title: The Man Who Kept House
    translation: 管家务的丈夫
    level: long
    source: ATU 1408
    scenes: |
      @ farm farmer anger woman
      There was once a man who thought that his wife did nothing all day. | 从前有个人，总觉得妻子整天什么也没干。
      "Then let's swap jobs," she said. "I'll cut the hay, and you keep house." | 妻子说：“那我们换换，我去割草，你来管家。”
      "That will be a nice rest," he said. | 他说：“那我可要好好歇一天了。”
      @ cottage farmer barrel pig
      He began by making butter, but soon he was thirsty. | 他先做黄油，没一会儿就渴了。
      While he was filling his cup in the cellar, he heard the pig come in. | 他正在地窖里接饮料，就听见猪进了屋。
      He ran upstairs, but the cream was already all over the floor. | 他跑上楼，奶油已经洒了一地。
      And he had left the barrel running below. | 而楼下的桶还开着呢。
      @ farm farmer cow house
      Then he remembered that the cow had not had breakfast. | 这时他想起来，奶牛还没吃早饭。
      The field was far away, but grass was growing on the roof. | 草地太远了，屋顶上倒是长着草。
      So he laid a board from the hill and led her up there. | 他就从山坡搭了块木板，把牛牵了上去。
      @ cottage farmer rope pot
      "She might fall," he thought. | 他想：“她也许会摔下来。”
      He dropped her rope down the chimney and tied the end to his own leg. | 他给牛拴上绳子，从烟囱放下来，另一头绑在自己腿上。
      Then he started the porridge. | 然后他开始煮粥。
      @ farm cow surprise rope house
      Of course, the cow fell off. | 奶牛果然摔了下来。
      Down she went, and up the chimney went the man. | 牛往下一坠，他就被拽进了烟囱。
      There they both hung. | 他俩就这样吊着。
      @ farm woman knife cow
      The wife waited a long time to be called for lunch. | 妻子等了好久，也没人来叫她吃午饭。
      At last she came home, saw the cow, and cut the rope. | 她只好回家，看见奶牛，赶紧割断了绳子。
      @ cottage woman farmer dizzy pot
      Inside, she found her husband upside down in the pot of cold porridge. | 进屋一看，丈夫正头朝下栽在那锅还没烧热的粥里。
      He never said a word about her work again. | 从此，他再也不对妻子的活儿说三道四了。
  - id: eating-match-with-troll
    title: The Eating Match with a Troll
    translation: 和山怪比吃饭
    level: long
    source: Asbjornsen and Moe, Boots Who Ate a Match with the Troll
    scenes: |
      @ forest boy cheese troll
      A farmer sent his sons to cut wood in the forest. | 农夫让儿子们到森林里去砍柴。
      The first two came running home, because a troll had shouted at them. | 头两个都被山怪吼得跑回了家。
      So Boots, the youngest, put a soft cheese in his bag and went himself. | 小儿子布茨在包里装了一块软奶酪，自己去了。
      @ forest boy cheese troll surprise
      "If you cut my trees, I'll eat you!" roared the troll. | 山怪吼道：“敢砍我的树，我就吃了你！”
      Boots took out the cheese and squeezed it until it dripped. | 布茨掏出奶酪，捏得它直滴水。
      "Be quiet, or I'll squeeze you like this white stone!" | “闭嘴，不然我就像捏这块白石头一样捏你！”
      "Please don't," said the troll. "Let me help you." | 山怪说：“别，别，我来帮你砍。”
      @ cave boy bucket troll
      In the evening, the troll asked him home for supper. | 傍晚，山怪请他回家吃晚饭。
      "Get some water," he said, pointing to two huge iron buckets. | 他指着两只大铁桶说：“去打点儿水。”
      Boots could not even lift one. | 布茨连一只都提不动。
      "These little cups?" he said. "I'll just bring the whole well." | 他说：“就这两个小杯子？我还是把整口井搬来吧。”
      "No, no, I need my well! I'll go myself." | “不，不，我还要用井呢！我自己去。”
      @ cave boy porridge troll
      They made an enormous pot of porridge. | 他们煮了好大一锅粥。
      "Shall we see who can eat more?" said Boots. | 布茨说：“我们比比谁吃得多，怎么样？”
      He had tied his bag under his shirt, and most of his porridge went in there. | 他把包绑在衬衫里，大部分粥都倒进了包里。
      When it was full, he cut a hole in it and went on eating. | 包满了，他就在上面划个口子，接着吃。
      @ cave boy knife troll dizzy
      "I can't eat another bite," groaned the troll. | 山怪哼哼着说：“我一口也吃不下了。”
      "But I'm only half full," said Boots. "What else is there to eat? You?" | 布茨说：“我才半饱呢，还有什么可吃的？你吗？”
      The troll ran out of the door and over the mountains. | 山怪夺门而出，翻山越岭地逃了。
      @ farm boy gold farmer
      Boots took his gold home, and the family cut wood in peace. | 布茨把他的金子带回家，一家人从此可以安心砍柴了。
  - id: cat-on-dovrefell
    title: The Big White Cat
    translation: 大白猫
    level: medium
    source: ATU 1161
    scenes: |
      @ snow hunter polar-bear stick-house farmer
      A man was taking a white bear to the king. | 有个人要把一头白熊送给国王。
      On Christmas Eve, he asked to stay at Halvor's farm. | 圣诞前夜，他请求在哈尔沃的农场借宿。
      "We're leaving," said Halvor. "Trolls come every Christmas and eat everything." | 哈尔沃说：“我们正要走，山怪每年圣诞都来吃光一切。”
      "I don't mind," said the man. | 那人说：“我不在乎。”
      @ night-cottage troll feast troll polar-bear
      The bear lay down by the stove, and the trolls came. | 白熊在炉边躺下，山怪们来了。
      Some had long tails, and some had long noses. | 有的尾巴长，有的鼻子长。
      One little troll put a hot sausage on a fork. | 一个小山怪用叉子叉起一根滚烫的香肠。
      "Want some, kitty?" he said, and poked the bear's nose. | “小猫咪，吃不吃？”他说着去戳熊的鼻子。
      @ night-cottage polar-bear anger troll surprise
      The bear rose with a roar and chased them all out. | 白熊大吼一声站起来，把他们全赶了出去。
      @ snow farmer pine-tree troll
      Next year, a troll called from the woods. | 第二年，一个山怪在树林里喊。
      "Halvor, have you still got that big cat?" | “哈尔沃，你那只大猫还在吗？”
      "Yes, and she has seven kittens, all bigger than herself!" | “在，她还生了七只小猫，个个比她大！”
      "Then we're never coming again!" | “那我们再也不来了！”
  - id: boots-and-his-brothers
    title: The Boy Who Wondered
    translation: 爱问为什么的布茨
    level: long
    source: Asbjornsen and Moe, Boots and His Brothers
    scenes: |
      @ palace king tree boy
      A huge oak stood in front of the king's windows and kept out the light. | 国王的窗前有棵大橡树，挡住了光线。
      Whenever someone cut off one chip, two grew back. | 每砍下一片木屑，就会长出两片。
      The palace had no well, either. | 王宫里还缺一口井。
      The king offered half his kingdom to anyone who could put both things right. | 国王说，谁能办成这两件事，就给他半个王国。
      @ forest boy question axe tree
      Three brothers were on their way there when they heard chopping. | 三兄弟在去王宫的路上，听见了砍树的声音。
      "I wonder what that is," said Boots, the youngest. | 小弟布茨说：“我真想知道那是什么。”
      "Haven't you ever heard an axe?" laughed the others. | 哥哥们笑道：“你没听过斧头响吗？”
      But he went to look, and found an axe working all by itself. | 他还是去看了，发现一把斧头正在自己砍树。
      "I've been waiting for you," it said. | 斧头说：“我一直在等你呢。”
      @ mountain boy pickaxe rock
      Next they heard digging, and Boots wondered again. | 接着，他们听见挖土的声音，布茨又好奇了。
      He found a spade that dug by itself. | 他找到一把自己会挖土的铁锹。
      @ river boy question chestnut
      Then they drank from a stream. | 后来，他们在小溪边喝水。
      "I wonder where all this water comes from," he said. | 他说：“我真想知道这些水是从哪儿来的。”
      He followed it up and up, until he found it running out of a nut. | 他一直往上游走，发现水是从一颗核桃里流出来的。
      He stopped the hole and put the nut in his bag. | 他堵上小孔，把核桃装进了包里。
      @ palace boy axe stump king
      At the palace, his brothers tried first and only made the tree thicker. | 到了王宫，哥哥们先试，结果树反而更粗了。
      "Chop away!" said Boots, and down came the oak. | 布茨说：“砍吧！”橡树就倒了。
      "Dig away!" he said, and there was a deep hole. | 他说：“挖吧！”地上就出现一个深坑。
      @ palace boy well king sun
      He dropped in the nut, and it filled with clear water. | 他把核桃放进去，坑里就涌满了清水。
      So Boots won half the kingdom. | 布茨得到了半个王国。
      And his brothers began to wonder about things, too. | 从此，哥哥们也开始问为什么了。
  - id: giant-without-heart
    title: The Giant Who Had No Heart
    translation: 没有心的巨人
    level: long
    source: ATU 302
    scenes: |
      @ mountain prince giant stones
      Six princes were riding home with their brides when a giant turned them into stone. | 六位王子带着新娘回家，半路上被巨人变成了石头。
      Their youngest brother went to look for them. | 最小的弟弟出门去找他们。
      @ river prince crow fish wolf
      On the way, he fed a hungry crow and put a salmon back in the river. | 路上，他喂了一只饥饿的乌鸦，又把一条鲑鱼放回河里。
      He helped a thin wolf, too, and the wolf carried him to the giant's house. | 他还帮了一只瘦狼，狼就把他驮到了巨人的家。
      @ cave prince princess
      A princess was a prisoner there. | 那里关着一位公主。
      "Nobody can beat him," she said, "because his heart is not in his body." | 她说：“谁也打不败他，因为他的心不在身上。”
      "Hide under the bed, and I'll ask where it is." | “你藏到床底下，我来问问他把心放在哪儿。”
      @ cave princess flower giant
      "Under the doorstep," said the giant, but it was not there. | 巨人说：“在门槛底下。”可那里没有。
      So she put flowers on the step, and he laughed and said, "In the cupboard." | 她在门槛上摆了鲜花，巨人笑着说：“其实在柜子里。”
      She put flowers there, too. | 她又在柜子上摆了鲜花。
      "Silly girl," he said. "It's far away, on an island, in a church." | 他说：“傻姑娘，它在很远的岛上，一座教堂里。”
      "There is a duck in the well there, and my heart is in her egg." | “那儿的井里有只鸭子，我的心就在她的蛋里。”
      @ beach prince wolf crow key
      The wolf swam to the island with the prince on his back. | 狼驮着王子游到了岛上。
      The church key hung high on the tower, but the crow brought it down. | 教堂的钥匙高高挂在塔上，乌鸦把它衔了下来。
      @ pond prince duck egg fish
      The duck dropped her egg in the deep water, but the salmon brought it up. | 鸭子把蛋掉进了深水里，鲑鱼把它托了上来。
      The prince squeezed it, and far away the giant cried out. | 王子一捏，远处的巨人就叫了起来。
      "Turn my brothers back!" said the prince, and the giant did. | 王子说：“把我的哥哥们变回来！”巨人照办了。
      @ palace prince heart princess king
      Then the egg broke, and that was the end of him. | 接着蛋碎了，巨人也完了。
      That evening, seven princes rode home with seven brides. | 那天傍晚，七位王子带着七位新娘回到了家。
  - id: squires-bride
    title: The Rich Man's Bride
    translation: 财主的新娘
    level: medium
    source: ATU 1440
    scenes: |
      @ farm merchant maid farmer
      A rich old man wanted to marry a farmer's daughter. | 一个老财主想娶农夫的女儿。
      "No, thank you," she said. | 姑娘说：“不了，谢谢。”
      But her father owed him money and promised that she would. | 可她父亲欠财主的钱，就替她答应了。
      @ field boy maid horse
      The rich man got the wedding ready and called a boy. | 财主准备好婚礼，叫来一个小伙计。
      "Go and fetch what my neighbour promised me." | “去把邻居答应给我的带来。”
      The girl was in the field, and she understood at once. | 姑娘正在田里，一听就明白了。
      "He means our old horse," she said. "Take her." | 她说：“他说的是我家那匹老马，牵去吧。”
      @ village boy horse merchant
      "She's at the door, sir," said the boy. | 小伙计说：“老爷，她到门口了。”
      "Then take her upstairs." | “那就带她上楼。”
      "But, sir..." | “可是，老爷……”
      "Do as I say! And dress her in white!" | “照我说的做！给她穿上白婚纱！”
      It took ten men to do it. | 十个人才办成了这件事。
      @ palace-hall merchant surprise horse bouquet
      The music began, and the doors opened. | 音乐响起，大门打开了。
      In walked the horse, with flowers on her head. | 那匹马头戴鲜花走了进来。
      The guests laughed and laughed, and he never asked again. | 客人们笑个不停，财主再也不提亲了。
  - id: kings-hares
    title: The King's Hares
    translation: 国王的野兔
    level: long
    source: ATU 570
    scenes: |
      @ meadow young-man hare hare king
      A king needed someone to look after his hundred hares. | 国王要找人替他放一百只野兔。
      "Bring them all back every night, and you may marry my daughter," he said. | 他说：“每晚都一只不少地带回来，就可以娶我的女儿。”
      Many boys tried, but the hares ran off in a hundred directions. | 许多小伙子都试过，可野兔总是四散逃开。
      @ forest young-man old-woman stump flute
      On his way, Espen met an old woman with her nose stuck in a log. | 埃斯本去应征的路上，遇见一位鼻子夹在木头里的老婆婆。
      He set her free and shared his lunch, so she gave him a whistle. | 他救了她，还分给她午饭，她就送他一支哨子。
      "Blow one end, and things run away," she said. | 她说：“吹这一头，东西就跑开。”
      "Blow the other, and they come back, and so does the whistle." | “吹那一头，它们就回来，哨子丢了也会自己回来。”
      @ meadow young-man flute hare hare
      That evening, the hares marched home in rows like soldiers. | 那天傍晚，野兔像士兵一样排着队回来了。
      The king counted them twice and was not pleased. | 国王数了两遍，很不高兴。
      @ meadow young-man flute princess queen
      The princess bought the whistle for two hundred gold coins, but it flew back. | 公主用两百个金币买下哨子，可它又飞了回去。
      The queen tried, too, with no more luck. | 王后也试了，同样没有用。
      @ meadow young-man king white-horse
      So the king came himself. | 国王只好亲自来。
      "You can have it if you kiss your old horse," said Espen. | 埃斯本说：“您亲一下您的老马，哨子就给您。”
      The king looked all around and did it, but the whistle still flew back. | 国王四下看看，真的亲了，可哨子还是飞了回去。
      @ palace-hall young-man barrel king anger
      "One more task," said the angry king. "Fill this barrel with stories." | 国王气冲冲地说：“还有一件事：用故事把这只桶装满。”
      Espen told everyone about the princess, and then about the queen. | 埃斯本当众讲了公主的事，又讲了王后的事。
      "It's not full yet," said the king. | 国王说：“还没满。”
      "Then along came the king, with his old white horse, and he..." | “后来国王来了，牵着他的老白马，他……”
      @ palace-hall young-man princess king surprise
      "Stop, stop!" shouted the king. "It's running over!" | 国王大喊：“停，停！都溢出来了！”
      And the wedding was held that very week. | 婚礼就在那个星期举行了。
  - id: seventh-father
    title: The Seventh Father of the House
    translation: 第七位当家人
    level: medium
    source: ATU 726
    scenes: |
      @ snow traveller house woodcutter
      A tired traveller came to a big farm. | 一个疲惫的旅人来到一座大农庄。
      An old man was cutting wood outside. | 一位老人正在外面劈柴。
      "Good evening, Father. May I stay the night?" | “晚上好，老爹。我能借宿一晚吗？”
      "I'm not the father of the house. Ask my father." | “我不是当家的，去问我父亲吧。”
      @ cottage traveller fire old-man
      In the kitchen, an older man was blowing on the fire. | 厨房里，一位更老的老人在吹火。
      "Ask my father," he said. | 他说：“去问我父亲。”
      The third was reading, and the fourth could hardly hold his cup. | 第三位在看书，第四位连杯子都快拿不住了。
      They both said, "Ask my father." | 他们都说：“去问我父亲。”
      @ night-cottage traveller question bed old-man
      The fifth lay in bed, and the sixth in a baby's cradle. | 第五位躺在床上，第六位躺在婴儿的摇篮里。
      "Ask my father. He's in the horn on the wall." | “去问我父亲，他在墙上的牛角里。”
      @ night-cottage traveller horn tom-thumb
      The traveller looked in and saw a tiny white face. | 旅人往里一看，看见一张小小的白脸。
      "Please, may I stay the night?" | “请问，我能借宿一晚吗？”
      "Yes, my child," said a voice like a bird's. | 一个小鸟般的声音说：“可以，我的孩子。”
      @ night-cottage traveller heart feast bed
      At once, in came a fine supper and a soft bed. | 丰盛的晚餐和柔软的床立刻就送来了。
  - id: gertruds-bird
    title: The Woman Who Became a Woodpecker
    translation: 变成啄木鸟的女人
    level: medium
    source: Asbjornsen and Moe, Gertrude's Bird
    scenes: |
      @ cottage woman flatbread old-man
      A woman in a red cap was baking bread. | 一个戴红帽子的女人正在烙饼。
      A hungry old traveller asked her for a piece. | 一位饥饿的老人路过，向她讨一块。
      She took a tiny bit of dough and rolled it out. | 她揪了一小块面，擀了开来。
      It grew until it covered the whole pan. | 面饼越变越大，盖满了整个锅。
      "That's too big to give away," she thought. | 她想：“这么大，可不能送人。”
      @ cottage woman flatbread flatbread old-man
      She took a smaller bit, and then a smaller one still. | 她揪了更小的一块，接着又揪了再小的一块。
      But each one was as big as the first. | 可每张饼都和第一张一样大。
      "I have nothing for you," she said. "They're all too big." | 她说：“没有给你的，这些都太大了。”
      @ cottage woodpecker surprise old-man
      "Then you shall look for your own food in the trees." | “那你以后就到树上自己找吃的吧。”
      At once she became a bird and flew up the chimney. | 她立刻变成一只鸟，从烟囱里飞了出去。
      @ forest woodpecker tree
      The smoke made her black, but her cap is still red. | 烟把她熏黑了，帽子却还是红的。
      You can hear her now, knocking for her dinner. | 你听，她正笃笃地敲着树找饭吃呢。
  - id: skipping-pot
    title: The Skipping Pot
    translation: 会跳的锅
    level: medium
    source: ATU 591
    scenes: |
      @ road poor-man cow pot old-man
      A poor man was taking his last cow to market. | 一个穷人牵着最后一头牛去集市。
      A stranger offered him an old pot with three legs. | 一个陌生人要用一口三条腿的旧锅跟他换。
      "Take me, take me!" said the pot, so he did. | 锅说：“要我吧，要我吧！”他就换了。
      @ cottage woman pot porridge
      His wife was cross, but she washed it well. | 妻子很生气，不过还是把锅洗干净了。
      "I skip, I skip!" it said, and out it went. | 锅说：“我跳，我跳！”就跳出了门。
      It skipped to the rich man who had cheated them. | 它跳到了骗过他们钱的财主家。
      His cook filled it with pudding, and it skipped home. | 财主的厨子往里装满布丁，它就跳回了家。
      @ farm pot wheat gold merchant
      Next day, it brought back wheat. | 第二天，它带回了麦子。
      The third day, it brought back gold. | 第三天，它带回了金币。
      @ road pot merchant surprise
      The fourth day, the rich man grabbed it and stuck fast. | 第四天，财主一把抓住它，却被粘住了。
      "I skip, I skip!" said the pot. | 锅说：“我跳，我跳！”
      "Skip to the North Pole, for all I care!" he shouted. | 他大叫：“你跳到北极去才好呢！”
      @ snow pot merchant tears polar-bear
      And so it did, with him. | 锅就真的带着他跳去了。
  - id: bear-says-north
    title: The Bear Says North
    translation: 熊说“北”
    level: short
    source: Fillmore, Mighty Mikko
    scenes: |
      @ forest bear quail fox
      Bear catches a bird in his mouth. | 熊用嘴叼住了一只鸟。
      He wants Fox to see it. | 他想让狐狸看看。
      But Fox looks at the sky. | 狐狸却望着天。
      @ forest bear quail fox question
      "Where is the wind from?" he asks. | 他问：“今天刮的是什么风？”
      "Mmm," says Bear, with his mouth shut. | 熊闭着嘴说：“嗯嗯。”
      "From the south, you say?" | “你说是南风？”
      "Mmm! Mmm!" | “嗯！嗯！”
      "Yes, I think it's south, too." | “对，我看也是南风。”
      @ forest bear anger quail
      "North!" roars Bear, and the bird flies away. | 熊大吼：“北！”鸟儿飞走了。
      @ forest bear tears fox
      "Look what you did!" he cries. | 他叫道：“都怪你！”
      "Next time, just point," says Fox. | 狐狸说：“下回你指一指就行了。”
  - id: thors-hammer
    title: Thor's Stolen Hammer
    translation: 雷神找锤子
    level: long
    source: Poetic Edda, Thrymskvida
    scenes: |
      @ mountain thor anger hammer
      Thor, the god of thunder, woke up one morning and reached for his hammer. | 一天早上，雷神托尔醒来，伸手去拿他的锤子。
      It was gone! | 锤子不见了！
      Without it, he could not keep the gods safe from the giants. | 没有它，他就没法保护众神不受巨人侵犯。
      @ snow loki feather giant
      Clever Loki borrowed a coat of feathers and flew to the land of the giants. | 机灵的洛基借来一件羽衣，飞到了巨人国。
      "Yes, I took it," laughed their king, "and I've hidden it eight miles down." | 巨人王笑道：“是我拿的，藏在地下八里深的地方。”
      "You can have it when lovely Freya comes to be my wife." | “让美丽的芙蕾雅来做我的妻子，我就还给你们。”
      @ palace-hall thor goddess anger loki
      Freya was so angry that her necklace broke. | 芙蕾雅气得连项链都绷断了。
      "Then Thor must be the bride," said one of the gods. | 一位神说：“那就让托尔去当新娘吧。”
      "Never!" roared Thor, but there was no other way. | 托尔大吼：“休想！”可是没有别的办法。
      They put him in a long dress and covered his beard with a veil. | 大家给他穿上长裙，用面纱遮住他的胡子。
      Loki went along as his maid. | 洛基扮成侍女跟着去了。
      @ cave thor feast loki giant
      At the wedding feast, the bride ate a whole ox and eight salmon. | 婚宴上，新娘吃下了一整头牛和八条鲑鱼。
      "I never saw a girl eat so much," said the giant. | 巨人说：“我从没见过这么能吃的姑娘。”
      "She was too excited to eat for eight days," said Loki. | 洛基说：“她太激动了，八天没吃东西。”
      @ cave thor anger giant surprise
      The giant lifted the veil a little and jumped back. | 巨人把面纱掀开一点儿，吓得往后一跳。
      "Why are her eyes like fire?" | “她的眼睛怎么像火一样？”
      "She was too excited to sleep for eight nights," said Loki. | 洛基说：“她太激动了，八夜没合眼。”
      "How sweet!" said the giant. "Bring the hammer and lay it on her knees." | 巨人说：“真可爱！把锤子拿来，放在她膝上。”
      @ mountain thor hammer lightning loki
      Thor's fingers closed around it, and off came the veil. | 托尔一把握住锤子，扯下了面纱。
      Thunder shook the hall, and the wedding was over. | 雷声震动了大厅，婚礼就此结束。
      All the way home, Loki tried very hard not to laugh. | 回家的路上，洛基拼命忍着才没笑出来。
  - id: iduns-apples
    title: The Apples of Youth
    translation: 青春苹果
    level: long
    source: Prose Edda, Idun and Thjazi
    scenes: |
      @ garden goddess golden-apple basket
      The gods of the North never grew old, because of Idun's apples. | 北方的众神永远不老，全靠伊登的苹果。
      She kept them in a box and gave them out each morning. | 她把苹果放在盒子里，每天早上分给大家。
      @ mountain loki surprise eagle
      One day, a giant in the shape of an eagle carried off Loki. | 一天，一个变成老鹰的巨人抓走了洛基。
      He dragged him over rocks and trees. | 他拖着洛基掠过岩石和树梢。
      "Promise to bring me Idun," he said, "or I'll never let go!" | 他说：“答应把伊登带给我，不然我决不放手！”
      Loki promised. | 洛基答应了。
      @ forest goddess loki eagle
      "I've found some apples even better than yours," he told her. | 他对伊登说：“我发现了一些比你的还好的苹果。”
      "Bring your box, and we'll compare them." | “带上你的盒子，我们去比一比。”
      As soon as she was outside the wall, the eagle took her. | 她刚走出城墙，老鹰就把她抓走了。
      @ palace-hall old-man old-woman loki
      Soon the gods had grey hair and stiff knees. | 不久，众神的头发白了，腿脚也不灵了。
      "Who saw her last?" they asked, and everyone looked at Loki. | 他们问：“最后是谁见过她？”大家都望着洛基。
      "All right," he said. "I'll get her back." | 他说：“好吧，我去把她带回来。”
      @ snow hawk goddess chestnut
      He became a falcon and flew to the giant's cold mountain. | 他变成一只猎鹰，飞到巨人那座寒冷的山上。
      The giant was out fishing, and Idun had not given him a single apple. | 巨人出去捕鱼了，伊登一个苹果也没给过他。
      Loki turned her into a nut and picked her up in his claws. | 洛基把她变成一颗坚果，用爪子抓起就飞。
      @ sky hawk chestnut eagle anger
      But the eagle came after them, closer and closer. | 可老鹰追了上来，越来越近。
      The old gods piled wood along their wall and waited. | 衰老的众神在城墙上堆好木柴，等待着。
      The moment that Loki was over, they lit it, and the eagle's wings caught fire. | 洛基刚飞过去，他们就点起火，烧着了老鹰的翅膀。
      @ garden goddess golden-apple thor young-woman
      Idun opened her box, and everyone took a bite. | 伊登打开盒子，每位神都咬了一口。
      They were young again, and spring came back to the world. | 他们又年轻了，春天也回到了人间。
  - id: thor-and-giants
    title: Thor in the Giants' Castle
    translation: 雷神在巨人城堡
    level: long
    source: Prose Edda, Thor and Utgarda-Loki
    scenes: |
      @ palace thor loki boy giant
      Thor, Loki and their servant boy came to the castle of the giants. | 托尔、洛基和小仆人来到了巨人的城堡。
      "Is this little man the great Thor?" laughed the king. | 巨人王笑道：“这个小不点儿就是大名鼎鼎的托尔？”
      "Show us what you can do." | “让我们看看你们的本事吧。”
      @ palace-hall loki meat giant boy
      Loki said that he could eat faster than anyone. | 洛基说，他吃东西比谁都快。
      He ate all his meat, but a giant ate the bones and the plate, too. | 他把肉吃光了，可一个巨人连骨头带盘子都吃了。
      The boy ran a race, and he lost before he was halfway. | 小仆人去赛跑，还没跑到一半就输了。
      @ palace-hall thor horn giant
      "Bring me a drink," said Thor. | 托尔说：“拿喝的来。”
      He drank from the horn three times, but it was still nearly full. | 他捧着角杯猛喝了三口，里面却几乎还是满的。
      @ palace-hall thor anger cat old-woman
      "Perhaps you can lift my cat," said the king. | 巨人王说：“也许你能举起我的猫吧。”
      Thor pushed with all his strength and raised just one paw. | 托尔使出全身力气，只抬起了它的一只爪子。
      Then he wrestled with an old woman, and she forced him onto one knee. | 他又跟一个老太婆摔跤，竟被压得单膝跪地。
      @ mountain thor tears giant
      Next morning, the king walked out with them. | 第二天早上，巨人王送他们出城。
      "Now I'll tell you the truth," he said. "It was all magic." | 他说：“现在我说实话吧，那些都是魔法。”
      "Loki was eating against Fire, and the boy was racing against Thought." | “跟洛基比吃的是火，跟男孩赛跑的是念头。”
      @ beach thor surprise giant wave
      "The end of that horn was in the sea, and you made the sea go down." | “角杯的另一头通着大海，你把海都喝浅了。”
      "The cat was the great snake that circles the world." | “那只猫是环绕世界的巨蛇。”
      "And the woman was Old Age, whom nobody can beat." | “那个老太婆是衰老，谁也赢不了她。”
      "You frightened us all, and I will never let you in again." | “你把我们都吓坏了，我再也不会让你进来了。”
      @ meadow thor question hammer
      Thor raised his hammer, but the giant and the castle were gone. | 托尔举起锤子，巨人和城堡却都不见了。
      There was only a wide green field. | 眼前只有一片广阔的绿野。
  - id: sifs-golden-hair
    title: Sif's Golden Hair
    translation: 西芙的金发
    level: long
    source: Prose Edda, The Treasures of the Gods
    scenes: |
      @ garden goddess zzz loki scissors
      Thor's wife, Sif, had hair as golden as a field of wheat. | 托尔的妻子西芙，有一头麦田般金黄的头发。
      One night, Loki cut it all off for a joke. | 一天夜里，洛基为了好玩，把它全剪了。
      @ palace-hall thor anger loki surprise
      Thor did not think that it was funny. | 托尔可不觉得好玩。
      "Put me down!" cried Loki. "I'll get her new hair from the dwarfs!" | 洛基大叫：“放我下来！我去找矮人给她做新头发！”
      @ cave loki dwarf ship spear
      The dwarfs spun hair from real gold. | 矮人用真金纺出了头发。
      They also made a spear that never missed, and a ship that folded into a pocket. | 他们还造了一支百发百中的长矛和一艘能折进口袋的船。
      Then Loki met two other dwarfs, Brok and his brother. | 后来洛基遇见另外两个矮人，布洛克和他的兄弟。
      "I bet my head that you can't do better," he said. | 他说：“我拿脑袋打赌，你们做不出更好的。”
      @ cave dwarf fire fly boar
      They lit their fire, and Loki began to worry. | 兄弟俩生起炉火，洛基担心起来。
      He turned into a fly and bit Brok's hand, but out came a shining golden pig. | 他变成苍蝇叮布洛克的手，炉里还是出来一头闪亮的金猪。
      He bit his neck, but out came a magic ring. | 他叮布洛克的脖子，炉里还是出来一枚魔戒。
      Then he bit his eyelid, and Brok stopped for just a moment. | 他又叮眼皮，布洛克停了那么一下。
      So the last thing, a hammer, had rather a short handle. | 所以最后那件东西，一把锤子，柄有点儿短。
      @ palace-hall goddess sparkles thor hammer
      Sif put on the golden hair, and it began to grow like her own. | 西芙戴上金发，它就像真头发一样长在了头上。
      Thor threw the hammer, and it came back to his hand. | 托尔把锤子扔出去，它又飞回了他手里。
      "This is the best of all," said the gods. "Loki has lost." | 众神说：“这件最好，洛基输了。”
      @ palace-hall loki dwarf anger thor
      "You may have my head," said Loki, "but you must not touch my neck." | 洛基说：“脑袋可以给你，可你不许碰我的脖子。”
      Brok could not see how to do that. | 布洛克可没法办到。
      So he tied Loki's mouth shut instead, and everyone enjoyed the quiet. | 他只好把洛基的嘴封上，大家总算清静了一阵。
