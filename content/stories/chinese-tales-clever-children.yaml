id: chinese-tales-clever-children
title: Bright Young Minds
translation: 聪明孩子与名人
collection: chinese-tales
cover: {color: yellow, sprites: [chinese-girl, chinese-boy]}
stories:
  - id: what-is-snow-like
    title: What Is Snow Like?
    translation: 谢道韫咏雪
    level: short
    source: 谢道韫咏雪
    scenes: |
      @ snow chinese-old-man chinese-boy chinese-girl
      The Xie family sat together one cold day. | 一个寒冷的日子，谢家人聚在一起。
      Suddenly, big snowflakes began to fall. | 忽然，下起了大雪。
      "What is the snow like?" asked Uncle. | 叔父问：“这白雪像什么？”
      @ snow chinese-boy salt chinese-old-man
      "Like salt thrown in the air!" said one. | 一个孩子说：“像把盐撒在空中！”
      But salt drops fast, and snow floats. | 可盐落得快，雪却是飘的。
      @ snow chinese-girl idea snowflake chinese-old-man
      Little Daoyun watched a bit longer. | 小道韫又看了一会儿。
      "More like willow fluff on the wind." | “更像柳絮随风飞舞。”
      Uncle laughed with joy. | 叔父高兴得大笑起来。
      She grew up to be a famous poet. | 她长大后成了有名的诗人。
  - id: yang-familys-fruit
    title: The Yang Family's Fruit
    translation: 杨氏之子
    level: short
    source: 杨氏之子
    scenes: |
      @ chinese-courtyard chinese-boy chinese-scholar
      Mr Kong came to visit the Yang family. | 孔先生来杨家做客。
      Only their nine-year-old son was home. | 只有九岁的儿子在家。
      The boy brought out some red berries. | 孩子端出一些红红的果子。
      @ chinese-room chinese-boy cherries chinese-scholar
      In Chinese, they are called yang berries. | 这种果子叫杨梅。
      "Ah, your family's own fruit!" joked Mr Kong. | 孔先生打趣说：“这是你家的果子呀！”
      Now, a peacock is called a kong bird. | 而孔雀的名字里有个“孔”字。
      @ chinese-courtyard chinese-boy peacock chinese-scholar surprise
      The boy bowed politely. | 孩子有礼貌地行了个礼。
      "I never heard peacocks were your family's birds!" | “我可没听说孔雀是您家的鸟呀！”
  - id: when-is-sun-nearer
    title: When Is the Sun Nearer?
    translation: 两小儿辩日
    level: short
    source: 两小儿辩日
    scenes: |
      @ road chinese-boy chinese-girl chinese-old-man sun
      Confucius met two children arguing. | 孔子遇见两个孩子在争论。
      "The sun is nearer in the morning!" | “早上的太阳离我们近！”
      "It looks big then, and small at noon." | “早上它看着大，中午看着小。”
      @ road chinese-boy anger chinese-girl anger
      "No, it's nearer at noon!" | “不对，中午的太阳近！”
      "Mornings are cool, but noon is hot." | “早上凉快，中午热。”
      They both turned to Confucius. | 两个孩子都看着孔子。
      @ road chinese-boy chinese-girl chinese-old-man question
      He thought and thought. | 他想了又想。
      "I don't know," he said. | 他说：“我不知道。”
      The children laughed. | 孩子们笑了。
      "And people say you know everything!" | “大家还说您什么都懂呢！”
  - id: sun-or-city
    title: The Sun or the City?
    translation: 日近长安远
    level: short
    source: 日近长安远
    scenes: |
      @ chinese-palace chinese-emperor chinese-boy sun
      "Which is farther, Chang'an or the sun?" | “长安和太阳，哪个远？”
      The emperor was testing his little son. | 皇帝在考他的小儿子。
      "The sun. Nobody ever comes from there." | “太阳远，从没有人从那儿来。”
      @ chinese-palace chinese-emperor chinese-boy chinese-official
      Proudly, he asked again before his guests. | 皇帝很得意，又当着客人问了一遍。
      "Chang'an is farther," said the boy. | 孩子说：“长安远。”
      @ chinese-palace chinese-emperor surprise chinese-boy sun
      "That's not what you said yesterday!" | “你昨天可不是这么说的！”
      The boy pointed up. | 孩子往天上一指。
      "I can see the sun from here." | “我抬头就能看见太阳。”
      "But I can't see Chang'an." | “却看不见长安呀。”
  - id: clever-when-young
    title: Clever When Young
    translation: 小时了了
    level: short
    source: 小时了了
    scenes: |
      @ chinese-courtyard chinese-boy chinese-official
      Ten-year-old Kong Rong visited a great man. | 十岁的孔融去拜访一位名士。
      "Our families are old friends," he said. | 他说：“我们两家是世交。”
      "My ancestor Confucius learned from yours, Laozi." | “我的祖先孔子请教过您的祖先老子。”
      @ chinese-room chinese-boy chinese-official heart chinese-merchant
      All the guests praised his quick mind. | 客人们都夸他机灵。
      But one man only sniffed. | 只有一个人哼了一声。
      "Clever children often grow up dull." | “小时候聪明，长大未必有出息。”
      @ chinese-room chinese-boy chinese-merchant surprise
      Kong Rong smiled sweetly at him. | 孔融冲他甜甜一笑。
      "Then you were a very clever child, sir." | “那您小时候一定很聪明。”
  - id: friend-who-came-late
    title: The Friend Who Came Late
    translation: 陈太丘与友期
    level: short
    source: 陈太丘与友期
    scenes: |
      @ chinese-courtyard chinese-scholar sun
      Mr Chen was meeting a friend at noon. | 陈先生和朋友约好中午见面。
      Noon passed, so he left alone. | 过了中午，他就自己走了。
      @ chinese-courtyard chinese-boy chinese-man anger
      At last the friend came. | 朋友这才赶到。
      "He left without me? What a rotten man!" | “他丢下我走了？真不像话！”
      Chen's son, aged seven, looked up. | 陈先生七岁的儿子抬起头。
      "You came late, so you broke your word." | “您来晚了，是不守信用。”
      "You insult my father, so you are rude." | “您骂我父亲，是没有礼貌。”
      @ chinese-courtyard chinese-boy door chinese-man tears
      The man felt ashamed and reached out. | 那人很惭愧，伸手想拉他。
      But the boy had already gone in. | 孩子却已经进门去了。
  - id: shadows-on-moon
    title: Shadows on the Moon
    translation: 徐孺子赏月
    level: short
    source: 徐孺子赏月
    scenes: |
      @ night-courtyard chinese-boy chinese-man moon
      Nine-year-old Xu was playing in the moonlight. | 九岁的徐孺子在月光下玩。
      "See those dark marks?" said a neighbour. | 邻居说：“看见那些黑影了吗？”
      "Without them, the moon would be brighter." | “没有它们，月亮会更亮。”
      @ night-courtyard chinese-boy idea chinese-man moon
      "I don't think so," said the boy. | 孩子说：“我看不是。”
      "Look into my eyes. What is there?" | “看看我的眼睛，里面有什么？”
      "A little black spot in each." | “各有一个小黑点。”
      @ night-courtyard chinese-boy chinese-man surprise moon
      "And would they be brighter without it?" | “没有它，眼睛会更亮吗？”
      The neighbour could find nothing to say. | 邻居一句话也答不上来。
  - id: zilu-carries-rice
    title: Zilu Carries the Rice
    translation: 子路负米
    level: short
    source: 子路负米
    scenes: |
      @ rice-field chinese-young-man greens chinese-old-woman
      Zilu's family was poor and ate wild plants. | 子路家很穷，常吃野菜。
      His old parents longed for rice. | 年迈的父母很想吃米饭。
      @ mountain chinese-young-man sack rain
      The nearest rice was many hills away. | 要翻好几座山才买得到米。
      He carried it home through rain and snow. | 不管下雨下雪，他都把米背回家。
      @ chinese-room chinese-young-man feast tears
      Later, he grew rich, but they were gone. | 后来他富贵了，父母却不在了。
      He sat before a table full of food. | 他坐在满桌的饭菜前。
      "I'd give it all away," he said. | 他说：“这些我都可以不要。”
      "Just to carry their rice once more." | “只想再为他们背一次米。”
  - id: child-of-seventy
    title: A Child of Seventy
    translation: 老莱娱亲
    level: short
    source: 老莱娱亲
    scenes: |
      @ chinese-room chinese-man chinese-old-man chinese-old-woman
      Lao Laizi was seventy, and his parents ninety. | 老莱子七十岁，父母九十岁了。
      "Even our son is old," they sighed. | 他们叹气说：“连儿子都老了。”
      @ chinese-room chinese-man music drum chinese-old-woman
      So he put on a rainbow coat. | 于是他穿上了五彩衣。
      He skipped about with a toy drum. | 他摇着拨浪鼓，蹦来蹦去。
      @ chinese-room chinese-man dizzy bucket chinese-old-woman
      Once he slipped while carrying water. | 有一次，他挑水时滑倒了。
      He did not want them to worry. | 他不想让父母担心。
      So he kicked his legs like a baby. | 就像小娃娃一样蹬起腿来。
      @ chinese-room chinese-man chinese-old-man heart chinese-old-woman
      They laughed until they felt young again. | 父母笑得好像又年轻了。
  - id: lu-ban-and-sharp-grass
    title: Lu Ban and the Sharp Grass
    translation: 鲁班造锯
    level: short
    source: 鲁班造锯
    scenes: |
      @ forest chinese-man axe tree
      Lu Ban{b aa1 n} needed wood for a palace. | 鲁班盖宫殿需要木料。
      But cutting with an axe was so slow. | 可是用斧头砍实在太慢了。
      @ mountain chinese-man surprise herb
      Climbing a hill, he grabbed some grass. | 爬山时，他抓了一把草。
      Ouch, it cut his finger! | 哎哟，手指被划破了！
      How could soft grass do that? | 软软的草怎么这么厉害？
      He looked closely and saw tiny teeth. | 他仔细一看，叶边上有许多小齿。
      @ workshop chinese-man idea saw log
      He made the same teeth in iron. | 他在铁片上也做出这样的小齿。
      Back and forth, it bit through the wood. | 来回一拉，木头就断了。
      That was the first saw. | 这就是第一把锯子。
  - id: roof-you-can-carry
    title: A Roof You Can Carry
    translation: 鲁班妻造伞
    level: short
    source: 鲁班妻造伞
    scenes: |
      @ road chinese-man chinese-woman rain
      Lu Ban{b aa1 n} often came home wet through. | 鲁班常常淋得透湿才回家。
      He built little shelters along the road. | 他在路边盖了些小亭子。
      "But what about between them?" asked his wife. | 妻子问：“可走在亭子之间怎么办？”
      @ chinese-room chinese-woman idea bamboo
      She split some bamboo into thin sticks. | 她把竹子劈成细条。
      She covered them with soft leather. | 又蒙上柔软的皮子。
      It could open and close! | 它能张开，还能收拢！
      @ road chinese-man umbrella chinese-woman rain
      "What is it?" asked the great builder. | 这位大工匠问：“这是什么？”
      "A roof that goes with you." | “一个跟着你走的屋顶。”
      "That beats all of mine!" he said. | 鲁班说：“比我盖的都强！”
  - id: tails-are-wrong
    title: The Tails Are Wrong
    translation: 戴嵩画牛
    level: short
    source: 戴嵩画牛
    scenes: |
      @ chinese-courtyard chinese-scholar heart painting
      Mr Du owned a famous painting. | 杜先生收藏着一幅名画。
      It showed two oxen fighting, tails held high. | 画上两头牛翘着尾巴在打架。
      One day, he aired it in the sun. | 一天，他把画拿出来晒。
      @ chinese-courtyard chinese-scholar painting chinese-boy ox
      A cowherd saw it and laughed. | 一个牧童看见了，笑起来。
      "The tails are wrong!" | “尾巴画错啦！”
      "But the great Dai Song painted this!" | “这可是大画家戴嵩画的！”
      @ meadow chinese-boy ox anger ox
      "Fighting oxen keep their tails between their legs." | “牛打架时，尾巴是夹在两腿中间的。”
      Mr Du smiled and nodded. | 杜先生笑着点点头。
      About oxen, the boy knew best. | 说到牛，还是牧童最懂。
  - id: fly-on-screen
    title: The Fly on the Screen
    translation: 落笔成蝇
    level: short
    source: 落笔成蝇
    scenes: |
      @ chinese-room chinese-scholar brush painting
      Cao Buxing was painting the king's screen. | 曹不兴在给孙权画屏风。
      Plop, a drop of ink fell on it! | 啪嗒，一滴墨落在了上面！
      @ chinese-room chinese-scholar idea brush fly
      He stared at the black spot. | 他盯着那个黑点。
      Then he added two wings and six legs. | 然后添上两只翅膀、六条腿。
      @ chinese-room chinese-emperor anger fly chinese-scholar
      The king came to look. | 孙权来看画了。
      "Shoo!" he said, and waved his hand. | 他挥着手说：“去，去！”
      The fly did not move. | 苍蝇一动不动。
      He bent closer, and burst out laughing. | 他凑近一看，哈哈大笑。
      "That is the best part!" | “这一笔最妙！”
  - id: first-sweep-your-room
    title: First Sweep Your Room
    translation: 陈蕃扫屋
    level: short
    source: 陈蕃扫屋
    scenes: |
      @ chinese-courtyard chinese-young-man book autumn-leaves
      Chen Fan was fifteen and had big dreams. | 十五岁的陈蕃志向远大。
      His yard was full of weeds and rubbish. | 他的院子里满是杂草和垃圾。
      @ chinese-courtyard chinese-young-man chinese-old-man question
      His father's friend came to visit. | 父亲的朋友来看他。
      "Why don't you sweep up for guests?" | “你怎么不打扫一下迎接客人？”
      "I'm going to clean up the whole world!" | “我要扫除的是整个天下！”
      "Why bother with one room?" | “何必管一间屋子？”
      @ chinese-courtyard chinese-young-man surprise broom chinese-old-man
      The old man handed him a broom. | 老人递给他一把扫帚。
      "The world is big," he said. | 他说：“天下大得很。”
      "You can't even sweep one room." | “你连一间屋子都不扫。”
      "How will you sweep the world?" | “又怎么扫天下呢？”
  - id: sun-like-new-moon
    title: The Sun Like a New Moon
    translation: 黄琬对日
    level: short
    source: 黄琬对日
    scenes: |
      @ chinese-courtyard chinese-official chinese-boy sun
      One day, a shadow covered the sun. | 有一天，发生了日食。
      The empress asked how much was left. | 太后问，太阳还剩下多少。
      @ chinese-room chinese-official question brush
      Old Huang had to write the answer. | 黄老先生得写信回答。
      Was it a third, or a quarter? | 是三分之一，还是四分之一？
      He could not find the words. | 他怎么也想不出该怎么说。
      @ chinese-room chinese-official chinese-boy idea crescent-moon
      His grandson, aged seven, stood beside him. | 七岁的孙子站在旁边。
      "Say it looked like a new moon." | “就说像初生的月牙呀。”
      Grandpa stared, then picked up his brush. | 爷爷愣了一下，提起了笔。
      Anyone could picture that! | 这样一说，谁都明白了！
  - id: wall-in-confuciuss-way
    title: The Wall in Confucius's Way
    translation: 项橐筑城
    level: medium
    source: 项橐筑城
    scenes: |
      @ road chinese-old-man chinese-carriage chinese-boy stones
      Confucius was travelling along a country road in his carriage. | 孔子坐着马车走在乡间的路上。
      Some children were playing there, and they all ran aside. | 几个孩子正在路上玩，见了车都跑开了。
      Only one small boy stayed where he was. | 只有一个小男孩待着不动。
      He had built a little city of mud and stones. | 他用泥巴和石子筑了一座小城。
      @ road chinese-old-man question stones chinese-boy
      "Why don't you make way for my carriage?" asked Confucius. | 孔子问：“你怎么不给我的车让路呢？”
      "Sir, what is this in front of you?" asked the boy. | 男孩问：“先生，您面前这是什么？”
      "It looks like a city." | “看起来是一座城。”
      "Well, I have heard of carriages going around cities." | “我只听说过车绕着城走。”
      "But I never heard of a city moving for a carriage." | “从没听说过城给车让路的。”
      @ road chinese-old-man surprise chinese-boy
      Confucius climbed down and asked his name and age. | 孔子下了车，问他叫什么、几岁了。
      "I am Xiang Tuo, and I am seven." | “我叫项橐，今年七岁。”
      @ road chinese-old-man heart chinese-carriage stones
      "Today a boy of seven is my teacher," said Confucius. | 孔子说：“今天，七岁的孩子做了我的老师。”
      And he drove very carefully around the city walls. | 然后，他小心地绕过城墙走了。
  - id: boy-who-painted-lotus-flowers
    title: The Boy Who Painted Lotus Flowers
    translation: 王冕学画
    level: medium
    source: 王冕学画
    scenes: |
      @ pond chinese-boy buffalo lotus
      Wang Mian's family could not pay for school. | 王冕家里没钱供他上学。
      So he looked after a neighbour's buffalo beside the lake. | 他只好在湖边给邻居放牛。
      @ pond chinese-boy heart lotus rainbow
      One summer day, the sun came out after a storm. | 夏日的一天，雷雨过后，太阳出来了。
      Drops of water rolled on the lotus leaves like pearls. | 水珠像珍珠一样在荷叶上滚来滚去。
      "If only a painter could see this!" he thought. | 他想：“要是有个画家看见就好了！”
      "But why shouldn't I be the painter?" | “我为什么不能自己画呢？”
      @ pond chinese-boy question brush lotus
      He saved his lunch money and bought brushes and colours. | 他省下饭钱，买来了画笔和颜料。
      His first flowers looked like pink dumplings. | 他最初画的荷花像一个个粉红的饺子。
      But every day he looked harder, and tried again. | 可他每天都看得更仔细，再接着画。
      @ chinese-town chinese-boy painting chinese-woman surprise
      After three months, his flowers seemed to grow on the paper. | 三个月后，他画的荷花就像长在纸上一样。
      People came from all around to buy them. | 远近的人都来买他的画。
      With the first coins, he bought something nice for his mother. | 他用挣来的第一笔钱，给母亲买了好东西。
  - id: shoe-under-bridge
    title: The Shoe Under the Bridge
    translation: 张良拾履
    level: medium
    source: 张良拾履
    scenes: |
      @ river chinese-young-man bridge shoe chinese-old-man
      Zhang Liang met an old man on a bridge. | 张良在桥上遇见一位老人。
      The old man kicked his shoe over the side. | 老人把鞋子踢到了桥下。
      "Boy, go and get it!" he said. | 他说：“小子，去给我捡上来！”
      Zhang Liang was cross, but he fetched it. | 张良心里有气，但还是捡了上来。
      "Now put it on for me." | “给我穿上。”
      @ river chinese-young-man shoe chinese-old-man
      Zhang Liang knelt down and did that, too. | 张良跪下来，又照做了。
      "You are worth teaching. Meet me at dawn in five days." | “你这孩子值得教。五天后天亮时来见我。”
      @ river chinese-young-man surprise chinese-old-man anger
      He came at dawn, but the old man was there first. | 他天一亮就来了，老人却先到了。
      "Late! Come again in five days." | “迟到了！五天后再来。”
      Next time he came at cockcrow, and was late again. | 第二次，他鸡一叫就来，还是晚了。
      @ night-pond chinese-young-man book chinese-old-man
      The third time, he waited there from midnight. | 第三次，他半夜就等在那里。
      The old man smiled and gave him a book. | 老人笑了，送给他一部书。
      With its wisdom, Zhang Liang later helped to found an empire. | 靠着书里的智慧，张良后来帮刘邦建立了汉朝。
  - id: tiying-writes-to-emperor
    title: Tiying Writes to the Emperor
    translation: 缇萦救父
    level: medium
    source: 缇萦救父
    scenes: |
      @ chinese-courtyard chinese-man tears chinese-soldier chinese-girl
      Tiying's father was a doctor, and he was in trouble. | 缇萦的父亲是位医生，却吃了官司。
      Soldiers came to take him away for a terrible punishment. | 官差要把他押走，去受可怕的刑罚。
      "I have five daughters, and none can help me," he sighed. | 他叹道：“我有五个女儿，却没有一个帮得上忙。”
      @ road chinese-girl chinese-man chinese-soldier
      Tiying was the youngest, but she dried her eyes. | 缇萦年纪最小，可她擦干了眼泪。
      She walked behind him all the way to the capital. | 她跟着父亲，一直走到了京城。
      @ chinese-palace chinese-girl letter chinese-emperor
      There she wrote a letter to the emperor himself. | 在那里，她给皇帝写了一封信。
      "A hurt body can never be made whole again." | “身体毁伤了，就再也不能复原。”
      "Then how can a person start a new life?" | “那样的人还怎么改过自新呢？”
      "Let me be your servant, and let my father go." | “我愿意做奴婢，请放了我的父亲。”
      The emperor read it twice. | 皇帝把信读了两遍。
      @ chinese-palace chinese-girl heart chinese-man chinese-emperor
      He set them both free, and he changed the law. | 他放了父女俩，还废除了那种刑罚。
      "I was wrong about daughters," said her father. | 父亲说：“我先前真是小看女儿了。”
  - id: iron-oxen-in-river
    title: Iron Oxen in the River
    translation: 怀丙捞铁牛
    level: medium
    source: 怀丙捞铁牛
    scenes: |
      @ river chinese-official tears ox wave
      Eight huge iron oxen once held a bridge in place. | 从前，八只大铁牛拴着一座浮桥。
      Then a flood dragged them down into the river mud. | 一场洪水把铁牛拖进了河底的淤泥里。
      A hundred men could not lift even one. | 一百个人也抬不动一只。
      @ river chinese-monk idea chinese-official
      "The water took them," said a monk called Huaibing. | 一个叫怀丙的和尚说：“铁牛是水冲走的。”
      "So the water can bring them back." | “就让水把它们送回来。”
      @ river chinese-monk boat boat rope
      He filled two big boats with sand until they sat low. | 他把两只大船装满泥沙，船身压得低低的。
      He laid a strong beam across them. | 他在两船之间架上一根结实的横梁。
      A diver tied ropes from the beam to an ox. | 有人潜下水，用绳子把铁牛拴在横梁上。
      "Shall we pull now?" asked the men. | 大家问：“现在该拉了吧？”
      "No, just throw out the sand." | “不用，把泥沙铲到河里就行。”
      @ river chinese-monk boat ox chinese-official
      The boats grew lighter and rose higher and higher. | 船越来越轻，越浮越高。
      Slowly, they pulled the ox out of the mud. | 慢慢地，铁牛被从淤泥里拔了出来。
      One by one, all eight came home. | 就这样，八只铁牛一只一只都回来了。
  - id: cai-lun-makes-paper
    title: Cai Lun Makes Paper
    translation: 蔡伦造纸
    level: medium
    source: 蔡伦造纸
    scenes: |
      @ chinese-palace chinese-official scroll cart
      Two thousand years ago, books were hard to carry. | 两千年前，书可不好搬。
      Bamboo was so heavy that one book could fill a cart. | 竹简太重，一部书就能装满一车。
      Silk was light, but only the rich could buy it. | 丝帛倒是轻，可只有富人买得起。
      "There must be something better," thought Cai Lun. | 蔡伦想：“一定有更好的东西。”
      @ river chinese-official idea chinese-woman basket
      He watched women washing silk on mats in the river. | 他看见妇女们在河里的竹席上漂洗丝絮。
      When the mats dried, a thin skin was left on them. | 竹席晒干后，上面留下薄薄的一层。
      @ workshop chinese-official net pot mortar
      He collected tree bark, old rags and broken fishing nets. | 他收集了树皮、破布和旧渔网。
      He cut them, boiled them and beat them into a soup. | 他把它们切碎、煮烂，再捣成浆。
      He spread the soup thinly and let it dry. | 他把浆薄薄地摊开，晾干。
      After many tries, he peeled off a smooth, light sheet. | 试了许多次，他终于揭下一张又平又轻的纸。
      @ chinese-palace chinese-official letter chinese-emperor surprise
      "You made this from rubbish?" cried the emperor. | 皇帝惊叫：“这是用废料做的？”
      Soon even poor children had something to write on. | 后来，连穷孩子也有纸写字了。
  - id: eight-dragons-and-eight-toads
    title: Eight Dragons and Eight Toads
    translation: 张衡地动仪
    level: medium
    source: 张衡地动仪
    scenes: |
      @ chinese-courtyard chinese-scholar urn chinese-official
      Zhang Heng built a strange bronze machine like a big jar. | 张衡造了一台奇怪的铜仪器，样子像个大酒坛。
      Eight dragons hung around it, each holding a ball. | 周围有八条龙，每条嘴里都含着一个铜球。
      Under every dragon sat a toad with an open mouth. | 每条龙下面，都蹲着一只张着嘴的蛤蟆。
      "It will tell us where the earth shakes," he said. | 他说：“哪里地震，它就会告诉我们。”
      @ chinese-room chinese-scholar urn golden-ball toad
      For a long time, it did nothing at all. | 很长时间里，它一点儿动静也没有。
      Then one day, clang, the west dragon dropped its ball! | 有一天，当的一声，西边那条龙吐出了铜球！
      @ chinese-palace chinese-scholar chinese-official speech
      "An earthquake? We felt nothing!" laughed the officials. | 官员们笑道：“地震？我们可什么也没感觉到！”
      "Your toy is broken." | “你的玩意儿坏了。”
      Zhang Heng only said, "Wait." | 张衡只说：“等着吧。”
      @ chinese-palace chinese-soldier horse chinese-official surprise
      A few days later, a dusty rider came through the gate. | 几天后，一个风尘仆仆的信使骑马进了城门。
      "There has been an earthquake, far away in the west!" | “西边很远的地方地震了！”
      Nobody laughed at the dragons after that. | 从此，再也没人笑话那些龙了。
  - id: judge-bao-questions-stone
    title: Judge Bao Questions a Stone
    translation: 包公审石头
    level: medium
    source: 包公审石头
    scenes: |
      @ chinese-town chinese-boy tears basket rock
      A boy sold oily fried cakes all morning. | 一个男孩卖了一上午油条。
      Then he slept by a stone, and his money disappeared. | 他靠着石头睡了一觉，钱就不见了。
      Judge Bao found him crying beside his empty basket. | 包公看见他守着空篮子哭。
      @ chinese-town chinese-official anger rock chinese-boy
      "Stone, did you take the money?" roared the judge. | 包公大喝：“石头，是你偷了钱吗？”
      "Speak up, or you will be sorry!" | “快招，不然有你好看！”
      A crowd came to watch, and everyone laughed. | 许多人围过来看，都笑了起来。
      "Laughing at a judge? Each of you must pay one coin." | “竟敢笑话本官？每人罚一个铜钱。”
      @ chinese-town chinese-official water-jar coin chinese-woman
      One by one, they dropped their coins into some water. | 大家一个接一个把铜钱投进水里。
      The judge watched every coin go down. | 包公盯着每一枚铜钱沉下去。
      Suddenly, a ring of oil floated to the top. | 忽然，水面上浮起一圈油花。
      @ chinese-town chinese-official chinese-man surprise chinese-boy
      "That coin came from oily little fingers," he said. | 他说：“这枚钱是沾着油的小手摸过的。”
      "Here is our thief!" | “小偷就是你！”
      The boy got all his money back, and the stone went free. | 男孩的钱全找回来了，石头也无罪释放了。
  - id: dirt-in-honey
    title: Dirt in the Honey
    translation: 孙亮辨蜜
    level: medium
    source: 孙亮辨蜜
    scenes: |
      @ chinese-palace chinese-boy honey chinese-man
      The young emperor Sun Liang wanted honey for his plums. | 小皇帝孙亮想用蜂蜜蘸梅子吃。
      A servant fetched some from the keeper of the stores. | 一个侍从到管仓库的人那里取来了蜂蜜。
      But there were mouse droppings in it! | 可是蜜里竟有老鼠屎！
      @ chinese-palace chinese-boy chinese-man anger chinese-old-man
      "The keeper is careless. Punish him!" said the servant. | 侍从说：“管仓库的太马虎，该罚他！”
      "It was clean when it left me," said the old keeper. | 老管事说：“我交出去的时候是干净的。”
      "Has this servant ever asked you for honey?" asked Sun Liang. | 孙亮问：“这个侍从向你要过蜜吗？”
      "Yes, but I didn't dare to give him any." | “要过，可我没敢给。”
      @ chinese-room chinese-boy idea knife honey
      The ministers wanted a long trial. | 大臣们想慢慢审问。
      "No need. Just cut one open," said the boy. | 孙亮说：“不必，切开一粒看看就行。”
      It was wet outside, but quite dry inside. | 老鼠屎外面是湿的，里面却是干的。
      @ chinese-palace chinese-boy chinese-man tears chinese-old-man
      "If it had been there long, it would be wet through." | “要是早就在蜜里，里外都该湿透了。”
      "Somebody has only just put it in." | “这是刚刚才放进去的。”
      The servant fell on his knees and told the truth. | 侍从扑通跪下，说出了实情。
  - id: old-womans-fans
    title: The Old Woman's Fans
    translation: 王羲之题扇
    level: medium
    source: 王羲之题扇
    scenes: |
      @ chinese-town chinese-old-woman tears fan chinese-scholar
      An old woman was selling bamboo fans by a bridge. | 一位老婆婆在桥边卖竹扇。
      They were very plain, and nobody stopped to buy. | 扇子太普通了，没有人停下来买。
      Wang Xizhi walked by and felt sorry for her. | 王羲之路过，很同情她。
      @ chinese-town chinese-old-woman anger fan chinese-scholar
      He took out his brush and wrote on every fan. | 他拿出笔，在每把扇子上都写了字。
      "My nice clean fans!" she cried. "You have spoiled them!" | 她叫道：“我干干净净的扇子，全让你弄脏了！”
      "Just say that Wang Xizhi wrote on them," he said. | 他说：“您只要说这是王羲之写的。”
      "And ask a hundred coins each." | “每把卖一百个钱。”
      @ chinese-town chinese-old-woman surprise chinese-merchant chinese-official
      She thought he was mad, but she tried it. | 老婆婆觉得他疯了，可还是试了试。
      People came running from every street. | 人们从四面八方跑了过来。
      In a few minutes, her basket was empty. | 一转眼，篮子就空了。
      @ chinese-courtyard chinese-old-woman fan fan chinese-scholar
      Next morning, she was at his door with two more baskets. | 第二天一早，她又提着两篮扇子来到他门前。
      "Please spoil these as well!" | “请把这些也弄脏吧！”
      Wang Xizhi only laughed, and kept his brush in his sleeve. | 王羲之只是笑，再也不肯拿出笔来了。
