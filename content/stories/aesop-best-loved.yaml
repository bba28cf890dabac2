id: aesop-best-loved
title: Best-Loved Fables
translation: 伊索寓言精选
collection: fables
cover: {color: yellow, sprites: [fox, grapes]}
stories:
  - id: hare-and-tortoise
    title: The Hare and the Tortoise
    translation: 龟兔赛跑
    level: short
    source: Perry 226
    scenes: |
      @ meadow hare tortoise
      A hare laughs at a tortoise. | 一只兔子在笑话乌龟。
      "You are so slow!" he says. | 他说：“你可真慢呀！”
      "Let's have a race," says the tortoise. | 乌龟说：“我们来赛跑吧。”
      @ road tortoise hare
      The hare runs very fast. | 兔子跑得飞快。
      Soon he is far ahead. | 不一会儿，他就遥遥领先了。
      @ meadow tree hare zzz tortoise
      He sits under a tree and sleeps. | 他坐在树下睡起觉来。
      The tortoise walks on and on. | 乌龟一直往前走。
      She does not stop. | 她一步也不停。
      @ road hare surprise tortoise flag
      The hare wakes up and runs. | 兔子醒了，拔腿就跑。
      But he is too late. | 可是已经来不及了。
      The slow tortoise wins the race! | 慢吞吞的乌龟赢了比赛！
  - id: lion-and-mouse
    title: The Lion and the Mouse
    translation: 狮子和老鼠
    level: short
    source: Perry 150
    scenes: |
      @ savanna lion zzz mouse
      A big lion is sleeping. | 一头大狮子正在睡觉。
      A little mouse runs over his nose. | 一只小老鼠从他的鼻子上跑了过去。
      @ savanna lion anger mouse
      The lion wakes up and catches her. | 狮子醒了，一把抓住了她。
      "Please let me go," she says. | 她说：“请放了我吧。”
      "One day I will help you." | “总有一天我会帮你的。”
      The lion laughs and lets her go. | 狮子哈哈大笑，放走了她。
      @ forest lion net mouse
      Later, the lion falls into a net. | 后来，狮子掉进了一张网里。
      The mouse hears him roar. | 老鼠听见了他的吼声。
      She bites through the ropes. | 她把绳子一根根咬断。
      @ savanna lion heart mouse
      The lion is free! | 狮子得救了！
      "Thank you, little friend," he says. | 他说：“谢谢你，小小的朋友。”
  - id: fox-and-grapes
    title: The Fox and the Grapes
    translation: 狐狸和葡萄
    level: short
    source: Perry 15
    scenes: |
      @ road fox
      It is a hot day. | 天气很热。
      A fox is hungry and thirsty. | 一只狐狸又饿又渴。
      @ garden fox heart grapes
      He sees some big purple grapes. | 他看见了一串紫色的大葡萄。
      "They look so sweet!" he says. | 他说：“它们看起来真甜！”
      But the grapes are very high. | 可是葡萄挂得很高。
      @ garden fox anger grapes
      The fox jumps and jumps. | 狐狸跳呀，跳呀。
      He cannot get them. | 他怎么也够不着。
      Now his legs are tired. | 他的腿都跳酸了。
      @ road fox
      The fox walks away. | 狐狸只好走开了。
      "I don't want them," he says. | 他说：“我才不想吃呢。”
      "I am sure they are sour." | “那些葡萄肯定是酸的。”
  - id: crow-and-pitcher
    title: The Crow and the Pitcher
    translation: 乌鸦喝水
    level: short
    source: Perry 390
    scenes: |
      @ field crow
      A crow is very thirsty. | 一只乌鸦口渴极了。
      She looks everywhere for water. | 她到处找水喝。
      @ garden crow question pitcher
      She finds a tall pitcher. | 她找到了一个高高的水罐。
      There is a little water in it. | 罐子里有一点儿水。
      But her beak is too short. | 可是她的嘴太短了。
      @ garden stones crow idea pitcher
      Then she sees some small stones. | 这时，她看见了一些小石子。
      She drops them in, one by one. | 她把石子一颗一颗地放进去。
      Up, up, up comes the water. | 水一点一点地升了上来。
      @ garden crow music pitcher
      Now the crow can drink. | 现在乌鸦喝着水了。
      What a clever bird! | 多聪明的鸟儿呀！
  - id: ant-and-dove
    title: The Ant and the Dove
    translation: 蚂蚁和鸽子
    level: short
    source: Perry 235
    scenes: |
      @ river ant surprise
      An ant goes to the river to drink. | 一只蚂蚁到河边喝水。
      Oh no, he falls in! | 哎呀，他掉进了水里！
      @ river ant dove tree
      A dove sees him from a tree. | 树上的鸽子看见了他。
      She drops a leaf into the water. | 她把一片树叶丢到水里。
      The ant climbs on, and he is safe. | 蚂蚁爬上树叶，得救了。
      @ forest ant hunter dove
      The next day, a hunter comes. | 第二天，来了一个猎人。
      He wants to catch the dove. | 他想捉住鸽子。
      The ant bites his foot. | 蚂蚁咬了一口他的脚。
      "Ouch!" cries the hunter. | 猎人大叫：“哎哟！”
      @ meadow ant heart dove
      The dove hears him and flies away. | 鸽子听见叫声，飞走了。
      Good friends help each other. | 好朋友总是互相帮助。
  - id: north-wind-and-sun
    title: The North Wind and the Sun
    translation: 北风和太阳
    level: medium
    source: Perry 46
    scenes: |
      @ sky wind sun
      One morning, the North Wind met the Sun. | 一天早上，北风遇见了太阳。
      "I am stronger than you," said the Wind. | 北风说：“我比你更强大。”
      "Are you sure?" asked the Sun with a smile. | 太阳笑着问：“真的吗？”
      @ road wind man sun
      Just then, a man came along the road. | 就在这时，路上走来一个人。
      He was wearing a long, thick coat. | 他穿着一件又长又厚的大衣。
      "Who can make him take it off?" asked the Sun. | 太阳问：“谁能让他脱下大衣呢？”
      @ road wind anger man
      The Wind went first and blew with all his might. | 北风先来，他使出全身的力气吹了起来。
      The trees shook, and the leaves flew everywhere. | 大树直摇晃，树叶满天飞。
      But the man only held his coat more tightly. | 可是那个人把大衣裹得更紧了。
      At last the Wind was too tired to blow. | 最后，北风累得再也吹不动了。
      @ road man sun
      Then the Sun came out and shone softly. | 接着太阳出来了，柔和地照着大地。
      The man felt warm and opened his buttons. | 那个人觉得暖和了，解开了扣子。
      Soon he took off his coat and sat down. | 不一会儿，他就脱下大衣，坐了下来。
      @ sky wind sun sparkles
      "You see, my friend," said the Sun. | 太阳说：“你瞧，我的朋友。”
      "Being gentle can do more than being rough." | “温和比粗暴更有力量。”
  - id: boy-who-cried-wolf
    title: The Boy Who Cried Wolf
    translation: 狼来了
    level: medium
    source: Perry 210
    scenes: |
      @ meadow shepherd sheep sheep
      A boy looked after sheep on a green hill. | 一个男孩在绿色的山坡上放羊。
      Every day was the same, and he was bored. | 每天都一个样，他觉得很无聊。
      So he shouted, "Wolf, wolf, please help me!" | 于是他大喊：“狼来了，狼来了，救命呀！”
      @ meadow farmer woman shepherd sheep
      The farmers left their work and ran up the hill. | 农夫们放下手里的活儿，跑上山来。
      But there was no wolf, only a laughing boy. | 可是哪儿有狼，只有一个哈哈大笑的男孩。
      The next day, he played the same trick again. | 第二天，他又开了同样的玩笑。
      The farmers went home very angry. | 农夫们气呼呼地回家了。
      @ meadow wolf sheep shepherd surprise
      Then one evening, a real wolf came out of the woods. | 一天傍晚，真的有一只狼从树林里钻了出来。
      "Help, the wolf is really here!" cried the boy. | 男孩大喊：“救命啊，狼真的来了！”
      @ village farmer woman
      "It's just another trick," said the farmers. | 农夫们说：“他又在骗人了。”
      Nobody came to help. | 谁也没有去帮忙。
      @ meadow shepherd tears
      The wolf chased all the sheep away. | 狼把羊全都赶跑了。
      The boy sat down on the empty hill and cried. | 男孩坐在空荡荡的山坡上哭了。
      He never told a lie again. | 从此，他再也不说谎了。
  - id: town-mouse-and-country-mouse
    title: The Town Mouse and the Country Mouse
    translation: 城里老鼠和乡下老鼠
    level: long
    source: Perry 352
    scenes: |
      @ field mouse wheat
      A little mouse lived at the edge of a quiet field. | 一只小老鼠住在安静的田野边。
      Her home was small, but it was warm and dry. | 她的家很小，却又暖和又干爽。
      One autumn day, her cousin came from the town to visit. | 秋天里的一天，她的表哥从城里来看她。
      @ field mouse wheat town-mouse
      The country mouse brought out her best wheat and beans. | 乡下老鼠端出了家里最好的麦粒和豆子。
      The town mouse took one bite and put the rest down. | 城里老鼠咬了一口，就放下了。
      "How can you eat such plain food every day?" he asked. | 他问：“你怎么能天天吃这么没味道的东西呢？”
      "Come home with me, and you will eat like a queen." | “跟我回家吧，你会吃得像女王一样好。”
      @ night-village mouse town-mouse
      They walked all day and reached the town after dark. | 他们走了一整天，天黑以后才到城里。
      The country mouse had never seen so many lights. | 乡下老鼠从没见过这么多的灯。
      They crept under the door of a very grand house. | 他们从门缝底下钻进了一座气派的大房子。
      @ palace-hall mouse cheese bread town-mouse
      On the table there was cheese, bread, cake and honey. | 桌子上有奶酪、面包、蛋糕和蜂蜜。
      "How lucky you are!" said the country mouse. | 乡下老鼠说：“你可真有福气！”
      She was just about to eat when the door flew open. | 她刚要吃，门突然开了。
      @ palace-hall man mouse surprise town-mouse
      A man walked in, and the two mice ran for a hole. | 一个人走了进来，两只老鼠赶紧往洞里跑。
      They waited in the dark until he went away. | 他们躲在黑暗里，一直等到他离开。
      Then they climbed back up to try again. | 然后，他们又爬上了桌子。
      @ palace-hall cat mouse surprise town-mouse
      This time a big cat jumped out from behind a chair. | 这一回，一只大猫从椅子后面跳了出来。
      The country mouse ran so fast that her heart hurt. | 乡下老鼠拼命地跑，心都快跳出来了。
      "Don't worry, this happens every night," whispered her cousin. | 表哥小声说：“别担心，每天晚上都是这样的。”
      @ field mouse heart wheat
      "Then you may keep your cake," she said, and she hurried home. | “那蛋糕还是留给你自己吧。”她说完就赶回了家。
      That night she ate her beans slowly under the stars. | 那天晚上，她在星空下慢慢地吃着豆子。
      A simple meal in peace was better than a feast in fear. | 安安心心吃粗茶淡饭，胜过提心吊胆吃山珍海味。
