id: bamboo-1a
publisher: bamboo
title: Bamboo English 1A
grade: 1
term: up
startGrade: g1
isbn: "9799000011017"
cover: {color: green, image: cat-face}
speakers:
  Duoduo: girl-light
  Kai: boy-light
  Dumpling: cat-face
  Mr Lu: man-teacher-light
  Ruby: girl-medium-dark
  Theo: boy-medium-light
  Mum: woman-light
  Dad: man-light
  Grandma: old-woman-light
  Grandpa: old-man-light
units:
  - label: Unit 1
    title: "Hello!"
    translation: 你好！
    lessons:
      - id: bamboo-1a-1a
        title: "Hi, Dumpling!"
        translation: 嗨，饺子！
        image: cat-face
        cards:
          - {id: w1, kind: word, text: hello, translation: 你好, image: waving-hand-light}
          - {id: w2, kind: word, text: cat, translation: 猫, image: cat}
          - {id: w3, kind: word, text: bye, translation: 再见, image: waving-hand-light}
          - {id: w4, kind: word, text: my, translation: 我的}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Hello! I'm Duoduo.", translation: "你好！我是朵朵。"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Hi! I'm Kai.", translation: "嗨！我是凯凯。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "This is my cat, Dumpling.", translation: "这是我的猫，饺子。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "Hi, Dumpling!", translation: "嗨，饺子！"}
          - {id: s5, kind: sentence, speaker: Dumpling, passage: talk, text: "Miaow!", translation: "喵！"}
          - {id: s6, kind: sentence, text: "Bye, Dumpling!", translation: "再见，饺子！"}
          - {id: g1, kind: grammar, text: "I'm Kai.", translation: "我是凯凯。", explanation: "I'm 就是“我是”。在后面加上你的名字，试一试吧！"}
      - id: bamboo-1a-1b
        title: "Good morning!"
        translation: 早上好！
        image: sunrise
        cards:
          - {id: w1, kind: word, text: morning, translation: 早晨；上午, image: sunrise}
          - {id: w2, kind: word, text: afternoon, translation: 下午}
          - {id: w3, kind: word, text: teacher, translation: 老师, image: man-teacher-light}
          - {id: w4, kind: word, text: goodbye, translation: 再见, image: waving-hand-light}
          - {id: s1, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "Good morning, children!", translation: "孩子们，早上好！"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, text: "Good morning, Mr Lu!", translation: "陆老师，早上好！"}
          - {id: s3, kind: sentence, speaker: Theo, passage: talk, text: "Good night, Mr Lu.", translation: "陆老师，晚安。"}
          - {id: s4, kind: sentence, speaker: Mr Lu, passage: talk, text: "Wake up, Theo!", translation: "醒一醒，西奥！"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, key: true, text: "Oh! Good morning!", translation: "哦！早上好！"}
          - {id: s6, kind: sentence, text: "Goodbye, teacher!", translation: "老师，再见！"}
          - {id: g1, kind: grammar, text: "Good afternoon!", translation: "下午好！", explanation: "上午见面说 Good morning，下午见面说 Good afternoon，睡觉前才说 Good night。"}
  - label: Unit 2
    title: My school things
    translation: 我的学习用品
    lessons:
      - id: bamboo-1a-2a
        title: A book and a pencil
        translation: 书和铅笔
        image: pencil
        cards:
          - {id: w1, kind: word, text: book, translation: 书, image: open-book}
          - {id: w2, kind: word, text: pencil, translation: 铅笔, image: pencil}
          - {id: w3, kind: word, text: bag, translation: 包, image: backpack}
          - {id: w4, kind: word, text: ruler, translation: 尺子, image: straight-ruler}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Look, a book!", translation: "看，一本书！"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, text: "Look, a pencil!", translation: "看，一支铅笔！"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "This is my bag.", translation: "这是我的包。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "Look, a tail!", translation: "看，一条尾巴！"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "Oh, Dumpling!", translation: "哎呀，饺子！"}
          - {id: g1, kind: grammar, text: "It's a ruler.", translation: "这是一把尺子。", explanation: "a 表示“一个”。一本书、一支笔、一把尺子，在英语里都用 a。"}
      - id: bamboo-1a-2b
        title: "Stand up, please"
        translation: 请起立
        image: person-standing-light
        cards:
          - {id: w1, kind: word, text: stand up, translation: 起立, image: person-standing-light}
          - {id: w2, kind: word, text: sit down, translation: 坐下}
          - {id: w3, kind: word, text: look, translation: 看, image: eyes}
          - {id: w4, kind: word, text: listen, translation: 听, image: ear-light}
          - {id: s1, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "Stand up, please.", translation: "请起立。"}
          - {id: s2, kind: sentence, speaker: Mr Lu, passage: talk, text: "Look at me.", translation: "看着我。"}
          - {id: s3, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "Sit down, please.", translation: "请坐下。"}
          - {id: s4, kind: sentence, speaker: Duoduo, passage: talk, text: "Sit down, Dumpling.", translation: "坐下，饺子。"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "Not on my book!", translation: "别坐在我的书上！"}
          - {id: g1, kind: grammar, text: "Listen, please.", translation: "请听。", explanation: "please 是“请”。请别人做事时说 please，就是有礼貌的好孩子。"}
  - label: Unit 3
    title: My face
    translation: 我的脸
    lessons:
      - id: bamboo-1a-3a
        title: Eyes and ears
        translation: 眼睛和耳朵
        image: eyes
        cards:
          - {id: w1, kind: word, text: eye, translation: 眼睛, image: eye}
          - {id: w2, kind: word, text: ear, translation: 耳朵, image: ear-light}
          - {id: w3, kind: word, text: nose, translation: 鼻子, image: nose-light}
          - {id: w4, kind: word, text: mouth, translation: 嘴, image: mouth}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "This is my nose.", translation: "这是我的鼻子。"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, text: "This is your nose.", translation: "这是你的鼻子。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "This is my ear.", translation: "这是我的耳朵。"}
          - {id: s4, kind: sentence, speaker: Duoduo, passage: talk, text: "Wow, your ear can move!", translation: "哇，你的耳朵会动！"}
          - {id: s5, kind: sentence, speaker: Dumpling, passage: talk, text: "Miaow!", translation: "喵！"}
          - {id: s6, kind: sentence, text: "This is my eye.", translation: "这是我的眼睛。"}
          - {id: g1, kind: grammar, text: "This is my mouth.", translation: "这是我的嘴。", explanation: "my 是“我的”，your 是“你的”。一边指，一边说吧。"}
      - id: bamboo-1a-3b
        title: Clap your hands
        translation: 拍拍手
        image: clapping-hands-light
        cards:
          - {id: w1, kind: word, text: hand, translation: 手, image: hand-with-fingers-splayed-light}
          - {id: w2, kind: word, text: head, translation: 头}
          - {id: w3, kind: word, text: face, translation: 脸, image: slightly-smiling-face}
          - {id: w4, kind: word, text: clap, translation: 拍手, image: clapping-hands-light}
          - {id: w5, kind: word, text: touch, translation: 摸}
          - {id: p1, kind: paragraph, passage: reading, text: "Clap your hands. One, two! Touch your head. Touch your shoe!", translation: "拍拍你的手。一，二！摸摸你的头。摸摸你的鞋！"}
          - {id: p2, kind: paragraph, passage: reading, text: "Wash your face. Wash, wash, wash! Dumpling can do it, too.", translation: "洗洗你的脸。洗呀洗！饺子也会洗。"}
          - {id: s1, kind: sentence, key: true, text: "Touch your face.", translation: "摸摸你的脸。"}
          - {id: s2, kind: sentence, key: true, text: "Wave your hand.", translation: "挥挥你的手。"}
          - {id: g1, kind: grammar, text: "Clap your hands.", translation: "拍拍你的手。", explanation: "一只手是 hand，两只手是 hands。多出来的 s 表示不止一个。"}
  - label: Unit 4
    title: Let's count
    translation: 一起数一数
    lessons:
      - id: bamboo-1a-4a
        title: "One, two, three"
        translation: 一、二、三
        image: input-numbers
        cards:
          - {id: w1, kind: word, text: one, translation: 一, image: keycap-1}
          - {id: w2, kind: word, text: two, translation: 二, image: keycap-2}
          - {id: w3, kind: word, text: three, translation: 三, image: keycap-3}
          - {id: w4, kind: word, text: four, translation: 四, image: keycap-4}
          - {id: w5, kind: word, text: five, translation: 五, image: keycap-5}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "How many fish?", translation: "有几条鱼？"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, text: "One, two, three.", translation: "一、二、三。"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Three fish!", translation: "三条鱼！"}
          - {id: s4, kind: sentence, speaker: Dumpling, passage: talk, text: "Miaow!", translation: "喵！"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "No, Dumpling! No!", translation: "不行，饺子！不行！"}
          - {id: s6, kind: sentence, text: "One, two, three, four, five!", translation: "一、二、三、四、五！"}
          - {id: g1, kind: grammar, text: "How many?", translation: "有多少？", explanation: "想知道有几个，就问“How many?”，回答时说出数字就可以。"}
      - id: bamboo-1a-4b
        title: I am six
        translation: 我六岁了
        image: birthday-cake
        cards:
          - {id: w1, kind: word, text: six, translation: 六, image: keycap-6}
          - {id: w2, kind: word, text: seven, translation: 七, image: keycap-7}
          - {id: w3, kind: word, text: eight, translation: 八, image: keycap-8}
          - {id: w4, kind: word, text: nine, translation: 九, image: keycap-9}
          - {id: w5, kind: word, text: ten, translation: 十, image: keycap-10}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "How old are you?", translation: "你几岁了？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "I'm six.", translation: "我六岁。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "I'm seven.", translation: "我七岁。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "How old is Dumpling?", translation: "饺子几岁了？"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "He's one. He's a big baby!", translation: "他一岁。他是个大宝宝！"}
          - {id: s6, kind: sentence, text: "Six, seven, eight, nine, ten!", translation: "六、七、八、九、十！"}
          - {id: g1, kind: grammar, text: "I'm seven.", translation: "我七岁。", explanation: "I'm 后面加上数字，就能告诉别人你几岁。"}
  - label: Unit 5
    title: Colours
    translation: 颜色
    lessons:
      - id: bamboo-1a-5a
        title: A red balloon
        translation: 红气球
        image: balloon
        cards:
          - {id: w1, kind: word, text: red, translation: 红色（的）, image: red-circle}
          - {id: w2, kind: word, text: blue, translation: 蓝色（的）, image: blue-circle}
          - {id: w3, kind: word, text: yellow, translation: 黄色（的）, image: yellow-circle}
          - {id: w4, kind: word, text: balloon, translation: 气球, image: balloon}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Look, a red balloon!", translation: "看，一个红气球！"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "My balloon is blue.", translation: "我的气球是蓝色的。"}
          - {id: s3, kind: sentence, speaker: Theo, passage: talk, text: "My balloon is yellow.", translation: "我的气球是黄色的。"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, text: "Oh, no! Look up!", translation: "哎呀！往上看！"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "Bye, balloon!", translation: "再见，气球！"}
          - {id: g1, kind: grammar, text: "It's red.", translation: "它是红色的。", explanation: "It's 是“它是”。后面加上颜色，就能说出东西是什么颜色的。"}
      - id: bamboo-1a-5b
        title: "A green cat?"
        translation: 一只绿色的猫？
        image: artist-palette
        cards:
          - {id: w1, kind: word, text: green, translation: 绿色（的）, image: green-circle}
          - {id: w2, kind: word, text: black, translation: 黑色（的）, image: black-circle}
          - {id: w3, kind: word, text: white, translation: 白色（的）, image: white-circle}
          - {id: w4, kind: word, text: pink, translation: 粉色（的）, image: pink-heart}
          - {id: w5, kind: word, text: paint, translation: 颜料, image: artist-palette}
          - {id: p1, kind: paragraph, passage: reading, text: "Dumpling is a white cat. Look, green paint! Jump!", translation: "饺子是一只白猫。看，绿色的颜料！跳！"}
          - {id: p2, kind: paragraph, passage: reading, text: "Now Dumpling is a green cat. Bath time, Dumpling!", translation: "现在饺子是一只绿猫了。该洗澡啦，饺子！"}
          - {id: s1, kind: sentence, key: true, text: "What colour is it?", translation: "它是什么颜色的？"}
          - {id: s2, kind: sentence, key: true, text: "It's green.", translation: "它是绿色的。"}
          - {id: s3, kind: sentence, text: "His nose is pink.", translation: "他的鼻子是粉色的。"}
          - {id: g1, kind: grammar, text: "I see a black cat.", translation: "我看见一只黑猫。", explanation: "先说颜色，再说东西：black cat 就是“黑猫”。"}
  - label: Unit 6
    title: My family
    translation: 我的家人
    lessons:
      - id: bamboo-1a-6a
        title: Mum and Dad
        translation: 妈妈和爸爸
        image: house
        cards:
          - {id: w1, kind: word, text: mum, translation: 妈妈, image: woman-light}
          - {id: w2, kind: word, text: dad, translation: 爸爸, image: man-light}
          - {id: w3, kind: word, text: baby, translation: 宝宝, image: baby-light}
          - {id: w4, kind: word, text: family, translation: 家庭；家人}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "This is my mum.", translation: "这是我的妈妈。"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, text: "This is my dad.", translation: "这是我的爸爸。"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Nice to meet you!", translation: "很高兴见到你们！"}
          - {id: s4, kind: sentence, speaker: Mum, passage: talk, text: "Hello, Kai. Come in!", translation: "你好，凯凯。进来吧！"}
          - {id: s5, kind: sentence, speaker: Dad, passage: talk, text: "Have an apple!", translation: "吃个苹果吧！"}
          - {id: s6, kind: sentence, text: "Look at the baby!", translation: "看这个宝宝！"}
          - {id: g1, kind: grammar, text: "This is my family.", translation: "这是我的家人。", explanation: "把家人介绍给朋友时，说 This is，意思是“这是”。"}
      - id: bamboo-1a-6b
        title: I love you
        translation: 我爱你
        image: red-heart
        cards:
          - {id: w1, kind: word, text: grandpa, translation: 爷爷；外公, image: old-man-light}
          - {id: w2, kind: word, text: grandma, translation: 奶奶；外婆, image: old-woman-light}
          - {id: w3, kind: word, text: love, translation: 爱；喜爱, image: red-heart}
          - {id: w4, kind: word, text: hug, translation: 拥抱, image: hugging-face}
          - {id: w5, kind: word, text: good night, translation: 晚安, image: crescent-moon}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "I love you, Grandma.", translation: "奶奶，我爱你。"}
          - {id: s2, kind: sentence, speaker: Grandma, passage: talk, key: true, text: "I love you, too.", translation: "我也爱你。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "A big hug for Grandpa!", translation: "给爷爷一个大大的拥抱！"}
          - {id: s4, kind: sentence, speaker: Grandpa, passage: talk, text: "Good night, Duoduo.", translation: "晚安，朵朵。"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "Dumpling, that's my bed!", translation: "饺子，那是我的床！"}
          - {id: g1, kind: grammar, text: "I love you, too.", translation: "我也爱你。", explanation: "too 是“也”，要放在一句话的最后。"}
