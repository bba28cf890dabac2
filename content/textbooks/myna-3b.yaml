id: myna-3b
publisher: myna
title: Myna English 3B
grade: 3
term: down
startGrade: g3
isbn: "9799000003029"
cover: {color: green, image: kite}
speakers:
  Miss Tang: woman-teacher-light
  Coco: girl-medium-light
  Mia: girl-medium-light
  Inky: blackbird
  Dad: man-light
  Lele: boy-light
  Anan: girl-light
  Oscar: boy-medium-light
  Mum: woman-light
  Farmer: man-farmer-light
units:
  - label: Unit 1
    title: Welcome back
    translation: 欢迎回来
    lessons:
      - id: myna-3b-1a
        title: "Where are you from?"
        translation: 你来自哪里？
        image: globe-showing-asia-australia
        cards:
          - {id: w1, kind: word, text: China, translation: 中国}
          - {id: w2, kind: word, text: UK, translation: 英国}
          - {id: w3, kind: word, text: Australia, translation: 澳大利亚}
          - {id: w4, kind: word, text: student, translation: 学生, image: student-light}
          - {id: w5, kind: word, text: new, translation: 新的}
          - {id: s1, kind: sentence, speaker: Miss Tang, passage: talk, text: "Welcome back! We have a new student.", translation: "欢迎回来！我们有一位新同学。"}
          - {id: s2, kind: sentence, speaker: Coco, passage: talk, text: "Hi, I'm Coco.", translation: "嗨，我是可可。"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, key: true, text: "Where are you from?", translation: "你来自哪里？"}
          - {id: s4, kind: sentence, speaker: Coco, passage: talk, key: true, text: "I'm from Australia.", translation: "我来自澳大利亚。"}
          - {id: s5, kind: sentence, speaker: Mia, passage: talk, text: "I'm from the UK. Lele is from China.", translation: "我来自英国。乐乐来自中国。"}
          - {id: s6, kind: sentence, speaker: Inky, passage: talk, text: "I'm from an egg!", translation: "我来自一个蛋！"}
          - {id: g1, kind: grammar, text: "I'm from China.", translation: "我来自中国。", explanation: "说自己是哪里人，用“I'm from + 地名”。国家和城市的名字，第一个字母要大写。"}
      - id: myna-3b-1b
        title: "Who's that girl?"
        translation: 那个女孩是谁？
        image: girl-light
        cards:
          - {id: w1, kind: word, text: boy, translation: 男孩, image: boy-light}
          - {id: w2, kind: word, text: girl, translation: 女孩, image: girl-light}
          - {id: w3, kind: word, text: he, translation: 他}
          - {id: w4, kind: word, text: she, translation: 她}
          - {id: w5, kind: word, text: classmate, translation: 同班同学}
          - {id: s1, kind: sentence, speaker: Dad, passage: talk, key: true, text: "Who's that girl?", translation: "那个女孩是谁？"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, key: true, text: "She's Coco, my new classmate.", translation: "她是可可，我的新同学。"}
          - {id: s3, kind: sentence, speaker: Dad, passage: talk, text: "And who's that boy in the big hat?", translation: "那个戴大帽子的男孩又是谁？"}
          - {id: s4, kind: sentence, speaker: Lele, passage: talk, text: "He's Oscar.", translation: "他是奥斯卡。"}
          - {id: s5, kind: sentence, speaker: Dad, passage: talk, text: "Oh! I can't see his face.", translation: "哦！我都看不见他的脸。"}
          - {id: g1, kind: grammar, text: "He's my friend.", translation: "他是我的朋友。", explanation: "说男孩用 he，说女孩用 she。He's 是 He is 的缩写，She's 是 She is 的缩写。"}
  - label: Unit 2
    title: My family
    translation: 我的家人
    lessons:
      - id: myna-3b-2a
        title: A family photo
        translation: 一张全家福
        image: framed-picture
        cards:
          - {id: w1, kind: word, text: family, translation: 家庭；家人}
          - {id: w2, kind: word, text: father, translation: 父亲, image: man-light}
          - {id: w3, kind: word, text: mother, translation: 母亲, image: woman-light}
          - {id: w4, kind: word, text: brother, translation: 哥哥；弟弟, image: boy-light}
          - {id: w5, kind: word, text: sister, translation: 姐姐；妹妹, image: girl-light}
          - {id: w6, kind: word, text: photo, translation: 照片}
          - {id: s1, kind: sentence, speaker: Anan, passage: talk, text: "This is a photo of my family.", translation: "这是我家的全家福。"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, key: true, text: "Is this your mother?", translation: "这是你的妈妈吗？"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, key: true, text: "Yes, she is my mother.", translation: "是的，她是我的妈妈。"}
          - {id: s4, kind: sentence, speaker: Mia, passage: talk, text: "Is the baby your brother?", translation: "这个宝宝是你的弟弟吗？"}
          - {id: s5, kind: sentence, speaker: Anan, passage: talk, text: "No, that's me!", translation: "不，那是我！"}
          - {id: s6, kind: sentence, text: "This is my big sister.", translation: "这是我的姐姐。"}
          - {id: g1, kind: grammar, text: "Is he your father?", translation: "他是你的爸爸吗？", explanation: "把 is 放到句首，就变成了问句。肯定回答是“Yes, he is.”，否定回答是“No, he isn't.”。"}
      - id: myna-3b-2b
        title: Grandpa's glasses
        translation: 爷爷的眼镜
        image: glasses
        cards:
          - {id: w1, kind: word, text: grandpa, translation: 爷爷；外公, image: old-man-light}
          - {id: w2, kind: word, text: grandma, translation: 奶奶；外婆, image: old-woman-light}
          - {id: w3, kind: word, text: uncle, translation: 叔叔；舅舅, image: man-light}
          - {id: w4, kind: word, text: aunt, translation: 阿姨；姑姑, image: woman-light}
          - {id: w5, kind: word, text: glasses, translation: 眼镜, image: glasses}
          - {id: p1, kind: paragraph, passage: reading, text: "This is my grandpa. He is tall and funny. Today he can't find his glasses.", translation: "这是我的爷爷。他个子高，很风趣。今天他找不到自己的眼镜了。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Grandma looks at him and laughs. The glasses are on his head!", translation: "奶奶看着他，笑了起来。眼镜就在他头上呢！"}
          - {id: s1, kind: sentence, key: true, text: "These are Grandpa's glasses.", translation: "这是爷爷的眼镜。"}
          - {id: s2, kind: sentence, key: true, text: "I love my family.", translation: "我爱我的家人。"}
          - {id: s3, kind: sentence, text: "My uncle and aunt wear glasses, too.", translation: "我的叔叔和婶婶也戴眼镜。"}
          - {id: g1, kind: grammar, text: "This is Grandma's cup.", translation: "这是奶奶的杯子。", explanation: "在人名或称呼后面加 's，表示“某人的”：Grandma's（奶奶的）、Lele's（乐乐的）。"}
  - label: Unit 3
    title: "Where is it?"
    translation: 它在哪儿？
    lessons:
      - id: myna-3b-3a
        title: Under the desk
        translation: 在书桌下面
        image: magnifying-glass-tilted-left
        cards:
          - {id: w1, kind: word, text: in, translation: 在……里}
          - {id: w2, kind: word, text: "on", translation: 在……上}
          - {id: w3, kind: word, text: under, translation: 在……下面}
          - {id: w4, kind: word, text: desk, translation: 书桌}
          - {id: w5, kind: word, text: rubber, translation: 橡皮}
          - {id: w6, kind: word, text: cap, translation: 鸭舌帽, image: billed-cap}
          - {id: s1, kind: sentence, speaker: Oscar, passage: talk, key: true, text: "Where is my rubber?", translation: "我的橡皮在哪儿？"}
          - {id: s2, kind: sentence, speaker: Anan, passage: talk, text: "Is it in your schoolbag?", translation: "在你的书包里吗？"}
          - {id: s3, kind: sentence, speaker: Oscar, passage: talk, text: "No, it isn't.", translation: "不，不在。"}
          - {id: s4, kind: sentence, speaker: Anan, passage: talk, key: true, text: "Look, it's under the desk.", translation: "看，它在书桌下面。"}
          - {id: s5, kind: sentence, speaker: Oscar, passage: talk, text: "Thanks! Now where is my pencil?", translation: "谢谢！那我的铅笔又在哪儿？"}
          - {id: s6, kind: sentence, speaker: Anan, passage: talk, text: "It's in your hand!", translation: "就在你手里！"}
          - {id: s7, kind: sentence, text: "Your cap is on your head.", translation: "你的帽子在你头上。"}
          - {id: g1, kind: grammar, text: "The book is on the chair.", translation: "书在椅子上。", explanation: "in 是“在里面”，on 是“在上面”，under 是“在下面”。它们要放在地点的前面。"}
      - id: myna-3b-3b
        title: Inky's toy box
        translation: 墨墨的玩具箱
        image: teddy-bear
        cards:
          - {id: w1, kind: word, text: toy, translation: 玩具, image: teddy-bear}
          - {id: w2, kind: word, text: ball, translation: 球, image: soccer-ball}
          - {id: w3, kind: word, text: car, translation: 小汽车, image: automobile}
          - {id: w4, kind: word, text: boat, translation: 小船, image: sailboat}
          - {id: w5, kind: word, text: key, translation: 钥匙, image: key}
          - {id: p1, kind: paragraph, passage: reading, text: "Inky has a little box. It is under Lele's bed. What is in it?", translation: "墨墨有一个小箱子。它在乐乐的床底下。里面有什么呢？"}
          - {id: p2, kind: paragraph, passage: reading, text: "A red ball is in it. A toy car is in it. And look, Dad's keys are in it, too!", translation: "里面有一个红色的球。里面有一辆玩具汽车。看，爸爸的钥匙也在里面！"}
          - {id: s1, kind: sentence, key: true, text: "Where are my keys?", translation: "我的钥匙在哪儿？"}
          - {id: s2, kind: sentence, key: true, text: "They're in the box.", translation: "它们在箱子里。"}
          - {id: s3, kind: sentence, text: "My boat is in the box, too!", translation: "我的小船也在箱子里！"}
          - {id: g1, kind: grammar, text: "Where are the toys?", translation: "玩具在哪儿？", explanation: "问一件东西在哪儿用 Where is，问几件东西用 Where are，回答时说 They're。"}
  - label: Unit 4
    title: Time to eat
    translation: 开饭啦
    lessons:
      - id: myna-3b-4a
        title: Breakfast time
        translation: 早餐时间
        image: cooking
        cards:
          - {id: w1, kind: word, text: bread, translation: 面包, image: bread}
          - {id: w2, kind: word, text: egg, translation: 鸡蛋, image: egg}
          - {id: w3, kind: word, text: milk, translation: 牛奶, image: glass-of-milk}
          - {id: w4, kind: word, text: juice, translation: 果汁, image: beverage-box}
          - {id: w5, kind: word, text: hungry, translation: 饿的}
          - {id: s1, kind: sentence, speaker: Lele, passage: talk, text: "Mum, I'm hungry.", translation: "妈妈，我饿了。"}
          - {id: s2, kind: sentence, speaker: Mum, passage: talk, key: true, text: "Have some bread and an egg.", translation: "吃点面包和一个鸡蛋吧。"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, key: true, text: "Can I have some milk, please?", translation: "请问我可以喝点牛奶吗？"}
          - {id: s4, kind: sentence, speaker: Mum, passage: talk, text: "Here you are.", translation: "给你。"}
          - {id: s5, kind: sentence, speaker: Inky, passage: talk, text: "Cake, please! Cake, please!", translation: "请给我蛋糕！请给我蛋糕！"}
          - {id: s6, kind: sentence, speaker: Mum, passage: talk, text: "No cake for breakfast, Inky.", translation: "早餐不能吃蛋糕，墨墨。"}
          - {id: g1, kind: grammar, text: "Can I have some juice?", translation: "我可以喝点果汁吗？", explanation: "想要吃的或喝的，可以说“Can I have some...?”。some 的意思是“一些”。"}
      - id: myna-3b-4b
        title: "Do you like pears?"
        translation: 你喜欢梨吗？
        image: pear
        cards:
          - {id: w1, kind: word, text: pear, translation: 梨, image: pear}
          - {id: w2, kind: word, text: banana, translation: 香蕉, image: banana}
          - {id: w3, kind: word, text: grape, translation: 葡萄, image: grapes}
          - {id: w4, kind: word, text: watermelon, translation: 西瓜, image: watermelon}
          - {id: w5, kind: word, text: lemon, translation: 柠檬, image: lemon}
          - {id: s1, kind: sentence, speaker: Coco, passage: talk, key: true, text: "Do you like pears?", translation: "你喜欢梨吗？"}
          - {id: s2, kind: sentence, speaker: Oscar, passage: talk, key: true, text: "Yes, I do. I like all fruit!", translation: "是的，我喜欢。所有的水果我都喜欢！"}
          - {id: s3, kind: sentence, speaker: Coco, passage: talk, text: "Then try this yellow one.", translation: "那你尝尝这个黄色的。"}
          - {id: s4, kind: sentence, speaker: Oscar, passage: talk, text: "Oh, it's sour! What is it?", translation: "哎呀，好酸！这是什么？"}
          - {id: s5, kind: sentence, speaker: Coco, passage: talk, text: "It's a lemon. Do you like lemons?", translation: "是柠檬。你喜欢柠檬吗？"}
          - {id: s6, kind: sentence, speaker: Oscar, passage: talk, text: "No, I don't!", translation: "不，我不喜欢！"}
          - {id: s7, kind: sentence, text: "I like bananas, grapes and watermelons.", translation: "我喜欢香蕉、葡萄和西瓜。"}
          - {id: g1, kind: grammar, text: "I don't like lemons.", translation: "我不喜欢柠檬。", explanation: "说“不喜欢”，在 like 前面加 don't。说喜欢某一类水果时，常用复数，如 pears、bananas。"}
  - label: Unit 5
    title: On the farm
    translation: 在农场
    lessons:
      - id: myna-3b-5a
        title: "What are these?"
        translation: 这些是什么？
        image: ewe
        cards:
          - {id: w1, kind: word, text: farm, translation: 农场, image: tractor}
          - {id: w2, kind: word, text: cow, translation: 奶牛, image: cow}
          - {id: w3, kind: word, text: sheep, translation: 绵羊, image: ewe}
          - {id: w4, kind: word, text: horse, translation: 马, image: horse}
          - {id: w5, kind: word, text: hen, translation: 母鸡, image: chicken}
          - {id: s1, kind: sentence, speaker: Farmer, passage: talk, text: "Welcome to my farm!", translation: "欢迎来到我的农场！"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, key: true, text: "What are these?", translation: "这些是什么？"}
          - {id: s3, kind: sentence, speaker: Farmer, passage: talk, key: true, text: "They're sheep.", translation: "它们是绵羊。"}
          - {id: s4, kind: sentence, speaker: Mia, passage: talk, text: "Are those hens?", translation: "那些是母鸡吗？"}
          - {id: s5, kind: sentence, speaker: Farmer, passage: talk, text: "Yes, but the little black one isn't my hen.", translation: "是的，不过那只黑色的小家伙不是我的母鸡。"}
          - {id: s6, kind: sentence, speaker: Lele, passage: talk, text: "Inky, come here!", translation: "墨墨，过来！"}
          - {id: s7, kind: sentence, text: "These horses are tall.", translation: "这些马真高。"}
          - {id: g1, kind: grammar, text: "Those are cows.", translation: "那些是奶牛。", explanation: "these 指近处的“这些”，those 指远处的“那些”，后面都用 are。sheep 的复数还是 sheep。"}
      - id: myna-3b-5b
        title: Twelve little ducks
        translation: 十二只小鸭子
        image: duck
        cards:
          - {id: w1, kind: word, text: eleven, translation: 十一}
          - {id: w2, kind: word, text: twelve, translation: 十二}
          - {id: w3, kind: word, text: thirteen, translation: 十三}
          - {id: w4, kind: word, text: fifteen, translation: 十五}
          - {id: w5, kind: word, text: twenty, translation: 二十}
          - {id: w6, kind: word, text: count, translation: 数数}
          - {id: p1, kind: paragraph, passage: reading, text: "Mother Duck has twelve babies. They swim in the pond. She counts them and gets eleven!", translation: "鸭妈妈有十二个宝宝。它们在池塘里游泳。她数了数，只有十一只！"}
          - {id: p2, kind: paragraph, passage: reading, text: "Where is number twelve? He is on her back. He is asleep.", translation: "第十二只在哪儿？他在妈妈的背上。他睡着了。"}
          - {id: s1, kind: sentence, key: true, text: "How many ducks can you see?", translation: "你能看见多少只鸭子？"}
          - {id: s2, kind: sentence, key: true, text: "I can see thirteen.", translation: "我能看见十三只。"}
          - {id: s3, kind: sentence, text: "Can you count to twenty?", translation: "你能数到二十吗？"}
          - {id: g1, kind: grammar, text: "I have fifteen eggs.", translation: "我有十五个鸡蛋。", explanation: "十三到十九都以 teen 结尾。注意 thirteen 和 fifteen 的拼写，不能直接在 three、five 后面加 teen。"}
  - label: Unit 6
    title: Play outside
    translation: 去户外玩
    lessons:
      - id: myna-3b-6a
        title: I can fly a kite
        translation: 我会放风筝
        image: kite
        cards:
          - {id: w1, kind: word, text: run, translation: 跑, image: person-running-light}
          - {id: w2, kind: word, text: jump, translation: 跳}
          - {id: w3, kind: word, text: swim, translation: 游泳, image: person-swimming-light}
          - {id: w4, kind: word, text: fly, translation: 飞；放（风筝）}
          - {id: w5, kind: word, text: kite, translation: 风筝, image: kite}
          - {id: s1, kind: sentence, speaker: Anan, passage: talk, key: true, text: "Can you fly a kite?", translation: "你会放风筝吗？"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, key: true, text: "Yes, I can. Watch me run!", translation: "我会。看我跑起来！"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, text: "Oh, no! It's in the tree.", translation: "哎呀，糟了！它挂在树上了。"}
          - {id: s4, kind: sentence, speaker: Lele, passage: talk, text: "I can jump, but I can't get it.", translation: "我会跳，可是我够不着它。"}
          - {id: s5, kind: sentence, speaker: Inky, passage: talk, text: "I can fly! I can help!", translation: "我会飞！我能帮忙！"}
          - {id: g1, kind: grammar, text: "I can swim.", translation: "我会游泳。", explanation: "can 表示“会、能”，后面直接跟动词。“不会”说 can't。"}
      - id: myna-3b-6b
        title: Children's Day
        translation: 儿童节
        image: balloon
        cards:
          - {id: w1, kind: word, text: sing, translation: 唱歌, image: microphone}
          - {id: w2, kind: word, text: dance, translation: 跳舞, image: woman-dancing-light}
          - {id: w3, kind: word, text: draw, translation: 画画, image: crayon}
          - {id: w4, kind: word, text: balloon, translation: 气球, image: balloon}
          - {id: w5, kind: word, text: happy, translation: 高兴的, image: grinning-face-with-smiling-eyes}
          - {id: p1, kind: paragraph, passage: reading, text: "Today is Children's Day. Our classroom is full of balloons. We have a show.", translation: "今天是儿童节。我们的教室里到处是气球。我们有一场演出。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Mia sings and Coco dances. Oscar draws a funny cat. But he says it is a tiger!", translation: "米娅唱歌，可可跳舞。奥斯卡画了一只滑稽的猫。可他说那是老虎！"}
          - {id: s1, kind: sentence, key: true, text: "Happy Children's Day!", translation: "儿童节快乐！"}
          - {id: s2, kind: sentence, key: true, text: "Let's sing together.", translation: "我们一起唱歌吧。"}
          - {id: g1, kind: grammar, text: "Let's dance!", translation: "我们跳舞吧！", explanation: "提议大家一起做某事，用“Let's + 动词”。同意时可以说“OK!”或“Great!”。"}
