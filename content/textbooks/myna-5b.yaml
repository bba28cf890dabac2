id: myna-5b
publisher: myna
title: Myna English 5B
grade: 5
term: down
startGrade: g3
isbn: "9799000005023"
cover: {color: blue, image: bullet-train}
speakers:
  Miss Tang: woman-teacher-light
  Mia: girl-medium-light
  Anan: girl-light
  Oscar: boy-medium-light
  Visitor: man-beard-light
  Lele: boy-light
  Officer: woman-police-officer-light
  Inky: blackbird
  Mum: woman-light
  Dad: man-light
  Coco: girl-medium-light
units:
  - label: Unit 1
    title: Getting around
    translation: 出行
    lessons:
      - id: myna-5b-1a
        title: "How do you come to school?"
        translation: 你怎么来上学？
        image: bus
        cards:
          - {id: w1, kind: word, text: on foot, translation: 步行, image: person-walking-light}
          - {id: w2, kind: word, text: bike, translation: 自行车, image: bicycle}
          - {id: w3, kind: word, text: underground, translation: 地铁, image: metro}
          - {id: w4, kind: word, text: far, translation: 远的}
          - {id: w5, kind: word, text: helmet, translation: 头盔, image: rescue-workers-helmet}
          - {id: s1, kind: sentence, speaker: Miss Tang, passage: talk, key: true, text: "How do you come to school, Mia?", translation: "米娅，你怎么来上学？"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, key: true, text: "I come by underground. My home is far from here.", translation: "我坐地铁来。我家离这儿很远。"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, text: "I come by bus with Dad. At the weekend, we ride our bikes and wear helmets.", translation: "我和爸爸坐公交车来。周末我们会戴上头盔骑自行车。"}
          - {id: s4, kind: sentence, speaker: Oscar, passage: talk, text: "I come on foot. I live just across the road.", translation: "我走路来。我就住在马路对面。"}
          - {id: s5, kind: sentence, speaker: Miss Tang, passage: talk, text: "Then why are you always the last to arrive?", translation: "那你为什么总是最后一个到？"}
          - {id: s6, kind: sentence, speaker: Oscar, passage: talk, text: "There's a cake shop on the way!", translation: "路上有一家蛋糕店呀！"}
          - {id: g1, kind: grammar, text: "I go to school by bus.", translation: "我坐公交车去上学。", explanation: "“by + 交通工具”表示出行方式，中间不加 a 或 the。步行要说 on foot。"}
      - id: myna-5b-1b
        title: The way to the museum
        translation: 去博物馆的路
        image: world-map
        cards:
          - {id: w1, kind: word, text: museum, translation: 博物馆, image: classical-building}
          - {id: w2, kind: word, text: turn, translation: 转弯}
          - {id: w3, kind: word, text: left, translation: 左边, image: left-arrow}
          - {id: w4, kind: word, text: right, translation: 右边, image: right-arrow}
          - {id: w5, kind: word, text: straight, translation: 笔直地}
          - {id: w6, kind: word, text: crossing, translation: 十字路口；人行横道}
          - {id: s1, kind: sentence, speaker: Visitor, passage: talk, key: true, text: "Excuse me, how can I get to the science museum?", translation: "打扰一下，去科学博物馆怎么走？"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, key: true, text: "Go straight on and turn left at the second crossing.", translation: "一直往前走，在第二个十字路口左转。"}
          - {id: s3, kind: sentence, speaker: Visitor, passage: talk, text: "But my map says it's on the right.", translation: "可我的地图上说它在右边。"}
          - {id: s4, kind: sentence, speaker: Lele, passage: talk, text: "May I have a look? Ah, you're holding it upside down!", translation: "我可以看看吗？啊，您把地图拿倒了！"}
          - {id: s5, kind: sentence, speaker: Visitor, passage: talk, text: "So that's why I keep finding the zoo. Thank you!", translation: "怪不得我总是走到动物园。谢谢你！"}
          - {id: g1, kind: grammar, text: "Turn right at the bookshop.", translation: "在书店那儿右转。", explanation: "指路时直接用动词开头。在哪里转弯，用“at + 地点”。"}
  - label: Unit 2
    title: Staying safe
    translation: 注意安全
    lessons:
      - id: myna-5b-2a
        title: Stop at the red light
        translation: 红灯停
        image: vertical-traffic-light
        cards:
          - {id: w1, kind: word, text: traffic light, translation: 红绿灯, image: vertical-traffic-light}
          - {id: w2, kind: word, text: cross, translation: 穿过}
          - {id: w3, kind: word, text: wait, translation: 等待}
          - {id: w4, kind: word, text: safe, translation: 安全的}
          - {id: w5, kind: word, text: must, translation: 必须}
          - {id: s1, kind: sentence, speaker: Oscar, passage: talk, text: "There are no cars. Let's run across!", translation: "没有车。我们跑过去吧！"}
          - {id: s2, kind: sentence, speaker: Officer, passage: talk, key: true, text: "Stop! You must wait for the green light.", translation: "站住！你必须等绿灯。"}
          - {id: s3, kind: sentence, speaker: Oscar, passage: talk, text: "But my bus is coming.", translation: "可是我的公交车来了。"}
          - {id: s4, kind: sentence, speaker: Officer, passage: talk, text: "There's another bus in five minutes, but there's only one you.", translation: "五分钟后还有一辆车，可世界上只有一个你。"}
          - {id: s5, kind: sentence, speaker: Anan, passage: talk, key: true, text: "We must look both ways before we cross.", translation: "过马路前，我们必须看看左右两边。"}
          - {id: s6, kind: sentence, speaker: Oscar, passage: talk, text: "You're right. I'm sorry.", translation: "你们说得对。对不起。"}
          - {id: s7, kind: sentence, text: "It's safe to cross at the traffic lights.", translation: "在有红绿灯的地方过马路很安全。"}
          - {id: g1, kind: grammar, text: "You mustn't play in the road.", translation: "你不可以在马路上玩。", explanation: "must 是“必须”，mustn't 是“不可以”，后面都跟动词原形。"}
      - id: myna-5b-2b
        title: A firefighter's visit
        translation: 消防员来了
        image: fire-engine
        cards:
          - {id: w1, kind: word, text: firefighter, translation: 消防员, image: firefighter-light}
          - {id: w2, kind: word, text: fire, translation: 火, image: fire}
          - {id: w3, kind: word, text: smoke, translation: 烟}
          - {id: w4, kind: word, text: calm, translation: 平静的, image: relieved-face}
          - {id: w5, kind: word, text: stairs, translation: 楼梯}
          - {id: p1, kind: paragraph, passage: reading, text: "Anan's uncle is a firefighter. Today he is teaching our class about fires. \"First, stay calm,\" he says.", translation: "安安的叔叔是消防员。今天他在给我们班讲消防知识。他说：“首先，要保持冷静。”"}
          - {id: p2, kind: paragraph, passage: reading, text: "\"Keep low under the smoke and go down the stairs. Don't go back for your toys. When you are safe outside, call for help.\"", translation: "“弯下腰避开浓烟，从楼梯下楼。不要回去拿玩具。到了外面安全的地方，再打电话求救。”"}
          - {id: s1, kind: sentence, key: true, text: "You should use the stairs, not the lift.", translation: "你应该走楼梯，不要乘电梯。"}
          - {id: s2, kind: sentence, key: true, text: "What should we do in a fire?", translation: "发生火灾时我们应该怎么做？"}
          - {id: g1, kind: grammar, text: "We shouldn't play with fire.", translation: "我们不应该玩火。", explanation: "给建议用 should（应该）和 shouldn't（不应该），后面跟动词原形。"}
  - label: Unit 3
    title: Bigger and better
    translation: 更大更好
    lessons:
      - id: myna-5b-3a
        title: "Who is taller?"
        translation: 谁更高？
        image: straight-ruler
        cards:
          - {id: w1, kind: word, text: tall, translation: 高的}
          - {id: w2, kind: word, text: thin, translation: 薄的；瘦的}
          - {id: w3, kind: word, text: young, translation: 年轻的；年幼的}
          - {id: w4, kind: word, text: metre, translation: 米}
          - {id: w5, kind: word, text: than, translation: 比}
          - {id: s1, kind: sentence, speaker: Lele, passage: talk, key: true, text: "I'm taller than you now, Anan.", translation: "安安，我现在比你高了。"}
          - {id: s2, kind: sentence, speaker: Anan, passage: talk, text: "That can't be true. I'm one and a half metres tall.", translation: "不可能。我有一米五呢。"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, text: "Stand back to back. Yes, Lele is a little taller.", translation: "你们背靠背站好。没错，乐乐高一点儿。"}
          - {id: s4, kind: sentence, speaker: Anan, passage: talk, text: "Wait, Lele. Take off your hat.", translation: "等等，乐乐。把帽子摘下来。"}
          - {id: s5, kind: sentence, speaker: Inky, passage: talk, text: "Hello, everyone!", translation: "大家好！"}
          - {id: s6, kind: sentence, speaker: Anan, passage: talk, key: true, text: "Without the bird, you're shorter than me!", translation: "去掉这只鸟，你比我矮！"}
          - {id: s7, kind: sentence, text: "My book is thinner than yours.", translation: "我的书比你的薄。"}
          - {id: g1, kind: grammar, text: "Mia is younger than Oscar.", translation: "米娅比奥斯卡小。", explanation: "比较两个人或物，用“形容词加 er + than”。big、thin 要先双写最后一个字母：bigger、thinner。"}
      - id: myna-5b-3b
        title: Animal champions
        translation: 动物冠军
        image: whale
        cards:
          - {id: w1, kind: word, text: whale, translation: 鲸, image: whale}
          - {id: w2, kind: word, text: giraffe, translation: 长颈鹿, image: giraffe}
          - {id: w3, kind: word, text: ant, translation: 蚂蚁, image: ant}
          - {id: w4, kind: word, text: fast, translation: 快的；快地}
          - {id: w5, kind: word, text: world, translation: 世界, image: globe-showing-asia-australia}
          - {id: p1, kind: paragraph, passage: reading, text: "The blue whale is the biggest animal in the world. It is longer than two buses. The giraffe is the tallest, and it can look into an upstairs window.", translation: "蓝鲸是世界上最大的动物。它比两辆公交车还长。长颈鹿是最高的动物，它能看到二楼的窗户里面。"}
          - {id: p2, kind: paragraph, passage: reading, text: "The ant is tiny, but it can carry things much heavier than itself. And who is the noisiest animal? Lele's mother says she knows the answer.", translation: "蚂蚁很小，却能搬动比自己重得多的东西。那么谁是最吵的动物呢？乐乐的妈妈说她知道答案。"}
          - {id: s1, kind: sentence, key: true, text: "Which animal is the fastest?", translation: "哪种动物最快？"}
          - {id: s2, kind: sentence, key: true, text: "Every animal is good at something.", translation: "每种动物都有自己的长处。"}
          - {id: g1, kind: grammar, text: "He is the tallest boy in our class.", translation: "他是我们班最高的男孩。", explanation: "三个或更多放在一起比，用“the + 形容词加 est”表示“最……”。"}
  - label: Unit 4
    title: Helping at home
    translation: 帮忙做家务
    lessons:
      - id: myna-5b-4a
        title: "Whose turn is it?"
        translation: 轮到谁了？
        image: sponge
        cards:
          - {id: w1, kind: word, text: housework, translation: 家务, image: broom}
          - {id: w2, kind: word, text: dish, translation: 盘子}
          - {id: w3, kind: word, text: rubbish, translation: 垃圾}
          - {id: w4, kind: word, text: feed, translation: 喂}
          - {id: w5, kind: word, text: mine, translation: 我的（东西）}
          - {id: w6, kind: word, text: yours, translation: 你的（东西）}
          - {id: s1, kind: sentence, speaker: Mum, passage: talk, key: true, text: "Whose turn is it to wash the dishes?", translation: "今天轮到谁洗碗了？"}
          - {id: s2, kind: sentence, speaker: Dad, passage: talk, text: "It's not mine. I'm taking out the rubbish.", translation: "不是我。我正要去倒垃圾。"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, text: "It's not mine. I'm feeding Inky.", translation: "也不是我。我正在喂墨墨。"}
          - {id: s4, kind: sentence, speaker: Mum, passage: talk, text: "Let me check the list. Oh, it has my name on it.", translation: "我来查查值日表。哦，上面写的是我的名字。"}
          - {id: s5, kind: sentence, speaker: Lele, passage: talk, key: true, text: "It's yours, Mum, but we can do it together.", translation: "轮到你了，妈妈，不过我们可以一起洗。"}
          - {id: s6, kind: sentence, text: "We all help with the housework.", translation: "我们都帮忙做家务。"}
          - {id: g1, kind: grammar, text: "This cup is mine, and that one is hers.", translation: "这个杯子是我的，那个是她的。", explanation: "mine、yours、hers 后面不再跟名词。mine 在这里就等于 my cup。"}
      - id: myna-5b-4b
        title: Let's make a salad
        translation: 我们来做沙拉
        image: green-salad
        cards:
          - {id: w1, kind: word, text: wash, translation: 洗}
          - {id: w2, kind: word, text: cut, translation: 切, image: kitchen-knife}
          - {id: w3, kind: word, text: add, translation: 加入}
          - {id: w4, kind: word, text: mix, translation: 混合}
          - {id: w5, kind: word, text: finally, translation: 最后}
          - {id: p1, kind: paragraph, passage: reading, text: "It is Mother's Day, and Mia is making a fruit salad. First, she washes some strawberries and a pear. Next, Dad helps her cut them into small pieces.", translation: "今天是母亲节，米娅正在做水果沙拉。首先，她洗了一些草莓和一个梨。接着，爸爸帮她把水果切成小块。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Then she adds some honey and mixes everything. Finally, she tastes it, and tastes it again. Now she needs a smaller bowl!", translation: "然后，她加了一些蜂蜜，把所有东西拌匀。最后，她尝了一口，又尝了一口。现在她得换个小一点儿的碗了！"}
          - {id: s1, kind: sentence, key: true, text: "Be careful with the knife.", translation: "用刀要小心。"}
          - {id: s2, kind: sentence, key: true, text: "Thank you for everything, Mum.", translation: "妈妈，谢谢你为我做的一切。"}
          - {id: g1, kind: grammar, text: "First wash your hands, and then start cooking.", translation: "先洗手，然后开始做饭。", explanation: "说步骤时，用 first（首先）、next（接着）、then（然后）、finally（最后），别人就容易听明白。"}
  - label: Unit 5
    title: Yesterday
    translation: 昨天
    lessons:
      - id: myna-5b-5a
        title: "Where were you?"
        translation: 你当时在哪儿？
        image: detective-light
        cards:
          - {id: w1, kind: word, text: yesterday, translation: 昨天}
          - {id: w2, kind: word, text: was, translation: 是（am、is 的过去式）}
          - {id: w3, kind: word, text: were, translation: 是（are 的过去式）}
          - {id: w4, kind: word, text: cinema, translation: 电影院, image: cinema}
          - {id: w5, kind: word, text: biscuit, translation: 饼干, image: cookie}
          - {id: s1, kind: sentence, speaker: Mum, passage: talk, text: "There were six biscuits on this plate yesterday. Now there are none!", translation: "昨天这个盘子里有六块饼干。现在一块也没有了！"}
          - {id: s2, kind: sentence, speaker: Mum, passage: talk, key: true, text: "Where were you last night, Lele?", translation: "乐乐，你昨晚在哪儿？"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, key: true, text: "I was at the cinema with Grandpa.", translation: "我和爷爷在电影院。"}
          - {id: s4, kind: sentence, speaker: Dad, passage: talk, text: "I was at home, but I was very busy.", translation: "我在家，不过我很忙。"}
          - {id: s5, kind: sentence, speaker: Inky, passage: talk, text: "Just one more! Don't tell Mum!", translation: "再吃一块就好！别告诉妈妈！"}
          - {id: s6, kind: sentence, speaker: Lele, passage: talk, text: "Dad, that sounds just like you!", translation: "爸爸，这听起来可真像你！"}
          - {id: g1, kind: grammar, text: "They were at school yesterday.", translation: "他们昨天在学校。", explanation: "说过去的情况，am 和 is 要变成 was，are 要变成 were。"}
      - id: myna-5b-5b
        title: A day on the farm
        translation: 农场里的一天
        image: strawberry
        cards:
          - {id: w1, kind: word, text: visit, translation: 看望；参观}
          - {id: w2, kind: word, text: pick, translation: 采摘；捡}
          - {id: w3, kind: word, text: climb, translation: 爬, image: person-climbing-light}
          - {id: w4, kind: word, text: strawberry, translation: 草莓, image: strawberry}
          - {id: w5, kind: word, text: basket, translation: 篮子, image: basket}
          - {id: p1, kind: paragraph, passage: reading, text: "Last Saturday, our class visited a farm. In the morning, we helped the farmer and watered his beans. Then we climbed a small hill.", translation: "上周六，我们班参观了一个农场。上午，我们帮农民干活，给他的豆子浇了水。然后我们爬了一座小山。"}
          - {id: p2, kind: paragraph, passage: reading, text: "In the afternoon, we picked strawberries. Anan filled two baskets. Oscar's basket was empty, but his mouth was very red.", translation: "下午，我们摘了草莓。安安装满了两篮。奥斯卡的篮子是空的，他的嘴却红通通的。"}
          - {id: s1, kind: sentence, key: true, text: "We visited a farm last Saturday.", translation: "上周六我们参观了一个农场。"}
          - {id: s2, kind: sentence, key: true, text: "We all enjoyed the day.", translation: "这一天我们都过得很开心。"}
          - {id: g1, kind: grammar, text: "I played football yesterday.", translation: "我昨天踢了足球。", explanation: "说过去做的事，大多数动词后面加 ed；以 e 结尾的只加 d，如 danced。"}
  - label: Unit 6
    title: Summer plans
    translation: 暑假计划
    lessons:
      - id: myna-5b-6a
        title: "What are you going to do?"
        translation: 你打算做什么？
        image: luggage
        cards:
          - {id: w1, kind: word, text: holiday, translation: 假期, image: beach-with-umbrella}
          - {id: w2, kind: word, text: plan, translation: 计划}
          - {id: w3, kind: word, text: travel, translation: 旅行, image: luggage}
          - {id: w4, kind: word, text: learn, translation: 学习}
          - {id: w5, kind: word, text: sea, translation: 大海, image: water-wave}
          - {id: s1, kind: sentence, speaker: Coco, passage: talk, key: true, text: "What are you going to do this summer?", translation: "今年夏天你打算做什么？"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, key: true, text: "I'm going to visit my grandma in London.", translation: "我打算去伦敦看望奶奶。"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, text: "We're going to travel to the sea. I'm going to learn to swim.", translation: "我们打算去海边旅行。我要学游泳。"}
          - {id: s4, kind: sentence, speaker: Coco, passage: talk, text: "Who is going to look after Inky?", translation: "谁来照顾墨墨呢？"}
          - {id: s5, kind: sentence, speaker: Lele, passage: talk, text: "Oscar is. He's going to teach him to be quiet.", translation: "奥斯卡。他打算教墨墨保持安静。"}
          - {id: s6, kind: sentence, speaker: Mia, passage: talk, text: "And who is going to teach Oscar?", translation: "那谁来教奥斯卡呢？"}
          - {id: s7, kind: sentence, text: "What's your plan for the holiday?", translation: "你假期有什么计划？"}
          - {id: g1, kind: grammar, text: "She is going to read five books.", translation: "她打算读五本书。", explanation: "说计划好要做的事，用“be going to + 动词原形”。be 要随主语变成 am、is 或 are。"}
      - id: myna-5b-6b
        title: Packing for the trip
        translation: 收拾行李
        image: bullet-train
        cards:
          - {id: w1, kind: word, text: pack, translation: 收拾行李}
          - {id: w2, kind: word, text: suitcase, translation: 行李箱, image: luggage}
          - {id: w3, kind: word, text: ticket, translation: 票, image: ticket}
          - {id: w4, kind: word, text: station, translation: 车站, image: station}
          - {id: w5, kind: word, text: tomorrow, translation: 明天}
          - {id: p1, kind: paragraph, passage: reading, text: "Tomorrow we are going to take the fast train to the sea. It leaves at eight, so we need to be at the station early. Dad has the tickets on his phone.", translation: "明天我们要坐高铁去海边。火车八点出发，所以我们得早点到车站。车票在爸爸的手机里。"}
          - {id: p2, kind: paragraph, passage: reading, text: "I am packing my own suitcase. There is a ball, a kite and a box of games in it. Mum has just one question: where are my clothes?", translation: "我正在自己收拾行李箱。里面有一个球、一只风筝和一盒游戏棋。妈妈只有一个问题：我的衣服在哪儿？"}
          - {id: s1, kind: sentence, key: true, text: "How are you going to get there?", translation: "你们打算怎么去那儿？"}
          - {id: s2, kind: sentence, key: true, text: "Have a good trip!", translation: "祝你旅途愉快！"}
          - {id: g1, kind: grammar, text: "I need to pack my bag.", translation: "我需要收拾我的包。", explanation: "need（需要）和 want（想要）后面跟动作时，中间要加 to。"}
