id: world-first-stories
title: First Tales of the World
translation: 世界启蒙小故事
collection: first-stories
cover: {color: green, sprites: [monkey, moon]}
stories:
  - id: monkeys-and-moon
    title: Monkeys and the Moon
    translation: 猴子捞月
    level: short
    source: 猴子捞月
    scenes: |
      @ night-pond monkey surprise moon
      It is night. | 天黑了。
      A little monkey looks into the water. | 一只小猴子往水里看。
      "Oh no! The moon is in there!" | “不好啦！月亮掉进水里啦！”
      @ night-pond tree monkey monkey monkey
      His friends run to help. | 伙伴们都跑来帮忙。
      A big monkey holds the tree. | 一只大猴子抓住树枝。
      They hold tails and go down, down. | 大家一个拉着一个的尾巴，往下挂呀挂。
      @ night-pond monkey question monkey
      The little monkey touches the water. | 小猴子的手碰到了水。
      Now the moon is not there! | 月亮不见了！
      @ night-sky monkey monkey moon
      "Look up!" says Grandpa Monkey. | 猴爷爷说：“抬头看看！”
      "The moon is in the sky!" | “月亮还在天上呢！”
  - id: rabbit-and-big-noise
    title: The Rabbit and the Big Noise
    translation: 胆小的兔子
    level: short
    source: Jataka 322
    scenes: |
      @ jungle palm-tree rabbit surprise
      A rabbit sleeps under a tree. | 一只兔子在树下睡觉。
      Bang! He jumps up and runs. | 咚！他跳起来就跑。
      "Help! The world is breaking!" | “救命呀！大地裂开啦！”
      @ meadow elephant tiger pig rabbit
      A pig runs with him. | 小猪跟着他跑。
      A tiger and an elephant run, too. | 老虎和大象也跟着跑。
      @ meadow rabbit lion
      "Stop!" says the lion. | 狮子说：“站住！”
      "Let's go back and look." | “我们回去看看吧。”
      @ jungle lion rabbit coconut palm-tree
      What is under the tree? | 树下有什么呢？
      It is just a big fruit! | 原来只是一个大果子！
      The rabbit's face is red. | 兔子的脸红了。
  - id: parrot-and-fire
    title: The Parrot and the Fire
    translation: 鹦鹉灭火
    level: short
    source: 鹦鹉灭火
    scenes: |
      @ forest parrot surprise tree fire
      Oh no! The trees are on fire! | 不好！树林着火了！
      Little Parrot's friends are in the trees. | 小鹦鹉的朋友们都在树林里。
      @ pond parrot water-drop
      She jumps in the pond. | 她跳进池塘。
      She flies back with a little water. | 她沾着一点儿水飞回来。
      She does it again and again. | 一趟又一趟。
      @ forest parrot fire cloud
      "You are too small," says the sky. | 老天说：“你太小啦。”
      "But they are my friends," says Parrot. | 鹦鹉说：“可他们是我的朋友呀。”
      "I have to try." | “我一定要试一试。”
      @ forest parrot rain rabbit monkey
      The sky wants to help, too. | 老天也想帮忙了。
      Down comes the rain! | 大雨哗哗地下起来！
      The fire stops. Her friends are fine. | 火灭了，朋友们都平安了。
  - id: monkeys-water-trees
    title: The Monkeys Water the Trees
    translation: 猴子浇树
    level: short
    source: Jataka 46
    scenes: |
      @ garden indian-man monkey monkey seedling
      A man wants to go to a party. | 一位园丁想去参加聚会。
      "Monkeys, please water my little trees." | “猴子们，请帮我给小树浇浇水吧。”
      @ garden monkey idea monkey bucket
      "Wait!" says the big monkey. | 大猴子说：“等一等！”
      "Long roots want more water." | “根长的要多浇水。”
      "Short roots want just a little." | “根短的要少浇水。”
      @ garden monkey seedling monkey seedling
      "Let's look at the roots!" | “我们先看看树根吧！”
      They pull up all the trees. | 他们把小树全拔了出来。
      @ garden indian-man tears wilted-flower monkey
      The man comes back. | 园丁回来了。
      His little trees are not green now. | 他的小树都枯黄了。
      "Oh, you silly monkeys!" | “唉，你们这些傻猴子！”
  - id: who-is-oldest
    title: Who Is the Oldest?
    translation: 谁的年纪最大
    level: short
    source: Jataka 37
    scenes: |
      @ jungle elephant monkey quail tree
      Three friends sit under a big tree. | 三个朋友坐在一棵大树下。
      "Who is the oldest?" they say. | 他们问：“我们谁的年纪最大？”
      @ jungle elephant bush
      "I know this tree," says Elephant. | 大象说：“我早就认识这棵树。”
      "I remember it as a little bush." | “我记得它还是一棵小矮树。”
      @ jungle monkey seedling
      "I know it, too," says Monkey. | 猴子说：“我也早就认识它。”
      "I remember it as short as grass!" | “我记得它才像小草那么高！”
      @ jungle quail heart monkey elephant
      "And it comes from my seed," says Bird. | 小鸟说：“它可是我带来的种子长成的。”
      So Bird is the oldest! | 原来小鸟的年纪最大！
      Now her big friends listen to her. | 从此，两个大个子朋友都听她的话。
  - id: hat-seller
    title: The Hat Seller
    translation: 卖帽子的人和猴子
    level: short
    source: Indian folk tale, The Cap Seller and the Monkeys
    scenes: |
      @ road indian-man straw-hat basket
      A man has a lot of hats. | 一个人有许多帽子。
      It is hot. He sleeps under a tree. | 天很热，他在树下睡着了。
      @ jungle indian-man surprise monkey straw-hat
      He gets up. Where are his hats? | 他醒来一看，帽子哪儿去了？
      The monkeys have them! | 都被猴子拿走了！
      @ jungle indian-man anger monkey monkey
      The man jumps. The monkeys jump. | 他跳，猴子也跳。
      The man claps. The monkeys clap. | 他拍手，猴子也拍手。
      @ jungle indian-man idea straw-hat straw-hat
      Then he throws his hat down. | 于是，他把自己的帽子往地上一扔。
      The monkeys throw their hats down, too! | 猴子们也把帽子扔了下来！
      "Thank you, monkeys. Goodbye!" | “谢谢啦，猴子们。再见！”
  - id: what-is-elephant-like
    title: What Is an Elephant Like?
    translation: 盲人摸象
    level: short
    source: 盲人摸象
    scenes: |
      @ desert-town indian-man indian-old-man elephant
      Four men cannot see. | 有四个人，眼睛看不见。
      They touch an elephant with their hands. | 他们用手去摸一头大象。
      @ desert-town indian-man snake elephant
      One holds its long nose. | 一个人抓住了长鼻子。
      "An elephant is like a snake!" | “大象像一条蛇！”
      One hugs its leg. "No, a tree!" | 一个人抱住了腿：“不对，像一棵树！”
      @ desert-town indian-old-man fan elephant rope
      One touches its ear. "No, a fan!" | 一个人摸到了耳朵：“不对，像扇子！”
      One holds its tail. "No, a rope!" | 一个人抓住了尾巴：“不对，像绳子！”
      @ desert-town indian-king indian-man indian-old-man elephant
      "Stop, friends," says the king. | 国王说：“别争啦，朋友们。”
      "Put them all together." | “把你们摸到的合在一起。”
      "That is an elephant!" | “那才是一头大象！”
  - id: two-cats-and-cake
    title: Two Cats and a Cake
    translation: 猴子分蛋糕
    level: short
    source: Indian folk tale, The Two Cats and the Monkey
    scenes: |
      @ village black-cat cake white-cat
      Two cats have one cake. | 两只猫只有一个蛋糕。
      "It is my cake!" "No, my cake!" | “是我的！”“不，是我的！”
      @ village black-cat monkey cake white-cat
      "I can help," says a monkey. | 一只猴子说：“我来帮你们分。”
      He cuts the cake in two. | 他把蛋糕切成两块。
      @ village monkey cake scales
      "Oh, this one is too big." | “哎呀，这块太大了。”
      He eats a little. | 他咬了一口。
      "Now that one is too big." | “现在那块又太大了。”
      He eats again and again. | 他咬了一口又一口。
      @ village black-cat tears plate white-cat
      Now there is no cake. | 蛋糕没有了。
      The monkey is happy. The cats are not! | 猴子乐了，两只猫却傻了眼！
  - id: open-door-sparrow
    title: Open the Door, Sparrow
    translation: 麻雀，开开门
    level: short
    source: Marathi folk tale, The Crow and the Sparrow
    scenes: |
      @ village crow rain sparrow house
      Crow has a mud house. | 乌鸦的房子是泥巴做的。
      Sparrow has a wax house. | 麻雀的房子是蜡做的。
      It rains, and down comes Crow's house! | 下雨了，乌鸦的房子塌了！
      @ village crow tears door rain
      "Sparrow, Sparrow, open the door!" | “麻雀，麻雀，开开门！”
      "Wait! I am washing my baby." | “等一等！我在给宝宝洗澡。”
      "Sparrow, Sparrow, I am cold!" | “麻雀，麻雀，我好冷！”
      "Wait! My baby is going to bed." | “等一等！我在哄宝宝睡觉。”
      @ cottage sparrow crow fire
      Now the baby sleeps. | 宝宝终于睡着了。
      Sparrow opens the door. "Come in!" | 麻雀打开门：“进来吧！”
      Now Crow is nice and warm. | 乌鸦这下暖和了。
  - id: make-it-short
    title: Make It Short
    translation: 让线变短
    level: short
    source: Akbar and Birbal, The Shorter Line
    scenes: |
      @ indian-palace indian-king brush indian-merchant
      The king draws a line. | 国王画了一条线。
      "Who can make it short?" he asks. | 他问：“谁能让它变短？”
      "But do not touch it!" | “可是不许碰它！”
      @ indian-palace indian-merchant question indian-old-man question
      His friends look and look. | 大家看了又看。
      "Sorry, we cannot do it." | “对不起，我们做不到。”
      @ indian-palace indian-man idea brush
      "Let me try," says Birbal. | 比尔巴说：“让我试试。”
      He draws a long, long line under it. | 他在下面画了一条长长的线。
      @ indian-palace indian-man indian-king heart
      "Look! Now your line is short." | “看！现在您的线短了。”
      The king claps his hands. "Great!" | 国王拍起手来：“太棒了！”
  - id: nine-donkeys-or-ten
    title: Nine Donkeys or Ten?
    translation: 九头驴还是十头驴
    level: short
    source: ATU 1288A
    scenes: |
      @ road nasreddin donkey donkey
      Nasreddin has ten donkeys. | 纳斯尔丁有十头驴。
      He sits on one and goes home. | 他骑上一头，往家走。
      @ road nasreddin question donkey donkey
      He counts them. "Seven, eight, nine." | 他数了数：“七、八、九。”
      "Oh no! Where is number ten?" | “糟了！第十头哪儿去了？”
      He jumps down and counts. Ten! | 他跳下来一数，十头！
      He gets on and counts. Nine! | 他骑上去一数，九头！
      @ desert-town nasreddin idea donkey donkey
      "When I ride, one runs away." | “我一骑上去，就少一头。”
      "When I walk, it comes back." | “我一下来走，它就回来了。”
      So he walks all the way home. | 于是，他一路走回了家。
  - id: where-is-my-key
    title: Where Is My Key?
    translation: 钥匙在哪儿
    level: short
    source: Nasreddin tales, The Lost Key
    scenes: |
      @ night-village nasreddin lantern
      It is night. | 天黑了。
      Nasreddin is looking under a light. | 纳斯尔丁在路灯下找东西。
      "Where is my key?" he says. | 他说：“我的钥匙在哪儿呢？”
      @ night-village nasreddin lantern arab-man
      A friend comes to help. | 一个朋友过来帮忙。
      They look on the road. | 他们在路上找。
      They look in the grass. No key! | 他们在草里找，就是没有钥匙！
      "Is it really here?" asks the friend. | 朋友问：“真是掉在这儿的吗？”
      @ night-village nasreddin arab-man surprise house
      "No, it is in my house." | “不，是掉在我家里的。”
      "Then why are we looking here?" | “那我们为什么在这儿找？”
      "Because the light is good here!" | “因为这儿亮呀！”
  - id: small-nuts-big-pumpkins
    title: Small Nuts, Big Pumpkins
    translation: 核桃和南瓜
    level: short
    source: Nasreddin tales, Walnuts and Pumpkins
    scenes: |
      @ field tree nasreddin pumpkin
      Nasreddin sits under a big tree. | 纳斯尔丁坐在一棵大树下。
      He sees pumpkins in the grass. | 他看见草丛里有南瓜。
      "Big pumpkins grow on small plants." | “大南瓜长在细细的藤上。”
      @ field tree nasreddin question pumpkin
      "Small nuts grow on big trees." | “小核桃却长在大树上。”
      "That is not right!" | “这可不对！”
      "Let's put the pumpkins in the tree." | “南瓜应该长到树上去。”
      @ field tree nasreddin dizzy chestnut
      Then a nut falls on his head. | 这时，一颗核桃掉在了他的头上。
      "Ouch!" He jumps up. | “哎哟！”他跳了起来。
      @ field nasreddin heart pumpkin
      "I am happy it is not a pumpkin!" | “幸好不是南瓜呀！”
  - id: helping-donkey
    title: Helping the Donkey
    translation: 帮驴背口袋
    level: short
    source: ATU 1242A
    scenes: |
      @ desert-town nasreddin sack donkey
      Nasreddin has a big bag of potatoes. | 纳斯尔丁有一大袋土豆。
      He has a little donkey, too. | 他还有一头小毛驴。
      @ road nasreddin sack donkey
      He puts the bag on his back. | 他把口袋背在自己背上。
      Then he sits on the donkey. | 然后他骑上了毛驴。
      @ road nasreddin donkey arab-boy question
      "Put the bag down," says a boy. | 一个男孩说：“把口袋放下吧。”
      "The donkey can carry it." | “让毛驴驮着就行啦。”
      @ desert-town nasreddin heart donkey tears
      "Oh no! I love my donkey." | “那可不行！我心疼我的毛驴。”
      "He carries me, and I carry the bag." | “他驮着我，我背着口袋。”
      "We help each other!" | “我们这是互相帮忙！”
  - id: rolling-rice-ball
    title: The Rolling Rice Ball
    translation: 饭团骨碌碌
    level: short
    source: Japanese folk tale, Omusubi Kororin
    scenes: |
      @ mountain japanese-old-man rice-ball hole
      Grandpa has rice balls for lunch. | 老爷爷的午饭是饭团。
      One rolls into a hole. | 一个饭团滚进了洞里。
      Listen! Who is singing down there? | 听！谁在下面唱歌？
      Grandpa looks in. Down he goes! | 老爷爷往里一看，也滚了下去！
      @ cave japanese-old-man mouse music mouse
      He sees a lot of little mice. | 他看见了好多小老鼠。
      "Thank you for the yummy rice!" | “谢谢你的饭团，真好吃！”
      They sing and dance for him. | 他们为他又唱又跳。
      They give him a small box, too. | 他们还送给他一个小盒子。
      @ japanese-village japanese-old-man box gold japanese-old-woman
      At home, Grandma opens it. | 回到家，老奶奶打开盒子。
      It is full of gold! | 里面装满了金子！
  - id: two-frogs-on-hill
    title: Two Frogs on a Hill
    translation: 山顶上的两只青蛙
    level: short
    source: Lang's Violet Fairy Book, The Two Frogs
    scenes: |
      @ japanese-village frog mountain frog
      One frog is from Osaka. | 一只青蛙来自大阪。
      One frog is from Kyoto. | 一只青蛙来自京都。
      They want to see a new city. | 他们都想去看看别的城市。
      @ mountain frog frog
      They meet on a big hill. | 他们在一座高山上相遇了。
      "Let's stand up and look!" | “我们站起来望一望吧！”
      But a frog's eyes are on top. | 可是青蛙的眼睛长在头顶上。
      They stand up, and their eyes look back! | 一站起来，眼睛就朝后看啦！
      So they see the city they come from. | 他们看见的都是自己的城市。
      @ mountain frog question frog question
      "Oh! Your city is just like my city." | “咦！你的城市和我的一模一样。”
      @ pond frog lotus
      So they say goodbye and jump back. | 于是他们说声再见，各自跳回了家。
  - id: anansis-long-legs
    title: Anansi's Long Legs
    translation: 阿南西的长腿
    level: short
    source: Ashanti folk tale, Why Anansi Has Eight Thin Legs
    scenes: |
      @ african-village spider rabbit stew
      Anansi the spider loves to eat. | 蜘蛛阿南西最爱吃东西。
      Rabbit is making soup. | 兔子正在煮汤。
      "Put this string on my leg," says Anansi. | 阿南西说：“把这根线拴在我的腿上。”
      "Pull it at lunch time!" | “开饭的时候就拉一拉！”
      @ african-village spider thread monkey pig
      He goes to seven more friends. | 他又去了七个朋友家。
      Now he has eight strings on eight legs. | 现在，八条腿上拴了八根线。
      @ savanna spider dizzy thread
      It is twelve o'clock. | 十二点到了。
      All his friends pull together! | 朋友们一起拉起线来！
      "Stop! Stop! My legs!" | “停下！停下！我的腿呀！”
      @ jungle spider web
      Now his legs are long and thin. | 从此，他的腿变得又细又长。
  - id: water-comes-to-visit
    title: Water Comes to Visit
    translation: 大水来做客
    level: short
    source: Dayrell's Folk Stories from Southern Nigeria, Why the Sun and the Moon Live in the Sky
    scenes: |
      @ african-village sun hut moon
      Sun and Moon live in a house. | 太阳和月亮住在一座房子里。
      "Come and play," they say to Water. | 他们对大水说：“来我家玩吧。”
      "My family is very big," says Water. | 大水说：“我的家人可多啦。”
      "That is fine. Come in!" | “没关系，进来吧！”
      @ river sun wave fish turtle
      In comes Water, with all the fish. | 大水带着所有的鱼进来了。
      Water is on the chairs. | 水漫上了椅子。
      Water is on the table. | 水漫上了桌子。
      Now Water is on top of the house! | 水又漫上了屋顶！
      @ sky sun moon
      Sun and Moon jump into the sky. | 太阳和月亮跳到了天上。
      Look up! They are still there. | 抬头看，他们现在还在那儿呢。
  - id: counting-crocodiles
    title: Counting Crocodiles
    translation: 小鼷鹿数鳄鱼
    level: short
    source: Malay folk tale, Sang Kancil and the Crocodiles
    scenes: |
      @ river fawn crocodile
      Mouse Deer sees fruit across the river. | 小鼷鹿看见河对岸有果子。
      But crocodiles are in the water! | 可是水里有鳄鱼！
      @ river fawn idea crocodile crocodile
      "The king is having a party," he says. | 他说：“国王要请客啦。”
      "How many of you can come?" | “你们有多少位能来？”
      "Make a line, and let me count." | “排好队，让我数一数。”
      @ river crocodile fawn crocodile crocodile
      He jumps from back to back. | 他从一个背上跳到另一个背上。
      "One, two, three, four, five, six!" | “一、二、三、四、五、六！”
      @ river fawn mango crocodile anger
      "Where is the party?" ask the crocodiles. | 鳄鱼们问：“在哪儿请客呀？”
      "There is no party. Thanks for the bridge!" | “没人请客。谢谢你们搭的桥！”
  - id: little-green-frog
    title: The Little Green Frog
    translation: 不听话的小青蛙
    level: short
    source: Korean folk tale, The Green Frog
    scenes: |
      @ pond frog frog
      Little Frog does not listen to Mum. | 小青蛙不听妈妈的话。
      She says, "Sit down." He stands up. | 妈妈说“坐下”，他偏站起来。
      She says, "Stop." He goes. | 妈妈说“停下”，他偏往前走。
      @ pond frog frog
      Now Mum is very old and ill. | 妈妈老了，病得很重。
      She wants to rest on the hill. | 她想长眠在山上。
      But she knows her boy well. | 可她知道，儿子总爱反着来。
      So she says, "Put me by the river." | 于是她故意说：“把我埋在河边吧。”
      @ river frog tears flower
      Then Mum dies, and he is sorry. | 后来妈妈去世了，他后悔极了。
      This time, he does what she says. | 这一次，他照妈妈的话做了。
      @ river frog tears rain
      Now he cries when it rains. | 从此，一下雨他就呱呱地哭。
      "River, do not take my mum away!" | “河水呀，别把我的妈妈冲走！”
