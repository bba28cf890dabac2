id: chinese-best-loved
title: Old Tales of China
translation: 中国故事精选
collection: chinese-idioms
cover: {color: coral, sprites: [chinese-farmer, rabbit]}
stories:
  - id: waiting-for-a-rabbit
    title: Waiting for a Rabbit
    translation: 守株待兔
    level: short
    source: 守株待兔
    scenes: |
      @ field chinese-farmer stump rabbit
      A farmer is working in his field. | 一个农夫正在田里干活儿。
      A rabbit runs by very fast. | 一只兔子飞快地跑过。
      Bump, it hits a tree stump! | 砰，它撞在了树桩上！
      @ field chinese-farmer idea stump
      The farmer takes the rabbit home. | 农夫把兔子捡回了家。
      "That was easy," he thinks. | 他想：“这可真容易。”
      "Why should I work so hard?" | “我何必那么辛苦地干活儿呢？”
      @ field chinese-farmer zzz stump
      Every day, he sits by the stump. | 他天天坐在树桩旁边。
      He waits and waits. | 他等啊，等啊。
      No more rabbits come. | 再也没有兔子跑来。
      @ field chinese-farmer tears stump
      Now his field is full of weeds. | 他的田里长满了野草。
      And he has nothing to eat. | 他什么吃的也没有了。
  - id: frog-in-the-well
    title: The Frog in the Well
    translation: 井底之蛙
    level: short
    source: 井底之蛙
    scenes: |
      @ garden frog music well
      A frog has a home in a well. | 一只青蛙住在井里。
      He can see a small, round sky. | 他能看见一片又小又圆的天。
      He thinks it is the whole world. | 他以为这就是整个世界。
      @ garden frog well turtle
      One day, a sea turtle comes by. | 一天，一只海龟路过这里。
      "Come into my great home!" says the frog. | 青蛙说：“到我的大房子里来吧！”
      But the turtle cannot get in. | 可是海龟进不去。
      @ beach turtle
      "My home is the sea," she says. | 她说：“我的家是大海。”
      "It is very wide and very deep." | “大海又宽又深。”
      "You cannot see the end of it." | “一眼望不到边。”
      @ garden frog surprise well turtle
      The frog opens his eyes wide. | 青蛙睁大了眼睛。
      The world is so big! | 原来世界这么大呀！
  - id: pulling-up-seedlings
    title: Helping the Rice Grow
    translation: 拔苗助长
    level: short
    source: 拔苗助长; 揠苗助长
    scenes: |
      @ rice-field chinese-farmer question seedling seedling
      A farmer looks at his rice every day. | 一个农夫天天去看他的禾苗。
      "Why are you so short?" he asks. | 他问：“你们怎么还这么矮呀？”
      @ rice-field chinese-farmer idea seedling seedling
      Then he has an idea. | 后来，他想出了一个办法。
      He pulls each plant up a little. | 他把每棵禾苗都往上拔了一点儿。
      Now they all look taller. | 现在它们看起来都高了。
      @ chinese-courtyard chinese-farmer chinese-boy
      He goes home, tired and happy. | 他回到家，又累又高兴。
      "I helped the rice grow!" he says. | 他说：“我帮禾苗长高啦！”
      @ rice-field chinese-boy surprise wheat chinese-farmer
      His son runs to the field. | 儿子连忙跑到田里。
      All the plants are dry and yellow. | 禾苗全都枯黄了。
      Growing takes time. | 成长是急不得的。
  - id: drawing-feet-on-a-snake
    title: A Snake with Feet
    translation: 画蛇添足
    level: short
    source: 画蛇添足
    scenes: |
      @ chinese-courtyard chinese-man pitcher chinese-scholar chinese-farmer
      Some men have one jug of wine. | 几个人只有一壶酒。
      It is not enough for everyone. | 这壶酒不够大家喝。
      "Let's all draw a snake," they say. | 他们说：“我们每人画一条蛇吧。”
      "The first to finish gets the jug." | “谁先画好，这壶酒就归谁。”
      @ chinese-courtyard chinese-man idea snake
      One man finishes very quickly. | 有一个人很快就画好了。
      "I have time to add feet," he says. | 他说：“我还来得及给它添上脚。”
      @ chinese-courtyard chinese-man snake pitcher chinese-scholar
      Then another man finishes and takes the jug. | 这时，另一个人画好了，拿走了酒壶。
      "Snakes have no feet," he says. | 他说：“蛇是没有脚的。”
      "So that is not a snake!" | “所以你画的不是蛇！”
      @ chinese-courtyard chinese-man tears snake
      The first man gets nothing at all. | 第一个人什么也没得到。
  - id: fox-borrows-tigers-power
    title: The Fox Who Walked with a Tiger
    translation: 狐假虎威
    level: medium
    source: 狐假虎威
    scenes: |
      @ forest tiger fox surprise
      A hungry tiger caught a fox in the forest. | 一只饥饿的老虎在森林里抓住了一只狐狸。
      The fox was afraid, but he thought fast. | 狐狸很害怕，可他的脑子转得飞快。
      @ forest tiger question fox
      "You cannot eat me," he said in a proud voice. | 他神气地说：“你不能吃我。”
      "Heaven has made me king of all the animals." | “老天爷派我来做百兽之王。”
      The tiger looked at the thin little fox and frowned. | 老虎看着又瘦又小的狐狸，皱起了眉头。
      "Walk behind me and see for yourself," said the fox. | 狐狸说：“你跟在我后面，自己看看吧。”
      @ forest tiger fox deer rabbit
      So the fox walked in front with his nose in the air. | 于是，狐狸昂着头走在前面。
      The great tiger followed close behind him. | 大老虎紧紧地跟在后面。
      The deer and the rabbits looked up and ran. | 小鹿和兔子抬头一看，撒腿就跑。
      @ mountain tiger fox bear surprise
      Even the bear hurried off to hide. | 就连大熊也赶紧躲了起来。
      "It's true, they are all afraid of you!" said the tiger. | 老虎说：“是真的，他们都怕你！”
      @ forest fox music
      He bowed his head and let the fox go. | 他低下头，放走了狐狸。
      He never knew that the animals were running from him. | 他一直不知道，动物们怕的其实是他自己。
  - id: mending-the-sheep-pen
    title: Mending the Sheep Pen
    translation: 亡羊补牢
    level: medium
    source: 亡羊补牢
    scenes: |
      @ meadow chinese-farmer sheep sheep sheep
      Long ago, a man kept ten sheep in a wooden pen. | 很久以前，有个人在木头羊圈里养了十只羊。
      One morning he counted them and found only nine. | 一天早上，他数了数，发现只剩九只了。
      There was a hole in the side of the pen. | 原来羊圈上破了一个洞。
      @ meadow chinese-old-man chinese-farmer sheep
      "Mend that hole today," said his old neighbour. | 邻居老爷爷说：“今天就把洞补上吧。”
      "The sheep is already gone," the man answered. | 那个人回答：“羊已经丢了。”
      "What good will it do now?" | “现在再补还有什么用呢？”
      @ night-forest wolf sheep
      That night, a wolf came through the same hole. | 那天夜里，狼又从那个洞钻了进来。
      In the morning, there were only eight sheep. | 到了早上，只剩下八只羊了。
      @ meadow chinese-farmer axe sheep
      Now the man was sorry that he had not listened. | 这下，他后悔没有听邻居的话。
      He cut some strong wood and closed the hole. | 他砍来结实的木头，把洞堵上了。
      @ meadow chinese-farmer heart sheep sheep
      He never lost another sheep. | 从此，他再也没有丢过羊。
      It is not too late to put a mistake right. | 犯了错马上改，就不算晚。
  - id: cao-chong-weighs-an-elephant
    title: How to Weigh an Elephant
    translation: 曹冲称象
    level: medium
    source: 曹冲称象
    scenes: |
      @ chinese-palace chinese-emperor elephant
      A great lord was once given an elephant. | 从前，有人送给一位大官一头大象。
      Its legs were as thick as trees. | 它的腿像大树一样粗。
      "Who can tell me how heavy it is?" he asked. | 他问：“谁能告诉我它有多重？”
      @ chinese-palace chinese-scholar question chinese-boy chinese-emperor
      Nobody knew, because no scales were big enough. | 谁也不知道，因为没有那么大的秤。
      Then his little son, Cao Chong, said, "I know a way." | 这时，他的小儿子曹冲说：“我有办法。”
      @ river chinese-boy elephant boat
      The boy led the elephant onto a big boat. | 曹冲把大象牵到一条大船上。
      The boat sank a little lower in the river. | 船往水里沉下去了一些。
      He drew a line where the water touched its side. | 他沿着水面，在船舷上画了一条线。
      @ river chinese-soldier stones boat chinese-boy
      Next, the men took the elephant off and put stones in. | 接着，大家把大象牵上岸，往船上装石头。
      They stopped when the water reached the line. | 等水面到了那条线，他们就停了下来。
      "Now weigh the stones and add them up," said the boy. | 曹冲说：“现在称一称石头，再加起来就行了。”
      @ chinese-palace chinese-emperor heart chinese-boy elephant
      The stones were just as heavy as the elephant. | 这些石头正好和大象一样重。
      Everyone clapped, and his father smiled proudly. | 大家都拍手叫好，父亲也自豪地笑了。
  - id: old-man-moves-mountains
    title: The Old Man Who Moved Mountains
    translation: 愚公移山
    level: long
    source: 愚公移山
    scenes: |
      @ mountain straw-house chinese-old-man
      Long ago, there was a man who was almost ninety years old. | 很久以前，有一位快九十岁的老人。
      Two huge mountains stood right in front of his house. | 他家门前挡着两座大山。
      To go anywhere, his family had to walk all the way around them. | 一家人不管去哪儿，都得绕很远的路。
      @ chinese-room chinese-old-man idea chinese-old-woman chinese-man
      One evening, he called his children and grandchildren together. | 一天晚上，他把儿孙们叫到一起。
      "Let us dig those mountains away and make a straight road," he said. | 他说：“我们把这两座山挖掉，修一条直直的路吧。”
      "But where will you put all the earth and stones?" asked his wife. | 妻子问：“可是挖出来的土和石头放到哪儿去呢？”
      "We will carry them to the sea," said his sons. | 儿子们说：“我们把它们运到海边去。”
      @ mountain chinese-old-man rock chinese-man chinese-boy
      The next morning, they began to break the rocks and fill their baskets. | 第二天一早，他们就开始凿石头、装筐子。
      Even the little boy next door came skipping over to help. | 连邻居家的小男孩也蹦蹦跳跳地来帮忙。
      The sea was so far away that one trip took from winter to summer. | 大海太远了，运一趟就要从冬天走到夏天。
      @ mountain chinese-scholar chinese-old-man basket
      A clever man from the river watched them and laughed. | 河边有个聪明人，看见了就笑话他们。
      "At your age, you can hardly pull up the grass," he said. | 他说：“你这么大年纪，连山上的草都拔不动。”
      "How can you ever move a mountain?" | “怎么可能搬走大山呢？”
      @ mountain chinese-scholar surprise chinese-old-man chinese-boy
      "When I am gone, my children will go on digging," said the old man. | 老人说：“我不在了，我的孩子们会接着挖。”
      "After them will come their children, and then their children's children." | “他们之后还有孙子，孙子之后还有孙子的孩子。”
      "Our family will keep growing, but the mountains will not." | “我们家的人会越来越多，山却不会再长高。”
      The clever man could not think of anything to say. | 聪明人一句话也答不上来。
      @ night-sky chinese-giant rock chinese-giant
      The King of Heaven heard these words and was deeply moved. | 天帝听了这番话，深受感动。
      He sent two giants to carry the mountains away on their backs. | 他派了两个大力神，把两座山背走了。
      @ road chinese-old-man heart chinese-old-woman chinese-boy
      From that day on, a flat, wide road ran from the old man's door. | 从那以后，老人的门前就有了一条又平又宽的大路。
