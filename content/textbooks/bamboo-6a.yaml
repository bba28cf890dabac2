id: bamboo-6a
publisher: bamboo
title: Bamboo English 6A
grade: 6
term: up
startGrade: g1
isbn: "9799000016012"
cover: {color: blue, image: rocket}
speakers:
  Ruby: girl-medium-dark
  Kai: boy-light
  Duoduo: girl-light
  Theo: boy-medium-light
  Mr Lu: man-teacher-light
  Noah: boy-medium-light
  Grandma: old-woman-light
  Bolt: robot
units:
  - label: Unit 1
    title: Growing up
    translation: 成长
    lessons:
      - id: bamboo-6a-1a
        title: "Is that really you?"
        translation: 那真的是你吗？
        image: framed-picture
        cards:
          - {id: w1, kind: word, text: ago, translation: 以前}
          - {id: w2, kind: word, text: change, translation: 改变}
          - {id: w3, kind: word, text: shy, translation: 害羞的, image: flushed-face}
          - {id: w4, kind: word, text: could, translation: 能；会（过去式）}
          - {id: w5, kind: word, text: grow up, translation: 长大}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, text: "Look at this photo from Grade One. Is that really you, Kai?", translation: "看这张一年级的照片。那真的是你吗，凯凯？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Yes. Five years ago, I was the shortest in our class.", translation: "是的。五年前，我是班里最矮的。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "I was so shy that I couldn't say my name.", translation: "我那时害羞得连自己的名字都说不出来。"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, text: "And now you read the school news every morning. We are all so different now.", translation: "现在你每天早上都播报校园新闻。我们的变化都很大。"}
          - {id: s5, kind: sentence, speaker: Kai, passage: talk, text: "Not all of us. Look, Theo is asleep in the photo.", translation: "也不是都变了。看，照片里的西奥在睡觉。"}
          - {id: s6, kind: sentence, speaker: Theo, passage: talk, text: "What? Did someone say my name?", translation: "什么？有人叫我吗？"}
          - {id: s7, kind: sentence, text: "We all change as we grow up.", translation: "我们都会在成长中改变。"}
          - {id: g1, kind: grammar, text: "I couldn't swim then, but I can now.", translation: "我那时不会游泳，但现在会了。", explanation: "对比过去和现在，动词也要跟着变：过去用 could、was，现在用 can、am。"}
      - id: bamboo-6a-1b
        title: In charge for a day
        translation: 当一天家
        image: broom
        cards:
          - {id: w1, kind: word, text: housework, translation: 家务, image: broom}
          - {id: w2, kind: word, text: list, translation: 清单, image: clipboard}
          - {id: w3, kind: word, text: spend, translation: 花费}
          - {id: w4, kind: word, text: myself, translation: 我自己}
          - {id: w5, kind: word, text: understand, translation: 明白}
          - {id: p1, kind: paragraph, passage: reading, text: "Last Saturday, my parents let me run the house. I made a list, went to the market and spent fifty yuan on food. Then I cooked, washed the dishes and swept the floor by myself.", translation: "上周六，爸爸妈妈让我当了一天家。我列了清单，去了市场，花五十元买了菜。然后我自己做饭、洗碗、扫地。"}
          - {id: p2, kind: paragraph, passage: reading, text: "At last I sat down, and Dad asked, \"What's for dinner?\" I couldn't believe it was time to cook again! Now I understand why Mum likes eating out.", translation: "我终于坐了下来，爸爸却问：“晚饭吃什么？”我简直不敢相信又该做饭了！现在我明白妈妈为什么喜欢下馆子了。"}
          - {id: s1, kind: sentence, key: true, text: "I can look after myself.", translation: "我能照顾自己。"}
          - {id: s2, kind: sentence, key: true, text: "We should share the housework.", translation: "我们应该分担家务。"}
          - {id: g1, kind: grammar, text: "She made the cake by herself.", translation: "她自己做了这个蛋糕。", explanation: "by myself、by herself、by himself 表示“独自”，要和做事的人一致。"}
  - label: Unit 2
    title: Great people
    translation: 了不起的人
    lessons:
      - id: bamboo-6a-2a
        title: "Who was he?"
        translation: 他是谁？
        image: sheaf-of-rice
        cards:
          - {id: w1, kind: word, text: scientist, translation: 科学家, image: scientist-light}
          - {id: w2, kind: word, text: born, translation: 出生}
          - {id: w3, kind: word, text: famous, translation: 著名的}
          - {id: w4, kind: word, text: hungry, translation: 饿的}
          - {id: w5, kind: word, text: million, translation: 百万}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Who is the man in this picture?", translation: "这张照片里的人是谁？"}
          - {id: s2, kind: sentence, speaker: Mr Lu, passage: talk, text: "That's Yuan Longping, a famous scientist. He was born in Beijing.", translation: "那是袁隆平，一位著名的科学家。他出生在北京。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "He looks like a farmer. What did he do?", translation: "他看起来像个农民。他做了什么？"}
          - {id: s4, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "He found a way to grow more rice.", translation: "他找到了让水稻增产的办法。"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "Because of him, millions of people don't go hungry.", translation: "因为有他，千百万人不再挨饿。"}
          - {id: s6, kind: sentence, speaker: Theo, passage: talk, text: "Then he's my hero three times a day!", translation: "那他一天三次都是我的英雄！"}
          - {id: g1, kind: grammar, text: "I was born in March.", translation: "我是三月出生的。", explanation: "说出生的时间或地点用 was born，因为出生是过去的事。"}
      - id: bamboo-6a-2b
        title: Try once more
        translation: 再试一次
        image: herb
        cards:
          - {id: w1, kind: word, text: medicine, translation: 药, image: pill}
          - {id: w2, kind: word, text: fail, translation: 失败}
          - {id: w3, kind: word, text: save, translation: 挽救}
          - {id: w4, kind: word, text: ancient, translation: 古代的}
          - {id: w5, kind: word, text: prize, translation: 奖；奖项, image: trophy}
          - {id: p1, kind: paragraph, passage: reading, text: "Tu Youyou wanted to find a medicine for a dangerous illness. Her team tested hundreds of plants and failed again and again. Then she got an idea from an ancient Chinese book.", translation: "屠呦呦想找到一种药，来治疗一种危险的疾病。她的团队试验了几百种植物，一次又一次地失败。后来，她从一本中国古书里得到了启发。"}
          - {id: p2, kind: paragraph, passage: reading, text: "She tried once more, and this time it worked. Her medicine saved millions of lives, and she won a Nobel Prize. When my homework is hard, I think of her and try once more, too.", translation: "她又试了一次，这一次成功了。她的药挽救了数百万人的生命，她也获得了诺贝尔奖。作业很难的时候，我就会想起她，也再试一次。"}
          - {id: s1, kind: sentence, key: true, text: "She never gave up.", translation: "她从不放弃。"}
          - {id: s2, kind: sentence, key: true, text: "We can learn a lot from her.", translation: "我们能从她身上学到很多。"}
          - {id: g1, kind: grammar, text: "She tried hard and studied many books.", translation: "她努力尝试，钻研了许多书。", explanation: "try、study 这类动词变过去式时，要把 y 变成 i，再加 ed。"}
  - label: Unit 3
    title: A visitor from Canada
    translation: 加拿大来的客人
    lessons:
      - id: bamboo-6a-3a
        title: Welcome to China
        translation: 欢迎来到中国
        image: airplane-arrival
        cards:
          - {id: w1, kind: word, text: airport, translation: 机场, image: airplane-departure}
          - {id: w2, kind: word, text: flight, translation: 航班, image: airplane}
          - {id: w3, kind: word, text: suitcase, translation: 行李箱, image: luggage}
          - {id: w4, kind: word, text: guest, translation: 客人}
          - {id: w5, kind: word, text: glad, translation: 高兴的}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Welcome to China! How was your flight?", translation: "欢迎来到中国！旅途怎么样？"}
          - {id: s2, kind: sentence, speaker: Noah, passage: talk, key: true, text: "It was long, but I'm glad to meet you at last.", translation: "飞了很久，不过我很高兴终于见到你了。"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, text: "You're our guest, so Bolt will carry your suitcase.", translation: "你是我们的客人，让闪电来帮你提行李箱吧。"}
          - {id: s4, kind: sentence, speaker: Grandma, passage: talk, text: "Hello, Noah! Have you eaten?", translation: "你好，诺亚！吃了吗？"}
          - {id: s5, kind: sentence, speaker: Noah, passage: talk, text: "Yes, I have. Why does everyone ask me that?", translation: "吃了。为什么每个人都这么问我？"}
          - {id: s6, kind: sentence, speaker: Kai, passage: talk, text: "It's a way to say hello. But she'll feed you anyway!", translation: "这是一种打招呼的方式。不过不管你怎么回答，她都会给你做吃的！"}
          - {id: s7, kind: sentence, text: "Kai met Noah at the airport.", translation: "凯凯在机场接到了诺亚。"}
          - {id: g1, kind: grammar, text: "I'm happy to see you.", translation: "见到你我很高兴。", explanation: "happy、glad、sorry 后面可以跟“to + 动词”，说明产生这种心情的原因。"}
      - id: bamboo-6a-3b
        title: Noah's week
        translation: 诺亚的一周
        image: teapot
        cards:
          - {id: w1, kind: word, text: tea, translation: 茶, image: teacup-without-handle}
          - {id: w2, kind: word, text: square, translation: 广场, image: fountain}
          - {id: w3, kind: word, text: pay, translation: 付钱}
          - {id: w4, kind: word, text: surprised, translation: 惊讶的, image: astonished-face}
          - {id: w5, kind: word, text: chopsticks, translation: 筷子, image: chopsticks}
          - {id: p1, kind: paragraph, passage: reading, text: "I had an amazing week in China. I drank tea with Kai's grandpa and learnt to pick up a peanut with chopsticks. I was surprised to see people pay for everything with their phones.", translation: "我在中国度过了奇妙的一周。我和凯凯的爷爷一起喝茶，还学会了用筷子夹花生。看到人们买什么都用手机付钱，我很惊讶。"}
          - {id: p2, kind: paragraph, passage: reading, text: "On my last evening, we walked to the square. Fifty grandmas were dancing there, and one of them pulled me in. They want me back on Tuesday!", translation: "最后一个晚上，我们散步去了广场。五十位奶奶正在那儿跳舞，其中一位把我也拉了进去。她们让我星期二再去呢！"}
          - {id: s1, kind: sentence, key: true, text: "What did you like best?", translation: "你最喜欢什么？"}
          - {id: s2, kind: sentence, key: true, text: "The people were the best part of my trip.", translation: "这次旅行中最美好的是这里的人。"}
          - {id: g1, kind: grammar, text: "They were dancing when we arrived.", translation: "我们到的时候，她们正在跳舞。", explanation: "“was 或 were + 动词的 ing 形式”表示过去某个时候正在进行的事。"}
  - label: Unit 4
    title: Weather and safety
    translation: 天气与安全
    lessons:
      - id: bamboo-6a-4a
        title: The weather report
        translation: 天气预报
        image: cloud-with-lightning-and-rain
        cards:
          - {id: w1, kind: word, text: report, translation: 预报；报告}
          - {id: w2, kind: word, text: degree, translation: 度}
          - {id: w3, kind: word, text: storm, translation: 暴风雨, image: cloud-with-lightning-and-rain}
          - {id: w4, kind: word, text: foggy, translation: 有雾的, image: fog}
          - {id: w5, kind: word, text: indoors, translation: 在室内}
          - {id: s1, kind: sentence, speaker: Theo, passage: talk, text: "Good morning! Here is the report from the weather club.", translation: "早上好！下面是气象社团的天气预报。"}
          - {id: s2, kind: sentence, speaker: Theo, passage: talk, key: true, text: "It will be foggy tomorrow morning, and about ten degrees.", translation: "明天早晨有雾，气温大约十度。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Will it rain in the afternoon? We have a football match.", translation: "下午会下雨吗？我们有一场足球赛。"}
          - {id: s4, kind: sentence, speaker: Theo, passage: talk, text: "Yes, there will be a storm. Stay indoors and keep away from trees.", translation: "会，将有一场暴风雨。请待在室内，远离大树。"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, text: "How do you know so much about clouds?", translation: "你怎么这么了解云？"}
          - {id: s6, kind: sentence, speaker: Theo, passage: talk, text: "You all thought I was just lying on the grass!", translation: "你们还都以为我只是躺在草地上呢！"}
          - {id: g1, kind: grammar, text: "Will it be sunny tomorrow?", translation: "明天会是晴天吗？", explanation: "问将来的事，把 will 放到句首。回答用“Yes, it will.”或“No, it won't.”。"}
      - id: bamboo-6a-4b
        title: When the ground shakes
        translation: 地面摇晃的时候
        image: warning
        cards:
          - {id: w1, kind: word, text: earthquake, translation: 地震}
          - {id: w2, kind: word, text: shake, translation: 摇动}
          - {id: w3, kind: word, text: cover, translation: 护住}
          - {id: w4, kind: word, text: calm, translation: 平静的, image: relieved-face}
          - {id: w5, kind: word, text: playground, translation: 操场, image: playground-slide}
          - {id: p1, kind: paragraph, passage: reading, text: "Today we practised what to do in an earthquake. When the bell rang, we got under our desks, covered our heads and held on. Nobody pushed or shouted.", translation: "今天我们演练了地震时该怎么做。铃声一响，我们就钻到课桌下，护住头，抓牢桌腿。没有人推挤，也没有人喊叫。"}
          - {id: p2, kind: paragraph, passage: reading, text: "After that, we walked quickly to the playground, away from the buildings. Mr Lu counted us twice and got one too many. Bolt was carrying the plastic man from the science lab!", translation: "随后，我们快步走到操场上，远离楼房。陆老师数了两遍，都多出一个人。原来闪电把科学实验室里的塑料人体模型也抱出来了！"}
          - {id: s1, kind: sentence, key: true, text: "Stay calm and protect your head.", translation: "保持冷静，保护好头部。"}
          - {id: s2, kind: sentence, key: true, text: "Wait until the shaking stops.", translation: "等到摇晃停止。"}
          - {id: g1, kind: grammar, text: "Do you know what to do?", translation: "你知道该做什么吗？", explanation: "what、where、how 后面可以跟“to + 动词”：what to do（做什么）、where to go（去哪儿）。"}
  - label: Unit 5
    title: Science and the future
    translation: 科学与未来
    lessons:
      - id: bamboo-6a-5a
        title: "Can robots do everything?"
        translation: 机器人什么都能做吗？
        image: robot
        cards:
          - {id: w1, kind: word, text: future, translation: 未来}
          - {id: w2, kind: word, text: machine, translation: 机器}
          - {id: w3, kind: word, text: smart, translation: 聪明的；智能的}
          - {id: w4, kind: word, text: think, translation: 想；认为, image: thinking-face}
          - {id: w5, kind: word, text: agree, translation: 同意}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "In the future, robots will do all our work.", translation: "将来，机器人会替我们做所有的工作。"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "I don't agree. We will still need to think for ourselves.", translation: "我不同意。我们还是需要自己思考。"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, text: "But machines are so smart! Bolt, will you write my story for tomorrow?", translation: "可是机器那么聪明！闪电，你能替我写明天要交的故事吗？"}
          - {id: s4, kind: sentence, speaker: Bolt, passage: talk, text: "I can, but then I'll get cleverer and you won't.", translation: "我能写，可那样变聪明的是我，不是你。"}
          - {id: s5, kind: sentence, speaker: Kai, passage: talk, text: "All right. Will you sit with me while I write it?", translation: "好吧。那我写的时候你能陪着我吗？"}
          - {id: s6, kind: sentence, speaker: Bolt, passage: talk, text: "Yes. That's my favourite job.", translation: "能。这是我最喜欢的工作。"}
          - {id: g1, kind: grammar, text: "I agree with you.", translation: "我同意你的看法。", explanation: "agree 本身就是动词，不能说 I am agree。不同意时说“I don't agree.”。"}
      - id: bamboo-6a-5b
        title: A home on the moon
        translation: 月球上的家
        image: rocket
        cards:
          - {id: w1, kind: word, text: rocket, translation: 火箭, image: rocket}
          - {id: w2, kind: word, text: Earth, translation: 地球, image: globe-showing-asia-australia}
          - {id: w3, kind: word, text: astronaut, translation: 宇航员, image: astronaut-light}
          - {id: w4, kind: word, text: air, translation: 空气}
          - {id: w5, kind: word, text: perhaps, translation: 也许}
          - {id: p1, kind: paragraph, passage: reading, text: "Perhaps one day we will live on the moon. There is no air there, so we will wear special clothes outside. We will grow vegetables indoors and get energy from the sun.", translation: "也许有一天我们会住在月球上。那里没有空气，所以我们出门要穿特制的衣服。我们会在室内种蔬菜，从太阳获取能量。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Everything will feel six times lighter, so even Dumpling will be able to jump high. But every night we will look at the blue Earth and miss it.", translation: "所有东西感觉都只有原来的六分之一重，所以连饺子都能跳得很高。不过每天晚上，我们都会望着蓝色的地球，想念它。"}
          - {id: s1, kind: sentence, key: true, text: "Would you like to be an astronaut?", translation: "你想当宇航员吗？"}
          - {id: s2, kind: sentence, key: true, text: "The Earth is our home.", translation: "地球是我们的家园。"}
          - {id: s3, kind: sentence, text: "We will go there by rocket.", translation: "我们会坐火箭去那里。"}
          - {id: g1, kind: grammar, text: "We will be able to travel in space.", translation: "我们将能够在太空旅行。", explanation: "will 和 can 不能连用。说“将来能够”，要用 will be able to。"}
  - label: Unit 6
    title: Our community
    translation: 我们的社区
    lessons:
      - id: bamboo-6a-6a
        title: A visit to the old people's home
        translation: 去敬老院
        image: old-woman-light
        cards:
          - {id: w1, kind: word, text: volunteer, translation: 志愿者}
          - {id: w2, kind: word, text: lonely, translation: 孤单的}
          - {id: w3, kind: word, text: newspaper, translation: 报纸, image: newspaper}
          - {id: w4, kind: word, text: chat, translation: 聊天, image: speech-balloon}
          - {id: w5, kind: word, text: teach, translation: 教}
          - {id: s1, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "What can we do for the old people here?", translation: "我们能为这里的老人做些什么？"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Some of them feel lonely. We can chat with them.", translation: "他们有些人觉得孤单。我们可以陪他们聊天。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "I'll read the newspaper to them and play my guitar.", translation: "我来给他们读报纸、弹吉他。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "I'll teach that grandpa to play chess.", translation: "我去教那位爷爷下棋。"}
          - {id: s5, kind: sentence, speaker: Mr Lu, passage: talk, text: "Good luck, Kai. He was the best player in the city for twenty years.", translation: "祝你好运，凯凯。他曾经连续二十年是全市最好的棋手。"}
          - {id: s6, kind: sentence, text: "We work as volunteers once a month.", translation: "我们每个月当一次志愿者。"}
          - {id: g1, kind: grammar, text: "Some of us sing, and all of us dance.", translation: "我们有些人唱歌，所有人都跳舞。", explanation: "some of 是“其中一些”，all of 是“全部”，后面用 us、them，不用 we、they。"}
      - id: bamboo-6a-6b
        title: The little street library
        translation: 街角的小图书馆
        image: books
        cards:
          - {id: w1, kind: word, text: empty, translation: 空的}
          - {id: w2, kind: word, text: shelf, translation: 架子}
          - {id: w3, kind: word, text: borrow, translation: 借入}
          - {id: w4, kind: word, text: neighbour, translation: 邻居}
          - {id: w5, kind: word, text: note, translation: 便条, image: spiral-notepad}
          - {id: p1, kind: paragraph, passage: reading, text: "There was an empty phone box at the end of our street. Last month, we painted it green and put three shelves in it. We left twenty books there with a note: \"Take one, leave one.\"", translation: "我们那条街的尽头有一个空电话亭。上个月，我们把它刷成绿色，在里面装了三层架子。我们在那儿放了二十本书，还留了一张便条：“取一本，留一本。”"}
          - {id: p2, kind: paragraph, passage: reading, text: "Now there are more than a hundred books, and our neighbours stop to talk about them. The bottom shelf is always full, too. Please don't borrow the round white thing on it, because that is Dumpling.", translation: "现在那里有一百多本书了，邻居们常常停下来聊书。最下面那层架子也总是满的。请不要借走上面那个圆圆的白东西，因为那是饺子。"}
          - {id: s1, kind: sentence, key: true, text: "Small ideas can make a big difference.", translation: "小点子也能带来大改变。"}
          - {id: s2, kind: sentence, key: true, text: "You can borrow any book you like.", translation: "你喜欢哪本书都可以借。"}
          - {id: g1, kind: grammar, text: "I borrow books from Ruby and lend mine to Kai.", translation: "我向露比借书，把我的书借给凯凯。", explanation: "borrow 是“借进来”，常和 from 连用；lend 是“借出去”，常和 to 连用。"}
