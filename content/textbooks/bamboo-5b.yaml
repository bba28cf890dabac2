id: bamboo-5b
publisher: bamboo
title: Bamboo English 5B
grade: 5
term: down
startGrade: g1
isbn: "9799000015022"
cover: {color: purple, image: airplane}
speakers:
  Mum: woman-light
  Duoduo: girl-light
  Dad: man-light
  Theo: boy-medium-light
  Librarian: woman-office-worker-light
  Ruby: girl-medium-dark
  Kai: boy-light
  Bolt: robot
  Mr Lu: man-teacher-light
units:
  - label: Unit 1
    title: Travel plans
    translation: 旅行计划
    lessons:
      - id: bamboo-5b-1a
        title: "Where shall we go?"
        translation: 我们去哪儿呢？
        image: world-map
        cards:
          - {id: w1, kind: word, text: travel, translation: 旅行, image: luggage}
          - {id: w2, kind: word, text: island, translation: 岛, image: desert-island}
          - {id: w3, kind: word, text: hotel, translation: 旅馆, image: hotel}
          - {id: w4, kind: word, text: plane, translation: 飞机, image: airplane}
          - {id: w5, kind: word, text: plan, translation: 计划}
          - {id: s1, kind: sentence, speaker: Mum, passage: talk, key: true, text: "Where shall we go for the May holiday?", translation: "五一假期我们去哪儿呢？"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "How about going to an island? We could take a plane.", translation: "去海岛怎么样？我们可以坐飞机去。"}
          - {id: s3, kind: sentence, speaker: Dad, passage: talk, text: "I'd like to see the old city wall in Xi'an. The train is cheaper, too.", translation: "我想去看西安的古城墙。而且坐火车更便宜。"}
          - {id: s4, kind: sentence, speaker: Duoduo, passage: talk, text: "Can we ride bikes on the wall? Then I like your plan!", translation: "我们能在城墙上骑自行车吗？那我喜欢你的计划！"}
          - {id: s5, kind: sentence, speaker: Mum, passage: talk, text: "Good. I'll find a hotel, and Dumpling will stay with Kai.", translation: "好。我来找旅馆，饺子就住到凯凯家去。"}
          - {id: s6, kind: sentence, text: "We are going to travel by train.", translation: "我们打算坐火车去旅行。"}
          - {id: g1, kind: grammar, text: "How about taking the train?", translation: "坐火车怎么样？", explanation: "“How about...?”用来提建议，后面跟名词或动词的 ing 形式。"}
      - id: bamboo-5b-1b
        title: On the fast train
        translation: 在高铁上
        image: bullet-train
        cards:
          - {id: w1, kind: word, text: station, translation: 车站, image: station}
          - {id: w2, kind: word, text: arrive, translation: 到达}
          - {id: w3, kind: word, text: leave, translation: 离开}
          - {id: w4, kind: word, text: journey, translation: 旅程}
          - {id: w5, kind: word, text: coin, translation: 硬币, image: coin}
          - {id: p1, kind: paragraph, passage: reading, text: "Our train left the station at nine o'clock. Fields, rivers and towns flew past the window. Dad stood a coin on the table, and it didn't fall over!", translation: "我们的火车九点驶出车站。田野、河流和城镇从窗外飞驰而过。爸爸把一枚硬币立在桌上，它居然没有倒！"}
          - {id: p2, kind: paragraph, passage: reading, text: "Grandpa once made the same journey, and it took him two days. We arrived in five hours. I didn't even have time to finish my snacks.", translation: "爷爷以前走过同样的路，花了整整两天。我们五个小时就到了。我连零食都没来得及吃完。"}
          - {id: s1, kind: sentence, key: true, text: "How long does it take?", translation: "要花多长时间？"}
          - {id: s2, kind: sentence, key: true, text: "We arrived at two in the afternoon.", translation: "我们下午两点到达。"}
          - {id: s3, kind: sentence, text: "When does the train leave?", translation: "火车什么时候开？"}
          - {id: g1, kind: grammar, text: "It takes me ten minutes to walk to school.", translation: "我走路上学要花十分钟。", explanation: "“It takes + 某人 + 时间 + to + 动词”表示做某事要花多长时间。"}
  - label: Unit 2
    title: Lost and found
    translation: 失物招领
    lessons:
      - id: bamboo-5b-2a
        title: "What does it look like?"
        translation: 它是什么样子的？
        image: magnifying-glass-tilted-left
        cards:
          - {id: w1, kind: word, text: lost, translation: 丢失了}
          - {id: w2, kind: word, text: found, translation: 找到（过去式）}
          - {id: w3, kind: word, text: jacket, translation: 夹克衫}
          - {id: w4, kind: word, text: pocket, translation: 口袋}
          - {id: w5, kind: word, text: button, translation: 纽扣；按钮}
          - {id: s1, kind: sentence, speaker: Theo, passage: talk, key: true, text: "Excuse me, I lost my jacket this morning.", translation: "打扰一下，我今天上午把夹克衫弄丢了。"}
          - {id: s2, kind: sentence, speaker: Librarian, passage: talk, key: true, text: "What does it look like?", translation: "它是什么样子的？"}
          - {id: s3, kind: sentence, speaker: Theo, passage: talk, text: "It's dark blue, with two pockets. One button is missing.", translation: "深蓝色的，有两个口袋。少了一颗纽扣。"}
          - {id: s4, kind: sentence, speaker: Librarian, passage: talk, text: "Someone found this one under a chair. Is it yours?", translation: "有人在椅子下面发现了这件。是你的吗？"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "Yes, it's mine! Thank you very much.", translation: "对，是我的！非常感谢。"}
          - {id: s6, kind: sentence, speaker: Librarian, passage: talk, text: "While you're here, take your cap, your scarf and your other shoe.", translation: "既然来了，把你的帽子、围巾和另一只鞋也拿走吧。"}
          - {id: g1, kind: grammar, text: "It's a red bag with a white star.", translation: "那是一个红色的包，上面有颗白色的星星。", explanation: "with 可以表示“带有”，用来补充说明一样东西的特征。"}
      - id: bamboo-5b-2b
        title: Detective Bolt
        translation: 侦探闪电
        image: detective-light
        cards:
          - {id: w1, kind: word, text: detective, translation: 侦探, image: detective-light}
          - {id: w2, kind: word, text: footprint, translation: 脚印, image: footprints}
          - {id: w3, kind: word, text: follow, translation: 跟随；遵守}
          - {id: w4, kind: word, text: flour, translation: 面粉}
          - {id: w5, kind: word, text: nobody, translation: 没有人}
          - {id: p1, kind: paragraph, passage: reading, text: "On Sunday, a fish disappeared from Kai's kitchen. Nobody saw anything. But Bolt found some flour on the floor, and there were small footprints in it.", translation: "星期日，凯凯家厨房里的一条鱼不见了。谁也没看见是怎么回事。但是闪电发现地板上有些面粉，上面还有小小的脚印。"}
          - {id: p2, kind: paragraph, passage: reading, text: "He followed them into the garden. There he found Dumpling, a thin mother cat and three kittens. Dumpling took the fish, but he didn't eat any of it himself!", translation: "他跟着脚印来到花园。在那里，他发现了饺子、一只瘦瘦的猫妈妈和三只小猫。鱼是饺子拿的，可他自己一口也没吃！"}
          - {id: s1, kind: sentence, key: true, text: "Who took the fish?", translation: "是谁拿走了鱼？"}
          - {id: s2, kind: sentence, key: true, text: "He gave it to his friends.", translation: "他把鱼给了他的朋友们。"}
          - {id: s3, kind: sentence, text: "Bolt is a good detective.", translation: "闪电是个好侦探。"}
          - {id: g1, kind: grammar, text: "I heard something, but I didn't see anything.", translation: "我听见了动静，但是什么也没看见。", explanation: "肯定句里一般用 something，否定句和问句里一般用 anything。"}
  - label: Unit 3
    title: Health first
    translation: 健康第一
    lessons:
      - id: bamboo-5b-3a
        title: "What happened to you?"
        translation: 你怎么了？
        image: adhesive-bandage
        cards:
          - {id: w1, kind: word, text: knee, translation: 膝盖}
          - {id: w2, kind: word, text: fell, translation: 落下；摔倒（过去式）}
          - {id: w3, kind: word, text: helmet, translation: 头盔, image: rescue-workers-helmet}
          - {id: w4, kind: word, text: rode, translation: 骑（过去式）}
          - {id: w5, kind: word, text: lucky, translation: 幸运的}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "What happened to your knee, Ruby?", translation: "露比，你的膝盖怎么了？"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "I rode my bike too fast and fell off.", translation: "我骑车太快，摔下来了。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "Did you hurt your head?", translation: "你伤到头了吗？"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, text: "No. I was lucky, because I had my helmet on.", translation: "没有。我很幸运，因为我戴着头盔。"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "You should rest for a few days. Can I do anything for you?", translation: "你应该休息几天。我能为你做点什么吗？"}
          - {id: s6, kind: sentence, speaker: Ruby, passage: talk, text: "Well, the doctor didn't say so, but I think ice cream would help.", translation: "嗯，虽然医生没这么说，但我觉得冰激凌会有帮助。"}
          - {id: g1, kind: grammar, text: "She hurt her arm yesterday.", translation: "她昨天伤了胳膊。", explanation: "hurt、put、cut 的过去式和原形一样，要靠句子里的时间来判断。"}
      - id: bamboo-5b-3b
        title: "Why do we sleep?"
        translation: 我们为什么要睡觉？
        image: sleeping-face
        cards:
          - {id: w1, kind: word, text: brain, translation: 大脑, image: brain}
          - {id: w2, kind: word, text: energy, translation: 能量, image: high-voltage}
          - {id: w3, kind: word, text: tired, translation: 累的, image: yawning-face}
          - {id: w4, kind: word, text: remember, translation: 记得}
          - {id: w5, kind: word, text: bedtime, translation: 睡觉时间}
          - {id: p1, kind: paragraph, passage: reading, text: "Bolt needs a full battery, and you need a good night's sleep. While you sleep, your body grows and gets new energy. Your brain tidies up everything you learnt that day.", translation: "闪电需要充满电，而你需要好好睡一夜。睡觉时，你的身体在生长，也在补充能量。你的大脑会整理当天学到的所有东西。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Children need about ten hours every night. Kai once stayed up late before a test. The next day he remembered all the answers but forgot to write his name!", translation: "孩子每晚需要睡大约十个小时。有一次，凯凯在测验前熬了夜。第二天，他记得所有的答案，却忘了写自己的名字！"}
          - {id: s1, kind: sentence, key: true, text: "Go to bed at the same time every night.", translation: "每天晚上在同一时间睡觉。"}
          - {id: s2, kind: sentence, key: true, text: "You shouldn't stay up late.", translation: "你不应该熬夜。"}
          - {id: s3, kind: sentence, text: "My bedtime is nine o'clock.", translation: "我的睡觉时间是九点。"}
          - {id: g1, kind: grammar, text: "I was tired, so I went to bed early.", translation: "我累了，所以早早就睡了。", explanation: "so 表示“所以”，前面说原因，后面说结果。"}
  - label: Unit 4
    title: Festivals and dates
    translation: 节日与日期
    lessons:
      - id: bamboo-5b-4a
        title: "What's the date today?"
        translation: 今天几号？
        image: tear-off-calendar
        cards:
          - {id: w1, kind: word, text: date, translation: 日期, image: tear-off-calendar}
          - {id: w2, kind: word, text: third, translation: 第三}
          - {id: w3, kind: word, text: fifth, translation: 第五}
          - {id: w4, kind: word, text: twelfth, translation: 第十二}
          - {id: w5, kind: word, text: calendar, translation: 日历, image: calendar}
          - {id: s1, kind: sentence, speaker: Dad, passage: talk, key: true, text: "What's the date today, Kai?", translation: "凯凯，今天几号？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "It's the twelfth of May.", translation: "五月十二日。"}
          - {id: s3, kind: sentence, speaker: Dad, passage: talk, text: "Why is there a red circle on the calendar?", translation: "日历上为什么画了一个红圈？"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "It's Mum's birthday. Did you forget?", translation: "今天是妈妈的生日。你忘了吗？"}
          - {id: s5, kind: sentence, speaker: Bolt, passage: talk, text: "I told you on the third, the fifth and the ninth. The flower shop closes in ten minutes.", translation: "我在三号、五号和九号都提醒过您。花店还有十分钟就关门了。"}
          - {id: s6, kind: sentence, speaker: Dad, passage: talk, text: "Where are my shoes?", translation: "我的鞋在哪儿？"}
          - {id: g1, kind: grammar, text: "My birthday is on the second of June.", translation: "我的生日是六月二日。", explanation: "日期要用序数词。多数序数词以 th 结尾，first、second、third 要单独记。"}
      - id: bamboo-5b-4b
        title: Making zongzi
        translation: 包粽子
        image: dragon
        cards:
          - {id: w1, kind: word, text: zongzi, translation: 粽子}
          - {id: w2, kind: word, text: poet, translation: 诗人}
          - {id: w3, kind: word, text: tie, translation: 捆；系}
          - {id: w4, kind: word, text: leaves, translation: 叶子（复数）, image: herb}
          - {id: w5, kind: word, text: remember, translation: 纪念；记得}
          - {id: p1, kind: paragraph, passage: reading, text: "At the Dragon Boat Festival, people remember the poet Qu Yuan. He lived over two thousand years ago and loved his country deeply.", translation: "端午节，人们纪念诗人屈原。他生活在两千多年前，深深地爱着自己的国家。"}
          - {id: p2, kind: paragraph, passage: reading, text: "This year Grandma taught us to make zongzi. We folded the leaves, filled them with rice and tied them up. Theo didn't tie his very well, so we also had a pot of porridge.", translation: "今年，奶奶教我们包粽子。我们把粽叶折好，装满糯米，再捆起来。西奥的没有捆好，所以我们还多了一锅粥。"}
          - {id: s1, kind: sentence, key: true, text: "People eat zongzi and watch dragon boat races.", translation: "人们吃粽子，看龙舟赛。"}
          - {id: s2, kind: sentence, key: true, text: "Do you like sweet ones or salty ones?", translation: "你喜欢甜的还是咸的？"}
          - {id: g1, kind: grammar, text: "Grandma taught me to cook.", translation: "奶奶教我做饭。", explanation: "“teach + 某人 + to + 动词”表示“教某人做某事”。teach 的过去式是 taught。"}
  - label: Unit 5
    title: Caring for nature
    translation: 爱护大自然
    lessons:
      - id: bamboo-5b-5a
        title: "Which bin?"
        translation: 该扔进哪个垃圾桶？
        image: wastebasket
        cards:
          - {id: w1, kind: word, text: bin, translation: 垃圾桶, image: wastebasket}
          - {id: w2, kind: word, text: recycle, translation: 回收利用, image: recycling-symbol}
          - {id: w3, kind: word, text: glass, translation: 玻璃}
          - {id: w4, kind: word, text: plastic, translation: 塑料}
          - {id: w5, kind: word, text: battery, translation: 电池, image: battery}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Which bin does this plastic bottle go in?", translation: "这个塑料瓶该扔进哪个垃圾桶？"}
          - {id: s2, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "The blue one. We can recycle paper, glass and plastic.", translation: "蓝色的。纸、玻璃和塑料都可以回收。"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, text: "What about this banana skin?", translation: "那这块香蕉皮呢？"}
          - {id: s4, kind: sentence, speaker: Mr Lu, passage: talk, text: "That goes in the green one. It will become food for plants.", translation: "放进绿色的。它会变成植物的养料。"}
          - {id: s5, kind: sentence, speaker: Kai, passage: talk, text: "And where do old machines go?", translation: "那旧机器该放到哪儿呢？"}
          - {id: s6, kind: sentence, speaker: Bolt, passage: talk, text: "Why are you looking at me? I'm only three!", translation: "你看我干什么？我才三岁！"}
          - {id: s7, kind: sentence, text: "Where should I put this old battery?", translation: "我该把这节旧电池放到哪儿？"}
          - {id: g1, kind: grammar, text: "This bottle is made of glass.", translation: "这个瓶子是玻璃做的。", explanation: "be made of 表示“由……制成”，后面跟材料。"}
      - id: bamboo-5b-5b
        title: The river is clean again
        translation: 小河又变清了
        image: swan
        cards:
          - {id: w1, kind: word, text: dirty, translation: 脏的}
          - {id: w2, kind: word, text: rubbish, translation: 垃圾}
          - {id: w3, kind: word, text: volunteer, translation: 志愿者}
          - {id: w4, kind: word, text: protect, translation: 保护, image: shield}
          - {id: w5, kind: word, text: swan, translation: 天鹅, image: swan}
          - {id: p1, kind: paragraph, passage: reading, text: "Five years ago, the river behind our school was dirty. There was rubbish in the water, and there were no fish. People walked past it quickly and held their noses.", translation: "五年前，我们学校后面的河很脏。水里有垃圾，却没有鱼。人们都捂着鼻子匆匆走过。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Then volunteers began to clean it every month, and our class joined them. This spring, two swans made a nest there. Now people walk past very slowly.", translation: "后来，志愿者们开始每月清理河道，我们班也加入了。今年春天，两只天鹅在那里做了窝。现在，人们走过时都把脚步放得很慢。"}
          - {id: s1, kind: sentence, key: true, text: "We should keep the river clean.", translation: "我们应该保持河水清洁。"}
          - {id: s2, kind: sentence, key: true, text: "Let's protect wild animals.", translation: "让我们保护野生动物。"}
          - {id: g1, kind: grammar, text: "The water is getting cleaner and cleaner.", translation: "水变得越来越干净了。", explanation: "“比较级 + and + 比较级”表示“越来越……”。"}
  - label: Unit 6
    title: Story time
    translation: 故事时间
    lessons:
      - id: bamboo-5b-6a
        title: Our class play
        translation: 我们班的话剧
        image: performing-arts
        cards:
          - {id: w1, kind: word, text: part, translation: 角色}
          - {id: w2, kind: word, text: king, translation: 国王, image: person-with-crown-light}
          - {id: w3, kind: word, text: wolf, translation: 狼, image: wolf}
          - {id: w4, kind: word, text: loudly, translation: 大声地}
          - {id: w5, kind: word, text: nervous, translation: 紧张的, image: anxious-face-with-sweat}
          - {id: s1, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "Who wants to be the king in our play?", translation: "谁想在我们的话剧里演国王？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, text: "I do! And Ruby can be the wolf, because she speaks so loudly.", translation: "我想！露比可以演狼，因为她说话很大声。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "I feel nervous on stage. Can I have a small part?", translation: "我一上台就紧张。我能演个小角色吗？"}
          - {id: s4, kind: sentence, speaker: Mr Lu, passage: talk, text: "Of course. We'll practise together until you feel ready.", translation: "当然可以。我们一起练习，直到你觉得准备好了。"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "I'll be the stone. I practise that part every morning in bed.", translation: "我来演石头。我每天早上都在床上练这个角色。"}
          - {id: g1, kind: grammar, text: "Who wants to try?", translation: "谁想试一试？", explanation: "用 who 问“谁做某事”时，动词一般要加 s。简短的回答是“I do.”。"}
      - id: bamboo-5b-6b
        title: The king's heavy hat
        translation: 国王的重帽子
        image: crown
        cards:
          - {id: w1, kind: word, text: once, translation: 从前}
          - {id: w2, kind: word, text: gold, translation: 金子}
          - {id: w3, kind: word, text: wise, translation: 有智慧的}
          - {id: w4, kind: word, text: smile, translation: 微笑, image: smiling-face-with-smiling-eyes}
          - {id: w5, kind: word, text: end, translation: 结尾}
          - {id: p1, kind: paragraph, passage: reading, text: "Once there was a king who never smiled. He wore a tall hat of gold day and night. A hundred doctors came, but none of them could help.", translation: "从前有一位国王，他从来不笑。他白天黑夜都戴着一顶高高的金帽子。一百位医生来过，可是谁也帮不了他。"}
          - {id: p2, kind: paragraph, passage: reading, text: "One day, a wise little girl asked, \"Why don't you take off your hat?\" The king took it off, and his headache was gone. In the end, he smiled and grew flowers in it.", translation: "一天，一个聪明的小女孩问：“您为什么不把帽子摘下来呢？”国王摘下帽子，头就不疼了。最后，他笑了，还在帽子里种起了花。"}
          - {id: s1, kind: sentence, key: true, text: "What happened in the end?", translation: "最后怎么样了？"}
          - {id: s2, kind: sentence, key: true, text: "He lived happily after that.", translation: "从那以后，他过得很快乐。"}
          - {id: g1, kind: grammar, text: "One day, she came to the palace.", translation: "一天，她来到了王宫。", explanation: "讲故事一般用过去式。可以用 Once 开头，用 One day 引出事情，用 In the end 结尾。"}
