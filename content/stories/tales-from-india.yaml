id: tales-from-india
title: Folk Tales of India
translation: 印度民间故事
collection: indian-tales
cover: {color: green, sprites: [tiger, jackal]}
stories:
  - id: tiger-in-cage
    title: The Tiger in the Cage
    translation: 笼子里的老虎
    level: long
    source: Jacobs's Indian Fairy Tales, The Tiger the Brahman and the Jackal
    scenes: |
      @ jungle indian-old-man tiger cage
      A kind old man was walking along when he saw a tiger in a cage. | 一位好心的老人走在路上，看见笼子里关着一只老虎。
      "Let me out!" begged the tiger. "I promise I won't hurt you." | 老虎哀求道：“放我出去吧！我保证不伤害你。”
      The man felt sorry for him and opened the door. | 老人觉得他可怜，就打开了笼门。
      @ jungle indian-old-man surprise tiger
      "How foolish you are!" said the tiger. "Now I'm going to eat you." | 老虎说：“你可真傻！现在我要吃了你。”
      "That isn't fair! Let me ask three others what they think." | “这不公平！让我去找三位来评评理。”
      @ road indian-old-man tears tree buffalo
      First he asked a tree. | 他先问一棵树。
      "I give people shade, and they break my branches," it said. "Nothing is fair." | 树说：“我给人遮阴，人却折我的枝。哪有什么公平？”
      The old buffalo said the same, and so did the road. | 老水牛也这么说，大路也这么说。
      @ road indian-old-man jackal question
      As he walked sadly back, he met a jackal and told him everything. | 他伤心地往回走，遇见一只胡狼，就把事情全告诉了他。
      "Oh dear, how confusing," said the jackal. "I had better see the place." | 胡狼说：“哎呀，真把我听糊涂了。我得去现场看看。”
      @ jungle jackal question tiger cage
      "Now then," he said, when they got there. "The man was in the cage." | 到了那儿，他说：“这么说，当时这个人在笼子里。”
      "No, I was in the cage," said the tiger. | 老虎说：“不对，是我在笼子里。”
      "Of course. I was in the cage. No, the cage was in the tiger!" | “对对，是我在笼子里。不对，是笼子在老虎里！”
      "Listen, you fool! I am the tiger, and I was in there!" | “听着，笨蛋！我是老虎，是我在那里面！”
      "Oh, my poor head. But how did you get in?" | “唉，我这笨脑袋。可你是怎么进去的呢？”
      @ jungle jackal tiger anger cage
      "Like this!" roared the tiger, and he jumped inside. | “就这样！”老虎大吼一声，跳了进去。
      "Now do you understand?" | “现在你明白了吧？”
      @ jungle indian-old-man jackal lock cage
      "Perfectly," said the jackal, and he locked the door. | “完全明白了。”胡狼说着，锁上了笼门。
      "And I think we will leave things just as they were." | “我看，还是照原来的样子最好。”
  - id: lambikin
    title: Lambikin
    translation: 鼓里的小羊
    level: medium
    source: Jacobs's Indian Fairy Tales, The Lambikin
    scenes: |
      @ meadow lamb jackal
      Little Lambikin was skipping to his granny's when he met a jackal. | 小羊蹦蹦跳跳地去奶奶家，路上遇见一只胡狼。
      "I'm going to eat you!" said the jackal. | 胡狼说：“我要吃了你！”
      "Wait until I come back," said Lambikin. "I'll be much fatter." | 小羊说：“等我回来再吃吧，那时我会胖得多。”
      @ jungle lamb tiger wolf
      He said the same to a tiger and a wolf. | 遇到老虎和狼，他也这么说。
      @ farm lamb corn sheep
      At Granny's, he ate corn for seven days. | 在奶奶家，他吃了七天玉米。
      "Granny, please make me a little drum," he said. | 他说：“奶奶，请给我做一面小鼓吧。”
      He climbed inside and rolled off down the road. | 他钻进鼓里，顺着大路滚了起来。
      @ jungle drum tiger question
      "Little drum, have you seen Lambikin?" asked the tiger. | 老虎问：“小鼓，你看见小羊了吗？”
      "He's lost in the forest! Roll on, little drum!" | “在森林里迷路啦！小鼓小鼓，快快滚！”
      The wolf got the same answer. | 狼听到的也是这句话。
      @ meadow drum music jackal
      Lambikin was so pleased that he began to sing. | 小羊得意极了，唱起歌来。
      "I know that voice!" cried the jackal, and he gave chase. | “我认得这个声音！”胡狼大叫着追了上来。
      @ farm lamb heart drum
      But the road went downhill, and the drum rolled safely home. | 幸好前面是下坡，小鼓一路平安地滚回了家。
  - id: dinner-for-moons-mother
    title: Dinner for the Moon's Mother
    translation: 太阳、风和月亮去赴宴
    level: medium
    source: Jacobs's Indian Fairy Tales, How Sun Moon and Wind Went Out to Dinner
    scenes: |
      @ sky sun wind moon feast
      One day, Sun, Wind and Moon went out to dinner. | 一天，太阳、风和月亮出门去赴宴。
      Their mother, a faraway star, waited alone at home. | 他们的妈妈是一颗遥远的星星，独自在家里等着。
      Sun and Wind ate everything they could reach. | 太阳和风把够得着的东西全吃光了。
      But Moon saved a little from every dish. | 月亮却从每道菜里都留下一点。
      @ night-sky shining-star sun wind
      "What have you brought me, children?" asked their mother. | 妈妈问：“孩子们，你们给我带了什么？”
      "Nothing," said Sun. "I went to enjoy myself." | 太阳说：“什么也没带，我是去自己享受的。”
      "So did I," said Wind. | 风说：“我也是。”
      @ night-sky shining-star moon rice
      "Get a plate, Mother," said Moon. "Look what I have!" | 月亮说：“妈妈，拿个盘子来，看我带了什么！”
      @ desert sun wind indian-man
      Then the mother spoke to each of them. | 于是，妈妈对他们一个一个地说。
      "Sun, you will burn, and people will hide from you." | “太阳，你会热得烫人，人们都要躲着你。”
      "Wind, you will blow hot dust, and nobody will welcome you." | “风，你会卷起热沙，谁也不欢迎你。”
      @ night-village moon indian-girl heart
      "But Moon, you remembered me, so you'll be cool and lovely." | “可是月亮，你心里想着我，你会又清凉又美丽。”
      And so she is, to this day. | 直到今天，月亮还是这样。
  - id: one-grain-of-rice
    title: One Grain of Rice
    translation: 棋盘上的米粒
    level: medium
    source: Indian legend, The Rice and the Chessboard
    scenes: |
      @ indian-palace indian-sage indian-king heart
      A wise man invented the game of chess for his king. | 一位智者为国王发明了国际象棋。
      "Wonderful!" said the king. "Ask for anything you like." | 国王说：“太妙了！你想要什么都可以。”
      "Just one grain of rice for the first square," he said. | 智者说：“只要在第一格放一粒米。”
      "Then two for the second, and four for the third." | “第二格放两粒，第三格放四粒。”
      "Keep doubling it, for all sixty-four squares." | “每格加一倍，放满六十四格。”
      @ indian-palace indian-king rice
      "Is that all?" laughed the king, and he sent for a bag. | “就这么点儿？”国王笑着叫人拿来一袋米。
      The first row needed only a spoonful. | 第一排只用了一小勺。
      The second row needed a few bowls. | 第二排用了几碗。
      @ indian-palace indian-king surprise sack sack
      The third row took sack after sack. | 第三排用了一袋又一袋。
      Before long, the king's store rooms were empty. | 没多久，国王的粮仓就空了。
      @ indian-palace indian-merchant abacus indian-king indian-sage
      "Sir," whispered his minister, "there isn't enough rice in the world!" | 大臣小声说：“陛下，全世界的米都不够呀！”
      The king turned to the wise man and bowed. | 国王转过身，向智者鞠了一躬。
      "Your game is clever," he said, "but your wish is cleverer." | 他说：“你的棋很妙，你的要求更妙。”
  - id: camel-and-jackal
    title: The Camel and the Jackal
    translation: 骆驼和胡狼
    level: medium
    source: Indian folk tale, The Camel and the Jackal
    scenes: |
      @ river camel jackal
      "There's sugar cane across the river," a jackal told a camel. | 胡狼对骆驼说：“河对岸有甘蔗。”
      "Carry me over, and we can both have dinner." | “你驮我过去，我们俩都能吃上一顿。”
      @ field camel jackal music
      The jackal ate some crabs, and he was soon full. | 胡狼吃了几只螃蟹，很快就饱了。
      Then he ran round the field, singing loudly. | 接着，他绕着田地大声唱起歌来。
      @ field camel tears indian-man anger
      The farmers came and chased the hungry camel out with sticks. | 农夫们赶来，用棍子把还饿着的骆驼赶了出去。
      "Why did you make that noise?" asked the camel. | 骆驼问：“你为什么要叫？”
      "Oh, I always sing after dinner. It's just my habit." | “哦，我吃完饭总要唱歌，这是我的习惯。”
      @ river camel jackal surprise
      They started back across the river. | 他们开始过河回家。
      In the deepest part, the camel stopped. | 走到水最深的地方，骆驼停住了。
      "I feel like rolling over," he said. | 他说：“我想打个滚。”
      "No! Why would you do that?" | “别！你为什么要打滚？”
      "Oh, I always roll after dinner. It's just my habit." | “哦，我吃完饭总要打滚，这是我的习惯。”
      @ river camel jackal dizzy wave
      The jackal had a long, cold swim home. | 胡狼在冷水里游了好久才到家。
  - id: ganeshas-race
    title: Ganesha's Race
    translation: 象头神赛跑
    level: medium
    source: Shiva Purana, Ganesha Circles His Parents
    scenes: |
      @ mountain indian-king indian-queen mango ganesha
      The god Shiva and his wife had one magic mango. | 湿婆神和妻子得到了一个神奇的芒果。
      Both of their sons wanted it. | 两个儿子都想要。
      "Race three times round the world," said Shiva. "The winner gets it." | 湿婆说：“绕世界跑三圈，谁赢了就归谁。”
      @ sky indian-boy peacock
      One brother jumped on his peacock and flew off at once. | 一个儿子跳上孔雀，立刻飞走了。
      @ mountain ganesha question mouse
      Ganesha had an elephant's head and a big round tummy. | 象头神长着大象的脑袋，还有圆滚滚的大肚子。
      And all he had to ride was a mouse! | 他的坐骑却只是一只小老鼠！
      He sat and thought for a while. | 他坐下来想了一会儿。
      @ mountain ganesha idea indian-king indian-queen
      Then he walked slowly round his parents, three times. | 然后，他绕着父母慢慢地走了三圈。
      "I have finished," he said. | 他说：“我跑完了。”
      "But you haven't been anywhere!" said his mother. | 妈妈说：“可你哪儿也没去呀！”
      "You two are my whole world," said Ganesha. | 象头神说：“你们就是我的整个世界。”
      @ mountain ganesha mango indian-boy surprise
      Much later, his brother came home, hot and tired. | 过了很久，他的兄弟才又热又累地赶回来。
      Ganesha was sitting there with the mango. | 象头神正捧着芒果坐在那儿呢。
  - id: squirrel-and-bridge
    title: The Squirrel and the Bridge
    translation: 小松鼠造桥
    level: short
    source: Ramayana folk tradition, The Squirrel's Stripes
    scenes: |
      @ beach indian-king monkey rock squirrel
      Prince Rama needed a bridge across the sea. | 罗摩王子要造一座跨海大桥。
      Strong monkeys carried great rocks for him. | 强壮的猴子们为他搬来大石头。
      A squirrel brought tiny stones and sand. | 一只松鼠运来小石子和沙子。
      @ beach monkey squirrel tears stones
      "Go away! You're too small," they laughed. | 猴子们笑她：“走开！你太小啦。”
      @ beach indian-king squirrel bridge
      But Rama picked her up. | 罗摩却把她捧了起来。
      "Her little stones fill the holes," he said. | 他说：“她的小石子填满了缝隙。”
      "They hold your big rocks together." | “有了它们，你们的大石头才牢固。”
      @ beach indian-king chipmunk heart
      He stroked her back with three fingers. | 他用三根手指摸了摸她的背。
      Indian squirrels still have those three stripes. | 直到今天，印度的松鼠背上还有三道条纹。
  - id: eye-of-bird
    title: The Eye of the Bird
    translation: 鸟的眼睛
    level: short
    source: Mahabharata, Drona's Test
    scenes: |
      @ forest indian-sage indian-boy tree bird
      A teacher put a wooden bird up high. | 老师把一只木鸟放在高高的树上。
      "Aim at its eye," he told the princes. | 他对王子们说：“瞄准它的眼睛。”
      "Now, what do you see?" | “现在，你们看见了什么？”
      @ forest indian-sage indian-boy bow
      "The tree, the sky and you," said one. | 一个说：“树、天空，还有您。”
      "Put down your bow," said the teacher. | 老师说：“把弓放下吧。”
      @ forest indian-sage indian-man bow bird
      Then it was Arjuna's turn. | 接着轮到了阿周那。
      "I see the eye." | “我看见了眼睛。”
      "And the tree? And the bird?" | “树呢？鸟呢？”
      "No, sir. Only the eye." | “没看见，老师。只有眼睛。”
      @ forest indian-sage heart indian-man target
      "Shoot!" And the arrow flew straight to it. | “放箭！”箭不偏不倚，正中鸟眼。
  - id: how-many-crows
    title: How Many Crows?
    translation: 城里有多少只乌鸦
    level: short
    source: Akbar and Birbal, Counting the Crows
    scenes: |
      @ indian-palace indian-king indian-man crow
      King Akbar loved to ask hard questions. | 阿克巴大帝喜欢出难题。
      "How many crows live in my city?" | “我的城里住着多少只乌鸦？”
      "Nine thousand and six," said Birbal at once. | 比尔巴马上回答：“九千零六只。”
      @ indian-palace indian-king question indian-man crow
      "I'll count them. What if there are more?" | “我可要数一数。要是多了呢？”
      "Then their friends have come to visit." | “那就是有朋友来看它们了。”
      "And what if there are fewer?" | “要是少了呢？”
      @ sky flying-crow flying-crow flying-crow
      "Then some have gone on holiday." | “那就是有几只出门度假去了。”
      @ indian-palace indian-king heart indian-man
      The king laughed and laughed. | 大帝笑个不停。
      He never did count the crows. | 他到底也没去数乌鸦。
  - id: birbal-cooks-rice
    title: Birbal Cooks Rice
    translation: 比尔巴煮饭
    level: medium
    source: Akbar and Birbal, Birbal's Khichdi
    scenes: |
      @ night-pond indian-old-man lantern
      King Akbar offered gold for standing all night in a cold lake. | 阿克巴大帝悬赏：谁能在冷湖里站一夜，就赏他金子。
      A poor man did it. | 一个穷人做到了。
      @ indian-palace indian-king indian-old-man tears
      "How did you manage?" asked the king. | 大帝问：“你是怎么熬过来的？”
      "I watched a lamp, far away in your palace." | “我一直望着远处王宫里的一盏灯。”
      "Then the lamp kept you warm! No gold for you." | “那就是灯给你取了暖！金子不能给你。”
      @ indian-palace indian-king question
      The next day, his minister Birbal did not come to work. | 第二天，大臣比尔巴没来上朝。
      He sent word that his rice was still cooking. | 他捎话说，他的饭还没煮熟。
      After five hours, the king went to see. | 等了五个钟头，大帝亲自去看。
      @ garden indian-king indian-man fire tree
      A tiny fire was burning on the ground. | 地上烧着一小堆火。
      The pot was hanging at the top of a tree. | 锅却挂在树顶上。
      "The heat can never reach that far!" said the king. | 大帝说：“隔得那么远，热气怎么到得了！”
      "It's much nearer than your lamp was," said Birbal. | 比尔巴说：“比您的那盏灯可近多了。”
      @ indian-palace indian-king gold indian-old-man heart
      The poor man had his gold that same afternoon. | 当天下午，穷人就拿到了金子。
  - id: magic-sticks
    title: The Magic Sticks
    translation: 会变长的木棍
    level: short
    source: Akbar and Birbal, The Thief's Stick
    scenes: |
      @ desert-town indian-merchant tears indian-man
      Someone had stolen a merchant's gold. | 商人的金子被偷了。
      Birbal gave each servant a stick. | 比尔巴发给每个仆人一根木棍。
      "These magic sticks are all the same." | “这些魔棍都一样长。”
      "But the thief's will grow tonight." | “可是小偷的那根，今晚会变长。”
      @ night-cottage thief knife sticks
      One servant could not sleep. | 有个仆人怎么也睡不着。
      He cut a little off his stick. | 他把自己的木棍削短了一截。
      @ desert-town indian-man sticks thief surprise
      In the morning, one stick was shorter. | 早上，有一根木棍比别的短。
      "Here is your thief," said Birbal. | 比尔巴说：“他就是小偷。”
      @ desert-town indian-merchant heart gold indian-man
      "The sticks weren't magic at all!" | “这些木棍根本没有魔法！”
  - id: whose-water-is-it
    title: Whose Water Is It?
    translation: 井水是谁的
    level: short
    source: Akbar and Birbal, The Farmer's Well
    scenes: |
      @ field indian-old-man well indian-merchant
      A farmer bought a well from his neighbour. | 农夫向邻居买了一口井。
      Next day, he came for water. | 第二天，他来打水。
      "Stop!" said the neighbour. | 邻居说：“住手！”
      "I sold the well, not the water." | “我卖的是井，不是水。”
      @ indian-palace indian-old-man indian-man indian-merchant
      The farmer asked Birbal for help. | 农夫去请比尔巴帮忙。
      "So the water is yours?" Birbal asked. | 比尔巴问邻居：“这么说，水是你的？”
      "Then why is it in his well?" | “那它为什么放在人家的井里？”
      "Take it out, or pay him rent!" | “要么搬走，要么付租金！”
      @ field indian-old-man heart well bucket
      The neighbour had nothing to say. | 邻居无话可说。
      The farmer watered his fields that day. | 农夫当天就浇上了地。
  - id: cat-who-hated-milk
    title: The Cat Who Hated Milk
    translation: 不喝牛奶的猫
    level: medium
    source: Tenali Raman, The Cat and the Milk
    scenes: |
      @ indian-palace indian-king cat cow
      The city was full of mice, so the king had an idea. | 城里老鼠成灾，国王想了个主意。
      Every family got a cat, and a cow to feed it. | 每家发一只猫，再发一头奶牛来喂猫。
      The cats grew fat, while the children had no milk. | 猫越长越肥，孩子们却没有奶喝。
      @ cottage indian-man cat surprise bowl
      Clever Raman gave his cat a bowl of rather hot milk. | 聪明的拉曼给他的猫端了一碗有点烫的牛奶。
      She touched it once and would never try milk again. | 猫碰了一下，从此再也不肯喝牛奶了。
      So his family drank it, and she caught mice. | 于是牛奶给家里人喝，猫去捉老鼠。
      @ indian-palace indian-king anger indian-man cat
      One day, the king asked to see all the cats. | 一天，国王要看看所有的猫。
      "Why is yours so thin?" he asked. | 他问：“你的猫怎么这么瘦？”
      "She hates milk, sir." | “陛下，她讨厌牛奶。”
      The king put down a bowl, and the cat ran away! | 国王放下一碗奶，猫果然掉头就跑！
      @ indian-palace indian-king idea indian-man indian-girl
      "And mine is the only house without mice," said Raman. | 拉曼说：“而且全城只有我家没有老鼠。”
      "Shouldn't the people be fed before the cats?" | “难道不该先让人吃饱，再喂猫吗？”
      The king agreed, and from then on the children got the milk. | 国王觉得有理，从那以后，牛奶都给孩子们喝了。
  - id: thieves-water-garden
    title: Thieves Water the Garden
    translation: 小偷浇园子
    level: medium
    source: Tenali Raman, The Thieves and the Well
    scenes: |
      @ night-village indian-man indian-woman bush thief
      One dry summer night, Raman saw thieves hiding in his garden. | 一个干旱的夏夜，拉曼发现园子里藏着小偷。
      "Wife!" he said loudly. "There are many thieves about these days." | 他大声说：“夫人！最近小偷可真多。”
      "Let's hide all our gold in the well." | “我们把金子都藏到井里吧。”
      @ night-village indian-man chest well indian-woman
      They dragged out a heavy box and dropped it in. | 他们拖出一只沉甸甸的箱子，扔进了井里。
      Then they went to bed. | 然后就去睡觉了。
      @ night-village thief bucket well thief
      The thieves hurried to the well and began to empty it. | 小偷们赶紧跑到井边，开始往外打水。
      All night, they poured bucket after bucket on the ground. | 整整一夜，他们把一桶又一桶水倒在地上。
      The water ran down to the beans and the mango trees. | 水流进了豆子地，流到了芒果树下。
      @ garden thief surprise chest stones
      At sunrise, they finally pulled up the box. | 太阳出来时，他们终于把箱子捞了上来。
      It was full of stones! | 里面全是石头！
      @ garden indian-man heart seedling thief
      "That's enough, thank you," called Raman from the window. | 拉曼在窗口喊道：“够啦，谢谢你们。”
      "My garden has never been so well watered!" | “我的园子从来没浇得这么透过！”
  - id: sugar-in-milk
    title: Sugar in the Milk
    translation: 牛奶里的糖
    level: short
    source: Parsi legend, Sugar in the Milk
    scenes: |
      @ beach ship arab-old-man arab-woman
      Some people sailed to India from far away. | 一群人从远方坐船来到印度。
      They needed a new home. | 他们需要一个新家。
      @ indian-palace indian-king milk arab-old-man
      The king could not speak their language. | 国王不会说他们的话。
      He showed them a full cup of milk. | 他端给他们满满一杯牛奶。
      It meant, "My land is full." | 意思是：“我的国家已经满了。”
      @ indian-palace indian-king question arab-old-man spoon
      Their leader gently added some sugar. | 他们的首领轻轻地加了一点糖。
      Not one drop ran over. | 一滴奶也没有溢出来。
      @ indian-palace indian-king heart arab-old-man arab-girl
      The king tasted it and understood. | 国王尝了一口，明白了。
      They would make his land sweeter. | 他们会让这个国家更甜美。
      He opened his arms to welcome them. | 他张开双臂欢迎他们。
