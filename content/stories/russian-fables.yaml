id: russian-fables
title: Krylov and Tolstoy
translation: 克雷洛夫与托尔斯泰寓言
collection: fables
cover: {color: green, sprites: [bear, violin]}
stories:
  - id: quartet
    title: The Quartet
    translation: 四重奏
    level: medium
    source: Krylov, The Quartet
    scenes: |
      @ meadow monkey donkey goat bear
      A monkey, a donkey, a goat and a bear found some violins. | 猴子、驴、山羊和熊弄来了几把提琴。
      They sat down under a tree to make beautiful music. | 他们坐在树下，要演奏美妙的音乐。
      Screech! Scratch! The birds all flew away. | 吱——嘎——鸟儿全飞走了。
      @ meadow monkey idea violin bear
      "Stop!" said the monkey. "We are sitting in the wrong places." | 猴子说：“停！我们坐的位置不对。”
      "Bear, you sit opposite me." | “熊，你坐到我对面去。”
      They changed places, but it sounded just as bad. | 他们换了位置，可还是一样难听。
      @ meadow donkey speech goat violin
      "I know," said the donkey. "We must sit in a row." | 驴说：“我知道了，我们得坐成一排。”
      They sat in a row, and it was worse. | 他们坐成一排，结果更难听了。
      @ meadow monkey violin bear nightingale
      A nightingale came to see what the noise was. | 夜莺飞来，看看是什么这么吵。
      "Please tell us how to sit," they begged. | 他们央求道：“请告诉我们该怎么坐吧。”
      "Has any of you learned to play?" she asked. | 她问：“你们有谁学过拉琴吗？”
      They shook their heads. | 他们都摇头。
      "Then sit how you like, my friends. It won't help!" | “那就随便坐吧，朋友们，怎么坐都没用！”
  - id: elephant-and-little-dog
    title: The Elephant and the Little Dog
    translation: 大象和哈巴狗
    level: short
    source: Krylov, The Elephant and the Pug
    scenes: |
      @ village elephant white-dog anger
      An elephant was walking through the town. | 一头大象从城里走过。
      A tiny dog ran out and barked. | 一只小哈巴狗冲出来汪汪大叫。
      She jumped and growled and showed her teeth. | 她又跳又吼，还龇着牙。
      @ village elephant white-dog dog
      "Stop it," said her neighbour. | 邻居说：“别叫了。”
      "He hasn't even noticed you." | “他根本没注意到你。”
      "That's the best part!" she said. | 她说：“妙就妙在这儿！”
      @ village white-dog sparkles dog question
      "I don't have to fight at all." | “我根本用不着打架。”
      "But everyone will talk about me." | “可大家都会说起我。”
      "That dog barks at elephants, they'll say." | “他们会说：那只狗敢冲大象叫。”
      "How strong she must be!" | “她一定厉害得很！”
  - id: monkey-and-mirror
    title: The Monkey and the Mirror
    translation: 猴子照镜子
    level: short
    source: Krylov, The Mirror and the Monkey
    scenes: |
      @ cottage monkey mirror bear
      A monkey saw a face in a mirror. | 猴子在镜子里看见一张脸。
      She gave the bear a little push. | 她轻轻推了推熊。
      "Look at that silly creature!" | “快看那个傻家伙！”
      @ cottage monkey speech mirror
      "What funny faces she makes!" | “她做的鬼脸多可笑！”
      "I would hide if I looked like that." | “我要是那副样子，早躲起来了。”
      "Five of my cousins are just like her." | “我有五个表姐妹就跟她一个样。”
      @ cottage monkey mirror bear speech
      "Why count your cousins?" said the bear. | 熊说：“何必数你的表姐妹呢？”
      "Try looking a little nearer home." | “还是先看看自己吧。”
      But the monkey was too busy laughing. | 可猴子只顾着笑，根本没听见。
  - id: pig-under-oak
    title: The Pig Under the Oak
    translation: 橡树下的猪
    level: short
    source: Krylov, The Pig Under the Oak
    scenes: |
      @ forest pig tree
      A pig ate acorns until she was full. | 猪吃橡果吃得饱饱的。
      She had a nap under the oak. | 她在橡树下睡了一觉。
      Then she started digging up its roots. | 醒来就拱起了树根。
      @ forest pig tree crow surprise
      "Stop! The tree will die," called a crow. | 乌鸦喊：“别拱了！树会死的。”
      "Who cares?" said the pig. | 猪说：“那有什么关系？”
      "I don't need trees, only acorns." | “我不要树，只要橡果。”
      @ forest pig question tree speech
      "Lift your nose for once," said the oak. | 橡树说：“你就抬一次头吧。”
      "Look up, and tell me something." | “往上看看，然后告诉我。”
      "Where do you think acorns come from?" | “你以为橡果是从哪儿来的？”
  - id: cat-and-cook
    title: The Cat and the Cook
    translation: 猫和厨师
    level: short
    source: Krylov, The Cat and the Cook
    scenes: |
      @ cottage cook cat drumstick
      A cook left his cat guarding the kitchen. | 厨师留下猫看守厨房。
      When he returned, she was eating the chicken. | 等他回来，猫正在吃烧鸡。
      @ cottage cook speech cat drumstick
      "Oh, shame on you!" he began. | 他开口了：“唉，你真不害臊！”
      "You used to be such a good cat." | “你从前是多好的一只猫呀。”
      The cat listened, and went on eating. | 猫一边听，一边吃。
      "What will the neighbours say?" | “邻居们会怎么说呢？”
      The cat listened, and went on eating. | 猫一边听，一边吃。
      @ cottage cook cat bone
      He talked for half an hour. | 他足足说了半个钟头。
      At last, he finished his speech. | 终于，他的话说完了。
      And the cat finished the chicken. | 猫也把鸡吃完了。
  - id: demyans-fish-soup
    title: Demyan's Fish Soup
    translation: 杰米扬的鱼汤
    level: medium
    source: Krylov, Demyan's Fish Soup
    scenes: |
      @ cottage russian-man stew man
      Demyan loved to feed his guests. | 杰米扬最爱招待客人。
      "Have some more fish soup, neighbour!" he said. | 他说：“邻居，再来点儿鱼汤！”
      "Thank you, but I have had three bowls," said Foka. | 福卡说：“谢谢，我已经喝了三碗了。”
      @ cottage russian-man speech bowl man
      "Who's counting? Look how golden it is!" | “数它干什么？瞧这汤，金黄金黄的！”
      "Here is a lovely bit of fish, just one more spoonful." | “这块鱼多好，就再来一勺。”
      "Wife, come and ask him too!" | “老伴儿，你也来劝劝他！”
      @ cottage russian-man bowl man dizzy
      Foka did not want to be rude. | 福卡不想失礼。
      He loosened his belt and picked up his spoon. | 他松了松腰带，拿起勺子。
      Slowly, with sweat on his face, he emptied the fourth bowl. | 他满头大汗，慢慢喝完了第四碗。
      "That's what I like to see!" cried Demyan. "Now another!" | 杰米扬叫道：“这才像话！再来一碗！”
      @ road man surprise hat
      Foka really did love fish soup. | 福卡确实爱喝鱼汤。
      But he grabbed his hat and ran all the way home. | 可他抓起帽子，一口气跑回了家。
      He never visited Demyan again. | 他再也不去杰米扬家了。
  - id: trishkas-coat
    title: Trishka's Coat
    translation: 特里什卡的外套
    level: short
    source: Krylov, Trishka's Coat
    scenes: |
      @ cottage young-man coat
      Trishka's coat had holes in both elbows. | 特里什卡的外套，两个胳膊肘都破了。
      "Easy!" he said, and took his scissors. | “好办！”他说着拿起了剪刀。
      He cut patches from his own sleeves. | 他从袖口剪下布来打补丁。
      @ village young-man scissors woman
      Now the sleeves were much too short. | 这下袖子太短了。
      Everybody laughed at his bare arms. | 大家都笑他光着胳膊。
      "Easy!" he said again. | 他又说：“好办！”
      He cut the bottom off to mend them. | 他剪下衣服的下摆，接到袖子上。
      @ snow young-man coat
      Now Trishka is very pleased with his sleeves. | 现在，特里什卡对袖子非常满意。
      But why is his tummy so cold? | 可他的肚子怎么这么冷呢？
  - id: box-with-no-lock
    title: The Box with No Lock
    translation: 没有锁的小箱子
    level: short
    source: Krylov, The Little Box
    scenes: |
      @ cottage man box woman
      A woman bought a pretty little box. | 一位女士买了一只漂亮的小箱子。
      A clever inventor picked it up. | 一位聪明的发明家把它拿了起来。
      "Aha! It has a secret lock," he said. | 他说：“啊哈！它有一把暗锁。”
      "Don't tell me. I'll find it!" | “别告诉我，我能找到！”
      @ cottage man question box hammer
      He pressed the corners and pulled the nails. | 他按按箱角，拔拔钉子。
      He turned it over and shook it. | 他把箱子翻过来，又摇了摇。
      After two hours, he gave up. | 两个钟头后，他放弃了。
      @ cottage man surprise box woman
      And how did the box open? | 那箱子到底怎么开呢？
      You just lifted the lid. | 把盖子一掀就行了。
  - id: day-at-museum
    title: A Day at the Museum
    translation: 参观博物馆
    level: short
    source: Krylov, The Inquisitive Man
    scenes: |
      @ village man traveller
      "I spent three hours at the museum!" | “我在博物馆待了三个钟头！”
      "What did you see?" asked his friend. | 朋友问：“你看见什么了？”
      @ palace-hall man butterfly beetle ladybird
      "Everything! Such butterflies, such beetles!" | “什么都看见了！那些蝴蝶，那些甲虫！”
      "Some were green, and some were red." | “有绿的，有红的。”
      "One fly was smaller than a pinhead!" | “有只小虫比针尖还小！”
      @ palace-hall man beetle elephant
      "And the elephant? Isn't he like a mountain?" | “那大象呢？是不是像座山？”
      "Is there an elephant there?" | “那儿有大象吗？”
      "Yes, right in the middle!" | “有啊，就在正中间！”
      "Oh dear," said the man. | 那人说：“哎呀。”
      "I didn't notice the elephant." | “大象我倒没注意。”
  - id: donkey-and-nightingale
    title: The Donkey and the Nightingale
    translation: 驴和夜莺
    level: short
    source: Krylov, The Donkey and the Nightingale
    scenes: |
      @ forest donkey nightingale
      "They say you sing well," said a donkey. | 驴说：“听说你歌唱得好。”
      "Let me be the judge." | “让我来评一评。”
      @ forest nightingale music shepherd sheep
      So the nightingale sang. | 夜莺就唱了起来。
      The wind stopped to listen. | 风停下来听。
      The sheep lay down. The shepherd hardly breathed. | 羊儿卧下了，牧童连气都不敢出。
      @ forest donkey speech nightingale
      "Not bad," said the donkey. | 驴说：“还不错。”
      "But have you met our rooster?" | “不过你认识我们家的公鸡吗？”
      "He could give you a few lessons." | “他可以指点指点你。”
      @ sky nightingale
      The nightingale said nothing. | 夜莺什么也没说。
      She just flew far, far away. | 她只是飞得远远的，远远的。
  - id: cuckoo-and-rooster
    title: The Cuckoo and the Rooster
    translation: 杜鹃和公鸡
    level: short
    source: Krylov, The Cuckoo and the Cock
    scenes: |
      @ farm cuckoo rooster
      "How grandly you sing, Rooster!" said the cuckoo. | 杜鹃说：“公鸡，你唱得真雄壮！”
      "And you sing so sweetly, dear Cuckoo!" | “亲爱的杜鹃，你唱得真甜美！”
      @ farm cuckoo heart rooster music
      "I could listen to you forever." | “你的歌，我一辈子也听不够。”
      "You are better than any nightingale." | “你比哪只夜莺都强。”
      "And you're the best in the world!" | “你是世界上唱得最好的！”
      @ farm cuckoo rooster sparrow
      A sparrow covered his ears. | 一只麻雀捂住了耳朵。
      "You both sound awful," he said. | 他说：“你们俩唱得都很难听。”
      So why did Cuckoo praise Rooster? | 那杜鹃为什么夸公鸡呢？
      Because Rooster praised Cuckoo! | 因为公鸡夸了杜鹃呀！
  - id: leaves-and-roots
    title: The Leaves and the Roots
    translation: 树叶和树根
    level: short
    source: Krylov, The Leaves and the Roots
    scenes: |
      @ meadow tree sparkles leaf
      The leaves were chatting with the wind. | 树叶在和风聊天。
      "Aren't we beautiful? We give shade to travellers." | “我们多美呀！我们给行人遮阴。”
      "What would this tree be without us?" | “没有我们，这棵树算什么？”
      @ meadow tree question
      "You might thank us," said a low voice. | 一个低低的声音说：“也该谢谢我们吧。”
      "Who's that, down in the dirt?" | “是谁在泥土里说话？”
      "We are the roots, who feed you." | “我们是树根，是我们在养活你们。”
      @ meadow tree autumn-leaves
      "Enjoy the sunshine, but remember this." | “尽情享受阳光吧，可是要记住。”
      "Every spring brings new leaves." | “每年春天都会长出新叶。”
      "But without roots, there is no tree." | “可要是没有根，就没有树了。”
  - id: liars-bridge
    title: The Liar's Bridge
    translation: 说谎的人和桥
    level: medium
    source: Krylov, The Liar
    scenes: |
      @ road merchant man
      A man had just come home from abroad. | 一个人刚从国外回来。
      "In Rome, I saw a cucumber as big as a mountain!" | “我在罗马见过一根黄瓜，有山那么大！”
      "How wonderful," said his friend. "We have a wonder here too." | 朋友说：“真神奇，我们这儿也有一样奇物。”
      @ road merchant surprise man bridge
      "Do you see that bridge ahead of us?" | “看见前面那座桥了吗？”
      "It drops every liar into the river." | “说谎的人一上去，就会掉进河里。”
      The traveller walked a little more slowly. | 那人的脚步慢了一些。
      "Well, perhaps the cucumber was more like a house." | “嗯，那根黄瓜大概只有房子那么大。”
      @ road merchant cucumber man
      "Two liars fell in last week," said his friend. | 朋友说：“上星期就掉下去两个。”
      "Of course, the houses there are very small," said the traveller. | 那人说：“当然啦，那儿的房子都很小。”
      "You can hardly sit down in them." | “人在里面都快坐不下。”
      @ river merchant question bridge man
      Now they had reached the river. | 这时他们走到了河边。
      "Why use the bridge on such a nice day?" he said. | 他说：“天气这么好，何必过桥呢？”
      "Let's find a shallow place and walk through!" | “我们找个水浅的地方蹚过去吧！”
  - id: beggars-purse
    title: The Beggar's Purse
    translation: 乞丐和命运女神
    level: medium
    source: Krylov, Fortune and the Beggar
    scenes: |
      @ village poor-man sack
      A beggar walked past the houses of the rich. | 一个乞丐从富人们的房前走过。
      "Why do they always want more?" he said. | 他说：“他们为什么总不知足？”
      "I would know when to stop." | “换了我，就知道适可而止。”
      @ village poor-man sack goddess
      Suddenly, Lady Luck stood before him. | 忽然，命运女神站在了他面前。
      "Open your bag, and I will pour in gold," she said. | 她说：“张开你的口袋，我给你倒金币。”
      "But if one coin touches the ground, all will turn to dust." | “可只要有一枚落地，就全都会变成尘土。”
      "Be careful, for your bag is old." | “当心，你的口袋很旧了。”
      @ village poor-man heart gold goddess
      The coins came down like rain. | 金币像雨点一样落下来。
      "Enough?" she asked. | 她问：“够了吗？”
      "A little more." | “再来一点儿。”
      "You are richer than a king, and the bag is splitting." | “你已经比国王还富，口袋也快裂了。”
      "Just one more!" | “就再来一枚！”
      @ village poor-man tears sack
      Rip! The gold poured out and turned to dust. | 刺啦！金币洒了一地，变成了尘土。
      Lady Luck was gone. | 命运女神不见了。
      And now he did not even have a good bag. | 这下，他连一只好口袋也没有了。
  - id: wolf-asks-for-help
    title: The Wolf Asks for Help
    translation: 狼和猫
    level: medium
    source: Krylov, The Wolf and the Cat
    scenes: |
      @ village wolf surprise cat
      A wolf ran into a village, with hunters close behind. | 狼跑进了村子，猎人紧跟在后面。
      Every gate was shut. | 家家的大门都关着。
      "Quick!" he called to a cat. "Who is kind here?" | 他对猫喊：“快说！这儿谁心肠好？”
      @ village wolf cat house
      "Try the miller," said the cat. "He is very kind." | 猫说：“去找磨坊主吧，他可好了。”
      "I can't. I took his sheep." | “不行，我叼走过他的绵羊。”
      "Then try the baker." | “那去找面包师。”
      "I took his goat." | “我叼走过他的山羊。”
      @ village wolf tears cat fence
      "What about the old woman by the well?" | “井边的老奶奶呢？”
      "She has been angry since spring, because of her lamb." | “因为那只小羊羔，她从春天气到现在。”
      "The teacher, then?" | “那老师呢？”
      "Well, he used to have a calf." | “呃，他本来有一头小牛的。”
      @ village wolf cat speech dog
      The cat washed her paw and listened to the dogs coming. | 猫舔着爪子，听着猎狗越来越近。
      "This village is full of kind people," she said. | 她说：“这村里到处是好心人。”
      "But you have robbed them all, so you had better keep running." | “可你把他们都偷遍了，还是接着跑吧。”
  - id: two-barrels
    title: The Two Barrels
    translation: 两只木桶
    level: short
    source: Krylov, The Two Barrels
    scenes: |
      @ road barrel barrel
      Two barrels were going down the street. | 两只木桶沿着街往前走。
      One was full, and one was empty. | 一只是满的，一只是空的。
      @ village barrel cart
      The full one moved slowly and quietly. | 满的那只慢悠悠的，一声不响。
      Nobody even turned to look. | 谁也没有回头看它。
      @ market barrel music woman surprise
      The empty one bounced over the stones. | 空的那只在石子路上又蹦又跳。
      Boom! Bang! You could hear it for miles. | 咚！哐！老远都听得见。
      "Something important is coming!" people said. | 人们说：“准是来了什么了不起的东西！”
      @ market barrel man question barrel
      They ran up and looked inside. | 他们跑过去往里一看。
      All that noise, and nothing in it! | 响声那么大，里面却什么也没有！
  - id: plum-stone
    title: The Plum Stone
    translation: 李子核
    level: medium
    source: Tolstoy, The Plum Stone
    scenes: |
      @ cottage little-boy plate woman
      Mother bought some plums for after dinner. | 妈妈买了些李子，准备饭后吃。
      Little Vanya had never tasted a plum. | 小万尼亚从没吃过李子。
      He kept walking past the plate and smelling them. | 他总在盘子旁边转，闻了又闻。
      When nobody was there, he ate one. | 趁屋里没人，他吃了一个。
      @ cottage little-boy table man woman
      Mother counted the plums and told Father. | 妈妈数了数李子，告诉了爸爸。
      At dinner, Father asked, "Has anyone eaten a plum?" | 吃饭时，爸爸问：“有谁吃了一个李子吗？”
      "No," said all the children. | 孩子们都说：“没有。”
      Vanya turned as red as a tomato and said, "No." | 万尼亚的脸红得像西红柿，也说：“没有。”
      @ cottage little-boy surprise man speech
      "It isn't the plum that worries me," said Father. | 爸爸说：“我担心的倒不是李子。”
      "Plums have stones, and swallowing one can make you very ill." | “李子有核，吞下去会生大病的。”
      "It's all right!" cried Vanya. | 万尼亚叫道：“没事的！”
      "I threw the stone out of the window!" | “我把核扔到窗外去了！”
      @ cottage little-boy tears man woman
      Everybody laughed, and Vanya began to cry. | 大家都笑了，万尼亚却哭了。
  - id: lost-kitten
    title: The Lost Kitten
    translation: 小猫
    level: medium
    source: Tolstoy, The Kitten
    scenes: |
      @ farm boy girl cat
      Vasya and his sister Katya had a little grey kitten. | 瓦夏和妹妹卡佳有一只灰色的小猫。
      They fed it, played with it and took it to bed. | 他们喂它，陪它玩，还带它一起睡觉。
      @ road boy girl flower cat
      One day, they took it to play by the road. | 一天，他们带它到路边去玩。
      The children began picking leaves and forgot all about it. | 两个孩子采起野菜来，把它给忘了。
      @ field cat surprise dog hunter
      Suddenly they heard a hunter shouting, "Back! Come back!" | 忽然，他们听见猎人大喊：“回来！快回来！”
      Two big dogs were racing towards the kitten. | 两条大狗正朝小猫冲去。
      The silly little thing just sat there and arched its back. | 那个小傻瓜只是蹲在那儿，弓起了背。
      Katya screamed and ran. | 卡佳尖叫着跑开了。
      @ field boy cat dog anger
      But Vasya ran the other way, as fast as he could. | 瓦夏却朝着小猫拼命跑去。
      He threw himself over the kitten and covered it. | 他扑到小猫身上，把它护住。
      The hunter rode up and drove the dogs off. | 猎人骑马赶到，把狗赶走了。
      @ cottage boy heart cat girl
      Vasya carried the kitten home inside his coat. | 瓦夏把小猫揣在怀里带回了家。
      He never took it to the fields again. | 他再也不带它去田野了。
  - id: little-philip-goes-to-school
    title: Little Philip Goes to School
    translation: 小菲利普上学
    level: medium
    source: Tolstoy, Filipok
    scenes: |
      @ cottage little-boy woman
      Little Philip wanted to go to school with the big children. | 小菲利普想跟大孩子们一起去上学。
      "You are too small," said his mother, and went to work. | 妈妈说：“你还太小。”说完就去干活了。
      @ snow little-boy hat dog
      When Granny fell asleep, he put on Father's big hat. | 等奶奶睡着了，他戴上爸爸的大帽子。
      He ran right across the village, past two barking dogs. | 他跑过整个村子，还躲过了两条汪汪叫的狗。
      @ cottage little-boy surprise man books
      At school, the teacher asked, "Who are you?" | 到了学校，老师问：“你是谁？”
      Philip was so frightened that he could not speak. | 菲利普吓得说不出话来。
      "That's Philip," said the children. "He always wants to come." | 孩子们说：“他是菲利普，他一直想来上学。”
      @ cottage little-boy book man
      "Do you know any letters?" asked the teacher kindly. | 老师和气地问：“你认识字母吗？”
      Philip spelled his name, and got it nearly right. | 菲利普拼了自己的名字，差不多拼对了。
      "My brother taught me," he said. "I'm very clever!" | 他说：“是哥哥教我的，我可聪明了！”
      @ village little-boy heart boy girl
      The teacher laughed. "Learn first, and boast later." | 老师笑了：“先学本领，再夸口吧。”
      From that day, Philip went to school with the others. | 从那天起，菲利普就和大家一起上学了。
  - id: squirrel-and-wolf
    title: The Squirrel and the Wolf
    translation: 松鼠和狼
    level: short
    source: Tolstoy, The Squirrel and the Wolf
    scenes: |
      @ forest squirrel wolf surprise
      A squirrel fell on a sleeping wolf. | 松鼠掉在了一只正在睡觉的狼身上。
      "Please let me go!" she cried. | 她叫道：“请放了我吧！”
      "First tell me something," he said. | 狼说：“你先回答我一个问题。”
      "Why are squirrels so happy, and I'm not?" | “为什么松鼠那么快乐，我却不快乐？”
      @ forest squirrel tree wolf
      "Let me up the tree, and I'll say." | “先让我上树，我再告诉你。”
      He lifted his paw, and up she ran. | 狼抬起爪子，她蹿上了树。
      @ forest squirrel heart tree wolf
      "You are unhappy because you are unkind." | “你不快乐，是因为你心肠坏。”
      "It burns inside you." | “坏心眼烧得你难受。”
      "We hurt nobody, so we can play." | “我们谁也不伤害，所以玩得开心。”
  - id: king-and-shirt
    title: The King and the Shirt
    translation: 国王和衬衫
    level: medium
    source: Tolstoy, The Tsar and the Shirt
    scenes: |
      @ palace-hall tsar dizzy bed
      A king was ill, and no doctor could help. | 国王病了，哪个医生都治不好。
      "Half my kingdom to anyone who cures me!" he said. | 他说：“谁治好我，我就分他半个王国！”
      @ palace-hall tsar russian-old-man idea
      "Find a happy man," said a wise old man. | 一位有智慧的老人说：“去找一个幸福的人。”
      "Put his shirt on the king, and the king will be well." | “把他的衬衫给国王穿上，病就好了。”
      @ village soldier question merchant
      Messengers rode all over the land. | 使者们骑着马走遍全国。
      But the rich were ill, and the healthy were poor. | 可有钱的人有病，健康的人又穷。
      Everyone had something to complain about. | 人人都有可抱怨的事。
      @ night-village prince hut
      Late one night, the king's son passed a little hut. | 一天深夜，王子路过一间小屋。
      "I have worked, I have eaten, now I'll sleep," said a voice. | 里面有人说：“活干完了，饭吃饱了，该睡觉了。”
      "What more could I want?" | “我还有什么不满足的呢？”
      @ night-village prince surprise gold hut
      The prince rushed in with a bag of gold. | 王子捧着一袋金子冲了进去。
      But the happy man was so poor that he had no shirt. | 可这个幸福的人穷得连衬衫都没有。
  - id: stone-in-square
    title: The Stone in the Square
    translation: 广场上的大石头
    level: medium
    source: Tolstoy, How a Peasant Removed a Stone
    scenes: |
      @ market rock horse cart
      A huge stone lay in the middle of a town square. | 城里的广场中央横着一块巨石。
      No cart could get past, so the town called in experts. | 车子都过不去，城里就请来了专家。
      @ market merchant rock craftsman
      "I'll blow it to pieces," said one. "That costs eight thousand." | 一个说：“我把它炸碎，要八千卢布。”
      "I'll roll it away on logs," said another. "Six thousand." | 另一个说：“我用滚木把它运走，要六千。”
      @ market russian-man idea rock merchant
      A farmer was listening. | 一个农夫在旁边听着。
      "I'll do it for one hundred," he said. | 他说：“我只要一百。”
      Everybody laughed. "How will you carry it?" | 大家都笑了：“你怎么搬得动？”
      "I won't carry it anywhere." | “我哪儿也不搬。”
      @ market russian-man pickaxe hole rock
      He dug a deep hole right beside the stone. | 他紧挨着石头挖了一个深坑。
      Then he pushed the stone in and smoothed the earth over it. | 然后把石头推进去，再用土填平。
      @ market russian-man heart gold
      The town paid him one hundred for his work. | 城里付给他一百卢布工钱。
      And they gave him another hundred for his idea. | 又给了他一百，奖励他的好主意。
  - id: cucumber-thief
    title: The Cucumber Thief
    translation: 偷黄瓜的人
    level: short
    source: Tolstoy, The Peasant and the Cucumbers
    scenes: |
      @ night-village russian-man cucumber
      A man crept in to steal some cucumbers. | 一个人溜进菜园偷黄瓜。
      "I'll sell them and buy a hen." | “卖了黄瓜，我就买只母鸡。”
      @ night-village russian-man thought hen pig
      "Then a pig, and then a horse." | “再买头猪，再买匹马。”
      "Then a garden, full of my own cucumbers!" | “再买个菜园，种满我自己的黄瓜！”
      "But nobody will steal mine." | “我的黄瓜可谁也别想偷。”
      "I'll have guards, and I'll shout to them." | “我要雇人看着，还要冲他们喊。”
      He forgot where he was, and shouted. | 他忘了自己在哪儿，真的喊了起来。
      "Guards! Watch out for thieves!" | “看园子的！当心小偷！”
      @ night-village russian-man surprise farmer anger
      The guards heard him very well. | 看园子的人听得清清楚楚。
      They came running and caught him. | 他们跑过来，把他抓住了。
  - id: three-questions
    title: The Three Questions
    translation: 三个问题
    level: long
    source: Tolstoy, The Three Questions
    scenes: |
      @ palace-hall king question
      There was once a king who wanted the answers to three questions. | 从前有一位国王，想知道三个问题的答案。
      What is the most important time, and who is the most important person? | 什么时候最重要？什么人最重要？
      And what is the most important thing to do? | 什么事最重要？
      His wise men all said different things, so he went to ask an old hermit. | 智者们各说各的，他就去请教一位老隐士。
      @ forest king old-man hut
      He left his guards behind and walked into the forest alone. | 他留下卫兵，独自走进森林。
      The hermit was digging his garden, and he looked very tired. | 隐士正在园子里翻地，看上去很累。
      He listened to the questions, but he said nothing. | 他听了问题，却一言不发。
      "Give me the spade and rest," said the king, and he dug until sunset. | 国王说：“把铁锹给我，你歇歇吧。”他一直挖到太阳落山。
      @ forest king surprise man dizzy
      Suddenly a man ran out of the trees, badly hurt, and fell at their feet. | 忽然，一个受了重伤的人从林子里跑出来，倒在他们脚下。
      The king washed the wound, tied it up and brought him water. | 国王给他洗净伤口，包扎好，又端来水。
      Then he sat beside the stranger all night. | 然后，他在这个陌生人身边守了一夜。
      @ cottage king man tears bed
      "Forgive me," whispered the man in the morning. | 早上，那人轻声说：“请原谅我。”
      "I was your enemy, and I was waiting to attack you on your way home." | “我是你的仇人，本来埋伏在你回去的路上。”
      "You did not come, and your guards found me instead." | “你一直没来，我反倒被你的卫兵发现了。”
      "Now you have saved my life, and I want to be your friend." | “如今你救了我的命，我想做你的朋友。”
      @ garden king question old-man
      Before he left, the king asked his questions one last time. | 临走前，国王最后一次问起那三个问题。
      "But you have your answers already," said the hermit. | 隐士说：“可你已经得到答案了。”
      "You stayed to help me, and that kept you safe." | “你留下来帮我，因此躲过了危险。”
      "You cared for him, and that turned an enemy into a friend." | “你照顾了他，因此把仇人变成了朋友。”
      @ garden king idea old-man seedling
      "The most important time is now." | “最重要的时候，就是现在。”
      "The most important person is the one beside you." | “最重要的人，就是你身边的人。”
      "And the most important thing is to do that person good." | “最重要的事，就是为他做点儿好事。”
  - id: just-judge
    title: The Just Judge
    translation: 公正的法官
    level: long
    source: Tolstoy, The Just Judge
    scenes: |
      @ desert arab-king horse
      A king heard of a judge who always found the truth. | 国王听说有一位法官，总能查明真相。
      He dressed as a merchant and rode off to see for himself. | 他扮成商人，骑马去亲眼看一看。
      @ desert-town arab-king horse poor-man
      At the city gate, a beggar asked for a ride to the square. | 在城门口，一个乞丐请他捎自己到广场去。
      The king took him there, but the beggar would not get down. | 国王把他带到了，乞丐却不肯下马。
      "Why should I?" he shouted. "This is my horse!" | 他嚷道：“我凭什么下去？这是我的马！”
      So they both went to the judge. | 两个人只好去找法官。
      @ desert-town arab-old-man arab-merchant coin arab-man
      Before them came a butcher and an oil seller, fighting over some coins. | 排在他们前面的是肉铺老板和卖油的，正在争一把钱币。
      "Leave the coins with me, and come back tomorrow," said the judge. | 法官说：“把钱留下，明天再来。”
      He told the king and the beggar to leave the horse too. | 他让国王和乞丐也把马留下。
      @ desert-town arab-old-man horse white-horse arab-king
      Next morning, he gave the coins to the butcher. | 第二天早上，他把钱判给了肉铺老板。
      Then he led the king into a stable with twenty horses. | 然后他把国王领进一个有二十匹马的马厩。
      The king knew his own at once, but afterwards, so did the beggar. | 国王一眼认出了自己的马，可随后乞丐也认出来了。
      "The horse belongs to the merchant," said the judge. | 法官说：“马是这位商人的。”
      @ desert-town arab-old-man bowl arab-king question
      "How did you know?" asked the king. | 国王问：“你是怎么知道的？”
      "I left the coins in water all night, and no oil floated up." | “我把钱币在水里泡了一夜，没有油花浮上来。”
      "So they had never been in an oil seller's hands." | “可见它们没经过卖油人的手。”
      "And the horse? We both knew which one it was." | “那马呢？我们俩都认出它了呀。”
      @ desert-town arab-old-man horse heart arab-king
      "I wanted to see which of you the horse knew," said the judge. | 法官说：“我要看的是，马认得你们中的哪一个。”
      "It turned its head to you, but it put its ears back at him." | “它见了你就把头伸过来，见了他却把耳朵往后贴。”
      Then the king told him who he was, and offered him a reward. | 这时国王说出了自己的身份，要奖赏他。
      "I need none," said the judge. "I am glad to have got it right." | 法官说：“不必了，案子断对了，我就很高兴。”
