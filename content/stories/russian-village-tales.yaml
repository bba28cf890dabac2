id: russian-village-tales
title: Russian Village Tales
translation: 俄罗斯民间故事
collection: european-tales
cover: {color: yellow, sprites: [fox, rooster]}
stories:
  - id: axe-porridge
    title: Axe Porridge
    translation: 斧头粥
    level: medium
    source: ATU 1548
    scenes: |
      @ village soldier axe russian-old-woman
      A hungry soldier asked an old woman for some food. | 一个饥饿的士兵向老太太讨点儿吃的。
      "I have nothing at all," she said, but she had plenty. | 她说：“我什么也没有。”其实她有的是。
      "Never mind," he said. "I'll make porridge from this axe." | 士兵说：“没关系，我用这把斧头煮粥。”
      @ cottage soldier pot axe russian-old-woman
      She had never seen that, so she brought a pot. | 老太太从没见过，就拿来一口锅。
      He boiled the axe and tasted the water. | 士兵把斧头煮上，尝了尝汤。
      "Not bad! It only needs some salt." | “不错！就差点儿盐。”
      She found some salt. | 她找来了盐。
      @ cottage soldier pot butter russian-old-woman
      "A handful of oats would help." | “再来一把燕麦就更好了。”
      She found some oats. | 她找来了燕麦。
      "And with butter, it would be fit for a king!" | “要是加点儿黄油，连国王都会爱吃！”
      She ran for the butter. | 她赶紧跑去拿黄油。
      @ cottage soldier porridge russian-old-woman heart
      They ate it all up. | 他们把粥吃了个精光。
      "Who knew that an axe could taste so good?" she said. | 她说：“谁想得到斧头这么好吃？”
      "But when do we eat the axe itself?" | “可斧头什么时候吃呢？”
      "It needs more cooking," said the soldier. "I'll take it along." | 士兵说：“还没煮烂，我带着路上接着煮。”
  - id: cat-rooster-and-fox
    title: The Rooster with the Golden Comb
    translation: 金冠公鸡
    level: medium
    source: ATU 61B
    scenes: |
      @ forest rooster cat stick-house
      A cat and a rooster lived in a little house. | 猫和公鸡住在一座小房子里。
      "I'm going to cut wood," said the cat. "Don't look out." | 猫说：“我去砍柴，你别往窗外看。”
      @ forest rooster stick-house fox music
      Soon the fox came and sang under the window. | 不久，狐狸来到窗下唱歌。
      "Rooster, rooster, golden comb, I have peas to bring you home!" | “公鸡公鸡金冠子，我来给你送豆子！”
      He looked out, and she grabbed him. | 公鸡一探头，就被她抓住了。
      "Cat, help!" he cried, and the cat saved him. | 他大叫：“猫，救命！”猫把他救了回来。
      @ road fox rooster surprise
      Next day, he did just the same thing. | 第二天，他又上了同样的当。
      This time, the cat was too far away to hear. | 这一回，猫离得太远，没有听见。
      @ forest cat harp music fox
      That evening, the cat took his harp to the fox's hole. | 傍晚，猫带着琴来到狐狸洞前。
      He played and sang, "Is pretty Mrs Fox at home?" | 他边弹边唱：“漂亮的狐狸太太在家吗？”
      She just had to look out, and he caught her ear! | 狐狸忍不住探出头，被他一把揪住了耳朵！
      @ forest cat heart rooster stick-house
      The rooster flew free, and the friends went home. | 公鸡飞了出来，两个朋友一起回了家。
      He never listened to sweet songs again. | 他再也不听那些甜言蜜语了。
  - id: cat-governor
    title: The Cat Who Ruled the Forest
    translation: 猫大王
    level: long
    source: ATU 103
    scenes: |
      @ forest cat fox
      An old cat was left in the forest, and there he met a fox. | 一只老猫被丢在森林里，遇见了一只狐狸。
      She had never seen such an animal. | 狐狸从没见过这样的动物。
      "Who are you?" she asked. | 她问：“你是谁？”
      "I am the new governor of this forest," said the cat, making his fur stand up. | 猫竖起全身的毛说：“我是这片森林新来的总督。”
      The fox married him at once. | 狐狸立刻就嫁给了他。
      @ forest fox wolf bear
      Next day, she met the wolf and the bear. | 第二天，她遇见了狼和熊。
      "My husband is very fierce," she said. "You had better bring him some meat." | 她说：“我丈夫可凶了，你们最好给他送些肉来。”
      "Put it down and hide, or he may eat you, too." | “放下就躲起来，不然他连你们也吃了。”
      @ forest wolf bush meat bear
      So they brought a great pile of meat. | 他们便送来了一大堆肉。
      The bear climbed a tree, and the wolf hid under some dry leaves. | 熊爬上了树，狼钻进枯叶堆里。
      @ forest cat meat bear question
      "Here he comes," whispered the bear. "But he's tiny!" | 熊小声说：“他来了，怎么这么小！”
      The cat jumped on the meat and began to growl, "Miaow, miaow!" | 猫扑到肉上，呜呜地叫：“喵，喵！”
      To the bear, it sounded like "More, more!" | 熊听着像是在喊：“要，还要！”
      "That would feed four of us," he thought, "and he wants more!" | 他想：“这些够我们四个吃的，他还嫌少！”
      @ forest cat wolf surprise autumn-leaves
      The wolf could not see, so he moved the leaves a little. | 狼看不见，就把叶子拨开了一点儿。
      The cat thought that it was a mouse and jumped on his nose. | 猫以为是老鼠，一下扑到了他的鼻子上。
      The wolf howled and ran, and the frightened cat shot up the tree. | 狼嚎叫着逃了，猫也吓得蹿上了树。
      @ forest cat tree bear dizzy
      "He's seen me!" cried the bear, and he fell all the way down. | “他看见我了！”熊大叫一声，从树上摔了下来。
      "Run!" shouted the fox. "He's right behind you!" | 狐狸喊：“快跑！他追上来啦！”
      @ forest cat heart fox meat
      After that, all the animals were afraid of the cat. | 从此，所有的动物都怕这只猫。
      And he and the fox had meat for the whole winter. | 他和狐狸整个冬天都有肉吃。
  - id: crane-and-heron
    title: The Crane and the Heron
    translation: 仙鹤和鹭鸶
    level: short
    source: Afanasyev, The Crane and the Heron
    scenes: |
      @ pond crane reeds heron
      Crane and Heron live by a lake. | 仙鹤和鹭鸶住在湖边。
      One day, Crane walks to Heron's house. | 一天，仙鹤走到鹭鸶家。
      "Will you marry me?" | “你愿意嫁给我吗？”
      "No, your legs are too long!" | “不，你的腿太长了！”
      @ pond heron crane anger
      Then Heron feels sorry and walks to him. | 鹭鸶后悔了，又去找他。
      "Yes, I will marry you." | “好吧，我嫁给你。”
      "No, it's too late!" says Crane. | 仙鹤说：“不，太晚了！”
      @ pond crane heron anger
      Then Crane feels sorry and walks back. | 仙鹤也后悔了，又走了回去。
      But now Heron says no again. | 可是鹭鸶又不答应了。
      @ night-pond crane question heron question
      They are still walking to and fro. | 他们到现在还在走来走去。
      And they are still not married! | 婚还是没有结成！
  - id: wolf-goes-fishing
    title: The Wolf Goes Fishing
    translation: 狼用尾巴钓鱼
    level: medium
    source: ATU 1; ATU 2
    scenes: |
      @ snow russian-old-man sled fox zzz
      An old man was driving home with a load of fish. | 一个老人拉着一雪橇鱼往家走。
      A fox lay in the road, pretending to be dead. | 一只狐狸躺在路上装死。
      "A fur collar for my wife!" he said, and threw her on. | “正好给老伴做条毛领子！”他说着把她扔了上去。
      @ snow fox fish fish wolf
      She pushed the fish off, one by one, and jumped down. | 她把鱼一条条推下去，自己也跳了下来。
      "Where did you get those?" asked the wolf. | 狼问：“这些鱼是哪儿来的？”
      "I caught them. Just put your tail through the ice." | “我钓的。你把尾巴伸进冰窟窿就行。”
      @ night-snow wolf hole moon
      The wolf sat on the river all night. | 狼在河上坐了一整夜。
      "Come, fish, big and small!" he sang. | 他唱道：“大鱼小鱼快上钩！”
      His tail grew heavier and heavier. | 他的尾巴越来越沉。
      "What a lot I've caught!" he thought. | 他想：“我钓到的可真多！”
      @ snow wolf surprise russian-old-woman bucket
      But it was frozen into the ice. | 其实尾巴是冻在冰里了。
      In the morning, the women came for water and shouted, "Wolf!" | 早上，女人们来打水，大喊：“有狼！”
      He pulled so hard that he left half his tail behind. | 他拼命一挣，把半截尾巴留在了那儿。
      And he never got a single fish. | 鱼呢，一条也没钓着。
  - id: animals-winter-house
    title: The Animals' Winter House
    translation: 动物们的过冬小屋
    level: long
    source: Afanasyev, The Winter Quarters of the Animals
    scenes: |
      @ forest ox ram pig rooster
      An ox, a ram, a pig, a goose and a rooster were living in the forest. | 公牛、公羊、猪、鹅和公鸡住在森林里。
      "Winter is coming," said the ox. "Let's build a house." | 公牛说：“冬天要来了，我们盖座房子吧。”
      "I have a warm coat," said the ram. | 公羊说：“我有暖和的皮袄。”
      "I can dig a hole," said the pig. | 猪说：“我会挖洞。”
      The birds said that their wings would do for blankets. | 鹅和公鸡说，翅膀就是他们的被子。
      @ forest ox log stick-house
      So the ox built it all by himself. | 公牛只好自己把房子盖了起来。
      @ snow ox stick-house ram pig
      Then the snow came, and the ram knocked at the door. | 下雪了，公羊来敲门。
      "You have a warm coat," said the ox. | 公牛说：“你不是有暖和的皮袄吗？”
      "Let me in, or I'll knock a hole in your wall!" | “让我进去，不然我就把墙撞个洞！”
      The ox did not want that, so he let him in. | 公牛可不想那样，就让他进来了。
      Soon the pig, the goose and the rooster were inside, too. | 不久，猪、鹅和公鸡也都进来了。
      @ night-forest wolf fox stick-house
      One night, a fox heard the rooster singing and told the wolf. | 一天夜里，狐狸听见公鸡打鸣，就告诉了狼。
      "You go in first," she said. "You are stronger." | 她说：“你先进去，你力气大。”
      @ night-cottage ox ram wolf surprise
      The wolf pushed open the door. | 狼推开了门。
      The ox pinned him to the wall, and the ram hit him from the side. | 公牛把他顶在墙上，公羊从旁边撞他。
      The pig squealed, the goose pinched, and the rooster screamed from above. | 猪尖叫，鹅拧他，公鸡在房梁上大喊。
      @ night-forest wolf dizzy fox
      "A giant pushed me with a fork!" the wolf told the fox. | 狼对狐狸说：“一个巨人用叉子叉住了我！”
      "Another had a hammer, and a little one kept shouting, 'Give him to me!'" | “还有一个抡锤子，一个小个子直喊：‘把他交给我！’”
      They never went near that house again. | 他们再也不敢靠近那座房子了。
      @ cottage ox pig goose rooster
      And the ox was glad of his lazy friends after all. | 公牛这才觉得，有这群懒朋友也挺好。
  - id: straw-ox
    title: The Straw Ox
    translation: 稻草牛
    level: long
    source: ATU 159
    scenes: |
      @ farm russian-old-man russian-old-woman calf haystack
      An old man and woman were very poor. | 有一对老夫妇非常穷。
      "Make me an ox of straw, and cover it with tar," she said. | 老奶奶说：“给我扎一头稻草牛，再涂上焦油。”
      "What good is that?" he asked. | 老爷爷问：“那有什么用？”
      "Never mind. Just make it." | “你别管，只管做吧。”
      @ meadow russian-old-woman zzz calf bear
      She took it to the field and fell asleep. | 她把稻草牛带到田野里，自己睡着了。
      Along came a bear. | 一头熊走了过来。
      "Who are you?" he asked. | 他问：“你是谁？”
      "I am an ox, made of straw and covered with tar." | “我是一头牛，稻草做的身子，焦油涂的背。”
      "Give me some tar to mend my coat," said the bear, and he bit it. | “给我点儿焦油补补皮袄。”熊说着就咬了一口。
      His teeth stuck fast! | 他的牙被牢牢粘住了！
      He pulled and pulled, but he could not get free. | 他拽呀拽，怎么也挣不脱。
      @ farm russian-old-man bear wolf fox
      The old man shut him in the cellar. | 老爷爷把他关进了地窖。
      Next day, they caught a wolf in the same way. | 第二天，他们用同样的办法捉到一只狼。
      The day after that, they caught a fox. | 第三天，又捉到一只狐狸。
      @ farm russian-old-man knife bear surprise
      The old man sat by the cellar and sharpened his knife. | 老爷爷坐在地窖口磨起刀来。
      "I need a fur coat," he said loudly, "and a hat and a collar." | 他大声说：“我缺一件皮袄，还缺帽子和毛领子。”
      "Let me go, and I'll bring you honey!" cried the bear. | 熊叫道：“放了我吧，我给你送蜂蜜！”
      "I'll bring sheep!" cried the wolf. | 狼叫道：“我给你送羊！”
      "I'll bring hens and geese!" cried the fox. | 狐狸叫道：“我给你送鸡和鹅！”
      So he opened the door. | 他便打开了门。
      @ farm russian-old-woman honey sheep hen
      Early next morning, something knocked three times. | 第二天一早，门被敲响了三回。
      All three animals had kept their promises. | 三只动物都说到做到了。
      The old people had everything that they needed. | 两位老人从此什么都不缺了。
      And the straw ox stood in the sun until he fell to pieces. | 那头稻草牛就一直站在太阳底下，直到散了架。
  - id: two-frosts
    title: The Two Frosts
    translation: 严寒两兄弟
    level: medium
    source: Russian folk tale, The Two Frosts
    scenes: |
      @ snow father-frost father-frost
      Two Frost brothers wanted to freeze somebody. | 严寒两兄弟想找个人来冻一冻。
      They saw a rich man in furs and a thinly dressed farmer. | 他们看见一个穿皮袄的富人和一个衣服单薄的农夫。
      "I'll take the farmer," said the younger. "That will be easy." | 弟弟说：“我去冻农夫，这个容易。”
      @ snow father-frost merchant tears sled
      The older brother crept inside the rich man's coat. | 哥哥钻进了富人的皮袄。
      The man just sat in his sled, so he was soon blue. | 富人坐在雪橇上一动不动，很快就冻得发青。
      @ snow father-frost russian-man axe log
      The younger one bit the farmer's nose. | 弟弟去咬农夫的鼻子。
      But the farmer took his axe and began cutting wood. | 农夫却抡起斧头砍起柴来。
      He got so hot that he took off his coat! | 他热得把外套都脱了！
      So the Frost climbed into it and froze it hard. | 弟弟就钻进外套，把它冻得硬邦邦的。
      @ snow father-frost dizzy coat russian-man
      The farmer picked it up and beat it soft with a stick. | 农夫捡起外套，用棍子把它敲软。
      "Ow, my back!" groaned the young Frost that evening. | 那天晚上，弟弟直哼哼：“哎哟，我的腰！”
      "Now you know," laughed his brother. "An axe is warmer than fur." | 哥哥笑道：“这下知道了吧，斧头比皮袄还暖和。”
  - id: dividing-goose
    title: How to Share a Goose
    translation: 农夫分鹅
    level: long
    source: ATU 1533
    scenes: |
      @ village russian-man goose merchant
      A poor farmer had no bread left, but he did have one goose. | 一个穷农夫家里没有面包了，只剩下一只鹅。
      He cooked it and took it to the lord, hoping for some flour. | 他把鹅烤好送给老爷，想换点儿面粉。
      @ palace-hall russian-man drumstick merchant queen
      "Thank you," said the lord, "but how shall we share it?" | 老爷说：“谢谢，可是怎么分呢？”
      "I have a wife, two sons and two daughters." | “我有妻子，还有两个儿子和两个女儿。”
      The farmer took a knife. | 农夫拿起了刀。
      "You are the head of the house, so you get the head." | “您是一家之首，鹅头归您。”
      "Your wife sits at home, so she gets the tail." | “太太坐镇家里，鹅尾巴归她。”
      @ palace-hall russian-man drumstick boy girl
      "Your sons will walk in your footsteps, so they get the feet." | “少爷们要走您的路，鹅掌归他们。”
      "Your daughters will soon fly away, so they get the wings." | “小姐们就要飞出家门，翅膀归她们。”
      "And I am only a simple man, so I'll take what's left." | “我是个粗人，剩下的就归我吧。”
      The lord laughed and gave him a sack of flour as well. | 老爷哈哈大笑，还赏了他一袋面粉。
      @ palace-hall farmer goose goose merchant
      A rich neighbour heard about this and brought five geese. | 一个有钱的邻居听说了，送来五只鹅。
      "Share them equally between the six of us," said the lord. | 老爷说：“给我们六个人平分吧。”
      The man thought and thought, but he could not do it. | 那人想了又想，怎么也分不出来。
      So they sent for the poor farmer. | 他们只好把穷农夫叫来。
      @ palace-hall russian-man goose goose merchant
      "You, your wife and one goose make three," he said. | 他说：“您、太太加一只鹅，是三个。”
      "Your sons and one goose make three, and so do your daughters and one goose." | “两位少爷加一只鹅是三个，两位小姐加一只鹅也是三个。”
      "And two geese and I make three. All equal!" | “我加两只鹅，还是三个。大家都一样！”
      @ road russian-man heart goose purse
      He went home with two geese and a purse of money. | 他带着两只鹅和一袋钱回了家。
      The rich neighbour went home with nothing. | 有钱的邻居却两手空空。
  - id: tops-and-roots
    title: Tops and Roots
    translation: 农夫和熊
    level: medium
    source: ATU 1030
    scenes: |
      @ field russian-man bear turnip
      A farmer was planting turnips near the forest. | 农夫在森林边种萝卜。
      "This is my land!" growled a bear. | 一头熊吼道：“这是我的地！”
      "Let's share," said the farmer. "You can have all the tops." | 农夫说：“我们分吧，上面的全归你。”
      "I'll just take the roots." | “我只要下面的根。”
      That sounded good to the bear. | 熊觉得这主意不错。
      @ field russian-man turnip bear leaf
      In autumn, the bear got a big pile of leaves. | 到了秋天，熊分到一大堆叶子。
      They were very bitter. | 叶子苦极了。
      Then he tasted one of the farmer's sweet turnips. | 他又尝了一个农夫的甜萝卜。
      "You tricked me! Next year, I get the roots!" | “你骗我！明年我要下面的根！”
      "As you like," said the farmer. | 农夫说：“听你的。”
      @ field russian-man wheat bear
      Next year, he planted wheat. | 第二年，他种了麦子。
      He took the tops home and made fresh bread. | 他把上面的麦穗运回家，烤出了香喷喷的面包。
      @ forest bear anger sticks
      The bear chewed dry roots all day. | 熊嚼了一整天干巴巴的麦根。
      Bears and farmers have not been friends since. | 从那以后，熊和农夫再也不是朋友了。
  - id: fear-has-big-eyes
    title: Fear Has Big Eyes
    translation: 自己吓自己
    level: medium
    source: Russian folk tale, Fear Has Big Eyes
    scenes: |
      @ village russian-old-woman little-girl hen mouse
      Grandma, her granddaughter, a hen and a mouse went for water. | 奶奶、孙女、母鸡和老鼠一起去打水。
      Grandma had big buckets, and the girl had small ones. | 奶奶挑大桶，孙女挑小桶。
      The hen's were like cups, and the mouse's were like nuts. | 母鸡的桶像杯子，老鼠的桶像果壳。
      @ garden hare surprise apple-tree apple
      On the way home, they passed an apple tree. | 回家的路上，她们经过一棵苹果树。
      An apple fell on a hare who was sleeping there. | 一个苹果砸中了在树下睡觉的野兔。
      He jumped up and ran right under their feet. | 野兔跳起来，从她们脚边蹿了过去。
      @ cottage russian-old-woman little-girl hen surprise
      They dropped their buckets and raced home. | 她们扔下水桶，飞奔回家。
      "A bear nearly got me!" said Grandma. | 奶奶说：“一头熊差点儿抓住我！”
      "It was a wolf!" said the girl. | 孙女说：“是一只狼！”
      "A fox!" said the hen. | 母鸡说：“是狐狸！”
      "A cat with huge whiskers!" said the mouse. | 老鼠说：“是一只大胡子猫！”
      @ forest hare dizzy bush
      And deep in the forest, the hare lay shaking. | 森林深处，野兔正趴着发抖。
      "Four hunters were after me!" he said. "What an escape!" | 他说：“四个猎人追我！好险哪！”
  - id: boastful-hare
    title: The Boastful Hare
    translation: 爱吹牛的兔子
    level: medium
    source: Russian folk tale, The Boasting Hare
    scenes: |
      @ snow hare rabbit rabbit
      A hare was showing off to his friends. | 一只野兔在朋友们面前吹牛。
      "Look at my whiskers, the longest in the forest!" | “瞧我的胡子，是森林里最长的！”
      "Look at my paws, the strongest of all!" | “瞧我的爪子，比谁的都有劲儿！”
      "I'm not afraid of anyone!" | “我谁都不怕！”
      @ snow hare surprise crow bush
      Auntie Crow heard about it and came to find him. | 乌鸦大婶听说了，就来找他。
      He hid under a bush at once. | 他立刻躲到了灌木底下。
      She pulled his ear gently. "No more boasting!" | 她轻轻揪了揪他的耳朵：“不许再吹牛了！”
      "I promise," he said. | 他说：“我保证。”
      @ snow crow dog dog hare
      A few days later, some dogs caught the crow. | 几天后，几条狗捉住了乌鸦。
      The hare saw it, and his heart beat fast. | 野兔看见了，心怦怦直跳。
      But he jumped onto a snowy hill where they could see him. | 可他还是跳上雪堆，故意让狗看见。
      The dogs dropped the crow and chased him, but he escaped. | 狗丢下乌鸦来追他，却没追上。
      @ snow hare crow heart
      "Well done," said the crow. "Now you really are brave." | 乌鸦说：“好样的，现在你是真勇敢了。”
  - id: fox-and-jug
    title: The Fox Who Drowned a Jug
    translation: 狐狸和罐子
    level: medium
    source: Russian folk tale, The Fox and the Jug
    scenes: |
      @ field fox pitcher milk
      A woman left a jug of milk in the field. | 一个女人把一罐牛奶放在田边。
      A fox pushed her head inside and drank it all. | 狐狸把头伸进去，喝了个精光。
      But then she could not get her head out. | 可她的头却拔不出来了。
      @ field fox question pitcher
      "Very funny, jug," she said. "Now let go." | 她说：“罐子，别闹了，快松开。”
      The jug did not let go. | 罐子没有松开。
      "Dear little jug, the joke is over." | “亲爱的小罐子，玩笑开够啦。”
      Still the jug held on. | 罐子还是不放。
      @ road fox anger pitcher
      "All right, then," she shouted. "I'll throw you in the river!" | 她大叫：“那好，我要把你扔进河里！”
      Off she marched, bumping into every tree. | 她气冲冲地走了，一路上见树就撞。
      @ river fox surprise pitcher
      She pushed the jug under the water. | 她把罐子往水里一按。
      It filled up and sank, and it pulled her in, too! | 罐子灌满水沉了下去，把她也拽进了河里！
      And that was the last anyone saw of that clever fox. | 从此，再也没人见过那只聪明的狐狸。
  - id: fox-with-rolling-pin
    title: The Fox and the Rolling Pin
    translation: 狐狸和擀面杖
    level: medium
    source: ATU 170
    scenes: |
      @ night-village fox rolling-pin russian-man
      A fox found a rolling pin and knocked at a door. | 狐狸捡到一根擀面杖，去敲一户人家的门。
      "Please let me stay. I take up very little room." | “让我住一晚吧，我不占地方。”
      In the night, she burned the rolling pin. | 夜里，她把擀面杖烧了。
      "It's gone!" she cried next morning. "Give me a hen instead!" | 第二天她大叫：“擀面杖不见了！赔我一只母鸡！”
      @ night-cottage fox hen russian-old-woman
      At the next house, she ate the hen in the night. | 到了第二家，她半夜把母鸡吃了。
      "It's gone! Give me a goose instead!" | “母鸡不见了！赔我一只鹅！”
      @ night-cottage fox goose russian-old-man
      At the third house, she ate the goose. | 到了第三家，她又把鹅吃了。
      "It's gone! Give me your little girl instead!" | “鹅不见了！把你的小女儿赔给我！”
      "Of course," said the man, and he handed her a sack. | “好啊。”主人说着，递给她一个口袋。
      @ road fox music sack
      "Sing to me, little girl," said the fox on the road. | 路上，狐狸说：“小姑娘，给我唱支歌吧。”
      "Grrr," said the sack. | 口袋里传出一声：“呜——”
      @ road dog anger fox surprise
      She opened it, and out jumped a big dog! | 她打开一看，跳出来一条大狗！
      He chased her all the way back to the forest. | 狗一直把她撵回了森林。
  - id: rooster-and-hand-mill
    title: The Rooster and the Magic Mill
    translation: 公鸡和小磨
    level: long
    source: Afanasyev, The Cock and the Hand Mill
    scenes: |
      @ cottage russian-old-man russian-old-woman tree
      An old man and woman were so poor that they ate acorns. | 一对老夫妇穷得只能吃橡子。
      One acorn rolled under the floor and began to grow. | 一颗橡子滚到地板下，发了芽。
      They cut a hole in the floor, and then a hole in the roof. | 他们先在地板上开了个洞，后来又在屋顶上开了个洞。
      The tree grew until it touched the sky. | 橡树一直长到了天上。
      @ sky russian-old-man rooster hand-mill
      The old man climbed up and found a rooster and a little hand mill. | 老爷爷爬上去，发现了一只公鸡和一盘小磨。
      He brought them both down. | 他把它们都带了下来。
      @ cottage russian-old-woman hand-mill pancakes pie
      The old woman turned the mill, and out came a pancake and a pie! | 老奶奶一转小磨，就出来一张煎饼和一个馅饼！
      Every turn brought another, and they were hungry no more. | 每转一圈就出来一份，他们再也不挨饿了。
      @ village merchant hand-mill russian-old-woman tears
      Then a rich man stopped for lunch and stole the mill. | 后来，一个富人来吃午饭，把小磨偷走了。
      "Don't cry," said the rooster. "I'll get it back." | 公鸡说：“别哭，我去把它要回来。”
      @ palace rooster well merchant anger
      He flew to the rich man's gate and shouted, "Give back our mill!" | 他飞到富人的大门上喊：“还我们的小磨！”
      "Throw him down the well!" said the man. | 富人说：“把他扔到井里去！”
      "Beak, beak, drink the water," said the rooster, and he drank the well dry. | 公鸡说：“嘴巴，嘴巴，快喝水。”他把井水喝干了。
      @ cottage rooster fire merchant surprise
      He flew to the window and shouted, "Give back our mill!" | 他飞到窗口喊：“还我们的小磨！”
      "Throw him in the stove!" | “把他扔到炉子里去！”
      "Beak, beak, pour the water," said the rooster, and the fire went out. | 公鸡说：“嘴巴，嘴巴，快吐水。”火就灭了。
      @ palace-hall rooster feast merchant woman
      Then he flew into the middle of the man's party and shouted louder than ever. | 接着他飞到富人的宴席中间，喊得比先前更响。
      The guests ran off, and the man ran after them. | 客人们全跑了，富人连忙去追。
      @ cottage rooster hand-mill russian-old-man russian-old-woman
      The rooster picked up the mill and was home in time for pancakes. | 公鸡叼起小磨飞回家，正好赶上吃煎饼。
