id: myna-6a
publisher: myna
title: Myna English 6A
grade: 6
term: up
startGrade: g3
isbn: "9799000006013"
cover: {color: green, image: globe-showing-asia-australia}
speakers:
  Anan: girl-light
  Lele: boy-light
  Grandpa: old-man-light
  Mia: girl-medium-light
  Guide: woman-tipping-hand-light
  Oscar: boy-medium-light
  Mum: woman-light
  Inky: blackbird
  Coco: girl-medium-light
  Miss Tang: woman-teacher-light
units:
  - label: Unit 1
    title: Back from the holidays
    translation: 假期归来
    lessons:
      - id: myna-6a-1a
        title: "What did you do?"
        translation: 你做了什么？
        image: beach-with-umbrella
        cards:
          - {id: w1, kind: word, text: went, translation: 去（过去式）}
          - {id: w2, kind: word, text: saw, translation: 看见（过去式）}
          - {id: w3, kind: word, text: swam, translation: 游泳（过去式）}
          - {id: w4, kind: word, text: beach, translation: 海滩, image: beach-with-umbrella}
          - {id: w5, kind: word, text: wonderful, translation: 精彩的}
          - {id: s1, kind: sentence, speaker: Anan, passage: talk, key: true, text: "What did you do in the summer holidays, Lele?", translation: "乐乐，你暑假做了什么？"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, key: true, text: "I went to the beach and swam in the sea.", translation: "我去了海滩，还在海里游了泳。"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, text: "That sounds wonderful! Did you see any dolphins?", translation: "听起来真棒！你看见海豚了吗？"}
          - {id: s4, kind: sentence, speaker: Lele, passage: talk, text: "No, but I saw a crab. It saw my toe, too.", translation: "没有，不过我看见了一只螃蟹。它也看见了我的脚趾。"}
          - {id: s5, kind: sentence, speaker: Anan, passage: talk, text: "Oh dear! What happened next?", translation: "哎呀！后来怎么样了？"}
          - {id: s6, kind: sentence, speaker: Lele, passage: talk, text: "I learnt to swim very fast!", translation: "我一下子就游得飞快了！"}
          - {id: g1, kind: grammar, text: "Did you go to the beach?", translation: "你去海滩了吗？", explanation: "问过去的事，用 Did 开头，后面的动词用原形。回答用“Yes, I did.”或“No, I didn't.”。"}
      - id: myna-6a-1b
        title: A postcard from London
        translation: 来自伦敦的明信片
        image: postbox
        cards:
          - {id: w1, kind: word, text: postcard, translation: 明信片}
          - {id: w2, kind: word, text: palace, translation: 宫殿}
          - {id: w3, kind: word, text: took, translation: 拿；乘坐（过去式）}
          - {id: w4, kind: word, text: bought, translation: 买（过去式）}
          - {id: w5, kind: word, text: ate, translation: 吃（过去式）}
          - {id: p1, kind: paragraph, passage: reading, text: "Dear Anan, hello from London! Yesterday Grandma and I took a red bus to the palace. We didn't see the King, but we saw a lot of tall black hats.", translation: "亲爱的安安，我在伦敦向你问好！昨天我和奶奶坐红色的公交车去了王宫。我们没见到国王，倒是见到了许多高高的黑帽子。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Then we ate fish and chips by the river. I bought you a little umbrella. I am sorry it is wet, but I had to use it!", translation: "然后我们在河边吃了炸鱼薯条。我给你买了一把小伞。很抱歉它是湿的，因为我不得不先用了一下！"}
          - {id: s1, kind: sentence, key: true, text: "I took lots of photos.", translation: "我拍了许多照片。"}
          - {id: s2, kind: sentence, key: true, text: "We had a great time.", translation: "我们玩得很开心。"}
          - {id: s3, kind: sentence, text: "Mia sent Anan a postcard.", translation: "米娅给安安寄了一张明信片。"}
          - {id: g1, kind: grammar, text: "I didn't buy a hat.", translation: "我没有买帽子。", explanation: "说过去没做某事，用“didn't + 动词原形”。有些动词的过去式不加 ed，要单独记：buy 变 bought，eat 变 ate。"}
  - label: Unit 2
    title: Then and now
    translation: 过去与现在
    lessons:
      - id: myna-6a-2a
        title: When Grandpa was young
        translation: 爷爷小时候
        image: radio
        cards:
          - {id: w1, kind: word, text: ago, translation: 以前}
          - {id: w2, kind: word, text: radio, translation: 收音机, image: radio}
          - {id: w3, kind: word, text: letter, translation: 信, image: envelope}
          - {id: w4, kind: word, text: internet, translation: 互联网, image: globe-with-meridians}
          - {id: w5, kind: word, text: change, translation: 改变}
          - {id: s1, kind: sentence, speaker: Lele, passage: talk, text: "Grandpa, did you play computer games when you were a boy?", translation: "爷爷，您小时候玩电脑游戏吗？"}
          - {id: s2, kind: sentence, speaker: Grandpa, passage: talk, key: true, text: "There were no computers in our village sixty years ago.", translation: "六十年前，我们村里没有电脑。"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, key: true, text: "How did you get the news without the internet?", translation: "没有互联网，你们怎么知道新闻呢？"}
          - {id: s4, kind: sentence, speaker: Grandpa, passage: talk, text: "We listened to the radio and wrote letters. A letter took two weeks.", translation: "我们听收音机，还写信。一封信要走两个星期。"}
          - {id: s5, kind: sentence, speaker: Lele, passage: talk, text: "Two weeks! Now a message only takes a second.", translation: "两个星期！现在一条消息只要一秒钟。"}
          - {id: s6, kind: sentence, speaker: Grandpa, passage: talk, text: "Yes, but your father still takes two weeks to answer mine.", translation: "是啊，可你爸爸还是要两个星期才回我的消息。"}
          - {id: s7, kind: sentence, text: "Life is changing fast.", translation: "生活变化得很快。"}
          - {id: g1, kind: grammar, text: "There was a farm here ten years ago.", translation: "十年前这里有一个农场。", explanation: "表示“过去有”，用 There was 或 There were。ago 放在一段时间的后面，表示“……以前”。"}
      - id: myna-6a-2b
        title: I have changed
        translation: 我变了
        image: seedling
        cards:
          - {id: w1, kind: word, text: before, translation: 以前}
          - {id: w2, kind: word, text: afraid, translation: 害怕的, image: fearful-face}
          - {id: w3, kind: word, text: brave, translation: 勇敢的}
          - {id: w4, kind: word, text: speak, translation: 说；讲, image: speaking-head}
          - {id: w5, kind: word, text: could, translation: 能；会（过去式）}
          - {id: p1, kind: paragraph, passage: reading, text: "Three years ago, Coco was new at our school. She could not speak much Chinese, and she was afraid to put up her hand.", translation: "三年前，可可刚来我们学校。她不太会说中文，也不敢举手。"}
          - {id: p2, kind: paragraph, passage: reading, text: "So she learnt five new words every day and made lots of mistakes. Last week, she told a Chinese story in front of the whole school. Her legs were shaking, but her voice was clear.", translation: "于是她每天学五个新词，也犯了许多错误。上周，她在全校同学面前讲了一个中文故事。她的腿在发抖，声音却很清楚。"}
          - {id: s1, kind: sentence, key: true, text: "She was shy before, but now she is brave.", translation: "她以前很害羞，现在却很勇敢。"}
          - {id: s2, kind: sentence, key: true, text: "Don't be afraid of making mistakes.", translation: "不要害怕犯错误。"}
          - {id: g1, kind: grammar, text: "I couldn't ride a bike last year.", translation: "去年我还不会骑自行车。", explanation: "could 是 can 的过去式。说“以前不会”用 couldn't，后面跟动词原形。"}
  - label: Unit 3
    title: Amazing China
    translation: 神奇的中国
    lessons:
      - id: myna-6a-3a
        title: On the Great Wall
        translation: 在长城上
        image: mountain
        cards:
          - {id: w1, kind: word, text: Great Wall, translation: 长城}
          - {id: w2, kind: word, text: famous, translation: 著名的}
          - {id: w3, kind: word, text: kilometre, translation: 千米}
          - {id: w4, kind: word, text: stone, translation: 石头, image: rock}
          - {id: w5, kind: word, text: built, translation: 建造（过去式）}
          - {id: s1, kind: sentence, speaker: Mia, passage: talk, key: true, text: "How long is the Great Wall?", translation: "长城有多长？"}
          - {id: s2, kind: sentence, speaker: Guide, passage: talk, key: true, text: "It's more than twenty thousand kilometres long.", translation: "它有两万多千米长。"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, text: "That's amazing! How did people get these stones up the mountain?", translation: "太了不起了！人们是怎么把这些石头运上山的？"}
          - {id: s4, kind: sentence, speaker: Guide, passage: talk, text: "They had no machines, so they carried them. They built it step by step.", translation: "他们没有机器，只能靠人搬。长城是一点一点修起来的。"}
          - {id: s5, kind: sentence, speaker: Oscar, passage: talk, text: "I'm only carrying a sandwich, and I'm tired already.", translation: "我只带了一个三明治，就已经累了。"}
          - {id: s6, kind: sentence, speaker: Anan, passage: talk, text: "Come on! You're not a hero until you reach the top.", translation: "加油！爬到顶才算好汉。"}
          - {id: s7, kind: sentence, text: "The Great Wall is famous all over the world.", translation: "长城闻名全世界。"}
          - {id: g1, kind: grammar, text: "How high is the tower?", translation: "这座塔有多高？", explanation: "How 后面加形容词，可以问程度：How long 问多长，How high 问多高，How far 问多远。"}
      - id: myna-6a-3b
        title: The story of paper
        translation: 纸的故事
        image: scroll
        cards:
          - {id: w1, kind: word, text: paper, translation: 纸, image: page-facing-up}
          - {id: w2, kind: word, text: invent, translation: 发明}
          - {id: w3, kind: word, text: bamboo, translation: 竹子}
          - {id: w4, kind: word, text: silk, translation: 丝绸}
          - {id: w5, kind: word, text: history, translation: 历史, image: scroll}
          - {id: p1, kind: paragraph, passage: reading, text: "Long ago, people in China wrote on bamboo or silk. Bamboo was too heavy, and silk was too expensive. One long book could fill a whole box.", translation: "很久以前，中国人在竹简或丝绸上写字。竹简太重，丝绸又太贵。一部长书就能装满一整箱。"}
          - {id: p2, kind: paragraph, passage: reading, text: "About two thousand years ago, people invented paper. Later, Cai Lun found a better way to make it from old nets and parts of trees. Think of him when you lift your schoolbag!", translation: "大约两千年前，人们发明了纸。后来，蔡伦找到了更好的办法，用旧渔网和树皮来造纸。你提起书包的时候，可要想起他呀！"}
          - {id: s1, kind: sentence, key: true, text: "Paper changed the world.", translation: "纸改变了世界。"}
          - {id: s2, kind: sentence, key: true, text: "China has a long history.", translation: "中国有悠久的历史。"}
          - {id: g1, kind: grammar, text: "Paper is lighter and more useful than bamboo.", translation: "纸比竹简更轻，也更好用。", explanation: "较长的形容词比较时不加 er，而是在前面加 more，如 more useful、more expensive。"}
  - label: Unit 4
    title: Managing myself
    translation: 管好自己
    lessons:
      - id: myna-6a-4a
        title: Just five more minutes
        translation: 再玩五分钟
        image: mobile-phone
        cards:
          - {id: w1, kind: word, text: screen, translation: 屏幕}
          - {id: w2, kind: word, text: minute, translation: 分钟, image: stopwatch}
          - {id: w3, kind: word, text: finish, translation: 完成}
          - {id: w4, kind: word, text: list, translation: 清单, image: clipboard}
          - {id: w5, kind: word, text: promise, translation: 答应；承诺}
          - {id: s1, kind: sentence, speaker: Mum, passage: talk, text: "Lele, it's eight o'clock. Did you finish your homework?", translation: "乐乐，八点了。你做完作业了吗？"}
          - {id: s2, kind: sentence, speaker: Inky, passage: talk, text: "Just five more minutes!", translation: "再玩五分钟！"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, text: "Do I really say that so often?", translation: "我真的经常这么说吗？"}
          - {id: s4, kind: sentence, speaker: Mum, passage: talk, key: true, text: "Yes. Why don't you make a list and do the important things first?", translation: "是的。你为什么不列个清单，先做重要的事呢？"}
          - {id: s5, kind: sentence, speaker: Lele, passage: talk, key: true, text: "OK. I will turn off the screen now, I promise.", translation: "好。我现在就关掉屏幕，我保证。"}
          - {id: s6, kind: sentence, speaker: Mum, passage: talk, text: "Good. Your eyes need a rest, too.", translation: "很好。你的眼睛也需要休息。"}
          - {id: g1, kind: grammar, text: "Why don't you take a break?", translation: "你为什么不休息一下呢？", explanation: "“Why don't you...?”常常不是在问原因，而是在提建议，后面跟动词原形。"}
      - id: myna-6a-4b
        title: Pocket money
        translation: 零花钱
        image: coin
        cards:
          - {id: w1, kind: word, text: money, translation: 钱, image: money-bag}
          - {id: w2, kind: word, text: save, translation: 存（钱）}
          - {id: w3, kind: word, text: spend, translation: 花（钱）}
          - {id: w4, kind: word, text: cost, translation: 价钱是}
          - {id: w5, kind: word, text: decide, translation: 决定}
          - {id: p1, kind: paragraph, passage: reading, text: "Oscar gets ten yuan every week. He usually spends it all on snacks by Tuesday. In September, he saw a beautiful football, but it cost sixty yuan.", translation: "奥斯卡每周有十元零花钱。他通常到星期二就全买了零食。九月，他看中了一个漂亮的足球，可它要六十元。"}
          - {id: p2, kind: paragraph, passage: reading, text: "He decided to save his money. For six weeks, he walked past the cake shop with his nose in his scarf. Now he has the football, and he takes very good care of it.", translation: "他决定把钱存起来。整整六个星期，他路过蛋糕店时都把鼻子埋在围巾里。现在他有了那个足球，而且特别爱惜它。"}
          - {id: s1, kind: sentence, key: true, text: "Do I need it, or do I just want it?", translation: "我是需要它，还是只是想要它？"}
          - {id: s2, kind: sentence, key: true, text: "He saved ten yuan every week.", translation: "他每周存十元钱。"}
          - {id: g1, kind: grammar, text: "I spent five yuan on a notebook.", translation: "我花五元钱买了一个笔记本。", explanation: "“spend + 钱 + on + 东西”表示花钱买某物。spend 的过去式是 spent。"}
  - label: Unit 5
    title: Our green Earth
    translation: 我们的绿色地球
    lessons:
      - id: myna-6a-5a
        title: Don't throw it away
        translation: 别扔掉它
        image: recycling-symbol
        cards:
          - {id: w1, kind: word, text: recycle, translation: 回收利用, image: recycling-symbol}
          - {id: w2, kind: word, text: plastic, translation: 塑料}
          - {id: w3, kind: word, text: bottle, translation: 瓶子}
          - {id: w4, kind: word, text: waste, translation: 浪费}
          - {id: w5, kind: word, text: throw, translation: 扔}
          - {id: s1, kind: sentence, speaker: Coco, passage: talk, text: "Wait! Don't throw that plastic bottle away.", translation: "等等！别把那个塑料瓶扔掉。"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, text: "Why not? It's empty.", translation: "为什么？它已经空了。"}
          - {id: s3, kind: sentence, speaker: Coco, passage: talk, key: true, text: "We can recycle it or use it again.", translation: "我们可以回收它，或者再利用。"}
          - {id: s4, kind: sentence, speaker: Lele, passage: talk, key: true, text: "What can we make with an old bottle?", translation: "我们能用旧瓶子做什么？"}
          - {id: s5, kind: sentence, speaker: Coco, passage: talk, text: "If we cut a hole here and put in some seeds, birds will come for lunch.", translation: "如果在这儿剪个洞，放进一些种子，小鸟就会来吃午饭。"}
          - {id: s6, kind: sentence, speaker: Inky, passage: talk, text: "A table for one, please!", translation: "一位用餐，谢谢！"}
          - {id: g1, kind: grammar, text: "If we waste less, the Earth will be cleaner.", translation: "如果我们少浪费，地球就会更干净。", explanation: "if 表示“如果”。if 后面的部分用一般现在时，表示结果的部分用 will。"}
      - id: myna-6a-5b
        title: Trees in the desert
        translation: 沙漠里的树
        image: evergreen-tree
        cards:
          - {id: w1, kind: word, text: desert, translation: 沙漠, image: desert}
          - {id: w2, kind: word, text: sand, translation: 沙子}
          - {id: w3, kind: word, text: protect, translation: 保护, image: shield}
          - {id: w4, kind: word, text: Earth, translation: 地球, image: globe-showing-asia-australia}
          - {id: w5, kind: word, text: wind, translation: 风, image: wind-face}
          - {id: p1, kind: paragraph, passage: reading, text: "Anan's aunt works near a desert in the north. Twenty years ago, the wind blew sand into every house there. People even found sand in their rice.", translation: "安安的姑姑在北方的一片沙漠附近工作。二十年前，风把沙子吹进那里的每一户人家。人们连米饭里都能吃到沙子。"}
          - {id: p2, kind: paragraph, passage: reading, text: "They began to plant grass and trees. Many young trees died, but the people never gave up. Today a green wall protects the village, and the birds are back.", translation: "他们开始种草种树。许多小树死了，可人们从来没有放弃。今天，一道绿色的墙保护着村庄，鸟儿也回来了。"}
          - {id: s1, kind: sentence, key: true, text: "We have only one Earth.", translation: "我们只有一个地球。"}
          - {id: s2, kind: sentence, key: true, text: "Everyone can do something to help.", translation: "每个人都能出一份力。"}
          - {id: g1, kind: grammar, text: "We plant trees to stop the sand.", translation: "我们种树来挡住风沙。", explanation: "“to + 动词原形”可以放在句子后面，说明做这件事的目的。"}
  - label: Unit 6
    title: Dreams
    translation: 梦想
    lessons:
      - id: myna-6a-6a
        title: "What do you want to be?"
        translation: 你想成为什么样的人？
        image: scientist-light
        cards:
          - {id: w1, kind: word, text: scientist, translation: 科学家, image: scientist-light}
          - {id: w2, kind: word, text: vet, translation: 兽医}
          - {id: w3, kind: word, text: pilot, translation: 飞行员, image: pilot-light}
          - {id: w4, kind: word, text: engineer, translation: 工程师, image: mechanic-light}
          - {id: w5, kind: word, text: dream, translation: 梦想, image: thought-balloon}
          - {id: s1, kind: sentence, speaker: Miss Tang, passage: talk, key: true, text: "What do you want to be when you grow up?", translation: "你们长大后想做什么？"}
          - {id: s2, kind: sentence, speaker: Coco, passage: talk, key: true, text: "I want to be a vet, because I love animals.", translation: "我想当兽医，因为我喜爱动物。"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, text: "I want to be an engineer and build bridges.", translation: "我想当工程师，建造桥梁。"}
          - {id: s4, kind: sentence, speaker: Lele, passage: talk, text: "I want to be a pilot. Then Inky and I can both fly.", translation: "我想当飞行员。那样我和墨墨就都会飞了。"}
          - {id: s5, kind: sentence, speaker: Oscar, passage: talk, text: "I don't know yet. Is that all right?", translation: "我还不知道。这样可以吗？"}
          - {id: s6, kind: sentence, speaker: Miss Tang, passage: talk, text: "Of course. Keep trying new things, and you'll find your dream.", translation: "当然可以。不断尝试新事物，你会找到自己的梦想。"}
          - {id: g1, kind: grammar, text: "She studies hard because she wants to be a scientist.", translation: "她努力学习，因为她想当科学家。", explanation: "because 引出原因，so 引出结果。和中文不同，它们不能在同一句话里同时使用。"}
      - id: myna-6a-6b
        title: A lesson from space
        translation: 来自太空的一堂课
        image: astronaut-light
        cards:
          - {id: w1, kind: word, text: space, translation: 太空, image: milky-way}
          - {id: w2, kind: word, text: astronaut, translation: 宇航员, image: astronaut-light}
          - {id: w3, kind: word, text: float, translation: 漂浮}
          - {id: w4, kind: word, text: planet, translation: 行星, image: ringed-planet}
          - {id: w5, kind: word, text: future, translation: 未来}
          - {id: p1, kind: paragraph, passage: reading, text: "Today we watched a lesson from China's space station. An astronaut let go of her pen, and it floated in the air. Then she made a ball of water!", translation: "今天我们观看了来自中国空间站的一堂课。一位宇航员松开手里的笔，笔就飘在了空中。接着，她还做出了一个水球！"}
          - {id: p2, kind: paragraph, passage: reading, text: "In the future, people will live on the moon and visit other planets. Maybe one of us will go. Oscar says he will, if the food is good.", translation: "将来，人们会住在月球上，还会去别的行星。也许我们当中就有人会去。奥斯卡说，要是伙食好，他就去。"}
          - {id: s1, kind: sentence, key: true, text: "What will life be like in the future?", translation: "未来的生活会是什么样的？"}
          - {id: s2, kind: sentence, key: true, text: "I will travel to the moon one day.", translation: "总有一天我会去月球旅行。"}
          - {id: g1, kind: grammar, text: "We will learn more about space.", translation: "我们将会更多地了解太空。", explanation: "“will + 动词原形”表示将来的事。否定形式是 won't，也就是 will not。"}
