id: myna-3a
publisher: myna
title: Myna English 3A
grade: 3
term: up
startGrade: g3
isbn: "9799000003012"
cover: {color: blue, image: panda}
speakers:
  Lele: boy-light
  Mia: girl-medium-light
  Miss Tang: woman-teacher-light
  Anan: girl-light
  Inky: blackbird
  Oscar: boy-medium-light
units:
  - label: Unit 1
    title: "Hello, friends"
    translation: 你好，朋友们
    lessons:
      - id: myna-3a-1a
        title: "Hello!"
        translation: 你好！
        image: waving-hand-light
        cards:
          - {id: w1, kind: word, text: apple, translation: 苹果, image: red-apple}
          - {id: w2, kind: word, text: hello, translation: 你好, image: waving-hand-light}
          - {id: w3, kind: word, text: friend, translation: 朋友, image: handshake}
          - {id: w4, kind: word, text: bird, translation: 鸟, image: bird}
          - {id: s1, kind: sentence, speaker: Lele, passage: talk, key: true, text: "Hello! I'm Lele.", translation: "你好！我是乐乐。"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, text: "Hi, Lele! I'm Mia.", translation: "嗨，乐乐！我是米娅。"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, text: "Here is an apple for you.", translation: "这个苹果给你。"}
          - {id: s4, kind: sentence, speaker: Mia, passage: talk, key: true, text: "Thank you!", translation: "谢谢你！"}
          - {id: p1, kind: paragraph, passage: reading, text: "This is Inky. He is a bird. He is my friend.", translation: "这是墨墨。他是一只鸟。他是我的朋友。"}
          - {id: g1, kind: grammar, text: "I'm Mia.", translation: "我是米娅。", explanation: "介绍自己时说“I'm + 名字”。I'm 是 I am 的缩写，I（我）永远要大写。"}
      - id: myna-3a-1b
        title: "What's your name?"
        translation: 你叫什么名字？
        image: identification-card
        cards:
          - {id: w1, kind: word, text: name, translation: 名字, image: identification-card}
          - {id: w2, kind: word, text: morning, translation: 早晨；上午, image: sunrise}
          - {id: w3, kind: word, text: teacher, translation: 老师, image: woman-teacher-light}
          - {id: w4, kind: word, text: goodbye, translation: 再见, image: waving-hand-light}
          - {id: s1, kind: sentence, speaker: Miss Tang, passage: talk, text: "Good morning! I'm Miss Tang.", translation: "早上好！我是唐老师。"}
          - {id: s2, kind: sentence, speaker: Miss Tang, passage: talk, key: true, text: "What's your name?", translation: "你叫什么名字？"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, key: true, text: "My name is Anan.", translation: "我叫安安。"}
          - {id: s4, kind: sentence, speaker: Inky, passage: talk, text: "My name is Anan!", translation: "我叫安安！"}
          - {id: s5, kind: sentence, speaker: Lele, passage: talk, text: "No, no! Your name is Inky.", translation: "不对，不对！你叫墨墨。"}
          - {id: s6, kind: sentence, speaker: Miss Tang, passage: talk, text: "Nice to meet you, Inky.", translation: "很高兴认识你，墨墨。"}
          - {id: g1, kind: grammar, text: "My name is Oscar.", translation: "我叫奥斯卡。", explanation: "my 是“我的”，your 是“你的”。别人问“What's your name?”时，用“My name is + 名字”回答。"}
  - label: Unit 2
    title: At school
    translation: 在学校
    lessons:
      - id: myna-3a-2a
        title: My schoolbag
        translation: 我的书包
        image: backpack
        cards:
          - {id: w1, kind: word, text: schoolbag, translation: 书包, image: backpack}
          - {id: w2, kind: word, text: pencil, translation: 铅笔, image: pencil}
          - {id: w3, kind: word, text: ruler, translation: 尺子, image: straight-ruler}
          - {id: w4, kind: word, text: book, translation: 书, image: open-book}
          - {id: w5, kind: word, text: pen, translation: 钢笔, image: fountain-pen}
          - {id: s1, kind: sentence, speaker: Mia, passage: talk, text: "Look at my new schoolbag!", translation: "看我的新书包！"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, key: true, text: "I have a book and a pencil.", translation: "我有一本书和一支铅笔。"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, key: true, text: "I have a ruler and a pen.", translation: "我有一把尺子和一支钢笔。"}
          - {id: s4, kind: sentence, speaker: Mia, passage: talk, text: "Oh! You have a bird, too.", translation: "哦！你还有一只鸟呢。"}
          - {id: s5, kind: sentence, speaker: Lele, passage: talk, text: "Inky! Go home!", translation: "墨墨！回家去！"}
          - {id: g1, kind: grammar, text: "I have a book.", translation: "我有一本书。", explanation: "说自己有什么，用 I have。一件东西的前面要加 a，如 a pen（一支钢笔）。"}
      - id: myna-3a-2b
        title: In the classroom
        translation: 在教室里
        image: school
        cards:
          - {id: w1, kind: word, text: door, translation: 门, image: door}
          - {id: w2, kind: word, text: window, translation: 窗户, image: window}
          - {id: w3, kind: word, text: chair, translation: 椅子, image: chair}
          - {id: w4, kind: word, text: open, translation: 打开}
          - {id: w5, kind: word, text: close, translation: 关上}
          - {id: s1, kind: sentence, speaker: Oscar, passage: talk, text: "May I come in?", translation: "我可以进来吗？"}
          - {id: s2, kind: sentence, speaker: Miss Tang, passage: talk, key: true, text: "Come in, please.", translation: "请进。"}
          - {id: s3, kind: sentence, speaker: Miss Tang, passage: talk, text: "Close the door and sit down.", translation: "关上门，坐下吧。"}
          - {id: s4, kind: sentence, speaker: Anan, passage: talk, text: "Look! Inky is at the window.", translation: "看！墨墨在窗口。"}
          - {id: s5, kind: sentence, speaker: Inky, passage: talk, key: true, text: "Open the window, please!", translation: "请打开窗户！"}
          - {id: g1, kind: grammar, text: "Open your book, please.", translation: "请打开你的书。", explanation: "请别人做事，直接用动词开头。加上 please（请）更有礼貌。"}
  - label: Unit 3
    title: Colours around us
    translation: 身边的颜色
    lessons:
      - id: myna-3a-3a
        title: "What colour is it?"
        translation: 它是什么颜色的？
        image: artist-palette
        cards:
          - {id: w1, kind: word, text: red, translation: 红色（的）, image: red-circle}
          - {id: w2, kind: word, text: yellow, translation: 黄色（的）, image: yellow-circle}
          - {id: w3, kind: word, text: blue, translation: 蓝色（的）, image: blue-circle}
          - {id: w4, kind: word, text: green, translation: 绿色（的）, image: green-circle}
          - {id: w5, kind: word, text: colour, translation: 颜色, image: artist-palette}
          - {id: s1, kind: sentence, speaker: Anan, passage: talk, text: "Look, blue and yellow.", translation: "看，蓝色加黄色。"}
          - {id: s2, kind: sentence, speaker: Anan, passage: talk, key: true, text: "What colour is it now?", translation: "现在它是什么颜色的？"}
          - {id: s3, kind: sentence, speaker: Oscar, passage: talk, key: true, text: "It's green!", translation: "是绿色的！"}
          - {id: s4, kind: sentence, speaker: Anan, passage: talk, text: "Yes! And your nose is red.", translation: "对！你的鼻子成红色的啦。"}
          - {id: s5, kind: sentence, speaker: Oscar, passage: talk, text: "Oh, no!", translation: "哎呀，糟糕！"}
          - {id: g1, kind: grammar, text: "It's blue.", translation: "它是蓝色的。", explanation: "回答颜色用“It's + 颜色”。It's 是 It is 的缩写，颜色前面不加 a。"}
      - id: myna-3a-3b
        title: A black bird
        translation: 一只黑色的鸟
        image: blackbird
        cards:
          - {id: w1, kind: word, text: black, translation: 黑色（的）, image: black-circle}
          - {id: w2, kind: word, text: white, translation: 白色（的）, image: white-circle}
          - {id: w3, kind: word, text: orange, translation: 橙色（的）, image: orange-circle}
          - {id: w4, kind: word, text: brown, translation: 棕色（的）, image: brown-circle}
          - {id: w5, kind: word, text: purple, translation: 紫色（的）, image: purple-circle}
          - {id: w6, kind: word, text: rainbow, translation: 彩虹, image: rainbow}
          - {id: p1, kind: paragraph, passage: reading, text: "Inky sees a rainbow. He sees orange and purple. But he sees no black.", translation: "墨墨看见一道彩虹。他看见了橙色和紫色。可是他没看见黑色。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Inky is sad. Lele says, \"I like black!\" Now Inky is happy.", translation: "墨墨很难过。乐乐说：“我喜欢黑色！”现在墨墨高兴了。"}
          - {id: s1, kind: sentence, key: true, text: "I like black and white.", translation: "我喜欢黑色和白色。"}
          - {id: g1, kind: grammar, text: "It's a brown bag.", translation: "这是一个棕色的包。", explanation: "表示颜色的词放在物品前面，顺序和中文一样：a brown bag（一个棕色的包）。"}
  - label: Unit 4
    title: This is me
    translation: 这就是我
    lessons:
      - id: myna-3a-4a
        title: My face
        translation: 我的脸
        image: slightly-smiling-face
        cards:
          - {id: w1, kind: word, text: face, translation: 脸, image: slightly-smiling-face}
          - {id: w2, kind: word, text: eye, translation: 眼睛, image: eye}
          - {id: w3, kind: word, text: ear, translation: 耳朵, image: ear-light}
          - {id: w4, kind: word, text: nose, translation: 鼻子, image: nose-light}
          - {id: w5, kind: word, text: mouth, translation: 嘴, image: mouth}
          - {id: s1, kind: sentence, speaker: Mia, passage: talk, text: "Let's play a game.", translation: "我们来玩个游戏吧。"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, key: true, text: "Touch your nose.", translation: "摸摸你的鼻子。"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, key: true, text: "This is my nose.", translation: "这是我的鼻子。"}
          - {id: s4, kind: sentence, speaker: Mia, passage: talk, text: "Good! Touch your ear, Inky.", translation: "很好！墨墨，摸摸你的耳朵。"}
          - {id: s5, kind: sentence, speaker: Inky, passage: talk, text: "My ear? Where is my ear?", translation: "我的耳朵？我的耳朵在哪儿？"}
          - {id: g1, kind: grammar, text: "This is my mouth.", translation: "这是我的嘴。", explanation: "介绍身边的人或东西，用 This is（这是）。"}
      - id: myna-3a-4b
        title: "How are you?"
        translation: 你好吗？
        image: flexed-biceps-light
        cards:
          - {id: w1, kind: word, text: head, translation: 头}
          - {id: w2, kind: word, text: hand, translation: 手, image: hand-with-fingers-splayed-light}
          - {id: w3, kind: word, text: arm, translation: 胳膊, image: flexed-biceps-light}
          - {id: w4, kind: word, text: leg, translation: 腿, image: leg-light}
          - {id: w5, kind: word, text: foot, translation: 脚, image: foot-light}
          - {id: s1, kind: sentence, speaker: Anan, passage: talk, key: true, text: "How are you, Oscar?", translation: "你好吗，奥斯卡？"}
          - {id: s2, kind: sentence, speaker: Oscar, passage: talk, text: "Not very well. My leg hurts.", translation: "不太好。我的腿疼。"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, text: "Give me your hand. Let me help you.", translation: "把手给我。我来帮你。"}
          - {id: s4, kind: sentence, speaker: Oscar, passage: talk, text: "Thank you. How are you?", translation: "谢谢你。你好吗？"}
          - {id: s5, kind: sentence, speaker: Anan, passage: talk, key: true, text: "I'm fine, thanks.", translation: "我很好，谢谢。"}
          - {id: g1, kind: grammar, text: "How are you?", translation: "你好吗？", explanation: "这是熟人见面时的问候语。可以回答“I'm fine, thanks.”，再用“And you?”问候对方。"}
  - label: Unit 5
    title: Animal friends
    translation: 动物朋友
    lessons:
      - id: myna-3a-5a
        title: "What's this?"
        translation: 这是什么？
        image: cat
        cards:
          - {id: w1, kind: word, text: cat, translation: 猫, image: cat}
          - {id: w2, kind: word, text: dog, translation: 狗, image: dog}
          - {id: w3, kind: word, text: duck, translation: 鸭子, image: duck}
          - {id: w4, kind: word, text: rabbit, translation: 兔子, image: rabbit}
          - {id: w5, kind: word, text: box, translation: 盒子；箱子, image: package}
          - {id: s1, kind: sentence, speaker: Mia, passage: talk, key: true, text: "What's this in the box?", translation: "箱子里的这个是什么？"}
          - {id: s2, kind: sentence, speaker: Inky, passage: talk, text: "Woof, woof!", translation: "汪，汪！"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, key: true, text: "It's a dog!", translation: "是一只狗！"}
          - {id: s4, kind: sentence, speaker: Inky, passage: talk, text: "Quack, quack!", translation: "嘎，嘎！"}
          - {id: s5, kind: sentence, speaker: Mia, passage: talk, text: "A dog and a duck?", translation: "一只狗和一只鸭子？"}
          - {id: s6, kind: sentence, speaker: Lele, passage: talk, text: "No, it's Inky!", translation: "不，是墨墨！"}
          - {id: g1, kind: grammar, text: "What's that?", translation: "那是什么？", explanation: "问近处的东西用“What's this?”，问远处的用“What's that?”，都用 It's 开头来回答。"}
      - id: myna-3a-5b
        title: At the zoo
        translation: 在动物园
        image: panda
        cards:
          - {id: w1, kind: word, text: zoo, translation: 动物园}
          - {id: w2, kind: word, text: panda, translation: 熊猫, image: panda}
          - {id: w3, kind: word, text: monkey, translation: 猴子, image: monkey}
          - {id: w4, kind: word, text: elephant, translation: 大象, image: elephant}
          - {id: w5, kind: word, text: big, translation: 大的}
          - {id: w6, kind: word, text: small, translation: 小的}
          - {id: p1, kind: paragraph, passage: reading, text: "We are at the zoo. Look at the elephant! It is big.", translation: "我们在动物园。看那头大象！它很大。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Look at the monkey! It is small. It has Oscar's cap!", translation: "看那只猴子！它很小。它拿走了奥斯卡的帽子！"}
          - {id: s1, kind: sentence, key: true, text: "The panda is black and white.", translation: "熊猫是黑白相间的。"}
          - {id: g1, kind: grammar, text: "It's an elephant.", translation: "它是一头大象。", explanation: "a 和 an 都表示“一个”。后面的词读音以元音开头时用 an，如 an elephant、an apple。"}
  - label: Unit 6
    title: Numbers and birthdays
    translation: 数字与生日
    lessons:
      - id: myna-3a-6a
        title: "How many?"
        translation: 有多少？
        image: input-numbers
        cards:
          - {id: w1, kind: word, text: one, translation: 一, image: keycap-1}
          - {id: w2, kind: word, text: two, translation: 二, image: keycap-2}
          - {id: w3, kind: word, text: three, translation: 三, image: keycap-3}
          - {id: w4, kind: word, text: four, translation: 四, image: keycap-4}
          - {id: w5, kind: word, text: five, translation: 五, image: keycap-5}
          - {id: s1, kind: sentence, speaker: Lele, passage: talk, key: true, text: "How many grapes?", translation: "有几颗葡萄？"}
          - {id: s2, kind: sentence, speaker: Anan, passage: talk, key: true, text: "One, two, three, four, five. Five grapes!", translation: "一、二、三、四、五。五颗葡萄！"}
          - {id: s3, kind: sentence, speaker: Inky, passage: talk, text: "Yummy!", translation: "真好吃！"}
          - {id: s4, kind: sentence, speaker: Lele, passage: talk, text: "How many grapes now?", translation: "现在有几颗葡萄？"}
          - {id: s5, kind: sentence, speaker: Anan, passage: talk, text: "Four! Oh, Inky!", translation: "四颗！哎呀，墨墨！"}
          - {id: g1, kind: grammar, text: "I have two books.", translation: "我有两本书。", explanation: "东西不止一个时，名词后面通常加 s：one book，two books。"}
      - id: myna-3a-6b
        title: "Happy birthday!"
        translation: 生日快乐！
        image: birthday-cake
        cards:
          - {id: w1, kind: word, text: six, translation: 六, image: keycap-6}
          - {id: w2, kind: word, text: seven, translation: 七, image: keycap-7}
          - {id: w3, kind: word, text: eight, translation: 八, image: keycap-8}
          - {id: w4, kind: word, text: nine, translation: 九, image: keycap-9}
          - {id: w5, kind: word, text: ten, translation: 十, image: keycap-10}
          - {id: w6, kind: word, text: cake, translation: 蛋糕, image: birthday-cake}
          - {id: s1, kind: sentence, speaker: Lele, passage: talk, text: "Happy birthday, Mia!", translation: "生日快乐，米娅！"}
          - {id: s2, kind: sentence, speaker: Anan, passage: talk, key: true, text: "How old are you?", translation: "你几岁了？"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, key: true, text: "I'm nine years old.", translation: "我九岁了。"}
          - {id: s4, kind: sentence, speaker: Oscar, passage: talk, text: "This cake is for you.", translation: "这个蛋糕是送给你的。"}
          - {id: s5, kind: sentence, speaker: Mia, passage: talk, text: "Thank you! Let's eat it together.", translation: "谢谢！我们一起吃吧。"}
          - {id: g1, kind: grammar, text: "I'm eight.", translation: "我八岁。", explanation: "说年龄用“I'm + 数字”，后面的 years old 可以省略。"}
