id: jataka-kings-and-merchants
title: Kings and Merchants
translation: 本生故事·国王与商人
collection: indian-tales
cover: {color: purple, sprites: [indian-king, white-elephant]}
stories:
  - id: water-under-sand
    title: Water Under the Sand
    translation: 沙漠下的泉水
    level: medium
    source: Jataka 2
    scenes: |
      @ desert indian-merchant ox cart indian-boy
      A merchant was crossing the desert with his carts. | 一个商人带着车队穿越沙漠。
      The sand was so hot that they travelled only at night. | 沙子太烫，他们只能在夜里赶路。
      @ night-sky indian-man zzz ox cart
      On the last night, the guide fell asleep. | 最后一夜，向导睡着了。
      The oxen walked round in a great circle. | 牛拉着车绕了一个大圈。
      By morning they were back where they started, with no water. | 天亮时，他们又回到了原地，水也没了。
      @ desert indian-merchant idea herb
      Everyone lay down, but the merchant kept looking around. | 大家都躺倒了，商人却还在四处寻找。
      He found a little green grass. | 他发现了一小丛青草。
      "Grass needs water," he said. "Dig here!" | 他说：“有草就有水。在这儿挖！”
      @ desert indian-boy hammer rock indian-merchant
      They dug deep, until they hit a rock. | 他们挖得很深，却碰到了一块石头。
      The merchant put his ear to it and heard something moving. | 商人把耳朵贴上去，听见下面有响动。
      "Don't give up now," he told his boy. "Try the hammer." | 他对小伙计说：“现在可不能放弃，用锤子试试。”
      @ desert indian-boy heart wave ox
      The rock broke, and water shot up as high as a tree! | 石头裂开了，水喷得像树一样高！
      They all drank, and they reached the city safely. | 大家喝了个够，平安地到了城里。
  - id: dirty-old-bowl
    title: The Dirty Old Bowl
    translation: 又脏又旧的碗
    level: medium
    source: Jataka 3
    scenes: |
      @ desert-town indian-girl indian-old-woman bowl indian-merchant
      A poor girl wanted some beads from a street seller. | 一个穷女孩想要货郎的珠子。
      "Will you take this dirty old bowl?" asked her grandmother. | 奶奶问：“用这只又脏又旧的碗换，行吗？”
      The seller scratched it with a needle. It was gold! | 货郎用针一划，竟是金的！
      @ desert-town indian-merchant thought bowl
      "It's worth nothing," he said, and he threw it down. | “一文不值。”他说着，把碗扔在地上。
      He planned to come back and get it for free. | 他打算过一会儿再来，把碗白白拿走。
      @ desert-town indian-girl indian-old-woman bowl indian-man
      Soon a second seller came along. | 不久，又来了一个货郎。
      "Mother, this is gold!" he said. "I can't pay enough." | 他说：“老妈妈，这是金的！我可买不起。”
      "Then give us what you can," she said happily. | 奶奶高兴地说：“那你有多少就给多少吧。”
      He gave them everything, except eight coins for the boat. | 他把钱和货全给了她们，只留下八个铜板坐船。
      @ river indian-merchant anger boat indian-man
      When the first seller came back, the bowl was gone. | 第一个货郎回来时，碗已经没了。
      He ran to the river, shouting, "Stop! That's mine!" | 他追到河边大喊：“站住！那是我的！”
      But the honest man was already on the other side. | 可是那个诚实的人已经到了对岸。
  - id: fortune-from-mouse
    title: A Fortune from a Mouse
    translation: 一只老鼠起家
    level: long
    source: Jataka 4
    scenes: |
      @ desert-town indian-merchant indian-boy mouse
      One morning, a rich man saw a dead mouse in the street. | 一天早上，一个富翁在街上看见一只死老鼠。
      "A clever person could start a business even with that," he said. | 他说：“聪明人就是靠它也能做起买卖来。”
      A poor boy heard him and picked it up. | 一个穷孩子听见了，就把老鼠捡了起来。
      @ desert-town indian-boy cat coin
      He sold it for one small coin to a man with a hungry cat. | 有个人的猫正饿着，他就把老鼠卖了一个小钱。
      With the coin, he bought some sugar and filled a pot with water. | 他用这个钱买了点糖，又装了一罐水。
      @ road indian-boy pitcher indian-woman bouquet
      Then he waited by the road for the thirsty flower pickers. | 然后，他在路边等着口渴的采花人。
      Each of them had a sweet drink and gave him a few flowers. | 每个人喝了甜水，都送给他几枝花。
      He sold the flowers, and soon he had eight coins. | 他把花卖掉，很快就有了八个钱。
      @ garden indian-boy sticks indian-girl
      One night, a storm filled the king's garden with broken branches. | 一天夜里，暴风雨把国王的花园刮得满地断枝。
      "I'll clear them, if I can keep the wood," he told the gardener. | 他对园丁说：“只要木头归我，我就来打扫。”
      He paid some children in sweets to help, and sold the wood to a potter. | 他用糖果请孩子们帮忙，再把木头卖给了陶匠。
      @ field indian-boy haystack horse
      Next, he carried water to the grass cutters, and they became his friends. | 接着，他给割草的人送水，和他们成了朋友。
      One day he heard that five hundred horses were coming to town. | 一天，他听说有五百匹马要进城。
      "Please each give me some grass, and let me sell mine first," he asked. | 他请求说：“请每人给我一捆草，并且让我先卖。”
      The horse seller paid him a thousand coins! | 马贩子付给了他一千个钱！
      @ indian-palace indian-boy gold indian-merchant surprise
      In four months he was rich, and he took a present to the rich man. | 四个月后，他发了财，带着礼物去见那个富翁。
      "I have come to thank my teacher," he said. | 他说：“我是来谢谢老师的。”
      "But what did I ever give you?" | “可我给过你什么呀？”
      "A good idea, sir, and one dead mouse." | “先生，一个好主意，还有一只死老鼠。”
  - id: four-princes-and-one-tree
    title: Four Princes and One Tree
    translation: 四个王子和一棵树
    level: medium
    source: Jataka 248
    scenes: |
      @ indian-palace indian-boy indian-boy indian-old-man cart
      Four princes wanted to see the famous red-bud tree. | 四个王子都想看看有名的红花树。
      The king's driver took them one at a time, in different months. | 国王的车夫在不同的月份，一次带一个去。
      @ indian-palace indian-boy anger indian-boy anger
      Later, the brothers talked about it. | 后来，兄弟们谈起了那棵树。
      "It's black and bare, like burnt wood," said the first. | 老大说：“它又黑又秃，像烧焦的木头。”
      "No, it's covered in green leaves," said the second. | 老二说：“不对，它长满了绿叶。”
      "It's as red as fire," said the third. | 老三说：“它红得像火。”
      "You're all wrong! It's full of long beans," said the youngest. | 老四说：“你们都错了！它挂满了长豆荚。”
      @ indian-palace indian-boy indian-boy indian-king
      They ran to ask their father who was right. | 他们跑去问父亲，到底谁说得对。
      "All of you," laughed the king. | 国王笑着说：“你们都对。”
      "But each of you saw it on just one day." | “可你们每个人都只看了它一天。”
      @ garden indian-boy indian-king tree blossom-tree
      "You forgot to ask how it looks on the others." | “你们忘了问，别的日子里它是什么样。”
      "To know a tree, you must watch it all year." | “要认识一棵树，得看它整整一年。”
  - id: prince-five-weapons
    title: Prince Five Weapons
    translation: 五武器王子
    level: medium
    source: Jataka 55
    scenes: |
      @ forest indian-man bow sword spear
      A young prince was walking home through a dark forest. | 一位年轻的王子穿过幽暗的森林回家。
      He carried five weapons, and he was afraid of nothing. | 他带着五件武器，什么都不怕。
      @ forest indian-man troll
      Out came a monster called Sticky Hair. | 一个叫“粘毛怪”的妖怪跳了出来。
      The prince shot his arrows, but they stuck to its hair. | 王子射出箭，箭都粘在了它的毛上。
      His sword stuck too, and so did his spear and club. | 剑粘住了，长矛和棍子也粘住了。
      @ forest indian-man anger troll question
      He hit it with both hands and kicked with both feet. | 他用两只手打，用两只脚踢。
      Soon even his head was stuck! | 不一会儿，连头也粘住了！
      "Why aren't you afraid?" asked the monster. | 妖怪问：“你怎么不害怕？”
      "I have one more weapon, inside me," said the prince. | 王子说：“我肚子里还有一件武器。”
      "Eat me, and you will find out how sharp it is." | “你吃了我，就知道它有多锋利了。”
      @ forest indian-man troll heart
      The monster quickly let him go. | 妖怪赶紧放了他。
      That weapon was his wisdom, and now he used it. | 那件武器就是智慧，现在他用上了。
      He taught Sticky Hair to guard travellers instead of eating them. | 他教会了粘毛怪不再吃人，而是保护过路的人。
  - id: two-kings-on-narrow-road
    title: Two Kings on a Narrow Road
    translation: 窄路上的两个国王
    level: medium
    source: Jataka 151
    scenes: |
      @ road indian-king white-horse horse indian-king
      Two kings met on a road too narrow for both. | 两个国王在一条窄路上相遇，谁也过不去。
      "Make way for my king!" shouted one driver. | 一个车夫喊：“给我的国王让路！”
      "Make way for mine!" shouted the other. | 另一个喊：“给我的国王让路！”
      @ road indian-man question indian-old-man question
      "Let the older king go first," they agreed. | 他们商量好：“让年长的国王先走。”
      But the kings were the same age. | 可两位国王一样大。
      Their lands were the same size, and they were equally rich. | 他们的国土一样广，财富也一样多。
      "Then which is the better man?" | “那么，谁的品德更好呢？”
      @ road indian-king indian-man indian-old-man indian-king
      "Mine is kind to the kind and hard on the bad." | “我的国王对好人好，对坏人狠。”
      "Mine is kind to both," said the second driver. | 第二个车夫说：“我的国王对谁都好。”
      "He meets anger with calm and lies with truth." | “他用平和对待怒气，用真话对待谎言。”
      @ road indian-king heart indian-king carriage
      The first king heard this and stepped down. | 第一位国王听了，走下车来。
      He moved his own horses off the road and bowed. | 他亲自把马牵到路边，鞠了一躬。
  - id: when-no-one-is-looking
    title: When No One Is Looking
    translation: 没人看见的时候
    level: medium
    source: Jataka 305
    scenes: |
      @ desert-town indian-sage indian-boy indian-man
      An old teacher wanted to test his students. | 一位老先生想考验他的学生。
      "I am poor, and I need money," he told them. | 他对他们说：“我很穷，需要钱。”
      "Go and take some things from the town." | “你们去城里拿些东西回来。”
      "But only do it when no one is looking." | “不过，一定要在没人看见的时候拿。”
      @ desert-town indian-sage indian-man sack
      The students came back with rings, coats and coins. | 学生们带回了戒指、衣服和钱。
      Only one boy's hands were empty. | 只有一个男孩两手空空。
      @ desert-town indian-sage question indian-boy
      "Why have you brought nothing?" asked the teacher. | 先生问：“你怎么什么也没带来？”
      "I couldn't find a place where no one was looking." | “我找不到没人看见的地方。”
      "Not even an empty room?" | “连一间空屋子也找不到？”
      "I was in it, sir. I could see myself." | “先生，我在屋里呀。我自己看得见。”
      @ desert-town indian-sage heart indian-boy
      The teacher's face shone with joy. | 先生高兴得满脸放光。
      "You are the only one who has understood my lessons." | “只有你真正听懂了我的课。”
      Then he sent the others to give everything back. | 然后，他让别的学生把东西全都还了回去。
  - id: tree-nobody-picked
    title: The Tree Nobody Picked
    translation: 没人摘的果树
    level: short
    source: Jataka 54
    scenes: |
      @ road indian-merchant indian-man tree mango
      Some hungry travellers saw a fruit tree. | 几个饿着肚子的旅人看见一棵果树。
      "Mangoes!" they cried. | 他们叫道：“芒果！”
      "Don't touch them," said their leader. | 领队说：“别碰。”
      @ desert-town indian-merchant indian-old-man surprise
      Soon a man came from the village. | 不久，村里来了一个人。
      "That fruit is poison! How did you know?" | “那果子有毒！你是怎么知道的？”
      @ desert-town indian-merchant idea tree indian-boy
      "The tree is easy to climb." | “这棵树很好爬。”
      "The village is full of children." | “村子里到处是孩子。”
      "But nobody has picked a single one." | “可是果子一个也没人摘。”
      @ road indian-merchant indian-man heart rice
      That night, plain rice tasted very good. | 那天晚上，大家觉得白米饭也特别香。
  - id: too-much-drumming
    title: Too Much Drumming
    translation: 敲个不停的鼓
    level: short
    source: Jataka 59
    scenes: |
      @ desert-town indian-man indian-boy drum coin
      A father and son played at a fair. | 父子俩在集市上打鼓。
      They earned a bag of money. | 他们挣了一袋钱。
      @ forest indian-man indian-boy music drum
      The way home went through the robbers' forest. | 回家要穿过有强盗的森林。
      "Drum just now and then," said Father. | 父亲说：“隔一会儿敲一下就好。”
      "They'll think a king is passing." | “他们会以为是国王路过。”
      Boom! The robbers ran away. | 咚！强盗们吓跑了。
      @ forest indian-boy music drum thief
      But the boy drummed on and on. | 可男孩敲起来没完没了。
      "No king sounds like that," they said. | 强盗们说：“国王的鼓可不是这么敲的。”
      @ forest indian-man indian-boy tears thief
      They came back and took every coin. | 他们折回来，把钱全抢走了。
  - id: wise-and-wisest
    title: Wise and Wisest
    translation: “聪明”和“最聪明”
    level: medium
    source: Jataka 98
    scenes: |
      @ desert-town indian-man gold indian-merchant
      Two merchants, called Wise and Wisest, worked together. | 两个商人合伙做生意，一个叫“聪明”，一个叫“最聪明”。
      When they shared the money, Wisest wanted twice as much. | 分钱的时候，“最聪明”想多拿一倍。
      "My name is better than yours," he said. | 他说：“我的名字比你的好。”
      "If you don't agree, let's ask the tree spirit." | “你要是不服，我们就去问树神。”
      @ night-forest indian-merchant indian-old-man tree
      That night, he hid his father inside a hollow tree. | 那天夜里，他让父亲藏进了一个树洞。
      @ forest indian-man indian-merchant tree speech
      "Great tree, how shall we share?" they asked next morning. | 第二天早上，他们问：“大树啊，我们该怎么分？”
      "Two parts for Wisest," said a deep voice. | 一个低沉的声音说：“‘最聪明’拿两份。”
      Wise thought he knew that voice. | “聪明”觉得这声音很耳熟。
      "A real spirit won't mind a little smoke," he said. | 他说：“真正的树神是不怕烟的。”
      @ forest indian-man fire indian-old-man dizzy
      He lit some dry grass, and out jumped the father, coughing. | 他点起一把干草，那位父亲咳嗽着跳了出来。
      "Son, it is good to be wise," said the old man. | 老人说：“儿子，聪明是好事。”
      "But you are far too wise for me!" | “可你聪明过头，把我害苦啦！”
      The money was shared half and half. | 最后，钱一人分了一半。
  - id: queens-pearls
    title: The Queen's Pearls
    translation: 王后的珍珠项链
    level: medium
    source: Jataka 92
    scenes: |
      @ garden indian-queen beads monkey
      The queen took off her pearls to swim in the garden. | 王后摘下珍珠项链，到花园里游泳。
      A monkey grabbed them and hid them in a tree. | 一只猴子把项链抓走，藏进了树里。
      @ indian-palace indian-king anger indian-man tears
      "Thief!" cried the guards, and they caught a frightened farmer. | 卫兵大喊“有贼”，抓住了一个吓坏了的农夫。
      But a wise minister shook his head. | 一位聪明的大臣却摇了摇头。
      "The gates were shut, so the thief lives in the garden." | “园门一直关着，小偷一定就住在园子里。”
      @ garden indian-old-man monkey beads monkey
      He gave cheap glass beads to the monkeys there. | 他把便宜的玻璃珠子分给园里的猴子。
      They put them on and showed off all day. | 猴子们戴上珠子，整天到处显摆。
      @ garden monkey anger beads monkey
      One monkey watched until she could not bear it. | 有只猴子看着看着，再也忍不住了。
      "Glass!" she thought. "I'll show them something better." | 她想：“不过是玻璃！我给她们看看更好的。”
      Down she came, wearing the queen's pearls. | 她戴着王后的珍珠下了树。
      @ indian-palace indian-queen heart beads indian-man
      The guards clapped their hands, and she dropped them in fright. | 卫兵们一拍手，她吓得丢下了项链。
      The queen had her pearls, and the farmer went free. | 王后找回了珍珠，农夫也被放了。
  - id: horse-who-limped
    title: The Horse Who Limped
    translation: 学瘸的马
    level: short
    source: Jataka 184
    scenes: |
      @ indian-palace indian-king question white-horse
      The king's best horse began to limp. | 国王最好的马走路一瘸一拐的。
      The doctors looked at all four legs. | 医生把四条腿都查了一遍。
      They could find nothing wrong. | 什么毛病也没查出来。
      @ field indian-sage indian-old-man white-horse
      A wise man went to watch. | 一位智者去看了看。
      The horse's trainer had a bad foot. | 原来，驯马人有一只脚不好。
      The horse walked behind him all day. | 马整天跟在他身后走。
      @ indian-palace indian-sage idea indian-king
      "Your horse is not ill," he said. | 智者说：“您的马没有病。”
      "He is just copying his teacher!" | “他只是在学老师的样子！”
      @ field indian-man white-horse
      So another man led the horse. | 于是，换了一个人来牵马。
      Soon it was walking well again. | 很快，马又走得好好的了。
  - id: water-for-animals
    title: Water for the Animals
    translation: 给动物们喝水
    level: short
    source: Jataka 124
    scenes: |
      @ forest indian-sage deer monkey
      One summer, every pond was dry. | 有一年夏天，池塘全干了。
      A kind man saw the thirsty animals. | 一个好心人看见动物们渴得厉害。
      @ forest indian-sage bucket well elephant
      He pulled up water from his well. | 他从自己的井里打水。
      More and more animals came to drink. | 来喝水的动物越来越多。
      He had no time to find food. | 他忙得没空去找吃的。
      @ forest deer monkey idea elephant
      "He is getting thin," said the animals. | 动物们说：“他越来越瘦了。”
      "Let's each bring him something." | “我们每个都给他带点吃的吧。”
      @ forest indian-sage heart mango monkey
      Next day, they all came carrying fruit. | 第二天，大家都带着果子来了。
      There was enough for five hundred people! | 多得够五百个人吃！
  - id: ox-who-liked-kind-words
    title: The Ox Who Liked Kind Words
    translation: 爱听好话的牛
    level: medium
    source: Jataka 28
    scenes: |
      @ field indian-man heart ox
      A poor man raised an ox like his own son. | 一个穷人把一头牛当儿子一样养大。
      "Let me thank you," said the ox one day. | 一天，牛说：“让我来报答你吧。”
      "Bet a thousand coins that I can pull a hundred carts." | “去跟人赌一千个钱，就说我能拉动一百辆车。”
      @ desert-town cart ox indian-man anger
      A rich merchant took the bet, and a crowd came. | 一个富商和他打了赌，许多人都来看。
      The man felt nervous, and he waved a stick. | 主人心里一紧张，挥起了棍子。
      "Pull, you lazy beast!" he shouted. | 他大喊：“拉呀，你这懒东西！”
      The ox did not move one step. | 牛一步也不动。
      @ field indian-man tears ox
      That night, the man cried over his lost money. | 那天晚上，主人为输掉的钱哭了起来。
      "Have I ever been lazy?" asked the ox. | 牛问：“我什么时候偷过懒？”
      "Never. I'm sorry I called you that." | “从来没有。对不起，我不该那样骂你。”
      "Then try again, for two thousand." | “那就再赌一次，赌两千。”
      @ desert-town cart cart ox indian-man
      This time, the man stroked his back. | 这一回，主人轻轻摸着牛背。
      "Come on, my good friend. You can do it." | “来吧，我的好朋友，你能行。”
      And all the hundred carts began to roll. | 一百辆车全都动了起来。
  - id: grannys-blackie
    title: Granny's Buffalo
    translation: 奶奶的小黑
    level: medium
    source: Jataka 29
    scenes: |
      @ desert-town indian-old-woman heart buffalo
      An old woman had a strong young buffalo called Midnight. | 一位老奶奶有一头壮实的小水牛，名叫小黑。
      She fed him well, though she was very poor. | 她虽然很穷，却把他喂得好好的。
      "I wish I could help Granny," he often thought. | 小黑常想：“我要是能帮帮奶奶就好了。”
      @ river indian-merchant cart buffalo
      One day, five hundred carts got stuck at the river. | 一天，五百辆车陷在了河边。
      "Pull them across," said the merchant. "Two coins for each." | 商人说：“把它们拉过去，每辆给你两个钱。”
      Midnight pulled all day, until the last one was over. | 小黑拉了一整天，把最后一辆也拉过了河。
      @ road indian-merchant surprise gold buffalo
      But the merchant tied only five hundred coins round his neck. | 可商人只在他脖子上挂了五百个钱。
      Midnight stood across the road and would not move. | 小黑横在路中间，说什么也不让开。
      "This animal can count!" said the merchant, and he paid up. | “这头牛还会算账！”商人只好如数付了钱。
      @ desert-town indian-old-woman tears gold buffalo
      Granny saw the money, and then his tired red eyes. | 奶奶看见了钱，又看见了他累红的眼睛。
      "Oh, my dear, you did this for me!" | “哎呀，好孩子，你这都是为了我呀！”
      She gave him a warm bath and his favourite dinner. | 她给他洗了个热水澡，又做了他最爱吃的晚饭。
  - id: elephant-who-listened-to-robbers
    title: The Elephant Who Listened to Robbers
    translation: 听强盗说话的大象
    level: medium
    source: Jataka 26
    scenes: |
      @ indian-palace elephant indian-man
      The king's elephant was the gentlest animal in the land. | 国王的大象是全国最温顺的动物。
      @ night-village elephant thief thief
      But some robbers began meeting beside his house at night. | 可是，一伙强盗开始每夜在象房旁边碰头。
      "Be rough," they told each other. "Never be kind to anyone." | 他们互相说：“要凶一点，对谁都别心软。”
      The elephant thought they were teaching him. | 大象以为他们是在教自己。
      @ indian-palace elephant anger indian-man surprise
      Soon he was kicking doors and throwing buckets at his keeper. | 不久，他就又踢门，又拿水桶砸养象人。
      "He has gone mad!" said the king. | 国王说：“他疯了！”
      @ indian-palace indian-old-man idea indian-king
      A wise minister found nothing wrong with his body. | 一位聪明的大臣发现，大象的身体没有毛病。
      "Who has been talking near him?" he asked. | 他问：“最近有谁在他旁边说过话？”
      When he heard about the robbers, he understood. | 一听说强盗的事，他就明白了。
      @ night-village elephant heart indian-sage indian-monk
      He asked some good people to sit there every night. | 他请来几位善良的人，每晚坐在那里。
      "Be gentle," they said. "Never hurt anyone." | 他们说：“要温和，别伤害任何人。”
      The elephant listened, and he became his old sweet self again. | 大象听着听着，又变得像从前一样温顺了。
  - id: white-elephants-mother
    title: The White Elephant's Mother
    translation: 白象和妈妈
    level: long
    source: Jataka 455
    scenes: |
      @ jungle white-elephant mango elephant
      In the mountains lived a white elephant whose mother was blind. | 山里住着一头白象，他的妈妈眼睛看不见。
      Every day he brought her fruit and washed her with cool water. | 他每天给妈妈送果子，用清凉的水给她洗澡。
      @ jungle white-elephant indian-man tears
      One day, he found a man who had been lost for a week. | 一天，他遇见一个已经迷路七天的人。
      "Don't be afraid," said the elephant, and he carried him out of the forest. | “别害怕。”白象说着，把他驮出了森林。
      But on the way, the man took careful note of every hill and tree. | 可那人一路上把每座山、每棵树都暗暗记了下来。
      @ indian-palace indian-man indian-king gold
      In the city, the king was looking for a new elephant to ride. | 城里，国王正想找一头新的大象当坐骑。
      "I know where the finest one lives," said the man. | 那人说：“我知道最好的大象住在哪儿。”
      So the king's hunters came and led the white elephant away. | 于是，国王的猎人来把白象带走了。
      He was strong enough to fight, but he did not want to hurt them. | 白象有的是力气反抗，可他不愿伤人。
      @ indian-palace white-elephant tears feast indian-king
      At the palace, they gave him flowers and wonderful food. | 到了王宫，人们给他戴上鲜花，送来美食。
      He would not touch any of it. | 他一口也不吃。
      "Why won't you eat?" asked the king. "Isn't it good enough?" | 国王问：“你为什么不吃？还不够好吗？”
      "How can I eat when she is hungry?" | “她还饿着，我怎么吃得下？”
      "Who is she?" | “她是谁？”
      "My mother. She cannot see, and she has no one but me." | “我的妈妈。她看不见，除了我，没有人照顾她。”
      @ indian-palace white-elephant indian-king heart
      The king thought of his own mother, and he opened the gates. | 国王想起了自己的母亲，打开了宫门。
      @ pond white-elephant water-drop elephant
      The old elephant had eaten nothing for seven days. | 象妈妈已经七天没吃东西了。
      Suddenly she felt cool drops on her back. | 忽然，她觉得背上落下了清凉的水珠。
      "Rain," she sighed. "And my son is not here to care for me." | 她叹气说：“下雨了，可我的儿子不在身边。”
      "It isn't rain, Mother," said a voice she knew. "I've come home." | 一个熟悉的声音说：“不是雨，妈妈。是我回来了。”
  - id: parrot-in-rice-field
    title: The Parrot in the Rice Field
    translation: 稻田里的鹦鹉
    level: medium
    source: Jataka 484
    scenes: |
      @ rice-field parrot wheat indian-man
      Every day, some parrots came to eat a farmer's rice. | 每天都有一群鹦鹉来吃农夫的稻子。
      Most of them just ate and flew away. | 别的鹦鹉吃完就飞走了。
      But one always carried more rice home in his beak. | 有一只却总要再衔一些回去。
      @ rice-field parrot net indian-man anger
      The farmer caught him in a net. | 农夫用网捉住了他。
      "Greedy bird! Do you have a store room?" | “贪心的鸟！你家里有粮仓吗？”
      "No," said the parrot. "I pay back, I lend, I save." | 鹦鹉说：“没有。我是在还债、放债、存宝。”
      "What do you mean?" | “这是什么意思？”
      @ forest parrot nest sparrow
      "My old parents once fed me, so I pay them back." | “年老的父母养育过我，我喂他们是还债。”
      "My babies will feed me one day, so I lend to them." | “孩子们将来会养我，我喂他们是放债。”
      "The rest goes to sick birds. That is my treasure." | “剩下的送给生病的鸟，那就是我存的宝。”
      @ rice-field parrot wheat indian-man heart
      The farmer gently untied the net. | 农夫轻轻解开了网。
      "This corner of the field is yours," he said. | 他说：“田里的这一角归你了。”
      "Come every day, and bring your friends." | “每天都来吧，把朋友们也带上。”
  - id: golden-feathers
    title: The Golden Feathers
    translation: 金羽毛
    level: medium
    source: Jataka 136
    scenes: |
      @ desert-town golden-goose indian-woman indian-girl
      A poor woman lived with her daughters in a tiny house. | 一个穷女人带着女儿们住在一间小屋里。
      One day, a goose with golden feathers landed at their door. | 一天，一只长着金羽毛的鹅落在她们门前。
      "Take one feather and sell it," he said. "I'll come again." | 他说：“拿一根羽毛去卖吧，我还会再来的。”
      @ desert-town indian-girl heart feather golden-goose
      He came often, and soon they had everything they needed. | 他常常飞来，不久她们就什么都不缺了。
      But the mother began to worry. | 可是母亲担心起来。
      "What if he stops coming? Let's take them all!" | “万一他不来了呢？我们把毛全拔了吧！”
      "No, Mother, that would hurt him," said the girls. | 女儿们说：“不行，妈妈，他会疼的。”
      @ cottage indian-woman surprise feather goose
      She did not listen, and next time she caught him. | 她不听，等鹅再来时一把抓住了他。
      But each feather she pulled turned plain white in her hand. | 可她拔下的羽毛，一到手里就变成了普通的白毛。
      They were only gold when they were given. | 只有鹅自愿送出的，才是金的。
      @ desert-town indian-woman tears indian-girl goose
      In time his feathers grew back, as white as snow. | 后来，他的羽毛重新长了出来，像雪一样白。
      He flew away and never returned. | 他飞走了，再也没有回来。
  - id: please-take-my-other-ox
    title: Please Take My Other Ox
    translation: 请把另一头牛也拿去
    level: medium
    source: Jataka 211
    scenes: |
      @ field indian-old-man ox indian-man
      An old farmer had two oxen, and one of them died. | 一个老农有两头牛，其中一头死了。
      "Ask the king for another," said his son. | 儿子说：“去请国王再给一头吧。”
      "Me? I never know what to say!" | “我？我可不会说话！”
      @ field indian-old-man speech haystack indian-man
      So the son taught him a little speech. | 于是儿子教了他几句话。
      "I had two oxen. One is dead. Please give me another." | “我有两头牛，死了一头，请再给我一头。”
      He practised it on a pile of grass for a year. | 他对着草堆练了整整一年。
      @ indian-palace indian-old-man dizzy indian-king
      At last he stood before the king, with shaking knees. | 他终于站到了国王面前，两腿直发抖。
      "I had two oxen," he began. "One is dead." | 他开口说：“我有两头牛，死了一头。”
      "Please take the other!" | “请把另一头也拿去吧！”
      @ indian-palace indian-old-man indian-man indian-king
      The king smiled at the son. | 国王笑着看了看他的儿子。
      "You must have a lot of oxen at home." | “你们家的牛一定很多吧。”
      "We will if you give them to us," he answered. | 儿子答道：“您要是赏给我们，就多了。”
      @ field indian-old-man heart ox ox
      The king laughed so much that he gave them sixteen. | 国王哈哈大笑，赏了他们十六头牛。
  - id: king-and-great-tree
    title: The King and the Great Tree
    translation: 国王和大树
    level: medium
    source: Jataka 465
    scenes: |
      @ garden indian-king tree axe
      A king wanted a palace that stood on one great pillar. | 国王想造一座只用一根大柱子撑起的宫殿。
      Only the oldest tree in his park was big enough. | 只有园子里最老的那棵树才够大。
      "Cut it down tomorrow," he ordered. | 他下令：“明天就把它砍了。”
      @ night-forest indian-king fairy tree
      That night, the spirit of the tree came to him. | 那天夜里，树神来见他。
      "If you must cut me, do it piece by piece." | “如果您一定要砍我，请一段一段地砍。”
      "Begin at the top, and cut the bottom last." | “从树顶砍起，最后再砍树根。”
      "But that will hurt much more!" said the king. | 国王说：“可那样要疼得多呀！”
      @ garden seedling tree seedling fairy
      "Yes, but my children are growing all around me." | “是的，可我的孩子们就长在我身边。”
      "If I fall all at once, I will crush them." | “我要是一下子倒下去，会把他们压坏的。”
      @ garden indian-king heart tree seedling
      The king could not sleep after that. | 国王听了，再也睡不着。
      In the morning, he sent the woodcutters home. | 早上，他让伐木工都回家去了。
      "No palace could be as fine as this tree," he said. | 他说：“什么宫殿也比不上这棵树。”
  - id: forest-without-tigers
    title: The Forest Without Tigers
    translation: 没有老虎的森林
    level: short
    source: Jataka 272
    scenes: |
      @ forest fairy anger tiger lion
      A tree spirit hated the tiger and lion. | 一个树精很讨厌老虎和狮子。
      "They make our forest smell bad!" | “他们把我们的森林弄得臭烘烘的！”
      "But they keep us safe," said her friend. | 她的朋友说：“可是他们在保护我们呀。”
      @ forest fairy tiger surprise lion
      She frightened them away anyway. | 她还是把他们吓跑了。
      @ forest indian-man axe stump fairy
      Soon men saw no more tiger footprints. | 不久，人们发现老虎的脚印没有了。
      They came in with their axes. | 他们带着斧头进了森林。
      "Come back, Tiger!" cried the spirit. | 树精大喊：“老虎，回来吧！”
      @ field fairy tears stump stump
      But the animals had a new home. | 可是动物们已经有了新家。
      Before long, the forest was only fields. | 没过多久，森林全变成了田地。
  - id: ball-of-thread
    title: The Ball of Thread
    translation: 线团是谁的
    level: short
    source: Jataka 546
    scenes: |
      @ desert-town indian-girl thread indian-woman
      Two people were fighting over some thread. | 两个人在争一个线团。
      "I made it!" said a girl. | 女孩说：“这是我绕的！”
      "No, I did!" said a woman. | 女人说：“不，是我绕的！”
      @ desert-town indian-girl indian-boy idea indian-woman
      A clever boy heard them. | 一个聪明的男孩听见了。
      "What did you put in the middle?" | “你们在线团中间放了什么？”
      "A cotton seed," said the woman. | 女人说：“一粒棉籽。”
      "A fruit stone," said the girl. | 女孩说：“一颗果核。”
      @ desert-town indian-girl heart thread indian-boy
      The boy pulled the thread, round and round. | 男孩一圈一圈地把线拉开。
      Out fell a fruit stone! | 掉出来的是一颗果核！
      The woman went red and hurried away. | 女人红着脸，赶紧走了。
