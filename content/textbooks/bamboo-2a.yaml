id: bamboo-2a
publisher: bamboo
title: Bamboo English 2A
grade: 2
term: up
startGrade: g1
isbn: "9799000012014"
cover: {color: blue, image: playground-slide}
speakers:
  Kai: boy-light
  Ruby: girl-medium-dark
  Duoduo: girl-light
  Theo: boy-medium-light
  Mr Lu: man-teacher-light
  Grandma: old-woman-light
  Dad: man-light
  Mum: woman-light
  Grandpa: old-man-light
units:
  - label: Unit 1
    title: Friends again
    translation: 朋友又见面了
    lessons:
      - id: bamboo-2a-1a
        title: "How are you?"
        translation: 你好吗？
        image: waving-hand-light
        cards:
          - {id: w1, kind: word, text: fine, translation: 很好的}
          - {id: w2, kind: word, text: great, translation: 好极了}
          - {id: w3, kind: word, text: thanks, translation: 谢谢}
          - {id: w4, kind: word, text: tooth, translation: 牙齿, image: tooth}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Hi, Ruby! How are you?", translation: "嗨，露比！你好吗？"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "I'm fine, thanks. And you?", translation: "我很好，谢谢。你呢？"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, text: "I'm great! Look at my mouth.", translation: "我好极了！看我的嘴。"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, text: "Oh! Where is your tooth?", translation: "哦！你的牙呢？"}
          - {id: s5, kind: sentence, speaker: Kai, passage: talk, text: "It's in my pocket!", translation: "在我的口袋里！"}
          - {id: g1, kind: grammar, text: "I'm fine.", translation: "我很好。", explanation: "别人问“How are you?”，是在关心你好不好。回答后再问一句“And you?”会更有礼貌。"}
      - id: bamboo-2a-1b
        title: "Who is he?"
        translation: 他是谁？
        image: boy-light
        cards:
          - {id: w1, kind: word, text: boy, translation: 男孩, image: boy-light}
          - {id: w2, kind: word, text: girl, translation: 女孩, image: girl-light}
          - {id: w3, kind: word, text: friend, translation: 朋友, image: handshake}
          - {id: w4, kind: word, text: who, translation: 谁}
          - {id: w5, kind: word, text: little, translation: 小的}
          - {id: s1, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Who is that girl?", translation: "那个女孩是谁？"}
          - {id: s2, kind: sentence, speaker: Theo, passage: talk, key: true, text: "She is my sister.", translation: "她是我的姐姐。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "Who is that little boy?", translation: "那个小男孩是谁？"}
          - {id: s4, kind: sentence, speaker: Theo, passage: talk, text: "He is my brother. He is two.", translation: "他是我的弟弟。他两岁。"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "He has your shoes on!", translation: "他穿着你的鞋呢！"}
          - {id: g1, kind: grammar, text: "He is my friend.", translation: "他是我的朋友。", explanation: "说男孩用 he（他），说女孩用 she（她）。"}
  - label: Unit 2
    title: Big and small
    translation: 大和小
    lessons:
      - id: bamboo-2a-2a
        title: At the zoo
        translation: 在动物园
        image: elephant
        cards:
          - {id: w1, kind: word, text: elephant, translation: 大象, image: elephant}
          - {id: w2, kind: word, text: monkey, translation: 猴子, image: monkey}
          - {id: w3, kind: word, text: tiger, translation: 老虎, image: tiger}
          - {id: w4, kind: word, text: big, translation: 大的}
          - {id: w5, kind: word, text: small, translation: 小的}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Look at the elephant. It's so big!", translation: "看那头大象。它好大呀！"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "The monkey is small.", translation: "猴子很小。"}
          - {id: s3, kind: sentence, speaker: Duoduo, passage: talk, text: "Look, a big orange cat!", translation: "看，一只橙色的大猫！"}
          - {id: s4, kind: sentence, speaker: Mr Lu, passage: talk, text: "That's a tiger, Duoduo.", translation: "那是老虎，朵朵。"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "It sleeps just like Dumpling.", translation: "它睡觉的样子和饺子一模一样。"}
          - {id: g1, kind: grammar, text: "The tiger is big.", translation: "老虎很大。", explanation: "说一样东西是什么样的，中间要用 is，不能丢掉。"}
      - id: bamboo-2a-2b
        title: Guess my animal
        translation: 猜猜我的动物
        image: giraffe
        cards:
          - {id: w1, kind: word, text: long, translation: 长的}
          - {id: w2, kind: word, text: short, translation: 短的；矮的}
          - {id: w3, kind: word, text: tail, translation: 尾巴}
          - {id: w4, kind: word, text: neck, translation: 脖子}
          - {id: w5, kind: word, text: giraffe, translation: 长颈鹿, image: giraffe}
          - {id: p1, kind: paragraph, passage: reading, text: "It has a short tail. It has long ears. It's a rabbit!", translation: "它有短短的尾巴。它有长长的耳朵。它是兔子！"}
          - {id: p2, kind: paragraph, passage: reading, text: "It has long legs. It has a long, long neck. It's a giraffe!", translation: "它有长长的腿。它有好长好长的脖子。它是长颈鹿！"}
          - {id: s1, kind: sentence, key: true, text: "It has a long tail.", translation: "它有一条长尾巴。"}
          - {id: s2, kind: sentence, key: true, text: "Can you guess?", translation: "你能猜到吗？"}
          - {id: g1, kind: grammar, text: "It has big eyes.", translation: "它有大大的眼睛。", explanation: "“我有”说 I have，“它有”要说 It has。"}
  - label: Unit 3
    title: In the park
    translation: 在公园
    lessons:
      - id: bamboo-2a-3a
        title: On the swing
        translation: 荡秋千
        image: playground-slide
        cards:
          - {id: w1, kind: word, text: park, translation: 公园, image: national-park}
          - {id: w2, kind: word, text: swing, translation: 秋千}
          - {id: w3, kind: word, text: slide, translation: 滑梯, image: playground-slide}
          - {id: w4, kind: word, text: bike, translation: 自行车, image: bicycle}
          - {id: w5, kind: word, text: wait, translation: 等待}
          - {id: s1, kind: sentence, speaker: Theo, passage: talk, key: true, text: "Can I play on the swing?", translation: "我可以荡秋千吗？"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, text: "Please wait. Count to ten.", translation: "请等一等。数到十吧。"}
          - {id: s3, kind: sentence, speaker: Theo, passage: talk, text: "One, two, ten!", translation: "一、二、十！"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, text: "No, Theo! Try again.", translation: "不对，西奥！再数一次。"}
          - {id: s5, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "OK, it's your turn now.", translation: "好了，现在轮到你了。"}
          - {id: s6, kind: sentence, text: "I like the slide in the park.", translation: "我喜欢公园里的滑梯。"}
          - {id: g1, kind: grammar, text: "Can I ride your bike?", translation: "我可以骑你的自行车吗？", explanation: "想做一件事，先用 Can I 问一问别人可不可以。"}
      - id: bamboo-2a-3b
        title: Flowers and bees
        translation: 花儿和蜜蜂
        image: honeybee
        cards:
          - {id: w1, kind: word, text: tree, translation: 树, image: deciduous-tree}
          - {id: w2, kind: word, text: flower, translation: 花, image: blossom}
          - {id: w3, kind: word, text: grass, translation: 草, image: herb}
          - {id: w4, kind: word, text: bee, translation: 蜜蜂, image: honeybee}
          - {id: w5, kind: word, text: butterfly, translation: 蝴蝶, image: butterfly}
          - {id: p1, kind: paragraph, passage: reading, text: "I see a tall tree. I see green grass. I see a bee on a flower.", translation: "我看见一棵高高的树。我看见绿绿的草。我看见花上有一只蜜蜂。"}
          - {id: p2, kind: paragraph, passage: reading, text: "Dumpling sees a butterfly. Where is it now? It's on his nose!", translation: "饺子看见一只蝴蝶。它现在在哪儿？在他的鼻子上！"}
          - {id: s1, kind: sentence, key: true, text: "What can you see?", translation: "你能看见什么？"}
          - {id: s2, kind: sentence, key: true, text: "I can see three flowers.", translation: "我能看见三朵花。"}
          - {id: g1, kind: grammar, text: "Don't pick the flowers.", translation: "不要摘花。", explanation: "Don't 是“不要”，放在一句话的最前面。"}
  - label: Unit 4
    title: Time for lunch
    translation: 午饭时间
    lessons:
      - id: bamboo-2a-4a
        title: "Do you like noodles?"
        translation: 你喜欢面条吗？
        image: steaming-bowl
        cards:
          - {id: w1, kind: word, text: rice, translation: 米饭, image: cooked-rice}
          - {id: w2, kind: word, text: noodles, translation: 面条, image: steaming-bowl}
          - {id: w3, kind: word, text: egg, translation: 鸡蛋, image: egg}
          - {id: w4, kind: word, text: chicken, translation: 鸡肉, image: poultry-leg}
          - {id: w5, kind: word, text: soup, translation: 汤, image: pot-of-food}
          - {id: s1, kind: sentence, speaker: Grandma, passage: talk, key: true, text: "Do you like noodles, Ruby?", translation: "露比，你喜欢面条吗？"}
          - {id: s2, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Yes, I do.", translation: "是的，我喜欢。"}
          - {id: s3, kind: sentence, speaker: Grandma, passage: talk, text: "Do you like dumplings?", translation: "你喜欢饺子吗？"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, text: "Yes! I can eat ten!", translation: "喜欢！我能吃十个！"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "Come back, Dumpling! Not you!", translation: "回来，饺子！不是说你！"}
          - {id: s6, kind: sentence, text: "I like eggs and chicken soup.", translation: "我喜欢鸡蛋和鸡汤。"}
          - {id: g1, kind: grammar, text: "Do you like rice?", translation: "你喜欢米饭吗？", explanation: "问别人喜不喜欢，用 Do you like 开头。喜欢就说“Yes, I do.”。"}
      - id: bamboo-2a-4b
        title: Try a carrot
        translation: 尝尝胡萝卜
        image: carrot
        cards:
          - {id: w1, kind: word, text: carrot, translation: 胡萝卜, image: carrot}
          - {id: w2, kind: word, text: tomato, translation: 西红柿, image: tomato}
          - {id: w3, kind: word, text: potato, translation: 土豆, image: potato}
          - {id: w4, kind: word, text: try, translation: 尝一尝；试一试}
          - {id: w5, kind: word, text: yummy, translation: 好吃的, image: face-savoring-food}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "I don't like carrots.", translation: "我不喜欢胡萝卜。"}
          - {id: s2, kind: sentence, speaker: Dad, passage: talk, text: "OK. Try this cake.", translation: "好吧。尝尝这个蛋糕。"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, key: true, text: "It's yummy! I want more.", translation: "真好吃！我还想要。"}
          - {id: s4, kind: sentence, speaker: Dad, passage: talk, text: "It's a carrot cake!", translation: "这是胡萝卜蛋糕！"}
          - {id: s5, kind: sentence, speaker: Kai, passage: talk, text: "Oh! I like carrots now.", translation: "哦！现在我喜欢胡萝卜了。"}
          - {id: s6, kind: sentence, text: "Try a potato, too.", translation: "也尝尝土豆吧。"}
          - {id: g1, kind: grammar, text: "I don't like tomatoes.", translation: "我不喜欢西红柿。", explanation: "在 like 前面加上 don't，就变成了“不喜欢”。"}
  - label: Unit 5
    title: Shapes and numbers
    translation: 形状与数字
    lessons:
      - id: bamboo-2a-5a
        title: Draw a circle
        translation: 画一个圆
        image: blue-circle
        cards:
          - {id: w1, kind: word, text: circle, translation: 圆形, image: blue-circle}
          - {id: w2, kind: word, text: square, translation: 正方形, image: blue-square}
          - {id: w3, kind: word, text: triangle, translation: 三角形, image: red-triangle}
          - {id: w4, kind: word, text: star, translation: 星星, image: star}
          - {id: w5, kind: word, text: shape, translation: 形状}
          - {id: s1, kind: sentence, speaker: Mr Lu, passage: talk, key: true, text: "Draw a circle.", translation: "画一个圆形。"}
          - {id: s2, kind: sentence, speaker: Mr Lu, passage: talk, text: "Now draw two triangles on it.", translation: "再在上面画两个三角形。"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, key: true, text: "What shape are the eyes?", translation: "眼睛是什么形状的？"}
          - {id: s4, kind: sentence, speaker: Mr Lu, passage: talk, text: "They are small circles.", translation: "是小小的圆形。"}
          - {id: s5, kind: sentence, speaker: Duoduo, passage: talk, text: "I know! It's Dumpling!", translation: "我知道了！是饺子！"}
          - {id: s6, kind: sentence, text: "His box is a square.", translation: "他的盒子是正方形的。"}
          - {id: g1, kind: grammar, text: "They are stars.", translation: "它们是星星。", explanation: "说一个东西用 It is，说几个东西用 They are。"}
      - id: bamboo-2a-5b
        title: Let's skip
        translation: 一起跳绳
        image: input-numbers
        cards:
          - {id: w1, kind: word, text: eleven, translation: 十一}
          - {id: w2, kind: word, text: twelve, translation: 十二}
          - {id: w3, kind: word, text: thirteen, translation: 十三}
          - {id: w4, kind: word, text: fourteen, translation: 十四}
          - {id: w5, kind: word, text: fifteen, translation: 十五}
          - {id: w6, kind: word, text: skip, translation: 跳绳}
          - {id: s1, kind: sentence, speaker: Ruby, passage: talk, key: true, text: "Let's skip. Count for me!", translation: "我们跳绳吧。帮我数数！"}
          - {id: s2, kind: sentence, speaker: Theo, passage: talk, text: "Eleven, twelve, thirteen!", translation: "十一、十二、十三！"}
          - {id: s3, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Fourteen, fifteen! Well done!", translation: "十四、十五！真棒！"}
          - {id: s4, kind: sentence, speaker: Ruby, passage: talk, text: "How many can you do, Theo?", translation: "西奥，你能跳几个？"}
          - {id: s5, kind: sentence, speaker: Theo, passage: talk, text: "Two. But they are very good ones!", translation: "两个。不过这两个跳得特别好！"}
          - {id: g1, kind: grammar, text: "Ten and two is twelve.", translation: "十加二等于十二。", explanation: "and 是“和”，做加法时也可以表示“加”。"}
  - label: Unit 6
    title: Winter fun
    translation: 冬天的乐趣
    lessons:
      - id: bamboo-2a-6a
        title: It's cold outside
        translation: 外面很冷
        image: coat
        cards:
          - {id: w1, kind: word, text: cold, translation: 冷的, image: cold-face}
          - {id: w2, kind: word, text: coat, translation: 外套, image: coat}
          - {id: w3, kind: word, text: sock, translation: 袜子, image: socks}
          - {id: w4, kind: word, text: shoe, translation: 鞋, image: running-shoe}
          - {id: w5, kind: word, text: scarf, translation: 围巾, image: scarf}
          - {id: s1, kind: sentence, speaker: Mum, passage: talk, key: true, text: "It's cold. Put on your coat.", translation: "天冷。穿上你的外套。"}
          - {id: s2, kind: sentence, speaker: Duoduo, passage: talk, key: true, text: "Where are my socks?", translation: "我的袜子在哪儿？"}
          - {id: s3, kind: sentence, speaker: Mum, passage: talk, text: "Here is one.", translation: "这儿有一只。"}
          - {id: s4, kind: sentence, speaker: Duoduo, passage: talk, text: "And Dumpling has one.", translation: "还有一只在饺子那儿。"}
          - {id: s5, kind: sentence, speaker: Mum, passage: talk, text: "He is cold, too!", translation: "他也怕冷呀！"}
          - {id: s6, kind: sentence, text: "My scarf is warm.", translation: "我的围巾很暖和。"}
          - {id: g1, kind: grammar, text: "Take off your shoes.", translation: "脱下你的鞋。", explanation: "put on 是“穿上”，take off 是“脱下”，它们是一对反义词。"}
      - id: bamboo-2a-6b
        title: "Happy New Year!"
        translation: 新年快乐！
        image: red-paper-lantern
        cards:
          - {id: w1, kind: word, text: New Year, translation: 新年, image: fireworks}
          - {id: w2, kind: word, text: lantern, translation: 灯笼, image: red-paper-lantern}
          - {id: w3, kind: word, text: card, translation: 卡片}
          - {id: w4, kind: word, text: present, translation: 礼物, image: wrapped-gift}
          - {id: w5, kind: word, text: red packet, translation: 红包, image: red-envelope}
          - {id: s1, kind: sentence, speaker: Kai, passage: talk, key: true, text: "Happy New Year, Grandpa!", translation: "爷爷，新年快乐！"}
          - {id: s2, kind: sentence, speaker: Kai, passage: talk, key: true, text: "This card is for you.", translation: "这张卡片是送给您的。"}
          - {id: s3, kind: sentence, speaker: Grandpa, passage: talk, text: "Thank you! What a nice dog!", translation: "谢谢！这只小狗画得真好！"}
          - {id: s4, kind: sentence, speaker: Kai, passage: talk, text: "It's a dragon, Grandpa.", translation: "爷爷，这是龙。"}
          - {id: s5, kind: sentence, speaker: Grandpa, passage: talk, text: "A very nice dragon! Here is your red packet.", translation: "这条龙画得真好！这是给你的红包。"}
          - {id: s6, kind: sentence, text: "Look at my red lantern!", translation: "看我的红灯笼！"}
          - {id: g1, kind: grammar, text: "This present is for you.", translation: "这份礼物是给你的。", explanation: "for you 是“给你的”。送礼物时就可以这样说。"}
