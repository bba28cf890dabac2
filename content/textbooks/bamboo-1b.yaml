id: bamboo-1b
publisher: bamboo
title: Bamboo English 1B
grade: 1
term: down
startGrade: g1
isbn: "9799000011024"
cover: {color: coral, image: teddy-bear}
speakers:
  Kai: boy-light
  Ruby: girl-medium-dark
  Duoduo: girl-light
  Theo: boy-medium-light
  Mum: woman-light
  Dad: man-light
  Dumpling: cat-face
  Mr Lu: man-teacher-light
  Grandma: old-woman-light
units:
  - label: Unit 1
    title: My toys
    translation: 我的玩具
    lessons:
      - id: bamboo-1b-1a
        title: I have a ball
        translation: 我有一个球
        image: soccer-ball
        cards:
          - {id: w1, kind: word, text: ball, translation: 球, image: soccer-ball}
          - {id: w2, kind: word, text: doll, translation: 玩具娃娃, image: nesting-dolls}
          - {id: w3, kind: word, text: car, translation: 小汽车, image: automobile}
          - {id: w4, kind: word, text: kite, translation: 风筝, image: kite}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "I have a car.", translation: "我有一辆小汽车。"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "I have a doll.", translation: "我有一个玩具娃娃。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "I have a new ball. It's for Dumpling.", translation: "我有一个新球。是给饺子的。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "Look! He likes the box.", translation: "看！他喜欢那个盒子。"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "Oh, Dumpling!", translation: "哎呀，饺子！"}
          - {id: g1, kind: grammar, text: "I have a kite.", translation: "我有一只风筝。", explanation: "I have 是“我有”。用它说一说你有什么玩具吧。"}
      - id: bamboo-1b-1b
        title: Let's play
        translation: 一起玩吧
        image: teddy-bear
        cards:
          - {id: w1, kind: word, text: play, translation: 玩}
          - {id: w2, kind: word, text: teddy, translation: 玩具熊, image: teddy-bear}
          - {id: w3, kind: word, text: train, translation: 火车, image: train}
          - {id: w4, kind: word, text: plane, translation: 飞机, image: airplane}
          - {id: s1, kind: sentence, speaker: Theo, passage: talk, key: true, text: "Let's play!", translation: "我们一起玩吧！"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, text: "OK! Here is my train.", translation: "好！这是我的火车。"}
          - {id: s3, kind: sentence, speaker: Theo, passage: talk, text: "Can my teddy get on?", translation: "我的玩具熊可以上车吗？"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "Yes! Here we go!", translation: "可以！出发啦！"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, key: true, text: "Thank you, Kai!", translation: "谢谢你，凯凯！"}
          - {id: s6, kind: sentence, text: "Here is my plane.", translation: "这是我的飞机。"}
          - {id: g1, kind: grammar, text: "Let's go!", translation: "我们走吧！", explanation: "想叫朋友一起做一件事，就用 Let's 开头。"}
  - label: Unit 2
    title: Animals
    translation: 动物
    lessons:
      - id: bamboo-1b-2a
        title: "What's this?"
        translation: 这是什么？
        image: dog
        cards:
          - {id: w1, kind: word, text: dog, translation: 狗, image: dog}
          - {id: w2, kind: word, text: bird, translation: 鸟, image: bird}
          - {id: w3, kind: word, text: fish, translation: 鱼, image: fish}
          - {id: w4, kind: word, text: rabbit, translation: 兔子, image: rabbit}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "What's this?", translation: "这是什么？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "It's a rabbit.", translation: "是一只兔子。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "No! It's a dog.", translation: "不对！是一只狗。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "But look at the ears!", translation: "可是你看它的耳朵！"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, text: "It's a dog with long ears.", translation: "这是一只长耳朵的狗。"}
          - {id: s6, kind: sentence, text: "It's a fish.", translation: "它是一条鱼。"}
          - {id: g1, kind: grammar, text: "It's a bird.", translation: "它是一只鸟。", explanation: "别人问“What's this?”（这是什么），你可以用 It's a 开头来回答。"}
      - id: bamboo-1b-2b
        title: "Who says moo?"
        translation: 谁在哞哞叫？
        image: cow
        cards:
          - {id: w1, kind: word, text: cow, translation: 奶牛, image: cow}
          - {id: w2, kind: word, text: duck, translation: 鸭子, image: duck}
          - {id: w3, kind: word, text: pig, translation: 猪, image: pig}
          - {id: w4, kind: word, text: sheep, translation: 绵羊, image: ewe}
          - {id: w5, kind: word, text: chick, translation: 小鸡, image: baby-chick}
          - {id: p1, kind: paragraph, passage: reading, text: "The cow says moo. The duck says quack. The sheep says baa.", translation: "奶牛哞哞叫。鸭子嘎嘎叫。绵羊咩咩叫。"}
          - {id: p2, kind: paragraph, passage: reading, text: "What about the pig? Shh! The pig is asleep.", translation: "那小猪呢？嘘！小猪睡着了。"}
          - {id: s1, kind: sentence, key: true, text: "I see a little chick.", translation: "我看见一只小鸡。"}
          - {id: s2, kind: sentence, key: true, text: "Is it a duck?", translation: "它是鸭子吗？"}
          - {id: g1, kind: grammar, text: "Yes, it is.", translation: "是的，它是。", explanation: "别人猜对了，就说 Yes；猜错了，就说 No。"}
  - label: Unit 3
    title: Yummy fruit
    translation: 好吃的水果
    lessons:
      - id: bamboo-1b-3a
        title: I like apples
        translation: 我喜欢苹果
        image: red-apple
        cards:
          - {id: w1, kind: word, text: apple, translation: 苹果, image: red-apple}
          - {id: w2, kind: word, text: banana, translation: 香蕉, image: banana}
          - {id: w3, kind: word, text: pear, translation: 梨, image: pear}
          - {id: w4, kind: word, text: orange, translation: 橙子, image: tangerine}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "I like apples.", translation: "我喜欢苹果。"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, text: "I like pears.", translation: "我喜欢梨。"}
          - {id: s3, kind: sentence, speaker: Theo, passage: talk, key: true, text: "I like bananas.", translation: "我喜欢香蕉。"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, text: "Are you a monkey, Theo?", translation: "西奥，你是猴子吗？"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "Yes! One more, please!", translation: "是呀！请再来一根！"}
          - {id: g1, kind: grammar, text: "I like oranges.", translation: "我喜欢橙子。", explanation: "I like 是“我喜欢”。说喜欢哪种水果时，水果后面常常加 s。"}
      - id: bamboo-1b-3b
        title: "Milk, please"
        translation: 请给我牛奶
        image: glass-of-milk
        cards:
          - {id: w1, kind: word, text: milk, translation: 牛奶, image: glass-of-milk}
          - {id: w2, kind: word, text: water, translation: 水, image: droplet}
          - {id: w3, kind: word, text: juice, translation: 果汁, image: beverage-box}
          - {id: w4, kind: word, text: cake, translation: 蛋糕, image: birthday-cake}
          - {id: s1, kind: sentence, speaker: Mum, passage: talk, text: "Milk or juice?", translation: "要牛奶还是果汁？"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Milk, please.", translation: "请给我牛奶。"}
          - {id: s3, kind: sentence, speaker: Mum, passage: talk, key: true, text: "Here you are.", translation: "给你。"}
          - {id: s4, kind: sentence, speaker: Duoduo, passage: talk, text: "Thank you, Mum.", translation: "谢谢妈妈。"}
          - {id: s5, kind: sentence, speaker: Mum, passage: talk, text: "And water for you, Dumpling.", translation: "饺子，这是你的水。"}
          - {id: s6, kind: sentence, text: "Cake, please.", translation: "请给我蛋糕。"}
          - {id: g1, kind: grammar, text: "Water, please.", translation: "请给我水。", explanation: "想要什么，就说出它的名字，再加上 please。拿到以后别忘了说 Thank you。"}
  - label: Unit 4
    title: My room
    translation: 我的房间
    lessons:
      - id: bamboo-1b-4a
        title: "Where is Dumpling?"
        translation: 饺子在哪儿？
        image: package
        cards:
          - {id: w1, kind: word, text: bed, translation: 床, image: bed}
          - {id: w2, kind: word, text: box, translation: 盒子；箱子, image: package}
          - {id: w3, kind: word, text: in, translation: 在……里}
          - {id: w4, kind: word, text: "on", translation: 在……上}
          - {id: w5, kind: word, text: under, translation: 在……下面}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Where is Dumpling?", translation: "饺子在哪儿？"}
          - {id: s2, kind: sentence, speaker: Dad, passage: talk, text: "On the bed? No.", translation: "在床上吗？不在。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "Under the bed? No.", translation: "在床底下吗？不在。"}
          - {id: s4, kind: sentence, speaker: Dumpling, passage: talk, text: "Miaow!", translation: "喵！"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "He's in the box!", translation: "他在盒子里！"}
          - {id: g1, kind: grammar, text: "The cat is on the bed.", translation: "猫在床上。", explanation: "in 是“在里面”，on 是“在上面”，under 是“在下面”。"}
      - id: bamboo-1b-4b
        title: "Tidy up!"
        translation: 收拾好！
        image: broom
        cards:
          - {id: w1, kind: word, text: desk, translation: 书桌}
          - {id: w2, kind: word, text: chair, translation: 椅子, image: chair}
          - {id: w3, kind: word, text: door, translation: 门, image: door}
          - {id: w4, kind: word, text: toy, translation: 玩具, image: teddy-bear}
          - {id: w5, kind: word, text: put, translation: 放}
          - {id: p1, kind: paragraph, passage: reading, text: "Look at my room. Oh, what a mess! Toys, toys, toys!", translation: "看看我的房间。哎呀，真乱！到处都是玩具！"}
          - {id: p2, kind: paragraph, passage: reading, text: "The toys go in the box. The books go on the desk. Now I can see my chair!", translation: "玩具放进箱子里。书放到书桌上。现在我能看见我的椅子啦！"}
          - {id: s1, kind: sentence, key: true, text: "Put it in the box.", translation: "把它放进箱子里。"}
          - {id: s2, kind: sentence, key: true, text: "My room is tidy.", translation: "我的房间很整洁。"}
          - {id: s3, kind: sentence, text: "Open the door.", translation: "打开门。"}
          - {id: g1, kind: grammar, text: "Put the book on the desk.", translation: "把书放在书桌上。", explanation: "put 是“放”。先说放什么，再说放在哪儿。"}
  - label: Unit 5
    title: I can do it
    translation: 我能行
    lessons:
      - id: bamboo-1b-5a
        title: I can jump
        translation: 我会跳
        image: frog
        cards:
          - {id: w1, kind: word, text: jump, translation: 跳}
          - {id: w2, kind: word, text: run, translation: 跑, image: person-running-light}
          - {id: w3, kind: word, text: swim, translation: 游泳, image: person-swimming-light}
          - {id: w4, kind: word, text: fly, translation: 飞}
          - {id: w5, kind: word, text: frog, translation: 青蛙, image: frog}
          - {id: p1, kind: paragraph, passage: reading, text: "I am a frog. I can jump. I am a fish. I can swim.", translation: "我是青蛙。我会跳。我是小鱼。我会游。"}
          - {id: p2, kind: paragraph, passage: reading, text: "I am a bird. I can fly. I am Dumpling. I can sleep!", translation: "我是小鸟。我会飞。我是饺子。我会睡觉！"}
          - {id: s1, kind: sentence, key: true, text: "I can run.", translation: "我会跑。"}
          - {id: s2, kind: sentence, key: true, text: "Look at me!", translation: "看我的！"}
          - {id: g1, kind: grammar, text: "I can jump.", translation: "我会跳。", explanation: "I can 是“我会”。你会做什么？放在后面说出来吧。"}
      - id: bamboo-1b-5b
        title: "Can you sing?"
        translation: 你会唱歌吗？
        image: microphone
        cards:
          - {id: w1, kind: word, text: sing, translation: 唱歌, image: microphone}
          - {id: w2, kind: word, text: dance, translation: 跳舞, image: woman-dancing-light}
          - {id: w3, kind: word, text: draw, translation: 画画, image: crayon}
          - {id: w4, kind: word, text: read, translation: 读, image: open-book}
          - {id: s1, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "Can you sing, Ruby?", translation: "露比，你会唱歌吗？"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Yes, I can.", translation: "我会。"}
          - {id: s3, kind: sentence, speaker: Mr Lu, passage: talk, text: "Can you dance, Kai?", translation: "凯凯，你会跳舞吗？"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "No, I can't.", translation: "我不会。"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, text: "Come on! Dance with me!", translation: "来吧！和我一起跳！"}
          - {id: s6, kind: sentence, text: "I can read.", translation: "我会读书。"}
          - {id: g1, kind: grammar, text: "Can you draw?", translation: "你会画画吗？", explanation: "问别人会不会，用 Can you 开头。会就说“Yes, I can.”，不会就说“No, I can't.”。"}
  - label: Unit 6
    title: Summer is here
    translation: 夏天到了
    lessons:
      - id: bamboo-1b-6a
        title: "It's hot!"
        translation: 好热呀！
        image: sun
        cards:
          - {id: w1, kind: word, text: sun, translation: 太阳, image: sun}
          - {id: w2, kind: word, text: hot, translation: 热的, image: hot-face}
          - {id: w3, kind: word, text: hat, translation: 帽子, image: womans-hat}
          - {id: w4, kind: word, text: ice cream, translation: 冰激凌, image: soft-ice-cream}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "It's hot!", translation: "好热呀！"}
          - {id: s2, kind: sentence, speaker: Grandma, passage: talk, key: true, text: "Put on your hat.", translation: "戴上你的帽子。"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, text: "Look, ice cream!", translation: "看，冰激凌！"}
          - {id: s4, kind: sentence, speaker: Grandma, passage: talk, text: "One for you, and one for me.", translation: "你一个，我一个。"}
          - {id: s5, kind: sentence, speaker: Kai, passage: talk, text: "Yummy! Thank you, Grandma.", translation: "真好吃！谢谢奶奶。"}
          - {id: s6, kind: sentence, text: "The sun is hot.", translation: "太阳火辣辣的。"}
          - {id: g1, kind: grammar, text: "It's hot today.", translation: "今天很热。", explanation: "说天气的时候，用 It's 开头。hot 是“热”，cold 是“冷”。"}
      - id: bamboo-1b-6b
        title: A happy day
        translation: 快乐的一天
        image: rainbow
        cards:
          - {id: w1, kind: word, text: happy, translation: 高兴的, image: grinning-face-with-smiling-eyes}
          - {id: w2, kind: word, text: sad, translation: 难过的, image: crying-face}
          - {id: w3, kind: word, text: rain, translation: 雨, image: cloud-with-rain}
          - {id: w4, kind: word, text: rainbow, translation: 彩虹, image: rainbow}
          - {id: w5, kind: word, text: umbrella, translation: 雨伞, image: umbrella}
          - {id: p1, kind: paragraph, passage: reading, text: "Rain, rain, rain. I can't go out. I am sad.", translation: "雨下呀下。我不能出去。我很难过。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Look, the sun! Look, a rainbow! Now I am happy.", translation: "看，太阳！看，彩虹！现在我高兴了。"}
          - {id: s1, kind: sentence, key: true, text: "Are you happy?", translation: "你高兴吗？"}
          - {id: s2, kind: sentence, key: true, text: "Yes, I am.", translation: "是的，我很高兴。"}
          - {id: s3, kind: sentence, text: "Here is my umbrella.", translation: "这是我的伞。"}
          - {id: g1, kind: grammar, text: "I am happy.", translation: "我很高兴。", explanation: "I am 后面可以加上你的心情：happy 是高兴，sad 是难过。"}
