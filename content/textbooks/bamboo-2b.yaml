id: bamboo-2b
publisher: bamboo
title: Bamboo English 2B
grade: 2
term: down
startGrade: g1
isbn: "9799000012021"
cover: {color: yellow, image: baby-chick}
speakers:
  Ruby: girl-medium-dark
  Kai: boy-light
  Mr Lu: man-teacher-light
  Dad: man-light
  Theo: boy-medium-light
  Grandpa: old-man-light
  Duoduo: girl-light
  Mum: woman-light
  Aunt: woman-scientist-light
  Bolt: robot
units:
  - label: Unit 1
    title: Spring is coming
    translation: 春天来了
    lessons:
      - id: bamboo-2b-1a
        title: "How is the weather?"
        translation: 天气怎么样？
        image: sun-behind-cloud
        cards:
          - {id: w1, kind: word, text: sunny, translation: 晴朗的, image: sun}
          - {id: w2, kind: word, text: cloudy, translation: 多云的, image: cloud}
          - {id: w3, kind: word, text: windy, translation: 有风的, image: wind-face}
          - {id: w4, kind: word, text: rainy, translation: 下雨的, image: cloud-with-rain}
          - {id: w5, kind: word, text: warm, translation: 暖和的}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "How is the weather today?", translation: "今天天气怎么样？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "It's warm and windy.", translation: "又暖和又有风。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "Good! Let's fly a kite.", translation: "太好了！我们去放风筝吧。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "Look! What's that in the sky?", translation: "看！天上那是什么？"}
          - {id: s5, kind: sentence, speaker: Mr Lu, passage: talk, text: "That's my hat!", translation: "那是我的帽子！"}
          - {id: s6, kind: sentence, text: "It's cloudy and rainy.", translation: "天上有云，还下着雨。"}
          - {id: g1, kind: grammar, text: "It's sunny.", translation: "天气晴朗。", explanation: "sun 是“太阳”，sunny 是“晴朗的”；rain 是“雨”，rainy 是“下雨的”。"}
      - id: bamboo-2b-1b
        title: Little tadpoles
        translation: 小蝌蚪
        image: frog
        cards:
          - {id: w1, kind: word, text: spring, translation: 春天, image: cherry-blossom}
          - {id: w2, kind: word, text: pond, translation: 池塘}
          - {id: w3, kind: word, text: tadpole, translation: 蝌蚪}
          - {id: w4, kind: word, text: leg, translation: 腿, image: leg-light}
          - {id: w5, kind: word, text: grow, translation: 生长, image: seedling}
          - {id: p1, kind: paragraph, passage: reading, text: "It is spring. Look in the pond! The tadpoles are small and black.", translation: "春天到了。往池塘里看！蝌蚪小小的、黑黑的。"}
          - {id: p2, kind: paragraph, passage: reading, text: "They grow two legs. They grow four legs. Goodbye, tails! Hello, frogs!", translation: "它们长出两条腿。它们长出四条腿。再见，尾巴！你们好，青蛙！"}
          - {id: s1, kind: sentence, key: true, text: "Spring is here.", translation: "春天来了。"}
          - {id: s2, kind: sentence, key: true, text: "The frogs can jump.", translation: "青蛙会跳。"}
          - {id: g1, kind: grammar, text: "They have four legs.", translation: "它们有四条腿。", explanation: "they 是“它们”或“他们”。“它们有”说 They have。"}
  - label: Unit 2
    title: My day
    translation: 我的一天
    lessons:
      - id: bamboo-2b-2a
        title: Time to get up
        translation: 该起床了
        image: alarm-clock
        cards:
          - {id: w1, kind: word, text: get up, translation: 起床}
          - {id: w2, kind: word, text: wash, translation: 洗}
          - {id: w3, kind: word, text: brush, translation: 刷, image: toothbrush}
          - {id: w4, kind: word, text: teeth, translation: 牙齿（复数）, image: tooth}
          - {id: w5, kind: word, text: breakfast, translation: 早餐, image: cooking}
          - {id: s1, kind: sentence, speaker: Dad, passage: talk, key: true, text: "It's time to get up.", translation: "该起床了。"}
          - {id: s2, kind: sentence, speaker: Theo, passage: talk, text: "But I'm sleepy.", translation: "可是我很困。"}
          - {id: s3, kind: sentence, speaker: Dad, passage: talk, key: true, text: "Wash your face and brush your teeth.", translation: "去洗脸刷牙。"}
          - {id: s4, kind: sentence, speaker: Theo, passage: talk, text: "Five more minutes, Dad.", translation: "爸爸，再睡五分钟。"}
          - {id: s5, kind: sentence, speaker: Dad, passage: talk, text: "We have pancakes for breakfast.", translation: "早餐有薄煎饼哦。"}
          - {id: s6, kind: sentence, speaker: Theo, passage: talk, text: "I'm up! I'm up!", translation: "我起来了！我起来了！"}
          - {id: g1, kind: grammar, text: "It's time to go.", translation: "该走了。", explanation: "It's time to 是“该……了”，后面接要做的事。"}
      - id: bamboo-2b-2b
        title: "What time is it?"
        translation: 几点了？
        image: twelve-oclock
        cards:
          - {id: w1, kind: word, text: clock, translation: 钟, image: mantelpiece-clock}
          - {id: w2, kind: word, text: o'clock, translation: ……点钟, image: three-oclock}
          - {id: w3, kind: word, text: lunch, translation: 午餐, image: bento-box}
          - {id: w4, kind: word, text: dinner, translation: 晚餐, image: pot-of-food}
          - {id: w5, kind: word, text: night, translation: 夜晚, image: night-with-stars}
          - {id: p1, kind: paragraph, passage: reading, text: "It's twelve o'clock. Dumpling wants lunch. It's six o'clock. Dumpling wants dinner.", translation: "十二点了。饺子要吃午饭。六点了。饺子要吃晚饭。"}
          - {id: p2, kind: paragraph, passage: reading, text: "It's night. We all want to sleep. But Dumpling wants to play!", translation: "夜深了。我们都想睡觉。饺子却想玩！"}
          - {id: s1, kind: sentence, key: true, text: "What time is it?", translation: "几点了？"}
          - {id: s2, kind: sentence, key: true, text: "It's nine o'clock.", translation: "九点了。"}
          - {id: g1, kind: grammar, text: "It's three o'clock.", translation: "三点了。", explanation: "说整点，在数字后面加上 o'clock。"}
  - label: Unit 3
    title: On the way
    translation: 在路上
    lessons:
      - id: bamboo-2b-3a
        title: Here comes the bus
        translation: 公交车来了
        image: bus
        cards:
          - {id: w1, kind: word, text: bus, translation: 公交车, image: bus}
          - {id: w2, kind: word, text: taxi, translation: 出租车, image: taxi}
          - {id: w3, kind: word, text: boat, translation: 小船, image: sailboat}
          - {id: w4, kind: word, text: walk, translation: 走路, image: person-walking-light}
          - {id: w5, kind: word, text: school, translation: 学校, image: school}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "I go to school by bus.", translation: "我坐公交车上学。"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "I walk to school.", translation: "我走路上学。"}
          - {id: s3, kind: sentence, speaker: Theo, passage: talk, text: "I go to school by rocket.", translation: "我坐火箭上学。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "Really?", translation: "真的吗？"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "Yes! Rocket is the name of Mum's car.", translation: "真的！“火箭”是我妈妈那辆车的名字。"}
          - {id: s6, kind: sentence, text: "Grandpa goes by boat.", translation: "爷爷坐船去。"}
          - {id: g1, kind: grammar, text: "I go by taxi.", translation: "我坐出租车去。", explanation: "by 后面加上车或船，表示“坐什么去”。"}
      - id: bamboo-2b-3b
        title: "Red light, green light"
        translation: 红灯，绿灯
        image: vertical-traffic-light
        cards:
          - {id: w1, kind: word, text: stop, translation: 停下, image: raised-hand-light}
          - {id: w2, kind: word, text: go, translation: 去}
          - {id: w3, kind: word, text: light, translation: 灯, image: vertical-traffic-light}
          - {id: w4, kind: word, text: road, translation: 马路, image: motorway}
          - {id: w5, kind: word, text: hold, translation: 握住}
          - {id: s1, kind: sentence, speaker: Grandpa, passage: talk, key: true, text: "The light is red. Stop!", translation: "红灯亮了。停！"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, text: "Can we go now?", translation: "我们现在可以走了吗？"}
          - {id: s3, kind: sentence, speaker: Grandpa, passage: talk, text: "Not yet. Hold my hand.", translation: "还不行。拉着我的手。"}
          - {id: s4, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "It's green. Let's go!", translation: "绿灯亮了。我们走吧！"}
          - {id: s5, kind: sentence, speaker: Grandpa, passage: talk, text: "Good girl. Walk, don't run.", translation: "好孩子。慢慢走，不要跑。"}
          - {id: g1, kind: grammar, text: "Don't play in the road.", translation: "不要在马路上玩。", explanation: "提醒别人不要做危险的事，用 Don't 开头。"}
  - label: Unit 4
    title: People who help us
    translation: 帮助我们的人
    lessons:
      - id: bamboo-2b-4a
        title: She is a doctor
        translation: 她是医生
        image: woman-health-worker-light
        cards:
          - {id: w1, kind: word, text: doctor, translation: 医生, image: man-health-worker-light}
          - {id: w2, kind: word, text: nurse, translation: 护士, image: woman-health-worker-light}
          - {id: w3, kind: word, text: driver, translation: 司机}
          - {id: w4, kind: word, text: farmer, translation: 农民, image: man-farmer-light}
          - {id: w5, kind: word, text: help, translation: 帮助}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "My mum is a doctor.", translation: "我的妈妈是医生。"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "My dad is a bus driver.", translation: "我的爸爸是公交车司机。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "Let's play! I'm the doctor.", translation: "我们来玩吧！我当医生。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "Help, doctor! My bus is ill.", translation: "医生，快帮帮忙！我的公交车生病了。"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, text: "Open your door and say ah!", translation: "张开车门，说“啊”！"}
          - {id: s6, kind: sentence, text: "My aunt is a nurse.", translation: "我的阿姨是护士。"}
          - {id: g1, kind: grammar, text: "He is a farmer.", translation: "他是农民。", explanation: "说一个人做什么工作，别忘了在工作前面加 a。"}
      - id: bamboo-2b-4b
        title: I can help
        translation: 我能帮忙
        image: broom
        cards:
          - {id: w1, kind: word, text: table, translation: 桌子}
          - {id: w2, kind: word, text: bowl, translation: 碗, image: bowl-with-spoon}
          - {id: w3, kind: word, text: cup, translation: 杯子, image: teacup-without-handle}
          - {id: w4, kind: word, text: spoon, translation: 勺子, image: spoon}
          - {id: w5, kind: word, text: clean, translation: 擦干净}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Can I help you, Mum?", translation: "妈妈，我能帮你吗？"}
          - {id: s2, kind: sentence, speaker: Mum, passage: talk, text: "Yes. Put the bowls on the table.", translation: "好呀。把碗放到桌子上。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "One, two, three, four.", translation: "一、二、三、四。"}
          - {id: s4, kind: sentence, speaker: Mum, passage: talk, text: "Four? Who is that one for?", translation: "四个？那个是给谁的？"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "It's for Dumpling!", translation: "是给饺子的！"}
          - {id: s6, kind: sentence, speaker: Mum, passage: talk, key: true, text: "You are a good helper.", translation: "你真是个好帮手。"}
          - {id: s7, kind: sentence, text: "I can clean the cups and spoons.", translation: "我会把杯子和勺子擦干净。"}
          - {id: g1, kind: grammar, text: "You are kind.", translation: "你真好。", explanation: "I 和 am 是好朋友，you 和 are 是好朋友：I am，you are。"}
  - label: Unit 5
    title: My week
    translation: 我的一周
    lessons:
      - id: bamboo-2b-5a
        title: "What day is it?"
        translation: 今天星期几？
        image: spiral-calendar
        cards:
          - {id: w1, kind: word, text: Monday, translation: 星期一}
          - {id: w2, kind: word, text: Tuesday, translation: 星期二}
          - {id: w3, kind: word, text: Wednesday, translation: 星期三}
          - {id: w4, kind: word, text: Thursday, translation: 星期四}
          - {id: w5, kind: word, text: Friday, translation: 星期五}
          - {id: s1, kind: sentence, speaker: Theo, passage: talk, key: true, text: "What day is it today?", translation: "今天星期几？"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "It's Monday.", translation: "星期一。"}
          - {id: s3, kind: sentence, speaker: Theo, passage: talk, text: "Is it Friday tomorrow?", translation: "明天是星期五吗？"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, text: "No, it's Tuesday.", translation: "不，是星期二。"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "Oh. This week is so long!", translation: "唉。这个星期好长呀！"}
          - {id: s6, kind: sentence, text: "I like Thursday.", translation: "我喜欢星期四。"}
          - {id: g1, kind: grammar, text: "Today is Wednesday.", translation: "今天是星期三。", explanation: "写星期几的时候，第一个字母要大写。"}
      - id: bamboo-2b-5b
        title: A Sunday picnic
        translation: 星期日的野餐
        image: basket
        cards:
          - {id: w1, kind: word, text: Saturday, translation: 星期六}
          - {id: w2, kind: word, text: Sunday, translation: 星期日}
          - {id: w3, kind: word, text: picnic, translation: 野餐, image: basket}
          - {id: w4, kind: word, text: bread, translation: 面包, image: bread}
          - {id: w5, kind: word, text: ant, translation: 蚂蚁, image: ant}
          - {id: p1, kind: paragraph, passage: reading, text: "On Saturday, we go to the shop. On Sunday, we have a picnic. We have bread and fruit.", translation: "星期六，我们去商店。星期日，我们去野餐。我们有面包和水果。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Look, my bread can walk! Oh, ten ants are under it. They like picnics, too.", translation: "看，我的面包会走路！哦，下面有十只蚂蚁。它们也喜欢野餐。"}
          - {id: s1, kind: sentence, key: true, text: "I play with my friends on Sunday.", translation: "星期日我和朋友们一起玩。"}
          - {id: s2, kind: sentence, key: true, text: "Let's have a picnic.", translation: "我们去野餐吧。"}
          - {id: g1, kind: grammar, text: "I swim on Saturday.", translation: "我星期六游泳。", explanation: "说“在星期几”，前面要加 on。"}
  - label: Unit 6
    title: Party time
    translation: 聚会时间
    lessons:
      - id: bamboo-2b-6a
        title: "Happy birthday, Kai!"
        translation: 凯凯，生日快乐！
        image: wrapped-gift
        cards:
          - {id: w1, kind: word, text: birthday, translation: 生日, image: birthday-cake}
          - {id: w2, kind: word, text: candle, translation: 蜡烛, image: candle}
          - {id: w3, kind: word, text: party, translation: 聚会, image: party-popper}
          - {id: w4, kind: word, text: open, translation: 打开}
          - {id: w5, kind: word, text: robot, translation: 机器人, image: robot}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Happy birthday, Kai!", translation: "凯凯，生日快乐！"}
          - {id: s2, kind: sentence, speaker: Aunt, passage: talk, text: "Here is a present. Open it!", translation: "这是给你的礼物。打开吧！"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Wow, a robot! Thank you!", translation: "哇，一个机器人！谢谢！"}
          - {id: s4, kind: sentence, speaker: Bolt, passage: talk, text: "Hello! My name is Bolt.", translation: "你们好！我叫闪电。"}
          - {id: s5, kind: sentence, speaker: Kai, passage: talk, text: "Have some cake, Bolt.", translation: "闪电，吃点蛋糕吧。"}
          - {id: s6, kind: sentence, speaker: Bolt, passage: talk, text: "No, thanks. One battery, please!", translation: "不用了，谢谢。请给我一节电池！"}
          - {id: s7, kind: sentence, text: "We have candles for the party.", translation: "我们为生日会准备了蜡烛。"}
          - {id: g1, kind: grammar, text: "My name is Bolt.", translation: "我叫闪电。", explanation: "告诉别人你的名字，可以说 I'm，也可以说 My name is。"}
      - id: bamboo-2b-6b
        title: I'm sorry
        translation: 对不起
        image: handshake
        cards:
          - {id: w1, kind: word, text: sorry, translation: 对不起}
          - {id: w2, kind: word, text: block, translation: 积木}
          - {id: w3, kind: word, text: tower, translation: 塔}
          - {id: w4, kind: word, text: together, translation: 一起}
          - {id: w5, kind: word, text: again, translation: 再一次}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, text: "Look at my tall tower!", translation: "看我搭的高塔！"}
          - {id: s2, kind: sentence, speaker: Bolt, passage: talk, key: true, text: "Oops! I'm sorry.", translation: "哎呀！对不起。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "That's OK.", translation: "没关系。"}
          - {id: s4, kind: sentence, speaker: Bolt, passage: talk, text: "Let's make it again.", translation: "我们重新搭一个吧。"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, text: "Yes, together! Give me a block.", translation: "好，一起搭！给我一块积木。"}
          - {id: g1, kind: grammar, text: "I'm sorry.", translation: "对不起。", explanation: "做错了事要说“I'm sorry.”。原谅别人时可以说“That's OK.”。"}
