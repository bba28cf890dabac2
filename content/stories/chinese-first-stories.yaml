id: chinese-first-stories
title: Little Tales of China
translation: 中国启蒙小故事
collection: first-stories
cover: {color: yellow, sprites: [chinese-boy, pear]}
stories:
  - id: music-for-cow
    title: Music for a Cow
    translation: 对牛弹琴
    level: short
    source: 对牛弹琴
    scenes: |
      @ meadow chinese-scholar zither cow
      A man sees a cow in the grass. | 一个人看见草地上有头牛。
      "Hello, cow! Listen to this!" | “你好，牛儿！听听这首曲子！”
      @ meadow chinese-scholar music zither cow
      He plays his best song. | 他弹起了最拿手的曲子。
      The cow does not look up. | 牛连头也不抬。
      She eats and eats. | 她只顾吃啊吃。
      @ meadow chinese-scholar question cow
      "Don't you like it?" he asks. | 他问：“你不喜欢吗？”
      He tries a new sound. | 他换了一种声音试试。
      It is like a baby cow, "Moo!" | 听起来就像小牛在叫：“哞！”
      @ meadow chinese-scholar zither cow heart
      Up go her ears! | 牛的耳朵竖起来了！
      Now this is a song she knows. | 这回她可听懂啦。
  - id: three-in-morning
    title: Three in the Morning
    translation: 朝三暮四
    level: short
    source: 朝三暮四
    scenes: |
      @ chinese-courtyard chinese-old-man monkey monkey
      An old man has many monkeys. | 一位老爷爷养了许多猴子。
      They all love nuts. | 猴子们都爱吃栗子。
      But he does not have many nuts. | 可是他的栗子不多了。
      @ chinese-courtyard chinese-old-man chestnut monkey anger
      "Have three in the morning," he says. | 他说：“早上吃三个。”
      "And have four at night." | “晚上吃四个。”
      "No, no!" The monkeys jump up and down. | “不行，不行！”猴子们又蹦又跳。
      @ chinese-courtyard chinese-old-man idea monkey
      "OK, four in the morning, three at night." | “好吧，早上四个，晚上三个。”
      @ chinese-courtyard chinese-old-man monkey heart monkey
      "Wow, four!" The happy monkeys clap. | “哇，四个！”猴子们高兴得直拍手。
      But count the nuts. | 你来数一数吧。
      It is still seven! | 还是七个呀！
  - id: man-and-bell
    title: The Man and the Bell
    translation: 掩耳盗铃
    level: short
    source: 掩耳盗铃
    scenes: |
      @ chinese-courtyard chinese-man bell
      A man sees a bell on a door. | 一个人看见门上挂着铃铛。
      It is not his, but he wants it. | 铃铛不是他的，可他很想要。
      @ chinese-courtyard chinese-man idea bell
      "But a bell goes ding," he says. | 他说：“可是铃铛会响。”
      "I know! I can cover my ears!" | “有了！我把耳朵捂上！”
      @ night-courtyard chinese-man bell music
      At night, he puts his hands up. | 夜里，他抬起了手。
      Now he can't hear. Good! | 这下他听不见了。真好！
      He takes the bell. Ding, ding! | 他去摘铃铛。丁零，丁零！
      @ night-courtyard chinese-man surprise chinese-old-man anger
      The door opens, and out comes a grandpa. | 门开了，走出来一位老爷爷。
      "Stop! That is my bell!" | “住手！那是我的铃铛！”
      Oops, the grandpa has ears, too! | 哎呀，老爷爷也有耳朵呀！
  - id: smallest-pear
    title: The Smallest Pear
    translation: 孔融让梨
    level: short
    source: 孔融让梨
    scenes: |
      @ chinese-room chinese-boy pear pear chinese-man
      Kong Rong is four. | 孔融四岁了。
      Today, Dad has some yummy pears. | 今天，爸爸拿来一些好吃的梨。
      "Come and pick one," says Dad. | 爸爸说：“来挑一个吧。”
      @ chinese-room chinese-boy pear chinese-man question
      Kong Rong takes a very small pear. | 孔融拿了一个很小的梨。
      "Don't you want a big one?" | “你不想要大的吗？”
      "The big ones are for my big brothers." | “大的给哥哥们吃。”
      "And your baby brother?" asks Dad. | 爸爸问：“那弟弟呢？”
      @ chinese-room chinese-boy pear chinese-man heart
      "He is little, so I look after him." | “弟弟小，我要让着他。”
      Dad gives him a big hug. | 爸爸紧紧地抱住了他。
  - id: big-water-jar
    title: The Big Water Jar
    translation: 司马光砸缸
    level: short
    source: 司马光砸缸
    scenes: |
      @ chinese-courtyard chinese-boy water-jar chinese-girl
      Sima Guang plays with his friends. | 司马光和小伙伴们在玩。
      One boy gets up on a big jar. | 一个男孩爬上了大水缸。
      Oh no, he falls into the water! | 不好，他掉进水里了！
      @ chinese-courtyard chinese-girl tears water-jar
      "Help! Help!" | “救命！救命！”
      His friends cry and run away. | 小伙伴们哭着跑开了。
      @ chinese-courtyard chinese-boy idea stones water-jar
      But Sima Guang does not run. | 司马光却没有跑。
      He picks up a big stone. | 他搬起一块大石头。
      Bang, he hits the jar! | 砰，他砸向水缸！
      @ chinese-courtyard chinese-boy water-drop chinese-boy heart
      Out comes the water. | 水流出来了。
      And out comes the boy, wet but safe! | 男孩也出来了，浑身湿透，却平安无事！
  - id: grandma-makes-needle
    title: Grandma Makes a Needle
    translation: 铁杵成针
    level: short
    source: 铁杵成针
    scenes: |
      @ river chinese-boy chinese-old-woman
      Li Bai does not want to read. | 李白不想读书。
      He runs out to play. | 他跑出去玩。
      He sees a grandma by the water. | 他看见水边有位老奶奶。
      @ river chinese-boy question chinese-old-woman rock
      She rubs an iron stick on a stone. | 她在石头上磨一根铁棒。
      "What is that for?" he asks. | 他问：“您磨它做什么呀？”
      "I want to make a needle." | “我要磨一根针。”
      @ river chinese-boy surprise chinese-old-woman needle
      "But it is so big!" | “可它这么粗呀！”
      "I do a little every day," she says. | 她说：“我每天都磨一点儿。”
      @ chinese-room chinese-boy books
      Li Bai goes back to his books. | 李白回去读书了。
      He reads a little every day, too. | 他也每天都读一点儿。
  - id: dragons-eyes
    title: The Dragon's Eyes
    translation: 画龙点睛
    level: short
    source: 画龙点睛
    scenes: |
      @ chinese-courtyard chinese-scholar brush wall
      Mr Zhang paints four dragons on a wall. | 张先生在墙上画了四条龙。
      They have long tails and big mouths. | 它们有长长的尾巴、大大的嘴。
      @ chinese-courtyard chinese-scholar wall chinese-boy question
      "Where are their eyes?" asks a boy. | 一个男孩问：“它们的眼睛呢？”
      "With eyes, they can fly away." | “画上眼睛，它们会飞走的。”
      "Really? Please try!" | “真的吗？请试试吧！”
      @ chinese-courtyard chinese-scholar brush lightning
      So he gives two dragons eyes. | 于是他给两条龙点上了眼睛。
      Boom, the sky goes black! | 轰隆，天一下子黑了！
      @ sky dragon dragon
      One, two, up they fly! | 一条，两条，飞上天啦！
      Now only two are on the wall. | 墙上只剩下两条龙了。
  - id: mr-ye-loves-dragons
    title: Mr Ye Loves Dragons
    translation: 叶公好龙
    level: short
    source: 叶公好龙
    scenes: |
      @ chinese-room chinese-official heart painting
      "I love dragons!" says Mr Ye. | 叶公说：“我最喜欢龙！”
      He has dragons on his door. | 他的门上有龙。
      He has dragons on his cups and bowls. | 他的杯子和碗上也有龙。
      @ sky dragon heart
      A real dragon hears about him. | 一条真龙听说了他。
      "How nice! I want to meet him." | “真好！我要去见见他。”
      @ chinese-room chinese-official surprise dragon
      The dragon puts his head in the window. | 龙把头伸进了窗户。
      "Hello, my friend!" | “你好，我的朋友！”
      Mr Ye's face goes white. | 叶公的脸都吓白了。
      @ chinese-courtyard dragon question chinese-official tears
      "Help!" he cries, and away he runs. | 他大喊“救命”，转身就跑。
      Does he really love dragons? | 他真的喜欢龙吗？
  - id: snipe-and-clam
    title: The Snipe and the Clam
    translation: 鹬蚌相争
    level: short
    source: 鹬蚌相争
    scenes: |
      @ beach snipe clam
      A clam opens up in the warm sun. | 河蚌张开壳晒太阳。
      A bird wants to eat her. | 一只鹬鸟想吃她。
      Snap, she has his long beak! | 啪，她夹住了鹬的长嘴！
      @ beach snipe anger clam anger
      "Let me go!" says the bird. | 鹬说：“放开我！”
      "No, you let me go!" | “不，你放开我！”
      "No rain today, no water for you!" | “今天不下雨，你就没水喝！”
      "And no lunch today for you!" | “你今天也别想吃上饭！”
      @ beach snipe surprise clam chinese-fisherman
      A fisherman walks by. | 一个渔夫走了过来。
      "What a good day!" he says. | 他说：“今天运气真好！”
      He puts them both in his bag. | 他把他们俩都装进了袋子。
  - id: ball-in-hole
    title: The Ball in the Hole
    translation: 文彦博灌水取球
    level: short
    source: 文彦博灌水取球
    scenes: |
      @ chinese-courtyard chinese-boy ball chinese-girl
      Little Wen and his friends play ball. | 小文彦博和伙伴们在玩球。
      The ball goes down a tree hole. | 球掉进了树洞里。
      @ chinese-courtyard chinese-girl tears tree chinese-boy
      A girl puts her hand in. | 一个女孩把手伸进去。
      Her arm is too short. | 她的胳膊太短了。
      A long stick does not help. | 长棍子也不管用。
      @ chinese-courtyard chinese-boy idea bucket tree
      "Let's get some water!" says Wen. | 文彦博说：“我们去打水吧！”
      In goes the water, more and more. | 水倒进洞里，越来越多。
      @ chinese-courtyard chinese-boy ball chinese-girl heart
      Up, up, up comes the ball! | 球一点儿一点儿浮上来了！
      "Great! Let's play again!" | “太好啦！我们接着玩吧！”
  - id: warm-bed-for-dad
    title: A Warm Bed for Dad
    translation: 黄香温席
    level: short
    source: 黄香温席
    scenes: |
      @ chinese-room chinese-boy chinese-man
      Huang Xiang is nine. | 黄香九岁了。
      He lives with his dad. | 他和爸爸住在一起。
      @ chinese-room chinese-boy fan bed
      In summer, the nights are hot. | 夏天，夜里很热。
      He fans Dad's bed to make it cool. | 他用扇子把爸爸的床扇凉。
      @ chinese-room chinese-boy snowflake bed
      In winter, the nights are cold. | 冬天，夜里很冷。
      He gets into Dad's bed first. | 他先钻进爸爸的被窝。
      Oh, it is like ice! | 啊，冷得像冰一样！
      He waits and waits. | 他等啊等。
      @ chinese-room chinese-boy bed chinese-man heart
      "Come, Dad! It is warm now." | “爸爸，快来！现在暖和了。”
      "Thank you, my good boy. Good night!" | “谢谢你，好孩子。晚安！”
  - id: bag-of-little-lights
    title: A Bag of Little Lights
    translation: 囊萤夜读
    level: short
    source: 囊萤夜读
    scenes: |
      @ chinese-room chinese-boy book
      Che Yin loves to read. | 车胤很爱读书。
      But his family has no lamp oil. | 可是他家没有灯油。
      At night, he cannot see his book. | 到了晚上，他就看不见书了。
      @ night-courtyard chinese-boy idea firefly firefly
      One night, he sees little lights. | 一天夜里，他看见点点亮光。
      They fly up and down. | 亮光上上下下地飞。
      "Fireflies! Come and help me!" | “是萤火虫！快来帮帮我！”
      @ night-courtyard chinese-boy sack firefly
      He puts them in a white bag. | 他把萤火虫装进白袋子。
      Now the bag is a little lantern. | 袋子变成了一盏小灯笼。
      @ night-courtyard chinese-boy book firefly
      He sits down and opens his book. | 他坐下来，翻开了书。
  - id: up-with-rooster
    title: Up with the Rooster
    translation: 闻鸡起舞
    level: short
    source: 闻鸡起舞
    scenes: |
      @ night-courtyard chinese-young-man rooster music
      It is night, and a rooster sings. | 半夜里，公鸡叫了。
      Zu Ti opens his eyes. | 祖逖睁开了眼睛。
      @ chinese-room chinese-young-man chinese-man zzz
      "Wake up!" he says to his friend. | 他对朋友说：“快醒醒！”
      "But I am so sleepy." | “可是我好困呀。”
      "Listen! The rooster says it is time!" | “听！公鸡在叫我们呢！”
      @ night-courtyard chinese-young-man sword chinese-man
      They take their swords and go out. | 他们拿起剑走出门。
      They jump and turn under the stars. | 他们在星光下跳跃、转身。
      Hot or cold, they do it every day. | 不管冷热，他们天天都练。
      @ chinese-palace chinese-general chinese-general
      Now look at them, two great generals! | 看，他们成了两位大将军！
  - id: goose-goose-goose
    title: Goose, Goose, Goose
    translation: 骆宾王咏鹅
    level: short
    source: 骆宾王咏鹅
    scenes: |
      @ pond chinese-boy goose chinese-scholar
      Luo Binwang is seven. | 骆宾王七岁了。
      He walks to the pond with a guest. | 他和客人来到池塘边。
      "Can you make a poem?" asks the man. | 客人问：“你会作诗吗？”
      @ pond chinese-boy idea goose
      The boy looks at the water. | 男孩看了看水面。
      "Goose, goose, goose!" | “鹅，鹅，鹅！”
      "You look up and sing to the sky." | “曲项向天歌。”
      "Your white coat sits on green water." | “白毛浮绿水。”
      "Your red feet push the little waves." | “红掌拨清波。”
      @ pond chinese-boy goose music chinese-scholar
      The man claps and claps. | 客人不停地拍手。
      Do you know this poem, too? | 你也会背这首诗吗？
  - id: wrong-way
    title: The Wrong Way
    translation: 南辕北辙
    level: short
    source: 南辕北辙
    scenes: |
      @ road chinese-merchant horse chinese-old-man
      A man wants to go to Chu. | 一个人想去楚国。
      "Stop!" says an old farmer. | 一位老农说：“停一停！”
      "This is not the road to Chu!" | “这不是去楚国的路！”
      @ road chinese-merchant horse sparkles chinese-old-man
      "That's OK. My horse can run all day." | “没关系，我的马能跑一整天。”
      "But Chu is that way!" | “可楚国在那边呀！”
      @ road chinese-merchant gold chinese-old-man question
      "That's OK. I have a bag of money." | “没关系，我有一大袋钱。”
      "And my driver is very good. Goodbye!" | “我的车夫也很棒。再见！”
      @ mountain chinese-merchant chinese-carriage horse
      The horse runs and runs. | 马跑啊跑。
      And now Chu is very, very far! | 这下，楚国可远得很啦！
  - id: new-shoes-for-me
    title: New Shoes for Me
    translation: 郑人买履
    level: short
    source: 郑人买履
    scenes: |
      @ chinese-room chinese-man rope
      A man wants new shoes. | 一个人想买新鞋。
      How long are his feet? | 他的脚有多长呢？
      They are as long as this string. | 就和这根绳子一样长。
      @ chinese-town chinese-man surprise shoe chinese-merchant
      He walks to the shoe shop. | 他来到鞋店。
      "Oh no! My string is in my room!" | “糟了！绳子落在屋里了！”
      He runs to get it and runs back. | 他跑去拿绳子，又跑回来。
      @ chinese-town chinese-man tears rope
      But now the shop is not open. | 可是鞋店已经关门了。
      @ chinese-town chinese-man rope chinese-girl question
      "Can't you just try them on?" | “你穿上试试不就行了吗？”
      "With my feet? Oh, no," he says. | 他说：“用脚试？那可不行。”
      "My string knows, but my feet don't!" | “绳子才知道大小，脚可不知道！”
  - id: mark-on-boat
    title: The Mark on the Boat
    translation: 刻舟求剑
    level: short
    source: 刻舟求剑
    scenes: |
      @ sea chinese-scholar sword
      A man sits in a boat. | 一个人坐在船上。
      Oops, his sword falls into the water! | 哎呀，他的剑掉进水里了！
      @ sea chinese-scholar chinese-fisherman surprise
      "Jump in and get it!" says the boatman. | 船夫说：“快跳下去捞呀！”
      "No, I can wait." | “不用，我不着急。”
      He makes a mark on the boat. | 他在船上刻了个记号。
      "My sword is just under here." | “我的剑就在这下面。”
      @ river chinese-scholar boat
      The boat goes on, then it stops. | 船走啊走，靠岸了。
      He jumps in under his mark. | 他从记号那里跳下水。
      @ river chinese-scholar question boat fish
      He sees fish, but no sword. | 他只看见鱼，没看见剑。
      Do you know where it is? | 你知道剑在哪儿吗？
  - id: pears-and-dates
    title: Pears and Dates
    translation: 囫囵吞枣
    level: short
    source: 囫囵吞枣
    scenes: |
      @ chinese-courtyard chinese-old-man pear chinese-young-man
      "Pears are good for teeth," says a doctor. | 医生说：“梨对牙齿好。”
      "But too many are bad for your tummy." | “可吃多了伤肚子。”
      "Dates are good for your tummy." | “枣对肚子好。”
      "But too many are bad for your teeth." | “可吃多了伤牙齿。”
      @ chinese-courtyard chinese-old-man chinese-young-man idea
      "I know what to do!" says a man. | 一个人说：“我有办法！”
      "I can chew pears and not eat them." | “吃梨，我只嚼不咽。”
      "I can eat dates and not chew them!" | “吃枣，我只咽不嚼！”
      @ chinese-courtyard chinese-old-man surprise chinese-young-man
      "Stop!" says the doctor. | 医生说：“可别！”
      "Do that, and you really need me!" | “那样你可真得找我看病了！”
  - id: dogs-bark-at-sun
    title: The Dogs Bark at the Sun
    translation: 蜀犬吠日
    level: short
    source: 蜀犬吠日
    scenes: |
      @ mountain dog white-dog rain
      Two dogs live in the hills of Shu. | 两只狗住在蜀地的山里。
      Today is rainy. | 今天下雨。
      The next day is cloudy. | 第二天是阴天。
      Then it is rainy again. | 接着又下起雨来。
      @ mountain dog surprise white-dog sun
      One morning, the sky is blue. | 一天早上，天变蓝了。
      "Look! What is that big, hot ball?" | “看！那个又大又热的球是什么？”
      "I don't know! Go away! Woof!" | “不知道！快走开！汪！”
      They bark and bark at the sky. | 他们对着天空叫个不停。
      @ mountain dog white-dog chinese-girl sun
      "Shh, you two," says a girl. | 一个女孩说：“嘘，你们两个。”
      "It is just the sun!" | “那只是太阳呀！”
  - id: buffalo-and-moon
    title: The Buffalo and the Moon
    translation: 吴牛喘月
    level: short
    source: 吴牛喘月
    scenes: |
      @ rice-field buffalo chinese-farmer sun
      A buffalo works in the sun. | 一头水牛在太阳下干活儿。
      It is very, very hot. | 天气非常非常热。
      "Huff, puff! I don't like the sun!" | “呼哧，呼哧！我不喜欢太阳！”
      @ night-pond buffalo zzz
      Night comes, and he goes to sleep. | 天黑了，他睡着了。
      @ night-pond buffalo surprise moon
      Then he opens one eye. | 后来，他睁开一只眼。
      He sees a big circle in the sky. | 他看见天上有个大圆盘。
      "Oh no, not again! Huff, puff!" | “不好，又来了！呼哧，呼哧！”
      @ night-pond buffalo chinese-farmer moon
      "Are you hot?" asks the farmer. | 农夫问：“你热吗？”
      "Look again, my friend. That is the moon!" | “老伙计，再看看，那是月亮！”
  - id: white-coat-black-coat
    title: White Coat, Black Coat
    translation: 杨布打狗
    level: short
    source: 杨布打狗
    scenes: |
      @ chinese-courtyard chinese-young-man white-dog
      Yang Bu goes out in a white coat. | 杨布穿着白衣服出门。
      @ road chinese-young-man rain
      Down comes the rain! | 下雨啦！
      He puts on a dry, black coat. | 他换上一件干的黑衣服。
      @ chinese-courtyard chinese-young-man anger white-dog anger
      At home, his dog says, "Woof! Woof!" | 回到家，他的狗汪汪直叫。
      "Bad dog! Don't you know me?" | “坏狗！你不认识我了吗？”
      @ chinese-courtyard chinese-young-man white-dog chinese-scholar
      "Wait," says his big brother. | 哥哥说：“等一等。”
      "What if your white dog comes back black?" | “要是你的白狗回来时变黑了呢？”
      "Do you know him then?" | “你还认得他吗？”
      Yang Bu laughs and hugs his dog. | 杨布笑着抱住了他的狗。
  - id: tree-by-road
    title: The Tree by the Road
    translation: 王戎识李
    level: short
    source: 王戎识李
    scenes: |
      @ road chinese-boy tree chinese-girl
      Wang Rong and his friends see a tree. | 王戎和伙伴们看见一棵树。
      It has many, many plums. | 树上结着好多好多李子。
      His friends run to pick them. | 伙伴们都跑去摘。
      @ road chinese-boy chinese-girl question
      "Don't you want one?" asks a girl. | 一个女孩问：“你不要吗？”
      "No, thanks. They are not sweet." | “不要，谢谢。它们不甜。”
      "How do you know?" | “你怎么知道？”
      @ road chinese-boy idea tree
      "Many people walk on this road." | “这条路上人来人往。”
      "But the plums are all still here." | “可李子都还在树上。”
      @ road chinese-boy tree chinese-girl tears
      The girl tries one. | 女孩尝了一个。
      "Yuck! You are right!" | “好苦！你说对了！”
  - id: light-from-next-door
    title: Light from Next Door
    translation: 凿壁偷光
    level: short
    source: 凿壁偷光
    scenes: |
      @ night-chinese-room chinese-boy book
      Kuang Heng works all day. | 匡衡白天要干活儿。
      At night, he wants to read. | 晚上，他想读书。
      But he has no candle. | 可是他没有蜡烛。
      @ night-courtyard chinese-boy wall candle
      The family next door has many candles. | 隔壁人家有许多蜡烛。
      Their room is full of light. | 他们的屋里亮堂堂的。
      @ night-chinese-room chinese-boy idea wall
      He makes a small hole in the wall. | 他在墙上凿了一个小洞。
      In comes a little yellow light! | 一小束黄色的光照了进来！
      @ night-chinese-room chinese-boy book sparkles
      He holds his book up to it. | 他把书凑到光前。
      One line, two lines, he reads on. | 一行，两行，他读了下去。
  - id: oranges-for-mum
    title: Oranges for Mum
    translation: 陆绩怀橘
    level: short
    source: 陆绩怀橘
    scenes: |
      @ chinese-room chinese-boy orange chinese-general
      Lu Ji is six. | 陆绩六岁了。
      Today he visits a great man. | 今天他去拜见一位大人物。
      "Have some oranges," says the man. | 主人说：“吃点儿橘子吧。”
      They are so yummy! | 橘子真好吃！
      He puts three in his coat. | 他往怀里放了三个。
      @ chinese-room chinese-boy surprise orange chinese-general
      Then he bows to say goodbye. | 后来，他鞠躬告别。
      Oops, out come the oranges! | 哎呀，橘子滚出来了！
      "Why are they in your coat?" | “橘子怎么在你怀里呀？”
      @ chinese-room chinese-boy orange chinese-general heart
      "My mum loves oranges. They are for her." | “妈妈爱吃橘子，我想带给她。”
      "What a kind boy!" says the man. | 主人说：“真是个孝顺的孩子！”
  - id: seventh-pancake
    title: The Seventh Pancake
    translation: 欲食半饼
    level: short
    source: 欲食半饼
    scenes: |
      @ chinese-town chinese-man flatbread chinese-merchant
      A man wants a big lunch. | 一个人想饱饱地吃顿午饭。
      "Seven pancakes, please!" | “请给我七个饼！”
      @ chinese-town chinese-man flatbread flatbread flatbread
      He eats one, two, three. | 他吃了一个、两个、三个。
      But he wants more. | 可他还想吃。
      He eats four, five, six. | 他又吃了第四个、第五个、第六个。
      He eats just half of pancake seven. | 第七个饼，他只吃了一半。
      "Ah, now I am full!" | “啊，这下饱了！”
      @ chinese-town chinese-man tears flatbread chinese-merchant
      But he looks sad. | 可他看起来很难过。
      "The six big pancakes are no good." | “那六个大饼都白吃了。”
      "Tomorrow, just give me this half!" | “明天只给我这半个就行！”
