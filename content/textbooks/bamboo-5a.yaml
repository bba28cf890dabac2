id: bamboo-5a
publisher: bamboo
title: Bamboo English 5A
grade: 5
term: up
startGrade: g1
isbn: "9799000015015"
cover: {color: yellow, image: microscope}
speakers:
  Ruby: girl-medium-dark
  Kai: boy-light
  Bolt: robot
  Mr Lu: man-teacher-light
  Duoduo: girl-light
  Dad: man-light
  Theo: boy-medium-light
  Grandpa: old-man-light
units:
  - label: Unit 1
    title: "New term, new goals"
    translation: 新学期，新目标
    lessons:
      - id: bamboo-5a-1a
        title: "How was your summer?"
        translation: 你的暑假过得怎么样？
        image: sun
        cards:
          - {id: w1, kind: word, text: was, translation: 是（am、is 的过去式）}
          - {id: w2, kind: word, text: were, translation: 是（are 的过去式）}
          - {id: w3, kind: word, text: countryside, translation: 乡村}
          - {id: w4, kind: word, text: exciting, translation: 令人兴奋的}
          - {id: w5, kind: word, text: boring, translation: 无聊的}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "How was your summer, Kai?", translation: "凯凯，你的暑假过得怎么样？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "It was exciting! I was in the countryside with my cousins.", translation: "很刺激！我和表哥表姐们待在乡下。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "Was Bolt there, too?", translation: "闪电也在那儿吗？"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "Yes, he was. He was very popular with the hens.", translation: "在。他可受母鸡们欢迎了。"}
          - {id: s5, kind: sentence, speaker: Bolt, passage: talk, text: "It wasn't boring. There was an egg on my head every morning.", translation: "一点儿也不无聊。每天早上我头上都有一个蛋。"}
          - {id: g1, kind: grammar, text: "Were you at home last week?", translation: "你上周在家吗？", explanation: "was 和 were 是 be 的过去式。I、he、she、it 用 was，you、we、they 用 were。"}
      - id: bamboo-5a-1b
        title: One small step a day
        translation: 每天一小步
        image: bullseye
        cards:
          - {id: w1, kind: word, text: goal, translation: 目标, image: bullseye}
          - {id: w2, kind: word, text: term, translation: 学期}
          - {id: w3, kind: word, text: diary, translation: 日记, image: notebook-with-decorative-cover}
          - {id: w4, kind: word, text: difficult, translation: 困难的}
          - {id: w5, kind: word, text: step, translation: 一步}
          - {id: p1, kind: paragraph, passage: reading, text: "This term, everyone in our class has a goal. Ruby wants to swim two hundred metres. Duoduo wants to keep a diary in English.", translation: "这个学期，我们班每个人都有一个目标。露比想游完两百米。朵朵想坚持用英语写日记。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Theo's goal is the most difficult: he wants to be on time. Mr Lu tells him to take one small step a day. On Monday he is ten minutes late, and on Tuesday only nine!", translation: "西奥的目标最难：他想做到不迟到。陆老师让他每天进步一小步。星期一他迟到了十分钟，星期二只迟到了九分钟！"}
          - {id: s1, kind: sentence, key: true, text: "What is your goal for this term?", translation: "你这学期的目标是什么？"}
          - {id: s2, kind: sentence, key: true, text: "I will try my best.", translation: "我会尽最大的努力。"}
          - {id: g1, kind: grammar, text: "Mum tells me to get up early.", translation: "妈妈叫我早点起床。", explanation: "“tell + 某人 + to + 动词”表示“叫某人做某事”。"}
  - label: Unit 2
    title: Little scientists
    translation: 小小科学家
    lessons:
      - id: bamboo-5a-2a
        title: "Will it float?"
        translation: 它会浮起来吗？
        image: test-tube
        cards:
          - {id: w1, kind: word, text: float, translation: 漂浮}
          - {id: w2, kind: word, text: sink, translation: 下沉}
          - {id: w3, kind: word, text: salt, translation: 盐, image: salt}
          - {id: w4, kind: word, text: add, translation: 加入}
          - {id: w5, kind: word, text: guess, translation: 猜, image: thinking-face}
          - {id: s1, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "What will happen if I put this egg in water?", translation: "如果我把这个鸡蛋放进水里，会发生什么？"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "I think it will sink.", translation: "我认为它会沉下去。"}
          - {id: s3, kind: sentence, speaker: Mr Lu, passage: talk, text: "You're right. Now I'll add a lot of salt. Guess again!", translation: "你说对了。现在我要加很多盐。再猜猜看！"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "Wow, it's floating! So it's easier to swim in the sea.", translation: "哇，它浮起来了！所以在海里游泳更容易。"}
          - {id: s5, kind: sentence, speaker: Bolt, passage: talk, text: "Not for me. Please don't try it!", translation: "对我来说可不是。请千万别试！"}
          - {id: g1, kind: grammar, text: "The stone won't float.", translation: "石头不会浮起来。", explanation: "猜测将要发生的事，用 will；认为不会发生，用 won't。后面都跟动词原形。"}
      - id: bamboo-5a-2b
        title: "Where does snow go?"
        translation: 雪去哪儿了？
        image: snowman
        cards:
          - {id: w1, kind: word, text: melt, translation: 融化}
          - {id: w2, kind: word, text: air, translation: 空气}
          - {id: w3, kind: word, text: cloud, translation: 云, image: cloud}
          - {id: w4, kind: word, text: drop, translation: 一滴, image: droplet}
          - {id: w5, kind: word, text: rise, translation: 升起}
          - {id: p1, kind: paragraph, passage: reading, text: "Theo's little brother is crying because his snowman is gone. Theo tells him a secret. When the sun shines, snow melts and becomes water.", translation: "西奥的弟弟在哭，因为他的雪人不见了。西奥告诉他一个秘密。太阳一照，雪就融化成了水。"}
          - {id: p2, kind: paragraph, passage: reading, text: "The water rises into the air and makes clouds. Later it falls again as drops of rain. Now the little boy waves at every cloud and shouts, \"Hello, snowman!\"", translation: "水升到空中，变成了云。后来，它又变成雨滴落下来。现在，这个小男孩见到每一朵云都挥手大喊：“你好，雪人！”"}
          - {id: s1, kind: sentence, key: true, text: "Rain comes from the clouds.", translation: "雨来自云。"}
          - {id: s2, kind: sentence, key: true, text: "The sun makes the water warm.", translation: "太阳把水晒暖了。"}
          - {id: g1, kind: grammar, text: "When it is very cold, water becomes ice.", translation: "天很冷的时候，水会变成冰。", explanation: "说自然规律用一般现在时。when 在这里表示“当……的时候”。"}
  - label: Unit 3
    title: "Which is better?"
    translation: 哪个更好？
    lessons:
      - id: bamboo-5a-3a
        title: Two schoolbags
        translation: 两个书包
        image: backpack
        cards:
          - {id: w1, kind: word, text: light, translation: 轻的, image: feather}
          - {id: w2, kind: word, text: heavy, translation: 重的}
          - {id: w3, kind: word, text: strong, translation: 结实的}
          - {id: w4, kind: word, text: price, translation: 价格}
          - {id: w5, kind: word, text: choose, translation: 选择}
          - {id: s1, kind: sentence, speaker: Dad, passage: talk, key: true, text: "Which schoolbag do you like, the red one or the grey one?", translation: "你喜欢哪个书包，红色的还是灰色的？"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, text: "The red one is prettier, and it's lighter, too.", translation: "红色的更漂亮，也更轻。"}
          - {id: s3, kind: sentence, speaker: Dad, passage: talk, key: true, text: "The grey one is stronger, and the price is lower.", translation: "灰色的更结实，价格也更低。"}
          - {id: s4, kind: sentence, speaker: Duoduo, passage: talk, text: "It's hard to choose. Which one is bigger?", translation: "真难选。哪个更大？"}
          - {id: s5, kind: sentence, speaker: Dad, passage: talk, text: "Why? You don't have that many books.", translation: "问这个干什么？你没有那么多书呀。"}
          - {id: s6, kind: sentence, speaker: Duoduo, passage: talk, text: "No, but Dumpling is getting fatter!", translation: "是没有，可是饺子越来越胖了！"}
          - {id: g1, kind: grammar, text: "My bag is heavier than yours.", translation: "我的包比你的重。", explanation: "比较两样东西，用“比较级 + than”。heavy、pretty 要把 y 变成 i，再加 er。"}
      - id: bamboo-5a-3b
        title: The slowest race
        translation: 最慢的比赛
        image: turtle
        cards:
          - {id: w1, kind: word, text: race, translation: 比赛, image: chequered-flag}
          - {id: w2, kind: word, text: best, translation: 最好的}
          - {id: w3, kind: word, text: winner, translation: 获胜者}
          - {id: w4, kind: word, text: line, translation: 线}
          - {id: w5, kind: word, text: prize, translation: 奖品, image: trophy}
          - {id: p1, kind: paragraph, passage: reading, text: "Last Sunday, there was a pet race in our park. Ruby's dog was the fastest, but he stopped to play with a ball. Dumpling was the laziest, and he stayed on the starting line.", translation: "上周日，我们的公园里举行了一场宠物赛跑。露比的狗跑得最快，可他停下来玩球去了。饺子最懒，他一直趴在起跑线上。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Theo's turtle, Speedy, was the slowest of all, but he never stopped. Forty minutes later, he was the winner! His prize was the biggest cabbage in the market.", translation: "西奥的乌龟“飞毛腿”最慢，可他一直没有停。四十分钟后，他成了冠军！他的奖品是市场上最大的一棵卷心菜。"}
          - {id: s1, kind: sentence, key: true, text: "Who was the fastest runner?", translation: "谁跑得最快？"}
          - {id: s2, kind: sentence, key: true, text: "It was the best day of his life.", translation: "这是他一生中最棒的一天。"}
          - {id: g1, kind: grammar, text: "This one is good, but that one is better.", translation: "这个不错，但那个更好。", explanation: "good 的变化很特别：“更好”是 better，“最好”是 the best。"}
  - label: Unit 4
    title: Last weekend
    translation: 上个周末
    lessons:
      - id: bamboo-5a-4a
        title: "What did you cook?"
        translation: 你做了什么菜？
        image: cooking
        cards:
          - {id: w1, kind: word, text: cook, translation: 做饭, image: cooking}
          - {id: w2, kind: word, text: boil, translation: 煮}
          - {id: w3, kind: word, text: salty, translation: 咸的}
          - {id: w4, kind: word, text: sugar, translation: 糖}
          - {id: w5, kind: word, text: mistake, translation: 错误, image: cross-mark}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "What did you do last weekend?", translation: "你上周末做了什么？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "I cooked dinner for my parents.", translation: "我给爸爸妈妈做了晚饭。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "Really? Did they like it?", translation: "真的吗？他们喜欢吗？"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "They liked the noodles. Bolt boiled those. But I added salt to the cake by mistake.", translation: "他们喜欢面条。那是闪电煮的。可我错把盐当成糖加进了蛋糕里。"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "Oh no! Was it very salty?", translation: "哎呀！是不是很咸？"}
          - {id: s6, kind: sentence, speaker: Kai, passage: talk, text: "Dad smiled and finished it all. Then he asked for six glasses of water.", translation: "爸爸笑着全吃完了。然后他要了六杯水。"}
          - {id: s7, kind: sentence, text: "Salt looks just like sugar.", translation: "盐看起来和糖一模一样。"}
          - {id: g1, kind: grammar, text: "I washed the dishes last night.", translation: "我昨晚洗了碗。", explanation: "说过去的事，规则动词加 ed。常见的时间词有 yesterday、last night、last weekend。"}
      - id: bamboo-5a-4b
        title: Duoduo's diary
        translation: 朵朵的日记
        image: notebook-with-decorative-cover
        cards:
          - {id: w1, kind: word, text: went, translation: 去（过去式）}
          - {id: w2, kind: word, text: saw, translation: 看见（过去式）}
          - {id: w3, kind: word, text: had, translation: 吃；有（过去式）}
          - {id: w4, kind: word, text: dinosaur, translation: 恐龙, image: sauropod}
          - {id: w5, kind: word, text: museum, translation: 博物馆, image: classical-building}
          - {id: p1, kind: paragraph, passage: reading, text: "Today I went to the museum with Grandpa. We saw the bones of a huge dinosaur. Its neck was longer than our living room!", translation: "今天我和爷爷去了博物馆。我们看到了一只巨大恐龙的骨架。它的脖子比我家的客厅还长！"}
          - {id: p2, kind: paragraph, passage: reading, text: "We had lunch in the garden. I asked Grandpa, \"Did you have a pet dinosaur when you were young?\" He laughed so much that he dropped his sandwich.", translation: "我们在花园里吃了午饭。我问爷爷：“您小时候养过恐龙当宠物吗？”他笑得连三明治都掉了。"}
          - {id: s1, kind: sentence, key: true, text: "We went there by underground.", translation: "我们是坐地铁去的。"}
          - {id: s2, kind: sentence, key: true, text: "I learnt a lot today.", translation: "我今天学到了很多。"}
          - {id: g1, kind: grammar, text: "I went to the park and saw a squirrel.", translation: "我去了公园，看见了一只松鼠。", explanation: "有些动词的过去式不加 ed：go 变 went，see 变 saw，have 变 had。"}
  - label: Unit 5
    title: Staying in touch
    translation: 保持联系
    lessons:
      - id: bamboo-5a-5a
        title: An email from far away
        translation: 远方来的电子邮件
        image: e-mail
        cards:
          - {id: w1, kind: word, text: email, translation: 电子邮件, image: e-mail}
          - {id: w2, kind: word, text: Canada, translation: 加拿大}
          - {id: w3, kind: word, text: lake, translation: 湖}
          - {id: w4, kind: word, text: hometown, translation: 家乡}
          - {id: w5, kind: word, text: soon, translation: 很快}
          - {id: p1, kind: paragraph, passage: reading, text: "Dear Kai, my name is Noah, and I live in Canada. My hometown is small, and it is next to a big lake. In winter, we skate on it after school.", translation: "亲爱的凯凯，我叫诺亚，住在加拿大。我的家乡很小，紧挨着一个大湖。冬天，我们放学后就在湖上滑冰。"}
          - {id: p2, kind: paragraph, passage: reading, text: "I am learning Chinese, but it isn't easy. Yesterday I tried to say \"mum\" and called her a horse! Please write soon and tell me about your city.", translation: "我正在学中文，可是它不容易。昨天我想说“妈”，却把她叫成了“马”！请快点回信，给我讲讲你的城市。"}
          - {id: s1, kind: sentence, key: true, text: "Thank you for your email.", translation: "谢谢你的电子邮件。"}
          - {id: s2, kind: sentence, key: true, text: "I hope to hear from you soon.", translation: "希望很快收到你的回信。"}
          - {id: g1, kind: grammar, text: "Tell me about your family.", translation: "给我讲讲你的家人吧。", explanation: "tell 后面先说告诉谁，about 后面再说关于什么事。"}
      - id: bamboo-5a-5b
        title: Safe on the internet
        translation: 安全上网
        image: locked
        cards:
          - {id: w1, kind: word, text: internet, translation: 互联网, image: globe-with-meridians}
          - {id: w2, kind: word, text: stranger, translation: 陌生人}
          - {id: w3, kind: word, text: password, translation: 密码, image: locked}
          - {id: w4, kind: word, text: address, translation: 地址}
          - {id: w5, kind: word, text: secret, translation: 秘密, image: shushing-face}
          - {id: s1, kind: sentence, speaker: Theo, passage: talk, text: "Look! This message says I can have a free bike.", translation: "看！这条消息说我能免费得到一辆自行车。"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, text: "Who is it from?", translation: "是谁发来的？"}
          - {id: s3, kind: sentence, speaker: Theo, passage: talk, text: "I don't know. They just want my address and Mum's password.", translation: "不知道。他们只要我的地址和妈妈的密码。"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Stop! You must never give those to a stranger.", translation: "别发！绝对不能把这些告诉陌生人。"}
          - {id: s5, kind: sentence, speaker: Bolt, passage: talk, key: true, text: "Keep your password secret, and tell your parents about the message.", translation: "密码要保密，还要把这条消息告诉爸爸妈妈。"}
          - {id: s6, kind: sentence, speaker: Theo, passage: talk, text: "You're right. I can't ride a bike anyway!", translation: "你们说得对。反正我也不会骑自行车！"}
          - {id: s7, kind: sentence, text: "Be careful on the internet.", translation: "上网要小心。"}
          - {id: g1, kind: grammar, text: "You must ask your parents first.", translation: "你必须先问问父母。", explanation: "must 表示“必须”，语气比 should 强。mustn't 表示“绝对不可以”。"}
  - label: Unit 6
    title: Chinese arts
    translation: 中国艺术
    lessons:
      - id: bamboo-5a-6a
        title: Writing with a brush
        translation: 用毛笔写字
        image: paintbrush
        cards:
          - {id: w1, kind: word, text: brush, translation: 毛笔, image: paintbrush}
          - {id: w2, kind: word, text: ink, translation: 墨水}
          - {id: w3, kind: word, text: hold, translation: 握住}
          - {id: w4, kind: word, text: carefully, translation: 仔细地；小心地}
          - {id: w5, kind: word, text: patient, translation: 有耐心的}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Could you show me how to write with a brush?", translation: "您能教我怎么用毛笔写字吗？"}
          - {id: s2, kind: sentence, speaker: Grandpa, passage: talk, key: true, text: "Hold it straight and move it slowly.", translation: "把笔握直，慢慢地运笔。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "I'm writing carefully, but it looks like a worm.", translation: "我写得很认真，可它看起来像条虫子。"}
          - {id: s4, kind: sentence, speaker: Grandpa, passage: talk, text: "Be patient. Mine looked like that for three years.", translation: "要有耐心。我的字有三年都是这个样子。"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, text: "And who painted these lovely little flowers?", translation: "那这些可爱的小花是谁画的？"}
          - {id: s6, kind: sentence, speaker: Grandpa, passage: talk, text: "Dumpling did. He stepped in the ink!", translation: "是饺子。他踩到墨汁里了！"}
          - {id: g1, kind: grammar, text: "Please listen carefully.", translation: "请仔细听。", explanation: "careful 用来形容人，carefully 用来形容动作。许多形容词加 ly 就变成副词。"}
      - id: bamboo-5a-6b
        title: The shadow play
        translation: 皮影戏
        image: performing-arts
        cards:
          - {id: w1, kind: word, text: shadow, translation: 影子}
          - {id: w2, kind: word, text: stage, translation: 舞台}
          - {id: w3, kind: word, text: stick, translation: 小棍}
          - {id: w4, kind: word, text: voice, translation: 嗓音}
          - {id: w5, kind: word, text: clap, translation: 拍手, image: clapping-hands-light}
          - {id: p1, kind: paragraph, passage: reading, text: "Last night we watched a shadow play. On a small white screen, a monkey jumped and a dragon danced. We heard ten different voices.", translation: "昨晚我们看了一场皮影戏。在一块小小的白色幕布上，猴子在跳，龙在舞。我们听到了十种不同的嗓音。"}
          - {id: p2, kind: paragraph, passage: reading, text: "After the show, we went behind the stage to meet all the actors. There was only one old man with some sticks! We clapped until our hands hurt.", translation: "演出结束后，我们到后台去见所有的演员。那里只有一位老爷爷和一些小棍！我们把手都拍疼了。"}
          - {id: s1, kind: sentence, key: true, text: "This art has a long history.", translation: "这门艺术有悠久的历史。"}
          - {id: s2, kind: sentence, key: true, text: "How did he do it?", translation: "他是怎么做到的？"}
          - {id: g1, kind: grammar, text: "We stopped and clapped.", translation: "我们停下来鼓掌。", explanation: "stop、clap 这类动词变过去式时，要先双写最后一个字母，再加 ed。"}
