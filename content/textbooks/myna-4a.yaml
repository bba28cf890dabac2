id: myna-4a
publisher: myna
title: Myna English 4A
grade: 4
term: up
startGrade: g3
isbn: "9799000004019"
cover: {color: yellow, image: house-with-garden}
speakers:
  Anan: girl-light
  Oscar: boy-medium-light
  Miss Tang: woman-teacher-light
  Lele: boy-light
  Mia: girl-medium-light
  Dad: man-light
  Mum: woman-light
  Inky: blackbird
  Grandma: old-woman-light
  Grandpa: old-man-light
  Coco: girl-medium-light
units:
  - label: Unit 1
    title: Our classroom
    translation: 我们的教室
    lessons:
      - id: myna-4a-1a
        title: A new classroom
        translation: 新教室
        image: school
        cards:
          - {id: w1, kind: word, text: classroom, translation: 教室}
          - {id: w2, kind: word, text: blackboard, translation: 黑板}
          - {id: w3, kind: word, text: light, translation: 灯, image: light-bulb}
          - {id: w4, kind: word, text: computer, translation: 电脑, image: laptop}
          - {id: w5, kind: word, text: map, translation: 地图, image: world-map}
          - {id: s1, kind: sentence, speaker: Anan, passage: talk, text: "We have a new classroom. It's so bright!", translation: "我们有新教室了。真明亮！"}
          - {id: s2, kind: sentence, speaker: Oscar, passage: talk, key: true, text: "What's in the classroom?", translation: "教室里有什么？"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, key: true, text: "There is a big map on the wall.", translation: "墙上有一张大地图。"}
          - {id: s4, kind: sentence, speaker: Oscar, passage: talk, text: "Where is my seat?", translation: "我的座位在哪儿？"}
          - {id: s5, kind: sentence, speaker: Anan, passage: talk, text: "It's next to the teacher's desk.", translation: "就在讲台旁边。"}
          - {id: s6, kind: sentence, speaker: Oscar, passage: talk, text: "Oh dear. No more biscuits for me!", translation: "哎呀。我再也吃不成饼干了！"}
          - {id: s7, kind: sentence, text: "There is a light above the blackboard.", translation: "黑板上方有一盏灯。"}
          - {id: g1, kind: grammar, text: "There is a computer on the desk.", translation: "书桌上有一台电脑。", explanation: "表示“某处有一个东西”，用 There is，地点通常放在句子最后。"}
      - id: myna-4a-1b
        title: Let me help
        translation: 我来帮忙
        image: broom
        cards:
          - {id: w1, kind: word, text: clean, translation: 打扫；擦}
          - {id: w2, kind: word, text: sweep, translation: 扫, image: broom}
          - {id: w3, kind: word, text: floor, translation: 地板}
          - {id: w4, kind: word, text: bin, translation: 垃圾桶, image: wastebasket}
          - {id: w5, kind: word, text: tidy, translation: 整洁的}
          - {id: s1, kind: sentence, speaker: Miss Tang, passage: talk, key: true, text: "Let's clean the classroom.", translation: "我们来打扫教室吧。"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, key: true, text: "Let me sweep the floor.", translation: "我来扫地。"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, text: "Let me clean the windows.", translation: "我来擦窗户。"}
          - {id: s4, kind: sentence, speaker: Oscar, passage: talk, text: "Let me watch you!", translation: "我来看着你们干！"}
          - {id: s5, kind: sentence, speaker: Miss Tang, passage: talk, text: "Here is the bin, Oscar. Please take it out.", translation: "垃圾桶在这儿，奥斯卡。请把它拿出去。"}
          - {id: p1, kind: paragraph, passage: reading, text: "Now the room is clean and tidy. Miss Tang gives us all a star.", translation: "现在教室又干净又整洁。唐老师给了我们每人一颗星。"}
          - {id: g1, kind: grammar, text: "Let me open the door.", translation: "我来开门。", explanation: "主动帮忙时说“Let me + 动词”，意思是“让我来……”。Let's 则是“我们一起……”。"}
  - label: Unit 2
    title: My friends
    translation: 我的朋友
    lessons:
      - id: myna-4a-2a
        title: She has long hair
        translation: 她留着长头发
        image: girl-light
        cards:
          - {id: w1, kind: word, text: tall, translation: 高的}
          - {id: w2, kind: word, text: short, translation: 短的；矮的}
          - {id: w3, kind: word, text: long, translation: 长的}
          - {id: w4, kind: word, text: hair, translation: 头发}
          - {id: w5, kind: word, text: strong, translation: 强壮的；结实的}
          - {id: s1, kind: sentence, speaker: Mia, passage: talk, text: "Guess! Who is my good friend?", translation: "猜一猜！谁是我的好朋友？"}
          - {id: s2, kind: sentence, speaker: Dad, passage: talk, text: "Is your friend a boy or a girl?", translation: "你的朋友是男孩还是女孩？"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, key: true, text: "A girl. She has long black hair.", translation: "是女孩。她留着乌黑的长发。"}
          - {id: s4, kind: sentence, speaker: Mia, passage: talk, key: true, text: "She is tall and strong.", translation: "她又高又壮。"}
          - {id: s5, kind: sentence, speaker: Dad, passage: talk, text: "Is her name Anan?", translation: "她的名字是安安吗？"}
          - {id: s6, kind: sentence, speaker: Mia, passage: talk, text: "Yes! She's right behind you.", translation: "对！她就在你身后呢。"}
          - {id: g1, kind: grammar, text: "He has short hair.", translation: "他留着短头发。", explanation: "说“我有”用 I have；说“他有、她有”时，have 要变成 has。"}
      - id: myna-4a-2b
        title: A quiet friend
        translation: 一个安静的朋友
        image: handshake
        cards:
          - {id: w1, kind: word, text: quiet, translation: 安静的, image: shushing-face}
          - {id: w2, kind: word, text: friendly, translation: 友好的, image: hugging-face}
          - {id: w3, kind: word, text: kind, translation: 善良的}
          - {id: w4, kind: word, text: funny, translation: 好笑的, image: face-with-tears-of-joy}
          - {id: w5, kind: word, text: share, translation: 分享}
          - {id: p1, kind: paragraph, passage: reading, text: "Coco is quiet. She likes books and animals. Oscar is noisy and funny.", translation: "可可很安静。她喜欢书和动物。奥斯卡爱吵闹，也很逗。"}
          - {id: p2, kind: paragraph, passage: reading, text: "One day Oscar has no lunch. Coco shares her noodles with him. Now they are good friends.", translation: "有一天，奥斯卡没带午饭。可可把自己的面条分给他吃。现在他们是好朋友了。"}
          - {id: s1, kind: sentence, key: true, text: "She is kind to everyone.", translation: "她对每个人都很友善。"}
          - {id: s2, kind: sentence, key: true, text: "Good friends help each other.", translation: "好朋友互相帮助。"}
          - {id: s3, kind: sentence, text: "My classmates are friendly.", translation: "我的同学们很友好。"}
          - {id: g1, kind: grammar, text: "His name is Oscar, and her name is Coco.", translation: "他叫奥斯卡，她叫可可。", explanation: "his 是“他的”，her 是“她的”，后面要跟名词。"}
  - label: Unit 3
    title: My home
    translation: 我的家
    lessons:
      - id: myna-4a-3a
        title: "Is he in the kitchen?"
        translation: 他在厨房里吗？
        image: house
        cards:
          - {id: w1, kind: word, text: bedroom, translation: 卧室}
          - {id: w2, kind: word, text: kitchen, translation: 厨房}
          - {id: w3, kind: word, text: bathroom, translation: 浴室, image: bathtub}
          - {id: w4, kind: word, text: living room, translation: 客厅}
          - {id: w5, kind: word, text: sofa, translation: 沙发, image: couch-and-lamp}
          - {id: s1, kind: sentence, speaker: Lele, passage: talk, key: true, text: "Mum, is Inky in the living room?", translation: "妈妈，墨墨在客厅里吗？"}
          - {id: s2, kind: sentence, speaker: Mum, passage: talk, text: "No, he isn't. Look in the kitchen.", translation: "不，他不在。去厨房看看。"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, text: "He isn't there. Listen! What's that?", translation: "他不在那儿。听！那是什么声音？"}
          - {id: s4, kind: sentence, speaker: Inky, passage: talk, text: "Wash your face! Wash your face!", translation: "洗洗脸！洗洗脸！"}
          - {id: s5, kind: sentence, speaker: Mum, passage: talk, key: true, text: "He's in the bathroom.", translation: "他在浴室里。"}
          - {id: s6, kind: sentence, speaker: Lele, passage: talk, text: "He's having a bath in my cup!", translation: "他正在我的杯子里洗澡呢！"}
          - {id: s7, kind: sentence, text: "He isn't on the sofa.", translation: "他不在沙发上。"}
          - {id: g1, kind: grammar, text: "Is she in the bedroom?", translation: "她在卧室里吗？", explanation: "说在哪个房间，用“in the + 房间”。回答说“Yes, she is.”或“No, she isn't.”。"}
      - id: myna-4a-3b
        title: Mia's room
        translation: 米娅的房间
        image: bed
        cards:
          - {id: w1, kind: word, text: bed, translation: 床, image: bed}
          - {id: w2, kind: word, text: lamp, translation: 台灯}
          - {id: w3, kind: word, text: shelf, translation: 架子}
          - {id: w4, kind: word, text: picture, translation: 图画, image: framed-picture}
          - {id: w5, kind: word, text: clock, translation: 钟, image: mantelpiece-clock}
          - {id: p1, kind: paragraph, passage: reading, text: "My room is small, but I love it. There is a bed and a yellow lamp. There are ten books on the shelf.", translation: "我的房间很小，但我很喜欢。里面有一张床和一盏黄色的台灯。架子上有十本书。"}
          - {id: p2, kind: paragraph, passage: reading, text: "There are two clocks. One tells Beijing time. The other tells London time, so I know when to call Grandma.", translation: "房间里有两个钟。一个显示北京时间。另一个显示伦敦时间，这样我就知道什么时候给奶奶打电话了。"}
          - {id: s1, kind: sentence, key: true, text: "There are three pictures on the wall.", translation: "墙上有三幅画。"}
          - {id: s2, kind: sentence, key: true, text: "Welcome to my room!", translation: "欢迎来到我的房间！"}
          - {id: g1, kind: grammar, text: "There are two chairs in my room.", translation: "我的房间里有两把椅子。", explanation: "有一个东西用 There is，有两个或更多用 There are。"}
  - label: Unit 4
    title: Dinner is ready
    translation: 晚饭好了
    lessons:
      - id: myna-4a-4a
        title: "What would you like?"
        translation: 你想吃什么？
        image: steaming-bowl
        cards:
          - {id: w1, kind: word, text: rice, translation: 米饭, image: cooked-rice}
          - {id: w2, kind: word, text: noodles, translation: 面条, image: steaming-bowl}
          - {id: w3, kind: word, text: beef, translation: 牛肉, image: cut-of-meat}
          - {id: w4, kind: word, text: soup, translation: 汤, image: pot-of-food}
          - {id: w5, kind: word, text: vegetable, translation: 蔬菜, image: leafy-green}
          - {id: s1, kind: sentence, speaker: Grandma, passage: talk, key: true, text: "What would you like for dinner?", translation: "晚饭你们想吃什么？"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, key: true, text: "I'd like some beef noodles, please.", translation: "我想吃牛肉面。"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, text: "I'd like some rice and vegetables.", translation: "我想吃米饭和蔬菜。"}
          - {id: s4, kind: sentence, speaker: Grandpa, passage: talk, text: "I'd like noodles, rice, fish and soup.", translation: "我想吃面条、米饭和鱼，还想喝汤。"}
          - {id: s5, kind: sentence, speaker: Grandma, passage: talk, text: "Then you can come and help me cook!", translation: "那你就来帮我做饭吧！"}
          - {id: g1, kind: grammar, text: "I'd like some soup.", translation: "我想喝点汤。", explanation: "I'd like 是 I would like 的缩写，意思是“我想要”，比 I want 更有礼貌。"}
      - id: myna-4a-4b
        title: Chopsticks for Oscar
        translation: 奥斯卡学用筷子
        image: chopsticks
        cards:
          - {id: w1, kind: word, text: chopsticks, translation: 筷子, image: chopsticks}
          - {id: w2, kind: word, text: spoon, translation: 勺子, image: spoon}
          - {id: w3, kind: word, text: fork, translation: 叉子, image: fork-and-knife}
          - {id: w4, kind: word, text: bowl, translation: 碗, image: bowl-with-spoon}
          - {id: w5, kind: word, text: dumpling, translation: 饺子, image: dumpling}
          - {id: s1, kind: sentence, speaker: Mum, passage: talk, text: "Help yourself to the dumplings, Oscar.", translation: "奥斯卡，饺子随便吃。"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, key: true, text: "Would you like a fork?", translation: "你想要一把叉子吗？"}
          - {id: s3, kind: sentence, speaker: Oscar, passage: talk, key: true, text: "No, thanks. I can use chopsticks.", translation: "不用，谢谢。我会用筷子。"}
          - {id: s4, kind: sentence, speaker: Oscar, passage: talk, text: "Oops! My dumpling is in the soup.", translation: "哎呀！我的饺子掉进汤里了。"}
          - {id: s5, kind: sentence, speaker: Lele, passage: talk, text: "It can swim! Try again.", translation: "它会游泳呢！再试一次。"}
          - {id: s6, kind: sentence, speaker: Oscar, passage: talk, text: "Look, I've got it!", translation: "看，我夹住了！"}
          - {id: s7, kind: sentence, text: "There are six dumplings in my bowl.", translation: "我的碗里有六个饺子。"}
          - {id: g1, kind: grammar, text: "Would you like a spoon?", translation: "你想要一把勺子吗？", explanation: "问别人要不要，用“Would you like...?”。要就说“Yes, please.”，不要就说“No, thanks.”。"}
  - label: Unit 5
    title: People at work
    translation: 工作中的人们
    lessons:
      - id: myna-4a-5a
        title: "What's her job?"
        translation: 她是做什么工作的？
        image: woman-health-worker-light
        cards:
          - {id: w1, kind: word, text: doctor, translation: 医生, image: man-health-worker-light}
          - {id: w2, kind: word, text: nurse, translation: 护士, image: woman-health-worker-light}
          - {id: w3, kind: word, text: driver, translation: 司机}
          - {id: w4, kind: word, text: cook, translation: 厨师, image: cook-light}
          - {id: w5, kind: word, text: job, translation: 工作；职业}
          - {id: s1, kind: sentence, speaker: Coco, passage: talk, key: true, text: "What's your mother's job?", translation: "你妈妈是做什么工作的？"}
          - {id: s2, kind: sentence, speaker: Anan, passage: talk, key: true, text: "She's a doctor. She works in a hospital.", translation: "她是医生。她在医院工作。"}
          - {id: s3, kind: sentence, speaker: Coco, passage: talk, text: "What about your father?", translation: "那你爸爸呢？"}
          - {id: s4, kind: sentence, speaker: Anan, passage: talk, text: "He's a cook in a big restaurant.", translation: "他是一家大餐馆的厨师。"}
          - {id: s5, kind: sentence, speaker: Coco, passage: talk, text: "Lucky you! Does he cook at home?", translation: "你真幸运！他在家做饭吗？"}
          - {id: s6, kind: sentence, speaker: Anan, passage: talk, text: "No, Grandpa does!", translation: "不，是爷爷做！"}
          - {id: s7, kind: sentence, text: "My aunt is a nurse.", translation: "我的阿姨是护士。"}
          - {id: g1, kind: grammar, text: "My uncle is a driver.", translation: "我的叔叔是司机。", explanation: "说一个人的职业时，职业前面要加 a 或 an，如 a nurse、an artist。"}
      - id: myna-4a-5b
        title: Early in the morning
        translation: 大清早
        image: sunrise
        cards:
          - {id: w1, kind: word, text: cleaner, translation: 清洁工}
          - {id: w2, kind: word, text: police officer, translation: 警察, image: police-officer-light}
          - {id: w3, kind: word, text: postman, translation: 邮递员}
          - {id: w4, kind: word, text: street, translation: 街道}
          - {id: w5, kind: word, text: busy, translation: 忙碌的}
          - {id: p1, kind: paragraph, passage: reading, text: "It is five in the morning. We are still in bed. But a cleaner is already in the street.", translation: "现在是早晨五点。我们还在床上。可是清洁工已经在街上了。"}
          - {id: p2, kind: paragraph, passage: reading, text: "At seven, a police officer helps us cross the road. The postman is busy, too. We say thank you to them all.", translation: "七点，警察帮助我们过马路。邮递员也很忙。我们对他们每个人说谢谢。"}
          - {id: s1, kind: sentence, key: true, text: "They work hard every day.", translation: "他们每天都辛勤工作。"}
          - {id: s2, kind: sentence, key: true, text: "Thank you for your help.", translation: "谢谢你的帮助。"}
          - {id: g1, kind: grammar, text: "They are workers.", translation: "他们是工人。", explanation: "they 是“他们”，后面用 are，表示职业的词也要变成复数。"}
  - label: Unit 6
    title: Weather and clothes
    translation: 天气与衣服
    lessons:
      - id: myna-4a-6a
        title: "What's the weather like?"
        translation: 天气怎么样？
        image: sun-behind-rain-cloud
        cards:
          - {id: w1, kind: word, text: weather, translation: 天气, image: sun-behind-cloud}
          - {id: w2, kind: word, text: sunny, translation: 晴朗的, image: sun}
          - {id: w3, kind: word, text: rainy, translation: 下雨的, image: cloud-with-rain}
          - {id: w4, kind: word, text: windy, translation: 有风的, image: wind-face}
          - {id: w5, kind: word, text: cold, translation: 冷的, image: cold-face}
          - {id: w6, kind: word, text: umbrella, translation: 雨伞, image: umbrella}
          - {id: s1, kind: sentence, speaker: Mia, passage: talk, key: true, text: "Hello, Grandma! What's the weather like in London?", translation: "你好，奶奶！伦敦的天气怎么样？"}
          - {id: s2, kind: sentence, speaker: Grandma, passage: talk, key: true, text: "It's cold and rainy.", translation: "很冷，还下着雨。"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, text: "Again? It's sunny here.", translation: "又下雨？这里是晴天。"}
          - {id: s4, kind: sentence, speaker: Grandma, passage: talk, text: "It's windy, too. Oh, there goes my umbrella!", translation: "还刮着风呢。哎呀，我的伞飞走了！"}
          - {id: g1, kind: grammar, text: "It's windy today.", translation: "今天有风。", explanation: "说天气用 It's 开头。wind、rain、cloud 后面加 y，就变成了描述天气的词。"}
      - id: myna-4a-6b
        title: A scarf for the snowman
        translation: 给雪人的围巾
        image: snowman
        cards:
          - {id: w1, kind: word, text: coat, translation: 外套, image: coat}
          - {id: w2, kind: word, text: scarf, translation: 围巾, image: scarf}
          - {id: w3, kind: word, text: glove, translation: 手套, image: gloves}
          - {id: w4, kind: word, text: snowman, translation: 雪人, image: snowman}
          - {id: w5, kind: word, text: put on, translation: 穿上；戴上}
          - {id: s1, kind: sentence, speaker: Lele, passage: talk, text: "It's snowing! Can I go outside?", translation: "下雪了！我可以出去吗？"}
          - {id: s2, kind: sentence, speaker: Mum, passage: talk, key: true, text: "Yes, but put on your coat.", translation: "可以，不过要穿上外套。"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, text: "What a nice snowman!", translation: "多漂亮的雪人啊！"}
          - {id: s4, kind: sentence, speaker: Anan, passage: talk, key: true, text: "Whose scarf is this?", translation: "这是谁的围巾？"}
          - {id: s5, kind: sentence, speaker: Lele, passage: talk, text: "It's my dad's. The hat is his, too.", translation: "是我爸爸的。帽子也是他的。"}
          - {id: s6, kind: sentence, speaker: Dad, passage: talk, text: "So that's why I'm so cold!", translation: "怪不得我这么冷呢！"}
          - {id: g1, kind: grammar, text: "Whose gloves are these?", translation: "这是谁的手套？", explanation: "whose 用来问“谁的”。一件东西问“Whose... is this?”，成双的或多件东西问“Whose... are these?”。"}
