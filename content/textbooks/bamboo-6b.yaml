id: bamboo-6b
publisher: bamboo
title: Bamboo English 6B
grade: 6
term: down
startGrade: g1
isbn: "9799000016029"
cover: {color: coral, image: sunflower}
speakers:
  Theo: boy-medium-light
  Duoduo: girl-light
  Ruby: girl-medium-dark
  Mr Lu: man-teacher-light
  Kai: boy-light
  Bolt: robot
  Dumpling: cat-face
units:
  - label: Unit 1
    title: Learning to learn
    translation: 学会学习
    lessons:
      - id: bamboo-6b-1a
        title: "How do you remember words?"
        translation: 你怎么记单词？
        image: brain
        cards:
          - {id: w1, kind: word, text: remember, translation: 记得}
          - {id: w2, kind: word, text: dictionary, translation: 词典, image: closed-book}
          - {id: w3, kind: word, text: aloud, translation: 出声地；大声地}
          - {id: w4, kind: word, text: sentence, translation: 句子}
          - {id: w5, kind: word, text: review, translation: 复习}
          - {id: s1, kind: sentence, speaker: Theo, passage: talk, key: true, text: "I always forget new words. What should I do?", translation: "我总是记不住新单词。我该怎么办？"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Read them aloud and use them in sentences.", translation: "大声读出来，再用它们造句。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "I review them the next day, and again a week later.", translation: "我第二天复习一遍，一周后再复习一遍。"}
          - {id: s4, kind: sentence, speaker: Theo, passage: talk, text: "I put a dictionary under my pillow last night.", translation: "昨晚我把词典放在了枕头底下。"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "Did you learn anything?", translation: "你学到什么了吗？"}
          - {id: s6, kind: sentence, speaker: Theo, passage: talk, text: "Yes. I'll never forget the words \"my neck hurts\".", translation: "学到了。我永远也忘不了“我脖子疼”这句话。"}
          - {id: s7, kind: sentence, text: "How do you remember new words?", translation: "你是怎么记新单词的？"}
          - {id: g1, kind: grammar, text: "I learn English by reading stories.", translation: "我通过读故事学英语。", explanation: "“by + 动词的 ing 形式”表示“通过某种方法”。"}
      - id: bamboo-6b-1b
        title: The book of mistakes
        translation: 错题本
        image: notebook
        cards:
          - {id: w1, kind: word, text: mistake, translation: 错误, image: cross-mark}
          - {id: w2, kind: word, text: test, translation: 测验, image: memo}
          - {id: w3, kind: word, text: wrong, translation: 错的}
          - {id: w4, kind: word, text: check, translation: 检查, image: check-mark}
          - {id: w5, kind: word, text: useful, translation: 有用的}
          - {id: p1, kind: paragraph, passage: reading, text: "Kai was unhappy with his maths test, and he wanted to throw it away. Mr Lu showed him an old notebook. It was full of wrong answers, and they were all Mr Lu's!", translation: "凯凯对自己的数学测验很不满意，想把试卷扔掉。陆老师给他看了一个旧笔记本。里面全是做错的题，而且都是陆老师自己的！"}
          - {id: p2, kind: paragraph, passage: reading, text: "\"Each mistake taught me something,\" he said. Kai started his own notebook that evening. It is not his favourite book, but it is the most useful one.", translation: "他说：“每个错误都教会了我一点东西。”当天晚上，凯凯也开始记自己的错题本。这不是他最喜欢的书，却是最有用的一本。"}
          - {id: s1, kind: sentence, key: true, text: "Everyone makes mistakes.", translation: "每个人都会犯错。"}
          - {id: s2, kind: sentence, key: true, text: "Check your answers before you finish.", translation: "做完之前要检查答案。"}
          - {id: g1, kind: grammar, text: "This is the most difficult question.", translation: "这是最难的一道题。", explanation: "较长的形容词表示“最……”时，不加 est，而是在前面加 the most。"}
  - label: Unit 2
    title: Friendship
    translation: 友谊
    lessons:
      - id: bamboo-6b-2a
        title: Ruby's news
        translation: 露比的消息
        image: crying-face
        cards:
          - {id: w1, kind: word, text: news, translation: 新闻；消息}
          - {id: w2, kind: word, text: move, translation: 搬家}
          - {id: w3, kind: word, text: miss, translation: 想念}
          - {id: w4, kind: word, text: believe, translation: 相信}
          - {id: w5, kind: word, text: promise, translation: 答应；承诺}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "You're very quiet today. Is anything wrong?", translation: "你今天很安静。出什么事了吗？"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "My family is going to move back to England in July.", translation: "我们家七月就要搬回英格兰了。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "I can't believe it! Who will I sit with?", translation: "我真不敢相信！那我和谁坐同桌呢？"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, text: "I'll miss you so much. I'll call every Sunday, I promise.", translation: "我会非常想你的。我保证每个星期日都给你打电话。"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "Then let's make these the best four months ever.", translation: "那就让这四个月成为最美好的四个月吧。"}
          - {id: s6, kind: sentence, text: "Duoduo was sad to hear the news.", translation: "听到这个消息，朵朵很难过。"}
          - {id: g1, kind: grammar, text: "If you are sad, I will stay with you.", translation: "如果你难过，我会陪着你。", explanation: "if 后面的部分即使说的是将来，也用一般现在时；另一部分用 will。"}
      - id: bamboo-6b-2b
        title: A silly fight
        translation: 一场傻乎乎的争吵
        image: handshake
        cards:
          - {id: w1, kind: word, text: fight, translation: 争吵}
          - {id: w2, kind: word, text: silly, translation: 傻乎乎的, image: zany-face}
          - {id: w3, kind: word, text: fair, translation: 公平的}
          - {id: w4, kind: word, text: forgive, translation: 原谅}
          - {id: w5, kind: word, text: each other, translation: 互相}
          - {id: p1, kind: paragraph, passage: reading, text: "Kai and Theo had a fight about a football game. Each of them said the other wasn't fair. For three days, they only talked to each other through Bolt.", translation: "凯凯和西奥为一场足球赛吵了一架。两个人都说对方不公平。整整三天，他们只通过闪电传话。"}
          - {id: p2, kind: paragraph, passage: reading, text: "On the fourth day, Bolt got tired and changed both messages to \"I miss you\". The boys knew it was his idea, but it was also true. They laughed and shook hands.", translation: "第四天，闪电传累了，把两个人的话都改成了“我想你”。两个男孩知道这是他的主意，可这也是真心话。他们笑着握了握手。"}
          - {id: s1, kind: sentence, key: true, text: "I'm sorry. Please forgive me.", translation: "对不起。请原谅我。"}
          - {id: s2, kind: sentence, key: true, text: "Friends should listen to each other.", translation: "朋友之间应该互相倾听。"}
          - {id: s3, kind: sentence, text: "It was a silly thing to fight about.", translation: "为这种事吵架真傻。"}
          - {id: g1, kind: grammar, text: "He said he was sorry.", translation: "他说他很抱歉。", explanation: "转述别人过去说的话时，前面用 said，后面的动词通常也变成过去式。"}
  - label: Unit 3
    title: The wide world
    translation: 广阔的世界
    lessons:
      - id: bamboo-6b-3a
        title: "Have you been there?"
        translation: 你去过那里吗？
        image: globe-showing-europe-africa
        cards:
          - {id: w1, kind: word, text: ever, translation: 曾经}
          - {id: w2, kind: word, text: been, translation: 去过}
          - {id: w3, kind: word, text: Africa, translation: 非洲}
          - {id: w4, kind: word, text: France, translation: 法国}
          - {id: w5, kind: word, text: abroad, translation: 在国外}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Have you ever been abroad, Mr Lu?", translation: "陆老师，您出过国吗？"}
          - {id: s2, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "Yes, I've been to France and Africa.", translation: "出过，我去过法国和非洲。"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, text: "Did you see any lions in Africa?", translation: "您在非洲看见狮子了吗？"}
          - {id: s4, kind: sentence, speaker: Mr Lu, passage: talk, text: "Yes, but they were asleep. A monkey took my hat, though.", translation: "看见了，不过它们在睡觉。倒是有只猴子抢走了我的帽子。"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "I've been all round the world in the library, and I still have my hat.", translation: "我在图书馆里环游过全世界，而且我的帽子还在。"}
          - {id: g1, kind: grammar, text: "I have never been to London.", translation: "我从来没去过伦敦。", explanation: "have been to 表示“去过某地”。问经历常加 ever，说“从来没有”用 never。"}
      - id: bamboo-6b-3b
        title: The Silk Road
        translation: 丝绸之路
        image: two-hump-camel
        cards:
          - {id: w1, kind: word, text: camel, translation: 骆驼, image: two-hump-camel}
          - {id: w2, kind: word, text: desert, translation: 沙漠, image: desert}
          - {id: w3, kind: word, text: silk, translation: 丝绸}
          - {id: w4, kind: word, text: across, translation: 穿过}
          - {id: w5, kind: word, text: brought, translation: 带来（过去式）}
          - {id: p1, kind: paragraph, passage: reading, text: "Two thousand years ago, lines of camels walked west across the desert. They carried silk from China to faraway countries. The journey was dangerous, and it could take more than a year.", translation: "两千年前，一队队骆驼穿过沙漠向西行进。它们把丝绸从中国运往遥远的国家。旅途很危险，可能要走一年多。"}
          - {id: p2, kind: paragraph, passage: reading, text: "The travellers brought back grapes, music and new ideas. Today, trains go the same way in about two weeks. The camels are happy to stay at home and have their photos taken.", translation: "旅行者们带回了葡萄、音乐和新的思想。今天，火车走同样的路只要大约两周。骆驼们乐得待在家里，让人给它们拍照。"}
          - {id: s1, kind: sentence, key: true, text: "People learnt from each other.", translation: "人们互相学习。"}
          - {id: s2, kind: sentence, key: true, text: "The road joined the East and the West.", translation: "这条路把东方和西方连在了一起。"}
          - {id: g1, kind: grammar, text: "We walked across the bridge and through the forest.", translation: "我们走过桥，穿过森林。", explanation: "across 是从表面“横过”，through 是从里面“穿过”。"}
  - label: Unit 4
    title: Dreams and jobs
    translation: 梦想与职业
    lessons:
      - id: bamboo-6b-4a
        title: Twenty years from now
        translation: 二十年以后
        image: crystal-ball
        cards:
          - {id: w1, kind: word, text: writer, translation: 作家, image: writing-hand-light}
          - {id: w2, kind: word, text: coach, translation: 教练}
          - {id: w3, kind: word, text: inventor, translation: 发明家}
          - {id: w4, kind: word, text: reporter, translation: 记者}
          - {id: w5, kind: word, text: future, translation: 未来}
          - {id: s1, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "What will you be in twenty years?", translation: "二十年后你们会做什么？"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "I'll be a writer. My first book will be about a cat.", translation: "我会成为作家。我的第一本书会写一只猫。"}
          - {id: s3, kind: sentence, speaker: Ruby, passage: talk, text: "I'll be a football coach, and my team will win everything.", translation: "我会当足球教练，我的球队会赢得所有比赛。"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "I want to be an inventor like my aunt.", translation: "我想像姑姑一样当发明家。"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "I'll be a weather reporter. What about you, Mr Lu?", translation: "我会当天气预报员。您呢，陆老师？"}
          - {id: s6, kind: sentence, speaker: Mr Lu, passage: talk, text: "I'll be right here, telling your children to wake up!", translation: "我还会在这儿，叫你们的孩子别打瞌睡！"}
          - {id: s7, kind: sentence, text: "We all have dreams for the future.", translation: "我们对未来都有梦想。"}
          - {id: g1, kind: grammar, text: "I will be a doctor in twenty years.", translation: "二十年后我会成为医生。", explanation: "在说将来的句子里，“in + 一段时间”表示“多久以后”。"}
      - id: bamboo-6b-4b
        title: Kai's first invention
        translation: 凯凯的第一项发明
        image: light-bulb
        cards:
          - {id: w1, kind: word, text: invent, translation: 发明}
          - {id: w2, kind: word, text: wheel, translation: 轮子, image: wheel}
          - {id: w3, kind: word, text: fix, translation: 修理, image: wrench}
          - {id: w4, kind: word, text: idea, translation: 主意, image: light-bulb}
          - {id: w5, kind: word, text: succeed, translation: 成功}
          - {id: p1, kind: paragraph, passage: reading, text: "Dumpling is getting older, and he can't jump onto Duoduo's bed easily. So Kai decided to invent a lift for him. He used a basket, a rope and a wheel from his old bike.", translation: "饺子年纪大了，没法轻松地跳上朵朵的床了。于是凯凯决定为他发明一部电梯。他用了一个篮子、一根绳子，还有旧自行车上的一个轮子。"}
          - {id: p2, kind: paragraph, passage: reading, text: "It broke twice, but he fixed it, and the third time he succeeded. Dumpling loves it. He loves it so much that he sleeps in the basket and never gets onto the bed at all.", translation: "电梯坏了两次，但他都修好了，第三次终于成功了。饺子很喜欢它。他喜欢得干脆睡在篮子里，再也不上床了。"}
          - {id: s1, kind: sentence, key: true, text: "Good ideas come from everyday life.", translation: "好点子来自日常生活。"}
          - {id: s2, kind: sentence, key: true, text: "If you keep trying, you will succeed.", translation: "只要不断尝试，你就会成功。"}
          - {id: g1, kind: grammar, text: "The box is so heavy that I can't carry it.", translation: "这个箱子太重了，我搬不动。", explanation: "“so... that...”表示“太……以至于……”，that 后面说的是结果。"}
  - label: Unit 5
    title: Looking back
    translation: 回顾过去
    lessons:
      - id: bamboo-6b-5a
        title: "Do you remember?"
        translation: 你还记得吗？
        image: thought-balloon
        cards:
          - {id: w1, kind: word, text: memory, translation: 回忆}
          - {id: w2, kind: word, text: forgot, translation: 忘记（过去式）}
          - {id: w3, kind: word, text: laugh, translation: 大笑, image: grinning-squinting-face}
          - {id: w4, kind: word, text: balloon, translation: 气球, image: balloon}
          - {id: w5, kind: word, text: picnic, translation: 野餐, image: basket}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Do you remember our first picnic?", translation: "你们还记得我们的第一次野餐吗？"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, text: "Of course! The ants walked away with the bread.", translation: "当然！蚂蚁把面包搬走了。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "And Theo lost his yellow balloon in Grade One.", translation: "还有，西奥一年级时弄丢了他的黄气球。"}
          - {id: s4, kind: sentence, speaker: Theo, passage: talk, text: "I never forgot it. That's why I started looking at the sky.", translation: "我一直没忘。我就是从那时起开始看天空的。"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "We have so many happy memories.", translation: "我们有这么多快乐的回忆。"}
          - {id: s6, kind: sentence, speaker: Bolt, passage: talk, text: "I have four thousand photos of them. Shall we start with number one?", translation: "这些回忆我存了四千张照片。我们从第一张看起好吗？"}
          - {id: s7, kind: sentence, text: "The old photos made us laugh.", translation: "那些老照片把我们逗笑了。"}
          - {id: g1, kind: grammar, text: "I remember meeting you on the first day.", translation: "我记得第一天见到你的情景。", explanation: "“remember + 动词的 ing 形式”表示“记得做过某事”。"}
      - id: bamboo-6b-5b
        title: Our tree
        translation: 我们的树
        image: deciduous-tree
        cards:
          - {id: w1, kind: word, text: branch, translation: 树枝}
          - {id: w2, kind: word, text: root, translation: 根}
          - {id: w3, kind: word, text: strong, translation: 强壮的；结实的}
          - {id: w4, kind: word, text: fruit, translation: 水果}
          - {id: w5, kind: word, text: twice, translation: 两倍；两次}
          - {id: p1, kind: paragraph, passage: reading, text: "In Grade Three, we planted a little apple tree on the hill. It was shorter than Duoduo and as thin as a pencil. Yesterday we went back to see it.", translation: "三年级时，我们在小山上种了一棵小苹果树。它那时比朵朵还矮，像铅笔一样细。昨天我们回去看它了。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Now it is twice as tall as Kai, with deep roots and strong branches. We even found its first fruit, one small green apple. We all agreed it was Theo's, because he waited the longest.", translation: "现在它有凯凯的两倍高，根扎得深，枝长得壮。我们还发现了它的第一个果实，一个小小的青苹果。大家一致同意把它留给西奥，因为他等得最久。"}
          - {id: s1, kind: sentence, key: true, text: "The tree grew up with us.", translation: "这棵树和我们一起长大。"}
          - {id: s2, kind: sentence, key: true, text: "Good things take time.", translation: "美好的事物需要时间。"}
          - {id: g1, kind: grammar, text: "The tree was small, but it will be very tall.", translation: "这棵树以前很小，但将来会很高。", explanation: "先看清句子说的是什么时候：过去用 was，现在用 is，将来用 will be。"}
  - label: Unit 6
    title: Goodbye for now
    translation: 暂时说再见
    lessons:
      - id: bamboo-6b-6a
        title: Dear Mr Lu
        translation: 亲爱的陆老师
        image: love-letter
        cards:
          - {id: w1, kind: word, text: dear, translation: 亲爱的}
          - {id: w2, kind: word, text: patient, translation: 有耐心的}
          - {id: w3, kind: word, text: taught, translation: 教（过去式）}
          - {id: w4, kind: word, text: wish, translation: 愿望；祝愿}
          - {id: w5, kind: word, text: primary, translation: 小学的}
          - {id: p1, kind: paragraph, passage: reading, text: "Dear Mr Lu, we are leaving primary school next week. Six years ago, you taught us to say \"good morning\". You were patient when we were slow, and kind when we were noisy.", translation: "亲爱的陆老师，下周我们就要离开小学了。六年前，您教我们说“早上好”。我们学得慢时您很耐心，我们吵闹时您也很和蔼。"}
          - {id: p2, kind: paragraph, passage: reading, text: "We will work hard in middle school, and we will come back to see you. There is a new hat in this box. It has a string, so the wind and the monkeys can't take it!", translation: "上了中学我们会努力学习，也会回来看您。这个盒子里有一顶新帽子。它有一根带子，这样风和猴子就都抢不走它了！"}
          - {id: s1, kind: sentence, key: true, text: "Thank you for teaching us.", translation: "谢谢您教导我们。"}
          - {id: s2, kind: sentence, key: true, text: "We wish you health and happiness.", translation: "我们祝您健康、幸福。"}
          - {id: g1, kind: grammar, text: "Thank you for helping me.", translation: "谢谢你帮助我。", explanation: "Thank you for 后面说明感谢的原因，要跟名词或动词的 ing 形式。"}
      - id: bamboo-6b-6b
        title: See you soon
        translation: 后会有期
        image: airplane-departure
        cards:
          - {id: w1, kind: word, text: goodbye, translation: 再见, image: waving-hand-light}
          - {id: w2, kind: word, text: hug, translation: 拥抱, image: hugging-face}
          - {id: w3, kind: word, text: forever, translation: 永远}
          - {id: w4, kind: word, text: luck, translation: 运气, image: four-leaf-clover}
          - {id: w5, kind: word, text: journey, translation: 旅程}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, text: "It's time to go. Where's Theo? Is he late again?", translation: "该出发了。西奥在哪儿？他又迟到了吗？"}
          - {id: s2, kind: sentence, speaker: Theo, passage: talk, text: "I'm right here. I came an hour early!", translation: "我在这儿呢。我提前一个小时就来了！"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Have a safe journey, and good luck in your new school.", translation: "祝你一路平安，在新学校一切顺利。"}
          - {id: s4, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Wherever you are, we'll be friends forever.", translation: "无论你在哪里，我们永远是朋友。"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, text: "Give me a hug! Wait, why is my bag so heavy?", translation: "来抱一下！等等，我的包怎么这么重？"}
          - {id: s6, kind: sentence, speaker: Dumpling, passage: talk, text: "Miaow!", translation: "喵！"}
          - {id: s7, kind: sentence, text: "It's hard to say goodbye.", translation: "说再见真不容易。"}
          - {id: g1, kind: grammar, text: "I'll write to you as soon as I arrive.", translation: "我一到就给你写信。", explanation: "as soon as 表示“一……就……”。它后面的动词用一般现在时来表示将来。"}
