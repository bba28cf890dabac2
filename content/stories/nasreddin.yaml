id: nasreddin
title: Nasreddin and Afanti
translation: 阿凡提的故事
collection: wit
cover: {color: yellow, sprites: [nasreddin, donkey]}
stories:
  - id: eat-my-coat
    title: Eat, My Coat
    translation: 请外套吃饭
    level: medium
    source: ATU 1558
    scenes: |
      @ desert-town nasreddin arab-merchant feast
      Nasreddin went to a party straight from the fields. | 纳斯尔丁从田里直接赶去赴宴。
      His clothes were old and covered in dust. | 他的衣服又旧又脏，满是尘土。
      Nobody said hello, and nobody gave him any food. | 没有人跟他打招呼，也没有人给他端菜。
      @ cottage nasreddin idea coat
      So he went home and put on his finest coat. | 于是他回到家，穿上了最好的外套。
      @ palace-hall nasreddin arab-merchant heart feast
      "Welcome, dear friend!" cried the host. "Come and sit by me." | 主人叫道：“欢迎，亲爱的朋友！快坐到我身边来。”
      Plate after plate was put in front of him. | 一盘又一盘的菜端到了他面前。
      @ palace-hall nasreddin bowl arab-merchant surprise
      Nasreddin picked up some meat and put it in his pocket. | 纳斯尔丁拿起一块肉，塞进口袋。
      Then he poured soup down his sleeve. | 他又把汤倒进袖子里。
      "Eat, my coat, eat!" he said. | 他说：“吃吧，我的外套，吃吧！”
      "What are you doing?" asked the host. | 主人问：“你这是干什么？”
      @ palace-hall nasreddin coat arab-merchant tears
      "When I came without this coat, I got nothing." | “我没穿这件外套来的时候，什么也没吃到。”
      "Now I get everything, so it must be your real guest!" | “现在什么都有了，可见你请的客人是它呀！”
  - id: pot-that-had-baby
    title: The Pot That Had a Baby
    translation: 锅生孩子
    level: medium
    source: ATU 1592B
    scenes: |
      @ desert-town nasreddin pot arab-merchant
      Nasreddin borrowed a big pot from his greedy neighbour. | 纳斯尔丁向贪心的邻居借了一口大锅。
      He gave it back with a little pot inside. | 还锅的时候，里面多了一口小锅。
      @ desert-town nasreddin pot bowl arab-merchant
      "What's this?" asked the neighbour. | 邻居问：“这是什么？”
      "Good news! Your pot has had a baby." | “好消息！你的锅生孩子啦。”
      "What a fool," thought the neighbour, and he kept them both. | “真是个傻瓜。”邻居想着，把两口锅都收下了。
      @ desert-town nasreddin pot arab-merchant heart
      Soon Nasreddin asked for the big pot again. | 不久，纳斯尔丁又来借大锅。
      "Take it, take it!" said the neighbour, hoping for twins. | “拿去，拿去！”邻居巴不得这回生一对双胞胎。
      A month went by, and the pot did not come back. | 一个月过去了，锅还没还回来。
      @ desert-town nasreddin tears arab-merchant anger
      At last he knocked on Nasreddin's door. | 他终于去敲纳斯尔丁的门。
      "I have sad news," said Nasreddin. "Your pot has died." | 纳斯尔丁说：“有个坏消息，你的锅死了。”
      "Don't be silly! A pot can't die!" | “别胡说！锅怎么会死！”
      "You believed it could have a baby. Why can't it die?" | “你既然相信它会生孩子，它怎么就不会死呢？”
  - id: smell-of-soup
    title: The Smell of Soup
    translation: 饭菜的香味
    level: medium
    source: ATU 1804B
    scenes: |
      @ desert-town arab-old-man flatbread stew
      A poor man had only a piece of dry bread. | 一个穷人只有一块干面饼。
      He held it over a pot of soup outside a shop. | 他把饼放在饭馆门口的汤锅上熏了熏。
      The good smell made it taste better. | 沾了香味，饼好吃多了。
      @ desert-town arab-old-man tears arab-merchant anger
      "Pay me!" shouted the owner. "You have used my smell!" | 店主大喊：“付钱！你用了我的香味！”
      The man had no money, so they went to the judge. | 穷人没有钱，他们就去见法官。
      @ desert-town arab-old-man nasreddin gold arab-merchant
      That day, the judge was Nasreddin. | 那天的法官正是纳斯尔丁。
      "It's only fair to pay," he said. "I'll do it myself." | 他说：“付钱是应该的，我来替他付。”
      He took out his purse and shook it by the owner's ear. | 他掏出钱袋，在店主耳边摇了摇。
      "Can you hear that?" | “听见了吗？”
      "Oh, yes!" said the owner, holding out his hand. | “听见了！”店主说着，伸出了手。
      @ desert-town arab-old-man nasreddin arab-merchant surprise
      Nasreddin put the purse away. | 纳斯尔丁把钱袋收了起来。
      "Good. The sound of money pays for the smell of soup." | “好了。钱的响声，正好付汤的香味。”
  - id: soup-of-soup
    title: The Soup of the Soup
    translation: 汤的汤
    level: short
    source: Nasreddin tales, Duck Soup
    scenes: |
      @ cottage nasreddin duck arab-man
      A friend brought Nasreddin a duck. | 朋友给纳斯尔丁送来一只鸭子。
      They made soup and ate it together. | 他们做了汤，一起喝了。
      @ cottage nasreddin stew arab-old-man
      Next day, a stranger knocked. | 第二天，一个陌生人来敲门。
      "I'm a friend of your friend." | “我是你朋友的朋友。”
      Nasreddin gave him some soup. | 纳斯尔丁请他喝了汤。
      @ cottage nasreddin anger arab-merchant
      Then another man came. | 接着又来了一个人。
      "I'm your friend's friend's friend." | “我是你朋友的朋友的朋友。”
      @ cottage nasreddin bowl arab-merchant question
      Nasreddin gave him a bowl of hot water. | 纳斯尔丁给他端来一碗热水。
      "What's this?" asked the man. | 那人问：“这是什么？”
      "The soup of the soup of the duck!" | “这是鸭子的汤的汤！”
  - id: where-is-cat
    title: Where Is the Cat?
    translation: 猫在哪儿
    level: short
    source: ATU 1373
    scenes: |
      @ desert-town nasreddin meat
      Nasreddin bought two kilos of meat. | 纳斯尔丁买了两公斤肉。
      @ cottage arab-woman meat arab-girl
      His wife and her friends ate it all. | 妻子和她的朋友们把肉全吃了。
      "Where is the meat?" he asked that evening. | 晚上他问：“肉呢？”
      "The cat ate it," said his wife. | 妻子说：“被猫吃了。”
      @ cottage nasreddin scales cat
      Nasreddin put the cat on the scales. | 纳斯尔丁把猫放到秤上。
      It weighed exactly two kilos. | 正好两公斤。
      @ cottage nasreddin question cat arab-woman
      "If this is the cat, where's the meat?" | “如果这是猫，那肉在哪儿？”
      "If this is the meat, where's the cat?" | “如果这是肉，那猫又在哪儿？”
  - id: nasreddins-three-speeches
    title: Nasreddin's Three Speeches
    translation: 三次演讲
    level: medium
    source: ATU 1826
    scenes: |
      @ desert-town nasreddin arab-man arab-woman
      The people of the town asked Nasreddin to give a speech. | 镇上的人请纳斯尔丁演讲。
      He had nothing ready. | 他什么也没准备。
      "Do you know what I'm going to say?" he asked. | 他问：“你们知道我要讲什么吗？”
      "No!" they called. | 大家喊：“不知道！”
      "I can't talk to people who know nothing," he said, and left. | “什么都不知道，我还讲什么。”他说完就走了。
      @ desert-town nasreddin arab-man question arab-old-man
      The next week, he asked the same question. | 第二个星期，他又问了同样的问题。
      This time they all shouted, "Yes!" | 这回大家一起喊：“知道！”
      "Good. Then I don't need to tell you." | “很好，那就不用我讲了。”
      @ desert-town arab-man idea arab-woman arab-old-man
      The people put their heads together and made a plan. | 大家凑在一起，商量出一个办法。
      The third week, half said yes and half said no. | 第三个星期，一半人说知道，一半人说不知道。
      "Now we've got him," they thought. | 他们想：“这下他可跑不掉了。”
      @ desert-town nasreddin donkey arab-man surprise
      "Wonderful," said Nasreddin. "Those who know can tell those who don't." | 纳斯尔丁说：“太好了，请知道的告诉不知道的吧。”
      And he went home for lunch. | 说完，他回家吃午饭去了。
  - id: you-are-right-too
    title: You Are Right Too
    translation: 你说得也对
    level: short
    source: Nasreddin tales, You Are Right Too
    scenes: |
      @ desert-town nasreddin arab-man anger
      A man came to Nasreddin, very angry. | 一个人气冲冲地来找纳斯尔丁。
      He told him all about his bad neighbour. | 他把邻居的不是数落了一遍。
      "You are right," said Nasreddin. | 纳斯尔丁说：“你说得对。”
      @ desert-town nasreddin arab-old-man anger
      Then the neighbour came and told his side. | 接着邻居也来了，讲了自己的道理。
      "You are right," said Nasreddin. | 纳斯尔丁说：“你说得对。”
      @ cottage nasreddin arab-woman question
      His wife heard it all. | 妻子全听见了。
      "They can't both be right!" she said. | 她说：“他们总不能都对吧！”
      Nasreddin thought about this. | 纳斯尔丁想了想。
      "My dear, you are right too." | “亲爱的，你说得也对。”
  - id: who-do-you-believe
    title: Who Do You Believe?
    translation: 你信我还是信驴
    level: short
    source: ATU 1594
    scenes: |
      @ desert-town nasreddin door arab-man
      A neighbour knocked on Nasreddin's door. | 邻居来敲纳斯尔丁的门。
      "May I borrow your donkey?" | “能借你的驴用用吗？”
      Nasreddin did not want to lend it. | 纳斯尔丁不想借。
      "Sorry, he isn't here today." | “真不巧，它今天不在家。”
      @ desert-town donkey music wall arab-man
      Just then, a loud hee-haw came from inside. | 正说着，院子里传来一声响亮的驴叫。
      "But I can hear him!" said the neighbour. | 邻居说：“可我都听见它叫了！”
      @ desert-town nasreddin anger arab-man
      Nasreddin looked very hurt. | 纳斯尔丁一脸委屈。
      "We have been friends for thirty years." | “我们是三十年的老朋友了。”
      "Who do you believe, me or a donkey?" | “你是信我，还是信一头驴？”
  - id: riding-backwards
    title: Riding Backwards
    translation: 倒骑毛驴
    level: short
    source: Nasreddin tales, Riding the Donkey Backwards
    scenes: |
      @ road nasreddin donkey arab-boy arab-girl
      Nasreddin was going out with his pupils. | 纳斯尔丁带着学生们出门。
      He sat on his donkey, facing its tail. | 他骑上毛驴，脸朝着驴尾巴。
      @ road nasreddin donkey arab-boy question
      "Teacher, you are backwards!" they laughed. | 学生们笑道：“老师，您骑反啦！”
      "Facing the front, I cannot see you." | “我要是朝前坐，就看不见你们。”
      "If you walk ahead, you can't see me." | “你们要是走在前面，就看不见我。”
      "This way, we can talk." | “这样坐，我们才好说话。”
      @ desert-town nasreddin donkey arab-girl
      "Besides, I am not backwards." | “再说，我可没有坐反。”
      "The donkey is facing the wrong way!" | “是驴站反了！”
  - id: middle-of-world
    title: The Middle of the World
    translation: 大地的中心
    level: medium
    source: Nasreddin tales, The Centre of the Earth
    scenes: |
      @ desert-town nasreddin donkey arab-old-man arab-merchant
      Three learned men came to town to test Nasreddin. | 三位学者来到镇上，要考一考纳斯尔丁。
      "Where is the middle of the world?" asked the first. | 第一位问：“大地的中心在哪里？”
      "Right under my donkey's front foot." | “就在我这头驴的前蹄底下。”
      "How do you know?" | “你怎么知道？”
      "If you don't believe me, measure it." | “不信，你自己去量。”
      @ night-sky nasreddin donkey arab-merchant star
      "How many stars are in the sky?" asked the second. | 第二位问：“天上有多少颗星星？”
      "As many as the hairs on my donkey. Count them yourself." | “和我的驴身上的毛一样多，你自己数吧。”
      @ desert-town nasreddin donkey arab-man anger
      The third man was getting cross. | 第三位有点恼了。
      "Then how many hairs are in my beard?" | “那我的胡子有多少根？”
      "As many as in my donkey's tail." | “和驴尾巴上的毛一样多。”
      "Prove it!" | “拿出证据来！”
      @ desert-town nasreddin donkey arab-man surprise
      "Easy. We'll pull out one of his, then one of yours." | “容易。拔它一根，再拔你一根，一直拔下去。”
      The man covered his beard with both hands. | 那人赶紧用双手捂住胡子。
      "I believe you!" he said. | 他说：“我信了！”
  - id: yogurt-in-lake
    title: Yogurt in the Lake
    translation: 一湖酸奶
    level: short
    source: Nasreddin tales, What If It Works
    scenes: |
      @ pond nasreddin spoon bowl
      Nasreddin sat by a lake with a spoon. | 纳斯尔丁拿着勺子坐在湖边。
      He was putting yogurt into the water. | 他正把酸奶舀进水里。
      @ pond nasreddin bowl arab-man question
      "What are you doing?" asked a friend. | 朋友问：“你在干什么？”
      "A little yogurt turns milk into yogurt." | “一点酸奶能把牛奶变成酸奶。”
      "I'm making a whole lake of it." | “我要做一整湖的酸奶。”
      "That will never work!" | “那是不可能的！”
      @ pond nasreddin heart arab-man
      "I know, I know," said Nasreddin. | 纳斯尔丁说：“我知道，我知道。”
      He put in one more spoonful and smiled. | 他又舀了一勺进去，笑了。
      "But what if it does?" | “可万一成了呢？”
  - id: still-forty
    title: Still Forty
    translation: 还是四十岁
    level: short
    source: Nasreddin tales, A Man of His Word
    scenes: |
      @ desert-town nasreddin arab-man
      "How old are you?" a man asked Nasreddin. | 有人问纳斯尔丁：“你多大年纪了？”
      "Forty," he said. | 他说：“四十。”
      @ desert-town nasreddin arab-old-man
      Ten years later, they met again. | 十年后，他们又见面了。
      "And how old are you now?" | “你现在多大年纪了？”
      "Forty," said Nasreddin. | 纳斯尔丁说：“四十。”
      @ desert-town nasreddin arab-old-man surprise
      "But you said that ten years ago!" | “可你十年前就是这么说的！”
      "Of course. I never change my word." | “当然，我说话从来算数。”
      "Ask me again in twenty years." | “你过二十年再来问。”
      "You will get the same answer!" | “我还是这句话！”
  - id: i-was-in-coat
    title: I Was in the Coat
    translation: 我在外套里
    level: short
    source: Nasreddin tales, The Falling Cloak
    scenes: |
      @ night-cottage nasreddin dizzy coat
      Bump, bump, crash! | 咚，咚，哐当！
      A great noise came from Nasreddin's house. | 纳斯尔丁家里传出一声巨响。
      @ desert-town nasreddin arab-man question
      "What was that?" asked his neighbour next morning. | 第二天早上，邻居问：“那是什么声音？”
      "Oh, my coat fell down the stairs." | “哦，我的外套从楼梯上掉下去了。”
      "A coat? A coat is soft and light." | “外套？外套又软又轻。”
      "It can't make a noise like that." | “哪会有那么大的动静？”
      @ desert-town nasreddin tears arab-man
      Nasreddin rubbed his back. | 纳斯尔丁揉了揉腰。
      "It can if I am in it!" | “我在里面，就会有！”
  - id: fight-over-blanket
    title: The Fight over the Blanket
    translation: 为毯子吵架
    level: short
    source: Nasreddin tales, The Quilt Is Gone
    scenes: |
      @ night-cottage nasreddin bed arab-woman
      One cold night, Nasreddin heard shouting. | 一个寒冷的夜里，纳斯尔丁听见有人吵架。
      "I'll see what it's about," he said. | 他说：“我去看看他们吵什么。”
      He went out, wrapped in his blanket. | 他裹着毯子出了门。
      @ night-village nasreddin surprise thief thief
      Two men were fighting in the street. | 两个人正在街上吵。
      One grabbed the blanket, and both ran off. | 一个人抢过毯子，两个人都跑了。
      @ night-cottage nasreddin tears arab-woman
      Nasreddin came back in, shaking with cold. | 纳斯尔丁冻得哆哆嗦嗦地回来了。
      "What was the fight about?" asked his wife. | 妻子问：“他们为什么吵？”
      "Our blanket, I think." | “大概是为了我们的毯子。”
      "Now it's gone, the fight is over." | “毯子一没，他们就不吵了。”
  - id: can-you-swim
    title: Can You Swim?
    translation: 你会游泳吗
    level: short
    source: Nasreddin tales, The Grammarian and the Boatman
    scenes: |
      @ sea nasreddin arab-old-man book
      A proud teacher sat in Nasreddin's boat. | 一位骄傲的学者坐上了纳斯尔丁的船。
      "Have you studied grammar?" the teacher asked. | 学者问：“你学过语法吗？”
      "No, never," said Nasreddin. | 纳斯尔丁说：“从来没有。”
      "Then you have wasted half your life!" | “那你半辈子都白活了！”
      @ stormy-sea nasreddin arab-old-man surprise
      Soon a storm came. | 不一会儿，暴风雨来了。
      Water poured into the boat. | 水灌进了船里。
      "Have you studied swimming?" asked Nasreddin. | 纳斯尔丁问：“您学过游泳吗？”
      "No, never!" | “从来没有！”
      @ stormy-sea nasreddin arab-old-man tears wave
      "Then you may lose all of yours." | “那您可要把整辈子都搭上了。”
      "Hold on to me. We're sinking!" | “抓紧我，船要沉啦！”
  - id: house-that-was-too-small
    title: The House That Was Too Small
    translation: 太小的房子
    level: medium
    source: Nasreddin tales, The Crowded House
    scenes: |
      @ desert-town nasreddin arab-man tears
      "My house is too small," a man told Nasreddin. | 一个人对纳斯尔丁说：“我家太小了。”
      "With six children and my wife's mother, I can't even think!" | “六个孩子，再加上岳母，吵得我没法想事！”
      "Do you have any hens? Bring them inside." | “你养鸡吗？把鸡赶进屋里去。”
      @ cottage arab-man question hen rooster
      It seemed strange, but the man did it. | 那人觉得奇怪，但还是照办了。
      "It's worse!" he said the next day. | 第二天他说：“更糟了！”
      "Good. Now bring in your goat." | “很好，再把山羊牵进去。”
      @ cottage arab-man dizzy goat donkey
      The day after that, it was the donkey. | 又过了一天，驴也进了屋。
      There were feathers in the soup and a goat in the bed. | 汤里漂着鸡毛，床上卧着山羊。
      "Help me!" cried the man. "We can't live like this!" | 那人叫道：“救救我吧！这日子没法过了！”
      "Now put all the animals out," said Nasreddin. | 纳斯尔丁说：“现在把动物全赶出去吧。”
      @ cottage arab-man heart arab-woman arab-boy
      That night, the family slept wonderfully. | 那天夜里，一家人睡得香极了。
      "Thank you!" said the man. "What a big, quiet house we have!" | 那人说：“谢谢你！我们家可真宽敞、真安静！”
  - id: moving-house
    title: Moving House
    translation: 跟着小偷搬家
    level: short
    source: Nasreddin tales, Following the Thief
    scenes: |
      @ night-cottage nasreddin thief sack
      One night, a thief came to Nasreddin's house. | 一天夜里，小偷进了纳斯尔丁的家。
      He put nearly everything in his bag. | 他把东西差不多全装进了口袋。
      @ night-village nasreddin thief sack
      Nasreddin picked up his blanket and followed. | 纳斯尔丁抱起毯子，跟了上去。
      They walked right across the town. | 他们穿过了整个镇子。
      @ night-cottage nasreddin bed thief surprise
      At the thief's house, Nasreddin lay down. | 到了小偷家，纳斯尔丁躺了下来。
      "What are you doing here?" cried the thief. | 小偷叫道：“你来这儿干什么？”
      "Why, aren't we moving house?" | “咦，我们不是在搬家吗？”
      "My wife and children are coming tomorrow." | “我的妻子和孩子明天就到。”
      @ night-village thief tears sack nasreddin
      The thief carried everything back. | 小偷把东西全背了回去。
  - id: who-pays-plays-whistle
    title: Who Pays Plays the Whistle
    translation: 谁付钱，谁吹哨
    level: short
    source: Nasreddin tales, The Whistle
    scenes: |
      @ desert-town nasreddin donkey arab-boy arab-girl
      Nasreddin was going to market. | 纳斯尔丁要去赶集。
      "Bring me a whistle!" called the children. | 孩子们喊：“给我带个哨子！”
      "Me too! Me too!" | “我也要！我也要！”
      @ desert-town nasreddin coin arab-girl
      But only one girl gave him a coin. | 可是只有一个女孩给了他钱。
      @ desert-town nasreddin flute arab-boy arab-girl
      That evening, they all ran to meet him. | 傍晚，孩子们都跑来迎接他。
      He took out just one whistle. | 他只拿出了一个哨子。
      "Where are ours?" asked the others. | 别的孩子问：“我们的呢？”
      @ desert-town nasreddin arab-girl music
      The girl blew it. Peep, peep! | 女孩吹了起来：嘀，嘀！
      "The one who pays, plays," said Nasreddin. | 纳斯尔丁说：“谁付钱，谁吹哨。”
  - id: two-visits-to-baths
    title: Two Visits to the Baths
    translation: 两次洗澡
    level: medium
    source: Nasreddin tales, The Bath Attendants' Tip
    scenes: |
      @ desert-town nasreddin arab-man
      Nasreddin went to the town baths in his old clothes. | 纳斯尔丁穿着旧衣服去镇上的澡堂。
      The workers thought he was too poor to matter. | 伙计们看他穷，懒得理他。
      They threw him a torn towel and a tiny piece of soap. | 他们扔给他一条破毛巾和一小块肥皂。
      @ desert-town nasreddin coin arab-man surprise
      He said nothing, and he left each of them a gold coin. | 他什么也没说，临走给了每人一枚金币。
      "He must be rich after all!" they said. | 伙计们说：“原来他是个有钱人！”
      @ palace-hall nasreddin tea arab-man heart
      The next week, they treated him like a king. | 第二个星期，他们像伺候国王一样伺候他。
      He had hot water, soft towels and sweet tea. | 热水、软毛巾、甜茶，样样都有。
      Then they held out their hands. | 然后，他们伸出了手。
      @ desert-town nasreddin coin arab-man question
      He gave each of them the smallest coin he had. | 他给了每人一枚最小的铜钱。
      "Is this all, for such a fine bath?" | “伺候得这么好，就给这么点？”
      "This is for last week," said Nasreddin. | 纳斯尔丁说：“这是付上个星期的。”
      "I paid for today's bath last time." | “今天的，我上回已经付过了。”
  - id: what-was-he-smuggling
    title: What Was He Smuggling?
    translation: 他到底运的是什么
    level: medium
    source: Nasreddin tales, The Smuggler
    scenes: |
      @ desert nasreddin donkey haystack arab-man
      Every week, Nasreddin crossed the border with a donkey carrying straw. | 纳斯尔丁每个星期都赶着一头驮干草的驴过边境。
      Every week, he looked a little richer. | 他一个星期比一个星期阔气。
      The guard was sure he was hiding something. | 卫兵认定他偷带了东西。
      @ desert nasreddin haystack arab-man question
      He searched the straw, but he found nothing. | 他翻遍了干草，什么也没找到。
      He looked in Nasreddin's hat and in the donkey's ears. | 他查了纳斯尔丁的帽子，又查了驴耳朵。
      Once he even burned the straw and searched the ashes. | 有一回，他甚至把草烧了，在灰里找。
      This went on for ten years. | 就这样过了十年。
      @ desert-town nasreddin tea arab-old-man
      Long afterwards, the two old men met in a tea house. | 很久以后，两个老头在茶馆里碰见了。
      "I'm not a guard any more," said the other man. | 那人说：“我已经不当卫兵了。”
      "Please tell me, so that I can sleep. What was it?" | “求你告诉我，好让我睡个安稳觉。你运的到底是什么？”
      @ desert-town nasreddin donkey arab-old-man surprise
      Nasreddin slowly finished his tea and smiled. | 纳斯尔丁慢慢喝完茶，笑了。
      "Donkeys," he said. | 他说：“驴。”
  - id: goose-with-one-leg
    title: The Goose with One Leg
    translation: 一条腿的鹅
    level: medium
    source: ATU 785A
    scenes: |
      @ road nasreddin drumstick
      Nasreddin was taking a roast goose to the king. | 纳斯尔丁端着一只烤鹅去献给国王。
      It smelled so good that he ate one leg. | 鹅太香了，他忍不住吃掉了一条腿。
      @ palace-hall nasreddin plate arab-king question
      "Why has this goose only one leg?" asked the king. | 国王问：“这只鹅怎么只有一条腿？”
      "All our geese are like that, sir. Look outside." | “陛下，我们这儿的鹅都这样。您往外看。”
      @ pond nasreddin arab-king goose goose
      By the pond, the geese were resting in the sun. | 池塘边，一群鹅正在晒太阳。
      Each of them was standing on one leg. | 每只都用一条腿站着。
      @ pond arab-man drum goose surprise
      The king sent a soldier out with a stick and a drum. | 国王派一个士兵拿着棍子和鼓走过去。
      Boom! The geese put down their other legs and ran. | 咚！鹅都放下另一条腿，跑开了。
      "Two legs!" said the king. | 国王说：“两条腿！”
      @ palace-hall nasreddin arab-king heart
      "Sir, if he chased me like that, I would grow four!" | “陛下，他要是这么追我，我能跑出四条腿来！”
      The king laughed and gave him the other leg. | 国王大笑，把剩下的那条鹅腿也赏给了他。
  - id: sitting-on-branch
    title: Sitting on the Branch
    translation: 坐在树枝上锯树枝
    level: short
    source: ATU 1240
    scenes: |
      @ forest nasreddin saw tree arab-man
      Nasreddin was cutting a branch. | 纳斯尔丁在锯一根树枝。
      He was also sitting on it. | 他自己就坐在那根树枝上。
      "You'll fall!" called a man below. | 树下有人喊：“你会摔下来的！”
      "What do you know?" said Nasreddin. | 纳斯尔丁说：“你懂什么？”
      @ forest nasreddin dizzy log
      Crack! Down he came. | 咔嚓！他摔了下来。
      @ road nasreddin heart arab-man
      He jumped up and ran after the man. | 他爬起来就去追那个人。
      "Wait! You can see the future!" | “等等！你能预知未来！”
      "Tell me what will happen tomorrow!" | “快告诉我明天会发生什么！”
      "I can't," said the man. | 那人说：“我不会。”
      "I can only see where you're sitting." | “我只看得见你坐在哪儿。”
  - id: how-far-is-town
    title: How Far Is the Town?
    translation: 到镇上要走多久
    level: short
    source: Nasreddin tales, First Let Me See You Walk
    scenes: |
      @ field nasreddin arab-man
      A traveller saw Nasreddin in a field. | 一个旅人看见纳斯尔丁在田里。
      "How long is the walk to town?" | “走到镇上要多久？”
      Nasreddin said nothing. | 纳斯尔丁没吭声。
      The man asked again. Still nothing. | 那人又问了一遍，他还是不吭声。
      @ road arab-man anger
      "How rude!" said the man, walking off. | “真没礼貌！”那人说着，迈步就走。
      @ road nasreddin speech arab-man question
      "Two hours!" shouted Nasreddin. | 纳斯尔丁喊道：“两个钟头！”
      "Why didn't you tell me before?" | “你刚才怎么不说？”
      "How could I?" said Nasreddin. | 纳斯尔丁说：“我怎么说得出呢？”
      "I didn't know how fast you walk." | “我还不知道你走得多快呀。”
  - id: flour-on-washing-line
    title: Flour on the Washing Line
    translation: 绳子上晒面粉
    level: short
    source: Nasreddin tales, The Clothesline
    scenes: |
      @ desert-town nasreddin arab-man
      A neighbour was always borrowing things. | 有个邻居老是来借东西。
      He never gave them back. | 借了从来不还。
      One day, he wanted Nasreddin's washing line. | 一天，他来借纳斯尔丁的晾衣绳。
      @ desert-town nasreddin rope sack arab-man
      "Sorry, I'm using it," said Nasreddin. | 纳斯尔丁说：“不好意思，我正用着呢。”
      "I'm drying flour on it." | “我在上面晒面粉。”
      @ desert-town nasreddin arab-man anger
      "Flour? Nobody can hang flour on a line!" | “面粉？谁能把面粉晒在绳子上！”
      "Oh, it's quite easy," said Nasreddin. | 纳斯尔丁说：“哦，这很容易。”
      "When you don't want to lend the line." | “只要不想借给别人，就能晒。”
  - id: teaching-donkey-to-read
    title: Teaching a Donkey to Read
    translation: 教驴读书
    level: medium
    source: Nasreddin tales, The Donkey Reads
    scenes: |
      @ palace-hall nasreddin donkey arab-king
      "My donkey is so clever that he could read," said Nasreddin. | 纳斯尔丁说：“我的驴聪明得能学会读书。”
      "Show me in one month," said the king, "or else!" | 国王说：“一个月后读给我看，不然有你好瞧的！”
      @ field nasreddin book donkey
      Nasreddin bought a big book and put oats between the pages. | 纳斯尔丁买了一本大书，在书页间夹上燕麦。
      The donkey soon learned to turn them with his tongue. | 驴很快就学会了用舌头翻书。
      On the last day, Nasreddin left the oats out. | 最后一天，纳斯尔丁没有放燕麦。
      @ palace-hall donkey book arab-king surprise
      The hungry donkey stood before the king and turned a page. | 饿着肚子的驴站在国王面前，翻开一页。
      He looked carefully at it and turned another. | 他仔细看了看，又翻一页。
      At the end of the book, he cried, "Hee-haw! Hee-haw!" | 翻到最后，他大叫起来：“啊呃！啊呃！”
      @ palace-hall nasreddin donkey arab-king question
      "There, he's reading aloud," said Nasreddin. | 纳斯尔丁说：“瞧，他在朗读呢。”
      "But I can't understand a word!" | “可我一个字也听不懂！”
      "Of course not, sir. You would have to be a donkey." | “那当然，陛下。只有驴才听得懂。”
      The king decided not to ask any more questions. | 国王决定不再问下去了。
  - id: head-at-window
    title: The Head at the Window
    translation: 窗口的脑袋
    level: short
    source: Nasreddin tales, Do Not Leave Your Head at Home
    scenes: |
      @ desert-town nasreddin house arab-merchant
      Nasreddin went to visit a rich man. | 纳斯尔丁去拜访一个富人。
      He saw the man's head at the window. | 他看见那人的脑袋在窗口一闪。
      @ desert-town nasreddin door arab-boy
      But a servant opened the door. | 来开门的却是仆人。
      "My master has gone out," he said. | 仆人说：“我家主人出门了。”
      "What a pity," said Nasreddin. | 纳斯尔丁说：“真不巧。”
      @ desert-town nasreddin arab-boy surprise
      "Please give him a message." | “请替我带句话给他。”
      "Next time, he should take his head too." | “下次出门，把脑袋也带上。”
      "Someone might steal it from the window!" | “搁在窗口，会被人偷走的！”
  - id: who-will-speak-first
    title: Who Will Speak First?
    translation: 谁先开口
    level: medium
    source: ATU 1351
    scenes: |
      @ cottage nasreddin arab-woman donkey
      Nasreddin and his wife argued about who should feed the donkey. | 纳斯尔丁和妻子为了谁去喂驴吵了起来。
      "The first one to speak must do it," they agreed. | 他们说定：“谁先开口，谁就去喂。”
      She soon got bored and went to see a friend. | 妻子很快觉得闷，就串门去了。
      @ cottage nasreddin thief sack
      While she was out, a thief came in. | 她不在的时候，来了一个小偷。
      He saw Nasreddin and jumped, but Nasreddin said nothing. | 小偷看见纳斯尔丁，吓了一跳，可他一声不吭。
      The thief took the pots, the plates and the carpet. | 小偷拿走了锅、盘子和地毯。
      Nasreddin kept his mouth tightly shut. | 纳斯尔丁紧紧闭着嘴。
      The thief even took the cushion he was sitting on. | 小偷连他屁股底下的垫子都抽走了。
      @ cottage nasreddin arab-woman surprise
      In the evening, his wife came home to an empty room. | 傍晚，妻子回到家，屋里空空的。
      "What happened?" she screamed. "Why didn't you shout?" | 她尖叫道：“出什么事了？你怎么不喊人？”
      @ cottage nasreddin heart arab-woman anger
      Nasreddin jumped up with a big smile. | 纳斯尔丁笑着跳了起来。
      "You spoke first! Go and feed the donkey!" | “你先开口了！快去喂驴！”
  - id: afanti-plants-gold
    title: Afanti Plants Gold
    translation: 阿凡提种金子
    level: medium
    source: 阿凡提种金子
    scenes: |
      @ desert nasreddin gold arab-king
      Afanti was putting gold in the sand when the king rode by. | 阿凡提正往沙子里埋金子，国王骑马路过。
      "What are you doing?" he asked. | 国王问：“你在干什么？”
      "Planting gold, sir. It will be ready on Friday." | “种金子呀，陛下。星期五就能收了。”
      The greedy king gave him two pieces to plant. | 贪心的国王给了他两块金子去种。
      @ palace-hall nasreddin gold arab-king heart
      On Friday, Afanti brought back ten. | 星期五，阿凡提送来了十块。
      "Wonderful! Plant all the gold in my palace!" | “太好了！把我宫里的金子全种上！”
      @ desert-town nasreddin chest arab-old-man arab-woman
      Afanti took the boxes and gave everything to the poor. | 阿凡提把一箱箱金子全分给了穷人。
      @ palace-hall nasreddin tears arab-king anger
      A week later, he came back with empty hands. | 一个星期后，他空着手回来了。
      "It didn't rain, sir. Your gold has all died." | “陛下，天不下雨，您的金子全干死了。”
      "Nonsense! Gold can't die!" | “胡说！金子怎么会干死！”
      @ palace-hall nasreddin arab-king dizzy
      "But you believed it could grow," said Afanti. | 阿凡提说：“可您不是相信它会长吗？”
      The king opened his mouth, and then he shut it again. | 国王张了张嘴，又闭上了。
  - id: afanti-buys-shade
    title: Afanti Buys the Shade
    translation: 阿凡提买树荫
    level: medium
    source: 阿凡提买树荫
    scenes: |
      @ desert-town nasreddin tree arab-merchant anger
      One hot day, Afanti sat down under a rich man's tree. | 一个大热天，阿凡提坐在财主的树下乘凉。
      "Get up! That's my shade," said the rich man. | 财主说：“起来！这树荫是我的。”
      "Then sell it to me," said Afanti. | 阿凡提说：“那就把它卖给我吧。”
      @ desert-town nasreddin gold arab-merchant heart
      The rich man thought this was very easy money. | 财主觉得这钱赚得太容易了。
      They wrote it all down on paper. | 他们立下了字据。
      @ garden nasreddin donkey tree arab-merchant
      In the afternoon, the shade moved into the rich man's garden. | 下午，树荫移进了财主的院子。
      Afanti moved with it, and so did his donkey. | 阿凡提跟着进去了，他的驴也进去了。
      @ night-cottage nasreddin music arab-man arab-merchant
      At night, the moon threw the shade into the bedroom. | 夜里，月光把树荫投进了卧室。
      Afanti brought all his friends there to sing. | 阿凡提把朋友们全请来唱歌。
      "Get out!" cried the rich man. | 财主大叫：“都出去！”
      "Why? We're only sitting in my shade." | “为什么？我们坐的是我的树荫呀。”
      @ desert-town nasreddin tree arab-girl arab-old-man
      The rich man paid ten times the price to end it. | 财主花了十倍的价钱才了结这件事。
      After that, he let anyone sit under his tree. | 从那以后，谁在树下乘凉他都不管了。
  - id: afanti-dyes-cloth
    title: Afanti Dyes the Cloth
    translation: 阿凡提染布
    level: short
    source: 阿凡提染布
    scenes: |
      @ desert-town nasreddin barrel arab-merchant
      Afanti had a shop for colouring cloth. | 阿凡提开了一家染坊。
      A rich man came to make trouble. | 一个财主来找麻烦。
      "What colour would you like?" asked Afanti. | 阿凡提问：“您要染什么颜色？”
      @ desert-town nasreddin question arab-merchant scarf
      "Not red, not blue and not green." | “不要红的，不要蓝的，不要绿的。”
      "Not black, not white, not any colour!" | “不要黑的，不要白的，什么颜色都不要！”
      "No problem," said Afanti. | 阿凡提说：“没问题。”
      "Really? When shall I come for it?" | “真的？我哪天来取？”
      @ desert-town nasreddin arab-merchant surprise
      "Not Monday, not Tuesday and not Wednesday." | “不是星期一，不是星期二，不是星期三。”
      "Not Thursday, Friday, Saturday or Sunday!" | “也不是星期四、五、六和星期天！”
  - id: afanti-guards-door
    title: Afanti Guards the Door
    translation: 阿凡提看门
    level: short
    source: 阿凡提看门
    scenes: |
      @ desert-town nasreddin door arab-merchant
      Afanti's master was going to a party. | 阿凡提的东家要去赴宴。
      "Watch the door," he said. "Never leave it!" | 东家说：“看好门，一步也别离开！”
      @ desert-town nasreddin idea door
      Soon Afanti heard music. He wanted to go. | 不久，阿凡提听见了音乐声，他也想去。
      So he took the door off the house. | 他就把门卸了下来。
      @ desert-town nasreddin door arab-merchant surprise
      He carried it to the party. | 他背着门去了宴会。
      They came home to an empty house. | 等他们回到家，屋里已经被偷空了。
      @ desert-town nasreddin door arab-merchant anger
      "I told you to watch the door!" | “我不是叫你看好门吗！”
      "And I did," said Afanti. | 阿凡提说：“我看好了呀。”
      "Look, there isn't a mark on it." | “您瞧，门一点儿也没坏。”
  - id: juhas-nail
    title: Juha's Nail
    translation: 朱哈的钉子
    level: medium
    source: Juha tales, Juha's Nail
    scenes: |
      @ desert-town nasreddin house arab-merchant
      Juha had to sell his house, and the buyer paid very little. | 朱哈不得不卖掉房子，买主只肯出很少的钱。
      "All right," said Juha. "But this one nail stays mine." | 朱哈说：“好吧，不过墙上这颗钉子还归我。”
      "Keep your silly nail," laughed the man. | 那人笑道：“一颗破钉子，你留着吧。”
      @ cottage nasreddin arab-merchant question
      The next morning, Juha knocked at the door. | 第二天一早，朱哈来敲门。
      "I've come to visit my nail." | “我来看看我的钉子。”
      @ cottage nasreddin feast arab-merchant anger
      He came at lunch time, and he stayed to eat. | 他午饭时来，就留下吃饭。
      He came at midnight to say good night to it. | 他半夜里来，跟钉子道晚安。
      He hung his wet coat on it. | 他把湿外套挂在上面。
      @ cottage nasreddin sack arab-merchant dizzy
      Then he hung up a bag of very old fish. | 后来，他又挂上了一袋臭鱼。
      "Take that away!" cried the man, holding his nose. | 那人捏着鼻子大叫：“快拿走！”
      "It's my nail," said Juha. | 朱哈说：“这是我的钉子。”
      @ desert-town nasreddin heart house
      In a week, the man was gone. | 不到一个星期，那人就搬走了。
      Juha had his house again, nail and all. | 朱哈连钉子带房子，全都收了回来。
