id: aesop-people
title: Wise and Foolish People
translation: 聪明人和糊涂人
collection: fables
cover: {color: yellow, sprites: [farmer, pot-of-gold]}
stories:
  - id: treasure-in-field
    title: Treasure in the Field
    translation: 葡萄园里的宝藏
    level: medium
    source: Perry 42
    scenes: |
      @ cottage old-man young-man man
      An old farmer had three sons who did not like work. | 老农夫有三个不爱干活的儿子。
      Before he died, he called them to his bed. | 临终前，他把他们叫到床前。
      "There is treasure in our field of grapes," he whispered. | 他轻声说：“我们的葡萄园里藏着宝贝。”
      "You only have to dig for it." | “你们只要去挖就行。”
      @ field young-man pickaxe man grapes
      The sons ran out with their spades. | 儿子们扛起铁锹跑了出去。
      They dug from one end of the field to the other. | 他们从园子这头挖到那头。
      They pulled out every weed and turned over every stone. | 每棵杂草都拔了，每块石头都翻了。
      @ field young-man anger man tears
      But they did not find a single coin. | 可他们连一枚钱币也没找到。
      "Father tricked us," they said. | 他们说：“爸爸骗了我们。”
      @ field young-man surprise grapes grapes
      Then autumn came, and the vines were heavy with fruit. | 秋天到了，藤上结满了沉甸甸的葡萄。
      The soft, clean earth had given the best grapes ever. | 园子松了土、除了草，葡萄长得比哪年都好。
      @ market young-man man grape-bunch gold
      They sold them for a whole bag of gold. | 他们卖了整整一袋金子。
      "So this is the treasure," said the youngest. | 小儿子说：“原来这就是宝贝。”
      "Let's dig for it again next year!" | “明年我们接着挖！”
  - id: man-boy-and-donkey
    title: The Man, the Boy and the Donkey
    translation: 父子骑驴
    level: medium
    source: Perry 721
    scenes: |
      @ road man boy donkey
      A man and his son were leading their donkey to market. | 父子俩牵着驴去赶集。
      "How silly to walk when you can ride!" said some girls. | 几个姑娘说：“有驴不骑，真傻！”
      So the man put his son on the donkey. | 父亲就让儿子骑了上去。
      @ village boy donkey man old-man
      "Lazy boy!" said an old man. "Let your father ride." | 一位老人说：“懒孩子！该让你爸爸骑。”
      So they changed places. | 他们就换了过来。
      @ road man donkey boy woman
      "That poor child, walking in the dust!" said a woman. | 一个妇人说：“可怜的孩子，在尘土里走！”
      So they both rode together. | 他们就两个人一起骑。
      "Two on one little donkey!" cried a traveller. | 一个路人叫道：“两个人骑一头小驴！”
      "You ought to carry him!" | “你们该抬着它才对！”
      @ river man donkey surprise boy
      So they tied the donkey to a pole and lifted him up. | 他们就把驴绑在杆子上，抬了起来。
      On the bridge, everyone roared with laughter. | 走到桥上，人们哄堂大笑。
      The donkey kicked, fell into the river and swam away. | 驴一蹬腿，掉进河里游走了。
      @ river man tears boy bridge
      "I tried to please everyone," sighed the man. | 父亲叹气说：“我想让人人都满意。”
      "And now we have no donkey." | “结果把驴都弄没了。”
  - id: honest-woodcutter
    title: The Honest Woodcutter
    translation: 金斧头和银斧头
    level: medium
    source: Perry 173
    scenes: |
      @ river woodcutter tears
      A poor woodcutter dropped his axe into a deep river. | 穷樵夫的斧头掉进了深深的河里。
      He sat on the bank and cried. | 他坐在岸边哭了起来。
      The god Hermes heard him and dived in. | 天神赫尔墨斯听见了，跳进水里。
      @ river woodcutter golden-axe hermes
      He came up with an axe of gold. | 他捞上来一把金斧头。
      "Is this yours?" he asked. | 他问：“这是你的吗？”
      "No," said the woodcutter. | 樵夫说：“不是。”
      Next came an axe of silver, but he shook his head again. | 接着是一把银斧头，他还是摇头。
      @ river woodcutter heart axe hermes
      Then Hermes brought up an old iron one. | 最后，赫尔墨斯捞上来一把旧铁斧。
      "That's mine!" cried the man. | 樵夫叫道：“这是我的！”
      Hermes was so pleased that he gave him all three. | 赫尔墨斯很高兴，把三把都给了他。
      @ river man golden-axe hermes
      A neighbour heard, and threw his own axe in on purpose. | 邻居听说了，故意把自己的斧头扔进河里。
      Up came Hermes with the golden axe. | 赫尔墨斯又捞上来那把金斧头。
      "Mine! Mine!" shouted the neighbour. | 邻居喊：“我的！我的！”
      @ river man tears
      Hermes frowned and disappeared, and so did the gold. | 赫尔墨斯皱皱眉，带着金斧头不见了。
      The neighbour did not even get his old axe back. | 邻居连自己的旧斧头也没能拿回来。
  - id: misers-gold
    title: The Miser's Gold
    translation: 守财奴
    level: medium
    source: Perry 225
    scenes: |
      @ garden merchant gold hole
      A rich man sold everything he had and bought gold. | 一个富人卖掉所有家产，换成了金子。
      He buried it at the bottom of his garden. | 他把金子埋在花园的角落里。
      He wore old clothes, ate dry bread and never spent a coin. | 他穿旧衣，啃干面包，一个钱也舍不得花。
      But every day, he dug up his gold and looked at it. | 可他每天都要把金子挖出来看一看。
      @ night-village thief gold
      A thief wondered why he went there so often. | 一个小偷很奇怪，他为什么总往那儿跑。
      One night, the thief came with a spade. | 一天夜里，小偷带着铁锹来了。
      @ garden merchant tears hole farmer
      In the morning, the man's cries brought his neighbour running. | 早上，富人的哭声把邻居引来了。
      "My gold! I have lost everything!" | “我的金子！我什么都没了！”
      "What were you going to buy with it?" asked the neighbour. | 邻居问：“你本来打算用它买什么？”
      "Buy? I would never spend it! I only looked at it." | “买？我才不会花呢！我只是看看。”
      @ garden merchant question rock farmer
      The neighbour picked up a stone and dropped it into the hole. | 邻居捡起一块石头，放进坑里。
      "Then come and look at this," he said. "It's just as useful." | 他说：“那就来看这个吧，反正用处一样。”
  - id: girl-and-her-milk
    title: The Girl and Her Milk
    translation: 挤奶姑娘
    level: medium
    source: La Fontaine, The Milkmaid and Her Pail
    scenes: |
      @ road maid milk-pail
      A girl was walking to market with milk on her head. | 一个姑娘头顶着一桶牛奶去赶集。
      The morning was fine, and she began to make plans. | 早上天气很好，她盘算起来。
      @ road maid thought egg hen
      "I will sell this milk and buy a hundred eggs." | “卖了这桶牛奶，我就买一百个鸡蛋。”
      "Soon I'll have chickens running all round the house." | “很快，房前屋后就都是我的鸡了。”
      "Even if the fox takes some, there will be plenty left." | “就算被狐狸叼走几只，也还剩下好多。”
      @ road maid thought pig
      "I will sell the chickens and buy a little pig." | “卖了鸡，我就买一头小猪。”
      "When he is fat, he will be worth a lot of money." | “等他长肥了，就值好多钱。”
      @ road maid heart cow calf
      "Then I can buy a cow, and she will have a calf!" | “那我就能买一头奶牛，她还会生小牛！”
      "How he will jump about in the grass, just like this!" | “小牛会在草地上蹦蹦跳跳，就像这样！”
      And she gave a happy little jump. | 她高兴地跳了一下。
      @ road maid tears milk-pail
      Down came the bucket, and the milk ran into the dust. | 奶桶掉了下来，牛奶流进了尘土里。
      Goodbye, calf, cow, pig, chickens and eggs! | 再见了，小牛、奶牛、猪、鸡和鸡蛋！
  - id: man-who-watched-stars
    title: The Man Who Watched the Stars
    translation: 看星星的人
    level: short
    source: Perry 40
    scenes: |
      @ night-sky old-man star
      A wise man studied the stars. | 一位学者专门研究星星。
      Every night, he walked about, looking up. | 每天夜里，他都仰着头走来走去。
      "I can see the future there," he said. | 他说：“我能从那里看见未来。”
      @ night-village old-man surprise well
      One night, he took one step too many. | 一天夜里，他多走了一步。
      Splash! He fell into a well. | 扑通！他掉进了井里。
      @ night-village old-man well rope woman
      A neighbour came with a rope. | 邻居拿着绳子赶来了。
      "You know all about the sky," she said. | 她说：“天上的事你全知道。”
      "Didn't the stars tell you about this well?" | “星星就没告诉你这儿有口井吗？”
  - id: long-jump
    title: The Long Jump
    translation: 爱吹牛的运动员
    level: short
    source: Perry 33
    scenes: |
      @ market greek-young-man greek-man greek-woman
      A young man came home from his travels. | 一个年轻人旅行回来了。
      He could not stop talking about himself. | 他没完没了地夸自己。
      @ market greek-young-man trophy greek-old-man
      "In Rhodes, I made the longest jump ever!" | “在罗德岛，我跳得比谁都远！”
      "I flew like a bird." | “我就像鸟一样飞了起来。”
      "Go there and ask anyone!" | “不信你们去那儿问问！”
      @ greek-temple greek-young-man surprise greek-old-man
      An old man drew a line. | 一位老人在地上画了一条线。
      "Why go so far?" he said. | 他说：“何必跑那么远？”
      "Let's say this is Rhodes. Now jump!" | “就当这儿是罗德岛，跳吧！”
      Suddenly, the young man's foot hurt. | 年轻人的脚忽然疼了起来。
  - id: two-travellers-and-axe
    title: Two Travellers and an Axe
    translation: 两个行人和斧头
    level: short
    source: Perry 67
    scenes: |
      @ road man axe traveller
      Two friends were walking to town. | 两个朋友一起进城。
      One picked up a fine new axe. | 其中一个捡到一把崭新的斧头。
      "We are lucky!" said the other. | 另一个说：“我们真走运！”
      "We?" said the first. "You mean me!" | 第一个说：“我们？是我走运！”
      @ road man surprise traveller woodcutter
      Soon the owner came running after them. | 不久，斧头的主人追了上来。
      "Stop, thief!" he shouted. | 他喊：“站住，小偷！”
      "We are in trouble!" cried the first man. | 第一个人叫道：“我们有麻烦了！”
      @ road man tears woodcutter traveller
      His friend stepped to one side. | 他的朋友往旁边让了一步。
      "We?" he said. "You mean you!" | 他说：“我们？是你有麻烦了！”
  - id: ship-far-away
    title: A Ship Far Away
    translation: 远方的大船
    level: short
    source: Perry 177
    scenes: |
      @ beach traveller man
      Two travellers stood high above the sea. | 两个旅行者站在海边的高处。
      Far away, they saw something dark. | 他们看见远处有个黑黑的东西。
      "A great ship!" they said. "Let's wait." | 他们说：“是一艘大船！我们等等吧。”
      @ beach traveller question man
      The wind blew it nearer. | 风把它吹近了一些。
      "No, it's only a fishing boat." | “不对，只是条小渔船。”
      It came nearer still. | 它漂得更近了。
      "Perhaps it's a box of treasure!" | “说不定是一箱财宝！”
      @ beach traveller man sticks
      At last, a wave dropped it ashore. | 终于，海浪把它送上了岸。
      It was a bundle of wet sticks. | 原来是一捆湿树枝。
      "It was much better far away," they said. | 他们说：“还是离得远的时候好看。”
  - id: fishermans-flute
    title: The Fisherman's Flute
    translation: 吹笛子的渔夫
    level: short
    source: Perry 11
    scenes: |
      @ beach fisherman flute
      A fisherman played the flute very well. | 有个渔夫笛子吹得很好。
      "The fish will dance out to me!" | “鱼听了，准会跳着舞上岸来！”
      @ beach fisherman music rock
      He sat on a rock and played. | 他坐在礁石上吹了起来。
      He played fast songs and slow songs. | 快的曲子、慢的曲子都吹了。
      Not one fish came. | 一条鱼也没来。
      @ beach fisherman net fish fish
      So he threw in his net instead. | 他只好撒下渔网。
      It came up full of jumping fish. | 拉上来满满一网活蹦乱跳的鱼。
      "Well, really!" he said. | 他说：“真是的！”
      "When I played, you wouldn't dance." | “我吹的时候，你们不跳。”
      "Now I've stopped, you dance like mad!" | “我不吹了，你们倒跳得欢！”
  - id: fisherman-and-little-fish
    title: The Fisherman and the Little Fish
    translation: 渔夫和小鱼
    level: short
    source: Perry 18
    scenes: |
      @ river fisherman little-fish
      A man fished all day long. | 一个人钓了一整天的鱼。
      He caught only one little fish. | 他只钓到一条小鱼。
      @ river fisherman little-fish speech
      "Please put me back," said the fish. | 小鱼说：“请把我放回去吧。”
      "I am hardly one mouthful." | “我还不够你吃一口呢。”
      "Next year, I'll be big and fat." | “明年我就又大又肥了。”
      "You can catch me again then!" | “到那时你再来钓我吧！”
      @ river fisherman basket little-fish
      The man looked at the wide, wide river. | 那人看了看宽宽的大河。
      "And where will you be next year?" | “明年你会在哪儿呢？”
      "A small fish today is better," he said. | 他说：“还是今天的小鱼实在。”
      And he put it in his basket. | 说着，他把鱼放进了篓子。
  - id: net-full-of-stones
    title: A Net Full of Stones
    translation: 一网石头
    level: short
    source: Perry 13
    scenes: |
      @ beach fisherman net young-man
      Some fishermen were pulling in their net. | 几个渔夫正在收网。
      It was heavier than ever before. | 渔网从来没有这么沉过。
      "We're rich!" they sang, and danced about. | 他们又唱又跳：“我们发财啦！”
      @ beach fisherman tears stones young-man
      But the net was full of stones. | 可网里全是石头。
      They sat down, ready to cry. | 他们坐在地上，都快哭了。
      @ beach fisherman young-man old-man
      "Cheer up," said the oldest man. | 年纪最大的说：“打起精神来。”
      "Joy and Sadness are sisters." | “欢喜和忧愁是一对姐妹。”
      "When one visits, the other soon follows." | “一个来了，另一个很快也会来。”
      "So whose turn is next? Throw again!" | “那下一个该轮到谁了？再撒一网吧！”
  - id: fish-that-jumped-in
    title: The Fish That Jumped In
    translation: 跳上船的鱼
    level: short
    source: Perry 21
    scenes: |
      @ sea fisherman net
      A fisherman worked from sunrise to sunset. | 渔夫从日出忙到日落。
      He tried every trick he knew. | 他把会的办法都试遍了。
      But his net stayed empty. | 可渔网始终是空的。
      "Time to go home," he said sadly. | 他难过地说：“该回家了。”
      @ underwater big-fish surprise shark
      Below him, a shark was chasing a tuna. | 船底下，一条鲨鱼正在追金枪鱼。
      The tuna made one great jump. | 金枪鱼猛地一跃。
      @ sea fisherman surprise big-fish
      Thump! It landed right in the boat. | 咚！正好落进了船里。
      The fisherman laughed all the way home. | 渔夫一路笑着回了家。
      "Work caught nothing, but luck caught this!" | “费力没捕到的，运气给送来了！”
  - id: muddy-water
    title: Muddy Water
    translation: 浑水捕鱼
    level: short
    source: Perry 26
    scenes: |
      @ river fisherman net
      A fisherman put his net across a stream. | 渔夫把网横在小河里。
      Then he beat the water with a stick. | 然后他用棍子使劲打水。
      The frightened fish swam into the net. | 受惊的鱼都撞进了网里。
      @ river fisherman woman anger bucket
      A woman came down with her bucket. | 一个妇人提着水桶来了。
      "Stop! You are making it all muddy!" | “住手！你把水全搅浑了！”
      "Our whole village drinks from here." | “我们全村都喝这儿的水呢。”
      @ river fisherman question fish woman
      "With clear water, I can't eat," he said. | 他说：“水不浑，我就没饭吃。”
      "With muddy water, we can't drink," she said. | 她说：“水浑了，我们就没水喝。”
      And they both looked at the little stream. | 两个人都望着那条小河。
  - id: maids-and-rooster
    title: The Maids and the Rooster
    translation: 女仆和公鸡
    level: short
    source: Perry 55
    scenes: |
      @ farm maid rooster music old-woman
      Two maids worked for an old woman. | 两个女仆给一位老太太干活。
      She woke them when the rooster crowed. | 公鸡一叫，她就喊她们起床。
      How they hated that bird! | 她们恨透了那只鸡！
      @ road maid idea rooster young-woman
      "No rooster, no getting up," said one. | 一个说：“没有公鸡，就不用早起了。”
      So they secretly gave him away. | 她们就偷偷把鸡送了人。
      @ night-cottage old-woman candle maid zzz
      Now the old woman never knew the time. | 这下，老太太不知道时间了。
      She was afraid of being late. | 她总怕起晚了。
      "Up, girls!" she called. "It must be morning!" | 她喊：“姑娘们，起来！天准亮了！”
      It was only midnight. | 那时才刚到半夜。
  - id: two-eggs-day
    title: Two Eggs a Day
    translation: 一天两个蛋
    level: short
    source: Perry 58
    scenes: |
      @ farm woman hen egg
      A woman had a good little hen. | 一个妇人有一只很好的小母鸡。
      It laid one egg every morning. | 它每天早上下一个蛋。
      "One bowl of corn makes one egg." | “一碗玉米换一个蛋。”
      "So two bowls will make two!" she thought. | 她想：“那两碗就能换两个！”
      @ farm woman corn corn hen
      The hen was delighted and ate it all. | 母鸡可高兴了，全吃了下去。
      It grew rounder and rounder. | 它越来越圆。
      It grew sleepier and sleepier. | 也越来越爱睡觉。
      @ farm woman surprise nest hen
      And how many eggs did it lay? | 那它下了几个蛋呢？
      None at all! | 一个也没有！
  - id: old-woman-and-doctor
    title: The Old Woman and the Doctor
    translation: 老太太和医生
    level: medium
    source: Perry 57
    scenes: |
      @ cottage old-woman table man
      An old woman's eyes were bad, so she called a doctor. | 一位老太太眼睛不好，就请来一位医生。
      "If you cure me, I will pay you well," she said. | 她说：“你要是治好我，我一定重重酬谢。”
      Every day, he put cream on her eyes. | 医生每天给她的眼睛涂药膏。
      "Keep them shut," he said. | 他说：“闭好眼睛。”
      @ road man chair vase
      And every day, he tiptoed out with something of hers. | 每天，他都蹑手蹑脚地带走她一样东西。
      First went the spoons, then the chairs, then the table. | 先是勺子，再是椅子，然后是桌子。
      When the house was empty, he said, "You are cured!" | 等屋子搬空了，他说：“你好了！”
      @ village old-woman judge man anger
      But she would not pay, so he took her to the judge. | 可老太太不肯付钱，他就拉她去见法官。
      "I did promise," she said, "but my eyes are worse than ever." | 她说：“我是答应过，可我的眼睛更坏了。”
      "Before he came, I could see all the things in my house." | “他来以前，我还看得见家里所有的东西。”
      "Now I can't see a single one!" | “现在，一样也看不见了！”
      @ village old-woman judge man tears
      The judge looked hard at the doctor. | 法官紧紧盯着医生。
      By evening, she could see every one of them again. | 到了傍晚，那些东西她又全都看得见了。
  - id: singer-in-small-room
    title: The Singer in the Small Room
    translation: 小屋里的歌手
    level: short
    source: Perry 121
    scenes: |
      @ cottage young-man music harp
      A man sang in a small stone room. | 一个人在小石屋里唱歌。
      The walls made his voice big and round. | 墙壁的回声让他的嗓音又响又圆润。
      "I am wonderful!" he thought. | 他想：“我唱得太棒了！”
      "The whole city must hear me." | “得让全城的人都听听。”
      @ greek-temple young-man harp greek-man greek-woman
      So he sang in the great open theatre. | 于是他到露天大剧场去唱。
      But there were no walls to help him. | 可那里没有墙来帮他。
      His voice was thin, like a squeaky door. | 他的声音细细的，像门在吱呀响。
      @ greek-temple young-man tears
      One by one, the people went home. | 人们一个接一个地回家了。
      The real singer had been the room. | 原来会唱歌的是那间屋子。
  - id: old-apple-tree
    title: The Old Apple Tree
    translation: 老苹果树
    level: short
    source: Perry 299
    scenes: |
      @ garden farmer axe tree
      An old tree gave no more apples. | 一棵老树不再结苹果了。
      The farmer came with his axe. | 农夫提着斧头来了。
      @ garden farmer tree sparrow cicada
      "Please don't!" cried the sparrows and cicadas. | 麻雀和蝉叫道：“请别砍！”
      "It's our home. We'll sing for you!" | “这是我们的家，我们会给你唱歌！”
      "Songs are no use to me," he said. | 他说：“唱歌对我有什么用。”
      Chop! A piece of wood fell off. | 咔！一块木头掉了下来。
      @ garden farmer heart honey tree
      Inside were bees, and lots of golden honey. | 里面有蜜蜂，还有好多金黄的蜂蜜。
      He tasted it and dropped his axe. | 他尝了一口，丢下了斧头。
      "Dear old tree! Who could cut you down?" | “亲爱的老树！谁舍得砍你呢？”
  - id: push-wheel
    title: Push the Wheel
    translation: 车夫和大力神
    level: short
    source: Perry 291
    scenes: |
      @ road farmer ox cart
      A farmer's cart stuck in the mud. | 农夫的车陷进了泥里。
      He did not push or pull. | 他既不推，也不拉。
      He sat down and called to the sky. | 他坐下来，朝天上喊。
      "Strong Hercules, come and help me!" | “大力神赫拉克勒斯，快来帮帮我！”
      @ road farmer surprise cart greek-hero
      Hercules came, but he folded his arms. | 大力神来了，却抱着胳膊不动。
      "Have you tried yet?" he asked. | 他问：“你自己试过了吗？”
      "Put your shoulder to the wheel." | “用肩膀顶住车轮。”
      "Call me if that doesn't work." | “要是不行，再来叫我。”
      @ road farmer heart ox cart
      The farmer pushed, and his ox pulled. | 农夫使劲推，牛使劲拉。
      Out rolled the cart! | 车子出来了！
  - id: lost-calf
    title: The Lost Calf
    translation: 丢了的小牛
    level: short
    source: Perry 49
    scenes: |
      @ meadow farmer question cow
      A farmer lost one of his calves. | 农夫丢了一头小牛。
      "Zeus, show me the thief!" he prayed. | 他祈求道：“宙斯，让我找到那个贼吧！”
      "I will give you a lamb." | “我会献给你一只小羊。”
      @ forest farmer anger paw-prints
      He marched into the forest with a stick. | 他提着棍子，大步走进森林。
      "Just wait until I find him!" | “等我找到他，有他好看的！”
      He pushed through some bushes. | 他拨开一丛灌木。
      @ forest farmer surprise bush lion
      There sat the thief: a huge lion. | 贼就坐在那儿：一头大狮子。
      "Dear Zeus," whispered the farmer. | 农夫小声说：“亲爱的宙斯。”
      "Now I will give you a whole bull." | “现在我愿意献给你一整头牛。”
      "Just don't let the thief find me!" | “只求别让这个贼发现我！”
  - id: thief-and-rooster
    title: The Thief and the Rooster
    translation: 小偷和公鸡
    level: short
    source: Perry 122
    scenes: |
      @ night-cottage thief rooster
      A thief broke into a house. | 小偷溜进了一户人家。
      He found nothing but a rooster. | 除了一只公鸡，他什么也没找到。
      So he put it in his bag. | 他就把鸡装进了口袋。
      @ night-forest thief sack rooster speech
      "Let me go," said the rooster. | 公鸡说：“放了我吧。”
      "I am a very useful bird." | “我是一只很有用的鸟。”
      "I wake everyone up before the sun rises." | “天还没亮，我就把大家叫醒。”
      @ night-forest thief anger rooster
      "So it's you!" said the thief. | 小偷说：“原来是你！”
      "You are why I never finish my work!" | “就是因为你，我的活儿总干不完！”
      And he tied the bag tighter. | 他把口袋扎得更紧了。
  - id: shepherd-and-sea
    title: The Shepherd and the Sea
    translation: 牧羊人和大海
    level: short
    source: Perry 207
    scenes: |
      @ beach shepherd sheep
      A shepherd looked at the calm blue sea. | 牧羊人望着平静的蓝色大海。
      "I could get rich out there," he thought. | 他想：“出海说不定能发财。”
      He sold his sheep and bought some dates. | 他卖了羊，买了一船椰枣。
      @ stormy-sea shepherd surprise sack
      But a great storm hit his boat. | 可他的船遇上了大风暴。
      He had to throw every date overboard. | 他只好把椰枣全扔进海里。
      @ beach shepherd traveller
      Later, he sat on the beach again. | 后来，他又坐在了海滩上。
      "How gentle the sea looks!" said a stranger. | 一个过路人说：“大海看上去多温柔呀！”
      "Be careful," said the shepherd. | 牧羊人说：“小心点儿。”
      "It just wants some more dates." | “它是又想吃椰枣了。”
  - id: black-coal-white-cloth
    title: Black Coal, White Cloth
    translation: 烧炭人和洗衣人
    level: short
    source: Perry 29
    scenes: |
      @ village woodcutter man
      Two good friends met in the street. | 两个好朋友在街上碰见了。
      One made charcoal, and one washed cloth. | 一个烧木炭，一个漂洗布料。
      @ village woodcutter idea house man
      "Come and share my house," said the first. | 烧炭的说：“搬来和我一起住吧。”
      "We'll save money and talk every night." | “又省钱，晚上还能聊天。”
      He gave his friend a big hug. | 他给了朋友一个大大的拥抱。
      @ village woodcutter man surprise
      It left two black hands on the shirt. | 衬衫上留下了两个黑手印。
      "Thank you, but no," laughed the washer. | 洗衣的笑道：“谢谢，还是算了吧。”
      "Whatever I make white, you'll make black!" | “我洗白的，都会被你弄黑！”
  - id: real-pig
    title: The Real Pig
    translation: 真正的小猪
    level: medium
    source: Perry 527
    scenes: |
      @ market piper man woman
      A famous clown came to town. | 城里来了一位有名的小丑。
      He put his head down and squealed like a little pig. | 他低下头，学起了小猪叫。
      "Wonderful!" shouted the people. "Just like the real thing!" | 人们喊：“太妙了！跟真的一样！”
      @ market piper farmer speech
      "I can do better," said a farmer. "Come back tomorrow." | 一个农夫说：“我比他学得好，你们明天再来。”
      Next day, everybody came to laugh at him. | 第二天，大家都来看他的笑话。
      The clown squealed first, and the crowd cheered. | 小丑先叫，观众一片喝彩。
      @ market farmer man anger woman
      Then the farmer bent over his big coat. | 接着，农夫朝自己的大衣低下头。
      He had a real piglet under it, and he tickled it. | 他在大衣里藏了一只真的小猪，挠了它一下。
      "Wee! Wee!" went the pig. | 小猪“吱吱”地叫起来。
      "Terrible!" shouted the people. "Nothing like a pig at all!" | 人们喊：“太差了！一点儿也不像猪！”
      @ market farmer little-pig man surprise
      The farmer opened his coat and held up the piglet. | 农夫敞开大衣，举起了小猪。
      "What fine judges you are," he said. | 他说：“你们可真是好裁判。”
      "Now tell him how to do it properly!" | “来，教教它该怎么叫吧！”
