id: myna-5a
publisher: myna
title: Myna English 5A
grade: 5
term: up
startGrade: g3
isbn: "9799000005016"
cover: {color: coral, image: national-park}
speakers:
  Lele: boy-light
  Mum: woman-light
  Grandpa: old-man-light
  Anan: girl-light
  Coco: girl-medium-light
  Mia: girl-medium-light
  Miss Tang: woman-teacher-light
  Oscar: boy-medium-light
  Guide: woman-tipping-hand-light
units:
  - label: Unit 1
    title: People around me
    translation: 我身边的人
    lessons:
      - id: myna-5a-1a
        title: "What's he like?"
        translation: 他是个什么样的人？
        image: man-teacher-light
        cards:
          - {id: w1, kind: word, text: strict, translation: 严格的}
          - {id: w2, kind: word, text: polite, translation: 有礼貌的}
          - {id: w3, kind: word, text: helpful, translation: 乐于助人的}
          - {id: w4, kind: word, text: clever, translation: 聪明的}
          - {id: w5, kind: word, text: shy, translation: 害羞的, image: flushed-face}
          - {id: s1, kind: sentence, speaker: Lele, passage: talk, text: "We have a new PE teacher, Mr Gao.", translation: "我们来了一位新体育老师，高老师。"}
          - {id: s2, kind: sentence, speaker: Mum, passage: talk, key: true, text: "What's he like?", translation: "他是个什么样的人？"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, key: true, text: "He's strict, but he's very kind.", translation: "他很严格，但是人很好。"}
          - {id: s4, kind: sentence, speaker: Mum, passage: talk, text: "Does he make you run a lot?", translation: "他让你们跑很多步吗？"}
          - {id: s5, kind: sentence, speaker: Lele, passage: talk, text: "Yes, but he always runs with the last one, so nobody feels bad.", translation: "是的，不过他总是陪着最后一名跑，这样谁都不会难过。"}
          - {id: s6, kind: sentence, speaker: Mum, passage: talk, text: "How do you know all that?", translation: "你怎么知道得这么清楚？"}
          - {id: s7, kind: sentence, speaker: Lele, passage: talk, text: "Because the last one is usually me!", translation: "因为最后一名通常是我！"}
          - {id: s8, kind: sentence, text: "Our class monitor is polite and helpful.", translation: "我们的班长有礼貌，又乐于助人。"}
          - {id: s9, kind: sentence, text: "Coco is clever but a little shy.", translation: "可可很聪明，就是有点儿害羞。"}
          - {id: g1, kind: grammar, text: "What's she like?", translation: "她是个什么样的人？", explanation: "这里的 like 是“像”，不是“喜欢”。这个句子问性格或特点，回答如“She's polite.”。"}
      - id: myna-5a-1b
        title: Our neighbour
        translation: 我们的邻居
        image: old-woman-light
        cards:
          - {id: w1, kind: word, text: neighbour, translation: 邻居}
          - {id: w2, kind: word, text: carry, translation: 搬；拿}
          - {id: w3, kind: word, text: heavy, translation: 重的}
          - {id: w4, kind: word, text: alone, translation: 独自}
          - {id: w5, kind: word, text: often, translation: 经常}
          - {id: p1, kind: paragraph, passage: reading, text: "Mrs Wu is our neighbour. She is eighty years old and lives alone. Her shopping bags are heavy, so I often carry them upstairs for her.", translation: "吴奶奶是我们的邻居。她八十岁了，一个人住。她的购物袋很重，所以我常常帮她拎上楼。"}
          - {id: p2, kind: paragraph, passage: reading, text: "She helps me, too. She is good at maths, and she is never in a hurry. She says a good neighbour is better than a warm coat.", translation: "她也帮助我。她数学很好，而且从来不着急。她说，一个好邻居比一件暖和的外套还要好。"}
          - {id: s1, kind: sentence, key: true, text: "She is good at telling stories.", translation: "她擅长讲故事。"}
          - {id: s2, kind: sentence, key: true, text: "We often help each other.", translation: "我们经常互相帮助。"}
          - {id: g1, kind: grammar, text: "I am good at drawing.", translation: "我擅长画画。", explanation: "be good at 表示“擅长”，后面跟名词或动词的 ing 形式。"}
  - label: Unit 2
    title: My week
    translation: 我的一周
    lessons:
      - id: myna-5a-2a
        title: "What do you have on Mondays?"
        translation: 你们星期一有什么课？
        image: spiral-calendar
        cards:
          - {id: w1, kind: word, text: Monday, translation: 星期一}
          - {id: w2, kind: word, text: Tuesday, translation: 星期二}
          - {id: w3, kind: word, text: Wednesday, translation: 星期三}
          - {id: w4, kind: word, text: maths, translation: 数学, image: abacus}
          - {id: w5, kind: word, text: science, translation: 科学, image: microscope}
          - {id: w6, kind: word, text: timetable, translation: 课程表}
          - {id: s1, kind: sentence, speaker: Grandpa, passage: talk, key: true, text: "What do you have on Mondays?", translation: "你们星期一有什么课？"}
          - {id: s2, kind: sentence, speaker: Anan, passage: talk, key: true, text: "We have Chinese, maths and science.", translation: "我们有语文、数学和科学。"}
          - {id: s3, kind: sentence, speaker: Grandpa, passage: talk, text: "Then why are you taking your paints to school?", translation: "那你为什么带着颜料去上学？"}
          - {id: s4, kind: sentence, speaker: Anan, passage: talk, text: "Because we have art on Tuesdays, and today is Tuesday.", translation: "因为我们星期二有美术课，而今天就是星期二。"}
          - {id: s5, kind: sentence, speaker: Grandpa, passage: talk, text: "Is it? Oh no, I'm late for my chess club!", translation: "是吗？哎呀，我去棋社要迟到了！"}
          - {id: s6, kind: sentence, text: "Let's look at the timetable.", translation: "我们看看课程表吧。"}
          - {id: g1, kind: grammar, text: "We have music on Wednesdays.", translation: "我们每周三有音乐课。", explanation: "星期前面用 on，第一个字母要大写。加上 s 表示“每个星期几”。"}
      - id: myna-5a-2b
        title: At the weekend
        translation: 在周末
        image: badminton
        cards:
          - {id: w1, kind: word, text: Thursday, translation: 星期四}
          - {id: w2, kind: word, text: Friday, translation: 星期五}
          - {id: w3, kind: word, text: Saturday, translation: 星期六}
          - {id: w4, kind: word, text: Sunday, translation: 星期日}
          - {id: w5, kind: word, text: usually, translation: 通常}
          - {id: w6, kind: word, text: sometimes, translation: 有时}
          - {id: p1, kind: paragraph, passage: reading, text: "Oscar does his homework on Friday evening, because he wants a free weekend. On Saturdays, he usually plays badminton with his father.", translation: "奥斯卡在星期五晚上做作业，因为他想要一个轻松的周末。每周六，他通常和爸爸打羽毛球。"}
          - {id: p2, kind: paragraph, passage: reading, text: "On Sundays, he sometimes makes pancakes for the family. They are never round, but they are always delicious.", translation: "星期日，他有时给全家人做薄煎饼。他的煎饼从来都不圆，但总是很好吃。"}
          - {id: s1, kind: sentence, key: true, text: "What do you usually do at the weekend?", translation: "你周末通常做什么？"}
          - {id: s2, kind: sentence, key: true, text: "I sometimes go to the park.", translation: "我有时去公园。"}
          - {id: s3, kind: sentence, text: "I plan my weekend on Thursday.", translation: "我在星期四计划周末怎么过。"}
          - {id: g1, kind: grammar, text: "I always get up early.", translation: "我总是早起。", explanation: "always（总是）、usually（通常）、sometimes（有时）、never（从不）一般放在动作的前面。"}
  - label: Unit 3
    title: Healthy food
    translation: 健康的食物
    lessons:
      - id: myna-5a-3a
        title: My favourite dish
        translation: 我最喜欢的菜
        image: tomato
        cards:
          - {id: w1, kind: word, text: favourite, translation: 最喜爱的}
          - {id: w2, kind: word, text: delicious, translation: 美味的, image: face-savoring-food}
          - {id: w3, kind: word, text: fresh, translation: 新鲜的}
          - {id: w4, kind: word, text: spicy, translation: 辣的, image: hot-pepper}
          - {id: w5, kind: word, text: tofu, translation: 豆腐}
          - {id: w6, kind: word, text: tomato, translation: 西红柿, image: tomato}
          - {id: s1, kind: sentence, speaker: Coco, passage: talk, key: true, text: "What's your favourite Chinese dish?", translation: "你最喜欢的中国菜是什么？"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, key: true, text: "My favourite is eggs with tomatoes. It's a little sweet.", translation: "我最喜欢西红柿炒鸡蛋。它有一点儿甜。"}
          - {id: s3, kind: sentence, speaker: Coco, passage: talk, text: "I love this tofu. Try some!", translation: "我爱吃这个豆腐。尝一点儿吧！"}
          - {id: s4, kind: sentence, speaker: Mia, passage: talk, text: "It's very red. Are those tomatoes?", translation: "它好红呀。那些是西红柿吗？"}
          - {id: s5, kind: sentence, speaker: Coco, passage: talk, text: "No, they're hot peppers.", translation: "不，是辣椒。"}
          - {id: s6, kind: sentence, speaker: Mia, passage: talk, text: "Water, please! It's delicious, but my mouth is on fire!", translation: "请给我水！好吃是好吃，可我的嘴着火了！"}
          - {id: s7, kind: sentence, text: "The tofu is fresh and spicy.", translation: "这豆腐又新鲜又辣。"}
          - {id: g1, kind: grammar, text: "The soup tastes good.", translation: "这汤很好喝。", explanation: "taste（尝起来）、smell（闻起来）后面直接跟形容词，说明食物怎么样。"}
      - id: myna-5a-3b
        title: A rainbow on your plate
        translation: 盘子里的彩虹
        image: green-salad
        cards:
          - {id: w1, kind: word, text: healthy, translation: 健康的}
          - {id: w2, kind: word, text: carrot, translation: 胡萝卜, image: carrot}
          - {id: w3, kind: word, text: bean, translation: 豆子, image: beans}
          - {id: w4, kind: word, text: sugar, translation: 糖}
          - {id: w5, kind: word, text: plate, translation: 盘子, image: fork-and-knife-with-plate}
          - {id: p1, kind: paragraph, passage: reading, text: "Anan's father is a cook. He says a healthy meal looks like a rainbow. There are orange carrots, green beans and purple cabbage on his plates.", translation: "安安的爸爸是厨师。他说，健康的一餐看起来就像彩虹。他的盘子里有橙色的胡萝卜、绿色的豆角和紫色的卷心菜。"}
          - {id: p2, kind: paragraph, passage: reading, text: "\"My sweets have seven colours, too,\" says Oscar. Anan's father laughs. \"Nice try, but they have too much sugar!\"", translation: "奥斯卡说：“我的糖果也有七种颜色呀。”安安的爸爸笑了。“想得美，它们含的糖太多啦！”"}
          - {id: s1, kind: sentence, key: true, text: "We need lots of vegetables every day.", translation: "我们每天需要吃很多蔬菜。"}
          - {id: s2, kind: sentence, key: true, text: "Don't eat too many sweets.", translation: "不要吃太多糖果。"}
          - {id: g1, kind: grammar, text: "I eat a few nuts and drink a little milk.", translation: "我吃几颗坚果，喝一点儿牛奶。", explanation: "能一个个数的东西用 a few 和 many；不能数的东西，如 milk、sugar，用 a little 和 much。"}
  - label: Unit 4
    title: Hobbies
    translation: 爱好
    lessons:
      - id: myna-5a-4a
        title: The school show
        translation: 学校演出
        image: violin
        cards:
          - {id: w1, kind: word, text: piano, translation: 钢琴, image: musical-keyboard}
          - {id: w2, kind: word, text: violin, translation: 小提琴, image: violin}
          - {id: w3, kind: word, text: kung fu, translation: 功夫, image: martial-arts-uniform}
          - {id: w4, kind: word, text: joke, translation: 玩笑}
          - {id: w5, kind: word, text: practise, translation: 练习}
          - {id: s1, kind: sentence, speaker: Miss Tang, passage: talk, key: true, text: "What can you do for the school show?", translation: "你们能为学校演出表演什么？"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, key: true, text: "I can play the violin. I practise every evening.", translation: "我会拉小提琴。我每天晚上都练习。"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, text: "I can do kung fu.", translation: "我会功夫。"}
          - {id: s4, kind: sentence, speaker: Lele, passage: talk, text: "I can tell jokes with Inky.", translation: "我可以和墨墨一起讲笑话。"}
          - {id: s5, kind: sentence, speaker: Miss Tang, passage: talk, text: "Wonderful! What does Inky do?", translation: "太好了！墨墨做什么呢？"}
          - {id: s6, kind: sentence, speaker: Lele, passage: talk, text: "He laughs. Somebody has to!", translation: "他负责笑。总得有人笑呀！"}
          - {id: g1, kind: grammar, text: "I play the piano, and he plays football.", translation: "我弹钢琴，他踢足球。", explanation: "play 后面跟乐器时一般加 the，跟球类运动时不加 the。"}
      - id: myna-5a-4b
        title: "Does she collect stamps?"
        translation: 她集邮吗？
        image: maple-leaf
        cards:
          - {id: w1, kind: word, text: hobby, translation: 爱好}
          - {id: w2, kind: word, text: collect, translation: 收集}
          - {id: w3, kind: word, text: stamp, translation: 邮票}
          - {id: w4, kind: word, text: leaf, translation: 叶子, image: leaf-fluttering-in-wind}
          - {id: w5, kind: word, text: notebook, translation: 笔记本, image: notebook}
          - {id: s1, kind: sentence, speaker: Oscar, passage: talk, key: true, text: "What is Coco's hobby? Does she collect stamps?", translation: "可可的爱好是什么？她集邮吗？"}
          - {id: s2, kind: sentence, speaker: Anan, passage: talk, key: true, text: "No, she doesn't. She likes collecting leaves.", translation: "不，她不集邮。她喜欢收集树叶。"}
          - {id: s3, kind: sentence, speaker: Oscar, passage: talk, text: "Leaves? What does she do with them?", translation: "树叶？她拿树叶做什么？"}
          - {id: s4, kind: sentence, speaker: Anan, passage: talk, text: "She keeps them in a notebook and writes down their names.", translation: "她把树叶夹在笔记本里，再写下它们的名字。"}
          - {id: s5, kind: sentence, speaker: Oscar, passage: talk, text: "Our garden is full of leaves. She can come and collect them all!", translation: "我家花园里全是落叶。她可以来把它们都收走！"}
          - {id: s6, kind: sentence, text: "Every leaf is different.", translation: "每一片叶子都不一样。"}
          - {id: g1, kind: grammar, text: "Does he like reading?", translation: "他喜欢读书吗？", explanation: "问他或她的习惯和爱好，用 Does 开头，后面的动词不再加 s。回答用“Yes, he does.”或“No, he doesn't.”。"}
  - label: Unit 5
    title: Out in nature
    translation: 走进大自然
    lessons:
      - id: myna-5a-5a
        title: "Is there a lake?"
        translation: 那里有湖吗？
        image: national-park
        cards:
          - {id: w1, kind: word, text: forest, translation: 森林, image: evergreen-tree}
          - {id: w2, kind: word, text: lake, translation: 湖}
          - {id: w3, kind: word, text: hill, translation: 小山, image: mountain}
          - {id: w4, kind: word, text: bridge, translation: 桥, image: bridge-at-night}
          - {id: w5, kind: word, text: path, translation: 小路}
          - {id: s1, kind: sentence, speaker: Lele, passage: talk, key: true, text: "Is there a lake in this park?", translation: "这个公园里有湖吗？"}
          - {id: s2, kind: sentence, speaker: Guide, passage: talk, text: "Yes, there is. Follow the path over the bridge.", translation: "有。沿着小路过桥就到了。"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, key: true, text: "Are there any bears in the forest?", translation: "森林里有熊吗？"}
          - {id: s4, kind: sentence, speaker: Guide, passage: talk, text: "No, there aren't. There are only squirrels and birds.", translation: "没有。只有松鼠和鸟。"}
          - {id: s5, kind: sentence, speaker: Mia, passage: talk, text: "Then what's that strange noise behind me?", translation: "那我身后奇怪的声音是什么？"}
          - {id: s6, kind: sentence, speaker: Oscar, passage: talk, text: "Sorry, it's my stomach. Is it time for lunch?", translation: "不好意思，是我的肚子在叫。该吃午饭了吗？"}
          - {id: g1, kind: grammar, text: "There aren't any houses on the hill.", translation: "小山上没有房子。", explanation: "some 多用在肯定句里；在否定句和问句里，通常要换成 any。"}
      - id: myna-5a-5b
        title: Grandpa's village
        translation: 爷爷的村庄
        image: houses
        cards:
          - {id: w1, kind: word, text: village, translation: 村庄, image: houses}
          - {id: w2, kind: word, text: field, translation: 田野, image: sheaf-of-rice}
          - {id: w3, kind: word, text: mountain, translation: 高山, image: snow-capped-mountain}
          - {id: w4, kind: word, text: between, translation: 在……之间}
          - {id: w5, kind: word, text: in front of, translation: 在……前面}
          - {id: p1, kind: paragraph, passage: reading, text: "Grandpa's village is between two green mountains. There are no tall buildings or traffic lights. In front of his old house, there is a rice field.", translation: "爷爷的村庄在两座青山之间。那里没有高楼，也没有红绿灯。他的老房子前面有一片稻田。"}
          - {id: p2, kind: paragraph, passage: reading, text: "At night, the sky is full of stars and the field is full of frogs. Inky learns their song. Now we have a frog in our flat in the city!", translation: "夜里，天上满是星星，田里满是青蛙。墨墨学会了它们的歌。现在，我们城里的家中也有一只“青蛙”了！"}
          - {id: s1, kind: sentence, key: true, text: "The air is fresh and the water is clean.", translation: "空气清新，水也干净。"}
          - {id: s2, kind: sentence, key: true, text: "There is a river behind the village.", translation: "村庄后面有一条河。"}
          - {id: g1, kind: grammar, text: "The house is between the river and the hill.", translation: "房子在河和小山之间。", explanation: "“between... and...”表示“在两者之间”。in front of 是“在前面”，behind 是“在后面”。"}
  - label: Unit 6
    title: Festivals
    translation: 节日
    lessons:
      - id: myna-5a-6a
        title: "When is your birthday?"
        translation: 你的生日是什么时候？
        image: tear-off-calendar
        cards:
          - {id: w1, kind: word, text: January, translation: 一月}
          - {id: w2, kind: word, text: February, translation: 二月}
          - {id: w3, kind: word, text: October, translation: 十月}
          - {id: w4, kind: word, text: December, translation: 十二月}
          - {id: w5, kind: word, text: month, translation: 月份, image: spiral-calendar}
          - {id: w6, kind: word, text: date, translation: 日期, image: tear-off-calendar}
          - {id: s1, kind: sentence, speaker: Anan, passage: talk, key: true, text: "When is your birthday, Coco?", translation: "可可，你的生日是什么时候？"}
          - {id: s2, kind: sentence, speaker: Coco, passage: talk, key: true, text: "It's on the fifth of January.", translation: "是一月五日。"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, text: "That's in winter. Do you have a party in the snow?", translation: "那是在冬天。你会在雪地里开生日会吗？"}
          - {id: s4, kind: sentence, speaker: Coco, passage: talk, text: "In Australia, we have it on the beach. January is a summer month there!", translation: "在澳大利亚，我们在海滩上开。那里的一月是夏天！"}
          - {id: s5, kind: sentence, speaker: Anan, passage: talk, text: "Well, here you need your gloves!", translation: "在这儿，你可得戴上手套！"}
          - {id: s6, kind: sentence, text: "Winter here is from December to February.", translation: "这里的冬天是从十二月到二月。"}
          - {id: s7, kind: sentence, text: "What's the date today?", translation: "今天几号？"}
          - {id: g1, kind: grammar, text: "National Day is on the first of October.", translation: "国庆节是十月一日。", explanation: "只说月份用 in，如 in October；说具体哪一天用 on，日期要用 first、second 这样的序数词。"}
      - id: myna-5a-6b
        title: The Spring Festival
        translation: 春节
        image: red-paper-lantern
        cards:
          - {id: w1, kind: word, text: Spring Festival, translation: 春节, image: firecracker}
          - {id: w2, kind: word, text: lantern, translation: 灯笼, image: red-paper-lantern}
          - {id: w3, kind: word, text: red packet, translation: 红包, image: red-envelope}
          - {id: w4, kind: word, text: fireworks, translation: 烟花, image: fireworks}
          - {id: w5, kind: word, text: wish, translation: 愿望；祝愿}
          - {id: p1, kind: paragraph, passage: reading, text: "Before the Spring Festival, we clean the house and hang red lanterns. On the last evening of the year, the whole family makes dumplings together.", translation: "春节前，我们打扫屋子，挂起红灯笼。除夕晚上，全家人一起包饺子。"}
          - {id: p2, kind: paragraph, passage: reading, text: "After dinner, we watch the fireworks and give our best wishes to our grandparents. Inky says \"Happy New Year\" twenty times. His red packet is full of sunflower seeds.", translation: "晚饭后，我们看烟花，给爷爷奶奶送上最美好的祝福。墨墨说了二十遍“新年快乐”。他的红包里装满了葵花子。"}
          - {id: s1, kind: sentence, key: true, text: "How do you celebrate the Spring Festival?", translation: "你们怎样庆祝春节？"}
          - {id: s2, kind: sentence, key: true, text: "We get together and have a big dinner.", translation: "我们团聚在一起，吃一顿丰盛的晚餐。"}
          - {id: g1, kind: grammar, text: "Grandma gives me a red packet.", translation: "奶奶给我一个红包。", explanation: "give 后面先说给谁，再说给什么。也可以说 give a red packet to me。"}
