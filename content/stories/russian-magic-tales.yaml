id: russian-magic-tales
title: Russian Magic Tales
translation: 俄罗斯神奇故事
collection: european-tales
cover: {color: coral, sprites: [phoenix, wolf]}
stories:
  - id: firebird-and-grey-wolf
    title: The Firebird and the Grey Wolf
    translation: 火鸟和大灰狼
    level: long
    source: ATU 550
    scenes: |
      @ garden prince phoenix golden-apple tsar
      Every night, someone stole a golden apple from the tsar's garden. | 每天夜里，沙皇的花园里都会少一个金苹果。
      His older sons kept watch and fell asleep, but Prince Ivan stayed awake. | 两个大儿子守夜时都睡着了，伊万王子却没有合眼。
      He saw the Firebird, as bright as the sun, and caught one feather. | 他看见了像太阳一样耀眼的火鸟，抓下了一根羽毛。
      "Bring me that bird," said the tsar. | 沙皇说：“去把那只鸟给我找来。”
      @ forest prince tears wolf
      On the way, a grey wolf ate Ivan's horse, and then felt sorry. | 路上，一只大灰狼吃了伊万的马，吃完又过意不去。
      "Get on my back," he said, and he ran like the wind. | “骑到我背上来吧。”他说完，像风一样跑了起来。
      @ palace prince phoenix cage soldier
      "Take the bird, but don't touch the cage," said the wolf. | 狼说：“只拿鸟，别碰笼子。”
      But Ivan touched it, and bells rang everywhere. | 伊万偏偏碰了，四处的铃铛都响了起来。
      "You can have the bird for the horse with the golden mane," said its owner. | 鸟的主人说：“拿金鬃马来换，火鸟就给你。”
      @ palace prince white-horse king wolf
      "Take the horse, but not the bridle," said the wolf, and again Ivan did not listen. | 狼说：“只牵马，别拿笼头。”伊万又没听。
      The horse's owner sent him to fetch Princess Elena. | 马的主人要他去把叶莲娜公主接来。
      This time, the wolf went himself. | 这一回，狼干脆自己去了。
      @ road prince princess white-horse wolf
      But Ivan and Elena fell in love and could not bear to part. | 可伊万和叶莲娜相爱了，怎么也舍不得分开。
      So the wolf turned into a princess, and then into a horse, and fooled both owners. | 狼就先变成公主，再变成骏马，骗过了两位主人。
      Each time, he slipped away and caught up with his friends. | 每一次，他都溜出来追上了朋友们。
      @ forest prince zzz wolf crow
      Near home, Ivan's jealous brothers struck him down and took everything. | 快到家时，嫉妒的哥哥们把伊万打倒，抢走了一切。
      The wolf sent a crow for the Water of Life and splashed it on his face. | 狼让乌鸦取来生命之水，洒在他的脸上。
      "What a long sleep I've had!" said Ivan. | 伊万说：“我这一觉睡得好长啊！”
      @ palace prince princess phoenix wolf
      They reached the palace just in time, and Elena told the tsar the truth. | 他们及时赶到王宫，叶莲娜把真相告诉了沙皇。
      The brothers were sent away, and the Firebird lit the wedding feast. | 哥哥们被赶走了，火鸟照亮了婚宴。
  - id: frog-princess
    title: The Frog Princess
    translation: 青蛙公主
    level: long
    source: Afanasyev, The Frog Princess
    scenes: |
      @ pond prince bow frog
      A tsar told his three sons, "Shoot an arrow, and marry whoever finds it." | 沙皇对三个儿子说：“各射一支箭，谁捡到就娶谁。”
      Two arrows were found by fine ladies. | 有两支箭被贵族小姐捡到了。
      Ivan's fell in a marsh, and a frog had it in her mouth. | 伊万的箭落进沼泽，被一只青蛙衔在嘴里。
      So Ivan had to marry the frog. | 伊万只好娶了青蛙。
      @ night-cottage prince zzz princess bread
      The tsar asked each wife to make a shirt and bake a loaf. | 沙皇让每个儿媳做一件衬衫，烤一个面包。
      "Go to sleep," said the frog. "Morning is wiser than evening." | 青蛙说：“去睡吧，早晨总比晚上聪明。”
      In the night, she slipped off her skin and became Vasilisa the Wise. | 夜里，她脱下青蛙皮，变成了聪明的瓦西丽莎。
      Her shirt and her bread were the best of all. | 她做的衬衫和面包是最好的。
      @ palace-hall prince surprise princess swan
      Then the tsar gave a party, and she came in her true shape. | 后来沙皇举办宴会，她以本来的模样出现了。
      She waved one sleeve, and there was a lake. | 她一挥袖子，眼前出现一片湖水。
      She waved the other, and swans swam on it. | 再挥另一只袖子，湖上游来了天鹅。
      @ cottage prince fire princess tears
      Ivan ran home early and burned the frog skin. | 伊万提前跑回家，把青蛙皮烧了。
      "Oh, if only you had waited three more days!" she cried. | 她哭道：“唉，你要是再等三天就好了！”
      "Now I must go back to the wizard Koschei." | “现在我得回到巫师科谢伊那里去了。”
      @ forest prince bear duck hare
      Ivan walked for a year, and was kind to a bear, duck, hare and fish. | 伊万走了一年，路上善待了熊、鸭子、野兔和鱼。
      An old woman told him the wizard's secret. | 一位老婆婆把巫师的秘密告诉了他。
      "His power is in a needle, in an egg, in a box, up an oak tree." | “他的法力在针里，针在蛋里，蛋在箱子里，箱子在橡树上。”
      @ beach prince bear fish egg
      The bear pulled down the tree, and the hare and duck chased the egg. | 熊拔倒了橡树，野兔和鸭子去追那个蛋。
      It fell in the sea, but the fish brought it back. | 蛋掉进海里，鱼又把它送了回来。
      @ palace prince heart princess needle
      Ivan snapped the needle, and the wizard was no more. | 伊万折断了针，巫师就消失了。
      Vasilisa came running out, and she was never a frog again. | 瓦西丽莎跑了出来，她再也不用做青蛙了。
  - id: vasilisa
    title: Vasilisa and Her Doll
    translation: 美丽的瓦西丽莎
    level: long
    source: Afanasyev, Vasilisa the Beautiful
    scenes: |
      @ cottage russian-girl doll
      Before Vasilisa's mother died, she gave her a little doll. | 瓦西丽莎的妈妈临终前，给了她一个小娃娃。
      "When you are in trouble, feed it and ask for help," she said. | 妈妈说：“遇到难处，就喂它吃点儿东西，请它帮忙。”
      @ night-cottage russian-girl woman anger candle
      Later, Vasilisa had a stepmother who did not love her. | 后来，瓦西丽莎有了一个不疼她的继母。
      One night, the woman put out every light in the house. | 一天夜里，继母把家里的火全熄了。
      "Go and get fire from Baba Yaga, the witch," she said. | 她说：“去找女巫芭芭雅嘎借个火来。”
      @ night-forest russian-girl stick-house witch mortar
      With the doll in her pocket, Vasilisa walked through the dark forest. | 瓦西丽莎把娃娃装在口袋里，走进漆黑的森林。
      A white rider passed, and it was morning. | 一位白衣骑士经过，天亮了。
      A red rider brought the sun, and a black rider brought the night. | 红衣骑士带来了太阳，黑衣骑士带来了黑夜。
      Then she saw a hut that stood on chicken legs. | 这时，她看见一座长着鸡脚的小屋。
      @ cottage russian-girl witch sack broom
      "You must work for your fire," said Baba Yaga. | 芭芭雅嘎说：“想要火，就得干活。”
      "Clean my house, cook my dinner, and pick the bad grains from this wheat." | “打扫屋子，做好晚饭，再把麦子里的坏粒挑出来。”
      Vasilisa gave the doll her own bread and cried. | 瓦西丽莎把自己的面包喂给娃娃，哭了起来。
      "Don't be afraid," said the doll. "Go to sleep." | 娃娃说：“别怕，去睡吧。”
      @ cottage russian-girl doll witch question
      In the morning, the work was done. | 到了早上，活儿全干完了。
      Next day, the witch gave her even more, and that was done, too. | 第二天，女巫派了更多的活儿，也都干完了。
      "How do you do it?" she asked. | 女巫问：“你是怎么做到的？”
      "My mother's love helps me." | “是妈妈的爱在帮我。”
      "I want none of that in my house! Take your fire and go!" | “我的屋里可容不下这个！拿上火，快走！”
      @ night-village russian-girl candle woman surprise
      The magic light stared at the stepmother so fiercely that she ran away for ever. | 魔火狠狠地盯着继母，吓得她逃走了，再也没回来。
      @ palace russian-girl doll tsar
      Vasilisa grew up to make such fine cloth that the tsar himself came to meet her. | 瓦西丽莎长大后，织的布精美极了，连沙皇都亲自来见她。
      She became his wife, and she always kept the doll in her pocket. | 她做了沙皇的妻子，口袋里始终装着那个娃娃。
  - id: father-frost
    title: Father Frost
    translation: 严寒老人
    level: medium
    source: Afanasyev, Morozko
    scenes: |
      @ snow russian-girl pine-tree father-frost
      An unkind woman sent her stepdaughter into the winter forest. | 一个狠心的女人把继女赶进了冬天的森林。
      The girl sat shaking under a tree. | 姑娘坐在树下，冻得直发抖。
      Crack, crack! Along came Father Frost. | 咔嚓，咔嚓！严寒老人来了。
      "Are you warm, my dear?" he asked. | 他问：“孩子，你暖和吗？”
      "Quite warm, thank you, Grandfather," she said. | 姑娘说：“挺暖和的，谢谢您，老爷爷。”
      @ snow russian-girl coat chest father-frost
      He came closer and asked again, and she still answered kindly. | 他走近些又问，她还是和气地回答。
      His cold heart softened. | 他冰冷的心软了下来。
      He gave her a fur coat and a box of jewels. | 他送给她一件皮大衣和一箱珠宝。
      @ snow russian-girl chest woman surprise
      When she came home, the woman could not believe her eyes. | 姑娘回到家，女人简直不敢相信自己的眼睛。
      She sent her own daughter to the same tree. | 她把亲生女儿也送到了那棵树下。
      @ snow young-woman anger father-frost
      "Are you warm, my dear?" asked Father Frost. | 严寒老人问：“孩子，你暖和吗？”
      "Of course not, you silly old man! Where's my box?" | “当然不暖和，糟老头！我的箱子呢？”
      @ snow young-woman tears ice woman
      She came home with a box of snow. | 她带回家的是一箱子雪。
      And there was ice on the end of her nose. | 鼻尖上还挂着一根冰溜子。
  - id: snow-maiden
    title: The Snow Maiden
    translation: 雪姑娘
    level: medium
    source: Russian folk tale, Snegurochka
    scenes: |
      @ snow russian-old-man russian-old-woman snowman
      An old man and his wife had no children. | 有一对老夫妇没有孩子。
      One winter day, they made a little girl out of snow. | 一个冬日，他们用雪堆了个小姑娘。
      Suddenly her lips turned pink, and she opened her eyes! | 忽然，她的嘴唇红了，眼睛也睁开了！
      @ cottage russian-old-man russian-girl russian-old-woman heart
      They called her the Snow Maiden and loved her dearly. | 他们叫她雪姑娘，把她当成心肝宝贝。
      All winter, the house was full of singing. | 整个冬天，屋里都是歌声。
      @ meadow russian-girl tears tree sun
      But when spring came, she grew quiet and hid from the sun. | 可春天一到，她就不爱说话了，总躲着太阳。
      "Go and play with your friends," said the old woman. | 老奶奶说：“去跟伙伴们玩玩吧。”
      @ night-forest russian-girl fire girl
      That summer evening, the girls were jumping over a fire. | 那个夏夜，姑娘们在玩跳篝火。
      "Your turn!" they called. | 她们喊：“该你啦！”
      She ran, she jumped, and she was gone. | 她跑过去，纵身一跳，就不见了。
      @ field russian-old-man russian-old-woman cloud
      A little white cloud floated up into the sky. | 一朵小白云飘上了天空。
      Every winter, the old people smiled at the first snow. | 每年冬天，两位老人都望着初雪微笑。
      They felt that she had come home. | 他们觉得，是她回家来了。
  - id: emelya-and-pike
    title: Emelya and the Pike
    translation: 叶梅利亚和狗鱼
    level: long
    source: ATU 675
    scenes: |
      @ snow russian-man bucket big-fish
      Emelya liked nothing better than lying on top of the warm stove. | 叶梅利亚最喜欢躺在暖烘烘的炉炕上。
      One day he was sent for water, and he caught a pike in his bucket. | 一天，家里让他去打水，他用水桶捞到一条狗鱼。
      "Let me go," said the fish, "and all your wishes will come true." | 狗鱼说：“放了我吧，你的愿望都会实现。”
      "Just say, 'By the pike's command!'" | “只要说一句‘照狗鱼的吩咐’就行。”
      @ snow russian-man bucket bucket russian-old-woman
      "By the pike's command, buckets, go home!" said Emelya. | 叶梅利亚说：“照狗鱼的吩咐，水桶，回家去！”
      The buckets walked up the hill by themselves. | 水桶就自己走上了山坡。
      After that, his axe cut the wood, and his sled ran without a horse. | 从此，斧头自己劈柴，雪橇不用马也能跑。
      @ cottage russian-man zzz soldier
      The tsar heard about this and sent for him. | 沙皇听说了，派人来叫他。
      "I don't feel like getting up," said Emelya. | 叶梅利亚说：“我懒得起来。”
      So he told the stove to go, and he rode it right to the palace. | 他就让炉子出发，躺在上面一直来到王宫。
      @ palace russian-man princess heart tsar
      The princess looked out of her window and fell in love with him. | 公主从窗口一望，就爱上了他。
      "Marry a lazy boy on a stove?" shouted the tsar. "Never!" | 沙皇大吼：“嫁给一个躺在炉子上的懒汉？休想！”
      He had them both shut in a barrel and thrown into the sea. | 他让人把两人装进木桶，扔进了大海。
      @ sea russian-man princess barrel
      "Do something!" said the princess. | 公主说：“快想想办法呀！”
      "I don't feel like it," said Emelya, but she asked him very nicely. | 叶梅利亚说：“我懒得想。”可公主好言好语地求他。
      So the barrel rolled onto a beach, and a golden palace rose up there. | 于是木桶滚上了海滩，那里还升起一座金色的宫殿。
      @ palace-hall russian-man princess tsar surprise
      One day, the tsar came by and was invited to dinner. | 一天，沙皇路过，被请进去吃饭。
      "What great king lives here?" he asked. | 他问：“住在这里的是哪位大王？”
      "Do you remember the boy on the stove?" said Emelya. | 叶梅利亚说：“还记得炉子上的那个小伙子吗？”
      The tsar begged their pardon, and the wedding lasted a week. | 沙皇连忙请他们原谅，婚礼整整办了一个星期。
  - id: magic-swan-geese
    title: The Magic Wild Geese
    translation: 大雁抢走了小弟弟
    level: long
    source: Afanasyev, The Magic Swan Geese
    scenes: |
      @ village russian-girl little-boy wild-goose
      "Look after your little brother," said Masha's parents, and they went to market. | “看好弟弟。”玛莎的爸爸妈妈说完，就赶集去了。
      But Masha ran off to play and left him on the grass. | 玛莎却把弟弟放在草地上，自己跑去玩了。
      Down came the wild geese and carried him away. | 一群大雁飞下来，把他带走了。
      @ field russian-girl fire bread
      She ran after them and came to a stove. | 她追了上去，遇见一个炉子。
      "Eat my brown bread, and I'll tell you where they went," it said. | 炉子说：“吃了我的黑面包，我就告诉你它们去哪儿了。”
      "At home we only eat white," said Masha, and she ran on. | “我们家只吃白面包。”玛莎说完就跑了。
      @ river russian-girl apple-tree milk
      She would not try the tree's sour apples, or drink from the river of milk. | 她不肯尝苹果树的酸苹果，也不肯喝牛奶河的牛奶。
      So they told her nothing, and she searched until evening. | 它们就什么也不告诉她，她一直找到了傍晚。
      @ night-forest russian-girl little-boy stick-house witch
      At last she found the hut of Baba Yaga, the witch. | 最后，她找到了女巫芭芭雅嘎的小屋。
      There sat her brother, playing with golden apples. | 弟弟正坐在那儿玩金苹果。
      She picked him up and ran, but the geese came after them. | 她抱起弟弟就跑，大雁却追了上来。
      @ river russian-girl little-boy wild-goose
      "Dear river, please hide us!" | “亲爱的小河，请把我们藏起来！”
      "Drink my milk first." | “先喝我的牛奶。”
      She drank and said thank you, and the river hid them under its bank. | 她喝了，还道了谢，小河就把他们藏在河岸下。
      @ field russian-girl little-boy apple-tree wild-goose
      Soon the geese were back, so she ate a sour apple. | 不久大雁又追来了，她就吃了一个酸苹果。
      The tree covered them with its leaves. | 苹果树用叶子遮住了他们。
      Then she ate the brown bread, and the stove let them climb inside. | 她又吃了黑面包，炉子就让他们钻了进去。
      The geese flew round and round, and gave up. | 大雁绕了一圈又一圈，只好飞走了。
      @ village russian-girl little-boy russian-man woman
      The children got home just before their parents did. | 姐弟俩刚好赶在爸爸妈妈前面到了家。
      Masha held her brother's hand all evening. | 整个晚上，玛莎都拉着弟弟的手。
  - id: sivka-burka
    title: Sivka the Magic Horse
    translation: 神马西夫卡
    level: long
    source: ATU 530
    scenes: |
      @ field russian-man horse wheat
      Something was eating an old man's wheat every night. | 每天夜里，总有什么东西来偷吃老人的麦子。
      His two older sons went to watch, but they slept in the hay. | 两个大儿子去守夜，却躺在干草里睡着了。
      Ivan, the youngest, stayed awake and caught a wonderful horse. | 小儿子伊万没有睡，捉住了一匹神马。
      "Let me go," it said, "and I will come whenever you call Sivka." | 神马说：“放了我吧，只要你喊西夫卡，我就会来。”
      @ palace princess tower tsar
      Soon afterwards, the tsar sent out some news. | 不久，沙皇传下一个消息。
      His daughter would sit at the top of a tall tower. | 他的女儿将坐在一座高塔顶上。
      Whoever could jump up on a horse and take her ring could marry her. | 谁能骑马跳上去摘下她的戒指，就可以娶她。
      "You stay at home and pick mushrooms," the brothers told Ivan. | 哥哥们对伊万说：“你就在家采蘑菇吧。”
      @ meadow russian-man sparkles horse
      But Ivan went into the field and called, "Sivka, come to me!" | 伊万却走到田野里喊：“西夫卡，快到我这儿来！”
      He climbed into the horse's right ear and out of its left. | 他从马的右耳钻进去，从左耳钻出来。
      Now he was so handsome that nobody knew him. | 他一下子变得英俊极了，谁也认不出来。
      @ palace prince horse tower princess
      On the first day, he jumped and missed by three logs. | 第一天，他纵马一跳，差了三根圆木那么高。
      On the second day, he missed by one. | 第二天，只差一根。
      On the third day, he took the ring and rode off like the wind. | 第三天，他摘下戒指，一阵风似的跑了。
      @ cottage russian-man mushroom young-man
      When his brothers came home, he was lying on the stove with one hand tied up. | 哥哥们回来时，他正躺在炉炕上，一只手包着布。
      "I scratched it picking mushrooms," he said. | 他说：“采蘑菇时划破了。”
      @ palace-hall russian-man ring princess tsar
      Then the tsar asked everyone in the land to a feast. | 后来，沙皇请全国的人来赴宴。
      The princess walked along the tables and stopped beside Ivan. | 公主沿着餐桌走过去，在伊万身边停了下来。
      She untied his hand, and the ring lit up the whole hall. | 她解开他手上的布，戒指照亮了整个大厅。
      "Father," she said, "here is my husband." | 她说：“父亲，他就是我的丈夫。”
  - id: flying-ship
    title: The Flying Ship
    translation: 飞船
    level: long
    source: ATU 513B
    scenes: |
      @ forest russian-man russian-old-man bread
      The tsar promised his daughter to anyone who brought him a flying ship. | 沙皇许诺，谁能送来一艘飞船，就把女儿嫁给谁。
      A simple boy set off to try, with only dry bread in his bag. | 一个憨厚的小伙子带着几块干面包就上了路。
      He shared it with an old man. | 他把面包分给了一位老人。
      "Hit that tree once and go to sleep," said the man. | 老人说：“朝那棵树砍一下，然后去睡觉。”
      "And give a ride to everyone you meet." | “路上不管遇见谁，都要带上他。”
      @ sky russian-man ship hunter cook
      When the boy woke, there was the ship, and up it flew. | 小伙子醒来，飞船已经在眼前，它腾空而起。
      He picked up a man who could hear everything, and one who could run anywhere. | 他捎上了一个顺风耳和一个飞毛腿。
      Next came a great shooter and a great eater. | 接着是一个神枪手和一个大肚汉。
      Last came a man with magic straw, and one with magic sticks. | 最后是一个背着神草的人和一个背着神柴的人。
      @ palace russian-man ship tsar anger
      The tsar did not want a poor boy for a son. | 沙皇不想要一个穷女婿。
      "Bring me water from the end of the world before I finish dinner," he said. | 他说：“在我吃完饭之前，把天边的水取来。”
      The runner got there in one step, but he fell asleep. | 飞毛腿一步就到了，却在那儿睡着了。
      The listener heard him snoring, and the shooter woke him just in time. | 顺风耳听见了呼噜声，神枪手一枪把他惊醒，正好赶上。
      @ palace-hall cook feast tsar surprise
      "Now eat twelve oxen and forty ovens of bread," said the tsar. | 沙皇说：“现在吃掉十二头牛和四十炉面包。”
      "Is that all?" asked the eater. | 大肚汉问：“就这么点儿？”
      Then the tsar shut them in a red-hot bathhouse. | 沙皇又把他们关进烧得通红的浴室。
      The magic straw made it so cold that they needed blankets. | 神草一撒，里面冷得要盖被子。
      @ field russian-man sticks soldier soldier
      "Last of all, bring me an army!" | “最后，给我带一支军队来！”
      The sticks were thrown on the ground, and each became a soldier. | 神柴往地上一撒，每一根都变成了士兵。
      @ palace russian-man princess heart tsar
      The tsar looked out of the window and quickly ordered the wedding. | 沙皇往窗外一看，赶紧吩咐举行婚礼。
  - id: alyonushka
    title: The Little Brother Who Became a Goat
    translation: 阿廖努什卡和小弟弟
    level: long
    source: ATU 450
    scenes: |
      @ road young-woman little-boy sun
      Alyona and her little brother Ivan were walking a long way on a hot day. | 大热天里，阿廖娜带着弟弟伊万赶远路。
      "I'm so thirsty," said Ivan. "There's water in this cow's footprint." | 伊万说：“我好渴，这个牛蹄印里有水。”
      "Don't drink it, or you'll turn into a calf." | “别喝，喝了会变成小牛的。”
      Next they passed a horse's footprint, and she stopped him again. | 后来他们又经过一个马蹄印，姐姐又拦住了他。
      @ meadow young-woman tears little-goat
      But at a goat's footprint, he could not wait. | 可是见到羊蹄印时，他再也忍不住了。
      Alyona turned round, and a little goat was running after her. | 阿廖娜一回头，跟在身后的竟是一只小山羊。
      She sat down by a haystack and cried. | 她坐在草垛旁哭了起来。
      @ village young-woman little-goat merchant
      A kind merchant stopped and heard her story. | 一位好心的商人停下来，听了她的遭遇。
      He married her, and the goat ate at their table. | 他娶了她，小山羊也和他们同桌吃饭。
      @ river young-woman witch little-goat surprise
      But one day, a witch called Alyona down to the river. | 可是有一天，女巫把阿廖娜骗到了河边。
      She put a spell on her that held her under the water. | 她施了魔法，把阿廖娜困在水底。
      Then she took Alyona's shape and went to live in her house. | 然后她变成阿廖娜的样子，住进了她的家。
      Only the goat knew, so the witch said that he must be cooked. | 只有小山羊知道真相，女巫就说要把他煮了。
      @ river little-goat tears reeds man
      "Let me have one last drink at the river," he begged. | 他哀求道：“让我到河边喝最后一口水吧。”
      There he called, "Sister, swim up! They are lighting the fire!" | 他在河边喊：“姐姐，快游上来！他们在生火了！”
      "Brother, I can't," came a voice. "The weeds are holding my feet." | 水里传来声音：“弟弟，我上不来，水草缠住了我的脚。”
      A servant heard them and ran to tell the merchant. | 一个仆人听见了，跑去告诉商人。
      @ river young-woman net merchant little-goat
      They threw in a silk net and pulled her out, alive and well. | 人们撒下丝网，把她平平安安地拉了上来。
      The witch fled for ever. | 女巫逃走了，再也没回来。
      @ meadow young-woman heart little-boy
      The goat was so happy that he turned head over heels three times. | 小山羊高兴得连翻了三个跟头。
      And when he stood up, he was a boy again. | 等他站起来，又变回了小男孩。
  - id: sadko
    title: Sadko and the Sea King
    translation: 萨德阔和海王
    level: long
    source: Russian bylina, Sadko
    scenes: |
      @ pond russian-man harp music
      Sadko was a poor musician in the city of Novgorod. | 萨德阔是诺夫哥罗德城里的一个穷乐师。
      When nobody asked him to play, he sat by the lake and played to the water. | 没人请他弹琴的时候，他就坐在湖边弹给湖水听。
      @ pond russian-man surprise poseidon goldfish
      One evening, the Sea King rose out of the waves. | 一天傍晚，海王从波浪里升了起来。
      "Thank you for the music," he said. "Throw in a net tomorrow." | 他说：“谢谢你的琴声，明天来撒一网吧。”
      Sadko caught three fish with golden fins, and soon he was rich. | 萨德阔捞到三条金鳍鱼，很快就发了财。
      @ stormy-sea russian-man ship gold
      For twelve years he sailed the seas, and he forgot to thank the king. | 他在海上航行了十二年，却忘了感谢海王。
      Then one day, his ships stood still in the middle of a storm. | 有一天，他的船队在风暴中一动也不能动了。
      The sailors threw in silver and gold, but it did not help. | 水手们把金银扔进海里，也没有用。
      "It's me that he wants," said Sadko, and he jumped in. | “他要的是我。”萨德阔说完，跳进了大海。
      @ underwater russian-man harp poseidon music
      He sank down to a palace of shells. | 他一直沉到一座贝壳宫殿前。
      "At last!" said the Sea King. "Play for me!" | 海王说：“你可来了！快给我弹琴！”
      Sadko played, and the king danced for three days. | 萨德阔弹起琴，海王跳了三天三夜。
      Far above, the dance made huge waves, and ships began to sink. | 海面上掀起了巨浪，船一艘艘往下沉。
      @ underwater russian-man russian-old-man harp
      "Break your strings," whispered an old man. | 一位老人悄悄说：“把琴弦弄断。”
      "And when he offers you a bride, choose the very last." | “他让你挑新娘时，就挑最后一个。”
      Sadko broke the strings, and the sea grew calm. | 萨德阔扯断琴弦，大海平静了。
      @ underwater russian-man mermaid mermaid poseidon
      Nine hundred sea girls passed by, and he chose the last, who was a little river. | 九百位海的女儿从他面前走过，他挑了最后一位，她是一条小河。
      That night, he fell asleep at the bottom of the sea. | 那天夜里，他在海底睡着了。
      @ river russian-man heart ship
      He woke up on her bank, just outside his own city. | 醒来时，他躺在那条小河的岸边，就在自己的城外。
      His ships were sailing home, and he never went to sea again. | 他的船队正在归来，从此他再也不出海了。
  - id: finist-falcon
    title: Finist the Falcon
    translation: 雄鹰菲尼斯特
    level: long
    source: Afanasyev, The Feather of Finist the Falcon
    scenes: |
      @ cottage young-woman feather russian-old-man
      A father asked his three daughters what they wanted from the market. | 父亲问三个女儿，想要他从集市带回什么。
      Two asked for dresses, but Maria asked for a feather from Finist the Falcon. | 两个姐姐要裙子，玛丽亚却要雄鹰菲尼斯特的一根羽毛。
      @ night-cottage young-woman heart hawk prince
      That night she waved it, and a falcon flew in and became a prince. | 夜里她一挥羽毛，一只雄鹰飞进来，变成了王子。
      He came every evening, and they talked until morning. | 他每晚都来，两人一直聊到天亮。
      But her jealous sisters put sharp needles around the window. | 嫉妒的姐姐们却在窗框上插满了尖针。
      @ night-village hawk tears needle
      The falcon hurt his wings, and Maria did not wake. | 雄鹰的翅膀被扎伤了，玛丽亚却没有醒来。
      "You must wear out three pairs of iron shoes to find me," he cried. | 他叫道：“你得走破三双铁鞋，才能找到我。”
      @ forest young-woman boot russian-old-woman
      So she had iron shoes made, and she began to walk. | 她就打了铁鞋，上了路。
      Each time a pair wore out, she met an old woman who gave her a present. | 每走破一双，她就遇见一位老婆婆，得到一件礼物。
      She got a silver plate, a golden spindle and a needle that sewed by itself. | 她得到了银盘子、金纺锤和一根自己会绣花的针。
      @ palace young-woman plate queen
      At last she reached a palace, where a queen was keeping Finist. | 她终于来到一座宫殿，菲尼斯特被一位女王留在那里。
      "Sell me that plate," said the queen. | 女王说：“把那个盘子卖给我。”
      "You can have it if I may see him tonight." | “让我今晚见见他，盘子就给你。”
      @ palace-hall young-woman tears prince zzz
      But the queen gave him a sleeping drink, and Maria called to him in vain. | 可女王给他喝了让人昏睡的酒，玛丽亚怎么叫也叫不醒。
      She gave the spindle for a second night, and the needle for a third. | 她用纺锤换了第二夜，用针换了第三夜。
      As the sun rose, one hot tear{t ih1 r} fell on his face. | 太阳升起时，一滴热泪落在了他的脸上。
      @ palace young-woman heart prince queen
      "Maria!" he said, opening his eyes. | 他睁开眼睛：“玛丽亚！”
      "Who truly loves me?" he asked the people. "She who sold me, or she who searched?" | 他问众人：“谁真心爱我？是卖我的人，还是找我的人？”
      Everyone knew the answer, and the two went home together. | 答案人人都明白，他俩便一起回家去了。
  - id: tsar-saltan
    title: The Tale of Tsar Saltan
    translation: 沙皇萨尔坦的故事
    level: long
    source: Pushkin, The Tale of Tsar Saltan
    scenes: |
      @ palace tsar queen baby
      Tsar Saltan was away at war when his son was born. | 儿子出生时，沙皇萨尔坦正在外面打仗。
      The queen's jealous sisters changed his letter home. | 王后那两个嫉妒的姐姐偷换了他的回信。
      So the mother and baby were put in a barrel and thrown into the sea. | 于是，母子俩被装进木桶，扔进了大海。
      @ beach queen prince barrel
      The boy grew by the hour, and the waves carried them to an island. | 孩子一个钟头一个样地长大，海浪把他们送上了一座岛。
      He made a bow and went to look for food. | 他做了一张弓，去找吃的。
      @ beach prince bow swan hawk
      He saw a hawk attacking a white swan, and he shot it. | 他看见一只恶鹰在追白天鹅，就一箭射了过去。
      "You have saved my life," said the swan. "I won't forget." | 天鹅说：“你救了我的命，我不会忘记的。”
      Next morning, a shining city stood on the island, and its people made him their prince. | 第二天早上，岛上出现一座辉煌的城，百姓拥他做了大公。
      @ sea bee ship swan
      But he longed to see his father. | 可他很想见见父亲。
      So the swan turned him into a bee, and he followed a ship to the palace. | 天鹅就把他变成蜜蜂，他跟着一艘船飞到了王宫。
      @ palace-hall tsar merchant woman bee
      The sailors told the tsar about the new city. | 水手们向沙皇说起那座新城。
      "That's nothing," said an aunt. "I know of a squirrel that cracks golden nuts." | 一个姨妈说：“那算什么，我知道有只松鼠会嗑金核桃。”
      The bee stung her nose and flew home, and the swan gave him that squirrel. | 蜜蜂蜇了她的鼻子，飞回家去，天鹅就把那只松鼠送给了他。
      @ beach prince squirrel knight swan
      Next the aunts spoke of thirty-three knights from the sea, and he got those, too. | 姨妈们又说起海里的三十三位勇士，他也得到了。
      Last they spoke of a princess with a star on her forehead. | 最后，她们说起一位额头上有颗星星的公主。
      "You need not look far," said the swan, and she shook off her feathers. | “你不用到远处去找。”天鹅说着，抖落了羽毛。
      @ palace tsar queen prince princess
      At last the tsar sailed over to see these wonders. | 沙皇终于坐船来看这些奇迹了。
      But he looked only at the prince's mother, for he knew her at once. | 可他只望着大公的母亲，因为他一眼就认出了她。
      He was so happy that he even forgave the sisters. | 他太高兴了，连那两个姐姐也饶恕了。
  - id: ivans-salt
    title: Ivan's Ship of Salt
    translation: 伊万的一船盐
    level: long
    source: Afanasyev, Salt
    scenes: |
      @ beach russian-man ship merchant
      A merchant gave his two older sons fine ships, full of silk and fur. | 一个商人给两个大儿子每人一艘好船，装满了丝绸和毛皮。
      He did not think much of Ivan, so he gave him only some old wood. | 他看不上伊万，只给了他一船旧木板。
      @ beach russian-man salt mountain
      A storm blew Ivan to an empty island. | 一场风暴把伊万吹到了一座荒岛上。
      There he found a white mountain, and he tasted it. | 他看见一座白色的山，就尝了一口。
      It was pure salt! | 竟然全是盐！
      He threw out the wood and filled his ship. | 他扔掉木板，装了满满一船。
      @ palace-hall russian-man salt king
      He sailed on to a great city and showed it to the king. | 他航行到一座大城，把盐拿给国王看。
      "That's only white sand," said the king. "We have plenty of sand here." | 国王说：“不过是些白沙子，沙子我们这儿有的是。”
      Nobody in that land had ever heard of salt. | 原来那个国家谁也没听说过盐。
      @ cottage russian-man salt stew cook
      Ivan went to the palace kitchen and asked to rest there. | 伊万来到王宫的厨房，请求歇歇脚。
      When the cooks were not looking, he put a little in every dish. | 趁厨师们不注意，他往每道菜里都撒了一点儿。
      @ palace-hall king heart feast russian-man
      "This is the best dinner I have ever had!" cried the king. | 国王叫道：“我从没吃过这么好吃的饭！”
      "It's my white sand," said Ivan. | 伊万说：“是我那些白沙子的功劳。”
      The king paid a sack of gold for every sack of salt. | 国王用一袋金子换他一袋盐。
      The princess came to see the ship, and she liked Ivan enough to sail with him. | 公主来参观他的船，喜欢上了伊万，跟他一起出了海。
      @ sea russian-man giant ship
      On the way, his greedy brothers took the ship and pushed him into the sea. | 半路上，贪心的哥哥们抢了船，把他推下了海。
      But a friendly giant picked him up and carried him home through the waves. | 幸好一个友善的巨人把他捞起来，蹚着海浪送回了家。
      @ village russian-man princess merchant
      He walked in just as his brothers were boasting. | 他进门时，哥哥们正在吹牛。
      "This is the one who earned it all," said the princess. | 公主说：“这一切都是他挣来的。”
      And his father never called him foolish again. | 从此，父亲再也不说他傻了。
