id: bamboo-3b
publisher: bamboo
title: Bamboo English 3B
grade: 3
term: down
startGrade: g1
isbn: "9799000013028"
cover: {color: green, image: soccer-ball}
speakers:
  Ruby: girl-medium-dark
  Duoduo: girl-light
  Bolt: robot
  Theo: boy-medium-light
  Mr Lu: man-teacher-light
  Kai: boy-light
  Mum: woman-light
  Doctor: woman-health-worker-light
  Dad: man-light
units:
  - label: Unit 1
    title: School subjects
    translation: 学校的课程
    lessons:
      - id: bamboo-3b-1a
        title: I like music best
        translation: 我最喜欢音乐课
        image: musical-notes
        cards:
          - {id: w1, kind: word, text: music, translation: 音乐, image: musical-notes}
          - {id: w2, kind: word, text: art, translation: 美术, image: artist-palette}
          - {id: w3, kind: word, text: maths, translation: 数学, image: abacus}
          - {id: w4, kind: word, text: Chinese, translation: 语文}
          - {id: w5, kind: word, text: English, translation: 英语, image: input-latin-letters}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "What's your favourite subject?", translation: "你最喜欢的科目是什么？"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "I like music best. I love singing.", translation: "我最喜欢音乐。我爱唱歌。"}
          - {id: s3, kind: sentence, speaker: Bolt, passage: talk, text: "My favourite is maths. Numbers are my friends.", translation: "我最喜欢数学。数字是我的朋友。"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, text: "I like art and Chinese. What about you, Theo?", translation: "我喜欢美术和语文。你呢，西奥？"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "Is lunch a subject?", translation: "午饭算一门课吗？"}
          - {id: s6, kind: sentence, text: "We have English today.", translation: "我们今天有英语课。"}
          - {id: g1, kind: grammar, text: "What about you?", translation: "你呢？", explanation: "说完自己的情况，想问别人同样的问题，可以说“What about you?”，不用再重复整句话。"}
      - id: bamboo-3b-1b
        title: In the classroom
        translation: 课堂上
        image: raising-hands-light
        cards:
          - {id: w1, kind: word, text: question, translation: 问题, image: red-question-mark}
          - {id: w2, kind: word, text: answer, translation: 回答；答案}
          - {id: w3, kind: word, text: ask, translation: 问；请求}
          - {id: w4, kind: word, text: understand, translation: 明白}
          - {id: w5, kind: word, text: slowly, translation: 慢慢地}
          - {id: s1, kind: sentence, speaker: Mr Lu, passage: talk, text: "Please put up your hand to ask a question.", translation: "提问请举手。"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Sorry, I don't understand.", translation: "对不起，我不明白。"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Can you say it again slowly?", translation: "您能慢慢地再说一遍吗？"}
          - {id: s4, kind: sentence, speaker: Mr Lu, passage: talk, text: "Of course. Do you have a question, too, Bolt?", translation: "当然可以。闪电，你也有问题吗？"}
          - {id: s5, kind: sentence, speaker: Bolt, passage: talk, text: "No, Mr Lu. My arm can't come down!", translation: "没有，陆老师。是我的胳膊放不下来了！"}
          - {id: s6, kind: sentence, text: "I know the answer.", translation: "我知道答案。"}
          - {id: g1, kind: grammar, text: "May I ask a question?", translation: "我可以问一个问题吗？", explanation: "“May I...?”是很有礼貌的问法，对老师和长辈说很合适。"}
  - label: Unit 2
    title: Sports
    translation: 运动
    lessons:
      - id: bamboo-3b-2a
        title: "Pass the ball!"
        translation: 传球！
        image: soccer-ball
        cards:
          - {id: w1, kind: word, text: football, translation: 足球, image: soccer-ball}
          - {id: w2, kind: word, text: kick, translation: 踢}
          - {id: w3, kind: word, text: pass, translation: 传（球）}
          - {id: w4, kind: word, text: goal, translation: 进球；球门, image: goal-net}
          - {id: w5, kind: word, text: team, translation: 队}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Do you want to play football?", translation: "你想踢足球吗？"}
          - {id: s2, kind: sentence, speaker: Bolt, passage: talk, text: "Yes! What do I do?", translation: "想！我该怎么做？"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Kick the ball and pass it to me.", translation: "踢球，把它传给我。"}
          - {id: s4, kind: sentence, speaker: Bolt, passage: talk, text: "Look, it's in! Goal!", translation: "看，球进了！进球啦！"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, text: "Good kick, Bolt. But that's our goal!", translation: "踢得好，闪电。可那是我们自己的球门！"}
          - {id: s6, kind: sentence, text: "We are on the same team.", translation: "我们是同一个队的。"}
          - {id: g1, kind: grammar, text: "I want to play basketball.", translation: "我想打篮球。", explanation: "“想要某样东西”说 want，“想做某件事”要说 want to。"}
      - id: bamboo-3b-2b
        title: Grandma the champion
        translation: 冠军奶奶
        image: ping-pong
        cards:
          - {id: w1, kind: word, text: table tennis, translation: 乒乓球, image: ping-pong}
          - {id: w2, kind: word, text: basketball, translation: 篮球, image: basketball}
          - {id: w3, kind: word, text: exercise, translation: 锻炼, image: person-lifting-weights-light}
          - {id: w4, kind: word, text: win, translation: 赢, image: trophy}
          - {id: w5, kind: word, text: fast, translation: 快的；快地}
          - {id: p1, kind: paragraph, passage: reading, text: "Kai's grandma is seventy. She exercises in the park every morning. She plays table tennis very well.", translation: "凯凯的奶奶七十岁了。她每天早晨在公园锻炼。她的乒乓球打得非常好。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Kai plays with her on Sundays. He is fast, but she always wins. And she has her tea in her other hand!", translation: "每个星期日，凯凯都和她打球。凯凯动作很快，可赢的总是奶奶。而且她另一只手还端着茶呢！"}
          - {id: s1, kind: sentence, key: true, text: "What sport do you like?", translation: "你喜欢什么运动？"}
          - {id: s2, kind: sentence, key: true, text: "Sport is good for us.", translation: "运动对我们有好处。"}
          - {id: s3, kind: sentence, text: "Grandma can play basketball, too.", translation: "奶奶还会打篮球呢。"}
          - {id: g1, kind: grammar, text: "He swims very well.", translation: "他游泳游得很好。", explanation: "说人或东西“好”用 good，说一件事“做得好”用 well。"}
  - label: Unit 3
    title: What we wear
    translation: 我们的穿着
    lessons:
      - id: bamboo-3b-3a
        title: "Where is my shirt?"
        translation: 我的衬衫在哪儿？
        image: t-shirt
        cards:
          - {id: w1, kind: word, text: shirt, translation: 衬衫}
          - {id: w2, kind: word, text: sweater, translation: 毛衣}
          - {id: w3, kind: word, text: dress, translation: 连衣裙, image: dress}
          - {id: w4, kind: word, text: shorts, translation: 短裤, image: shorts}
          - {id: w5, kind: word, text: wear, translation: 穿；戴}
          - {id: s1, kind: sentence, speaker: Theo, passage: talk, text: "Mum, I can't find my white shirt.", translation: "妈妈，我找不到我的白衬衫了。"}
          - {id: s2, kind: sentence, speaker: Mum, passage: talk, key: true, text: "Wear your green sweater, then.", translation: "那就穿你的绿毛衣吧。"}
          - {id: s3, kind: sentence, speaker: Theo, passage: talk, key: true, text: "But we all wear white shirts today.", translation: "可是今天我们都要穿白衬衫。"}
          - {id: s4, kind: sentence, speaker: Mum, passage: talk, text: "Look at your little brother. Is that a new dress?", translation: "看看你弟弟。那是条新连衣裙吗？"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "No, that's my shirt!", translation: "不，那是我的衬衫！"}
          - {id: g1, kind: grammar, text: "I wear shorts in summer.", translation: "我夏天穿短裤。", explanation: "wear 是“穿着、戴着”，衣服、帽子、眼镜都可以用它。put on 说的是“穿上”这个动作。"}
      - id: bamboo-3b-3b
        title: A rainy walk
        translation: 雨中散步
        image: umbrella-with-rain-drops
        cards:
          - {id: w1, kind: word, text: raincoat, translation: 雨衣}
          - {id: w2, kind: word, text: boot, translation: 靴子, image: womans-boot}
          - {id: w3, kind: word, text: wet, translation: 湿的, image: sweat-droplets}
          - {id: w4, kind: word, text: dry, translation: 干的}
          - {id: w5, kind: word, text: whose, translation: 谁的}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Whose yellow boots are these?", translation: "这双黄色的靴子是谁的？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "They're Bolt's. He can't get wet.", translation: "是闪电的。他不能淋湿。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "Whose raincoat is that?", translation: "那件雨衣是谁的？"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "It's my raincoat, but Bolt needs it.", translation: "是我的，不过闪电需要它。"}
          - {id: s5, kind: sentence, speaker: Bolt, passage: talk, text: "I'm nice and dry. Come under my umbrella, Kai!", translation: "我身上干干爽爽的。凯凯，到我的伞下面来吧！"}
          - {id: g1, kind: grammar, text: "It's Ruby's hat.", translation: "这是露比的帽子。", explanation: "在名字后面加 's，就表示“某人的”。问“谁的”用 whose。"}
  - label: Unit 4
    title: My body
    translation: 我的身体
    lessons:
      - id: bamboo-3b-4a
        title: My tooth hurts
        translation: 我牙疼
        image: tooth
        cards:
          - {id: w1, kind: word, text: hurt, translation: 疼}
          - {id: w2, kind: word, text: dentist, translation: 牙医}
          - {id: w3, kind: word, text: sweet, translation: 糖果, image: candy}
          - {id: w4, kind: word, text: chocolate, translation: 巧克力, image: chocolate-bar}
          - {id: w5, kind: word, text: twice, translation: 两次}
          - {id: s1, kind: sentence, speaker: Doctor, passage: talk, key: true, text: "What's wrong, Kai?", translation: "凯凯，你哪里不舒服？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "My tooth hurts.", translation: "我牙疼。"}
          - {id: s3, kind: sentence, speaker: Doctor, passage: talk, text: "Do you eat a lot of sweets?", translation: "你吃很多糖果吗？"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "No, I don't.", translation: "不，我不吃。"}
          - {id: s5, kind: sentence, speaker: Bolt, passage: talk, text: "That's true. He only eats a lot of chocolate.", translation: "这是真的。他只是吃很多巧克力。"}
          - {id: s6, kind: sentence, speaker: Doctor, passage: talk, text: "I see! Listen to your dentist and brush your teeth twice a day.", translation: "原来如此！要听牙医的话，每天刷两次牙。"}
          - {id: g1, kind: grammar, text: "I brush my teeth twice a day.", translation: "我每天刷两次牙。", explanation: "once 是“一次”，twice 是“两次”。once a day 就是“每天一次”。"}
      - id: bamboo-3b-4b
        title: Five little helpers
        translation: 五个小帮手
        image: eyes
        cards:
          - {id: w1, kind: word, text: see, translation: 看见}
          - {id: w2, kind: word, text: hear, translation: 听见, image: ear-light}
          - {id: w3, kind: word, text: smell, translation: 闻, image: nose-light}
          - {id: w4, kind: word, text: taste, translation: 尝}
          - {id: w5, kind: word, text: feel, translation: 感觉}
          - {id: p1, kind: paragraph, passage: reading, text: "I see with my eyes and hear with my ears. I smell with my nose and taste with my tongue. I feel with my hands.", translation: "我用眼睛看，用耳朵听。我用鼻子闻，用舌头尝。我用手去感觉。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Now I close my eyes. I feel something soft, and it smells of fish. Good morning, Dumpling!", translation: "现在我闭上眼睛。我摸到一个软软的东西，它有一股鱼味儿。早上好，饺子！"}
          - {id: s1, kind: sentence, key: true, text: "What can you hear?", translation: "你能听见什么？"}
          - {id: s2, kind: sentence, key: true, text: "It feels soft.", translation: "它摸起来软软的。"}
          - {id: g1, kind: grammar, text: "I write with my right hand.", translation: "我用右手写字。", explanation: "with 除了表示“和”，还可以表示“用”。"}
  - label: Unit 5
    title: Months and birthdays
    translation: 月份与生日
    lessons:
      - id: bamboo-3b-5a
        title: My birthday is in May
        translation: 我的生日在五月
        image: spiral-calendar
        cards:
          - {id: w1, kind: word, text: March, translation: 三月}
          - {id: w2, kind: word, text: April, translation: 四月}
          - {id: w3, kind: word, text: May, translation: 五月}
          - {id: w4, kind: word, text: June, translation: 六月}
          - {id: w5, kind: word, text: month, translation: 月份, image: spiral-calendar}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "When is your birthday, Ruby?", translation: "露比，你的生日在什么时候？"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "It's in May. Theo's is in April.", translation: "在五月。西奥的在四月。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "What about you, Bolt?", translation: "你呢，闪电？"}
          - {id: s4, kind: sentence, speaker: Bolt, passage: talk, text: "My head is from March, and my legs are from June.", translation: "我的头是三月造的，腿是六月造的。"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, text: "Great! You can have two parties!", translation: "太好了！你可以开两次生日会！"}
          - {id: s6, kind: sentence, text: "There are twelve months in a year.", translation: "一年有十二个月。"}
          - {id: g1, kind: grammar, text: "Children's Day is in June.", translation: "儿童节在六月。", explanation: "说“在几月”用 in。月份的第一个字母要大写。"}
      - id: bamboo-3b-5b
        title: Tree Planting Day
        translation: 植树节
        image: seedling
        cards:
          - {id: w1, kind: word, text: dig, translation: 挖}
          - {id: w2, kind: word, text: hole, translation: 洞, image: hole}
          - {id: w3, kind: word, text: soil, translation: 土壤}
          - {id: w4, kind: word, text: bucket, translation: 水桶, image: bucket}
          - {id: w5, kind: word, text: plant, translation: 种植, image: seedling}
          - {id: p1, kind: paragraph, passage: reading, text: "It is a warm day in March. Our class is on the hill. Kai digs a hole, and Ruby puts a little tree in it.", translation: "这是三月里暖和的一天。我们班来到了小山上。凯凯挖了一个坑，露比把一棵小树放进去。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Duoduo adds some soil. Bolt brings a bucket of water. Theo sits under the tiny tree and waits for apples.", translation: "朵朵填上一些土。闪电提来一桶水。西奥坐在小小的树下，等着吃苹果。"}
          - {id: s1, kind: sentence, key: true, text: "We plant trees in spring.", translation: "我们在春天植树。"}
          - {id: s2, kind: sentence, key: true, text: "Trees make the air clean.", translation: "树木让空气变得干净。"}
          - {id: g1, kind: grammar, text: "I need a bucket of water.", translation: "我需要一桶水。", explanation: "水不能一个一个地数，要借助容器：a bucket of water（一桶水）、a cup of tea（一杯茶）。"}
  - label: Unit 6
    title: A day out
    translation: 出游的一天
    lessons:
      - id: bamboo-3b-6a
        title: On the beach
        translation: 在海滩上
        image: beach-with-umbrella
        cards:
          - {id: w1, kind: word, text: beach, translation: 海滩, image: beach-with-umbrella}
          - {id: w2, kind: word, text: sea, translation: 大海, image: water-wave}
          - {id: w3, kind: word, text: sand, translation: 沙子}
          - {id: w4, kind: word, text: shell, translation: 贝壳；壳, image: spiral-shell}
          - {id: w5, kind: word, text: crab, translation: 螃蟹, image: crab}
          - {id: s1, kind: sentence, speaker: Mum, passage: talk, key: true, text: "What are you doing, Duoduo?", translation: "朵朵，你在做什么？"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "I'm looking for shells.", translation: "我在找贝壳。"}
          - {id: s3, kind: sentence, speaker: Mum, passage: talk, text: "Where is your dad?", translation: "你爸爸在哪儿？"}
          - {id: s4, kind: sentence, speaker: Duoduo, passage: talk, text: "He's sleeping under the sand.", translation: "他正埋在沙子里睡觉呢。"}
          - {id: s5, kind: sentence, speaker: Dad, passage: talk, text: "Not now! A crab is walking on my nose!", translation: "现在可没睡！一只螃蟹正在我的鼻子上爬呢！"}
          - {id: s6, kind: sentence, text: "We can see the sea from the beach.", translation: "我们在海滩上能看见大海。"}
          - {id: g1, kind: grammar, text: "I'm playing in the sand.", translation: "我正在玩沙子。", explanation: "说自己正在做什么，用“I'm + 动词的 ing 形式”。"}
      - id: bamboo-3b-6b
        title: "Smile, please!"
        translation: 请笑一笑！
        image: camera
        cards:
          - {id: w1, kind: word, text: photo, translation: 照片}
          - {id: w2, kind: word, text: smile, translation: 微笑, image: smiling-face-with-smiling-eyes}
          - {id: w3, kind: word, text: sit, translation: 坐}
          - {id: w4, kind: word, text: stand, translation: 站, image: person-standing-light}
          - {id: w5, kind: word, text: wave, translation: 挥手, image: waving-hand-light}
          - {id: p1, kind: paragraph, passage: reading, text: "Look at our class photo. Ruby is standing next to Mr Lu. Kai and Duoduo are sitting on the grass.", translation: "看看我们班的合影。露比站在陆老师旁边。凯凯和朵朵坐在草地上。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Bolt is waving, and everyone is smiling. But where is Theo? He is behind Bolt's big hand!", translation: "闪电在挥手，大家都在微笑。可是西奥在哪儿？他被闪电的大手挡住了！"}
          - {id: s1, kind: sentence, key: true, text: "Let's take a photo.", translation: "我们拍张照片吧。"}
          - {id: s2, kind: sentence, key: true, text: "They are having fun.", translation: "他们玩得正开心。"}
          - {id: g1, kind: grammar, text: "She is smiling, and they are sitting.", translation: "她在微笑，他们坐着。", explanation: "加 ing 时，smile 要先去掉 e，变成 smiling；sit 要双写 t，变成 sitting。"}
