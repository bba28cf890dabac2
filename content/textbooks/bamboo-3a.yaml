id: bamboo-3a
publisher: bamboo
title: Bamboo English 3A
grade: 3
term: up
startGrade: g1
isbn: "9799000013011"
cover: {color: purple, image: robot}
speakers:
  Mr Lu: man-teacher-light
  Bolt: robot
  Duoduo: girl-light
  Theo: boy-medium-light
  Ruby: girl-medium-dark
  Kai: boy-light
  Shopkeeper: person-tipping-hand-light
  Mum: woman-light
  Grandma: old-woman-light
  Grandpa: old-man-light
units:
  - label: Unit 1
    title: All about me
    translation: 介绍我自己
    lessons:
      - id: bamboo-3a-1a
        title: Bolt goes to school
        translation: 闪电去上学
        image: robot
        cards:
          - {id: w1, kind: word, text: class, translation: 班级}
          - {id: w2, kind: word, text: grade, translation: 年级}
          - {id: w3, kind: word, text: pupil, translation: 小学生}
          - {id: w4, kind: word, text: spell, translation: 拼写}
          - {id: w5, kind: word, text: welcome, translation: 欢迎}
          - {id: s1, kind: sentence, speaker: Mr Lu, passage: talk, text: "Welcome to Grade Three! Who is this?", translation: "欢迎升入三年级！这是谁？"}
          - {id: s2, kind: sentence, speaker: Bolt, passage: talk, key: true, text: "I'm Bolt. I'm a new pupil.", translation: "我是闪电。我是新来的学生。"}
          - {id: s3, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "What class are you in?", translation: "你在哪个班？"}
          - {id: s4, kind: sentence, speaker: Bolt, passage: talk, text: "I'm in Class Two, with Kai.", translation: "我在二班，和凯凯一个班。"}
          - {id: s5, kind: sentence, speaker: Mr Lu, passage: talk, text: "Can you spell your name?", translation: "你会拼写自己的名字吗？"}
          - {id: s6, kind: sentence, speaker: Bolt, passage: talk, text: "Yes, I can. It's on my tummy!", translation: "会。它就写在我的肚子上！"}
          - {id: g1, kind: grammar, text: "I'm in Class Two, Grade Three.", translation: "我在三年级二班。", explanation: "英语先说班级，再说年级，顺序和中文相反，第一个字母都要大写。"}
      - id: bamboo-3a-1b
        title: We are different
        translation: 我们不一样
        image: handshake
        cards:
          - {id: w1, kind: word, text: tall, translation: 高的}
          - {id: w2, kind: word, text: curly, translation: 卷曲的}
          - {id: w3, kind: word, text: hair, translation: 头发}
          - {id: w4, kind: word, text: same, translation: 相同的}
          - {id: w5, kind: word, text: different, translation: 不同的}
          - {id: p1, kind: paragraph, passage: reading, text: "Ruby is tall, and her hair is curly. Duoduo is short, and her hair is straight. Ruby likes football, but Duoduo likes books.", translation: "露比个子高，头发卷卷的。朵朵个子矮，头发直直的。露比喜欢足球，朵朵却喜欢书。"}
          - {id: p2, kind: paragraph, passage: reading, text: "They are very different. But one thing is the same. They both love Dumpling!", translation: "她们很不一样。不过有一点是相同的。她们都爱饺子！"}
          - {id: s1, kind: sentence, key: true, text: "Her hair is long and black.", translation: "她的头发又长又黑。"}
          - {id: s2, kind: sentence, key: true, text: "We are good friends.", translation: "我们是好朋友。"}
          - {id: g1, kind: grammar, text: "I like cats, but he likes dogs.", translation: "我喜欢猫，但是他喜欢狗。", explanation: "and 连接意思相近的话，but 表示“但是”，后面的意思会转个弯。"}
  - label: Unit 2
    title: Things we use
    translation: 日常用品
    lessons:
      - id: bamboo-3a-2a
        title: "Is this yours?"
        translation: 这是你的吗？
        image: crayon
        cards:
          - {id: w1, kind: word, text: crayon, translation: 蜡笔, image: crayon}
          - {id: w2, kind: word, text: rubber, translation: 橡皮}
          - {id: w3, kind: word, text: scissors, translation: 剪刀, image: scissors}
          - {id: w4, kind: word, text: glue, translation: 胶水}
          - {id: w5, kind: word, text: pencil case, translation: 笔袋}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Is this your pencil case, Theo?", translation: "西奥，这是你的笔袋吗？"}
          - {id: s2, kind: sentence, speaker: Theo, passage: talk, key: true, text: "No, it isn't. My pencil case is blue.", translation: "不是。我的笔袋是蓝色的。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "Are these your crayons?", translation: "这些是你的蜡笔吗？"}
          - {id: s4, kind: sentence, speaker: Theo, passage: talk, text: "Yes, they are. Thank you!", translation: "是的。谢谢你！"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "And is that your glue on the chair?", translation: "椅子上那个是你的胶水吗？"}
          - {id: s6, kind: sentence, speaker: Theo, passage: talk, text: "Oh, no! I can't stand up!", translation: "哎呀！我站不起来了！"}
          - {id: s7, kind: sentence, text: "This is my rubber.", translation: "这是我的橡皮。"}
          - {id: g1, kind: grammar, text: "Are these your scissors?", translation: "这是你的剪刀吗？", explanation: "问一个东西用 Is this，问几个东西用 Are these。scissors（剪刀）有两片，总是当作复数。"}
      - id: bamboo-3a-2b
        title: A paper boat
        translation: 一只纸船
        image: sailboat
        cards:
          - {id: w1, kind: word, text: paper, translation: 纸, image: page-facing-up}
          - {id: w2, kind: word, text: fold, translation: 折叠}
          - {id: w3, kind: word, text: cut, translation: 切；剪, image: scissors}
          - {id: w4, kind: word, text: make, translation: 制作}
          - {id: w5, kind: word, text: use, translation: 使用}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Can I use your paper, please?", translation: "请问我可以用你的纸吗？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Sure. Here you are.", translation: "当然。给你。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "Fold it here, and fold it again. Look, a boat!", translation: "在这儿折一下，再折一下。看，一只小船！"}
          - {id: s4, kind: sentence, speaker: Bolt, passage: talk, text: "Nice boat! It has numbers on it.", translation: "这船真好看！上面还有数字呢。"}
          - {id: s5, kind: sentence, speaker: Kai, passage: talk, text: "Oh, no! That's my maths homework!", translation: "哎呀，糟了！那是我的数学作业！"}
          - {id: s6, kind: sentence, text: "Don't cut my homework!", translation: "别剪我的作业！"}
          - {id: g1, kind: grammar, text: "Let's make a paper plane.", translation: "我们来做一架纸飞机吧。", explanation: "把材料放在物品前面，可以说明它是用什么做的：paper boat（纸船）、paper plane（纸飞机）。"}
  - label: Unit 3
    title: Pets
    translation: 宠物
    lessons:
      - id: bamboo-3a-3a
        title: "Do you have a pet?"
        translation: 你有宠物吗？
        image: turtle
        cards:
          - {id: w1, kind: word, text: pet, translation: 宠物}
          - {id: w2, kind: word, text: puppy, translation: 小狗, image: dog-face}
          - {id: w3, kind: word, text: turtle, translation: 乌龟；海龟, image: turtle}
          - {id: w4, kind: word, text: goldfish, translation: 金鱼, image: tropical-fish}
          - {id: w5, kind: word, text: slow, translation: 慢的, image: snail}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Do you have a pet, Ruby?", translation: "露比，你有宠物吗？"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Yes, I have a puppy and two goldfish.", translation: "有，我有一只小狗和两条金鱼。"}
          - {id: s3, kind: sentence, speaker: Theo, passage: talk, text: "I have a turtle. His name is Speedy.", translation: "我有一只乌龟。他叫“飞毛腿”。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "Is he fast?", translation: "他跑得快吗？"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "No, he's very slow. But he likes his name.", translation: "不，他特别慢。不过他喜欢这个名字。"}
          - {id: g1, kind: grammar, text: "I don't have a dog.", translation: "我没有狗。", explanation: "说“没有”用 don't have；问“你有……吗”用“Do you have...?”。"}
      - id: bamboo-3a-3b
        title: Dumpling's day
        translation: 饺子的一天
        image: cat
        cards:
          - {id: w1, kind: word, text: feed, translation: 喂}
          - {id: w2, kind: word, text: sleep, translation: 睡觉, image: sleeping-face}
          - {id: w3, kind: word, text: catch, translation: 抓住}
          - {id: w4, kind: word, text: mouse, translation: 老鼠；鼠标, image: mouse}
          - {id: w5, kind: word, text: lazy, translation: 懒惰的}
          - {id: p1, kind: paragraph, passage: reading, text: "Dumpling is a lazy cat. He sleeps on the sofa in the morning. He sleeps in the sun in the afternoon.", translation: "饺子是一只懒猫。上午他在沙发上睡觉。下午他在太阳底下睡觉。"}
          - {id: p2, kind: paragraph, passage: reading, text: "I feed him and brush him every day. Can he catch a mouse? Yes, but only Dad's computer mouse!", translation: "我每天喂他，给他梳毛。他会抓老鼠吗？会，不过只会抓爸爸的电脑鼠标！"}
          - {id: s1, kind: sentence, key: true, text: "He likes fish.", translation: "他喜欢吃鱼。"}
          - {id: s2, kind: sentence, key: true, text: "I look after my cat.", translation: "我照顾我的猫。"}
          - {id: g1, kind: grammar, text: "The cat sleeps all day.", translation: "这只猫整天睡觉。", explanation: "说一个人或一只动物经常做的事，动词后面一般要加 s。"}
  - label: Unit 4
    title: At home
    translation: 在家里
    lessons:
      - id: bamboo-3a-4a
        title: Hide-and-seek
        translation: 捉迷藏
        image: see-no-evil-monkey
        cards:
          - {id: w1, kind: word, text: kitchen, translation: 厨房}
          - {id: w2, kind: word, text: bedroom, translation: 卧室}
          - {id: w3, kind: word, text: living room, translation: 客厅}
          - {id: w4, kind: word, text: behind, translation: 在……后面}
          - {id: w5, kind: word, text: hide, translation: 躲藏}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Where are you, Bolt? Are you in the kitchen?", translation: "闪电，你在哪儿？你在厨房里吗？"}
          - {id: s2, kind: sentence, speaker: Bolt, passage: talk, text: "No, I'm not.", translation: "不，我不在。"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, text: "Are you in the bedroom?", translation: "你在卧室里吗？"}
          - {id: s4, kind: sentence, speaker: Bolt, passage: talk, key: true, text: "No, I'm behind the sofa.", translation: "不，我在沙发后面。"}
          - {id: s5, kind: sentence, speaker: Kai, passage: talk, text: "Don't tell me! You have to hide!", translation: "别告诉我呀！你得藏好！"}
          - {id: s6, kind: sentence, speaker: Bolt, passage: talk, text: "Sorry. A good robot always answers.", translation: "对不起。好机器人总是有问必答。"}
          - {id: g1, kind: grammar, text: "Are you in the living room?", translation: "你在客厅里吗？", explanation: "用 Are you 提问时，回答要把 you 换成 I：“Yes, I am.”或“No, I'm not.”。"}
      - id: bamboo-3a-4b
        title: Our balcony
        translation: 我家的阳台
        image: potted-plant
        cards:
          - {id: w1, kind: word, text: balcony, translation: 阳台}
          - {id: w2, kind: word, text: plant, translation: 植物, image: potted-plant}
          - {id: w3, kind: word, text: window, translation: 窗户, image: window}
          - {id: w4, kind: word, text: nest, translation: 鸟窝, image: nest-with-eggs}
          - {id: w5, kind: word, text: live, translation: 居住}
          - {id: p1, kind: paragraph, passage: reading, text: "We live in a tall building. We have a small balcony. There are many green plants on it.", translation: "我们住在一栋高楼里。我们家有一个小阳台。阳台上有许多绿色的植物。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Look, there is a nest in Grandma's flowers! There are two eggs in it. Dumpling can only watch from the window.", translation: "看，奶奶的花丛里有一个鸟窝！里面有两个蛋。饺子只能隔着窗户看。"}
          - {id: s1, kind: sentence, key: true, text: "There is a bird on the balcony.", translation: "阳台上有一只鸟。"}
          - {id: s2, kind: sentence, key: true, text: "I love my home.", translation: "我爱我的家。"}
          - {id: g1, kind: grammar, text: "There are two eggs in the nest.", translation: "鸟窝里有两个蛋。", explanation: "说某个地方有什么：一个用 There is，两个或更多用 There are。"}
  - label: Unit 5
    title: At the market
    translation: 在市场
    lessons:
      - id: bamboo-3a-5a
        title: "Some peaches, please"
        translation: 请给我一些桃子
        image: peach
        cards:
          - {id: w1, kind: word, text: peach, translation: 桃子, image: peach}
          - {id: w2, kind: word, text: grape, translation: 葡萄, image: grapes}
          - {id: w3, kind: word, text: mango, translation: 芒果, image: mango}
          - {id: w4, kind: word, text: market, translation: 市场}
          - {id: w5, kind: word, text: sweet, translation: 甜的}
          - {id: s1, kind: sentence, speaker: Shopkeeper, passage: talk, key: true, text: "Good morning! Can I help you?", translation: "早上好！你想买点什么？"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "I want some peaches, please.", translation: "我想买一些桃子。"}
          - {id: s3, kind: sentence, speaker: Shopkeeper, passage: talk, text: "How many do you want?", translation: "你要几个？"}
          - {id: s4, kind: sentence, speaker: Duoduo, passage: talk, text: "Six, please. Are they sweet?", translation: "请给我六个。它们甜吗？"}
          - {id: s5, kind: sentence, speaker: Shopkeeper, passage: talk, text: "Ask your grandpa. He is on his second one!", translation: "问问你爷爷吧。他都在尝第二个了！"}
          - {id: s6, kind: sentence, text: "We buy grapes at the market.", translation: "我们在市场买葡萄。"}
          - {id: g1, kind: grammar, text: "I want two mangoes.", translation: "我想要两个芒果。", explanation: "大多数名词变复数加 s，但 peach、mango、tomato 这些词要加 es。"}
      - id: bamboo-3a-5b
        title: Bolt goes shopping
        translation: 闪电去买东西
        image: shopping-cart
        cards:
          - {id: w1, kind: word, text: twenty, translation: 二十}
          - {id: w2, kind: word, text: thirty, translation: 三十}
          - {id: w3, kind: word, text: forty, translation: 四十}
          - {id: w4, kind: word, text: yuan, translation: 元}
          - {id: w5, kind: word, text: buy, translation: 买, image: shopping-bags}
          - {id: s1, kind: sentence, speaker: Mum, passage: talk, text: "Bolt, please buy some eggs. Here is forty yuan.", translation: "闪电，请去买些鸡蛋。给你四十元。"}
          - {id: s2, kind: sentence, speaker: Bolt, passage: talk, key: true, text: "How much are the eggs?", translation: "鸡蛋多少钱？"}
          - {id: s3, kind: sentence, speaker: Shopkeeper, passage: talk, key: true, text: "They're one yuan each.", translation: "一元一个。"}
          - {id: s4, kind: sentence, speaker: Bolt, passage: talk, text: "Forty eggs, please.", translation: "请给我四十个鸡蛋。"}
          - {id: s5, kind: sentence, speaker: Mum, passage: talk, text: "Oh, Bolt! Now it's eggs for breakfast, lunch and dinner.", translation: "哎呀，闪电！这下早饭、午饭和晚饭都得吃鸡蛋了。"}
          - {id: s6, kind: sentence, text: "We still have thirty eggs.", translation: "我们还有三十个鸡蛋。"}
          - {id: g1, kind: grammar, text: "It's twenty-five yuan.", translation: "二十五元。", explanation: "说“几十几”，先说整十，再说个位，中间加一条短横线：twenty-five。"}
  - label: Unit 6
    title: Autumn days
    translation: 秋天的日子
    lessons:
      - id: bamboo-3a-6a
        title: Falling leaves
        translation: 落叶
        image: fallen-leaf
        cards:
          - {id: w1, kind: word, text: autumn, translation: 秋天, image: maple-leaf}
          - {id: w2, kind: word, text: leaf, translation: 叶子, image: leaf-fluttering-in-wind}
          - {id: w3, kind: word, text: cool, translation: 凉爽的}
          - {id: w4, kind: word, text: wind, translation: 风, image: wind-face}
          - {id: w5, kind: word, text: squirrel, translation: 松鼠, image: chipmunk}
          - {id: p1, kind: paragraph, passage: reading, text: "It is autumn, and the days are cool. The leaves are red, yellow and brown. They dance in the wind.", translation: "秋天到了，天气凉爽。树叶有红的、黄的，还有棕色的。它们在风中跳舞。"}
          - {id: p2, kind: paragraph, passage: reading, text: "A squirrel is very busy. He hides one nut here and one nut there. Now he can't find them, just like Theo and his socks!", translation: "一只松鼠忙个不停。他在这儿藏一颗坚果，在那儿藏一颗坚果。现在他找不到它们了，就像西奥找不到袜子一样！"}
          - {id: s1, kind: sentence, key: true, text: "What colour are the leaves?", translation: "树叶是什么颜色的？"}
          - {id: s2, kind: sentence, key: true, text: "It's cool in autumn.", translation: "秋天很凉爽。"}
          - {id: g1, kind: grammar, text: "I have one red leaf and two yellow leaves.", translation: "我有一片红叶和两片黄叶。", explanation: "leaf 变复数时，要把 f 变成 v，再加 es：leaves。"}
      - id: bamboo-3a-6b
        title: The round moon
        translation: 圆圆的月亮
        image: moon-cake
        cards:
          - {id: w1, kind: word, text: moon, translation: 月亮, image: full-moon}
          - {id: w2, kind: word, text: mooncake, translation: 月饼, image: moon-cake}
          - {id: w3, kind: word, text: round, translation: 圆的}
          - {id: w4, kind: word, text: bright, translation: 明亮的}
          - {id: w5, kind: word, text: festival, translation: 节日, image: red-paper-lantern}
          - {id: s1, kind: sentence, speaker: Grandma, passage: talk, key: true, text: "It's the Mid-Autumn Festival today.", translation: "今天是中秋节。"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "The moon is so round and bright!", translation: "月亮又圆又亮！"}
          - {id: s3, kind: sentence, speaker: Grandma, passage: talk, text: "It looks like a big mooncake.", translation: "它看起来像一个大月饼。"}
          - {id: s4, kind: sentence, speaker: Duoduo, passage: talk, text: "But Grandpa's mooncake isn't round.", translation: "可是爷爷的月饼不是圆的。"}
          - {id: s5, kind: sentence, speaker: Grandpa, passage: talk, text: "Mine is a half moon now. Soon there will be no moon!", translation: "我的现在是半个月亮。很快就没有月亮啦！"}
          - {id: g1, kind: grammar, text: "The moon looks like a ball.", translation: "月亮看起来像一个球。", explanation: "look like 是“看起来像”。这里的 like 不是“喜欢”。"}
