id: bamboo-4b
publisher: bamboo
title: Bamboo English 4B
grade: 4
term: down
startGrade: g1
isbn: "9799000014025"
cover: {color: blue, image: tent}
speakers:
  Doctor: woman-health-worker-light
  Theo: boy-medium-light
  Ruby: girl-medium-dark
  Duoduo: girl-light
  Dad: man-light
  Kai: boy-light
  Keeper: woman-farmer-light
  Bolt: robot
  Officer: woman-police-officer-light
  Mr Lu: man-teacher-light
  Grandma: old-woman-light
  Mum: woman-light
  Dumpling: cat-face
units:
  - label: Unit 1
    title: Good habits
    translation: 好习惯
    lessons:
      - id: bamboo-4b-1a
        title: "How often?"
        translation: 多久一次？
        image: person-running-light
        cards:
          - {id: w1, kind: word, text: always, translation: 总是}
          - {id: w2, kind: word, text: often, translation: 经常}
          - {id: w3, kind: word, text: never, translation: 从不}
          - {id: w4, kind: word, text: habit, translation: 习惯}
          - {id: w5, kind: word, text: once, translation: 一次}
          - {id: s1, kind: sentence, speaker: Doctor, passage: talk, key: true, text: "How often do you exercise, Theo?", translation: "西奥，你多久锻炼一次？"}
          - {id: s2, kind: sentence, speaker: Theo, passage: talk, key: true, text: "I run every morning.", translation: "我每天早上都跑步。"}
          - {id: s3, kind: sentence, speaker: Doctor, passage: talk, text: "That's a very good habit!", translation: "这是个很好的习惯！"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, text: "He runs because he's always late for the bus.", translation: "他跑步是因为他总是赶不上公交车。"}
          - {id: s5, kind: sentence, speaker: Doctor, passage: talk, text: "Then go to bed early, and run for fun once a week.", translation: "那就早点睡觉，每周再开开心心地跑一次步吧。"}
          - {id: s6, kind: sentence, text: "Ruby is never late.", translation: "露比从不迟到。"}
          - {id: g1, kind: grammar, text: "I play football three times a week.", translation: "我每周踢三次足球。", explanation: "How often 问“多久一次”。三次或更多用“数字 + times”来回答。"}
      - id: bamboo-4b-1b
        title: Look after your eyes
        translation: 爱护眼睛
        image: glasses
        cards:
          - {id: w1, kind: word, text: glasses, translation: 眼镜, image: glasses}
          - {id: w2, kind: word, text: screen, translation: 屏幕}
          - {id: w3, kind: word, text: rest, translation: 休息}
          - {id: w4, kind: word, text: lesson, translation: 课}
          - {id: w5, kind: word, text: outside, translation: 在外面}
          - {id: p1, kind: paragraph, passage: reading, text: "Kai can't see the blackboard well. He often reads in bed and sits too close to the screen. Today he says hello to a coat, because he thinks it is Mr Lu!", translation: "凯凯看不清黑板。他经常躺在床上看书，还坐得离屏幕太近。今天他对着一件外套问好，因为他以为那是陆老师！"}
          - {id: p2, kind: paragraph, passage: reading, text: "Now Kai has new glasses. He rests his eyes after every lesson. He also plays outside for two hours a day.", translation: "现在凯凯有了一副新眼镜。每节课后他都让眼睛休息。他每天还在户外玩两个小时。"}
          - {id: s1, kind: sentence, key: true, text: "Don't read in bed.", translation: "不要躺在床上看书。"}
          - {id: s2, kind: sentence, key: true, text: "Playing outside is good for your eyes.", translation: "在户外玩对眼睛有好处。"}
          - {id: g1, kind: grammar, text: "You should rest your eyes.", translation: "你应该让眼睛休息一下。", explanation: "should 表示“应该”，用来给别人提建议，后面跟动词原形。"}
  - label: Unit 2
    title: Time and plans
    translation: 时间与计划
    lessons:
      - id: bamboo-4b-2a
        title: Half past three
        translation: 三点半
        image: three-thirty
        cards:
          - {id: w1, kind: word, text: half, translation: 一半}
          - {id: w2, kind: word, text: past, translation: 过（几分）}
          - {id: w3, kind: word, text: quarter, translation: 一刻钟；四分之一}
          - {id: w4, kind: word, text: film, translation: 电影, image: clapper-board}
          - {id: w5, kind: word, text: hurry up, translation: 快点}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "When does the film start?", translation: "电影什么时候开始？"}
          - {id: s2, kind: sentence, speaker: Dad, passage: talk, key: true, text: "At half past three. It's a quarter past now.", translation: "三点半。现在是三点一刻。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "Hurry up, Dad! Where are the tickets?", translation: "快点，爸爸！票在哪儿？"}
          - {id: s4, kind: sentence, speaker: Dad, passage: talk, text: "They're on the sofa, under the cat.", translation: "在沙发上，压在猫下面呢。"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "Oh dear. When is the next film?", translation: "哎呀。下一场电影是几点？"}
          - {id: g1, kind: grammar, text: "It's a quarter to four.", translation: "现在是三点四十五分。", explanation: "past 表示“过了几分”，to 表示“还差几分”。a quarter 是一刻钟，half 是半小时。"}
      - id: bamboo-4b-2b
        title: "Are you free on Saturday?"
        translation: 你星期六有空吗？
        image: tear-off-calendar
        cards:
          - {id: w1, kind: word, text: free, translation: 有空的}
          - {id: w2, kind: word, text: invite, translation: 邀请}
          - {id: w3, kind: word, text: concert, translation: 音乐会, image: musical-score}
          - {id: w4, kind: word, text: weekend, translation: 周末}
          - {id: w5, kind: word, text: practise, translation: 练习}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Are you free on Saturday? I want to invite you to my concert.", translation: "你星期六有空吗？我想邀请你来听我的音乐会。"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "I'd love to come! Where is it?", translation: "我很愿意来！在哪儿？"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "In our living room. I practise the guitar every day, and I know two songs now.", translation: "在我家客厅。我每天都练吉他，现在会弹两首曲子了。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "Can Theo come, too?", translation: "西奥也能来吗？"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, text: "He has to wash his turtle. That's what he says every weekend!", translation: "他得给乌龟洗澡。他每个周末都这么说！"}
          - {id: g1, kind: grammar, text: "Sorry, I have to do my homework.", translation: "对不起，我得做作业。", explanation: "have to 表示“不得不、必须”。主语是 he 或 she 时用 has to。"}
  - label: Unit 3
    title: Amazing animals
    translation: 神奇的动物
    lessons:
      - id: bamboo-4b-3a
        title: "Where do pandas live?"
        translation: 熊猫住在哪里？
        image: panda
        cards:
          - {id: w1, kind: word, text: panda, translation: 熊猫, image: panda}
          - {id: w2, kind: word, text: bamboo, translation: 竹子}
          - {id: w3, kind: word, text: forest, translation: 森林, image: evergreen-tree}
          - {id: w4, kind: word, text: hour, translation: 小时}
          - {id: w5, kind: word, text: climb, translation: 爬, image: person-climbing-light}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Where do pandas live?", translation: "熊猫住在哪里？"}
          - {id: s2, kind: sentence, speaker: Keeper, passage: talk, key: true, text: "They live in the bamboo forests of China.", translation: "它们生活在中国的竹林里。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "What do they do all day?", translation: "它们整天都做些什么？"}
          - {id: s4, kind: sentence, speaker: Keeper, passage: talk, text: "They eat for about twelve hours. Then they climb a tree and sleep.", translation: "它们要吃大约十二个小时。然后爬到树上睡觉。"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "Now I know what I want to be!", translation: "现在我知道自己想当什么了！"}
          - {id: g1, kind: grammar, text: "What do pandas eat?", translation: "熊猫吃什么？", explanation: "问一类动物的习性，用“What 或 Where + do + 动物的复数 + 动词”。"}
      - id: bamboo-4b-3b
        title: My silkworms
        translation: 我的蚕宝宝
        image: bug
        cards:
          - {id: w1, kind: word, text: silkworm, translation: 蚕}
          - {id: w2, kind: word, text: tiny, translation: 极小的}
          - {id: w3, kind: word, text: silk, translation: 丝绸}
          - {id: w4, kind: word, text: become, translation: 成为}
          - {id: w5, kind: word, text: wing, translation: 翅膀, image: wing}
          - {id: p1, kind: paragraph, passage: reading, text: "I keep six silkworms in a shoe box. At first, they are tiny and black. They eat leaves day and night, and they become fat and white.", translation: "我在鞋盒里养了六条蚕。起初，它们又小又黑。它们日夜不停地吃桑叶，变得又白又胖。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Then each one makes a little house of silk and goes to sleep. After two weeks, it comes out with wings! I sleep a lot, too, but nothing happens.", translation: "然后，每条蚕都用丝做一间小房子，在里面睡觉。两周后，它就长着翅膀出来了！我也睡得很多，可是什么也没长出来。"}
          - {id: s1, kind: sentence, key: true, text: "They get bigger every day.", translation: "它们一天天长大。"}
          - {id: s2, kind: sentence, key: true, text: "Nature is amazing.", translation: "大自然真奇妙。"}
          - {id: g1, kind: grammar, text: "The bird opens its wings.", translation: "鸟儿张开它的翅膀。", explanation: "its 是“它的”，their 是“它们的”，后面都要跟名词。"}
  - label: Unit 4
    title: Finding the way
    translation: 问路
    lessons:
      - id: bamboo-4b-4a
        title: "Turn left, Bolt!"
        translation: 闪电，左转！
        image: compass
        cards:
          - {id: w1, kind: word, text: left, translation: 左边, image: left-arrow}
          - {id: w2, kind: word, text: right, translation: 右边, image: right-arrow}
          - {id: w3, kind: word, text: turn, translation: 转弯}
          - {id: w4, kind: word, text: straight, translation: 笔直地}
          - {id: w5, kind: word, text: post office, translation: 邮局, image: postbox}
          - {id: s1, kind: sentence, speaker: Bolt, passage: talk, key: true, text: "How do I get to the post office?", translation: "去邮局怎么走？"}
          - {id: s2, kind: sentence, speaker: Officer, passage: talk, key: true, text: "Go straight on, then turn left at the bank.", translation: "一直往前走，然后在银行那儿左转。"}
          - {id: s3, kind: sentence, speaker: Bolt, passage: talk, text: "Turn left at the bank. Is that right?", translation: "在银行左转。对吗？"}
          - {id: s4, kind: sentence, speaker: Officer, passage: talk, text: "Right.", translation: "对。"}
          - {id: s5, kind: sentence, speaker: Bolt, passage: talk, text: "Oh, turn right?", translation: "哦，要右转吗？"}
          - {id: s6, kind: sentence, speaker: Officer, passage: talk, text: "No, left! Come on, I'll walk with you.", translation: "不，左转！走吧，我陪你过去。"}
          - {id: g1, kind: grammar, text: "The post office is on your right.", translation: "邮局在你的右边。", explanation: "right 有两个意思：“右边”和“对的”。“在左边”说 on the left，“在右边”说 on the right。"}
      - id: bamboo-4b-4b
        title: A map of China
        translation: 一张中国地图
        image: world-map
        cards:
          - {id: w1, kind: word, text: north, translation: 北方}
          - {id: w2, kind: word, text: south, translation: 南方}
          - {id: w3, kind: word, text: east, translation: 东方}
          - {id: w4, kind: word, text: west, translation: 西方}
          - {id: w5, kind: word, text: city, translation: 城市, image: cityscape}
          - {id: p1, kind: paragraph, passage: reading, text: "China is a very big country. In February, children in the north are playing in the snow. At the same time, children in the south are swimming in the sea.", translation: "中国是一个很大的国家。二月里，北方的孩子正在雪地里玩耍。与此同时，南方的孩子正在海里游泳。"}
          - {id: p2, kind: paragraph, passage: reading, text: "There are high mountains in the west and busy cities in the east. Grandpa wants to see them all. Grandma says he can start with a walk to the market.", translation: "西部有高山，东部有繁华的城市。爷爷想把它们都看个遍。奶奶说，他可以先从走到菜市场开始。"}
          - {id: s1, kind: sentence, key: true, text: "Beijing is in the north of China.", translation: "北京在中国的北部。"}
          - {id: s2, kind: sentence, key: true, text: "Where is your hometown?", translation: "你的家乡在哪里？"}
          - {id: g1, kind: grammar, text: "Shanghai is in the east of China.", translation: "上海在中国的东部。", explanation: "说位置用“in the + 方向 + of + 地方”。"}
  - label: Unit 5
    title: Being kind
    translation: 友善待人
    lessons:
      - id: bamboo-4b-5a
        title: Take my seat
        translation: 请坐我的座位
        image: seat
        cards:
          - {id: w1, kind: word, text: seat, translation: 座位, image: seat}
          - {id: w2, kind: word, text: polite, translation: 有礼貌的}
          - {id: w3, kind: word, text: line up, translation: 排队}
          - {id: w4, kind: word, text: push, translation: 推}
          - {id: w5, kind: word, text: heavy, translation: 重的}
          - {id: s1, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "Please line up for the bus. Don't push.", translation: "请排队上车。不要推挤。"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Please take my seat. Your bag looks heavy.", translation: "请坐我的座位吧。您的包看起来很重。"}
          - {id: s3, kind: sentence, speaker: Grandma, passage: talk, text: "Thank you, dear. What a polite girl!", translation: "谢谢你，孩子。多有礼貌的小姑娘啊！"}
          - {id: s4, kind: sentence, speaker: Bolt, passage: talk, text: "Please take my seat, too!", translation: "也请坐我的座位吧！"}
          - {id: s5, kind: sentence, speaker: Grandma, passage: talk, text: "That's very kind, but one is enough for me.", translation: "你真好，不过我坐一个就够了。"}
          - {id: g1, kind: grammar, text: "What a kind boy!", translation: "多么善良的男孩啊！", explanation: "夸奖别人时，可以说“What a + 形容词 + 名词”，句末用感叹号。"}
      - id: bamboo-4b-5b
        title: The book sale
        translation: 旧书义卖
        image: books
        cards:
          - {id: w1, kind: word, text: sell, translation: 卖}
          - {id: w2, kind: word, text: money, translation: 钱, image: money-bag}
          - {id: w3, kind: word, text: cheap, translation: 便宜的}
          - {id: w4, kind: word, text: send, translation: 寄；发送}
          - {id: w5, kind: word, text: village, translation: 村庄, image: houses}
          - {id: p1, kind: paragraph, passage: reading, text: "Our class is selling old books and toys today. Everything is cheap. We want to send new books to a small school in a mountain village.", translation: "今天我们班在义卖旧书和旧玩具。每样东西都很便宜。我们想给山村里的一所小学校寄去新书。"}
          - {id: p2, kind: paragraph, passage: reading, text: "By four o'clock, our money box is full. One little girl wants to buy Bolt for five yuan. \"Sorry,\" says Kai, \"he is family!\"", translation: "到了四点，我们的钱箱就装满了。一个小女孩想花五元钱买下闪电。“对不起，”凯凯说，“他是我的家人！”"}
          - {id: s1, kind: sentence, key: true, text: "How much is this storybook?", translation: "这本故事书多少钱？"}
          - {id: s2, kind: sentence, key: true, text: "It feels good to help others.", translation: "帮助别人的感觉真好。"}
          - {id: g1, kind: grammar, text: "We send them some books.", translation: "我们给他们寄一些书。", explanation: "send 和 give 一样，后面可以先说给谁，再说给什么。"}
  - label: Unit 6
    title: Summer camp
    translation: 夏令营
    lessons:
      - id: bamboo-4b-6a
        title: "What will you take?"
        translation: 你要带什么？
        image: tent
        cards:
          - {id: w1, kind: word, text: camp, translation: 露营, image: camping}
          - {id: w2, kind: word, text: tent, translation: 帐篷, image: tent}
          - {id: w3, kind: word, text: towel, translation: 毛巾}
          - {id: w4, kind: word, text: bottle, translation: 瓶子}
          - {id: w5, kind: word, text: pillow, translation: 枕头}
          - {id: s1, kind: sentence, speaker: Mum, passage: talk, key: true, text: "What are you going to take to camp?", translation: "你打算带什么去露营？"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "I'm going to take a towel and a water bottle.", translation: "我打算带一条毛巾和一个水壶。"}
          - {id: s3, kind: sentence, speaker: Mum, passage: talk, text: "Your bag is very heavy. What else is in it?", translation: "你的包好重。里面还有什么？"}
          - {id: s4, kind: sentence, speaker: Duoduo, passage: talk, text: "Only a soft, white pillow.", translation: "只有一个又软又白的枕头。"}
          - {id: s5, kind: sentence, speaker: Dumpling, passage: talk, text: "Miaow!", translation: "喵！"}
          - {id: s6, kind: sentence, speaker: Mum, passage: talk, text: "That pillow is going to stay at home.", translation: "那个枕头得留在家里。"}
          - {id: g1, kind: grammar, text: "We are going to sleep in a tent.", translation: "我们打算睡在帐篷里。", explanation: "be going to 表示“打算”，后面跟动词原形，说的是计划好的事。"}
      - id: bamboo-4b-6b
        title: Under the stars
        translation: 星空下
        image: night-with-stars
        cards:
          - {id: w1, kind: word, text: sky, translation: 天空}
          - {id: w2, kind: word, text: fire, translation: 火, image: fire}
          - {id: w3, kind: word, text: story, translation: 故事, image: open-book}
          - {id: w4, kind: word, text: quiet, translation: 安静的, image: shushing-face}
          - {id: w5, kind: word, text: tomorrow, translation: 明天}
          - {id: p1, kind: paragraph, passage: reading, text: "It is our first night at camp. We are sitting around the fire, and Mr Lu is telling a story. There are thousands of stars in the sky.", translation: "这是我们露营的第一个晚上。我们围坐在篝火旁，陆老师正在讲故事。天上有成千上万颗星星。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Now everything is quiet. Wait, is that a bear in the next tent? No, it is only Mr Lu, and he is fast asleep!", translation: "现在四周静悄悄的。等等，隔壁帐篷里是不是有一头熊？不，那只是陆老师，他睡得正香呢！"}
          - {id: s1, kind: sentence, key: true, text: "Tomorrow we are going to climb the hill.", translation: "明天我们要去爬山。"}
          - {id: s2, kind: sentence, key: true, text: "What a beautiful night!", translation: "多美的夜晚啊！"}
          - {id: g1, kind: grammar, text: "There are hundreds of trees here.", translation: "这里有好几百棵树。", explanation: "不确定的大数目说 hundreds of、thousands of；前面有具体数字时不加 s，如 two hundred。"}
