id: bamboo-4a
publisher: bamboo
title: Bamboo English 4A
grade: 4
term: up
startGrade: g1
isbn: "9799000014018"
cover: {color: coral, image: houses}
speakers:
  Ruby: girl-medium-dark
  Kai: boy-light
  Theo: boy-medium-light
  Mr Lu: man-teacher-light
  Duoduo: girl-light
  Bolt: robot
  Visitor: man-beard-light
  Waiter: man-in-tuxedo-light
units:
  - label: Unit 1
    title: After school
    translation: 放学后
    lessons:
      - id: bamboo-4a-1a
        title: Join our club
        translation: 加入我们的社团
        image: chess-pawn
        cards:
          - {id: w1, kind: word, text: club, translation: 社团}
          - {id: w2, kind: word, text: chess, translation: 棋, image: chess-pawn}
          - {id: w3, kind: word, text: join, translation: 参加}
          - {id: w4, kind: word, text: hobby, translation: 爱好}
          - {id: w5, kind: word, text: guitar, translation: 吉他, image: guitar}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Which club do you want to join?", translation: "你想参加哪个社团？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "The chess club. I like playing chess.", translation: "棋社。我喜欢下棋。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "I want to learn the guitar. What's your hobby, Theo?", translation: "我想学吉他。西奥，你的爱好是什么？"}
          - {id: s4, kind: sentence, speaker: Theo, passage: talk, text: "I like lying on the grass and watching clouds.", translation: "我喜欢躺在草地上看云。"}
          - {id: s5, kind: sentence, speaker: Mr Lu, passage: talk, text: "Then the weather club is just right for you!", translation: "那气象社团正适合你！"}
          - {id: g1, kind: grammar, text: "I like drawing and singing.", translation: "我喜欢画画和唱歌。", explanation: "说爱好时，like 后面的动词常用 ing 形式。"}
      - id: bamboo-4a-1b
        title: "May I speak to Kai?"
        translation: 请问凯凯在吗？
        image: telephone-receiver
        cards:
          - {id: w1, kind: word, text: phone, translation: 电话, image: mobile-phone}
          - {id: w2, kind: word, text: call, translation: 打电话, image: telephone-receiver}
          - {id: w3, kind: word, text: speak, translation: 说；讲, image: speaking-head}
          - {id: w4, kind: word, text: busy, translation: 忙碌的}
          - {id: w5, kind: word, text: message, translation: 消息, image: speech-balloon}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Hello, this is Duoduo. May I speak to Kai?", translation: "你好，我是朵朵。请问凯凯在吗？"}
          - {id: s2, kind: sentence, speaker: Bolt, passage: talk, text: "Sorry, he's busy. He's having a shower.", translation: "对不起，他正忙着。他在洗澡。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Can you give him a message?", translation: "你能给他带个口信吗？"}
          - {id: s4, kind: sentence, speaker: Bolt, passage: talk, text: "Yes. Does it go in a box or a bag?", translation: "能。要装在盒子里还是袋子里？"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "Just ask him to call me, Bolt!", translation: "闪电，让他给我回个电话就行！"}
          - {id: s6, kind: sentence, text: "Duoduo is on the phone.", translation: "朵朵打电话来了。"}
          - {id: g1, kind: grammar, text: "Hello, this is Ruby.", translation: "你好，我是露比。", explanation: "打电话时介绍自己，习惯说“This is...”，一般不说“I am...”。"}
  - label: Unit 2
    title: Our neighbourhood
    translation: 我们的街区
    lessons:
      - id: bamboo-4a-2a
        title: "Is there a bookshop?"
        translation: 有书店吗？
        image: books
        cards:
          - {id: w1, kind: word, text: bookshop, translation: 书店}
          - {id: w2, kind: word, text: supermarket, translation: 超市, image: shopping-cart}
          - {id: w3, kind: word, text: hospital, translation: 医院, image: hospital}
          - {id: w4, kind: word, text: near, translation: 在……附近}
          - {id: w5, kind: word, text: next to, translation: 紧挨着}
          - {id: s1, kind: sentence, speaker: Visitor, passage: talk, key: true, text: "Excuse me, is there a bookshop near here?", translation: "打扰一下，这附近有书店吗？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Yes, there is. It's next to the supermarket.", translation: "有。就在超市旁边。"}
          - {id: s3, kind: sentence, speaker: Visitor, passage: talk, text: "Is it far?", translation: "远吗？"}
          - {id: s4, kind: sentence, speaker: Bolt, passage: talk, text: "It's three hundred and six steps from here.", translation: "离这儿三百零六步。"}
          - {id: s5, kind: sentence, speaker: Kai, passage: talk, text: "Those are robot steps. For you, it's two minutes!", translation: "那是机器人的步子。您走两分钟就到了！"}
          - {id: g1, kind: grammar, text: "Is there a hospital in this street?", translation: "这条街上有医院吗？", explanation: "问“有没有”，把 There is 变成 Is there。回答用“Yes, there is.”或“No, there isn't.”。"}
      - id: bamboo-4a-2b
        title: The noodle shop
        translation: 面馆
        image: steaming-bowl
        cards:
          - {id: w1, kind: word, text: street, translation: 街道}
          - {id: w2, kind: word, text: corner, translation: 拐角；角落}
          - {id: w3, kind: word, text: restaurant, translation: 餐馆, image: fork-and-knife-with-plate}
          - {id: w4, kind: word, text: early, translation: 早的}
          - {id: w5, kind: word, text: friendly, translation: 友好的, image: hugging-face}
          - {id: p1, kind: paragraph, passage: reading, text: "There is a small restaurant on the corner of our street. Mr Ma opens it early every morning. He can pull noodles as long as a skipping rope.", translation: "我们这条街的拐角处有一家小餐馆。马师傅每天一大早就开门。他能把面条拉得像跳绳那么长。"}
          - {id: p2, kind: paragraph, passage: reading, text: "He is friendly, and he knows everyone's name. Dumpling visits him every day at twelve. Now we know why our cat is so round!", translation: "他很友好，叫得出每个人的名字。饺子每天十二点都去拜访他。现在我们知道自家的猫为什么这么圆了！"}
          - {id: s1, kind: sentence, key: true, text: "The shop opens at six.", translation: "这家店六点开门。"}
          - {id: s2, kind: sentence, key: true, text: "I like living here.", translation: "我喜欢住在这里。"}
          - {id: g1, kind: grammar, text: "The cat is as round as a ball.", translation: "这只猫圆得像个球。", explanation: "“as + 形容词 + as”表示“和……一样”。"}
  - label: Unit 3
    title: Eating out
    translation: 外出就餐
    lessons:
      - id: bamboo-4a-3a
        title: "May I have the menu?"
        translation: 可以给我菜单吗？
        image: fork-and-knife-with-plate
        cards:
          - {id: w1, kind: word, text: menu, translation: 菜单}
          - {id: w2, kind: word, text: order, translation: 点菜}
          - {id: w3, kind: word, text: sandwich, translation: 三明治, image: sandwich}
          - {id: w4, kind: word, text: pizza, translation: 比萨饼, image: pizza}
          - {id: w5, kind: word, text: thirsty, translation: 口渴的}
          - {id: s1, kind: sentence, speaker: Waiter, passage: talk, key: true, text: "Are you ready to order?", translation: "可以点菜了吗？"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Yes. I'd like a chicken sandwich, please.", translation: "可以。我想要一个鸡肉三明治。"}
          - {id: s3, kind: sentence, speaker: Theo, passage: talk, text: "I'd like a small pizza. And some water, because I'm thirsty.", translation: "我想要一个小比萨饼。再要点水，我渴了。"}
          - {id: s4, kind: sentence, speaker: Waiter, passage: talk, text: "Shall I cut it into four pieces or eight?", translation: "要切成四块还是八块？"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "Four, please. I can't eat eight!", translation: "请切四块。八块我可吃不完！"}
          - {id: s6, kind: sentence, text: "May I have the menu, please?", translation: "请给我菜单好吗？"}
          - {id: g1, kind: grammar, text: "Would you like tea or juice?", translation: "你想喝茶还是果汁？", explanation: "用 or 让别人二选一。回答时直接说出选哪个，不用 Yes 或 No。"}
      - id: bamboo-4a-3b
        title: Clean plates
        translation: 光盘行动
        image: cooked-rice
        cards:
          - {id: w1, kind: word, text: waste, translation: 浪费}
          - {id: w2, kind: word, text: enough, translation: 足够}
          - {id: w3, kind: word, text: full, translation: 饱的}
          - {id: w4, kind: word, text: field, translation: 田野, image: sheaf-of-rice}
          - {id: w5, kind: word, text: farmer, translation: 农民, image: man-farmer-light}
          - {id: p1, kind: paragraph, passage: reading, text: "Every day, our school throws away a lot of rice. Mr Lu shows us a photo of a farmer. She is working in a field under the hot sun.", translation: "每天，我们学校都会倒掉许多米饭。陆老师给我们看了一张农民的照片。她正顶着烈日在田里干活。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Now we only take a little at first. If we are still hungry, we ask for more. Our plates are so clean that we can see our faces in them!", translation: "现在我们一开始只盛一点儿。如果还饿，就再去添。我们的盘子干净得能照出自己的脸！"}
          - {id: s1, kind: sentence, key: true, text: "Don't waste food.", translation: "不要浪费粮食。"}
          - {id: s2, kind: sentence, key: true, text: "That's enough, thank you.", translation: "够了，谢谢。"}
          - {id: s3, kind: sentence, text: "I'm full now.", translation: "我现在吃饱了。"}
          - {id: g1, kind: grammar, text: "There is too much rice in my bowl.", translation: "我碗里的米饭太多了。", explanation: "rice、water 这类不能数的东西，“太多”说 too much；能数的东西说 too many。"}
  - label: Unit 4
    title: Feelings
    translation: 心情
    lessons:
      - id: bamboo-4a-4a
        title: "Why are you angry?"
        translation: 你为什么生气？
        image: angry-face
        cards:
          - {id: w1, kind: word, text: angry, translation: 生气的, image: angry-face}
          - {id: w2, kind: word, text: why, translation: 为什么}
          - {id: w3, kind: word, text: because, translation: 因为}
          - {id: w4, kind: word, text: calm, translation: 平静的, image: relieved-face}
          - {id: w5, kind: word, text: breathe, translation: 呼吸}
          - {id: s1, kind: sentence, speaker: Bolt, passage: talk, key: true, text: "Your face is red, Kai. Why are you angry?", translation: "凯凯，你的脸红了。你为什么生气？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Because I can't finish this puzzle. One piece is missing!", translation: "因为我拼不完这幅拼图。少了一块！"}
          - {id: s3, kind: sentence, speaker: Bolt, passage: talk, text: "Breathe in slowly and count to five.", translation: "慢慢吸气，数到五。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "OK, I'm calm now.", translation: "好了，我现在平静了。"}
          - {id: s5, kind: sentence, speaker: Bolt, passage: talk, text: "Good. Now stand up. You're sitting on it.", translation: "很好。现在站起来吧。你正坐在它上面呢。"}
          - {id: g1, kind: grammar, text: "I'm happy because it's Friday.", translation: "我很高兴，因为今天是星期五。", explanation: "用 why 问“为什么”，用 because 回答“因为”。"}
      - id: bamboo-4a-4b
        title: A stormy night
        translation: 暴风雨之夜
        image: cloud-with-lightning-and-rain
        cards:
          - {id: w1, kind: word, text: storm, translation: 暴风雨, image: cloud-with-lightning-and-rain}
          - {id: w2, kind: word, text: dark, translation: 黑暗的}
          - {id: w3, kind: word, text: afraid, translation: 害怕的, image: fearful-face}
          - {id: w4, kind: word, text: brave, translation: 勇敢的}
          - {id: w5, kind: word, text: torch, translation: 手电筒, image: flashlight}
          - {id: p1, kind: paragraph, passage: reading, text: "There is a big storm tonight, and the house is dark. Duoduo is afraid. Then she hears a small cry under the bed.", translation: "今晚有一场暴风雨，屋子里黑漆漆的。朵朵很害怕。这时，她听见床底下传来轻轻的叫声。"}
          - {id: p2, kind: paragraph, passage: reading, text: "She takes her torch and finds Dumpling there. She holds him and sings to him. It is easy to be brave when someone needs you.", translation: "她拿起手电筒，发现饺子在那儿。她抱着他，给他唱歌。有人需要你的时候，勇敢就变得容易了。"}
          - {id: s1, kind: sentence, key: true, text: "Don't be afraid. I'm here.", translation: "别害怕。有我在呢。"}
          - {id: s2, kind: sentence, key: true, text: "You are very brave.", translation: "你真勇敢。"}
          - {id: g1, kind: grammar, text: "Are you afraid of the dark?", translation: "你怕黑吗？", explanation: "说“害怕某样东西”，用 be afraid of，不要漏掉 of。"}
  - label: Unit 5
    title: Jobs
    translation: 职业
    lessons:
      - id: bamboo-4a-5a
        title: "What does she do?"
        translation: 她是做什么的？
        image: scientist-light
        cards:
          - {id: w1, kind: word, text: engineer, translation: 工程师, image: mechanic-light}
          - {id: w2, kind: word, text: factory, translation: 工厂, image: factory}
          - {id: w3, kind: word, text: work, translation: 工作}
          - {id: w4, kind: word, text: aunt, translation: 阿姨；姑姑, image: woman-light}
          - {id: w5, kind: word, text: thousand, translation: 千}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "What does your aunt do, Kai?", translation: "凯凯，你的姑姑是做什么的？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, text: "She's an engineer. She makes robots.", translation: "她是工程师。她制造机器人。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Where does she work?", translation: "她在哪儿工作？"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "She works in a big factory.", translation: "她在一家大工厂工作。"}
          - {id: s5, kind: sentence, speaker: Bolt, passage: talk, text: "I call her Mum. I have two thousand brothers and sisters!", translation: "我管她叫妈妈。我有两千个兄弟姐妹！"}
          - {id: g1, kind: grammar, text: "What does your father do?", translation: "你爸爸是做什么工作的？", explanation: "问他或她的职业，用“What does... do?”。前面有了 does，后面的 do 就不再变化。"}
      - id: bamboo-4a-5b
        title: Dad drives a bus
        translation: 爸爸开公交车
        image: oncoming-bus
        cards:
          - {id: w1, kind: word, text: drive, translation: 驾驶}
          - {id: w2, kind: word, text: start, translation: 开始}
          - {id: w3, kind: word, text: finish, translation: 完成}
          - {id: w4, kind: word, text: careful, translation: 小心的；仔细的}
          - {id: w5, kind: word, text: proud, translation: 自豪的；骄傲的}
          - {id: p1, kind: paragraph, passage: reading, text: "My father drives the number nine bus. He starts work at five and finishes at two. He is always careful, and he waits for old people to sit down.", translation: "我爸爸开九路公交车。他五点上班，两点下班。他总是很细心，会等老人坐稳。"}
          - {id: p2, kind: paragraph, passage: reading, text: "He takes doctors to the hospital and children to school. He says the city can't wake up without him. I am proud of my dad.", translation: "他把医生送到医院，把孩子送到学校。他说，没有他，这座城市就醒不过来。我为爸爸感到自豪。"}
          - {id: s1, kind: sentence, key: true, text: "He goes to work very early.", translation: "他很早就去上班。"}
          - {id: s2, kind: sentence, key: true, text: "Every job is important.", translation: "每一份工作都很重要。"}
          - {id: g1, kind: grammar, text: "He washes the bus and goes home.", translation: "他洗好公交车就回家。", explanation: "主语是 he 或 she 时，go、wash、finish、watch 这些动词后面要加 es。"}
  - label: Unit 6
    title: Winter holidays
    translation: 寒假
    lessons:
      - id: bamboo-4a-6a
        title: Let's go skating
        translation: 我们去滑冰吧
        image: ice-skate
        cards:
          - {id: w1, kind: word, text: skate, translation: 滑冰, image: ice-skate}
          - {id: w2, kind: word, text: ski, translation: 滑雪, image: skier-light}
          - {id: w3, kind: word, text: ice, translation: 冰, image: ice}
          - {id: w4, kind: word, text: snow, translation: 雪, image: snowflake}
          - {id: w5, kind: word, text: fall, translation: 摔倒}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Let's go skating this afternoon.", translation: "今天下午我们去滑冰吧。"}
          - {id: s2, kind: sentence, speaker: Theo, passage: talk, text: "But I always fall over on the ice.", translation: "可是我在冰上总是摔倒。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Don't worry. I can teach you.", translation: "别担心。我可以教你。"}
          - {id: s4, kind: sentence, speaker: Theo, passage: talk, text: "Look, I'm skating! Ruby, how do I stop?", translation: "看，我滑起来了！露比，怎么停下来？"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, text: "That's the next lesson. Try that soft snow!", translation: "那是下一课的内容。试试那堆软软的雪吧！"}
          - {id: g1, kind: grammar, text: "We go swimming in summer and go skiing in winter.", translation: "我们夏天去游泳，冬天去滑雪。", explanation: "“go + 动词的 ing 形式”表示去做某项活动，如 go skating、go shopping。"}
      - id: bamboo-4a-6b
        title: Two winter festivals
        translation: 冬天里的两个节日
        image: christmas-tree
        cards:
          - {id: w1, kind: word, text: Christmas, translation: 圣诞节, image: christmas-tree}
          - {id: w2, kind: word, text: Spring Festival, translation: 春节, image: firecracker}
          - {id: w3, kind: word, text: gift, translation: 礼物, image: wrapped-gift}
          - {id: w4, kind: word, text: dumpling, translation: 饺子, image: dumpling}
          - {id: w5, kind: word, text: both, translation: 两个都}
          - {id: p1, kind: paragraph, passage: reading, text: "Ruby's family has two winter festivals. At Christmas, they put lights on a tree and give gifts. At the Spring Festival, they make dumplings with Duoduo's family.", translation: "露比家冬天要过两个节日。圣诞节，他们给树挂上彩灯，互送礼物。春节，他们和朵朵一家一起包饺子。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Ruby's dumplings look like little socks, but they taste good. Which festival does she like? She likes both, because everyone is together.", translation: "露比包的饺子像一只只小袜子，不过味道很好。她喜欢哪个节日呢？她两个都喜欢，因为大家都聚在一起。"}
          - {id: s1, kind: sentence, key: true, text: "What do you do at the Spring Festival?", translation: "你们春节做什么？"}
          - {id: s2, kind: sentence, key: true, text: "We visit our family and friends.", translation: "我们走亲访友。"}
          - {id: g1, kind: grammar, text: "They invite us, and we thank them.", translation: "他们邀请我们，我们感谢他们。", explanation: "we 和 they 放在动词后面时，要变成 us 和 them。"}
