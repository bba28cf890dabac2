id: myna-6b
publisher: myna
title: Myna English 6B
grade: 6
term: down
startGrade: g3
isbn: "9799000006020"
cover: {color: yellow, image: graduation-cap}
speakers:
  Mia: girl-medium-light
  Lele: boy-light
  Anan: girl-light
  Dad: man-light
  Miss Tang: woman-teacher-light
  Coco: girl-medium-light
  Oscar: boy-medium-light
  Inky: blackbird
units:
  - label: Unit 1
    title: Inky is missing
    translation: 墨墨不见了
    lessons:
      - id: myna-6b-1a
        title: The open window
        translation: 开着的窗户
        image: window
        cards:
          - {id: w1, kind: word, text: lost, translation: 丢失的}
          - {id: w2, kind: word, text: cage, translation: 笼子}
          - {id: w3, kind: word, text: forgot, translation: 忘记（过去式）}
          - {id: w4, kind: word, text: look for, translation: 寻找}
          - {id: w5, kind: word, text: poster, translation: 海报}
          - {id: s1, kind: sentence, speaker: Mia, passage: talk, key: true, text: "You look worried, Lele. What happened?", translation: "乐乐，你看起来很着急。发生什么事了？"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, key: true, text: "I forgot to close the window, and Inky flew away.", translation: "我忘了关窗户，墨墨飞走了。"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, text: "When did you last see him?", translation: "你最后一次见到他是什么时候？"}
          - {id: s4, kind: sentence, speaker: Lele, passage: talk, text: "At breakfast. He was sitting on top of his cage.", translation: "吃早饭的时候。他当时正待在笼子顶上。"}
          - {id: s5, kind: sentence, speaker: Anan, passage: talk, text: "Let's make a poster. What shall we write?", translation: "我们做一张启事吧。写些什么呢？"}
          - {id: s6, kind: sentence, speaker: Lele, passage: talk, text: "Lost: a small black bird. He never stops talking.", translation: "寻找一只走失的小黑鸟。他说起话来没完没了。"}
          - {id: s7, kind: sentence, text: "Let's look for him together.", translation: "我们一起去找他吧。"}
          - {id: g1, kind: grammar, text: "He was singing at seven o'clock.", translation: "七点钟的时候他正在唱歌。", explanation: "说过去某个时刻正在做的事，用“was 或 were + 动词的 ing 形式”。"}
      - id: myna-6b-1b
        title: A voice in the park
        translation: 公园里的声音
        image: blackbird
        cards:
          - {id: w1, kind: word, text: heard, translation: 听见（过去式）}
          - {id: w2, kind: word, text: found, translation: 找到（过去式）}
          - {id: w3, kind: word, text: voice, translation: 嗓音}
          - {id: w4, kind: word, text: suddenly, translation: 突然}
          - {id: w5, kind: word, text: branch, translation: 树枝}
          - {id: p1, kind: paragraph, passage: reading, text: "The friends looked for Inky all afternoon. It was getting dark, and Lele wanted to cry. Suddenly they heard a voice: \"Get up, you're late!\"", translation: "朋友们找了墨墨整整一下午。天快黑了，乐乐直想哭。突然，他们听见一个声音：“起床，你迟到了！”"}
          - {id: p2, kind: paragraph, passage: reading, text: "They ran into the park and found a very surprised old man on a bench. Inky was on a branch above him. Lele held out an apple, and Inky flew down to his hand.", translation: "他们跑进公园，看见长椅上坐着一位一脸惊讶的老爷爷。墨墨就在他头顶的树枝上。乐乐递出一个苹果，墨墨便飞到了他的手上。"}
          - {id: s1, kind: sentence, key: true, text: "At last, they found him in the park.", translation: "最后，他们在公园里找到了他。"}
          - {id: s2, kind: sentence, key: true, text: "Thank you for helping me.", translation: "谢谢你们帮助我。"}
          - {id: g1, kind: grammar, text: "When Inky saw Lele, he flew down.", translation: "墨墨一看见乐乐，就飞了下来。", explanation: "when 在这里表示“当……的时候”，把两件事连在一起。讲过去的故事，两个动词都用过去式。"}
  - label: Unit 2
    title: Working together
    translation: 一起合作
    lessons:
      - id: myna-6b-2a
        title: The last runner
        translation: 最后一棒
        image: person-running-light
        cards:
          - {id: w1, kind: word, text: team, translation: 队}
          - {id: w2, kind: word, text: runner, translation: 跑步的人, image: person-running-light}
          - {id: w3, kind: word, text: fell, translation: 落下；摔倒（过去式）}
          - {id: w4, kind: word, text: cheer, translation: 欢呼；加油}
          - {id: w5, kind: word, text: give up, translation: 放弃}
          - {id: s1, kind: sentence, speaker: Dad, passage: talk, key: true, text: "How was your sports day?", translation: "你们的运动会怎么样？"}
          - {id: s2, kind: sentence, speaker: Anan, passage: talk, text: "Our team was winning, but then I fell over.", translation: "我们队本来领先，可是后来我摔倒了。"}
          - {id: s3, kind: sentence, speaker: Dad, passage: talk, text: "Oh no! Did you hurt yourself?", translation: "哎呀！你受伤了吗？"}
          - {id: s4, kind: sentence, speaker: Anan, passage: talk, text: "Only my knee. Everyone cheered for me, so I got up and ran on.", translation: "只是磕了膝盖。大家都为我加油，我就爬起来接着跑了。"}
          - {id: s5, kind: sentence, speaker: Anan, passage: talk, key: true, text: "We came last, but we didn't give up.", translation: "我们得了最后一名，但是没有放弃。"}
          - {id: s6, kind: sentence, speaker: Dad, passage: talk, text: "That's better than any medal. Well done!", translation: "这比任何奖牌都可贵。好样的！"}
          - {id: s7, kind: sentence, text: "Anan was the last runner in her team.", translation: "安安是队里跑最后一棒的。"}
          - {id: g1, kind: grammar, text: "She ran quickly, and we cheered loudly.", translation: "她跑得很快，我们大声加油。", explanation: "许多形容词加上 ly 就变成副词，用来说明动作怎么样：quick 变 quickly，loud 变 loudly。"}
      - id: myna-6b-2b
        title: Saying sorry
        translation: 说声对不起
        image: handshake
        cards:
          - {id: w1, kind: word, text: broke, translation: 打破（过去式）}
          - {id: w2, kind: word, text: honest, translation: 诚实的}
          - {id: w3, kind: word, text: mistake, translation: 错误, image: cross-mark}
          - {id: w4, kind: word, text: fix, translation: 修理, image: wrench}
          - {id: w5, kind: word, text: friendship, translation: 友谊, image: handshake}
          - {id: p1, kind: paragraph, passage: reading, text: "Oscar borrowed Lele's model plane and broke one of its wings. He hid it under his bed and said nothing. That night, he could not sleep.", translation: "奥斯卡借了乐乐的飞机模型，弄断了一只机翼。他把它藏在床底下，什么也没说。那天夜里，他睡不着。"}
          - {id: p2, kind: paragraph, passage: reading, text: "The next day, he told Lele everything. Lele was angry for about five minutes. Then they fixed the plane together, and now it flies in lovely circles.", translation: "第二天，他把一切都告诉了乐乐。乐乐生了大约五分钟的气。然后他们一起修好了飞机，现在它飞起来会转漂亮的圈。"}
          - {id: s1, kind: sentence, key: true, text: "I'm sorry I broke your plane.", translation: "对不起，我弄坏了你的飞机。"}
          - {id: s2, kind: sentence, key: true, text: "It's important to be honest.", translation: "诚实很重要。"}
          - {id: s3, kind: sentence, text: "One mistake can't end a real friendship.", translation: "一次错误不会毁掉真正的友谊。"}
          - {id: g1, kind: grammar, text: "It's not easy to say sorry.", translation: "说对不起并不容易。", explanation: "“It's + 形容词 + to + 动词”表示“做某事怎么样”。这里的 it 不用翻译出来。"}
  - label: Unit 3
    title: Around the world
    translation: 世界各地
    lessons:
      - id: myna-6b-3a
        title: International Day
        translation: 国际日
        image: globe-with-meridians
        cards:
          - {id: w1, kind: word, text: country, translation: 国家}
          - {id: w2, kind: word, text: capital, translation: 首都}
          - {id: w3, kind: word, text: language, translation: 语言}
          - {id: w4, kind: word, text: kangaroo, translation: 袋鼠, image: kangaroo}
          - {id: w5, kind: word, text: different, translation: 不同的}
          - {id: s1, kind: sentence, speaker: Miss Tang, passage: talk, key: true, text: "What do you know about Australia?", translation: "关于澳大利亚，你们知道些什么？"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, text: "People speak English there, and they all ride kangaroos.", translation: "那里的人说英语，而且都骑袋鼠。"}
          - {id: s3, kind: sentence, speaker: Coco, passage: talk, text: "Nobody rides kangaroos! Do you ride a panda to school?", translation: "没有人骑袋鼠！你骑熊猫上学吗？"}
          - {id: s4, kind: sentence, speaker: Lele, passage: talk, text: "No, but I'd love to. What is your country famous for, then?", translation: "不骑，不过我很想。那你们国家以什么闻名呢？"}
          - {id: s5, kind: sentence, speaker: Coco, passage: talk, key: true, text: "It's famous for its beaches and koalas.", translation: "它以海滩和考拉闻名。"}
          - {id: s6, kind: sentence, speaker: Miss Tang, passage: talk, text: "Every country is different. That's why we should ask questions.", translation: "每个国家都不一样。所以我们才要多问。"}
          - {id: s7, kind: sentence, text: "Beijing is the capital of China.", translation: "北京是中国的首都。"}
          - {id: s8, kind: sentence, text: "What language do people speak there?", translation: "那里的人说什么语言？"}
          - {id: g1, kind: grammar, text: "China is famous for its tea.", translation: "中国以茶闻名。", explanation: "be famous for 表示“因……而闻名”。its 是“它的”，不要和 it's（它是）弄混。"}
      - id: myna-6b-3b
        title: Table manners
        translation: 餐桌礼仪
        image: fork-and-knife-with-plate
        cards:
          - {id: w1, kind: word, text: guest, translation: 客人}
          - {id: w2, kind: word, text: knife, translation: 刀, image: kitchen-knife}
          - {id: w3, kind: word, text: pass, translation: 递给}
          - {id: w4, kind: word, text: meal, translation: 一顿饭, image: fork-and-knife-with-plate}
          - {id: w5, kind: word, text: both, translation: 两个都}
          - {id: p1, kind: paragraph, passage: reading, text: "When Mia first had dinner at Anan's home, Grandma kept putting food in her bowl. Mia wanted to be polite, so she ate it all. Grandma thought she was still hungry and gave her more!", translation: "米娅第一次在安安家吃晚饭时，奶奶不停地往她碗里夹菜。米娅想表现得有礼貌，就全吃光了。奶奶以为她还没吃饱，又给她添了一些！"}
          - {id: p2, kind: paragraph, passage: reading, text: "In Britain, people usually have their own plates of food. In China, we share the dishes on the table. In both countries, a good meal brings people together.", translation: "在英国，人们通常各吃各盘里的食物。在中国，我们一起分享桌上的菜。在这两个国家，一顿好饭都能让人们聚在一起。"}
          - {id: s1, kind: sentence, key: true, text: "Could you pass me the salt, please?", translation: "请把盐递给我好吗？"}
          - {id: s2, kind: sentence, key: true, text: "No more, thank you. I'm full.", translation: "不用再添了，谢谢。我吃饱了。"}
          - {id: s3, kind: sentence, text: "We gave our guest a knife and fork.", translation: "我们给客人拿了一副刀叉。"}
          - {id: g1, kind: grammar, text: "Could you help me, please?", translation: "请你帮帮我好吗？", explanation: "请别人帮忙时，“Could you...?”比“Can you...?”更客气。这里的 could 不表示过去。"}
  - label: Unit 4
    title: Books and ideas
    translation: 读书与思考
    lessons:
      - id: myna-6b-4a
        title: A book I love
        translation: 我喜爱的一本书
        image: books
        cards:
          - {id: w1, kind: word, text: interesting, translation: 有趣的}
          - {id: w2, kind: word, text: boring, translation: 无聊的}
          - {id: w3, kind: word, text: hero, translation: 英雄, image: person-superhero-light}
          - {id: w4, kind: word, text: magic, translation: 魔法；神奇的, image: magic-wand}
          - {id: w5, kind: word, text: lend, translation: 借给}
          - {id: s1, kind: sentence, speaker: Mia, passage: talk, key: true, text: "What are you reading? Is it interesting?", translation: "你在读什么？有意思吗？"}
          - {id: s2, kind: sentence, speaker: Lele, passage: talk, text: "It's Journey to the West. The hero is a monkey with a magic stick.", translation: "是《西游记》。主人公是一只有根神奇棒子的猴子。"}
          - {id: s3, kind: sentence, speaker: Mia, passage: talk, text: "Why do you like him?", translation: "你为什么喜欢他？"}
          - {id: s4, kind: sentence, speaker: Lele, passage: talk, key: true, text: "I think he is the bravest hero of all.", translation: "我认为他是最勇敢的英雄。"}
          - {id: s5, kind: sentence, speaker: Mia, passage: talk, text: "Can you lend it to me when you finish?", translation: "你读完以后能借给我吗？"}
          - {id: s6, kind: sentence, speaker: Lele, passage: talk, text: "Sure, but you'll have to wait. He has eighty-one problems, and I'm on number nine.", translation: "当然，不过你得等一等。他要过八十一难，我才看到第九难。"}
          - {id: g1, kind: grammar, text: "I don't think this book is boring.", translation: "我认为这本书并不无聊。", explanation: "用 I think 说出自己的看法。表示否定时，英语习惯把 don't 放在 think 前面。"}
      - id: myna-6b-4b
        title: Our little invention
        translation: 我们的小发明
        image: light-bulb
        cards:
          - {id: w1, kind: word, text: idea, translation: 主意, image: light-bulb}
          - {id: w2, kind: word, text: machine, translation: 机器}
          - {id: w3, kind: word, text: problem, translation: 难题}
          - {id: w4, kind: word, text: try, translation: 尝试；努力}
          - {id: w5, kind: word, text: prize, translation: 奖品, image: trophy}
          - {id: p1, kind: paragraph, passage: reading, text: "The plants in our classroom died every holiday, because nobody watered them. Anan had an idea. We made a watering machine from a bottle and some string.", translation: "每到假期，我们教室里的植物就会枯死，因为没人浇水。安安想出了一个主意。我们用一个瓶子和一些细绳做了一台浇水器。"}
          - {id: p2, kind: paragraph, passage: reading, text: "The first one watered the floor. The second one watered Miss Tang. The third one worked well, and it won a prize at the science show!", translation: "第一台浇了地板。第二台浇了唐老师。第三台很好用，还在科技展上得了奖！"}
          - {id: s1, kind: sentence, key: true, text: "We tried again and again.", translation: "我们试了一次又一次。"}
          - {id: s2, kind: sentence, key: true, text: "How does it work?", translation: "它是怎么工作的？"}
          - {id: s3, kind: sentence, text: "Every problem has an answer.", translation: "每个难题都有解决的办法。"}
          - {id: g1, kind: grammar, text: "What a clever idea!", translation: "多么巧妙的主意啊！", explanation: "表示赞叹，可以说“What a + 形容词 + 名词”，也可以说“How + 形容词”，如“How clever!”。"}
  - label: Unit 5
    title: A new start
    translation: 新的开始
    lessons:
      - id: myna-6b-5a
        title: "What will middle school be like?"
        translation: 中学会是什么样？
        image: school
        cards:
          - {id: w1, kind: word, text: middle school, translation: 中学, image: school}
          - {id: w2, kind: word, text: subject, translation: 科目}
          - {id: w3, kind: word, text: nervous, translation: 紧张的, image: anxious-face-with-sweat}
          - {id: w4, kind: word, text: join, translation: 参加}
          - {id: w5, kind: word, text: club, translation: 社团}
          - {id: s1, kind: sentence, speaker: Oscar, passage: talk, key: true, text: "We'll be in middle school in September. Are you nervous?", translation: "九月我们就上中学了。你紧张吗？"}
          - {id: s2, kind: sentence, speaker: Anan, passage: talk, text: "A little. There will be more subjects and more homework.", translation: "有一点儿。科目会更多，作业也会更多。"}
          - {id: s3, kind: sentence, speaker: Oscar, passage: talk, text: "And I won't know anyone. Who will find my pencils?", translation: "而且我谁也不认识。谁来帮我找铅笔呢？"}
          - {id: s4, kind: sentence, speaker: Anan, passage: talk, key: true, text: "Don't worry. You'll make new friends.", translation: "别担心。你会交到新朋友的。"}
          - {id: s5, kind: sentence, speaker: Oscar, passage: talk, text: "I hear there's a cooking club. Will they let me join?", translation: "我听说那儿有烹饪社团。他们会让我参加吗？"}
          - {id: s6, kind: sentence, speaker: Anan, passage: talk, text: "Yes, if you don't eat the homework!", translation: "会的，只要你别把作业吃掉！"}
          - {id: g1, kind: grammar, text: "There will be a big library.", translation: "那里将会有一个大图书馆。", explanation: "表示“将会有”，用 There will be，不能说成 There will have。"}
      - id: myna-6b-5b
        title: A letter to myself
        translation: 给自己的一封信
        image: envelope
        cards:
          - {id: w1, kind: word, text: myself, translation: 我自己}
          - {id: w2, kind: word, text: hope, translation: 希望}
          - {id: w3, kind: word, text: remember, translation: 记得}
          - {id: w4, kind: word, text: forget, translation: 忘记}
          - {id: w5, kind: word, text: still, translation: 仍然}
          - {id: p1, kind: paragraph, passage: reading, text: "Dear Lele, when you open this letter, you will be twenty-two. Are you a pilot yet? Are you taller than Anan at last?", translation: "亲爱的乐乐，当你打开这封信时，你就二十二岁了。你当上飞行员了吗？你终于比安安高了吗？"}
          - {id: p2, kind: paragraph, passage: reading, text: "I hope you still laugh a lot and still call your old friends. Please be kind to Mum and Dad. And always remember to close the window!", translation: "我希望你还是那么爱笑，还会给老朋友打电话。请好好对待爸爸妈妈。还有，永远记得关窗户！"}
          - {id: s1, kind: sentence, key: true, text: "I hope your dream will come true.", translation: "我希望你的梦想会实现。"}
          - {id: s2, kind: sentence, key: true, text: "I will always believe in myself.", translation: "我会永远相信自己。"}
          - {id: g1, kind: grammar, text: "Don't forget to write to me.", translation: "别忘了给我写信。", explanation: "forget to do 是“忘记去做”，remember to do 是“记得去做”，说的都是还没有做的事。"}
  - label: Unit 6
    title: "Goodbye, primary school"
    translation: 再见，小学
    lessons:
      - id: myna-6b-6a
        title: Planning the party
        translation: 筹备毕业联欢会
        image: party-popper
        cards:
          - {id: w1, kind: word, text: invite, translation: 邀请}
          - {id: w2, kind: word, text: bring, translation: 带来}
          - {id: w3, kind: word, text: speech, translation: 演讲}
          - {id: w4, kind: word, text: surprise, translation: 惊喜}
          - {id: w5, kind: word, text: video, translation: 视频, image: video-camera}
          - {id: s1, kind: sentence, speaker: Anan, passage: talk, key: true, text: "We're going to have a goodbye party on Friday.", translation: "我们星期五要开毕业联欢会。"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, key: true, text: "Shall we invite all our teachers?", translation: "我们把所有老师都请来好吗？"}
          - {id: s3, kind: sentence, speaker: Anan, passage: talk, text: "Yes! Coco will make a video, and I'll give a speech.", translation: "好！可可来做视频，我来发言。"}
          - {id: s4, kind: sentence, speaker: Oscar, passage: talk, text: "I'll bring a cake. Most of a cake, anyway.", translation: "我带一个蛋糕来。反正会剩下大半个。"}
          - {id: s5, kind: sentence, speaker: Lele, passage: talk, text: "And we'll sing a song for Miss Tang. It's a surprise, so don't tell her.", translation: "我们还要为唐老师唱一首歌。这是个惊喜，所以别告诉她。"}
          - {id: s6, kind: sentence, speaker: Inky, passage: talk, text: "It's a surprise, Miss Tang!", translation: "这是个惊喜，唐老师！"}
          - {id: g1, kind: grammar, text: "Shall we take a photo?", translation: "我们拍张照片好吗？", explanation: "“Shall we...?”用来和别人商量一起做某事，意思和“Let's...”差不多。"}
      - id: myna-6b-6b
        title: Thank you and goodbye
        translation: 谢谢你，再见
        image: graduation-cap
        cards:
          - {id: w1, kind: word, text: memory, translation: 回忆}
          - {id: w2, kind: word, text: proud, translation: 自豪的；骄傲的}
          - {id: w3, kind: word, text: miss, translation: 想念}
          - {id: w4, kind: word, text: luck, translation: 运气, image: four-leaf-clover}
          - {id: w5, kind: word, text: forever, translation: 永远}
          - {id: p1, kind: paragraph, passage: reading, text: "Four years ago, we could only say \"hello\" in English. Now we can read stories, write letters and talk about our dreams. Thank you, Miss Tang, for all the happy memories.", translation: "四年前，我们只会用英语说“你好”。现在我们能读故事、写信，还能谈论自己的梦想。唐老师，谢谢您给我们留下这么多美好的回忆。"}
          - {id: s1, kind: sentence, speaker: Miss Tang, passage: talk, key: true, text: "I'm proud of you all. Good luck in your new school!", translation: "我为你们所有人感到骄傲。祝你们在新学校一切顺利！"}
          - {id: s2, kind: sentence, speaker: Mia, passage: talk, key: true, text: "I'll miss you. Let's keep in touch.", translation: "我会想念你们的。我们保持联系吧。"}
          - {id: s3, kind: sentence, speaker: Lele, passage: talk, text: "Here is an apple for you, Mia, just like on the first day.", translation: "米娅，这个苹果给你，就像第一天那样。"}
          - {id: s4, kind: sentence, speaker: Mia, passage: talk, text: "Thank you! But why is there a hole in it?", translation: "谢谢！可是上面为什么有个洞？"}
          - {id: s5, kind: sentence, speaker: Inky, passage: talk, text: "Friends forever!", translation: "永远是朋友！"}
          - {id: g1, kind: grammar, text: "I was eight then, I am twelve now, and I will be thirteen soon.", translation: "那时我八岁，现在我十二岁，很快就十三岁了。", explanation: "动词的形式告诉我们时间：was 说过去，am 说现在，will be 说将来。"}
