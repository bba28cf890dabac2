id: myna-4b
publisher: myna
title: Myna English 4B
grade: 4
term: down
startGrade: g3
isbn: "9799000004026"
cover: {color: purple, image: alarm-clock}
speakers:
  Inky: blackbird
  Lele: boy-light
  Dad: man-light
  Visitor: man-beard-light
  Oscar: boy-medium-light
  Librarian: woman-office-worker-light
  Shopkeeper: person-tipping-hand-light
  Mia: girl-medium-light
  Miss Tang: woman-teacher-light
  Anan: girl-light
  Coco: girl-medium-light
  Doctor: woman-health-worker-light
  Mum: woman-light
units:
  - label: Unit 1
    title: My day
    translation: 我的一天
    lessons:
      - id: myna-4b-1a
        title: "What time is it?"
        translation: 几点了？
        image: alarm-clock
        cards:
          - {id: w1, kind: word, text: time, translation: 时间, image: alarm-clock}
          - {id: w2, kind: word, text: o'clock, translation: ……点钟, image: three-oclock}
          - {id: w3, kind: word, text: get up, translation: 起床}
          - {id: w4, kind: word, text: breakfast, translation: 早餐, image: cooking}
          - {id: w5, kind: word, text: late, translation: 迟的；晚的}
          - {id: s1, kind: sentence, speaker: Inky, passage: talk, text: "Get up! Get up! You're late!", translation: "起床！起床！你迟到了！"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, key: true, text: "Oh, no! What time is it?", translation: "哎呀，糟了！几点了？"}
          - {id: s3, kind: sentence, speaker: Dad, passage: talk, key: true, text: "It's six o'clock.", translation: "六点。"}
          - {id: s4, kind: sentence, speaker: Lele, passage: talk, text: "Quick! Where is my schoolbag?", translation: "快！我的书包在哪儿？"}
          - {id: s5, kind: sentence, speaker: Dad, passage: talk, text: "Go back to bed, Lele. It's Sunday.", translation: "回床上去吧，乐乐。今天是星期日。"}
          - {id: g1, kind: grammar, text: "It's time for breakfast.", translation: "该吃早饭了。", explanation: "“It's time for + 名词”表示“该……了”。后面跟动词时用 to：“It's time to get up.”。"}
      - id: myna-4b-1b
        title: Anan's busy day
        translation: 安安忙碌的一天
        image: seven-thirty
        cards:
          - {id: w1, kind: word, text: go to school, translation: 去上学, image: school}
          - {id: w2, kind: word, text: lunch, translation: 午餐, image: bento-box}
          - {id: w3, kind: word, text: homework, translation: 家庭作业, image: memo}
          - {id: w4, kind: word, text: go to bed, translation: 上床睡觉, image: person-in-bed-light}
          - {id: w5, kind: word, text: thirty, translation: 三十}
          - {id: p1, kind: paragraph, passage: reading, text: "I get up at six thirty. I go to school at seven thirty. I have lunch at twelve.", translation: "我六点半起床。我七点半去上学。我十二点吃午饭。"}
          - {id: p2, kind: paragraph, passage: reading, text: "After school, I do my homework and play with my friends. At nine, I read a story to my teddy. He never stays awake to the end.", translation: "放学后，我做作业，和朋友们玩。九点，我给玩具熊读故事。它从来没能醒着听到结尾。"}
          - {id: s1, kind: sentence, key: true, text: "When do you go to bed?", translation: "你什么时候上床睡觉？"}
          - {id: s2, kind: sentence, key: true, text: "I go to bed at nine.", translation: "我九点上床睡觉。"}
          - {id: g1, kind: grammar, text: "I have dinner at six.", translation: "我六点吃晚饭。", explanation: "说“在几点”，时间前面用 at。先说小时，再说分钟，如 at seven thirty（在七点半）。"}
  - label: Unit 2
    title: School life
    translation: 校园生活
    lessons:
      - id: myna-4b-2a
        title: "Where is the library?"
        translation: 图书馆在哪儿？
        image: books
        cards:
          - {id: w1, kind: word, text: library, translation: 图书馆, image: books}
          - {id: w2, kind: word, text: playground, translation: 操场, image: playground-slide}
          - {id: w3, kind: word, text: office, translation: 办公室}
          - {id: w4, kind: word, text: first, translation: 第一, image: 1st-place-medal}
          - {id: w5, kind: word, text: second, translation: 第二, image: 2nd-place-medal}
          - {id: s1, kind: sentence, speaker: Visitor, passage: talk, key: true, text: "Excuse me, where is the library?", translation: "打扰一下，图书馆在哪儿？"}
          - {id: s2, kind: sentence, speaker: Oscar, passage: talk, key: true, text: "It's the second room on the left.", translation: "是左边第二个房间。"}
          - {id: s3, kind: sentence, speaker: Visitor, passage: talk, text: "Is it next to the music room?", translation: "是在音乐教室旁边吗？"}
          - {id: s4, kind: sentence, speaker: Oscar, passage: talk, text: "Yes. This way, please.", translation: "是的。请这边走。"}
          - {id: s5, kind: sentence, speaker: Visitor, passage: talk, text: "You know the school very well.", translation: "你对学校很熟悉呀。"}
          - {id: s6, kind: sentence, speaker: Oscar, passage: talk, text: "I look for my things here every day!", translation: "我每天都在这儿到处找我的东西！"}
          - {id: s7, kind: sentence, text: "The playground is behind the library.", translation: "操场在图书馆后面。"}
          - {id: g1, kind: grammar, text: "The office is the first room.", translation: "办公室是第一个房间。", explanation: "表示顺序用 first（第一）、second（第二）、third（第三），前面通常加 the。"}
      - id: myna-4b-2b
        title: Library rules
        translation: 图书馆的规则
        image: shushing-face
        cards:
          - {id: w1, kind: word, text: rule, translation: 规则}
          - {id: w2, kind: word, text: talk, translation: 说话, image: speech-balloon}
          - {id: w3, kind: word, text: shout, translation: 喊叫}
          - {id: w4, kind: word, text: borrow, translation: 借入}
          - {id: w5, kind: word, text: return, translation: 归还}
          - {id: s1, kind: sentence, speaker: Librarian, passage: talk, key: true, text: "Please be quiet in the library.", translation: "在图书馆里请保持安静。"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, text: "Sorry. Can I borrow this book?", translation: "对不起。我可以借这本书吗？"}
          - {id: s3, kind: sentence, speaker: Librarian, passage: talk, text: "Yes. Please return it next week.", translation: "可以。请在下周归还。"}
          - {id: s4, kind: sentence, speaker: Inky, passage: talk, text: "Be quiet! Be quiet!", translation: "安静！安静！"}
          - {id: s5, kind: sentence, speaker: Librarian, passage: talk, key: true, text: "Don't shout here.", translation: "不要在这里大喊大叫。"}
          - {id: s6, kind: sentence, speaker: Lele, passage: talk, text: "Sorry, it's my schoolbag. I mean, it's my bird!", translation: "对不起，是我的书包在叫。我是说，是我的鸟！"}
          - {id: s7, kind: sentence, text: "Follow the rules and talk quietly.", translation: "遵守规则，小声说话。"}
          - {id: g1, kind: grammar, text: "Don't eat in the library.", translation: "不要在图书馆里吃东西。", explanation: "叫别人不要做某事，用“Don't + 动词”。"}
  - label: Unit 3
    title: Going shopping
    translation: 去购物
    lessons:
      - id: myna-4b-3a
        title: "How much is it?"
        translation: 多少钱？
        image: label
        cards:
          - {id: w1, kind: word, text: T-shirt, translation: T恤衫, image: t-shirt}
          - {id: w2, kind: word, text: skirt, translation: 短裙}
          - {id: w3, kind: word, text: cheap, translation: 便宜的}
          - {id: w4, kind: word, text: expensive, translation: 昂贵的}
          - {id: w5, kind: word, text: yuan, translation: 元}
          - {id: s1, kind: sentence, speaker: Shopkeeper, passage: talk, text: "Can I help you?", translation: "你想买点什么？"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, key: true, text: "How much is this skirt?", translation: "这条短裙多少钱？"}
          - {id: s3, kind: sentence, speaker: Shopkeeper, passage: talk, key: true, text: "It's ninety yuan.", translation: "九十元。"}
          - {id: s4, kind: sentence, speaker: Mia, passage: talk, text: "That's too expensive. What about the T-shirt with a black bird?", translation: "太贵了。那件印着黑鸟的T恤衫呢？"}
          - {id: s5, kind: sentence, speaker: Shopkeeper, passage: talk, text: "It's thirty yuan.", translation: "三十元。"}
          - {id: s6, kind: sentence, speaker: Mia, passage: talk, text: "It looks like Inky. I'll take it!", translation: "它长得像墨墨。我买了！"}
          - {id: s7, kind: sentence, text: "This T-shirt is nice and cheap.", translation: "这件T恤衫又好看又便宜。"}
          - {id: g1, kind: grammar, text: "How much are the socks?", translation: "这些袜子多少钱？", explanation: "问价钱用 How much。一件东西用 is，多件或成双的东西用 are。yuan 不加 s。"}
      - id: myna-4b-3b
        title: New shoes
        translation: 新鞋子
        image: running-shoe
        cards:
          - {id: w1, kind: word, text: shoe, translation: 鞋, image: running-shoe}
          - {id: w2, kind: word, text: size, translation: 尺码}
          - {id: w3, kind: word, text: try on, translation: 试穿}
          - {id: w4, kind: word, text: pair, translation: 一双；一对}
          - {id: w5, kind: word, text: trousers, translation: 裤子, image: jeans}
          - {id: s1, kind: sentence, speaker: Oscar, passage: talk, key: true, text: "Can I try on these shoes?", translation: "我可以试穿这双鞋吗？"}
          - {id: s2, kind: sentence, speaker: Shopkeeper, passage: talk, text: "Of course. They're size thirty-five.", translation: "当然可以。这双是三十五码的。"}
          - {id: s3, kind: sentence, speaker: Oscar, passage: talk, key: true, text: "Ouch! They're too small.", translation: "哎哟！它们太小了。"}
          - {id: s4, kind: sentence, speaker: Dad, passage: talk, text: "Wait. There is some paper in them!", translation: "等等。鞋里塞着纸呢！"}
          - {id: s5, kind: sentence, speaker: Oscar, passage: talk, text: "Oh! Now they're just right.", translation: "哦！现在正合适。"}
          - {id: s6, kind: sentence, text: "I'd like this pair, please.", translation: "我想要这一双。"}
          - {id: g1, kind: grammar, text: "These trousers are too long.", translation: "这条裤子太长了。", explanation: "too 放在形容词前面，表示“太……了”。trousers 和 shoes 是复数，要用 are。"}
  - label: Unit 4
    title: The four seasons
    translation: 四季
    lessons:
      - id: myna-4b-4a
        title: My favourite season
        translation: 我最喜欢的季节
        image: cherry-blossom
        cards:
          - {id: w1, kind: word, text: spring, translation: 春天, image: cherry-blossom}
          - {id: w2, kind: word, text: summer, translation: 夏天, image: sun}
          - {id: w3, kind: word, text: autumn, translation: 秋天, image: maple-leaf}
          - {id: w4, kind: word, text: winter, translation: 冬天, image: snowflake}
          - {id: w5, kind: word, text: season, translation: 季节}
          - {id: s1, kind: sentence, speaker: Miss Tang, passage: talk, key: true, text: "Which season do you like best?", translation: "你们最喜欢哪个季节？"}
          - {id: s2, kind: sentence, speaker: Anan, passage: talk, key: true, text: "I like spring best. It's warm and green.", translation: "我最喜欢春天。春天暖洋洋、绿油油的。"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, text: "I like winter. I can play in the snow.", translation: "我喜欢冬天。我可以在雪地里玩。"}
          - {id: s4, kind: sentence, speaker: Coco, passage: talk, text: "I like autumn and its golden leaves.", translation: "我喜欢秋天和金黄的树叶。"}
          - {id: s5, kind: sentence, speaker: Oscar, passage: talk, text: "Summer for me. There's no school!", translation: "我选夏天。不用上学！"}
          - {id: g1, kind: grammar, text: "It's hot in summer.", translation: "夏天很热。", explanation: "说“在某个季节”，季节前面用 in，如 in spring、in winter。"}
      - id: myna-4b-4b
        title: A little seed
        translation: 一粒小种子
        image: sunflower
        cards:
          - {id: w1, kind: word, text: seed, translation: 种子}
          - {id: w2, kind: word, text: plant, translation: 种植, image: potted-plant}
          - {id: w3, kind: word, text: water, translation: 浇水, image: droplet}
          - {id: w4, kind: word, text: grow, translation: 生长, image: seedling}
          - {id: w5, kind: word, text: sunflower, translation: 向日葵, image: sunflower}
          - {id: p1, kind: paragraph, passage: reading, text: "In spring, Coco plants a seed. She waters it every day. Soon two little leaves come out.", translation: "春天，可可种下一粒种子。她每天给它浇水。不久，两片小叶子长出来了。"}
          - {id: p2, kind: paragraph, passage: reading, text: "In summer, it is a tall sunflower. In autumn, it has hundreds of seeds. Inky is very happy about that!", translation: "夏天，它长成了一株高高的向日葵。秋天，它结出了几百粒种子。墨墨可高兴了！"}
          - {id: s1, kind: sentence, key: true, text: "Plants need water and sunshine.", translation: "植物需要水和阳光。"}
          - {id: s2, kind: sentence, key: true, text: "It grows and grows.", translation: "它长呀长。"}
          - {id: g1, kind: grammar, text: "She waters the flowers.", translation: "她给花浇水。", explanation: "说他、她或它经常做的事，动词后面一般要加 s：I water，she waters。"}
  - label: Unit 5
    title: Feeling well
    translation: 身体健康
    lessons:
      - id: myna-4b-5a
        title: "What's the matter?"
        translation: 你怎么了？
        image: face-with-thermometer
        cards:
          - {id: w1, kind: word, text: headache, translation: 头疼}
          - {id: w2, kind: word, text: fever, translation: 发烧, image: face-with-thermometer}
          - {id: w3, kind: word, text: cough, translation: 咳嗽}
          - {id: w4, kind: word, text: medicine, translation: 药, image: pill}
          - {id: w5, kind: word, text: rest, translation: 休息}
          - {id: s1, kind: sentence, speaker: Doctor, passage: talk, key: true, text: "What's the matter, Lele?", translation: "乐乐，你怎么了？"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, key: true, text: "I have a headache and a cough.", translation: "我头疼，还咳嗽。"}
          - {id: s3, kind: sentence, speaker: Doctor, passage: talk, text: "You have a cold. Take this medicine and rest.", translation: "你感冒了。吃这个药，好好休息。"}
          - {id: s4, kind: sentence, speaker: Mum, passage: talk, text: "Our bird has a cough, too.", translation: "我们家的鸟也咳嗽。"}
          - {id: s5, kind: sentence, speaker: Doctor, passage: talk, text: "He's fine. He just wants to sound like Lele!", translation: "它没事。它只是在学乐乐！"}
          - {id: g1, kind: grammar, text: "I have a fever.", translation: "我发烧了。", explanation: "说哪里不舒服，常用“I have a + 病症”，如 a cold（感冒）、a toothache（牙疼）。"}
      - id: myna-4b-5b
        title: "Cheer up, Mia!"
        translation: 开心点，米娅！
        image: smiling-face-with-smiling-eyes
        cards:
          - {id: w1, kind: word, text: sad, translation: 难过的, image: crying-face}
          - {id: w2, kind: word, text: worried, translation: 担心的, image: worried-face}
          - {id: w3, kind: word, text: angry, translation: 生气的, image: angry-face}
          - {id: w4, kind: word, text: excited, translation: 兴奋的, image: star-struck}
          - {id: w5, kind: word, text: feel, translation: 感觉}
          - {id: s1, kind: sentence, speaker: Anan, passage: talk, key: true, text: "You look sad. Are you OK?", translation: "你看起来很难过。你还好吗？"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, text: "I miss my grandma. She's so far away.", translation: "我想奶奶了。她离我太远了。"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, text: "Let's make a card for her.", translation: "我们给她做张卡片吧。"}
          - {id: s4, kind: sentence, speaker: Mia, passage: talk, text: "Good idea! I can draw all my friends.", translation: "好主意！我可以把朋友们都画上。"}
          - {id: s5, kind: sentence, speaker: Anan, passage: talk, text: "How do you feel now?", translation: "你现在感觉怎么样？"}
          - {id: s6, kind: sentence, speaker: Mia, passage: talk, key: true, text: "I feel much better.", translation: "我感觉好多了。"}
          - {id: s7, kind: sentence, text: "I'm not angry. I'm excited!", translation: "我不是生气。我是兴奋！"}
          - {id: g1, kind: grammar, text: "He looks worried.", translation: "他看起来很担心。", explanation: "look（看起来）和 feel（感觉）后面可以直接跟表示心情的词。"}
  - label: Unit 6
    title: Free time
    translation: 课余时间
    lessons:
      - id: myna-4b-6a
        title: "What are you doing?"
        translation: 你在做什么？
        image: telephone-receiver
        cards:
          - {id: w1, kind: word, text: read, translation: 读, image: open-book}
          - {id: w2, kind: word, text: write, translation: 写, image: writing-hand-light}
          - {id: w3, kind: word, text: paint, translation: 画画, image: paintbrush}
          - {id: w4, kind: word, text: watch, translation: 观看}
          - {id: w5, kind: word, text: listen, translation: 听, image: ear-light}
          - {id: s1, kind: sentence, speaker: Mia, passage: talk, key: true, text: "Hello, Lele! What are you doing?", translation: "你好，乐乐！你在做什么？"}
          - {id: s2, kind: sentence, speaker: Inky, passage: talk, key: true, text: "I'm doing my homework.", translation: "我正在做作业。"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, text: "Really? I'm painting a picture.", translation: "真的吗？我正在画画。"}
          - {id: s4, kind: sentence, speaker: Inky, passage: talk, text: "I'm doing my homework.", translation: "我正在做作业。"}
          - {id: s5, kind: sentence, speaker: Mia, passage: talk, text: "Wait! Is that you, Inky?", translation: "等等！是你吗，墨墨？"}
          - {id: s6, kind: sentence, speaker: Lele, passage: talk, text: "Sorry, Mia! He's standing on the phone again.", translation: "对不起，米娅！他又站在电话上了。"}
          - {id: s7, kind: sentence, text: "Dad is watching TV and Mum is listening to music.", translation: "爸爸在看电视，妈妈在听音乐。"}
          - {id: s8, kind: sentence, text: "Grandpa is writing a letter.", translation: "爷爷正在写信。"}
          - {id: g1, kind: grammar, text: "I'm reading a book.", translation: "我正在读书。", explanation: "说正在做的事，用“am、is 或 are + 动词的 ing 形式”。"}
      - id: myna-4b-6b
        title: The dragon boat race
        translation: 龙舟赛
        image: dragon
        cards:
          - {id: w1, kind: word, text: dragon, translation: 龙, image: dragon}
          - {id: w2, kind: word, text: river, translation: 河}
          - {id: w3, kind: word, text: race, translation: 比赛, image: chequered-flag}
          - {id: w4, kind: word, text: drum, translation: 鼓, image: drum}
          - {id: w5, kind: word, text: row, translation: 划船, image: person-rowing-boat-light}
          - {id: p1, kind: paragraph, passage: reading, text: "Today is the Dragon Boat Festival. Many people are standing by the river. Six long boats are racing.", translation: "今天是端午节。许多人站在河边。六条长长的船正在比赛。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Dad is rowing in the red boat. We are shouting, \"Come on!\" Oscar isn't shouting, because he is eating zongzi.", translation: "爸爸正在红色的船上划桨。我们大声喊着：“加油！”奥斯卡没有喊，因为他正在吃粽子。"}
          - {id: s1, kind: sentence, key: true, text: "They are rowing very fast.", translation: "他们划得非常快。"}
          - {id: s2, kind: sentence, key: true, text: "The red boat is winning!", translation: "红色的船领先了！"}
          - {id: g1, kind: grammar, text: "Is he playing the drum?", translation: "他正在打鼓吗？", explanation: "问别人是不是正在做某事，把 is 或 are 放到句首，动词仍然用 ing 形式。"}
